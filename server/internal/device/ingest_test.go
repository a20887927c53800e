package device_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"voltine/server/dev/devicesimulator"
	"voltine/server/internal/apitest"
	"voltine/server/internal/gateway"
)

func TestDeviceIsOfflineWhileItsGatewayIs(t *testing.T) {
	f := newFixture(t, gateway.ProtocolZigbee2MQTT, radiator)

	f.gateway.SetOnline(false)

	f.waitForOnline(false)
}

func TestDeviceFollowsTheStatusOfItsHomesBridge(t *testing.T) {
	f := newFixture(t, gateway.ProtocolZigbee2MQTT, radiator)

	f.gateway.PublishPayload("bridge-status", "0")
	f.waitForOnline(false)

	f.gateway.PublishPayload("bridge-status", "1")
	f.waitForOnline(true)
}

func TestDeviceThatLeavesTheInventoryStaysAddedAndGoesOffline(t *testing.T) {
	f := newFixture(t, gateway.ProtocolZigbee2MQTT, radiator)

	f.gateway.PublishPayload("bridge/devices", "[]")

	f.waitForOnline(false)
	assert.Empty(t, f.listAnnounced())
}

func TestMalformedMessagesChangeNothing(t *testing.T) {
	f := newFixture(t, gateway.ProtocolGeneric, heater)

	for _, payload := range []string{"", "null", "{", `{"on":"yes"}`, "\xff\x00", strings.Repeat("[", 100_000)} {
		f.gateway.PublishPayload("devices", payload)
		f.gateway.PublishPayload("status", payload)
		f.gateway.PublishPayload("devices/switch:0/state", payload)
	}
	f.gateway.PublishPayload("devices/switch:0/state", `{"powerW":7}`)

	expected := f.device
	expected.State.PowerW = new(7)
	assert.Equal(t, expected, f.waitForPower(7))
}

func TestFriendlyNameThatPostgreSQLCannotStoreIsAnnounced(t *testing.T) {
	f := newFixture(t, gateway.ProtocolShelly, heater)

	f.user.ConnectGateway(f.dialer, gateway.ProtocolZigbee2MQTT, devicesimulator.NewRelay("0x09", "Plug\x00"))

	assert.Equal(t, "Plug", f.listAnnounced()[1].Name)
}

func TestConnectionAnnouncesAtMost200Devices(t *testing.T) {
	f := newFixture(t, gateway.ProtocolGeneric, heater)
	inventory := []string{`{"id":"switch:0"}`}
	for index := range 300 {
		inventory = append(inventory, fmt.Sprintf(`{"id":"plug-%d"}`, index))
	}

	f.gateway.PublishPayload("devices", "["+strings.Join(inventory, ",")+"]")

	apitest.WaitUntil(t, func() bool { return len(f.listAnnounced()) > 1 })
	assert.Len(t, f.listAnnounced(), 200)
}
