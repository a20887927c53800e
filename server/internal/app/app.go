// Package app wires the features together. The entry points pass it the outside services.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/redis/go-redis/v9"

	"voltine/server/api"
	"voltine/server/internal/account"
	"voltine/server/internal/database"
	"voltine/server/internal/event"
	"voltine/server/internal/home"
	"voltine/server/internal/httpapi"
	"voltine/server/internal/job"
	"voltine/server/internal/ratelimit"
)

// Options holds the settings and outside services of one replica. A nil service turns its feature off.
type Options struct {
	DatabaseURL        string
	RedisURL           string
	JWTSecret          string
	PasswordHashCost   int
	RateLimitPerMinute int
	TrustedProxies     []string
	Clock              clockwork.Clock
	Logger             *slog.Logger
	// Middleware runs on every request, before authentication.
	Middleware []gin.HandlerFunc

	AccountOptions
	AlertOptions
	MeterOptions
	DeviceOptions
}

// App is one replica of the server.
type App struct {
	Handler  http.Handler
	Metrics  *prometheus.Registry
	Store    *database.Store
	Events   *event.Listener
	Jobs     *job.Runner
	Accounts *account.Service
	Homes    *home.Service

	AccountServices
	ReadingServices
	AlertServices
	MeterServices
	DeviceServices
	ScheduleServices
	AnalysisServices

	options      Options
	requestRedis *redis.Client
	redisOptions redis.Options
	limiter      *ratelimit.Limiter
	handlers     httpapi.Handlers
	features     api.Features
	// redisNamespace is in every Redis key, so that deployments on different databases can share one Redis.
	redisNamespace string
	// workers run on every replica until their context ends.
	workers []func(context.Context)
}

// New builds a replica on a migrated database. It starts nothing.
func New(ctx context.Context, options Options) (*App, error) {
	redisOptions, err := redis.ParseURL(options.RedisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	store, err := database.Open(ctx, options.DatabaseURL)
	if err != nil {
		return nil, err
	}
	a := &App{
		Metrics:      prometheus.NewRegistry(),
		Store:        store,
		Events:       event.NewListener(store, options.Logger),
		options:      options,
		requestRedis: newRequestRedisClient(*redisOptions),
		redisOptions: *redisOptions,
	}
	a.redisNamespace = "voltine:" + store.Pool.Config().ConnConfig.Database
	a.limiter = ratelimit.NewLimiter(a.requestRedis, a.redisNamespace)
	a.Jobs = job.NewRunner(a.requestRedis, a.redisNamespace, options.Logger, a.Metrics)
	a.workers = append(a.workers, a.Events.Run)

	a.wireFeatures()
	a.Handler, err = httpapi.NewRouter(&a.handlers, httpapi.RouterOptions{
		Accounts:           a.Accounts,
		Limiter:            a.limiter,
		RateLimitPerMinute: options.RateLimitPerMinute,
		TrustedProxies:     options.TrustedProxies,
		Logger:             options.Logger,
		Metrics:            a.Metrics,
		Middleware:         options.Middleware,
	})
	if err != nil {
		return nil, errors.Join(err, a.Close())
	}
	return a, nil
}

// wireFeatures builds the features in dependency order.
func (a *App) wireFeatures() {
	a.wireAccounts()
	a.wireReadings()
	a.wireAlerts()
	a.wireMeters()
	a.wireDevices()
	a.wireSchedules()
	a.wireAnalysis()
	a.wireDashboard()
	a.handlers.StatusHandler = httpapi.StatusHandler{Store: a.Store, Features: a.features}
}

// Close releases the connections, after the workers have stopped.
func (a *App) Close() error {
	a.Store.Pool.Close()
	return a.requestRedis.Close()
}

// newRequestRedisClient returns a client that obeys context deadlines, so that a hung Redis cannot stall requests.
func newRequestRedisClient(options redis.Options) *redis.Client {
	options.ContextTimeoutEnabled = true
	options.MaxRetries = -1
	options.DialerRetries = 1
	return redis.NewClient(&options)
}
