package energy

import (
	"math"
	"time"
)

// FromAveragePower returns the energy of averageWatts over duration, to the nearest milliwatt-hour.
func FromAveragePower(averageWatts float64, duration time.Duration) MilliwattHours {
	return MilliwattHours(math.Round(averageWatts * float64(WattHour) * duration.Hours()))
}
