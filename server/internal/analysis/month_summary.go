package analysis

import (
	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/reading"
)

// MinCompleteDayCount is the number of complete days below which a month has partial data.
const MinCompleteDayCount = 20

// MonthSummary is a month's readings. The analysis, the assessment and the advice all start from it.
type MonthSummary struct {
	Month calendar.Month
	reading.Totals
	// CompleteDays are the days with at least 90 % coverage.
	CompleteDays []reading.Day
}

// SummarizeMonth sums the days that are in month.
func SummarizeMonth(days []reading.Day, month calendar.Month) MonthSummary {
	dates := month.Range()
	return MonthSummary{Month: month, Totals: reading.SumDays(days, dates), CompleteDays: FilterCompleteDays(days, dates)}
}

// FilterCompleteDays returns the days that are in dates and have at least 90 % coverage.
func FilterCompleteDays(days []reading.Day, dates calendar.Range) []reading.Day {
	completeDays := make([]reading.Day, 0, dates.DayCount())
	for index := range days {
		if day := &days[index]; dates.Contains(day.Date) && day.IsComplete() {
			completeDays = append(completeDays, *day)
		}
	}
	return completeDays
}

// IsPartial reports whether the month has fewer than MinCompleteDayCount complete days.
func (s MonthSummary) IsPartial() bool { return len(s.CompleteDays) < MinCompleteDayCount }

// EstimateFullEnergy returns the imported energy scaled to full coverage, so that a gap does not
// count as zero. It is unknown for a month with partial data.
func (s MonthSummary) EstimateFullEnergy() (total energy.MilliwattHours, isKnown bool) {
	if s.IsPartial() {
		return 0, false
	}
	return s.Usage.Total.Extrapolate(s.CoveredMinutes, s.ExpectedMinutes), true
}
