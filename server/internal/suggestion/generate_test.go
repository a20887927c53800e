package suggestion_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/dev/loadcurve"
	"voltine/server/internal/apitest"
	"voltine/server/internal/calendar"
)

func TestJobRunsWhenDeviceFirstHasSevenDays(t *testing.T) {
	f := newFixture(t)
	f.device = f.gateway.AddDevice(waterHeater)
	f.saveHistory(eveningProfile, -5, 2)
	f.runJob()
	require.Empty(t, f.listSuggestions().Items)

	f.runJobOnDay(2)

	assert.Len(t, f.listSuggestions().Items, 1)
}

func TestJobReplacesOutdatedSuggestionAfterOneWeek(t *testing.T) {
	f, first := newSuggestedFixture(t)
	f.saveHistory(loadcurve.DeviceProfile{18: 2000, 19: 2000, 20: 2000, 21: 2000}, 0, 7)

	f.runJobOnDay(6)
	require.Equal(t, first.ID, f.getOpenSuggestion().ID)
	f.runJobOnDay(7)

	assert.Equal(t, "01:00", f.getOpenSuggestion().Start)
}

func TestConcurrentJobRunsKeepSameSuggestion(t *testing.T) {
	f, expected := newSuggestedFixture(t)

	var runs sync.WaitGroup
	for range 3 {
		runs.Go(func() { assert.NoError(t, f.server.Suggestions.GenerateSuggestions(t.Context(), f.user.Home.ID)) })
	}
	runs.Wait()

	assert.Equal(t, []api.Suggestion{expected}, f.listSuggestions().Items)
}

func TestEnteringRatedPowerPlansFromOnTime(t *testing.T) {
	f := newFixture(t)
	f.device = f.gateway.AddDevice(relay)
	readings := eveningProfile.GenerateReadings(f.device.ID, calendar.Range{From: startDate - 7, To: startDate}, calendar.Paris)
	for index, hour := range readings {
		readings[index].IsMetered = false
		if hour.Energy > 0 {
			readings[index].OnTime = time.Hour
		}
	}
	f.saveReadings(readings)
	f.runJob()

	f.user.Patch("/devices/"+f.device.ID.String(), api.DeviceUpdateInput{RatedPowerW: new(1000)}).RequireStatus(http.StatusOK)
	f.runJob()

	// 2 kWh × €0.08 × 365 / 12.
	assert.Equal(t, "4.87", f.getOpenSuggestion().SavingEur.String())
}

func TestNewOffpeakHoursReplaceScheduleFromTheirFirstDay(t *testing.T) {
	f, _ := newSuggestedFixture(t)
	expected := f.createDailySchedule(api.ScheduleActionOn, "22:00", "01:00")
	moved := apitest.NewOffpeakTariffInput()
	moved.ValidFrom, moved.OffpeakWindows = new((startDate + 3).String()), []api.OffpeakWindow{{Start: "02:00", End: "07:00"}}
	f.user.SaveTariff(moved)
	f.runJob()
	require.Empty(t, f.listSuggestions().Items)

	f.runJobOnDay(3)
	replacement := f.getOpenSuggestion()
	require.Equal(t, &expected.ID, replacement.ReplacesScheduleID)
	f.acceptSuggestion(replacement).RequireStatus(http.StatusOK)

	expected.Start, expected.End, expected.Source = "04:00", "07:00", "ai"
	assert.Equal(t, []api.Schedule{expected}, f.listSchedules())
}

func TestAcceptedWarmUpIsNotMovedAgain(t *testing.T) {
	f := newFixture(t)
	f.device = f.gateway.AddDevice(thermostat)
	f.createDailySchedule(api.ScheduleActionSetpoint, "06:00", "12:00")
	f.saveHistory(loadcurve.DeviceProfile{5: 400, 6: 3000, 7: 400, 8: 400, 9: 400, 10: 400, 11: 400}, -7, 0)
	f.runJob()

	f.acceptSuggestion(f.getOpenSuggestion()).RequireStatus(http.StatusOK)
	f.runJob()

	assert.Zero(t, f.listSuggestions().Summary.OpenCount)
}

func TestSavingIsMeasuredFromSeventhDayAfterAcceptance(t *testing.T) {
	f, open := newSuggestedFixture(t)
	f.acceptSuggestion(open).RequireStatus(http.StatusOK)
	f.saveHistory(loadcurve.DeviceProfile{4: 2000, 5: 1000}, 0, 7)

	f.runJobOnDay(6)
	require.Nil(t, f.listSuggestions().Items[0].MeasuredSavingEur)
	f.runJobOnDay(7)

	// 3 kWh × €0.08, for 7 days and for 365 / 12 days.
	actual := f.listSuggestions().Items[0]
	assert.Equal(t, apitest.NewDecimal("1.68"), actual.MeasuredTotalEur)
	assert.Equal(t, apitest.NewDecimal("7.3"), actual.MeasuredSavingEur)
}
