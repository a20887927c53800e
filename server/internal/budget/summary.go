package budget

import (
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

// BuildSummary returns the current month's summary.
// row covers forecast.GetFitRange(today.Month()), and days covers forecast.GetInputRange(today).
func BuildSummary(
	row database.GetBudgetSummaryRow, alerts []database.Alert, today calendar.Date, tariffs tariff.History, days []reading.Day,
) Summary {
	var budget *money.Amount
	if !row.BudgetEur.IsZero() {
		budget = new(money.FromEuros(row.BudgetEur))
	}
	summary := Summary{
		Progress:         NewProgress(budget, reading.SumDays(days, today.Month().Range()).Bill().Total),
		ActiveAlerts:     convertActiveAlerts(alerts, today),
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
	return summary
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

func convertActiveAlerts(rows []database.Alert, today calendar.Date) []api.Alert {
	alerts := make([]api.Alert, 0, len(rows))
	for _, row := range rows {
		if alert := ConvertAlert(row, today); alert.Active {
			alerts = append(alerts, alert)
		}
	}
	return alerts
}
