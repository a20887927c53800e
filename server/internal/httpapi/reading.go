package httpapi

import (
	"context"

	"voltine/server/api"
	"voltine/server/internal/calendar"
	"voltine/server/internal/reading"
)

// ReadingHandler serves hourly readings and consumption charts.
type ReadingHandler struct {
	Readings *reading.Service
}

// ListReadings serves GET /readings.
func (h ReadingHandler) ListReadings(
	ctx context.Context, request api.ListReadingsRequestObject,
) (api.ListReadingsResponseObject, error) {
	params := request.Params
	items, err := h.Readings.ListReadings(ctx, getHome(ctx), calendar.MustParseRange(params.From, params.To), params.Band)
	return api.ListReadings200JSONResponse{Items: items}, err
}

// GetConsumption serves GET /consumption.
func (h ReadingHandler) GetConsumption(
	ctx context.Context, request api.GetConsumptionRequestObject,
) (api.GetConsumptionResponseObject, error) {
	dates := calendar.MustParseRange(request.Params.From, request.Params.To)
	consumption, err := h.Readings.GetConsumption(ctx, getHome(ctx), dates, reading.Granularity(request.Params.Granularity))
	return api.GetConsumption200JSONResponse(consumption), err
}
