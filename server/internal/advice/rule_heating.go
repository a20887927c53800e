package advice

import (
	"time"

	"voltine/server/internal/analysis"
	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/money"
	"voltine/server/internal/reading"
	"voltine/server/internal/statistics"
)

const (
	// heatingSavingPercent is the share of heating energy that 1 °C less saves according to ADEME.
	heatingSavingPercent = 7
	// winterBaselinePercent raises the summer baseline, since lighting, cooking and hot water also rise in winter.
	winterBaselinePercent = 130
)

var heatingRule = rule{
	code:     "heating",
	evaluate: evaluateHeating,
	message: message{
		english: translation{
			"Turn the heating down 1\u00a0°C",
			"Heating was about ${Energy} this month, judging by your summer use.",
		},
		french: translation{
			"Baissez le chauffage de 1\u00a0°C",
			"Par comparaison avec l’été, le chauffage représente environ ${Energy} sur le mois.",
		},
	},
}

// evaluateHeating attributes to heating what the month consumed above the previous summer's median day.
func evaluateHeating(input Input) (Parameters, money.Amount) {
	if !input.IsHeated {
		return Parameters{}, 0
	}
	summerDays := analysis.FilterCompleteDays(input.Days, getPreviousSummer(input.Summary.Month))
	summerEnergies := input.listConsumedEnergies(summerDays)
	monthEnergies := input.listConsumedEnergies(input.Summary.CompleteDays)
	if min(len(summerEnergies), len(monthEnergies)) < analysis.MinCompleteDayCount {
		return Parameters{}, 0
	}

	baseline := statistics.ComputeMedian(summerEnergies) * winterBaselinePercent / 100
	var heatingEnergy energy.MilliwattHours
	for _, consumedEnergy := range monthEnergies {
		heatingEnergy += consumedEnergy - baseline
	}
	saving := input.priceReduction(heatingEnergy*heatingSavingPercent/100, input.Summary.CompleteDays...)
	return Parameters{Energy: heatingEnergy}, saving
}

// listConsumedEnergies returns each day's imported plus self-consumed energy. It omits a solar
// home's days without a production measurement, whose import says more about the sun than the heating.
func (i Input) listConsumedEnergies(days []reading.Day) []energy.MilliwattHours {
	energies := make([]energy.MilliwattHours, 0, len(days))
	for _, day := range days {
		if !i.Equipment.HasSolar || day.SelfConsumed.IsMeasured {
			energies = append(energies, day.Usage.Total+day.SelfConsumed.Energy)
		}
	}
	return energies
}

// getPreviousSummer returns the last June to September before month.
func getPreviousSummer(month calendar.Month) calendar.Range {
	september := analysis.GetPreviousSeptember(month)
	return calendar.Range{From: calendar.NewDate(september.Year(), time.June, 1), To: september.Range().To}
}
