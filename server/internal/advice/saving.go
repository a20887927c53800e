package advice

import (
	"time"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/money"
	"voltine/server/internal/reading"
	"voltine/server/internal/tariff"
)

const minutesPerHour = 60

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

// evaluateDevicePeakUse returns the energy that a device bought at the peak rate, and the saving
// from moving it off-peak. In a solar home, the device bought at most what the home imported in that hour.
func (i Input) evaluateDevicePeakUse(deviceHours []reading.Interval) (Parameters, money.Amount) {
	importsByStart := map[int64]energy.MilliwattHours{}
	if i.Equipment.HasSolar {
		for _, hour := range i.Hours {
			importsByStart[hour.Start.Truncate(time.Hour).Unix()] = hour.Usage.Total
		}
	}

	var parameters Parameters
	var saving money.Amount
	for _, deviceHour := range deviceHours {
		quantity := deviceHour.Energy
		if i.Equipment.HasSolar {
			quantity = min(quantity, importsByStart[deviceHour.Start.Unix()])
		}
		if quantity > 0 && i.isMovablePeakHour(deviceHour.Start) {
			parameters.Energy += quantity
			saving += i.priceMoveToOffpeak(quantity, calendar.NewDate(deviceHour.Start.Date()))
		}
	}
	return parameters, saving
}

// isMovablePeakHour reports whether the whole hour is at the peak rate, on a day with an off-peak
// window. In an hour with both bands, an hourly reading does not tell in which the device ran.
func (i Input) isMovablePeakHour(start time.Time) bool {
	date, timeOfDay := calendar.NewDate(start.Date()), calendar.TimeOfDayOf(start, start.Location())
	bands := i.Tariffs.VersionOn(date).BandsOn(date)
	return len(bands.OffpeakPeriods) > 0 && bands.CountOffpeakMinutes(timeOfDay, timeOfDay+minutesPerHour) == 0
}
