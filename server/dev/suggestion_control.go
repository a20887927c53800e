package main

import (
	"cmp"
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"voltine/server/dev/loadcurve"
	"voltine/server/internal/calendar"
	"voltine/server/internal/device"
	"voltine/server/internal/home"
	"voltine/server/internal/reading"
	"voltine/server/internal/suggestion/planner"
)

// deviceHistoryInput is the body of the control route POST /device-history.
type deviceHistoryInput struct {
	HomeID   uuid.UUID `json:"homeId"`
	DeviceID uuid.UUID `json:"deviceId"`
	// DayCount is the number of days before today to fill. It defaults to 28.
	DayCount int `json:"dayCount"`
	// WattHours defaults to 2 kW from 19:00 to 21:00.
	WattHours loadcurve.DeviceProfile `json:"wattHours"`
	// ExportedWattHours also gives the home meter readings, with this solar surplus.
	ExportedWattHours loadcurve.DeviceProfile `json:"exportedWattHours"`
	// BackdateAcceptance dates the device's accepted suggestions from the first filled day.
	BackdateAcceptance bool `json:"backdateAcceptance"`
}

// setUpSchedules adds the route that gives one device a history and plans its home.
func (e *environment) setUpSchedules() {
	addControlRoute(e, "POST /device-history", func(request *http.Request, input deviceHistoryInput) (any, error) {
		if err := e.saveDeviceHistory(request.Context(), input); err != nil {
			return nil, err
		}
		return nil, e.app.Suggestions.GenerateSuggestions(request.Context(), input.HomeID)
	})
}

func (e *environment) saveDeviceHistory(ctx context.Context, input deviceHistoryInput) error {
	owner, err := home.LoadRef(ctx, e.app.Store.Queries, input.HomeID)
	if err != nil {
		return err
	}
	if input.WattHours == nil {
		input.WattHours = loadcurve.DeviceProfile{19: 2000, 20: 2000}
	}
	today := owner.DateOf(e.clock.Now())
	dates := calendar.Range{From: today.AddDays(-cmp.Or(input.DayCount, planner.HistoryDayCount)), To: today}
	readings := input.WattHours.GenerateReadings(input.DeviceID, dates, owner.Location)
	if input.ExportedWattHours != nil {
		exported := input.ExportedWattHours.GenerateReadings(input.DeviceID, dates, owner.Location)
		_, err := e.app.Readings.SaveIntervals(ctx, owner.ID,
			convertToMeterBatch(reading.DirectionImport, readings), convertToMeterBatch(reading.DirectionExport, exported))
		if err != nil {
			return err
		}
	}
	if input.BackdateAcceptance {
		const statement = "UPDATE suggestions SET status_changed_at = $2 WHERE device_id = $1 AND status = 'accepted'"
		if _, err := e.app.Store.Pool.Exec(ctx, statement, input.DeviceID, dates.From.Start(owner.Location)); err != nil {
			return err
		}
	}
	return device.SaveReadings(ctx, e.app.Store.Queries, owner.ID, readings)
}

func convertToMeterBatch(direction reading.Direction, readings []device.Reading) reading.Batch {
	batch := reading.Batch{Source: reading.SourceLink, Direction: direction}
	for _, hour := range readings {
		batch.Intervals = append(batch.Intervals, reading.Interval{Start: hour.Start, Duration: time.Hour, Energy: hour.Energy})
	}
	return batch
}
