package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/apperror"
	"voltine/server/internal/database"
)

var errIncorrectPassword = apperror.NewInvalidField("currentPassword", "incorrect")

// ChangePassword sets a new password and ends every session but the caller's.
func (s *Service) ChangePassword(ctx context.Context, principal Principal, input api.PasswordChangeInput) error {
	if err := s.limiter.CountRequestIfAvailable(ctx, "password-change:"+principal.UserID.String(), signInLimit); err != nil {
		return err
	}
	user, err := s.store.GetUser(ctx, principal.UserID)
	if err != nil {
		return fmt.Errorf("get user %s: %w", principal.UserID, err)
	}
	if !verifyPassword(user.PasswordHash, input.CurrentPassword) {
		return errIncorrectPassword
	}
	_, err = s.replacePassword(ctx, user, input.NewPassword, principal.SessionID)
	if database.IsNotFound(err) {
		return errIncorrectPassword
	}
	return err
}

// replacePassword also revokes the user's reset code and every session but keptSessionID.
// Its error satisfies database.IsNotFound if the password has changed since user was read.
func (s *Service) replacePassword(
	ctx context.Context, user database.User, password string, keptSessionID uuid.UUID,
) (database.User, error) {
	passwordHash, err := s.hashPassword(password)
	if err != nil {
		return database.User{}, err
	}
	var updatedUser database.User
	err = s.store.RunTransaction(ctx, func(queries *database.Queries) error {
		updatedUser, err = queries.ReplacePasswordHash(ctx, database.ReplacePasswordHashParams{
			ID: user.ID, PreviousHash: user.PasswordHash, PasswordHash: passwordHash,
		})
		if err != nil {
			return err
		}
		return revokeAccess(ctx, queries, user.ID, keptSessionID)
	})
	if err != nil {
		return database.User{}, fmt.Errorf("replace password of user %s: %w", user.ID, err)
	}
	return updatedUser, nil
}

// revokeAccess deletes the user's reset code and ends every session but keptSessionID.
func revokeAccess(ctx context.Context, queries *database.Queries, userID, keptSessionID uuid.UUID) error {
	if err := queries.DeletePasswordReset(ctx, userID); err != nil {
		return fmt.Errorf("delete password reset: %w", err)
	}
	sessionIDs, err := queries.ListSessionIDs(ctx, userID)
	if err != nil {
		return fmt.Errorf("list sessions: %w", err)
	}
	for _, sessionID := range sessionIDs {
		if sessionID == keptSessionID {
			continue
		}
		if err := endSession(ctx, queries, sessionID); err != nil {
			return err
		}
	}
	return nil
}
