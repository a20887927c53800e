// Package apitest runs the whole server for a test, on its own database, and checks replies against the contract.
package apitest

import (
	"context"
	"log/slog"
	"net/http/httptest"
	"net/url"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"voltine/server/dev/localservice"
	"voltine/server/internal/app"
	"voltine/server/internal/calendar"
)

const (
	// WaitTimeout bounds a wait for something that should happen. It is long for the sake of slow machines.
	WaitTimeout = 30 * time.Second
	// PollInterval is the delay between two checks of a condition.
	PollInterval = 5 * time.Millisecond
	// PoolSize keeps the packages that run in parallel under PostgreSQL's default of 100 connections.
	PoolSize = 4
)

// StartTime is the initial time of a server's clock, a Sunday evening.
var StartTime = time.Date(2027, time.January, 17, 18, 41, 0, 0, calendar.Paris)

// Option changes a server's options, for example to hand in a fake service.
type Option func(*app.Options)

// Server is one running replica. Its jobs run only through RunJob or after StartJobs.
type Server struct {
	*app.App
	URL   string
	Clock *clockwork.FakeClock
	// Stop stops the replica before the test ends.
	Stop func()

	t          testing.TB
	options    app.Options
	ctx        context.Context
	goroutines sync.WaitGroup
}

// CreateDatabase returns the URL of a migrated database that is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	databaseURL, err := localservice.CreateTemporaryDatabase(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, localservice.DropDatabase(context.Background(), databaseURL)) })
	return databaseURL
}

// SetPoolSize returns databaseURL with pool_max_conns set to poolSize.
func SetPoolSize(t testing.TB, databaseURL string, poolSize int) string {
	t.Helper()
	parsed, err := url.Parse(databaseURL)
	require.NoError(t, err)
	query := parsed.Query()
	query.Set("pool_max_conns", strconv.Itoa(poolSize))
	parsed.RawQuery = query.Encode()
	return parsed.String()
}

// NewServer starts a server on a new database, without optional services.
func NewServer(t testing.TB, changes ...Option) *Server {
	t.Helper()
	clock := clockwork.NewFakeClockAt(StartTime)
	databaseURL := CreateDatabase(t)
	if _, isBenchmark := t.(*testing.B); !isBenchmark {
		databaseURL = SetPoolSize(t, databaseURL, PoolSize)
	}
	return startServer(t, clock, changes, app.Options{
		DatabaseURL:        databaseURL,
		RedisURL:           localservice.GetRedisURL(),
		JWTSecret:          "test-only-secret-of-at-least-32-bytes",
		PasswordHashCost:   bcrypt.MinCost,
		RateLimitPerMinute: 10_000_000,
		Clock:              clock,
		Logger:             slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
	})
}

// StartReplica starts another server with the same database, Redis, clock and options.
func (s *Server) StartReplica(changes ...Option) *Server {
	s.t.Helper()
	return startServer(s.t, s.Clock, changes, s.options)
}

func startServer(t testing.TB, clock *clockwork.FakeClock, changes []Option, options app.Options) *Server {
	t.Helper()
	for _, applyChange := range changes {
		applyChange(&options)
	}
	application, err := app.New(t.Context(), options)
	require.NoError(t, err)
	httpServer := httptest.NewServer(application.Handler)
	ctx, cancel := context.WithCancel(context.Background())

	server := &Server{App: application, URL: httpServer.URL, Clock: clock, t: t, options: options, ctx: ctx}
	server.Stop = sync.OnceFunc(func() {
		httpServer.Close()
		cancel()
		server.goroutines.Wait()
		assert.NoError(t, application.Close())
	})
	t.Cleanup(server.Stop)
	server.goroutines.Go(func() { application.RunWorkers(ctx) })
	WaitUntil(t, application.Events.IsConnected)
	return server
}

// StartJobs starts the cron ticks and the queue workers, as in production.
func (s *Server) StartJobs() {
	s.goroutines.Go(func() { assert.NoError(s.t, s.RunJobs(s.ctx)) })
}

// RunJob runs the due tasks of a job and requires that they succeed.
func (s *Server) RunJob(name string) {
	s.t.Helper()
	require.NoError(s.t, s.Jobs.RunDue(s.t.Context(), name))
}

// SetTime moves the clock, forwards or backwards.
func (s *Server) SetTime(now time.Time) { s.Clock.Advance(s.Clock.Until(now)) }

// WaitUntil fails the test unless condition becomes true within WaitTimeout.
func WaitUntil(t testing.TB, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(WaitTimeout); !condition(); time.Sleep(PollInterval) {
		require.True(t, time.Now().Before(deadline), "condition is still false after %s", WaitTimeout)
	}
}
