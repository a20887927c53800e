package device

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"voltine/server/internal/database"
	"voltine/server/internal/energy"
	"voltine/server/internal/gateway"
	"voltine/server/internal/job"
	"voltine/server/internal/meterindex"
	"voltine/server/internal/reading"
)

// RecordingJobName names the job that records the time of devices whose state does not change.
const RecordingJobName = "record_devices"

// productionWindow also covers the last minutes before a gateway went offline for the night.
const productionWindow = 24 * time.Hour

// NewRecordingJob returns the job that brings device readings and solar production up to date.
func (s *Service) NewRecordingJob() job.Job {
	return job.Job{
		Name:     RecordingJobName,
		CronSpec: "*/10 * * * *",
		Timeout:  time.Minute,
		ListDue:  s.store.ListHomesWithOnlineDevices,
		Run:      s.recordHome,
	}
}

func (s *Service) recordHome(ctx context.Context, homeID uuid.UUID) error {
	connections, err := s.ListConnections(ctx, homeID)
	if err != nil {
		return err
	}
	for _, connection := range connections {
		err := s.updateConnection(ctx, connection.Username, func(change *connectionChange) {
			for _, device := range change.devices {
				device.isRecordingDue = true
			}
		})
		if err != nil {
			return err
		}
	}
	return s.saveProduction(ctx, homeID)
}

// saveProduction copies the sum of the solar devices to the home's readings, for self-consumption.
func (s *Service) saveProduction(ctx context.Context, homeID uuid.UUID) error {
	from := s.options.Clock.Now().Add(-productionWindow)
	hours, err := s.store.SumSolarProduction(ctx, database.SumSolarProductionParams{HomeID: homeID, HourStart: from})
	if err != nil {
		return fmt.Errorf("sum solar production of home %s: %w", homeID, err)
	}
	batch := reading.Batch{Source: reading.SourceLive, Direction: reading.DirectionProduction}
	for _, hour := range hours {
		interval := reading.Interval{Start: hour.HourStart, Duration: time.Hour, Energy: energy.MilliwattHours(hour.EnergyMwh)}
		if interval.IsValid() {
			batch.Intervals = append(batch.Intervals, interval)
		}
	}
	if len(batch.Intervals) == 0 {
		return nil
	}
	_, err = s.options.Readings.SaveIntervals(ctx, homeID, batch)
	return err
}

// recordReadings adds the time that a device has spent in the state previous, and its new indexes.
func recordReadings(ctx context.Context, queries *database.Queries, previous Device, change *deviceChange, now time.Time) error {
	var counter meterindex.Counter
	if err := json.Unmarshal(change.added.Counter, &counter); err != nil {
		return fmt.Errorf("decode counter of device %s: %w", previous.ID, err)
	}
	// Readings hold whole seconds.
	elapsed := meterindex.Span{Start: change.added.RecordedUntil.Truncate(time.Second), End: now.Truncate(time.Second)}
	readings := previous.measureTime(elapsed, counter.HasBaseline())
	for _, index := range change.indexes {
		if increase, isAccepted := counter.AddIndex(index, now); isAccepted {
			readings = append(readings, previous.measureIncrease(increase)...)
		}
	}
	if err := addReadings(ctx, queries, previous.HomeID, readings); err != nil {
		return err
	}
	encodedCounter, err := json.Marshal(counter)
	if err != nil {
		return fmt.Errorf("encode counter of device %s: %w", previous.ID, err)
	}
	params := database.UpdateDeviceRecordingParams{ID: previous.ID, Counter: encodedCounter, RecordedUntil: now}
	return queries.UpdateDeviceRecording(ctx, params)
}

// newReading returns an empty reading for the hour that contains part.
func (d Device) newReading(part meterindex.Span) Reading {
	return Reading{DeviceID: d.ID, Start: part.Start.Truncate(time.Hour), IsMetered: d.Capabilities.Metering}
}

func (d Device) measureIncrease(increase meterindex.Span) []Reading {
	if !d.Capabilities.Metering {
		return nil
	}
	var readings []Reading
	for _, part := range increase.Split(time.Hour) {
		hour := d.newReading(part)
		hour.Energy = part.Energy
		readings = append(readings, hour)
	}
	return readings
}

// measureTime returns the readings of a span spent in the device's state. A span longer than
// meterindex.MaxGap means that the server was down, so it is a gap.
func (d Device) measureTime(span meterindex.Span, hasIndex bool) []Reading {
	if duration := span.End.Sub(span.Start); !d.Online || duration <= 0 || duration > meterindex.MaxGap {
		return nil
	}
	var readings []Reading
	for _, part := range span.Split(time.Hour) {
		duration := part.End.Sub(part.Start)
		hour := d.newReading(part)
		hour.ObservedTime = duration
		if isTrue(d.State.On) {
			hour.OnTime = duration
		}
		if isTrue(d.State.PluggedIn) {
			hour.PluggedInTime = &duration
		} else if d.State.PluggedIn != nil {
			hour.PluggedInTime = new(time.Duration)
		}
		hour.Energy, hour.Discharged = d.integratePower(duration)
		if hasIndex {
			hour.Energy = 0
		}
		readings = append(readings, hour)
	}
	return readings
}

func (d Device) integratePower(duration time.Duration) (counted, discharged energy.MilliwattHours) {
	if d.State.PowerW == nil {
		return 0, 0
	}
	integral := energy.FromAveragePower(float64(*d.State.PowerW), duration)
	switch d.Type {
	case gateway.TypeBattery:
		return max(-integral, 0), max(integral, 0)
	case gateway.TypeSolar:
		return max(integral, -integral), 0 // A plug in front of an inverter reports negative power.
	default:
		return max(integral, 0), 0
	}
}
