package assessment

import (
	"context"
	"fmt"
	"slices"

	"github.com/goccy/go-json"
	"github.com/shopspring/decimal"

	"voltine/server/api"
	"voltine/server/internal/advice"
	"voltine/server/internal/analysis"
	"voltine/server/internal/budget"
	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/home"
	"voltine/server/internal/locale"
	"voltine/server/internal/money"
	"voltine/server/internal/peer"
	"voltine/server/internal/reading"
)

// figures is the source of an assessment's numbers. They are read on every request from the same
// rows as the analysis, so the two cannot disagree.
type figures struct {
	days          []reading.Day
	budgets       budget.History
	distributions map[calendar.Month]peer.Distribution
}

// loadReports completes rows with their figures. It omits a month whose readings were removed.
func (s *Service) loadReports(
	ctx context.Context, ref home.Ref, rows []database.Assessment, language locale.Locale,
) ([]api.Assessment, error) {
	reports := make([]api.Assessment, 0, len(rows))
	if len(rows) == 0 {
		return reports, nil
	}
	months := make([]calendar.Month, len(rows))
	for index, row := range rows {
		months[index] = row.Month.Month()
	}
	source, err := s.loadFigures(ctx, ref, months)
	if err != nil {
		return nil, fmt.Errorf("load assessment figures of home %s: %w", ref.ID, err)
	}

	for _, row := range rows {
		summary := analysis.SummarizeMonth(source.days, row.Month.Month())
		if !summary.HasReadings() {
			continue
		}
		report := source.buildReport(row, summary)
		if report.Advice, err = localizeAdvice(row, language); err != nil {
			return nil, err
		}
		reports = append(reports, report)
	}
	return reports, nil
}

func (s *Service) loadFigures(ctx context.Context, ref home.Ref, months []calendar.Month) (source figures, err error) {
	queries := s.store.Queries
	dates := calendar.Range{From: (slices.Min(months) - 1).FirstDate(), To: slices.Max(months).Range().To}
	if source.days, err = s.readings.ListDays(ctx, queries, ref, dates); err != nil {
		return source, err
	}
	if source.budgets, err = budget.LoadHistory(ctx, queries, ref.ID); err != nil {
		return source, err
	}
	profile, err := queries.GetHome(ctx, ref.ID)
	if err != nil {
		return source, err
	}
	source.distributions, err = peer.LoadDistributions(ctx, queries, profile, months...)
	return source, err
}

func (f figures) buildReport(row database.Assessment, summary analysis.MonthSummary) api.Assessment {
	monthlyBudget := f.budgets.AmountFor(summary.Month)
	peers := analysis.ComparePeers(summary, f.distributions[summary.Month])
	return api.Assessment{
		ID:            row.ID,
		HomeID:        row.HomeID,
		Month:         summary.Month.String(),
		TotalKWh:      summary.Usage.Total.KWh(),
		TotalEur:      summary.Bill().Total.Euros(),
		DeltaPct:      computeDeltaPercent(analysis.SummarizeMonth(f.days, summary.Month-1), summary),
		IsPartial:     summary.IsPartial(),
		DayCount:      len(summary.CompleteDays),
		Budget:        budget.NewProgress(monthlyBudget, summary.Bill().Total),
		BudgetMet:     evaluateBudget(summary, monthlyBudget),
		PeerMedianKWh: peers.PeerMedianKWh,
		Percentile:    peers.Percentile,
	}
}

// computeDeltaPercent returns the change in energy to one decimal, or nil if either month has partial data.
func computeDeltaPercent(previous, current analysis.MonthSummary) *decimal.Decimal {
	previousTotal, isPreviousKnown := previous.EstimateFullEnergy()
	total, isKnown := current.EstimateFullEnergy()
	if !isKnown || !isPreviousKnown || previousTotal == 0 {
		return nil
	}
	return new((100 * (total - previousTotal)).KWh().DivRound(previousTotal.KWh(), 1))
}

// evaluateBudget reports whether the budget was met. Partial data can only prove that it was not.
func evaluateBudget(summary analysis.MonthSummary, monthlyBudget *money.Amount) *bool {
	if monthlyBudget == nil {
		return nil
	}
	isMet := summary.Bill().Total <= *monthlyBudget
	if isMet && summary.IsPartial() {
		return nil
	}
	return &isMet
}

func localizeAdvice(row database.Assessment, language locale.Locale) ([]api.Advice, error) {
	var items []advice.Item
	if err := json.Unmarshal(row.Advice, &items); err != nil {
		return nil, fmt.Errorf("decode advice of assessment %s: %w", row.ID, err)
	}
	items = advice.SelectItems(items, row.DoneAdviceCodes)
	localized := make([]api.Advice, len(items))
	for index, item := range items {
		title, text := item.Localize(language)
		localized[index] = api.Advice{ID: item.Code, Title: title, Text: text, Done: slices.Contains(row.DoneAdviceCodes, item.Code)}
		if !item.IsGeneral() {
			localized[index].SavingEur = new(item.Saving.Euros())
		}
	}
	return localized, nil
}
