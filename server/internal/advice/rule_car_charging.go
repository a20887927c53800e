package advice

import "voltine/server/internal/money"

var carChargingRule = rule{
	code:     "car_charging_peak",
	evaluate: evaluateCarCharging,
	message: message{
		english: translation{"Charge your car off-peak", "Your charger used ${Energy} at the peak rate."},
		french:  translation{"Rechargez en heures creuses", "Votre borne a consommé ${Energy} en heures pleines."},
	},
}

func evaluateCarCharging(input Input) (Parameters, money.Amount) {
	return input.evaluateDevicePeakUse(input.ChargerHours)
}
