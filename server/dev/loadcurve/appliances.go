package loadcurve

import (
	"math"
	"math/rand/v2"

	"voltine/server/internal/calendar"
)

const heatingThresholdCelsius = 15

// dailyLoad is the mean power in watts of each wall-clock half-hour.
type dailyLoad [intervalsPerDay]float64

// addRun adds a constant load. A run that passes midnight continues at the start of the same day.
func (l *dailyLoad) addRun(startHour, durationHours, watts float64) {
	start, end := 2*startHour, 2*(startHour+durationHours)
	for index := math.Floor(start); index < end; index++ {
		l[int(index)%intervalsPerDay] += watts * (min(end, index+1) - max(start, index))
	}
}

func (h Household) generateLoad(date calendar.Date) dailyLoad {
	random := rand.New(rand.NewPCG(h.Seed, uint64(date)))
	drawBetween := func(low, high float64) float64 { return low + (high-low)*random.Float64() }
	occupants := float64(h.Occupants)
	isWeekend := date.Weekday() >= 6
	winterFactor := computeWinterFactor(date)

	var load dailyLoad
	meanCelsius := 12.5 - 7.5*winterFactor + computeTemperatureAnomaly(date)
	for index := range load {
		hour := float64(index) / 2
		outdoorCelsius := meanCelsius + 2.5*math.Cos(2*math.Pi*(hour-15)/24)
		heatingWatts := h.HeatingWattsPerDegree * max(heatingThresholdCelsius-outdoorCelsius, 0) * drawBetween(0.8, 1.2)
		refrigeratorWatts := drawBetween(0, 45)
		load[index] = h.StandbyWatts + refrigeratorWatts + heatingWatts
	}

	breakfastHour := drawBetween(6.5, 7.25)
	if isWeekend {
		breakfastHour += 1.75
	}
	load.addRun(breakfastHour, drawBetween(0.75, 1.25), 150+130*occupants)
	if hasLunch := isWeekend || random.IntN(3) == 0; hasLunch {
		load.addRun(drawBetween(11.75, 12.5), drawBetween(0.5, 1), 500+150*occupants)
	}
	dinnerHour := drawBetween(18.5, 19.75)
	load.addRun(dinnerHour, drawBetween(0.5, 1.25), 600+160*occupants)
	duskHour := 19.25 - 2*winterFactor
	load.addRun(duskHour, drawBetween(22.5, 23.75)-duskHour, 80+40*occupants)
	if hasLaundry := random.Float64() < 0.11*occupants || date.Weekday() == 6; hasLaundry {
		load.addRun(drawBetween(9, 17), 1.5, drawBetween(500, 900))
	}
	if hasDishwasherRun := random.Float64() < 0.17*occupants; hasDishwasherRun {
		load.addRun(dinnerHour+drawBetween(1.5, 2.5), 1.5, 600)
	}
	if h.HasWaterHeater {
		load.addRun(drawBetween(0, 0.5), (0.7+0.35*occupants)*(1+0.2*winterFactor)*drawBetween(0.8, 1.2), 1800)
	}
	return load
}

func (h Household) generateSolarPower(date calendar.Date) dailyLoad {
	winterFactor := computeWinterFactor(date)
	daylightHours, noonHour := 12-3.7*winterFactor, 13.5-0.5*winterFactor
	// All homes share the cloud cover.
	clearSkyRatio := 0.3 + 0.7*rand.New(rand.NewPCG(uint64(date), 0)).Float64()
	noonWatts := h.SolarPeakWatts * (0.48 - 0.27*winterFactor) * clearSkyRatio

	var power dailyLoad
	for index := range power {
		if hoursFromNoon := math.Abs(float64(index)/2 - noonHour); hoursFromNoon < daylightHours/2 {
			power[index] = noonWatts * math.Cos(math.Pi*hoursFromNoon/daylightHours)
		}
	}
	return power
}

// computeWinterFactor returns 1 in mid-January and -1 in mid-July.
func computeWinterFactor(date calendar.Date) float64 {
	return math.Cos(2 * math.Pi * float64(date.UTC().YearDay()-15) / 365)
}

// computeTemperatureAnomaly returns the deviation from the seasonal mean in °C. All homes share it.
func computeTemperatureAnomaly(date calendar.Date) float64 {
	day := float64(date)
	return 2*math.Sin(day/1.7) + 1.5*math.Sin(day/4.3) + math.Sin(day/13)
}
