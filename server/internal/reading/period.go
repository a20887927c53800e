package reading

import (
	"math"
	"time"

	"voltine/server/internal/calendar"
	"voltine/server/internal/money"
	"voltine/server/internal/tariff"
)

// Granularity is the length of one bar of a chart.
type Granularity string

// The granularities. Weeks start on Monday.
const (
	GranularityHour  Granularity = "hour"
	GranularityDay   Granularity = "day"
	GranularityWeek  Granularity = "week"
	GranularityMonth Granularity = "month"
)

// maxBarsPerScreen is the length of a month by day.
const maxBarsPerScreen = 31

// getNextStart returns the first date of the day, week or month after the one that contains date.
func (g Granularity) getNextStart(date calendar.Date) calendar.Date {
	switch g {
	case GranularityWeek:
		return date.WeekStart().AddDays(7)
	case GranularityMonth:
		return (date.Month() + 1).FirstDate()
	default:
		return date + 1
	}
}

// Period is one bar of a chart.
type Period struct {
	// Start is in the home's time zone.
	Start    time.Time
	IsFuture bool
	Totals
}

// accrual computes the parts of Totals that depend on the clock and not on readings.
type accrual struct {
	history  tariff.History
	location *time.Location
	now      time.Time
	tomorrow calendar.Date
}

func newAccrual(history tariff.History, location *time.Location, now time.Time) accrual {
	return accrual{history: history, location: location, now: now, tomorrow: calendar.DateOf(now, location) + 1}
}

// accrueDays returns the standing charge and the expected time of the days of dates up to today.
func (a accrual) accrueDays(dates calendar.Range) Totals {
	dates.To = min(dates.To, a.tomorrow)
	if dates.DayCount() == 0 {
		return Totals{}
	}
	end := dates.To.Start(a.location)
	return Totals{
		StandingCharge:  a.history.AccrueStandingCharge(dates),
		ExpectedMinutes: countMinutes(dates.From.Start(a.location), end),
		PendingMinutes:  max(countMinutes(a.now, end), 0),
	}
}

// sumRange returns the totals of dates. measuredDays omit gaps and can extend beyond dates.
func (a accrual) sumRange(measuredDays []Day, dates calendar.Range) Totals {
	return a.accrueDays(dates).Add(SumDays(measuredDays, dates))
}

// fillDays returns one Day per date of dates. measuredDays are in ascending order and omit gaps.
func (a accrual) fillDays(measuredDays []Day, dates calendar.Range) []Day {
	days := make([]Day, dates.DayCount())
	for index := range days {
		date := dates.From.AddDays(index)
		days[index] = Day{Date: date, Totals: a.accrueDays(calendar.Range{From: date, To: date + 1})}
	}
	for _, measured := range measuredDays {
		if dates.Contains(measured.Date) {
			day := &days[measured.Date.DaysSince(dates.From)]
			day.Totals = day.Add(measured.Totals)
		}
	}
	return days
}

// groupDays sums measuredDays by day, week or month. The first and last periods are clipped to dates.
func (a accrual) groupDays(measuredDays []Day, dates calendar.Range, granularity Granularity) []Period {
	periods := make([]Period, 0, min(dates.DayCount(), maxBarsPerScreen))
	for start := dates.From; start < dates.To; {
		end := min(granularity.getNextStart(start), dates.To)
		period := Period{
			Start:    start.Start(a.location),
			IsFuture: start >= a.tomorrow,
			Totals:   a.accrueDays(calendar.Range{From: start, To: end}),
		}
		for ; len(measuredDays) > 0 && measuredDays[0].Date < end; measuredDays = measuredDays[1:] {
			if measuredDays[0].Date >= start {
				period.Totals = period.Add(measuredDays[0].Totals)
			}
		}
		periods = append(periods, period)
		start = end
	}
	return periods
}

// groupHours returns every hour of dates, gaps included. The hours of a day share its standing charge.
func (a accrual) groupHours(days []meterDay, dates calendar.Range) []Period {
	periods := make([]Period, 0, dates.DayCount()*maxHoursPerDay)
	hours := make([]Hour, 0, maxHoursPerDay)
	for date := dates.From; date < dates.To; date++ {
		day := newMeterDay(date, a.location)
		if len(days) > 0 && days[0].date == date {
			day, days = days[0], days[1:]
		}
		dailyCharge := a.history.AccrueStandingCharge(calendar.Range{From: date, To: date + 1})
		hours = day.appendHours(hours[:0], a.history)
		accrueHours := func(hourCount int) money.Amount {
			return dailyCharge * money.Amount(hourCount) / money.Amount(len(hours))
		}
		for index, hour := range hours {
			if date < a.tomorrow {
				hour.StandingCharge = accrueHours(index+1) - accrueHours(index)
				hour.ExpectedMinutes = minutesPerHour
				hour.PendingMinutes = min(max(countMinutes(a.now, hour.Start.Add(time.Hour)), 0), minutesPerHour)
			}
			periods = append(periods, Period{Start: hour.Start, IsFuture: hour.Start.After(a.now), Totals: hour.Totals})
		}
	}
	return periods
}

func isWholeMonths(dates calendar.Range) bool { return dates.From.Day() == 1 && dates.To.Day() == 1 }

// getPreviousRange returns the period before dates: as many months if dates is whole months, else as
// many days. It is cut to the bars up to the one of lastDate, so that January is not compared with a whole year.
func getPreviousRange(dates calendar.Range, granularity Granularity, lastDate calendar.Date) calendar.Range {
	comparedEnd := min(granularity.getNextStart(lastDate), dates.To)
	if !isWholeMonths(dates) {
		return calendar.Range{From: dates.From.AddDays(-dates.DayCount()), To: comparedEnd.AddDays(-dates.DayCount())}
	}
	monthCount := dates.To.Month() - dates.From.Month()
	return calendar.Range{
		From: (dates.From.Month() - monthCount).FirstDate(),
		To:   min((comparedEnd.Month() - monthCount).FirstDate().AddDays(comparedEnd.Day()-1), dates.From),
	}
}

// A period can be compared with another if readings cover half of it and nearly a whole day.
const (
	minComparableCoveragePercent = 50
	minComparableMinutes         = 21 * minutesPerHour
)

// computeChangePercent compares energy per covered minute. It returns nil if the periods are not comparable.
func computeChangePercent(current, previous Totals) *int {
	isComparable := func(totals Totals) bool {
		return totals.HasCoverage(minComparableCoveragePercent) && totals.CoveredMinutes >= minComparableMinutes
	}
	if !isComparable(current) || !isComparable(previous) || previous.Usage.Total == 0 {
		return nil
	}
	getPower := func(totals Totals) float64 { return float64(totals.Usage.Total) / float64(totals.CoveredMinutes) }
	return new(int(math.Round(100 * (getPower(current)/getPower(previous) - 1))))
}
