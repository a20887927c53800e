package analysis

import (
	"voltine/server/internal/calendar"
	"voltine/server/internal/money"
	"voltine/server/internal/reading"
	"voltine/server/internal/tariff"
)

const monthsPerYear = 12

// Simulation is the same readings priced under the home's tariffs and under the comparison tariff.
type Simulation struct {
	Tariffs    tariff.History
	Comparison tariff.Tariff
	// ActualDays and SimulatedDays list the same dates.
	ActualDays    []reading.Day
	SimulatedDays []reading.Day
}

// CostComparison is the totals of the same days under both tariffs.
type CostComparison struct {
	Actual    reading.Totals
	Simulated reading.Totals
	// DayCount is the number of days with readings.
	DayCount int
}

// ComputeSaving returns how much less the comparison tariff would have cost. It may be negative.
func (c CostComparison) ComputeSaving() money.Amount {
	return c.Actual.Bill().Total - c.Simulated.Bill().Total
}

// GetTrailingYear returns the dates of the 12 months that end with month.
func GetTrailingYear(month calendar.Month) calendar.Range {
	return calendar.Range{From: (month + 1 - monthsPerYear).FirstDate(), To: month.Range().To}
}

// CompareMonth compares the bills of month, with the standing charge of days without readings.
func (s Simulation) CompareMonth(month calendar.Month) CostComparison {
	dates := month.Range()
	return s.compareDays(func(day reading.Day) bool { return dates.Contains(day.Date) })
}

// CompareTrailingYear compares the days with readings in the 12 months that end with month.
// Counting the other days would weigh a year of standing charges against a few weeks of energy.
func (s Simulation) CompareTrailingYear(month calendar.Month) CostComparison {
	dates := GetTrailingYear(month)
	return s.compareDays(func(day reading.Day) bool { return dates.Contains(day.Date) && day.HasReadings() })
}

func (s Simulation) compareDays(isIncluded func(reading.Day) bool) CostComparison {
	var comparison CostComparison
	for index, day := range s.ActualDays {
		if !isIncluded(day) {
			continue
		}
		comparison.Actual = comparison.Actual.Add(day.Totals)
		comparison.Simulated = comparison.Simulated.Add(s.SimulatedDays[index].Totals)
		if day.HasReadings() {
			comparison.DayCount++
		}
	}
	return comparison
}

// ComputeOffpeakShare returns the off-peak share, from 0 to 1, of the 12 months that end with month.
// A day on a base tariff uses the comparison tariff's windows. It is nil without any window.
func (s Simulation) ComputeOffpeakShare(month calendar.Month) *float64 {
	dates := GetTrailingYear(month)
	var usage tariff.Usage
	for index, day := range s.ActualDays {
		switch {
		case !dates.Contains(day.Date):
		case s.Tariffs.VersionOn(day.Date).Kind == tariff.KindPeakOffpeak:
			usage = usage.Add(day.Usage)
		case s.Comparison.Kind == tariff.KindPeakOffpeak:
			usage = usage.Add(s.SimulatedDays[index].Usage)
		}
	}
	if usage.Total == 0 {
		return nil
	}
	return new(float64(usage.Offpeak) / float64(usage.Total))
}

// ComputeBreakEvenShare returns the off-peak share, from 0 to 1, at which the energy of the 12 months
// that end with month costs the same under current and under the comparison tariff, standing
// charges included. It is nil if one tariff is at least as cheap at every share.
func (s Simulation) ComputeBreakEvenShare(month calendar.Month, current tariff.Tariff) *float64 {
	dates, currentTariffs := GetTrailingYear(month), tariff.NewConstantHistory(current)
	var currentStandingCharge money.Amount
	for _, day := range s.ActualDays {
		if dates.Contains(day.Date) && day.HasReadings() {
			currentStandingCharge += currentTariffs.AccrueStandingCharge(calendar.Range{From: day.Date, To: day.Date + 1})
		}
	}
	simulated := s.CompareTrailingYear(month).Simulated
	computeDifference := func(usage tariff.Usage) float64 {
		currentCost := current.PriceUsage(usage).Total() + currentStandingCharge
		return float64(s.Comparison.PriceUsage(usage).Total() + simulated.StandingCharge - currentCost)
	}

	// The difference is linear in the share, so its two ends locate its root.
	total := simulated.Usage.Total
	allPeakDifference := computeDifference(tariff.Usage{Total: total})
	allOffpeakDifference := computeDifference(tariff.Usage{Total: total, Offpeak: total})
	if allPeakDifference*allOffpeakDifference >= 0 {
		return nil
	}
	return new(allPeakDifference / (allPeakDifference - allOffpeakDifference))
}
