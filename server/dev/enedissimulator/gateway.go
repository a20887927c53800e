package enedissimulator

import (
	"cmp"
	"encoding/json"
	"net/http"
	"strconv"
	"time"
)

const (
	maxCallsPerSecond = 5
	maxCallsPerHour   = 1000
)

type object = map[string]any

type reply struct {
	status            int
	body              []byte
	retryAfterSeconds int
	hangs             bool
}

func newReply(status int, body object) reply {
	encoded, err := json.Marshal(body)
	if err != nil {
		return reply{status: http.StatusInternalServerError, body: []byte(err.Error())}
	}
	return reply{status: status, body: encoded}
}

func newErrorReply(status int, code, description string) reply {
	return newReply(status, object{"error": code, "error_description": description})
}

// newTechnicalErrorReply is also Enedis's answer to a request outside its schema.
func newTechnicalErrorReply() reply {
	return newErrorReply(http.StatusInternalServerError, "technical_error", "Technical error. Please try later.")
}

func (r reply) write(writer http.ResponseWriter, request *http.Request) {
	if r.hangs {
		<-request.Context().Done()
		return
	}
	if r.retryAfterSeconds > 0 {
		writer.Header().Set("Retry-After", strconv.Itoa(r.retryAfterSeconds))
	}
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(r.status)
	_, _ = writer.Write(r.body) // It fails only if the client has left.
}

func (s *Simulator) handleToken(writer http.ResponseWriter, request *http.Request) {
	id, secret, _ := request.BasicAuth()
	if id != clientID || secret != clientSecret || request.PostFormValue("grant_type") != "client_credentials" {
		newErrorReply(http.StatusUnauthorized, "invalid_client", "Client authentication failed.").write(writer, request)
		return
	}
	s.mutex.Lock()
	token := s.token
	s.mutex.Unlock()
	newReply(http.StatusOK, object{"access_token": token, "token_type": "Bearer", "expires_in": "12600"}).write(writer, request)
}

// processCall applies the token check, the limits and the meter's fault, then buildReply under the mutex.
func (s *Simulator) processCall(request *http.Request, call Call, buildReply func() reply) reply {
	s.mutex.Lock()
	defer s.mutex.Unlock()

	var result reply
	switch fault := s.faults[call.MeterRef]; {
	case request.Header.Get("Authorization") != "Bearer "+s.token:
		result = newReply(http.StatusUnauthorized, object{"code": "900901", "message": "Invalid Credentials"})
	case s.isLimitReached(maxCallsPerSecond, time.Second), s.isLimitReached(maxCallsPerHour, time.Hour):
		result = newReply(http.StatusTooManyRequests, object{"message": "Quota exceeded"})
	case fault != Fault{} && (fault.Resource == "" || fault.Resource == call.Resource):
		result = reply{cmp.Or(fault.Status, http.StatusOK), []byte(fault.Body), fault.RetryAfterSeconds, fault.Hangs}
	default:
		result = buildReply()
	}
	call.Status, call.receivedAt = result.status, time.Now()
	s.calls = append(s.calls, call)
	return result
}

func (s *Simulator) isLimitReached(maxCallCount int, window time.Duration) bool {
	index := len(s.calls) - maxCallCount
	return !s.options.IsUnlimited && index >= 0 && time.Since(s.calls[index].receivedAt) < window
}
