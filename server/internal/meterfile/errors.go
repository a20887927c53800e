package meterfile

import (
	"fmt"
	"net/http"

	"voltine/server/internal/apperror"
)

// Errors about a whole file.
var (
	ErrTooLarge         = newSizeError("file_too_large", "file", MaxFileBytes)
	ErrUnzippedTooLarge = newSizeError("file_unzipped_too_large", "unzipped content", maxUnzippedBytes)
	ErrTooManyRows      = newError("file_too_many_rows", "file has more than 1,000,000 readings")
	ErrCorrupt          = newError("file_corrupt", "file is truncated, encrypted or malformed")
	ErrUnknownLayout    = newError("file_unknown_layout", "file has no header row of a known Enedis or EDF layout")
	ErrIndexLayout      = newError("file_holds_indexes", "file holds cumulative meter indexes, not a load curve or daily totals")
	ErrNoReadings       = newError("file_no_readings", "file has no row with a value")
	ErrMultipleMeters   = newError("file_multiple_meters", "file holds readings of more than one meter")
)

// Errors about one row. Their details hold the line number and the cell's value.
var (
	ErrInvalidDate     = newError("file_invalid_date", "date or time cannot be parsed")
	ErrAmbiguousDate   = newError("file_ambiguous_date", "date can be day/month or month/day; write it as YYYY-MM-DD")
	ErrDateOutOfRange  = newError("file_date_out_of_range", "date is before 2005 or in the future")
	ErrInvalidNumber   = newError("file_invalid_number", "value is not a number")
	ErrAmbiguousNumber = newError("file_ambiguous_number", "comma or point in the value is ambiguous; import the original file")
	ErrValueOutOfRange = newError("file_value_out_of_range", "value is negative or too high for a household meter")
	ErrUnsupportedUnit = newError("file_unsupported_unit", "unit is not that of a load curve or of daily totals")
	ErrInvalidInterval = newError("file_invalid_interval", "interval is not an aligned step of 5, 10, 15, 30 or 60 minutes")
	ErrConflictingRows = newError("file_conflicting_rows", "two rows give different values for the same time")
)

func newError(code, message string) *apperror.Error {
	return apperror.New(http.StatusUnprocessableEntity, code, message)
}

func newSizeError(code, subject string, limitBytes int) *apperror.Error {
	limitMegabytes := limitBytes / megabyte
	err := apperror.New(http.StatusRequestEntityTooLarge, code, fmt.Sprintf("%s exceeds %d MB", subject, limitMegabytes))
	return err.WithDetails(map[string]any{"limitMegabytes": limitMegabytes})
}

// newRowError returns a copy of cause that names line and the first 40 characters of value.
func newRowError(cause *apperror.Error, line int, value string) error {
	value = fmt.Sprintf("%.40s", value)
	err := cause.WithDetails(map[string]any{"line": line, "value": value})
	err.Message = fmt.Sprintf("line %d: %s", line, cause.Message)
	return err
}
