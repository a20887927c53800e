package gateway

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/meterindex"
)

func TestGenericInventoryDescribesDevices(t *testing.T) {
	actual := decodeDescriptor(t, ProtocolGeneric, "devices",
		`[{"id":"hall","name":"Hall","type":"thermostat","capabilities":{"setpoint":{"minC":7,"maxC":35}}}]`)

	capabilities := Capabilities{Setpoint: &SetpointRange{MinC: 7, MaxC: 30, StepC: 0.5}}
	assert.Equal(t, Descriptor{GatewayID: "hall", Name: "Hall", SuggestedType: TypeThermostat, Capabilities: capabilities}, actual)
}

func TestGenericInventorySkipsIDsThatAreNotOneTopicLevel(t *testing.T) {
	report := decodeReport(t, ProtocolGeneric, "devices", `[{"id":"a/b"},{"id":"#"},{"id":"+"},{"id":""}]`)

	assert.Empty(t, report.Announced)
}

func TestGenericInventoryShortensAndCleansNames(t *testing.T) {
	device := decodeDescriptor(t, ProtocolGeneric, "devices", `[{"id":"a","name":"\u0000\n`+strings.Repeat("é", 100)+`"}]`)

	assert.Equal(t, strings.Repeat("é", 60), device.Name)
}

func TestGenericStateCarriesIndexAndCommandID(t *testing.T) {
	actual := decodeUpdate(t, ProtocolGeneric, "devices/tank/state",
		`{"commandId":42,"on":true,"indexWh":1500.5,"serialNumber":"A1"}`)

	index := &meterindex.Index{Total: 1_500_500, SerialNumber: "A1"}
	assert.Equal(t, Update{GatewayID: "tank", CommandID: 42, State: State{On: new(true)}, Index: index}, actual)
}

func TestGenericStateDropsImplausibleValues(t *testing.T) {
	actual := decodeUpdate(t, ProtocolGeneric, "devices/tank/state",
		`{"powerW":1e12,"chargePct":101,"temperatureC":-300,"indexWh":-1,"mode":"boost"}`)

	assert.Equal(t, Update{GatewayID: "tank"}, actual)
}

func TestGenericCommandCarriesTimer(t *testing.T) {
	command := Command{Action: ActionOn, RevertAfter: time.Minute}

	topic, payload := encodeCommand(ProtocolGeneric, Descriptor{GatewayID: "tank"}, command)

	assert.Equal(t, "gw/user/devices/tank/command", topic)
	assert.JSONEq(t, `{"commandId":42,"action":"on","revertAfterSeconds":60}`, payload)
}
