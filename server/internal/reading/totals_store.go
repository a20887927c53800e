package reading

import (
	"context"
	"fmt"
	"maps"
	"reflect"
	"slices"

	"github.com/google/uuid"

	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/energy"
	"voltine/server/internal/money"
	"voltine/server/internal/tariff"
)

// totalsRow is a whole row of daily_totals.
type totalsRow = database.InsertDailyTotalsParams

// loadDailyTotals returns the stored days of dates in ascending order. A gap has no row.
func loadDailyTotals(ctx context.Context, queries *database.Queries, homeID uuid.UUID, dates calendar.Range) ([]Day, error) {
	rows, err := queries.ListDailyTotals(ctx, database.ListDailyTotalsParams{
		HomeID: homeID, FromDate: dates.From, ToDate: dates.To,
	})
	if err != nil {
		return nil, fmt.Errorf("list daily totals of home %s from %s to %s: %w", homeID, dates.From, dates.To, err)
	}
	return decodeTotals(rows), nil
}

// saveTotals makes the stored rows of dates equal days, and returns the dates that changed, in ascending order.
func saveTotals(
	ctx context.Context, queries *database.Queries, homeID uuid.UUID, dates calendar.Range, days []Day,
) (changedDates []calendar.Date, err error) {
	storedRows, err := queries.ListDailyTotalsWithAllColumns(ctx, database.ListDailyTotalsWithAllColumnsParams{
		HomeID: homeID, FromDate: dates.From, ToDate: dates.To,
	})
	if err != nil {
		return nil, fmt.Errorf("list stored totals of home %s from %s to %s: %w", homeID, dates.From, dates.To, err)
	}
	unmatchedRows := make(map[calendar.Date]totalsRow, len(storedRows))
	for _, row := range storedRows {
		unmatchedRows[row.Date] = totalsRow(row)
	}

	changedRows := make([]totalsRow, 0, len(days))
	for _, day := range days {
		if row := encodeTotals(homeID, day); !reflect.DeepEqual(row, unmatchedRows[day.Date]) {
			changedDates, changedRows = append(changedDates, day.Date), append(changedRows, row)
		}
		delete(unmatchedRows, day.Date)
	}
	if changedDates = slices.AppendSeq(changedDates, maps.Keys(unmatchedRows)); len(changedDates) == 0 {
		return nil, nil
	}
	slices.Sort(changedDates)
	return changedDates, replaceTotals(ctx, queries, homeID, changedDates, changedRows)
}

// replaceTotals replaces the stored rows of dates, which are in ascending order, and sums their months again.
func replaceTotals(
	ctx context.Context, queries *database.Queries, homeID uuid.UUID, dates []calendar.Date, rows []totalsRow,
) error {
	if err := queries.DeleteDailyTotals(ctx, database.DeleteDailyTotalsParams{HomeID: homeID, Dates: dates}); err != nil {
		return fmt.Errorf("delete daily totals of home %s: %w", homeID, err)
	}
	if _, err := queries.InsertDailyTotals(ctx, rows); err != nil {
		return fmt.Errorf("insert %d daily totals for home %s: %w", len(rows), homeID, err)
	}

	months := database.DeleteMonthlyTotalsParams{
		HomeID: homeID, FromDate: dates[0].Month().FirstDate(), ToDate: dates[len(dates)-1].Month().Range().To,
	}
	if err := queries.DeleteMonthlyTotals(ctx, months); err != nil {
		return fmt.Errorf("delete monthly totals of home %s: %w", homeID, err)
	}
	if err := queries.InsertMonthlyTotals(ctx, database.InsertMonthlyTotalsParams(months)); err != nil {
		return fmt.Errorf("insert monthly totals for home %s: %w", homeID, err)
	}
	return nil
}

func decodeTotals(rows []database.ListDailyTotalsRow) []Day {
	days := make([]Day, len(rows))
	for index, row := range rows {
		days[index] = Day{
			Date: row.Date,
			Totals: Totals{
				Usage: tariff.Usage{
					Total: energy.MilliwattHours(row.ImportedMwh), Offpeak: energy.MilliwattHours(row.OffpeakMwh),
				},
				Cost:             tariff.Cost{Peak: money.Amount(row.PeakCostPicoeur), Offpeak: money.Amount(row.OffpeakCostPicoeur)},
				BaseEnergy:       energy.MilliwattHours(row.BaseMwh),
				BaseCost:         money.Amount(row.BaseCostPicoeur),
				Exported:         decodeMeasurement(row.ExportedMwh),
				Produced:         decodeMeasurement(row.ProducedMwh),
				SelfConsumed:     decodeMeasurement(row.SelfConsumedMwh),
				CoveredMinutes:   row.CoveredMinutes,
				IsSplitEstimated: row.IsSplitEstimated,
				IsPriceEstimated: row.IsPriceEstimated,
			},
		}
	}
	return days
}

func encodeTotals(homeID uuid.UUID, day Day) totalsRow {
	return totalsRow{
		HomeID:             homeID,
		Date:               day.Date,
		CoveredMinutes:     day.CoveredMinutes,
		ImportedMwh:        int64(day.Usage.Total),
		OffpeakMwh:         int64(day.Usage.Offpeak),
		BaseMwh:            int64(day.BaseEnergy),
		PeakCostPicoeur:    int64(day.Cost.Peak),
		OffpeakCostPicoeur: int64(day.Cost.Offpeak),
		BaseCostPicoeur:    int64(day.BaseCost),
		ExportedMwh:        encodeMeasurement(day.Exported),
		ProducedMwh:        encodeMeasurement(day.Produced),
		SelfConsumedMwh:    encodeMeasurement(day.SelfConsumed),
		LinkImportedMwh:    int64(day.link.imported),
		LinkCoveredMinutes: day.link.coveredMinutes,
		IsSplitEstimated:   day.IsSplitEstimated,
		IsPriceEstimated:   day.IsPriceEstimated,
	}
}
