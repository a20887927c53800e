// Package statistics holds the summary statistics that several features share.
package statistics

import "slices"

// ComputeMedian returns the middle value, or the mean of the two middle values of an even count.
// It returns 0 for no values, and does not reorder values.
func ComputeMedian[T ~int | ~int32 | ~int64 | ~float64](values []T) T {
	if len(values) == 0 {
		return 0
	}
	sorted := slices.Clone(values)
	slices.Sort(sorted)
	return (sorted[(len(sorted)-1)/2] + sorted[len(sorted)/2]) / 2
}
