package habit

import (
	"slices"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/money"
	"voltine/server/internal/reading"
	"voltine/server/internal/statistics"
	"voltine/server/internal/tariff"
)

const (
	minAlwaysOnDayCount = 3
	// maxMissingHourCount is the number of searched hours that a day may lack.
	maxMissingHourCount = 2
	// earliestSunriseHour ends the hours in which solar panels cannot hide any load.
	earliestSunriseHour = 5
	// maxBatteryHourImport is what a home can still import in an hour while its battery supplies it.
	maxBatteryHourImport = 40 * energy.WattHour
	// maxUnheatedWatts is the largest load that is taken to include no heating without proof.
	maxUnheatedWatts = 250
)

// Equipment is what supplies a home besides the grid, and so hides load from the meter.
type Equipment struct {
	HasSolar   bool
	HasBattery bool
}

// EstimateAlwaysOnWatts returns the median of each day's lowest hourly power, which neither a power
// cut nor a short absence moves. It is unknown below minAlwaysOnDayCount usable days.
func EstimateAlwaysOnWatts(hours []reading.Hour, equipment Equipment) (watts int, isKnown bool) {
	endHour := hoursPerDay
	if equipment.HasSolar {
		endHour = earliestSunriseHour
	}

	energiesByDate := map[calendar.Date][]energy.MilliwattHours{}
	for _, hour := range hours {
		if isFullyMeasured(hour) && hour.Start.Hour() < endHour {
			date := calendar.NewDate(hour.Start.Date())
			energiesByDate[date] = append(energiesByDate[date], hour.Usage.Total)
		}
	}
	var dailyMinimums []energy.MilliwattHours
	for _, energies := range energiesByDate {
		minimum := slices.Min(energies)
		isHiddenByBattery := equipment.HasBattery && minimum <= maxBatteryHourImport
		if len(energies) >= endHour-maxMissingHourCount && !isHiddenByBattery {
			dailyMinimums = append(dailyMinimums, minimum)
		}
	}
	if len(dailyMinimums) < minAlwaysOnDayCount {
		return 0, false
	}
	return int((statistics.ComputeMedian(dailyMinimums) + energy.WattHour/2) / energy.WattHour), true
}

// EstimateHeatedAlwaysOnWatts is EstimateAlwaysOnWatts for a month with electric heating, which may
// run in every hour. The estimate from unheatedHours bounds the result.
func EstimateHeatedAlwaysOnWatts(hours, unheatedHours []reading.Hour, equipment Equipment) (watts int, isKnown bool) {
	watts, isKnown = EstimateAlwaysOnWatts(hours, equipment)
	if unheatedWatts, isUnheatedKnown := EstimateAlwaysOnWatts(unheatedHours, equipment); isUnheatedKnown {
		return min(watts, unheatedWatts), isKnown
	}
	if watts > maxUnheatedWatts {
		return 0, false
	}
	return watts, isKnown
}

// PriceConstantLoad returns the cost of drawing watts during every minute of dates.
func PriceConstantLoad(watts int, dates calendar.Range, tariffs tariff.History) money.Amount {
	dailyEnergy := energy.MilliwattHours(watts*hoursPerDay) * energy.WattHour
	var cost money.Amount
	for date := dates.From; date < dates.To; date++ {
		version := tariffs.VersionOn(date)
		cost += version.PriceUsage(version.BandsOn(date).SplitEnergy(0, calendar.MinutesPerDay, dailyEnergy)).Total()
	}
	return cost
}
