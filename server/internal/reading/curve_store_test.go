package reading

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

// The last hour of a 25-hour day at the highest valid power.
var (
	largestSample        = sample{startMinute: 1440, durationMinutes: 60, energy: 100_000_000}
	encodedLargestSample = []byte{0x05, 0xa0, 0x00, 0x3c, 0x05, 0xf5, 0xe1, 0x00}
)

func TestEncodeSamplesWritesTheStoredFormat(t *testing.T) {
	assert.Equal(t, encodedLargestSample, encodeSamples([]sample{largestSample}))
}

func TestDecodeSamplesReadsTheStoredFormat(t *testing.T) {
	assert.Equal(t, []sample{largestSample}, decodeSamples(encodedLargestSample))
}
