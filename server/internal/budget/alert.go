package budget

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/apperror"
	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/event"
	"voltine/server/internal/home"
)

// ErrAlertNotFound reports an id that is not one of the home's alerts.
var ErrAlertNotFound = apperror.NewNotFound("alert")

// ListAlerts returns the latest maxCount alerts, newest first.
func (s *Service) ListAlerts(ctx context.Context, homeRef home.Ref, maxCount int64) ([]api.Alert, error) {
	rows, err := s.store.ListAlerts(ctx, database.ListAlertsParams{HomeID: homeRef.ID, MaxCount: maxCount})
	if err != nil {
		return nil, fmt.Errorf("list alerts of home %s: %w", homeRef.ID, err)
	}
	today := homeRef.DateOf(s.clock.Now())
	alerts := make([]api.Alert, len(rows))
	for index, row := range rows {
		alerts[index] = ConvertAlert(row, today)
	}
	return alerts, nil
}

// MarkAlertRead keeps the time of an earlier reading.
func (s *Service) MarkAlertRead(ctx context.Context, homeID, alertID uuid.UUID) error {
	rowCount, err := s.store.MarkAlertRead(ctx, database.MarkAlertReadParams{HomeID: homeID, ID: alertID, Now: s.clock.Now()})
	if err != nil {
		return fmt.Errorf("mark alert %s read: %w", alertID, err)
	}
	if rowCount == 0 {
		return ErrAlertNotFound
	}
	return event.PublishHomeChange(ctx, s.store.Queries, homeID, api.EventTypeAlerts)
}

// MarkAllAlertsRead locks the home, because an evaluation updates the same rows in another order.
func (s *Service) MarkAllAlertsRead(ctx context.Context, homeID uuid.UUID) error {
	return s.store.RunHomeTransaction(ctx, homeID, func(queries *database.Queries) error {
		if err := queries.MarkAllAlertsRead(ctx, database.MarkAllAlertsReadParams{HomeID: homeID, Now: s.clock.Now()}); err != nil {
			return fmt.Errorf("mark alerts of home %s read: %w", homeID, err)
		}
		return event.PublishHomeChange(ctx, queries, homeID, api.EventTypeAlerts)
	})
}

// ConvertAlert returns the alert as it stands on the home's date today.
func ConvertAlert(row database.Alert, today calendar.Date) api.Alert {
	return api.Alert{
		ID:        row.ID,
		HomeID:    row.HomeID,
		Kind:      api.AlertKind(row.Kind),
		PeriodKey: row.PeriodKey,
		ValueKWh:  row.ValueKwh,
		ValueEur:  row.ValueEur,
		Limit:     row.LimitValue,
		Active:    row.IsBreached && today < row.ExpiryDate,
		CreatedAt: row.RaisedAt,
		ReadAt:    row.ReadAt,
	}
}
