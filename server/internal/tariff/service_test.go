package tariff_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"voltine/server/api"
	"voltine/server/internal/apitest"
	"voltine/server/internal/calendar"
	"voltine/server/internal/tariff"
)

func newBaseInput(rate string, validFrom *string) api.TariffInput {
	input := apitest.NewBaseTariffInput()
	input.BaseRate, input.ValidFrom = apitest.NewDecimal(rate), validFrom
	return input
}

// startHome returns a user who paid €0.20 until 2026 and €0.30 since, with 10 kWh on each side of that date.
func startHome(t *testing.T) (user *apitest.User, olderPath, newerPath string) {
	server := apitest.NewServer(t)
	user = server.SignUpWithHome()
	older := user.SaveTariff(newBaseInput("0.20", new("2026-01-01")))
	server.SaveReadings(user, apitest.NewHourBatch("2026-12-31 23:00", "10"), apitest.NewHourBatch("2027-01-01 00:00", "10"))
	newer := user.SaveTariff(newBaseInput("0.30", new("2027-01-01")))
	return user, "/tariff/versions/" + older.ID.String(), "/tariff/versions/" + newer.ID.String()
}

func listDailyCosts(user *apitest.User) []string {
	items := user.GetConsumption("2026-12-31", "2027-01-02", "day").Items
	return []string{items[0].EnergyCostEur.String(), items[1].EnergyCostEur.String()}
}

func listVersionDates(user *apitest.User) (dates []string) {
	for _, version := range apitest.Decode[api.TariffList](user.Get("/tariff/versions")).Items {
		dates = append(dates, version.ValidFrom.String())
	}
	return dates
}

func TestNewHomeHasNoTariff(t *testing.T) {
	user := apitest.NewServer(t).SignUpWithHome()

	assert.Equal(t, "tariff_not_found", user.Get("/tariff").RequireError(http.StatusNotFound).Code)
	assert.Equal(t, api.OnboardingStepTariff, apitest.Decode[api.User](user.Get("/me")).OnboardingStep)
}

func TestFirstVersionStartsToday(t *testing.T) {
	user := apitest.NewServer(t).SignUpWithTariff(apitest.NewBaseTariffInput())

	assert.Equal(t, []string{"2027-01-17"}, listVersionDates(user))
}

func TestWindowsAreReturnedAsSaved(t *testing.T) {
	input := apitest.NewOffpeakTariffInput()
	input.OffpeakWindows = []api.OffpeakWindow{
		{Start: "22:36", End: "06:36"},
		{Start: "13:00", End: "16:00", Season: new(api.SeasonSummer)},
		{Start: "00:00", End: "00:00", AllDay: true, Days: []int{6, 7}},
	}
	user := apitest.NewServer(t).SignUpWithTariff(input)

	assert.Equal(t, input.OffpeakWindows, apitest.Decode[api.Tariff](user.Get("/tariff")).OffpeakWindows)
}

func TestNewVersionRepricesFromItsDateOnly(t *testing.T) {
	user, _, _ := startHome(t)

	assert.Equal(t, []string{"2", "3"}, listDailyCosts(user))
}

func TestSaveWithoutADateCorrectsTheCurrentVersion(t *testing.T) {
	user, _, _ := startHome(t)

	user.SaveTariff(newBaseInput("0.40", nil))

	assert.Equal(t, []string{"2", "4"}, listDailyCosts(user))
	assert.Equal(t, []string{"2027-01-01", "2026-01-01"}, listVersionDates(user))
}

func TestFutureVersionIsNotCurrent(t *testing.T) {
	user, _, _ := startHome(t)

	user.SaveTariff(newBaseInput("0.40", new("2027-02-01")))

	assert.Equal(t, "0.3", apitest.Decode[api.Tariff](user.Get("/tariff")).BaseRate.String())
}

func TestCorrectingAnOlderVersionRepricesItsDays(t *testing.T) {
	user, olderPath, _ := startHome(t)

	user.Put(olderPath, newBaseInput("0.10", nil)).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"1", "3"}, listDailyCosts(user))
}

func TestMovingAVersionRepricesTheDaysThatItLeaves(t *testing.T) {
	user, _, newerPath := startHome(t)

	user.Put(newerPath, newBaseInput("0.30", new("2027-01-05"))).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"2", "2"}, listDailyCosts(user))
}

func TestTwoVersionsCannotStartOnOneDate(t *testing.T) {
	user, olderPath, _ := startHome(t)

	actual := user.Put(olderPath, newBaseInput("0.20", new("2027-01-01"))).RequireFieldErrors()

	assert.Equal(t, map[string]string{"validFrom": "duplicate"}, actual)
}

func TestDeletingAVersionExtendsThePreviousOne(t *testing.T) {
	user, _, newerPath := startHome(t)

	user.Delete(newerPath).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"2", "2"}, listDailyCosts(user))
}

func TestOnlyVersionCannotBeDeleted(t *testing.T) {
	user, olderPath, newerPath := startHome(t)
	user.Delete(olderPath).RequireStatus(http.StatusNoContent)

	assert.Equal(t, "last_tariff_version", user.Delete(newerPath).RequireError(http.StatusConflict).Code)
}

func TestVersionCountIsBounded(t *testing.T) {
	user := apitest.NewServer(t).SignUpWithHome()
	for index := range tariff.MaxVersionCount {
		user.SaveTariff(newBaseInput("0.20", new(calendar.MustParseDate("2026-01-01").AddDays(index).String())))
	}

	actual := user.Put("/tariff", newBaseInput("0.20", new("2027-01-01"))).RequireError(http.StatusConflict)

	assert.Equal(t, "too_many_tariff_versions", actual.Code)
}

func TestInvalidTariffNamesItsFields(t *testing.T) {
	user := apitest.NewServer(t).SignUpWithHome()
	const offpeakRates = `"kind": "peak_offpeak", "peakRate": 0.25, "offpeakRate": 0`

	for fields, expected := range map[string]map[string]string{
		`"kind": "base"`:                    {"baseRate": "required"},
		`"kind": "base", "baseRate": 25.16`: {"baseRate": "out_of_range"},
		`"kind": "peak_offpeak"`:            {"peakRate": "required", "offpeakRate": "required", "offpeakWindows": "required"},

		offpeakRates + `, "offpeakWindows": [{"start": "06:00", "end": "06:00"}]`: {"offpeakWindows[0].end": "equals_start"},
	} {
		actual := user.Put("/tariff", `{"standingChargeMonthly": 0, `+fields+`}`).RequireFieldErrors()

		assert.Equal(t, expected, actual, fields)
	}
}

func TestComparisonTariffDoesNotPriceTheReadings(t *testing.T) {
	user, _, _ := startHome(t)

	user.Put("/comparison-tariff", newBaseInput("0.90", nil)).RequireStatus(http.StatusOK)

	assert.Equal(t, "0.9", apitest.Decode[api.Tariff](user.Get("/comparison-tariff")).BaseRate.String())
	assert.Equal(t, []string{"2", "3"}, listDailyCosts(user))
}

func TestDeletedComparisonTariffIsNotFound(t *testing.T) {
	user := apitest.NewServer(t).SignUpWithHome()
	user.Put("/comparison-tariff", apitest.NewBaseTariffInput()).RequireStatus(http.StatusOK)

	user.Delete("/comparison-tariff").RequireStatus(http.StatusNoContent)

	assert.Equal(t, "comparison_tariff_not_found", user.Get("/comparison-tariff").RequireError(http.StatusNotFound).Code)
}
