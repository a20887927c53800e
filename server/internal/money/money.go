// Package money defines the fixed-point units in which all prices and costs are stored and summed.
// A Rate times an amount of energy is a whole Amount, so pricing never rounds.
package money

import (
	"encoding/json"

	"github.com/shopspring/decimal"

	"voltine/server/internal/energy"
	"voltine/server/internal/fixedpoint"
)

// Amount is a sum of money in picoeuros. It holds up to 9.2 million euros.
type Amount int64

// Common amounts.
const (
	Cent Amount = 10_000_000_000
	Euro Amount = 100 * Cent
)

// Rate is a price in microeuros per kilowatt-hour, which equals picoeuros per milliwatt-hour.
type Rate int64

// rateDecimalCount is the number of decimals of a price in euros per kilowatt-hour that a Rate keeps.
const rateDecimalCount = 6

const amountDecimalCount = 12

// FromEuros converts euros, rounding to the nearest picoeuro.
func FromEuros(euros decimal.Decimal) Amount {
	return Amount(euros.Shift(amountDecimalCount).Round(0).IntPart())
}

// MustParseEuros converts a literal such as "15.50". It panics on an invalid number.
func MustParseEuros(text string) Amount { return FromEuros(decimal.RequireFromString(text)) }

// Euros returns the exact amount in euros.
func (a Amount) Euros() decimal.Decimal { return decimal.New(int64(a), -amountDecimalCount) }

// FormatEuros returns the exact amount in euros as a JSON number.
func (a Amount) FormatEuros() json.Number {
	return fixedpoint.FormatNumber(int64(a), amountDecimalCount)
}

// RoundToCent rounds to whole cents, half away from zero.
func (a Amount) RoundToCent() Amount {
	if a < 0 {
		return -(-a).RoundToCent()
	}
	return (a + Cent/2) / Cent * Cent
}

// RateFromEuros converts euros per kilowatt-hour, rounding to rateDecimalCount decimals.
func RateFromEuros(eurosPerKWh decimal.Decimal) Rate {
	return Rate(eurosPerKWh.Shift(rateDecimalCount).Round(0).IntPart())
}

// MustParseRate converts a literal such as "0.2516". It panics on an invalid number.
func MustParseRate(text string) Rate { return RateFromEuros(decimal.RequireFromString(text)) }

// Euros returns the exact rate in euros per kilowatt-hour.
func (r Rate) Euros() decimal.Decimal { return decimal.New(int64(r), -rateDecimalCount) }

// Multiply returns the exact price of quantity at the rate.
func (r Rate) Multiply(quantity energy.MilliwattHours) Amount { return Amount(r) * Amount(quantity) }
