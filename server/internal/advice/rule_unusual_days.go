package advice

import (
	"slices"

	"voltine/server/internal/energy"
	"voltine/server/internal/money"
	"voltine/server/internal/reading"
)

const (
	// An unusual day exceeds the usual day by both minUnusualExcessPercent and minUnusualExcess.
	minUnusualExcessPercent = 60
	minUnusualExcess        = 4 * energy.KilowattHour
	// maxUnusualDayCount separates exceptions from a cold spell or a return from holiday.
	maxUnusualDayCount = 4
)

var unusualDaysRule = rule{
	code:     "unusual_days",
	evaluate: evaluateUnusualDays,
	message: message{
		english: translation{
			"Look into your unusual days",
			"You used ${Energy} on ${Date}, against ${ReferenceEnergy} on a usual day. Try halving such spikes.",
		},
		french: translation{
			"Repérez vos journées inhabituelles",
			"Le ${Date}, vous avez consommé ${Energy}, contre ${ReferenceEnergy} d’habitude. Visez des pics deux fois moindres.",
		},
	},
}

// evaluateUnusualDays assumes that half of the excess of the unusual days is avoidable.
// It skips solar homes, where a cloudy day also raises the import.
func evaluateUnusualDays(input Input) (Parameters, money.Amount) {
	if input.Summary.IsPartial() || input.Equipment.HasSolar {
		return Parameters{}, 0
	}
	days := input.Summary.CompleteDays
	parameters := Parameters{ReferenceEnergy: computeUsualDailyEnergy(days)}
	highDayCount := 0
	var saving money.Amount
	for _, day := range days {
		if !isFarAbove(day.Usage.Total, parameters.ReferenceEnergy) {
			continue
		}
		highDayCount++
		if isWeeklyHabit(day, days) {
			continue
		}
		saving += input.priceReduction((day.Usage.Total-parameters.ReferenceEnergy)/2, day)
		if day.Usage.Total > parameters.Energy {
			parameters.Energy, parameters.Date = day.Usage.Total, day.Date
		}
	}
	if highDayCount > maxUnusualDayCount {
		return Parameters{}, 0
	}
	return parameters, saving
}

func isFarAbove(quantity, reference energy.MilliwattHours) bool {
	return quantity-reference >= max(minUnusualExcess, reference*minUnusualExcessPercent/100)
}

// isWeeklyHabit reports whether day is ordinary among the days with its weekday.
func isWeeklyHabit(day reading.Day, days []reading.Day) bool {
	sameWeekdays := slices.DeleteFunc(slices.Clone(days), func(other reading.Day) bool {
		return other.Date.Weekday() != day.Date.Weekday()
	})
	return !isFarAbove(day.Usage.Total, computeUsualDailyEnergy(sameWeekdays))
}
