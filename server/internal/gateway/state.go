package gateway

import (
	"cmp"
	"math"
	"slices"
)

// DeviceType is the kind of appliance behind a device.
type DeviceType string

// The device types.
const (
	TypeThermostat  DeviceType = "thermostat"
	TypeRadiator    DeviceType = "radiator"
	TypeWaterHeater DeviceType = "water_heater"
	TypeEVCharger   DeviceType = "ev_charger"
	TypeSolar       DeviceType = "solar"
	TypeBattery     DeviceType = "battery"
	TypeOther       DeviceType = "other"
)

// PilotWireMode is an order on a French radiator's pilot wire.
type PilotWireMode string

// The pilot-wire modes. ModeOff is reported by devices and never commanded.
const (
	ModeComfort         PilotWireMode = "comfort"
	ModeComfort1        PilotWireMode = "comfort_1"
	ModeComfort2        PilotWireMode = "comfort_2"
	ModeEco             PilotWireMode = "eco"
	ModeFrostProtection PilotWireMode = "frost_protection"
	ModeOff             PilotWireMode = "off"
)

// commandableModes is ordered from warmest to coldest.
var commandableModes = []PilotWireMode{ModeComfort, ModeComfort1, ModeComfort2, ModeEco, ModeFrostProtection}

func filterCommandableModes(modes []PilotWireMode) []PilotWireMode {
	var filtered []PilotWireMode
	for _, mode := range commandableModes {
		if slices.Contains(modes, mode) {
			filtered = append(filtered, mode)
		}
	}
	return filtered
}

// canSwitchByMode reports whether modes has the equivalents of on and off.
func canSwitchByMode(modes []PilotWireMode) bool {
	return slices.Contains(modes, ModeComfort) && slices.Contains(modes, ModeFrostProtection)
}

// State is what a device reports. A nil or empty field is unknown.
type State struct {
	On           *bool         `json:"on,omitempty"`
	SetpointC    *float64      `json:"setpointC,omitempty"`
	TemperatureC *float64      `json:"temperatureC,omitempty"`
	Mode         PilotWireMode `json:"mode,omitempty"`
	// ChargerMode is the mode of an evcc loadpoint, in evcc's spelling.
	ChargerMode string `json:"chargerMode,omitempty"`
	ChargePct   *int   `json:"chargePct,omitempty"`
	// PowerW is positive while a battery discharges.
	PowerW    *int  `json:"powerW,omitempty"`
	PluggedIn *bool `json:"pluggedIn,omitempty"`
}

// Merge returns the state with the known fields of update applied.
func (s State) Merge(update State) State {
	merged := State{
		On:           cmp.Or(update.On, s.On),
		SetpointC:    cmp.Or(update.SetpointC, s.SetpointC),
		TemperatureC: cmp.Or(update.TemperatureC, s.TemperatureC),
		Mode:         cmp.Or(update.Mode, s.Mode),
		ChargerMode:  cmp.Or(update.ChargerMode, s.ChargerMode),
		ChargePct:    cmp.Or(update.ChargePct, s.ChargePct),
		PowerW:       cmp.Or(update.PowerW, s.PowerW),
		PluggedIn:    cmp.Or(update.PluggedIn, s.PluggedIn),
	}
	if update.Mode != "" {
		merged.On = new(update.Mode != ModeFrostProtection && update.Mode != ModeOff)
	}
	return merged
}

// Capabilities lists the controls and measurements of a device.
type Capabilities struct {
	Switch   bool            `json:"switch,omitempty"`
	Setpoint *SetpointRange  `json:"setpoint,omitempty"`
	Modes    []PilotWireMode `json:"modes,omitempty"`
	Metering bool            `json:"metering,omitempty"`
	// Timer means that the device honours Command.RevertAfter.
	Timer bool `json:"timer,omitempty"`
}

// IsControllable reports whether the device accepts any command.
func (c Capabilities) IsControllable() bool {
	return c.Switch || c.Setpoint != nil || len(c.Modes) > 0
}

// SetpointRange holds the accepted setpoints: the multiples of StepC from MinC to MaxC.
type SetpointRange struct {
	MinC  float64 `json:"minC"`
	MaxC  float64 `json:"maxC"`
	StepC float64 `json:"stepC"`
}

const (
	minSetpointC  = 5.0
	maxSetpointC  = 30.0
	setpointStepC = 0.5
)

// Contains reports whether setpointC is an accepted setpoint.
func (r SetpointRange) Contains(setpointC float64) bool {
	return r.MinC <= setpointC && setpointC <= r.MaxC && math.Mod(setpointC, r.StepC) == 0
}

// narrowSetpointRange intersects 5–30 °C by 0.5 with a device's own range, in which a zero field is
// unknown. It returns nil if they share no setpoint.
func narrowSetpointRange(deviceRange SetpointRange) *SetpointRange {
	stepC := max(math.Ceil(min(deviceRange.StepC, maxSetpointC)/setpointStepC), 1) * setpointStepC
	minC := math.Ceil(max(deviceRange.MinC, minSetpointC)/stepC) * stepC
	maxC := math.Floor(min(cmp.Or(deviceRange.MaxC, maxSetpointC), maxSetpointC)/stepC) * stepC
	if minC > maxC {
		return nil
	}
	return &SetpointRange{MinC: minC, MaxC: maxC, StepC: stepC}
}

// FindNearest returns the accepted setpoint that is closest to setpointC.
func (r SetpointRange) FindNearest(setpointC float64) float64 {
	return min(max(math.Round(setpointC/r.StepC)*r.StepC, r.MinC), r.MaxC)
}
