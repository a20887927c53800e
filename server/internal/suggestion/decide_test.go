package suggestion_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/internal/apitest"
	"voltine/server/internal/calendar"
)

func TestAcceptingCreatesScheduleWithSourceAI(t *testing.T) {
	f, open := newSuggestedFixture(t)

	f.acceptSuggestion(open).RequireStatus(http.StatusOK)

	accepted := f.listSuggestions().Items[0]
	require.Equal(t, api.SuggestionStatusAccepted, accepted.Status)
	expected := api.Schedule{
		ID: *accepted.ScheduleID, DeviceID: f.device.ID, Days: []int{1, 2, 3, 4, 5, 6, 7},
		Start: "03:30", End: "06:00", Action: "on", Source: "ai", Enabled: true,
	}
	assert.Equal(t, []api.Schedule{expected}, f.listSchedules())
}

func TestDeviceFollowsAcceptedSuggestion(t *testing.T) {
	f, open := newSuggestedFixture(t)
	f.acceptSuggestion(open).RequireStatus(http.StatusOK)

	f.server.SetTime((startDate + 1).At(calendar.MustParseTimeOfDay("03:30"), calendar.Paris))
	f.user.WaitForDevice(f.device.ID, func(device api.Device) bool { return *device.State.On })
	f.server.SetTime((startDate + 1).At(calendar.MustParseTimeOfDay("06:00"), calendar.Paris))
	f.user.WaitForDevice(f.device.ID, func(device api.Device) bool { return !*device.State.On })

	assert.Len(t, f.gateway.ListCommands(waterHeater.ID), 2)
}

func TestConcurrentAcceptsCreateOneSchedule(t *testing.T) {
	f, open := newSuggestedFixture(t)

	var requests sync.WaitGroup
	for range 4 {
		requests.Go(func() { assert.Equal(t, http.StatusOK, f.acceptSuggestion(open).Status) })
	}
	requests.Wait()

	assert.Len(t, f.listSchedules(), 1)
}

func TestAcceptingAfterTariffChangeIsOutdated(t *testing.T) {
	f, open := newSuggestedFixture(t)
	f.user.SaveTariff(apitest.NewBaseTariffInput())

	assert.Equal(t, "suggestion_outdated", f.acceptSuggestion(open).RequireError(http.StatusConflict).Code)
	assert.Empty(t, f.listSchedules())
}

func TestAcceptingOverlappedSuggestionOffersAnother(t *testing.T) {
	f, open := newSuggestedFixture(t)
	f.createDailySchedule(api.ScheduleActionOff, "04:00", "07:00")

	f.acceptSuggestion(open).RequireStatus(http.StatusConflict)

	assert.Equal(t, "04:00", f.getOpenSuggestion().End)
}

func TestRejectedSuggestionCannotBeAccepted(t *testing.T) {
	f, open := newSuggestedFixture(t)
	f.rejectSuggestion(open).RequireStatus(http.StatusOK)

	assert.Equal(t, "suggestion_outdated", f.acceptSuggestion(open).RequireError(http.StatusConflict).Code)
}

func TestAcceptedSuggestionCannotBeRejected(t *testing.T) {
	f, open := newSuggestedFixture(t)
	f.acceptSuggestion(open).RequireStatus(http.StatusOK)

	assert.Equal(t, "suggestion_already_accepted", f.rejectSuggestion(open).RequireError(http.StatusConflict).Code)
}

func TestRejectedSuggestionReturnsAfterEightWeeks(t *testing.T) {
	f, open := newSuggestedFixture(t)
	f.rejectSuggestion(open).RequireStatus(http.StatusOK)
	f.saveHistory(eveningProfile, 49, 63)

	f.runJobOnDay(56)
	require.Empty(t, f.listSuggestions().Items)
	f.runJobOnDay(63)

	assert.Len(t, f.listSuggestions().Items, 1)
}

func TestAnotherHomesSuggestionIsNotFound(t *testing.T) {
	f, open := newSuggestedFixture(t)
	f.user = f.server.SignUpWithHome()

	assert.Equal(t, http.StatusNotFound, f.acceptSuggestion(open).Status)
	assert.Equal(t, http.StatusNotFound, f.rejectSuggestion(open).Status)
}
