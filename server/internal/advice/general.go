package advice

// generalRule is advice that rests on none of the home's figures, and so claims no saving in euros.
type generalRule struct {
	code string
	// isApplicable is nil for advice that suits every home in every month.
	isApplicable func(Input) bool
	message      message
}

// generalRules are in order of preference. At least minItemCount of them have no condition.
var generalRules = []generalRule{
	{
		code:         "night_temperature",
		isApplicable: func(input Input) bool { return input.IsHeated },
		message: message{
			english: translation{"Heat less at night", "17\u00a0°C is enough in bedrooms, and when nobody is home."},
			french:  translation{"Chauffez moins la nuit", "17\u00a0°C suffisent dans les chambres, et en votre absence."},
		},
	},
	{
		code:         "tank_temperature",
		isApplicable: func(input Input) bool { return len(input.WaterHeaterHours) > 0 },
		message: message{
			english: translation{"Set your tank to 55\u00a0°C", "Hotter wastes energy, and cooler lets bacteria grow."},
			french: translation{
				"Réglez le ballon à 55\u00a0°C", "Plus chaud, il gaspille. Plus froid, les bactéries s’y développent.",
			},
		},
	},
	{
		code: "wash_temperature",
		message: message{
			english: translation{"Wash at 30\u00a0°C", "Most of a washing machine’s energy goes into heating the water."},
			french:  translation{"Lavez le linge à 30\u00a0°C", "Un lave-linge consomme surtout pour chauffer l’eau."},
		},
	},
	{
		code: "air_drying",
		message: message{
			english: translation{"Let laundry air-dry", "A tumble dryer uses about three times as much as a washing machine."},
			french: translation{
				"Séchez le linge à l’air libre", "Un sèche-linge consomme environ trois fois plus qu’un lave-linge.",
			},
		},
	},
	{
		code: "pan_lids",
		message: message{
			english: translation{"Put a lid on the pan", "Water boils sooner, with about a quarter less energy."},
			french:  translation{"Couvrez les casseroles", "L’eau bout plus vite, avec environ un quart d’énergie en moins."},
		},
	},
}
