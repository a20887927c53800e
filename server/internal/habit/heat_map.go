// Package habit derives a home's usage patterns from its hourly readings.
package habit

import (
	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/reading"
)

const (
	daysPerWeek    = 7
	hoursPerDay    = 24
	minutesPerHour = 60
)

// HeatMap is the mean imported energy of an hour by weekday, from Monday, and by wall-clock hour.
type HeatMap [daysPerWeek][hoursPerDay]reading.Measurement

// BuildHeatMap averages the fully measured hours. A cell without any stays unmeasured.
func BuildHeatMap(hours []reading.Hour) HeatMap {
	var sums, counts [daysPerWeek][hoursPerDay]energy.MilliwattHours
	for _, hour := range hours {
		if isFullyMeasured(hour) {
			row, column := calendar.NewDate(hour.Start.Date()).Weekday()-1, hour.Start.Hour()
			sums[row][column] += hour.Usage.Total
			counts[row][column]++
		}
	}

	var heatMap HeatMap
	for row := range heatMap {
		for column, count := range counts[row] {
			if count > 0 {
				heatMap[row][column] = reading.Measurement{Energy: sums[row][column] / count, IsMeasured: true}
			}
		}
	}
	return heatMap
}

// IsEmpty reports whether no cell is measured.
func (m *HeatMap) IsEmpty() bool { return *m == HeatMap{} }

func isFullyMeasured(hour reading.Hour) bool { return hour.CoveredMinutes >= minutesPerHour }
