package reading

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/energy"
)

// loadCurves returns the stored curves of dates, in the order of sortCurves.
func loadCurves(ctx context.Context, queries *database.Queries, homeID uuid.UUID, dates calendar.Range) ([]sourceCurve, error) {
	rows, err := queries.ListIntervalDays(ctx, database.ListIntervalDaysParams{
		HomeID: homeID, FromDate: dates.From, ToDate: dates.To,
	})
	if err != nil {
		return nil, fmt.Errorf("list intervals of home %s from %s to %s: %w", homeID, dates.From, dates.To, err)
	}
	return decodeCurves(rows), nil
}

func decodeCurves(rows []database.ListIntervalDaysRow) []sourceCurve {
	curves := make([]sourceCurve, len(rows))
	for index, row := range rows {
		curves[index] = decodeCurve(row)
	}
	sortCurves(curves)
	return curves
}

// replaceCurves stores curves in place of the rows with the same keys.
func replaceCurves(ctx context.Context, queries *database.Queries, homeID uuid.UUID, curves []sourceCurve) error {
	type series struct {
		source    Source
		direction Direction
	}
	datesBySeries := map[series][]calendar.Date{}
	rows := make([]database.InsertIntervalDaysParams, len(curves))
	for index, curve := range curves {
		key := series{curve.source, curve.direction}
		datesBySeries[key] = append(datesBySeries[key], curve.date)
		rows[index] = encodeCurve(homeID, curve)
	}

	for key, dates := range datesBySeries {
		err := queries.DeleteIntervalDays(ctx, database.DeleteIntervalDaysParams{
			HomeID: homeID, Dates: dates, Source: string(key.source), Direction: string(key.direction),
		})
		if err != nil {
			return fmt.Errorf("delete replaced intervals of home %s: %w", homeID, err)
		}
	}
	if _, err := queries.InsertIntervalDays(ctx, rows); err != nil {
		return fmt.Errorf("insert %d days of intervals for home %s: %w", len(rows), homeID, err)
	}
	return nil
}

func deleteCurves(ctx context.Context, queries *database.Queries, homeID uuid.UUID, source Source, dates calendar.Range) error {
	err := queries.DeleteSourceIntervalDays(ctx, database.DeleteSourceIntervalDaysParams{
		HomeID: homeID, FromDate: dates.From, ToDate: dates.To, Source: string(source),
	})
	if err != nil {
		return fmt.Errorf("delete %s intervals of home %s from %s to %s: %w", source, homeID, dates.From, dates.To, err)
	}
	return nil
}

func decodeCurve(row database.ListIntervalDaysRow) sourceCurve {
	samples := make([]sample, len(row.StartMinutes))
	for index := range samples {
		samples[index] = sample{
			startMinute:     row.StartMinutes[index],
			durationMinutes: row.DurationMinutes[index],
			energy:          energy.MilliwattHours(row.EnergiesMwh[index]),
		}
	}
	return sourceCurve{
		curveKey: curveKey{date: row.Date, source: Source(row.Source), direction: Direction(row.Direction)},
		curve:    curve{samples: samples, dailyTotal: decodeMeasurement(row.DailyTotalMwh)},
		dayStart: row.DayStart,
	}
}

func encodeCurve(homeID uuid.UUID, curve sourceCurve) database.InsertIntervalDaysParams {
	row := database.InsertIntervalDaysParams{
		HomeID:          homeID,
		Date:            curve.date,
		Source:          string(curve.source),
		Direction:       string(curve.direction),
		DayStart:        curve.dayStart,
		DailyTotalMwh:   encodeMeasurement(curve.dailyTotal),
		StartMinutes:    make([]int16, len(curve.samples)),
		DurationMinutes: make([]int16, len(curve.samples)),
		EnergiesMwh:     make([]int, len(curve.samples)),
	}
	for index, sample := range curve.samples {
		row.StartMinutes[index] = sample.startMinute
		row.DurationMinutes[index] = sample.durationMinutes
		row.EnergiesMwh[index] = int(sample.energy)
	}
	return row
}

func decodeMeasurement(milliwattHours *int64) Measurement {
	if milliwattHours == nil {
		return Measurement{}
	}
	return Measurement{Energy: energy.MilliwattHours(*milliwattHours), IsMeasured: true}
}

func encodeMeasurement(measurement Measurement) *int64 {
	if !measurement.IsMeasured {
		return nil
	}
	return new(int64(measurement.Energy))
}
