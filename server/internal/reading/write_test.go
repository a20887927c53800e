package reading_test

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/internal/apitest"
	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/reading"
)

func getJanuaryTotals(user *apitest.User) api.Totals {
	return user.GetConsumption("2027-01-01", "2027-02-01", "month").Totals
}

func recordChanges(server *apitest.Server) *[]reading.Change {
	var changes []reading.Change
	server.Readings.AddListener(func(_ context.Context, _ *database.Queries, change reading.Change) error {
		changes = append(changes, change)
		return nil
	})
	return &changes
}

func TestLateDataReplacesItsIntervalOnly(t *testing.T) {
	server, user := startHome(t, apitest.NewConstantBatch("2027-01-11", "2027-01-12", "1"))

	server.SaveReadings(user, apitest.NewHourBatch("2027-01-11 10:00", "3"))

	assert.Equal(t, "26", getJanuaryTotals(user).KWhImported.String())
}

func TestListenersReceiveOnlyTheDatesThatChanged(t *testing.T) {
	week := apitest.NewConstantBatch("2027-01-04", "2027-01-11", "1")
	server, user := startHome(t, week)
	changes := recordChanges(server)

	server.SaveReadings(user, week)
	server.SaveReadings(user, week, apitest.NewHourBatch("2027-01-06 10:00", "3"))

	expectedDates := []calendar.Date{calendar.MustParseDate("2027-01-06")}
	assert.Equal(t, []reading.Change{{Home: user.Home, Cause: reading.CauseIngest, Dates: expectedDates}}, *changes)
}

func TestListenersReceiveATariffChangeWithoutReadings(t *testing.T) {
	server, user := startHome(t)
	changes := recordChanges(server)

	_, err := server.Tariffs.SaveVersion(t.Context(), user.Home, apitest.NewBaseTariffInput())

	require.NoError(t, err)
	assert.Equal(t, []reading.Change{{Home: user.Home, Cause: reading.CauseUserSave, IsTariffChange: true}}, *changes)
}

func TestFailingListenerRollsTheIngestBack(t *testing.T) {
	server, user := startHome(t)
	listenerError := errors.New("listener failed")
	server.Readings.AddListener(func(context.Context, *database.Queries, reading.Change) error { return listenerError })

	_, err := server.Readings.SaveIntervals(t.Context(), user.Home.ID, apitest.NewHourBatch("2027-01-16 10:00", "3"))

	assert.ErrorIs(t, err, listenerError)
	assert.Empty(t, listReadings(user, ""))
}

func TestConcurrentIngestsOfOneDayLoseNothing(t *testing.T) {
	server, user := startHome(t)

	var group sync.WaitGroup
	for hour := range 20 {
		group.Go(func() {
			batch := apitest.NewHourBatch(fmt.Sprintf("2027-01-11 %02d:00", hour), "1")
			_, err := server.Readings.SaveIntervals(t.Context(), user.Home.ID, batch)
			assert.NoError(t, err)
		})
	}
	group.Wait()

	assert.Equal(t, "20", getJanuaryTotals(user).KWhImported.String())
}

func TestDeletingASourceRevealsTheNextOne(t *testing.T) {
	live := apitest.NewHourBatch("2027-01-11 10:00", "5")
	live.Source = reading.SourceLive
	server, user := startHome(t, apitest.NewConstantBatch("2027-01-11", "2027-01-14", "1"), live)

	dates := calendar.MustParseRange("2027-01-11", "2027-01-13")
	server.DeleteLinkReadings(user, dates)

	assert.Equal(t, []string{"5", "null", "24"}, listItemKWh(user.GetConsumption("2027-01-11", "2027-01-14", "day")))
}

func TestDeletingEveryReadingEmptiesTheMonth(t *testing.T) {
	server, user := startHome(t, apitest.NewHourBatch("2027-01-11 10:00", "5"))

	server.DeleteLinkReadings(user, reading.AllDates)

	assert.Nil(t, getJanuaryTotals(user).KWhImported)
}

func TestEstimateDoesNotDependOnTheOrderOfIngests(t *testing.T) {
	// 24 of the 40 kWh of the reference day are off-peak.
	referenceDay := []reading.Batch{
		apitest.NewConstantBatch("2026-06-01", "2026-06-02", "1"), apitest.NewHourBatch("2026-06-01 02:00", "17"),
	}
	dailyTotal := []reading.Batch{apitest.NewDailyTotalBatch("2027-01-11", "10")}

	for _, ingests := range [][2][]reading.Batch{{referenceDay, dailyTotal}, {dailyTotal, referenceDay}} {
		server, user := startHome(t, ingests[0]...)
		server.SaveReadings(user, ingests[1]...)

		assert.Equal(t, "6", getJanuaryTotals(user).KWhOffpeak.String())
	}
}

func TestNewTimeZoneRegroupsAndRepricesTheReadings(t *testing.T) {
	// 02:00 in Paris is 21:00 on the previous day in Martinique.
	_, user := startHome(t, apitest.NewHourBatch("2027-01-12 02:00", "4"))
	input := apitest.NewHomeInput()
	input.Postcode = "97200"

	user.SaveHome(input)

	actual := user.GetConsumption("2027-01-11", "2027-01-13", "day")
	assert.Equal(t, []string{"4", "null"}, listItemKWh(actual))
	assert.Equal(t, "1", actual.Totals.EnergyCostEur.String())
}

func TestIngestBeforeTheFirstTariffIsPricedWhenItIsSaved(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignUpWithHome()
	server.SaveReadings(user, apitest.NewHourBatch("2027-01-11 10:00", "5"))

	user.SaveTariff(apitest.NewBaseTariffInput())

	assert.Equal(t, "1", getJanuaryTotals(user).EnergyCostEur.String())
}
