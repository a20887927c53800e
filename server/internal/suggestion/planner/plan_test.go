package planner

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/calendar"
	"voltine/server/internal/money"
	"voltine/server/internal/schedule"
)

// newSolarHome returns a home on a base tariff with 2 kW of surplus from 12:00 to 14:00 and no solar trend.
func newSolarHome(devices ...Device) Home {
	home := newHome(dailyProfile{12: -2000, 13: -2000}, devices...)
	home.Tariffs, home.Location = newBaseTariffs(), time.FixedZone("UTC+1", 3600)
	return home
}

func TestPlanSubtractsLostExportIncome(t *testing.T) {
	actual := planSingleProposal(t, newSolarHome(newEveningWaterHeater()))

	// 4 kWh × (€0.20 − €0.05) × 365 / 12.
	assert.Equal(t, money.MustParseEuros("18.25"), actual.Saving)
}

func TestPlanReportsSolarSurplusAsSavedEnergy(t *testing.T) {
	actual := planSingleProposal(t, newSolarHome(newEveningWaterHeater()))

	assert.Equal(t, "121.7", actual.SavedEnergy.KWh().StringFixed(1))
	assert.Equal(t, Reason{Code: ReasonSolar, Time: 12 * 60}, actual.Reason)
}

func TestPlanLimitsSolarSurplusToProduction(t *testing.T) {
	home := newSolarHome(newEveningWaterHeater())
	for index := range home.Hours {
		home.Hours[index].Usage.Total = 0
		home.Hours[index].Produced.Energy++
	}

	assert.Equal(t, money.MustParseEuros("18.25"), planSingleProposal(t, home).Saving)
}

func TestPlanGivesSolarSurplusToOneDeviceOnly(t *testing.T) {
	assert.Len(t, Plan(newSolarHome(newEveningWaterHeater(), newEveningWaterHeater()), allowAll), 1)
}

func TestPlanLeavesSolarSurplusToExistingSchedule(t *testing.T) {
	scheduled := newEveningWaterHeater().withSchedule(schedule.ActionOn, "12:00", "14:30")

	assert.Empty(t, Plan(newSolarHome(newEveningWaterHeater(), scheduled), allowAll))
}

func TestPlanSeparatesDevicesThatTogetherExceedSubscribedPower(t *testing.T) {
	home := newHome(nil, newEveningWaterHeater(), newDevice(CategoryWaterHeater, dailyProfile{9: 2000, 10: 2000}))
	home.SubscribedPowerW = 3000

	actual := Plan(home, allowAll)

	require.Len(t, actual, 2)
	assert.Equal(t, []string{"03:30-06:00", "01:00-03:30"}, []string{formatTimes(actual[0]), formatTimes(actual[1])})
}

func TestPlanAddsRatedPowerToOtherLoad(t *testing.T) {
	waterHeater := newEveningWaterHeater()
	waterHeater.RatedPowerW = 3000
	home := newHome(dailyProfile{5: 3500}, waterHeater)
	home.SubscribedPowerW = 6000

	assert.Equal(t, "02:30-05:00", formatTimes(planSingleProposal(t, home)))
}

func TestPlanReturnsAtMostThreeProposalsPerDevice(t *testing.T) {
	pump := newDevice(CategorySwitchedLoad, dailyProfile{8: 1000, 10: 1000, 12: 1000, 14: 1000}).
		withSchedule(schedule.ActionOn, "08:00", "09:00").withSchedule(schedule.ActionOn, "10:00", "11:00").
		withSchedule(schedule.ActionOn, "12:00", "13:00").withSchedule(schedule.ActionOn, "14:00", "15:00")

	assert.Len(t, Plan(newHome(nil, pump), allowAll), 3)
}

func TestEstimateSolarTrendFollowsSeason(t *testing.T) {
	estimateOn := func(date string) float64 {
		return estimateSolarTrend(Home{Now: calendar.MustParseDate(date).Start(calendar.Paris), Location: calendar.Paris})
	}

	assert.Greater(t, estimateOn("2027-03-01"), 1.2)
	assert.InDelta(t, 1, estimateOn("2027-06-21"), 0.01)
	assert.Less(t, estimateOn("2027-10-15"), 0.8)
}

// newMorningRadiator warms up with 2 kWh from 06:00, then holds with 0.5 kW until 10:00.
func newMorningRadiator() Device {
	return newDevice(CategoryHeating, dailyProfile{6: 2000, 7: 500, 8: 500, 9: 500}).
		withSchedule(schedule.ActionSetpoint, "06:00", "10:00")
}

func TestPlanMovesWarmUpIntoAdjacentOffpeakWindow(t *testing.T) {
	radiator := newMorningRadiator()

	actual := planSingleProposal(t, newHome(nil, radiator))

	expected := radiator.Schedules[0]
	expected.Start, expected.Source = calendar.MustParseTimeOfDay("05:00"), schedule.SourceAI
	assert.Equal(t, expected, actual.Schedule)
}

func TestPlanSubtractsCostOfHoldingTemperatureLonger(t *testing.T) {
	actual := planSingleProposal(t, newHome(nil, newMorningRadiator()))

	// (1.5 kWh × €0.08 − 0.5 kWh × €0.17) × 365 / 12.
	assert.Equal(t, money.MustParseEuros("1.06"), actual.Saving)
}

func TestPlanKeepsWarmUpFarFromOffpeakWindow(t *testing.T) {
	radiator := newDevice(CategoryHeating, dailyProfile{9: 2000, 10: 50, 11: 50, 12: 50}).
		withSchedule(schedule.ActionSetpoint, "09:00", "13:00")

	assert.Empty(t, Plan(newHome(nil, radiator), allowAll))
}

func TestPlanKeepsUnscheduledHeating(t *testing.T) {
	assert.Empty(t, Plan(newHome(nil, newDevice(CategoryHeating, dailyProfile{19: 2000, 20: 2000})), allowAll))
}

// newIdleBattery has had one cycle of 5 kWh, of which it returned 80 %.
func newIdleBattery() Device {
	battery := newDevice(CategoryBattery, nil)
	firstDate := GetHistoryDates(today).From
	cycle := dailyProfile{12: 2500, 13: 2500, 19: -2000, 20: -2000}
	copy(battery.Readings, newReadings(calendar.Range{From: firstDate, To: firstDate + 1}, cycle))
	return battery
}

func TestPlanSubtractsBatteryLosses(t *testing.T) {
	actual := planSingleProposal(t, newHome(dailyProfile{19: 2000, 20: 2000}, newIdleBattery()))

	// (4 kWh × €0.25 − 5 kWh × €0.17) × 365 / 12.
	assert.Equal(t, money.MustParseEuros("4.56"), actual.Saving)
	assert.Equal(t, "04:00-06:00", formatTimes(actual))
}

func TestPlanKeepsBatteryIdleWhenLossesExceedRateDifference(t *testing.T) {
	home := newHome(dailyProfile{19: 2000, 20: 2000}, newIdleBattery())
	home.Tariffs[0].OffpeakRate = money.MustParseRate("0.21")

	assert.Empty(t, Plan(home, allowAll))
}

func TestPlanLeavesBatteryToSolarSurplus(t *testing.T) {
	assert.Empty(t, Plan(newHome(dailyProfile{12: -3000, 13: -3000, 19: 2000, 20: 2000}, newIdleBattery()), allowAll))
}

func BenchmarkPlanHomeWithSixDevices(b *testing.B) {
	charger := newDevice(CategoryCharger, dailyProfile{17: 3700, 18: 3700, 19: 3700})
	for index := range charger.Readings {
		charger.Readings[index].IsPluggedIn = true
	}
	home := newHome(
		dailyProfile{7: 900, 11: -1000, 12: -1500, 13: -1500, 18: 2000, 19: 2000, 20: 2000},
		newEveningWaterHeater(), charger, newMorningRadiator(), newIdleBattery(),
		newDevice(CategorySwitchedLoad, dailyProfile{20: 800, 21: 400}),
		newDevice(CategorySwitchedLoad, dailyProfile{7: 750, 8: 750, 9: 750, 10: 750}),
	)
	require.Len(b, Plan(home, allowAll), 6)

	for b.Loop() {
		Plan(home, allowAll)
	}
}
