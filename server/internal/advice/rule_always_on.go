package advice

import (
	"voltine/server/internal/habit"
	"voltine/server/internal/money"
)

const (
	// essentialWatts covers a fridge-freezer and an internet router, which stay on.
	essentialWatts = 60
	// maxStandbyWatts is the standby load of a typical home according to ADEME.
	maxStandbyWatts  = 50
	standbyStepWatts = 10
)

var alwaysOnRule = rule{
	code:     "always_on",
	evaluate: evaluateAlwaysOn,
	message: message{
		english: translation{
			"Cut what stays on all night",
			"Your home draws about ${Watts} even at rest. Switching off ${TargetWatts} of standby would help.",
		},
		french: translation{
			"Coupez les veilles",
			"Même au repos, votre logement consomme environ ${Watts}. Essayez de couper ${TargetWatts} de veilles.",
		},
	},
}

// evaluateAlwaysOn assumes that half of the load above essentialWatts can be switched off.
func evaluateAlwaysOn(input Input) (Parameters, money.Amount) {
	watts := input.AlwaysOnWatts
	if !input.IsAlwaysOnKnown || watts <= essentialWatts {
		return Parameters{}, 0
	}
	standbyWatts := min((watts-essentialWatts)/2, maxStandbyWatts) / standbyStepWatts * standbyStepWatts
	saving := habit.PriceConstantLoad(standbyWatts, input.Summary.Month.Range(), input.Tariffs)
	return Parameters{Watts: watts, TargetWatts: standbyWatts}, saving
}
