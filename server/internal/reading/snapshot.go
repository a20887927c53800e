package reading

import (
	"context"
	"fmt"

	"voltine/server/internal/database"
	"voltine/server/internal/home"
	"voltine/server/internal/tariff"
)

// snapshot is a home's tariffs and some of its readings, as of now.
type snapshot struct {
	accrual
	// measuredDays are the selected totals in ascending order. A gap has none, and a month's is dated its 1st.
	measuredDays []Day
	meterDays    []meterDay
}

func (s *Service) loadSnapshot(
	ctx context.Context, queries *database.Queries, ref home.Ref, selection database.ReadingSelection,
) (snapshot, error) {
	rows, err := queries.LoadReadingRows(ctx, ref.ID, selection)
	if err != nil {
		return snapshot{}, fmt.Errorf("load readings %+v of home %s: %w", selection, ref.ID, err)
	}
	return s.decodeSnapshot(ref, rows)
}

func (s *Service) decodeSnapshot(ref home.Ref, rows database.ReadingRows) (snapshot, error) {
	history, err := tariff.DecodeHistory(rows.TariffVersions)
	return snapshot{
		accrual:      newAccrual(history, ref.Location, s.clock.Now()),
		measuredDays: decodeTotals(rows.Totals),
		meterDays:    mergeSources(decodeCurves(rows.IntervalDays), ref.Location),
	}, err
}
