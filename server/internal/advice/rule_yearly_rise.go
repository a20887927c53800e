package advice

import (
	"voltine/server/internal/analysis"
	"voltine/server/internal/energy"
	"voltine/server/internal/money"
)

const minYearlyRisePercent = 15

var yearlyRiseRule = rule{
	code:     "yearly_rise",
	evaluate: evaluateYearlyRise,
	message: message{
		english: translation{
			"Find what changed since last year",
			"You used ${Percent} more than in the same month last year. Try winning back ${TargetEnergy}.",
		},
		french: translation{
			"Cherchez ce qui a changé en un an",
			"Vous avez consommé ${Percent} de plus que le même mois l’an dernier. Essayez de regagner ${TargetEnergy}.",
		},
	},
}

// evaluateYearlyRise assumes that half of the rise is avoidable. The usual day must have risen
// like the total, or a holiday a year before would look like a rise.
func evaluateYearlyRise(input Input) (Parameters, money.Amount) {
	// With heating or solar panels, the weather changes the import more than habits do.
	if input.IsHeated || input.Equipment.HasSolar {
		return Parameters{}, 0
	}
	lastYear := analysis.SummarizeMonth(input.Days, input.Summary.Month-monthsPerYear)
	total, isKnown := input.Summary.EstimateFullEnergy()
	lastYearTotal, isLastYearKnown := lastYear.EstimateFullEnergy()
	if !isKnown || !isLastYearKnown {
		return Parameters{}, 0
	}

	risePercent := computeRisePercent(lastYearTotal, total)
	usualDayRisePercent := computeRisePercent(
		computeUsualDailyEnergy(lastYear.CompleteDays), computeUsualDailyEnergy(input.Summary.CompleteDays),
	)
	if min(risePercent, usualDayRisePercent) < minYearlyRisePercent {
		return Parameters{}, 0
	}
	avoidableEnergy := (total - lastYearTotal) / 2
	saving := input.priceReduction(avoidableEnergy, input.Summary.CompleteDays...)
	return Parameters{Percent: risePercent, TargetEnergy: avoidableEnergy}, saving
}

// computeRisePercent returns the change from before to after to the nearest percent, or 0 if before is 0.
func computeRisePercent(before, after energy.MilliwattHours) int {
	if before == 0 {
		return 0
	}
	return int((100*after+before/2)/before) - 100
}
