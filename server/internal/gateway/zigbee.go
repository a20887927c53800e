package gateway

import (
	"encoding/json"
	"fmt"
	"strings"

	"voltine/server/internal/energy"
)

// linkyTierCount is the number of rate band indexes of a Linky meter.
const linkyTierCount = 10

// zigbeeAdapter speaks the MQTT API of Zigbee2MQTT.
type zigbeeAdapter struct{}

// zigbeeState is a device's state message, by property.
type zigbeeState map[string]any

func (s zigbeeState) getNumber(property string) *float64 {
	if number, isNumber := s[property].(float64); isNumber {
		return &number
	}
	return nil
}

func (s zigbeeState) getText(property string) string {
	text, _ := s[property].(string)
	return text
}

func (zigbeeAdapter) DescribeDevice(string) (Descriptor, bool) { return Descriptor{}, false }

func (zigbeeAdapter) DecodeMessage(message Message, announced []Descriptor) (Report, error) {
	switch message.Topic {
	case "bridge/state":
		return Report{Online: parseZigbeeAvailability(message.Payload)}, nil
	case "bridge/devices":
		return decodeZigbeeInventory(message, announced)
	}
	var report Report
	var state zigbeeState
	// The channels of a multi-channel device share its topic.
	for _, device := range announced {
		switch message.Topic {
		case device.Zigbee.FriendlyName + "/availability":
			update := Update{GatewayID: device.GatewayID, Available: parseZigbeeAvailability(message.Payload)}
			report.Updates = append(report.Updates, update)
		case device.Zigbee.FriendlyName:
			if state == nil {
				if err := json.Unmarshal(message.Payload, &state); err != nil {
					return Report{}, fmt.Errorf("decode Zigbee2MQTT state of %s: %w", device.GatewayID, err)
				}
			}
			report.Updates = append(report.Updates, decodeZigbeeState(device, state))
		}
	}
	return report, nil
}

// parseZigbeeAvailability accepts the JSON form and the plain text form of Zigbee2MQTT 1.
func parseZigbeeAvailability(payload []byte) *bool {
	var availability zigbeeState
	if err := json.Unmarshal(payload, &availability); err != nil {
		return parseBoolean(string(payload), "online", "offline")
	}
	return parseBoolean(availability.getText("state"), "online", "offline")
}

func decodeZigbeeState(device Descriptor, state zigbeeState) Update {
	binding := device.Zigbee
	update := Update{
		GatewayID: device.GatewayID,
		State: State{
			SetpointC:    convertTemperature(state.getNumber(binding.SetpointProperty)),
			TemperatureC: convertTemperature(state.getNumber(binding.TemperatureProperty)),
			Mode:         zigbeeModesByValue[state.getText(binding.ModeProperty)],
			PowerW:       convertPower(state.getNumber(binding.PowerProperty)),
		},
		Index: convertIndex(state.getNumber(binding.EnergyProperty), energy.KilowattHour, ""),
	}
	if value := state.getText(binding.SwitchProperty); value != "" {
		update.State.On = new(value != binding.OffValue)
	}
	if device.IsMeterReader {
		update.Index = convertIndex(getLinkyTotalKWh(state), energy.KilowattHour, state.getText("meter_serial_number"))
	}
	return update
}

// getLinkyTotalKWh sums the band indexes where a ZLinky has no total, as under some "historique" tariffs.
func getLinkyTotalKWh(state zigbeeState) *float64 {
	if total := state.getNumber(linkyTotalProperty); total != nil && *total > 0 {
		return total
	}
	var sum float64
	for tier := 1; tier <= linkyTierCount; tier++ {
		if index := state.getNumber(fmt.Sprintf("current_tier%d_summ_delivered", tier)); index != nil {
			sum += *index
		}
	}
	return &sum
}

func (zigbeeAdapter) EncodeCommand(username string, device Descriptor, _ int32, command Command) Message {
	binding := device.Zigbee
	var payload zigbeeState
	switch command.Action {
	case ActionOn:
		payload = zigbeeState{binding.SwitchProperty: binding.OnValue}
	case ActionOff:
		payload = zigbeeState{binding.SwitchProperty: binding.OffValue}
	case ActionSetpoint:
		payload = zigbeeState{binding.SetpointProperty: command.SetpointC}
	case ActionMode:
		payload = zigbeeState{binding.ModeProperty: binding.ValuesByMode[command.Mode]}
	}
	return NewJSONMessage(username, getZigbeeAddress(device)+"/set", payload)
}

// getZigbeeAddress returns the IEEE address. Unlike a friendly name, it is always a valid topic level.
func getZigbeeAddress(device Descriptor) string {
	address, _, _ := strings.Cut(device.GatewayID, "/")
	return address
}
