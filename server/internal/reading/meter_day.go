package reading

import (
	"time"

	"voltine/server/internal/calendar"
	"voltine/server/internal/tariff"
)

// meterDay is one local day with its sources merged.
type meterDay struct {
	date calendar.Date
	// start is in the home's time zone.
	start       time.Time
	minuteCount int

	imported curve
	exported curve
	produced curve
	// linkImported is the imported energy that the meter link alone reports.
	linkImported curve
}

func newMeterDay(date calendar.Date, location *time.Location) meterDay {
	start := date.Start(location)
	return meterDay{date: date, start: start, minuteCount: countMinutes(start, (date + 1).Start(location))}
}

func countMinutes(start, end time.Time) int { return int(end.Sub(start) / time.Minute) }

// mergeSources returns one day per date of curves, which must be in the order of sortCurves.
func mergeSources(curves []sourceCurve, location *time.Location) []meterDay {
	days := make([]meterDay, 0, len(curves))
	for _, reported := range curves {
		if len(days) == 0 || days[len(days)-1].date != reported.date {
			days = append(days, newMeterDay(reported.date, location))
		}
		day := &days[len(days)-1]
		switch reported.direction {
		case DirectionImport:
			day.imported = mergeCurves(day.imported, reported.curve)
			if reported.source == SourceLink {
				day.linkImported = reported.curve
			}
		case DirectionExport:
			day.exported = mergeCurves(day.exported, reported.curve)
		case DirectionProduction:
			day.produced = mergeCurves(day.produced, reported.curve)
		}
	}
	return days
}

// getTimeOfDay converts elapsed minutes to wall-clock time. They differ on the day of a clock change.
func (d *meterDay) getTimeOfDay(elapsedMinutes int) calendar.TimeOfDay {
	if d.minuteCount == calendar.MinutesPerDay {
		return calendar.TimeOfDay(elapsedMinutes)
	}
	return calendar.TimeOfDayOf(d.start.Add(time.Duration(elapsedMinutes)*time.Minute), d.start.Location())
}

func (d *meterDay) splitSample(s sample, bands tariff.DayBands) tariff.Usage {
	return bands.SplitEnergy(d.getTimeOfDay(int(s.startMinute)), int(s.durationMinutes), s.energy)
}

// splitImported returns the energy of the day's imported samples by band.
func (d *meterDay) splitImported(bands tariff.DayBands) (usage tariff.Usage) {
	for _, sample := range d.imported.samples {
		usage = usage.Add(d.splitSample(sample, bands))
	}
	return usage
}

func (d *meterDay) sumImported() curveSum { return d.imported.sumDay(d.minuteCount) }
