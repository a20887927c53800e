package device

import (
	"voltine/server/api"
	"voltine/server/internal/gateway"
)

// ConvertDevice returns the API model of device.
func ConvertDevice(device Device) api.Device {
	return api.Device{
		ID:           device.ID,
		HomeID:       device.HomeID,
		ConnectionID: device.ConnectionID,
		Type:         api.DeviceType(device.Type),
		Name:         device.Name,
		GatewayID:    device.GatewayID,
		Online:       device.Online,
		Inverted:     device.Inverted,
		RatedPowerW:  device.RatedPowerW,
		Capabilities: convertCapabilities(device.Capabilities),
		State:        convertState(device.State),
		UpdatedAt:    device.UpdatedAt,
	}
}

// ConvertDevices returns the API models of devices. The result is never nil.
func ConvertDevices(devices []Device) []api.Device {
	converted := make([]api.Device, len(devices))
	for index, device := range devices {
		converted[index] = ConvertDevice(device)
	}
	return converted
}

func convertCapabilities(capabilities gateway.Capabilities) api.DeviceCapabilities {
	converted := api.DeviceCapabilities{Switch: capabilities.Switch, Metering: capabilities.Metering}
	if setpoint := capabilities.Setpoint; setpoint != nil {
		converted.Setpoint = &api.SetpointRange{MinC: setpoint.MinC, MaxC: setpoint.MaxC, StepC: setpoint.StepC}
	}
	for _, mode := range capabilities.Modes {
		converted.Modes = append(converted.Modes, api.PilotWireMode(mode))
	}
	return converted
}

func convertState(state gateway.State) api.DeviceState {
	converted := api.DeviceState{
		On:           state.On,
		SetpointC:    state.SetpointC,
		TemperatureC: state.TemperatureC,
		ChargePct:    state.ChargePct,
		PowerW:       state.PowerW,
		PluggedIn:    state.PluggedIn,
	}
	if mode := api.PilotWireMode(state.Mode); mode.Valid() {
		converted.Mode = &mode
	}
	if state.PluggedIn != nil && !*state.PluggedIn {
		converted.ChargePct = nil // Without a car, the last value is stale or 0.
	}
	return converted
}
