package dashboard_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/dev/devicesimulator"
	"voltine/server/internal/apitest"
	"voltine/server/internal/gateway"
	"voltine/server/internal/reading"
)

// startHome returns a user who pays €0.20 per kWh and €0.50 per day of January.
func startHome(t *testing.T, batches ...reading.Batch) (*apitest.Server, *apitest.User) {
	input := apitest.NewBaseTariffInput()
	input.StandingChargeMonthly = apitest.NewDecimal("15.50")
	server := apitest.NewServer(t)
	user := server.SignUpWithTariff(input)
	server.SaveReadings(user, batches...)
	return server, user
}

func getDashboard(user *apitest.User) api.Dashboard {
	return apitest.Decode[api.Dashboard](user.Get("/dashboard"))
}

func TestNewHomeHasNoReadingsBudgetOrMeter(t *testing.T) {
	actual := getDashboard(apitest.NewServer(t).SignUpWithHome())

	assert.Nil(t, actual.MonthToDate.KWhImported)
	assert.Nil(t, actual.LatestDay)
	assert.Nil(t, actual.Budget)
	assert.Nil(t, actual.MeterLinkStatus)
}

func TestMonthToDateEqualsTheConsumptionOfTheMonth(t *testing.T) {
	_, user := startHome(t, apitest.NewConstantBatch("2026-12-20", "2027-01-11", "0.5"))

	actual := getDashboard(user).MonthToDate

	// 120 kWh and 17 days of standing charge.
	assert.Equal(t, "32.5", actual.Bill.TotalEur.String())
	assert.Equal(t, user.GetConsumption("2027-01-01", "2027-02-01", "month").Totals, actual)
}

func TestChartShowsTheLatestDayWithReadings(t *testing.T) {
	for _, expectedDate := range []string{"2027-01-17", "2027-01-16", "2024-02-29"} {
		_, user := startHome(t, apitest.NewHourBatch("2023-05-01 10:00", "1"), apitest.NewHourBatch(expectedDate+" 10:00", "3"))

		actual := getDashboard(user).LatestDay

		require.NotNil(t, actual)
		assert.Equal(t, expectedDate, actual.Date.String())
		assert.Equal(t, "3", actual.Items[10].KWhImported.String())
		assert.Equal(t, "0.6", actual.Totals.EnergyCostEur.String())
	}
}

func TestTodayIsTheDateInTheTimeZoneOfTheHome(t *testing.T) {
	server, user := startHome(t)
	server.SetTime(time.Date(2027, time.January, 31, 23, 30, 0, 0, time.UTC))

	assert.Equal(t, "2027-02-01", getDashboard(user).Today.String())
}

func TestDashboardHasTheBudgetItsAlertAndTheForecast(t *testing.T) {
	_, user := startHome(t, apitest.NewConstantBatch("2027-01-01", "2027-01-11", "0.5"))
	settings := api.BudgetSettingsInput{MonthlyBudgetEur: apitest.NewDecimal("40"), BudgetAlertOn: true}
	user.Put("/budget-settings", settings).RequireStatus(http.StatusOK)

	actual := getDashboard(user)

	assert.Equal(t, 81, actual.Budget.UsedPct)
	assert.Len(t, actual.Alerts, 1)
	assert.True(t, actual.Forecast.IsOverBudget)
}

func TestDashboardHasTheDevicesAndTheirNextChange(t *testing.T) {
	broker := devicesimulator.NewMemoryBroker()
	user := apitest.NewServer(t, apitest.UseMemoryBroker(broker)).SignUpWithHome()
	simulated := devicesimulator.NewWaterHeater("tank", "Tank")
	tank := user.ConnectGateway(broker, gateway.ProtocolGeneric, simulated).AddDevice(simulated)
	input := api.ScheduleInput{DeviceID: tank.ID, Days: []int{7}, Start: "22:00", End: "23:00", Action: api.ScheduleActionOn}
	user.Post("/schedules", input).RequireStatus(http.StatusCreated)

	actual := getDashboard(user)

	assert.Len(t, actual.Devices, 1)
	require.Len(t, actual.NextChanges, 1)
	assert.Equal(t, "2027-01-17T22:00:00+01:00", actual.NextChanges[0].At.Format(time.RFC3339))
}

func TestFirstReadingDateIsTheOldestDayWithReadings(t *testing.T) {
	_, user := startHome(t, apitest.NewHourBatch("2023-05-01 10:00", "1"), apitest.NewHourBatch("2027-01-16 10:00", "3"))

	actual := getDashboard(user).FirstReadingDate

	require.NotNil(t, actual)
	assert.Equal(t, "2023-05-01", actual.String())
}

func TestChartSkipsALaterDayWithExportOnly(t *testing.T) {
	exportBatch := apitest.NewHourBatch("2027-01-16 12:00", "2")
	exportBatch.Direction = reading.DirectionExport
	_, user := startHome(t, apitest.NewHourBatch("2027-01-15 10:00", "1"), exportBatch)

	actual := getDashboard(user).LatestDay

	require.NotNil(t, actual)
	assert.Equal(t, "2027-01-15", actual.Date.String())
}
