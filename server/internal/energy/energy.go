// Package energy defines the integer unit in which all energy is stored and summed.
package energy

import (
	"encoding/json"
	"math"
	"time"

	"github.com/shopspring/decimal"

	"voltine/server/internal/fixedpoint"
)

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

// FormatKWh returns the exact amount in kilowatt-hours as a JSON number.
func (m MilliwattHours) FormatKWh() json.Number {
	return fixedpoint.FormatNumber(int64(m), kilowattHourExponent)
}

// FromWattHours converts watt-hours, rounding to the nearest milliwatt-hour.
func FromWattHours(wattHours float64) MilliwattHours {
	return MilliwattHours(math.Round(wattHours * float64(WattHour)))
}

// FromAveragePower returns the energy of averageWatts over duration.
func FromAveragePower(averageWatts float64, duration time.Duration) MilliwattHours {
	return FromWattHours(averageWatts * duration.Hours())
}
