// Package notification delivers alerts to phones by push, and changes to open apps by WebSocket.
package notification

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"voltine/server/api"
	"voltine/server/internal/account"
	"voltine/server/internal/database"
)

// Service stores push tokens and delivers pushes.
type Service struct {
	store  *database.Store
	relay  *Relay
	clock  clockwork.Clock
	logger *slog.Logger
}

// NewService returns a service that can only store tokens if relay is nil.
func NewService(store *database.Store, relay *Relay, clock clockwork.Clock, logger *slog.Logger) *Service {
	return &Service{store: store, relay: relay, clock: clock, logger: logger}
}

// SavePushToken sets the session's token. It takes the token from any other session, so that a phone
// that signed out while offline stops receiving the earlier account's alerts.
func (s *Service) SavePushToken(ctx context.Context, sessionID uuid.UUID, input api.PushTokenInput) error {
	err := s.store.RunTransaction(ctx, func(queries *database.Queries) error {
		if _, err := queries.LockSession(ctx, sessionID); err != nil {
			return err
		}
		params := database.DeletePushTokenOfOtherSessionsParams{Token: input.Token, SessionID: sessionID}
		if err := queries.DeletePushTokenOfOtherSessions(ctx, params); err != nil {
			return err
		}
		return queries.UpsertPushToken(ctx, database.UpsertPushTokenParams{
			SessionID: sessionID, Token: input.Token, Platform: string(input.Platform),
		})
	})
	if database.IsNotFound(err) {
		return account.ErrUnauthorized
	}
	if err != nil {
		return fmt.Errorf("save push token: %w", err)
	}
	return nil
}
