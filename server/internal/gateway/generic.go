package gateway

import (
	"encoding/json"
	"fmt"
	"regexp"
	"slices"

	"voltine/server/internal/energy"
)

var (
	genericIDPattern         = regexp.MustCompile(`^[A-Za-z0-9_.:-]{1,64}$`)
	genericStateTopicPattern = regexp.MustCompile(`^devices/([^/]+)/state$`)
	deviceTypes              = []DeviceType{TypeThermostat, TypeRadiator, TypeWaterHeater, TypeEVCharger, TypeSolar, TypeBattery}
)

// genericAdapter speaks the protocol of docs/generic-protocol.md.
type genericAdapter struct{}

type genericDevice struct {
	ID           string       `json:"id"`
	Name         string       `json:"name"`
	Type         DeviceType   `json:"type"`
	Capabilities Capabilities `json:"capabilities"`
}

type genericState struct {
	CommandID    int32         `json:"commandId"`
	Error        string        `json:"error"`
	Online       *bool         `json:"online"`
	On           *bool         `json:"on"`
	SetpointC    *float64      `json:"setpointC"`
	TemperatureC *float64      `json:"temperatureC"`
	Mode         PilotWireMode `json:"mode"`
	ChargePct    *float64      `json:"chargePct"`
	PowerW       *float64      `json:"powerW"`
	PluggedIn    *bool         `json:"pluggedIn"`
	IndexWh      *float64      `json:"indexWh"`
	SerialNumber string        `json:"serialNumber"`
}

type genericCommand struct {
	CommandID int32 `json:"commandId"`
	Command
	RevertAfterSeconds int `json:"revertAfterSeconds,omitempty"`
}

func (genericAdapter) DescribeDevice(string) (Descriptor, bool) { return Descriptor{}, false }

func (genericAdapter) DecodeMessage(message Message, _ []Descriptor) (Report, error) {
	switch message.Topic {
	case "status":
		return Report{Online: parseBoolean(string(message.Payload), "online", "offline")}, nil
	case "devices":
		return decodeGenericInventory(message.Payload)
	}
	if match := genericStateTopicPattern.FindStringSubmatch(message.Topic); match != nil {
		return decodeGenericState(match[1], message.Payload)
	}
	return Report{}, nil
}

func decodeGenericInventory(payload []byte) (Report, error) {
	var devices []genericDevice
	if err := json.Unmarshal(payload, &devices); err != nil {
		return Report{}, fmt.Errorf("decode generic inventory: %w", err)
	}
	report := Report{IsInventory: devices != nil}
	for _, device := range devices {
		if genericIDPattern.MatchString(device.ID) {
			report.Announced = append(report.Announced, describeGenericDevice(device))
		}
	}
	return report, nil
}

func describeGenericDevice(device genericDevice) Descriptor {
	capabilities := device.Capabilities
	if capabilities.Setpoint != nil {
		capabilities.Setpoint = narrowSetpointRange(*capabilities.Setpoint)
	}
	capabilities.Modes = filterCommandableModes(capabilities.Modes)
	if capabilities.Modes != nil {
		capabilities.Switch = canSwitchByMode(capabilities.Modes)
	}
	descriptor := Descriptor{
		GatewayID:     device.ID,
		Name:          sanitizeName(device.Name, device.ID),
		SuggestedType: TypeOther,
		Capabilities:  capabilities,
		IsMeterReader: device.Type == "meter",
	}
	if slices.Contains(deviceTypes, device.Type) {
		descriptor.SuggestedType = device.Type
	}
	return descriptor
}

func decodeGenericState(gatewayID string, payload []byte) (Report, error) {
	var state genericState
	if err := json.Unmarshal(payload, &state); err != nil {
		return Report{}, fmt.Errorf("decode generic state: %w", err)
	}
	update := Update{
		GatewayID: gatewayID,
		Available: state.Online,
		State: State{
			On:           state.On,
			SetpointC:    convertTemperature(state.SetpointC),
			TemperatureC: convertTemperature(state.TemperatureC),
			ChargePct:    convertPercentage(state.ChargePct),
			PowerW:       convertPower(state.PowerW),
			PluggedIn:    state.PluggedIn,
		},
		Index:       convertIndex(state.IndexWh, energy.WattHour, state.SerialNumber),
		CommandID:   state.CommandID,
		IsRejection: state.Error != "",
	}
	if state.Mode == ModeOff || slices.Contains(commandableModes, state.Mode) {
		update.State.Mode = state.Mode
	}
	return Report{Updates: []Update{update}}, nil
}

func (genericAdapter) EncodeCommand(username string, device Descriptor, commandID int32, command Command) Message {
	payload := genericCommand{CommandID: commandID, Command: command, RevertAfterSeconds: command.getTimerSeconds()}
	return NewJSONMessage(username, "devices/"+device.GatewayID+"/command", payload)
}
