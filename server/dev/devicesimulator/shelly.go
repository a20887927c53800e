package devicesimulator

import (
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"voltine/server/internal/gateway"
)

const shellySource = "shellyplus2pm-000000000001"

type shellyDialect struct{}

type shellyRequest struct {
	ID     int    `json:"id"`
	Source string `json:"src"`
	Method string `json:"method"`
	Params struct {
		ID          int  `json:"id"`
		On          bool `json:"on"`
		ToggleAfter int  `json:"toggle_after"`
	} `json:"params"`
}

func (shellyDialect) encodeAvailability(online bool) gateway.Message {
	return newRetainedMessage("online", online)
}

func (shellyDialect) encodeInventory([]*Device) []gateway.Message { return nil }

func (shellyDialect) encodeState(device *Device) []gateway.Message {
	params := object{"ts": 1_800_000_000.25, device.ID: buildShellyStatus(device)}
	return []gateway.Message{newJSONMessage("events/rpc", object{"src": shellySource, "method": "NotifyStatus", "params": params})}
}

func buildShellyStatus(device *Device) object {
	_, componentID, _ := strings.Cut(device.ID, ":")
	status := object{"id": json.Number(componentID), "source": "MQTT", "output": device.isOn()}
	if device.Capabilities.Metering {
		status["apower"] = device.State.PowerW
		status["aenergy"] = object{"total": device.IndexWh}
	}
	return status
}

func (d shellyDialect) answerRequest(g *Gateway, message gateway.Message) []gateway.Message {
	var request shellyRequest
	if message.Topic != "rpc" || json.Unmarshal(message.Payload, &request) != nil {
		return nil
	}
	result := object{}
	var notifications []gateway.Message
	switch request.Method {
	case "Shelly.GetStatus":
		for _, device := range g.devices {
			result[device.ID] = buildShellyStatus(device)
		}
	case "Shelly.GetConfig":
		for _, device := range g.devices {
			result[device.ID] = object{"name": device.Name}
		}
	case "Switch.Set":
		gatewayID := fmt.Sprintf("switch:%d", request.Params.ID)
		result["was_on"] = g.HasDevice(gatewayID) && g.findDevice(gatewayID).isOn()
		command := gateway.NewSwitchCommand(request.Params.On)
		command.RevertAfter = time.Duration(request.Params.ToggleAfter) * time.Second
		device := g.acceptCommand(gatewayID, command)
		if device == nil {
			return nil
		}
		notifications = d.encodeState(device)
	}
	_, replyTopic, _ := gateway.SplitFullTopic(request.Source + "/rpc")
	reply := newJSONMessage(replyTopic, object{"id": request.ID, "src": shellySource, "dst": request.Source, "result": result})
	return append([]gateway.Message{reply}, notifications...)
}
