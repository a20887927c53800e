package main

import (
	"context"
	"slices"

	"github.com/shopspring/decimal"

	"voltine/server/api"
	"voltine/server/dev/loadcurve"
	"voltine/server/internal/calendar"
	"voltine/server/internal/reading"
)

const (
	demoMonthCount = 14
	// demoGapDaysAgo dates the day without readings, from the day of the first start.
	demoGapDaysAgo = 10
)

var demoHousehold = loadcurve.Household{
	Seed: 44300, Occupants: 3, StandbyWatts: 110, HeatingWattsPerDegree: 42, HasWaterHeater: true, SolarPeakWatts: 1500,
}

// seedReadings gives the demo home its tariffs and the half-hours since its latest reading.
func (e *environment) seedReadings(ctx context.Context, demo demoHome) error {
	now := e.clock.Now()
	today := demo.DateOf(now)
	storedDates, err := e.app.Readings.GetDateRange(ctx, e.app.Store.Queries, demo.ID)
	if err != nil {
		return err
	}
	dates := calendar.Range{From: max((today.Month() - demoMonthCount).FirstDate(), storedDates.To-1), To: today + 1}
	if demo.isNew {
		if err := e.seedTariffs(ctx, demo, today.Month()); err != nil {
			return err
		}
	}

	batches := []reading.Batch{
		{Source: reading.SourceImport, Direction: reading.DirectionImport},
		{Source: reading.SourceImport, Direction: reading.DirectionExport},
		{Source: reading.SourceImport, Direction: reading.DirectionProduction},
	}
	for index, batch := range batches {
		intervals := demoHousehold.GenerateCurve(batch.Direction, dates, now, demo.Location)
		batches[index].Intervals = slices.DeleteFunc(intervals, func(interval reading.Interval) bool {
			return demo.isNew && demo.DateOf(interval.Start) == today-demoGapDaysAgo
		})
	}
	_, err = e.app.Readings.SaveIntervals(ctx, demo.ID, batches...)
	return err
}

// seedTariffs saves two versions, so that the demo shows a price change.
func (e *environment) seedTariffs(ctx context.Context, demo demoHome, currentMonth calendar.Month) error {
	for _, version := range []struct {
		firstMonth                            calendar.Month
		peakRate, offpeakRate, standingCharge string
	}{
		{currentMonth - demoMonthCount, "0.2081", "0.1635", "15.20"},
		{currentMonth - 5, "0.2142", "0.1589", "15.50"},
	} {
		_, err := e.app.Tariffs.SaveVersion(ctx, demo.Ref, api.TariffInput{
			Kind:                  api.TariffKindPeakOffpeak,
			PeakRate:              new(decimal.RequireFromString(version.peakRate)),
			OffpeakRate:           new(decimal.RequireFromString(version.offpeakRate)),
			OffpeakWindows:        []api.OffpeakWindow{{Start: "22:00", End: "06:00"}},
			StandingChargeMonthly: new(decimal.RequireFromString(version.standingCharge)),
			ExportRate:            new(decimal.RequireFromString("0.04")),
			ValidFrom:             new(version.firstMonth.FirstDate().String()),
		})
		if err != nil {
			return err
		}
	}
	return nil
}
