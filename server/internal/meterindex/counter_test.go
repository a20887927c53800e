package meterindex

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"voltine/server/internal/energy"
)

var startTime = time.Date(2027, time.January, 17, 12, 0, 0, 0, time.UTC)

func newIndex(totalWh int) Index {
	return Index{Total: energy.MilliwattHours(totalWh) * energy.WattHour, SerialNumber: "first"}
}

// countWattHours gives counter one value a minute, and returns the energy that it accepts.
func countWattHours(counter *Counter, totalsWh ...int) int {
	var sum energy.MilliwattHours
	for minute, totalWh := range totalsWh {
		increase, _ := counter.AddIndex(newIndex(totalWh), startTime.Add(time.Duration(minute)*time.Minute))
		sum += increase.Energy
	}
	return int(sum / energy.WattHour)
}

func TestAddIndexCountsOnlyRealConsumption(t *testing.T) {
	for name, testCase := range map[string]struct {
		totalsWh []int
		expected int
	}{
		"first value is a baseline":           {[]int{5_508_000}, 0},
		"increases add up":                    {[]int{5_508_000, 5_508_020, 5_508_050}, 50},
		"consecutive zeros are not a reset":   {[]int{5_508_000, 0, 0, 0, 0, 0, 5_508_100}, 100},
		"zero before the first real value":    {[]int{0, 5_508_000, 5_508_010}, 10},
		"corrupted digit above":               {[]int{1_056_430, 1_656_439, 1_056_450}, 20},
		"corrupted digit below":               {[]int{1_056_430, 56_439, 1_056_450}, 20},
		"corrupted first value":               {[]int{1_656_439, 1_056_450, 1_056_460, 1_056_470, 1_056_485}, 15},
		"different spikes form no new level":  {[]int{1_000_000, 3_000_000, 2_000_000, 4_000_000, 1_000_040}, 40},
		"permanent jump becomes the baseline": {[]int{900_000, 6_900_000, 6_900_010, 6_900_020, 6_900_045}, 25},
		"small decrease is not counted twice": {[]int{900_400, 900_000, 900_000, 900_000, 900_000, 900_410}, 10},
		"counter reset becomes the baseline":  {[]int{8_000, 1, 2, 3, 10}, 7},
		"cached value catches up":             {[]int{900_000, 900_100, 900_100, 900_100, 900_100, 900_100, 902_100}, 2_100},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, countWattHours(&Counter{}, testCase.totalsWh...))
		})
	}
}

func TestAddIndexStartsAgainForAnotherSerialNumber(t *testing.T) {
	var counter Counter
	countWattHours(&counter, 900_000)

	_, isAccepted := counter.AddIndex(Index{Total: 900_100 * energy.WattHour, SerialNumber: "second"}, startTime.Add(time.Minute))
	increase, _ := counter.AddIndex(Index{Total: 900_130 * energy.WattHour, SerialNumber: "second"}, startTime.Add(2*time.Minute))

	assert.False(t, isAccepted)
	assert.Equal(t, 30*energy.WattHour, increase.Energy)
}

func TestAddIndexLeavesLongOutageAsGap(t *testing.T) {
	var counter Counter
	countWattHours(&counter, 900_000)

	_, isAccepted := counter.AddIndex(newIndex(903_000), startTime.Add(61*time.Minute))

	assert.False(t, isAccepted)
}

func TestAddIndexNeverCountsMoreThanTheMeterAdvanced(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		const initialWh = 5_000_000
		meterWh := initialWh
		totalsWh := []int{meterWh}
		for range rapid.IntRange(1, 200).Draw(t, "valueCount") {
			meterWh += rapid.IntRange(0, 200).Draw(t, "increaseWh")
			values := []int{meterWh, meterWh, meterWh, 0, meterWh + 600_000, meterWh - 600_000}
			totalsWh = append(totalsWh, rapid.SampledFrom(values).Draw(t, "totalWh"))
		}

		assert.LessOrEqual(t, countWattHours(&Counter{}, totalsWh...), meterWh-initialWh)
	})
}
