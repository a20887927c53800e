package faulttest

import (
	"context"
	"net/http/httptest"
	"os"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/dev/enedissimulator"
	"voltine/server/dev/fakerelay"
	"voltine/server/internal/apitest"
	"voltine/server/internal/gateway/brokertest"
)

// deployment holds the services that the replicas of one test share.
type deployment struct {
	t           *testing.T
	database    *pgxpool.Pool
	redis       redisServer
	mosquitto   *brokertest.Mosquitto
	enedis      *enedissimulator.Simulator
	relay       *fakerelay.Relay
	environment []string
}

// newDeployment uses a new database on the developer's PostgreSQL, which the test must not stop.
func newDeployment(t *testing.T) *deployment {
	d := newDeploymentOnDatabase(t, apitest.CreateDatabase(t))
	// That server's address or password can come from the PG variables and from ~/.pgpass.
	d.environment = append(d.environment, slices.DeleteFunc(os.Environ(), func(variable string) bool {
		return !strings.HasPrefix(variable, "PG") && !strings.HasPrefix(variable, "HOME=")
	})...)
	return d
}

func newDeploymentOnDatabase(t *testing.T, databaseURL string) *deployment {
	pool, err := pgxpool.New(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	d := &deployment{
		t:         t,
		database:  pool,
		redis:     startRedis(t),
		mosquitto: brokertest.Start(t),
		enedis:    enedissimulator.New(enedissimulator.Options{Clock: clockwork.NewRealClock(), IsUnlimited: true}),
		relay:     &fakerelay.Relay{},
	}
	enedisServer, relayServer := httptest.NewServer(d.enedis), httptest.NewServer(d.relay)
	t.Cleanup(enedisServer.Close)
	t.Cleanup(relayServer.Close)
	enedis := enedissimulator.NewClientConfig(enedisServer.URL)
	d.environment = []string{
		"DATABASE_URL=" + apitest.SetPoolSize(t, databaseURL, apitest.PoolSize),
		"REDIS_URL=" + d.redis.url.String(),
		jwtSecretVariable,
		"RATE_LIMIT_PER_MINUTE=10000000",
		"ENEDIS_BASE_URL=" + enedis.BaseURL,
		"ENEDIS_AUTHORIZE_URL=" + enedis.AuthorizeURL,
		"ENEDIS_CLIENT_ID=" + enedis.ClientID,
		"ENEDIS_CLIENT_SECRET=" + enedis.ClientSecret,
		"MQTT_URL=" + d.mosquitto.Settings.URL.String(),
		"MQTT_USERNAME=" + d.mosquitto.Settings.Username,
		"MQTT_PASSWORD=" + d.mosquitto.Settings.Password,
		"MQTT_PUBLIC_URL=" + d.mosquitto.PublicURL.String(),
		"PUSH_RELAY_URL=" + relayServer.URL,
	}
	return d
}

func (d *deployment) startReplica() replica {
	d.t.Helper()
	started := startBinary(d.t, d.environment...)
	started.waitForListener()
	return started
}

// blockWrites holds every write to tableName until unblockWrites is called. Reads continue.
func (d *deployment) blockWrites(tableName string) (unblockWrites func()) {
	transaction, err := d.database.Begin(d.t.Context())
	require.NoError(d.t, err)
	unblockWrites = sync.OnceFunc(func() { assert.NoError(d.t, transaction.Rollback(context.Background())) })
	d.t.Cleanup(unblockWrites)
	_, err = transaction.Exec(d.t.Context(), "LOCK TABLE "+tableName+" IN SHARE MODE")
	require.NoError(d.t, err)
	return unblockWrites
}

func (d *deployment) waitForBlockedWrites(tableName string, writeCount int) {
	d.t.Helper()
	const query = `
		SELECT count(*) FROM pg_locks JOIN pg_database ON pg_database.oid = database
		WHERE datname = current_database() AND relation = $1::regclass AND NOT granted`
	apitest.WaitUntil(d.t, func() bool { return d.queryCount(query, tableName) >= writeCount })
}

func (d *deployment) queryCount(query string, arguments ...any) (rowCount int) {
	d.t.Helper()
	require.NoError(d.t, d.database.QueryRow(d.t.Context(), query, arguments...).Scan(&rowCount))
	return rowCount
}

func (d *deployment) waitForPushAttempt() {
	d.t.Helper()
	apitest.WaitUntil(d.t, func() bool { return len(d.relay.ListNotifications()) > 0 })
}

// waitForDeliveries returns the collapse id of every attempt, once no delivery is pending.
func (d *deployment) waitForDeliveries() []string {
	d.t.Helper()
	apitest.WaitUntil(d.t, func() bool { return d.queryCount("SELECT count(*) FROM push_deliveries") == 0 })
	var collapseIDs []string
	for _, notification := range d.relay.ListNotifications() {
		collapseIDs = append(collapseIDs, notification.CollapseID)
	}
	return collapseIDs
}
