package main

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"voltine/server/dev/devicesimulator"
	"voltine/server/internal/gateway"
)

// simulatedDevice locates the simulator of a device that a user has added.
type simulatedDevice struct {
	simulator *devicesimulator.Gateway
	protocol  gateway.Protocol
	gatewayID string
}

type simulatedDeviceInput struct {
	Silent *bool         `json:"silent"`
	Online *bool         `json:"online"`
	State  gateway.State `json:"state"`
}

// addDeviceControlRoutes adds the routes that change a simulated device and list its commands.
func (e *environment) addDeviceControlRoutes(fleet *devicesimulator.Fleet) {
	addControlRoute(e, "PATCH /devices/{id}", func(request *http.Request, input simulatedDeviceInput) (any, error) {
		target, err := e.findSimulatedDevice(request, fleet)
		if err == nil {
			target.applyInput(input)
		}
		return nil, err
	})
	addControlRoute(e, "GET /devices/{id}/commands", func(request *http.Request, _ struct{}) (any, error) {
		target, err := e.findSimulatedDevice(request, fleet)
		if err != nil {
			return nil, err
		}
		return target.simulator.ListCommands(target.gatewayID), nil
	})
}

func (e *environment) findSimulatedDevice(request *http.Request, fleet *devicesimulator.Fleet) (simulatedDevice, error) {
	deviceID, err := uuid.Parse(request.PathValue("id"))
	if err != nil {
		return simulatedDevice{}, err
	}
	rows, err := e.app.Store.ListDevicesByIDs(request.Context(), []uuid.UUID{deviceID})
	if err != nil {
		return simulatedDevice{}, err
	}
	for _, row := range rows {
		simulator := fleet.GetGateway(row.GatewayConnection.Username)
		if simulator != nil && simulator.HasDevice(row.Device.GatewayID) {
			return simulatedDevice{simulator, gateway.Protocol(row.GatewayConnection.Protocol), row.Device.GatewayID}, nil
		}
	}
	return simulatedDevice{}, fmt.Errorf("device %s has no simulator", deviceID)
}

func (d simulatedDevice) applyInput(input simulatedDeviceInput) {
	d.simulator.UpdateDevice(d.gatewayID, func(device *devicesimulator.Device) {
		device.State = device.State.Merge(input.State)
		if input.Silent != nil {
			device.IsSilent = *input.Silent
		}
		if input.Online != nil {
			device.IsOffline = !*input.Online
		}
	})
	// These protocols have no availability per device.
	if input.Online != nil && (d.protocol == gateway.ProtocolShelly || d.protocol == gateway.ProtocolEvcc) {
		d.simulator.SetOnline(*input.Online)
	}
}
