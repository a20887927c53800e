// Package meter links a home to its Enedis meter and synchronises the meter's readings.
package meter

import (
	"context"
	"fmt"
	"log/slog"
	"reflect"

	"github.com/jonboulle/clockwork"

	"voltine/server/api"
	"voltine/server/internal/database"
	"voltine/server/internal/enedis"
	"voltine/server/internal/event"
	"voltine/server/internal/job"
	"voltine/server/internal/ratelimit"
	"voltine/server/internal/reading"
)

const (
	statusPending = string(api.MeterLinkStatusPending)
	statusActive  = string(api.MeterLinkStatusActive)
	statusError   = string(api.MeterLinkStatusError)
	statusRevoked = string(api.MeterLinkStatusRevoked)
)

// The values of a link's errorCode and of the callback's result.
const (
	codeConsentDenied     = "consent_denied"
	codeConsentExpired    = "consent_expired"
	codeMeterMismatch     = "consent_meter_mismatch"
	codeConsentTooOld     = "consent_too_old"
	codeConsentInUse      = "consent_in_use"
	codeConsentRevoked    = "consent_revoked"
	codeEnedisUnavailable = "enedis_unavailable"
	codeNotMeterHolder    = "not_meter_holder"
	codeNoMeterData       = "no_meter_data"
)

// Service manages meter links.
type Service struct {
	Store    *database.Store
	Readings *reading.Service
	// Enedis is nil if the link is not configured. Links can then only be read and deleted.
	Enedis  *enedis.Client
	Limiter *ratelimit.Limiter
	Jobs    *job.Runner
	Clock   clockwork.Clock
	Logger  *slog.Logger
}

// updateLink saves batches and applies applyChange to the current state of link, in one transaction.
// It does nothing if the link was replaced, revoked or deleted during the calls to Enedis.
func (s *Service) updateLink(
	ctx context.Context, link database.MeterLink, batches []reading.Batch, applyChange func(*database.MeterLink),
) error {
	err := s.Store.RunHomeTransaction(ctx, link.HomeID, func(queries *database.Queries) error {
		previous, err := queries.LockMeterLink(ctx, link.ID)
		if err != nil {
			return err
		}
		if _, err := s.Readings.SaveIntervalsInTransaction(ctx, queries, link.HomeID, batches...); err != nil {
			return err
		}
		current := previous
		applyChange(&current)
		return saveLink(ctx, queries, previous, current)
	})
	if err != nil && !database.IsNotFound(err) {
		return fmt.Errorf("update meter link %s: %w", link.ID, err)
	}
	return nil
}

// saveLink stores current, and tells the home's apps if they can see a difference from previous.
func saveLink(ctx context.Context, queries *database.Queries, previous, current database.MeterLink) error {
	if err := queries.SaveMeterLink(ctx, database.SaveMeterLinkParams(current)); err != nil {
		return fmt.Errorf("save meter link of home %s: %w", current.HomeID, err)
	}
	if reflect.DeepEqual(convertLink(previous), convertLink(current)) {
		return nil
	}
	return event.PublishHomeChange(ctx, queries, current.HomeID, api.EventTypeMeterLink)
}
