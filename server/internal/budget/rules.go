package budget

import (
	"slices"

	"github.com/shopspring/decimal"

	"voltine/server/api"
	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/money"
	"voltine/server/internal/reading"
)

const (
	// alertDayCount is the number of days, today included, that can have an active threshold alert.
	alertDayCount = 3
	// lateMonthDayCount is the number of days of a month during which the previous month still counts.
	lateMonthDayCount = 3
)

// budgetLevels is in ascending order.
var budgetLevels = []struct {
	kind    api.AlertKind
	percent int
}{{api.AlertKindBudget80, 80}, {api.AlertKindBudget100, 100}}

// alertKey identifies an alert within a home.
type alertKey struct {
	kind      api.AlertKind
	periodKey string
}

// breach is a limit that the current figures pass.
type breach struct {
	alertKey
	energy energy.MilliwattHours
	cost   money.Amount
	// limit is in kilowatt-hours for a threshold and in euros for a budget.
	limit decimal.Decimal
	// expiryDate is the first day on which the period no longer counts.
	expiryDate calendar.Date
}

// getAlertRange returns the dates of the months that can have an active alert today.
func getAlertRange(today calendar.Date) calendar.Range {
	return calendar.Range{From: today.AddDays(-lateMonthDayCount).Month().FirstDate(), To: today.AddDays(1)}
}

// findThresholdBreaches returns the recent days above threshold, oldest first.
// Their cost is that of the energy alone.
func findThresholdBreaches(threshold energy.MilliwattHours, days []reading.Day, today calendar.Date) []breach {
	var breaches []breach
	for _, day := range days {
		if expiryDate := day.Date.AddDays(alertDayCount); today < expiryDate && day.Usage.Total > threshold {
			breaches = append(breaches, breach{
				alertKey:   alertKey{api.AlertKindThreshold, day.Date.String()},
				energy:     day.Usage.Total,
				cost:       day.Bill().Energy,
				limit:      threshold.KWh(),
				expiryDate: expiryDate,
			})
		}
	}
	return breaches
}

// findBudgetBreaches returns each level that a recent month's displayed total reaches, oldest month first.
func findBudgetBreaches(budgets History, days []reading.Day, today calendar.Date) []breach {
	var breaches []breach
	for month := getAlertRange(today).From.Month(); month <= today.Month(); month++ {
		budget := budgets.AmountFor(month)
		if budget == nil {
			continue
		}
		totals := reading.SumDays(days, month.Range())
		cost := totals.Bill().Total
		for _, level := range budgetLevels {
			if computeUsedPercent(*budget, cost) >= level.percent {
				breaches = append(breaches, breach{
					alertKey:   alertKey{level.kind, month.String()},
					energy:     totals.Usage.Total,
					cost:       cost,
					limit:      budget.Euros(),
					expiryDate: month.Range().To.AddDays(lateMonthDayCount),
				})
			}
		}
	}
	return breaches
}

// selectPushes returns the newest threshold alert and the highest budget alert among the breaches
// that isPushable accepts. A month at 100 % never pushes its 80 % alert.
func selectPushes(breaches []breach, isPushable func(alertKey) bool) []alertKey {
	newestKeys := map[api.AlertKind]alertKey{}
	for _, candidate := range breaches {
		isSuperseded := candidate.kind == api.AlertKindBudget80 &&
			containsKey(breaches, alertKey{api.AlertKindBudget100, candidate.periodKey})
		if !isSuperseded && isPushable(candidate.alertKey) {
			newestKeys[candidate.kind] = candidate.alertKey
		}
	}

	var keys []alertKey
	if key, found := newestKeys[api.AlertKindThreshold]; found {
		keys = append(keys, key)
	}
	for _, level := range slices.Backward(budgetLevels) {
		if key, found := newestKeys[level.kind]; found {
			return append(keys, key)
		}
	}
	return keys
}
