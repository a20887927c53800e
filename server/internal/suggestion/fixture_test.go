package suggestion_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/dev/devicesimulator"
	"voltine/server/dev/loadcurve"
	"voltine/server/internal/apitest"
	"voltine/server/internal/calendar"
	"voltine/server/internal/device"
	"voltine/server/internal/gateway"
	"voltine/server/internal/suggestion"
)

var (
	waterHeater = devicesimulator.NewWaterHeater("tank", "Hot water tank")
	relay       = devicesimulator.NewRelay("plug", "Pool pump")
	thermostat  = devicesimulator.NewThermostat("thermostat", "Living room")

	eveningProfile = loadcurve.DeviceProfile{19: 2000, 20: 2000}
	startDate      = calendar.DateOf(apitest.StartTime, calendar.Paris)
)

// fixture is a home at €0.25 peak and €0.17 from 22:00 to 06:00.
type fixture struct {
	t       *testing.T
	server  *apitest.Server
	user    *apitest.User
	gateway *apitest.Gateway
	device  api.Device
}

func newFixture(t *testing.T) *fixture {
	broker := devicesimulator.NewMemoryBroker()
	f := &fixture{t: t, server: apitest.NewServer(t, apitest.UseMemoryBroker(broker))}
	f.user = f.server.SignUpWithTariff(apitest.NewOffpeakTariffInput())
	f.gateway = f.user.ConnectGateway(broker, gateway.ProtocolGeneric, waterHeater, relay, thermostat)
	return f
}

// newSuggestedFixture returns a water heater with a week of evening use, and its suggestion.
func newSuggestedFixture(t *testing.T) (*fixture, api.Suggestion) {
	f := newFixture(t)
	f.device = f.gateway.AddDevice(waterHeater)
	f.saveHistory(eveningProfile, -7, 0)
	f.runJob()
	return f, f.getOpenSuggestion()
}

// saveHistory fills the days [fromDayIndex, toDayIndex), counted from startDate.
func (f *fixture) saveHistory(profile loadcurve.DeviceProfile, fromDayIndex, toDayIndex int) {
	dates := calendar.Range{From: startDate.AddDays(fromDayIndex), To: startDate.AddDays(toDayIndex)}
	f.saveReadings(profile.GenerateReadings(f.device.ID, dates, calendar.Paris))
}

func (f *fixture) saveReadings(readings []device.Reading) {
	require.NoError(f.t, device.SaveReadings(f.t.Context(), f.server.Store.Queries, f.user.Home.ID, readings))
}

func (f *fixture) runJob() { f.server.RunJob(suggestion.JobName) }

// runJobOnDay runs the job at the start of a day counted from startDate.
func (f *fixture) runJobOnDay(dayIndex int) {
	f.server.SetTime(startDate.AddDays(dayIndex).Start(calendar.Paris))
	f.user = f.user.SignIn()
	f.runJob()
}

func (f *fixture) listSuggestions() api.SuggestionList {
	return apitest.Decode[api.SuggestionList](f.user.Get("/suggestions"))
}

func (f *fixture) getOpenSuggestion() api.Suggestion {
	f.t.Helper()
	list := f.listSuggestions()
	require.Equal(f.t, 1, list.Summary.OpenCount)
	return list.Items[0]
}

func (f *fixture) acceptSuggestion(open api.Suggestion) apitest.Response {
	return f.user.Post("/suggestions/"+open.ID.String()+"/accept", nil)
}

func (f *fixture) rejectSuggestion(open api.Suggestion) apitest.Response {
	return f.user.Post("/suggestions/"+open.ID.String()+"/reject", nil)
}

func (f *fixture) createDailySchedule(action api.ScheduleAction, start, end string) api.Schedule {
	return apitest.Decode[api.Schedule](f.user.Post("/schedules", api.ScheduleInput{
		DeviceID: f.device.ID, Days: []int{1, 2, 3, 4, 5, 6, 7}, Start: start, End: end, Action: action, SetpointC: new(20.0),
	}))
}

func (f *fixture) listSchedules() []api.Schedule {
	return apitest.Decode[api.ScheduleList](f.user.Get("/schedules")).Items
}
