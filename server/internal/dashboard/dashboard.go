// Package dashboard gathers the first screen from the other features.
package dashboard

import (
	"context"

	"github.com/jonboulle/clockwork"

	"voltine/server/api"
	"voltine/server/internal/database"
	"voltine/server/internal/forecast"
	"voltine/server/internal/home"
	"voltine/server/internal/reading"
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
	today := ref.DateOf(s.clock.Now())
	overview, err := s.readings.GetOverview(ctx, ref, forecast.GetInputRange(today))
	if err != nil {
		return api.Dashboard{}, err
	}
	return api.Dashboard{
		Today:            today,
		TimeZone:         ref.Location.String(),
		MonthToDate:      reading.ConvertTotals(reading.SumDays(overview.Days, today.Month().Range())),
		FirstReadingDate: overview.FirstDate,
		LatestDay:        overview.LatestDay,
		Alerts:           []api.Alert{},
		Devices:          []api.Device{},
		NextChanges:      []api.ScheduleChange{},
	}, nil
}
