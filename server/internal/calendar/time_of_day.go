package calendar

import (
	"fmt"
	"time"
)

// MinutesPerDay is the number of wall-clock minutes from 00:00 to 24:00.
const MinutesPerDay = 24 * 60

// TimeOfDay is a wall-clock time in minutes since midnight.
type TimeOfDay int

// TimeOfDayOf returns the wall-clock time of instant in location.
func TimeOfDayOf(instant time.Time, location *time.Location) TimeOfDay {
	hour, minute, _ := instant.In(location).Clock()
	return TimeOfDay(hour*60 + minute)
}

// ParseTimeOfDay parses HH:mm, from 00:00 to 23:59.
func ParseTimeOfDay(text string) (TimeOfDay, error) {
	instant, err := time.Parse("15:04", text)
	if err != nil {
		return 0, fmt.Errorf("parse time of day: %w", err)
	}
	return TimeOfDayOf(instant, time.UTC), nil
}

// MustParseTimeOfDay is ParseTimeOfDay for literals and validated input. It panics on an invalid time.
func MustParseTimeOfDay(text string) TimeOfDay {
	timeOfDay, err := ParseTimeOfDay(text)
	if err != nil {
		panic(err)
	}
	return timeOfDay
}

// String formats the time as HH:mm.
func (t TimeOfDay) String() string { return fmt.Sprintf("%02d:%02d", int(t)/60, int(t)%60) }

// MarshalText implements encoding.TextMarshaler.
func (t TimeOfDay) MarshalText() ([]byte, error) { return []byte(t.String()), nil }

// UnmarshalText implements encoding.TextUnmarshaler.
func (t *TimeOfDay) UnmarshalText(text []byte) (err error) {
	*t, err = ParseTimeOfDay(string(text))
	return err
}
