package devicesimulator

import (
	"context"
	"maps"
	"slices"
	"sync"

	"voltine/server/internal/gateway"
)

// MemoryBroker replaces Mosquitto and the server's client for it. It accepts any password.
type MemoryBroker struct {
	mutex           sync.Mutex
	peersByUsername map[string]Peer
	// retainedMessages is keyed by username, then by topic.
	retainedMessages map[string]map[string]gateway.Message
	subscribers      map[*func(gateway.Message)]bool
}

// NewMemoryBroker returns a broker without connections.
func NewMemoryBroker() *MemoryBroker {
	return &MemoryBroker{
		peersByUsername:  map[string]Peer{},
		retainedMessages: map[string]map[string]gateway.Message{},
		subscribers:      map[*func(gateway.Message)]bool{},
	}
}

// Run implements device.Broker.
func (b *MemoryBroker) Run(ctx context.Context) error {
	<-ctx.Done()
	return nil
}

// Subscribe implements device.Broker.
func (b *MemoryBroker) Subscribe(ctx context.Context, handle func(gateway.Message)) error {
	b.mutex.Lock()
	b.subscribers[&handle] = true
	for _, messagesByTopic := range b.retainedMessages {
		for _, topic := range slices.Sorted(maps.Keys(messagesByTopic)) {
			handle(messagesByTopic[topic])
		}
	}
	b.mutex.Unlock()

	<-ctx.Done()
	b.mutex.Lock()
	defer b.mutex.Unlock()
	delete(b.subscribers, &handle)
	return nil
}

// Publish implements device.Broker.
func (b *MemoryBroker) Publish(_ context.Context, message gateway.Message) error {
	b.mutex.Lock()
	peer := b.peersByUsername[message.Username]
	b.mutex.Unlock()
	if peer != nil {
		peer.HandleMessage(message)
	}
	return nil
}

// CreateCredential implements device.Broker.
func (b *MemoryBroker) CreateCredential(context.Context, string, string) error { return nil }

// RevokeCredential implements device.Broker.
func (b *MemoryBroker) RevokeCredential(_ context.Context, username string) error {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	delete(b.peersByUsername, username)
	delete(b.retainedMessages, username)
	return nil
}

// Dial implements Dialer.
func (b *MemoryBroker) Dial(_ context.Context, credential Credential, peer Peer) error {
	b.mutex.Lock()
	b.peersByUsername[credential.Username] = peer
	b.mutex.Unlock()
	peer.HandleConnection(memoryLink{broker: b, username: credential.Username})
	return nil
}

type memoryLink struct {
	broker   *MemoryBroker
	username string
}

func (l memoryLink) Publish(message gateway.Message) {
	l.broker.mutex.Lock()
	defer l.broker.mutex.Unlock()
	if l.broker.peersByUsername[l.username] == nil {
		return
	}
	if message.IsRetained && len(message.Payload) > 0 {
		if l.broker.retainedMessages[l.username] == nil {
			l.broker.retainedMessages[l.username] = map[string]gateway.Message{}
		}
		l.broker.retainedMessages[l.username][message.Topic] = message
	}
	message.IsRetained = false
	for handle := range l.broker.subscribers {
		(*handle)(message)
	}
}

func (l memoryLink) Close() {
	l.broker.mutex.Lock()
	defer l.broker.mutex.Unlock()
	delete(l.broker.peersByUsername, l.username)
}
