package localservice

import (
	"context"
	"errors"
	"fmt"

	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"
)

// asynqQueuesKey is the set in which asynq records every queue name.
const asynqQueuesKey = "asynq:queues"

// ConnectRedis returns a client of the developer's Redis, or a one-line error that names REDIS_URL.
func ConnectRedis(ctx context.Context) (*redis.Client, error) {
	options, err := redis.ParseURL(GetRedisURL())
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	client := redis.NewClient(options)
	if err := client.Ping(ctx).Err(); err != nil {
		client.Close()
		return nil, fmt.Errorf("cannot reach Redis; start it or set REDIS_URL in .env: %w", err)
	}
	return client, nil
}

func init() { logging.Disable() }

func deleteRedisKeys(ctx context.Context, pattern string) error {
	client, err := ConnectRedis(ctx)
	if err != nil {
		return err
	}
	defer client.Close()
	pipeline := client.Pipeline()
	keys := client.Scan(ctx, 0, pattern, 1000).Iterator()
	for key := range keys.Vals(ctx) {
		pipeline.Del(ctx, key)
	}
	queueNames := client.SScan(ctx, asynqQueuesKey, 0, pattern, 1000).Iterator()
	for queueName := range queueNames.Vals(ctx) {
		pipeline.SRem(ctx, asynqQueuesKey, queueName)
	}
	_, err = pipeline.Exec(ctx)
	return errors.Join(keys.Err(), queueNames.Err(), err)
}
