package reading

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"voltine/server/api"
	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/event"
	"voltine/server/internal/home"
)

// Cause is the reason why a home's totals changed.
type Cause string

// The causes.
const (
	// CauseIngest is the arrival of measurements from any source.
	CauseIngest Cause = "ingest"
	// CauseUserSave is a deletion of readings, or a change of the tariffs or the time zone.
	CauseUserSave Cause = "user_save"
)

// Change describes one write to a home's totals.
type Change struct {
	Home  home.Ref
	Cause Cause
	// Dates are the days whose totals changed, in ascending order.
	Dates []calendar.Date
	// IsTariffChange reports a save of a tariff version or the comparison tariff. Dates can then be empty.
	IsTariffChange bool
}

// Listener runs in the transaction of a change, after the totals are written and with the home's row locked.
// An error rolls the change back.
type Listener func(ctx context.Context, queries *database.Queries, change Change) error

// Service saves and reads measurements.
type Service struct {
	store     *database.Store
	clock     clockwork.Clock
	listeners []Listener
}

// NewService returns a service without listeners.
func NewService(store *database.Store, clock clockwork.Clock) *Service {
	return &Service{store: store, clock: clock}
}

// AddListener registers listener, before the server starts.
func (s *Service) AddListener(listener Listener) { s.listeners = append(s.listeners, listener) }

// notifyListeners also tells the home's open apps. It does nothing for an empty change.
func (s *Service) notifyListeners(ctx context.Context, queries *database.Queries, change Change) error {
	if len(change.Dates) == 0 && !change.IsTariffChange {
		return nil
	}
	for _, listener := range s.listeners {
		if err := listener(ctx, queries, change); err != nil {
			return err
		}
	}
	return event.PublishHomeChange(ctx, queries, change.Home.ID, api.EventTypeReadings)
}

// lockHome returns the home's time zone as of the lock, which a concurrent save of the home cannot change.
func lockHome(ctx context.Context, queries *database.Queries, homeID uuid.UUID) (home.Ref, error) {
	timeZone, err := queries.LockHome(ctx, homeID)
	if err != nil {
		return home.Ref{}, fmt.Errorf("lock home %s: %w", homeID, err)
	}
	return home.NewRef(homeID, timeZone)
}
