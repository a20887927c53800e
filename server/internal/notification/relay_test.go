package notification_test

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/dev/fakerelay"
	"voltine/server/internal/notification"
)

const alertID = "0b0f6b53-5c51-4a39-9f0e-0d6a3f1c2e77"

func sendPush(t *testing.T, handler http.Handler, platform api.Platform, timeout time.Duration) error {
	t.Helper()
	server := httptest.NewServer(handler)
	defer server.Close()
	return notification.NewRelay(server.URL, timeout).SendPush(t.Context(), notification.Push{
		Token: "a1b2c3", Platform: platform, Title: "Title", Body: "Body",
		Data: notification.PushData{AlertID: uuid.MustParse(alertID), Kind: api.AlertKindBudget80, PeriodKey: "2026-04"},
	})
}

func captureRequestBody(t *testing.T, platform api.Platform) string {
	t.Helper()
	bodies := make(chan string, 1)
	handler := http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		assert.NoError(t, err)
		bodies <- string(body)
	})
	require.NoError(t, sendPush(t, handler, platform, time.Minute))
	return <-bodies
}

func sendPushWithFault(t *testing.T, fault fakerelay.Fault, timeout time.Duration) error {
	t.Helper()
	relay := &fakerelay.Relay{}
	relay.SetFault(fault)
	return sendPush(t, relay, api.PlatformIos, timeout)
}

func TestIOSPushHasTheBundleIDAndTheAlertIDAsCollapseID(t *testing.T) {
	expected := `{"notifications": [{
		"notif_id": "` + alertID + `", "tokens": ["a1b2c3"], "platform": 1,
		"title": "Title", "message": "Body", "priority": "high", "sound": "default",
		"topic": "app.voltine", "collapse_id": "` + alertID + `", "push_type": "alert",
		"data": {"tag": "` + alertID + `", "body": {"alertId": "` + alertID + `", "kind": "budget_80", "periodKey": "2026-04"}}
	}]}`

	assert.JSONEq(t, expected, captureRequestBody(t, api.PlatformIos))
}

func TestAndroidPushHasTheAlertIDAsTagAndNoTopic(t *testing.T) {
	expected := `{"notifications": [{
		"notif_id": "` + alertID + `", "tokens": ["a1b2c3"], "platform": 2,
		"title": "Title", "message": "Body", "priority": "high", "sound": "default",
		"android": {"collapse_key": "` + alertID + `", "notification": {"tag": "` + alertID + `", "channel_id": "alerts"}},
		"data": {"tag": "` + alertID + `", "body": {"alertId": "` + alertID + `", "kind": "budget_80", "periodKey": "2026-04"}}
	}]}`

	assert.JSONEq(t, expected, captureRequestBody(t, api.PlatformAndroid))
}

func TestPermanentFailureIsRecognizedFromItsReason(t *testing.T) {
	for reason, expected := range map[string]error{
		"Unregistered":                    notification.ErrTokenUnregistered,
		"ExpiredToken":                    notification.ErrTokenUnregistered,
		"Requested entity was not found.": notification.ErrTokenUnregistered,
		"BadDeviceToken":                  notification.ErrPushRejected,
		"SenderId mismatch":               notification.ErrPushRejected,
	} {
		t.Run(reason, func(t *testing.T) {
			assert.ErrorIs(t, sendPushWithFault(t, fakerelay.Fault{Reason: reason}, time.Minute), expected)
		})
	}
}

func TestOtherFailuresAreRetryable(t *testing.T) {
	for name, fault := range map[string]fakerelay.Fault{
		"expired provider token": {Reason: "ExpiredProviderToken"},
		"full queue":             {Reason: "max capacity reached"},
		"status 502":             {StatusCode: http.StatusBadGateway},
	} {
		t.Run(name, func(t *testing.T) {
			err := sendPushWithFault(t, fault, time.Minute)

			require.Error(t, err)
			assert.NotErrorIs(t, err, notification.ErrTokenUnregistered)
			assert.NotErrorIs(t, err, notification.ErrPushRejected)
		})
	}
}

func TestFailureErrorOmitsThePushToken(t *testing.T) {
	err := sendPushWithFault(t, fakerelay.Fault{Reason: `Post "/3/device/a1b2c3": EOF`}, time.Minute)

	assert.EqualError(t, err, `push relay reported a failure: Post "/3/device/[token]": EOF`)
}

func TestHangingRelayTimesOut(t *testing.T) {
	err := sendPushWithFault(t, fakerelay.Fault{IsHanging: true}, 50*time.Millisecond)

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}
