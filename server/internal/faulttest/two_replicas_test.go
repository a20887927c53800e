package faulttest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/apitest"
)

func TestTwoReplicasSyncAndPushOnce(t *testing.T) {
	d := newDeployment(t)
	d.startReplica()
	user := d.startReplica().signUpWithThreshold()

	day := d.linkMeter(user)
	d.waitForPushAttempt()

	assert.Equal(t, []string{getOnlyAlertID(user)}, d.waitForDeliveries())
	assert.Equal(t, 1, d.countCurveCalls(day.From))
}

func TestSurvivorTakesOverTheBrokerSubscription(t *testing.T) {
	for name, failReplica := range map[string]func(*deployment, replica){
		"killed leader": func(_ *deployment, leader replica) { leader.Stop() },
		"hung leader":   (*deployment).pauseBetweenTransactions,
	} {
		t.Run(name, func(t *testing.T) {
			d := newDeployment(t)
			leader := d.startReplica()
			user := leader.signUpWithThreshold()
			connected := d.connectHeater(user)
			user = user.UseReplica(d.startReplica().BaseURL)

			failReplica(d, leader)
			connected.waitForSubscriber(user)

			assert.Equal(t, http.StatusOK, user.SendCommand(connected.deviceID, turnOn).Status)
			assert.Len(t, connected.gateway.ListCommands(heater.ID), 1)
		})
	}
}

// pauseBetweenTransactions spares the test the minute after which PostgreSQL frees a hung replica's row locks.
func (d *deployment) pauseBetweenTransactions(server replica) {
	const query = `
		SELECT count(*) FROM pg_stat_activity
		WHERE datname = current_database() AND pid <> pg_backend_pid() AND state <> 'idle'`
	apitest.WaitUntil(d.t, func() bool {
		server.Pause()
		if d.queryCount(query) == 0 {
			return true
		}
		server.Resume()
		return false
	})
}
