package schedule

import (
	"time"

	"voltine/server/internal/calendar"
)

// searchDayCount spans two weeks because the spring clock change can remove one weekly occurrence.
const searchDayCount = 2 * daysPerWeek

// Occurrence is one run of a schedule, during [Start, End).
type Occurrence struct {
	Schedule Schedule
	// Date is the day on which the occurrence starts.
	Date  calendar.Date
	Start time.Time
	End   time.Time
}

// Change is the start or the end of an occurrence.
type Change struct {
	Schedule Schedule
	At       time.Time
	IsEnd    bool
}

// findActiveOccurrence returns the occurrence that contains now, among the schedules of one device.
func findActiveOccurrence(schedules []Schedule, now time.Time, location *time.Location) (Occurrence, bool) {
	occurrence, found := findFirstOccurrence(schedules, now, location)
	return occurrence, found && !occurrence.Start.After(now)
}

// findNextChange returns the first boundary after now, among the schedules of one device.
// Where one schedule ends as another starts, the change is that start.
func findNextChange(schedules []Schedule, now time.Time, location *time.Location) (Change, bool) {
	occurrence, found := findFirstOccurrence(schedules, now, location)
	if !found {
		return Change{}, false
	}
	if occurrence.Start.After(now) {
		return Change{Schedule: occurrence.Schedule, At: occurrence.Start}, true
	}
	if adjacent, found := findActiveOccurrence(schedules, occurrence.End, location); found {
		return Change{Schedule: adjacent.Schedule, At: occurrence.End}, true
	}
	return Change{Schedule: occurrence.Schedule, At: occurrence.End, IsEnd: true}, true
}

// findFirstOccurrence returns the earliest occurrence of an enabled schedule that ends after now.
func findFirstOccurrence(schedules []Schedule, now time.Time, location *time.Location) (Occurrence, bool) {
	var first Occurrence
	hasOccurrence := false
	for _, schedule := range schedules {
		occurrence, found := schedule.findOccurrence(now, location)
		if schedule.Enabled && found && (!hasOccurrence || occurrence.Start.Before(first.Start)) {
			first, hasOccurrence = occurrence, true
		}
	}
	return first, hasOccurrence
}

func (s Schedule) findOccurrence(now time.Time, location *time.Location) (Occurrence, bool) {
	today := calendar.DateOf(now, location)
	firstDate, lastDate := today.AddDays(-1), today.AddDays(searchDayCount)
	if s.Date != nil {
		firstDate, lastDate = *s.Date, *s.Date
	}
	for date := firstDate; date <= lastDate; date++ {
		if !s.StartsOn(date) {
			continue
		}
		// An occurrence that lies inside the skipped hour starts and ends at the same instant.
		if occurrence := s.getOccurrence(date, location); occurrence.End.After(now) && occurrence.End.After(occurrence.Start) {
			return occurrence, true
		}
	}
	return Occurrence{}, false
}

func (s Schedule) getOccurrence(date calendar.Date, location *time.Location) Occurrence {
	endDate := date
	if s.End < s.Start {
		endDate++
	}
	return Occurrence{Schedule: s, Date: date, Start: date.At(s.Start, location), End: endDate.At(s.End, location)}
}
