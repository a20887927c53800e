package forecast

import (
	"voltine/server/internal/calendar"
	"voltine/server/internal/money"
	"voltine/server/internal/reading"
)

// Overrun describes a forecast that exceeds the budget.
type Overrun struct {
	// ExhaustedDate is the day on which the month's cost reaches the budget. It is before today
	// only if the readings show that.
	ExhaustedDate calendar.Date
	// DailyAllowance is the cost per day from today, standing charge included, that keeps the month
	// within the budget. It is in whole cents, and 0 if nothing is left.
	DailyAllowance money.Amount
}

// FindOverrun reports false if the forecast cost is within budget.
func (f Forecast) FindOverrun(budget money.Amount) (Overrun, bool) {
	if f.Cost <= budget {
		return Overrun{}, false
	}
	if date, found := findExhaustedDate(f.measuredDays, budget); found && date <= f.today {
		return Overrun{ExhaustedDate: date}, true
	}

	month := f.today.Month().Range()
	pastCost := reading.SumDays(f.projectedDays, calendar.Range{From: month.From, To: f.today}).Bill().Total
	todayEnergyCost := f.measuredDays[f.today.DaysSince(month.From)].Cost.Total()
	allowance := max(budget-pastCost-todayEnergyCost, 0) / money.Amount(month.To.DaysSince(f.today))
	date, _ := findExhaustedDate(f.projectedDays, budget)
	return Overrun{ExhaustedDate: max(date, f.today), DailyAllowance: allowance / money.Cent * money.Cent}, true
}

func findExhaustedDate(days []reading.Day, budget money.Amount) (calendar.Date, bool) {
	var totals reading.Totals
	for _, day := range days {
		if totals = totals.Add(day.Totals); totals.Bill().Total >= budget {
			return day.Date, true
		}
	}
	return 0, false
}
