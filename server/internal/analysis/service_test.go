package analysis_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/internal/apitest"
	"voltine/server/internal/reading"
)

// newNovemberUser returns a user who drew 1 kW throughout November 2026: 480 kWh at peak and 240 kWh off-peak.
func newNovemberUser(t *testing.T, tariffInput api.TariffInput) (*apitest.Server, *apitest.User) {
	server := apitest.NewServer(t)
	user := server.SignUpWithTariff(tariffInput)
	server.SaveReadings(user, apitest.NewConstantBatch("2026-11-01", "2026-12-01", "1"))
	return server, user
}

func TestAnalysisSplitsBillIntoBandsAndStandingCharge(t *testing.T) {
	input := apitest.NewOffpeakTariffInput()
	input.StandingChargeMonthly = apitest.NewDecimal("15.5")
	_, user := newNovemberUser(t, input)

	bill := user.GetAnalysis("2026-11").Totals.Bill

	actual := map[string]string{"standing charge": bill.StandingChargeEur.String(), "total": bill.TotalEur.String()}
	for _, band := range bill.Bands {
		actual[string(band.Band)] = band.CostEur.String()
	}
	assert.Equal(t, map[string]string{"peak": "120", "offpeak": "40.8", "standing charge": "15.5", "total": "176.3"}, actual)
}

func TestAnalysisDefaultsToMonthOfLatestReading(t *testing.T) {
	_, user := newNovemberUser(t, apitest.NewBaseTariffInput())

	actual := apitest.Decode[api.Analysis](user.Get("/analysis"))

	assert.Equal(t, "2026-11", actual.Month)
	assert.Equal(t, []string{"2027-01", "2026-12", "2026-11"}, actual.Months)
}

func TestAnalysisOfNewHomeIsEmpty(t *testing.T) {
	actual := apitest.Decode[api.Analysis](apitest.NewServer(t).SignUpWithHome().Get("/analysis"))

	assert.Equal(t, []string{"2027-01"}, actual.Months)
	assert.Nil(t, actual.Totals.KWhImported)
	assert.Nil(t, actual.Habits)
}

func TestAnalysisRejectsInvalidMonths(t *testing.T) {
	user := apitest.NewServer(t).SignUpWithHome()

	for _, month := range []string{"2027-02", "0000-01", "2026-13", "december"} {
		assert.Contains(t, user.Get("/analysis?month="+month).RequireFieldErrors(), "month", month)
	}
}

func TestAnalysisUsesBudgetOfSelectedMonth(t *testing.T) {
	server, user := newNovemberUser(t, apitest.NewBaseTariffInput())
	for monthOffset, budgetEur := range []string{"160", "300"} {
		server.SetTime(apitest.StartTime.AddDate(0, monthOffset-2, 0))
		user.Put("/budget-settings", api.BudgetSettingsInput{MonthlyBudgetEur: apitest.NewDecimal(budgetEur)}).
			RequireStatus(http.StatusOK)
	}

	actual := user.GetAnalysis("2026-11").Budget

	require.NotNil(t, actual)
	assert.Equal(t, "16", actual.RemainingEur.String())
}

func TestTariffComparisonIsHiddenWithoutRates(t *testing.T) {
	_, user := newNovemberUser(t, apitest.NewBaseTariffInput())

	assert.Nil(t, user.GetAnalysis("2026-11").TariffComparison)
}

func TestTariffComparisonUsesItsOwnWindowsAndStandingCharge(t *testing.T) {
	_, user := newNovemberUser(t, apitest.NewBaseTariffInput())
	input := apitest.NewOffpeakTariffInput()
	input.OffpeakWindows = []api.OffpeakWindow{{Start: "00:00", End: "12:00"}}
	input.StandingChargeMonthly = apitest.NewDecimal("7.2")
	user.SaveComparisonTariff(input)

	actual := user.GetAnalysis("2026-11").TariffComparison

	require.NotNil(t, actual)
	assert.Equal(t, "144", actual.Month.CurrentEur.String())
	assert.Equal(t, "158.4", actual.Month.ComparisonEur.String())
	assert.Equal(t, "14.4", actual.Month.DifferenceEur.String())
	assert.Equal(t, new(50.0), actual.OffpeakSharePct)
	assert.Equal(t, new(75.0), actual.BreakEvenOffpeakSharePct)
}

func TestLastTwelveMonthsEndWithSelectedMonth(t *testing.T) {
	server, user := newNovemberUser(t, apitest.NewOffpeakTariffInput())
	server.SaveReadings(user, apitest.NewConstantBatch("2025-11-01", "2027-01-01", "1"))
	user.SaveComparisonTariff(apitest.NewBaseTariffInput())

	actual := user.GetAnalysis("2026-11").TariffComparison.LastTwelveMonths

	assert.Equal(t, 365, actual.DayCount)
	assert.Equal(t, "1752", actual.ComparisonEur.String())
}

func TestComparisonOfDailyTotalsWithOffpeakTariffIsEstimate(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignUpWithTariff(apitest.NewBaseTariffInput())
	user.SaveComparisonTariff(apitest.NewOffpeakTariffInput())
	server.SetTime(apitest.StartTime.AddDate(0, 0, 2))
	server.SaveReadings(user, apitest.NewDailyTotalBatch("2027-01-18", "12"))

	assert.True(t, user.GetAnalysis("2027-01").TariffComparison.Month.IsEstimate)
}

func TestAlwaysOnLoadOfHeatedMonthOmitsHeating(t *testing.T) {
	server, user := newNovemberUser(t, apitest.NewBaseTariffInput())
	server.SaveReadings(user, apitest.NewConstantBatch("2026-09-01", "2026-10-01", "0.1"))

	actual := user.GetAnalysis("2026-11").Habits

	assert.Equal(t, new(100), actual.AlwaysOnW)
	assert.Equal(t, apitest.NewDecimal("175.2"), actual.AlwaysOnEurPerYear)
}

func TestHeatMapRowsStartOnMonday(t *testing.T) {
	server, user := newNovemberUser(t, apitest.NewBaseTariffInput())
	server.SaveReadings(user, apitest.NewHourBatch("2026-11-03 19:00", "3"))

	// One of the month's four Tuesdays.
	assert.Equal(t, new(1.5), user.GetAnalysis("2026-11").Habits.HeatMapKWh[1][19])
}

func newSolarBatch(direction reading.Direction, kWh string) reading.Batch {
	batch := apitest.NewHourBatch("2026-11-10 12:00", kWh)
	batch.Direction = direction
	return batch
}

func TestSolarTotalsDivideProductionIntoSelfConsumptionAndExport(t *testing.T) {
	input := apitest.NewBaseTariffInput()
	input.ExportRate = apitest.NewDecimal("0.04")
	server, user := newNovemberUser(t, input)
	server.SaveReadings(user, newSolarBatch(reading.DirectionProduction, "5"), newSolarBatch(reading.DirectionExport, "3"))

	expected := &api.SolarTotals{
		KWhProduced: apitest.NewDecimal("5"), KWhSelfConsumed: apitest.NewDecimal("2"),
		KWhExported: apitest.NewDecimal("3"), ExportIncomeEur: apitest.NewDecimal("0.12"),
	}
	assert.Equal(t, expected, user.GetAnalysis("2026-11").Solar)
}

func TestSolarTotalsAreNullWhereNotMeasured(t *testing.T) {
	server, user := newNovemberUser(t, apitest.NewBaseTariffInput())
	server.SaveReadings(user, newSolarBatch(reading.DirectionExport, "3"))

	assert.Equal(t, &api.SolarTotals{KWhExported: apitest.NewDecimal("3")}, user.GetAnalysis("2026-11").Solar)
}
