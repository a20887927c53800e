package gateway

import (
	"encoding/json"
	"fmt"
	"maps"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"voltine/server/internal/energy"
)

// A Shelly answers a request on "<src>/rpc", and the answer to a command names neither the component
// nor the new value. So a command's src is "<prefix>/reply/<component>/<value>".
var (
	shellyComponentPattern    = regexp.MustCompile(`^(switch|thermostat|pm1):(\d{1,3})$`)
	shellyCommandReplyPattern = regexp.MustCompile(`^reply/([^/]+)/([^/]+)/rpc$`)
)

// shellyAdapter speaks the RPC protocol of Shelly devices from generation 2 on.
type shellyAdapter struct{}

type shellyRequest struct {
	ID     int32          `json:"id"`
	Source string         `json:"src"`
	Method string         `json:"method"`
	Params map[string]any `json:"params,omitempty"`
}

type shellyFrame struct {
	ID     int32                      `json:"id"`
	Params map[string]json.RawMessage `json:"params"`
	Result map[string]json.RawMessage `json:"result"`
	Error  any                        `json:"error"`
}

type shellyStatus struct {
	Output   *bool    `json:"output"`
	Enable   *bool    `json:"enable"`
	TargetC  *float64 `json:"target_C"`
	CurrentC *float64 `json:"current_C"`
	PowerW   *float64 `json:"apower"`
	Energy   struct {
		TotalWh *float64 `json:"total"`
	} `json:"aenergy"`
}

func (shellyAdapter) DescribeDevice(gatewayID string) (Descriptor, bool) {
	match := shellyComponentPattern.FindStringSubmatch(gatewayID)
	if match == nil {
		return Descriptor{}, false
	}
	device := Descriptor{GatewayID: gatewayID, Name: "Shelly " + gatewayID, SuggestedType: TypeOther}
	switch match[1] {
	case "switch":
		device.Capabilities = Capabilities{Switch: true, Timer: true}
	case "thermostat":
		device.SuggestedType = TypeThermostat
		device.Capabilities = Capabilities{Switch: true, Setpoint: narrowSetpointRange(SetpointRange{})}
	}
	return device, true
}

func (a shellyAdapter) DecodeMessage(message Message, announced []Descriptor) (Report, error) {
	if message.Topic == "online" {
		return decodeShellyAvailability(message), nil
	}
	if component, isStatus := strings.CutPrefix(message.Topic, "status/"); isStatus {
		return a.decodeStatuses(map[string]json.RawMessage{component: message.Payload}, announced)
	}
	if !strings.HasSuffix(message.Topic, "/rpc") {
		return Report{}, nil
	}
	var frame shellyFrame
	if err := json.Unmarshal(message.Payload, &frame); err != nil {
		return Report{}, fmt.Errorf("decode Shelly frame: %w", err)
	}
	switch message.Topic {
	case "events/rpc":
		return a.decodeStatuses(frame.Params, announced)
	case "reply/status/rpc":
		return a.decodeStatuses(frame.Result, announced)
	case "reply/config/rpc":
		return a.decodeNames(frame.Result, announced), nil
	default:
		return decodeShellyCommandReply(message, frame), nil
	}
}

// decodeShellyAvailability asks a device that connects for its status, which it does not retain.
func decodeShellyAvailability(message Message) Report {
	report := Report{Online: parseBoolean(string(message.Payload), "true", "false")}
	if report.Online != nil && *report.Online {
		report.Requests = []Message{
			encodeShellyRequest(message.Username, "status", shellyRequest{ID: 1, Method: "Shelly.GetStatus"}),
			encodeShellyRequest(message.Username, "config", shellyRequest{ID: 2, Method: "Shelly.GetConfig"}),
		}
	}
	return report
}

func (a shellyAdapter) decodeStatuses(statuses map[string]json.RawMessage, announced []Descriptor) (Report, error) {
	var report Report
	for _, component := range slices.Sorted(maps.Keys(statuses)) {
		device, isSupported := resolveDescriptor(a, announced, component)
		if !isSupported {
			continue
		}
		var status shellyStatus
		if err := json.Unmarshal(statuses[component], &status); err != nil {
			return Report{}, fmt.Errorf("decode Shelly status of %s: %w", component, err)
		}
		update := Update{
			GatewayID: component,
			State: State{
				On:           status.Output,
				SetpointC:    convertTemperature(status.TargetC),
				TemperatureC: convertTemperature(status.CurrentC),
				PowerW:       convertPower(status.PowerW),
			},
			Index: convertIndex(status.Energy.TotalWh, energy.WattHour, ""),
		}
		if device.Capabilities.Setpoint != nil {
			update.State.On = status.Enable // A thermostat's output is its heat demand.
		}
		if update.Index != nil || update.State.PowerW != nil {
			device.Capabilities.Metering = true
		}
		report.Announced = append(report.Announced, device)
		report.Updates = append(report.Updates, update)
	}
	return report, nil
}

func (a shellyAdapter) decodeNames(configurations map[string]json.RawMessage, announced []Descriptor) Report {
	var report Report
	for _, component := range slices.Sorted(maps.Keys(configurations)) {
		var configuration struct {
			Name string `json:"name"`
		}
		device, isSupported := resolveDescriptor(a, announced, component)
		if isSupported && json.Unmarshal(configurations[component], &configuration) == nil {
			device.Name = sanitizeName(configuration.Name, device.Name)
			report.Announced = append(report.Announced, device)
		}
	}
	return report
}

func decodeShellyCommandReply(message Message, frame shellyFrame) Report {
	match := shellyCommandReplyPattern.FindStringSubmatch(message.Topic)
	if match == nil || message.IsRetained || frame.ID == 0 {
		return Report{}
	}
	update := Update{GatewayID: match[1], CommandID: frame.ID, IsRejection: frame.Error != nil}
	if !update.IsRejection {
		update.State.On = parseBoolean(match[2], string(ActionOn), string(ActionOff))
		update.State.SetpointC = convertTemperature(parseNumber(match[2]))
	}
	return Report{Updates: []Update{update}}
}

func (shellyAdapter) EncodeCommand(username string, device Descriptor, commandID int32, command Command) Message {
	componentType, componentID, _ := strings.Cut(device.GatewayID, ":")
	request := shellyRequest{ID: commandID, Method: "Thermostat.SetConfig", Params: map[string]any{"id": parseNumber(componentID)}}
	value := string(command.Action)
	switch {
	case command.Action == ActionSetpoint:
		value = strconv.FormatFloat(command.SetpointC, 'f', -1, 64)
		request.Params["config"] = map[string]any{"target_C": command.SetpointC}
	case componentType == "thermostat":
		request.Params["config"] = map[string]any{"enable": command.Action == ActionOn}
	default:
		request.Method = "Switch.Set"
		request.Params["on"] = command.Action == ActionOn
		if command.RevertAfter > 0 {
			request.Params["toggle_after"] = command.getTimerSeconds()
		}
	}
	return encodeShellyRequest(username, device.GatewayID+"/"+value, request)
}

func encodeShellyRequest(username, replyPath string, request shellyRequest) Message {
	request.Source = FormatTopicPrefix(username) + "/reply/" + replyPath
	return NewJSONMessage(username, "rpc", request)
}
