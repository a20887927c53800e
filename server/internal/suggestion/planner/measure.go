package planner

import (
	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/money"
	"voltine/server/internal/tariff"
)

// MeasuredSaving is what a device has saved since a proposal was accepted. It is negative for a loss.
type MeasuredSaving struct {
	Total   money.Amount
	Monthly money.Amount
}

// MeasureSaving returns the device's energy since acceptedOn times the fall in its average price against the
// HistoryDayCount days before. It returns false until both periods have MinDayCount complete days.
// The readings of home and device must cover both periods.
func MeasureSaving(home Home, device Device, acceptedOn calendar.Date) (MeasuredSaving, bool) {
	before := learnModel(device, newMeterHistory(home, GetHistoryDates(acceptedOn)))
	since := learnModel(device, newMeterHistory(home, calendar.Range{From: acceptedOn, To: home.getToday()}))
	if len(before.dates) < MinDayCount || len(since.dates) < MinDayCount || before.load.sum() == 0 {
		return MeasuredSaving{}, false
	}
	since.applyBilledTariffs(home.Tariffs)

	var total money.Amount
	if device.Category == CategoryBattery {
		total = measureBatterySaving(since)
	} else {
		total = priceAtEarlierAverage(since, before, home.Tariffs) - since.computeDeviceCost()
	}
	return MeasuredSaving{
		Total:   total.RoundToCent(),
		Monthly: scaleToMonth(total, len(since.dates), daysPerWeek).RoundToCent(),
	}, true
}

// computeDeviceCost returns what the device adds to the home's bill, lost export income included.
func (m *model) computeDeviceCost() money.Amount {
	return m.priceLoad(m.load).cost - m.priceOtherLoad().cost
}

// priceAtEarlierAverage prices the energy of since at the average price of before. That average is taken under
// the tariff version and season of each later day, so that a price change is neither a saving nor a loss.
func priceAtEarlierAverage(since, before *model, tariffs tariff.History) money.Amount {
	var cost money.Amount
	var periodEnergy energy.MilliwattHours
	for dayIndex, date := range since.dates {
		periodEnergy += since.load.getDay(dayIndex).sum()
		if dayIndex+1 < len(since.dates) && HasSamePrices(tariffs, date, since.dates[dayIndex+1]) {
			continue
		}
		before.applyTariffOf(tariffs, date)
		cost += money.FromEuros(before.computeDeviceCost().Euros().Mul(periodEnergy.KWh()).Div(before.load.sum().KWh()))
		periodEnergy = 0
	}
	return cost
}

// HasSamePrices reports whether both dates have the same tariff version and season.
func HasSamePrices(tariffs tariff.History, a, b calendar.Date) bool {
	return tariffs.VersionOn(a).ValidFrom == tariffs.VersionOn(b).ValidFrom && tariff.SeasonOf(a) == tariff.SeasonOf(b)
}

// measureBatterySaving compares the real bill with that of the same days simulated without a schedule.
// An average price does not apply: charging from the grid raises it even when it lowers the bill.
func measureBatterySaving(since *model) money.Amount {
	netLoad := make(series, len(since.load))
	for slot := range netLoad {
		netLoad[slot] = since.load[slot] - since.discharge[slot]
	}
	return since.priceLoad(learnBattery(since).simulateLoad(nil)).cost - since.priceLoad(netLoad).cost
}
