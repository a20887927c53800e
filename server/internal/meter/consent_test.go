package meter_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/dev/enedissimulator"
	"voltine/server/internal/apitest"
	"voltine/server/internal/meter"
)

func putLink(user *apitest.User, meterRef string) apitest.Response {
	return user.Put("/meter-link", api.MeterLinkInput{MeterRef: meterRef, ConsentGranted: true})
}

// startGrantedConsent returns the state of an attempt that the holder has accepted on Enedis's page.
func (f fixture) startGrantedConsent() string {
	state := f.user.StartConsent(meterRef)
	f.simulator.GrantConsent(meterRef)
	return state
}

func TestLinkNeedsEnedisToBeConfigured(t *testing.T) {
	response := putLink(apitest.NewServer(t).SignUpWithHome(), meterRef)

	assert.Equal(t, "feature_not_configured", response.RequireError(http.StatusNotImplemented).Code)
}

func TestMeterNumberNeedsFourteenDigits(t *testing.T) {
	assert.Equal(t, map[string]string{"meterRef": "invalid"}, putLink(newFixture(t).user, "1234567890123").RequireFieldErrors())
}

func TestMeterNumberCanHoldSpaces(t *testing.T) {
	assert.Equal(t, meterRef, apitest.Decode[api.MeterLink](putLink(newFixture(t).user, "01 234 567 890 123")).MeterRef)
}

func TestPendingLinkFetchesNothing(t *testing.T) {
	f := newFixture(t)
	f.startGrantedConsent()

	f.RunJob(meter.SyncJobName)

	assert.Equal(t, "pending", f.getStatus())
	assert.Empty(t, f.simulator.ListCalls())
}

func TestCallbackActivatesTheLinkAndOpensTheApp(t *testing.T) {
	f := newFixture(t)
	state := f.startGrantedConsent()

	response := f.NewClient("").Get("/meter-link/callback?autorisation_id=1234567890123&state=" + state)

	assert.Equal(t, "voltine://meter-link?result=active", response.RequireStatus(http.StatusFound).Header.Get("Location"))
	assert.Equal(t, "active", f.getStatus())
}

func TestRefusedConsentLinksNothing(t *testing.T) {
	f := newFixture(t)

	f.user.SendConsentCallback("error=access_denied&state=" + f.user.StartConsent(meterRef))

	assert.Equal(t, "pending consent_denied", f.getStatus())
}

func TestConsentForAnotherMeterLinksNothing(t *testing.T) {
	f := newFixture(t)
	state := f.user.StartConsent(meterRef)
	f.simulator.GrantConsent(otherMeterRef)

	f.user.CompleteConsent(state, otherMeterRef)

	assert.Equal(t, "pending consent_meter_mismatch", f.getStatus())
}

func TestAuthorizationOfAnotherAccountLinksNothing(t *testing.T) {
	f := newFixture(t)
	f.SignUpWithHome().LinkMeter(f.simulator, meterRef)

	f.user.CompleteConsent(f.user.StartConsent(meterRef), meterRef)

	assert.Equal(t, "pending consent_in_use", f.getStatus())
}

func TestAuthorizationOfAnotherAccountLinksNoSecondMeterOfItsHolder(t *testing.T) {
	f := newFixture(t)
	f.SignUpWithHome().LinkMeter(f.simulator, otherMeterRef)
	services := fmt.Sprintf(`{"serviceSouscrit": [{"pointId": %q, "etatCode": "ACTIF", "dateDebut": %q}]}`, meterRef, today)
	f.simulator.SetFault(otherMeterRef, enedissimulator.Fault{Body: services})

	f.user.CompleteConsent(f.user.StartConsent(meterRef), otherMeterRef)

	assert.Equal(t, "pending consent_in_use", f.getStatus())
}

func TestReusedStateLinksNothing(t *testing.T) {
	f := newFixture(t)
	state := f.startGrantedConsent()
	f.user.CompleteConsent(state, otherMeterRef)

	assert.Equal(t, "consent_expired", f.user.CompleteConsent(state, meterRef))
	assert.Equal(t, api.MeterLinkStatusPending, f.getLink().Status)
}

func TestStateOfAnEarlierAttemptLinksNothing(t *testing.T) {
	f := newFixture(t)
	earlierState := f.startGrantedConsent()
	f.user.StartConsent(meterRef)

	assert.Equal(t, "consent_expired", f.user.CompleteConsent(earlierState, meterRef))
}

func TestStateExpiresAfterAnHour(t *testing.T) {
	f := newFixture(t)
	state := f.startGrantedConsent()
	f.Clock.Advance(61 * time.Minute)

	f.user.CompleteConsent(state, meterRef)

	assert.Equal(t, "pending consent_expired", f.getStatus())
}

func TestConsentOlderThanTheAttemptLinksNothing(t *testing.T) {
	f := newFixture(t)
	f.simulator.GrantConsent(meterRef)
	f.Clock.Advance(24 * time.Hour)

	f.user.CompleteConsent(f.user.StartConsent(meterRef), meterRef)

	assert.Equal(t, "pending consent_too_old", f.getStatus())
}

func TestConsentIsVerifiedAgainAfterAnOutage(t *testing.T) {
	f := newFixture(t)
	f.simulator.SetFault(meterRef, enedissimulator.Fault{Status: http.StatusInternalServerError})
	require.Equal(t, "enedis_unavailable", f.user.CompleteConsent(f.startGrantedConsent(), meterRef))
	f.simulator.SetFault(meterRef, enedissimulator.Fault{})

	f.syncAfter(5 * time.Minute)

	assert.Equal(t, "active", f.getStatus())
}

func exhaustAttempts(user *apitest.User) {
	for range 5 {
		user.StartConsent(meterRef)
	}
}

func TestAttemptsAreCappedPerAccount(t *testing.T) {
	f := newFixture(t)
	exhaustAttempts(f.user)

	assert.Equal(t, http.StatusTooManyRequests, putLink(f.user, otherMeterRef).Status)
}

func TestAttemptsAreCappedPerMeter(t *testing.T) {
	f := newFixture(t)
	exhaustAttempts(f.SignUpWithHome())
	exhaustAttempts(f.SignUpWithHome())

	assert.Equal(t, http.StatusTooManyRequests, putLink(f.user, meterRef).Status)
}

func TestPendingLinkOfAnotherAccountDoesNotBlockTheHolder(t *testing.T) {
	f := newFixture(t)
	exhaustAttempts(f.SignUpWithHome())

	assert.Equal(t, "active", f.user.CompleteConsent(f.startGrantedConsent(), meterRef))
}

func TestActiveLinkIsNotReplaced(t *testing.T) {
	f := newLinkedFixture(t, newMeter())

	assert.Equal(t, "meter_already_linked", putLink(f.user, otherMeterRef).RequireError(http.StatusConflict).Code)
}
