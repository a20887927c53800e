package loadcurve

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/reading"
)

var (
	year2025  = calendar.MustParseRange("2025-01-01", "2026-01-01")
	endOf2025 = year2025.To.Start(calendar.Paris)
)

func generateImport(seed uint64, dates calendar.Range, notAfter time.Time) []reading.Interval {
	return NewHousehold(seed).GenerateIntervals(dates, notAfter, calendar.Paris)
}

func TestGenerateIntervalsDoesNotDependOnTheRange(t *testing.T) {
	wholeYear := generateImport(1, year2025, endOf2025)

	lastDay := generateImport(1, calendar.Range{From: year2025.To - 1, To: year2025.To}, endOf2025)

	assert.Equal(t, wholeYear[len(wholeYear)-48:], lastDay)
}

func TestGenerateIntervalsOmitsTheUnfinishedHalfHour(t *testing.T) {
	notAfter := year2025.From.Start(calendar.Paris).Add(100 * time.Minute)

	assert.Len(t, generateImport(1, year2025, notAfter), 3)
}

func TestGeneratedHouseholdsUseBetween1And12MegawattHoursAYear(t *testing.T) {
	for seed := range uint64(10) {
		var total energy.MilliwattHours
		for _, interval := range generateImport(seed, year2025, endOf2025) {
			total += interval.Energy
		}

		assert.InDelta(t, 6500, int(total/energy.KilowattHour), 5500, "seed %d", seed)
	}
}
