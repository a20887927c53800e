package app

import (
	"voltine/server/internal/dashboard"
	"voltine/server/internal/httpapi"
)

func (a *App) wireDashboard() {
	a.handlers.DashboardHandler = httpapi.DashboardHandler{Dashboards: dashboard.NewService(a.Store, a.options.Clock, a.Readings)}
}
