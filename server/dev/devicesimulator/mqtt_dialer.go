package devicesimulator

import (
	"cmp"
	"context"
	"fmt"
	"net/url"
	"sync"
	"time"

	"github.com/eclipse/paho.golang/autopaho"
	"github.com/eclipse/paho.golang/paho"

	"voltine/server/internal/gateway"
)

const (
	dialTimeout    = 20 * time.Second
	reconnectDelay = 200 * time.Millisecond
)

// MQTTDialer connects simulated gateways to a real broker.
type MQTTDialer struct {
	URL *url.URL
	// Account, if set, signs in instead of each gateway's own credential.
	Account Credential
}

// Dial implements Dialer. The link reconnects until it is closed.
func (d MQTTDialer) Dial(ctx context.Context, credential Credential, peer Peer) error {
	linkCtx := context.Background() // The link outlives the request that creates it.
	connected := make(chan struct{})
	signalConnected := sync.OnceFunc(func() { close(connected) })
	subscriptions := []paho.SubscribeOptions{{Topic: gateway.FormatTopicPrefix(credential.Username) + "/#", NoLocal: true}}
	account := cmp.Or(d.Account, credential)
	configuration := autopaho.ClientConfig{
		ServerUrls:       []*url.URL{d.URL},
		ConnectUsername:  account.Username,
		ConnectPassword:  []byte(account.Password),
		KeepAlive:        60,
		ReconnectBackoff: autopaho.NewConstantBackoff(reconnectDelay),
		OnConnectionUp: func(connection *autopaho.ConnectionManager, _ *paho.Connack) {
			go func() {
				if _, err := connection.Subscribe(linkCtx, &paho.Subscribe{Subscriptions: subscriptions}); err == nil {
					peer.HandleConnection(mqttLink{connection})
					signalConnected()
				}
			}()
		},
	}
	configuration.ClientID = "simulator-" + credential.Username
	configuration.OnPublishReceived = append(configuration.OnPublishReceived, func(received paho.PublishReceived) (bool, error) {
		username, topic, _ := gateway.SplitFullTopic(received.Packet.Topic)
		peer.HandleMessage(gateway.Message{Username: username, Topic: topic, Payload: received.Packet.Payload})
		return true, nil
	})
	connection, err := autopaho.NewConnection(linkCtx, configuration)
	if err != nil {
		return fmt.Errorf("start MQTT connection: %w", err)
	}

	ctx, cancel := context.WithTimeout(ctx, dialTimeout)
	defer cancel()
	select {
	case <-connected:
		return nil
	case <-ctx.Done():
		mqttLink{connection}.Close()
		return fmt.Errorf("connect to %s: %w", d.URL, ctx.Err())
	}
}

type mqttLink struct {
	connection *autopaho.ConnectionManager
}

// Publish loses the message while the broker is down, as a device does.
func (l mqttLink) Publish(message gateway.Message) {
	packet := &paho.Publish{Topic: message.FormatFullTopic(), Payload: message.Payload, Retain: message.IsRetained}
	_, _ = l.connection.Publish(context.Background(), packet)
}

func (l mqttLink) Close() {
	_ = l.connection.Disconnect(context.Background()) // It fails only when its context is done.
}
