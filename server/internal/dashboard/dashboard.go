// Package dashboard gathers the first screen from the other features.
package dashboard

import (
	"context"
	"fmt"

	"github.com/jonboulle/clockwork"

	"voltine/server/api"
	"voltine/server/internal/budget"
	"voltine/server/internal/database"
	"voltine/server/internal/device"
	"voltine/server/internal/forecast"
	"voltine/server/internal/home"
	"voltine/server/internal/reading"
	"voltine/server/internal/schedule"
	"voltine/server/internal/suggestion"
)

// Service builds the Dashboard.
type Service struct {
	store    *database.Store
	clock    clockwork.Clock
	readings *reading.Service
}

// NewService returns a service that reads from store.
func NewService(store *database.Store, clock clockwork.Clock, readings *reading.Service) *Service {
	return &Service{store: store, clock: clock, readings: readings}
}

// GetDashboard returns the whole first screen.
func (s *Service) GetDashboard(ctx context.Context, ref home.Ref) (api.Dashboard, error) {
	now := s.clock.Now()
	today := ref.DateOf(now)
	dates := forecast.GetInputRange(today)
	rows, err := s.store.LoadDashboardRows(ctx, ref.ID, today, dates, forecast.GetFitRange(today.Month()))
	if err != nil {
		return api.Dashboard{}, fmt.Errorf("load dashboard rows of home %s: %w", ref.ID, err)
	}
	overview, err := s.readings.BuildOverview(ctx, ref, dates, rows.Readings)
	if err != nil {
		return api.Dashboard{}, err
	}
	devices, err := device.DecodeDevices(rows.Devices)
	if err != nil {
		return api.Dashboard{}, err
	}

	summary := budget.BuildSummary(rows.Budget, rows.UnexpiredAlerts, today, overview.History, overview.Days)
	return api.Dashboard{
		Today:            today,
		TimeZone:         ref.Location.String(),
		MonthToDate:      reading.ConvertTotals(reading.SumDays(overview.Days, today.Month().Range())),
		FirstReadingDate: rows.FirstReadingDate,
		LatestDay:        overview.LatestDay,
		Budget:           summary.Progress,
		Forecast:         summary.Forecast,
		Alerts:           summary.ActiveAlerts,
		UnreadAlertCount: summary.UnreadAlertCount,
		MeterLinkStatus:  (*api.MeterLinkStatus)(rows.MeterLinkStatus),
		Devices:          device.ConvertDevices(devices),
		NextChanges:      schedule.ComputeNextChanges(schedule.ConvertRows(rows.Schedules...), now, ref.Location),
		Suggestions:      suggestion.ConvertSummary(rows.Suggestions),
	}, nil
}
