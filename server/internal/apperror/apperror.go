// Package apperror defines the errors that API clients may see. Any other error is a 500.
package apperror

import (
	"fmt"
	"net/http"
)

// Error is a failure with an HTTP status and a stable code that the app translates.
type Error struct {
	Status int `json:"-"`
	// Code is in snake_case.
	Code string `json:"code"`
	// Message is technical English. It holds no e-mail address, meter number or token.
	Message string `json:"message"`
	// FieldErrors maps a JSON path, such as offpeakWindows[1].start, to its error code.
	FieldErrors map[string]string `json:"fieldErrors,omitempty"`
	// Details holds the values that the translated text needs.
	Details map[string]any `json:"details,omitempty"`
}

func (e *Error) Error() string { return e.Code + ": " + e.Message }

// Is makes errors.Is compare codes, so that a copy with details matches its sentinel.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}

// WithDetails returns a copy of the error that carries details.
func (e *Error) WithDetails(details map[string]any) *Error {
	clone := *e
	clone.Details = details
	return &clone
}

// New returns an error with the given HTTP status.
func New(status int, code, message string) *Error {
	return &Error{Status: status, Code: code, Message: message}
}

// NewNotFound returns a 404 with the code <entity>_not_found.
func NewNotFound(entity string) *Error {
	return New(http.StatusNotFound, entity+"_not_found", entity+" does not exist")
}

// NewValidation returns a 422 with one error code per field.
func NewValidation(fieldErrors map[string]string) *Error {
	err := New(http.StatusUnprocessableEntity, "validation_failed", fmt.Sprintf("invalid fields: %v", fieldErrors))
	err.FieldErrors = fieldErrors
	return err
}

// NewInvalidField returns a 422 for one field.
func NewInvalidField(field, code string) *Error {
	return NewValidation(map[string]string{field: code})
}

// NewNotConfigured returns a 501 for an optional service whose environment variable is not set.
func NewNotConfigured(variableName string) *Error {
	return New(http.StatusNotImplemented, "feature_not_configured", variableName+" is not set on the server")
}
