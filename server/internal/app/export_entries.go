package app

import (
	"context"
	"math"
	"slices"
	"time"

	"voltine/server/internal/budget"
	"voltine/server/internal/device"
	"voltine/server/internal/export"
	"voltine/server/internal/suggestion"
)

// listExportEntries names the files of a home's export. They reach the services only when an export runs.
// The JSON files hold the API's own models, which have no secret.
func (a *App) listExportEntries() []export.Entry {
	return slices.Concat(a.listHomeEntries(), a.listReadingEntries(), a.listBudgetEntries(), a.listDeviceEntries())
}

func (a *App) listHomeEntries() []export.Entry {
	return []export.Entry{
		export.NewJSONEntry("home.json", func(ctx context.Context, owner export.Owner) (any, error) {
			return a.Homes.GetHome(ctx, owner.Home.ID)
		}),
		export.NewJSONEntry("tariffs.json", func(ctx context.Context, owner export.Owner) (any, error) {
			return a.Tariffs.ListVersions(ctx, owner.Home.ID)
		}),
		export.NewJSONEntry("comparison_tariff.json", func(ctx context.Context, owner export.Owner) (any, error) {
			return a.Tariffs.GetComparison(ctx, owner.Home.ID)
		}),
		export.NewJSONEntry("meter_link.json", func(ctx context.Context, owner export.Owner) (any, error) {
			return a.Meters.GetLink(ctx, owner.Home)
		}),
		export.NewJSONEntry("meter_numbers.json", func(ctx context.Context, owner export.Owner) (any, error) {
			return a.Store.ListHomeMeterRefs(ctx, owner.Home.ID)
		}),
	}
}

func (a *App) listReadingEntries() []export.Entry {
	return []export.Entry{
		export.NewCSVEntry("readings.csv", func(ctx context.Context, owner export.Owner) ([][]string, error) {
			batches, err := a.Readings.ListBatches(ctx, a.Store.Queries, owner.Home.ID)
			return export.FormatReadings(batches, owner.Home.Location), err
		}),
		export.NewCSVEntry("daily_totals.csv", func(ctx context.Context, owner export.Owner) ([][]string, error) {
			dates, err := a.Readings.GetDateRange(ctx, a.Store.Queries, owner.Home.ID)
			if err != nil {
				return nil, err
			}
			days, err := a.Readings.ListDays(ctx, a.Store.Queries, owner.Home, dates)
			return export.FormatDays(days), err
		}),
	}
}

func (a *App) listBudgetEntries() []export.Entry {
	return []export.Entry{
		export.NewJSONEntry("budget_settings.json", func(ctx context.Context, owner export.Owner) (any, error) {
			return a.Budgets.GetSettings(ctx, owner.Home)
		}),
		export.NewCSVEntry("budgets.csv", func(ctx context.Context, owner export.Owner) ([][]string, error) {
			history, err := budget.LoadHistory(ctx, a.Store.Queries, owner.Home.ID)
			return export.FormatBudgets(history), err
		}),
		export.NewJSONEntry("alerts.json", func(ctx context.Context, owner export.Owner) (any, error) {
			return a.Budgets.ListAlerts(ctx, owner.Home, math.MaxInt64)
		}),
		export.NewJSONEntry("assessments.json", func(ctx context.Context, owner export.Owner) (any, error) {
			return a.Assessments.ListAssessments(ctx, owner.Home, owner.Locale)
		}),
	}
}

func (a *App) listDeviceEntries() []export.Entry {
	return []export.Entry{
		export.NewJSONEntry("gateway_connections.json", func(ctx context.Context, owner export.Owner) (any, error) {
			return a.Devices.ListConnections(ctx, owner.Home.ID)
		}),
		export.NewJSONEntry("announced_devices.json", func(ctx context.Context, owner export.Owner) (any, error) {
			return device.ListAnnounced(ctx, a.Store.Queries, owner.Home.ID)
		}),
		export.NewJSONEntry("devices.json", func(ctx context.Context, owner export.Owner) (any, error) {
			devices, err := device.List(ctx, a.Store.Queries, owner.Home.ID)
			return device.ConvertDevices(devices), err
		}),
		export.NewCSVEntry("device_readings.csv", func(ctx context.Context, owner export.Owner) ([][]string, error) {
			devices, err := device.List(ctx, a.Store.Queries, owner.Home.ID)
			if err != nil {
				return nil, err
			}
			readings, err := device.ListReadings(ctx, a.Store.Queries, owner.Home.ID, time.Time{}, a.options.Clock.Now())
			return export.FormatDeviceReadings(devices, readings, owner.Home.Location), err
		}),
		export.NewJSONEntry("live_reader.json", func(ctx context.Context, owner export.Owner) (any, error) {
			return a.Devices.GetLiveReader(ctx, owner.Home.ID)
		}),
		export.NewJSONEntry("schedules.json", func(ctx context.Context, owner export.Owner) (any, error) {
			schedules, err := a.Schedules.ListSchedules(ctx, owner.Home, nil)
			return schedules.Items, err
		}),
		export.NewJSONEntry("suggestions.json", func(ctx context.Context, owner export.Owner) (any, error) {
			return suggestion.List(ctx, a.Store.Queries, owner.Home.ID, owner.Locale)
		}),
	}
}
