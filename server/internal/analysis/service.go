// Package analysis explains a month: its bill, the other tariff, similar homes and the home's habits.
package analysis

import (
	"context"

	"github.com/jonboulle/clockwork"

	"voltine/server/api"
	"voltine/server/internal/apperror"
	"voltine/server/internal/budget"
	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/home"
	"voltine/server/internal/peer"
	"voltine/server/internal/reading"
)

// Service analyses months.
type Service struct {
	store    *database.Store
	readings *reading.Service
	clock    clockwork.Clock
}

// NewService returns a service that reads from store and readings.
func NewService(store *database.Store, readings *reading.Service, clock clockwork.Clock) *Service {
	return &Service{store: store, readings: readings, clock: clock}
}

// AnalyzeMonth analyses requestedMonth, or if it is nil the month of the latest reading.
func (s *Service) AnalyzeMonth(ctx context.Context, ref home.Ref, requestedMonth *calendar.Month) (api.Analysis, error) {
	readingDates, err := s.readings.GetDateRange(ctx, s.store.Queries, ref.ID)
	if err != nil {
		return api.Analysis{}, err
	}
	today := ref.DateOf(s.clock.Now())
	firstMonth, month := today.Month(), today.Month()
	if readingDates.DayCount() > 0 {
		firstMonth, month = min(readingDates.From, today).Month(), min(readingDates.To-1, today).Month()
	}
	if requestedMonth != nil {
		month = *requestedMonth
	}
	if month > today.Month() || month.FirstDate() < 0 {
		return api.Analysis{}, apperror.NewInvalidField("month", "out_of_range")
	}

	analysis, err := s.buildAnalysis(ctx, ref, month, today)
	for selectableMonth := today.Month(); selectableMonth >= firstMonth; selectableMonth-- {
		analysis.Months = append(analysis.Months, selectableMonth.String())
	}
	return analysis, err
}

func (s *Service) buildAnalysis(
	ctx context.Context, ref home.Ref, month calendar.Month, today calendar.Date,
) (api.Analysis, error) {
	queries := s.store.Queries
	data, err := LoadHomeData(ctx, queries, s.readings, ref, GetTrailingYear(month))
	if err != nil {
		return api.Analysis{}, err
	}
	summary := SummarizeMonth(data.Days, month)
	detail, err := LoadMonthDetail(ctx, queries, s.readings, data, summary)
	if err != nil {
		return api.Analysis{}, err
	}
	monthlyBudget, err := budget.LoadMonthlyBudget(ctx, queries, ref.ID, month)
	if err != nil {
		return api.Analysis{}, err
	}
	peerMonth := min(month, today.Month()-1)
	distributions, err := peer.LoadDistributions(ctx, queries, data.Profile, peerMonth)
	if err != nil {
		return api.Analysis{}, err
	}

	latestTariff := data.Tariffs.VersionOn(min(month.Range().To-1, today)).Tariff
	analysis := api.Analysis{
		Month:  month.String(),
		Totals: reading.ConvertTotals(summary.Totals),
		Budget: budget.NewProgress(monthlyBudget, summary.Bill().Total),
		Peers:  ComparePeers(SummarizeMonth(data.Days, peerMonth), distributions[peerMonth]),
		Habits: describeHabits(detail, month, latestTariff),
	}
	if data.Simulation != nil {
		analysis.TariffComparison = describeSimulation(*data.Simulation, month, latestTariff)
	}
	if detail.Equipment.HasSolar {
		analysis.Solar = describeSolar(summary, data)
	}
	return analysis, nil
}
