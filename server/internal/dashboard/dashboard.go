// Package dashboard gathers the first screen from the other features.
package dashboard

import (
	"context"

	"github.com/jonboulle/clockwork"

	"voltine/server/api"
	"voltine/server/internal/budget"
	"voltine/server/internal/database"
	"voltine/server/internal/device"
	"voltine/server/internal/forecast"
	"voltine/server/internal/home"
	"voltine/server/internal/meter"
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
	screen := api.Dashboard{Today: ref.DateOf(s.clock.Now()), TimeZone: ref.Location.String()}
	if err := s.addConsumption(ctx, ref, &screen); err != nil {
		return api.Dashboard{}, err
	}
	if err := s.addDevices(ctx, ref, &screen); err != nil {
		return api.Dashboard{}, err
	}
	return screen, nil
}

func (s *Service) addConsumption(ctx context.Context, ref home.Ref, screen *api.Dashboard) error {
	overview, err := s.readings.GetOverview(ctx, ref, forecast.GetInputRange(screen.Today))
	if err != nil {
		return err
	}
	screen.MonthToDate = reading.ConvertTotals(reading.SumDays(overview.Days, screen.Today.Month().Range()))
	screen.FirstReadingDate, screen.LatestDay = overview.FirstDate, overview.LatestDay

	summary, err := budget.LoadSummary(ctx, s.store.Queries, ref.ID, screen.Today, overview.History, overview.Days)
	if err != nil {
		return err
	}
	screen.Budget, screen.Forecast = summary.Progress, summary.Forecast
	screen.Alerts, screen.UnreadAlertCount = summary.ActiveAlerts, summary.UnreadAlertCount

	screen.MeterLinkStatus, err = meter.GetLinkStatus(ctx, s.store.Queries, ref.ID)
	return err
}

func (s *Service) addDevices(ctx context.Context, ref home.Ref, screen *api.Dashboard) error {
	devices, err := device.List(ctx, s.store.Queries, ref.ID)
	screen.Devices, screen.NextChanges = device.ConvertDevices(devices), []api.ScheduleChange{}
	if err != nil || len(devices) == 0 {
		return err
	}
	if screen.NextChanges, err = schedule.ListNextChanges(ctx, s.store.Queries, ref, s.clock.Now()); err != nil {
		return err
	}
	screen.Suggestions, err = suggestion.GetSummary(ctx, s.store.Queries, ref.ID)
	return err
}
