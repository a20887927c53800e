package schedule

import (
	"time"

	"github.com/google/uuid"

	"voltine/server/internal/calendar"
)

const (
	monday   = 1
	tuesday  = 2
	saturday = 6
	sunday   = 7
)

var everyDay = []int{1, 2, 3, 4, 5, 6, 7}

func newWeeklySchedule(start, end string, days ...int) Schedule {
	return Schedule{
		ID:      uuid.New(),
		Days:    days,
		Start:   calendar.MustParseTimeOfDay(start),
		End:     calendar.MustParseTimeOfDay(end),
		Action:  ActionOn,
		Enabled: true,
	}
}

func newDatedSchedule(date, start, end string) Schedule {
	schedule := newWeeklySchedule(start, end)
	schedule.Date = new(calendar.MustParseDate(date))
	return schedule
}

// parseInstant parses an RFC 3339 literal.
func parseInstant(text string) time.Time {
	instant, err := time.Parse(time.RFC3339, text)
	if err != nil {
		panic(err)
	}
	return instant
}

// getMondayInstant returns the given Paris time on Monday 2027-01-11.
func getMondayInstant(timeOfDay string) time.Time {
	return parseInstant("2027-01-11T" + timeOfDay + ":00+01:00")
}
