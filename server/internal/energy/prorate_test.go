package energy

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestProrateRoundsToTheNearestMilliwattHour(t *testing.T) {
	assert.Equal(t, MilliwattHours(333), WattHour.Prorate(1, 3))
	assert.Equal(t, MilliwattHours(667), WattHour.Prorate(2, 3))
}

func TestProrateAcceptsAProductAbove64Bits(t *testing.T) {
	actual := (1000 * KilowattHour).Prorate(int64(25_000*KilowattHour), int64(100_000*KilowattHour))

	assert.Equal(t, 250*KilowattHour, actual)
}
