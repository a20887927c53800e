package loadcurve

import (
	"time"

	"github.com/google/uuid"

	"voltine/server/internal/calendar"
	"voltine/server/internal/device"
	"voltine/server/internal/energy"
)

// DeviceProfile maps an hour of the day to the watt-hours that a device draws in it.
type DeviceProfile map[int]float64

// GenerateReadings returns metered readings that repeat the profile on each of dates. A car is always plugged in.
func (p DeviceProfile) GenerateReadings(deviceID uuid.UUID, dates calendar.Range, location *time.Location) []device.Reading {
	var readings []device.Reading
	for start, end := dates.From.Start(location), dates.To.Start(location); start.Before(end); start = start.Add(time.Hour) {
		readings = append(readings, device.Reading{
			DeviceID:      deviceID,
			Start:         start,
			Energy:        energy.FromWattHours(p[start.Hour()]),
			IsMetered:     true,
			ObservedTime:  time.Hour,
			PluggedInTime: new(time.Hour),
		})
	}
	return readings
}
