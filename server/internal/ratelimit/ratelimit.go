// Package ratelimit counts requests in Redis, across replicas.
package ratelimit

import (
	"context"
	"fmt"
	"math"
	"net/http"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"voltine/server/internal/apperror"
)

// RetryAfterDetail is the key of ErrLimited's details that holds the wait in seconds.
const RetryAfterDetail = "retryAfterSeconds"

const (
	strictTimeout     = 2 * time.Second
	bestEffortTimeout = 100 * time.Millisecond
)

var (
	// ErrLimited reports that the limit is reached.
	ErrLimited = apperror.New(http.StatusTooManyRequests, "rate_limited", "rate limit exceeded")
	// ErrUnavailable reports that Redis did not answer.
	ErrUnavailable = apperror.New(http.StatusServiceUnavailable, "service_unavailable", "rate limiter unavailable")
)

// Limit admits Burst requests at once, and refills at Rate per Period.
type Limit = redis_rate.Limit

// Limiter applies limits to keys.
type Limiter struct {
	limiter   *redis_rate.Limiter
	keyPrefix string
}

// NewLimiter returns a limiter whose Redis keys contain namespace.
func NewLimiter(client *redis.Client, namespace string) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), keyPrefix: namespace + ":"}
}

// CountRequest returns ErrLimited above limit, and ErrUnavailable without Redis. It guards secrets and quotas.
func (l *Limiter) CountRequest(ctx context.Context, key string, limit Limit) error {
	result, err := l.queryRedis(ctx, key, limit, strictTimeout)
	if err != nil {
		return fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	return checkResult(result)
}

// CountRequestIfAvailable is CountRequest for requests that must also succeed without Redis.
func (l *Limiter) CountRequestIfAvailable(ctx context.Context, key string, limit Limit) error {
	if result, err := l.queryRedis(ctx, key, limit, bestEffortTimeout); err == nil {
		return checkResult(result)
	}
	return nil
}

func (l *Limiter) queryRedis(ctx context.Context, key string, limit Limit, timeout time.Duration) (*redis_rate.Result, error) {
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	return l.limiter.Allow(ctx, l.keyPrefix+key, limit)
}

func checkResult(result *redis_rate.Result) error {
	if result.Allowed > 0 {
		return nil
	}
	return ErrLimited.WithDetails(map[string]any{RetryAfterDetail: int(math.Ceil(result.RetryAfter.Seconds()))})
}
