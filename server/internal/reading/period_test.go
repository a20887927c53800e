package reading

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/tariff"
)

func TestGetPreviousRange(t *testing.T) {
	parseRange := calendar.MustParseRange
	wednesday := calendar.MustParseDate("2027-03-31")
	for name, testCase := range map[string]struct {
		granularity     Granularity
		dates, expected calendar.Range
	}{
		"day":               {GranularityHour, parseRange("2027-03-01", "2027-03-02"), parseRange("2027-02-28", "2027-03-01")},
		"finished week":     {GranularityDay, parseRange("2027-03-08", "2027-03-15"), parseRange("2027-03-01", "2027-03-08")},
		"week in progress":  {GranularityDay, parseRange("2027-03-29", "2027-04-05"), parseRange("2027-03-22", "2027-03-25")},
		"finished month":    {GranularityDay, parseRange("2027-02-01", "2027-03-01"), parseRange("2027-01-01", "2027-02-01")},
		"month in progress": {GranularityDay, parseRange("2027-03-01", "2027-04-01"), parseRange("2027-02-01", "2027-03-01")},
		"year in progress":  {GranularityMonth, parseRange("2027-01-01", "2028-01-01"), parseRange("2026-01-01", "2026-04-01")},
	} {
		assert.Equal(t, testCase.expected, getPreviousRange(testCase.dates, testCase.granularity, wednesday), name)
	}
}

func newWeekTotals(quantity energy.MilliwattHours, coveredDayCount int) Totals {
	return Totals{
		Usage:           tariff.Usage{Total: quantity},
		CoveredMinutes:  coveredDayCount * calendar.MinutesPerDay,
		ExpectedMinutes: 7 * calendar.MinutesPerDay,
	}
}

func TestChangeDoesNotCountAGapAsZero(t *testing.T) {
	assert.Equal(t, new(10), computeChangePercent(newWeekTotals(55*kWh, 5), newWeekTotals(70*kWh, 7)))
}

func TestChangeIsUnknownBelowHalfCoverage(t *testing.T) {
	assert.Nil(t, computeChangePercent(newWeekTotals(70*kWh, 7), newWeekTotals(30*kWh, 3)))
}

func TestChangeIsUnknownAfterAPeriodWithoutConsumption(t *testing.T) {
	assert.Nil(t, computeChangePercent(newWeekTotals(70*kWh, 7), newWeekTotals(0, 7)))
}
