package devicesimulator

import (
	"time"

	"voltine/server/internal/gateway"
)

// Device is one simulated device.
type Device struct {
	ID            string
	Name          string
	Type          gateway.DeviceType
	Capabilities  gateway.Capabilities
	IsMeterReader bool
	State         gateway.State
	// LoadW is the value of State.PowerW while the device is on.
	LoadW        int
	IndexWh      float64
	SerialNumber string
	IsSilent     bool
	// IsOffline is reported by Zigbee2MQTT and the generic protocol. For the others, see Gateway.SetOnline.
	IsOffline bool

	commands []gateway.Command
}

// ApplyCommand changes the device's state as command requests.
func (d *Device) ApplyCommand(command gateway.Command) {
	switch command.Action {
	case gateway.ActionSetpoint:
		d.State.SetpointC = &command.SetpointC
	case gateway.ActionMode:
		d.State = d.State.Merge(gateway.State{Mode: command.Mode})
	case gateway.ActionOn, gateway.ActionOff:
		d.State.On = new(command.Action == gateway.ActionOn)
		d.State.ChargerMode = command.ChargerMode
	}
	if d.Capabilities.Metering && command.Action != gateway.ActionSetpoint {
		d.State.PowerW = new(0)
		if d.isOn() {
			d.State.PowerW = new(d.LoadW)
		}
	}
}

func (d *Device) isOn() bool { return d.State.On != nil && *d.State.On }

func (d *Device) advanceIndex(duration time.Duration) {
	if d.State.PowerW != nil {
		d.IndexWh += float64(max(*d.State.PowerW, 0)) * duration.Hours()
	}
}

// NewWaterHeater returns a metering relay with a timer, which is off.
func NewWaterHeater(id, name string) Device {
	return Device{
		ID: id, Name: name, Type: gateway.TypeWaterHeater, LoadW: 2200, IndexWh: 812_000,
		Capabilities: gateway.Capabilities{Switch: true, Metering: true, Timer: true},
		State:        gateway.State{On: new(false), PowerW: new(0)},
	}
}

// NewRelay returns a relay without metering or a timer, which is off.
func NewRelay(id, name string) Device {
	return Device{
		ID: id, Name: name, Type: gateway.TypeOther,
		Capabilities: gateway.Capabilities{Switch: true},
		State:        gateway.State{On: new(false)},
	}
}

// NewThermostat returns a thermostat without a switch, set to 19 °C.
func NewThermostat(id, name string) Device {
	return Device{
		ID: id, Name: name, Type: gateway.TypeThermostat,
		Capabilities: gateway.Capabilities{Setpoint: &gateway.SetpointRange{MinC: 5, MaxC: 30, StepC: 0.5}},
		State:        gateway.State{SetpointC: new(19.0), TemperatureC: new(19.8)},
	}
}

// NewRadiator returns a metering pilot-wire module in eco mode.
func NewRadiator(id, name string) Device {
	modes := []gateway.PilotWireMode{
		gateway.ModeComfort, gateway.ModeComfort1, gateway.ModeComfort2, gateway.ModeEco, gateway.ModeFrostProtection,
	}
	return Device{
		ID: id, Name: name, Type: gateway.TypeRadiator, LoadW: 250, IndexWh: 164_000,
		Capabilities: gateway.Capabilities{Switch: true, Modes: modes, Metering: true},
		State:        gateway.State{On: new(true), Mode: gateway.ModeEco, TemperatureC: new(18.0), PowerW: new(250)},
	}
}

// NewCharger returns a charger that is off, with a car plugged in.
func NewCharger(id, name string) Device {
	return Device{
		ID: id, Name: name, Type: gateway.TypeEVCharger, LoadW: 3700, IndexWh: 1_530_000,
		Capabilities: gateway.Capabilities{Switch: true, Metering: true},
		State:        gateway.State{On: new(false), ChargerMode: "off", ChargePct: new(64), PowerW: new(0), PluggedIn: new(true)},
	}
}

// NewSolarPanels returns an inverter that produces nothing.
func NewSolarPanels(id, name string) Device {
	return Device{
		ID: id, Name: name, Type: gateway.TypeSolar, IndexWh: 4_210_000,
		Capabilities: gateway.Capabilities{Metering: true},
		State:        gateway.State{PowerW: new(0)},
	}
}

// NewBattery returns a battery that supplies the home.
func NewBattery(id, name string) Device {
	return Device{
		ID: id, Name: name, Type: gateway.TypeBattery, LoadW: -2500,
		Capabilities: gateway.Capabilities{Switch: true, Metering: true},
		State:        gateway.State{On: new(false), ChargePct: new(58), PowerW: new(420)},
	}
}

// NewMeterReader returns a reader on a Linky meter.
func NewMeterReader(id, name string) Device {
	return Device{
		ID: id, Name: name, Type: gateway.TypeOther, IsMeterReader: true, IndexWh: 12_345_000, SerialNumber: "000000000001",
		Capabilities: gateway.Capabilities{Metering: true},
		State:        gateway.State{PowerW: new(900)},
	}
}

// ListTypicalDevices returns a selection of devices that the protocol supports.
func ListTypicalDevices(protocol gateway.Protocol) []Device {
	offlineRadiator := NewRadiator("0x0000000000000003", "Office radiator")
	offlineRadiator.ApplyCommand(gateway.Command{Action: gateway.ActionMode, Mode: gateway.ModeFrostProtection})
	offlineRadiator.IsOffline = true
	return map[gateway.Protocol][]Device{
		gateway.ProtocolShelly: {NewWaterHeater("switch:0", "Hot water tank"), NewRelay("switch:1", "Towel rail")},
		gateway.ProtocolZigbee2MQTT: {
			NewThermostat("0x0000000000000001", "Living room"),
			NewRadiator("0x0000000000000002", "Bedroom radiator"),
			offlineRadiator,
			NewRelay("0x0000000000000004", "Washing machine"),
			NewMeterReader("0x0000000000000005", "Linky"),
		},
		gateway.ProtocolEvcc: {
			NewCharger("loadpoints/1", "Car charger"), NewSolarPanels("pv", "Solar panels"), NewBattery("battery", "Battery"),
		},
		gateway.ProtocolGeneric: {
			NewThermostat("thermostat", "Living room"),
			NewRadiator("radiator", "Bedroom radiator"),
			NewWaterHeater("water-heater", "Hot water tank"),
			NewCharger("charger", "Car charger"),
			NewSolarPanels("solar", "Solar panels"),
			NewBattery("battery", "Battery"),
			NewRelay("plug", "Washing machine"),
			NewMeterReader("meter", "Linky"),
		},
	}[protocol]
}
