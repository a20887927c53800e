// Package forecast predicts the energy and the cost of the current month.
// Only the predicted energy is computed in floating point; the tariff package prices it.
package forecast

import (
	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/money"
	"voltine/server/internal/reading"
	"voltine/server/internal/tariff"
)

const (
	inputDayCount = 84
	// A forecast needs minCompleteDayCount complete days among the last recentDayCount.
	minCompleteDayCount = 3
	recentDayCount      = 31

	// The 10th and 90th percentiles of (actual - predicted) / predicted for the days without readings,
	// pooled over all homes of the backtest.
	lowErrorPercent  = -22
	highErrorPercent = 20
)

// Input is what a forecast is computed from.
type Input struct {
	Today calendar.Date
	// Days covers GetInputRange(Today) in ascending order. A gap may be left out.
	Days      []reading.Day
	Amplitude Amplitude
	Tariffs   tariff.History
}

// Forecast is the predicted outcome of a month. Costs are in whole cents and include the standing charge.
type Forecast struct {
	Energy   energy.MilliwattHours
	Cost     money.Amount
	LowCost  money.Amount
	HighCost money.Amount

	today calendar.Date
	// measuredDays and projectedDays hold every date of the month.
	measuredDays  []reading.Day
	projectedDays []reading.Day
}

// GetInputRange returns the dates whose totals a forecast made today needs.
func GetInputRange(today calendar.Date) calendar.Range {
	return calendar.Range{From: today.AddDays(-inputDayCount), To: today.AddDays(1)}
}

// PredictMonth adds a prediction for the remaining days and the gaps to the month's readings.
// It reports false if the home has too few recent readings.
func PredictMonth(input Input) (Forecast, bool) {
	completeDays := make([]*reading.Day, 0, len(input.Days))
	for index := range input.Days {
		if day := &input.Days[index]; day.IsComplete() {
			completeDays = append(completeDays, day)
		}
	}
	oldestRequiredIndex := len(completeDays) - minCompleteDayCount
	if oldestRequiredIndex < 0 || input.Today.DaysSince(completeDays[oldestRequiredIndex].Date) > recentDayCount {
		return Forecast{}, false
	}

	fitted := fitModel(completeDays, input.Amplitude, input.Tariffs)
	month := input.Today.Month().Range()
	measuredDays := listMonthDays(input)
	projectedDays := projectDays(measuredDays, fitted)
	totals := reading.SumDays(projectedDays, month)
	predictedCost := totals.Cost.Total() - reading.SumDays(measuredDays, month).Cost.Total()
	cost := totals.Bill().Total
	return Forecast{
		Energy:        totals.Usage.Total,
		Cost:          cost,
		LowCost:       cost + (predictedCost / 100 * lowErrorPercent).RoundToCent(),
		HighCost:      cost + (predictedCost / 100 * highErrorPercent).RoundToCent(),
		today:         input.Today,
		measuredDays:  measuredDays,
		projectedDays: projectedDays,
	}, true
}

// listMonthDays returns every date of the month with its readings and its standing charge.
func listMonthDays(input Input) []reading.Day {
	month := input.Today.Month().Range()
	days := make([]reading.Day, month.DayCount())
	for _, day := range input.Days {
		if month.Contains(day.Date) {
			days[day.Date.DaysSince(month.From)] = day
		}
	}
	for index := range days {
		date := month.From.AddDays(index)
		days[index].Date = date
		days[index].StandingCharge = input.Tariffs.AccrueStandingCharge(calendar.Range{From: date, To: date.AddDays(1)})
	}
	return days
}

// projectDays fills the uncovered part of each day with the prediction.
func projectDays(measuredDays []reading.Day, fitted model) []reading.Day {
	projectedDays := make([]reading.Day, len(measuredDays))
	for index, day := range measuredDays {
		usage := fitted.predictUsage(day.Date, 1-computeMeasuredFraction(&day))
		day.Usage = day.Usage.Add(usage)
		day.Cost = day.Cost.Add(fitted.tariffs.VersionOn(day.Date).PriceUsage(usage))
		projectedDays[index] = day
	}
	return projectedDays
}

// computeMeasuredFraction differs from CoverageRatio for today, whose remaining hours it counts as unmeasured.
func computeMeasuredFraction(day *reading.Day) float64 {
	return float64(day.CoveredMinutes) / float64(max(day.ExpectedMinutes, 1))
}
