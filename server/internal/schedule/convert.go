package schedule

import (
	"slices"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/calendar"
)

// parseInput converts input, whose formats the contract has validated. It drops the fields that do not apply.
func parseInput(id uuid.UUID, source Source, input api.ScheduleInput) Schedule {
	schedule := Schedule{
		ID:       id,
		DeviceID: input.DeviceID,
		Days:     []int{},
		Start:    calendar.MustParseTimeOfDay(input.Start),
		End:      calendar.MustParseTimeOfDay(input.End),
		Action:   Action(input.Action),
		Source:   source,
		Enabled:  input.Enabled == nil || *input.Enabled,
	}
	if input.Date != nil {
		schedule.Date = new(calendar.MustParseDate(*input.Date))
	} else {
		schedule.Days = append(schedule.Days, input.Days...)
		slices.Sort(schedule.Days)
	}
	if schedule.Action == ActionSetpoint {
		schedule.SetpointC = input.SetpointC
	}
	return schedule
}

func convertSchedule(schedule Schedule) api.Schedule {
	return api.Schedule{
		ID:        schedule.ID,
		DeviceID:  schedule.DeviceID,
		Days:      schedule.Days,
		Date:      schedule.Date,
		Start:     schedule.Start.String(),
		End:       schedule.End.String(),
		Action:    api.ScheduleAction(schedule.Action),
		SetpointC: schedule.SetpointC,
		Source:    api.ScheduleSource(schedule.Source),
		Enabled:   schedule.Enabled,
	}
}

func convertChange(change Change) api.ScheduleChange {
	return api.ScheduleChange{
		DeviceID:   change.Schedule.DeviceID,
		ScheduleID: change.Schedule.ID,
		At:         change.At,
		IsEnd:      change.IsEnd,
		Action:     api.ScheduleAction(change.Schedule.Action),
		SetpointC:  change.Schedule.SetpointC,
	}
}
