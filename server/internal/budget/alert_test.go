package budget_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/apitest"
)

func newFixtureWithTwoAlerts(t *testing.T) fixture {
	f := newFixture(t)
	f.SaveThreshold("10")
	f.ingestDay("2027-01-15", "12")
	f.ingestDay("2027-01-16", "12")
	return f
}

func (f fixture) getNewestAlertReadPath() string {
	return "/alerts/" + f.ListAlerts()[0].ID.String() + "/read"
}

func (f fixture) listReadStates() []bool {
	var states []bool
	for _, alert := range f.ListAlerts() {
		states = append(states, alert.ReadAt != nil)
	}
	return states
}

func TestMarkingOneAlertReadLeavesTheOthersUnread(t *testing.T) {
	f := newFixtureWithTwoAlerts(t)

	f.Post(f.getNewestAlertReadPath(), nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []bool{true, false}, f.listReadStates())
}

func TestMarkingAnAlertReadAgainKeepsTheFirstTime(t *testing.T) {
	f := newFixtureWithTwoAlerts(t)
	f.Post(f.getNewestAlertReadPath(), nil).RequireStatus(http.StatusNoContent)
	f.server.Clock.Advance(time.Hour)

	f.Post(f.getNewestAlertReadPath(), nil).RequireStatus(http.StatusNoContent)

	assert.WithinDuration(t, apitest.StartTime, *f.ListAlerts()[0].ReadAt, 0)
}

func TestAllAlertsCanBeMarkedRead(t *testing.T) {
	f := newFixtureWithTwoAlerts(t)

	f.Post("/alerts/read", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []bool{true, true}, f.listReadStates())
}

func TestReadAlertStaysReadWhileItsFiguresRise(t *testing.T) {
	f := newFixtureWithTwoAlerts(t)
	f.Post("/alerts/read", nil).RequireStatus(http.StatusNoContent)

	f.ingestDay("2027-01-16", "15")

	assert.Equal(t, []bool{true, true}, f.listReadStates())
}

func TestAlertThatBecomesTrueAgainIsUnread(t *testing.T) {
	f := newFixtureWithTwoAlerts(t)
	f.Post("/alerts/read", nil).RequireStatus(http.StatusNoContent)
	f.ingestDay("2027-01-16", "9")

	f.ingestDay("2027-01-16", "15")

	assert.Equal(t, []bool{false, true}, f.listReadStates())
}

func TestAlertOfAnotherHomeIsNotFound(t *testing.T) {
	f := newFixtureWithTwoAlerts(t)

	response := f.server.SignUpWithHome().Post(f.getNewestAlertReadPath(), nil)

	assert.Equal(t, "alert_not_found", response.RequireError(http.StatusNotFound).Code)
}
