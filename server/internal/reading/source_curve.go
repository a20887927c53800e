package reading

import (
	"cmp"
	"errors"
	"fmt"
	"slices"
	"time"

	"voltine/server/internal/calendar"
)

// ErrInvalidMeasurement reports an Interval or a DailyTotal whose IsValid method returns false.
var ErrInvalidMeasurement = errors.New("invalid measurement")

var sourcesByPrecedence = []Source{SourceLink, SourceImport, SourceLive}

// curveKey identifies one row of interval_days among those of a home.
type curveKey struct {
	date      calendar.Date
	source    Source
	direction Direction
}

// sourceCurve is what one source reported for one direction and local day.
type sourceCurve struct {
	curveKey
	curve
	// dayStart is the instant from which the samples count their minutes.
	dayStart time.Time
}

// sortCurves orders curves by date, then by the precedence of their source.
func sortCurves(curves []sourceCurve) {
	slices.SortFunc(curves, func(a, b sourceCurve) int {
		if a.date != b.date {
			return cmp.Compare(a.date, b.date)
		}
		return cmp.Or(
			cmp.Compare(slices.Index(sourcesByPrecedence, a.source), slices.Index(sourcesByPrecedence, b.source)),
			cmp.Compare(a.direction, b.direction),
		)
	})
}

// groupBatches divides batches into one sorted curve per local day, source and direction.
// Of two overlapping intervals, the later one in batches is kept.
func groupBatches(batches []Batch, location *time.Location) ([]sourceCurve, error) {
	builder := curveBuilder{location: location, curvesByKey: map[curveKey]*sourceCurve{}}
	for _, batch := range batches {
		if err := builder.addIntervals(batch); err != nil {
			return nil, err
		}
		for _, total := range batch.DailyTotals {
			if !total.IsValid() {
				return nil, fmt.Errorf("daily total of %d mWh on %s: %w", total.Energy, total.Date, ErrInvalidMeasurement)
			}
			builder.getCurve(batch, total.Date).dailyTotal = Measurement{Energy: total.Energy, IsMeasured: true}
		}
	}

	curves := make([]sourceCurve, 0, len(builder.curvesByKey))
	for _, curve := range builder.curvesByKey {
		curves = append(curves, *curve)
	}
	sortCurves(curves)
	return curves, nil
}

type curveBuilder struct {
	location    *time.Location
	curvesByKey map[curveKey]*sourceCurve
}

func (b curveBuilder) getCurve(batch Batch, date calendar.Date) *sourceCurve {
	key := curveKey{date: date, source: batch.Source, direction: batch.Direction}
	if b.curvesByKey[key] == nil {
		const usualSampleCount = 48
		empty := curve{samples: make([]sample, 0, usualSampleCount)}
		b.curvesByKey[key] = &sourceCurve{curveKey: key, curve: empty, dayStart: date.Start(b.location)}
	}
	return b.curvesByKey[key]
}

// addIntervals divides an interval that crosses an hour boundary in proportion to its minutes.
func (b curveBuilder) addIntervals(batch Batch) error {
	var current *sourceCurve
	// Instants are counted in Unix minutes, because a file holds tens of thousands of intervals.
	var dayStart, dayEnd int64
	for _, interval := range batch.Intervals {
		if !interval.IsValid() {
			return fmt.Errorf("interval of %d mWh for %s from %s: %w",
				interval.Energy, interval.Duration, interval.Start.Format(time.RFC3339), ErrInvalidMeasurement)
		}
		start, remainingEnergy := getUnixMinute(interval.Start), interval.Energy
		for end := start + int64(interval.Duration/time.Minute); start < end; {
			if start < dayStart || start >= dayEnd {
				current = b.getCurve(batch, calendar.DateOf(time.Unix(start*secondsPerMinute, 0), b.location))
				dayStart, dayEnd = getUnixMinute(current.dayStart), getUnixMinute((current.date + 1).Start(b.location))
			}
			offset := start - dayStart
			duration := min(end-start, minutesPerHour-offset%minutesPerHour)
			quantity := remainingEnergy.Prorate(duration, end-start)
			current.insertSample(sample{startMinute: int16(offset), durationMinutes: int16(duration), energy: quantity})
			start, remainingEnergy = start+duration, remainingEnergy-quantity
		}
	}
	return nil
}

func getUnixMinute(instant time.Time) int64 { return instant.Unix() / secondsPerMinute }

// overlayCurves applies updates to stored. It returns all resulting curves, sorted, and those that changed.
func overlayCurves(stored, updates []sourceCurve) (all, changed []sourceCurve) {
	all = slices.Grow(slices.Clone(stored), len(updates))
	indexesByKey := make(map[curveKey]int, len(stored))
	for index, curve := range stored {
		indexesByKey[curve.curveKey] = index
	}
	for _, update := range updates {
		index, isStored := indexesByKey[update.curveKey]
		if !isStored {
			all, changed = append(all, update), append(changed, update)
			continue
		}
		if all[index].curve = stored[index].overlay(update.curve); !all[index].equal(stored[index].curve) {
			changed = append(changed, all[index])
		}
	}
	sortCurves(all)
	return all, changed
}

// ungroupCurves is the inverse of groupBatches: it returns one batch per source and direction.
func ungroupCurves(curves []sourceCurve) []Batch {
	var batches []Batch
	for _, curve := range curves {
		index := slices.IndexFunc(batches, func(batch Batch) bool {
			return batch.Source == curve.source && batch.Direction == curve.direction
		})
		if index < 0 {
			index = len(batches)
			batches = append(batches, Batch{Source: curve.source, Direction: curve.direction})
		}
		batch := &batches[index]
		for _, sample := range curve.samples {
			batch.Intervals = append(batch.Intervals, sample.toInterval(curve.dayStart))
		}
		if curve.dailyTotal.IsMeasured {
			batch.DailyTotals = append(batch.DailyTotals, DailyTotal{Date: curve.date, Energy: curve.dailyTotal.Energy})
		}
	}
	return batches
}
