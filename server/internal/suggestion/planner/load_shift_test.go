package planner

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/money"
	"voltine/server/internal/schedule"
	"voltine/server/internal/tariff"
)

func TestPlanMovesWaterHeaterToEndOfOffpeakWindow(t *testing.T) {
	actual := planSingleProposal(t, newHome(nil, newEveningWaterHeater()))

	// 2 hours of heating and a margin of 25 %.
	assert.Equal(t, "03:30-06:00", formatTimes(actual))
	assert.Equal(t, everyDay, actual.Schedule.Days)
}

func TestPlanPredictsMonthlySavingFromRateDifference(t *testing.T) {
	actual := planSingleProposal(t, newHome(nil, newEveningWaterHeater()))

	// 4 kWh × €0.08 × 365 / 12.
	assert.Equal(t, money.MustParseEuros("9.73"), actual.Saving)
}

func TestPlanReportsMovedButNoSavedEnergyWithoutSolar(t *testing.T) {
	actual := planSingleProposal(t, newHome(nil, newEveningWaterHeater()))

	assert.Equal(t, "121.7", actual.MovedEnergy.KWh().StringFixed(1))
	assert.Zero(t, actual.SavedEnergy)
}

func TestPlanDescribesTypicalDay(t *testing.T) {
	actual := planSingleProposal(t, newHome(nil, newEveningWaterHeater()))

	expected := Timeline{
		Current:  []Span{{19 * 60, 21 * 60}},
		Proposed: []Span{{3*60 + 30, 6 * 60}},
		Offpeak:  []Span{{0, 6 * 60}, {22 * 60, 24 * 60}},
	}
	assert.Equal(t, expected, actual.Timeline)
	assert.Equal(t, Reason{Code: ReasonOffpeak, PeakPercent: 100, Time: 19 * 60}, actual.Reason)
}

func TestPlanNeedsSevenCompleteDays(t *testing.T) {
	for hourCount, expected := range map[int]int{7*24 - 3: 0, 7 * 24: 1} {
		waterHeater := newEveningWaterHeater()
		waterHeater.Readings = waterHeater.Readings[len(waterHeater.Readings)-hourCount:]

		assert.Len(t, Plan(newHome(nil, waterHeater), allowAll), expected, "%d hours", hourCount)
	}
}

func TestPlanDoesNotCountGapAsZero(t *testing.T) {
	waterHeater := newEveningWaterHeater()
	waterHeater.Readings = slices.DeleteFunc(waterHeater.Readings, func(reading Reading) bool {
		return reading.Start.Day() == 3 || reading.Start.Day() == 20 && reading.Start.Hour() == 19
	})

	assert.Equal(t, money.MustParseEuros("9.73"), planSingleProposal(t, newHome(nil, waterHeater)).Saving)
}

func TestPlanWorksWithoutMeterReadings(t *testing.T) {
	home := newHome(nil, newEveningWaterHeater())
	home.Hours = nil

	assert.Equal(t, money.MustParseEuros("9.73"), planSingleProposal(t, home).Saving)
}

func TestPlanOmitsSavingUnderFiftyCents(t *testing.T) {
	// 0.2 kWh × €0.08 × 365 / 12 = €0.49, and 0.21 kWh gives €0.51.
	assert.Empty(t, Plan(newHome(nil, newDevice(CategorySwitchedLoad, dailyProfile{19: 200})), allowAll))
	assert.Len(t, Plan(newHome(nil, newDevice(CategorySwitchedLoad, dailyProfile{19: 210})), allowAll), 1)
}

func TestPlanSizesWindowForHeaviestDayAtUsualPower(t *testing.T) {
	waterHeater := newEveningWaterHeater()
	waterHeater.Readings[12].Energy = 8 * energy.KilowattHour

	// 12 kWh at 2 kW, and a margin of 25 %.
	assert.Equal(t, "22:30-06:00", formatTimes(planSingleProposal(t, newHome(nil, waterHeater))))
}

func TestPlanLeavesContinuousLoadOn(t *testing.T) {
	profile := dailyProfile{}
	for hour := range 24 {
		profile[hour] = energy.MilliwattHours(200 + 400*(hour%2))
	}

	assert.Empty(t, Plan(newHome(nil, newDevice(CategorySwitchedLoad, profile)), allowAll))
}

func newWeekendDevice(category Category) Device {
	device := newDevice(category, dailyProfile{19: 2000, 20: 2000})
	for index, reading := range device.Readings {
		if weekday := reading.Start.Weekday(); weekday != time.Saturday && weekday != time.Sunday {
			device.Readings[index].Energy = 0
		}
	}
	return device
}

func TestPlanOmitsDaysOnWhichLoadNeverRuns(t *testing.T) {
	actual := planSingleProposal(t, newHome(nil, newWeekendDevice(CategorySwitchedLoad)))

	assert.Equal(t, []int{6, 7}, actual.Schedule.Days)
}

func TestPlanRunsWaterHeaterEveryDay(t *testing.T) {
	actual := planSingleProposal(t, newHome(nil, newWeekendDevice(CategoryWaterHeater)))

	assert.Equal(t, everyDay, actual.Schedule.Days)
}

func TestPlanChargesCarOnlyWhileUsuallyPluggedIn(t *testing.T) {
	charger := newDevice(CategoryCharger, dailyProfile{18: 3000, 19: 3000})
	for index, reading := range charger.Readings {
		charger.Readings[index].IsPluggedIn = reading.Start.Hour() >= 18 || reading.Start.Hour() < 4 || reading.Start.Day() == 1
	}
	middaySurplus := dailyProfile{11: -3000, 12: -3000, 13: -3000}

	assert.Equal(t, "01:30-04:00", formatTimes(planSingleProposal(t, newHome(middaySurplus, charger))))
}

func TestPlanAvoidsOtherSchedulesOfDevice(t *testing.T) {
	waterHeater := newEveningWaterHeater().withSchedule(schedule.ActionOff, "04:00", "08:00")

	assert.Equal(t, "01:30-04:00", formatTimes(planSingleProposal(t, newHome(nil, waterHeater))))
}

func newScheduledWaterHeater() Device {
	return newDevice(CategoryWaterHeater, dailyProfile{22: 2000, 23: 2000}).withSchedule(schedule.ActionOn, "22:00", "01:00")
}

func TestPlanKeepsScheduleThatIsOffpeak(t *testing.T) {
	assert.Empty(t, Plan(newHome(nil, newScheduledWaterHeater()), allowAll))
}

func TestPlanReplacesScheduleWhenTariffVersionMovesOffpeakHours(t *testing.T) {
	waterHeater := newScheduledWaterHeater()
	home := newHome(nil, waterHeater)
	home.Tariffs = append(home.Tariffs, tariff.Version{ValidFrom: today, Tariff: newOffpeakTariff("01:34", "07:34")})

	actual := planSingleProposal(t, home)

	assert.Equal(t, waterHeater.Schedules[0].ID, actual.Schedule.ID)
	assert.Equal(t, "04:30-07:30", formatTimes(actual))
	assert.Equal(t, ReasonScheduleInPeak, actual.Reason.Code)
}

func TestPlanReplacesScheduleFromFirstDayOfSeason(t *testing.T) {
	prices := newOffpeakTariff("22:00", "06:00")
	prices.OffpeakWindows[0].Season = tariff.SeasonWinter
	prices.OffpeakWindows = append(prices.OffpeakWindows, tariff.Window{Start: 12 * 60, End: 17 * 60, Season: tariff.SeasonSummer})
	firstOfApril := calendar.MustParseDate("2027-04-01")
	waterHeater := newScheduledWaterHeater()
	waterHeater.Readings = newReadings(GetHistoryDates(firstOfApril), dailyProfile{22: 2000, 23: 2000})
	home := newHome(nil, waterHeater)
	home.Tariffs = tariff.NewConstantHistory(prices)

	home.Now = firstOfApril.AddDays(-1).Start(calendar.Paris)
	assert.Empty(t, Plan(home, allowAll))
	home.Now = firstOfApril.Start(calendar.Paris)
	assert.Equal(t, "14:00-17:00", formatTimes(planSingleProposal(t, home)))
}
