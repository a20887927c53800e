package assessment_test

import (
	"net/http"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"voltine/server/api"
	"voltine/server/internal/apitest"
)

func TestNineteenCompleteDaysArePartialData(t *testing.T) {
	f := newFixture(t)
	f.saveConstantLoad("2026-12-01", "2026-12-20", "1")

	actual := f.FindAssessment("2026-12")

	assert.Equal(t, 19, actual.DayCount)
	assert.True(t, actual.IsPartial)
}

func TestTwentyCompleteDaysAreNotPartialData(t *testing.T) {
	f := newFixture(t)
	f.saveConstantLoad("2026-12-01", "2026-12-21", "1")

	assert.False(t, f.FindAssessment("2026-12").IsPartial)
}

func TestDayCountsFromNinetyPercentCoverage(t *testing.T) {
	f := newFixture(t)
	batch := apitest.NewConstantBatch("2026-12-01", "2026-12-03", "1")
	// The first day keeps 21 hours and the second 22.
	batch.Intervals = batch.Intervals[3:46]
	f.server.SaveReadings(f.User, batch)

	assert.Equal(t, 1, f.FindAssessment("2026-12").DayCount)
}

func TestDeltaPct(t *testing.T) {
	testCases := map[string]struct {
		firstDate string
		expected  *decimal.Decimal
	}{
		"compares 744 kWh with 720 kWh":         {"2026-11-01", apitest.NewDecimal("3.3")},
		"does not count a gap as zero":          {"2026-11-08", apitest.NewDecimal("3.3")},
		"is null after a month of partial data": {"2026-11-20", nil},
		"is null without a previous month":      {"2026-12-01", nil},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.saveConstantLoad(testCase.firstDate, "2027-01-01", "1")

			assert.Equal(t, testCase.expected, f.FindAssessment("2026-12").DeltaPct)
		})
	}
}

func (f fixture) saveBudget(budgetEur string) {
	f.Put("/budget-settings", api.BudgetSettingsInput{MonthlyBudgetEur: apitest.NewDecimal(budgetEur)}).RequireStatus(http.StatusOK)
}

func TestBudgetMet(t *testing.T) {
	// A day costs €4.80.
	testCases := map[string]struct {
		endDate, budgetEur string
		expected           *bool
	}{
		"is true at exactly the budget":              {"2026-12-01", "144", new(true)},
		"is false one cent above":                    {"2026-12-01", "143.99", new(false)},
		"is null for partial data below the budget":  {"2026-11-11", "144", nil},
		"is false for partial data above the budget": {"2026-11-11", "40", new(false)},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.setLocalTime("2026-11-01", "09:00")
			f.saveBudget(testCase.budgetEur)
			f.setLocalTime("2026-12-02", "09:00")
			f.saveConstantLoad("2026-11-01", testCase.endDate, "1")

			assert.Equal(t, testCase.expected, f.FindAssessment("2026-11").BudgetMet)
		})
	}
}

func TestBudgetSavedLaterDoesNotJudgeEarlierMonth(t *testing.T) {
	f := newFixture(t)
	f.saveConstantLoad("2026-11-01", "2026-12-01", "1")

	f.saveBudget("500")

	assert.Nil(t, f.FindAssessment("2026-11").BudgetMet)
}

func TestAllScreensAgreeToTheCent(t *testing.T) {
	server := apitest.NewServer(t)
	input := apitest.NewOffpeakTariffInput()
	input.PeakRate, input.OffpeakRate = apitest.NewDecimal("0.2065"), apitest.NewDecimal("0.1579")
	input.StandingChargeMonthly, input.ValidFrom = apitest.NewDecimal("15.65"), new("2026-02-01")
	f := fixture{server.SignUpWithTariff(input), server}
	input.PeakRate, input.OffpeakRate = apitest.NewDecimal("0.2142"), apitest.NewDecimal("0.1589")
	input.StandingChargeMonthly, input.ValidFrom = apitest.NewDecimal("15.86"), new("2027-01-11")
	f.SaveTariff(input)
	f.setLocalTime("2027-01-31", "23:59")
	f.saveConstantLoad("2027-01-01", "2027-01-30", "0.777")

	actual := map[string]string{"dashboard": apitest.Decode[api.Dashboard](f.Get("/dashboard")).MonthToDate.Bill.TotalEur.String()}
	f.setLocalTime("2027-02-02", "00:00")
	actual["consumption"] = f.GetConsumption("2027-01-01", "2027-02-01", api.GranularityDay).Totals.Bill.TotalEur.String()
	actual["analysis"] = f.GetAnalysis("2027-01").Totals.Bill.TotalEur.String()
	actual["assessment"] = f.FindAssessment("2027-01").TotalEur.String()

	// Energy: 0.777 × (10 × (16 × 0.2065 + 8 × 0.1579) + 19 × (16 × 0.2142 + 8 × 0.1589)) = 104.85.
	// Standing charge: (10 × 15.65 + 21 × 15.86) / 31 = 15.79.
	const total = "120.64"
	assert.Equal(t, map[string]string{"dashboard": total, "consumption": total, "analysis": total, "assessment": total}, actual)
}
