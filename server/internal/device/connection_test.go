package device_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/internal/apitest"
	"voltine/server/internal/device"
	"voltine/server/internal/gateway"
)

func listConnections(user *apitest.User) []api.GatewayConnection {
	return apitest.Decode[api.GatewayConnectionList](user.Get("/gateway-connections")).Items
}

func TestPasswordIsOnlyInTheCreationReply(t *testing.T) {
	f := newFixture(t, gateway.ProtocolShelly, heater)

	assert.NotEmpty(t, f.gateway.Connection.Password)
	assert.Nil(t, listConnections(f.user)[0].Password)
}

func TestCreateConnectionNeedsBroker(t *testing.T) {
	user := apitest.NewServer(t).SignUpWithHome()

	actual := user.Post("/gateway-connections", `{"name":"Hub","protocol":"shelly"}`).RequireError(http.StatusNotImplemented)

	assert.Equal(t, "feature_not_configured", actual.Code)
}

func TestCreateConnectionEnforcesTheLimit(t *testing.T) {
	f := newFixture(t, gateway.ProtocolShelly, heater)
	for range device.MaxConnectionsPerHome - 1 {
		f.user.CreateConnection(gateway.ProtocolShelly)
	}

	actual := f.user.Post("/gateway-connections", `{"name":"Hub","protocol":"shelly"}`).RequireError(http.StatusConflict)

	assert.Equal(t, "connection_limit_reached", actual.Code)
}

func TestRemoveConnectionRemovesOnlyItsDevices(t *testing.T) {
	f := newFixture(t, gateway.ProtocolShelly, heater)
	expected := f.user.ConnectGateway(f.dialer, gateway.ProtocolGeneric, relay).AddDevice(relay)

	f.user.Delete("/gateway-connections/" + f.device.ConnectionID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []api.Device{expected}, apitest.Decode[api.DeviceList](f.user.Get("/devices")).Items)
}

func TestRemovalListenerCanStillCommandTheDevice(t *testing.T) {
	f := newFixture(t, gateway.ProtocolShelly, heater)
	f.server.Devices.AddRemovalListener(func(ctx context.Context, removed device.Device) error {
		return f.server.Devices.SendCommand(ctx, removed, gateway.NewSwitchCommand(true))
	})

	require.NoError(t, f.server.Devices.RemoveHomeConnections(t.Context(), f.user.Home.ID))

	assert.Equal(t, []gateway.Command{{Action: gateway.ActionOn}}, f.listCommands())
}
