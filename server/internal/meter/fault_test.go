package meter_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/dev/enedissimulator"
	"voltine/server/internal/apitest"
	"voltine/server/internal/app"
	"voltine/server/internal/calendar"
	"voltine/server/internal/meter"
)

var (
	noFault        = enedissimulator.Fault{}
	outageFault    = enedissimulator.Fault{Status: http.StatusInternalServerError, Body: `{"error": "technical_error"}`}
	notHolderFault = enedissimulator.Fault{Status: http.StatusForbidden, Body: `{"error": "ADAM-DC-0007"}`}
)

func shortenTimeout(options *app.Options) {
	options.Enedis = new(*options.Enedis)
	options.Enedis.Timeout = 200 * time.Millisecond
}

func TestFaultErasesNothingAndIsRetried(t *testing.T) {
	faults := map[string]enedissimulator.Fault{
		"HTTP 500":        outageFault,
		"HTTP 503":        {Status: http.StatusServiceUnavailable, Body: "<html>Maintenance</html>"},
		"malformed reply": {Body: `{"idPrm": `},
		"hang":            {Hangs: true},
	}
	for name, fault := range faults {
		t.Run(name, func(t *testing.T) {
			f := newSyncedFixture(t, newMeter())
			f.simulator.SetFault(meterRef, fault)
			f.Clock.Advance(24 * time.Hour)

			f.StartReplica(shortenTimeout).RunJob(meter.SyncJobName)
			require.Equal(t, "168", f.getKWh(today-7, today+1))
			f.simulator.SetFault(meterRef, noFault)
			f.syncAfter(5 * time.Minute)

			assert.Equal(t, "192", f.getKWh(today-7, today+1))
		})
	}
}

func TestNullCurveErasesNoStoredHour(t *testing.T) {
	f := newSyncedFixture(t, newMeter())
	faultyMeter := newMeter()
	faultyMeter.NullCurveDates = []calendar.Date{today - 2}
	f.simulator.SetMeter(meterRef, faultyMeter)

	f.syncAfter(24 * time.Hour)

	assert.Len(t, f.listHours(today-2, today-1), 24)
}

func TestFailingCurveKeepsTheDailyTotalsOfTheSameSync(t *testing.T) {
	f := newLinkedFixture(t, newMeter())
	f.simulator.SetFault(meterRef, enedissimulator.Fault{Resource: curveResource, Status: http.StatusInternalServerError})

	f.RunJob(meter.SyncJobName)

	assert.Equal(t, "168", f.getKWh(today-7, today))
}

func TestCurveThatIsNeverFoundMeansDailyTotalsOnly(t *testing.T) {
	f := newLinkedFixture(t, newMeter())
	f.simulator.SetFault(meterRef, enedissimulator.Fault{Resource: curveResource, Status: http.StatusNotFound})

	f.RunJob(meter.SyncJobName)

	assert.True(t, f.getLink().HasDailyTotalsOnly)
}

func TestUnsubscribedContractAPIDoesNotFailTheSync(t *testing.T) {
	f := newLinkedFixture(t, newMeter())
	f.simulator.SetFault(meterRef, enedissimulator.Fault{Resource: "comptage_auto", Status: 403, Body: `{"code": "900908"}`})

	f.RunJob(meter.SyncJobName)

	assert.NotNil(t, f.getLink().LastSyncAt)
}

func TestExpiredTokenDoesNotFailTheSync(t *testing.T) {
	f := newLinkedFixture(t, newMeter())
	f.simulator.ExpireToken()

	f.RunJob(meter.SyncJobName)

	assert.NotNil(t, f.getLink().LastSyncAt)
}

func TestTooManyRequestsStopsTheCallsWithoutAnError(t *testing.T) {
	f := newLinkedFixture(t, newMeter())
	f.simulator.SetFault(meterRef, enedissimulator.Fault{Status: http.StatusTooManyRequests, RetryAfterSeconds: 600})

	callCount := f.countCalls(func() {
		for range 3 {
			f.syncAfter(time.Minute)
		}
	})

	assert.Equal(t, 1, callCount)
	assert.Equal(t, "active", f.getStatus())
}

func TestThirdConsecutiveFailureShowsAsAnError(t *testing.T) {
	f := newLinkedFixture(t, newMeter())
	f.simulator.SetFault(meterRef, outageFault)

	var actual []string
	for range 3 {
		f.syncAfter(time.Hour)
		actual = append(actual, f.getStatus())
	}

	assert.Equal(t, []string{"active", "active", "error enedis_unavailable"}, actual)
}

func TestWrongNotHolderReplyIsAnErrorThatKeepsTheReadings(t *testing.T) {
	f := newSyncedFixture(t, newMeter())
	f.simulator.SetFault(meterRef, notHolderFault)

	f.syncAfter(24 * time.Hour)

	assert.Equal(t, "error not_meter_holder", f.getStatus())
	assert.Equal(t, "168", f.getKWh(today-7, today))
}

func TestWrongNotHolderReplyIsRetriedDaily(t *testing.T) {
	f := newLinkedFixture(t, newMeter())
	f.simulator.SetFault(meterRef, notHolderFault)
	f.RunJob(meter.SyncJobName)
	f.simulator.SetFault(meterRef, noFault)

	require.Zero(t, f.countCalls(func() { f.syncAfter(12 * time.Hour) }))
	f.syncAfter(12 * time.Hour)

	assert.Equal(t, "active", f.getStatus())
}

func TestRevokedConsentEndsTheSync(t *testing.T) {
	f := newSyncedFixture(t, newMeter())
	f.simulator.RevokeConsent(meterRef)

	f.syncAfter(24 * time.Hour)

	assert.Equal(t, "revoked consent_revoked", f.getStatus())
	assert.Zero(t, f.countCalls(func() { f.syncAfter(48 * time.Hour) }))
}

func TestMeterWithoutDataShowsAnErrorAfterThreeDays(t *testing.T) {
	f := newSyncedFixture(t, enedissimulator.Meter{})
	require.Equal(t, "active", f.getStatus())

	f.syncAfter(73 * time.Hour)

	assert.Equal(t, "error no_meter_data", f.getStatus())
}

func TestInterruptedSyncRunsAgainAfterItsLease(t *testing.T) {
	f := newLinkedFixture(t, newMeter())
	f.simulator.SetFault(meterRef, enedissimulator.Fault{Hangs: true})
	ctx, cancel := context.WithCancel(t.Context())
	result := make(chan error)
	go func() { result <- f.Jobs.RunDue(ctx, meter.SyncJobName) }()
	apitest.WaitUntil(t, func() bool { return len(f.simulator.ListCalls()) == 2 })
	cancel()
	require.ErrorIs(t, <-result, context.Canceled)
	f.simulator.SetFault(meterRef, noFault)

	f.syncAfter(3 * time.Minute)

	assert.Equal(t, "168", f.getKWh(today-7, today))
}

func TestUnlinkDuringASyncStoresNothing(t *testing.T) {
	f := newLinkedFixture(t, newMeter())
	unlinkingProxy := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		f.user.Delete("/meter-link?eraseReadings=true")
		f.simulator.ServeHTTP(writer, request)
	}))
	defer unlinkingProxy.Close()

	f.StartReplica(func(options *app.Options) {
		options.Enedis = new(enedissimulator.NewUnlimitedClientConfig(unlinkingProxy.URL))
	}).RunJob(meter.SyncJobName)

	assert.Equal(t, gap, f.getKWh(today-7, today))
}
