package devicesimulator

import (
	"encoding/json"
	"strings"

	"voltine/server/internal/gateway"
)

// The access bits of an expose.
const (
	zigbeeReadOnly  = 5
	zigbeeReadWrite = 7
)

var zigbeeSwitchValues = map[bool]string{true: "ON", false: "OFF"}

type zigbeeDialect struct{}

func (zigbeeDialect) encodeAvailability(online bool) gateway.Message {
	return newRetainedMessage("bridge/state", object{"state": formatAvailability(online)})
}

func (zigbeeDialect) encodeInventory(devices []*Device) []gateway.Message {
	inventory := []object{{"ieee_address": "0x00000000000000ff", "friendly_name": "Coordinator", "definition": nil}}
	for _, device := range devices {
		definition := object{"exposes": buildZigbeeExposes(device)}
		inventory = append(inventory, object{"ieee_address": device.ID, "friendly_name": device.Name, "definition": definition})
	}
	return []gateway.Message{newRetainedMessage("bridge/devices", inventory)}
}

func buildZigbeeExposes(device *Device) []object {
	if device.IsMeterReader {
		return []object{buildZigbeeMeasurement("current_summ_delivered", "kWh")}
	}
	var exposes []object
	temperature := buildZigbeeMeasurement("local_temperature", "°C")
	if setpoint := device.Capabilities.Setpoint; setpoint != nil {
		feature := buildZigbeeControl("numeric", "occupied_heating_setpoint",
			object{"value_min": setpoint.MinC, "value_max": setpoint.MaxC, "value_step": setpoint.StepC})
		exposes = append(exposes, object{"type": "climate", "features": []object{feature, temperature}})
	}
	if device.Capabilities.Modes != nil {
		values := []string{"comfort", "eco", "frost_protection", "off", "comfort_-1", "comfort_-2"}
		exposes = append(exposes, buildZigbeeControl("enum", "pilot_wire_mode", object{"values": values}), temperature)
	} else if device.Capabilities.Switch {
		feature := buildZigbeeControl("binary", "state", object{"value_on": "ON", "value_off": "OFF"})
		exposes = append(exposes, object{"type": "switch", "features": []object{feature}})
	}
	if device.Capabilities.Metering {
		exposes = append(exposes, buildZigbeeMeasurement("power", "W"), buildZigbeeMeasurement("energy", "kWh"))
	}
	return exposes
}

func buildZigbeeMeasurement(property, unit string) object {
	return object{"type": "numeric", "name": property, "property": property, "unit": unit, "access": zigbeeReadOnly}
}

func buildZigbeeControl(exposeType, property string, expose object) object {
	expose["type"], expose["name"], expose["property"], expose["access"] = exposeType, property, property, zigbeeReadWrite
	return expose
}

func (zigbeeDialect) encodeState(device *Device) []gateway.Message {
	state := object{
		"state":                     zigbeeSwitchValues[device.isOn()],
		"occupied_heating_setpoint": device.State.SetpointC,
		"local_temperature":         device.State.TemperatureC,
		"pilot_wire_mode":           strings.Replace(string(device.State.Mode), "comfort_", "comfort_-", 1),
		"power":                     device.State.PowerW,
		"energy":                    device.IndexWh / 1000,
	}
	if device.IsMeterReader {
		state = object{"current_summ_delivered": device.IndexWh / 1000, "meter_serial_number": device.SerialNumber}
	}
	return []gateway.Message{
		newRetainedMessage(device.Name+"/availability", object{"state": formatAvailability(!device.IsOffline)}),
		newJSONMessage(device.Name, state),
	}
}

func (d zigbeeDialect) answerRequest(g *Gateway, message gateway.Message) []gateway.Message {
	gatewayID, verb, _ := strings.Cut(message.Topic, "/")
	var request struct {
		State     string  `json:"state"`
		SetpointC float64 `json:"occupied_heating_setpoint"`
		Mode      string  `json:"pilot_wire_mode"`
	}
	if verb == "get" && g.HasDevice(gatewayID) {
		return d.encodeState(g.findDevice(gatewayID))
	}
	if verb != "set" || json.Unmarshal(message.Payload, &request) != nil {
		return nil
	}
	command := gateway.NewSwitchCommand(request.State == "ON")
	if request.SetpointC != 0 {
		command = gateway.Command{Action: gateway.ActionSetpoint, SetpointC: request.SetpointC}
	} else if request.Mode != "" {
		command = gateway.Command{Action: gateway.ActionMode, Mode: gateway.PilotWireMode(strings.ReplaceAll(request.Mode, "-", ""))}
	}
	return g.executeCommand(gatewayID, command)
}
