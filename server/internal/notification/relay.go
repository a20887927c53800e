package notification

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"voltine/server/api"
)

const (
	// iosBundleID and androidChannelID must match the app's configuration.
	iosBundleID      = "app.voltine"
	androidChannelID = "alerts"

	gorushPlatformIOS     = 1
	gorushPlatformAndroid = 2

	maxRelayResponseBytes = 64 << 10
)

var (
	// ErrTokenUnregistered reports a push token that no longer belongs to an installed app.
	ErrTokenUnregistered = errors.New("push token is unregistered")
	// ErrPushRejected reports a push that APNs or FCM would refuse again.
	ErrPushRejected = errors.New("push was rejected")
)

// gorush passes on only the text of an APNs reason or an FCM error. These are lower-case fragments of them.
var (
	unregisteredReasons = []string{"unregistered", "notregistered", "expiredtoken", "requested entity was not found"}
	rejectionReasons    = []string{
		"baddevicetoken", "devicetokennotfortopic", "payloadtoolarge", "forbidden",
		"not a valid fcm registration token", "senderid mismatch",
	}
)

// PushData is what the app receives as the notification's content.data.
type PushData struct {
	AlertID   uuid.UUID     `json:"alertId"`
	Kind      api.AlertKind `json:"kind"`
	PeriodKey string        `json:"periodKey"`
}

// Push is one notification for one phone.
type Push struct {
	Token    string
	Platform api.Platform
	Title    string
	Body     string
	Data     PushData
}

// Relay is a client of a push relay with the API of gorush.
type Relay struct {
	url    string
	client *http.Client
}

// NewRelay returns a client that posts to url and waits at most timeout for each response.
func NewRelay(url string, timeout time.Duration) *Relay {
	return &Relay{url: url, client: &http.Client{Timeout: timeout}}
}

// SendPush hands push to the relay. Errors other than ErrTokenUnregistered and ErrPushRejected are retryable.
func (r *Relay) SendPush(ctx context.Context, push Push) error {
	body, err := json.Marshal(map[string]any{"notifications": []any{newGorushNotification(push)}})
	if err != nil {
		return fmt.Errorf("encode push: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, r.url, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("build push relay request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := r.client.Do(request)
	if err != nil {
		return fmt.Errorf("call push relay: %w", err)
	}
	defer response.Body.Close()
	return checkRelayResponse(response, push.Token)
}

// newGorushNotification puts the app's data under "body", where expo-notifications reads it.
// gorush keeps it as an object for APNs and encodes it as a JSON string for FCM.
func newGorushNotification(push Push) map[string]any {
	collapseID := push.Data.AlertID.String()
	notification := map[string]any{
		"notif_id": collapseID,
		"tokens":   []string{push.Token},
		"title":    push.Title,
		"message":  push.Body,
		"priority": "high",
		"sound":    "default",
		"data":     map[string]any{"body": push.Data, "tag": collapseID},
	}
	if push.Platform == api.PlatformIos {
		notification["platform"] = gorushPlatformIOS
		notification["collapse_id"] = collapseID
		notification["push_type"] = "alert"
		// iOS only: for Android, gorush broadcasts to the FCM topic of that name.
		notification["topic"] = iosBundleID
		return notification
	}
	notification["platform"] = gorushPlatformAndroid
	notification["android"] = map[string]any{
		"collapse_key": collapseID,
		"notification": map[string]any{"tag": collapseID, "channel_id": androidChannelID},
	}
	return notification
}

// checkRelayResponse finds a failure in the response's logs, since gorush answers 200 regardless.
func checkRelayResponse(response *http.Response, token string) error {
	if response.StatusCode/100 != 2 {
		return fmt.Errorf("push relay answered status %d", response.StatusCode)
	}
	var result struct {
		Logs []struct {
			Type  string `json:"type"`
			Error string `json:"error"`
		} `json:"logs"`
	}
	err := json.NewDecoder(io.LimitReader(response.Body, maxRelayResponseBytes)).Decode(&result)
	if err != nil && !errors.Is(err, io.EOF) {
		return fmt.Errorf("decode push relay response: %w", err)
	}
	for _, entry := range result.Logs {
		if entry.Type == "failed-push" {
			// A network error quotes the APNs URL, which ends with the token.
			return classifyFailure(strings.ReplaceAll(entry.Error, token, "[token]"))
		}
	}
	return nil
}

func classifyFailure(reason string) error {
	isInReason := func(fragment string) bool { return strings.Contains(strings.ToLower(reason), fragment) }
	switch {
	case slices.ContainsFunc(unregisteredReasons, isInReason):
		return fmt.Errorf("%w: %s", ErrTokenUnregistered, reason)
	case slices.ContainsFunc(rejectionReasons, isInReason):
		return fmt.Errorf("%w: %s", ErrPushRejected, reason)
	default:
		return fmt.Errorf("push relay reported a failure: %s", reason)
	}
}
