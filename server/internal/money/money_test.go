package money

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"voltine/server/internal/energy"
)

func TestMultiplyEqualsArbitraryPrecisionMultiplication(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		rate := Rate(rapid.Int64Range(0, 2_000_000).Draw(t, "rate"))
		quantity := energy.MilliwattHours(rapid.Int64Range(0, 4e12).Draw(t, "quantity"))

		expected := rate.Euros().Mul(quantity.KWh())

		assert.Equal(t, expected.String(), rate.Multiply(quantity).Euros().String())
	})
}

func TestRoundToCentRoundsHalfAwayFromZero(t *testing.T) {
	for input, expected := range map[string]string{
		"1.004999999999": "1", "1.005": "1.01", "-1.005": "-1.01", "-0.004": "0", "124.55908": "124.56",
	} {
		assert.Equal(t, expected, MustParseEuros(input).RoundToCent().Euros().String(), input)
	}
}
