package schedule

import (
	"slices"

	"voltine/server/internal/calendar"
)

// findOverlap returns the first enabled schedule of others that overlaps candidate.
// The schedule with candidate's own ID is ignored.
func findOverlap(candidate Schedule, others []Schedule) (Schedule, bool) {
	for _, other := range others {
		if other.Enabled && other.ID != candidate.ID && hasOverlap(candidate, other) {
			return other, true
		}
	}
	return Schedule{}, false
}

// hasOverlap reports an overlap in elapsed time (Sunday 22:00-02:00 and Monday 01:00-03:00), or on one
// listed day with the part after midnight wrapped onto it (Monday 22:00-02:00 and Monday 01:00-03:00).
func hasOverlap(a, b Schedule) bool {
	if hasStartsApart(a, b, 0) && (a.containsTimeOfDay(b.Start) || b.containsTimeOfDay(a.Start)) {
		return true
	}
	return hasOverlapAfterMidnight(a, b) || hasOverlapAfterMidnight(b, a)
}

func hasOverlapAfterMidnight(earlier, later Schedule) bool {
	return earlier.End < earlier.Start && later.Start < earlier.End && hasStartsApart(earlier, later, 1)
}

// hasStartsApart reports whether later ever starts dayCount days after a start of earlier.
func hasStartsApart(earlier, later Schedule, dayCount int) bool {
	if earlier.Date != nil {
		return later.StartsOn(earlier.Date.AddDays(dayCount))
	}
	return slices.ContainsFunc(earlier.Days, func(weekday int) bool {
		return slices.Contains(later.listWeekdays(), (weekday+dayCount-1)%daysPerWeek+1)
	})
}

func (s Schedule) containsTimeOfDay(timeOfDay calendar.TimeOfDay) bool {
	return int(timeOfDay-s.Start+calendar.MinutesPerDay)%calendar.MinutesPerDay < s.DurationMinutes()
}
