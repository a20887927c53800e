package advice

import "voltine/server/internal/money"

var solarExportRule = rule{
	code:     "solar_export",
	evaluate: evaluateSolarExport,
	message: message{
		english: translation{
			"Use more of your own solar power",
			"You exported ${Energy} and bought ${ReferenceEnergy}. Try moving ${TargetEnergy} to sunny hours.",
		},
		french: translation{
			"Consommez davantage votre solaire",
			"Vous avez injecté ${Energy} et acheté ${ReferenceEnergy}. Décalez ${TargetEnergy} vers les heures de soleil.",
		},
	},
}

// evaluateSolarExport moves no more than each day exported, and subtracts the lost export income.
func evaluateSolarExport(input Input) (Parameters, money.Amount) {
	parameters := Parameters{Energy: input.Summary.Exported.Energy, ReferenceEnergy: input.Summary.Usage.Total}
	var saving money.Amount
	for _, day := range input.Summary.CompleteDays {
		movableEnergy := min(estimateMovableEnergy(day.Usage.Total), day.Exported.Energy)
		parameters.TargetEnergy += movableEnergy
		saving += input.priceReduction(movableEnergy, day) - input.Tariffs.VersionOn(day.Date).PriceExport(movableEnergy)
	}
	return parameters, saving
}
