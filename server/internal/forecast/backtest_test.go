//go:build realdata

package forecast

import (
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/money"
	"voltine/server/internal/reading"
	"voltine/server/internal/realdata"
	"voltine/server/internal/tariff"
)

var (
	elapsedDayCounts = []int{3, 7, 10, 15, 20}
	backtestTariff   = tariff.Tariff{Kind: tariff.KindBase, BaseRate: money.MustParseRate("0.25")}
)

// backtestCase is one forecast of one home's month, with the month's outcome.
type backtestCase struct {
	homeName        string
	elapsedDayCount int
	forecast        Forecast
	measuredEnergy  energy.MilliwattHours
	proratedEnergy  energy.MilliwattHours
	outcome         reading.Totals
}

func (c backtestCase) computeErrorPercent(predicted energy.MilliwattHours) float64 {
	return 100 * math.Abs(float64(predicted-c.outcome.Usage.Total)) / float64(c.outcome.Usage.Total)
}

func (c backtestCase) computeErrorRatio() float64 {
	return float64(c.outcome.Usage.Total-c.measuredEnergy) / float64(c.forecast.Energy-c.measuredEnergy)
}

// loadHomeDays returns every date from the first to the last hour of a home's load curve.
func loadHomeDays(t *testing.T, homeName string) []reading.Day {
	home := realdata.LoadHome(t, homeName)
	intervals := home.IntervalsByColumn[realdata.ColumnImported]
	firstDate := calendar.DateOf(intervals[0].Start, home.Location)
	lastDate := calendar.DateOf(intervals[len(intervals)-1].Start, home.Location)

	var days []reading.Day
	for date := firstDate; date <= lastDate; date++ {
		totals := reading.Totals{ExpectedMinutes: int(date.Duration(home.Location).Minutes())}
		days = append(days, reading.Day{Date: date, Totals: totals})
	}
	for _, interval := range intervals {
		day := &days[calendar.DateOf(interval.Start, home.Location).DaysSince(firstDate)]
		day.Usage.Total += interval.Energy
		day.Cost = backtestTariff.PriceUsage(day.Usage)
		day.CoveredMinutes += int(interval.Duration.Minutes())
	}
	return days
}

func selectDays(days []reading.Day, dates calendar.Range) []reading.Day {
	return slices.DeleteFunc(slices.Clone(days), func(day reading.Day) bool { return !dates.Contains(day.Date) })
}

// isEligible requires a month of 30 kWh whose days are all known, and 21 known days among the 28
// before it. A known day lacks at most one hour.
func isEligible(days []reading.Day, month calendar.Range) bool {
	countKnownDays := func(dates calendar.Range) int {
		return len(slices.DeleteFunc(selectDays(days, dates), func(day reading.Day) bool {
			return day.ExpectedMinutes-day.CoveredMinutes > 60
		}))
	}
	return countKnownDays(month) == month.DayCount() &&
		countKnownDays(calendar.Range{From: month.From.AddDays(-28), To: month.From}) >= 21 &&
		reading.SumDays(days, month).Usage.Total >= 30*energy.KilowattHour
}

func backtestMonth(t *testing.T, homeName string, days []reading.Day, month calendar.Month) []backtestCase {
	var yearTotals []MonthTotal
	for fitMonth := GetFitRange(month).From.Month(); fitMonth < month; fitMonth++ {
		totals := reading.SumDays(days, fitMonth.Range())
		yearTotals = append(yearTotals, MonthTotal{Month: fitMonth, Energy: totals.Usage.Total, CoveredMinutes: totals.CoveredMinutes})
	}
	var cases []backtestCase
	for _, elapsedDayCount := range elapsedDayCounts {
		today := month.FirstDate().AddDays(elapsedDayCount)
		pastDays := selectDays(days, calendar.Range{From: GetInputRange(today).From, To: today})
		forecast, found := PredictMonth(Input{
			Today: today, Days: pastDays, Amplitude: FitAmplitude(yearTotals), Tariffs: tariff.NewConstantHistory(backtestTariff),
		})
		require.True(t, found)
		measuredEnergy := reading.SumDays(pastDays, month.Range()).Usage.Total
		cases = append(cases, backtestCase{
			homeName:        homeName,
			elapsedDayCount: elapsedDayCount,
			forecast:        forecast,
			measuredEnergy:  measuredEnergy,
			proratedEnergy:  measuredEnergy * energy.MilliwattHours(month.DayCount()) / energy.MilliwattHours(elapsedDayCount),
			outcome:         reading.SumDays(days, month.Range()),
		})
	}
	return cases
}

func runBacktest(t *testing.T) []backtestCase {
	var cases []backtestCase
	for _, homeName := range realdata.ListHomeNames(t) {
		days := loadHomeDays(t, homeName)
		for month := days[0].Date.Month(); month <= days[len(days)-1].Date.Month(); month++ {
			if isEligible(days, month.Range()) {
				cases = append(cases, backtestMonth(t, homeName, days, month)...)
			}
		}
	}
	return cases
}

func filterCases(cases []backtestCase, predicate func(backtestCase) bool) []backtestCase {
	return slices.DeleteFunc(slices.Clone(cases), func(c backtestCase) bool { return !predicate(c) })
}

func computeMeanErrors(cases []backtestCase) (forecastPercent, prorationPercent float64) {
	for _, c := range cases {
		forecastPercent += c.computeErrorPercent(c.forecast.Energy) / float64(len(cases))
		prorationPercent += c.computeErrorPercent(c.proratedEnergy) / float64(len(cases))
	}
	return forecastPercent, prorationPercent
}

func computeErrorQuantiles(cases []backtestCase) (low, high float64) {
	ratios := make([]float64, len(cases))
	for index, c := range cases {
		ratios[index] = c.computeErrorRatio()
	}
	slices.Sort(ratios)
	return ratios[len(ratios)/10], ratios[len(ratios)*9/10]
}

func computeRangeCoveragePercent(cases []backtestCase) float64 {
	coveredCases := filterCases(cases, func(c backtestCase) bool {
		cost := c.outcome.Bill().Total
		return c.forecast.LowCost <= cost && cost <= c.forecast.HighCost
	})
	return 100 * float64(len(coveredCases)) / float64(len(cases))
}

func TestBacktestMeanEnergyErrorIsWithinTarget(t *testing.T) {
	cases := runBacktest(t)
	for _, elapsedDayCount := range elapsedDayCounts {
		subset := filterCases(cases, func(c backtestCase) bool { return c.elapsedDayCount == elapsedDayCount })
		forecastPercent, prorationPercent := computeMeanErrors(subset)
		t.Logf("after day %d: error %.1f %%, linear proration %.1f %%, in range %.1f %%",
			elapsedDayCount, forecastPercent, prorationPercent, computeRangeCoveragePercent(subset))
	}

	actual, prorationPercent := computeMeanErrors(cases)

	t.Logf("%d forecasts: error %.2f %%, linear proration %.2f %%", len(cases), actual, prorationPercent)
	assert.LessOrEqual(t, actual, 9.2)
}

func TestBacktestRangeHoldsTheOutcomeIn75To90PercentOfCases(t *testing.T) {
	actual := computeRangeCoveragePercent(runBacktest(t))

	t.Logf("in range: %.1f %%", actual)
	assert.InDelta(t, 82.5, actual, 7.5)
}

func TestBacktestQuantilesMatchTheRangeConstants(t *testing.T) {
	expectedLow, expectedHigh := computeErrorQuantiles(runBacktest(t))

	assert.InDelta(t, expectedLow, 1+lowErrorPercent/100.0, 0.01)
	assert.InDelta(t, expectedHigh, 1+highErrorPercent/100.0, 0.01)
}

func TestBacktestRangeHoldsForAHomeLeftOutOfTheQuantiles(t *testing.T) {
	cases := runBacktest(t)
	casesByHome := map[string][]backtestCase{}
	for _, c := range cases {
		casesByHome[c.homeName] = append(casesByHome[c.homeName], c)
	}

	coveredCount := 0
	for homeName, homeCases := range casesByHome {
		low, high := computeErrorQuantiles(filterCases(cases, func(c backtestCase) bool { return c.homeName != homeName }))
		coveredCount += len(filterCases(homeCases, func(c backtestCase) bool {
			return low <= c.computeErrorRatio() && c.computeErrorRatio() <= high
		}))
	}

	actual := 100 * float64(coveredCount) / float64(len(cases))
	t.Logf("in range, leaving one home out: %.1f %%", actual)
	assert.InDelta(t, 82.5, actual, 7.5)
}
