package httpapi

import (
	"github.com/gin-gonic/gin"

	"voltine/server/internal/apperror"
)

// NotificationHandler has no operations yet.
type NotificationHandler struct{}

// StreamEvents serves GET /events.
func (h NotificationHandler) StreamEvents(c *gin.Context) {
	respondWithError(c, apperror.NewNotConfigured("events"))
}
