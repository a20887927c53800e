package schedule

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"voltine/server/internal/apperror"
	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
)

// ErrNotFound reports that the home has no schedule with the given id.
var ErrNotFound = apperror.NewNotFound("schedule")

// List returns the home's weekly schedules by first day and start, then its dated ones.
func List(ctx context.Context, queries *database.Queries, homeID uuid.UUID) ([]Schedule, error) {
	rows, err := queries.ListHomeSchedules(ctx, homeID)
	if err != nil {
		return nil, fmt.Errorf("list schedules of home %s: %w", homeID, err)
	}
	return ConvertRows(rows...), nil
}

// GroupByDevice returns schedules by device id, in their original order.
func GroupByDevice(schedules []Schedule) map[uuid.UUID][]Schedule {
	groups := map[uuid.UUID][]Schedule{}
	for _, schedule := range schedules {
		groups[schedule.DeviceID] = append(groups[schedule.DeviceID], schedule)
	}
	return groups
}

func listForDevices(ctx context.Context, queries *database.Queries, deviceIDs ...uuid.UUID) ([]Schedule, error) {
	rows, err := queries.ListDeviceSchedules(ctx, deviceIDs)
	if err != nil {
		return nil, fmt.Errorf("list schedules of %d devices: %w", len(deviceIDs), err)
	}
	return ConvertRows(rows...), nil
}

func getSchedule(ctx context.Context, queries *database.Queries, homeID, id uuid.UUID) (Schedule, error) {
	row, err := queries.GetSchedule(ctx, database.GetScheduleParams{HomeID: homeID, ID: id})
	if database.IsNotFound(err) {
		return Schedule{}, ErrNotFound
	}
	if err != nil {
		return Schedule{}, fmt.Errorf("get schedule %s: %w", id, err)
	}
	return ConvertRows(row)[0], nil
}

func upsertSchedule(ctx context.Context, queries *database.Queries, homeID uuid.UUID, schedule Schedule) error {
	err := queries.UpsertSchedule(ctx, database.UpsertScheduleParams{
		ID:          schedule.ID,
		HomeID:      homeID,
		DeviceID:    schedule.DeviceID,
		Days:        schedule.Days,
		Date:        schedule.Date,
		StartMinute: int(schedule.Start),
		EndMinute:   int(schedule.End),
		Action:      string(schedule.Action),
		SetpointC:   schedule.SetpointC,
		Source:      string(schedule.Source),
		Enabled:     schedule.Enabled,
	})
	if err != nil {
		return fmt.Errorf("save schedule %s: %w", schedule.ID, err)
	}
	return nil
}

// ConvertRows returns the schedules of rows, in the same order.
func ConvertRows(rows ...database.Schedule) []Schedule {
	schedules := make([]Schedule, len(rows))
	for index, row := range rows {
		schedules[index] = Schedule{
			ID:        row.ID,
			DeviceID:  row.DeviceID,
			Days:      row.Days,
			Date:      row.Date,
			Start:     calendar.TimeOfDay(row.StartMinute),
			End:       calendar.TimeOfDay(row.EndMinute),
			Action:    Action(row.Action),
			SetpointC: row.SetpointC,
			Source:    Source(row.Source),
			Enabled:   row.Enabled,
		}
	}
	return schedules
}
