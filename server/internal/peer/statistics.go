// Package peer compares a home's monthly energy with the anonymised totals of similar homes.
package peer

import (
	"voltine/server/internal/energy"
	"voltine/server/internal/statistics"
)

// minPeerCount is the number of other homes below which a group reveals nothing.
const minPeerCount = 20

const (
	totalStepKWh   = 10
	percentileStep = 5
)

// Distribution is the rounded monthly totals of the other homes of a group. It exposes only
// statistics, and only from minPeerCount totals. The zero value is a group that is too small.
type Distribution struct {
	totalsKWh []int
}

// ComputeMedianKWh returns the median total, or nil if the group is too small.
func (d Distribution) ComputeMedianKWh() *int {
	if len(d.totalsKWh) < minPeerCount {
		return nil
	}
	return new(statistics.ComputeMedian(d.totalsKWh))
}

// ComputePercentile returns the share of peers that use less than total, to the nearest
// percentileStep, or nil if the group is too small. Half of the peers with the same rounded total
// count as using less.
func (d Distribution) ComputePercentile(total energy.MilliwattHours) *int {
	peerCount := len(d.totalsKWh)
	if peerCount < minPeerCount {
		return nil
	}
	totalKWh := roundTotalKWh(total)
	lowerCount, equalCount := 0, 0
	for _, peerKWh := range d.totalsKWh {
		switch {
		case peerKWh < totalKWh:
			lowerCount++
		case peerKWh == totalKWh:
			equalCount++
		}
	}
	return new(percentileStep * divideRounded(100*lowerCount+50*equalCount, percentileStep*peerCount))
}

func roundTotalKWh(total energy.MilliwattHours) int {
	return totalStepKWh * int(divideRounded(total, totalStepKWh*energy.KilowattHour))
}

// divideRounded divides non-negative integers, rounding half up.
func divideRounded[T ~int | ~int64](dividend, divisor T) T {
	return (2*dividend + divisor) / (2 * divisor)
}
