package apitest

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"voltine/server/api"
	"voltine/server/dev/fakerelay"
	"voltine/server/internal/app"
	"voltine/server/internal/notification"
)

// StartPushRelay starts a fake relay, and returns the option that makes a server call it with timeout.
func StartPushRelay(t testing.TB, timeout time.Duration) (*fakerelay.Relay, Option) {
	relay := &fakerelay.Relay{}
	server := httptest.NewServer(relay)
	t.Cleanup(server.Close)
	return relay, func(options *app.Options) { options.PushRelay = notification.NewRelay(server.URL, timeout) }
}

// SavePushToken registers token as the session's iPhone.
func (u *User) SavePushToken(token string) {
	u.T.Helper()
	u.Put("/me/push-token", api.PushTokenInput{Token: token, Platform: api.PlatformIos}).RequireStatus(http.StatusNoContent)
}

// SaveBudget sets a monthly budget with its alert, and no threshold.
func (u *User) SaveBudget(euros string) {
	u.T.Helper()
	input := api.BudgetSettingsInput{MonthlyBudgetEur: NewDecimal(euros), BudgetAlertOn: true}
	u.Put("/budget-settings", input).RequireStatus(http.StatusOK)
}

// SaveThreshold sets a daily threshold with its alert, and no budget.
func (u *User) SaveThreshold(kWh string) {
	u.T.Helper()
	input := api.BudgetSettingsInput{DailyThresholdKWh: NewDecimal(kWh), ThresholdAlertOn: true}
	u.Put("/budget-settings", input).RequireStatus(http.StatusOK)
}

// ListAlerts sends GET /alerts.
func (u *User) ListAlerts() []api.Alert {
	u.T.Helper()
	return Decode[api.AlertList](u.Get("/alerts")).Items
}
