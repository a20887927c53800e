package reading

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/tariff"
)

// drawRange returns dates that contain a clock change in Paris, the end of a week and the end of a month.
func drawRange(t *rapid.T) calendar.Range {
	clockChange := calendar.MustParseDate(rapid.SampledFrom([]string{"2024-03-31", "2027-10-31"}).Draw(t, "clockChange"))
	return calendar.Range{From: clockChange - 2, To: clockChange + 5}
}

// drawBatches returns overlapping runs of intervals inside dates, from any source and of any duration.
func drawBatches(t *rapid.T, dates calendar.Range, wattHoursPerMinute *rapid.Generator[int]) []Batch {
	return rapid.SliceOfN(rapid.Custom(func(t *rapid.T) Batch {
		minutes := rapid.SampledFrom([]int{5, 10, 15, 30, 60}).Draw(t, "durationMinutes")
		start := dates.From.Start(calendar.Paris).Add(time.Duration(rapid.IntRange(0, 1000).Draw(t, "offset")) * 5 * time.Minute)
		intervals := make([]Interval, rapid.IntRange(1, 60).Draw(t, "intervalCount"))
		for index := range intervals {
			intervals[index] = Interval{
				Start:    start.Add(time.Duration(index*minutes) * time.Minute),
				Duration: time.Duration(minutes) * time.Minute,
				Energy:   energy.MilliwattHours(minutes*wattHoursPerMinute.Draw(t, "power")) * energy.WattHour,
			}
		}
		return newCurveBatch(rapid.SampledFrom(sourcesByPrecedence).Draw(t, "source"), intervals)
	}), 1, 6).Draw(t, "batches")
}

func sumPeriods(periods []Period) Totals {
	var totals Totals
	for _, period := range periods {
		totals = totals.Add(period.Totals)
	}
	return totals
}

func TestHoursDaysWeeksAndMonthsSumAlikeAcrossClockChanges(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		dates := drawRange(t)
		days := mergeBatches(t, drawBatches(t, dates, rapid.IntRange(0, 150))...)
		history := newOffpeakHistory(tariff.Window{
			Start: calendar.TimeOfDay(rapid.IntRange(0, 1439).Draw(t, "windowStart")),
			End:   calendar.TimeOfDay(rapid.IntRange(0, 1439).Draw(t, "windowEnd")),
		})
		now := dates.From.Start(calendar.Paris).Add(time.Duration(rapid.IntRange(0, 14_000).Draw(t, "now")) * time.Minute)
		accrual := newAccrual(history, calendar.Paris, now)

		expected := sumPeriods(accrual.groupHours(days, dates))

		for _, granularity := range []Granularity{GranularityDay, GranularityWeek, GranularityMonth} {
			assert.Equal(t, expected, sumPeriods(accrual.groupDays(priceDays(days, history), dates, granularity)), granularity)
		}
	})
}

func TestOverlappingMeasurementsOfAConstantLoadAreNeverCountedTwice(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		for _, day := range mergeBatches(t, drawBatches(t, drawRange(t), rapid.Just(1))...) {
			for _, hour := range day.appendHours(nil, nightHistory) {
				require.LessOrEqual(t, hour.CoveredMinutes, 60)
				require.Equal(t, energy.MilliwattHours(hour.CoveredMinutes)*energy.WattHour, hour.Usage.Total)
			}
		}
	})
}

func TestRegroupingInAnotherTimeZoneAndBackLosesNothing(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		dates := drawRange(t)
		batches := append(drawBatches(t, dates, rapid.IntRange(0, 150)), newDailyTotalBatch(dates.From, 12*kWh))
		expected, err := groupBatches(batches, calendar.Paris)
		require.NoError(t, err)

		overseas, err := groupBatches(ungroupCurves(expected), calendar.MustLoadLocation("America/Martinique"))
		require.NoError(t, err)
		actual, err := groupBatches(ungroupCurves(overseas), calendar.Paris)

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	})
}
