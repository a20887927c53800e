package device_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/internal/apitest"
	"voltine/server/internal/device"
	"voltine/server/internal/gateway"
)

func postDevice(user *apitest.User, gatewayID string, connectionID *uuid.UUID) apitest.Response {
	input := api.DeviceInput{Type: api.DeviceTypeOther, Name: "New", GatewayID: gatewayID, ConnectionID: connectionID}
	return user.Post("/devices", input)
}

func TestCreateDeviceResolvesFriendlyNameToAddress(t *testing.T) {
	f := newFixture(t, gateway.ProtocolShelly, heater)
	f.user.ConnectGateway(f.dialer, gateway.ProtocolZigbee2MQTT, radiator)

	actual := apitest.Decode[api.Device](postDevice(f.user, " bedroom ", nil))

	assert.Equal(t, "0x02", actual.GatewayID)
}

func TestCreateDeviceRefusesUnusableGatewayID(t *testing.T) {
	f := newFixture(t, gateway.ProtocolShelly, heater)
	f.user.ConnectGateway(f.dialer, gateway.ProtocolShelly, relay)
	f.user.ConnectGateway(f.dialer, gateway.ProtocolShelly, relay)

	for gatewayID, expected := range map[string]string{
		heater.ID:  "already_added",
		relay.ID:   "ambiguous",
		"switch:9": "not_announced",
	} {
		assert.Equal(t, map[string]string{"gatewayId": expected}, postDevice(f.user, gatewayID, nil).RequireFieldErrors())
	}
}

func TestDeviceAddedBeforeItsAnnouncementComesOnlineWithIt(t *testing.T) {
	f := newFixture(t, gateway.ProtocolGeneric, heater)
	created := apitest.Decode[api.Device](postDevice(f.user, "pump", &f.device.ConnectionID))
	require.False(t, created.Online)

	f.gateway.PublishPayload("devices", `[{"id":"pump","capabilities":{"switch":true}}]`)

	actual := f.user.WaitForDevice(created.ID, func(actual api.Device) bool { return actual.Online })
	assert.True(t, actual.Capabilities.Switch)
}

func TestTypedGatewayIDNeverBecomesTopic(t *testing.T) {
	f := newFixture(t, gateway.ProtocolEvcc, charger)
	created := apitest.Decode[api.Device](postDevice(f.user, "loadpoints/#", &f.device.ConnectionID))

	f.user.SendCommand(created.ID, turnOn).RequireStatus(http.StatusConflict)
}

func TestCreateDeviceEnforcesTheLimit(t *testing.T) {
	f := newFixture(t, gateway.ProtocolGeneric, heater)
	for index := range device.MaxDevicesPerHome - 1 {
		postDevice(f.user, fmt.Sprint("plug-", index), &f.device.ConnectionID).RequireStatus(http.StatusCreated)
	}

	actual := postDevice(f.user, "plug", &f.device.ConnectionID).RequireError(http.StatusConflict)

	assert.Equal(t, "device_limit_reached", actual.Code)
}

func TestUpdateDeviceKeepsAbsentFields(t *testing.T) {
	f := newFixture(t, gateway.ProtocolShelly, relay)
	f.user.Patch(f.path, `{"ratedPowerW":750}`).RequireStatus(http.StatusOK)

	actual := apitest.Decode[api.Device](f.user.Patch(f.path, `{"name":" L'été; -- "}`))

	assert.Equal(t, "L'été; --", actual.Name)
	assert.Equal(t, new(750), actual.RatedPowerW)
}

func TestUpdateDeviceRemovesRatedPowerOfZero(t *testing.T) {
	f := newFixture(t, gateway.ProtocolShelly, relay)
	f.user.Patch(f.path, `{"ratedPowerW":750}`).RequireStatus(http.StatusOK)

	assert.Nil(t, apitest.Decode[api.Device](f.user.Patch(f.path, `{"ratedPowerW":0}`)).RatedPowerW)
}

func TestRemovedDeviceIsOfferedAgain(t *testing.T) {
	f := newFixture(t, gateway.ProtocolShelly, heater)
	require.True(t, f.listAnnounced()[0].IsAdded)

	f.user.Delete(f.path).RequireStatus(http.StatusNoContent)

	assert.False(t, f.listAnnounced()[0].IsAdded)
}

func TestAnotherHomeGetsNotFoundForEveryOperation(t *testing.T) {
	f := newFixture(t, gateway.ProtocolGeneric, heater)
	other := f.server.SignUpWithHome()

	for name, response := range map[string]apitest.Response{
		"get":               other.Get(f.path),
		"get usage":         other.Get(f.path + "/usage"),
		"command":           other.SendCommand(f.device.ID, turnOn),
		"rename":            other.Patch(f.path, `{"name":"Other"}`),
		"remove":            other.Delete(f.path),
		"add":               postDevice(other, heater.ID, &f.device.ConnectionID),
		"use as reader":     other.Put("/live-reader", api.LiveReaderInput{ConnectionID: f.device.ConnectionID, GatewayID: heater.ID}),
		"remove connection": other.Delete("/gateway-connections/" + f.device.ConnectionID.String()),
	} {
		assert.Equal(t, http.StatusNotFound, response.Status, name)
	}
	assert.Equal(t, f.device, f.getDevice())
	assert.Empty(t, f.listCommands())
}

func TestAnotherHomeListsNothing(t *testing.T) {
	other := newFixture(t, gateway.ProtocolShelly, heater).server.SignUpWithHome()

	for _, path := range []string{"/devices", "/announced-devices", "/gateway-connections"} {
		assert.JSONEq(t, `{"items":[]}`, string(other.Get(path).Body), path)
	}
}

func TestGatewayIDIsNotResolvedInAnotherHome(t *testing.T) {
	other := newFixture(t, gateway.ProtocolShelly, heater).server.SignUpWithHome()

	assert.Equal(t, map[string]string{"gatewayId": "not_announced"}, postDevice(other, heater.ID, nil).RequireFieldErrors())
}
