package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"voltine/server/api"
	"voltine/server/internal/notification"
)

// NotificationHandler serves push tokens and the event stream.
type NotificationHandler struct {
	Notifications *notification.Service
	Hub           *notification.Hub
}

// SavePushToken serves PUT /me/push-token.
func (h NotificationHandler) SavePushToken(
	ctx context.Context, request api.SavePushTokenRequestObject,
) (api.SavePushTokenResponseObject, error) {
	return api.SavePushToken204Response{}, h.Notifications.SavePushToken(ctx, getPrincipal(ctx).SessionID, *request.Body)
}

// StreamEvents serves GET /events.
func (h NotificationHandler) StreamEvents(c *gin.Context) {
	if !websocket.IsWebSocketUpgrade(c.Request) {
		respondWithError(c, newMalformedRequestError("request is not a WebSocket upgrade"))
		return
	}
	if err := h.Hub.ServeSocket(c.Writer, c.Request); err != nil {
		respondWithError(c, err)
	}
}
