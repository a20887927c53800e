package advice

import (
	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/money"
	"voltine/server/internal/tariff"
)

const (
	eveningStartHour = 18
	eveningEndHour   = 22
	// minEveningSharePercent is well above the 17 % that a constant load gives.
	minEveningSharePercent = 22
)

var eveningPeakRule = rule{
	code:     "evening_peak",
	evaluate: evaluateEveningPeak,
	message: message{
		english: translation{
			"Run laundry and dishes off-peak",
			"Evenings from 18:00 to 22:00 used ${Energy} at the peak rate. Try moving ${TargetEnergy}.",
		},
		french: translation{
			"Lancez vos machines en heures creuses",
			"De 18\u00a0h à 22\u00a0h, vous avez consommé ${Energy} en heures pleines. Essayez d’en décaler ${TargetEnergy}.",
		},
	},
}

func evaluateEveningPeak(input Input) (Parameters, money.Amount) {
	var measuredEnergy energy.MilliwattHours
	eveningEnergiesByDate := map[calendar.Date]energy.MilliwattHours{}
	for _, hour := range input.Hours {
		measuredEnergy += hour.Usage.Total
		if hour.Band != tariff.BandBase && eveningStartHour <= hour.Start.Hour() && hour.Start.Hour() < eveningEndHour {
			eveningEnergiesByDate[calendar.NewDate(hour.Start.Date())] += hour.Usage.Peak()
		}
	}

	var parameters Parameters
	var saving money.Amount
	for date, eveningEnergy := range eveningEnergiesByDate {
		movableEnergy := estimateMovableEnergy(eveningEnergy)
		parameters.Energy += eveningEnergy
		parameters.TargetEnergy += movableEnergy
		saving += input.priceMoveToOffpeak(movableEnergy, date)
	}
	if 100*parameters.Energy < minEveningSharePercent*measuredEnergy {
		return Parameters{}, 0
	}
	return parameters, saving
}
