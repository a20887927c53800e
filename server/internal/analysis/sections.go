package analysis

import (
	"math"

	"github.com/shopspring/decimal"

	"voltine/server/api"
	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/habit"
	"voltine/server/internal/money"
	"voltine/server/internal/peer"
	"voltine/server/internal/reading"
	"voltine/server/internal/tariff"
)

// ComparePeers ranks a finished month in distribution. A month with partial data gets only the median.
func ComparePeers(summary MonthSummary, distribution peer.Distribution) api.PeerComparison {
	comparison := api.PeerComparison{Month: summary.Month.String()}
	if medianKWh := distribution.ComputeMedianKWh(); medianKWh != nil {
		comparison.PeerMedianKWh = new(decimal.NewFromInt(int64(*medianKWh)))
	}
	if total, isKnown := summary.EstimateFullEnergy(); isKnown {
		comparison.KWh, comparison.Percentile = new(total.KWh()), distribution.ComputePercentile(total)
	}
	return comparison
}

func describeSimulation(simulation Simulation, month calendar.Month, current tariff.Tariff) *api.TariffComparison {
	return &api.TariffComparison{
		CurrentKind:              api.TariffKind(current.Kind),
		ComparisonKind:           api.TariffKind(simulation.Comparison.Kind),
		Month:                    describeCosts(simulation.CompareMonth(month)),
		LastTwelveMonths:         describeCosts(simulation.CompareTrailingYear(month)),
		OffpeakSharePct:          convertToPercent(simulation.ComputeOffpeakShare(month)),
		BreakEvenOffpeakSharePct: convertToPercent(simulation.ComputeBreakEvenShare(month, current)),
	}
}

func describeCosts(comparison CostComparison) api.CostComparison {
	actual, simulated := comparison.Actual, comparison.Simulated
	return api.CostComparison{
		CurrentEur:    actual.Bill().Total.Euros(),
		ComparisonEur: simulated.Bill().Total.Euros(),
		DifferenceEur: (-comparison.ComputeSaving()).Euros(),
		DayCount:      comparison.DayCount,
		IsEstimate:    actual.IsPriceEstimated || actual.IsSplitEstimated || simulated.IsSplitEstimated,
	}
}

// convertToPercent keeps one decimal.
func convertToPercent(ratio *float64) *float64 {
	if ratio == nil {
		return nil
	}
	return new(math.Round(*ratio*1000) / 10)
}

func describeHabits(detail MonthDetail, month calendar.Month, prices tariff.Tariff) *api.Habits {
	heatMap := habit.BuildHeatMap(detail.Hours)
	if heatMap.IsEmpty() {
		return nil
	}
	var habits api.Habits
	for _, cells := range heatMap {
		row := make([]*float64, len(cells))
		for hour, cell := range cells {
			if cell.IsMeasured {
				row[hour] = new(math.Round(float64(cell.Energy)/float64(energy.WattHour)) / 1000)
			}
		}
		habits.HeatMapKWh = append(habits.HeatMapKWh, row)
	}
	if watts := detail.AlwaysOnWatts; detail.IsAlwaysOnKnown {
		yearlyCost := habit.PriceConstantLoad(watts, GetTrailingYear(month), tariff.NewConstantHistory(prices))
		habits.AlwaysOnW, habits.AlwaysOnEurPerYear = &watts, new(yearlyCost.RoundToCent().Euros())
	}
	return &habits
}

func describeSolar(summary MonthSummary, data HomeData) *api.SolarTotals {
	if !summary.Produced.IsMeasured && !summary.Exported.IsMeasured {
		return nil
	}
	solar := api.SolarTotals{
		KWhProduced:     reading.ConvertMeasurement(summary.Produced),
		KWhSelfConsumed: reading.ConvertMeasurement(summary.SelfConsumed),
		KWhExported:     reading.ConvertMeasurement(summary.Exported),
	}
	dates := summary.Month.Range()
	var income money.Amount
	for _, day := range data.Days {
		if dates.Contains(day.Date) {
			income += data.Tariffs.VersionOn(day.Date).PriceExport(day.Exported.Energy)
		}
	}
	if income > 0 {
		solar.ExportIncomeEur = new(income.RoundToCent().Euros())
	}
	return &solar
}
