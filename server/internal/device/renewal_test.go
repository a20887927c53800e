package device_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/internal/gateway"
)

func (f fixture) countRenewals() int {
	previousCount := len(f.listCommands())
	require.NoError(f.user.T, f.server.Devices.RenewCommands(f.user.T.Context()))
	return len(f.listCommands()) - previousCount
}

func TestBatteryChargeIsRenewed(t *testing.T) {
	f := newFixture(t, gateway.ProtocolEvcc, battery)

	f.confirmCommand(turnOn)

	assert.Positive(t, f.countRenewals())
}

func TestBatteryChargeIsNotRenewedAfterOff(t *testing.T) {
	f := newFixture(t, gateway.ProtocolEvcc, battery)
	f.confirmCommand(turnOn)

	f.confirmCommand(turnOff)

	assert.Zero(t, f.countRenewals())
}

func TestBatteryChargeIsNotRenewedAfterItsTimeout(t *testing.T) {
	f := newFixture(t, gateway.ProtocolEvcc, battery, shortTimeout)
	f.gateway.SetSilent(battery.ID, true)
	f.sendCommand(turnOn).RequireStatus(http.StatusGatewayTimeout)

	f.gateway.PublishPayload("site/batteryModeExternal", "charge")
	f.user.WaitForDevice(f.device.ID, func(actual api.Device) bool { return *actual.State.On })

	assert.Zero(t, f.countRenewals())
}

func TestBatteryChargeIsNotRenewedOnceAnotherControllerChangesTheMode(t *testing.T) {
	f := newFixture(t, gateway.ProtocolEvcc, battery)
	f.confirmCommand(turnOn)

	f.gateway.PublishPayload("site/batteryModeExternal", "holddischarge")
	f.user.WaitForDevice(f.device.ID, func(actual api.Device) bool { return !*actual.State.On })

	assert.Zero(t, f.countRenewals())
}
