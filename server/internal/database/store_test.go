package database_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/apitest"
)

func TestQueryCancelledWhileItsRowsArriveKeepsItsConnection(t *testing.T) {
	connection, err := apitest.NewServer(t).Store.Pool.Acquire(t.Context())
	require.NoError(t, err)
	defer connection.Release()
	ctx, cancel := context.WithCancel(t.Context())
	// The rows exceed pgx's read buffer, so some are still on the socket when Query returns.
	rows, err := connection.Query(ctx, "SELECT repeat('x', 8000) FROM generate_series(1, 4)")
	require.NoError(t, err)

	cancel()
	time.Sleep(5 * time.Millisecond) // pgx handles the cancellation in another goroutine.
	rows.Close()

	assert.False(t, connection.Conn().IsClosed())
}

func TestSlowQueryEndsAfterItsContext(t *testing.T) {
	pool := apitest.NewServer(t).Store.Pool
	ctx, cancel := context.WithTimeout(t.Context(), 100*time.Millisecond)
	defer cancel()

	_, err := pool.Exec(ctx, "SELECT pg_sleep(30)")

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}
