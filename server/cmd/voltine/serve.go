package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9/logging"
	"golang.org/x/sync/errgroup"

	"voltine/server/internal/account"
	"voltine/server/internal/app"
	"voltine/server/internal/config"
	"voltine/server/internal/database"
)

func runServer(ctx context.Context) (err error) {
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	// go-redis's own log is unstructured, and repeats errors that its callers report.
	logging.Disable()
	options, err := buildOptions(ctx, settings)
	if err != nil {
		return err
	}
	if err := database.Migrate(settings.DatabaseURL); err != nil {
		return err
	}
	application, err := app.New(ctx, options)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, application.Close()) }()

	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	options.Logger.Info("listening", "address", listener.Addr().String(), "publicUrl", settings.PublicURL)
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return application.Serve(ctx, listener) })
	if settings.MetricsAddress != "" {
		group.Go(func() error { return serveMetrics(ctx, settings.MetricsAddress, application.Metrics) })
	}
	return group.Wait()
}

func buildOptions(ctx context.Context, settings config.Config) (app.Options, error) {
	options := app.Options{
		DatabaseURL:        settings.DatabaseURL,
		RedisURL:           settings.RedisURL,
		JWTSecret:          settings.JWTSecret,
		PasswordHashCost:   account.PasswordHashCost,
		RateLimitPerMinute: settings.RateLimitPerMinute,
		TrustedProxies:     settings.TrustedProxies,
		Clock:              clockwork.NewRealClock(),
		Logger:             slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel})),
	}
	err := errors.Join(
		configureEnedis(settings, &options),
		configureBroker(settings, &options),
		configureMessaging(settings, &options),
		configureStorage(ctx, settings, &options),
	)
	return options, err
}
