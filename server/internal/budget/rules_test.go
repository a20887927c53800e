package budget

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"voltine/server/api"
	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/money"
	"voltine/server/internal/reading"
	"voltine/server/internal/tariff"
)

var (
	march80  = alertKey{api.AlertKindBudget80, "2026-03"}
	march100 = alertKey{api.AlertKindBudget100, "2026-03"}
	april80  = alertKey{api.AlertKindBudget80, "2026-04"}
	april100 = alertKey{api.AlertKindBudget100, "2026-04"}

	hundredEurosSinceMarch = History{{FirstMonth: calendar.MustParseMonth("2026-03"), Amount: new(100 * money.Euro)}}
)

func newThresholdKey(date string) alertKey { return alertKey{api.AlertKindThreshold, date} }

func newDay(date string, quantity energy.MilliwattHours, euros string) reading.Day {
	return reading.Day{Date: calendar.MustParseDate(date), Totals: reading.Totals{
		Usage: tariff.Usage{Total: quantity}, Cost: tariff.Cost{Peak: money.MustParseEuros(euros)},
	}}
}

func listKeys(breaches []breach) []alertKey {
	var keys []alertKey
	for _, breach := range breaches {
		keys = append(keys, breach.alertKey)
	}
	return keys
}

func TestThresholdMustBeExceededNotMerelyReached(t *testing.T) {
	days := []reading.Day{newDay("2026-04-14", 10*energy.KilowattHour, "2"), newDay("2026-04-15", 10*energy.KilowattHour+1, "2")}

	actual := findThresholdBreaches(10*energy.KilowattHour, days, calendar.MustParseDate("2026-04-15"))

	assert.Equal(t, []alertKey{newThresholdKey("2026-04-15")}, listKeys(actual))
}

func TestThresholdCountsForThreeDays(t *testing.T) {
	days := []reading.Day{newDay("2026-04-12", 20*energy.KilowattHour, "4"), newDay("2026-04-13", 20*energy.KilowattHour, "4")}

	actual := findThresholdBreaches(10*energy.KilowattHour, days, calendar.MustParseDate("2026-04-15"))

	assert.Equal(t, []alertKey{newThresholdKey("2026-04-13")}, listKeys(actual))
}

func TestBudgetLevelsCompareTheDisplayedTotal(t *testing.T) {
	for euros, expected := range map[string][]alertKey{
		"79.994": nil,
		"79.995": {april80},
		"99.99":  {april80},
		"100":    {april80, april100},
	} {
		t.Run(euros, func(t *testing.T) {
			days := []reading.Day{newDay("2026-04-10", 0, euros)}

			actual := findBudgetBreaches(hundredEurosSinceMarch, days, calendar.MustParseDate("2026-04-15"))

			assert.Equal(t, expected, listKeys(actual))
		})
	}
}

func TestPreviousMonthCountsUntilTheThird(t *testing.T) {
	for today, expected := range map[string][]alertKey{"2026-04-03": {march80}, "2026-04-04": nil} {
		t.Run(today, func(t *testing.T) {
			days := []reading.Day{newDay("2026-03-31", 0, "85")}

			actual := findBudgetBreaches(hundredEurosSinceMarch, days, calendar.MustParseDate(today))

			assert.Equal(t, expected, listKeys(actual))
		})
	}
}

func TestMonthBeforeTheFirstBudgetHasNoBreach(t *testing.T) {
	days := []reading.Day{newDay("2026-02-28", 0, "500")}

	assert.Empty(t, findBudgetBreaches(hundredEurosSinceMarch, days, calendar.MustParseDate("2026-03-01")))
}

func TestSelectPushes(t *testing.T) {
	monday, tuesday := newThresholdKey("2026-04-13"), newThresholdKey("2026-04-14")
	for name, testCase := range map[string]struct{ breached, unpushable, expected []alertKey }{
		"newest threshold and highest budget level": {
			breached: []alertKey{monday, tuesday, april80, april100}, expected: []alertKey{tuesday, april100},
		},
		"late day after a newer one was pushed": {
			breached: []alertKey{monday, tuesday}, unpushable: []alertKey{tuesday}, expected: []alertKey{monday},
		},
		"highest level across two months": {
			breached: []alertKey{march80, march100, april80}, expected: []alertKey{march100},
		},
		"no 80 percent push for a month at 100 percent": {
			breached: []alertKey{april80, april100}, unpushable: []alertKey{april100},
		},
	} {
		t.Run(name, func(t *testing.T) {
			var breaches []breach
			for _, key := range testCase.breached {
				breaches = append(breaches, breach{alertKey: key})
			}

			actual := selectPushes(breaches, func(key alertKey) bool { return !slices.Contains(testCase.unpushable, key) })

			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestProgressRoundsThePercentageDown(t *testing.T) {
	actual := NewProgress(new(100*money.Euro), money.MustParseEuros("99.99"))

	assert.Equal(t, 99, actual.UsedPct)
}
