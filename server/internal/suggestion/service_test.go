package suggestion_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"voltine/server/api"
	"voltine/server/internal/apitest"
)

func TestSuggestionGivesScheduleAndMonthlyFigures(t *testing.T) {
	_, actual := newSuggestedFixture(t)

	assert.Equal(t, []string{"03:30", "06:00"}, []string{actual.Start, actual.End})
	// 4 kWh a day for 365 / 12 days, at €0.08 less.
	assert.Equal(t, "9.73", actual.SavingEur.String())
	assert.Equal(t, "121.7", actual.MovedKWh.String())
	assert.Equal(t, "0", actual.SavingKWh.String())
	assert.Equal(t, []api.DaySpan{{StartMinute: 19 * 60, EndMinute: 21 * 60}}, actual.Timeline.Current)
}

func TestStoredReasonIsWordedInCurrentLocale(t *testing.T) {
	f, _ := newSuggestedFixture(t)

	f.user.Patch("/me", map[string]string{"locale": "fr"}).RequireStatus(http.StatusOK)

	expected := "Il chauffe surtout vers 19\u00a0h, et 100\u00a0% de son énergie est facturée en heures pleines."
	assert.Equal(t, expected, f.getOpenSuggestion().Reason)
}

func TestDashboardHasTheSummary(t *testing.T) {
	f, _ := newSuggestedFixture(t)

	actual := apitest.Decode[api.Dashboard](f.user.Get("/dashboard")).Suggestions

	assert.Equal(t, f.listSuggestions().Summary, actual)
}

func TestSummaryAddsOpenSuggestions(t *testing.T) {
	f, _ := newSuggestedFixture(t)
	f.device = f.gateway.AddDevice(relay)
	f.saveHistory(eveningProfile, -7, 0)
	f.runJob()

	actual := f.listSuggestions().Summary

	assert.Equal(t, 2, actual.OpenCount)
	assert.Equal(t, "19.46", actual.SavingEur.String())
}

func TestEmptyReasonIsNoDeviceForNewHome(t *testing.T) {
	assert.Equal(t, new(api.SuggestionEmptyReasonNoDevice), newFixture(t).listSuggestions().EmptyReason)
}

func TestEmptyReasonAsksForRatedPowerOfUnmeteredDevice(t *testing.T) {
	f := newFixture(t)
	f.gateway.AddDevice(relay)

	assert.Equal(t, new(api.SuggestionEmptyReasonRatedPowerRequired), f.listSuggestions().EmptyReason)
}

func TestEmptyReasonCountsDaysStillNeeded(t *testing.T) {
	f := newFixture(t)
	f.device = f.gateway.AddDevice(waterHeater)
	f.saveHistory(eveningProfile, -3, 0)

	actual := f.listSuggestions()

	assert.Equal(t, new(api.SuggestionEmptyReasonLearning), actual.EmptyReason)
	assert.Equal(t, new(4), actual.RemainingDayCount)
}

func TestOfflineDeviceDoesNotKeepHomeLearning(t *testing.T) {
	f, open := newSuggestedFixture(t)
	f.acceptSuggestion(open).RequireStatus(http.StatusOK)

	f.user.Post("/devices", api.DeviceInput{
		Type: "other", Name: "Unplugged", GatewayID: "unplugged", ConnectionID: &f.gateway.Connection.ID, RatedPowerW: new(500),
	}).RequireStatus(http.StatusCreated)

	assert.Equal(t, new(api.SuggestionEmptyReasonNothingToGain), f.listSuggestions().EmptyReason)
}

func TestBaseTariffWithdrawsSuggestionAndLeavesNothingToGain(t *testing.T) {
	f, _ := newSuggestedFixture(t)

	f.user.SaveTariff(apitest.NewBaseTariffInput())
	f.runJob()

	actual := f.listSuggestions()
	assert.Empty(t, actual.Items)
	assert.Equal(t, new(api.SuggestionEmptyReasonNothingToGain), actual.EmptyReason)
}
