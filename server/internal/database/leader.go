package database

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"golang.org/x/sync/errgroup"
)

const (
	electionInterval = 500 * time.Millisecond
	// leaderIdleTimeout frees the lock of a leader that hangs or whose host is gone, which TCP takes hours to notice.
	// A working leader queries every pingInterval.
	leaderIdleTimeout = "10s"
)

// RunAsLeader calls lead whenever this replica holds the advisory lock named lockName, until ctx ends.
// lead's context ends when the lock is lost. Two leaders can overlap until the old one notices.
func (s *Store) RunAsLeader(ctx context.Context, logger *slog.Logger, lockName string, lead func(context.Context)) {
	s.KeepConnection(ctx, logger, func(connection *pgx.Conn) error {
		if _, err := connection.Exec(ctx, "SELECT set_config('idle_session_timeout', $1, false)", leaderIdleTimeout); err != nil {
			return fmt.Errorf("set idle_session_timeout: %w", err)
		}
		if err := waitForLock(ctx, New(connection), lockName); err != nil {
			return err
		}
		logger.Info("elected leader", "lock", lockName)
		group, leaderContext := errgroup.WithContext(ctx)
		group.Go(func() error { return ReceiveNotifications(ctx, connection, func(*pgconn.Notification) {}) })
		lead(leaderContext)
		return group.Wait()
	})
}

// waitForLock polls, because a blocked pg_advisory_lock holds a snapshot that delays vacuum.
func waitForLock(ctx context.Context, queries *Queries, lockName string) error {
	for {
		isLocked, err := queries.TryAdvisoryLock(ctx, lockName)
		if err != nil {
			return fmt.Errorf("take advisory lock %q: %w", lockName, err)
		}
		if isLocked {
			return nil
		}
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-time.After(electionInterval):
		}
	}
}
