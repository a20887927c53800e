package enedis_test

import (
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/dev/enedissimulator"
	"voltine/server/internal/enedis"
)

func TestStandardLimitsIncludeTheBurst(t *testing.T) {
	perSecond, perHour := enedis.StandardLimits.PerSecond, enedis.StandardLimits.PerHour

	assert.LessOrEqual(t, perSecond.Burst+perSecond.Rate*int(time.Second/perSecond.Period), 5)
	assert.LessOrEqual(t, perHour.Burst+perHour.Rate*int(time.Hour/perHour.Period), 1000)
}

func TestReplicasShareTheHourlyQuota(t *testing.T) {
	config, namespace := startServer(t, replyWith(http.StatusOK, "{}")), uuid.NewString()
	// A token and one call.
	config.Limits.PerHour = redis_rate.Limit{Burst: 2, Rate: 1, Period: 10 * time.Minute}
	require.NoError(t, sendCall(t, newClientInNamespace(t, config, namespace)))

	assert.ErrorIs(t, sendCall(t, newClientInNamespace(t, config, namespace)), enedis.ErrQuotaExceeded)
}

func startLimitingServer(t *testing.T, retryAfter string) (enedis.Config, *atomic.Int32) {
	callCount := new(atomic.Int32)
	return startServer(t, func(writer http.ResponseWriter, _ *http.Request) {
		callCount.Add(1)
		writer.Header().Set("Retry-After", retryAfter)
		writer.WriteHeader(http.StatusTooManyRequests)
	}), callCount
}

func TestTooManyRequestsSuspendsEveryReplica(t *testing.T) {
	config, callCount := startLimitingServer(t, "600")
	namespace := uuid.NewString()

	for range 2 {
		require.ErrorIs(t, sendCall(t, newClientInNamespace(t, config, namespace)), enedis.ErrQuotaExceeded)
	}

	assert.Equal(t, int32(1), callCount.Load())
}

func TestCallsResumeAfterRetryAfter(t *testing.T) {
	config, callCount := startLimitingServer(t, "1")
	client := newClient(t, config)

	reachesServerTwice := func() bool { return sendCall(t, client) != nil && callCount.Load() == 2 }
	assert.Eventually(t, reachesServerTwice, 30*time.Second, 50*time.Millisecond)
}

func startLimitedSimulator(t *testing.T) (url string) {
	simulator := enedissimulator.New(enedissimulator.Options{Clock: clockwork.NewRealClock()})
	simulator.GrantConsent(meterRef)
	server := httptest.NewServer(simulator)
	t.Cleanup(server.Close)
	return server.URL
}

func TestReplicasStayWithinFiveCallsASecond(t *testing.T) {
	config, namespace := enedissimulator.NewClientConfig(startLimitedSimulator(t)), uuid.NewString()
	replicas := []*enedis.Client{newClientInNamespace(t, config, namespace), newClientInNamespace(t, config, namespace)}

	for index := range 8 {
		assert.NoError(t, sendCall(t, replicas[index%2]))
	}
}

func TestClientWithoutLimitsExceedsTheSimulatedOnes(t *testing.T) {
	client := newClient(t, enedissimulator.NewUnlimitedClientConfig(startLimitedSimulator(t)))

	var err error
	for callCount := 0; err == nil && callCount <= 1000; callCount++ {
		err = sendCall(t, client)
	}

	assert.ErrorIs(t, err, enedis.ErrQuotaExceeded)
}
