package httpapi

import (
	"context"

	"voltine/server/api"
	"voltine/server/internal/account"
	"voltine/server/internal/export"
)

// PersonalDataHandler serves the export and the deletion of an account.
type PersonalDataHandler struct {
	Accounts *account.Service
	Exports  *export.Service
}

// DeleteAccount serves DELETE /account.
func (h PersonalDataHandler) DeleteAccount(
	ctx context.Context, _ api.DeleteAccountRequestObject,
) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.Accounts.DeleteAccount(ctx, getPrincipal(ctx).UserID)
}

// CreateExport serves POST /exports.
func (h PersonalDataHandler) CreateExport(
	ctx context.Context, _ api.CreateExportRequestObject,
) (api.CreateExportResponseObject, error) {
	created, err := h.Exports.CreateExport(ctx, getPrincipal(ctx))
	return api.CreateExport201JSONResponse(created), err
}

// DownloadExport serves GET /exports/{id}.
func (h PersonalDataHandler) DownloadExport(
	ctx context.Context, request api.DownloadExportRequestObject,
) (api.DownloadExportResponseObject, error) {
	content, sizeBytes, err := h.Exports.OpenExport(ctx, getPrincipal(ctx).UserID, request.ID)
	return api.DownloadExport200ApplicationZipResponse{Body: content, ContentLength: int64(sizeBytes)}, err
}
