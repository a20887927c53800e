package notification_test

import (
	"context"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"voltine/server/api"
	"voltine/server/dev/fakerelay"
	"voltine/server/internal/apitest"
	"voltine/server/internal/database"
	"voltine/server/internal/notification"
	"voltine/server/internal/reading"
)

// fixture is a home with a threshold of 10 kWh, whose session has the push token "phone".
type fixture struct {
	*apitest.User
	server *apitest.Server
	relay  *fakerelay.Relay
}

var excessBatch = apitest.NewDailyTotalBatch("2027-01-16", "12")

func newFixture(t *testing.T) fixture {
	t.Helper()
	relay, useRelay := apitest.StartPushRelay(t, apitest.WaitTimeout)
	server := apitest.NewServer(t, useRelay)
	user := server.SignUpWithTariff(apitest.NewBaseTariffInput())
	user.SaveThreshold("10")
	user.SavePushToken("phone")
	return fixture{User: user, server: server, relay: relay}
}

func (f fixture) raiseAlert() { f.server.SaveReadings(f.User, excessBatch) }

// deliverAfter advances the clock, runs the delivery job and returns the token of every attempt so far.
func (f fixture) deliverAfter(delay time.Duration) []string {
	f.server.Clock.Advance(delay)
	f.server.RunJob(notification.DeliveryJobName)
	var tokens []string
	for _, push := range f.relay.ListNotifications() {
		tokens = append(tokens, push.Tokens...)
	}
	return tokens
}

func TestRunningJobsDeliverAnAlertWithItsID(t *testing.T) {
	f := newFixture(t)
	f.server.StartJobs()

	f.raiseAlert()

	apitest.WaitUntil(t, func() bool { return len(f.relay.ListNotifications()) > 0 })
	expected := map[string]string{"alertId": f.ListAlerts()[0].ID.String(), "kind": "threshold", "periodKey": "2027-01-16"}
	assert.Equal(t, expected, f.relay.ListNotifications()[0].Data.Body)
}

func TestPushIsWordedInTheStoredLocale(t *testing.T) {
	f := newFixture(t)
	f.Patch("/me", api.UserInput{Locale: new(api.LocaleFr)}).RequireStatus(http.StatusOK)
	f.raiseAlert()

	f.deliverAfter(0)

	assert.Contains(t, f.relay.ListNotifications()[0].Message, "12\u00a0kWh (2,40\u00a0€) hier")
}

func TestDelayedPushNamesItsDayAsOfTheDelivery(t *testing.T) {
	f := newFixture(t)
	f.raiseAlert()

	f.deliverAfter(12 * time.Hour)

	assert.Contains(t, f.relay.ListNotifications()[0].Message, "on Saturday")
}

func TestPushGoesToEachPhoneOfTheAccountAndNoOther(t *testing.T) {
	f := newFixture(t)
	f.SignIn().SavePushToken("tablet")
	f.server.SignUpWithHome().SavePushToken("other-account")

	f.raiseAlert()

	assert.ElementsMatch(t, []string{"phone", "tablet"}, f.deliverAfter(0))
}

func TestNewPushTokenReplacesTheSessionsEarlierOne(t *testing.T) {
	f := newFixture(t)
	f.SavePushToken("renewed")

	f.raiseAlert()

	assert.Equal(t, []string{"renewed"}, f.deliverAfter(0))
}

func TestPhoneGetsNoPushAfterSignOut(t *testing.T) {
	f := newFixture(t)
	f.SignIn().SavePushToken("tablet")
	f.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	f.raiseAlert()

	assert.Equal(t, []string{"tablet"}, f.deliverAfter(0))
}

func TestEndingTheSessionCancelsAPendingPush(t *testing.T) {
	for name, endSession := range sessionEndings {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.raiseAlert()

			endSession(f.User).RequireStatus(http.StatusNoContent)

			assert.Empty(t, f.deliverAfter(0))
		})
	}
}

func TestPhoneThatAnotherAccountRegistersGetsNoPushOfTheFirst(t *testing.T) {
	f := newFixture(t)
	f.server.SignUp().SavePushToken("phone")

	f.raiseAlert()

	assert.Empty(t, f.deliverAfter(0))
}

func TestRolledBackIngestLeavesNeitherAlertNorPush(t *testing.T) {
	f := newFixture(t)
	f.server.Readings.AddListener(func(context.Context, *database.Queries, reading.Change) error {
		return errors.New("failure after the evaluation")
	})

	_, err := f.server.Readings.SaveIntervals(t.Context(), f.Home.ID, excessBatch)

	require.Error(t, err)
	assert.Empty(t, f.ListAlerts())
	assert.Empty(t, f.deliverAfter(0))
}

func TestTwoReplicasDeliverAPushOnce(t *testing.T) {
	f := newFixture(t)
	replicas := []*apitest.Server{f.server, f.server.StartReplica()}
	f.raiseAlert()

	var group errgroup.Group
	for index := range 8 {
		group.Go(func() error { return replicas[index%2].Jobs.RunDue(t.Context(), notification.DeliveryJobName) })
	}

	require.NoError(t, group.Wait())
	assert.Len(t, f.deliverAfter(time.Hour), 1)
}

func TestPushThatAHangingRelayTookIsRepeatedWithTheSameCollapseID(t *testing.T) {
	f := newFixture(t)
	hangingRelay, useHangingRelay := apitest.StartPushRelay(t, time.Second)
	hangingRelay.SetFault(fakerelay.Fault{IsHanging: true})
	f.raiseAlert()
	f.server.StartReplica(useHangingRelay).RunJob(notification.DeliveryJobName)

	require.Len(t, f.deliverAfter(5*time.Second), 1)

	expected := f.ListAlerts()[0].ID.String()
	assert.Equal(t, expected, hangingRelay.ListNotifications()[0].CollapseID)
	assert.Equal(t, expected, f.relay.ListNotifications()[0].CollapseID)
}

func TestInterruptedDeliveryIsRepeatedAfterItsLease(t *testing.T) {
	f := newFixture(t)
	f.relay.SetFault(fakerelay.Fault{IsHanging: true})
	f.raiseAlert()
	ctx, cancel := context.WithCancel(t.Context())
	var group errgroup.Group
	group.Go(func() error { return f.server.Jobs.RunDue(ctx, notification.DeliveryJobName) })
	apitest.WaitUntil(t, func() bool { return len(f.relay.ListNotifications()) == 1 })
	cancel()
	require.ErrorIs(t, group.Wait(), context.Canceled)
	f.relay.SetFault(fakerelay.Fault{})

	assert.Len(t, f.deliverAfter(29*time.Second), 1)
	assert.Len(t, f.deliverAfter(time.Second), 2)
}

func TestRetryDelayDoubles(t *testing.T) {
	f := newFixture(t)
	f.relay.SetFault(fakerelay.Fault{StatusCode: http.StatusServiceUnavailable})
	f.raiseAlert()

	var attemptCounts []int
	for range 8 {
		attemptCounts = append(attemptCounts, len(f.deliverAfter(5*time.Second)))
	}

	assert.Equal(t, []int{1, 2, 2, 3, 3, 3, 3, 4}, attemptCounts)
}

func TestPushExpiresAfterThreeDays(t *testing.T) {
	f := newFixture(t)

	f.raiseAlert()

	assert.Empty(t, f.deliverAfter(72*time.Hour))
}

func TestPendingPushWaitsWhileItsAlertIsUntrue(t *testing.T) {
	f := newFixture(t)
	f.raiseAlert()
	f.server.SaveReadings(f.User, apitest.NewDailyTotalBatch("2027-01-16", "9"))
	require.Empty(t, f.deliverAfter(0))

	f.raiseAlert()

	assert.Len(t, f.deliverAfter(0), 1)
}

func TestRejectedPushIsNotRetried(t *testing.T) {
	f := newFixture(t)
	f.relay.SetFault(fakerelay.Fault{Reason: "BadDeviceToken"})
	f.raiseAlert()
	f.deliverAfter(0)

	assert.Len(t, f.deliverAfter(time.Hour), 1)
}

func TestUnregisteredTokenGetsNoLaterAlert(t *testing.T) {
	f := newFixture(t)
	f.relay.SetFault(fakerelay.Fault{Reason: "Unregistered"})
	f.raiseAlert()
	f.deliverAfter(0)

	f.server.SaveReadings(f.User, apitest.NewHourBatch("2027-01-17 08:00", "12"))

	assert.Len(t, f.deliverAfter(time.Hour), 1)
}
