package device

import (
	"context"
	"fmt"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/database"
	"voltine/server/internal/event"
	"voltine/server/internal/job"
)

// RevocationJobName names the job that deletes the credentials of removed connections from the broker.
const RevocationJobName = "revoke_credentials"

// RemoveDevice deletes a device with its readings and schedules.
func (s *Service) RemoveDevice(ctx context.Context, homeID, deviceID uuid.UUID) error {
	device, err := Get(ctx, s.store.Queries, homeID, deviceID)
	if err != nil {
		return err
	}
	s.callRemovalListeners(ctx, []Device{device})
	return s.store.RunHomeTransaction(ctx, homeID, func(queries *database.Queries) error {
		if err := queries.DeleteDevice(ctx, database.DeleteDeviceParams{HomeID: homeID, ID: deviceID}); err != nil {
			return fmt.Errorf("delete device %s: %w", deviceID, err)
		}
		return finishListChange(ctx, queries, homeID)
	})
}

// RemoveConnection deletes a connection with its devices, and revokes its credential.
func (s *Service) RemoveConnection(ctx context.Context, homeID, connectionID uuid.UUID) error {
	removedCount, err := s.removeConnections(ctx, homeID, &connectionID)
	if err == nil && removedCount == 0 {
		return errConnectionNotFound
	}
	return err
}

// RemoveHomeConnections is RemoveConnection for every connection of a home. It is idempotent.
func (s *Service) RemoveHomeConnections(ctx context.Context, homeID uuid.UUID) error {
	_, err := s.removeConnections(ctx, homeID, nil)
	return err
}

// NewRevocationJob returns the job that finishes the revocations that found the broker unreachable.
func (s *Service) NewRevocationJob() job.Job {
	return job.Job{
		Name:     RevocationJobName,
		CronSpec: "* * * * *",
		Timeout:  time.Minute,
		ListDue:  s.store.ListPendingRevocations,
		Run:      s.revokeCredential,
	}
}

// removeConnections removes one connection, or all if connectionID is nil, and returns their number.
func (s *Service) removeConnections(ctx context.Context, homeID uuid.UUID, connectionID *uuid.UUID) (int, error) {
	devices, err := List(ctx, s.store.Queries, homeID)
	if err != nil {
		return 0, err
	}
	s.callRemovalListeners(ctx, slices.DeleteFunc(devices, func(device Device) bool {
		return connectionID != nil && device.ConnectionID != *connectionID
	}))
	deletedIDs, err := s.deleteConnections(ctx, homeID, connectionID)
	if err != nil {
		return 0, err
	}
	for _, id := range deletedIDs {
		if err := s.revokeCredential(ctx, id); err != nil {
			s.options.Logger.WarnContext(ctx, "revocation is left to its job", "connectionId", id, "error", err)
			break
		}
	}
	return len(deletedIDs), nil
}

func (s *Service) deleteConnections(ctx context.Context, homeID uuid.UUID, connectionID *uuid.UUID) (ids []uuid.UUID, err error) {
	err = s.store.RunHomeTransaction(ctx, homeID, func(queries *database.Queries) error {
		ids, err = queries.DeleteGatewayConnections(ctx, database.DeleteGatewayConnectionsParams{HomeID: homeID, ID: connectionID})
		if err != nil {
			return fmt.Errorf("delete connections of home %s: %w", homeID, err)
		}
		return event.PublishHomeChange(ctx, queries, homeID, api.EventTypeDevices)
	})
	if database.IsNotFound(err) {
		return nil, nil // The home is already purged.
	}
	return ids, err
}

func (s *Service) revokeCredential(ctx context.Context, connectionID uuid.UUID) error {
	if s.options.Broker == nil {
		return errNotConfigured
	}
	username, err := s.store.GetPendingRevocation(ctx, connectionID)
	if database.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get revocation of connection %s: %w", connectionID, err)
	}
	if err := s.options.Broker.RevokeCredential(ctx, username); err != nil {
		return err
	}
	return s.store.DeletePendingRevocation(ctx, connectionID)
}

// callRemovalListeners handles the devices concurrently, because each can wait for a command's timeout.
func (s *Service) callRemovalListeners(ctx context.Context, devices []Device) {
	var group sync.WaitGroup
	for _, device := range devices {
		group.Go(func() {
			for _, listener := range s.removalListeners {
				if err := listener(ctx, device); err != nil {
					s.options.Logger.WarnContext(ctx, "prepare device removal", "deviceId", device.ID, "error", err)
				}
			}
		})
	}
	group.Wait()
}

// finishListChange drops the gateway devices that are neither announced nor used, and tells the apps.
func finishListChange(ctx context.Context, queries *database.Queries, homeID uuid.UUID) error {
	if err := queries.DeleteUnusedGatewayDevices(ctx, homeID); err != nil {
		return fmt.Errorf("delete unused gateway devices of home %s: %w", homeID, err)
	}
	return event.PublishHomeChange(ctx, queries, homeID, api.EventTypeDevices)
}
