package tariff

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/money"
)

func newStandingChargeVersion(validFrom, monthlyEuros string) Version {
	return Version{
		ValidFrom: calendar.MustParseDate(validFrom),
		Tariff:    Tariff{StandingChargeMonthly: money.MustParseEuros(monthlyEuros)},
	}
}

func TestPriceUsageAppliesTheRateOfEachBand(t *testing.T) {
	actual := newOffpeakTariff().PriceUsage(Usage{Total: 5 * energy.KilowattHour, Offpeak: 2 * energy.KilowattHour})

	assert.Equal(t, Cost{Peak: 75 * money.Cent, Offpeak: 34 * money.Cent}, actual)
}

func TestPriceUsageAppliesTheBaseRateWithoutRounding(t *testing.T) {
	tariff := Tariff{Kind: KindBase, BaseRate: money.MustParseRate("0.2516")}

	assert.Equal(t, "0.0002516", tariff.PriceUsage(Usage{Total: energy.WattHour}).Total().Euros().String())
}

func TestPriceIntervalUsesTheWindowsOfTheVersionOfItsDate(t *testing.T) {
	history := History{
		{ValidFrom: calendar.MustParseDate("2026-01-01"), Tariff: newOffpeakTariff(newWindow("22:00", "06:00"))},
		{ValidFrom: calendar.MustParseDate("2026-06-01"), Tariff: newOffpeakTariff(newWindow("01:00", "07:00"))},
	}

	for date, expected := range map[string]money.Amount{"2026-05-31": 17 * money.Cent, "2026-06-01": 25 * money.Cent} {
		start := calendar.MustParseDate(date).At(23*60, calendar.Paris)
		_, actual := history.PriceInterval(start, time.Hour, energy.KilowattHour, calendar.Paris)

		assert.Equal(t, expected, actual.Total(), date)
	}
}

func TestFirstVersionCoversEarlierDates(t *testing.T) {
	history := History{newStandingChargeVersion("2026-01-01", "10"), newStandingChargeVersion("2026-06-01", "20")}

	assert.Equal(t, history[0], history.VersionOn(calendar.MustParseDate("2020-01-01")))
}

func TestRoundBillRoundsTheEnergyCostOnce(t *testing.T) {
	cost := Cost{Peak: money.MustParseEuros("1.005"), Offpeak: money.MustParseEuros("2.005")}

	expected := Bill{Energy: 301 * money.Cent, StandingCharge: 50 * money.Cent, Total: 351 * money.Cent}
	assert.Equal(t, expected, RoundBill(cost, money.MustParseEuros("0.504")))
}

func TestStandingChargeOfAWholeMonthIsTheMonthlyCharge(t *testing.T) {
	history := History{newStandingChargeVersion("2024-01-01", "15.65")}

	for _, month := range []string{"2024-01", "2024-02", "2024-04", "2025-02"} {
		assert.Equal(t, 1565*money.Cent, history.AccrueStandingCharge(calendar.MustParseMonth(month).Range()), month)
	}
}

func TestStandingChargeAccruesOverTheLengthOfTheMonth(t *testing.T) {
	history := History{newStandingChargeVersion("2024-01-01", "14.50")}

	assert.Equal(t, 5*money.Euro, history.AccrueStandingCharge(calendar.MustParseRange("2024-02-01", "2024-02-11")))
}

func TestStandingChargeChangesOnTheFirstDayOfAVersion(t *testing.T) {
	history := History{newStandingChargeVersion("2026-01-01", "12"), newStandingChargeVersion("2026-04-11", "18")}

	assert.Equal(t, (4+12)*money.Euro, history.AccrueStandingCharge(calendar.MustParseRange("2026-04-01", "2026-05-01")))
}

func TestStandingChargeIsAdditiveOverAdjacentRanges(t *testing.T) {
	history := History{newStandingChargeVersion("2026-02-01", "15.47"), newStandingChargeVersion("2026-08-17", "16.01")}
	rapid.Check(t, func(t *rapid.T) {
		from := calendar.MustParseDate("2025-12-01").AddDays(rapid.IntRange(0, 300).Draw(t, "offset"))
		middle := from.AddDays(rapid.IntRange(0, 100).Draw(t, "firstDayCount"))
		to := middle.AddDays(rapid.IntRange(0, 100).Draw(t, "secondDayCount"))

		actual := history.AccrueStandingCharge(calendar.Range{From: from, To: middle}) +
			history.AccrueStandingCharge(calendar.Range{From: middle, To: to})

		assert.Equal(t, history.AccrueStandingCharge(calendar.Range{From: from, To: to}), actual)
	})
}
