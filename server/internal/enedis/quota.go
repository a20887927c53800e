package enedis

import (
	"context"
	"fmt"
	"net/http"
	"strconv"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"
)

const (
	redisTimeout      = 2 * time.Second
	defaultSuspension = time.Minute
	maxSuspension     = time.Hour
)

// Limits are the two token buckets of the call quota.
type Limits struct {
	PerSecond redis_rate.Limit
	PerHour   redis_rate.Limit
}

// StandardLimits respect 5 calls a second and 1,000 an hour: a bucket admits Burst + Rate calls in one period.
var StandardLimits = Limits{
	PerSecond: redis_rate.Limit{Burst: 1, Rate: 4, Period: time.Second},
	PerHour:   redis_rate.Limit{Burst: 200, Rate: 800, Period: time.Hour},
}

// quota counts the calls of all replicas in Redis. Without Redis it allows none.
type quota struct {
	redis     *redis.Client
	limiter   *redis_rate.Limiter
	keyPrefix string
	limits    Limits
}

func newQuota(redisClient *redis.Client, namespace string, limits Limits) *quota {
	return &quota{redis: redisClient, limiter: redis_rate.NewLimiter(redisClient), keyPrefix: namespace + ":enedis:", limits: limits}
}

// acquireCall waits for the per-second limit. It returns ErrQuotaExceeded rather than wait for the hourly one.
func (q *quota) acquireCall(ctx context.Context) error {
	hourly, err := q.takeTokens(ctx, "hour", q.limits.PerHour, 1)
	if err != nil {
		return err
	}
	if hourly.Allowed == 0 {
		return ErrQuotaExceeded
	}
	for {
		result, err := q.takeTokens(ctx, "second", q.limits.PerSecond, 1)
		if err != nil || result.Allowed > 0 {
			return err
		}
		select {
		case <-time.After(result.RetryAfter):
		case <-ctx.Done():
			return fmt.Errorf("wait for the per-second quota: %w", ctx.Err())
		}
	}
}

func (q *quota) countRemainingCalls(ctx context.Context) (int, error) {
	result, err := q.takeTokens(ctx, "hour", q.limits.PerHour, 0)
	if err != nil {
		return 0, err
	}
	return result.Remaining, nil
}

// takeTokens returns ErrQuotaExceeded while calls are suspended.
func (q *quota) takeTokens(
	ctx context.Context, bucket string, limit redis_rate.Limit, tokenCount int,
) (*redis_rate.Result, error) {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	suspensionCount, err := q.redis.Exists(ctx, q.keyPrefix+"suspended").Result()
	if err != nil {
		return nil, fmt.Errorf("read quota suspension: %w", err)
	}
	if suspensionCount > 0 {
		return nil, ErrQuotaExceeded
	}
	result, err := q.limiter.AllowN(ctx, q.keyPrefix+bucket, limit, tokenCount)
	if err != nil {
		return nil, fmt.Errorf("take %d from the per-%s quota: %w", tokenCount, bucket, err)
	}
	return result, nil
}

// suspendCalls stops the calls of every replica for duration.
func (q *quota) suspendCalls(ctx context.Context, duration time.Duration) error {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	if err := q.redis.Set(ctx, q.keyPrefix+"suspended", true, duration).Err(); err != nil {
		return fmt.Errorf("suspend calls for %s: %w", duration, err)
	}
	return nil
}

// parseRetryAfter returns the delay of a Retry-After header in seconds or as a date, from 1 second to maxSuspension.
func parseRetryAfter(header http.Header) time.Duration {
	delay := defaultSuspension
	if seconds, err := strconv.Atoi(header.Get("Retry-After")); err == nil {
		delay = time.Duration(seconds) * time.Second
	} else if instant, err := http.ParseTime(header.Get("Retry-After")); err == nil {
		delay = time.Until(instant)
	}
	return min(max(delay, time.Second), maxSuspension)
}
