package reading

import (
	"context"

	"voltine/server/api"
	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/home"
	"voltine/server/internal/tariff"
)

// Overview is what the Dashboard needs of a home's tariffs and readings.
type Overview struct {
	History tariff.History
	// Days has one element for every requested date, gaps included.
	Days []Day
	// LatestDay is nil for a home without readings.
	LatestDay *api.DayConsumption
}

// BuildOverview returns the days of dates, and the hourly chart of the latest day with readings.
// rows holds the daily totals of dates and the intervals of that day.
func (s *Service) BuildOverview(
	ctx context.Context, ref home.Ref, dates calendar.Range, rows database.ReadingRows,
) (Overview, error) {
	loaded, err := s.decodeSnapshot(ref, rows)
	if err != nil {
		return Overview{}, err
	}
	overview := Overview{History: loaded.history, Days: loaded.fillDays(loaded.measuredDays, dates)}
	if len(loaded.meterDays) == 0 {
		return overview, nil
	}

	latestDate := loaded.meterDays[0].date
	latest := calendar.Range{From: latestDate, To: latestDate + 1}
	if !dates.Contains(latestDate) {
		if loaded.measuredDays, err = loadDailyTotals(ctx, s.store.Queries, ref.ID, latest); err != nil {
			return Overview{}, err
		}
	}
	overview.LatestDay = &api.DayConsumption{
		Date:   latestDate,
		Items:  convertPeriods(loaded.groupHours(loaded.meterDays, latest)),
		Totals: ConvertTotals(loaded.sumRange(loaded.measuredDays, latest)),
	}
	return overview, nil
}
