package schedule

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/device"
	"voltine/server/internal/event"
)

const (
	claimBatchSize  = 200
	databaseTimeout = 10 * time.Second
)

// claim is a device with the state that this replica has just stored for it.
type claim struct {
	device device.Device
	state  state
}

// claimDueStates advances a batch of due states in one transaction. The intent is committed before any
// command is sent, so a crash can repeat an unconfirmed command but never loses one.
func (s *Scheduler) claimDueStates(ctx context.Context) ([]claim, error) {
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	now := s.clock.Now()
	var claims []claim
	err := s.store.RunTransaction(ctx, func(queries *database.Queries) error {
		rows, err := queries.LockDueScheduleStates(ctx, database.LockDueScheduleStatesParams{Now: now, RowLimit: claimBatchSize})
		if err != nil || len(rows) == 0 {
			return err
		}
		if claims, err = advanceStates(ctx, queries, rows, now); err != nil {
			return err
		}
		return saveStates(ctx, queries, claims)
	})
	if err != nil {
		return nil, fmt.Errorf("claim schedule states due at %s: %w", now.Format(time.RFC3339), err)
	}
	return claims, nil
}

func advanceStates(
	ctx context.Context, queries *database.Queries, rows []database.LockDueScheduleStatesRow, now time.Time,
) ([]claim, error) {
	deviceIDs := make([]uuid.UUID, len(rows))
	rowsByDevice := make(map[uuid.UUID]database.LockDueScheduleStatesRow, len(rows))
	for index, row := range rows {
		deviceIDs[index], rowsByDevice[row.ScheduleState.DeviceID] = row.ScheduleState.DeviceID, row
	}
	devices, err := device.ListByIDs(ctx, queries, deviceIDs)
	if err != nil {
		return nil, err
	}
	schedules, err := listForDevices(ctx, queries, deviceIDs...)
	if err != nil {
		return nil, err
	}

	schedulesByDevice := GroupByDevice(schedules)
	claims := make([]claim, len(devices))
	for index, target := range devices {
		row := rowsByDevice[target.ID]
		location, err := calendar.LoadLocation(row.TimeZone)
		if err != nil {
			return nil, err
		}
		current, err := decodeState(row.ScheduleState)
		if err != nil {
			return nil, err
		}
		observed := snapshot{device: target, schedules: schedulesByDevice[target.ID], now: now, location: location}
		claims[index] = claim{device: target, state: observed.advanceState(current)}
	}
	return claims, nil
}

func saveStates(ctx context.Context, queries *database.Queries, claims []claim) error {
	updates := make([]database.UpdateScheduleStatesParams, len(claims))
	for index, claimed := range claims {
		row, err := claimed.state.encodeRow()
		if err != nil {
			return err
		}
		updates[index] = database.UpdateScheduleStatesParams(row)
		// A transition that is being sent is announced with its outcome.
		if !row.IsSending {
			if err := event.PublishHomeChange(ctx, queries, row.HomeID, api.EventTypeSchedules); err != nil {
				return err
			}
		}
	}
	return queries.UpdateScheduleStates(ctx, updates).Close()
}
