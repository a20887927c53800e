package httpapi

import (
	"context"

	"voltine/server/api"
	"voltine/server/internal/tariff"
)

// TariffHandler serves the tariff versions and the comparison tariff.
type TariffHandler struct {
	Tariffs *tariff.Service
}

// GetTariff serves GET /tariff.
func (h TariffHandler) GetTariff(
	ctx context.Context, _ api.GetTariffRequestObject,
) (api.GetTariffResponseObject, error) {
	version, err := h.Tariffs.GetCurrentVersion(ctx, getHome(ctx))
	return api.GetTariff200JSONResponse(version), err
}

// SaveTariff serves PUT /tariff.
func (h TariffHandler) SaveTariff(
	ctx context.Context, request api.SaveTariffRequestObject,
) (api.SaveTariffResponseObject, error) {
	version, err := h.Tariffs.SaveVersion(ctx, getHome(ctx), *request.Body)
	return api.SaveTariff200JSONResponse(version), err
}

// ListTariffVersions serves GET /tariff/versions.
func (h TariffHandler) ListTariffVersions(
	ctx context.Context, _ api.ListTariffVersionsRequestObject,
) (api.ListTariffVersionsResponseObject, error) {
	versions, err := h.Tariffs.ListVersions(ctx, getHome(ctx).ID)
	return api.ListTariffVersions200JSONResponse{Items: versions}, err
}

// UpdateTariffVersion serves PUT /tariff/versions/{id}.
func (h TariffHandler) UpdateTariffVersion(
	ctx context.Context, request api.UpdateTariffVersionRequestObject,
) (api.UpdateTariffVersionResponseObject, error) {
	version, err := h.Tariffs.UpdateVersion(ctx, getHome(ctx).ID, request.ID, *request.Body)
	return api.UpdateTariffVersion200JSONResponse(version), err
}

// DeleteTariffVersion serves DELETE /tariff/versions/{id}.
func (h TariffHandler) DeleteTariffVersion(
	ctx context.Context, request api.DeleteTariffVersionRequestObject,
) (api.DeleteTariffVersionResponseObject, error) {
	return api.DeleteTariffVersion204Response{}, h.Tariffs.DeleteVersion(ctx, getHome(ctx).ID, request.ID)
}

// GetComparisonTariff serves GET /comparison-tariff.
func (h TariffHandler) GetComparisonTariff(
	ctx context.Context, _ api.GetComparisonTariffRequestObject,
) (api.GetComparisonTariffResponseObject, error) {
	comparison, err := h.Tariffs.GetComparison(ctx, getHome(ctx).ID)
	return api.GetComparisonTariff200JSONResponse(comparison), err
}

// SaveComparisonTariff serves PUT /comparison-tariff.
func (h TariffHandler) SaveComparisonTariff(
	ctx context.Context, request api.SaveComparisonTariffRequestObject,
) (api.SaveComparisonTariffResponseObject, error) {
	comparison, err := h.Tariffs.SaveComparison(ctx, getHome(ctx), *request.Body)
	return api.SaveComparisonTariff200JSONResponse(comparison), err
}

// DeleteComparisonTariff serves DELETE /comparison-tariff.
func (h TariffHandler) DeleteComparisonTariff(
	ctx context.Context, _ api.DeleteComparisonTariffRequestObject,
) (api.DeleteComparisonTariffResponseObject, error) {
	return api.DeleteComparisonTariff204Response{}, h.Tariffs.DeleteComparison(ctx, getHome(ctx).ID)
}
