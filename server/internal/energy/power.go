package energy

import (
	"math"
	"time"
)

// FromWattHours converts watt-hours, rounding to the nearest milliwatt-hour.
func FromWattHours(wattHours float64) MilliwattHours {
	return MilliwattHours(math.Round(wattHours * float64(WattHour)))
}

// FromAveragePower returns the energy of averageWatts over duration.
func FromAveragePower(averageWatts float64, duration time.Duration) MilliwattHours {
	return FromWattHours(averageWatts * duration.Hours())
}
