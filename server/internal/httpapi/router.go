// Package httpapi serves the contract. Handlers decode, call one feature function and encode.
package httpapi

import (
	"fmt"
	"log/slog"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"

	"voltine/server/api"
	"voltine/server/internal/account"
	"voltine/server/internal/apperror"
	"voltine/server/internal/ratelimit"
)

const (
	eventsPath  = "/events"
	importsPath = "/imports"
)

// Handlers implements every operation of the contract.
type Handlers struct {
	AccountHandler
	PasswordHandler
	PersonalDataHandler
	HomeHandler
	TariffHandler
	ReadingHandler
	DashboardHandler
	ImportHandler
	MeterLinkHandler
	BudgetHandler
	NotificationHandler
	AnalysisHandler
	AssessmentHandler
	GatewayHandler
	DeviceHandler
	LiveReaderHandler
	ScheduleHandler
	SuggestionHandler
	StatusHandler
}

// RouterOptions holds what the middleware needs.
type RouterOptions struct {
	Accounts           *account.Service
	Limiter            *ratelimit.Limiter
	RateLimitPerMinute int
	// TrustedProxies lists the addresses or CIDR ranges whose X-Forwarded-For header is believed.
	TrustedProxies []string
	Logger         *slog.Logger
	Metrics        prometheus.Registerer
	// Middleware runs before authentication.
	Middleware []gin.HandlerFunc
}

func init() { gin.SetMode(gin.ReleaseMode) }

// NewRouter returns the HTTP handler of the API.
func NewRouter(handlers *Handlers, options RouterOptions) (*gin.Engine, error) {
	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	validate, err := newValidator()
	if err != nil {
		return nil, err
	}

	router.Use(observeRequests(options.Logger, options.Metrics), gin.CustomRecoveryWithWriter(nil, respondToPanic))
	router.Use(options.Middleware...)
	router.Use(boundRequest, authorizeRequests(options))
	router.NoRoute(func(c *gin.Context) { respondWithError(c, apperror.NewNotFound("route")) })

	strictHandler := api.NewStrictHandlerWithOptions(handlers,
		[]api.StrictMiddlewareFunc{copyContext, validateRequests(validate)},
		api.StrictGinServerOptions{
			RequestErrorHandlerFunc:  respondToMalformedRequest,
			HandlerErrorFunc:         respondWithError,
			ResponseErrorHandlerFunc: respondWithError,
		})
	api.RegisterHandlersWithOptions(router, strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { respondToMalformedRequest(c, err) },
	})
	router.GET(eventsPath, handlers.StreamEvents)
	return router, nil
}

// copyContext lets a handler's context outlive it, as it does in connection pools: Gin reuses the original.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}
