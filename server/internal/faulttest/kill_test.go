package faulttest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/dev/enedissimulator"
	"voltine/server/dev/fakerelay"
)

// expireLeases replaces the wait that follows a kill, which is 30 s for a push and 3 minutes for a sync.
// It ends the leases in PostgreSQL and asynq's unique locks, but only those that would end within that time.
func (d *deployment) expireLeases() {
	ctx := d.t.Context()
	_, err := d.database.Exec(ctx, `
		UPDATE push_deliveries SET next_attempt_at = next_attempt_at - interval '30 seconds';
		UPDATE meter_links SET next_sync_at = next_sync_at - interval '3 minutes'`)
	require.NoError(d.t, err)
	keys, err := d.redis.client.Keys(ctx, "asynq:*:unique:*").Result()
	require.NoError(d.t, err)
	for _, key := range keys {
		if lifetime := d.redis.client.PTTL(ctx, key).Val(); lifetime > 0 && lifetime <= 3*time.Minute {
			require.NoError(d.t, d.redis.client.Del(ctx, key).Err())
		}
	}
}

func TestAcknowledgedImportSurvivesKill(t *testing.T) {
	d := newDeployment(t)
	server := d.startReplica()
	user := server.signUpWithThreshold()
	importHistory(user)

	server.Stop()

	assert.Equal(t, historyTotals, formatTotals(user.UseReplica(d.startReplica().BaseURL), historyDates))
}

func TestKillDuringImportStoresNothingUntilItIsRepeated(t *testing.T) {
	d := newDeployment(t)
	server := d.startReplica()
	user := server.signUpWithThreshold()
	finishImport := d.startBlockedImport(user)

	server.Stop()

	require.Zero(t, finishImport())
	user = user.UseReplica(d.startReplica().BaseURL)
	assert.Zero(t, d.queryCount("SELECT count(*) FROM interval_days"))
	assert.Equal(t, noTotals, formatTotals(user, historyDates))
	importHistory(user)
	assert.Equal(t, historyTotals, formatTotals(user, historyDates))
}

func TestKilledSyncIsRepeatedAndDoublesNothing(t *testing.T) {
	d := newDeployment(t)
	server := d.startReplica()
	user := server.signUpWithThreshold()
	day := d.startHangingSync(user)

	server.Stop()
	d.enedis.SetFault(meterRef, enedissimulator.Fault{})
	d.expireLeases()
	user = user.UseReplica(d.startReplica().BaseURL)

	d.waitForPushAttempt()
	assert.Equal(t, "12 kWh, 2.4 EUR", formatTotals(user, day))
	assert.Equal(t, []string{getOnlyAlertID(user)}, d.waitForDeliveries())
}

func TestKilledDeliveryIsRepeatedWithTheSameCollapseID(t *testing.T) {
	d := newDeployment(t)
	d.relay.SetFault(fakerelay.Fault{IsHanging: true})
	server := d.startReplica()
	alertID := raiseAlert(server.signUpWithThreshold())
	d.waitForPushAttempt()

	server.Stop()
	d.relay.SetFault(fakerelay.Fault{})
	d.expireLeases()
	d.startReplica()

	assert.Equal(t, []string{alertID, alertID}, d.waitForDeliveries())
}
