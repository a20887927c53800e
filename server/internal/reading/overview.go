package reading

import (
	"context"

	"voltine/server/api"
	"voltine/server/internal/calendar"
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
func (s *Service) GetOverview(ctx context.Context, ref home.Ref, dates calendar.Range) (Overview, error) {
	queries := s.store.Queries
	accrual, err := s.loadAccrual(ctx, queries, ref)
	if err != nil {
		return Overview{}, err
	}
	measuredDays, err := loadDailyTotals(ctx, queries, ref.ID, dates)
	if err != nil {
		return Overview{}, err
	}
	overview := Overview{History: accrual.history, Days: accrual.fillDays(measuredDays, dates)}
	readingDates, err := s.GetDateRange(ctx, queries, ref.ID)
	if err != nil || readingDates.DayCount() == 0 {
		return overview, err
	}

	latestDate := min(readingDates.To, accrual.tomorrow) - 1
	latest := calendar.Range{From: latestDate, To: latestDate + 1}
	if !dates.Contains(latestDate) {
		if measuredDays, err = loadDailyTotals(ctx, queries, ref.ID, latest); err != nil {
			return Overview{}, err
		}
	}
	meterDays, err := loadMeterDays(ctx, queries, ref, latest)
	if err != nil {
		return Overview{}, err
	}
	overview.FirstDate = &readingDates.From
	overview.LatestDay = &api.DayConsumption{
		Date:   latestDate,
		Items:  convertPeriods(accrual.groupHours(meterDays, latest)),
		Totals: ConvertTotals(accrual.sumRange(measuredDays, latest)),
	}
	return overview, nil
}
