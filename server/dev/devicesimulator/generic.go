package devicesimulator

import (
	"encoding/json"
	"strings"
	"time"

	"voltine/server/internal/gateway"
)

type genericDialect struct{}

type genericState struct {
	gateway.State
	Online       bool    `json:"online"`
	IndexWh      float64 `json:"indexWh,omitempty"`
	SerialNumber string  `json:"serialNumber,omitempty"`
	CommandID    int     `json:"commandId,omitempty"`
}

func (genericDialect) encodeAvailability(online bool) gateway.Message {
	return newRetainedMessage("status", formatAvailability(online))
}

func (genericDialect) encodeInventory(devices []*Device) []gateway.Message {
	inventory := []object{}
	for _, device := range devices {
		item := object{"id": device.ID, "name": device.Name, "type": device.Type, "capabilities": device.Capabilities}
		if device.IsMeterReader {
			item["type"] = "meter"
		}
		inventory = append(inventory, item)
	}
	return []gateway.Message{newRetainedMessage("devices", inventory)}
}

func (genericDialect) encodeState(device *Device) []gateway.Message {
	return encodeGenericState(device, 0)
}

func encodeGenericState(device *Device, commandID int) []gateway.Message {
	state := genericState{
		State:        device.State,
		Online:       !device.IsOffline,
		IndexWh:      device.IndexWh,
		SerialNumber: device.SerialNumber,
		CommandID:    commandID,
	}
	return []gateway.Message{newRetainedMessage("devices/"+device.ID+"/state", state)}
}

func (genericDialect) answerRequest(g *Gateway, message gateway.Message) []gateway.Message {
	var request struct {
		gateway.Command
		CommandID          int `json:"commandId"`
		RevertAfterSeconds int `json:"revertAfterSeconds"`
	}
	gatewayID, isCommand := strings.CutSuffix(strings.TrimPrefix(message.Topic, "devices/"), "/command")
	if !isCommand || json.Unmarshal(message.Payload, &request) != nil {
		return nil
	}
	request.RevertAfter = time.Duration(request.RevertAfterSeconds) * time.Second
	device := g.acceptCommand(gatewayID, request.Command)
	if device == nil {
		return nil
	}
	return encodeGenericState(device, request.CommandID)
}
