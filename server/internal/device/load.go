package device

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"voltine/server/internal/database"
	"voltine/server/internal/gateway"
)

// Get returns one of the home's devices, or ErrNotFound.
func Get(ctx context.Context, queries *database.Queries, homeID, deviceID uuid.UUID) (Device, error) {
	devices, err := queryByIDs(ctx, queries, database.ListDevicesByIDsParams{HomeID: &homeID, Ids: []uuid.UUID{deviceID}})
	if err != nil {
		return Device{}, err
	}
	if len(devices) == 0 {
		return Device{}, ErrNotFound
	}
	return devices[0], nil
}

// ListByIDs returns those of the devices that exist, from any home. It is for background work.
func ListByIDs(ctx context.Context, queries *database.Queries, deviceIDs []uuid.UUID) ([]Device, error) {
	return queryByIDs(ctx, queries, database.ListDevicesByIDsParams{Ids: deviceIDs})
}

// List returns the home's devices in order of creation.
func List(ctx context.Context, queries *database.Queries, homeID uuid.UUID) ([]Device, error) {
	rows, err := queries.ListHomeDevices(ctx, homeID)
	if err != nil {
		return nil, fmt.Errorf("list devices of home %s: %w", homeID, err)
	}
	return DecodeDevices(rows)
}

func queryByIDs(ctx context.Context, queries *database.Queries, params database.ListDevicesByIDsParams) ([]Device, error) {
	rows, err := queries.ListDevicesByIDs(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list %d devices by id: %w", len(params.Ids), err)
	}
	return DecodeDevices(rows)
}

// DecodeDevices returns the devices of rows, in the same order.
func DecodeDevices[Row database.ListHomeDevicesRow | database.ListDevicesByIDsRow](rows []Row) ([]Device, error) {
	devices := make([]Device, len(rows))
	for index := range rows {
		row := database.ListHomeDevicesRow(rows[index])
		status, err := decodeStatus(row.GatewayDevice)
		if err != nil {
			return nil, err
		}
		devices[index] = newDevice(row.Device, row.GatewayConnection, status)
	}
	return devices, nil
}

// reportedStatus is what a connection has reported about one device.
type reportedStatus struct {
	isAnnounced bool
	isAvailable bool
	descriptor  gateway.Descriptor
	state       gateway.State
	updatedAt   time.Time
}

func decodeStatus(row database.GatewayDevice) (reportedStatus, error) {
	status := reportedStatus{isAnnounced: row.IsAnnounced, isAvailable: row.IsAvailable, updatedAt: row.UpdatedAt}
	if err := errors.Join(json.Unmarshal(row.Descriptor, &status.descriptor), json.Unmarshal(row.State, &status.state)); err != nil {
		return reportedStatus{}, fmt.Errorf("decode device of connection %s: %w", row.ConnectionID, err)
	}
	return status, nil
}

func newDevice(row database.Device, connection database.GatewayConnection, status reportedStatus) Device {
	device := Device{
		ID:           row.ID,
		HomeID:       row.HomeID,
		ConnectionID: row.ConnectionID,
		Type:         Type(row.Type),
		Name:         row.Name,
		GatewayID:    row.GatewayID,
		Online:       isConnectionOnline(connection) && status.isAvailable,
		Inverted:     row.Inverted,
		RatedPowerW:  row.RatedPowerW,
		Capabilities: status.descriptor.Capabilities,
		State:        status.state,
		CreatedAt:    row.CreatedAt,
		UpdatedAt:    status.updatedAt,
		descriptor:   status.descriptor,
		protocol:     gateway.Protocol(connection.Protocol),
		username:     connection.Username,
	}
	if device.State.On == nil && status.descriptor.NeedsRenewal {
		device.State.On = new(false) // evcc reports a battery's mode only once it has been commanded.
	}
	if device.hasInvertedRelay() {
		device.Capabilities.Metering = false // The relay measures the pilot wire, not the radiator.
	}
	if device.State.On != nil && device.hasInvertedRelay() {
		device.State.On = new(!*device.State.On)
	}
	return device
}

func (d Device) hasInvertedRelay() bool { return d.Inverted && len(d.Capabilities.Modes) == 0 }

func isConnectionOnline(connection database.GatewayConnection) bool {
	return connection.IsOnline && !connection.IsBridgeDown
}
