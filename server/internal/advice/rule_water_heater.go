package advice

import "voltine/server/internal/money"

var waterHeaterRule = rule{
	code:     "water_heater_peak",
	evaluate: evaluateWaterHeater,
	message: message{
		english: translation{"Heat your water off-peak", "Your tank used ${Energy} at the peak rate."},
		french:  translation{"Chauffez l’eau en heures creuses", "Votre ballon a consommé ${Energy} en heures pleines."},
	},
}

func evaluateWaterHeater(input Input) (Parameters, money.Amount) {
	return input.evaluateDevicePeakUse(input.WaterHeaterHours)
}
