package httpapi

import (
	"context"
	"io"
	"mime/multipart"

	"voltine/server/api"
	"voltine/server/internal/calendar"
	"voltine/server/internal/meterfile"
	"voltine/server/internal/meterimport"
)

// ImportHandler serves meter file imports.
type ImportHandler struct {
	Imports *meterimport.Service
}

// ImportMeterFile serves POST /imports.
func (h ImportHandler) ImportMeterFile(
	ctx context.Context, request api.ImportMeterFileRequestObject,
) (api.ImportMeterFileResponseObject, error) {
	content, err := readFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	summary, err := h.Imports.ImportFile(ctx, getHome(ctx), content, dereference(request.Params.ConfirmMeter))
	return api.ImportMeterFile201JSONResponse(summary), err
}

// ListImportedRanges serves GET /imports.
func (h ImportHandler) ListImportedRanges(
	ctx context.Context, _ api.ListImportedRangesRequestObject,
) (api.ListImportedRangesResponseObject, error) {
	ranges, err := h.Imports.ListRanges(ctx, getHome(ctx).ID)
	return api.ListImportedRanges200JSONResponse{Items: ranges}, err
}

// DeleteImportedReadings serves DELETE /imports.
func (h ImportHandler) DeleteImportedReadings(
	ctx context.Context, request api.DeleteImportedReadingsRequestObject,
) (api.DeleteImportedReadingsResponseObject, error) {
	dates := calendar.MustParseRange(request.Params.From, request.Params.To)
	dayCount, err := h.Imports.DeleteReadings(ctx, getHome(ctx).ID, dates)
	return api.DeleteImportedReadings200JSONResponse{DayCount: dayCount}, err
}

// readFilePart returns the part named "file", cut one byte above the size limit so that the parser refuses it.
func readFilePart(form *multipart.Reader) ([]byte, error) {
	for {
		part, err := form.NextPart()
		if err != nil {
			return nil, newMalformedRequestError(`the multipart body has no part named "file"`)
		}
		if part.FormName() != "file" {
			continue
		}
		content, err := io.ReadAll(io.LimitReader(part, meterfile.MaxFileBytes+1))
		if err != nil {
			return nil, newMalformedRequestError(`the part named "file" is truncated`)
		}
		return content, nil
	}
}
