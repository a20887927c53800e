package reading_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/internal/apitest"
	"voltine/server/internal/reading"
)

// startHome returns a user on the tariff of NewOffpeakTariffInput since 2020, with a standing charge of €15.50.
func startHome(t *testing.T, batches ...reading.Batch) (*apitest.Server, *apitest.User) {
	input := apitest.NewOffpeakTariffInput()
	input.StandingChargeMonthly, input.ValidFrom = apitest.NewDecimal("15.50"), new("2020-01-01")
	server := apitest.NewServer(t)
	user := server.SignUpWithTariff(input)
	server.SaveReadings(user, batches...)
	return server, user
}

// listItemKWh returns kWhImported of each item, with "null" for a gap.
func listItemKWh(consumption api.Consumption) []string {
	values := make([]string, len(consumption.Items))
	for index, item := range consumption.Items {
		values[index] = "null"
		if item.KWhImported != nil {
			values[index] = item.KWhImported.String()
		}
	}
	return values
}

func TestMissingDayIsNullAndAMeasuredZeroIsZero(t *testing.T) {
	_, user := startHome(t, apitest.NewHourBatch("2027-01-11 10:00", "2"), apitest.NewHourBatch("2027-01-13 10:00", "0"))

	assert.Equal(t, []string{"2", "null", "0"}, listItemKWh(user.GetConsumption("2027-01-11", "2027-01-14", "day")))
}

func TestDayOfAClockChangeHas23Or25Hours(t *testing.T) {
	_, user := startHome(t)

	assert.Len(t, user.GetConsumption("2026-03-29", "2026-03-30", "hour").Items, 23)
	assert.Len(t, user.GetConsumption("2026-10-25", "2026-10-26", "hour").Items, 25)
}

func TestWeeksStartOnMondayInTheTimeZoneOfTheHome(t *testing.T) {
	_, user := startHome(t, apitest.NewHourBatch("2027-01-10 23:00", "1"), apitest.NewHourBatch("2027-01-11 00:00", "2"))

	actual := user.GetConsumption("2027-01-06", "2027-01-18", "week")

	assert.Equal(t, []string{"1", "2"}, listItemKWh(actual))
	assert.Equal(t, "2027-01-11T00:00:00+01:00", actual.Items[1].Start.Format(time.RFC3339))
}

func TestMonthsAreClippedToTheRange(t *testing.T) {
	_, user := startHome(t, apitest.NewConstantBatch("2026-11-01", "2027-01-01", "1"))

	assert.Equal(t, []string{"48", "24"}, listItemKWh(user.GetConsumption("2026-11-29", "2026-12-02", "month")))
}

func TestEveryGranularityGivesTheSameTotals(t *testing.T) {
	_, user := startHome(t, apitest.NewConstantBatch("2026-10-01", "2026-11-01", "1"))

	for _, granularity := range []api.Granularity{"hour", "day", "week", "month"} {
		actual := user.GetConsumption("2026-10-01", "2026-11-01", granularity).Totals

		assert.Equal(t, "745", actual.KWhImported.String(), granularity)
		// 249 kWh off-peak, 496 kWh at peak and the standing charge.
		assert.Equal(t, "181.83", actual.Bill.TotalEur.String(), granularity)
	}
}

func TestStandingChargeAccruesUpToAndIncludingToday(t *testing.T) {
	_, user := startHome(t)

	assert.Equal(t, "8.5", user.GetConsumption("2027-01-01", "2027-02-01", "day").Totals.StandingChargeEur.String())
}

func TestCoverageIsTheMeasuredShareOfTheElapsedTime(t *testing.T) {
	server, user := startHome(t, apitest.NewConstantBatch("2027-01-11", "2027-01-13", "1"))
	server.SetTime(time.Date(2027, time.January, 13, 12, 0, 0, 0, user.Home.Location))

	assert.Equal(t, 0.8, user.GetConsumption("2027-01-11", "2027-01-18", "day").Totals.CoverageRatio)
}

func TestHoursThatHaveNotStartedAreMarkedAsFuture(t *testing.T) {
	_, user := startHome(t)

	items := user.GetConsumption("2027-01-17", "2027-01-18", "hour").Items

	assert.False(t, items[18].IsFuture)
	assert.True(t, items[19].IsFuture)
}

func TestDailyTotalFillsTheDayViewAndLeavesAGapInTheHourView(t *testing.T) {
	_, user := startHome(t, apitest.NewDailyTotalBatch("2027-01-11", "12"))

	dayView := user.GetConsumption("2027-01-11", "2027-01-12", "day")

	assert.Equal(t, []string{"12"}, listItemKWh(dayView))
	assert.Equal(t, []api.EstimateReason{"daily_total"}, dayView.Totals.EstimateReasons)
	assert.Subset(t, []string{"null"}, listItemKWh(user.GetConsumption("2027-01-11", "2027-01-12", "hour")))
}

func TestReadingsBeforeTheFirstVersionArePricedAsAnEstimate(t *testing.T) {
	_, user := startHome(t, apitest.NewHourBatch("2019-12-31 12:00", "4"))

	actual := user.GetConsumption("2019-01-01", "2020-01-01", "month").Totals

	assert.Equal(t, "1", actual.EnergyCostEur.String())
	assert.Equal(t, []api.EstimateReason{"earlier_price"}, actual.EstimateReasons)
}

func TestChangeComparesWithThePreviousPeriod(t *testing.T) {
	_, user := startHome(t,
		apitest.NewConstantBatch("2026-12-28", "2027-01-04", "1"), apitest.NewConstantBatch("2027-01-04", "2027-01-11", "0.94"))

	assert.Equal(t, new(-6), user.GetConsumption("2027-01-04", "2027-01-11", "day").ChangePct)
}

func TestChangeOfYearWhoseReadingsStopComparesTheSameMonths(t *testing.T) {
	_, user := startHome(t,
		apitest.NewConstantBatch("2025-01-01", "2025-08-01", "1"),
		apitest.NewConstantBatch("2025-08-01", "2026-01-01", "3"),
		apitest.NewConstantBatch("2026-01-01", "2026-08-01", "1.1"))

	assert.Equal(t, new(10), user.GetConsumption("2026-01-01", "2027-01-01", "month").ChangePct)
}

func TestRangeMustBeOrderedAndBounded(t *testing.T) {
	_, user := startHome(t)

	for _, path := range []string{
		"/consumption?from=2027-01-02&to=2027-01-02&granularity=day",
		"/consumption?from=2020-01-01&to=2027-01-01&granularity=month",
		"/consumption?from=2025-01-01&to=2027-01-01&granularity=hour",
		"/readings?from=2027-01-02&to=2027-01-01",
	} {
		assert.Equal(t, map[string]string{"to": "out_of_range"}, user.Get(path).RequireFieldErrors(), path)
	}
}

func listReadings(user *apitest.User, query string) []api.Reading {
	return apitest.Decode[api.ReadingList](user.Get("/readings?from=2027-01-16&to=2027-01-17" + query)).Items
}

func TestTwoKWhAt23hCost34CentsOffpeak(t *testing.T) {
	_, user := startHome(t, apitest.NewHourBatch("2027-01-16 23:00", "2"))

	actual := listReadings(user, "")

	require.Len(t, actual, 1)
	assert.Equal(t, "0.34", actual[0].CostEur.String())
	assert.Equal(t, api.BandOffpeak, actual[0].Band)
}

func TestBandFilterUsesTheStartOfAnHourThatSpansBothBands(t *testing.T) {
	batch := apitest.NewHourBatch("2027-01-16 22:30", "2")
	batch.Intervals[0].Duration = 30 * time.Minute
	_, user := startHome(t, batch)
	input := apitest.NewOffpeakTariffInput()
	input.OffpeakWindows = []api.OffpeakWindow{{Start: "22:30", End: "06:30"}}
	user.SaveTariff(input)

	actual := listReadings(user, "&band=peak")

	require.Len(t, actual, 1)
	assert.Equal(t, "2", actual[0].KWhOffpeak.String())
	assert.Empty(t, listReadings(user, "&band=offpeak"))
}

func TestReadingReportsExportAndSelfConsumption(t *testing.T) {
	export, production := apitest.NewHourBatch("2027-01-16 12:00", "0.5"), apitest.NewHourBatch("2027-01-16 12:00", "2")
	export.Direction, production.Direction = reading.DirectionExport, reading.DirectionProduction
	_, user := startHome(t, apitest.NewHourBatch("2027-01-16 12:00", "0"), export, production)

	actual := listReadings(user, "")

	require.Len(t, actual, 1)
	assert.Equal(t, "0.5", actual[0].KWhExported.String())
	assert.Equal(t, "1.5", actual[0].KWhSelfConsumed.String())
}

func TestAnotherHomeSeesNoReadings(t *testing.T) {
	server, _ := startHome(t, apitest.NewHourBatch("2027-01-16 23:00", "2"))

	assert.Empty(t, listReadings(server.SignUpWithHome(), ""))
}
