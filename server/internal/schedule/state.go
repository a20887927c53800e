package schedule

import (
	"encoding/json"
	"fmt"
	"time"

	"voltine/server/internal/database"
	"voltine/server/internal/device"
	"voltine/server/internal/gateway"
)

const (
	maxAttemptCount = 4
	// leaseDuration covers two commands that both time out. Another replica takes over afterwards.
	leaseDuration = 30 * time.Second
)

// state is a row of schedule_states with its JSON columns decoded.
type state struct {
	database.ScheduleState
	progress        progress
	pendingCommands commandSet
}

func decodeState(row database.ScheduleState) (state, error) {
	decoded := state{ScheduleState: row}
	err := json.Unmarshal(row.Progress, &decoded.progress)
	if err == nil && row.PendingCommands != nil {
		err = json.Unmarshal(row.PendingCommands, &decoded.pendingCommands)
	}
	if err != nil {
		return state{}, fmt.Errorf("decode schedule state of device %s: %w", row.DeviceID, err)
	}
	return decoded, nil
}

func (s state) encodeRow() (row database.ScheduleState, err error) {
	row = s.ScheduleState
	row.PendingCommands = nil
	if row.Progress, err = json.Marshal(s.progress); err == nil && len(s.pendingCommands) > 0 {
		row.PendingCommands, err = json.Marshal(s.pendingCommands)
	}
	return row, err
}

func (s state) getFinalCommands() commandSet {
	if s.FinalState == nil {
		return nil
	}
	return commandSet{{Action: gateway.Action(*s.FinalState)}}
}

// advanceState returns the state to store before anything is sent.
// If it IsSending, the caller holds the lease and must send its pending commands.
func (s snapshot) advanceState(current state) state {
	next := current
	planned, commands := s.planTransition(current)
	if current.IsOverridden {
		commands = nil
	}
	if len(commands) > 0 {
		next.TransitionAt, next.AttemptCount, next.FailureCode = s.now, 0, nil
	}

	// An offline device keeps its progress, so that its return leads straight to the target of that moment.
	if s.device.Online || len(commands) == 0 {
		next.progress, next.FinalState = planned, nil
		next.pendingCommands = current.pendingCommands.mergeCommands(commands...)
	}
	if !s.device.Online && len(commands)+len(current.pendingCommands) > 0 {
		next.FailureCode = &device.ErrOffline.Code
	}

	next.IsOverridden, next.DueAt, next.RetryAt = false, nil, nil
	if change, found := findNextChange(s.schedules, s.now, s.location); found {
		next.DueAt = &change.At
	}
	next.IsSending = s.device.Online && len(next.pendingCommands) > 0 && next.AttemptCount < maxAttemptCount
	if next.IsSending {
		// Whole seconds survive the round trip through PostgreSQL, where the value identifies the lease.
		next.RetryAt = new(s.now.Add(leaseDuration).Truncate(time.Second))
	}
	return next
}
