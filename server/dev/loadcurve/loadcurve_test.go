package loadcurve

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
)

var (
	year2025  = calendar.Range{From: calendar.MustParseDate("2025-01-01"), To: calendar.MustParseDate("2026-01-01")}
	endOf2025 = year2025.To.Start(calendar.Paris)
)

func TestGenerateIntervalsDoesNotDependOnTheRange(t *testing.T) {
	wholeYear := NewHousehold(1).GenerateIntervals(year2025, endOf2025, calendar.Paris)

	lastDay := NewHousehold(1).GenerateIntervals(calendar.Range{From: year2025.To - 1, To: year2025.To}, endOf2025, calendar.Paris)

	assert.Equal(t, wholeYear[len(wholeYear)-48:], lastDay)
}

func TestGenerateIntervalsOmitsTheUnfinishedHalfHour(t *testing.T) {
	notAfter := year2025.From.Start(calendar.Paris).Add(100 * time.Minute)

	assert.Len(t, NewHousehold(1).GenerateIntervals(year2025, notAfter, calendar.Paris), 3)
}

func TestGeneratedHouseholdsUseBetween1And12MegawattHoursAYear(t *testing.T) {
	for seed := range uint64(10) {
		var total energy.MilliwattHours
		for _, interval := range NewHousehold(seed).GenerateIntervals(year2025, endOf2025, calendar.Paris) {
			total += interval.Energy
		}

		assert.InDelta(t, 6500, int(total/energy.KilowattHour), 5500, "seed %d", seed)
	}
}
