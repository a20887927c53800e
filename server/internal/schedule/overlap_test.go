package schedule

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"voltine/server/internal/calendar"
)

func TestFindOverlap(t *testing.T) {
	tests := map[string]struct {
		first, second Schedule
		expected      bool
	}{
		"wraps an overnight schedule onto its listed day": {
			newWeeklySchedule("22:00", "02:00", monday), newWeeklySchedule("01:00", "03:00", monday), true,
		},
		"detects a Sunday schedule ending on Monday": {
			newWeeklySchedule("22:00", "02:00", sunday), newWeeklySchedule("01:00", "03:00", monday), true,
		},
		"accepts touching ends": {
			newWeeklySchedule("08:00", "10:00", monday), newWeeklySchedule("10:00", "12:00", monday), false,
		},
		"accepts ends touching at midnight": {
			newWeeklySchedule("22:00", "00:00", monday), newWeeklySchedule("00:00", "06:00", monday, tuesday), false,
		},
		"accepts the same times on other days": {
			newWeeklySchedule("08:00", "10:00", monday), newWeeklySchedule("08:00", "10:00", tuesday), false,
		},
		"compares a dated schedule with a weekly one": {
			newDatedSchedule("2027-01-11", "09:00", "11:00"), newWeeklySchedule("08:00", "10:00", monday), true,
		},
		"accepts dated schedules a week apart": {
			newDatedSchedule("2027-01-11", "09:00", "11:00"), newDatedSchedule("2027-01-18", "09:00", "11:00"), false,
		},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			_, actual := findOverlap(test.second, []Schedule{test.first})
			assert.Equal(t, test.expected, actual)
		})
	}
}

func TestFindOverlapIgnoresDisabledSchedule(t *testing.T) {
	disabled := newWeeklySchedule("08:00", "10:00", monday)
	disabled.Enabled = false

	_, found := findOverlap(newWeeklySchedule("08:00", "10:00", monday), []Schedule{disabled})

	assert.False(t, found)
}

func TestFindOverlapIgnoresEditedSchedule(t *testing.T) {
	edited := newWeeklySchedule("08:00", "10:00", monday)

	_, found := findOverlap(edited, []Schedule{edited})

	assert.False(t, found)
}

func TestFindOverlapMatchesMinuteByMinuteReference(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		schedules := rapid.SliceOfN(rapid.Custom(drawSchedule), 6, 6).Draw(t, "schedules")
		for index, first := range schedules {
			for _, second := range schedules[:index] {
				expected := hasCommonMinute(first, second, false) || hasCommonMinute(first, second, true)
				_, actual := findOverlap(first, []Schedule{second})
				assert.Equal(t, expected, actual, "%+v and %+v", first, second)
			}
		}
	})
}

const referenceDayCount = 12

var referenceStartDate = calendar.MustParseDate("2027-01-10")

func drawSchedule(t *rapid.T) Schedule {
	// Multiples of 3 hours make touching ends frequent.
	minutes := rapid.OneOf(rapid.IntRange(0, 1439), rapid.SampledFrom([]int{0, 180, 360, 540, 720, 900, 1080, 1260}))
	times := rapid.SliceOfNDistinct(minutes, 2, 2, rapid.ID).Draw(t, "times")
	schedule := Schedule{ID: uuid.New(), Start: calendar.TimeOfDay(times[0]), End: calendar.TimeOfDay(times[1]), Enabled: true}
	if rapid.Bool().Draw(t, "isDated") {
		schedule.Date = new(referenceStartDate.AddDays(rapid.IntRange(1, referenceDayCount-2).Draw(t, "dayIndex")))
	} else {
		schedule.Days = rapid.SliceOfNDistinct(rapid.IntRange(1, 7), 1, 3, rapid.ID).Draw(t, "days")
	}
	return schedule
}

func hasCommonMinute(first, second Schedule, isWrapped bool) bool {
	isOccupied := make([]bool, (referenceDayCount+1)*1440)
	for _, minute := range listMinutes(first, isWrapped) {
		isOccupied[minute] = true
	}
	return slices.ContainsFunc(listMinutes(second, isWrapped), func(minute int) bool { return isOccupied[minute] })
}

// listMinutes returns every minute of the schedule, counted from referenceStartDate.
// With isWrapped, the minutes after midnight stay on the day on which the schedule starts.
func listMinutes(schedule Schedule, isWrapped bool) []int {
	var minutes []int
	for startDayIndex := range referenceDayCount {
		date := referenceStartDate.AddDays(startDayIndex)
		isListed := slices.Contains(schedule.Days, date.Weekday()) || schedule.Date != nil && *schedule.Date == date
		dayIndex := startDayIndex
		for minute := int(schedule.Start); isListed && minute != int(schedule.End); minute = (minute + 1) % 1440 {
			minutes = append(minutes, dayIndex*1440+minute)
			if minute == 1439 && !isWrapped {
				dayIndex++
			}
		}
	}
	return minutes
}
