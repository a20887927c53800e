package gateway

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/meterindex"
)

const (
	plugExposes = `{"type":"switch","features":[{"name":"state","property":"state","access":7,"value_on":"ON","value_off":"OFF"}]},
		{"name":"power","property":"power","unit":"W","access":5}, {"name":"energy","property":"energy","unit":"kWh","access":5}`
	valveExposes = `{"type":"switch","features":[
			{"name":"state","property":"window_detection","access":3,"value_on":"ON","value_off":"OFF"}]},
		{"type":"climate","features":[{"name":"current_heating_setpoint","property":"current_heating_setpoint",
			"access":3,"value_min":7,"value_max":35,"value_step":1}]}`
	linkyExposes = `{"name":"EAST","property":"current_summ_delivered","unit":"kWh","access":1}`
)

func formatZigbeeInventory(exposes string) string {
	return `[{"ieee_address":"0x00","friendly_name":"Coordinator","definition":null},
		{"ieee_address":"0x01","friendly_name":"hall/device","definition":{"exposes":[` + exposes + `]}}]`
}

func describeZigbeeDevice(t *testing.T, exposes string) Descriptor {
	t.Helper()
	return decodeDescriptor(t, ProtocolZigbee2MQTT, "bridge/devices", formatZigbeeInventory(exposes))
}

func TestZigbeeStateIsFoundByFriendlyNameAndKeyedByAddress(t *testing.T) {
	plug := describeZigbeeDevice(t, plugExposes)

	actual := decodeUpdate(t, ProtocolZigbee2MQTT, "hall/device", `{"state":"ON","power":60,"energy":2.5,"linkquality":90}`, plug)

	expected := Update{GatewayID: "0x01", State: State{On: new(true), PowerW: new(60)}, Index: &meterindex.Index{Total: 2_500_000}}
	assert.Equal(t, expected, actual)
}

func TestZigbeeAvailabilityAppliesToOneDevice(t *testing.T) {
	plug := describeZigbeeDevice(t, plugExposes)

	actual := decodeUpdate(t, ProtocolZigbee2MQTT, "hall/device/availability", `{"state":"offline"}`, plug)

	assert.Equal(t, Update{GatewayID: "0x01", Available: new(false)}, actual)
}

func TestZigbeeSetTopicIsNotState(t *testing.T) {
	assert.Zero(t, decodeReport(t, ProtocolZigbee2MQTT, "hall/device/set", `{"state":"ON"}`, describeZigbeeDevice(t, plugExposes)))
}

func TestZigbeeNewDeviceIsAskedForItsState(t *testing.T) {
	report := decodeReport(t, ProtocolZigbee2MQTT, "bridge/devices", formatZigbeeInventory(plugExposes))

	assert.Equal(t, []Message{{Username: "user", Topic: "0x01/get", Payload: []byte(`{"state":""}`)}}, report.Requests)
}

func TestZigbeeValveHasNarrowedSetpointAndNoSwitch(t *testing.T) {
	actual := describeZigbeeDevice(t, valveExposes).Capabilities

	assert.Equal(t, Capabilities{Setpoint: &SetpointRange{MinC: 7, MaxC: 30, StepC: 1}}, actual)
}

func TestZigbeeSetpointCommandUsesTheExposedProperty(t *testing.T) {
	valve := describeZigbeeDevice(t, valveExposes)

	topic, payload := encodeCommand(ProtocolZigbee2MQTT, valve, Command{Action: ActionSetpoint, SetpointC: 21})

	assert.Equal(t, "gw/user/0x01/set", topic)
	assert.JSONEq(t, `{"current_heating_setpoint":21}`, payload)
}

func TestZigbeePilotWireCommandUsesTheManufacturersSpelling(t *testing.T) {
	for expected, testCase := range map[string]struct {
		property, values string
		mode             PilotWireMode
	}{
		`{"pilot_wire_mode":"comfort_-1"}`: {"pilot_wire_mode", `"comfort","comfort_-1","frost_protection"`, ModeComfort1},
		`{"preset":"antifrost"}`:           {"preset", `"comfort","comfort_1","antifrost"`, ModeFrostProtection},
		`{"fip_setting":"energy_saving"}`:  {"fip_setting", `"comfort","energy_saving","frost_protection"`, ModeEco},
	} {
		module := describeZigbeeDevice(t, fmt.Sprintf(`{"property":%q,"access":7,"values":[%s]}`, testCase.property, testCase.values))

		_, payload := encodeCommand(ProtocolZigbee2MQTT, module, Command{Action: ActionMode, Mode: testCase.mode})

		assert.JSONEq(t, expected, payload)
	}
}

func TestZigbeeRelayWithTwoEndpointsGivesTwoDevices(t *testing.T) {
	const format = `{"type":"switch","features":[
		{"name":"state","property":"state_%[1]s","endpoint":"%[1]s","access":7,"value_on":"ON","value_off":"OFF"}]}`
	inventory := formatZigbeeInventory(fmt.Sprintf(format, "l1") + "," + fmt.Sprintf(format, "l2"))
	channels := decodeReport(t, ProtocolZigbee2MQTT, "bridge/devices", inventory).Announced

	report := decodeReport(t, ProtocolZigbee2MQTT, "hall/device", `{"state_l1":"ON","state_l2":"OFF"}`, channels...)

	assert.Equal(t, []Update{
		{GatewayID: "0x01/l1", State: State{On: new(true)}},
		{GatewayID: "0x01/l2", State: State{On: new(false)}},
	}, report.Updates)
}

func TestZigbeeDoorLockIsNotAnnounced(t *testing.T) {
	const lock = `{"type":"lock","features":[{"name":"state","property":"state","access":7,"value_on":"LOCK","value_off":"UNLOCK"}]}`

	assert.Empty(t, decodeReport(t, ProtocolZigbee2MQTT, "bridge/devices", formatZigbeeInventory(lock)).Announced)
}

func TestZLinkyIndexIsItsTotal(t *testing.T) {
	const state = `{"current_summ_delivered":5508.12,"current_tier1_summ_delivered":3000,"meter_serial_number":"000000000001"}`

	update := decodeUpdate(t, ProtocolZigbee2MQTT, "hall/device", state, describeZigbeeDevice(t, linkyExposes))

	assert.Equal(t, &meterindex.Index{Total: 5_508_120_000, SerialNumber: "000000000001"}, update.Index)
}

func TestZLinkyIndexIsTheSumOfItsBandsWhenTheTotalIsZero(t *testing.T) {
	const state = `{"current_summ_delivered":0,"current_tier1_summ_delivered":1.5,"current_tier2_summ_delivered":2.25,
		"current_tier3_summ_delivered":null}`

	update := decodeUpdate(t, ProtocolZigbee2MQTT, "hall/device", state, describeZigbeeDevice(t, linkyExposes))

	assert.Equal(t, &meterindex.Index{Total: 3_750_000}, update.Index)
}
