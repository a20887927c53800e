package meterimport

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/apperror"
	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/reading"
)

// ListRanges returns the runs of consecutive days that have imported readings, newest first.
func (s *Service) ListRanges(ctx context.Context, homeID uuid.UUID) ([]api.DateRange, error) {
	dates, err := listImportedDates(ctx, s.store.Queries, homeID, reading.AllDates)
	ranges := []api.DateRange{}
	for _, date := range dates {
		if last := len(ranges) - 1; last >= 0 && ranges[last].FirstDate == date+1 {
			ranges[last].FirstDate = date
		} else {
			ranges = append(ranges, api.DateRange{FirstDate: date, LastDate: date})
		}
	}
	return ranges, err
}

// DeleteReadings removes the imported readings of dates and returns the number of days that had any.
func (s *Service) DeleteReadings(ctx context.Context, homeID uuid.UUID, dates calendar.Range) (dayCount int, err error) {
	if dates.DayCount() == 0 {
		return 0, apperror.NewInvalidField("to", "out_of_range")
	}
	err = s.store.RunHomeTransaction(ctx, homeID, func(queries *database.Queries) error {
		importedDates, err := listImportedDates(ctx, queries, homeID, dates)
		if dayCount = len(importedDates); err != nil || dayCount == 0 {
			return err
		}
		if _, err := s.readings.DeleteIntervalsInTransaction(ctx, queries, homeID, reading.SourceImport, dates); err != nil {
			return err
		}
		return queries.DeleteUnusedImportedMeter(ctx, homeID)
	})
	return dayCount, err
}

func listImportedDates(
	ctx context.Context, queries *database.Queries, homeID uuid.UUID, dates calendar.Range,
) ([]calendar.Date, error) {
	params := database.ListImportedDatesParams{HomeID: homeID, FromDate: dates.From, ToDate: dates.To}
	found, err := queries.ListImportedDates(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list imported dates of home %s: %w", homeID, err)
	}
	return found, nil
}
