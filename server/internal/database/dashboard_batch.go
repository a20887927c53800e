package database

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voltine/server/internal/calendar"
)

// DashboardRows is the result of LoadDashboardRows.
type DashboardRows struct {
	// Readings holds the selected daily totals, and the intervals of the latest day with readings.
	Readings ReadingRows
	// FirstReadingDate is nil for a home without readings.
	FirstReadingDate *calendar.Date
	Budget           GetBudgetSummaryRow
	UnexpiredAlerts  []Alert
	// MeterLinkStatus is nil for a home without a link.
	MeterLinkStatus *string
	Devices         []ListHomeDevicesRow
	Schedules       []Schedule
	Suggestions     SummarizeOpenSuggestionsRow
}

// LoadDashboardRows returns the Dashboard's rows in one round trip.
// dailyRange selects the daily totals of Readings, and fitRange the monthly totals of Budget.
func (q *Queries) LoadDashboardRows(
	ctx context.Context, homeID uuid.UUID, today calendar.Date, dailyRange, fitRange calendar.Range,
) (DashboardRows, error) {
	var result DashboardRows
	var batch pgx.Batch
	result.Readings.queueQueries(&batch, homeID, ReadingSelection{DailyTotals: dailyRange})
	batch.Queue(listLatestIntervalDays, homeID, today).Query(appendRowsTo(&result.Readings.IntervalDays))
	batch.Queue(getFirstReadingDate, homeID).QueryRow(scanOptionalValueTo(&result.FirstReadingDate))
	batch.Queue(getBudgetSummary, homeID, today, fitRange.From, fitRange.To).Query(scanRowTo(&result.Budget))
	batch.Queue(listUnexpiredAlerts, homeID, today).Query(appendRowsTo(&result.UnexpiredAlerts))
	batch.Queue(getMeterLinkStatus, homeID).QueryRow(scanOptionalValueTo(&result.MeterLinkStatus))
	batch.Queue(listHomeDevices, homeID).Query(result.scanDevices)
	batch.Queue(listHomeSchedules, homeID).Query(appendRowsTo(&result.Schedules))
	batch.Queue(summarizeOpenSuggestions, homeID).Query(scanRowTo(&result.Suggestions))
	err := q.db.SendBatch(ctx, &batch).Close()
	return result, err
}

func scanRowTo[Row any](target *Row) func(pgx.Rows) error {
	return func(rows pgx.Rows) (err error) {
		*target, err = pgx.CollectOneRow(rows, pgx.RowToStructByPos[Row])
		return err
	}
}

// scanOptionalValueTo leaves target nil if the query returns no row.
func scanOptionalValueTo[Value any](target **Value) func(pgx.Row) error {
	return func(row pgx.Row) error {
		if err := row.Scan(target); !IsNotFound(err) {
			return err
		}
		return nil
	}
}

func (r *DashboardRows) scanDevices(rows pgx.Rows) error {
	// pgx scans into the fields of embedded structs only, and those of ListHomeDevicesRow are named.
	type joinedRow struct {
		Device
		GatewayDevice
		GatewayConnection
	}
	joinedRows, err := pgx.CollectRows(rows, pgx.RowToAddrOfStructByPos[joinedRow])
	r.Devices = make([]ListHomeDevicesRow, len(joinedRows))
	for index, row := range joinedRows {
		r.Devices[index] = ListHomeDevicesRow{row.Device, row.GatewayDevice, row.GatewayConnection}
	}
	return err
}
