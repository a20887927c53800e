package schedule

import (
	"context"
	"errors"
	"time"

	"voltine/server/api"
	"voltine/server/internal/database"
	"voltine/server/internal/device"
	"voltine/server/internal/event"
)

const (
	// firstRetryDelay doubles after each unconfirmed attempt.
	firstRetryDelay = 15 * time.Second
	// unsentRetryDelay applies while the broker is unreachable. Nothing is sent then, so no attempt is counted.
	unsentRetryDelay = 5 * time.Second
)

func (s *Scheduler) deliverCommands(ctx context.Context, claimed claim) {
	sendErr := s.sendPendingCommands(ctx, claimed)
	if sendErr != nil && ctx.Err() != nil {
		sendErr = context.Canceled
	}
	// The outcome is also recorded during a shutdown, so that another replica need not wait for the lease.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), databaseTimeout)
	defer cancel()
	err := s.recordOutcome(ctx, claimed.state, sendErr)
	if err == nil {
		err = event.PublishHomeChange(ctx, s.store.Queries, claimed.device.HomeID, api.EventTypeSchedules)
	}
	if err != nil {
		s.logger.Error("record schedule transition", "deviceId", claimed.device.ID, "error", err)
	}
}

func (s *Scheduler) sendPendingCommands(ctx context.Context, claimed claim) error {
	applied := claimed.state.progress
	for _, command := range claimed.state.pendingCommands {
		if command == applied.Run.Command && !applied.TimerEnd.IsZero() {
			command.RevertAfter = max(s.clock.Until(applied.TimerEnd), time.Second)
		}
		if err := s.sender.SendCommand(ctx, claimed.device, command); err != nil {
			return err
		}
	}
	return nil
}

func (s *Scheduler) recordOutcome(ctx context.Context, sent state, sendErr error) error {
	if sendErr == nil {
		return s.store.ConfirmScheduleCommands(ctx, database.ConfirmScheduleCommandsParams{
			DeviceID: sent.DeviceID, LeaseEnd: *sent.RetryAt,
		})
	}
	now := s.clock.Now()
	failure := database.FailScheduleCommandsParams{DeviceID: sent.DeviceID, LeaseEnd: *sent.RetryAt, AttemptCount: sent.AttemptCount}
	switch {
	case errors.Is(sendErr, context.Canceled):
		failure.RetryAt = &now
	case errors.Is(sendErr, device.ErrBrokerUnavailable), errors.Is(sendErr, device.ErrOffline):
		failure.RetryAt, failure.FailureCode = new(now.Add(unsentRetryDelay)), &device.ErrOffline.Code
	case sent.AttemptCount+1 < maxAttemptCount:
		failure.RetryAt, failure.AttemptCount = new(now.Add(firstRetryDelay<<sent.AttemptCount)), sent.AttemptCount+1
	default:
		failure.AttemptCount, failure.FailureCode = maxAttemptCount, &device.ErrCommandNotConfirmed.Code
		s.logger.Info("schedule transition failed", "deviceId", sent.DeviceID, "error", sendErr)
	}
	return s.store.FailScheduleCommands(ctx, failure)
}
