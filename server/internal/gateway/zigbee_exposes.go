package gateway

import (
	"bytes"
	"cmp"
	"encoding/json"
	"fmt"
	"maps"
	"regexp"
	"slices"
	"strings"
)

// The bits of an expose's access field.
const (
	zigbeeAccessSet = 0b010
	zigbeeAccessGet = 0b100
)

const linkyTotalProperty = "current_summ_delivered"

// A gateway ID is the IEEE address, followed by the endpoint on a multi-channel device.
var zigbeeIDPattern = regexp.MustCompile(`^0x[0-9a-fA-F]{1,16}(/\w{1,32})?$`)

// zigbeeModesByValue holds each manufacturer's spelling of the pilot-wire modes.
var zigbeeModesByValue = map[string]PilotWireMode{
	"comfort":          ModeComfort,
	"comfort_-1":       ModeComfort1,
	"comfort_1":        ModeComfort1,
	"comfort_-2":       ModeComfort2,
	"comfort_2":        ModeComfort2,
	"eco":              ModeEco,
	"energy_saving":    ModeEco,
	"frost_protection": ModeFrostProtection,
	"antifrost":        ModeFrostProtection,
	"off":              ModeOff,
}

// ZigbeeBinding maps the device model to the properties of one Zigbee2MQTT device.
type ZigbeeBinding struct {
	FriendlyName        string                   `json:"friendlyName"`
	SwitchProperty      string                   `json:"switchProperty,omitempty"`
	OnValue             string                   `json:"onValue,omitempty"`
	OffValue            string                   `json:"offValue,omitempty"`
	SetpointProperty    string                   `json:"setpointProperty,omitempty"`
	TemperatureProperty string                   `json:"temperatureProperty,omitempty"`
	ModeProperty        string                   `json:"modeProperty,omitempty"`
	ValuesByMode        map[PilotWireMode]string `json:"valuesByMode,omitempty"`
	PowerProperty       string                   `json:"powerProperty,omitempty"`
	EnergyProperty      string                   `json:"energyProperty,omitempty"`
}

type zigbeeDevice struct {
	Address      string `json:"ieee_address"`
	FriendlyName string `json:"friendly_name"`
	Disabled     bool   `json:"disabled"`
	Definition   struct {
		Exposes []zigbeeExpose `json:"exposes"`
	} `json:"definition"`
}

type zigbeeExpose struct {
	Type      string         `json:"type"`
	Name      string         `json:"name"`
	Property  string         `json:"property"`
	Endpoint  string         `json:"endpoint"`
	Access    int            `json:"access"`
	Unit      string         `json:"unit"`
	Values    []any          `json:"values"`
	ValueOn   any            `json:"value_on"`
	ValueOff  any            `json:"value_off"`
	ValueMin  float64        `json:"value_min"`
	ValueMax  float64        `json:"value_max"`
	ValueStep float64        `json:"value_step"`
	Features  []zigbeeExpose `json:"features"`
}

func decodeZigbeeInventory(message Message, announced []Descriptor) (Report, error) {
	var devices []zigbeeDevice
	// Names and properties are stored as they are, and PostgreSQL cannot store NUL.
	payload := bytes.ReplaceAll(message.Payload, []byte(`\u0000`), []byte(`\u0001`))
	if err := json.Unmarshal(payload, &devices); err != nil {
		return Report{}, fmt.Errorf("decode Zigbee2MQTT inventory: %w", err)
	}
	report := Report{IsInventory: devices != nil}
	for _, device := range devices {
		channels := groupExposesByChannel(device.Definition.Exposes)
		for _, endpoint := range slices.Sorted(maps.Keys(channels)) {
			descriptor := describeZigbeeChannel(device, endpoint, channels[endpoint])
			isSupported := descriptor.Capabilities.IsControllable() || descriptor.Capabilities.Metering
			if device.Disabled || !isSupported || !zigbeeIDPattern.MatchString(descriptor.GatewayID) {
				continue
			}
			report.Announced = append(report.Announced, descriptor)
			// States are not retained. A retained inventory means that the server may have missed some.
			_, isKnown := resolveDescriptor(zigbeeAdapter{}, announced, descriptor.GatewayID)
			request := buildZigbeeStateRequest(descriptor.Zigbee, channels[endpoint])
			if len(request) > 0 && (!isKnown || message.IsRetained) {
				report.Requests = append(report.Requests, NewJSONMessage(message.Username, device.Address+"/get", request))
			}
		}
	}
	return report, nil
}

// groupExposesByChannel flattens switches and thermostats, and leaves out the features of lights,
// covers and locks. A device with at most one endpoint has the single channel "".
func groupExposesByChannel(exposes []zigbeeExpose) map[string][]zigbeeExpose {
	var flattened []zigbeeExpose
	for _, expose := range exposes {
		if expose.Type == "switch" || expose.Type == "climate" {
			flattened = append(flattened, expose.Features...)
		} else if expose.Features == nil {
			flattened = append(flattened, expose)
		}
	}
	channels := map[string][]zigbeeExpose{"": nil}
	for _, expose := range flattened {
		channels[expose.Endpoint] = append(channels[expose.Endpoint], expose)
	}
	if endpointCount := len(channels) - 1; endpointCount <= 1 {
		return map[string][]zigbeeExpose{"": flattened}
	}
	return channels
}

func describeZigbeeChannel(device zigbeeDevice, endpoint string, exposes []zigbeeExpose) Descriptor {
	descriptor := Descriptor{
		GatewayID:     device.Address,
		Name:          sanitizeName(device.FriendlyName+" "+endpoint, device.Address),
		SuggestedType: TypeOther,
		Zigbee:        ZigbeeBinding{FriendlyName: device.FriendlyName},
	}
	if endpoint != "" {
		descriptor.GatewayID += "/" + endpoint
	}
	for _, expose := range exposes {
		bindZigbeeMeasurement(&descriptor, expose)
		if expose.Access&zigbeeAccessSet != 0 {
			bindZigbeeControl(&descriptor, expose)
		}
	}
	if index := slices.IndexFunc(exposes, isPilotWireExpose); index >= 0 {
		bindZigbeePilotWire(&descriptor, exposes[index])
	}
	return descriptor
}

func bindZigbeeMeasurement(descriptor *Descriptor, expose zigbeeExpose) {
	binding := &descriptor.Zigbee
	switch name := cmp.Or(expose.Name, expose.Property); {
	case name == "local_temperature":
		binding.TemperatureProperty = expose.Property
	case name == "power" && expose.Unit == "W":
		binding.PowerProperty = expose.Property
	case name == "energy" && expose.Unit == "kWh":
		binding.EnergyProperty = expose.Property
	case expose.Property == linkyTotalProperty || expose.Property == "current_tier1_summ_delivered":
		descriptor.IsMeterReader = true
	}
	descriptor.Capabilities.Metering = binding.PowerProperty != "" || binding.EnergyProperty != "" || descriptor.IsMeterReader
}

func bindZigbeeControl(descriptor *Descriptor, expose zigbeeExpose) {
	switch cmp.Or(expose.Name, expose.Property) {
	case "state":
		onValue, _ := expose.ValueOn.(string)
		offValue, _ := expose.ValueOff.(string)
		// Settings such as window detection are also switches named state, under another property.
		if expose.Property == "state" || expose.Property == "state_"+expose.Endpoint {
			bindZigbeeSwitch(descriptor, expose.Property, onValue, offValue)
		}
	case "system_mode":
		if slices.Contains(expose.Values, "heat") && slices.Contains(expose.Values, "off") {
			bindZigbeeSwitch(descriptor, expose.Property, "heat", "off")
		}
	case "occupied_heating_setpoint", "current_heating_setpoint":
		deviceRange := SetpointRange{MinC: expose.ValueMin, MaxC: expose.ValueMax, StepC: expose.ValueStep}
		descriptor.SuggestedType = TypeThermostat
		descriptor.Capabilities.Setpoint = narrowSetpointRange(deviceRange)
		descriptor.Zigbee.SetpointProperty = expose.Property
	}
}

func bindZigbeeSwitch(descriptor *Descriptor, property, onValue, offValue string) {
	if onValue != offValue && !descriptor.Capabilities.Switch {
		descriptor.Capabilities.Switch = true
		descriptor.Zigbee.SwitchProperty, descriptor.Zigbee.OnValue, descriptor.Zigbee.OffValue = property, onValue, offValue
	}
}

func isPilotWireExpose(expose zigbeeExpose) bool {
	modes := slices.Collect(maps.Keys(mapPilotWireValues(expose)))
	// Radiator valves also have comfort and frost presets, but no lowered comfort.
	isPilotWire := strings.HasPrefix(expose.Property, "pilot_wire_mode") || expose.Property == "fip_setting" ||
		expose.Property == "preset" && slices.Contains(modes, ModeComfort1)
	return isPilotWire && expose.Access&zigbeeAccessSet != 0 && canSwitchByMode(modes)
}

func mapPilotWireValues(expose zigbeeExpose) map[PilotWireMode]string {
	valuesByMode := map[PilotWireMode]string{}
	for _, value := range expose.Values {
		text, _ := value.(string)
		if mode, isMode := zigbeeModesByValue[text]; isMode {
			valuesByMode[mode] = text
		}
	}
	return valuesByMode
}

func bindZigbeePilotWire(descriptor *Descriptor, expose zigbeeExpose) {
	binding := &descriptor.Zigbee
	binding.ModeProperty, binding.ValuesByMode = expose.Property, mapPilotWireValues(expose)
	binding.SwitchProperty = "" // The mode alone says whether the radiator heats.
	descriptor.SuggestedType = TypeRadiator
	descriptor.Capabilities.Switch = true
	descriptor.Capabilities.Modes = filterCommandableModes(slices.Collect(maps.Keys(binding.ValuesByMode)))
}

// buildZigbeeStateRequest returns the payload that reads the bound controls that can be read.
func buildZigbeeStateRequest(binding ZigbeeBinding, exposes []zigbeeExpose) zigbeeState {
	request := zigbeeState{}
	controls := []string{binding.SwitchProperty, binding.SetpointProperty, binding.ModeProperty}
	for _, expose := range exposes {
		if expose.Access&zigbeeAccessGet != 0 && slices.Contains(controls, expose.Property) {
			request[expose.Property] = ""
		}
	}
	return request
}
