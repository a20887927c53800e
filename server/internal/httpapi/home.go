package httpapi

import (
	"context"

	"voltine/server/api"
	"voltine/server/internal/home"
)

// HomeHandler serves the home's description.
type HomeHandler struct {
	Homes *home.Service
}

// GetHome serves GET /home.
func (h HomeHandler) GetHome(ctx context.Context, _ api.GetHomeRequestObject) (api.GetHomeResponseObject, error) {
	description, err := h.Homes.GetHome(ctx, getHome(ctx).ID)
	return api.GetHome200JSONResponse(description), err
}

// SaveHome serves PUT /home.
func (h HomeHandler) SaveHome(ctx context.Context, request api.SaveHomeRequestObject) (api.SaveHomeResponseObject, error) {
	description, err := h.Homes.SaveHome(ctx, getPrincipal(ctx).UserID, *request.Body)
	return api.SaveHome200JSONResponse(description), err
}
