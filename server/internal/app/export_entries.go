package app

import (
	"context"
	"math"

	"voltine/server/internal/export"
	"voltine/server/internal/home"
)

// listExportEntries names the files of a home's export. They reach the services only when an export runs.
func (a *App) listExportEntries() []export.Entry {
	return []export.Entry{
		export.NewJSONEntry("home.json", func(ctx context.Context, homeRef home.Ref) (any, error) {
			return a.Homes.GetHome(ctx, homeRef.ID)
		}),
		export.NewJSONEntry("alerts.json", func(ctx context.Context, homeRef home.Ref) (any, error) {
			return a.Budgets.ListAlerts(ctx, homeRef, math.MaxInt64)
		}),
	}
}
