package forecast_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/forecast"
)

func newSeasonalTotals(amplitude float64, dayCount int) []forecast.MonthTotal {
	const peakDayIndex = 14
	var totals []forecast.MonthTotal
	for index := range dayCount {
		if date := calendar.MustParseDate("2025-01-01").AddDays(index); date.Day() == 1 {
			totals = append(totals, forecast.MonthTotal{Month: date.Month()})
		}
		factor := 1 + amplitude*math.Cos(2*math.Pi*float64(index-peakDayIndex)/365)
		total := &totals[len(totals)-1]
		total.Energy += energy.MilliwattHours(factor * float64(10*energy.KilowattHour))
		total.CoveredMinutes += calendar.MinutesPerDay
	}
	return totals
}

func TestFitAmplitude(t *testing.T) {
	for name, testCase := range map[string]struct {
		totals   []forecast.MonthTotal
		expected float64
	}{
		"blends the fit with the default":        {newSeasonalTotals(0.5, 365), 0.75*0.5 + 0.25*0.15},
		"is negative for a summer peak":          {newSeasonalTotals(-0.4, 300), 0.75*-0.4 + 0.25*0.15},
		"clamps an extreme fit":                  {newSeasonalTotals(1, 365), 0.75*0.7 + 0.25*0.15},
		"keeps the default below 270 days":       {newSeasonalTotals(0.5, 269), 0.15},
		"keeps the default for a year of zeroes": {newZeroTotals(365), 0.15},
	} {
		t.Run(name, func(t *testing.T) {
			assert.InDelta(t, testCase.expected, float64(forecast.FitAmplitude(testCase.totals)), 0.005)
		})
	}
}

func newZeroTotals(dayCount int) []forecast.MonthTotal {
	totals := newSeasonalTotals(0, dayCount)
	for index := range totals {
		totals[index].Energy = 0
	}
	return totals
}
