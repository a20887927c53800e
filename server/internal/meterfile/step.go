package meterfile

import (
	"slices"
	"time"
)

// stepTable holds the inferred duration of each interval of a curve whose file states only their ends.
type stepTable struct {
	// endSeconds are distinct Unix times in ascending order.
	endSeconds []int64
	steps      []time.Duration
	// zoneOffsetSeconds aligns the steps with local hours, which start on UTC half-hours in the Marquesas.
	zoneOffsetSeconds int
}

// inferSteps takes each interval's duration from the distance to the previous end.
// That distance can also span missing rows. So it counts only if it is a valid step that equals an
// adjacent distance or is shorter than both; otherwise the row has the step of the row after it.
func inferSteps(endSeconds []int64, zoneOffsetSeconds int) stepTable {
	endSeconds = slices.Clone(endSeconds)
	slices.Sort(endSeconds)
	endSeconds = slices.Compact(endSeconds)

	table := stepTable{endSeconds: endSeconds, steps: make([]time.Duration, len(endSeconds)), zoneOffsetSeconds: zoneOffsetSeconds}
	step := defaultStep
	for index := range endSeconds {
		if table.isContiguous(index) {
			step = table.getDistance(index)
			table.steps[index] = step
		}
	}
	// step now holds the last known step, which applies to the rows after it.
	for index := len(endSeconds) - 1; index >= 0; index-- {
		if table.steps[index] == 0 {
			table.steps[index] = table.fitStep(index, step)
		}
		step = table.steps[index]
	}
	return table
}

func (s stepTable) getStep(endSecond int64) time.Duration {
	index, _ := slices.BinarySearch(s.endSeconds, endSecond)
	return s.steps[index]
}

// isValidStep reports whether a meter can record an interval of duration step that ends at the Unix time endSecond.
func (s stepTable) isValidStep(step time.Duration, endSecond int64) bool {
	return slices.Contains(validSteps, step) && (endSecond+int64(s.zoneOffsetSeconds))%int64(step/time.Second) == 0
}

// getDistance returns the time since the previous end, or 0 if index has no predecessor or is out of range.
func (s stepTable) getDistance(index int) time.Duration {
	if index < 1 || index >= len(s.endSeconds) {
		return 0
	}
	return time.Duration(s.endSeconds[index]-s.endSeconds[index-1]) * time.Second
}

func (s stepTable) isContiguous(index int) bool {
	distance, previous, next := s.getDistance(index), s.getDistance(index-1), s.getDistance(index+1)
	isShortest := (previous == 0 || distance < previous) && (next == 0 || distance < next)
	return s.isValidStep(distance, s.endSeconds[index]) && (distance == previous || distance == next || isShortest)
}

// fitStep returns the longest valid step up to maxStep that does not overlap the previous row, or else maxStep.
func (s stepTable) fitStep(index int, maxStep time.Duration) time.Duration {
	for _, step := range slices.Backward(validSteps) {
		if step <= maxStep && (index == 0 || step <= s.getDistance(index)) && s.isValidStep(step, s.endSeconds[index]) {
			return step
		}
	}
	return maxStep
}
