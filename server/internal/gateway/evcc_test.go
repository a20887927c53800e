package gateway

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/meterindex"
)

func TestEvccTopicsUpdateTheirDevices(t *testing.T) {
	for _, testCase := range []struct {
		topic, payload string
		expected       Update
	}{
		{"loadpoints/1/mode", "now", Update{GatewayID: "loadpoints/1", State: State{On: new(true), ChargerMode: "now"}}},
		{"loadpoints/1/mode", "smart", Update{GatewayID: "loadpoints/1", State: State{On: new(false), ChargerMode: "smart"}}},
		{"loadpoints/1/mode", "", Update{GatewayID: "loadpoints/1"}},
		{"loadpoints/1/mode/set", "", Update{GatewayID: "loadpoints/1", ConfirmsState: true}},
		{"loadpoints/1/mode/set", "now", Update{GatewayID: "loadpoints/1"}},
		{"loadpoints/2/connected", "true", Update{GatewayID: "loadpoints/2", State: State{PluggedIn: new(true)}}},
		{"loadpoints/1/vehicleSoc", "63.7", Update{GatewayID: "loadpoints/1", State: State{ChargePct: new(64)}}},
		{"loadpoints/1/chargeTotalImport", "1.5", Update{GatewayID: "loadpoints/1", Index: &meterindex.Index{Total: 1_500_000}}},
		{"site/pvPower", "1250.4", Update{GatewayID: "pv", State: State{PowerW: new(1250)}}},
		{"site/pvEnergy", "0", Update{GatewayID: "pv"}},
		{"site/battery/power", "-2000", Update{GatewayID: "battery", State: State{PowerW: new(-2000)}}},
		{"site/batteryModeExternal", "unknown", Update{GatewayID: "battery", State: State{On: new(false)}}},
	} {
		assert.Equal(t, testCase.expected, decodeUpdate(t, ProtocolEvcc, testCase.topic, testCase.payload), testCase.topic)
	}
}

func TestEvccTitleNamesLoadpoint(t *testing.T) {
	assert.Equal(t, "Garage", decodeDescriptor(t, ProtocolEvcc, "loadpoints/1/title", "Garage").Name)
}

func TestEvccSiteWithoutPanelsOrBatteryAnnouncesNeither(t *testing.T) {
	for topic, payload := range map[string]string{"site/pv": "0", "site/battery/soc": "", "site/batteryModeExternal": "unknown"} {
		assert.Empty(t, decodeReport(t, ProtocolEvcc, topic, payload).Announced, topic)
	}
}

func TestEvccCommandsSetModes(t *testing.T) {
	for expected, testCase := range map[string]struct {
		gatewayID string
		command   Command
	}{
		"gw/user/loadpoints/1/mode/set now":   {"loadpoints/1", Command{Action: ActionOn}},
		"gw/user/loadpoints/1/mode/set off":   {"loadpoints/1", Command{Action: ActionOff}},
		"gw/user/loadpoints/1/mode/set smart": {"loadpoints/1", Command{Action: ActionOff, ChargerMode: "smart"}},
		"gw/user/site/batteryMode/set charge": {"battery", Command{Action: ActionOn}},
		"gw/user/site/batteryMode/set normal": {"battery", Command{Action: ActionOff}},
	} {
		topic, payload := encodeCommand(ProtocolEvcc, Descriptor{GatewayID: testCase.gatewayID}, testCase.command)
		assert.Equal(t, expected, topic+" "+payload)
	}
}
