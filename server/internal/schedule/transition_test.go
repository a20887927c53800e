package schedule

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/calendar"
	"voltine/server/internal/device"
	"voltine/server/internal/gateway"
)

var (
	turnOn  = gateway.NewSwitchCommand(true)
	turnOff = gateway.NewSwitchCommand(false)
)

func newSetpointCommand(setpointC float64) gateway.Command {
	return gateway.Command{Action: gateway.ActionSetpoint, SetpointC: setpointC}
}

// newMondaySchedule returns a schedule that starts with command.
func newMondaySchedule(start, end string, command gateway.Command) Schedule {
	schedule := newWeeklySchedule(start, end, monday)
	schedule.Action, schedule.SetpointC = Action(command.Action), &command.SetpointC
	return schedule
}

// simulator advances the state of one device that confirms every command.
type simulator struct {
	snapshot
	state state
}

// newSimulator returns an online radiator that is on at 19 °C.
func newSimulator(schedules ...Schedule) *simulator {
	radiator := device.Device{Type: gateway.TypeRadiator, Online: true, State: gateway.State{On: new(true), SetpointC: new(19.0)}}
	radiator.Capabilities.Setpoint = &gateway.SetpointRange{MinC: 5, MaxC: 30, StepC: 0.5}
	return &simulator{snapshot: snapshot{device: radiator, schedules: schedules, location: calendar.Paris}}
}

// runAt evaluates the device at each of Monday's timesOfDay and returns all the commands sent.
func (s *simulator) runAt(timesOfDay ...string) commandSet {
	var sent commandSet
	for _, timeOfDay := range timesOfDay {
		sent = append(sent, s.runAtInstant(getMondayInstant(timeOfDay))...)
	}
	return sent
}

func (s *simulator) runAtInstant(now time.Time) commandSet {
	s.now = now
	if s.state = s.advanceState(s.state); !s.state.IsSending {
		return nil
	}
	sent := s.state.pendingCommands
	s.state.pendingCommands = nil
	for _, command := range sent {
		if command.Action == gateway.ActionSetpoint {
			s.device.State.SetpointC = &command.SetpointC
		} else {
			s.device.State.On, s.device.State.Mode = new(command.Action != gateway.ActionOff), command.Mode
		}
	}
	return sent
}

func TestBoundariesSendCommands(t *testing.T) {
	eco, comfort, earlier := newSetpointCommand(17), newSetpointCommand(21), newSetpointCommand(19)
	tests := map[string]struct{ starts, expected commandSet }{
		"on ends by turning off":                      {commandSet{turnOn}, commandSet{turnOn, turnOff}},
		"off restores the earlier state":              {commandSet{turnOff}, commandSet{turnOff, turnOn}},
		"setpoint restores the earlier setpoint":      {commandSet{eco}, commandSet{eco, earlier}},
		"adjacent on schedules do not turn off":       {commandSet{turnOn, turnOn}, commandSet{turnOn, turnOn, turnOff}},
		"adjacent setpoints restore the one before":   {commandSet{eco, comfort}, commandSet{eco, comfort, earlier}},
		"off after on stays off":                      {commandSet{turnOn, turnOff}, commandSet{turnOn, turnOff, turnOff}},
		"setpoint after on defers turning off":        {commandSet{turnOn, eco}, commandSet{turnOn, eco, turnOff, earlier}},
		"setpoint after off turns the device back on": {commandSet{turnOff, eco}, commandSet{turnOff, turnOn, eco, earlier}},
	}
	boundaries := []string{"08:00", "10:00", "12:00"}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			radiator := newSimulator()
			for index, command := range test.starts {
				radiator.schedules = append(radiator.schedules, newMondaySchedule(boundaries[index], boundaries[index+1], command))
			}
			assert.Equal(t, test.expected, radiator.runAt("07:00", "08:00", "09:00", "10:00", "11:00", "12:00", "13:00"))
		})
	}
}

func TestOffScheduleRestoresPilotWireMode(t *testing.T) {
	radiator := newSimulator(newMondaySchedule("08:00", "10:00", turnOff))
	radiator.device.Capabilities.Modes, radiator.device.State.Mode = []gateway.PilotWireMode{gateway.ModeEco}, gateway.ModeEco

	expected := commandSet{turnOff, {Action: gateway.ActionMode, Mode: gateway.ModeEco}}
	assert.Equal(t, expected, radiator.runAt("08:00", "10:00"))
}

func TestOffScheduleTurnsHeatingOnWhenEarlierStateIsUnknown(t *testing.T) {
	radiator := newSimulator(newMondaySchedule("08:00", "10:00", turnOff))
	radiator.device.State.On = nil

	assert.Equal(t, commandSet{turnOff, turnOn}, radiator.runAt("08:00", "10:00"))
}

func TestOnScheduleRestoresChargerMode(t *testing.T) {
	charger := newSimulator(newMondaySchedule("08:00", "10:00", turnOn))
	charger.device.State = gateway.State{On: new(false), ChargerMode: "smart"}

	assert.Equal(t, commandSet{turnOn, {Action: gateway.ActionOff, ChargerMode: "smart"}}, charger.runAt("08:00", "10:00"))
}

func TestSuggestedScheduleDoesNotRestoreImmediateCharging(t *testing.T) {
	charger := newSimulator(newMondaySchedule("08:00", "10:00", turnOn))
	charger.device.State, charger.schedules[0].Source = gateway.State{On: new(true), ChargerMode: "now"}, SourceAI

	assert.Equal(t, commandSet{turnOn, turnOff}, charger.runAt("08:00", "10:00"))
}

func TestOutageAppliesCurrentTargetOnly(t *testing.T) {
	radiator := newSimulator(
		newMondaySchedule("06:00", "07:00", newSetpointCommand(21)),
		newMondaySchedule("08:00", "09:00", newSetpointCommand(16)),
		newMondaySchedule("10:00", "12:00", newSetpointCommand(22)),
	)
	radiator.runAt("06:00")

	assert.Equal(t, commandSet{newSetpointCommand(22), newSetpointCommand(19)}, radiator.runAt("11:00", "11:01", "12:00"))
}

func TestScheduleMissedEntirelyIsNotReplayed(t *testing.T) {
	radiator := newSimulator(newMondaySchedule("08:00", "10:00", newSetpointCommand(21)))
	radiator.device.Online = false
	radiator.runAt("08:00", "10:00")
	radiator.device.Online = true

	assert.Empty(t, radiator.runAt("11:00"))
}

func TestEndMissedWhileOfflineIsSentOnReturn(t *testing.T) {
	radiator := newSimulator(newMondaySchedule("08:00", "10:00", turnOff))
	radiator.runAt("08:00")
	radiator.device.Online = false
	radiator.runAt("10:00")
	radiator.device.Online = true

	assert.Equal(t, commandSet{turnOn}, radiator.runAt("11:00"))
}

func TestUnconfirmedRestoreIsKeptForNextRun(t *testing.T) {
	radiator := newSimulator(newMondaySchedule("08:00", "10:00", newSetpointCommand(21)))
	radiator.state.pendingCommands, radiator.state.AttemptCount = commandSet{newSetpointCommand(16)}, maxAttemptCount

	assert.Equal(t, commandSet{newSetpointCommand(21), newSetpointCommand(16)}, radiator.runAt("08:00", "10:00"))
}

func TestManualCommandAfterBoundaryCancelsItsTransitionOnly(t *testing.T) {
	radiator := newSimulator(newMondaySchedule("08:00", "10:00", turnOn))
	radiator.state.IsOverridden = true

	assert.Equal(t, commandSet{turnOff}, radiator.runAt("08:00", "09:00", "10:00"))
}

func TestFinalStateWaitsForEndOfRunningOffSchedule(t *testing.T) {
	radiator := newSimulator(newMondaySchedule("08:00", "10:00", turnOff))
	radiator.device.State.On = new(false)
	radiator.runAt("08:00")
	radiator.state.FinalState = new("on")

	assert.Empty(t, radiator.runAt("09:00"))
	assert.Equal(t, commandSet{turnOn}, radiator.runAt("10:00"))
}

func TestTimerSpansAdjacentScheduleWithSameAction(t *testing.T) {
	relay := newSimulator(newMondaySchedule("08:00", "10:00", turnOn), newMondaySchedule("10:00", "12:00", turnOn))
	relay.device.Capabilities.Timer = true

	relay.runAt("08:00")

	assert.WithinDuration(t, getMondayInstant("12:00"), relay.state.progress.TimerEnd, 0)
}

func TestOffScheduleSetsNoTimerOnDeviceThatWasOff(t *testing.T) {
	relay := newSimulator(newMondaySchedule("08:00", "10:00", turnOff))
	relay.device.Capabilities.Timer, relay.device.State.On = true, new(false)

	relay.runAt("08:00")

	assert.Zero(t, relay.state.progress.TimerEnd)
}

func TestTimerResetKeepsManualOverride(t *testing.T) {
	relay := newSimulator(newMondaySchedule("08:00", "10:00", turnOn))
	relay.device.Capabilities.Timer = true
	relay.runAt("08:00")
	relay.device.State.On, relay.schedules[0].End = new(false), calendar.MustParseTimeOfDay("11:00")

	assert.Empty(t, relay.runAt("09:00"))
}

func TestClockChangeRunsEachBoundaryOnce(t *testing.T) {
	tests := map[string]struct {
		schedule Schedule
		expected []string
	}{
		"2027-03-28": {newWeeklySchedule("02:30", "04:00", sunday), []string{"03:00 CEST on", "04:00 CEST off"}},
		"2027-10-31": {newWeeklySchedule("02:15", "02:45", sunday), []string{"02:15 CEST on", "02:45 CEST off"}},
	}
	for date, test := range tests {
		t.Run(date, func(t *testing.T) {
			radiator, midnight := newSimulator(test.schedule), calendar.MustParseDate(date).Start(calendar.Paris)
			var actual []string
			for now := midnight; now.Sub(midnight) < 6*time.Hour; now = now.Add(time.Minute) {
				for _, command := range radiator.runAtInstant(now) {
					actual = append(actual, now.Format("15:04 MST ")+string(command.Action))
				}
			}
			assert.Equal(t, test.expected, actual)
		})
	}
}
