package devicesimulator

import (
	"strings"

	"voltine/server/internal/gateway"
)

var evccBatteryModes = map[bool]string{true: "charge", false: "normal"}

type evccDialect struct{}

func (evccDialect) encodeAvailability(online bool) gateway.Message {
	return newRetainedMessage("status", formatAvailability(online))
}

func (evccDialect) encodeInventory([]*Device) []gateway.Message { return nil }

func (evccDialect) encodeState(device *Device) []gateway.Message {
	state := device.State
	switch device.ID {
	case "pv":
		return []gateway.Message{
			newRetainedMessage("site/pvEnergy", device.IndexWh/1000),
			newRetainedMessage("site/pvPower", state.PowerW),
		}
	case "battery":
		return []gateway.Message{
			newRetainedMessage("site/battery/soc", state.ChargePct),
			newRetainedMessage("site/battery/power", state.PowerW),
			newRetainedMessage("site/batteryModeExternal", evccBatteryModes[device.isOn()]),
		}
	default:
		return []gateway.Message{
			newRetainedMessage(device.ID+"/title", device.Name),
			newRetainedMessage(device.ID+"/connected", state.PluggedIn),
			newRetainedMessage(device.ID+"/vehicleSoc", state.ChargePct),
			newRetainedMessage(device.ID+"/chargePower", state.PowerW),
			newRetainedMessage(device.ID+"/chargeTotalImport", device.IndexWh/1000),
			newRetainedMessage(device.ID+"/mode", state.ChargerMode),
		}
	}
}

func (evccDialect) answerRequest(g *Gateway, message gateway.Message) []gateway.Message {
	mode := string(message.Payload)
	var replies []gateway.Message
	if message.Topic == "site/batteryMode/set" {
		replies = g.executeCommand("battery", gateway.NewSwitchCommand(mode == "charge"))
	} else if gatewayID, isMode := strings.CutSuffix(message.Topic, "/mode/set"); isMode {
		command := gateway.NewSwitchCommand(mode == "now")
		command.ChargerMode = mode
		replies = g.executeCommand(gatewayID, command)
	}
	if replies == nil {
		return nil
	}
	return append(replies, newRetainedMessage(message.Topic, ""))
}
