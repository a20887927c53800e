package device_test

import (
	"testing"
	"time"

	"voltine/server/api"
	"voltine/server/dev/devicesimulator"
	"voltine/server/internal/apitest"
	"voltine/server/internal/gateway"
)

// shortTimeout is for tests in which no command is confirmed.
var shortTimeout = apitest.UseCommandTimeout(300 * time.Millisecond)

var (
	heater     = devicesimulator.NewWaterHeater("switch:0", "Tank")
	relay      = devicesimulator.NewRelay("switch:1", "Towel rail")
	thermostat = devicesimulator.NewThermostat("0x01", "Hall")
	radiator   = devicesimulator.NewRadiator("0x02", "Bedroom")
	reader     = devicesimulator.NewMeterReader("0x03", "Linky")
	charger    = devicesimulator.NewCharger("loadpoints/1", "Garage")
	panels     = devicesimulator.NewSolarPanels("pv", "Roof")
	battery    = devicesimulator.NewBattery("battery", "Cellar")

	turnOn  = api.CommandInput{Action: api.CommandActionOn}
	turnOff = api.CommandInput{Action: api.CommandActionOff}
)

// fixture is a home with one connection and one added device.
type fixture struct {
	server  *apitest.Server
	dialer  devicesimulator.Dialer
	user    *apitest.User
	gateway *apitest.Gateway
	device  api.Device
	// path is the device's API path.
	path string
}

func newFixture(t testing.TB, protocol gateway.Protocol, simulated devicesimulator.Device, options ...apitest.Option) fixture {
	broker := devicesimulator.NewMemoryBroker()
	return addHome(apitest.NewServer(t, append(options, apitest.UseMemoryBroker(broker))...), broker, protocol, simulated)
}

func addHome(
	server *apitest.Server, dialer devicesimulator.Dialer, protocol gateway.Protocol, simulated devicesimulator.Device,
) fixture {
	f := fixture{server: server, dialer: dialer, user: server.SignUpWithHome()}
	f.gateway = f.user.ConnectGateway(dialer, protocol, simulated)
	f.device = f.gateway.AddDevice(simulated)
	f.path = "/devices/" + f.device.ID.String()
	return f
}

func (f fixture) sendCommand(input api.CommandInput) apitest.Response {
	return f.user.SendCommand(f.device.ID, input)
}

func (f fixture) confirmCommand(input api.CommandInput) api.DeviceState {
	f.user.T.Helper()
	return apitest.Decode[api.Device](f.sendCommand(input)).State
}

// startCommand returns once the device has received the command.
func (f fixture) startCommand(input api.CommandInput) <-chan apitest.Response {
	response := make(chan apitest.Response, 1)
	go func() { response <- f.sendCommand(input) }()
	apitest.WaitUntil(f.user.T, func() bool { return len(f.listCommands()) > 0 })
	return response
}

func (f fixture) listCommands() []gateway.Command { return f.gateway.ListCommands(f.device.GatewayID) }

func (f fixture) getDevice() api.Device { return apitest.Decode[api.Device](f.user.Get(f.path)) }

func (f fixture) listAnnounced() []api.AnnouncedDevice {
	return apitest.Decode[api.AnnouncedDeviceList](f.user.Get("/announced-devices")).Items
}

func (f fixture) waitForOnline(expected bool) {
	f.user.T.Helper()
	f.user.WaitForDevice(f.device.ID, func(device api.Device) bool { return device.Online == expected })
}

func (f fixture) waitForPower(expectedW int) api.Device {
	f.user.T.Helper()
	return f.user.WaitForDevice(f.device.ID, func(device api.Device) bool {
		return device.State.PowerW != nil && *device.State.PowerW == expectedW
	})
}

// reportState changes a device of the generic protocol, and waits until the server has stored the
// report, which it marks with a new temperature.
func (f fixture) reportState(update func(*devicesimulator.Device)) {
	f.user.T.Helper()
	markerC := 0.0
	f.gateway.UpdateDevice(f.device.GatewayID, func(device *devicesimulator.Device) {
		update(device)
		if device.State.TemperatureC != nil {
			markerC = *device.State.TemperatureC + 1
		}
		device.State.TemperatureC = &markerC
	})
	f.user.WaitForDevice(f.device.ID, func(device api.Device) bool {
		return device.State.TemperatureC != nil && *device.State.TemperatureC == markerC
	})
}

// reportIndex advances the clock by elapsed, then reports indexWh.
func (f fixture) reportIndex(elapsed time.Duration, indexWh float64) {
	f.user.T.Helper()
	f.server.Clock.Advance(elapsed)
	f.reportState(func(device *devicesimulator.Device) { device.IndexWh = indexWh })
}
