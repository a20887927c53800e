package notification

import (
	"context"
	"net/http"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"voltine/server/internal/account"
	"voltine/server/internal/apperror"
	"voltine/server/internal/event"
	"voltine/server/internal/home"
)

const (
	// closeUnauthorized is the close code for a token that is or becomes invalid. After any other, apps reconnect.
	closeUnauthorized = 4401

	// maxSocketsPerUser applies on each replica. A further socket closes the user's oldest.
	maxSocketsPerUser = 10
	// maxSocketCount includes the sockets that have not sent their token yet.
	maxSocketCount = 10_000
)

var errHubUnavailable = apperror.New(http.StatusServiceUnavailable, "service_unavailable", "replica accepts no further socket")

// Hub forwards events to the WebSockets of one replica.
type Hub struct {
	accounts *account.Service
	listener *event.Listener
	serving  sync.WaitGroup

	mutex     sync.Mutex
	isStopped bool
	sockets   map[*socket]struct{}
	// subscribers maps a user, session or home id to its authenticated sockets, oldest first.
	subscribers map[uuid.UUID][]*socket
}

// NewHub returns a hub that is subscribed to listener.
func NewHub(accounts *account.Service, listener *event.Listener) *Hub {
	hub := &Hub{accounts: accounts, listener: listener, sockets: map[*socket]struct{}{}, subscribers: map[uuid.UUID][]*socket{}}
	event.HomeChanged.Subscribe(listener, hub.forwardChange)
	account.SessionEnded.Subscribe(listener, hub.closeSessionSockets)
	home.Created.Subscribe(listener, hub.closeSocketsWithoutHome)
	// Events are lost meanwhile, so the apps must authenticate and fetch again.
	listener.AddDisconnectHandler(hub.closeAllSockets)
	return hub
}

// Run closes every socket when ctx ends, and waits for them.
func (h *Hub) Run(ctx context.Context) {
	<-ctx.Done()
	h.mutex.Lock()
	h.isStopped = true
	h.mutex.Unlock()
	h.closeAllSockets()
	h.serving.Wait()
}

func (h *Hub) addSocket(s *socket) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isStopped || !h.listener.IsConnected() || len(h.sockets) >= maxSocketCount {
		return errHubUnavailable
	}
	h.sockets[s] = struct{}{}
	h.serving.Add(1)
	return nil
}

func (h *Hub) subscribeSocket(s *socket, principal account.Principal) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	s.subscriptionIDs = []uuid.UUID{principal.UserID, principal.SessionID}
	s.hasHome = principal.Home != nil
	if s.hasHome {
		s.subscriptionIDs = append(s.subscriptionIDs, principal.Home.ID)
	}
	for _, id := range s.subscriptionIDs {
		h.subscribers[id] = append(h.subscribers[id], s)
	}
	userSockets := h.subscribers[principal.UserID]
	for _, excessSocket := range userSockets[:max(len(userSockets)-maxSocketsPerUser, 0)] {
		excessSocket.requestClose(websocket.CloseTryAgainLater)
	}
}

func (h *Hub) removeSocket(s *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, id := range s.subscriptionIDs {
		h.subscribers[id] = slices.DeleteFunc(h.subscribers[id], func(other *socket) bool { return other == s })
		if len(h.subscribers[id]) == 0 {
			delete(h.subscribers, id)
		}
	}
	delete(h.sockets, s)
	h.serving.Done()
}

func (h *Hub) forwardChange(change event.HomeChange) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, s := range h.subscribers[change.HomeID] {
		s.queueEvent(change.Event)
	}
}

func (h *Hub) closeSessionSockets(sessionID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, s := range h.subscribers[sessionID] {
		s.requestClose(closeUnauthorized)
	}
}

// closeSocketsWithoutHome makes the sockets that were opened before the home existed reconnect and subscribe to it.
func (h *Hub) closeSocketsWithoutHome(userID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, s := range h.subscribers[userID] {
		if !s.hasHome {
			s.requestClose(websocket.CloseServiceRestart)
		}
	}
}

func (h *Hub) closeAllSockets() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for s := range h.sockets {
		s.requestClose(websocket.CloseServiceRestart)
	}
}
