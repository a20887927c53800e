package gateway

import (
	"context"
	"strconv"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

// newRecordingDispatcher has one worker, so topicsByUsername needs no lock.
func newRecordingDispatcher() (dispatcher *Dispatcher, topicsByUsername map[string][]string) {
	topicsByUsername = map[string][]string{}
	return NewDispatcher(1, func(_ context.Context, username string, messages []Message) {
		for _, message := range messages {
			topicsByUsername[username] = append(topicsByUsername[username], message.Topic)
		}
	}), topicsByUsername
}

func enqueueMessages(t *testing.T, dispatcher *Dispatcher, username string, messageCount int) {
	for index := range messageCount {
		dispatcher.EnqueueMessage(t.Context(), Message{Username: username, Topic: strconv.Itoa(index)})
	}
}

func TestDispatcherKeepsTheOrderOfOneConnection(t *testing.T) {
	dispatcher, actual := newRecordingDispatcher()

	enqueueMessages(t, dispatcher, "user", 4)
	dispatcher.Wait()

	assert.Equal(t, []string{"0", "1", "2", "3"}, actual["user"])
}

func TestDispatcherDropsOnlyTheFloodingConnectionsMessages(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		dispatcher, actual := newRecordingDispatcher()

		enqueueMessages(t, dispatcher, "flooding", 10_000)
		enqueueMessages(t, dispatcher, "other", 3)
		dispatcher.Wait()

		assert.Len(t, actual["flooding"], 2_000)
		assert.Len(t, actual["other"], 3)
	})
}

func TestDispatcherAdmitsOneHundredMessagesPerSecondAfterFlood(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		dispatcher, actual := newRecordingDispatcher()
		enqueueMessages(t, dispatcher, "flooding", 3_000)

		time.Sleep(time.Second)
		dispatcher.RemoveIdleQueues()
		enqueueMessages(t, dispatcher, "flooding", 3_000)
		dispatcher.Wait()

		assert.Len(t, actual["flooding"], 2_100)
	})
}

func TestDispatcherDropsOversizedMessage(t *testing.T) {
	dispatcher, _ := newRecordingDispatcher()

	assert.False(t, dispatcher.EnqueueMessage(t.Context(), Message{Payload: make([]byte, 2<<20+1)}))
}

func TestDispatcherBoundsTheQueueWhileItsHandlerIsBlocked(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		dispatcher := NewDispatcher(1, func(ctx context.Context, _ string, _ []Message) { <-ctx.Done() })
		enqueueMessages(t, dispatcher, "user", 1)
		time.Sleep(time.Minute)
		enqueueMessages(t, dispatcher, "user", 2_000)
		time.Sleep(time.Minute)

		assert.False(t, dispatcher.EnqueueMessage(t.Context(), Message{Username: "user"}))
	})
}
