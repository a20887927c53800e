package reading

import (
	"cmp"
	"slices"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/tariff"
)

// referenceDayCount is the number of complete days from which the usual off-peak share is taken.
const referenceDayCount = 28

// splitEstimator divides energy whose time of use is unknown between the bands.
type splitEstimator struct {
	// completeDays are the days with a complete load curve, in ascending order.
	completeDays []*meterDay
	// lastReference spares consecutive days without a curve the same sum over the same reference days.
	lastReference referenceUsage
}

// referenceUsage is the energy of the reference days from firstIndex in completeDays, divided by offpeakPeriods.
type referenceUsage struct {
	firstIndex     int
	offpeakPeriods []tariff.Period
	usage          tariff.Usage
}

func newSplitEstimator(days []meterDay) splitEstimator {
	estimator := splitEstimator{completeDays: make([]*meterDay, 0, len(days))}
	for index := range days {
		if days[index].sumImported().isComplete {
			estimator.completeDays = append(estimator.completeDays, &days[index])
		}
	}
	return estimator
}

// hasRemainder reports whether pricing days needs a splitEstimator, and therefore other days.
func hasRemainder(days []meterDay) bool {
	return slices.ContainsFunc(days, func(day meterDay) bool { return day.sumImported().remainder > 0 })
}

func hasCompleteDay(days []meterDay) bool {
	return slices.ContainsFunc(days, func(day meterDay) bool { return day.sumImported().isComplete })
}

// splitRemainder divides remainder as the bands of day divide the load curves of the reference days.
// Without reference energy it uses the off-peak share of the day's minutes.
func (e *splitEstimator) splitRemainder(day *meterDay, bands tariff.DayBands, remainder energy.MilliwattHours) tariff.Usage {
	if len(bands.OffpeakPeriods) == 0 {
		return tariff.Usage{Total: remainder}
	}
	usual := e.sumReferenceDays(e.findFirstReferenceIndex(day.date), bands)
	if usual.Total == 0 {
		for minute := range int16(day.minuteCount) {
			usual = usual.Add(day.splitSample(sample{startMinute: minute, durationMinutes: 1, energy: 1}, bands))
		}
	}
	return tariff.Usage{Total: remainder, Offpeak: remainder.Prorate(int64(usual.Offpeak), int64(usual.Total))}
}

// findFirstReferenceIndex selects the latest complete days before date, and later ones if there are too few.
// Once the home has enough of them, new readings no longer move the estimate of a past day.
func (e *splitEstimator) findFirstReferenceIndex(date calendar.Date) int {
	earlierDayCount, _ := slices.BinarySearchFunc(e.completeDays, date, func(day *meterDay, date calendar.Date) int {
		return cmp.Compare(day.date, date)
	})
	return max(earlierDayCount-referenceDayCount, 0)
}

// sumReferenceDays requires bands with at least one off-peak period.
func (e *splitEstimator) sumReferenceDays(firstIndex int, bands tariff.DayBands) tariff.Usage {
	if e.lastReference.firstIndex == firstIndex && slices.Equal(e.lastReference.offpeakPeriods, bands.OffpeakPeriods) {
		return e.lastReference.usage
	}
	var usage tariff.Usage
	for _, day := range e.completeDays[firstIndex:min(firstIndex+referenceDayCount, len(e.completeDays))] {
		usage = usage.Add(day.splitImported(bands))
	}
	e.lastReference = referenceUsage{firstIndex: firstIndex, offpeakPeriods: bands.OffpeakPeriods, usage: usage}
	return usage
}
