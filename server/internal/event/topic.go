// Package event carries messages between replicas with PostgreSQL's NOTIFY.
package event

import (
	"context"
	"encoding/json"
	"fmt"

	"voltine/server/internal/database"
)

// Topic is the name of a NOTIFY channel whose messages have type T. A message's JSON must be under 8,000 bytes.
type Topic[T any] string

// Publish sends message to every replica when the transaction of queries commits.
func (t Topic[T]) Publish(ctx context.Context, queries *database.Queries, message T) error {
	payload, err := json.Marshal(message)
	if err != nil {
		return fmt.Errorf("encode message for topic %s: %w", t, err)
	}
	params := database.SendNotificationParams{Channel: string(t), Payload: string(payload)}
	if err := queries.SendNotification(ctx, params); err != nil {
		return fmt.Errorf("publish to topic %s: %w", t, err)
	}
	return nil
}

// Subscribe registers handle, before the listener runs. Handlers run serially and must not block.
func (t Topic[T]) Subscribe(listener *Listener, handle func(T)) {
	listener.handlers[string(t)] = append(listener.handlers[string(t)], func(payload string) {
		var message T
		if err := json.Unmarshal([]byte(payload), &message); err != nil {
			listener.logger.Error("decode event", "topic", string(t), "error", err)
			return
		}
		handle(message)
	})
}
