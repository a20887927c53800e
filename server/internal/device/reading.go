package device

import (
	"time"

	"github.com/google/uuid"

	"voltine/server/internal/energy"
)

// Reading is one hour of a device. An hour in which the device was offline has no Reading.
type Reading struct {
	DeviceID uuid.UUID
	Start    time.Time
	// Energy is production for a solar device and charged energy for a battery.
	Energy       energy.MilliwattHours
	IsMetered    bool
	OnTime       time.Duration
	ObservedTime time.Duration
	// PluggedInTime is nil unless the device reports whether a car is plugged in.
	PluggedInTime *time.Duration
}

// GetEnergy returns the metered energy of reading, or else its on-time at the rated power.
// It returns false if the device has neither.
func (d Device) GetEnergy(reading Reading) (energy.MilliwattHours, bool) {
	if reading.IsMetered {
		return reading.Energy, true
	}
	if d.RatedPowerW == nil {
		return 0, false
	}
	return integratePower(*d.RatedPowerW, reading.OnTime), true
}

func integratePower(powerW int, duration time.Duration) energy.MilliwattHours {
	return energy.WattHour * energy.MilliwattHours(int64(powerW)*duration.Milliseconds()) /
		energy.MilliwattHours(time.Hour.Milliseconds())
}
