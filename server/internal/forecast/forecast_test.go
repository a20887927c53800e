package forecast_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/forecast"
	"voltine/server/internal/money"
	"voltine/server/internal/reading"
	"voltine/server/internal/tariff"
)

// In April, a day of 10 kWh costs €2.00 under baseTariff, plus €0.50 of standing charge.
var (
	baseTariff = tariff.Tariff{
		Kind: tariff.KindBase, BaseRate: money.MustParseRate("0.20"), StandingChargeMonthly: 15 * money.Euro,
	}
	offpeakTariff = tariff.Tariff{
		Kind: tariff.KindPeakOffpeak, PeakRate: money.MustParseRate("0.25"), OffpeakRate: money.MustParseRate("0.17"),
		OffpeakWindows: []tariff.Window{{Start: 0, End: 6 * 60}},
	}
	tenKWh = tariff.Usage{Total: 10 * energy.KilowattHour}
)

func newDay(date calendar.Date, prices tariff.Tariff, usage tariff.Usage, coveredMinutes int) reading.Day {
	return reading.Day{Date: date, Totals: reading.Totals{
		Usage: usage, Cost: prices.PriceUsage(usage), CoveredMinutes: coveredMinutes, ExpectedMinutes: calendar.MinutesPerDay,
	}}
}

// newInput describes 11 April 2026 in a home without seasons that has dayCount days of equal usage.
func newInput(prices tariff.Tariff, dailyUsage tariff.Usage, dayCount int) forecast.Input {
	input := forecast.Input{Today: calendar.MustParseDate("2026-04-11"), Tariffs: tariff.NewConstantHistory(prices)}
	for date := input.Today.AddDays(-dayCount); date < input.Today; date++ {
		input.Days = append(input.Days, newDay(date, prices, dailyUsage, calendar.MinutesPerDay))
	}
	return input
}

func predictMonth(t *testing.T, input forecast.Input) forecast.Forecast {
	t.Helper()
	actual, found := forecast.PredictMonth(input)
	require.True(t, found)
	return actual
}

func TestConstantUsageIsExtendedToTheWholeMonth(t *testing.T) {
	actual := predictMonth(t, newInput(baseTariff, tenKWh, 10))

	assert.Equal(t, 300*energy.KilowattHour, actual.Energy)
	assert.Equal(t, 75*money.Euro, actual.Cost)
}

func TestTwoDaysOfReadingsGiveNoForecast(t *testing.T) {
	_, found := forecast.PredictMonth(newInput(baseTariff, tenKWh, 2))

	assert.False(t, found)
}

func TestReadingsOlderThanAMonthGiveNoForecast(t *testing.T) {
	input := newInput(baseTariff, tenKWh, 60)
	input.Days = input.Days[:25]

	_, found := forecast.PredictMonth(input)

	assert.False(t, found)
}

func TestMissingDaysArePredictedRatherThanCountedAsZero(t *testing.T) {
	actual := predictMonth(t, newInput(baseTariff, tenKWh, 3))

	assert.Equal(t, 300*energy.KilowattHour, actual.Energy)
}

func TestPartialDayKeepsItsReadingsAndLeavesTheRateUnchanged(t *testing.T) {
	input := newInput(baseTariff, tenKWh, 10)
	input.Days = append(input.Days, newDay(input.Today, baseTariff, tariff.Usage{Total: energy.KilowattHour}, 12*60))

	actual := predictMonth(t, input)

	assert.Equal(t, (290+1+5)*energy.KilowattHour, actual.Energy)
}

func TestRemainingHoursOfTodayArePredicted(t *testing.T) {
	input := newInput(baseTariff, tenKWh, 10)
	todayAtNoon := newDay(input.Today, baseTariff, tariff.Usage{Total: 5 * energy.KilowattHour}, 12*60)
	todayAtNoon.PendingMinutes = 12 * 60
	input.Days = append(input.Days, todayAtNoon)

	actual := predictMonth(t, input)

	assert.Equal(t, 300*energy.KilowattHour, actual.Energy)
}

func TestPredictedEnergyIsPricedAtTheRecentOffpeakShare(t *testing.T) {
	usage := tariff.Usage{Total: 10 * energy.KilowattHour, Offpeak: 6 * energy.KilowattHour}

	actual := predictMonth(t, newInput(offpeakTariff, usage, 10))

	assert.Equal(t, 30*(6*17+4*25)*money.Cent, actual.Cost)
}

func TestFutureOffpeakTariffIsPricedAtItsWindowsShareOfTheDay(t *testing.T) {
	input := newInput(baseTariff, tenKWh, 10)
	input.Tariffs = append(input.Tariffs, tariff.Version{ValidFrom: calendar.MustParseDate("2026-04-21"), Tariff: offpeakTariff})

	actual := predictMonth(t, input)

	assert.Equal(t, (20*250+10*230)*money.Cent, actual.Cost)
}

func TestRangeScalesOnlyThePredictedEnergy(t *testing.T) {
	actual := predictMonth(t, newInput(baseTariff, tenKWh, 10))

	assert.Equal(t, (3500+40*78)*money.Cent, actual.LowCost)
	assert.Equal(t, (3500+40*120)*money.Cent, actual.HighCost)
}

func TestRecentDaysWeighMoreThanOlderOnes(t *testing.T) {
	predictWithPeakAt := func(index int) energy.MilliwattHours {
		input := newInput(baseTariff, tenKWh, 10)
		input.Days[index].Usage.Total = 30 * energy.KilowattHour
		return predictMonth(t, input).Energy
	}

	assert.Greater(t, predictWithPeakAt(9), predictWithPeakAt(0))
}

func TestHeatedHomeIsPredictedToUseLessAsSpringAdvances(t *testing.T) {
	input := newInput(baseTariff, tenKWh, 10)
	input.Amplitude = 0.5

	assert.Less(t, predictMonth(t, input).Energy, 290*energy.KilowattHour)
}

func BenchmarkPredictMonth(b *testing.B) {
	input := newInput(offpeakTariff, tenKWh, 84)
	totals := newSeasonalTotals(0.5, 365)
	for b.Loop() {
		input.Amplitude = forecast.FitAmplitude(totals)
		forecast.PredictMonth(input)
	}
}
