package budget_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"voltine/server/api"
	"voltine/server/internal/apitest"
	"voltine/server/internal/budget"
	"voltine/server/internal/calendar"
	"voltine/server/internal/meterfile/meterfiletest"
)

// newFixtureAt79Euros has a budget of €100.
func newFixtureAt79Euros(t *testing.T) fixture {
	f := newFixture(t)
	f.SaveBudget("100")
	f.ingestDay("2027-01-10", "395")
	return f
}

func TestGoingFrom79To81EurosRaisesOneAlertAndOnePush(t *testing.T) {
	f := newFixtureAt79Euros(t)
	require.Empty(t, f.ListAlerts())

	f.ingestDay("2027-01-16", "10")

	assert.Equal(t, []string{"budget_80 2027-01 active"}, f.describeAlerts())
	assert.Equal(t, []string{"budget_80 2027-01"}, f.deliverPushes())
}

func TestTwentyConcurrentIngestsOnTwoReplicasRaiseOneAlertAndOnePush(t *testing.T) {
	f := newFixtureAt79Euros(t)
	replicas := []*apitest.Server{f.server, f.server.StartReplica()}

	var group errgroup.Group
	for hour := range 20 {
		group.Go(func() error {
			batch := apitest.NewHourBatch(fmt.Sprintf("2027-01-16 %02d:00", hour), "5")
			_, err := replicas[hour%2].Readings.SaveIntervals(t.Context(), f.Home.ID, batch)
			return err
		})
	}

	require.NoError(t, group.Wait())
	assert.Equal(t, []string{"budget_80 2027-01 active"}, f.describeAlerts())
	assert.Equal(t, []string{"budget_80 2027-01"}, f.deliverPushes())
}

func TestEachBudgetLevelIsPushedWhenItIsReached(t *testing.T) {
	f := newFixtureAt79Euros(t)

	f.ingestDay("2027-01-15", "5")
	f.ingestDay("2027-01-16", "100")

	assert.ElementsMatch(t, []string{"budget_80 2027-01", "budget_100 2027-01"}, f.deliverPushes())
}

func newFixtureWithTwoYearsAboveBothLimits(t *testing.T) fixture {
	f := newFixture(t)
	f.Put("/budget-settings", `{"monthlyBudgetEur": 50, "dailyThresholdKWh": 10, "budgetAlertOn": true, "thresholdAlertOn": true}`).
		RequireStatus(http.StatusOK)
	f.server.SaveReadings(f.User, apitest.NewConstantBatch("2025-01-17", "2027-01-17", "1"))
	return f
}

func TestTwoYearHistoryRaisesNoOldAlert(t *testing.T) {
	expected := []string{
		"budget_100 2027-01 active", "budget_80 2027-01 active", "threshold 2027-01-16 active", "threshold 2027-01-15 active",
	}

	assert.Equal(t, expected, newFixtureWithTwoYearsAboveBothLimits(t).describeAlerts())
}

func TestOneIngestPushesItsNewestThresholdAndHighestBudgetAlert(t *testing.T) {
	expected := []string{"threshold 2027-01-16", "budget_100 2027-01"}

	assert.ElementsMatch(t, expected, newFixtureWithTwoYearsAboveBothLimits(t).deliverPushes())
}

func TestNoAlertBeforeTheSettingsAreSaved(t *testing.T) {
	f := newFixture(t)

	f.ingestDay("2027-01-16", "2000")

	assert.Empty(t, f.ListAlerts())
}

func TestNoAlertWhileItsToggleIsOff(t *testing.T) {
	f := newFixture(t)
	input := api.BudgetSettingsInput{MonthlyBudgetEur: apitest.NewDecimal("1"), DailyThresholdKWh: apitest.NewDecimal("1")}
	f.Put("/budget-settings", input).RequireStatus(http.StatusOK)

	f.ingestDay("2027-01-16", "2000")

	assert.Empty(t, f.ListAlerts())
}

func TestAlertCausedBySavingTheBudgetIsNotPushedEvenByALaterIngest(t *testing.T) {
	f := newFixtureAt79Euros(t)

	f.SaveBudget("90")
	f.ingestDay("2027-01-16", "5")

	assert.Equal(t, []string{"budget_80 2027-01 active"}, f.describeAlerts())
	assert.Empty(t, f.deliverPushes())
}

func TestAlertCausedBySavingTheTariffIsNotPushed(t *testing.T) {
	f := newFixtureAt79Euros(t)
	correction := apitest.NewBaseTariffInput()
	correction.BaseRate = apitest.NewDecimal("0.21")

	f.SaveTariff(correction)

	assert.Equal(t, []string{"budget_80 2027-01 active"}, f.describeAlerts())
	assert.Empty(t, f.deliverPushes())
}

func TestHigherBudgetDeactivatesTheAlert(t *testing.T) {
	f := newFixtureAt79Euros(t)
	f.ingestDay("2027-01-16", "10")

	f.SaveBudget("200")

	assert.Equal(t, []string{"budget_80 2027-01 inactive"}, f.describeAlerts())
}

func TestMistypedBudgetDoesNotUseUpTheMonthsPush(t *testing.T) {
	f := newFixtureAt79Euros(t)
	f.SaveBudget("10")
	f.SaveBudget("100")

	f.ingestDay("2027-01-16", "10")

	assert.Equal(t, []string{"budget_80 2027-01"}, f.deliverPushes())
}

func TestLateReadingIsComparedWithTheBudgetOfItsOwnMonth(t *testing.T) {
	f := newFixtureAt79Euros(t)
	f.setTime("2027-02-01", "08:00")
	f.SaveBudget("500")

	f.ingestDay("2027-01-31", "10")

	assert.Equal(t, []string{"budget_80 2027-01"}, f.deliverPushes())
}

// newFixtureOneDayFrom80Percent has a standing charge of €1 a day.
func newFixtureOneDayFrom80Percent(t *testing.T) fixture {
	f := newFixture(t)
	tariff := apitest.NewBaseTariffInput()
	tariff.StandingChargeMonthly = apitest.NewDecimal("31")
	f.SaveTariff(tariff)
	f.SaveBudget("100")
	f.ingestDay("2027-01-10", "310")
	return f
}

func TestDailyJobPushesALevelThatTheStandingChargeReaches(t *testing.T) {
	f := newFixtureOneDayFrom80Percent(t)
	f.setTime("2027-01-18", "09:00")

	f.server.RunJob(budget.DailyJobName)

	assert.Equal(t, []string{"budget_80 2027-01"}, f.deliverPushes())
}

func TestDailyJobWaitsUntilNineInTheMorning(t *testing.T) {
	f := newFixtureOneDayFrom80Percent(t)
	f.setTime("2027-01-18", "08:59")

	f.server.RunJob(budget.DailyJobName)

	assert.Empty(t, f.ListAlerts())
}

func TestImportedFileThatCrosses80PercentIsPushed(t *testing.T) {
	f := newFixtureAt79Euros(t)
	saturday := calendar.Range{From: calendar.MustParseDate("2027-01-16"), To: calendar.MustParseDate("2027-01-17")}
	meterFile := meterfiletest.BuildLegacyCSV("12345678901234", saturday, func(time.Time) int { return 500 })

	f.PostFile("/imports", meterFile).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"budget_80 2027-01"}, f.deliverPushes())
}
