package analysis_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/analysis"
	"voltine/server/internal/analysis/analysistest"
	"voltine/server/internal/calendar"
	"voltine/server/internal/money"
	"voltine/server/internal/tariff"
)

var november = calendar.MustParseMonth("2026-11")

// simulateNovember compares two tariffs for a home whose only readings are 1 kW throughout
// November: 720 kWh, a third of it from 22:00 to 06:00.
func simulateNovember(current, comparison tariff.Tariff) analysis.Simulation {
	load := analysistest.NewConstantLoad(analysistest.Gap).WithDates("2026-11-01", "2026-11-30", 1000)
	return load.BuildSimulation(analysis.GetTrailingYear(november), current, comparison)
}

func TestCompareMonthPricesSameReadingsUnderBothTariffs(t *testing.T) {
	actual := simulateNovember(analysistest.OffpeakTariff, analysistest.BaseTariff).CompareMonth(november)

	assert.Equal(t, (120+36+15)*money.Euro, actual.Actual.Bill().Total)
	assert.Equal(t, (144+15)*money.Euro, actual.Simulated.Bill().Total)
}

func TestCompareTrailingYearOmitsStandingChargeOfDaysWithoutReadings(t *testing.T) {
	actual := simulateNovember(analysistest.OffpeakTariff, analysistest.BaseTariff).CompareTrailingYear(november)

	assert.Equal(t, 30, actual.DayCount)
	assert.Equal(t, 15*money.Euro, actual.Simulated.StandingCharge)
}

func TestOffpeakShareOfBaseTariffHomeUsesComparisonWindows(t *testing.T) {
	actual := simulateNovember(analysistest.BaseTariff, analysistest.OffpeakTariff).ComputeOffpeakShare(november)

	require.NotNil(t, actual)
	assert.InDelta(t, 1.0/3, *actual, 1e-9)
}

func TestOffpeakShareIsUnknownBetweenTwoBaseTariffs(t *testing.T) {
	assert.Nil(t, simulateNovember(analysistest.BaseTariff, analysistest.BaseTariff).ComputeOffpeakShare(november))
}

func TestComputeBreakEvenShare(t *testing.T) {
	regulatedBase, regulatedOffpeak := analysistest.BaseTariff, analysistest.OffpeakTariff
	regulatedBase.BaseRate = money.MustParseRate("0.2001")
	regulatedOffpeak.PeakRate, regulatedOffpeak.OffpeakRate = money.MustParseRate("0.2142"), money.MustParseRate("0.1589")
	dearerOffpeak := analysistest.OffpeakTariff
	dearerOffpeak.StandingChargeMonthly = money.MustParseEuros("22.20")

	testCases := map[string]struct {
		current, comparison tariff.Tariff
		expected            float64
	}{
		"is 25.5 % at the regulated prices of August 2026": {regulatedBase, regulatedOffpeak, 0.255},
		"does not depend on which tariff is current":       {regulatedOffpeak, regulatedBase, 0.255},
		"rises from 50 % with €7.20 more standing charge":  {analysistest.BaseTariff, dearerOffpeak, 0.6},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			simulation := simulateNovember(testCase.current, testCase.comparison)

			actual := simulation.ComputeBreakEvenShare(november, testCase.current)

			require.NotNil(t, actual)
			assert.InDelta(t, testCase.expected, *actual, 0.0005)
		})
	}
}

func TestBreakEvenShareIsUnknownWhenOneTariffIsAlwaysCheaper(t *testing.T) {
	cheapBase := analysistest.BaseTariff
	cheapBase.BaseRate = money.MustParseRate("0.14")

	assert.Nil(t, simulateNovember(cheapBase, analysistest.OffpeakTariff).ComputeBreakEvenShare(november, cheapBase))
}
