package reading_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/dev/loadcurve"
	"voltine/server/internal/apitest"
	"voltine/server/internal/calendar"
	"voltine/server/internal/tariff"
)

func TestSimulatedTariffCostsWhatAdoptingItDoes(t *testing.T) {
	batch := apitest.NewDailyTotalBatch("2026-10-30", "14")
	batch.Intervals = loadcurve.NewHousehold(1).GenerateIntervals(
		calendar.MustParseRange("2026-09-20", "2026-10-27"), apitest.StartTime, calendar.Paris)
	server, user := startHome(t, batch)
	input := apitest.NewOffpeakTariffInput()
	input.OffpeakWindows = []api.OffpeakWindow{{Start: "01:34", End: "07:34"}, {Start: "12:34", End: "14:34"}}
	input.StandingChargeMonthly = apitest.NewDecimal("17.31")
	user.Put("/comparison-tariff", input).RequireStatus(200)
	simulated, err := tariff.LoadComparison(t.Context(), server.Store.Queries, user.Home.ID)
	require.NoError(t, err)
	october := calendar.MustParseMonth("2026-10").Range()

	actual, err := server.Readings.SimulateDays(t.Context(), server.Store.Queries, user.Home, october, *simulated)
	require.NoError(t, err)

	user.SaveTariff(input)
	expected, err := server.Readings.ListDays(t.Context(), server.Store.Queries, user.Home, october)
	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}
