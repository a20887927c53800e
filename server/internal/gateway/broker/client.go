// Package broker is the server's client for Mosquitto with the dynamic security plugin.
package broker

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"slices"
	"sync/atomic"
	"time"

	"github.com/eclipse/paho.golang/autopaho"
	"github.com/eclipse/paho.golang/paho"
	"golang.org/x/sync/semaphore"

	"voltine/server/internal/gateway"
)

const (
	allConnectionsFilter = gateway.TopicRoot + "/#"
	// originProperty marks the server's own messages, which the broker also sends to its subscription.
	originProperty = "voltine-origin"
	// messageExpirySeconds bounds the time that a command may spend in the broker.
	messageExpirySeconds = 5
	connectionPollPeriod = 20 * time.Millisecond
)

// ErrDisconnected reports that the client has no connection to the broker.
var ErrDisconnected = errors.New("not connected to the MQTT broker")

// Settings locates the broker's internal listener and names its administrator account.
type Settings struct {
	URL      *url.URL
	Username string
	Password string
}

// ParseSettings validates the value of MQTT_URL. Its error omits the value, which can hold a password.
func ParseSettings(rawURL, username, password string) (Settings, error) {
	parsed, err := url.Parse(rawURL)
	if err != nil || parsed.Port() == "" || !slices.Contains([]string{"mqtt", "mqtts", "tcp", "tls"}, parsed.Scheme) {
		return Settings{}, errors.New("MQTT_URL must have the form mqtt://host:port or mqtts://host:port")
	}
	return Settings{URL: parsed, Username: username, Password: password}, nil
}

// Client publishes to devices, subscribes to them and manages their credentials.
type Client struct {
	settings Settings
	logger   *slog.Logger
	// connection is nil until the account has its permissions, and while the broker is unreachable.
	connection atomic.Pointer[autopaho.ConnectionManager]
	// controlLock serialises administration, because each change blocks the broker while it saves.
	controlLock *semaphore.Weighted
	// controlHandler receives the messages that the holder of controlLock waits for.
	controlHandler atomic.Pointer[func(*paho.Publish)]
}

// NewClient returns a client that connects once Run is called.
func NewClient(settings Settings, logger *slog.Logger) *Client {
	return &Client{settings: settings, logger: logger, controlLock: semaphore.NewWeighted(1)}
}

// Run keeps the connection for publishing and administration until ctx is done.
func (c *Client) Run(ctx context.Context) error {
	return c.keepConnection(ctx, c.handleControlMessage, func(ctx context.Context, connection *autopaho.ConnectionManager) error {
		if err := c.grantServerRole(ctx, connection); err != nil {
			return err
		}
		c.connection.Store(connection)
		<-ctx.Done()
		c.connection.Store(nil)
		return nil
	})
}

// Subscribe passes the messages of every connection to handle, which must not block, until ctx is
// done. It has its own network connection, so a backlog delays neither commands nor administration.
func (c *Client) Subscribe(ctx context.Context, handle func(gateway.Message)) error {
	handlePacket := func(packet *paho.Publish) {
		username, topic, isConnectionTopic := gateway.SplitFullTopic(packet.Topic)
		if isConnectionTopic && packet.Properties.User.Get(originProperty) == "" {
			handle(gateway.Message{Username: username, Topic: topic, Payload: packet.Payload, IsRetained: packet.Retain})
		}
	}
	return c.keepConnection(ctx, handlePacket, func(ctx context.Context, connection *autopaho.ConnectionManager) error {
		// Retained messages cause requests, which need the publishing connection.
		if _, err := c.awaitConnection(ctx); err != nil {
			return err
		}
		return subscribeToFilter(ctx, connection, allConnectionsFilter)
	})
}

// Publish sends message at most once: it is neither queued, repeated nor retained.
func (c *Client) Publish(ctx context.Context, message gateway.Message) error {
	connection := c.connection.Load()
	if connection == nil {
		return ErrDisconnected
	}
	return publishPacket(ctx, connection, &paho.Publish{Topic: message.FormatFullTopic(), Payload: message.Payload})
}

func (c *Client) awaitConnection(ctx context.Context) (*autopaho.ConnectionManager, error) {
	for {
		if connection := c.connection.Load(); connection != nil {
			return connection, nil
		}
		select {
		case <-ctx.Done():
			return nil, ErrDisconnected
		case <-time.After(connectionPollPeriod):
		}
	}
}

func publishPacket(ctx context.Context, connection *autopaho.ConnectionManager, packet *paho.Publish) error {
	packet.Properties = &paho.PublishProperties{
		MessageExpiry: new(uint32(messageExpirySeconds)),
		User:          paho.UserProperties{{Key: originProperty, Value: "server"}},
	}
	if _, err := connection.Publish(ctx, packet); err != nil {
		return fmt.Errorf("publish MQTT message: %w", err)
	}
	return nil
}

func subscribeToFilter(ctx context.Context, connection *autopaho.ConnectionManager, filter string) error {
	if _, err := connection.Subscribe(ctx, &paho.Subscribe{Subscriptions: []paho.SubscribeOptions{{Topic: filter}}}); err != nil {
		return fmt.Errorf("subscribe to %s: %w", filter, err)
	}
	return nil
}
