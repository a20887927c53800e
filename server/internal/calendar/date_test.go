package calendar

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestDurationFollowsClockChanges(t *testing.T) {
	for date, expectedHours := range map[string]float64{"2027-03-27": 24, "2027-03-28": 23, "2027-10-31": 25, "2040-12-31": 24} {
		assert.Equal(t, expectedHours, MustParseDate(date).Duration(Paris).Hours(), date)
	}
}

func TestAtMovesSkippedTimeToNextValidInstant(t *testing.T) {
	actual := MustParseDate("2027-03-28").At(MustParseTimeOfDay("02:30"), Paris)

	assert.Equal(t, "2027-03-28T03:00:00+02:00", actual.Format(time.RFC3339))
}

func TestAtReturnsFirstOccurrenceOfRepeatedTime(t *testing.T) {
	actual := MustParseDate("2027-10-31").At(MustParseTimeOfDay("02:30"), Paris)

	assert.Equal(t, "2027-10-31T02:30:00+02:00", actual.Format(time.RFC3339))
}

func TestAtAgreesWithStandardLibraryOnUnambiguousTimes(t *testing.T) {
	for _, name := range []string{"Europe/Paris", "America/Miquelon", "Pacific/Marquesas", "Pacific/Wallis"} {
		location := MustLoadLocation(name)
		for day := 1; day <= 800; day++ {
			for _, hour := range []int{0, 3, 23} {
				expected := time.Date(2027, time.January, day, hour, 0, 0, 0, location)
				assert.WithinDuration(t, expected, NewDate(2027, time.January, day).At(TimeOfDay(hour*60), location), 0)
			}
		}
	}
}

func TestDateOfUsesLocation(t *testing.T) {
	instant := time.Date(2027, time.January, 31, 23, 30, 0, 0, time.UTC)

	assert.Equal(t, "2027-02-01", DateOf(instant, Paris).String())
}

func TestWeekStartOfSundayIsPreviousMonday(t *testing.T) {
	assert.Equal(t, "2026-12-28", MustParseDate("2027-01-03").WeekStart().String())
}

func TestMonthDayCountIncludesLeapDay(t *testing.T) {
	assert.Equal(t, 29, MustParseMonth("2028-02").DayCount())
}

func TestMonthBeforeJanuaryIsInPreviousYear(t *testing.T) {
	assert.Equal(t, "2026-12", (MustParseMonth("2027-01") - 1).String())
}
