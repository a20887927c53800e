package device

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"voltine/server/internal/database"
	"voltine/server/internal/energy"
)

// Reading is one hour of a device. An hour in which the device was offline has no Reading.
type Reading struct {
	DeviceID uuid.UUID
	Start    time.Time
	// Energy is production for a solar device and charged energy for a battery.
	Energy energy.MilliwattHours
	// Discharged is the energy that a battery supplied.
	Discharged   energy.MilliwattHours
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
	return energy.FromAveragePower(float64(*d.RatedPowerW), reading.OnTime), true
}

// ListReadings returns, by device, the home's readings that start in [from, to), oldest first.
func ListReadings(
	ctx context.Context, queries *database.Queries, homeID uuid.UUID, from, to time.Time,
) (map[uuid.UUID][]Reading, error) {
	return queryReadings(ctx, queries, database.ListDeviceReadingsParams{HomeID: homeID, StartTime: from, EndTime: to})
}

// SaveReadings stores readings of the home's devices, replacing those of the same hours.
func SaveReadings(ctx context.Context, queries *database.Queries, homeID uuid.UUID, readings []Reading) error {
	params := database.DeleteDeviceReadingsParams{HomeID: homeID}
	for _, reading := range readings {
		params.DeviceIds = append(params.DeviceIds, reading.DeviceID)
		params.HourStarts = append(params.HourStarts, reading.Start)
	}
	if err := queries.DeleteDeviceReadings(ctx, params); err != nil {
		return fmt.Errorf("delete device readings of home %s: %w", homeID, err)
	}
	return addReadings(ctx, queries, homeID, readings)
}

func queryReadings(
	ctx context.Context, queries *database.Queries, params database.ListDeviceReadingsParams,
) (map[uuid.UUID][]Reading, error) {
	rows, err := queries.ListDeviceReadings(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list device readings of home %s: %w", params.HomeID, err)
	}
	readingsByDevice := map[uuid.UUID][]Reading{}
	for _, row := range rows {
		reading := Reading{
			DeviceID:     row.DeviceID,
			Start:        row.HourStart,
			Discharged:   energy.MilliwattHours(row.DischargedMwh),
			OnTime:       time.Duration(row.OnSeconds) * time.Second,
			ObservedTime: time.Duration(row.ObservedSeconds) * time.Second,
		}
		if row.EnergyMwh != nil {
			reading.Energy, reading.IsMetered = energy.MilliwattHours(*row.EnergyMwh), true
		}
		if row.PluggedInSeconds != nil {
			reading.PluggedInTime = new(time.Duration(*row.PluggedInSeconds) * time.Second)
		}
		readingsByDevice[row.DeviceID] = append(readingsByDevice[row.DeviceID], reading)
	}
	return readingsByDevice, nil
}

// addReadings adds the amounts of each reading to its stored hour.
func addReadings(ctx context.Context, queries *database.Queries, homeID uuid.UUID, readings []Reading) error {
	if len(readings) == 0 {
		return nil
	}
	rows := make([]database.AddDeviceReadingParams, len(readings))
	for index, reading := range readings {
		rows[index] = database.AddDeviceReadingParams{
			HomeID:          homeID,
			DeviceID:        reading.DeviceID,
			HourStart:       reading.Start,
			DischargedMwh:   int64(reading.Discharged),
			OnSeconds:       int(reading.OnTime.Seconds()),
			ObservedSeconds: int(reading.ObservedTime.Seconds()),
		}
		if reading.IsMetered {
			rows[index].EnergyMwh = new(int64(reading.Energy))
		}
		if reading.PluggedInTime != nil {
			rows[index].PluggedInSeconds = new(int(reading.PluggedInTime.Seconds()))
		}
	}
	if err := queries.AddDeviceReading(ctx, rows).Close(); err != nil {
		return fmt.Errorf("add device readings of home %s: %w", homeID, err)
	}
	return nil
}
