package account

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/database"
	"voltine/server/internal/event"
	"voltine/server/internal/job"
)

// SessionLifetime is how long a token is valid.
const SessionLifetime = 180 * 24 * time.Hour

// SessionEnded carries the id of a session whose sockets must close.
const SessionEnded event.Topic[uuid.UUID] = "session_ended"

// SignOut ends one session.
func (s *Service) SignOut(ctx context.Context, sessionID uuid.UUID) error {
	return s.store.RunTransaction(ctx, func(queries *database.Queries) error {
		return endSession(ctx, queries, sessionID)
	})
}

// NewSessionExpiryJob returns the job that ends expired sessions, and with them their push tokens.
func (s *Service) NewSessionExpiryJob() job.Job {
	return job.Job{
		Name:     "expire_sessions",
		CronSpec: "@hourly",
		Timeout:  time.Minute,
		ListDue: func(ctx context.Context) ([]uuid.UUID, error) {
			return s.store.ListExpiredSessionIDs(ctx, s.clock.Now())
		},
		Run: s.SignOut,
	}
}

func (s *Service) startSession(ctx context.Context, queries *database.Queries, user database.User) (api.Session, error) {
	expiresAt := s.clock.Now().Add(SessionLifetime)
	sessionID, err := queries.CreateSession(ctx, database.CreateSessionParams{
		UserID: user.ID, PasswordHash: user.PasswordHash, ExpiresAt: expiresAt,
	})
	if database.IsNotFound(err) {
		return api.Session{}, ErrInvalidCredentials
	}
	if err != nil {
		return api.Session{}, fmt.Errorf("create session for user %s: %w", user.ID, err)
	}
	claims := jwt.RegisteredClaims{ID: sessionID.String(), ExpiresAt: jwt.NewNumericDate(expiresAt)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.jwtSecret)
	if err != nil {
		return api.Session{}, fmt.Errorf("sign token for user %s: %w", user.ID, err)
	}
	description, err := describeUser(ctx, queries, user)
	return api.Session{Token: token, User: description}, err
}

func endSession(ctx context.Context, queries *database.Queries, sessionID uuid.UUID) error {
	if err := queries.DeleteSession(ctx, sessionID); err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return SessionEnded.Publish(ctx, queries, sessionID)
}
