package planner

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/schedule"
	"voltine/server/internal/tariff"
)

var (
	shiftedCategories = []Category{CategoryWaterHeater, CategoryCharger, CategorySwitchedLoad}
	allCategories     = append([]Category{CategoryHeating, CategoryBattery}, shiftedCategories...)
)

// drawDevice returns a device that runs at one power from one hour, for a duration that depends on the weekday.
func drawDevice(t *rapid.T, categories []Category) Device {
	device := newDevice(rapid.SampledFrom(categories).Draw(t, "category"), nil)
	hourlyEnergy := energy.MilliwattHours(rapid.IntRange(300, 7000).Draw(t, "powerW")) * energy.WattHour
	startHour := rapid.IntRange(0, 23).Draw(t, "startHour")
	hourCounts := rapid.SliceOfN(rapid.IntRange(0, 6), 7, 7).Draw(t, "hourCounts")
	for index := range device.Readings {
		device.Readings[index].IsPluggedIn = true
		if elapsed := index + 24 - startHour; elapsed%24 < hourCounts[elapsed/24%7] {
			device.Readings[index].Energy = hourlyEnergy
			if device.Category == CategoryBattery {
				device.Readings[(index+12)%len(device.Readings)].Discharged = hourlyEnergy * 9 / 10
			}
		}
	}
	return device
}

func drawScheduledDevice(t *rapid.T) Device {
	device := drawDevice(t, allCategories)
	if rapid.Bool().Draw(t, "isUnscheduled") {
		return device
	}
	start, end := drawTimes(t)
	actions := []schedule.Action{schedule.ActionOn, schedule.ActionOff, schedule.ActionSetpoint}
	return device.withSchedule(rapid.SampledFrom(actions).Draw(t, "action"), start, end)
}

func drawTimes(t *rapid.T) (start, end string) {
	minutes := rapid.SliceOfNDistinct(rapid.IntRange(0, 143), 2, 2, rapid.ID).Draw(t, "tensOfMinutes")
	return calendar.TimeOfDay(10 * minutes[0]).String(), calendar.TimeOfDay(10 * minutes[1]).String()
}

func drawHome(t *rapid.T, devices ...Device) (Home, dailyProfile) {
	surplus := energy.MilliwattHours(rapid.SampledFrom([]int{0, 500, 3000}).Draw(t, "surplusW"))
	otherLoad := dailyProfile{7: 800, 11: -surplus, 12: -surplus, 13: -surplus, 19: 1500}
	home := newHome(otherLoad, devices...)
	home.Tariffs, home.Location = tariff.NewConstantHistory(newOffpeakTariff(drawTimes(t))), time.FixedZone("UTC+1", 3600)
	return home, otherLoad
}

func TestEveryProposalIsValidSchedule(t *testing.T) {
	proposalCount := 0
	rapid.Check(t, func(t *rapid.T) {
		home, _ := drawHome(t, rapid.SliceOfN(rapid.Custom(drawScheduledDevice), 1, 3).Draw(t, "devices")...)
		for _, proposal := range Plan(home, allowAll) {
			proposalCount++
			index := slices.IndexFunc(home.Devices, func(device Device) bool { return device.ID == proposal.Schedule.DeviceID })
			assert.NoError(t, schedule.Validate(proposal.Schedule, home.Devices[index].Schedules, home.Now, home.Location))
		}
	})
	assert.Positive(t, proposalCount)
}

func TestEveryWarmUpMoveStartsOffpeakAndKeepsSetpointAndEnd(t *testing.T) {
	proposalCount := 0
	rapid.Check(t, func(t *rapid.T) {
		holdingWh := energy.MilliwattHours(rapid.IntRange(50, 1000).Draw(t, "holdingWh"))
		profile := dailyProfile{6: 3000, 7: holdingWh, 8: holdingWh, 9: holdingWh, 10: holdingWh}
		start := calendar.TimeOfDay(rapid.IntRange(6*60, 6*60+59).Draw(t, "start"))
		radiator := newDevice(CategoryHeating, profile).withSchedule(schedule.ActionSetpoint, start.String(), "11:00")
		for _, proposal := range Plan(newHome(nil, radiator), allowAll) {
			proposalCount++
			expected := radiator.Schedules[0]
			expected.Start, expected.Source = min(proposal.Schedule.Start, 6*60-1), schedule.SourceAI
			assert.Equal(t, expected, proposal.Schedule)
		}
	})
	assert.Positive(t, proposalCount)
}

func TestBaseTariffWithoutSolarGetsNoProposal(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		home := newHome(dailyProfile{19: 1500}, drawScheduledDevice(t))
		home.Tariffs = newBaseTariffs()
		assert.Empty(t, Plan(home, allowAll))
	})
}

func TestEveryLoadShiftKeepsEnergyOfEachRun(t *testing.T) {
	checkLoadShifts(t, func(t *rapid.T, _ Proposal, before, after simulatedWeek) {
		assert.InDelta(t, before.totalKWh, after.totalKWh, 0.001)
	})
}

func TestEveryLoadShiftSavesPredictedAmount(t *testing.T) {
	checkLoadShifts(t, func(t *rapid.T, proposal Proposal, before, after simulatedWeek) {
		expected := (before.costEur - after.costEur) * 365 / 12 / 7
		assert.InDelta(t, expected, proposal.Saving.Euros().InexactFloat64(), 0.01)
		assert.Greater(t, expected, 0.49)
	})
}

func TestEveryLoadShiftMovesLoadIntoOffpeakOrSolarHours(t *testing.T) {
	checkLoadShifts(t, func(t *rapid.T, _ Proposal, before, after simulatedWeek) {
		assert.True(t, after.offpeakKWh > before.offpeakKWh || after.solarKWh > before.solarKWh)
	})
}

func checkLoadShifts(t *testing.T, check func(t *rapid.T, proposal Proposal, before, after simulatedWeek)) {
	proposalCount := 0
	rapid.Check(t, func(t *rapid.T) {
		home, otherLoad := drawHome(t, drawDevice(t, shiftedCategories))
		for _, proposal := range Plan(home, allowAll) {
			proposalCount++
			isScheduled := func(minute int) bool {
				elapsed := minute + 7*1440 - int(proposal.Schedule.Start)
				return slices.Contains(proposal.Schedule.Days, elapsed/1440%7+1) && elapsed%1440 < proposal.Schedule.DurationMinutes()
			}
			check(t, proposal, simulateWeek(home, otherLoad, func(int) bool { return true }), simulateWeek(home, otherLoad, isScheduled))
		}
	})
	assert.Positive(t, proposalCount)
}

type simulatedWeek struct{ totalKWh, offpeakKWh, solarKWh, costEur float64 }

// simulateWeek runs the first device minute by minute for two weeks and returns the second.
// Demand waits while the device is off, and what remains when it switches off is lost.
func simulateWeek(home Home, otherLoad dailyProfile, isOn func(minute int) bool) simulatedWeek {
	readings, bands := home.Devices[0].Readings, home.Tariffs[0].BandsOn(today)
	var fullPowerKWh, backlogKWh float64
	for _, reading := range readings {
		fullPowerKWh = max(fullPowerKWh, float64(reading.Energy)/60e6)
	}
	var weeks [2]simulatedWeek
	for minute := range 14 * 1440 {
		backlogKWh += float64(readings[minute/60].Energy) / 60e6
		if !isOn(minute) {
			continue
		}
		week, kWh := &weeks[minute/(7*1440)], min(backlogKWh, fullPowerKWh)
		solarKWh := min(kWh, float64(max(-otherLoad[minute/60%24], 0))/60e3)
		rate := 0.25
		if bands.BandAt(calendar.TimeOfDay(minute%1440)) == tariff.BandOffpeak {
			rate = 0.17
			week.offpeakKWh += kWh - solarKWh
		}
		week.totalKWh += kWh
		week.solarKWh += solarKWh
		week.costEur += solarKWh*0.05 + (kWh-solarKWh)*rate
		if backlogKWh -= kWh; !isOn(minute + 1) {
			backlogKWh = 0
		}
	}
	return weeks[1]
}
