package enedis

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strings"
)

// The failures that callers tell apart. Any other error is an outage or a misconfiguration.
var (
	ErrNoData            = errors.New("no measurement for the period")
	ErrNotCollected      = errors.New("no access service for this measurement and period")
	ErrStartTooEarly     = errors.New("period starts before the meter's activation or the history limit")
	ErrAccessDenied      = errors.New("consent is missing, expired or revoked")
	ErrNotHolder         = errors.New("customer does not hold the meter")
	ErrQuotaExceeded     = errors.New("call quota is exhausted")
	ErrMalformedResponse = errors.New("malformed response")

	errTokenRejected = errors.New("access token was rejected")
	errNotSubscribed = errors.New("application is not subscribed to this API on DataHub")
)

var causesByCode = map[string]error{
	"ADAM-ERR0069": ErrNoData, // Production was requested from a meter that only consumes.
	"ADAM-ERR0191": ErrNotCollected,
	"ADAM-ERR0123": ErrStartTooEarly,
	"ADAM-ERR0125": ErrStartTooEarly,
	"ADAM-DC-0016": ErrStartTooEarly,
	"ADAM-DC-0007": ErrNotHolder,
	"ADAM-DC-0008": ErrAccessDenied,
	"900908":       errNotSubscribed,
}

var causesByStatus = map[int]error{
	http.StatusUnauthorized: errTokenRejected,
	http.StatusForbidden:    ErrAccessDenied,
	http.StatusNotFound:     ErrNoData,
}

// statusError is an error reply. It omits Enedis's description, which can quote the meter number.
type statusError struct {
	status int
	code   string
}

func (e *statusError) Error() string { return fmt.Sprintf("HTTP %d with code %q", e.status, e.code) }

// decodeError accepts the observed body, {error}, and the declared one, {code}, whose code can be a number.
func decodeError(status int, decoder *json.Decoder) error {
	var body struct {
		Error string          `json:"error"`
		Code  json.RawMessage `json:"code"`
	}
	if err := decoder.Decode(&body); err != nil {
		return &statusError{status: status}
	}
	return &statusError{status: status, code: cmp.Or(body.Error, strings.Trim(string(body.Code), `"`))}
}

// classifyError adds the cause of an error reply. The code takes precedence over the HTTP status.
func classifyError(err error) error {
	if reply, isReply := errors.AsType[*statusError](err); isReply {
		if cause := cmp.Or(causesByCode[reply.code], causesByStatus[reply.status]); cause != nil {
			return fmt.Errorf("%w: %w", cause, err)
		}
	}
	return err
}
