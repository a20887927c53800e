package advice

import (
	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/money"
	"voltine/server/internal/reading"
	"voltine/server/internal/tariff"
)

// maxDailyMovableEnergy is what a washing machine, a dishwasher and a tumble dryer use on an
// average day: 592 kWh a year according to ADEME.
const maxDailyMovableEnergy = 1600 * energy.WattHour

// estimateMovableEnergy returns the part of one day's energy that can run at another time.
func estimateMovableEnergy(dailyEnergy energy.MilliwattHours) energy.MilliwattHours {
	return min(dailyEnergy/4, maxDailyMovableEnergy)
}

// priceReduction returns the saving from importing quantity less during days, spread over the days
// and their bands like the energy that they imported.
func (i Input) priceReduction(quantity energy.MilliwattHours, days ...reading.Day) money.Amount {
	var total energy.MilliwattHours
	for _, day := range days {
		total += day.Usage.Total
	}
	if quantity <= 0 || total == 0 {
		return 0
	}
	part, whole := int64(min(quantity, total)), int64(total)
	var saving money.Amount
	for _, day := range days {
		usage := tariff.Usage{Total: day.Usage.Total.Prorate(part, whole), Offpeak: day.Usage.Offpeak.Prorate(part, whole)}
		saving += i.Tariffs.VersionOn(day.Date).PriceUsage(usage).Total()
	}
	return saving
}

// priceMoveToOffpeak returns the saving from paying quantity at the off-peak rate instead of the
// peak rate on date. It is 0 on a base tariff.
func (i Input) priceMoveToOffpeak(quantity energy.MilliwattHours, date calendar.Date) money.Amount {
	version := i.Tariffs.VersionOn(date)
	return version.PriceUsage(tariff.Usage{Total: quantity}).Total() -
		version.PriceUsage(tariff.Usage{Total: quantity, Offpeak: quantity}).Total()
}

// evaluateDevicePeakUse returns the energy that a device bought at the peak rate on days with an
// off-peak window, and the saving from moving it there. In each hour the device is charged at most
// what the home imported, since solar panels may have supplied the rest.
func (i Input) evaluateDevicePeakUse(deviceHours []reading.Interval) (Parameters, money.Amount) {
	energiesByStart := make(map[int64]energy.MilliwattHours, len(deviceHours))
	for _, deviceHour := range deviceHours {
		energiesByStart[deviceHour.Start.Unix()] += deviceHour.Energy
	}

	var peakEnergy energy.MilliwattHours
	var saving money.Amount
	for _, hour := range i.Hours {
		quantity := min(energiesByStart[hour.Start.Unix()], hour.Usage.Peak())
		// In an hour with both bands, an hourly device reading does not tell in which the device ran.
		if quantity == 0 || hour.Usage.Offpeak > 0 {
			continue
		}
		date := calendar.NewDate(hour.Start.Date())
		if len(i.Tariffs.VersionOn(date).BandsOn(date).OffpeakPeriods) > 0 {
			peakEnergy += quantity
			saving += i.priceMoveToOffpeak(quantity, date)
		}
	}
	return Parameters{Energy: peakEnergy}, saving
}
