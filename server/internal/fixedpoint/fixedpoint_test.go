package fixedpoint

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

func TestFormatNumberEqualsTheDecimalLibrary(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		value := rapid.Int64Range(-1e12, 1e12).Draw(t, "digits") * rapid.SampledFrom([]int64{1, 10, 1e6}).Draw(t, "factor")
		decimalCount := rapid.IntRange(0, 12).Draw(t, "decimalCount")

		assert.Equal(t, decimal.New(value, int32(-decimalCount)).String(), FormatNumber(value, decimalCount).String())
	})
}
