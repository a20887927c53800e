// Package analysis explains a month: its bill, the other tariff, similar homes and the home's habits.
package analysis

import (
	"context"
	"errors"

	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/errgroup"

	"voltine/server/api"
	"voltine/server/internal/apperror"
	"voltine/server/internal/budget"
	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/home"
	"voltine/server/internal/money"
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

	// Repricing a year of intervals takes as long as all the other reads together.
	var group errgroup.Group
	var comparison ComparisonData
	group.Go(func() (err error) {
		comparison, err = LoadComparisonData(ctx, s.store.Queries, s.readings, ref, GetTrailingYear(month))
		return err
	})
	figures, err := s.loadFigures(ctx, ref, month, min(month, today.Month()-1))
	if err := errors.Join(err, group.Wait()); err != nil {
		return api.Analysis{}, err
	}

	analysis := figures.buildAnalysis(NewSimulation(figures.data, comparison), today)
	for selectableMonth := today.Month(); selectableMonth >= firstMonth; selectableMonth-- {
		analysis.Months = append(analysis.Months, selectableMonth.String())
	}
	return analysis, nil
}

// monthFigures is everything that an analysis reads, except the comparison tariff.
type monthFigures struct {
	data    HomeData
	summary MonthSummary
	detail  MonthDetail
	budget  *money.Amount
	peers   api.PeerComparison
}

func (s *Service) loadFigures(ctx context.Context, ref home.Ref, month, peerMonth calendar.Month) (f monthFigures, err error) {
	queries := s.store.Queries
	if f.data, err = LoadHomeData(ctx, queries, s.readings, ref, GetTrailingYear(month)); err != nil {
		return f, err
	}
	f.summary = SummarizeMonth(f.data.Days, month)
	if f.detail, err = LoadMonthDetail(ctx, queries, s.readings, f.data, f.summary); err != nil {
		return f, err
	}
	if f.budget, err = budget.LoadMonthlyBudget(ctx, queries, ref.ID, month); err != nil {
		return f, err
	}
	distributions, err := peer.LoadDistributions(ctx, queries, f.data.Profile, peerMonth)
	f.peers = ComparePeers(SummarizeMonth(f.data.Days, peerMonth), distributions[peerMonth])
	return f, err
}

func (f monthFigures) buildAnalysis(simulation *Simulation, today calendar.Date) api.Analysis {
	month := f.summary.Month
	latestTariff := f.data.Tariffs.VersionOn(min(month.Range().To-1, today)).Tariff
	analysis := api.Analysis{
		Month:  month.String(),
		Totals: reading.ConvertTotals(f.summary.Totals),
		Budget: budget.NewProgress(f.budget, f.summary.Bill().Total),
		Peers:  f.peers,
		Habits: describeHabits(f.detail, month, latestTariff),
	}
	if simulation != nil {
		analysis.TariffComparison = describeSimulation(*simulation, month, latestTariff)
	}
	if f.detail.Equipment.HasSolar {
		analysis.Solar = describeSolar(f.summary, f.data)
	}
	return analysis
}
