package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"voltine/server/internal/database"
	"voltine/server/internal/job"
)

// PurgeJobName names the job that erases deleted accounts.
const PurgeJobName = "purge_accounts"

// DeletionListener runs in the transaction of a deletion request, with the home's row locked.
type DeletionListener func(ctx context.Context, queries *database.Queries, homeID uuid.UUID) error

// PurgeListener runs outside any transaction, before the home's rows are erased.
// It must be idempotent: an error postpones the purge, which then starts again.
type PurgeListener func(ctx context.Context, homeID uuid.UUID) error

// AddDeletionListener registers listener, before the server starts.
func (s *Service) AddDeletionListener(listener DeletionListener) {
	s.deletionListeners = append(s.deletionListeners, listener)
}

// AddPurgeListener registers listener, before the server starts.
func (s *Service) AddPurgeListener(listener PurgeListener) {
	s.purgeListeners = append(s.purgeListeners, listener)
}

// DeleteAccount erases the credentials, ends every session and leaves the rest to the purge job.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	err := s.store.RunTransaction(ctx, func(queries *database.Queries) error {
		// The home is locked before the sessions, in the same order as in an ingest.
		if err := s.notifyDeletionListeners(ctx, queries, userID); err != nil {
			return err
		}
		if err := queries.MarkUserDeleted(ctx, database.MarkUserDeletedParams{ID: userID, Now: s.clock.Now()}); err != nil {
			return err
		}
		return revokeAccess(ctx, queries, userID, uuid.Nil)
	})
	if err != nil {
		return fmt.Errorf("delete account of user %s: %w", userID, err)
	}
	return nil
}

func (s *Service) notifyDeletionListeners(ctx context.Context, queries *database.Queries, userID uuid.UUID) error {
	lockedHome, err := queries.LockUserHome(ctx, userID)
	if database.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("lock home: %w", err)
	}
	for _, listener := range s.deletionListeners {
		if err := listener(ctx, queries, lockedHome.ID); err != nil {
			return err
		}
	}
	return nil
}

// NewPurgeJob returns the job that erases every row of the deleted accounts.
func (s *Service) NewPurgeJob() job.Job {
	return job.Job{
		Name:     PurgeJobName,
		CronSpec: "@every 10s",
		Timeout:  5 * time.Minute,
		ListDue:  s.store.ListDeletedUserIDs,
		Run:      s.purgeAccount,
	}
}

func (s *Service) purgeAccount(ctx context.Context, userID uuid.UUID) error {
	homeID, err := s.store.GetDeletedUserHomeID(ctx, userID)
	if database.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get home: %w", err)
	}
	if homeID != nil {
		for _, listener := range s.purgeListeners {
			if err := listener(ctx, *homeID); err != nil {
				return err
			}
		}
	}
	return s.store.PurgeUser(ctx, userID)
}
