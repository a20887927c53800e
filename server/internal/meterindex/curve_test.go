package meterindex

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/energy"
)

func addMinutes(minutes float64) time.Time {
	return startTime.Add(time.Duration(minutes * float64(time.Minute)))
}

func TestCurveSpreadsAnIncreaseOverItsIntervals(t *testing.T) {
	var curve Curve
	curve.AddIndex(newIndex(1_000), addMinutes(3))

	actual := curve.AddIndex(newIndex(1_090), addMinutes(12))

	assert.Equal(t, []Span{
		{Start: addMinutes(3), End: addMinutes(5), Energy: 20 * energy.WattHour},
		{Start: addMinutes(5), End: addMinutes(10), Energy: 50 * energy.WattHour},
		{Start: addMinutes(10), End: addMinutes(12), Energy: 20 * energy.WattHour},
	}, actual)
}

func TestCurveExtendsTheOpenIntervalToWholeMinutes(t *testing.T) {
	var curve Curve
	curve.AddIndex(newIndex(1_000), addMinutes(0.5))
	curve.AddIndex(newIndex(1_010), addMinutes(1))

	actual := curve.AddIndex(newIndex(1_025), addMinutes(2.5))

	assert.Equal(t, []Span{{Start: addMinutes(0), End: addMinutes(3), Energy: 25 * energy.WattHour}}, actual)
}

func TestCurveReturnsNothingWhileTheOpenIntervalIsUnchanged(t *testing.T) {
	var curve Curve
	curve.AddIndex(newIndex(1_000), addMinutes(0))
	curve.AddIndex(newIndex(1_010), addMinutes(0.25))

	assert.Empty(t, curve.AddIndex(newIndex(1_010), addMinutes(0.5)))
}

func TestCurveLeavesGapWhileTheReaderSendsOnlyZeros(t *testing.T) {
	var curve Curve
	curve.AddIndex(newIndex(0), addMinutes(0))

	assert.Empty(t, curve.AddIndex(newIndex(0), addMinutes(10)))
}

func TestSplitKeepsEnergyThatDoesNotDivideEvenly(t *testing.T) {
	parts := Span{Start: addMinutes(0), End: addMinutes(15), Energy: 100}.Split(5 * time.Minute)

	assert.Equal(t, energy.MilliwattHours(100), parts[0].Energy+parts[1].Energy+parts[2].Energy)
}
