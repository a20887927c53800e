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
	// FirstDate and LatestDay are nil for a home without readings.
	FirstDate *calendar.Date
	LatestDay *api.DayConsumption
}

// GetOverview returns the days of dates, and the hourly chart of the latest day with readings, today at most.
// readingDates is the home's range as GetDateRange returns it.
func (s *Service) GetOverview(ctx context.Context, ref home.Ref, dates, readingDates calendar.Range) (Overview, error) {
	latestDate := min(readingDates.To-1, ref.DateOf(s.clock.Now()))
	latest := readingDates.Intersect(calendar.Range{From: latestDate, To: latestDate + 1})
	loaded, err := s.loadSnapshot(ctx, s.store.Queries, ref, database.ReadingSelection{DailyTotals: dates, IntervalDays: latest})
	if err != nil {
		return Overview{}, err
	}
	overview := Overview{History: loaded.history, Days: loaded.fillDays(loaded.measuredDays, dates)}
	if latest.DayCount() == 0 {
		return overview, nil
	}

	if !dates.Contains(latestDate) {
		if loaded.measuredDays, err = loadDailyTotals(ctx, s.store.Queries, ref.ID, latest); err != nil {
			return Overview{}, err
		}
	}
	overview.FirstDate = &readingDates.From
	overview.LatestDay = &api.DayConsumption{
		Date:   latestDate,
		Items:  convertPeriods(loaded.groupHours(loaded.meterDays, latest)),
		Totals: ConvertTotals(loaded.sumRange(loaded.measuredDays, latest)),
	}
	return overview, nil
}
