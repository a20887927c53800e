package device

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/apperror"
	"voltine/server/internal/database"
	"voltine/server/internal/event"
)

// MaxDevicesPerHome bounds the devices that a user can add.
const MaxDevicesPerHome = 50

var errTooManyDevices = newLimitError("device", MaxDevicesPerHome)

// CreateDevice adds a device of one of the home's connections.
func (s *Service) CreateDevice(ctx context.Context, homeID uuid.UUID, input api.DeviceInput) (device Device, err error) {
	err = s.store.RunHomeTransaction(ctx, homeID, func(queries *database.Queries) error {
		deviceCount, err := queries.CountDevices(ctx, homeID)
		if err != nil {
			return fmt.Errorf("count devices of home %s: %w", homeID, err)
		}
		if deviceCount >= MaxDevicesPerHome {
			return errTooManyDevices
		}
		address, err := s.resolveGatewayID(ctx, queries, homeID, input)
		if err != nil {
			return err
		}
		deviceID, err := queries.InsertDevice(ctx, database.InsertDeviceParams{
			HomeID:       homeID,
			ConnectionID: address.connectionID,
			GatewayID:    address.gatewayID,
			Type:         string(input.Type),
			Name:         strings.TrimSpace(input.Name),
			Inverted:     input.Inverted,
			RatedPowerW:  input.RatedPowerW,
			CreatedAt:    s.options.Clock.Now(),
		})
		if database.IsUniqueViolation(err) {
			return apperror.NewInvalidField("gatewayId", "already_added")
		}
		if err != nil {
			return fmt.Errorf("insert device of home %s: %w", homeID, err)
		}
		device, err = s.finishEdit(ctx, queries, homeID, deviceID)
		return err
	})
	return device, err
}

// UpdateDevice changes the fields that are present in input.
func (s *Service) UpdateDevice(
	ctx context.Context, homeID, deviceID uuid.UUID, input api.DeviceUpdateInput,
) (device Device, err error) {
	params := database.UpdateDeviceParams{HomeID: homeID, ID: deviceID, Inverted: input.Inverted, RatedPowerW: input.RatedPowerW}
	if input.Name != nil {
		params.Name = new(strings.TrimSpace(*input.Name))
	}
	err = s.store.RunHomeTransaction(ctx, homeID, func(queries *database.Queries) error {
		if err := queries.UpdateDevice(ctx, params); err != nil {
			return fmt.Errorf("update device %s: %w", deviceID, err)
		}
		device, err = s.finishEdit(ctx, queries, homeID, deviceID)
		return err
	})
	return device, err
}

func (s *Service) finishEdit(ctx context.Context, queries *database.Queries, homeID, deviceID uuid.UUID) (Device, error) {
	device, err := Get(ctx, queries, homeID, deviceID)
	if err != nil {
		return Device{}, err
	}
	if err := callListeners(ctx, queries, s.updateListeners, device); err != nil {
		return Device{}, err
	}
	return device, event.PublishHomeChange(ctx, queries, homeID, api.EventTypeDevices)
}
