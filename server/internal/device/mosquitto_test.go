package device_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/dev/devicesimulator"
	"voltine/server/internal/account"
	"voltine/server/internal/apitest"
	"voltine/server/internal/device"
	"voltine/server/internal/gateway"
	"voltine/server/internal/gateway/brokertest"
)

func newMosquittoFixture(
	t testing.TB, protocol gateway.Protocol, simulated devicesimulator.Device,
) (fixture, *brokertest.Mosquitto) {
	mosquitto := brokertest.Start(t)
	server := apitest.NewServer(t, apitest.UseMosquitto(mosquitto))
	return addHome(server, devicesimulator.MQTTDialer{URL: mosquitto.PublicURL}, protocol, simulated), mosquitto
}

// waitForReconnection changes the device, and returns once the server has caught up with it.
func (f fixture) waitForReconnection() {
	f.gateway.UpdateDevice(f.device.GatewayID, func(simulated *devicesimulator.Device) { simulated.State.PowerW = new(1) })
	f.waitForPower(1)
}

func TestCommandRoundTripThroughMosquitto(t *testing.T) {
	for protocol, simulated := range map[gateway.Protocol]devicesimulator.Device{
		gateway.ProtocolShelly:      heater,
		gateway.ProtocolZigbee2MQTT: devicesimulator.NewRelay("0x04", "Kitchen plug"),
		gateway.ProtocolEvcc:        charger,
		gateway.ProtocolGeneric:     heater,
	} {
		t.Run(string(protocol), func(t *testing.T) {
			f, _ := newMosquittoFixture(t, protocol, simulated)

			assert.Equal(t, new(true), f.confirmCommand(turnOn).On)
			assert.Len(t, f.listCommands(), 1)
		})
	}
}

func TestCommandReachesOnlyItsOwnHomeWhenGatewayIDsAreEqual(t *testing.T) {
	first, _ := newMosquittoFixture(t, gateway.ProtocolShelly, heater)
	second := addHome(first.server, first.dialer, gateway.ProtocolShelly, heater)

	first.confirmCommand(turnOn)
	second.confirmCommand(turnOff)

	assert.Equal(t, []gateway.Command{{Action: gateway.ActionOff}}, second.listCommands())
	assert.Equal(t, new(true), first.getDevice().State.On)
}

func TestFloodFromOneHomeDoesNotBlockAnotherHomesCommand(t *testing.T) {
	flooding, _ := newMosquittoFixture(t, gateway.ProtocolGeneric, heater)
	other := addHome(flooding.server, flooding.dialer, gateway.ProtocolGeneric, heater)

	for index := range 5_000 {
		flooding.gateway.PublishPayload("devices/switch:0/state", fmt.Sprintf(`{"on":true,"powerW":%[1]d,"indexWh":%[1]d}`, index))
	}

	assert.Equal(t, new(true), other.confirmCommand(turnOn).On)
}

func TestCommandsResumeAfterBrokerRestart(t *testing.T) {
	f, mosquitto := newMosquittoFixture(t, gateway.ProtocolGeneric, heater)

	mosquitto.Restart()
	f.waitForReconnection()

	assert.Equal(t, new(true), f.confirmCommand(turnOn).On)
}

func TestCommandThatTimedOutOnHungBrokerNeverArrives(t *testing.T) {
	f, mosquitto := newMosquittoFixture(t, gateway.ProtocolGeneric, heater)
	mosquitto.Pause()
	f.sendCommand(turnOn).RequireStatus(http.StatusGatewayTimeout)

	mosquitto.Resume()
	f.waitForReconnection()
	f.confirmCommand(turnOff)

	assert.Equal(t, []gateway.Command{{Action: gateway.ActionOff}}, f.listCommands())
}

func TestRevocationIsFinishedByItsJobOnceTheBrokerReturns(t *testing.T) {
	f, mosquitto := newMosquittoFixture(t, gateway.ProtocolGeneric, heater)
	mosquitto.Stop()
	f.user.Delete("/gateway-connections/" + f.device.ConnectionID.String()).RequireStatus(http.StatusNoContent)
	mosquitto.Restart()
	require.True(t, mosquitto.HasUser(f.gateway.Connection.Username))

	f.server.RunJob(device.RevocationJobName)

	assert.False(t, mosquitto.HasUser(f.gateway.Connection.Username))
}

func TestAccountPurgeRevokesItsCredentials(t *testing.T) {
	f, mosquitto := newMosquittoFixture(t, gateway.ProtocolGeneric, heater)
	f.user.Delete("/account").RequireStatus(http.StatusNoContent)

	f.server.Clock.Advance(time.Hour)
	f.server.RunJob(account.PurgeJobName)

	assert.False(t, mosquitto.HasUser(f.gateway.Connection.Username))
}

func TestCreateConnectionLeavesNothingWhileTheBrokerIsDown(t *testing.T) {
	f, mosquitto := newMosquittoFixture(t, gateway.ProtocolGeneric, heater)
	mosquitto.Stop()

	actual := f.user.Post("/gateway-connections", `{"name":"Hub","protocol":"shelly"}`).RequireError(http.StatusServiceUnavailable)

	assert.Equal(t, "broker_unavailable", actual.Code)
	assert.Len(t, listConnections(f.user), 1)
}

func TestCommandIsConfirmedOnReplicaThatDoesNotSubscribe(t *testing.T) {
	f, mosquitto := newMosquittoFixture(t, gateway.ProtocolShelly, heater)
	f.user = f.user.UseReplica(f.server.StartReplica(apitest.UseMosquitto(mosquitto)).URL)
	f.user.CreateConnection(gateway.ProtocolShelly) // It waits for the replica's connection to the broker.

	assert.Equal(t, new(true), f.confirmCommand(turnOn).On)
	assert.Len(t, f.listCommands(), 1)
}

func TestSurvivingReplicaTakesOverTheSubscription(t *testing.T) {
	f, mosquitto := newMosquittoFixture(t, gateway.ProtocolShelly, heater)
	f.user = f.user.UseReplica(f.server.StartReplica(apitest.UseMosquitto(mosquitto)).URL)

	f.server.Stop()
	f.waitForReconnection()

	assert.Equal(t, new(true), f.confirmCommand(turnOn).On)
}
