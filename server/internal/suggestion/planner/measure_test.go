package planner

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/calendar"
	"voltine/server/internal/money"
	"voltine/server/internal/tariff"
)

// newAcceptedHome returns the home dayCount days after today, during which device followed profile.
func newAcceptedHome(otherLoad dailyProfile, device Device, dayCount int, profile dailyProfile) Home {
	since := calendar.Range{From: today, To: today.AddDays(dayCount)}
	device.Readings = append(device.Readings, newReadings(since, profile)...)
	home := newHome(otherLoad, device)
	home.Now = since.To.Start(calendar.Paris)
	return home
}

func measureFirstDevice(t *testing.T, home Home) MeasuredSaving {
	t.Helper()
	saving, found := MeasureSaving(home, home.Devices[0], today)
	require.True(t, found)
	return saving
}

func TestMeasureSavingMultipliesEnergyByFallInAveragePrice(t *testing.T) {
	actual := measureFirstDevice(t, newAcceptedHome(nil, newEveningWaterHeater(), 10, dailyProfile{4: 2000, 5: 1000}))

	// 3 kWh × €0.08, for 10 days and for 365 / 12 days.
	assert.Equal(t, MeasuredSaving{Total: money.MustParseEuros("2.40"), Monthly: money.MustParseEuros("7.30")}, actual)
}

func TestMeasureSavingNeedsSevenDays(t *testing.T) {
	home := newAcceptedHome(nil, newEveningWaterHeater(), 6, dailyProfile{4: 2000})

	_, found := MeasureSaving(home, home.Devices[0], today)

	assert.False(t, found)
}

func TestMeasureSavingReportsLoss(t *testing.T) {
	waterHeater := newDevice(CategoryWaterHeater, dailyProfile{4: 1000})

	actual := measureFirstDevice(t, newAcceptedHome(nil, waterHeater, 10, dailyProfile{19: 1000}))

	assert.Equal(t, money.MustParseEuros("-0.80"), actual.Total)
}

func TestMeasureSavingIgnoresPriceRise(t *testing.T) {
	home := newAcceptedHome(nil, newEveningWaterHeater(), 10, dailyProfile{19: 2000, 20: 2000})
	raised := newOffpeakTariff("22:00", "06:00")
	raised.PeakRate = money.MustParseRate("0.40")
	home.Tariffs = append(home.Tariffs, tariff.Version{ValidFrom: today.AddDays(3), Tariff: raised})

	assert.Zero(t, measureFirstDevice(t, home).Total)
}

func TestMeasureSavingPricesSolarSurplusAtExportRate(t *testing.T) {
	home := newAcceptedHome(dailyProfile{12: -2000}, newEveningWaterHeater(), 10, dailyProfile{12: 1000})

	// 10 kWh × (€0.25 − €0.05).
	assert.Equal(t, money.MustParseEuros("2"), measureFirstDevice(t, home).Total)
}

func TestMeasureSavingComparesBatteryWithUnscheduledOperation(t *testing.T) {
	cycle := dailyProfile{4: 2500, 5: 2500, 19: -2000, 20: -2000}
	home := newAcceptedHome(dailyProfile{19: 2000, 20: 2000}, newIdleBattery(), 10, cycle)

	// 10 × (4 kWh × €0.25 − 5 kWh × €0.17).
	assert.Equal(t, money.MustParseEuros("1.50"), measureFirstDevice(t, home).Total)
}
