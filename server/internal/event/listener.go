package event

import (
	"context"
	"fmt"
	"log/slog"
	"sync/atomic"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"voltine/server/internal/database"
)

// Listener receives the messages of all subscribed topics on one connection.
type Listener struct {
	store              *database.Store
	logger             *slog.Logger
	handlers           map[string][]func(payload string)
	disconnectHandlers []func()
	isConnected        atomic.Bool
}

// NewListener returns a listener without subscriptions.
func NewListener(store *database.Store, logger *slog.Logger) *Listener {
	return &Listener{store: store, logger: logger, handlers: map[string][]func(string){}}
}

// IsConnected reports whether a message published now would be received.
func (l *Listener) IsConnected() bool { return l.isConnected.Load() }

// AddDisconnectHandler registers handle, before the listener runs. Messages are lost while it is disconnected.
func (l *Listener) AddDisconnectHandler(handle func()) {
	l.disconnectHandlers = append(l.disconnectHandlers, handle)
}

// Run listens, and reconnects after a failure, until ctx ends.
func (l *Listener) Run(ctx context.Context) {
	l.store.KeepConnection(ctx, l.logger, func(connection *pgx.Conn) error {
		for channel := range l.handlers {
			if _, err := connection.Exec(ctx, "LISTEN "+pgx.Identifier{channel}.Sanitize()); err != nil {
				return fmt.Errorf("listen on channel %s: %w", channel, err)
			}
		}
		l.isConnected.Store(true)
		defer l.reportDisconnection()
		return database.ReceiveNotifications(ctx, connection, l.dispatchNotification)
	})
}

func (l *Listener) dispatchNotification(notification *pgconn.Notification) {
	for _, handle := range l.handlers[notification.Channel] {
		handle(notification.Payload)
	}
}

func (l *Listener) reportDisconnection() {
	l.isConnected.Store(false)
	for _, handle := range l.disconnectHandlers {
		handle()
	}
}
