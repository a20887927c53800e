package reading

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/tariff"
)

// newCompleteDayBatch returns a complete curve with all its energy at 02:00 and at 12:00.
func newCompleteDayBatch(date calendar.Date, nightEnergy, noonEnergy energy.MilliwattHours) Batch {
	energies := make([]energy.MilliwattHours, 24)
	energies[2], energies[12] = nightEnergy, noonEnergy
	return newCurveBatch(SourceLink, newIntervals(date, "00:00", time.Hour, energies...))
}

func TestDailyTotalCompletesAnIncompleteCurve(t *testing.T) {
	curve := newCurveBatch(SourceImport, newIntervals(monday, "10:00", time.Hour, 3*kWh))

	actual := priceMonday(t, curve, newDailyTotalBatch(monday, 12*kWh))

	assert.Equal(t, tariff.Usage{Total: 12 * kWh, Offpeak: 3 * kWh}, actual.Usage)
	assert.Equal(t, 24*60, actual.CoveredMinutes)
}

func TestDailyTotalBelowTheCurveIsIgnored(t *testing.T) {
	curve := newCurveBatch(SourceImport, newIntervals(monday, "10:00", time.Hour, 3*kWh))

	assert.Equal(t, priceMonday(t, curve), priceMonday(t, curve, newDailyTotalBatch(monday, 2*kWh)))
}

func TestDailyTotalDoesNotChangeACompleteCurve(t *testing.T) {
	actual := priceMonday(t, newCompleteDayBatch(monday, 1*kWh, 3*kWh), newDailyTotalBatch(monday, 5*kWh))

	assert.Equal(t, 4*kWh, actual.Usage.Total)
}

func TestRemainderIsAnEstimateUnderPeakOffpeakOnly(t *testing.T) {
	baseHistory := tariff.NewConstantHistory(tariff.Tariff{Kind: tariff.KindBase})
	batch := newDailyTotalBatch(monday, 12*kWh)

	assert.True(t, priceDate(t, monday, nightHistory, batch).IsSplitEstimated)
	assert.False(t, priceDate(t, monday, baseHistory, batch).IsSplitEstimated)
}

func TestRemainderWithoutHistoryCountsTheRepeatedHourOfAClockChange(t *testing.T) {
	date := calendar.MustParseDate("2026-10-25")

	actual := priceDate(t, date, nightHistory, newDailyTotalBatch(date, 25*kWh))

	assert.Equal(t, 9*kWh, actual.Usage.Offpeak)
}

func TestRemainderTakesTheUsualOffpeakShare(t *testing.T) {
	for name, referenceDate := range map[string]calendar.Date{"earlier curve": monday - 50, "later curve": monday + 50} {
		actual := priceMonday(t, newCompleteDayBatch(referenceDate, 3*kWh, 1*kWh), newDailyTotalBatch(monday, 12*kWh))

		assert.Equal(t, 9*kWh, actual.Usage.Offpeak, name)
	}
}

func TestUsualOffpeakShareComesFromThe28PrecedingCompleteDays(t *testing.T) {
	var precedingDays []Batch
	for date := monday - 28; date < monday; date++ {
		precedingDays = append(precedingDays, newCompleteDayBatch(date, 1*kWh, 1*kWh))
	}
	otherDays := []Batch{newCompleteDayBatch(monday-29, 50*kWh, 0), newCompleteDayBatch(monday+1, 50*kWh, 0)}

	actual := priceMonday(t, slices.Concat(precedingDays, otherDays, []Batch{newDailyTotalBatch(monday, 12*kWh)})...)

	assert.Equal(t, 6*kWh, actual.Usage.Offpeak)
}

func TestRemainderIsAllOffpeakOnAnAllDayWindow(t *testing.T) {
	history := newOffpeakHistory(nightWindow, tariff.Window{AllDay: true, Weekdays: []int{1}})

	actual := priceDate(t, monday, history, newCompleteDayBatch(monday-1, 1*kWh, 3*kWh), newDailyTotalBatch(monday, 12*kWh))

	assert.Equal(t, 12*kWh, actual.Usage.Offpeak)
}

func TestConsecutiveRemaindersEachFollowTheirOwnWindows(t *testing.T) {
	history := newOffpeakHistory(nightWindow, tariff.Window{AllDay: true, Weekdays: []int{7}})
	referenceDay := newCompleteDayBatch(monday-2, 1*kWh, 3*kWh)

	actual := priceDate(t, monday, history, referenceDay, newDailyTotalBatch(monday-1, 12*kWh), newDailyTotalBatch(monday, 12*kWh))

	assert.Equal(t, 3*kWh, actual.Usage.Offpeak)
}

func TestConsecutiveRemaindersEachFollowTheirOwnReferenceDays(t *testing.T) {
	batches := []Batch{newDailyTotalBatch(monday-30, 12*kWh), newCompleteDayBatch(monday-29, 50*kWh, 0)}
	for date := monday - 28; date < monday; date++ {
		batches = append(batches, newCompleteDayBatch(date, 1*kWh, 1*kWh))
	}

	actual := priceMonday(t, append(batches, newDailyTotalBatch(monday, 12*kWh))...)

	assert.Equal(t, 6*kWh, actual.Usage.Offpeak)
}
