package httpapi

import (
	"context"

	"voltine/server/api"
	"voltine/server/internal/database"
	"voltine/server/internal/device"
)

// DeviceHandler serves devices and their commands.
type DeviceHandler struct {
	Devices *device.Service
	Queries *database.Queries
}

// ListDevices serves GET /devices.
func (h DeviceHandler) ListDevices(ctx context.Context, _ api.ListDevicesRequestObject) (api.ListDevicesResponseObject, error) {
	devices, err := device.List(ctx, h.Queries, getHome(ctx).ID)
	return api.ListDevices200JSONResponse{Items: device.ConvertDevices(devices)}, err
}

// CreateDevice serves POST /devices.
func (h DeviceHandler) CreateDevice(
	ctx context.Context, request api.CreateDeviceRequestObject,
) (api.CreateDeviceResponseObject, error) {
	created, err := h.Devices.CreateDevice(ctx, getHome(ctx).ID, *request.Body)
	return api.CreateDevice201JSONResponse(device.ConvertDevice(created)), err
}

// GetDevice serves GET /devices/{id}.
func (h DeviceHandler) GetDevice(ctx context.Context, request api.GetDeviceRequestObject) (api.GetDeviceResponseObject, error) {
	found, err := device.Get(ctx, h.Queries, getHome(ctx).ID, request.ID)
	return api.GetDevice200JSONResponse(device.ConvertDevice(found)), err
}

// UpdateDevice serves PATCH /devices/{id}.
func (h DeviceHandler) UpdateDevice(
	ctx context.Context, request api.UpdateDeviceRequestObject,
) (api.UpdateDeviceResponseObject, error) {
	updated, err := h.Devices.UpdateDevice(ctx, getHome(ctx).ID, request.ID, *request.Body)
	return api.UpdateDevice200JSONResponse(device.ConvertDevice(updated)), err
}

// DeleteDevice serves DELETE /devices/{id}.
func (h DeviceHandler) DeleteDevice(
	ctx context.Context, request api.DeleteDeviceRequestObject,
) (api.DeleteDeviceResponseObject, error) {
	return api.DeleteDevice204Response{}, h.Devices.RemoveDevice(ctx, getHome(ctx).ID, request.ID)
}

// SendDeviceCommand serves POST /devices/{id}/command.
func (h DeviceHandler) SendDeviceCommand(
	ctx context.Context, request api.SendDeviceCommandRequestObject,
) (api.SendDeviceCommandResponseObject, error) {
	confirmed, err := h.Devices.SendManualCommand(ctx, getHome(ctx).ID, request.ID, *request.Body)
	return api.SendDeviceCommand200JSONResponse(device.ConvertDevice(confirmed)), err
}

// GetDeviceUsage serves GET /devices/{id}/usage.
func (h DeviceHandler) GetDeviceUsage(
	ctx context.Context, request api.GetDeviceUsageRequestObject,
) (api.GetDeviceUsageResponseObject, error) {
	usage, err := h.Devices.GetUsage(ctx, getHome(ctx), request.ID)
	return api.GetDeviceUsage200JSONResponse(usage), err
}
