package advice

import (
	"voltine/server/internal/analysis"
	"voltine/server/internal/money"
)

const (
	daysPerYear   = 365
	monthsPerYear = 12
	// minTariffSaving is the monthly saving below which a change of contract is not worth making.
	minTariffSaving = money.Euro
)

var cheaperTariffRule = rule{
	code:     "cheaper_tariff",
	evaluate: evaluateCheaperTariff,
	message: message{
		english: translation{
			"Switch to the tariff you compared",
			"It would have cost ${Amount} less over your last ${DayCount} days of readings.",
		},
		french: translation{
			"Passez au tarif comparé",
			"Il vous aurait coûté ${Amount} de moins sur vos ${DayCount} derniers jours de relevés.",
		},
	},
}

// evaluateCheaperTariff averages up to 12 months, because the cheaper tariff often changes with the season.
func evaluateCheaperTariff(input Input) (Parameters, money.Amount) {
	if input.Simulation == nil {
		return Parameters{}, 0
	}
	comparison := input.Simulation.CompareTrailingYear(input.Summary.Month)
	if comparison.DayCount < analysis.MinCompleteDayCount {
		return Parameters{}, 0
	}
	totalSaving := comparison.ComputeSaving()
	monthlySaving := totalSaving / money.Amount(comparison.DayCount) * daysPerYear / monthsPerYear
	if monthlySaving < minTariffSaving {
		return Parameters{}, 0
	}
	return Parameters{Amount: totalSaving, DayCount: comparison.DayCount}, monthlySaving
}
