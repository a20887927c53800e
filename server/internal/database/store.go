// Package database holds the PostgreSQL pool, transactions, and the code that sqlc generates from queries/.
package database

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgconn/ctxwatch"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
)

//go:generate go tool -modfile=../../tools/go.mod sqlc generate -f ../../sqlc.yaml

const (
	defaultConnectTimeout = 10 * time.Second
	// minDefaultPoolSize leaves connections for requests while the workers of a job hold one each.
	minDefaultPoolSize = 10
	// cancellationDelay lets the query of a client that disconnects finish. Interrupting it closes its connection,
	// and the replacement must start a PostgreSQL process and plan every statement again.
	cancellationDelay = 100 * time.Millisecond
)

var defaultRuntimeParameters = map[string]string{
	// The usual value for an SSD. With PostgreSQL's 4, the queries of a one-day chart never
	// settle on a cached plan, and planning takes longer than running them.
	"random_page_cost": "1.1",
	// It frees the row locks of a replica that hangs or whose host is gone.
	"idle_in_transaction_session_timeout": "1min",
}

// Store runs queries on the pool and starts transactions.
type Store struct {
	*Queries
	Pool *pgxpool.Pool
}

// Open connects to the database at url.
func Open(ctx context.Context, url string) (*Store, error) {
	config, err := pgxpool.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	applyDefaults(config)
	config.AfterConnect = registerTypes
	config.ConnConfig.BuildContextWatcherHandler = func(connection *pgconn.PgConn) ctxwatch.Handler {
		return &pgconn.DeadlineContextWatcherHandler{Conn: connection.Conn(), DeadlineDelay: cancellationDelay}
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create PostgreSQL pool: %w", err)
	}
	return &Store{Queries: New(pool), Pool: pool}, nil
}

// applyDefaults sets the parameters that the URL leaves out.
func applyDefaults(config *pgxpool.Config) {
	if config.ConnConfig.ConnectTimeout == 0 {
		config.ConnConfig.ConnectTimeout = defaultConnectTimeout
	}
	if !strings.Contains(config.ConnString(), "pool_max_conns") {
		config.MaxConns = max(config.MaxConns, minDefaultPoolSize)
	}
	for name, value := range defaultRuntimeParameters {
		config.ConnConfig.RuntimeParams[name] = cmp.Or(config.ConnConfig.RuntimeParams[name], value)
	}
}

func registerTypes(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
	return nil
}

// RunTransaction commits if work returns nil, and rolls back otherwise.
// work must use only its argument: querying the Store deadlocks once such transactions fill the pool.
func (s *Store) RunTransaction(ctx context.Context, work func(*Queries) error) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error { return work(s.WithTx(tx)) })
}

// RunHomeTransaction is RunTransaction with the home's row locked, which serialises the home's writes.
func (s *Store) RunHomeTransaction(ctx context.Context, homeID uuid.UUID, work func(*Queries) error) error {
	return s.RunTransaction(ctx, func(queries *Queries) error {
		if _, err := queries.LockHome(ctx, homeID); err != nil {
			return fmt.Errorf("lock home %s: %w", homeID, err)
		}
		return work(queries)
	})
}
