package notification

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"voltine/server/api"
	"voltine/server/internal/account"
)

const (
	authenticationTimeout = 5 * time.Second
	writeTimeout          = 10 * time.Second
	pingInterval          = 25 * time.Second
	pongTimeout           = 60 * time.Second
	maxMessageBytes       = 2 << 10
	socketBufferBytes     = 1 << 10
	maxQueuedEventCount   = 128
)

var upgrader = websocket.Upgrader{
	ReadBufferSize:  socketBufferBytes,
	WriteBufferSize: socketBufferBytes,
	// Any origin is safe, because the credential is a message and not a cookie.
	CheckOrigin: func(*http.Request) bool { return true },
}

// socket is the hub's handle on one connection. Only the goroutine in ServeSocket writes to the connection.
type socket struct {
	events     chan api.Event
	closeCodes chan int

	// The hub's mutex guards these.
	subscriptionIDs []uuid.UUID
	hasHome         bool
}

// requestClose never blocks. The first requested code is sent.
func (s *socket) requestClose(closeCode int) {
	select {
	case s.closeCodes <- closeCode:
	default:
	}
}

// queueEvent never blocks. A client that reads too slowly is disconnected, and fetches again.
func (s *socket) queueEvent(event api.Event) {
	select {
	case s.events <- event:
	default:
		s.requestClose(websocket.CloseTryAgainLater)
	}
}

// ServeSocket upgrades request and streams events until the socket closes.
// It returns an error only if the upgrade did not happen.
func (h *Hub) ServeSocket(writer http.ResponseWriter, request *http.Request) error {
	s := &socket{events: make(chan api.Event, maxQueuedEventCount), closeCodes: make(chan int, 1)}
	if err := h.addSocket(s); err != nil {
		return err
	}
	defer h.removeSocket(s)
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return err
	}
	defer connection.Close()
	connection.SetReadLimit(maxMessageBytes)

	s.queueEvent(api.Event{Type: api.EventTypeReady})
	closeCode := websocket.CloseTryAgainLater
	switch err := h.authenticateSocket(request.Context(), s, connection); {
	case err == nil:
		closeCode = s.streamEvents(connection)
	case errors.Is(err, account.ErrUnauthorized):
		closeCode = closeUnauthorized
	}
	// The write fails only if the client has gone, and the connection closes either way.
	_ = writeControl(connection, websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""))
	return nil
}

func (h *Hub) authenticateSocket(ctx context.Context, s *socket, connection *websocket.Conn) error {
	token, err := readToken(connection)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, authenticationTimeout)
	defer cancel()
	principal, err := h.accounts.AuthenticateToken(ctx, token)
	if err != nil {
		return err
	}
	h.subscribeSocket(s, principal)
	// The session may have ended between the first check and the subscription.
	_, err = h.accounts.AuthenticateToken(ctx, token)
	return err
}

func readToken(connection *websocket.Conn) (string, error) {
	if err := connection.SetReadDeadline(time.Now().Add(authenticationTimeout)); err != nil {
		return "", err
	}
	_, content, err := connection.ReadMessage()
	if err != nil {
		return "", err
	}
	var message struct {
		Token string `json:"token"`
	}
	if json.Unmarshal(content, &message) != nil {
		return "", account.ErrUnauthorized
	}
	return message.Token, nil
}

// streamEvents returns the code with which to close the connection.
func (s *socket) streamEvents(connection *websocket.Conn) int {
	readErrors := make(chan error, 1)
	go func() { readErrors <- readControlFrames(connection) }()
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()

	var err error
	for err == nil {
		select {
		case closeCode := <-s.closeCodes:
			return closeCode
		case event := <-s.events:
			// select picks at random among ready cases, and an ended session must receive no later event.
			if len(s.closeCodes) == 0 {
				err = writeEvent(connection, event)
			}
		case <-pings.C:
			err = writeControl(connection, websocket.PingMessage, nil)
		case err = <-readErrors:
		}
	}
	return websocket.CloseGoingAway
}

// readControlFrames discards messages, and returns when the client closes or stops answering pings.
func readControlFrames(connection *websocket.Conn) error {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = connection.ReadMessage()
	}
	return err
}

func writeEvent(connection *websocket.Conn, event api.Event) error {
	if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return connection.WriteJSON(event)
}

func writeControl(connection *websocket.Conn, messageType int, content []byte) error {
	return connection.WriteControl(messageType, content, time.Now().Add(writeTimeout))
}
