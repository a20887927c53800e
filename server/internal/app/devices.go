package app

import (
	"time"

	"voltine/server/internal/device"
	"voltine/server/internal/httpapi"
)

// DeviceOptions holds the MQTT broker.
type DeviceOptions struct {
	Broker device.Broker
	// BrokerPublicURL is the address that homes give to their gateways.
	BrokerPublicURL string
	// CommandTimeout defaults to 10 s.
	CommandTimeout time.Duration
}

// DeviceServices holds the device service.
type DeviceServices struct {
	Devices *device.Service
}

func (a *App) wireDevices() {
	a.Devices = device.NewService(device.Options{
		Store:          a.Store,
		Events:         a.Events,
		Readings:       a.Readings,
		Limiter:        a.limiter,
		Clock:          a.options.Clock,
		Logger:         a.options.Logger,
		Metrics:        a.Metrics,
		Broker:         a.options.Broker,
		PublicURL:      a.options.BrokerPublicURL,
		CommandTimeout: a.options.CommandTimeout,
	})
	a.Accounts.AddPurgeListener(a.Devices.RemoveHomeConnections)
	a.handlers.GatewayHandler = httpapi.GatewayHandler{Devices: a.Devices, Queries: a.Store.Queries}
	a.handlers.DeviceHandler = httpapi.DeviceHandler{Devices: a.Devices, Queries: a.Store.Queries}
	a.handlers.LiveReaderHandler = httpapi.LiveReaderHandler{Devices: a.Devices}
	if a.options.Broker == nil {
		return
	}
	a.features.Devices = true
	a.workers = append(a.workers, a.Devices.Run)
	a.Jobs.Register(a.Devices.NewRecordingJob())
	a.Jobs.Register(a.Devices.NewRevocationJob())
}
