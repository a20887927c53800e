package calendar

import "time"

// WallClockSequence converts an ascending series of wall-clock times to instants.
// The order of the series identifies the two occurrences of the hour that repeats in autumn.
type WallClockSequence struct {
	Location *time.Location
	previous time.Time
}

// Resolve returns the instant of the next wall-clock time of the series.
func (s *WallClockSequence) Resolve(date Date, timeOfDay TimeOfDay) time.Time {
	instant := date.At(timeOfDay, s.Location)
	if !instant.After(s.previous) {
		secondOccurrence := instant.Add(time.Hour)
		if TimeOfDayOf(secondOccurrence, s.Location) == timeOfDay {
			instant = secondOccurrence
		}
	}
	s.previous = instant
	return instant
}
