package schedule

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/calendar"
)

func TestFindActiveOccurrence(t *testing.T) {
	overnight := newWeeklySchedule("22:00", "02:00", sunday)
	dated := newDatedSchedule("2027-01-11", "08:00", "09:00")
	repeatedHour := newWeeklySchedule("02:15", "02:45", sunday)
	tests := map[string]struct {
		schedule Schedule
		now      string
		expected bool
	}{
		"includes the start":                       {overnight, "2027-01-10T22:00:00+01:00", true},
		"continues after midnight":                 {overnight, "2027-01-11T01:59:59+01:00", true},
		"excludes the end":                         {overnight, "2027-01-11T02:00:00+01:00", false},
		"excludes the morning of the listed day":   {overnight, "2027-01-10T01:00:00+01:00", false},
		"includes the first pass of 02:30":         {repeatedHour, "2027-10-31T02:30:00+02:00", true},
		"excludes the second pass of 02:30":        {repeatedHour, "2027-10-31T02:30:00+01:00", false},
		"includes the date of a dated schedule":    {dated, "2027-01-11T08:30:00+01:00", true},
		"excludes the week after a dated schedule": {dated, "2027-01-18T08:30:00+01:00", false},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			_, actual := findActiveOccurrence([]Schedule{test.schedule}, parseInstant(test.now), calendar.Paris)
			assert.Equal(t, test.expected, actual)
		})
	}
}

func TestFindNextChange(t *testing.T) {
	tests := map[string]struct {
		schedule      Schedule
		now, expected string
	}{
		"returns the end of a running schedule": {
			newWeeklySchedule("08:00", "10:00", monday), "2027-01-11T08:00:00+01:00", "2027-01-11T10:00:00+01:00",
		},
		"returns next week's start after the end": {
			newWeeklySchedule("08:00", "10:00", monday), "2027-01-11T10:00:00+01:00", "2027-01-18T08:00:00+01:00",
		},
		"returns a distant dated start": {
			newDatedSchedule("2027-08-01", "08:00", "10:00"), "2027-01-11T10:00:00+01:00", "2027-08-01T08:00:00+02:00",
		},
		"moves a skipped start to the next valid instant": {
			newWeeklySchedule("02:30", "06:00", sunday), "2027-03-28T00:00:00+01:00", "2027-03-28T03:00:00+02:00",
		},
		"moves a skipped end to the next valid instant": {
			newWeeklySchedule("22:00", "02:30", saturday), "2027-03-28T00:00:00+01:00", "2027-03-28T03:00:00+02:00",
		},
		"omits an occurrence inside the skipped hour": {
			newWeeklySchedule("02:15", "02:45", sunday), "2027-03-21T12:00:00+01:00", "2027-04-04T02:15:00+02:00",
		},
		"ends at the wall-clock time on a 25-hour day": {
			newWeeklySchedule("22:00", "06:00", saturday), "2027-10-31T00:00:00+02:00", "2027-10-31T06:00:00+01:00",
		},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			actual, found := findNextChange([]Schedule{test.schedule}, parseInstant(test.now), calendar.Paris)
			require.True(t, found)
			assert.Equal(t, test.expected, actual.At.Format(time.RFC3339))
		})
	}
}

func TestFindNextChangeReturnsStartOfAdjacentSchedule(t *testing.T) {
	adjacent := newWeeklySchedule("10:00", "12:00", monday)
	schedules := []Schedule{newWeeklySchedule("08:00", "10:00", monday), adjacent}

	actual, _ := findNextChange(schedules, getMondayInstant("09:00"), calendar.Paris)

	assert.Equal(t, adjacent.ID, actual.Schedule.ID)
	assert.False(t, actual.IsEnd)
}

func TestFindNextChangeIgnoresDisabledSchedule(t *testing.T) {
	disabled := newWeeklySchedule("08:00", "10:00", everyDay...)
	disabled.Enabled = false

	_, found := findNextChange([]Schedule{disabled}, getMondayInstant("07:00"), calendar.Paris)

	assert.False(t, found)
}
