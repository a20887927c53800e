package planner

import (
	"time"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
)

// minHoursPerDay is the number of hourly readings from which a day counts as complete: 90 % of a day.
const minHoursPerDay = 22

// hourlyTable holds a value for each wall-clock hour of a range of dates.
type hourlyTable struct {
	values  []energy.MilliwattHours
	isKnown []bool
}

func newHourlyTable(dates calendar.Range) hourlyTable {
	hourCount := dates.DayCount() * hoursPerDay
	return hourlyTable{values: make([]energy.MilliwattHours, hourCount), isKnown: make([]bool, hourCount)}
}

// addValue sums values, so that both passes of a repeated hour are kept.
func (t hourlyTable) addValue(hourIndex int, value energy.MilliwattHours) {
	t.values[hourIndex] += value
	t.isKnown[hourIndex] = true
}

func (t hourlyTable) isDayComplete(dayIndex int) bool {
	knownCount := 0
	for _, isKnown := range t.isKnown[dayIndex*hoursPerDay : (dayIndex+1)*hoursPerDay] {
		if isKnown {
			knownCount++
		}
	}
	return knownCount >= minHoursPerDay
}

// toSeries divides each hour between its two slots. A gap takes the mean of the same hour on the other days.
func (t hourlyTable) toSeries() series {
	var sums, counts [hoursPerDay]energy.MilliwattHours
	for hourIndex, value := range t.values {
		if t.isKnown[hourIndex] {
			sums[hourIndex%hoursPerDay] += value
			counts[hourIndex%hoursPerDay]++
		}
	}
	slots := make(series, 0, len(t.values)*slotsPerHour)
	for hourIndex, value := range t.values {
		if hour := hourIndex % hoursPerDay; !t.isKnown[hourIndex] && counts[hour] > 0 {
			value = sums[hour] / counts[hour]
		}
		slots = append(slots, value/2, value-value/2)
	}
	return slots
}

// meterHistory is the home's exchange with the grid over a range of dates.
type meterHistory struct {
	dates    calendar.Range
	location *time.Location
	// netImport is the imported minus the exported energy.
	netImport hourlyTable
	// produced is the exported energy where production is not measured.
	produced          []energy.MilliwattHours
	isProductionKnown []bool
}

func newMeterHistory(home Home, dates calendar.Range) meterHistory {
	meter := meterHistory{dates: dates, location: home.Location, netImport: newHourlyTable(dates)}
	meter.produced = make([]energy.MilliwattHours, len(meter.netImport.values))
	meter.isProductionKnown = make([]bool, len(meter.produced))
	for _, hour := range home.Hours {
		if hourIndex, found := meter.findHourIndex(hour.Start); found && hour.HasReadings() {
			meter.netImport.addValue(hourIndex, hour.Usage.Total-hour.Exported.Energy)
			meter.produced[hourIndex] = max(hour.Produced.Energy, hour.Exported.Energy)
			meter.isProductionKnown[hourIndex] = hour.Produced.Energy >= hour.Exported.Energy
		}
	}
	return meter
}

// scaleProduction changes the history as if the panels had produced factor times as much.
func (m meterHistory) scaleProduction(factor float64) {
	for hourIndex, produced := range m.produced {
		m.produced[hourIndex] = energy.MilliwattHours(factor * float64(produced))
		m.netImport.values[hourIndex] -= m.produced[hourIndex] - produced
	}
}

func (m meterHistory) findHourIndex(start time.Time) (int, bool) {
	date := calendar.DateOf(start, m.location)
	return date.DaysSince(m.dates.From)*hoursPerDay + start.In(m.location).Hour(), m.dates.Contains(date)
}

// subtractDevice returns what the meter would have measured without the device. Negative values are
// solar surplus. A surplus above the production means that the device and the meter disagree, and is cut.
func (m meterHistory) subtractDevice(load, discharge hourlyTable) series {
	otherLoad := newHourlyTable(m.dates)
	for hourIndex, netImport := range m.netImport.values {
		if !m.netImport.isKnown[hourIndex] || !load.isKnown[hourIndex] {
			continue
		}
		value := netImport - load.values[hourIndex] + discharge.values[hourIndex]
		if m.isProductionKnown[hourIndex] {
			value = max(value, -m.produced[hourIndex])
		}
		otherLoad.addValue(hourIndex, value)
	}
	return otherLoad.toSeries()
}
