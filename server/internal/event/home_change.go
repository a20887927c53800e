package event

import (
	"context"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/database"
)

// HomeChange is an event for the open apps of one home.
type HomeChange struct {
	HomeID uuid.UUID
	Event  api.Event
}

// HomeChanged is forwarded to the home's WebSockets.
const HomeChanged Topic[HomeChange] = "home_changed"

// PublishHomeChange tells the home's open apps to fetch the data named by eventType again.
func PublishHomeChange(ctx context.Context, queries *database.Queries, homeID uuid.UUID, eventType api.EventType) error {
	return HomeChanged.Publish(ctx, queries, HomeChange{HomeID: homeID, Event: api.Event{Type: eventType}})
}
