package notification_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/internal/account"
	"voltine/server/internal/apitest"
	"voltine/server/internal/event"
)

// sessionEndings are the requests that end the user's session.
var sessionEndings = map[string]func(*apitest.User) apitest.Response{
	"sign-out": func(user *apitest.User) apitest.Response { return user.Post("/auth/logout", nil) },
	"password change on another phone": func(user *apitest.User) apitest.Response {
		input := api.PasswordChangeInput{CurrentPassword: apitest.Password, NewPassword: "new-password"}
		return user.SignIn().Put("/me/password", input)
	},
	"deletion on another phone": func(user *apitest.User) apitest.Response { return user.SignIn().Delete("/account") },
}

func publishEvent(t *testing.T, server *apitest.Server, user *apitest.User, eventType api.EventType) {
	t.Helper()
	require.NoError(t, event.PublishHomeChange(t.Context(), server.Store.Queries, user.Home.ID, eventType))
}

func TestAlertOnOneReplicaReachesASocketOnAnother(t *testing.T) {
	f := newFixture(t)
	socket := f.UseReplica(f.server.StartReplica().URL).OpenSocket()

	f.raiseAlert()

	assert.Equal(t, api.Event{Type: api.EventTypeAlerts}, socket.ReadEvent())
}

func TestSocketReceivesNoEventOfAnotherHome(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignUpWithHome()
	socket := user.OpenSocket()

	publishEvent(t, server, server.SignUpWithHome(), api.EventTypeAlerts)
	publishEvent(t, server, user, api.EventTypeDevices)

	assert.Equal(t, api.EventTypeDevices, socket.ReadEvent().Type)
}

func TestInvalidFirstMessageClosesTheSocket(t *testing.T) {
	server := apitest.NewServer(t)
	for message, expected := range map[string]int{
		`{"token": "invalid"}`:    4401,
		"not JSON":                4401,
		strings.Repeat("x", 2049): websocket.CloseMessageTooBig,
	} {
		socket := server.NewClient("").DialSocket()

		require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(message)))

		assert.Equal(t, expected, socket.ReadCloseCode())
	}
}

func TestSocketWithoutAFirstMessageIsClosedAsRetryable(t *testing.T) {
	socket := apitest.NewServer(t).NewClient("").DialSocket()

	assert.Equal(t, websocket.CloseTryAgainLater, socket.ReadCloseCode())
}

func TestEndingTheSessionClosesItsSocketOnAnotherReplica(t *testing.T) {
	for name, endSession := range sessionEndings {
		t.Run(name, func(t *testing.T) {
			server := apitest.NewServer(t)
			user := server.SignUpWithHome()
			socket := user.UseReplica(server.StartReplica().URL).OpenSocket()

			endSession(user).RequireStatus(http.StatusNoContent)

			assert.Equal(t, 4401, socket.ReadCloseCode())
		})
	}
}

func TestSessionExpiryClosesItsSocket(t *testing.T) {
	server := apitest.NewServer(t)
	socket := server.SignUpWithHome().OpenSocket()
	server.Clock.Advance(account.SessionLifetime)

	server.RunJob("expire_sessions")

	assert.Equal(t, 4401, socket.ReadCloseCode())
}

func TestSignOutLeavesTheSocketsOfOtherSessionsOpen(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignUpWithHome()
	socket := user.SignIn().OpenSocket()

	user.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)
	publishEvent(t, server, user, api.EventTypeAlerts)

	assert.Equal(t, api.EventTypeAlerts, socket.ReadEvent().Type)
}

func TestSavingTheFirstHomeMakesTheSocketReconnect(t *testing.T) {
	user := apitest.NewServer(t).SignUp()
	socket := user.OpenSocket()

	user.SaveHome(apitest.NewHomeInput())

	assert.Equal(t, websocket.CloseServiceRestart, socket.ReadCloseCode())
}

func TestEleventhSocketOfAUserClosesTheOldest(t *testing.T) {
	user := apitest.NewServer(t).SignUpWithHome()
	oldest := user.OpenSocket()

	for range 10 {
		user.OpenSocket()
	}

	assert.Equal(t, websocket.CloseTryAgainLater, oldest.ReadCloseCode())
}

func TestLosingTheListenConnectionClosesSockets(t *testing.T) {
	server := apitest.NewServer(t)
	socket := server.SignUpWithHome().OpenSocket()

	_, err := server.Store.Pool.Exec(t.Context(), `
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`)

	require.NoError(t, err)
	assert.Equal(t, websocket.CloseServiceRestart, socket.ReadCloseCode())
}

func TestShutdownClosesSockets(t *testing.T) {
	server := apitest.NewServer(t)
	socket := server.SignUpWithHome().OpenSocket()

	server.Stop()

	assert.Equal(t, websocket.CloseServiceRestart, socket.ReadCloseCode())
}

func TestPlainRequestForEventsIsMalformed(t *testing.T) {
	response := apitest.NewServer(t).NewClient("").Get("/events")

	assert.Equal(t, "malformed_request", response.RequireError(http.StatusBadRequest).Code)
}
