package budget

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/energy"
	"voltine/server/internal/forecast"
	"voltine/server/internal/money"
	"voltine/server/internal/reading"
	"voltine/server/internal/tariff"
)

// Summary is the Dashboard's budget bar, forecast and alerts.
type Summary struct {
	// Progress is nil without a budget.
	Progress *api.BudgetProgress
	// Forecast is nil with too few readings.
	Forecast         *api.Forecast
	ActiveAlerts     []api.Alert
	UnreadAlertCount int
}

// LoadSummary returns the current month's summary. days covers forecast.GetInputRange(today).
func LoadSummary(
	ctx context.Context, queries *database.Queries, homeID uuid.UUID,
	today calendar.Date, tariffs tariff.History, days []reading.Day,
) (Summary, error) {
	fitRange := forecast.GetFitRange(today.Month())
	row, err := queries.GetBudgetSummary(ctx, database.GetBudgetSummaryParams{
		HomeID: homeID, Today: today, FitFrom: fitRange.From, FitTo: fitRange.To,
	})
	if err != nil {
		return Summary{}, fmt.Errorf("get budget summary of home %s: %w", homeID, err)
	}
	var budget *money.Amount
	if !row.BudgetEur.IsZero() {
		budget = new(money.FromEuros(row.BudgetEur))
	}
	summary := Summary{
		Progress:         NewProgress(budget, reading.SumDays(days, today.Month().Range()).Bill().Total),
		UnreadAlertCount: row.UnreadAlertCount,
	}

	yearTotals := make([]forecast.MonthTotal, len(row.Months))
	for index, firstDate := range row.Months {
		yearTotals[index] = forecast.MonthTotal{
			Month: firstDate.Month(), Energy: energy.MilliwattHours(row.EnergiesMwh[index]), CoveredMinutes: row.CoveredMinutes[index],
		}
	}
	input := forecast.Input{Today: today, Days: days, Amplitude: forecast.FitAmplitude(yearTotals), Tariffs: tariffs}
	if predicted, found := forecast.PredictMonth(input); found {
		summary.Forecast = convertForecast(predicted, budget)
	}
	summary.ActiveAlerts, err = listActiveAlerts(ctx, queries, homeID, today)
	return summary, err
}

func convertForecast(predicted forecast.Forecast, budget *money.Amount) *api.Forecast {
	converted := &api.Forecast{
		KWh:      predicted.Energy.KWh().Round(1),
		TotalEur: predicted.Cost.Euros(),
		LowEur:   predicted.LowCost.Euros(),
		HighEur:  predicted.HighCost.Euros(),
	}
	if budget == nil {
		return converted
	}
	if overrun, found := predicted.FindOverrun(*budget); found {
		converted.IsOverBudget = true
		converted.BudgetExhaustedDate = &overrun.ExhaustedDate
		if overrun.DailyAllowance > 0 {
			converted.DailyAllowanceEur = new(overrun.DailyAllowance.Euros())
		}
	}
	return converted
}

func listActiveAlerts(
	ctx context.Context, queries *database.Queries, homeID uuid.UUID, today calendar.Date,
) ([]api.Alert, error) {
	rows, err := queries.ListUnexpiredAlerts(ctx, database.ListUnexpiredAlertsParams{HomeID: homeID, Today: today})
	if err != nil {
		return nil, fmt.Errorf("list unexpired alerts of home %s: %w", homeID, err)
	}
	alerts := make([]api.Alert, 0, len(rows))
	for _, row := range rows {
		if alert := ConvertAlert(row, today); alert.Active {
			alerts = append(alerts, alert)
		}
	}
	return alerts, nil
}
