// Package analysistest builds invented homes with round figures, for tests of the analysis,
// the peer groups, the advice and the assessments.
package analysistest

import (
	"time"

	"voltine/server/internal/analysis"
	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/money"
	"voltine/server/internal/reading"
	"voltine/server/internal/tariff"
)

// BaseTariff is €0.20 per kWh and €15 a month.
var BaseTariff = tariff.Tariff{
	Kind: tariff.KindBase, BaseRate: money.MustParseRate("0.20"), StandingChargeMonthly: 15 * money.Euro,
}

// OffpeakTariff is €0.15 per kWh from 22:00 to 06:00, €0.25 otherwise, and €15 a month.
var OffpeakTariff = tariff.Tariff{
	Kind:                  tariff.KindPeakOffpeak,
	PeakRate:              money.MustParseRate("0.25"),
	OffpeakRate:           money.MustParseRate("0.15"),
	OffpeakWindows:        []tariff.Window{{Start: 22 * 60, End: 6 * 60}},
	StandingChargeMonthly: 15 * money.Euro,
}

// Gap is the power of an hour without a reading.
const Gap = -1

// Load gives the mean power in watts of the hour that begins at start, in Paris time.
type Load func(start time.Time) int

// NewConstantLoad returns a load of watts in every hour.
func NewConstantLoad(watts int) Load { return func(time.Time) int { return watts } }

// ParseRange returns the dates from firstDate to lastDate, both included.
func ParseRange(firstDate, lastDate string) calendar.Range {
	return calendar.Range{From: calendar.MustParseDate(firstDate), To: calendar.MustParseDate(lastDate) + 1}
}

// WithHours replaces the power from startHour until endHour of every day.
func (l Load) WithHours(startHour, endHour, watts int) Load {
	return l.replaceWhere(watts, func(start time.Time) bool { return startHour <= start.Hour() && start.Hour() < endHour })
}

// WithDates replaces the power from firstDate to lastDate, both included.
func (l Load) WithDates(firstDate, lastDate string, watts int) Load {
	dates := ParseRange(firstDate, lastDate)
	return l.replaceWhere(watts, func(start time.Time) bool { return dates.Contains(calendar.NewDate(start.Date())) })
}

func (l Load) replaceWhere(watts int, isReplaced func(time.Time) bool) Load {
	return func(start time.Time) int {
		if isReplaced(start) {
			return watts
		}
		return l(start)
	}
}

// BuildIntervals returns the hourly intervals of dates, without the gaps.
func (l Load) BuildIntervals(dates calendar.Range) []reading.Interval {
	var intervals []reading.Interval
	end := dates.To.Start(calendar.Paris)
	for start := dates.From.Start(calendar.Paris); start.Before(end); start = start.Add(time.Hour) {
		if watts := l(start); watts != Gap {
			quantity := energy.MilliwattHours(watts) * energy.WattHour
			intervals = append(intervals, reading.Interval{Start: start, Duration: time.Hour, Energy: quantity})
		}
	}
	return intervals
}

// BuildHours returns the measured hours of dates under prices.
func (l Load) BuildHours(dates calendar.Range, prices tariff.Tariff) []reading.Hour {
	history := tariff.NewConstantHistory(prices)
	var hours []reading.Hour
	for _, interval := range l.BuildIntervals(dates) {
		usage, cost := history.PriceInterval(interval.Start, time.Hour, interval.Energy, calendar.Paris)
		bands := prices.BandsOn(calendar.DateOf(interval.Start, calendar.Paris))
		hours = append(hours, reading.Hour{
			Start:  interval.Start,
			Band:   bands.BandAt(calendar.TimeOfDayOf(interval.Start, calendar.Paris)),
			Totals: reading.Totals{Usage: usage, Cost: cost, CoveredMinutes: 60},
		})
	}
	return hours
}

// BuildDays returns every day of dates under prices.
func (l Load) BuildDays(dates calendar.Range, prices tariff.Tariff) []reading.Day {
	var days []reading.Day
	for date := dates.From; date < dates.To; date++ {
		dayRange := calendar.Range{From: date, To: date + 1}
		totals := reading.Totals{
			StandingCharge:  tariff.NewConstantHistory(prices).AccrueStandingCharge(dayRange),
			ExpectedMinutes: int(date.Duration(calendar.Paris) / time.Minute),
		}
		for _, hour := range l.BuildHours(dayRange, prices) {
			totals = totals.Add(hour.Totals)
		}
		days = append(days, reading.Day{Date: date, Totals: totals})
	}
	return days
}

// BuildSimulation returns the days of dates under both tariffs.
func (l Load) BuildSimulation(dates calendar.Range, current, comparison tariff.Tariff) analysis.Simulation {
	return analysis.Simulation{
		Tariffs:       tariff.NewConstantHistory(current),
		Comparison:    comparison,
		ActualDays:    l.BuildDays(dates, current),
		SimulatedDays: l.BuildDays(dates, comparison),
	}
}
