package meterfile

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"voltine/server/internal/apperror"
	"voltine/server/internal/calendar"
	"voltine/server/internal/reading"
)

// A meter number has 14 digits, or 13 after a spreadsheet drops its leading zero.
const (
	minMeterNumber = 1e12
	maxMeterNumber = 1e14 - 1
)

// File is the content of a meter file. Each batch is in ascending order, without overlaps.
type File struct {
	// MeterRef is the 14-digit meter number, or "" if the file omits or masks it.
	MeterRef string
	Imported reading.Batch
	Exported reading.Batch
	// SkippedRowCount counts rows that are duplicated, unaligned or without a value.
	SkippedRowCount int
}

// series holds the readings of one direction in file order.
type series struct {
	intervals []interval
	// days holds daily totals as intervals of a whole day.
	days []interval
}

// interval is a reading with the line that it came from.
type interval struct {
	reading.Interval
	line int
}

func (p *parser) getSeries(isExport bool) *series {
	if isExport {
		return &p.exported
	}
	return &p.imported
}

func (p *parser) countReading() error {
	if p.readingCount++; p.readingCount > maxReadingCount {
		return ErrTooManyRows
	}
	return nil
}

// setMeterRef records the file's meter number, which a spreadsheet may have formatted as a number.
// It ignores a masked number, and one that lost digits, such as 1,43E+13 or 14300000000000.
func (p *parser) setMeterRef(text string) error {
	if text == p.meterRef {
		return nil
	}
	number, err := parseNumber(text)
	isComplete := err == nil && number >= minMeterNumber && number <= maxMeterNumber && int64(number)%10_000_000 != 0
	if !isComplete {
		return nil
	}
	meterRef := fmt.Sprintf("%014d", int64(number))
	if p.meterRef != "" && p.meterRef != meterRef {
		return ErrMultipleMeters
	}
	p.meterRef = meterRef
	return nil
}

func (p *parser) buildFile() (File, error) {
	if len(p.imported.intervals)+len(p.imported.days)+len(p.exported.intervals)+len(p.exported.days) == 0 {
		return File{}, ErrNoReadings
	}
	imported, err := p.buildBatch(p.imported, reading.DirectionImport)
	if err != nil {
		return File{}, err
	}
	exported, err := p.buildBatch(p.exported, reading.DirectionExport)
	if err != nil {
		return File{}, err
	}
	return File{MeterRef: p.meterRef, Imported: imported, Exported: exported, SkippedRowCount: p.skippedRowCount}, nil
}

func (p *parser) buildBatch(rows series, direction reading.Direction) (reading.Batch, error) {
	if err := cmp.Or(p.checkNoFutureDay(rows.intervals), p.checkNoFutureDay(rows.days)); err != nil {
		return reading.Batch{}, err
	}
	intervals, err := p.sortAndDeduplicate(rows.intervals)
	if err != nil {
		return reading.Batch{}, err
	}
	days, err := p.sortAndDeduplicate(rows.days)
	if err != nil {
		return reading.Batch{}, err
	}
	batch := reading.Batch{Source: reading.SourceImport, Direction: direction, Intervals: intervals}
	for _, day := range days {
		total := reading.DailyTotal{Date: calendar.DateOf(day.Start, p.location), Energy: day.Energy}
		batch.DailyTotals = append(batch.DailyTotals, total)
	}
	return batch, nil
}

// checkNoFutureDay refuses a reading that starts after today, which the month to date would leave out.
func (p *parser) checkNoFutureDay(rows []interval) error {
	tomorrowStart := (p.today + 1).Start(p.location)
	for _, row := range rows {
		if !row.Start.Before(tomorrowStart) {
			return p.newIntervalError(ErrDateOutOfRange, row)
		}
	}
	return nil
}

func (p *parser) newIntervalError(cause *apperror.Error, row interval) error {
	return newRowError(cause, row.line, row.Start.In(p.location).Format(time.DateTime))
}

// sortAndDeduplicate skips exact copies and refuses any other overlap.
func (p *parser) sortAndDeduplicate(rows []interval) ([]reading.Interval, error) {
	slices.SortStableFunc(rows, func(left, right interval) int { return left.Start.Compare(right.Start) })
	intervals := make([]reading.Interval, 0, len(rows))
	var previous reading.Interval
	for _, row := range rows {
		switch {
		case !row.Start.Before(previous.Start.Add(previous.Duration)):
			intervals = append(intervals, row.Interval)
			previous = row.Interval
		case row.Start.Equal(previous.Start) && row.Duration == previous.Duration && row.Energy == previous.Energy:
			p.skippedRowCount++
		default:
			return nil, p.newIntervalError(ErrConflictingRows, row)
		}
	}
	return intervals, nil
}
