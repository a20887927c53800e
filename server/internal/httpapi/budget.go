package httpapi

import (
	"context"

	"voltine/server/api"
	"voltine/server/internal/budget"
)

const maxListedAlertCount = 100

// BudgetHandler serves the budget settings and the alerts.
type BudgetHandler struct {
	Budgets *budget.Service
}

// GetBudgetSettings serves GET /budget-settings.
func (h BudgetHandler) GetBudgetSettings(
	ctx context.Context, _ api.GetBudgetSettingsRequestObject,
) (api.GetBudgetSettingsResponseObject, error) {
	settings, err := h.Budgets.GetSettings(ctx, getHome(ctx))
	return api.GetBudgetSettings200JSONResponse(settings), err
}

// SaveBudgetSettings serves PUT /budget-settings.
func (h BudgetHandler) SaveBudgetSettings(
	ctx context.Context, request api.SaveBudgetSettingsRequestObject,
) (api.SaveBudgetSettingsResponseObject, error) {
	settings, err := h.Budgets.SaveSettings(ctx, getHome(ctx), *request.Body)
	return api.SaveBudgetSettings200JSONResponse(settings), err
}

// ListAlerts serves GET /alerts.
func (h BudgetHandler) ListAlerts(ctx context.Context, _ api.ListAlertsRequestObject) (api.ListAlertsResponseObject, error) {
	alerts, err := h.Budgets.ListAlerts(ctx, getHome(ctx), maxListedAlertCount)
	return api.ListAlerts200JSONResponse{Items: alerts}, err
}

// MarkAlertRead serves POST /alerts/{id}/read.
func (h BudgetHandler) MarkAlertRead(
	ctx context.Context, request api.MarkAlertReadRequestObject,
) (api.MarkAlertReadResponseObject, error) {
	return api.MarkAlertRead204Response{}, h.Budgets.MarkAlertRead(ctx, getHome(ctx).ID, request.ID)
}

// MarkAllAlertsRead serves POST /alerts/read.
func (h BudgetHandler) MarkAllAlertsRead(
	ctx context.Context, _ api.MarkAllAlertsReadRequestObject,
) (api.MarkAllAlertsReadResponseObject, error) {
	return api.MarkAllAlertsRead204Response{}, h.Budgets.MarkAllAlertsRead(ctx, getHome(ctx).ID)
}
