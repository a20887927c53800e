package main

import (
	"cmp"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"voltine/server/dev/loadcurve"
	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/home"
	"voltine/server/internal/reading"
)

// readingsInput is the body of the control route POST /readings.
type readingsInput struct {
	HomeID uuid.UUID `json:"homeId"`
	// Source defaults to link, and Direction to import.
	Source    reading.Source    `json:"source"`
	Direction reading.Direction `json:"direction"`
	Intervals []struct {
		Start time.Time `json:"start"`
		// DurationMinutes defaults to 60.
		DurationMinutes int             `json:"durationMinutes"`
		KWh             decimal.Decimal `json:"kWh"`
	} `json:"intervals"`
	DailyTotals []struct {
		Date calendar.Date   `json:"date"`
		KWh  decimal.Decimal `json:"kWh"`
	} `json:"dailyTotals"`
	// GeneratedRange, given as {from, to}, is filled with generated half-hours up to now.
	GeneratedRange calendar.Range `json:"generatedRange"`
}

// setUpReadings adds the route that saves readings for one home.
func (e *environment) setUpReadings() {
	addControlRoute(e, "POST /readings", func(request *http.Request, input readingsInput) (any, error) {
		ref, err := home.LoadRef(request.Context(), e.app.Store.Queries, input.HomeID)
		if err != nil {
			return nil, err
		}
		change, err := e.app.Readings.SaveIntervals(request.Context(), ref.ID, input.buildBatch(e.clock.Now(), ref.Location))
		return map[string]int{"changedDayCount": len(change.Dates)}, err
	})
}

func (input readingsInput) buildBatch(now time.Time, location *time.Location) reading.Batch {
	batch := reading.Batch{
		Source:    cmp.Or(input.Source, reading.SourceLink),
		Direction: cmp.Or(input.Direction, reading.DirectionImport),
	}
	batch.Intervals = loadcurve.NewHousehold(1).GenerateCurve(batch.Direction, input.GeneratedRange, now, location)
	for _, interval := range input.Intervals {
		batch.Intervals = append(batch.Intervals, reading.Interval{
			Start:    interval.Start,
			Duration: time.Duration(cmp.Or(interval.DurationMinutes, 60)) * time.Minute,
			Energy:   energy.FromKWh(interval.KWh),
		})
	}
	for _, total := range input.DailyTotals {
		batch.DailyTotals = append(batch.DailyTotals, reading.DailyTotal{Date: total.Date, Energy: energy.FromKWh(total.KWh)})
	}
	return batch
}
