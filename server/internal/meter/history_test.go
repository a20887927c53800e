package meter_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/dev/enedissimulator"
	"voltine/server/internal/app"
	"voltine/server/internal/calendar"
	"voltine/server/internal/meter"
)

func TestRecentDaysArriveBeforeTheHistory(t *testing.T) {
	f := newSyncedFixture(t, newMeter())
	require.Len(t, f.listHours(today-30, today), 7*24)
	require.False(t, f.getLink().IsHistoryComplete)

	f.RunJob(meter.HistoryJobName)

	assert.Len(t, f.listHours(today-30, today), 30*24)
	assert.True(t, f.getLink().IsHistoryComplete)
}

func TestHistoryGoesBackTwentyFourMonths(t *testing.T) {
	firstDate := calendar.MustParseDate("2025-01-17")
	f := newSyncedFixture(t, enedissimulator.Meter{Imported: buildCurve(firstDate-5, firstDate+2, 1000)})

	f.RunJob(meter.HistoryJobName)

	assert.Len(t, f.listHours(firstDate-5, firstDate+2), 2*24)
}

func TestHistoryStartsAtTheMetersActivation(t *testing.T) {
	simulatedMeter := newMeter()
	simulatedMeter.ActivationDate = today - 17
	f := newSyncedFixture(t, simulatedMeter)

	f.RunJob(meter.HistoryJobName)

	assert.Len(t, f.listHours(today-30, today), 17*24)
}

func TestHistoryWithoutCurveCollectionTakesOneCall(t *testing.T) {
	simulatedMeter := newMeter()
	simulatedMeter.HasDailyTotalsOnly = true
	f := newSyncedFixture(t, simulatedMeter)

	assert.Equal(t, 1, f.countCalls(func() { f.RunJob(meter.HistoryJobName) }))
	assert.Equal(t, "720", f.getKWh(today-30, today))
}

func TestHistoryResumesAnHourAfterAFault(t *testing.T) {
	f := newSyncedFixture(t, newMeter())
	f.simulator.SetFault(meterRef, enedissimulator.Fault{Resource: curveResource, Status: http.StatusBadGateway})
	f.RunJob(meter.HistoryJobName)
	f.simulator.SetFault(meterRef, noFault)

	f.Clock.Advance(time.Hour)
	f.RunJob(meter.HistoryJobName)

	assert.Len(t, f.listHours(today-30, today), 30*24)
}

func TestHistoryFillsAnOutageOfThreeWeeks(t *testing.T) {
	f := newSyncedFixture(t, newMeter())
	f.RunJob(meter.HistoryJobName)

	f.syncAfter(21 * 24 * time.Hour)
	f.RunJob(meter.HistoryJobName)

	assert.Len(t, f.listHours(today, today+21), 21*24)
}

func TestHistoryLeavesQuotaForRecentDays(t *testing.T) {
	f := newSyncedFixture(t, enedissimulator.Meter{Imported: buildCurve(today-700, today+1, 1000)}, func(options *app.Options) {
		options.Enedis.Limits.PerHour = redis_rate.Limit{Burst: 80, Rate: 1, Period: time.Hour}
	})
	f.RunJob(meter.HistoryJobName)
	require.False(t, f.getLink().IsHistoryComplete)

	f.syncAfter(24 * time.Hour)

	assert.Len(t, f.listHours(today, today+1), 24)
}
