package httpapi

import (
	"context"
	"time"

	"voltine/server/api"
	"voltine/server/internal/database"
)

const readinessTimeout = 2 * time.Second

// StatusHandler serves the health routes and the list of configured features.
type StatusHandler struct {
	Store    *database.Store
	Features api.Features
}

// GetFeatures serves GET /features.
func (h StatusHandler) GetFeatures(context.Context, api.GetFeaturesRequestObject) (api.GetFeaturesResponseObject, error) {
	return api.GetFeatures200JSONResponse(h.Features), nil
}

// CheckHealth serves GET /healthz.
func (h StatusHandler) CheckHealth(context.Context, api.CheckHealthRequestObject) (api.CheckHealthResponseObject, error) {
	return api.CheckHealth200JSONResponse{Status: "ok"}, nil
}

// CheckReadiness serves GET /readyz. It ignores Redis and the broker, because charts work without them.
func (h StatusHandler) CheckReadiness(
	ctx context.Context, _ api.CheckReadinessRequestObject,
) (api.CheckReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	return api.CheckReadiness200JSONResponse{Status: "ok"}, h.Store.Pool.Ping(ctx)
}
