package event_test

import (
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/apitest"
	"voltine/server/internal/database"
	"voltine/server/internal/event"
)

const exampleTopic event.Topic[string] = "example"

func TestOnlyCommittedMessagesAreDelivered(t *testing.T) {
	store := apitest.NewServer(t).Store
	listener := event.NewListener(store, slog.New(slog.DiscardHandler))
	messages := make(chan string, 2)
	exampleTopic.Subscribe(listener, func(message string) { messages <- message })
	go listener.Run(t.Context())
	apitest.WaitUntil(t, listener.IsConnected)

	require.Error(t, store.RunTransaction(t.Context(), func(queries *database.Queries) error {
		require.NoError(t, exampleTopic.Publish(t.Context(), queries, "rolled back"))
		return assert.AnError
	}))
	require.NoError(t, exampleTopic.Publish(t.Context(), store.Queries, "committed"))

	assert.Equal(t, "committed", <-messages)
}
