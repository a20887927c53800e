package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"voltine/server/internal/apperror"
	"voltine/server/internal/database"
	"voltine/server/internal/ratelimit"
)

// statusClientClosedRequest is nginx's status for a client that left. It keeps those out of the 5xx metrics.
const statusClientClosedRequest = 499

// respondWithError sends err if it is meant for clients, and a generic error otherwise.
func respondWithError(c *gin.Context, err error) {
	_ = c.Error(err) // The result only wraps err.
	if c.Writer.Written() {
		c.Abort()
		return
	}
	clientError := convertError(err)
	if seconds, found := clientError.Details[ratelimit.RetryAfterDetail]; found {
		c.Header("Retry-After", fmt.Sprint(seconds))
	}
	c.AbortWithStatusJSON(clientError.Status, clientError)
}

func convertError(err error) *apperror.Error {
	if clientError, ok := errors.AsType[*apperror.Error](err); ok {
		return clientError
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		message := fmt.Sprintf("request body exceeds %d bytes", sizeError.Limit)
		return apperror.New(http.StatusRequestEntityTooLarge, "body_too_large", message)
	}
	switch {
	case database.IsInvalidText(err):
		return newMalformedRequestError("text contains a NUL character or invalid UTF-8")
	case errors.Is(err, context.Canceled):
		return apperror.New(statusClientClosedRequest, "request_canceled", "client closed the request")
	case database.IsUnavailable(err), errors.Is(err, context.DeadlineExceeded):
		return apperror.New(http.StatusServiceUnavailable, "service_unavailable", "a required service did not answer")
	default:
		return apperror.New(http.StatusInternalServerError, "internal_error", "internal server error")
	}
}

func respondToMalformedRequest(c *gin.Context, err error) {
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		err = newMalformedRequestError(fmt.Sprintf("field %q cannot be a JSON %s", typeError.Field, typeError.Value))
	} else if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); !isTooLarge {
		err = newMalformedRequestError("the body or a parameter is missing or cannot be decoded")
	}
	respondWithError(c, err)
}

func respondToPanic(c *gin.Context, value any) {
	respondWithError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
}

func newMalformedRequestError(message string) *apperror.Error {
	return apperror.New(http.StatusBadRequest, "malformed_request", message)
}
