package apitest

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
)

// Socket is a connection to GET /events.
type Socket struct {
	*websocket.Conn
	t testing.TB
}

// GetSocketURL returns the WebSocket URL of GET /events.
func (c *Client) GetSocketURL() string {
	return "ws" + strings.TrimPrefix(c.BaseURL, "http") + "/events"
}

// DialSocket connects without sending a token.
func (c *Client) DialSocket() *Socket {
	c.T.Helper()
	connection, _, err := websocket.DefaultDialer.DialContext(c.T.Context(), c.GetSocketURL(), nil)
	require.NoError(c.T, err)
	c.T.Cleanup(func() { assert.NoError(c.T, connection.Close()) })
	return &Socket{Conn: connection, t: c.T}
}

// OpenSocket connects, sends the client's token and waits for the ready event.
func (c *Client) OpenSocket() *Socket {
	c.T.Helper()
	socket := c.DialSocket()
	require.NoError(c.T, socket.WriteJSON(map[string]string{"token": c.Token}))
	require.Equal(c.T, api.EventTypeReady, socket.ReadEvent().Type)
	return socket
}

// ReadEvent returns the next event.
func (s *Socket) ReadEvent() (event api.Event) {
	s.t.Helper()
	require.NoError(s.t, s.SetReadDeadline(time.Now().Add(WaitTimeout)))
	require.NoError(s.t, s.ReadJSON(&event))
	return event
}

// ReadCloseCode requires that the server closes the socket before it sends another event.
func (s *Socket) ReadCloseCode() int {
	s.t.Helper()
	require.NoError(s.t, s.SetReadDeadline(time.Now().Add(WaitTimeout)))
	_, _, err := s.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(s.t, err, &closeError)
	return closeError.Code
}

// WaitForCloseCode discards events until the server closes the socket.
func (s *Socket) WaitForCloseCode() int {
	s.t.Helper()
	err := s.SetReadDeadline(time.Now().Add(WaitTimeout))
	for err == nil {
		_, _, err = s.ReadMessage()
	}
	// Every further read returns the same error.
	return s.ReadCloseCode()
}
