package schedule

import (
	"context"
	"errors"
	"fmt"

	"voltine/server/internal/database"
	"voltine/server/internal/device"
	"voltine/server/internal/gateway"
	"voltine/server/internal/home"
)

// HandleDeviceOnline makes the scheduler apply the transition that the device missed, if any.
func (s *Scheduler) HandleDeviceOnline(ctx context.Context, queries *database.Queries, target device.Device) error {
	return queries.MarkScheduleStateReconnected(ctx, database.MarkScheduleStateReconnectedParams{
		DeviceID: target.ID, Now: s.clock.Now(),
	})
}

// HandleManualCommand cancels a transition that is due or being retried, so that the user's command
// holds until the next boundary.
func (s *Scheduler) HandleManualCommand(
	ctx context.Context, queries *database.Queries, target device.Device, _ gateway.Command,
) error {
	return queries.MarkScheduleStateOverridden(ctx, database.MarkScheduleStateOverriddenParams{
		DeviceID: target.ID, Now: s.clock.Now(),
	})
}

// HandleHomeChange recomputes the boundaries of a home that has moved to another time zone.
func (s *Scheduler) HandleHomeChange(ctx context.Context, queries *database.Queries, previous, current home.Ref) error {
	if previous.Location.String() == current.Location.String() {
		return nil
	}
	return queries.MarkHomeScheduleStatesDue(ctx, database.MarkHomeScheduleStatesDueParams{HomeID: current.ID, Now: s.clock.Now()})
}

// HandleDeviceRemoval deletes the device's schedules, then tries once to restore its state from before them.
func (s *Scheduler) HandleDeviceRemoval(ctx context.Context, target device.Device) error {
	var row database.ScheduleState
	err := s.store.RunHomeTransaction(ctx, target.HomeID, func(queries *database.Queries) (err error) {
		if row, err = queries.DeleteScheduleState(ctx, target.ID); err != nil {
			return err
		}
		return queries.DeleteDeviceSchedules(ctx, target.ID)
	})
	if database.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("delete schedules of device %s: %w", target.ID, err)
	}
	last, err := decodeState(row)
	commands := last.pendingCommands.
		mergeCommands(last.progress.EndCommands...).
		mergeCommands(last.progress.OriginalCommands...).
		mergeCommands(last.getFinalCommands()...)
	for _, command := range commands {
		err = errors.Join(err, s.sender.SendCommand(ctx, target, command))
	}
	return err
}
