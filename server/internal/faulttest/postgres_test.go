package faulttest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"voltine/server/api"
	"voltine/server/internal/apitest"
)

type postgresFixture struct {
	*deployment
	postgres *postgresServer
	server   replica
	user     *apitest.User
}

func newPostgresFixture(t *testing.T) postgresFixture {
	postgres := startPostgres(t)
	d := newDeploymentOnDatabase(t, postgres.createDatabase("voltine"))
	server := d.startReplica()
	return postgresFixture{deployment: d, postgres: postgres, server: server, user: server.signUpWithThreshold()}
}

// restartPostgres crashes PostgreSQL, and returns once the server has reconnected.
func (f postgresFixture) restartPostgres() {
	socket := f.user.OpenSocket()
	f.postgres.stopImmediately()
	socket.WaitForCloseCode()
	// Each pooled connection fails one request before the pool drops it.
	for range apitest.PoolSize {
		f.server.Get("/readyz").RequireStatus(http.StatusServiceUnavailable)
	}
	f.postgres.Restart()
	f.server.waitForListener()
	waitForStatus(f.server.Client, "/readyz", http.StatusOK)
}

func TestServerIsAliveAndUnavailableWithoutPostgreSQL(t *testing.T) {
	f := newPostgresFixture(t)

	f.postgres.stopImmediately()

	assert.Equal(t, http.StatusServiceUnavailable, f.user.Get("/dashboard").Status)
	assert.Equal(t, http.StatusServiceUnavailable, f.server.Get("/readyz").Status)
	assert.Equal(t, http.StatusOK, f.server.Get("/healthz").Status)
}

func TestAcknowledgedImportSurvivesPostgreSQLCrash(t *testing.T) {
	f := newPostgresFixture(t)
	importHistory(f.user)

	f.restartPostgres()

	assert.Equal(t, historyTotals, formatTotals(f.user, historyDates))
}

func TestPendingPushIsDeliveredAfterPostgreSQLCrash(t *testing.T) {
	f := newPostgresFixture(t)
	f.redis.Stop()
	alertID := raiseAlert(f.user)

	f.restartPostgres()
	f.redis.Restart()

	assert.Equal(t, []string{alertID}, f.waitForDeliveries())
}

func TestCommandsResumeAfterPostgreSQLCrash(t *testing.T) {
	f := newPostgresFixture(t)
	connected := f.connectHeater(f.user)

	f.restartPostgres()
	connected.waitForSubscriber(f.user)

	assert.Equal(t, new(true), apitest.Decode[api.Device](f.user.SendCommand(connected.deviceID, turnOn)).State.On)
}

func TestRestoredDumpServesTheSameTotals(t *testing.T) {
	f := newPostgresFixture(t)
	importHistory(f.user)

	f.postgres.runProgram("pg_dump", "--format=custom", "--file=voltine.dump", f.postgres.formatURL("voltine"))
	restoredURL := f.postgres.createDatabase("restored")
	f.postgres.runProgram("pg_restore", "--no-owner", "--single-transaction", "--dbname="+restoredURL, "voltine.dump")

	server := newDeploymentOnDatabase(t, restoredURL).startReplica()
	assert.Equal(t, historyTotals, formatTotals(f.user.UseReplica(server.BaseURL), historyDates))
}
