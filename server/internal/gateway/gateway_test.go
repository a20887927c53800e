package gateway

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestDecodeMessageReadsAvailability(t *testing.T) {
	for protocol, testCase := range map[Protocol]struct{ topic, online, offline string }{
		ProtocolShelly:      {"online", "true", "false"},
		ProtocolZigbee2MQTT: {"bridge/state", `{"state":"online"}`, "offline"},
		ProtocolEvcc:        {"status", "online", "offline"},
		ProtocolGeneric:     {"status", "online", "offline"},
	} {
		t.Run(string(protocol), func(t *testing.T) {
			assert.Equal(t, new(true), decodeReport(t, protocol, testCase.topic, testCase.online).Online)
			assert.Equal(t, new(false), decodeReport(t, protocol, testCase.topic, testCase.offline).Online)
			assert.Nil(t, decodeReport(t, protocol, testCase.topic, "").Online)
		})
	}
}

func TestDecodeMessageIgnoresUnknownTopic(t *testing.T) {
	for protocol := range adaptersByProtocol {
		assert.Zero(t, decodeReport(t, protocol, "debug/log", "not JSON"), protocol)
	}
}

func TestNarrowSetpointRangeIntersectsWithTheProductRange(t *testing.T) {
	for deviceRange, expected := range map[SetpointRange]*SetpointRange{
		{}:                                {MinC: 5, MaxC: 30, StepC: 0.5},
		{MinC: 0, MaxC: 45, StepC: 0.1}:   {MinC: 5, MaxC: 30, StepC: 0.5},
		{MinC: 7.5, MaxC: 28.5, StepC: 1}: {MinC: 8, MaxC: 28, StepC: 1},
		{MinC: 40, MaxC: 70, StepC: 0.5}:  nil,
	} {
		assert.Equal(t, expected, narrowSetpointRange(deviceRange), "%+v", deviceRange)
	}
}

func TestMergeKeepsFieldsThatTheUpdateOmits(t *testing.T) {
	actual := State{On: new(true), PowerW: new(900)}.Merge(State{PowerW: new(0)})

	assert.Equal(t, State{On: new(true), PowerW: new(0)}, actual)
}

func TestMergeDerivesSwitchStateFromPilotWireMode(t *testing.T) {
	expectedByMode := map[PilotWireMode]bool{ModeComfort: true, ModeEco: true, ModeFrostProtection: false, ModeOff: false}
	for mode, expected := range expectedByMode {
		assert.Equal(t, &expected, State{}.Merge(State{Mode: mode}).On, mode)
	}
}

// FuzzDecodeMessage checks that any report can be stored and that its devices give valid command topics.
func FuzzDecodeMessage(f *testing.F) {
	f.Add("events/rpc", `{"params":{"switch:0":{"output":true,"apower":1e308,"aenergy":{"total":-1}}}}`)
	f.Add("reply/switch:0/NaN/rpc", `{"id":1}`)
	f.Add("loadpoints/1/chargePower", "+Inf")
	f.Add("devices", `[{"id":"a/#","name":"\u0000"},{"id":"b","capabilities":{"setpoint":{"minC":1.7e308,"stepC":1e308}}}]`)
	f.Add("bridge/devices", formatZigbeeInventory(plugExposes))
	f.Fuzz(func(t *testing.T, topic, payload string) {
		for protocol, adapter := range adaptersByProtocol {
			report, _ := adapter.DecodeMessage(Message{Topic: topic, Payload: []byte(payload)}, nil)
			_, err := json.Marshal(report)
			require.NoError(t, err)
			for _, device := range report.Announced {
				commandTopic, _ := encodeCommand(protocol, device, NewSwitchCommand(true))
				assert.NotRegexp(t, `[#+\x00]`, commandTopic)
			}
		}
	})
}
