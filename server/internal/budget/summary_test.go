package budget_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/internal/apitest"
	"voltine/server/internal/budget"
	"voltine/server/internal/forecast"
)

// newFixtureWithSixteenDays has used 24 kWh, or €4.80, on each day of the month.
func newFixtureWithSixteenDays(t testing.TB) fixture {
	f := newFixture(t)
	f.server.SaveReadings(f.User, apitest.NewConstantBatch("2027-01-01", "2027-01-17", "1"))
	return f
}

func (f fixture) getDashboard() api.Dashboard {
	return apitest.Decode[api.Dashboard](f.Get("/dashboard"))
}

func TestDashboardComparesTheMonthWithTheBudget(t *testing.T) {
	f := newFixtureWithSixteenDays(t)
	f.SaveBudget("120")

	actual, err := json.Marshal(f.getDashboard().Budget)

	require.NoError(t, err)
	assert.JSONEq(t, `{"budgetEur": 120, "usedPct": 64, "remainingEur": 43.2}`, string(actual))
}

func TestDashboardHasNoBudgetAfterItsRemoval(t *testing.T) {
	f := newFixture(t)
	f.SaveBudget("120")
	f.setTime("2027-02-10", "12:00")

	f.SaveThreshold("10")

	assert.Nil(t, f.getDashboard().Budget)
}

func TestDashboardForecastsTheMonthWithoutABudget(t *testing.T) {
	actual := newFixtureWithSixteenDays(t).getDashboard().Forecast

	require.NotNil(t, actual)
	assert.InDelta(t, 31*4.80, actual.TotalEur.InexactFloat64(), 0.2)
	assert.False(t, actual.IsOverBudget)
}

func TestForecastOverBudgetGivesTheDateAndTheDailyAllowance(t *testing.T) {
	f := newFixtureWithSixteenDays(t)
	f.SaveBudget("121.80")

	actual := f.getDashboard().Forecast

	require.True(t, actual.IsOverBudget)
	assert.Equal(t, "2027-01-26", actual.BudgetExhaustedDate.String())
	assert.Equal(t, "3", actual.DailyAllowanceEur.String())
}

func TestForecastOverBudgetIsNotPushed(t *testing.T) {
	f := newFixture(t)
	f.SaveBudget("100")

	f.server.SaveReadings(f.User, apitest.NewConstantBatch("2027-01-01", "2027-01-17", "1"))

	require.True(t, f.getDashboard().Forecast.IsOverBudget)
	assert.Empty(t, f.deliverPushes())
}

func TestDashboardHidesTheForecastBelowThreeDays(t *testing.T) {
	f := newFixture(t)

	f.server.SaveReadings(f.User, apitest.NewConstantBatch("2027-01-15", "2027-01-17", "1"))

	assert.Nil(t, f.getDashboard().Forecast)
}

func TestSpringForecastIsLowerForAHomeWhoseStoredYearPeaksInWinter(t *testing.T) {
	f := newFixture(t)
	f.setTime("2027-04-05", "12:00")
	f.server.SaveReadings(f.User, apitest.NewConstantBatch("2027-01-01", "2027-04-05", "1"))
	withoutYear := f.getDashboard().Forecast.KWh.InexactFloat64()

	f.server.SaveReadings(f.User, apitest.NewConstantBatch("2026-04-01", "2026-11-01", "0.2"))

	assert.Less(t, f.getDashboard().Forecast.KWh.InexactFloat64(), 0.9*withoutYear)
}

func TestDashboardListsOnlyActiveAlerts(t *testing.T) {
	f := newFixtureWithTwoAlerts(t)

	f.ingestDay("2027-01-15", "9")

	assert.Equal(t, f.ListAlerts()[:1], f.getDashboard().Alerts)
}

func TestDashboardCountsUnreadAlerts(t *testing.T) {
	f := newFixtureWithTwoAlerts(t)

	f.Post(f.getNewestAlertReadPath(), nil)

	assert.Equal(t, 1, f.getDashboard().UnreadAlertCount)
}

func BenchmarkBuildSummary(b *testing.B) {
	f := newFixture(b)
	f.SaveBudget("80")
	f.server.SaveReadings(f.User, apitest.NewConstantBatch("2025-01-17", "2027-01-17", "1"))
	today := f.Home.DateOf(apitest.StartTime)
	dates := forecast.GetInputRange(today)
	rows, err := f.server.Store.LoadDashboardRows(b.Context(), f.Home.ID, today, dates, forecast.GetFitRange(today.Month()))
	require.NoError(b, err)
	overview, err := f.server.Readings.BuildOverview(b.Context(), f.Home, dates, rows.Readings)
	require.NoError(b, err)

	for b.Loop() {
		budget.BuildSummary(rows.Budget, rows.UnexpiredAlerts, today, overview.History, overview.Days)
	}
}
