package schedule

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"voltine/server/internal/calendar"
	"voltine/server/internal/device"
	"voltine/server/internal/gateway"
)

// run identifies an occurrence and what it sent. The zero value means that no schedule is running.
type run struct {
	ScheduleID uuid.UUID       `json:"scheduleId"`
	Date       calendar.Date   `json:"date"`
	Command    gateway.Command `json:"command"`
}

// progress records what the scheduler has applied to one device, so that it never replays a transition.
type progress struct {
	Run run `json:"run,omitzero"`
	// TimerEnd is when the device's own timer reverts Run.Command. It is zero without a timer.
	TimerEnd time.Time `json:"timerEnd,omitzero"`
	// EndCommands are sent when Run ends, unless another schedule starts then.
	EndCommands commandSet `json:"endCommands,omitempty"`
	// OriginalCommands restore the state from before the device's first run.
	OriginalCommands commandSet `json:"originalCommands,omitempty"`
}

// snapshot is one device with its schedules at one instant.
type snapshot struct {
	device    device.Device
	schedules []Schedule
	now       time.Time
	location  *time.Location
}

// planTransition returns the progress that the clock calls for, and the commands that lead there from the
// state's progress. The result does not depend on the boundaries that passed in between.
func (s snapshot) planTransition(current state) (progress, commandSet) {
	previous := current.progress
	endCommands := previous.EndCommands.mergeCommands(current.getFinalCommands()...)
	occurrence, isActive := findActiveOccurrence(s.schedules, s.now, s.location)
	if !isActive {
		if !slices.ContainsFunc(s.schedules, func(schedule Schedule) bool { return schedule.Enabled }) {
			return progress{}, endCommands
		}
		return progress{OriginalCommands: previous.OriginalCommands.mergeCommands(current.getFinalCommands()...)}, endCommands
	}

	start := occurrence.Schedule.GetStartCommand()
	next := progress{
		Run:              run{ScheduleID: occurrence.Schedule.ID, Date: occurrence.Date, Command: start},
		OriginalCommands: previous.OriginalCommands.mergeCommands(current.getFinalCommands()...),
	}
	var commands commandSet
	for _, command := range endCommands {
		// Turning off waits for the end of an adjacent setpoint, which would otherwise have no effect.
		if hasSameControl(command, start) || command.Action == gateway.ActionOff && current.FinalState == nil {
			next.EndCommands = append(next.EndCommands, command)
		} else {
			commands = append(commands, command)
		}
	}

	// A command that is deferred or unconfirmed describes the state before this run better than the device does.
	earlierState, isKnown := current.pendingCommands.mergeCommands(endCommands...).findSameControl(start)
	if !isKnown {
		earlierState, isKnown = s.device.CaptureState(start.Action)
	}
	if isKnown {
		next.OriginalCommands = commandSet{earlierState}.mergeCommands(next.OriginalCommands...)
	}
	next.EndCommands = next.EndCommands.mergeCommands(s.getEndCommands(occurrence.Schedule, earlierState, isKnown)...)
	next.TimerEnd = s.getTimerEnd(occurrence, next.EndCommands)

	// A device that the user has switched back has no timer left to reset.
	mustResetTimer := !next.TimerEnd.Equal(previous.TimerEnd) && start.IsSatisfiedBy(s.device.State)
	if next.Run != previous.Run || mustResetTimer {
		commands = append(commands, start)
	}
	return next, commands
}

func (s snapshot) getEndCommands(schedule Schedule, earlierState gateway.Command, isKnown bool) commandSet {
	// A suggestion exists to stop immediate charging, so it does not restore that mode.
	restoresChargerMode := earlierState.ChargerMode != "" && (schedule.Source != SourceAI || earlierState.Action != gateway.ActionOn)
	switch {
	case schedule.Action == ActionOn && !restoresChargerMode:
		return commandSet{{Action: gateway.ActionOff}}
	case isKnown:
		return commandSet{earlierState}
	case schedule.Action == ActionOff && isHeatingOrHotWater(s.device):
		return commandSet{{Action: gateway.ActionOn}}
	default:
		return nil
	}
}

// getTimerEnd returns when the device should flip its switch back by itself, in case it loses its connection.
func (s snapshot) getTimerEnd(occurrence Occurrence, endCommands commandSet) time.Time {
	action := occurrence.Schedule.Action
	opposite := gateway.NewSwitchCommand(action == ActionOff)
	if !s.device.Capabilities.Timer || action == ActionSetpoint || !slices.Contains(endCommands, opposite) {
		return time.Time{}
	}
	adjacent, found := findActiveOccurrence(s.schedules, occurrence.End, s.location)
	switch {
	case found && adjacent.Schedule.Action == action:
		return adjacent.End
	case found && adjacent.Schedule.Action == ActionSetpoint && action == ActionOn:
		return time.Time{}
	default:
		return occurrence.End
	}
}

func isHeatingOrHotWater(d device.Device) bool {
	return d.Type == gateway.TypeThermostat || d.Type == gateway.TypeRadiator || d.Type == gateway.TypeWaterHeater
}
