package faulttest

import (
	"io"
	"net/http"
	"os/exec"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/dev/fakerelay"
	"voltine/server/internal/apitest"
	"voltine/server/internal/processtest"
)

func TestBinaryServesEmptyDatabaseWithOnlyTheRequiredVariables(t *testing.T) {
	databaseURL, redisURL := startPostgres(t).createDatabase("voltine"), startRedis(t).url.String()

	user := startBinary(t, "DATABASE_URL="+databaseURL, "REDIS_URL="+redisURL, jwtSecretVariable).signUpWithThreshold()
	importHistory(user)

	assert.Equal(t, historyTotals, formatTotals(user, historyDates))
}

func TestDirtyMigrationIsRefused(t *testing.T) {
	d := newDeployment(t)
	_, err := d.database.Exec(t.Context(), "UPDATE schema_migrations SET dirty = true")
	require.NoError(t, err)
	command := exec.CommandContext(t.Context(), binaryPath, "migrate")
	command.Env = d.environment

	output, err := command.CombinedOutput()

	assert.Error(t, err)
	assert.Contains(t, string(output), "Dirty database version")
}

func TestMetricsAreServedOnlyOnTheirOwnAddress(t *testing.T) {
	d := newDeployment(t)
	metricsURL := processtest.FindFreeURL(t, "http")
	d.environment = append(d.environment, "METRICS_ADDR="+metricsURL.Host)
	server := d.startReplica()

	assert.Equal(t, http.StatusNotFound, server.Get("/metrics").Status)
	apitest.WaitUntil(t, func() bool {
		response, err := http.Get(metricsURL.JoinPath("metrics").String())
		if err != nil {
			return false
		}
		defer response.Body.Close()
		body, err := io.ReadAll(response.Body)
		return err == nil && strings.Contains(string(body), `voltine_http_request_duration_seconds_count{route="unknown"`)
	})
}

func TestShutdownFinishesRunningImport(t *testing.T) {
	d := newDeployment(t)
	server := d.startReplica()
	finishImport := d.startBlockedImport(server.signUpWithThreshold())

	server.SendSignal(syscall.SIGTERM)
	server.AllowsConnectionFailure = true
	waitForStatus(server.Client, "/healthz", 0)

	assert.Equal(t, http.StatusCreated, finishImport())
	assert.Zero(t, server.WaitForExit())
}

func TestShutdownLeavesHangingDeliveryPending(t *testing.T) {
	d := newDeployment(t)
	d.relay.SetFault(fakerelay.Fault{IsHanging: true})
	server := d.startReplica()
	raiseAlert(server.signUpWithThreshold())
	d.waitForPushAttempt()

	server.SendSignal(syscall.SIGTERM)

	assert.Zero(t, server.WaitForExit())
	assert.Equal(t, 1, d.queryCount("SELECT count(*) FROM push_deliveries"))
}

func TestShutdownEndsWhileRedisAndBrokerHang(t *testing.T) {
	d := newDeployment(t)
	server := d.startReplica()
	d.connectHeater(server.signUpWithThreshold())
	d.redis.Pause()
	d.mosquitto.Pause()

	server.SendSignal(syscall.SIGTERM)

	assert.Zero(t, server.WaitForExit())
}
