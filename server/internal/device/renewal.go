package device

import (
	"context"
	"fmt"

	"voltine/server/internal/database"
	"voltine/server/internal/gateway"
)

// RenewCommands repeats each confirmed "on" that would otherwise expire. It stops renewing a device
// that reports "off", so the server neither resumes an expired command nor overrides another controller.
func (s *Service) RenewCommands(ctx context.Context) error {
	deviceIDs, err := s.store.ListRenewingDeviceIDs(ctx)
	if err != nil {
		return fmt.Errorf("list renewing devices: %w", err)
	}
	devices, err := ListByIDs(ctx, s.store.Queries, deviceIDs)
	if err != nil {
		return err
	}
	for _, device := range devices {
		if !isTrue(device.State.On) {
			err = s.updateRenewal(ctx, device, false)
		} else if device.Online {
			err = s.publishCommand(ctx, device, 0, gateway.NewSwitchCommand(true))
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) updateRenewal(ctx context.Context, device Device, isRenewing bool) error {
	if !device.descriptor.NeedsRenewal {
		return nil
	}
	params := database.UpdateDeviceRenewalParams{ID: device.ID, IsRenewing: isRenewing}
	if err := s.store.UpdateDeviceRenewal(ctx, params); err != nil {
		return fmt.Errorf("update renewal of device %s: %w", device.ID, err)
	}
	return nil
}

func isTrue(value *bool) bool { return value != nil && *value }
