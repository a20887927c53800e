package schedule

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"voltine/server/api"
	"voltine/server/internal/database"
	"voltine/server/internal/device"
	"voltine/server/internal/home"
)

// failureRetention is how long a failed run is shown, unless a later run or a manual command clears it.
const failureRetention = 7 * 24 * time.Hour

// ChangeListener runs in the transaction that changes the schedules of target, with the home's row locked.
type ChangeListener func(ctx context.Context, queries *database.Queries, target device.Device) error

// Service reads and edits schedules.
type Service struct {
	store     *database.Store
	clock     clockwork.Clock
	listeners []ChangeListener
}

// NewService returns a service without listeners.
func NewService(store *database.Store, clock clockwork.Clock) *Service {
	return &Service{store: store, clock: clock}
}

// AddChangeListener registers listener, before the server starts.
func (s *Service) AddChangeListener(listener ChangeListener) {
	s.listeners = append(s.listeners, listener)
}

// ListSchedules returns the schedules, next changes and failed runs of one device, or of all if deviceID is nil.
func (s *Service) ListSchedules(ctx context.Context, owner home.Ref, deviceID *uuid.UUID) (api.ScheduleList, error) {
	schedules, err := s.listSelectedSchedules(ctx, owner, deviceID)
	if err != nil {
		return api.ScheduleList{}, err
	}
	now := s.clock.Now()
	failures, err := s.store.ListScheduleFailures(ctx, database.ListScheduleFailuresParams{
		HomeID: owner.ID, Since: now.Add(-failureRetention),
	})
	if err != nil {
		return api.ScheduleList{}, fmt.Errorf("list failed runs of home %s: %w", owner.ID, err)
	}

	list := api.ScheduleList{
		Items: []api.Schedule{}, NextChanges: ComputeNextChanges(schedules, now, owner.Location), FailedRuns: []api.FailedRun{},
	}
	for _, schedule := range schedules {
		list.Items = append(list.Items, convertSchedule(schedule))
	}
	for _, failure := range failures {
		if deviceID == nil || failure.DeviceID == *deviceID {
			list.FailedRuns = append(list.FailedRuns, api.FailedRun{
				DeviceID: failure.DeviceID, At: failure.TransitionAt.In(owner.Location), ErrorCode: failure.FailureCode,
			})
		}
	}
	return list, nil
}

// ComputeNextChanges returns the next change of each device of schedules that has one, from the earliest.
func ComputeNextChanges(schedules []Schedule, now time.Time, location *time.Location) []api.ScheduleChange {
	changes := []api.ScheduleChange{}
	for _, deviceSchedules := range GroupByDevice(schedules) {
		if change, found := findNextChange(deviceSchedules, now, location); found {
			changes = append(changes, convertChange(change))
		}
	}
	slices.SortFunc(changes, func(a, b api.ScheduleChange) int {
		return cmp.Or(a.At.Compare(b.At), slices.Compare(a.DeviceID[:], b.DeviceID[:]))
	})
	return changes
}

func (s *Service) listSelectedSchedules(ctx context.Context, owner home.Ref, deviceID *uuid.UUID) ([]Schedule, error) {
	if deviceID == nil {
		return List(ctx, s.store.Queries, owner.ID)
	}
	current, err := s.loadSnapshot(ctx, s.store.Queries, owner, *deviceID)
	return current.schedules, err
}

// FindScheduleOverlap returns the schedule that would block saving input. editedID is nil for a new schedule.
func (s *Service) FindScheduleOverlap(
	ctx context.Context, owner home.Ref, editedID *uuid.UUID, input api.ScheduleInput,
) (api.ScheduleOverlap, error) {
	current, err := s.loadSnapshot(ctx, s.store.Queries, owner, input.DeviceID)
	if err != nil {
		return api.ScheduleOverlap{}, err
	}
	candidate := parseInput(uuid.Nil, SourceUser, input)
	if editedID != nil {
		if _, err := getSchedule(ctx, s.store.Queries, owner.ID, *editedID); err != nil {
			return api.ScheduleOverlap{}, err
		}
		candidate.ID = *editedID
	}
	if other, found := findBlockingSchedule(candidate, current.schedules, current.now, current.location); found {
		return api.ScheduleOverlap{Schedule: new(convertSchedule(other))}, nil
	}
	return api.ScheduleOverlap{}, nil
}

func (s *Service) loadSnapshot(
	ctx context.Context, queries *database.Queries, owner home.Ref, deviceID uuid.UUID,
) (snapshot, error) {
	target, err := device.Get(ctx, queries, owner.ID, deviceID)
	if err != nil {
		return snapshot{}, err
	}
	schedules, err := listForDevices(ctx, queries, deviceID)
	return snapshot{device: target, schedules: schedules, now: s.clock.Now(), location: owner.Location}, err
}
