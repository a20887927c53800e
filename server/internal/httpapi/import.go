package httpapi

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"os"

	"voltine/server/api"
	"voltine/server/internal/calendar"
	"voltine/server/internal/meterfile"
	"voltine/server/internal/meterimport"
)

const uploadBufferBytes = 128 << 10

// ImportHandler serves meter file imports.
type ImportHandler struct {
	Imports *meterimport.Service
}

// ImportMeterFile serves POST /imports.
func (h ImportHandler) ImportMeterFile(
	ctx context.Context, request api.ImportMeterFileRequestObject,
) (api.ImportMeterFileResponseObject, error) {
	// An upload waits for its turn on disk, so that concurrent uploads cannot exhaust the memory.
	upload, err := createUnlinkedFile()
	if err != nil {
		return nil, err
	}
	defer upload.Close()
	byteCount, err := copyFilePart(upload, request.Body)
	if err != nil {
		return nil, err
	}
	content := io.NewSectionReader(upload, 0, byteCount)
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

// createUnlinkedFile returns a temporary file that disappears when it is closed or the process is killed.
func createUnlinkedFile() (*os.File, error) {
	file, err := os.CreateTemp("", "voltine-upload-")
	if err != nil {
		return nil, fmt.Errorf("create upload file: %w", err)
	}
	if err := os.Remove(file.Name()); err != nil {
		return nil, errors.Join(fmt.Errorf("unlink upload file: %w", err), file.Close())
	}
	return file, nil
}

// copyFilePart copies the part named "file", cut one byte above the size limit so that the parser refuses it.
func copyFilePart(destination *os.File, form *multipart.Reader) (int64, error) {
	for {
		part, err := form.NextPart()
		if err != nil {
			return 0, newMalformedRequestError(`the multipart body has no part named "file"`)
		}
		if part.FormName() != "file" {
			continue
		}
		// A part yields 4 kB at a time. The OffsetWriter hides the file's ReadFrom method, which would bypass the buffer.
		buffered := bufio.NewWriterSize(io.NewOffsetWriter(destination, 0), uploadBufferBytes)
		byteCount, err := io.Copy(buffered, io.LimitReader(part, meterfile.MaxFileBytes+1))
		if _, isWriteError := errors.AsType[*os.PathError](err); err != nil && !isWriteError {
			return 0, newMalformedRequestError(`the part named "file" is truncated`)
		}
		return byteCount, errors.Join(err, buffered.Flush())
	}
}
