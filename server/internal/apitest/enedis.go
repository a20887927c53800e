package apitest

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/dev/enedissimulator"
	"voltine/server/internal/app"
)

// NewServerWithEnedis is NewServer with a simulated Enedis that has no call limits.
func NewServerWithEnedis(t testing.TB, changes ...Option) (*Server, *enedissimulator.Simulator) {
	t.Helper()
	var simulator *enedissimulator.Simulator
	addEnedis := func(options *app.Options) {
		simulator = enedissimulator.New(enedissimulator.Options{Clock: options.Clock, IsUnlimited: true})
		httpServer := httptest.NewServer(simulator)
		t.Cleanup(httpServer.Close)
		options.Enedis = new(enedissimulator.NewUnlimitedClientConfig(httpServer.URL))
	}
	server := NewServer(t, append([]Option{addEnedis}, changes...)...)
	return server, simulator
}

// StartConsent creates a pending link and returns its OAuth state.
func (u *User) StartConsent(meterRef string) string {
	u.T.Helper()
	link := Decode[api.MeterLink](u.Put("/meter-link", api.MeterLinkInput{MeterRef: meterRef, ConsentGranted: true}))
	return getQueryValue(u.T, *link.AuthorizationURL, "state")
}

// SendConsentCallback returns from Enedis as a browser does, and returns the result that the app receives.
func (u *User) SendConsentCallback(query string) string {
	u.T.Helper()
	response := u.replaceClient(u.BaseURL, "").Get("/meter-link/callback?" + query).RequireStatus(http.StatusFound)
	return getQueryValue(u.T, response.Header.Get("Location"), "result")
}

// CompleteConsent is SendConsentCallback with state and the authorisation id of the holder of sharedMeterRef.
func (u *User) CompleteConsent(state, sharedMeterRef string) string {
	u.T.Helper()
	authorizationID := enedissimulator.GetAuthorizationID(sharedMeterRef)
	return u.SendConsentCallback(fmt.Sprintf("state=%s&autorisation_id=%d", state, authorizationID))
}

// LinkMeter goes through the whole consent. The first sync is then due.
func (u *User) LinkMeter(simulator *enedissimulator.Simulator, meterRef string) {
	u.T.Helper()
	state := u.StartConsent(meterRef)
	simulator.GrantConsent(meterRef)
	require.Equal(u.T, "active", u.CompleteConsent(state, meterRef))
}

func getQueryValue(t testing.TB, rawURL, name string) string {
	t.Helper()
	parsed, err := url.Parse(rawURL)
	require.NoError(t, err)
	return parsed.Query().Get(name)
}
