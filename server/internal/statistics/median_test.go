package statistics_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/statistics"
)

func TestComputeMedianReturnsMiddleValueOfOddCount(t *testing.T) {
	assert.Equal(t, 4, statistics.ComputeMedian([]int{90, 1, 4}))
}

func TestComputeMedianAveragesMiddleValuesOfEvenCount(t *testing.T) {
	assert.Equal(t, 5, statistics.ComputeMedian([]int{90, 6, 1, 4}))
}

func TestComputeMedianReturnsZeroForNoValues(t *testing.T) {
	assert.Zero(t, statistics.ComputeMedian[int](nil))
}

func TestComputeMedianKeepsOrderOfValues(t *testing.T) {
	values := []int{3, 1, 2}

	statistics.ComputeMedian(values)

	assert.Equal(t, []int{3, 1, 2}, values)
}
