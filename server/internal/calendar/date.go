// Package calendar holds local dates, months, times of day and all time zone arithmetic.
package calendar

import (
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgtype"
)

const secondsPerDay = 24 * 60 * 60

// Date is a calendar day without a time zone, counted in days since 1970-01-01.
// Dates compare with < and ==, and date++ is the next day.
type Date int32

// NewDate returns the given day. Out-of-range values are normalised as in time.Date.
func NewDate(year int, month time.Month, day int) Date {
	return Date(time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Unix() / secondsPerDay)
}

// DateOf returns the day that contains instant in location.
func DateOf(instant time.Time, location *time.Location) Date {
	return NewDate(instant.In(location).Date())
}

// ParseDate parses YYYY-MM-DD.
func ParseDate(text string) (Date, error) {
	instant, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return 0, fmt.Errorf("parse date: %w", err)
	}
	return NewDate(instant.Date()), nil
}

// MustParseDate is ParseDate for literals and validated input. It panics on an invalid date.
func MustParseDate(text string) Date {
	date, err := ParseDate(text)
	if err != nil {
		panic(err)
	}
	return date
}

// UTC returns 00:00 UTC on the date, for formatting.
func (d Date) UTC() time.Time { return time.Unix(int64(d)*secondsPerDay, 0).UTC() }

// String formats the date as YYYY-MM-DD.
func (d Date) String() string { return d.UTC().Format(time.DateOnly) }

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date { return d + Date(dayCount) }

// DaysSince returns the number of days from earlier to the date.
func (d Date) DaysSince(earlier Date) int { return int(d - earlier) }

// Day returns the day of the month, from 1.
func (d Date) Day() int { return d.UTC().Day() }

// Month returns the month that contains the date.
func (d Date) Month() Month {
	year, month, _ := d.UTC().Date()
	return NewMonth(year, month)
}

// Weekday returns the ISO weekday: 1 is Monday and 7 is Sunday.
func (d Date) Weekday() int { return (int(d.UTC().Weekday())+6)%7 + 1 }

// WeekStart returns the Monday of the date's week.
func (d Date) WeekStart() Date { return d.AddDays(1 - d.Weekday()) }

// Start returns the first instant of the date in location.
func (d Date) Start(location *time.Location) time.Time { return d.At(0, location) }

// Duration returns the length of the date in location: 23, 24 or 25 hours.
func (d Date) Duration(location *time.Location) time.Duration {
	return d.AddDays(1).Start(location).Sub(d.Start(location))
}

// At returns the instant at which clocks in location show timeOfDay on the date.
// A skipped wall-clock time gives the next valid instant, a repeated one its first occurrence.
func (d Date) At(timeOfDay TimeOfDay, location *time.Location) time.Time {
	wallClock := d.UTC().Add(time.Duration(timeOfDay) * time.Minute)
	previousDay := wallClock.Add(-24 * time.Hour).In(location)
	_, transition := previousDay.ZoneBounds()

	instant := subtractZoneOffset(wallClock, previousDay)
	if transition.IsZero() || instant.Before(transition) {
		return instant
	}
	if instant = subtractZoneOffset(wallClock, transition); instant.Before(transition) {
		return transition
	}
	return instant
}

func subtractZoneOffset(wallClock, reference time.Time) time.Time {
	_, offsetSeconds := reference.Zone()
	return wallClock.Add(-time.Duration(offsetSeconds) * time.Second).In(reference.Location())
}

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) { return d.UTC().AppendFormat(nil, time.DateOnly), nil }

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) (err error) {
	*d, err = ParseDate(string(text))
	return err
}

// DateValue implements pgtype.DateValuer.
func (d Date) DateValue() (pgtype.Date, error) { return pgtype.Date{Time: d.UTC(), Valid: true}, nil }

// ScanDate implements pgtype.DateScanner.
func (d *Date) ScanDate(value pgtype.Date) error {
	if !value.Valid || value.InfinityModifier != pgtype.Finite {
		return errors.New("cannot scan NULL or infinity into calendar.Date")
	}
	*d = Date(value.Time.Unix() / secondsPerDay)
	return nil
}
