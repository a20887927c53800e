package forecast_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/calendar"
	"voltine/server/internal/forecast"
	"voltine/server/internal/money"
)

// findOverrun forecasts €2.50 a day on 11 April, from dayCount days of readings.
func findOverrun(t *testing.T, dayCount int, budget money.Amount) forecast.Overrun {
	t.Helper()
	overrun, found := predictMonth(t, newInput(baseTariff, tenKWh, dayCount)).FindOverrun(budget)
	require.True(t, found)
	return overrun
}

func TestForecastEqualToTheBudgetIsNoOverrun(t *testing.T) {
	_, found := predictMonth(t, newInput(baseTariff, tenKWh, 10)).FindOverrun(75 * money.Euro)

	assert.False(t, found)
}

func TestBudgetIsExhaustedOnTheDayThatReachesIt(t *testing.T) {
	assert.Equal(t, "2026-04-24", findOverrun(t, 10, 60*money.Euro).ExhaustedDate.String())
}

func TestDailyAllowanceDividesTheRemainderByTheRemainingDaysRoundingDown(t *testing.T) {
	actual := findOverrun(t, 10, money.MustParseEuros("60.19"))

	assert.Equal(t, money.MustParseEuros("1.75"), actual.DailyAllowance)
}

func TestSpentBudgetHasAPastDateAndNoAllowance(t *testing.T) {
	expected := forecast.Overrun{ExhaustedDate: calendar.MustParseDate("2026-04-08")}

	assert.Equal(t, expected, findOverrun(t, 10, 20*money.Euro))
}

func TestPredictedGapsDoNotMoveTheExhaustedDateBeforeToday(t *testing.T) {
	assert.Equal(t, "2026-04-11", findOverrun(t, 3, 20*money.Euro).ExhaustedDate.String())
}
