package meter_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/dev/enedissimulator"
	"voltine/server/internal/apitest"
	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/meter"
	"voltine/server/internal/reading"
)

func TestFirstSyncFollowsTheConsent(t *testing.T) {
	f := newFixture(t)
	f.simulator.SetMeter(meterRef, newMeter())
	f.StartJobs()

	f.user.LinkMeter(f.simulator, meterRef)

	apitest.WaitUntil(t, func() bool { return f.getLink().LastSyncAt != nil })
	assert.Equal(t, "168", f.getKWh(today-7, today))
}

func TestSyncedOffpeakHourIsPriced(t *testing.T) {
	interval := reading.Interval{Start: (today - 1).At(23*60, calendar.Paris), Duration: time.Hour, Energy: 2 * energy.KilowattHour}
	f := newLinkedFixture(t, enedissimulator.Meter{Imported: []reading.Interval{interval}})
	f.user.SaveTariff(apitest.NewOffpeakTariffInput())

	f.RunJob(meter.SyncJobName)

	hours := f.listHours(today-1, today)
	require.Len(t, hours, 1)
	assert.Equal(t, "0.34", hours[0].CostEur.String())
	assert.Equal(t, api.BandOffpeak, hours[0].Band)
}

func TestSyncStoresEveryHourOfADayWithAClockChange(t *testing.T) {
	for text, expectedHourCount := range map[string]int{"2026-03-29": 23, "2026-10-25": 25} {
		t.Run(text, func(t *testing.T) {
			date := calendar.MustParseDate(text)
			f := newFixture(t)
			f.SetTime((date + 1).At(12*60, calendar.Paris))
			f.user = f.user.SignIn()
			f.simulator.SetMeter(meterRef, enedissimulator.Meter{Imported: buildCurve(date, date+1, 1000)})
			f.user.LinkMeter(f.simulator, meterRef)

			f.RunJob(meter.SyncJobName)

			assert.Len(t, f.listHours(date, date+1), expectedHourCount)
		})
	}
}

func TestSyncStoresExportedEnergy(t *testing.T) {
	simulatedMeter := newMeter()
	simulatedMeter.Exported = buildCurve(today-1, today, 250)

	actual := newSyncedFixture(t, simulatedMeter).getTotals(today-1, today)

	assert.Equal(t, "24", actual.KWhImported.String())
	assert.Equal(t, "6", actual.KWhExported.String())
}

func TestSolarHomeSyncsAlthoughItsMeterHasNoExport(t *testing.T) {
	f := newLinkedFixture(t, newMeter())
	solarHome := apitest.NewHomeInput()
	solarHome.HasSolar = true
	f.user.SaveHome(solarHome)

	f.RunJob(meter.SyncJobName)

	assert.NotNil(t, f.getLink().LastSyncAt)
}

func TestUpToDateLinkIsNotCalledBeforeTheNextPublication(t *testing.T) {
	f := newSyncedFixture(t, newMeter())
	f.SetTime((today + 1).At(7*60, calendar.Paris))

	assert.Zero(t, f.countCalls(func() { f.syncAfter(59 * time.Minute) }))
	assert.Equal(t, 2, f.countCalls(func() { f.syncAfter(time.Minute) }))
}

func TestMissingYesterdayIsRetriedHourly(t *testing.T) {
	lateMeter := newMeter()
	lateMeter.UnpublishedDates = []calendar.Date{today - 1}
	f := newSyncedFixture(t, lateMeter)
	f.simulator.SetMeter(meterRef, newMeter())

	f.syncAfter(59 * time.Minute)
	require.Equal(t, gap, f.getKWh(today-1, today))
	f.syncAfter(time.Minute)

	assert.Equal(t, "24", f.getKWh(today-1, today))
}

func TestDayPublishedThreeDaysLateAppears(t *testing.T) {
	lateMeter := newMeter()
	lateMeter.UnpublishedDates = []calendar.Date{today - 3}
	f := newSyncedFixture(t, lateMeter)
	f.simulator.SetMeter(meterRef, newMeter())

	f.syncAfter(24 * time.Hour)

	assert.Len(t, f.listHours(today-3, today-2), 24)
}

func TestCorrectedDayReplacesItsEarlierValues(t *testing.T) {
	f := newSyncedFixture(t, newMeter())
	f.simulator.SetMeter(meterRef, enedissimulator.Meter{Imported: buildCurve(today-1, today, 500)})

	f.syncAfter(24 * time.Hour)

	assert.Equal(t, "12", f.getKWh(today-1, today))
}

func TestNullCurveLeavesHourlyGapsAndUsesTheDailyTotal(t *testing.T) {
	simulatedMeter := newMeter()
	simulatedMeter.NullCurveDates = []calendar.Date{today - 2}

	f := newSyncedFixture(t, simulatedMeter)

	assert.Empty(t, f.listHours(today-2, today-1))
	assert.Equal(t, "24", f.getKWh(today-2, today-1))
}

func TestMeterWithoutCurveCollectionGivesDailyTotals(t *testing.T) {
	simulatedMeter := newMeter()
	simulatedMeter.HasDailyTotalsOnly = true

	f := newSyncedFixture(t, simulatedMeter)

	assert.True(t, f.getLink().HasDailyTotalsOnly)
	assert.Equal(t, "168", f.getKWh(today-7, today))
}

func TestMeterActivatedThisWeekGivesEveryDaySinceActivation(t *testing.T) {
	simulatedMeter := newMeter()
	simulatedMeter.ActivationDate = today - 3

	assert.Len(t, newSyncedFixture(t, simulatedMeter).listHours(today-7, today), 3*24)
}

func TestReplicasSyncALinkOnce(t *testing.T) {
	f := newSyncedFixture(t, newMeter())
	replicas := []*apitest.Server{f.Server, f.StartReplica()}
	f.Clock.Advance(24 * time.Hour)

	callCount := f.countCalls(func() {
		var group sync.WaitGroup
		for _, replica := range replicas {
			group.Go(func() { assert.NoError(t, replica.Jobs.RunDue(t.Context(), meter.SyncJobName)) })
		}
		group.Wait()
	})

	assert.Equal(t, 2, callCount)
}
