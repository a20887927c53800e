package meter

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/enedis"
	"voltine/server/internal/reading"
)

// maxHistoryTaskDuration leaves the last step of a task time to finish within jobTimeout.
const maxHistoryTaskDuration = time.Minute

// historyProgress is the part of a link's history that remains to be fetched.
type historyProgress struct {
	dates     calendar.Range
	hasTotals bool
}

func getHistoryProgress(link database.MeterLink) historyProgress {
	return historyProgress{dates: calendar.Range{From: link.HistoryFrom, To: link.HistoryTo}, hasTotals: link.HasHistoryTotals}
}

// syncHistory claims and commits one step at a time, while the link is due and the quota has calls to spare.
func (s *Service) syncHistory(ctx context.Context, id uuid.UUID) error {
	for start := time.Now(); time.Since(start) < maxHistoryTaskDuration; {
		if taskCount, err := s.countAllowedTasks(ctx, historyReserveCallCount); taskCount == 0 {
			return err
		}
		now := s.Clock.Now()
		claim := database.ClaimMeterHistoryParams{ID: id, Now: now, LeaseEnd: now.Add(leaseDuration)}
		link, err := s.Store.ClaimMeterHistory(ctx, claim)
		if database.IsNotFound(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("claim meter history: %w", err)
		}
		if err := s.syncHistoryStep(ctx, link); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) syncHistoryStep(ctx context.Context, link database.MeterLink) error {
	batches, remaining, fetchErr := s.fetchHistoryStep(ctx, link)
	if fetchErr != nil {
		s.logFailure(link, fetchErr)
	}
	return s.updateLink(ctx, link, batches, func(current *database.MeterLink) {
		switch {
		case fetchErr != nil:
			current.NextHistoryAt = new(s.Clock.Now().Add(syncInterval))
		// A sync can have extended the history during the fetch, and its range then stands.
		case getHistoryProgress(*current) == getHistoryProgress(link):
			current.HistoryFrom, current.HistoryTo, current.HasHistoryTotals = remaining.From, remaining.To, true
			current.NextHistoryAt = nil
			if remaining.DayCount() > 0 {
				current.NextHistoryAt = new(s.Clock.Now())
			}
		}
	})
}

// fetchHistoryStep fetches all daily totals first, which fills every view but the hourly one in a single call.
// Each later step fetches the newest remaining week of the curve. It also returns the dates that remain.
func (s *Service) fetchHistoryStep(ctx context.Context, link database.MeterLink) ([]reading.Batch, calendar.Range, error) {
	remaining := getHistoryProgress(link).dates
	if link.HasHistoryTotals {
		week := calendar.Range{From: max(remaining.From, remaining.To-enedis.MaxCurveDayCount), To: remaining.To}
		batches, err := s.fetchLoadCurves(ctx, link, week)
		return batches, calendar.Range{From: remaining.From, To: week.From}, err
	}
	batches, err := s.fetchDailyTotals(ctx, link, remaining)
	if err != nil || link.HasDailyTotalsOnly || len(batches[0].DailyTotals) == 0 {
		return batches, calendar.Range{}, err
	}
	return batches, calendar.Range{From: batches[0].DailyTotals[0].Date, To: remaining.To}, nil
}
