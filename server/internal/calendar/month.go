package calendar

import (
	"fmt"
	"time"
)

const monthLayout = "2006-01"

// Month is a calendar month, counted from January of year 0.
// Months compare with < and ==, and month-1 is the previous month.
// The database stores a month as its first date.
type Month int32

// NewMonth returns the given month of year.
func NewMonth(year int, month time.Month) Month { return Month(year*12 + int(month) - 1) }

// ParseMonth parses YYYY-MM.
func ParseMonth(text string) (Month, error) {
	instant, err := time.Parse(monthLayout, text)
	if err != nil {
		return 0, fmt.Errorf("parse month: %w", err)
	}
	return NewMonth(instant.Year(), instant.Month()), nil
}

// MustParseMonth is ParseMonth for literals and validated input. It panics on an invalid month.
func MustParseMonth(text string) Month {
	month, err := ParseMonth(text)
	if err != nil {
		panic(err)
	}
	return month
}

// Year returns the month's year.
func (m Month) Year() int { return int(m) / 12 }

// MonthOfYear returns January to December.
func (m Month) MonthOfYear() time.Month { return time.Month(m%12 + 1) }

// FirstDate returns the 1st of the month.
func (m Month) FirstDate() Date { return NewDate(m.Year(), m.MonthOfYear(), 1) }

// Range returns the days of the month.
func (m Month) Range() Range { return Range{From: m.FirstDate(), To: (m + 1).FirstDate()} }

// DayCount returns 28 to 31.
func (m Month) DayCount() int { return m.Range().DayCount() }

// String formats the month as YYYY-MM.
func (m Month) String() string { return m.FirstDate().UTC().Format(monthLayout) }
