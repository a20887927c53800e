package meter

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/apperror"
	"voltine/server/internal/database"
	"voltine/server/internal/event"
	"voltine/server/internal/home"
	"voltine/server/internal/reading"
)

// GetLink returns the home's link.
func (s *Service) GetLink(ctx context.Context, ref home.Ref) (api.MeterLink, error) {
	link, err := s.Store.GetMeterLink(ctx, ref.ID)
	if database.IsNotFound(err) {
		return api.MeterLink{}, apperror.NewNotFound("meter_link")
	}
	if err != nil {
		return api.MeterLink{}, fmt.Errorf("get meter link of home %s: %w", ref.ID, err)
	}
	converted := convertLink(link)
	converted.SuggestedOffpeakWindows, err = s.suggestOffpeakWindows(ctx, ref, link)
	return converted, err
}

// DeleteLink removes the home's link, if any, and with erasesReadings every reading that a link supplied.
func (s *Service) DeleteLink(ctx context.Context, homeID uuid.UUID, erasesReadings bool) error {
	return s.Store.RunHomeTransaction(ctx, homeID, func(queries *database.Queries) error {
		if err := queries.DeleteMeterLink(ctx, homeID); err != nil {
			return fmt.Errorf("delete meter link of home %s: %w", homeID, err)
		}
		if erasesReadings {
			_, err := s.Readings.DeleteIntervalsInTransaction(ctx, queries, homeID, reading.SourceLink, reading.AllDates)
			if err != nil {
				return err
			}
		}
		return event.PublishHomeChange(ctx, queries, homeID, api.EventTypeMeterLink)
	})
}

func convertLink(link database.MeterLink) api.MeterLink {
	return api.MeterLink{
		ID:                 link.ID,
		HomeID:             link.HomeID,
		MeterRef:           link.MeterRef,
		Status:             api.MeterLinkStatus(link.Status),
		ErrorCode:          link.ErrorCode,
		LastSyncAt:         link.LastSyncAt,
		HasDailyTotalsOnly: link.HasDailyTotalsOnly,
		IsHistoryComplete:  link.LastSyncAt != nil && link.HistoryFrom >= link.HistoryTo,
	}
}

// RevokeLink stops the sync of a deleted account and frees its meter. It is an account.DeletionListener.
func RevokeLink(ctx context.Context, queries *database.Queries, homeID uuid.UUID) error {
	if err := queries.RevokeMeterLink(ctx, homeID); err != nil {
		return fmt.Errorf("revoke meter link of home %s: %w", homeID, err)
	}
	return nil
}
