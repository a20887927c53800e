package broker

import (
	"context"
	"fmt"
	"net/url"
	"sync"
	"time"

	"github.com/eclipse/paho.golang/autopaho"
	"github.com/eclipse/paho.golang/paho"
)

const (
	// Mosquitto drops a client after 1.5 keep-alive periods. So a broker that resumes after hanging
	// for a command's 10 s timeout closes the socket instead of reading the command from it.
	keepAliveSeconds = 5
	requestTimeout   = 5 * time.Second
	minRetryDelay    = 100 * time.Millisecond
	maxRetryDelay    = 2 * time.Second
)

// sessionFunc sets up one network connection. Its ctx is done when that connection is lost.
type sessionFunc func(ctx context.Context, connection *autopaho.ConnectionManager) error

// keepConnection connects, and reconnects, until ctx is done. The client id is empty, so the broker
// assigns one and replicas can share the account.
func (c *Client) keepConnection(ctx context.Context, handle func(*paho.Publish), runSession sessionFunc) error {
	var session sync.WaitGroup
	cancelSession := func() {}
	connection, err := autopaho.NewConnection(ctx, autopaho.ClientConfig{
		ServerUrls:       []*url.URL{c.settings.URL},
		ConnectUsername:  c.settings.Username,
		ConnectPassword:  []byte(c.settings.Password),
		KeepAlive:        keepAliveSeconds,
		ConnectTimeout:   requestTimeout,
		ReconnectBackoff: autopaho.NewExponentialBackoff(minRetryDelay, maxRetryDelay, 2*minRetryDelay, 2),
		ConnectPacketBuilder: func(packet *paho.Connect, _ *url.URL) (*paho.Connect, error) {
			packet.CleanStart = true
			return packet, nil
		},
		OnConnectionUp: func(connection *autopaho.ConnectionManager, _ *paho.Connack) {
			sessionCtx, cancel := context.WithCancel(ctx)
			cancelSession = cancel
			session.Go(func() { c.retrySession(sessionCtx, connection, runSession) })
		},
		OnConnectionDown: func() bool {
			cancelSession()
			session.Wait()
			return true
		},
		OnConnectError: func(err error) { c.logger.WarnContext(ctx, "connect to MQTT broker", "error", err) },
		ClientConfig: paho.ClientConfig{
			OnPublishReceived: []func(paho.PublishReceived) (bool, error){func(received paho.PublishReceived) (bool, error) {
				handle(received.Packet)
				return true, nil
			}},
		},
	})
	if err != nil {
		return fmt.Errorf("start MQTT connection: %w", err)
	}
	<-connection.Done()
	session.Wait()
	return nil
}

func (c *Client) retrySession(ctx context.Context, connection *autopaho.ConnectionManager, runSession sessionFunc) {
	for {
		err := runSession(ctx, connection)
		if err == nil {
			return
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(maxRetryDelay):
			c.logger.WarnContext(ctx, "set up MQTT session", "error", err)
		}
	}
}
