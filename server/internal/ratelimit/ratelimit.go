// Package ratelimit counts requests in Redis, across replicas.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"errors"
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
	leases    leaseTable
}

// NewLimiter returns a limiter whose Redis keys contain namespace.
func NewLimiter(client *redis.Client, namespace string) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), keyPrefix: namespace + ":"}
}

// HashKey keeps personal data, such as an e-mail address or a meter number, out of Redis keys.
func HashKey(value string) string { return fmt.Sprintf("%x", sha256.Sum256([]byte(value))) }

// CountRequest returns ErrLimited above limit, and ErrUnavailable without Redis. It guards secrets and quotas.
func (l *Limiter) CountRequest(ctx context.Context, key string, limit Limit) error {
	return l.admitRequest(ctx, key, limit, strictTimeout)
}

// CountRequestIfAvailable is CountRequest for requests that must also succeed without Redis.
func (l *Limiter) CountRequestIfAvailable(ctx context.Context, key string, limit Limit) error {
	if err := l.admitRequest(ctx, key, limit, bestEffortTimeout); !errors.Is(err, ErrUnavailable) {
		return err
	}
	return nil
}

func (l *Limiter) admitRequest(ctx context.Context, key string, limit Limit, timeout time.Duration) error {
	if l.leases.takeRequest(key) {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	result, err := l.limiter.AllowAtMost(ctx, l.keyPrefix+key, limit, computeLeaseSize(limit))
	if err != nil {
		return fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	if result.Allowed > 1 {
		l.leases.addRequests(key, result.Allowed-1)
	}
	// A concurrent request can have leased the last of the limit.
	if result.Allowed > 0 || l.leases.takeRequest(key) {
		return nil
	}
	return ErrLimited.WithDetails(map[string]any{RetryAfterDetail: int(math.Ceil(result.RetryAfter.Seconds()))})
}
