package faulttest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/dev/fakerelay"
	"voltine/server/internal/apitest"
)

const closeUnauthorized = 4401

type outage struct {
	name       string
	begin, end func(*deployment)
}

var (
	redisOutages = []outage{
		{"Redis stopped", func(d *deployment) { d.redis.Stop() }, func(d *deployment) { d.redis.Restart() }},
		{"Redis hung", func(d *deployment) { d.redis.Pause() }, func(d *deployment) { d.redis.Resume() }},
	}
	allOutages = append([]outage{
		{name: "broker stopped", begin: func(d *deployment) { d.mosquitto.Stop() }},
		{name: "broker hung", begin: func(d *deployment) { d.mosquitto.Pause() }},
	}, redisOutages...)
)

func runForEachOutage(t *testing.T, outages []outage, runTest func(*testing.T, *deployment, outage)) {
	for _, current := range outages {
		t.Run(current.name, func(t *testing.T) { runTest(t, newDeployment(t), current) })
	}
}

func TestChartsWorkOnEveryReplicaDuringOutage(t *testing.T) {
	runForEachOutage(t, allOutages, func(t *testing.T, d *deployment, current outage) {
		servers := []replica{d.startReplica(), d.startReplica()}
		user := servers[0].signUpWithThreshold()
		importHistory(user)

		current.begin(d)

		// The third replica starts during the outage.
		for _, server := range append(servers, d.startReplica()) {
			assert.Equal(t, http.StatusOK, server.Get("/readyz").Status)
			assert.Equal(t, historyTotals, formatTotals(user.UseReplica(server.BaseURL), historyDates))
		}
	})
}

func TestSignOutReachesEveryReplicaDuringOutage(t *testing.T) {
	runForEachOutage(t, allOutages, func(t *testing.T, d *deployment, current outage) {
		user := d.startReplica().signUpWithThreshold()
		userOnOtherReplica := user.UseReplica(d.startReplica().BaseURL)
		socket := userOnOtherReplica.OpenSocket()
		current.begin(d)

		user.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

		assert.Equal(t, http.StatusUnauthorized, user.Get("/me").Status)
		assert.Equal(t, http.StatusUnauthorized, userOnOtherReplica.Get("/me").Status)
		assert.Equal(t, closeUnauthorized, socket.WaitForCloseCode())
	})
}

func TestSignInIsUnavailableUntilRedisReturns(t *testing.T) {
	runForEachOutage(t, redisOutages, func(t *testing.T, d *deployment, current outage) {
		server := d.startReplica()
		input := api.SignInInput{Email: server.SignUp().Email, Password: apitest.Password}

		current.begin(d)
		assert.Equal(t, http.StatusServiceUnavailable, server.Post("/auth/login", input).Status)

		current.end(d)
		apitest.WaitUntil(t, func() bool { return server.Post("/auth/login", input).Status == http.StatusOK })
	})
}

func TestAlertRaisedWithoutRedisIsPushedOnceItReturns(t *testing.T) {
	runForEachOutage(t, redisOutages, func(t *testing.T, d *deployment, current outage) {
		user := d.startReplica().signUpWithThreshold()
		current.begin(d)
		alertID := raiseAlert(user)

		current.end(d)

		assert.Equal(t, []string{alertID}, d.waitForDeliveries())
	})
}

func TestEmptyingRedisDuringDeliveryDoublesNoPush(t *testing.T) {
	d := newDeployment(t)
	user := d.startReplica().signUpWithThreshold()
	d.redis.Pause()
	alertID := raiseAlert(user)
	unblockWrites := d.blockWrites("push_deliveries")
	d.redis.Resume()
	d.waitForBlockedWrites("push_deliveries", 1)

	// The next tick enqueues the delivery again, so two workers compete for its claim.
	require.NoError(t, d.redis.client.FlushAll(t.Context()).Err())
	d.waitForBlockedWrites("push_deliveries", 2)
	unblockWrites()

	assert.Equal(t, []string{alertID}, d.waitForDeliveries())
}

func TestCommandThatFailedOnStoppedBrokerNeverArrives(t *testing.T) {
	d := newDeployment(t)
	user := d.startReplica().signUpWithThreshold()
	connected := d.connectHeater(user)
	d.mosquitto.Stop()
	// The command times out if the server has not noticed the disconnection yet.
	failureStatuses := []int{http.StatusServiceUnavailable, http.StatusGatewayTimeout}
	require.Contains(t, failureStatuses, user.SendCommand(connected.deviceID, turnOn).Status)

	d.mosquitto.Restart()
	connected.waitForSubscriber(user)
	user.SendCommand(connected.deviceID, api.CommandInput{Action: "off"}).RequireStatus(http.StatusOK)

	assert.Len(t, connected.gateway.ListCommands(heater.ID), 1)
}

func TestHangingEnedisBlocksNoImportOrPushOfItsHome(t *testing.T) {
	d := newDeployment(t)
	user := d.startReplica().signUpWithThreshold()
	d.startHangingSync(user)

	alertID := raiseAlert(user)

	assert.Equal(t, []string{alertID}, d.waitForDeliveries())
	assert.Zero(t, d.queryCount("SELECT failure_count FROM meter_links"), "the sync timed out first")
}

func TestHangingRelayBlocksNoImportOfItsHome(t *testing.T) {
	d := newDeployment(t)
	d.relay.SetFault(fakerelay.Fault{IsHanging: true})
	server := d.startReplica()
	user := server.signUpWithThreshold()
	raiseAlert(user)
	d.waitForPushAttempt()

	importHistory(user)

	assert.Equal(t, historyTotals, formatTotals(user, historyDates))
	assert.NotContains(t, server.ReadOutput(), "push failed", "the delivery timed out first")
}
