package gateway

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/meterindex"
)

func TestShellyIsAskedForItsStatusWhenItConnects(t *testing.T) {
	request := decodeReport(t, ProtocolShelly, "online", "true").Requests[0]

	assert.Equal(t, "gw/user/rpc", request.FormatFullTopic())
	assert.JSONEq(t, `{"id":1,"src":"gw/user/reply/status","method":"Shelly.GetStatus"}`, string(request.Payload))
}

func TestShellyStatusIsReadFromEachOfItsTopics(t *testing.T) {
	const status = `{"id":0,"output":true,"apower":2180.6,"aenergy":{"total":1234.567,"by_minute":[1,2,3]}}`
	index := &meterindex.Index{Total: 1_234_567}
	expected := Update{GatewayID: "switch:0", State: State{On: new(true), PowerW: new(2181)}, Index: index}
	for topic, payload := range map[string]string{
		"status/switch:0":  status,
		"events/rpc":       `{"method":"NotifyStatus","params":{"ts":1.5,"switch:0":` + status + `}}`,
		"reply/status/rpc": `{"id":1,"result":{"sys":{"uptime":5},"switch:0":` + status + `}}`,
	} {
		assert.Equal(t, expected, decodeUpdate(t, ProtocolShelly, topic, payload), topic)
	}
}

func TestShellyPartialStatusKeepsMeteringCapability(t *testing.T) {
	relay := decodeDescriptor(t, ProtocolShelly, "status/switch:0", `{"output":false,"apower":0}`)

	actual := decodeDescriptor(t, ProtocolShelly, "events/rpc", `{"params":{"switch:0":{"output":true}}}`, relay)

	assert.Equal(t, Capabilities{Switch: true, Metering: true, Timer: true}, actual.Capabilities)
}

func TestShellyConfigurationNamesComponents(t *testing.T) {
	report := decodeReport(t, ProtocolShelly, "reply/config/rpc", `{"result":{"switch:0":{"name":"Tank"},"switch:1":{"name":null}}}`)

	assert.Equal(t, "Tank", report.Announced[0].Name)
	assert.Equal(t, "Shelly switch:1", report.Announced[1].Name)
}

func TestShellyThermostatIsOnWhileEnabledWithoutHeatDemand(t *testing.T) {
	update := decodeUpdate(t, ProtocolShelly, "status/thermostat:0", `{"enable":true,"output":false,"target_C":19,"current_C":20.1}`)

	assert.Equal(t, State{On: new(true), SetpointC: new(19.0), TemperatureC: new(20.1)}, update.State)
}

func TestShellySwitchCommandCarriesTimer(t *testing.T) {
	_, payload := encodeCommand(ProtocolShelly, Descriptor{GatewayID: "switch:1"}, Command{Action: ActionOn, RevertAfter: time.Hour})

	expected := `{"id":42,"src":"gw/user/reply/switch:1/on","method":"Switch.Set","params":{"id":1,"on":true,"toggle_after":3600}}`
	assert.JSONEq(t, expected, payload)
}

func TestShellySetpointCommandConfiguresThermostat(t *testing.T) {
	command := Command{Action: ActionSetpoint, SetpointC: 20.5}

	_, payload := encodeCommand(ProtocolShelly, Descriptor{GatewayID: "thermostat:0"}, command)

	assert.JSONEq(t, `{"id":42,"src":"gw/user/reply/thermostat:0/20.5","method":"Thermostat.SetConfig",
		"params":{"id":0,"config":{"target_C":20.5}}}`, payload)
}

func TestShellyReplyGivesTheRequestedStateAndNotThePreviousOne(t *testing.T) {
	actual := decodeUpdate(t, ProtocolShelly, "reply/switch:0/on/rpc", `{"id":42,"result":{"was_on":false}}`)

	assert.Equal(t, Update{GatewayID: "switch:0", CommandID: 42, State: State{On: new(true)}}, actual)
}

func TestShellyErrorReplyIsRejectionWithoutState(t *testing.T) {
	actual := decodeUpdate(t, ProtocolShelly, "reply/switch:0/on/rpc", `{"id":42,"error":{"code":-109,"message":"Overtemp"}}`)

	assert.Equal(t, Update{GatewayID: "switch:0", CommandID: 42, IsRejection: true}, actual)
}
