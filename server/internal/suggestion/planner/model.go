package planner

import (
	"slices"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/statistics"
)

const (
	// powerPercentile ignores the rare hour that holds the energy of an offline period.
	powerPercentile = 90
	// standbyPercent is the share of full power up to which a device counts as idle.
	standbyPercent = 10
	saturday       = 6
)

// model is what the history says about one device in its home. Its series cover the complete days only.
type model struct {
	device Device
	// historyDates and historyLoad also include the incomplete days, so that they align between devices.
	historyDates calendar.Range
	historyLoad  series

	dates     []calendar.Date
	load      series
	discharge series
	// otherLoad is the rest of the home. Negative values are solar surplus.
	otherLoad series
	// fullPowerEnergy is what the device draws in one slot at full power.
	fullPowerEnergy energy.MilliwattHours
	// isExcluded marks the slots of the week that a proposal must not use.
	isExcluded [slotsPerWeek]bool
	prices     []dayPrices
}

func learnModel(device Device, meter meterHistory) *model {
	load, discharge := newHourlyTable(meter.dates), newHourlyTable(meter.dates)
	for _, reading := range device.Readings {
		if hourIndex, found := meter.findHourIndex(reading.Start); found {
			load.addValue(hourIndex, reading.Energy)
			discharge.addValue(hourIndex, reading.Discharged)
		}
	}

	m := &model{device: device, historyDates: meter.dates, historyLoad: load.toSeries()}
	for dayIndex := range meter.dates.DayCount() {
		if load.isDayComplete(dayIndex) {
			m.dates = append(m.dates, meter.dates.From.AddDays(dayIndex))
		}
	}
	m.load = m.selectCompleteDays(m.historyLoad)
	m.discharge = m.selectCompleteDays(discharge.toSeries())
	m.otherLoad = m.selectCompleteDays(meter.subtractDevice(load, discharge))
	m.fullPowerEnergy = estimateFullPowerEnergy(m.load)
	if device.Category == CategoryCharger {
		m.excludeUnpluggedHours(meter)
	}
	return m
}

func (m *model) selectCompleteDays(history series) series {
	selected := make(series, 0, len(m.dates)*slotsPerDay)
	for _, date := range m.dates {
		selected = append(selected, history.getDay(date.DaysSince(m.historyDates.From))...)
	}
	return selected
}

// estimateFullPowerEnergy returns a high percentile of the daily maxima, over the days on which the device ran.
func estimateFullPowerEnergy(load series) energy.MilliwattHours {
	if load.sum() == 0 {
		return 0
	}
	mean := load.sum() / energy.MilliwattHours(len(load))
	var maxima series
	for day := range slices.Chunk(load, slotsPerDay) {
		if maximum := slices.Max(day); maximum >= mean {
			maxima = append(maxima, maximum)
		}
	}
	slices.Sort(maxima)
	return maxima[(len(maxima)-1)*powerPercentile/100]
}

// excludeUnpluggedHours keeps the hours of the week in which the car was plugged in more often than not.
func (m *model) excludeUnpluggedHours(meter meterHistory) {
	var readingCounts, pluggedInCounts [daysPerWeek * hoursPerDay]int
	for _, reading := range m.device.Readings {
		hourIndex, found := meter.findHourIndex(reading.Start)
		if !found {
			continue
		}
		weekHour := getWeekSlot(meter.dates.From.Weekday(), hourIndex*slotsPerHour) / slotsPerHour
		readingCounts[weekHour]++
		if reading.IsPluggedIn || m.isRunning(reading.Energy/slotsPerHour) {
			pluggedInCounts[weekHour]++
		}
	}
	for weekSlot := range m.isExcluded {
		m.isExcluded[weekSlot] = 2*pluggedInCounts[weekSlot/slotsPerHour] <= readingCounts[weekSlot/slotsPerHour]
	}
}

func (m *model) isRunning(slotEnergy energy.MilliwattHours) bool {
	return 100*slotEnergy > standbyPercent*m.fullPowerEnergy
}

// listRequiredWeekdays returns every day, weekdays or weekends. A schedule leaves its device off on the
// days that it omits, so it may omit only those on which the device never ran.
func (m *model) listRequiredWeekdays() []int {
	isDaily := m.device.Category == CategoryWaterHeater || m.device.Category == CategoryBattery
	runsOnWeekdays, runsAtWeekends := isDaily, isDaily
	for dayIndex, date := range m.dates {
		if slices.ContainsFunc(m.load.getDay(dayIndex), m.isRunning) {
			runsOnWeekdays = runsOnWeekdays || date.Weekday() < saturday
			runsAtWeekends = runsAtWeekends || date.Weekday() >= saturday
		}
	}
	var weekdays []int
	if runsOnWeekdays {
		weekdays = append(weekdays, 1, 2, 3, 4, 5)
	}
	if runsAtWeekends {
		weekdays = append(weekdays, 6, 7)
	}
	return weekdays
}

// getUsualRunSlotCount returns the median length of the device's uninterrupted runs.
func (m *model) getUsualRunSlotCount() int {
	var slotCounts []int
	for slot, value := range m.load {
		if !m.isRunning(value) {
			continue
		}
		if slot == 0 || !m.isRunning(m.load[slot-1]) {
			slotCounts = append(slotCounts, 0)
		}
		slotCounts[len(slotCounts)-1]++
	}
	return statistics.ComputeMedian(slotCounts)
}

// listDayStartSlots returns the first slot of each complete day that falls on one of weekdays.
func (m *model) listDayStartSlots(weekdays []int) []int {
	var slots []int
	for dayIndex, date := range m.dates {
		if slices.Contains(weekdays, date.Weekday()) {
			slots = append(slots, dayIndex*slotsPerDay)
		}
	}
	return slots
}
