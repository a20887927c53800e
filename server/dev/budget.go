package main

import (
	"context"

	"voltine/server/api"
	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/money"
	"voltine/server/internal/reading"
)

const (
	demoBudgetMonthCount = 2
	demoBudgetStep       = 10 * money.Euro
)

// seedBudget gives each recent month a budget just above its cost a year earlier, and sets a threshold
// that one of the last two days passed, so that the demo has an alert on any date.
func (e *environment) seedBudget(ctx context.Context, demo demoHome) error {
	if !demo.isNew {
		return nil
	}
	today := demo.DateOf(e.clock.Now())
	firstMonth := today.Month() - demoBudgetMonthCount
	dates := calendar.Range{From: (firstMonth - 12).FirstDate(), To: today}
	days, err := e.app.Readings.ListDays(ctx, e.app.Store.Queries, demo.Ref, dates)
	if err != nil {
		return err
	}

	input := api.BudgetSettingsInput{BudgetAlertOn: true, ThresholdAlertOn: true}
	input.DailyThresholdKWh = new(max(days[len(days)-1].Usage.Total, days[len(days)-2].Usage.Total).KWh().Floor())
	for month := firstMonth; month <= today.Month(); month++ {
		earlierCost := reading.SumDays(days, (month - 12).Range()).Bill().Total
		input.MonthlyBudgetEur = new(((earlierCost/demoBudgetStep + 1) * demoBudgetStep).Euros())
		err := e.app.Store.UpsertMonthlyBudget(ctx, database.UpsertMonthlyBudgetParams{
			HomeID: demo.ID, FirstMonth: month.FirstDate(), AmountEur: input.MonthlyBudgetEur,
		})
		if err != nil {
			return err
		}
	}
	_, err = e.app.Budgets.SaveSettings(ctx, demo.Ref, input)
	return err
}
