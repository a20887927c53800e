package httpapi

import (
	"context"

	"voltine/server/api"
	"voltine/server/internal/database"
	"voltine/server/internal/device"
)

// GatewayHandler serves gateway connections and what they announce.
type GatewayHandler struct {
	Devices *device.Service
	Queries *database.Queries
}

// ListGatewayConnections serves GET /gateway-connections.
func (h GatewayHandler) ListGatewayConnections(
	ctx context.Context, _ api.ListGatewayConnectionsRequestObject,
) (api.ListGatewayConnectionsResponseObject, error) {
	connections, err := h.Devices.ListConnections(ctx, getHome(ctx).ID)
	return api.ListGatewayConnections200JSONResponse{Items: connections}, err
}

// CreateGatewayConnection serves POST /gateway-connections.
func (h GatewayHandler) CreateGatewayConnection(
	ctx context.Context, request api.CreateGatewayConnectionRequestObject,
) (api.CreateGatewayConnectionResponseObject, error) {
	connection, err := h.Devices.CreateConnection(ctx, getHome(ctx).ID, *request.Body)
	return api.CreateGatewayConnection201JSONResponse(connection), err
}

// DeleteGatewayConnection serves DELETE /gateway-connections/{id}.
func (h GatewayHandler) DeleteGatewayConnection(
	ctx context.Context, request api.DeleteGatewayConnectionRequestObject,
) (api.DeleteGatewayConnectionResponseObject, error) {
	return api.DeleteGatewayConnection204Response{}, h.Devices.RemoveConnection(ctx, getHome(ctx).ID, request.ID)
}

// ListAnnouncedDevices serves GET /announced-devices.
func (h GatewayHandler) ListAnnouncedDevices(
	ctx context.Context, _ api.ListAnnouncedDevicesRequestObject,
) (api.ListAnnouncedDevicesResponseObject, error) {
	announced, err := device.ListAnnounced(ctx, h.Queries, getHome(ctx).ID)
	return api.ListAnnouncedDevices200JSONResponse{Items: announced}, err
}
