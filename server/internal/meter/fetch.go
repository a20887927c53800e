package meter

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/enedis"
	"voltine/server/internal/reading"
)

func (s *Service) fetchDailyTotals(ctx context.Context, link database.MeterLink, dates calendar.Range) ([]reading.Batch, error) {
	return s.fetchBatches(ctx, link, dates, func(query enedis.Query) (reading.Batch, error) {
		totals, err := s.Enedis.FetchDailyTotals(ctx, query)
		return reading.Batch{DailyTotals: totals}, ignoreErrors(err, enedis.ErrNoData)
	})
}

func (s *Service) fetchLoadCurves(ctx context.Context, link database.MeterLink, dates calendar.Range) ([]reading.Batch, error) {
	return s.fetchBatches(ctx, link, dates, func(query enedis.Query) (reading.Batch, error) {
		intervals, err := s.Enedis.FetchLoadCurve(ctx, query)
		return reading.Batch{Intervals: intervals}, ignoreErrors(err, enedis.ErrNoData, enedis.ErrNotCollected)
	})
}

type fetchFunc func(enedis.Query) (reading.Batch, error)

// fetchBatches returns one batch per direction, imported energy first. It returns what it received even after a failure.
func (s *Service) fetchBatches(
	ctx context.Context, link database.MeterLink, dates calendar.Range, fetchBatch fetchFunc,
) ([]reading.Batch, error) {
	description, err := s.Store.GetHome(ctx, link.HomeID)
	if err != nil {
		return nil, fmt.Errorf("get home %s: %w", link.HomeID, err)
	}
	query := enedis.Query{MeterRef: link.MeterRef, Direction: reading.DirectionImport, Dates: dates}
	imported, err := fetchSinceActivation(query, fetchBatch)
	if err != nil || (!link.IncludesExport && !description.HasSolar) {
		return []reading.Batch{imported}, err
	}
	query.Direction = reading.DirectionExport
	exported, err := fetchSinceActivation(query, fetchBatch)
	// A consent can cover consumption alone.
	return []reading.Batch{imported, exported}, ignoreErrors(err, accessErrors...)
}

// fetchSinceActivation fetches the part of the query's dates that Enedis accepts. Enedis refuses a whole period
// that starts before the holder's contract without naming that date, so the first valid date is found by bisection.
func fetchSinceActivation(query enedis.Query, fetchBatch fetchFunc) (reading.Batch, error) {
	result := reading.Batch{Source: reading.SourceLink, Direction: query.Direction}
	for low, high := query.Dates.From, query.Dates.To; low < high; query.Dates.From = (low + high) / 2 {
		batch, err := fetchBatch(query)
		switch {
		case errors.Is(err, enedis.ErrStartTooEarly):
			low = query.Dates.From + 1
		case err != nil:
			return result, err
		default:
			high = query.Dates.From
			result.Intervals, result.DailyTotals = batch.Intervals, batch.DailyTotals
		}
	}
	return result, nil
}

// ignoreErrors returns nil if err matches one of targets, and err otherwise.
func ignoreErrors(err error, targets ...error) error {
	if matchesAny(err, targets) {
		return nil
	}
	return err
}

func matchesAny(err error, targets []error) bool {
	return slices.ContainsFunc(targets, func(target error) bool { return errors.Is(err, target) })
}
