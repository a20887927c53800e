package broker_test

import (
	"context"
	"log/slog"
	"net"
	"sync"
	"testing"
	"time"

	"github.com/eclipse/paho.golang/packets"
	"github.com/eclipse/paho.golang/paho"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/gateway"
	"voltine/server/internal/gateway/broker"
	"voltine/server/internal/gateway/brokertest"
)

const (
	password    = "gateway-password"
	waitTimeout = 30 * time.Second
)

type fixture struct {
	*broker.Client
	t         *testing.T
	mosquitto *brokertest.Mosquitto
}

// homeClient is a gateway's MQTT connection.
type homeClient struct {
	*paho.Client
	t        *testing.T
	received chan string
}

// newFixture returns a running client of a broker with the users "first" and "second".
func newFixture(t *testing.T) fixture {
	mosquitto := brokertest.Start(t)
	f := fixture{Client: broker.NewClient(mosquitto.Settings, slog.New(slog.DiscardHandler)), t: t, mosquitto: mosquitto}
	f.runInBackground(f.Run)
	require.NoError(t, f.CreateCredential(t.Context(), "first", password))
	require.NoError(t, f.CreateCredential(t.Context(), "second", password))
	return f
}

func (f fixture) runInBackground(run func(context.Context) error) {
	var group sync.WaitGroup
	group.Go(func() { assert.NoError(f.t, run(f.t.Context())) })
	f.t.Cleanup(group.Wait)
}

func (f fixture) subscribeToHomes() <-chan gateway.Message {
	messages := make(chan gateway.Message, 100)
	f.runInBackground(func(ctx context.Context) error {
		return f.Subscribe(ctx, func(message gateway.Message) { messages <- message })
	})
	return messages
}

func (f fixture) dialBroker(username string) (homeClient, error) {
	connection, err := net.Dial("tcp", f.mosquitto.PublicURL.Host)
	require.NoError(f.t, err)
	f.t.Cleanup(func() { connection.Close() })
	client := homeClient{t: f.t, received: make(chan string, 100)}
	client.Client = paho.NewClient(paho.ClientConfig{Conn: packets.NewThreadSafeConn(connection)})
	client.AddOnPublishReceived(func(received paho.PublishReceived) (bool, error) {
		client.received <- received.Packet.Topic
		return true, nil
	})
	_, err = client.Connect(f.t.Context(), &paho.Connect{
		ClientID: "same-for-all", CleanStart: true,
		Username: username, UsernameFlag: true, Password: []byte(password), PasswordFlag: true,
	})
	return client, err
}

func (f fixture) connectHome(username string) homeClient {
	client, err := f.dialBroker(username)
	require.NoError(f.t, err)
	require.NoError(f.t, client.subscribeToFilter("gw/"+username+"/#"))
	return client
}

func (c homeClient) subscribeToFilter(filter string) error {
	_, err := c.Subscribe(c.t.Context(), &paho.Subscribe{Subscriptions: []paho.SubscribeOptions{{Topic: filter}}})
	return err
}

func (c homeClient) publishRetained(topic string) error {
	_, err := c.Publish(c.t.Context(), &paho.Publish{Topic: topic, Payload: []byte("value"), QoS: 1, Retain: true})
	return err
}

// requireNoEarlierMessage publishes a marker and requires that it is the next message received.
func (c homeClient) requireNoEarlierMessage(markerTopic string) {
	require.NoError(c.t, c.publishRetained(markerTopic))
	require.Equal(c.t, markerTopic, receiveValue(c.t, c.received))
}

func receiveValue[T any](t *testing.T, values <-chan T) (value T) {
	t.Helper()
	select {
	case value = <-values:
	case <-time.After(waitTimeout):
		t.Fatalf("no message within %s", waitTimeout)
	}
	return value
}
