// Package budget stores a home's monthly budget and daily threshold, and raises their alerts.
package budget

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"voltine/server/internal/database"
	"voltine/server/internal/reading"
)

// PushListener runs in the transaction that raises an alert that is to be pushed.
type PushListener func(ctx context.Context, queries *database.Queries, homeID, alertID uuid.UUID) error

// Service saves settings and evaluates alerts.
type Service struct {
	store         *database.Store
	readings      *reading.Service
	clock         clockwork.Clock
	pushListeners []PushListener
}

// NewService returns a service without listeners.
func NewService(store *database.Store, readings *reading.Service, clock clockwork.Clock) *Service {
	return &Service{store: store, readings: readings, clock: clock}
}

// AddPushListener registers listener, before the server starts.
func (s *Service) AddPushListener(listener PushListener) {
	s.pushListeners = append(s.pushListeners, listener)
}
