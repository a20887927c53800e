package httpapi

import (
	"context"

	"voltine/server/api"
	"voltine/server/internal/device"
)

// LiveReaderHandler serves the reader on the home's meter.
type LiveReaderHandler struct {
	Devices *device.Service
}

// GetLiveReader serves GET /live-reader.
func (h LiveReaderHandler) GetLiveReader(
	ctx context.Context, _ api.GetLiveReaderRequestObject,
) (api.GetLiveReaderResponseObject, error) {
	reader, err := h.Devices.GetLiveReader(ctx, getHome(ctx).ID)
	return api.GetLiveReader200JSONResponse(reader), err
}

// SaveLiveReader serves PUT /live-reader.
func (h LiveReaderHandler) SaveLiveReader(
	ctx context.Context, request api.SaveLiveReaderRequestObject,
) (api.SaveLiveReaderResponseObject, error) {
	reader, err := h.Devices.SaveLiveReader(ctx, getHome(ctx).ID, *request.Body)
	return api.SaveLiveReader200JSONResponse(reader), err
}

// DeleteLiveReader serves DELETE /live-reader.
func (h LiveReaderHandler) DeleteLiveReader(
	ctx context.Context, _ api.DeleteLiveReaderRequestObject,
) (api.DeleteLiveReaderResponseObject, error) {
	return api.DeleteLiveReader204Response{}, h.Devices.DeleteLiveReader(ctx, getHome(ctx).ID)
}
