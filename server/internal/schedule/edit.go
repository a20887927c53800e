package schedule

import (
	"context"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/apperror"
	"voltine/server/internal/database"
	"voltine/server/internal/device"
	"voltine/server/internal/event"
	"voltine/server/internal/home"
)

const maxSchedulesPerDevice = 50

// Errors of an edit.
var (
	ErrFinalStateRequired = apperror.New(http.StatusConflict, "final_state_required",
		`finalState is required to remove the last "on" schedule of heating or hot water`)
	ErrLimitReached = apperror.New(http.StatusConflict, "schedule_limit_reached",
		fmt.Sprintf("a device has at most %d schedules", maxSchedulesPerDevice),
	).WithDetails(map[string]any{"limit": maxSchedulesPerDevice})
)

// CreateSchedule adds a user's schedule.
func (s *Service) CreateSchedule(ctx context.Context, owner home.Ref, input api.ScheduleInput) (api.Schedule, error) {
	created := parseInput(uuid.New(), SourceUser, input)
	err := s.store.RunHomeTransaction(ctx, owner.ID, func(queries *database.Queries) error {
		return s.SaveInTransaction(ctx, queries, owner, created, nil)
	})
	return convertSchedule(created), err
}

// UpdateSchedule replaces a schedule. Its device and its source stay the same.
func (s *Service) UpdateSchedule(
	ctx context.Context, owner home.Ref, id uuid.UUID, input api.ScheduleInput, finalState *api.FinalState,
) (api.Schedule, error) {
	var updated Schedule
	err := s.store.RunHomeTransaction(ctx, owner.ID, func(queries *database.Queries) error {
		existing, err := getSchedule(ctx, queries, owner.ID, id)
		if err != nil {
			return err
		}
		if input.DeviceID != existing.DeviceID {
			if _, err := device.Get(ctx, queries, owner.ID, input.DeviceID); err != nil {
				return err
			}
			return apperror.NewInvalidField("deviceId", "invalid")
		}
		updated = parseInput(id, existing.Source, input)
		return s.SaveInTransaction(ctx, queries, owner, updated, finalState)
	})
	return convertSchedule(updated), err
}

// SaveInTransaction validates candidate, then adds it or replaces the schedule that has its ID.
// The caller has locked the home's row, which serialises overlapping saves.
func (s *Service) SaveInTransaction(
	ctx context.Context, queries *database.Queries, owner home.Ref, candidate Schedule, finalState *api.FinalState,
) error {
	before, err := s.loadSnapshot(ctx, queries, owner, candidate.DeviceID)
	if err != nil {
		return err
	}
	others := removeSchedule(before.schedules, candidate.ID)
	if len(others) >= maxSchedulesPerDevice {
		return ErrLimitReached
	}
	// A schedule can still be disabled after its device has lost the capability.
	isNew := len(others) == len(before.schedules)
	if (isNew || candidate.Enabled) && hasKnownCapabilities(before.device) {
		if err := before.device.ValidateCommand(candidate.GetStartCommand()); err != nil {
			return err
		}
	}
	if err := Validate(candidate, others, before.now, before.location); err != nil {
		return err
	}
	if err := upsertSchedule(ctx, queries, owner.ID, candidate); err != nil {
		return err
	}
	return s.recordEdit(ctx, queries, before, append(others, candidate), finalState)
}

// DeleteSchedule deletes a schedule. If it is running, the scheduler then runs its end action.
func (s *Service) DeleteSchedule(ctx context.Context, owner home.Ref, id uuid.UUID, finalState *api.FinalState) error {
	return s.store.RunHomeTransaction(ctx, owner.ID, func(queries *database.Queries) error {
		existing, err := getSchedule(ctx, queries, owner.ID, id)
		if err != nil {
			return err
		}
		before, err := s.loadSnapshot(ctx, queries, owner, existing.DeviceID)
		if err != nil {
			return err
		}
		if err := queries.DeleteSchedule(ctx, database.DeleteScheduleParams{HomeID: owner.ID, ID: id}); err != nil {
			return fmt.Errorf("delete schedule %s: %w", id, err)
		}
		return s.recordEdit(ctx, queries, before, removeSchedule(before.schedules, id), finalState)
	})
}

// recordEdit makes the device due for the scheduler, and notifies the listeners and the open apps.
func (s *Service) recordEdit(
	ctx context.Context, queries *database.Queries, before snapshot, after []Schedule, finalState *api.FinalState,
) error {
	params := database.MarkScheduleStateEditedParams{
		DeviceID:      before.device.ID,
		HomeID:        before.device.HomeID,
		Now:           before.now,
		HasOnSchedule: countOnSchedules(removeExpired(after, before.now, before.location)) > 0,
	}
	removesOnSchedule := countOnSchedules(after) < countOnSchedules(before.schedules)
	if removesOnSchedule && !params.HasOnSchedule && isHeatingOrHotWater(before.device) {
		if finalState == nil {
			return ErrFinalStateRequired
		}
		params.FinalState = (*string)(finalState)
	}
	if err := queries.MarkScheduleStateEdited(ctx, params); err != nil {
		return fmt.Errorf("mark schedule state of device %s: %w", before.device.ID, err)
	}
	for _, listener := range s.listeners {
		if err := listener(ctx, queries, before.device); err != nil {
			return err
		}
	}
	return event.PublishHomeChange(ctx, queries, before.device.HomeID, api.EventTypeSchedules)
}

// hasKnownCapabilities is false for a device that the user added before its gateway announced it.
func hasKnownCapabilities(target device.Device) bool {
	return target.Online || target.Capabilities.IsControllable() || target.Capabilities.Metering
}

func removeSchedule(schedules []Schedule, id uuid.UUID) []Schedule {
	return slices.DeleteFunc(slices.Clone(schedules), func(schedule Schedule) bool { return schedule.ID == id })
}

func countOnSchedules(schedules []Schedule) int {
	count := 0
	for _, schedule := range schedules {
		if schedule.Enabled && schedule.Action == ActionOn {
			count++
		}
	}
	return count
}
