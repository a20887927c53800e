package meter

import (
	"context"
	"fmt"
	"strconv"
	"time"

	"voltine/server/internal/database"
)

const (
	stateLifetime       = time.Hour
	verificationTimeout = 10 * time.Second
	// maxVerificationAge is how long the sync job retries a consent that Enedis could not confirm.
	maxVerificationAge = 24 * time.Hour
)

// Callback holds the query parameters of Enedis's redirect. The browser can alter them.
type Callback struct {
	State           string
	AuthorizationID string
	Error           string
}

// CompleteConsent uses up the callback's state and returns "active" or the code of the failure.
func (s *Service) CompleteConsent(ctx context.Context, callback Callback) (string, error) {
	if s.Enedis == nil {
		return codeEnedisUnavailable, nil
	}
	link, err := s.Store.ConsumeConsentState(ctx, callback.State)
	if database.IsNotFound(err) {
		return codeConsentExpired, nil
	}
	if err != nil {
		return "", fmt.Errorf("consume consent state: %w", err)
	}
	if s.Clock.Since(link.RequestedAt) > stateLifetime {
		return s.rejectConsent(ctx, link, codeConsentExpired)
	}
	authorizationID, err := strconv.ParseInt(callback.AuthorizationID, 10, 64)
	if err != nil || callback.Error != "" {
		return s.rejectConsent(ctx, link, codeConsentDenied)
	}

	// Enedis does not let a holder consent twice. So the sync job takes over if this request cannot verify the id.
	link.AuthorizationID = &authorizationID
	err = s.updateLink(ctx, link, nil, func(link *database.MeterLink) {
		link.AuthorizationID, link.NextSyncAt = &authorizationID, new(s.Clock.Now().Add(leaseDuration))
	})
	if err != nil {
		return "", err
	}
	return s.verifyConsent(ctx, link)
}

// verifyConsent activates a pending link if Enedis confirms a new consent for its meter under its authorisation id.
func (s *Service) verifyConsent(ctx context.Context, link database.MeterLink) (string, error) {
	if s.Clock.Since(link.RequestedAt) > maxVerificationAge {
		return s.rejectConsent(ctx, link, codeConsentExpired)
	}
	callContext, cancel := context.WithTimeout(ctx, verificationTimeout)
	defer cancel()
	consent, err := s.Enedis.FindConsent(callContext, *link.AuthorizationID, link.MeterRef)
	switch {
	case err != nil:
		s.logFailure(link, err)
		return codeEnedisUnavailable, s.updateLink(ctx, link, nil, func(link *database.MeterLink) {
			link.ErrorCode = new(codeEnedisUnavailable)
			scheduleRetry(link, s.Clock.Now())
		})
	case consent == nil:
		return s.rejectConsent(ctx, link, codeMeterMismatch)
	case consent.StartDate < getParisDate(link.RequestedAt):
		return s.rejectConsent(ctx, link, codeConsentTooOld)
	}

	err = s.updateLink(ctx, link, nil, func(link *database.MeterLink) {
		link.Status, link.ErrorCode, link.FailureCount = statusActive, nil, 0
		link.IncludesExport, link.NextSyncAt = consent.IncludesExport, new(s.Clock.Now())
	})
	if database.IsUniqueViolation(err) {
		return s.rejectConsent(ctx, link, codeConsentInUse)
	}
	if err != nil {
		return "", err
	}
	s.Jobs.Enqueue(ctx, SyncJobName, link.ID)
	return statusActive, nil
}

// rejectConsent leaves the link pending, with code as its error, and returns code.
func (s *Service) rejectConsent(ctx context.Context, link database.MeterLink, code string) (string, error) {
	return code, s.updateLink(ctx, link, nil, func(link *database.MeterLink) {
		link.Status, link.ErrorCode, link.AuthorizationID, link.NextSyncAt = statusPending, &code, nil, nil
	})
}
