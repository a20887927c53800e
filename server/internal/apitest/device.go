package apitest

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/dev/devicesimulator"
	"voltine/server/internal/app"
	"voltine/server/internal/gateway"
	"voltine/server/internal/gateway/broker"
	"voltine/server/internal/gateway/brokertest"
)

// UseMemoryBroker connects a server to a broker in memory, which is also the simulators' dialer.
func UseMemoryBroker(memoryBroker *devicesimulator.MemoryBroker) Option {
	return func(options *app.Options) {
		options.Broker, options.BrokerPublicURL = memoryBroker, "mqtts://broker.example:8883"
	}
}

// UseMosquitto gives a server its own client of mosquitto, so each replica needs the option again.
func UseMosquitto(mosquitto *brokertest.Mosquitto) Option {
	return func(options *app.Options) {
		options.Broker = broker.NewClient(mosquitto.Settings, options.Logger)
		options.BrokerPublicURL = mosquitto.PublicURL.String()
	}
}

// UseCommandTimeout replaces the 10 s for which a command waits.
func UseCommandTimeout(timeout time.Duration) Option {
	return func(options *app.Options) { options.CommandTimeout = timeout }
}

// Gateway is one of a user's connections, with the simulator behind it.
type Gateway struct {
	*devicesimulator.Gateway
	Connection api.GatewayConnection
	user       *User
}

// CreateConnection creates a connection to which nothing is connected.
func (u *User) CreateConnection(protocol gateway.Protocol) api.GatewayConnection {
	u.T.Helper()
	input := api.GatewayConnectionInput{Name: "Gateway", Protocol: api.Protocol(protocol)}
	return Decode[api.GatewayConnection](u.Post("/gateway-connections", input))
}

// ConnectGateway creates a connection and waits until it is online and has announced devices.
func (u *User) ConnectGateway(
	dialer devicesimulator.Dialer, protocol gateway.Protocol, devices ...devicesimulator.Device,
) *Gateway {
	u.T.Helper()
	connection := u.CreateConnection(protocol)
	credential := devicesimulator.Credential{Username: connection.Username, Password: *connection.Password}
	simulator, err := devicesimulator.Connect(u.T.Context(), dialer, credential, protocol, devices...)
	require.NoError(u.T, err)
	u.T.Cleanup(simulator.Close)
	WaitUntil(u.T, func() bool {
		announced := slices.DeleteFunc(Decode[api.AnnouncedDeviceList](u.Get("/announced-devices")).Items,
			func(device api.AnnouncedDevice) bool { return device.ConnectionID != connection.ID })
		isOnline := slices.ContainsFunc(Decode[api.GatewayConnectionList](u.Get("/gateway-connections")).Items,
			func(other api.GatewayConnection) bool { return other.ID == connection.ID && other.Online })
		return isOnline && len(announced) == len(devices)
	})
	return &Gateway{Gateway: simulator, Connection: connection, user: u}
}

// AddDevice adds one of the gateway's devices to the home, and waits for its switch state or setpoint.
func (g *Gateway) AddDevice(simulated devicesimulator.Device) api.Device {
	g.user.T.Helper()
	device := Decode[api.Device](g.user.Post("/devices", api.DeviceInput{
		Type: api.DeviceType(simulated.Type), Name: simulated.Name, GatewayID: simulated.ID, ConnectionID: &g.Connection.ID,
	}))
	return g.user.WaitForDevice(device.ID, func(device api.Device) bool {
		return !simulated.Capabilities.IsControllable() || device.State.On != nil || device.State.SetpointC != nil
	})
}

// WaitForDevice returns the device once it meets condition.
func (u *User) WaitForDevice(deviceID uuid.UUID, condition func(api.Device) bool) (device api.Device) {
	u.T.Helper()
	WaitUntil(u.T, func() bool {
		device = Decode[api.Device](u.Get("/devices/" + deviceID.String()))
		return condition(device)
	})
	return device
}

// SendCommand posts a manual command.
func (u *User) SendCommand(deviceID uuid.UUID, input api.CommandInput) Response {
	return u.Post("/devices/"+deviceID.String()+"/command", input)
}
