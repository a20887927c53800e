package planner

import (
	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/money"
	"voltine/server/internal/tariff"
)

// dayPrices is the tariff that prices one day of a model.
type dayPrices struct {
	tariff tariff.Tariff
	bands  tariff.DayBands
	// importRates holds what billing charges for one kilowatt-hour in each slot.
	importRates [slotsPerDay]money.Rate
}

func newDayPrices(prices tariff.Tariff, date calendar.Date) dayPrices {
	day := dayPrices{tariff: prices, bands: prices.BandsOn(date)}
	for slot := range day.importRates {
		cost := prices.PriceUsage(day.bands.SplitEnergy(getSlotStart(slot), slotMinutes, energy.KilowattHour))
		day.importRates[slot] = money.Rate(cost.Total()) / money.Rate(energy.KilowattHour)
	}
	return day
}

// applyTariffOf prices each day of the model as the same weekday under the version and season of reference.
func (m *model) applyTariffOf(tariffs tariff.History, reference calendar.Date) {
	m.prices = make([]dayPrices, len(m.dates))
	for dayIndex, date := range m.dates {
		sameWeekday := reference.AddDays((date.Weekday() - reference.Weekday() + daysPerWeek) % daysPerWeek)
		if tariff.SeasonOf(sameWeekday) != tariff.SeasonOf(reference) {
			sameWeekday = sameWeekday.AddDays(-daysPerWeek)
		}
		m.prices[dayIndex] = newDayPrices(tariffs.VersionOn(reference).Tariff, sameWeekday)
	}
}

// applyBilledTariffs prices each day of the model as it was billed.
func (m *model) applyBilledTariffs(tariffs tariff.History) {
	m.prices = make([]dayPrices, len(m.dates))
	for dayIndex, date := range m.dates {
		m.prices[dayIndex] = newDayPrices(tariffs.VersionOn(date).Tariff, date)
	}
}

// bill is the whole home's imported energy, and its cost net of export income.
type bill struct {
	imported tariff.Usage
	cost     money.Amount
}

// priceLoad returns the home's bill when the device draws load. Every reported figure comes from here.
func (m *model) priceLoad(load series) bill {
	var total bill
	for dayIndex := range m.prices {
		prices, otherLoad := &m.prices[dayIndex], m.otherLoad.getDay(dayIndex)
		var imported tariff.Usage
		var exported energy.MilliwattHours
		for slot, value := range load.getDay(dayIndex) {
			netImport := otherLoad[slot] + value
			imported = imported.Add(prices.bands.SplitEnergy(getSlotStart(slot), slotMinutes, max(netImport, 0)))
			exported += max(-netImport, 0)
		}
		total.imported = total.imported.Add(imported)
		total.cost += prices.tariff.PriceUsage(imported).Total() - prices.tariff.PriceExport(exported)
	}
	return total
}

// priceSlot returns the home's cost for one slot in which the device draws load. The search ranks windows with it.
func (m *model) priceSlot(slot int, load energy.MilliwattHours) money.Amount {
	prices, netImport := &m.prices[slot/slotsPerDay], m.otherLoad[slot]+load
	if netImport < 0 {
		return prices.tariff.ExportRate.Multiply(netImport)
	}
	return prices.importRates[slot%slotsPerDay].Multiply(netImport)
}

// priceOtherLoad returns the home's bill without the device.
func (m *model) priceOtherLoad() bill { return m.priceLoad(make(series, len(m.load))) }
