package meter

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"voltine/server/internal/database"
	"voltine/server/internal/enedis"
	"voltine/server/internal/reading"
)

// accessErrors are the replies that can mean the end of a consent.
var accessErrors = []error{enedis.ErrAccessDenied, enedis.ErrNotHolder, enedis.ErrNotCollected}

// syncLink claims a due link, then verifies its consent if it is pending and fetches its last week otherwise.
// A failure of Enedis is recorded on the link, which schedules the retry, and is not an error of the task.
func (s *Service) syncLink(ctx context.Context, id uuid.UUID) error {
	now := s.Clock.Now()
	link, err := s.Store.ClaimMeterSync(ctx, database.ClaimMeterSyncParams{ID: id, Now: now, LeaseEnd: now.Add(leaseDuration)})
	switch {
	case database.IsNotFound(err):
		return nil
	case err != nil:
		return fmt.Errorf("claim meter link: %w", err)
	case link.Status == statusPending:
		_, err := s.verifyConsent(ctx, link)
		return err
	default:
		return s.syncRecentDays(ctx, link)
	}
}

func (s *Service) syncRecentDays(ctx context.Context, link database.MeterLink) error {
	now := s.Clock.Now()
	totals, err := s.fetchDailyTotals(ctx, link, getRecentDates(now))
	if err != nil {
		return s.saveFailedSync(ctx, link, totals, err)
	}
	curves, err := s.fetchLoadCurves(ctx, link, getRecentDates(now))
	batches := slices.Concat(totals, curves)
	if err != nil {
		return s.saveFailedSync(ctx, link, batches, err)
	}
	offpeakWindows := s.refreshOffpeakWindows(ctx, link)

	var isHistoryDue bool
	err = s.updateLink(ctx, link, batches, func(link *database.MeterLink) {
		link.OffpeakWindows = offpeakWindows
		recordSuccess(link, now, totals[0].DailyTotals, curves[0].Intervals)
		isHistoryDue = link.NextHistoryAt != nil
	})
	if err == nil && isHistoryDue {
		s.Jobs.Enqueue(ctx, HistoryJobName, link.ID)
	}
	return err
}

// saveFailedSync keeps the batches received before cause. Enedis also refuses valid consents by mistake,
// so a link is revoked only if the list of subscribed services agrees.
func (s *Service) saveFailedSync(ctx context.Context, link database.MeterLink, batches []reading.Batch, cause error) error {
	var isRevoked bool
	if matchesAny(cause, accessErrors) {
		consent, err := s.Enedis.FindConsent(ctx, *link.AuthorizationID, link.MeterRef)
		isRevoked = err == nil && consent == nil
		cause = errors.Join(cause, err)
	}
	if isRevoked {
		return s.updateLink(ctx, link, batches, recordRevocation)
	}
	s.logFailure(link, cause)
	return s.updateLink(ctx, link, batches, func(link *database.MeterLink) { recordFailure(link, s.Clock.Now(), cause) })
}
