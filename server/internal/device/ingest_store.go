package device

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"reflect"

	"voltine/server/api"
	"voltine/server/internal/database"
	"voltine/server/internal/event"
)

// updateConnection loads a connection, lets apply change it, and stores the difference with its
// events, in one transaction. It does nothing for a deleted connection.
func (s *Service) updateConnection(ctx context.Context, username string, apply func(*connectionChange)) error {
	return s.store.RunTransaction(ctx, func(queries *database.Queries) error {
		change, err := loadConnectionChange(ctx, queries, username)
		if database.IsNotFound(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("load connection %s: %w", username, err)
		}
		change.now = s.options.Clock.Now().UTC()
		apply(change)
		if err := s.saveConnectionChange(ctx, queries, change); err != nil {
			return fmt.Errorf("save connection %s: %w", username, err)
		}
		return nil
	})
}

func loadConnectionChange(ctx context.Context, queries *database.Queries, username string) (*connectionChange, error) {
	if err := queries.LockGatewayConnectionHome(ctx, username); err != nil {
		return nil, err
	}
	connection, err := queries.GetGatewayConnectionByUsername(ctx, username)
	if err != nil {
		return nil, err
	}
	gatewayDevices, err := queries.ListConnectionGatewayDevices(ctx, connection.ID)
	if err != nil {
		return nil, err
	}
	addedDevices, err := queries.ListConnectionDevices(ctx, connection.ID)
	if err != nil {
		return nil, err
	}
	change := &connectionChange{previous: connection, current: connection}
	for _, row := range gatewayDevices {
		status, err := decodeStatus(row)
		if err != nil {
			return nil, err
		}
		change.devices = append(change.devices, &deviceChange{previous: status, current: status})
	}
	for _, row := range addedDevices {
		change.findDevice(row.GatewayID).added = &row
	}
	return change, nil
}

func (s *Service) saveConnectionChange(ctx context.Context, queries *database.Queries, change *connectionChange) error {
	connection := change.current
	hasListChanged := connection != change.previous
	if hasListChanged {
		err := queries.UpdateGatewayConnectionStatus(ctx, database.UpdateGatewayConnectionStatusParams{
			ID: connection.ID, IsOnline: connection.IsOnline, IsBridgeDown: connection.IsBridgeDown,
		})
		if err != nil {
			return err
		}
	}
	for _, device := range change.devices {
		hasListChanged = hasListChanged || device.current.isAnnounced != device.previous.isAnnounced ||
			!reflect.DeepEqual(device.current.descriptor, device.previous.descriptor)
		if err := saveStatus(ctx, queries, change, device); err != nil {
			return err
		}
		if err := s.recordMeterIndexes(ctx, queries, change, device); err != nil {
			return err
		}
		if err := s.saveAddedDevice(ctx, queries, change, device); err != nil {
			return err
		}
	}
	if !hasListChanged {
		return nil
	}
	return finishListChange(ctx, queries, connection.HomeID)
}

func saveStatus(ctx context.Context, queries *database.Queries, change *connectionChange, device *deviceChange) error {
	if reflect.DeepEqual(device.current, device.previous) {
		return nil
	}
	device.current.updatedAt = change.now
	descriptor, descriptorError := json.Marshal(device.current.descriptor)
	state, stateError := json.Marshal(device.current.state)
	if err := errors.Join(descriptorError, stateError); err != nil {
		return err
	}
	return queries.UpsertGatewayDevice(ctx, database.UpsertGatewayDeviceParams{
		HomeID:       change.current.HomeID,
		ConnectionID: change.current.ID,
		GatewayID:    device.current.descriptor.GatewayID,
		IsAnnounced:  device.current.isAnnounced,
		IsAvailable:  device.current.isAvailable,
		Descriptor:   descriptor,
		State:        state,
		UpdatedAt:    change.now,
	})
}

func (s *Service) saveAddedDevice(
	ctx context.Context, queries *database.Queries, change *connectionChange, device *deviceChange,
) error {
	if device.added == nil {
		return nil
	}
	previous := newDevice(*device.added, change.previous, device.previous)
	current := newDevice(*device.added, change.current, device.current)
	hasChanged := !reflect.DeepEqual(current, previous)
	if hasChanged || device.isRecordingDue || len(device.indexes) > 0 {
		if err := recordReadings(ctx, queries, previous, device, change.now); err != nil {
			return err
		}
	}
	if current.Online && !previous.Online {
		if err := callListeners(ctx, queries, s.onlineListeners, current); err != nil {
			return err
		}
	}
	if hasChanged {
		deviceEvent := api.Event{Type: api.EventTypeDevice, Device: new(ConvertDevice(current))}
		if err := event.HomeChanged.Publish(ctx, queries, event.HomeChange{HomeID: current.HomeID, Event: deviceEvent}); err != nil {
			return err
		}
	}
	for _, answer := range device.answers {
		if err := deviceAnswered.Publish(ctx, queries, answer); err != nil {
			return err
		}
	}
	return nil
}
