package device

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/goccy/go-json"
	"github.com/google/uuid"

	"voltine/server/internal/database"
	"voltine/server/internal/gateway"
)

// Get returns one of the home's devices, or ErrNotFound.
func Get(ctx context.Context, queries *database.Queries, homeID, deviceID uuid.UUID) (Device, error) {
	row, err := queries.GetDevice(ctx, database.GetDeviceParams{HomeID: homeID, ID: deviceID})
	if database.IsNotFound(err) {
		return Device{}, ErrNotFound
	}
	if err != nil {
		return Device{}, fmt.Errorf("get device %s: %w", deviceID, err)
	}
	return decodeDevice(row)
}

// ListByIDs returns those of the devices that exist, from any home. It is for background work.
func ListByIDs(ctx context.Context, queries *database.Queries, deviceIDs []uuid.UUID) ([]Device, error) {
	rows, err := queries.ListDevicesByIDs(ctx, deviceIDs)
	if err != nil {
		return nil, fmt.Errorf("list %d devices by id: %w", len(deviceIDs), err)
	}
	return DecodeDevices(rows)
}

// List returns the home's devices in order of creation.
func List(ctx context.Context, queries *database.Queries, homeID uuid.UUID) ([]Device, error) {
	rows, err := queries.ListHomeDevices(ctx, homeID)
	if err != nil {
		return nil, fmt.Errorf("list devices of home %s: %w", homeID, err)
	}
	return DecodeDevices(rows)
}

// DecodeDevices returns the devices of rows, in the same order.
func DecodeDevices[Row database.ListHomeDevicesRow | database.ListDevicesByIDsRow](rows []Row) (devices []Device, err error) {
	devices = make([]Device, len(rows))
	for index, row := range rows {
		if devices[index], err = decodeDevice(database.GetDeviceRow(row)); err != nil {
			return nil, err
		}
	}
	return devices, nil
}

func decodeDevice(row database.GetDeviceRow) (Device, error) {
	status, err := decodeStatus(row.GatewayDevice)
	return newDevice(row.Device, row.GatewayConnection, status), err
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
