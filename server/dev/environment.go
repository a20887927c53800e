package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"golang.org/x/crypto/bcrypt"

	"voltine/server/dev/localservice"
	"voltine/server/internal/app"
)

// environment is the server with its fakes and simulators.
type environment struct {
	// options is completed by the setUp methods, before app is built.
	options app.Options
	app     *app.App
	// apiURL reaches the API from this machine.
	apiURL  string
	clock   *adjustableClock
	control *http.ServeMux
	// simulators run until their context ends.
	simulators []func(context.Context) error
}

func newEnvironment(ctx context.Context, databaseURL string, apiPort int) (*environment, error) {
	clock := newAdjustableClock()
	if *startTime != "" {
		now, err := time.Parse(time.RFC3339, *startTime)
		if err != nil {
			return nil, fmt.Errorf("parse -start-time: %w", err)
		}
		clock.setTime(now)
	}
	e := &environment{
		apiURL:  fmt.Sprintf("http://127.0.0.1:%d", apiPort),
		clock:   clock,
		control: http.NewServeMux(),
		options: app.Options{
			DatabaseURL:        databaseURL,
			RedisURL:           localservice.GetRedisURL(),
			JWTSecret:          "dev-only-secret-never-used-in-production",
			PasswordHashCost:   bcrypt.MinCost,
			RateLimitPerMinute: 60_000,
			Clock:              clock,
			Logger:             slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
			Middleware:         []gin.HandlerFunc{allowBrowserPreview()},
		},
	}
	e.setUpControl()
	e.setUpForcedStatuses()
	e.setUpReadings()
	e.setUpSchedules()
	e.setUpAnalysis()
	e.setUpEnedis()
	err := errors.Join(e.setUpMessaging(), e.setUpDevices())
	if err != nil {
		return nil, err
	}
	e.app, err = app.New(ctx, e.options)
	return e, err
}

// allowBrowserPreview answers CORS requests, which only a browser sends.
func allowBrowserPreview() gin.HandlerFunc {
	config := cors.DefaultConfig()
	config.AllowAllOrigins = true
	config.AddAllowHeaders("Authorization")
	return cors.New(config)
}
