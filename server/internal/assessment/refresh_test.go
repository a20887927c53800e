package assessment_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/apitest"
	"voltine/server/internal/assessment"
	"voltine/server/internal/reading"
)

func TestAssessmentIsDueOnSecondInHomeTimeZone(t *testing.T) {
	server := apitest.NewServer(t)
	for zone, postcode := range map[string]string{"Paris": "44300", "Tahiti": "98714", "Nouméa": "98800"} {
		f, input := fixture{server.SignUp(), server}, apitest.NewHomeInput()
		input.Postcode = postcode
		f.SaveHome(input)
		f.saveConstantLoad("2026-12-05", "2026-12-28", "1")

		f.setLocalTime("2027-01-01", "23:59")
		assert.Empty(t, f.runJob(), zone)
		f.setLocalTime("2027-01-02", "00:00")
		assert.Equal(t, []string{"2026-12"}, f.runJob(), zone)
	}
}

func TestJobWritesNextMonthWithoutFurtherReadings(t *testing.T) {
	f := newFixture(t)
	f.saveConstantLoad("2026-12-01", "2027-01-17", "1")
	require.Equal(t, []string{"2026-12"}, f.runJob())

	f.setLocalTime("2027-02-02", "00:00")

	assert.Equal(t, []string{"2027-01", "2026-12"}, f.runJob())
}

func TestJobCatchesUpAfterServerWasDownOnSecond(t *testing.T) {
	f := newFixture(t)
	f.saveConstantLoad("2027-01-01", "2027-01-17", "1")
	require.Empty(t, f.runJob())
	f.server.Stop()

	f.setLocalTime("2027-02-09", "10:00")
	f.server = f.server.StartReplica()

	assert.Equal(t, []string{"2027-01"}, f.runJob())
}

func TestJobHasNoWorkOnceHomeIsUpToDate(t *testing.T) {
	f := newFixture(t)
	f.saveConstantLoad("2026-12-01", "2027-01-10", "1")
	f.runJob()
	f.saveConstantLoad("2027-01-10", "2027-01-11", "1")

	actual, err := f.server.Assessments.NewJob().ListDue(t.Context())

	require.NoError(t, err)
	assert.Empty(t, actual)
}

func TestConcurrentJobsWriteOneAssessment(t *testing.T) {
	f := newFixture(t)
	f.saveConstantLoad("2026-12-01", "2027-01-01", "1")

	var group sync.WaitGroup
	for range 6 {
		group.Go(func() { assert.NoError(t, f.server.Jobs.RunDue(t.Context(), assessment.JobName)) })
	}
	group.Wait()

	assert.Len(t, f.ListAssessments(), 1)
}

func TestImportedHistoryGetsAssessmentsWithoutWaitingForJob(t *testing.T) {
	f := newFixture(t)
	f.saveConstantLoad("2026-12-01", "2027-01-10", "1")
	f.runJob()
	batch := apitest.NewConstantBatch("2026-08-01", "2026-10-01", "1")
	batch.Source = reading.SourceImport

	f.server.SaveReadings(f.User, batch)

	var actual []string
	for _, report := range f.ListAssessments() {
		actual = append(actual, report.Month)
	}
	assert.Equal(t, []string{"2026-12", "2026-09", "2026-08"}, actual)
}

func TestLateDataRefreshesAssessmentAndKeepsDoneMark(t *testing.T) {
	f := newFixture(t)
	f.saveConstantLoad("2026-12-01", "2026-12-11", "0.1")
	before := f.FindAssessment("2026-12")
	f.markAdvice(before, "always_on", true).RequireStatus(http.StatusOK)

	f.saveConstantLoad("2026-12-11", "2027-01-01", "0.2")

	after, item := f.FindAssessment("2026-12"), f.findAdvice("2026-12", "always_on")
	assert.Equal(t, before.ID, after.ID)
	assert.Equal(t, "124.8", after.TotalKWh.String())
	assert.Contains(t, item.Text, "200 W")
	assert.True(t, item.Done)
}

func TestOlderReadingsRefreshAdviceOfLaterMonth(t *testing.T) {
	f := newFixture(t)
	f.saveConstantLoad("2026-12-01", "2027-01-01", "1.5")
	require.Zero(t, f.findAdvice("2026-12", "heating"))

	f.saveConstantLoad("2026-07-01", "2026-08-01", "0.5")

	assert.Contains(t, f.findAdvice("2026-12", "heating").Text, "632 kWh")
}

func TestTariffCorrectionRepricesTotalAndSavings(t *testing.T) {
	f := newFixture(t)
	f.saveConstantLoad("2026-11-01", "2026-12-01", "0.2")
	f.runJob()
	input := apitest.NewBaseTariffInput()
	input.BaseRate = apitest.NewDecimal("0.30")

	f.SaveTariff(input)

	assert.Equal(t, "43.2", f.FindAssessment("2026-11").TotalEur.String())
	assert.Equal(t, apitest.NewDecimal("10.8"), f.findAdvice("2026-11", "always_on").SavingEur)
}

func (f fixture) deleteReadings() {
	f.server.DeleteLinkReadings(f.User, reading.AllDates)
}

func TestRemovedReadingsRemoveAssessment(t *testing.T) {
	f := newFixture(t)
	f.saveConstantLoad("2026-12-01", "2027-01-01", "1")
	report := f.FindAssessment("2026-12")

	f.deleteReadings()

	assert.Empty(t, f.ListAssessments())
	f.Get("/assessments/" + report.ID.String()).RequireStatus(http.StatusNotFound)
}

func TestRemovedReadingsLeaveNoFigureInStoredAdvice(t *testing.T) {
	f := newFixture(t)
	f.saveConstantLoad("2026-12-01", "2027-01-01", "1")
	f.runJob()

	f.deleteReadings()
	f.runJob()

	rows, err := f.server.Store.ListAssessments(t.Context(), f.Home.ID)
	require.NoError(t, err)
	assert.JSONEq(t, "[]", string(rows[0].Advice))
}

func TestDoneMarkReturnsWithRemovedReadings(t *testing.T) {
	f := newFixture(t)
	f.saveConstantLoad("2026-12-01", "2027-01-01", "0.2")
	f.markAdvice(f.FindAssessment("2026-12"), "always_on", true)
	f.deleteReadings()
	f.runJob()

	f.saveConstantLoad("2026-12-01", "2027-01-01", "0.2")

	assert.True(t, f.findAdvice("2026-12", "always_on").Done)
}
