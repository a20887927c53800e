package database

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voltine/server/internal/calendar"
)

// ReadingSelection gives the dates to read from each table. An empty range skips its table.
type ReadingSelection struct {
	DailyTotals   calendar.Range
	MonthlyTotals calendar.Range
	IntervalDays  calendar.Range
}

// ReadingRows is the result of LoadReadingRows.
type ReadingRows struct {
	TariffVersions []ListTariffVersionsRow
	// Totals holds the selected daily totals, then the selected monthly totals, which have the same columns.
	Totals       []ListDailyTotalsRow
	IntervalDays []ListIntervalDaysRow
}

// LoadReadingRows returns a home's tariff versions and the selected readings in one round trip.
// It is written by hand because a batch that sqlc generates repeats a single query.
func (q *Queries) LoadReadingRows(ctx context.Context, homeID uuid.UUID, selection ReadingSelection) (ReadingRows, error) {
	var result ReadingRows
	var batch pgx.Batch
	result.queueQueries(&batch, homeID, selection)
	err := q.db.SendBatch(ctx, &batch).Close()
	return result, err
}

// queueQueries adds the queries that fill r to batch.
func (r *ReadingRows) queueQueries(batch *pgx.Batch, homeID uuid.UUID, selection ReadingSelection) {
	r.Totals = make([]ListDailyTotalsRow, 0, selection.DailyTotals.DayCount())
	batch.Queue(listTariffVersions, homeID).Query(appendRowsTo(&r.TariffVersions))
	queueRange := func(query string, dates calendar.Range, readRows func(pgx.Rows) error) {
		if dates.DayCount() > 0 {
			batch.Queue(query, homeID, dates.From, dates.To).Query(readRows)
		}
	}
	queueRange(listDailyTotals, selection.DailyTotals, r.appendTotals)
	queueRange(listMonthlyTotals, selection.MonthlyTotals, r.appendTotals)
	queueRange(listIntervalDays, selection.IntervalDays, appendRowsTo(&r.IntervalDays))
}

func appendRowsTo[Row any](target *[]Row) func(pgx.Rows) error {
	return func(rows pgx.Rows) (err error) {
		*target, err = pgx.AppendRows(*target, rows, pgx.RowToStructByPos[Row])
		return err
	}
}

// appendTotals scans without the reflection of appendRowsTo, because a request reads up to hundreds of totals.
func (r *ReadingRows) appendTotals(rows pgx.Rows) error {
	var row ListDailyTotalsRow
	columns := []any{
		&row.Date, &row.CoveredMinutes, &row.ImportedMwh, &row.OffpeakMwh, &row.BaseMwh, &row.PeakCostPicoeur,
		&row.OffpeakCostPicoeur, &row.BaseCostPicoeur, &row.ExportedMwh, &row.ProducedMwh, &row.SelfConsumedMwh,
		&row.IsSplitEstimated, &row.IsPriceEstimated,
	}
	_, err := pgx.ForEachRow(rows, columns, func() error {
		r.Totals = append(r.Totals, row)
		return nil
	})
	return err
}
