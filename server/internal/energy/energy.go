// Package energy defines the integer unit in which all energy is stored and summed.
package energy

import "github.com/shopspring/decimal"

// MilliwattHours is an amount of energy.
type MilliwattHours int64

// Common amounts of energy.
const (
	WattHour     MilliwattHours = 1_000
	KilowattHour MilliwattHours = 1_000_000
)

const kilowattHourExponent = 6

// FromKWh converts kilowatt-hours, rounding to the nearest milliwatt-hour.
func FromKWh(kWh decimal.Decimal) MilliwattHours {
	return MilliwattHours(kWh.Shift(kilowattHourExponent).Round(0).IntPart())
}

// KWh returns the exact amount in kilowatt-hours.
func (m MilliwattHours) KWh() decimal.Decimal { return decimal.New(int64(m), -kilowattHourExponent) }
