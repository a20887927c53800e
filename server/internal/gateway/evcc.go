package gateway

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"voltine/server/internal/energy"
	"voltine/server/internal/meterindex"
)

const (
	evccSolarID   = "pv"
	evccBatteryID = "battery"
)

var (
	evccLoadpointPattern      = regexp.MustCompile(`^loadpoints/[1-9]\d?$`)
	evccLoadpointTopicPattern = regexp.MustCompile(`^(loadpoints/[1-9]\d?)/(.+)$`)
	// evcc reports pv and minpv before version 0.316, and smart since.
	evccChargerModes = []string{"off", "now", "smart", "pv", "minpv"}
)

// evccAdapter speaks the MQTT API of evcc, which publishes one scalar per topic.
type evccAdapter struct{}

func (evccAdapter) DescribeDevice(gatewayID string) (Descriptor, bool) {
	device := Descriptor{GatewayID: gatewayID, Name: "evcc " + gatewayID, Capabilities: Capabilities{Switch: true, Metering: true}}
	switch {
	case gatewayID == evccSolarID:
		device.SuggestedType = TypeSolar
		device.Capabilities.Switch = false
	case gatewayID == evccBatteryID:
		device.SuggestedType = TypeBattery
		device.NeedsRenewal = true
	case evccLoadpointPattern.MatchString(gatewayID):
		device.SuggestedType = TypeEVCharger
	default:
		return Descriptor{}, false
	}
	return device, true
}

func (a evccAdapter) DecodeMessage(message Message, announced []Descriptor) (Report, error) {
	value := string(message.Payload)
	if message.Topic == "status" {
		return Report{Online: parseBoolean(value, "online", "offline")}, nil
	}
	var update Update
	if match := evccLoadpointTopicPattern.FindStringSubmatch(message.Topic); match != nil {
		update = decodeEvccLoadpoint(match[1], match[2], value)
	} else {
		update = decodeEvccSite(message.Topic, value)
	}
	device, isSupported := resolveDescriptor(a, announced, update.GatewayID)
	if !isSupported {
		return Report{}, nil
	}
	if message.Topic == device.GatewayID+"/title" {
		device.Name = sanitizeName(value, device.Name)
	}
	report := Report{Updates: []Update{update}}
	// A site without panels or a battery also publishes a battery mode and zeros.
	isSiteDefault := strings.HasPrefix(message.Topic, "site/batteryMode") ||
		strings.HasPrefix(message.Topic, "site/") && value == "0"
	if value != "" && !isSiteDefault {
		report.Announced = []Descriptor{device}
	}
	return report, nil
}

func decodeEvccLoadpoint(gatewayID, key, value string) Update {
	update := Update{GatewayID: gatewayID}
	switch key {
	case "mode":
		if slices.Contains(evccChargerModes, value) {
			update.State = State{On: new(value == "now"), ChargerMode: value}
		}
	case "mode/set":
		update.ConfirmsState = value == "" // evcc clears the topic once it has handled a command.
	case "connected":
		update.State.PluggedIn = parseBoolean(value, "true", "false")
	case "vehicleSoc":
		update.State.ChargePct = convertPercentage(parseNumber(value))
	case "chargePower":
		update.State.PowerW = convertPower(parseNumber(value))
	case "chargeTotalImport":
		update.Index = parseEvccIndex(value)
	}
	return update
}

func decodeEvccSite(topic, value string) Update {
	switch topic {
	case "site/pv":
		return Update{GatewayID: evccSolarID}
	case "site/pvPower":
		return Update{GatewayID: evccSolarID, State: State{PowerW: convertPower(parseNumber(value))}}
	case "site/pvEnergy":
		return Update{GatewayID: evccSolarID, Index: parseEvccIndex(value)}
	case "site/battery/power", "site/batteryPower":
		return Update{GatewayID: evccBatteryID, State: State{PowerW: convertPower(parseNumber(value))}}
	case "site/battery/soc", "site/batterySoc":
		return Update{GatewayID: evccBatteryID, State: State{ChargePct: convertPercentage(parseNumber(value))}}
	case "site/batteryModeExternal":
		return Update{GatewayID: evccBatteryID, State: State{On: new(value == "charge")}}
	case "site/batteryMode/set":
		return Update{GatewayID: evccBatteryID, ConfirmsState: value == ""}
	default:
		return Update{}
	}
}

// parseEvccIndex returns nil for 0, which evcc publishes for a meter that measures power only.
func parseEvccIndex(kWh string) *meterindex.Index {
	if kWh == "0" {
		return nil
	}
	return convertIndex(parseNumber(kWh), energy.KilowattHour, "")
}

func (evccAdapter) EncodeCommand(username string, device Descriptor, _ int32, command Command) Message {
	topic, modesByAction := device.GatewayID+"/mode/set", map[Action]string{ActionOn: "now", ActionOff: "off"}
	if device.GatewayID == evccBatteryID {
		topic, modesByAction = "site/batteryMode/set", map[Action]string{ActionOn: "charge", ActionOff: "normal"}
	}
	return Message{Username: username, Topic: topic, Payload: []byte(cmp.Or(command.ChargerMode, modesByAction[command.Action]))}
}
