package peer

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/energy"
)

// newAscendingDistribution returns the totals 100, 110, 120 kWh and so on.
func newAscendingDistribution(peerCount int) Distribution {
	var distribution Distribution
	for index := range peerCount {
		distribution.totalsKWh = append(distribution.totalsKWh, 100+10*index)
	}
	return distribution
}

func TestNineteenPeersGiveNoStatistics(t *testing.T) {
	distribution := newAscendingDistribution(19)

	assert.Nil(t, distribution.ComputeMedianKWh())
	assert.Nil(t, distribution.ComputePercentile(150*energy.KilowattHour))
}

func TestTwentyPeersGiveMedian(t *testing.T) {
	assert.Equal(t, new(195), newAscendingDistribution(20).ComputeMedianKWh())
}

func TestComputePercentile(t *testing.T) {
	identicalPeers := Distribution{slices.Repeat([]int{300}, 20)}
	testCases := map[string]struct {
		distribution Distribution
		kWh          energy.MilliwattHours
		expected     int
	}{
		"is 0 below every peer":                      {newAscendingDistribution(20), 50, 0},
		"is 100 above every peer":                    {newAscendingDistribution(20), 900, 100},
		"counts half of the ties":                    {identicalPeers, 300, 50},
		"rounds 304 kWh down to a tie":               {identicalPeers, 304, 50},
		"rounds 305 kWh up beyond a tie":             {identicalPeers, 305, 100},
		"rounds 6.5 of 30 peers, 21.7 %, down to 20": {newAscendingDistribution(30), 160, 20},
		"rounds 8.5 of 30 peers, 28.3 %, up to 30":   {newAscendingDistribution(30), 180, 30},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			actual := testCase.distribution.ComputePercentile(testCase.kWh * energy.KilowattHour)

			assert.Equal(t, &testCase.expected, actual)
		})
	}
}
