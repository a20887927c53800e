package reading

import (
	"context"
	"encoding/binary"
	"fmt"
	"slices"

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

// loadImportedCurves is loadCurves for DirectionImport only.
func loadImportedCurves(
	ctx context.Context, queries *database.Queries, homeID uuid.UUID, dates calendar.Range,
) ([]sourceCurve, error) {
	rows, err := queries.ListIntervalDaysOfDirection(ctx, database.ListIntervalDaysOfDirectionParams{
		HomeID: homeID, FromDate: dates.From, ToDate: dates.To, Direction: string(DirectionImport),
	})
	if err != nil {
		return nil, fmt.Errorf("list imported intervals of home %s from %s to %s: %w", homeID, dates.From, dates.To, err)
	}
	return decodeCurves(rows), nil
}

func decodeCurves[Row database.ListIntervalDaysRow | database.ListIntervalDaysOfDirectionRow](rows []Row) []sourceCurve {
	curves := make([]sourceCurve, len(rows))
	for index, row := range rows {
		curves[index] = decodeCurve(database.ListIntervalDaysRow(row))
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
	return sourceCurve{
		curveKey: curveKey{date: row.Date, source: Source(row.Source), direction: Direction(row.Direction)},
		curve:    curve{samples: decodeSamples(row.Samples), dailyTotal: decodeMeasurement(row.DailyTotalMwh)},
		dayStart: row.DayStart,
	}
}

func encodeCurve(homeID uuid.UUID, curve sourceCurve) database.InsertIntervalDaysParams {
	return database.InsertIntervalDaysParams{
		HomeID:        homeID,
		Date:          curve.date,
		Source:        string(curve.source),
		Direction:     string(curve.direction),
		DayStart:      curve.dayStart,
		DailyTotalMwh: encodeMeasurement(curve.dailyTotal),
		Samples:       encodeSamples(curve.samples),
	}
}

// encodedSampleBytes is the size of one interval in the column interval_days.samples.
const encodedSampleBytes = 8

func decodeSamples(encoded []byte) []sample {
	samples := make([]sample, 0, len(encoded)/encodedSampleBytes)
	for fields := range slices.Chunk(encoded, encodedSampleBytes) {
		samples = append(samples, sample{
			startMinute:     int16(binary.BigEndian.Uint16(fields)),
			durationMinutes: int16(binary.BigEndian.Uint16(fields[2:])),
			energy:          energy.MilliwattHours(binary.BigEndian.Uint32(fields[4:])),
		})
	}
	return samples
}

func encodeSamples(samples []sample) []byte {
	encoded := make([]byte, 0, len(samples)*encodedSampleBytes)
	for _, sample := range samples {
		encoded = binary.BigEndian.AppendUint16(encoded, uint16(sample.startMinute))
		encoded = binary.BigEndian.AppendUint16(encoded, uint16(sample.durationMinutes))
		encoded = binary.BigEndian.AppendUint32(encoded, uint32(sample.energy))
	}
	return encoded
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
