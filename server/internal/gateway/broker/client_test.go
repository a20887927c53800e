package broker_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/gateway"
	"voltine/server/internal/gateway/broker"
)

func TestHomeCannotSubscribeOutsideItsPrefix(t *testing.T) {
	client := newFixture(t).connectHome("first")

	for _, filter := range []string{"gw/second/#", "gw/+/status", "gw/#", "#", "$SYS/#", "$share/group/gw/#", "$CONTROL/#"} {
		assert.Error(t, client.subscribeToFilter(filter), filter)
	}
}

func TestHomeCannotPublishToAnotherHome(t *testing.T) {
	f := newFixture(t)
	first, second := f.connectHome("first"), f.connectHome("second")

	assert.Error(t, first.publishRetained("gw/second/rpc"))

	second.requireNoEarlierMessage("gw/second/marker")
}

func TestHomeCannotUseTheControlTopic(t *testing.T) {
	assert.Error(t, newFixture(t).connectHome("first").publishRetained("$CONTROL/dynamic-security/v1"))
}

func TestHomeCannotDisconnectAnotherByUsingItsClientID(t *testing.T) {
	f := newFixture(t)
	first := f.connectHome("first")

	f.connectHome("second")

	first.requireNoEarlierMessage("gw/first/marker")
}

func TestPublishKeepsNothingForAbsentGateway(t *testing.T) {
	f := newFixture(t)
	second := f.connectHome("second")

	require.NoError(t, f.Publish(t.Context(), gateway.Message{Username: "first", Topic: "rpc", Payload: []byte("on")}))
	// The broker handles one client's messages in order.
	require.NoError(t, f.Publish(t.Context(), gateway.Message{Username: "second", Topic: "rpc", Payload: []byte("on")}))
	receiveValue(t, second.received)

	f.connectHome("first").requireNoEarlierMessage("gw/first/marker")
}

func TestSubscribeMarksRetainedMessages(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.connectHome("first").publishRetained("gw/first/status"))

	actual := receiveValue(t, f.subscribeToHomes())

	assert.Equal(t, gateway.Message{Username: "first", Topic: "status", Payload: []byte("value"), IsRetained: true}, actual)
}

func TestSubscribeOmitsTheServersOwnMessages(t *testing.T) {
	f := newFixture(t)
	client := f.connectHome("first")
	client.requireNoEarlierMessage("gw/first/status")
	messages := f.subscribeToHomes()
	receiveValue(t, messages)

	require.NoError(t, f.Publish(t.Context(), gateway.Message{Username: "first", Topic: "rpc"}))
	receiveValue(t, client.received)
	require.NoError(t, client.publishRetained("gw/first/reply"))

	assert.Equal(t, gateway.Message{Username: "first", Topic: "reply", Payload: []byte("value")}, receiveValue(t, messages))
}

func TestRevokeCredentialDisconnectsAndRefusesTheUser(t *testing.T) {
	f := newFixture(t)
	client := f.connectHome("first")

	require.NoError(t, f.RevokeCredential(t.Context(), "first"))

	receiveValue(t, client.Done())
	_, err := f.dialBroker("first")
	assert.Error(t, err)
}

func TestRevokeCredentialClearsOnlyItsOwnRetainedMessages(t *testing.T) {
	f := newFixture(t)
	first := f.connectHome("first")
	for _, topic := range []string{"gw/first", "gw/first/status", "gw/first/devices/tank/state"} {
		require.NoError(t, first.publishRetained(topic))
	}
	require.NoError(t, f.connectHome("second").publishRetained("gw/second/status"))

	require.NoError(t, f.RevokeCredential(t.Context(), "first"))

	require.NoError(t, f.CreateCredential(t.Context(), "first", password))
	f.connectHome("first").requireNoEarlierMessage("gw/first/marker")
	assert.Equal(t, "gw/second/status", receiveValue(t, f.connectHome("second").received))
}

func TestRevokeCredentialAcceptsUnknownUser(t *testing.T) {
	assert.NoError(t, newFixture(t).RevokeCredential(t.Context(), "unknown"))
}

func TestParseSettingsRefusesURLWithoutSchemeOrPort(t *testing.T) {
	for _, rawURL := range []string{"localhost:1883", "mqtt://localhost", "http://localhost:1883"} {
		_, err := broker.ParseSettings(rawURL, "user", password)
		assert.ErrorContains(t, err, "MQTT_URL", rawURL)
	}
}
