package budget

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/energy"
	"voltine/server/internal/event"
	"voltine/server/internal/home"
	"voltine/server/internal/reading"
)

// deliveryMode says where the alerts that an evaluation raises appear.
type deliveryMode int

const (
	deliverInApp deliveryMode = iota
	deliverWithPush
)

// HandleReadingChange evaluates the alerts in the transaction that changed a home's totals.
func (s *Service) HandleReadingChange(ctx context.Context, queries *database.Queries, change reading.Change) error {
	if change.Cause == reading.CauseUserSave {
		return s.evaluateAlerts(ctx, queries, change.Home, deliverInApp)
	}
	if !slices.ContainsFunc(change.Dates, getAlertRange(change.Home.DateOf(s.clock.Now())).Contains) {
		return nil
	}
	return s.evaluateAlerts(ctx, queries, change.Home, deliverWithPush)
}

// evaluateAlerts makes the stored alerts agree with the current figures. The home's row must be locked.
func (s *Service) evaluateAlerts(ctx context.Context, queries *database.Queries, homeRef home.Ref, mode deliveryMode) error {
	settings, err := queries.GetBudgetSettings(ctx, homeRef.ID)
	if database.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get budget settings: %w", err)
	}
	today := homeRef.DateOf(s.clock.Now())
	breaches, err := s.findBreaches(ctx, queries, homeRef, settings, today)
	if err != nil {
		return err
	}
	alerts, err := queries.ListUnexpiredAlerts(ctx, database.ListUnexpiredAlertsParams{HomeID: homeRef.ID, Today: today})
	if err != nil {
		return fmt.Errorf("list unexpired alerts: %w", err)
	}
	return s.saveAlertChanges(ctx, queries, homeRef.ID, computeAlertChanges(alerts, breaches, mode))
}

func (s *Service) findBreaches(
	ctx context.Context, queries *database.Queries, homeRef home.Ref, settings database.BudgetSetting, today calendar.Date,
) ([]breach, error) {
	days, err := s.readings.ListDays(ctx, queries, homeRef, getAlertRange(today))
	if err != nil {
		return nil, err
	}
	var breaches []breach
	if settings.ThresholdAlertOn {
		breaches = findThresholdBreaches(energy.FromKWh(*settings.DailyThresholdKwh), days, today)
	}
	if settings.BudgetAlertOn {
		budgets, err := LoadHistory(ctx, queries, homeRef.ID)
		if err != nil {
			return nil, err
		}
		breaches = append(breaches, findBudgetBreaches(budgets, days, today)...)
	}
	return breaches, nil
}

func (s *Service) saveAlertChanges(ctx context.Context, queries *database.Queries, homeID uuid.UUID, changes alertChanges) error {
	if len(changes.breaches) == 0 && len(changes.clearedIDs) == 0 {
		return nil
	}
	params := database.ClearAlertBreachesParams{HomeID: homeID, Ids: changes.clearedIDs}
	if err := queries.ClearAlertBreaches(ctx, params); err != nil {
		return fmt.Errorf("clear alerts: %w", err)
	}
	for _, changed := range changes.breaches {
		if err := s.saveBreach(ctx, queries, homeID, changed, slices.Contains(changes.pushKeys, changed.alertKey)); err != nil {
			return fmt.Errorf("save %s alert for %s: %w", changed.kind, changed.periodKey, err)
		}
	}
	return event.PublishHomeChange(ctx, queries, homeID, api.EventTypeAlerts)
}

func (s *Service) saveBreach(ctx context.Context, queries *database.Queries, homeID uuid.UUID, b breach, isPushed bool) error {
	alertID, err := queries.UpsertBreachedAlert(ctx, database.UpsertBreachedAlertParams{
		HomeID:     homeID,
		Kind:       string(b.kind),
		PeriodKey:  b.periodKey,
		ValueKwh:   b.energy.KWh(),
		ValueEur:   b.cost.Euros(),
		LimitValue: b.limit,
		ExpiryDate: b.expiryDate,
		IsPushed:   isPushed,
		RaisedAt:   s.clock.Now(),
	})
	if err != nil || !isPushed {
		return err
	}
	for _, listener := range s.pushListeners {
		if err := listener(ctx, queries, homeID, alertID); err != nil {
			return err
		}
	}
	return nil
}
