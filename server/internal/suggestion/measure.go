package suggestion

import (
	"context"
	"slices"
	"time"

	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/home"
	"voltine/server/internal/suggestion/planner"
)

// measurementDuration is how long after acceptance a measured saving is updated.
const measurementDuration = 365 * 24 * time.Hour

// filterMeasurable returns the recently accepted suggestions whose schedule still exists, from the newest.
func filterMeasurable(stored []suggestion, now time.Time) []suggestion {
	return slices.DeleteFunc(slices.Clone(stored), func(candidate suggestion) bool {
		return candidate.ScheduleID == nil || now.Sub(candidate.StatusChangedAt) > measurementDuration
	})
}

func (s *Service) measureSavings(ctx context.Context, queries *database.Queries, owner home.Ref, stored []suggestion) error {
	now := s.clock.Now()
	measurable := filterMeasurable(stored, now)
	if len(measurable) == 0 {
		return nil
	}
	oldestDate := owner.DateOf(measurable[len(measurable)-1].StatusChangedAt)
	dates := calendar.Range{From: planner.GetHistoryDates(oldestDate).From, To: owner.DateOf(now)}
	input, err := s.loadInput(ctx, queries, owner, dates)
	if err != nil {
		return err
	}
	for _, accepted := range measurable {
		index := slices.IndexFunc(input.Devices, func(history planner.Device) bool { return history.ID == accepted.DeviceID })
		if index < 0 {
			continue
		}
		saving, isMeasured := planner.MeasureSaving(input.Home, input.Devices[index], owner.DateOf(accepted.StatusChangedAt))
		if !isMeasured {
			continue
		}
		err := queries.UpdateMeasuredSaving(ctx, database.UpdateMeasuredSavingParams{
			HomeID:                   owner.ID,
			ID:                       accepted.ID,
			MeasuredTotalPicoeuros:   new(int64(saving.Total)),
			MeasuredMonthlyPicoeuros: new(int64(saving.Monthly)),
		})
		if err != nil {
			return err
		}
	}
	return nil
}
