package device_test

import (
	"log/slog"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"

	"voltine/server/api"
	"voltine/server/dev/devicesimulator"
	"voltine/server/internal/apitest"
	"voltine/server/internal/event"
	"voltine/server/internal/gateway"
)

// subscribeToDeviceEvents returns the device of the latest event that the home's apps would receive.
func (f fixture) subscribeToDeviceEvents() *atomic.Pointer[api.Device] {
	var latest atomic.Pointer[api.Device]
	listener := event.NewListener(f.server.Store, slog.New(slog.DiscardHandler))
	event.HomeChanged.Subscribe(listener, func(change event.HomeChange) {
		if change.HomeID == f.user.Home.ID && change.Event.Type == api.EventTypeDevice {
			latest.Store(change.Event.Device)
		}
	})
	var group sync.WaitGroup
	group.Go(func() { listener.Run(f.user.T.Context()) })
	f.user.T.Cleanup(group.Wait)
	apitest.WaitUntil(f.user.T, listener.IsConnected)
	return &latest
}

func TestStateThatArrivesAfterTheTimeoutIsPublished(t *testing.T) {
	f := newFixture(t, gateway.ProtocolShelly, heater, shortTimeout)
	latest := f.subscribeToDeviceEvents()
	f.gateway.SetSilent(heater.ID, true)
	f.sendCommand(turnOn).RequireStatus(http.StatusGatewayTimeout)

	f.gateway.UpdateDevice(heater.ID, func(simulated *devicesimulator.Device) { simulated.State.On = new(true) })

	apitest.WaitUntil(t, func() bool { return latest.Load() != nil })
	assert.Equal(t, new(true), latest.Load().State.On)
}
