// Package fixedpoint formats scaled integers as exact decimal numbers.
package fixedpoint

import (
	"encoding/json"
	"slices"
	"strconv"
)

// FormatNumber returns value / 10^decimalCount without trailing zeros. A chart has over a hundred
// numbers, and decimal.Decimal would build a big.Int for each.
func FormatNumber(value int64, decimalCount int) json.Number {
	if value < 0 {
		return "-" + FormatNumber(-value, decimalCount)
	}
	for ; decimalCount > 0 && value%10 == 0; decimalCount-- {
		value /= 10
	}
	digits := strconv.AppendInt(make([]byte, 0, 32), value, 10)
	for len(digits) <= decimalCount {
		digits = slices.Insert(digits, 0, '0')
	}
	if decimalCount > 0 {
		digits = slices.Insert(digits, len(digits)-decimalCount, '.')
	}
	return json.Number(digits)
}
