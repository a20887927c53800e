package device

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/apperror"
	"voltine/server/internal/database"
	"voltine/server/internal/gateway"
)

// ListAnnounced returns the devices that the home's connections announce.
func ListAnnounced(ctx context.Context, queries *database.Queries, homeID uuid.UUID) ([]api.AnnouncedDevice, error) {
	rows, err := queries.ListAnnouncedDevices(ctx, homeID)
	if err != nil {
		return nil, fmt.Errorf("list announced devices of home %s: %w", homeID, err)
	}
	devices := make([]api.AnnouncedDevice, len(rows))
	for index, row := range rows {
		var descriptor gateway.Descriptor
		if err := json.Unmarshal(row.Descriptor, &descriptor); err != nil {
			return nil, fmt.Errorf("decode announced device of connection %s: %w", row.ConnectionID, err)
		}
		devices[index] = api.AnnouncedDevice{
			ConnectionID:  row.ConnectionID,
			GatewayID:     descriptor.GatewayID,
			Name:          descriptor.Name,
			SuggestedType: api.DeviceType(descriptor.SuggestedType),
			Capabilities:  convertCapabilities(descriptor.Capabilities),
			IsMeterReader: descriptor.IsMeterReader,
			IsAdded:       row.IsAdded,
		}
	}
	return devices, nil
}

// gatewayAddress is the key of a gateway device.
type gatewayAddress struct {
	connectionID uuid.UUID
	gatewayID    string
}

// resolveGatewayID finds the typed ID, or else name, among the home's announced devices. With a
// connection, it also accepts an ID that is not announced yet.
func (s *Service) resolveGatewayID(
	ctx context.Context, queries *database.Queries, homeID uuid.UUID, input api.DeviceInput,
) (gatewayAddress, error) {
	announced, err := ListAnnounced(ctx, queries, homeID)
	if err != nil {
		return gatewayAddress{}, err
	}
	text := strings.TrimSpace(input.GatewayID)
	matches := findAnnounced(announced, input.ConnectionID, text)
	switch {
	case len(matches) == 1:
		return matches[0], nil
	case len(matches) > 1:
		return gatewayAddress{}, apperror.NewInvalidField("gatewayId", "ambiguous")
	case input.ConnectionID == nil:
		return gatewayAddress{}, apperror.NewInvalidField("gatewayId", "not_announced")
	default:
		address := gatewayAddress{connectionID: *input.ConnectionID, gatewayID: text}
		return address, s.insertUnannounced(ctx, queries, homeID, address)
	}
}

func findAnnounced(announced []api.AnnouncedDevice, connectionID *uuid.UUID, text string) []gatewayAddress {
	var idMatches, nameMatches []gatewayAddress
	for _, device := range announced {
		address := gatewayAddress{connectionID: device.ConnectionID, gatewayID: device.GatewayID}
		switch {
		case connectionID != nil && *connectionID != device.ConnectionID:
		case strings.EqualFold(device.GatewayID, text):
			idMatches = append(idMatches, address)
		case strings.EqualFold(device.Name, text):
			nameMatches = append(nameMatches, address)
		}
	}
	if len(idMatches) > 0 {
		return idMatches
	}
	return nameMatches
}

func (s *Service) insertUnannounced(
	ctx context.Context, queries *database.Queries, homeID uuid.UUID, address gatewayAddress,
) error {
	connection, err := getConnection(ctx, queries, homeID, address.connectionID)
	if err != nil {
		return err
	}
	descriptor, isDescribed := gateway.GetAdapter(gateway.Protocol(connection.Protocol)).DescribeDevice(address.gatewayID)
	descriptor.GatewayID = address.gatewayID
	encodedDescriptor, err := json.Marshal(descriptor)
	if err != nil {
		return fmt.Errorf("encode descriptor: %w", err)
	}
	return queries.InsertUnannouncedGatewayDevice(ctx, database.InsertUnannouncedGatewayDeviceParams{
		HomeID:       homeID,
		ConnectionID: connection.ID,
		GatewayID:    address.gatewayID,
		IsAvailable:  isDescribed,
		Descriptor:   encodedDescriptor,
		UpdatedAt:    s.options.Clock.Now(),
	})
}

func getConnection(ctx context.Context, queries *database.Queries, homeID, id uuid.UUID) (database.GatewayConnection, error) {
	connection, err := queries.GetGatewayConnection(ctx, database.GetGatewayConnectionParams{HomeID: homeID, ID: id})
	if database.IsNotFound(err) {
		return connection, errConnectionNotFound
	}
	return connection, err
}
