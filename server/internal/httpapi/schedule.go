package httpapi

import (
	"context"

	"voltine/server/api"
	"voltine/server/internal/schedule"
)

// ScheduleHandler serves the devices' schedules.
type ScheduleHandler struct {
	Schedules *schedule.Service
}

// ListSchedules serves GET /schedules.
func (h ScheduleHandler) ListSchedules(
	ctx context.Context, request api.ListSchedulesRequestObject,
) (api.ListSchedulesResponseObject, error) {
	list, err := h.Schedules.ListSchedules(ctx, getHome(ctx), request.Params.DeviceID)
	return api.ListSchedules200JSONResponse(list), err
}

// CreateSchedule serves POST /schedules.
func (h ScheduleHandler) CreateSchedule(
	ctx context.Context, request api.CreateScheduleRequestObject,
) (api.CreateScheduleResponseObject, error) {
	created, err := h.Schedules.CreateSchedule(ctx, getHome(ctx), *request.Body)
	return api.CreateSchedule201JSONResponse(created), err
}

// FindScheduleOverlap serves POST /schedules/overlap.
func (h ScheduleHandler) FindScheduleOverlap(
	ctx context.Context, request api.FindScheduleOverlapRequestObject,
) (api.FindScheduleOverlapResponseObject, error) {
	overlap, err := h.Schedules.FindScheduleOverlap(ctx, getHome(ctx), request.Params.ScheduleID, *request.Body)
	return api.FindScheduleOverlap200JSONResponse(overlap), err
}

// UpdateSchedule serves PUT /schedules/{id}.
func (h ScheduleHandler) UpdateSchedule(
	ctx context.Context, request api.UpdateScheduleRequestObject,
) (api.UpdateScheduleResponseObject, error) {
	updated, err := h.Schedules.UpdateSchedule(ctx, getHome(ctx), request.ID, *request.Body, request.Params.FinalState)
	return api.UpdateSchedule200JSONResponse(updated), err
}

// DeleteSchedule serves DELETE /schedules/{id}.
func (h ScheduleHandler) DeleteSchedule(
	ctx context.Context, request api.DeleteScheduleRequestObject,
) (api.DeleteScheduleResponseObject, error) {
	return api.DeleteSchedule204Response{}, h.Schedules.DeleteSchedule(ctx, getHome(ctx), request.ID, request.Params.FinalState)
}
