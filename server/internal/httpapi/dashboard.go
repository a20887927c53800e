package httpapi

import (
	"context"

	"voltine/server/api"
	"voltine/server/internal/dashboard"
)

// DashboardHandler serves the first screen.
type DashboardHandler struct {
	Dashboards *dashboard.Service
}

// GetDashboard serves GET /dashboard.
func (h DashboardHandler) GetDashboard(
	ctx context.Context, _ api.GetDashboardRequestObject,
) (api.GetDashboardResponseObject, error) {
	screen, err := h.Dashboards.GetDashboard(ctx, getHome(ctx))
	return api.GetDashboard200JSONResponse(screen), err
}
