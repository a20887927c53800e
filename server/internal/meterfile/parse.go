// Package meterfile parses the files that households download from Enedis and EDF.
//
// A container (CSV, XLSX or ZIP) yields tables. A table's header row selects a layout,
// and the layout adds the table's rows to the result.
package meterfile

import (
	"bytes"
	"context"
	"errors"
	"time"

	"voltine/server/internal/calendar"
)

const (
	megabyte = 1 << 20
	// MaxFileBytes is the size limit of a file as uploaded.
	MaxFileBytes     = 20 * megabyte
	maxUnzippedBytes = 200 * megabyte
	maxReadingCount  = 1_000_000
	// maxRowCountHint keeps a file of blank lines from reserving much memory.
	maxRowCountHint = 100_000
)

// Parse reads a CSV, XLSX or ZIP file. Times without an offset are wall-clock times in location.
// now bounds the accepted dates. Every error but that of ctx is one of this package's *apperror.Error values.
func Parse(ctx context.Context, content []byte, location *time.Location, now time.Time) (File, error) {
	if len(content) > MaxFileBytes {
		return File{}, ErrTooLarge
	}
	if len(content) == 0 {
		return File{}, ErrNoReadings
	}
	dayFirst := parser{ctx: ctx, location: location, today: calendar.DateOf(now, location), dateLayouts: dayFirstLayouts}
	monthFirst := dayFirst
	monthFirst.dateLayouts = monthFirstLayouts

	file, err := dayFirst.parse(content)
	if errors.Is(err, ErrInvalidDate) {
		if file, err := monthFirst.parse(content); err == nil {
			return file, nil
		}
	}
	return file, err
}

// parser accumulates the readings of every table of one file.
type parser struct {
	ctx      context.Context
	location *time.Location
	today    calendar.Date
	// dateLayouts are the numeric date layouts, all with the same order of day and month.
	dateLayouts []string
	// rowCountHint is the initial capacity of a curve. It is 0 for an archive.
	rowCountHint int

	meterRef        string
	imported        series
	exported        series
	unzippedBytes   uint64
	readingCount    int
	skippedRowCount int
	hasKnownTable   bool
	hasIndexTable   bool
}

func (p *parser) parse(content []byte) (File, error) {
	var err error
	if bytes.HasPrefix(content, zipSignature) {
		err = p.readZIP(content)
	} else {
		p.rowCountHint = min(bytes.Count(content, []byte("\n")), maxRowCountHint)
		err = p.readCSV(bytes.NewReader(content))
	}
	switch {
	case p.ctx.Err() != nil:
		return File{}, p.ctx.Err()
	case err != nil:
		return File{}, err
	case p.hasKnownTable:
		return p.buildFile()
	case p.hasIndexTable:
		return File{}, ErrIndexLayout
	default:
		return File{}, ErrUnknownLayout
	}
}
