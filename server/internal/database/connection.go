package database

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	reconnectDelay = 500 * time.Millisecond
	pingInterval   = time.Second
	pingTimeout    = 3 * time.Second
)

// KeepConnection calls use with a connection outside the pool, and again with a new one whenever it returns,
// until ctx ends. LISTEN and advisory locks need this: the pool recycles its connections.
func (s *Store) KeepConnection(ctx context.Context, logger *slog.Logger, use func(*pgx.Conn) error) {
	for ctx.Err() == nil {
		if err := s.useConnection(ctx, use); err != nil && ctx.Err() == nil {
			logger.Warn("dedicated PostgreSQL connection lost", "error", err)
		}
		select {
		case <-ctx.Done():
		case <-time.After(reconnectDelay):
		}
	}
}

func (s *Store) useConnection(ctx context.Context, use func(*pgx.Conn) error) error {
	connection, err := pgx.ConnectConfig(ctx, s.Pool.Config().ConnConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	return use(connection)
}

// ReceiveNotifications passes each notification to handle, until the connection fails or hangs, or ctx ends.
func ReceiveNotifications(ctx context.Context, connection *pgx.Conn, handle func(*pgconn.Notification)) error {
	for ctx.Err() == nil {
		waitContext, cancel := context.WithTimeout(ctx, pingInterval)
		notification, err := connection.WaitForNotification(waitContext)
		cancel()
		if notification != nil {
			handle(notification)
		}
		if pgconn.Timeout(err) {
			err = pingConnection(ctx, connection)
		}
		if err != nil {
			return fmt.Errorf("wait for notification: %w", err)
		}
	}
	return ctx.Err()
}

func pingConnection(ctx context.Context, connection *pgx.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, pingTimeout)
	defer cancel()
	return connection.Ping(ctx)
}
