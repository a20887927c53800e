package device_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/dev/devicesimulator"
	"voltine/server/internal/device"
	"voltine/server/internal/gateway"
)

func TestSetpointCommandReachesTheGatewayAndUpdatesTheState(t *testing.T) {
	f := newFixture(t, gateway.ProtocolZigbee2MQTT, thermostat)

	actual := f.confirmCommand(api.CommandInput{Action: api.CommandActionSetpoint, SetpointC: new(20.5)})

	assert.Equal(t, new(20.5), actual.SetpointC)
	assert.Equal(t, []gateway.Command{{Action: gateway.ActionSetpoint, SetpointC: 20.5}}, f.listCommands())
}

func TestUnacknowledgedCommandTimesOutAndKeepsTheState(t *testing.T) {
	f := newFixture(t, gateway.ProtocolShelly, heater, shortTimeout)
	f.gateway.SetSilent(heater.ID, true)

	actual := f.sendCommand(turnOn).RequireError(http.StatusGatewayTimeout)

	assert.Equal(t, "command_not_confirmed", actual.Code)
	assert.Equal(t, new(false), f.getDevice().State.On)
}

func TestCommandToOfflineDeviceIsRefusedAndNotSentLater(t *testing.T) {
	f := newFixture(t, gateway.ProtocolZigbee2MQTT, radiator)
	f.gateway.UpdateDevice(radiator.ID, func(simulated *devicesimulator.Device) { simulated.IsOffline = true })
	f.waitForOnline(false)

	actual := f.sendCommand(turnOn).RequireError(http.StatusConflict)

	f.gateway.UpdateDevice(radiator.ID, func(simulated *devicesimulator.Device) { simulated.IsOffline = false })
	f.waitForOnline(true)
	assert.Equal(t, "device_offline", actual.Code)
	assert.Empty(t, f.listCommands())
}

func TestOtherReportsDoNotAcknowledgeCommand(t *testing.T) {
	for name, payload := range map[string]string{
		"another value":      `{"on":false}`,
		"another field":      `{"powerW":5}`,
		"another command id": `{"on":true,"commandId":-1}`,
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, gateway.ProtocolGeneric, heater, shortTimeout)
			f.gateway.SetSilent(heater.ID, true)
			response := f.startCommand(turnOn)

			f.gateway.PublishPayload("devices/switch:0/state", payload)

			(<-response).RequireStatus(http.StatusGatewayTimeout)
		})
	}
}

func TestEvccConfirmsUnchangedModeByClearingTheCommandTopic(t *testing.T) {
	f := newFixture(t, gateway.ProtocolEvcc, charger)
	f.gateway.SetSilent(charger.ID, true)
	response := f.startCommand(turnOff)

	f.gateway.PublishPayload("loadpoints/1/mode/set", "")

	(<-response).RequireStatus(http.StatusOK)
}

func TestCommandOutsideTheDevicesCapabilitiesIsRefused(t *testing.T) {
	valve := thermostat
	valve.Capabilities.Setpoint = &gateway.SetpointRange{MinC: 7, MaxC: 28, StepC: 1}
	f := newFixture(t, gateway.ProtocolZigbee2MQTT, valve)

	for body, expected := range map[string]map[string]string{
		`{"action":"on"}`:                        {"action": "unsupported"},
		`{"action":"mode","mode":"eco"}`:         {"action": "unsupported"},
		`{"action":"setpoint"}`:                  {"setpointC": "required"},
		`{"action":"setpoint","setpointC":29}`:   {"setpointC": "out_of_range"},
		`{"action":"setpoint","setpointC":20.5}`: {"setpointC": "out_of_range"},
	} {
		assert.Equal(t, expected, f.user.Post(f.path+"/command", body).RequireFieldErrors(), body)
	}
	assert.Empty(t, f.listCommands())
}

func TestSolarDeviceIsReadOnly(t *testing.T) {
	f := newFixture(t, gateway.ProtocolEvcc, panels)

	assert.Equal(t, map[string]string{"action": "unsupported"}, f.sendCommand(turnOff).RequireFieldErrors())
}

func TestOffMeansFrostProtectionOnPilotWire(t *testing.T) {
	f := newFixture(t, gateway.ProtocolZigbee2MQTT, radiator)

	actual := f.confirmCommand(turnOff)

	assert.Equal(t, new(api.PilotWireModeFrostProtection), actual.Mode)
	assert.Equal(t, new(false), actual.On)
}

func TestOnOpensAnInvertedRelay(t *testing.T) {
	f := newFixture(t, gateway.ProtocolShelly, relay)
	f.user.Patch(f.path, api.DeviceUpdateInput{Inverted: new(true)}).RequireStatus(http.StatusOK)

	actual := f.confirmCommand(turnOn)

	assert.Equal(t, new(true), actual.On)
	assert.Equal(t, []gateway.Command{{Action: gateway.ActionOff}}, f.listCommands())
}

func TestCapturedStateRestoresTheEarlierMode(t *testing.T) {
	smartCharger := charger
	smartCharger.State.ChargerMode = "smart"
	for protocol, testCase := range map[gateway.Protocol]struct {
		simulated devicesimulator.Device
		expected  gateway.Command
	}{
		gateway.ProtocolEvcc:        {smartCharger, gateway.Command{Action: gateway.ActionOff, ChargerMode: "smart"}},
		gateway.ProtocolZigbee2MQTT: {radiator, gateway.Command{Action: gateway.ActionMode, Mode: gateway.ModeEco}},
	} {
		t.Run(string(protocol), func(t *testing.T) {
			f := newFixture(t, protocol, testCase.simulated)
			loaded, err := device.Get(t.Context(), f.server.Store.Queries, f.user.Home.ID, f.device.ID)
			require.NoError(t, err)
			captured, _ := loaded.CaptureState(gateway.ActionOn)
			f.confirmCommand(turnOn)

			require.NoError(t, f.server.Devices.SendCommand(t.Context(), loaded, captured))

			assert.Equal(t, testCase.expected, f.listCommands()[1])
		})
	}
}
