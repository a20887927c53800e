package main

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/dev/devicesimulator"
	"voltine/server/internal/device"
	"voltine/server/internal/gateway"
)

const announcementTimeout = 30 * time.Second

var (
	demoConnections = []api.GatewayConnectionInput{
		{Name: "Zigbee hub", Protocol: api.Protocol(gateway.ProtocolZigbee2MQTT)},
		{Name: "Water heater relay", Protocol: api.Protocol(gateway.ProtocolShelly)},
		{Name: "Garage", Protocol: api.Protocol(gateway.ProtocolEvcc)},
	}
	demoDeviceNames = []string{
		"Living room", "Hot water tank", "Bedroom radiator", "Car charger", "Solar panels", "Battery", "Office radiator",
	}
)

func (e *environment) seedDevices(ctx context.Context, demo demoHome) error {
	if demo.isNew {
		if err := e.createDemoDevices(ctx, demo.ID); err != nil {
			return err
		}
	}
	return e.seedDeviceHistory(ctx, demo)
}

func (e *environment) createDemoDevices(ctx context.Context, homeID uuid.UUID) error {
	// An interrupted first start can have left some connections.
	if err := e.app.Devices.RemoveHomeConnections(ctx, homeID); err != nil {
		return err
	}
	inputsByName := map[string]api.DeviceInput{}
	for _, input := range demoConnections {
		connection, err := e.app.Devices.CreateConnection(ctx, homeID, input)
		if err != nil {
			return err
		}
		for _, simulated := range devicesimulator.ListTypicalDevices(gateway.Protocol(input.Protocol)) {
			inputsByName[simulated.Name] = api.DeviceInput{
				Type: api.DeviceType(simulated.Type), Name: simulated.Name, GatewayID: simulated.ID, ConnectionID: &connection.ID,
			}
		}
	}
	for _, name := range demoDeviceNames {
		if _, err := e.app.Devices.CreateDevice(ctx, homeID, inputsByName[name]); err != nil {
			return err
		}
	}
	return e.waitForDeviceStates(ctx, homeID)
}

// waitForDeviceStates returns once every device has reported, because later seeds need their capabilities.
func (e *environment) waitForDeviceStates(ctx context.Context, homeID uuid.UUID) error {
	ctx, cancel := context.WithTimeout(ctx, announcementTimeout)
	defer cancel()
	for ; ; time.Sleep(10 * time.Millisecond) {
		devices, err := device.List(ctx, e.app.Store.Queries, homeID)
		if err != nil {
			return fmt.Errorf("wait for the simulated devices: %w", err)
		}
		if !slices.ContainsFunc(devices, func(added device.Device) bool { return added.State == gateway.State{} }) {
			return nil
		}
	}
}
