package meterfile

import (
	"math"
	"slices"
	"time"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/reading"
)

const defaultStep = 30 * time.Minute

var validSteps = []time.Duration{5 * time.Minute, 10 * time.Minute, 15 * time.Minute, defaultStep, time.Hour}

// point is one row of a load curve: the average power of the interval that ends at its timestamp.
type point struct {
	line int
	end  timestamp
	// step is the interval's duration, or 0 if the file does not state it.
	step time.Duration
	// watts is NaN for a missing value.
	watts float64
}

// curve holds the rows of one table and one direction.
type curve []point

// readPoint appends the current row of t to the curve.
func (c *curve) readPoint(t *table, end timestamp, step time.Duration, valueColumn int, valueUnit unit) error {
	watts, err := t.readValue(valueColumn, valueUnit)
	if err != nil {
		return err
	}
	// append grows a large slice by a quarter, which copies a two-year curve five times.
	if len(*c) == cap(*c) {
		*c = slices.Grow(*c, max(len(*c), t.parser.rowCountHint))
	}
	*c = append(*c, point{line: t.line, end: end, step: step, watts: watts})
	return t.parser.countReading()
}

// addCurve converts points, in ascending or descending order, to intervals of energy.
func (p *parser) addCurve(points curve, isExport bool) error {
	if len(points) == 0 {
		return nil
	}
	if points[0].end.getWallClock().After(points[len(points)-1].end.getWallClock()) {
		slices.Reverse(points)
	}
	sequence := calendar.WallClockSequence{Location: p.location}
	endSeconds := make([]int64, len(points))
	for index, row := range points {
		endSeconds[index] = row.end.resolve(&sequence).Unix()
	}
	_, zoneOffsetSeconds := time.Unix(endSeconds[0], 0).In(p.location).Zone()
	steps := inferSteps(endSeconds, zoneOffsetSeconds)

	target := p.getSeries(isExport)
	target.intervals = slices.Grow(target.intervals, len(points))
	for index, row := range points {
		if math.IsNaN(row.watts) {
			p.skippedRowCount++
			continue
		}
		endSecond, step := endSeconds[index], row.step
		if step == 0 {
			step = steps.getStep(endSecond)
		}
		if !steps.isValidStep(step, endSecond) {
			return newRowError(ErrInvalidInterval, row.line, row.end.getWallClock().Format(time.DateTime))
		}
		start := time.Unix(endSecond-int64(step/time.Second), 0).UTC()
		measured := reading.Interval{Start: start, Duration: step, Energy: energy.FromAveragePower(row.watts, step)}
		target.intervals = append(target.intervals, interval{Interval: measured, line: row.line})
	}
	return nil
}
