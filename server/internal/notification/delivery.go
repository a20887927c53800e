package notification

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/budget"
	"voltine/server/internal/database"
	"voltine/server/internal/home"
	"voltine/server/internal/job"
	"voltine/server/internal/locale"
)

const (
	// DeliveryJobName names the job that sends pending pushes.
	DeliveryJobName = "deliver_pushes"
	// RelayTimeout is how long production waits for the relay.
	RelayTimeout = 15 * time.Second

	// deliveryLease exceeds RelayTimeout. After it, another replica takes over from one that crashed.
	deliveryLease    = 30 * time.Second
	deliveryLifetime = 72 * time.Hour
	// The retry delay doubles from 5 s to 10 min 40 s.
	firstRetryDelay  = 5 * time.Second
	maxDoublingCount = 7
)

// QueuePush records a pending delivery to each of the home's phones, in the alert's transaction.
func (s *Service) QueuePush(ctx context.Context, queries *database.Queries, homeID, alertID uuid.UUID) error {
	now := s.clock.Now()
	params := database.CreatePushDeliveriesParams{HomeID: homeID, AlertID: alertID, Now: now, ExpiresAt: now.Add(deliveryLifetime)}
	if err := queries.CreatePushDeliveries(ctx, params); err != nil {
		return fmt.Errorf("queue push of alert %s: %w", alertID, err)
	}
	return nil
}

// NewDeliveryJob returns the job that hands each pending delivery to the relay at least once.
func (s *Service) NewDeliveryJob() job.Job {
	return job.Job{
		Name:     DeliveryJobName,
		CronSpec: "@every 1s",
		Timeout:  deliveryLease,
		ListDue: func(ctx context.Context) ([]uuid.UUID, error) {
			return s.store.ListDuePushDeliveryIDs(ctx, s.clock.Now())
		},
		Run: s.deliverPush,
	}
}

func (s *Service) deliverPush(ctx context.Context, id uuid.UUID) error {
	now := s.clock.Now()
	params := database.ClaimPushDeliveryParams{ID: id, Now: now, LeaseEnd: now.Add(deliveryLease)}
	if claimedCount, err := s.store.ClaimPushDelivery(ctx, params); err != nil || claimedCount == 0 {
		return err
	}
	delivery, err := s.store.GetPushDelivery(ctx, id)
	if database.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get delivery: %w", err)
	}
	if !now.Before(delivery.ExpiresAt) {
		s.logger.Warn("push expired", "alertId", delivery.Alert.ID)
		return s.store.DeletePushDelivery(ctx, id)
	}
	return s.attemptDelivery(ctx, id, delivery)
}

// attemptDelivery schedules its own retry in PostgreSQL, so a relay failure is not an error of the job.
func (s *Service) attemptDelivery(ctx context.Context, id uuid.UUID, delivery database.GetPushDeliveryRow) error {
	push, err := buildPush(delivery, s.clock.Now())
	if err != nil {
		return err
	}
	err = s.relay.SendPush(ctx, push)
	if err != nil {
		s.logger.Warn("push failed", "alertId", delivery.Alert.ID, "attemptCount", delivery.AttemptCount, "error", err)
	}
	switch {
	case err == nil, errors.Is(err, ErrPushRejected):
		return s.store.DeletePushDelivery(ctx, id)
	case errors.Is(err, ErrTokenUnregistered):
		return s.store.DeletePushToken(ctx, database.DeletePushTokenParams{Token: push.Token, SessionID: delivery.PushToken.SessionID})
	default:
		retryAt := s.clock.Now().Add(firstRetryDelay << min(delivery.AttemptCount-1, maxDoublingCount))
		return s.store.PostponePushDelivery(ctx, database.PostponePushDeliveryParams{ID: id, NextAttemptAt: retryAt})
	}
}

func buildPush(delivery database.GetPushDeliveryRow, now time.Time) (Push, error) {
	homeRef, err := home.NewRef(delivery.Alert.HomeID, delivery.TimeZone)
	if err != nil {
		return Push{}, err
	}
	today := homeRef.DateOf(now)
	alert := budget.ConvertAlert(delivery.Alert, today)
	title, body := formatAlert(alert, today, locale.Locale(delivery.Locale))
	return Push{
		Token:    delivery.PushToken.Token,
		Platform: api.Platform(delivery.PushToken.Platform),
		Title:    title,
		Body:     body,
		Data:     PushData{AlertID: alert.ID, Kind: alert.Kind, PeriodKey: alert.PeriodKey},
	}, nil
}
