package habit_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/analysis/analysistest"
	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/habit"
	"voltine/server/internal/money"
	"voltine/server/internal/reading"
	"voltine/server/internal/tariff"
)

// february starts on a Monday and has four of each weekday.
var february = calendar.MustParseMonth("2027-02").Range()

func buildHours(load analysistest.Load) []reading.Hour {
	return load.BuildHours(february, analysistest.BaseTariff)
}

func TestHeatMapAveragesHoursOfSameWeekday(t *testing.T) {
	load := analysistest.NewConstantLoad(100).WithDates("2027-02-07", "2027-02-07", 500)

	actual := habit.BuildHeatMap(buildHours(load))

	assert.Equal(t, 200*energy.WattHour, actual[6][12].Energy, "Sunday")
	assert.Equal(t, 100*energy.WattHour, actual[0][12].Energy, "Monday")
}

func TestHeatMapFollowsWallClockAcrossClockChange(t *testing.T) {
	load := analysistest.NewConstantLoad(0).WithHours(19, 20, 900)

	actual := habit.BuildHeatMap(load.BuildHours(calendar.MustParseMonth("2026-10").Range(), analysistest.BaseTariff))

	assert.Equal(t, 900*energy.WattHour, actual[6][19].Energy)
}

func TestHeatMapDoesNotCountGapAsZero(t *testing.T) {
	load := analysistest.NewConstantLoad(100).WithDates("2027-02-01", "2027-02-01", analysistest.Gap)

	assert.Equal(t, 100*energy.WattHour, habit.BuildHeatMap(buildHours(load))[0][8].Energy)
}

func TestHeatMapLeavesCellWithoutReadingsUnmeasured(t *testing.T) {
	load := analysistest.NewConstantLoad(100).WithHours(3, 4, analysistest.Gap)

	assert.False(t, habit.BuildHeatMap(buildHours(load))[2][3].IsMeasured)
}

func TestHeatMapIgnoresPartlyMeasuredHour(t *testing.T) {
	hours := buildHours(analysistest.NewConstantLoad(100))
	hours[0].CoveredMinutes, hours[0].Usage.Total = 30, 50*energy.WattHour

	assert.Equal(t, 100*energy.WattHour, habit.BuildHeatMap(hours)[0][0].Energy)
}

func TestEstimateAlwaysOnWatts(t *testing.T) {
	usualLoad := analysistest.NewConstantLoad(140).WithHours(7, 23, 600)
	testCases := map[string]struct {
		load      analysistest.Load
		equipment habit.Equipment
	}{
		"finds the lowest hour of a usual day": {load: usualLoad},
		"ignores a power cut":                  {load: usualLoad.WithDates("2027-02-10", "2027-02-10", 0)},
		"ignores a tank that heats all night":  {load: analysistest.NewConstantLoad(140).WithHours(0, 6, 2200)},
		"ignores hours hidden by solar panels": {usualLoad.WithHours(9, 17, 0), habit.Equipment{HasSolar: true}},
		"ignores days supplied by a battery": {
			usualLoad.WithDates("2027-02-01", "2027-02-20", 10), habit.Equipment{HasBattery: true},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			actual, _ := habit.EstimateAlwaysOnWatts(buildHours(testCase.load), testCase.equipment)

			assert.Equal(t, 140, actual)
		})
	}
}

func TestAlwaysOnLoadIsUnknown(t *testing.T) {
	load := analysistest.NewConstantLoad(140)
	testCases := map[string]struct {
		load      analysistest.Load
		equipment habit.Equipment
	}{
		"with two days of readings":           {load: load.WithDates("2027-02-03", "2027-02-28", analysistest.Gap)},
		"when every night is missing":         {load: load.WithHours(0, 6, analysistest.Gap)},
		"when a battery supplies every night": {load.WithHours(0, 6, 10), habit.Equipment{HasBattery: true}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, isKnown := habit.EstimateAlwaysOnWatts(buildHours(testCase.load), testCase.equipment)

			assert.False(t, isKnown)
		})
	}
}

func TestEstimateHeatedAlwaysOnWatts(t *testing.T) {
	testCases := map[string]struct{ watts, unheatedWatts, expected int }{
		"omits heating that runs all night":            {870, 150, 150},
		"keeps a load that fell since the summer":      {110, 150, 110},
		"keeps a small load without summer readings":   {140, analysistest.Gap, 140},
		"rejects a large load without summer readings": {870, analysistest.Gap, 0},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			hours := buildHours(analysistest.NewConstantLoad(testCase.watts))
			unheatedHours := buildHours(analysistest.NewConstantLoad(testCase.unheatedWatts))

			actual, isKnown := habit.EstimateHeatedAlwaysOnWatts(hours, unheatedHours, habit.Equipment{})

			assert.Equal(t, testCase.expected, actual)
			assert.Equal(t, testCase.expected > 0, isKnown)
		})
	}
}

func TestPriceConstantLoadPricesEachBand(t *testing.T) {
	actual := habit.PriceConstantLoad(100, february, tariff.NewConstantHistory(analysistest.OffpeakTariff))

	// 28 days of 1.6 kWh at €0.25 and 0.8 kWh at €0.15.
	assert.Equal(t, money.MustParseEuros("14.56"), actual)
}
