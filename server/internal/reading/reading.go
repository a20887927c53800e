// Package reading stores a home's metered energy, merges its sources and derives the priced totals.
package reading

import (
	"time"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
)

// Source is the origin of a measurement.
type Source string

// The sources, in order of precedence.
const (
	SourceLink   Source = "link"
	SourceImport Source = "import"
	SourceLive   Source = "live"
)

// Direction is the flow of energy that a measurement describes.
type Direction string

// The directions: drawn from the grid, sent to the grid, and produced by the home's solar panels.
const (
	DirectionImport     Direction = "import"
	DirectionExport     Direction = "export"
	DirectionProduction Direction = "production"
)

// maxHourlyEnergy bounds a plausible measurement. The largest household supply is 36 kVA.
const maxHourlyEnergy = 100 * energy.KilowattHour

// AllDates contains the date of every valid measurement.
var AllDates = calendar.Range{From: calendar.NewDate(2000, time.January, 1), To: calendar.NewDate(2100, time.January, 1)}

// An instant between these two lies inside AllDates in every time zone.
var earliestStart, latestStart = (AllDates.From + 1).UTC(), (AllDates.To - 1).UTC()

// Interval is the energy measured during [Start, Start+Duration).
type Interval struct {
	Start    time.Time
	Duration time.Duration
	Energy   energy.MilliwattHours
}

// IsValid reports whether the interval starts on a whole minute inside AllDates in every time zone,
// lasts 1 to 60 whole minutes and holds between 0 and maxHourlyEnergy per hour.
func (i Interval) IsValid() bool {
	return i.Start.After(earliestStart) && i.Start.Before(latestStart) &&
		i.Start.Unix()%secondsPerMinute == 0 && i.Start.Nanosecond() == 0 &&
		i.Duration%time.Minute == 0 && 0 < i.Duration && i.Duration <= time.Hour &&
		0 <= i.Energy && i.Energy <= maxHourlyEnergy.Prorate(int64(i.Duration), int64(time.Hour))
}

// DailyTotal is the energy that the meter reports for one whole local day.
type DailyTotal struct {
	Date   calendar.Date
	Energy energy.MilliwattHours
}

// IsValid reports whether the date is in AllDates and the total is between 0 and 24 times maxHourlyEnergy.
func (t DailyTotal) IsValid() bool {
	return AllDates.Contains(t.Date) && 0 <= t.Energy && t.Energy <= 24*maxHourlyEnergy
}

// Batch is a set of measurements of one source and direction, in any order.
type Batch struct {
	Source      Source
	Direction   Direction
	Intervals   []Interval
	DailyTotals []DailyTotal
}

// SumEnergy returns the batch's dates in ascending order, and the energy that the charts would show for it.
func (b Batch) SumEnergy(location *time.Location) (dates []calendar.Date, total energy.MilliwattHours, err error) {
	curves, err := groupBatches([]Batch{b}, location)
	for _, curve := range curves {
		dates = append(dates, curve.date)
		total += curve.sumDay(int(curve.date.Duration(location) / time.Minute)).total
	}
	return dates, total, err
}
