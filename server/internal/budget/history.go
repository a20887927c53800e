package budget

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/money"
)

// Version is the monthly budget from FirstMonth until the next version.
type Version struct {
	FirstMonth calendar.Month
	// Amount is nil if the user removed the budget.
	Amount *money.Amount
}

// History is a home's budget versions in ascending order of FirstMonth.
type History []Version

// LoadHistory returns the budget versions of a home.
func LoadHistory(ctx context.Context, queries *database.Queries, homeID uuid.UUID) (History, error) {
	rows, err := queries.ListMonthlyBudgets(ctx, homeID)
	if err != nil {
		return nil, fmt.Errorf("list budgets of home %s: %w", homeID, err)
	}
	history := make(History, len(rows))
	for index, row := range rows {
		history[index].FirstMonth = row.FirstMonth.Month()
		if row.AmountEur != nil {
			history[index].Amount = new(money.FromEuros(*row.AmountEur))
		}
	}
	return history, nil
}

// LoadMonthlyBudget returns the budget of month, or nil if the month has none.
func LoadMonthlyBudget(
	ctx context.Context, queries *database.Queries, homeID uuid.UUID, month calendar.Month,
) (*money.Amount, error) {
	history, err := LoadHistory(ctx, queries, homeID)
	return history.AmountFor(month), err
}

// AmountFor returns the budget of month, or nil if the month has none.
func (h History) AmountFor(month calendar.Month) *money.Amount {
	for _, version := range slices.Backward(h) {
		if version.FirstMonth <= month {
			return version.Amount
		}
	}
	return nil
}

// NewProgress compares a month's bill total with its budget. It returns nil for a nil budget.
func NewProgress(budget *money.Amount, billTotal money.Amount) *api.BudgetProgress {
	if budget == nil {
		return nil
	}
	return &api.BudgetProgress{
		BudgetEur:    budget.Euros(),
		RemainingEur: (*budget - billTotal).Euros(),
		UsedPct:      computeUsedPercent(*budget, billTotal),
	}
}

// computeUsedPercent rounds down. A budget is in whole cents, so its hundredth is exact.
func computeUsedPercent(budget, billTotal money.Amount) int { return int(billTotal / (budget / 100)) }
