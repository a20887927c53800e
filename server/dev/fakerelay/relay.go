// Package fakerelay is a push relay with the API of gorush that keeps the notifications it receives.
package fakerelay

import (
	"encoding/json"
	"io"
	"log/slog"
	"net/http"
	"sync"
)

// Notification holds the fields of a gorush notification that the server sends.
type Notification struct {
	ID         string   `json:"notif_id"`
	Tokens     []string `json:"tokens"`
	Platform   int      `json:"platform"`
	Title      string   `json:"title"`
	Message    string   `json:"message"`
	CollapseID string   `json:"collapse_id,omitempty"`
	Data       struct {
		Body map[string]string `json:"body"`
	} `json:"data"`
}

// Fault selects how the relay fails after it has recorded a request. The zero value is success.
type Fault struct {
	// IsHanging withholds the response until the client disconnects.
	IsHanging bool
	// StatusCode replaces 200.
	StatusCode int
	// Reason is reported as a failed-push entry, as gorush does in sync mode.
	Reason string
}

// Relay is an http.Handler. The zero value is ready for use.
type Relay struct {
	mutex         sync.Mutex
	fault         Fault
	notifications []Notification
}

// SetFault applies fault to later requests.
func (r *Relay) SetFault(fault Fault) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.fault = fault
}

// ListNotifications returns every received notification, failed ones included, oldest first.
func (r *Relay) ListNotifications() []Notification {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return append([]Notification{}, r.notifications...)
}

func (r *Relay) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	var payload struct {
		Notifications []Notification `json:"notifications"`
	}
	// net/http notices a disconnection only once the whole body is read.
	body, err := io.ReadAll(request.Body)
	if err != nil || json.Unmarshal(body, &payload) != nil || len(payload.Notifications) == 0 {
		http.Error(writer, "Missing notifications field.", http.StatusBadRequest)
		return
	}
	r.mutex.Lock()
	r.notifications = append(r.notifications, payload.Notifications...)
	fault := r.fault
	r.mutex.Unlock()

	switch {
	case fault.IsHanging:
		<-request.Context().Done()
	case fault.StatusCode != 0:
		writer.WriteHeader(fault.StatusCode)
	default:
		writeResult(writer, payload.Notifications, fault.Reason)
	}
}

func writeResult(writer http.ResponseWriter, notifications []Notification, failureReason string) {
	logs := []map[string]string{}
	if failureReason != "" {
		for _, notification := range notifications {
			logs = append(logs, map[string]string{"notif_id": notification.ID, "type": "failed-push", "error": failureReason})
		}
	}
	writer.Header().Set("Content-Type", "application/json")
	result := map[string]any{"success": "ok", "counts": len(notifications), "logs": logs}
	if err := json.NewEncoder(writer).Encode(result); err != nil {
		slog.Warn("write fake relay response", "error", err)
	}
}
