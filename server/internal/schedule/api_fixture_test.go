package schedule_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/dev/devicesimulator"
	"voltine/server/internal/apitest"
	"voltine/server/internal/calendar"
	"voltine/server/internal/gateway"
)

var (
	// waterHeater is off and has a timer. thermostat is set to 19 °C and has no switch.
	waterHeater = devicesimulator.NewWaterHeater("tank", "Hot water tank")
	thermostat  = devicesimulator.NewThermostat("thermostat", "Living room")
	relay       = devicesimulator.NewRelay("plug", "Pool pump")

	// mondayDate is the day after apitest.StartTime.
	mondayDate = calendar.MustParseDate("2027-01-18")
)

// fixture is a home with one simulated device.
type fixture struct {
	t       testing.TB
	server  *apitest.Server
	user    *apitest.User
	gateway *apitest.Gateway
	device  api.Device
}

func newFixture(t testing.TB, simulated devicesimulator.Device, options ...apitest.Option) *fixture {
	broker := devicesimulator.NewMemoryBroker()
	return addHome(t, apitest.NewServer(t, append(options, apitest.UseMemoryBroker(broker))...), broker, simulated)
}

func addHome(t testing.TB, server *apitest.Server, dialer devicesimulator.Dialer, simulated devicesimulator.Device) *fixture {
	f := &fixture{t: t, server: server, user: server.SignUpWithHome()}
	f.gateway = f.user.ConnectGateway(dialer, gateway.ProtocolGeneric, simulated)
	f.device = f.gateway.AddDevice(simulated)
	return f
}

// newInput returns a schedule for Mondays: 21 °C for a thermostat, and on for any other device.
func (f *fixture) newInput(start, end string) api.ScheduleInput {
	input := api.ScheduleInput{DeviceID: f.device.ID, Days: []int{1}, Start: start, End: end, Action: api.ScheduleActionOn}
	if !f.device.Capabilities.Switch {
		input.Action, input.SetpointC = api.ScheduleActionSetpoint, new(21.0)
	}
	return input
}

func (f *fixture) createSchedule(input api.ScheduleInput) api.Schedule {
	f.t.Helper()
	return apitest.Decode[api.Schedule](f.user.Post("/schedules", input))
}

// startSchedule creates a schedule from 08:00 to 10:00, runs its start and returns its path.
func (f *fixture) startSchedule() string {
	created := f.createSchedule(f.newInput("08:00", "10:00"))
	f.advanceTo("08:00")
	return "/schedules/" + created.ID.String()
}

func (f *fixture) listSchedules() api.ScheduleList {
	return apitest.Decode[api.ScheduleList](f.user.Get("/schedules?deviceId=" + f.device.ID.String()))
}

func getMondayInstant(timeOfDay string) time.Time {
	return mondayDate.At(calendar.MustParseTimeOfDay(timeOfDay), calendar.Paris)
}

// advanceTo sets the clock to each of Monday's timesOfDay and lets the scheduler finish.
func (f *fixture) advanceTo(timesOfDay ...string) {
	// Moving the clock during a send would expire its lease, and the command would be sent again.
	f.waitForScheduler()
	for _, timeOfDay := range timesOfDay {
		f.server.SetTime(getMondayInstant(timeOfDay))
		f.waitForScheduler()
	}
}

func (f *fixture) waitForScheduler() {
	f.t.Helper()
	const query = `SELECT count(*) FROM schedule_states JOIN active_homes ON id = home_id
		WHERE is_sending OR least(due_at, retry_at) <= $1`
	apitest.WaitUntil(f.t, func() bool {
		var busyCount int
		require.NoError(f.t, f.server.Scheduler.RunDue(f.t.Context()))
		require.NoError(f.t, f.server.Store.Pool.QueryRow(f.t.Context(), query, f.server.Clock.Now()).Scan(&busyCount))
		return busyCount == 0
	})
}

// restartServer replaces the server by one whose first poll of the schedules is at Monday's timeOfDay.
func (f *fixture) restartServer(timeOfDay string) {
	f.server.Stop()
	f.server = f.server.StartReplica()
	f.user = f.user.UseReplica(f.server.URL)
	f.waitForSubscription()
	f.advanceTo(timeOfDay)
}

// waitForSubscription changes the device, and returns once the server has received the change.
func (f *fixture) waitForSubscription() {
	f.gateway.UpdateDevice(f.device.GatewayID, func(simulated *devicesimulator.Device) { simulated.State.PowerW = new(1) })
	f.user.WaitForDevice(f.device.ID, func(device api.Device) bool {
		return device.Online && device.State.PowerW != nil && *device.State.PowerW == 1
	})
}

func (f *fixture) setOnline(online bool) {
	f.gateway.SetOnline(online)
	f.user.WaitForDevice(f.device.ID, func(device api.Device) bool { return device.Online == online })
}

// listCommands returns what the device has received once the scheduler has finished.
func (f *fixture) listCommands() []gateway.Command {
	f.waitForScheduler()
	return f.gateway.ListCommands(f.device.GatewayID)
}

func (f *fixture) listActions() []string {
	var actions []string
	for _, command := range f.listCommands() {
		actions = append(actions, string(command.Action))
	}
	return actions
}

func (f *fixture) listSetpoints() []float64 {
	var setpoints []float64
	for _, command := range f.listCommands() {
		setpoints = append(setpoints, command.SetpointC)
	}
	return setpoints
}
