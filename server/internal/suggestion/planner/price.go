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
}

func newDayPrices(prices tariff.Tariff, date calendar.Date) dayPrices {
	return dayPrices{tariff: prices, bands: prices.BandsOn(date)}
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

// priceSlot returns the home's bill for a slot in which the device draws load.
func (m *model) priceSlot(slot int, load energy.MilliwattHours) bill {
	prices := &m.prices[slot/slotsPerDay]
	netImport := m.otherLoad[slot] + load
	if netImport <= 0 {
		return bill{cost: -prices.tariff.PriceExport(-netImport)}
	}
	imported := prices.bands.SplitEnergy(getSlotStart(slot), slotMinutes, netImport)
	return bill{imported: imported, cost: prices.tariff.PriceUsage(imported).Total()}
}

func (m *model) priceLoad(load series) bill {
	var total bill
	for slot, value := range load {
		slotBill := m.priceSlot(slot, value)
		total = bill{imported: total.imported.Add(slotBill.imported), cost: total.cost + slotBill.cost}
	}
	return total
}

// priceOtherLoad returns the home's bill without the device.
func (m *model) priceOtherLoad() bill { return m.priceLoad(make(series, len(m.load))) }
