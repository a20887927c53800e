package budget

import (
	"context"
	"fmt"

	"github.com/shopspring/decimal"

	"voltine/server/api"
	"voltine/server/internal/apperror"
	"voltine/server/internal/database"
	"voltine/server/internal/event"
	"voltine/server/internal/home"
)

// A budget is kept to the cent, and a threshold to the watt-hour.
const (
	budgetDecimalCount    = 2
	thresholdDecimalCount = 3
)

// GetSettings returns the settings with the current month's budget. Before the first save, all is off.
func (s *Service) GetSettings(ctx context.Context, homeRef home.Ref) (api.BudgetSettings, error) {
	row, err := s.store.GetBudgetSettings(ctx, homeRef.ID)
	if err != nil && !database.IsNotFound(err) {
		return api.BudgetSettings{}, fmt.Errorf("get budget settings of home %s: %w", homeRef.ID, err)
	}
	settings := api.BudgetSettings{
		HomeID:            homeRef.ID,
		DailyThresholdKWh: row.DailyThresholdKwh,
		BudgetAlertOn:     row.BudgetAlertOn,
		ThresholdAlertOn:  row.ThresholdAlertOn,
	}
	amount, err := LoadMonthlyBudget(ctx, s.store.Queries, homeRef.ID, homeRef.DateOf(s.clock.Now()).Month())
	if amount != nil {
		settings.MonthlyBudgetEur = new(amount.Euros())
	}
	return settings, err
}

// SaveSettings replaces the settings and evaluates the alerts without pushing any.
// The budget applies from the current month; earlier months keep theirs.
func (s *Service) SaveSettings(ctx context.Context, homeRef home.Ref, input api.BudgetSettingsInput) (api.BudgetSettings, error) {
	if err := validateSettings(input); err != nil {
		return api.BudgetSettings{}, err
	}
	now := s.clock.Now()
	err := s.store.RunHomeTransaction(ctx, homeRef.ID, func(queries *database.Queries) error {
		err := queries.UpsertBudgetSettings(ctx, database.UpsertBudgetSettingsParams{
			HomeID:            homeRef.ID,
			DailyThresholdKwh: roundLimit(input.DailyThresholdKWh, thresholdDecimalCount),
			BudgetAlertOn:     input.BudgetAlertOn,
			ThresholdAlertOn:  input.ThresholdAlertOn,
			NextEvaluationAt:  computeNextEvaluationTime(homeRef, now),
		})
		if err != nil {
			return err
		}
		err = queries.UpsertMonthlyBudget(ctx, database.UpsertMonthlyBudgetParams{
			HomeID:     homeRef.ID,
			FirstMonth: homeRef.DateOf(now).Month().FirstDate(),
			AmountEur:  roundLimit(input.MonthlyBudgetEur, budgetDecimalCount),
		})
		if err != nil {
			return err
		}
		if err := s.evaluateAlerts(ctx, queries, homeRef, deliverInApp); err != nil {
			return err
		}
		return event.PublishHomeChange(ctx, queries, homeRef.ID, api.EventTypeAlerts)
	})
	if err != nil {
		return api.BudgetSettings{}, fmt.Errorf("save budget settings of home %s: %w", homeRef.ID, err)
	}
	return s.GetSettings(ctx, homeRef)
}

func validateSettings(input api.BudgetSettingsInput) error {
	fieldErrors := map[string]string{}
	if input.BudgetAlertOn && input.MonthlyBudgetEur == nil {
		fieldErrors["monthlyBudgetEur"] = "required"
	}
	if input.ThresholdAlertOn && input.DailyThresholdKWh == nil {
		fieldErrors["dailyThresholdKWh"] = "required"
	}
	if len(fieldErrors) > 0 {
		return apperror.NewValidation(fieldErrors)
	}
	return nil
}

func roundLimit(limit *decimal.Decimal, decimalCount int32) *decimal.Decimal {
	if limit == nil {
		return nil
	}
	return new(limit.Round(decimalCount))
}
