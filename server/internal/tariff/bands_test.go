package tariff

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/money"
)

func newWindow(start, end string) Window {
	return Window{Start: calendar.MustParseTimeOfDay(start), End: calendar.MustParseTimeOfDay(end)}
}

func newOffpeakTariff(windows ...Window) Tariff {
	return Tariff{
		Kind: KindPeakOffpeak, PeakRate: money.MustParseRate("0.25"), OffpeakRate: money.MustParseRate("0.17"),
		OffpeakWindows: windows,
	}
}

func getBand(tariff Tariff, date, timeOfDay string) Band {
	return tariff.BandsOn(calendar.MustParseDate(date)).BandAt(calendar.MustParseTimeOfDay(timeOfDay))
}

func splitEnergy(tariff Tariff, start string, durationMinutes int, quantity energy.MilliwattHours) Usage {
	bands := tariff.BandsOn(calendar.MustParseDate("2027-01-04"))
	return bands.SplitEnergy(calendar.MustParseTimeOfDay(start), durationMinutes, quantity)
}

func TestWindowIncludesItsStartAndExcludesItsEnd(t *testing.T) {
	tariff := newOffpeakTariff(newWindow("22:00", "06:00"))

	for timeOfDay, expected := range map[string]Band{
		"21:59": BandPeak, "22:00": BandOffpeak, "05:59": BandOffpeak, "06:00": BandPeak,
	} {
		assert.Equal(t, expected, getBand(tariff, "2027-01-04", timeOfDay), timeOfDay)
	}
}

func TestMidnightIsOffpeakInsideAWindowThatCrossesIt(t *testing.T) {
	assert.Equal(t, BandOffpeak, getBand(newOffpeakTariff(newWindow("20:00", "04:00")), "2027-01-04", "00:00"))
}

func TestBaseTariffIgnoresWindows(t *testing.T) {
	tariff := Tariff{Kind: KindBase, OffpeakWindows: []Window{newWindow("22:00", "06:00")}}

	assert.Equal(t, BandBase, getBand(tariff, "2027-01-04", "23:00"))
}

func TestAllDayWindowCoversItsWeekdayOnly(t *testing.T) {
	tariff := newOffpeakTariff(Window{AllDay: true, Weekdays: []int{3}})

	assert.Equal(t, BandOffpeak, getBand(tariff, "2027-01-06", "12:00"))
	assert.Equal(t, BandPeak, getBand(tariff, "2027-01-07", "00:00"))
}

func TestWeekdayIsThatOfThePricedMinute(t *testing.T) {
	mondayNight := newWindow("22:00", "06:00")
	mondayNight.Weekdays = []int{1}
	tariff := newOffpeakTariff(mondayNight)

	assert.Equal(t, BandOffpeak, getBand(tariff, "2027-01-04", "01:00"))
	assert.Equal(t, BandPeak, getBand(tariff, "2027-01-05", "01:00"))
}

func TestSummerWindowAppliesFromAprilToOctober(t *testing.T) {
	summerAfternoon := newWindow("13:00", "16:00")
	summerAfternoon.Season = SeasonSummer
	tariff := newOffpeakTariff(summerAfternoon)

	for date, expected := range map[string]Band{
		"2027-03-31": BandPeak, "2027-04-01": BandOffpeak, "2027-10-31": BandOffpeak, "2027-11-01": BandPeak,
	} {
		assert.Equal(t, expected, getBand(tariff, date, "14:00"), date)
	}
}

func TestSplitEnergyProratesAHalfHourByMinute(t *testing.T) {
	actual := splitEnergy(newOffpeakTariff(newWindow("02:26", "07:56")), "02:00", 30, 900*energy.WattHour)

	assert.Equal(t, Usage{Total: 900 * energy.WattHour, Offpeak: 120 * energy.WattHour}, actual)
}

func TestSplitEnergyGivesAWholeHourTheBandOfItsStart(t *testing.T) {
	tariff := newOffpeakTariff(newWindow("22:30", "06:30"))

	assert.Zero(t, splitEnergy(tariff, "22:00", 60, energy.KilowattHour).Offpeak)
	assert.Equal(t, energy.KilowattHour, splitEnergy(tariff, "06:00", 60, energy.KilowattHour).Offpeak)
}

func TestCountOffpeakMinutesEqualsAMinuteByMinuteCount(t *testing.T) {
	timeGenerator := rapid.Map(rapid.IntRange(0, calendar.MinutesPerDay-1), func(minute int) calendar.TimeOfDay {
		return calendar.TimeOfDay(minute)
	})
	windowGenerator := rapid.Custom(func(t *rapid.T) Window {
		return Window{Start: timeGenerator.Draw(t, "start"), End: timeGenerator.Draw(t, "end")}
	})
	rapid.Check(t, func(t *rapid.T) {
		windows := rapid.SliceOfN(windowGenerator, 1, 5).Draw(t, "windows")
		start, end := timeGenerator.Draw(t, "start"), timeGenerator.Draw(t, "end")+1
		expected := 0
		for minute := start; minute < end; minute++ {
			if slices.ContainsFunc(windows, func(window Window) bool {
				const day = calendar.MinutesPerDay
				return (minute-window.Start+day)%day < (window.End-window.Start+day)%day
			}) {
				expected++
			}
		}

		assert.Equal(t, expected, newOffpeakTariff(windows...).BandsOn(0).CountOffpeakMinutes(start, end))
	})
}
