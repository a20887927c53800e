package reading

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"voltine/server/api"
	"voltine/server/internal/energy"
	"voltine/server/internal/money"
)

// ConvertTotals returns totals in the form of the API, with the bill that the screens show.
func ConvertTotals(totals Totals) api.Totals {
	estimateReasons := []api.EstimateReason{}
	if totals.IsPriceEstimated {
		estimateReasons = append(estimateReasons, api.EstimateReasonEarlierPrice)
	}
	if totals.IsSplitEstimated {
		estimateReasons = append(estimateReasons, api.EstimateReasonDailyTotal)
	}
	bill := totals.Bill()
	return api.Totals{
		KWhImported:       ConvertMeasurement(Measurement{Energy: totals.Usage.Total, IsMeasured: totals.HasReadings()}),
		KWhOffpeak:        totals.Usage.Offpeak.KWh(),
		KWhExported:       ConvertMeasurement(totals.Exported),
		EnergyCostEur:     totals.Cost.Total().Euros(),
		StandingChargeEur: totals.StandingCharge.Euros(),
		CoverageRatio:     totals.CoverageRatio(),
		EstimateReasons:   estimateReasons,
		Bill: api.Bill{
			Bands:             listBandTotals(totals),
			EnergyEur:         bill.Energy.Euros(),
			StandingChargeEur: bill.StandingCharge.Euros(),
			TotalEur:          bill.Total.Euros(),
		},
	}
}

// listBandTotals returns the bands of each kind of tariff that billed energy in the period.
// It rounds running sums, so the costs add up to Bill().Energy and the shares to 100.
func listBandTotals(totals Totals) []api.BandTotal {
	bands := make([]api.BandTotal, 0, 3)
	var runningEnergy energy.MilliwattHours
	var runningCost money.Amount
	getRunningPercent := func() int { return int((100*runningEnergy + totals.Usage.Total/2) / totals.Usage.Total) }
	appendBand := func(band api.Band, quantity energy.MilliwattHours, cost money.Amount) {
		previousPercent, previousCost := getRunningPercent(), runningCost.RoundToCent()
		runningEnergy += quantity
		runningCost += cost
		bands = append(bands, api.BandTotal{
			Band:     band,
			KWh:      quantity.KWh(),
			CostEur:  (runningCost.RoundToCent() - previousCost).Euros(),
			SharePct: getRunningPercent() - previousPercent,
		})
	}
	if totals.Usage.Total > totals.BaseEnergy {
		appendBand(api.BandOffpeak, totals.Usage.Offpeak, totals.Cost.Offpeak)
		appendBand(api.BandPeak, totals.Usage.Peak()-totals.BaseEnergy, totals.Cost.Peak-totals.BaseCost)
	}
	if totals.BaseEnergy > 0 {
		appendBand(api.BandBase, totals.BaseEnergy, totals.BaseCost)
	}
	return bands
}

func convertPeriods(periods []Period) []api.ConsumptionItem {
	items := make([]api.ConsumptionItem, len(periods))
	for index, period := range periods {
		items[index] = api.ConsumptionItem{
			Start:             period.Start,
			KWhOffpeak:        period.Usage.Offpeak.FormatKWh(),
			EnergyCostEur:     period.Cost.Total().FormatEuros(),
			OffpeakCostEur:    period.Cost.Offpeak.FormatEuros(),
			StandingChargeEur: period.StandingCharge.FormatEuros(),
			CoverageRatio:     period.CoverageRatio(),
			IsFuture:          period.IsFuture && !period.HasReadings(),
		}
		if period.HasReadings() {
			items[index].KWhImported = new(period.Usage.Total.FormatKWh())
		}
	}
	return items
}

func convertHour(homeID uuid.UUID, hour Hour) api.Reading {
	return api.Reading{
		HomeID:          homeID,
		Start:           hour.Start,
		KWhImported:     hour.Usage.Total.KWh(),
		KWhOffpeak:      hour.Usage.Offpeak.KWh(),
		KWhExported:     ConvertMeasurement(hour.Exported),
		KWhSelfConsumed: ConvertMeasurement(hour.SelfConsumed),
		Band:            api.Band(hour.Band),
		CostEur:         hour.Cost.Total().Euros(),
		CoverageRatio:   hour.CoverageRatio(),
	}
}

// ConvertMeasurement returns the energy in kWh, or nil if it was not measured.
func ConvertMeasurement(measurement Measurement) *decimal.Decimal {
	if !measurement.IsMeasured {
		return nil
	}
	return new(measurement.Energy.KWh())
}
