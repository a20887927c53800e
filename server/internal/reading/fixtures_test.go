package reading

import (
	"time"

	"github.com/stretchr/testify/require"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/money"
	"voltine/server/internal/tariff"
)

const (
	kWh       = energy.KilowattHour
	meterStep = 30 * time.Minute
)

var (
	monday       = calendar.MustParseDate("2026-01-05")
	nightWindow  = tariff.Window{Start: 22 * 60, End: 6 * 60}
	nightHistory = newOffpeakHistory(nightWindow)
)

func newOffpeakHistory(windows ...tariff.Window) tariff.History {
	return tariff.NewConstantHistory(tariff.Tariff{
		Kind: tariff.KindPeakOffpeak, PeakRate: money.MustParseRate("0.25"), OffpeakRate: money.MustParseRate("0.17"),
		OffpeakWindows: windows, StandingChargeMonthly: money.MustParseEuros("15.65"),
	})
}

// newIntervals returns consecutive intervals from the wall-clock time start, one per element of energies.
func newIntervals(date calendar.Date, start string, duration time.Duration, energies ...energy.MilliwattHours) []Interval {
	firstStart := date.At(calendar.MustParseTimeOfDay(start), calendar.Paris)
	intervals := make([]Interval, len(energies))
	for index, quantity := range energies {
		intervals[index] = Interval{Start: firstStart.Add(time.Duration(index) * duration), Duration: duration, Energy: quantity}
	}
	return intervals
}

func newCurveBatch(source Source, intervals []Interval) Batch {
	return Batch{Source: source, Direction: DirectionImport, Intervals: intervals}
}

func newDailyTotalBatch(date calendar.Date, quantity energy.MilliwattHours) Batch {
	return Batch{Source: SourceLink, Direction: DirectionImport, DailyTotals: []DailyTotal{{Date: date, Energy: quantity}}}
}

func mergeBatches(t require.TestingT, batches ...Batch) []meterDay {
	curves, err := groupBatches(batches, calendar.Paris)
	require.NoError(t, err)
	return mergeSources(curves, calendar.Paris)
}

func priceDate(t require.TestingT, date calendar.Date, history tariff.History, batches ...Batch) Totals {
	return SumDays(priceDays(mergeBatches(t, batches...), history), calendar.Range{From: date, To: date + 1})
}

func priceMonday(t require.TestingT, batches ...Batch) Totals {
	return priceDate(t, monday, nightHistory, batches...)
}
