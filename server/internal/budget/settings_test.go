package budget_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/internal/apitest"
	"voltine/server/internal/budget"
	"voltine/server/internal/calendar"
	"voltine/server/internal/money"
)

func TestSettingsAreOffBeforeTheFirstSave(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, api.BudgetSettings{HomeID: f.Home.ID}, apitest.Decode[api.BudgetSettings](f.Get("/budget-settings")))
}

func TestSavedSettingsAreReturned(t *testing.T) {
	f := newFixture(t)
	fields := `"monthlyBudgetEur": 120.5, "dailyThresholdKWh": 0.1, "budgetAlertOn": true, "thresholdAlertOn": false`

	f.Put("/budget-settings", "{"+fields+"}").RequireStatus(http.StatusOK)

	assert.JSONEq(t, `{"homeId": "`+f.Home.ID.String()+`", `+fields+"}", string(f.Get("/budget-settings").Body))
}

func TestLimitOutsideItsRangeIsRefused(t *testing.T) {
	f := newFixture(t)
	expected := map[string]string{"monthlyBudgetEur": "out_of_range", "dailyThresholdKWh": "out_of_range"}

	for _, body := range []string{
		`{"monthlyBudgetEur": 0, "dailyThresholdKWh": 0.09}`,
		`{"monthlyBudgetEur": 10000.01, "dailyThresholdKWh": 500.1}`,
	} {
		assert.Equal(t, expected, f.Put("/budget-settings", body).RequireFieldErrors(), body)
	}
}

func TestAlertWithoutItsLimitIsRefused(t *testing.T) {
	input := api.BudgetSettingsInput{BudgetAlertOn: true, ThresholdAlertOn: true}

	actual := newFixture(t).Put("/budget-settings", input).RequireFieldErrors()

	assert.Equal(t, map[string]string{"monthlyBudgetEur": "required", "dailyThresholdKWh": "required"}, actual)
}

func TestBudgetAppliesFromTheMonthOfItsSave(t *testing.T) {
	f := newFixture(t)
	f.SaveBudget("100")
	f.setTime("2027-03-10", "12:00")
	f.SaveBudget("80")
	f.setTime("2027-04-10", "12:00")
	f.SaveThreshold("10")

	var actual []*money.Amount
	for month := calendar.MustParseMonth("2026-12"); month <= calendar.MustParseMonth("2027-04"); month++ {
		amount, err := budget.LoadMonthlyBudget(t.Context(), f.server.Store.Queries, f.Home.ID, month)
		require.NoError(t, err)
		actual = append(actual, amount)
	}

	assert.Equal(t, []*money.Amount{nil, new(100 * money.Euro), new(100 * money.Euro), new(80 * money.Euro), nil}, actual)
}
