package reading

import (
	"context"
	"fmt"

	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/home"
	"voltine/server/internal/tariff"
)

// deriveTotals makes the stored totals of dates equal the price of days, and returns the dates that changed.
// It is the only writer of daily_totals and monthly_totals.
func deriveTotals(
	ctx context.Context, queries *database.Queries, ref home.Ref, dates calendar.Range, days []meterDay,
) ([]calendar.Date, error) {
	history, err := tariff.LoadHistory(ctx, queries, ref.ID)
	if err != nil {
		return nil, err
	}
	return saveTotals(ctx, queries, ref.ID, dates, priceDays(days, history))
}

// deriveAllTotals is deriveTotals for the home's whole history.
func deriveAllTotals(ctx context.Context, queries *database.Queries, ref home.Ref) ([]calendar.Date, error) {
	curves, err := loadCurves(ctx, queries, ref.ID, AllDates)
	if err != nil {
		return nil, err
	}
	return deriveTotals(ctx, queries, ref, AllDates, mergeSources(curves, ref.Location))
}

// deriveIngestedTotals is deriveTotals, extended to the whole history if estimates tie days to other dates:
// a remainder needs reference days, and a complete day can be a reference day.
func deriveIngestedTotals(
	ctx context.Context, queries *database.Queries, ref home.Ref, dates calendar.Range, days []meterDay,
) ([]calendar.Date, error) {
	involvesEstimate := hasRemainder(days)
	if !involvesEstimate && hasCompleteDay(days) {
		var err error
		if involvesEstimate, err = queries.HasSplitEstimate(ctx, ref.ID); err != nil {
			return nil, fmt.Errorf("find estimated days of home %s: %w", ref.ID, err)
		}
	}
	if involvesEstimate {
		return deriveAllTotals(ctx, queries, ref)
	}
	return deriveTotals(ctx, queries, ref, dates, days)
}
