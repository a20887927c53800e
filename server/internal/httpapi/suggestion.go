package httpapi

import (
	"context"

	"voltine/server/api"
	"voltine/server/internal/locale"
	"voltine/server/internal/suggestion"
)

// SuggestionHandler serves the schedule suggestions.
type SuggestionHandler struct {
	Suggestions *suggestion.Service
}

// ListSuggestions serves GET /suggestions.
func (h SuggestionHandler) ListSuggestions(
	ctx context.Context, _ api.ListSuggestionsRequestObject,
) (api.ListSuggestionsResponseObject, error) {
	list, err := h.Suggestions.ListSuggestions(ctx, getHome(ctx), locale.Locale(getPrincipal(ctx).Locale))
	return api.ListSuggestions200JSONResponse(list), err
}

// AcceptSuggestion serves POST /suggestions/{id}/accept.
func (h SuggestionHandler) AcceptSuggestion(
	ctx context.Context, request api.AcceptSuggestionRequestObject,
) (api.AcceptSuggestionResponseObject, error) {
	accepted, err := h.Suggestions.AcceptSuggestion(ctx, getHome(ctx), request.ID, locale.Locale(getPrincipal(ctx).Locale))
	return api.AcceptSuggestion200JSONResponse(accepted), err
}

// RejectSuggestion serves POST /suggestions/{id}/reject.
func (h SuggestionHandler) RejectSuggestion(
	ctx context.Context, request api.RejectSuggestionRequestObject,
) (api.RejectSuggestionResponseObject, error) {
	rejected, err := h.Suggestions.RejectSuggestion(ctx, getHome(ctx), request.ID, locale.Locale(getPrincipal(ctx).Locale))
	return api.RejectSuggestion200JSONResponse(rejected), err
}
