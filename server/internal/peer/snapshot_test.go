package peer_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/dev/fakepeer"
	"voltine/server/internal/apitest"
	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/reading"
)

// fixture is a user without a meter link who imported 410 kWh for December 2026, the last finished month.
type fixture struct {
	t      *testing.T
	server *apitest.Server
	user   *apitest.User
}

func newFixture(t *testing.T, peerCount int) fixture {
	server := apitest.NewServer(t)
	f := fixture{t, server, server.SignUpWithHome()}
	server.SaveReadings(f.user, newBatch(reading.SourceImport, 410))
	f.savePeers(peerCount)
	return f
}

func newBatch(source reading.Source, totalKWh int) reading.Batch {
	batch := fakepeer.NewMonthBatch(calendar.MustParseMonth("2026-12"), energy.MilliwattHours(totalKWh)*energy.KilowattHour)
	batch.Source = source
	return batch
}

// savePeers saves peers that used 300 kWh, 320 kWh and so on.
func (f fixture) savePeers(peerCount int) {
	profile := apitest.Decode[api.Home](f.user.Get("/home"))
	for index := range peerCount {
		require.NoError(f.t, fakepeer.SavePeer(f.t.Context(), f.server.App, profile, index, newBatch(reading.SourceLink, 300+20*index)))
	}
}

func (f fixture) addLinkedHome(batches ...reading.Batch) *apitest.User {
	user := f.server.SignUpWithHome()
	f.setLinkStatus(user, api.MeterLinkStatusActive)
	f.server.SaveReadings(user, batches...)
	return user
}

func (f fixture) setLinkStatus(user *apitest.User, status api.MeterLinkStatus) {
	require.NoError(f.t, fakepeer.SetLinkStatus(f.t.Context(), f.server.App, user.Home.ID, status))
}

// getMedianKWh returns 0 if the reply has no median.
func getMedianKWh(user *apitest.User) int {
	if median := user.GetAnalysis("2026-12").Peers.PeerMedianKWh; median != nil {
		return int(median.IntPart())
	}
	return 0
}

func TestGroupOfTwelveOrNineteenRevealsNothing(t *testing.T) {
	f := newFixture(t, 0)
	for _, peerCount := range []int{12, 19} {
		f.savePeers(peerCount)

		actual := f.user.GetAnalysis("2026-12").Peers

		assert.Nil(t, actual.PeerMedianKWh, peerCount)
		assert.Nil(t, actual.Percentile, peerCount)
	}
}

func TestTwentyPeersGiveMedianAndPercentileToHomeWithoutLink(t *testing.T) {
	actual := newFixture(t, 20).user.GetAnalysis("2026-12").Peers

	assert.Equal(t, apitest.NewDecimal("490"), actual.PeerMedianKWh)
	assert.Equal(t, new(30), actual.Percentile)
}

func TestAssessmentShowsMedianAndPercentile(t *testing.T) {
	actual := newFixture(t, 20).user.FindAssessment("2026-12")

	assert.Equal(t, apitest.NewDecimal("490"), actual.PeerMedianKWh)
	assert.Equal(t, new(30), actual.Percentile)
}

func TestCurrentMonthShowsLastFinishedMonth(t *testing.T) {
	actual := newFixture(t, 20).user.GetAnalysis("2027-01").Peers

	assert.Equal(t, "2026-12", actual.Month)
	assert.Equal(t, new(30), actual.Percentile)
}

func TestHomeWithoutReadingsGetsMedianOnly(t *testing.T) {
	actual := newFixture(t, 20).server.SignUpWithHome().GetAnalysis("2026-12").Peers

	assert.NotNil(t, actual.PeerMedianKWh)
	assert.Nil(t, actual.Percentile)
}

func TestHomeIsNotItsOwnPeer(t *testing.T) {
	f := newFixture(t, 19)
	member := f.addLinkedHome(newBatch(reading.SourceLink, 680))
	require.Equal(t, 490, getMedianKWh(f.user))

	assert.Zero(t, getMedianKWh(member))
}

func TestTwentiethPeerMustMatchEveryCriterion(t *testing.T) {
	f := newFixture(t, 19)
	twentieth := f.addLinkedHome(newBatch(reading.SourceLink, 680))
	getMedianAfter := func(applyChange func(*api.HomeInput)) int {
		input := apitest.NewHomeInput()
		applyChange(&input)
		twentieth.SaveHome(input)
		return getMedianKWh(f.user)
	}

	assert.Zero(t, getMedianAfter(func(input *api.HomeInput) { input.Type = api.HomeTypeFlat }), "type")
	assert.Zero(t, getMedianAfter(func(input *api.HomeInput) { input.Heating = api.HeatingHeatpump }), "heating")
	assert.Zero(t, getMedianAfter(func(input *api.HomeInput) { input.Occupants = 2 }), "fewer occupants")
	assert.Zero(t, getMedianAfter(func(input *api.HomeInput) { input.Occupants = 5 }), "more occupants")
	assert.Zero(t, getMedianAfter(func(input *api.HomeInput) { input.Postcode = "43999" }), "previous department")
	assert.Zero(t, getMedianAfter(func(input *api.HomeInput) { input.Postcode = "45000" }), "next department")
	assert.Equal(t, 490, getMedianAfter(func(input *api.HomeInput) { input.Occupants, input.Postcode = 4, "44000" }), "same group")
}

func TestTwentiethPeerMustHoldVerifiedLink(t *testing.T) {
	f := newFixture(t, 19)
	twentieth := f.addLinkedHome(newBatch(reading.SourceLink, 680))
	for _, status := range []api.MeterLinkStatus{api.MeterLinkStatusPending, api.MeterLinkStatusRevoked} {
		f.setLinkStatus(twentieth, status)

		assert.Zero(t, getMedianKWh(f.user), status)
	}
}

func TestTwentiethPeerNeedsNinetyPercentCoverageFromLinkAlone(t *testing.T) {
	f := newFixture(t, 19)
	linkBatch := newBatch(reading.SourceLink, 680)
	linkBatch.DailyTotals = linkBatch.DailyTotals[:27]

	f.addLinkedHome(linkBatch, newBatch(reading.SourceImport, 680), newBatch(reading.SourceLive, 680))

	assert.Zero(t, getMedianKWh(f.user))
}

func TestPeerTotalIsScaledToFullCoverageAndRounded(t *testing.T) {
	f := newFixture(t, 20)
	batch := newBatch(reading.SourceLink, 487)
	batch.DailyTotals = batch.DailyTotals[:28]

	f.addLinkedHome(batch)

	// The 440 kWh measured would leave the median at 480.
	assert.Equal(t, 490, getMedianKWh(f.user))
}

func TestNineteenImportOnlyAccountsDoNotExposeOneLinkedHome(t *testing.T) {
	f := newFixture(t, 1)

	for index := range 19 {
		f.server.SaveReadings(f.server.SignUpWithHome(), newBatch(reading.SourceImport, 100*index))
	}

	assert.Zero(t, getMedianKWh(f.user))
}

func TestLaterPeerDoesNotChangeMonthAlreadyShown(t *testing.T) {
	f := newFixture(t, 20)
	require.Equal(t, 490, getMedianKWh(f.user))

	f.addLinkedHome(newBatch(reading.SourceLink, 2000))

	assert.Equal(t, 490, getMedianKWh(f.user))
}

func TestConcurrentFirstRequestsShareOneSnapshot(t *testing.T) {
	f := newFixture(t, 20)
	responses := make([]apitest.Response, 8)

	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = f.user.Get("/analysis?month=2026-12") })
	}
	group.Wait()

	for _, response := range responses {
		assert.Equal(t, new(30), apitest.Decode[api.Analysis](response).Peers.Percentile)
	}
}

func TestErasingLinkReadingsRemovesPeerTotal(t *testing.T) {
	f := newFixture(t, 19)
	twentieth := f.addLinkedHome(newBatch(reading.SourceLink, 680))
	require.Equal(t, 490, getMedianKWh(f.user))

	f.server.DeleteLinkReadings(twentieth, reading.AllDates)

	assert.Zero(t, getMedianKWh(f.user))
}

func TestDeletedAccountDoesNotJoinGroup(t *testing.T) {
	f := newFixture(t, 19)

	f.addLinkedHome(newBatch(reading.SourceLink, 680)).Delete("/account").RequireStatus(http.StatusNoContent)

	assert.Zero(t, getMedianKWh(f.user))
}
