package reading

import (
	"time"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/money"
	"voltine/server/internal/tariff"
)

// Measurement is an amount of energy that may not have been measured.
type Measurement struct {
	Energy     energy.MilliwattHours
	IsMeasured bool
}

func (m Measurement) add(other Measurement) Measurement {
	return Measurement{Energy: m.Energy + other.Energy, IsMeasured: m.IsMeasured || other.IsMeasured}
}

// Totals is the energy and exact cost of an hour, a day or any longer period.
type Totals struct {
	// Usage is the imported energy. It is 0 in a gap: check HasReadings.
	Usage tariff.Usage
	Cost  tariff.Cost
	// BaseEnergy and BaseCost are the parts of Usage.Peak() and Cost.Peak that a base tariff billed.
	BaseEnergy energy.MilliwattHours
	BaseCost   money.Amount
	// StandingCharge covers the period's days up to today, with or without readings.
	StandingCharge money.Amount

	Exported     Measurement
	Produced     Measurement
	SelfConsumed Measurement

	// CoveredMinutes is the time for which imported energy is known. A daily total covers its whole day.
	CoveredMinutes int
	// ExpectedMinutes is the length of the period's days up to today, all of today included.
	ExpectedMinutes int
	// PendingMinutes is the part of ExpectedMinutes that has not elapsed yet.
	PendingMinutes int

	// IsSplitEstimated reports energy known from a daily total only, divided between peak and off-peak.
	IsSplitEstimated bool
	// IsPriceEstimated reports energy used before the first tariff version.
	IsPriceEstimated bool
}

// Add returns the totals of both periods.
func (t Totals) Add(other Totals) Totals {
	return Totals{
		Usage:            t.Usage.Add(other.Usage),
		Cost:             t.Cost.Add(other.Cost),
		BaseEnergy:       t.BaseEnergy + other.BaseEnergy,
		BaseCost:         t.BaseCost + other.BaseCost,
		StandingCharge:   t.StandingCharge + other.StandingCharge,
		Exported:         t.Exported.add(other.Exported),
		Produced:         t.Produced.add(other.Produced),
		SelfConsumed:     t.SelfConsumed.add(other.SelfConsumed),
		CoveredMinutes:   t.CoveredMinutes + other.CoveredMinutes,
		ExpectedMinutes:  t.ExpectedMinutes + other.ExpectedMinutes,
		PendingMinutes:   t.PendingMinutes + other.PendingMinutes,
		IsSplitEstimated: t.IsSplitEstimated || other.IsSplitEstimated,
		IsPriceEstimated: t.IsPriceEstimated || other.IsPriceEstimated,
	}
}

// HasReadings reports whether any imported energy is known. Otherwise the period is a gap.
func (t Totals) HasReadings() bool { return t.CoveredMinutes > 0 }

// CoverageRatio returns the covered share of the elapsed time, from 0 to 1.
func (t Totals) CoverageRatio() float64 {
	if !t.HasReadings() {
		return 0
	}
	return float64(t.CoveredMinutes) / float64(max(t.ExpectedMinutes-t.PendingMinutes, t.CoveredMinutes))
}

// HasCoverage reports whether readings cover at least percent of ExpectedMinutes.
func (t Totals) HasCoverage(percent int) bool {
	return t.HasReadings() && 100*t.CoveredMinutes >= percent*t.ExpectedMinutes
}

// IsComplete reports whether readings cover at least 90 % of the period.
func (t Totals) IsComplete() bool { return t.HasCoverage(90) }

// Bill returns the cost lines in whole cents. Every screen and alert shows these.
func (t Totals) Bill() tariff.Bill { return tariff.RoundBill(t.Cost, t.StandingCharge) }

// Hour is one clock hour.
type Hour struct {
	// Start is in the home's time zone.
	Start time.Time
	// Band is the band of the hour's first minute. Usage.Offpeak gives the division of its energy.
	Band tariff.Band
	Totals
}

// Day is one local day.
type Day struct {
	Date calendar.Date
	Totals
	link linkTotals
}

// linkTotals is what the meter link alone reports. It is written for the peer groups, and not read back.
type linkTotals struct {
	imported       energy.MilliwattHours
	coveredMinutes int
}

// SumDays returns the totals of the days that are in dates.
func SumDays(days []Day, dates calendar.Range) Totals {
	var totals Totals
	for index := range days {
		if day := &days[index]; dates.Contains(day.Date) {
			totals = totals.Add(day.Totals)
		}
	}
	return totals
}
