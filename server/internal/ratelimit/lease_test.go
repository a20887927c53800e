package ratelimit

import (
	"testing"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/dev/localservice"
)

func TestLeaseSizeIsOneSecondOfTheLimitFrom1To10(t *testing.T) {
	for ratePerMinute, expected := range map[int]int{1: 1, 119: 1, 300: 5, 600: 10, 10_000_000: 10} {
		assert.Equal(t, expected, computeLeaseSize(redis_rate.PerMinute(ratePerMinute)), "%d a minute", ratePerMinute)
	}
}

func TestLeaseHoldsOnlyWhatRedisAdmitted(t *testing.T) {
	client, err := localservice.ConnectRedis(t.Context())
	require.NoError(t, err)
	defer client.Close()
	limiter := NewLimiter(client, uuid.NewString())

	require.NoError(t, limiter.CountRequest(t.Context(), "key", Limit{Burst: 4, Rate: 8, Period: time.Second}))

	leasedCount := 0
	for limiter.leases.takeRequest("key") {
		leasedCount++
	}
	assert.Equal(t, 3, leasedCount)
}

func TestLeaseAppliesToItsKeyOnly(t *testing.T) {
	var leases leaseTable

	leases.addRequests("first", 9)

	assert.False(t, leases.takeRequest("second"))
}
