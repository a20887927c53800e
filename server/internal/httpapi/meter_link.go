package httpapi

import (
	"context"

	"voltine/server/api"
	"voltine/server/internal/meter"
)

// MeterLinkHandler serves the link to Enedis.
type MeterLinkHandler struct {
	Meters *meter.Service
	// ConsentReturnURL is where the callback sends the browser.
	ConsentReturnURL string
}

// GetMeterLink serves GET /meter-link.
func (h MeterLinkHandler) GetMeterLink(
	ctx context.Context, _ api.GetMeterLinkRequestObject,
) (api.GetMeterLinkResponseObject, error) {
	link, err := h.Meters.GetLink(ctx, getHome(ctx))
	return api.GetMeterLink200JSONResponse(link), err
}

// SaveMeterLink serves PUT /meter-link.
func (h MeterLinkHandler) SaveMeterLink(
	ctx context.Context, request api.SaveMeterLinkRequestObject,
) (api.SaveMeterLinkResponseObject, error) {
	link, err := h.Meters.StartConsent(ctx, getHome(ctx).ID, request.Body.MeterRef)
	return api.SaveMeterLink200JSONResponse(link), err
}

// DeleteMeterLink serves DELETE /meter-link.
func (h MeterLinkHandler) DeleteMeterLink(
	ctx context.Context, request api.DeleteMeterLinkRequestObject,
) (api.DeleteMeterLinkResponseObject, error) {
	return api.DeleteMeterLink204Response{}, h.Meters.DeleteLink(ctx, getHome(ctx).ID, dereference(request.Params.EraseReadings))
}

// CompleteMeterConsent serves GET /meter-link/callback.
func (h MeterLinkHandler) CompleteMeterConsent(
	ctx context.Context, request api.CompleteMeterConsentRequestObject,
) (api.CompleteMeterConsentResponseObject, error) {
	result, err := h.Meters.CompleteConsent(ctx, meter.Callback{
		State:           dereference(request.Params.State),
		AuthorizationID: dereference(request.Params.AutorisationID),
		Error:           dereference(request.Params.Error),
	})
	headers := api.CompleteMeterConsent302ResponseHeaders{Location: h.ConsentReturnURL + "?result=" + result}
	return api.CompleteMeterConsent302Response{Headers: headers}, err
}
