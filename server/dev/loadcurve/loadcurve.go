// Package loadcurve generates plausible half-hourly load curves for the demo and the benchmark.
package loadcurve

import (
	"math"
	"math/rand/v2"
	"time"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/reading"
)

const (
	intervalMinutes  = 30
	intervalDuration = intervalMinutes * time.Minute
	intervalsPerDay  = calendar.MinutesPerDay / intervalMinutes
)

// Household describes a generated home. Equal households always get equal curves, whatever the range.
type Household struct {
	Seed      uint64
	Occupants int
	// StandbyWatts is the load that never stops.
	StandbyWatts float64
	// HeatingWattsPerDegree is the electric heating load per degree outdoors below 15 °C. 0 means none.
	HeatingWattsPerDegree float64
	HasWaterHeater        bool
	// SolarPeakWatts is the rated power of the solar panels. 0 means none.
	SolarPeakWatts float64
}

// NewHousehold returns a household whose size and equipment are drawn from seed.
func NewHousehold(seed uint64) Household {
	random := rand.New(rand.NewPCG(seed, 0))
	household := Household{
		Seed:           seed,
		Occupants:      1 + random.IntN(5),
		StandbyWatts:   60 + 120*random.Float64(),
		HasWaterHeater: random.IntN(3) > 0,
	}
	if random.IntN(2) == 0 {
		household.HeatingWattsPerDegree = 20 + 80*random.Float64()
	}
	return household
}

// GenerateIntervals is GenerateCurve for the energy drawn from the grid.
func (h Household) GenerateIntervals(dates calendar.Range, notAfter time.Time, location *time.Location) []reading.Interval {
	return h.GenerateCurve(reading.DirectionImport, dates, notAfter, location)
}

// GenerateCurve returns the half-hours of dates that end by notAfter, in ascending order.
func (h Household) GenerateCurve(
	direction reading.Direction, dates calendar.Range, notAfter time.Time, location *time.Location,
) []reading.Interval {
	intervals := make([]reading.Interval, 0, dates.DayCount()*intervalsPerDay+2)
	for date := dates.From; date < dates.To; date++ {
		power := h.generatePower(direction, date)
		dayEnd := (date + 1).Start(location)
		for start := date.Start(location); start.Before(dayEnd); start = start.Add(intervalDuration) {
			if start.Add(intervalDuration).After(notAfter) {
				return intervals
			}
			// A meter reports whole watt-hours.
			wattHours := math.Round(power[calendar.TimeOfDayOf(start, location)/intervalMinutes] * intervalDuration.Hours())
			intervals = append(intervals, reading.Interval{
				Start:    start,
				Duration: intervalDuration,
				Energy:   energy.MilliwattHours(wattHours) * energy.WattHour,
			})
		}
	}
	return intervals
}

func (h Household) generatePower(direction reading.Direction, date calendar.Date) dailyLoad {
	load, power := h.generateLoad(date), h.generateSolarPower(date)
	for index, solarWatts := range power {
		switch direction {
		case reading.DirectionImport:
			power[index] = max(load[index]-solarWatts, 0)
		case reading.DirectionExport:
			power[index] = max(solarWatts-load[index], 0)
		}
	}
	return power
}
