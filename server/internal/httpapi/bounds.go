package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

const (
	maxJSONBodyBytes = 64 << 10
	// maxUploadBodyBytes exceeds the importer's own limit, whose error names the file.
	maxUploadBodyBytes = 32 << 20

	requestTimeout = 30 * time.Second
	// UploadTimeout is the longest that any request may take.
	UploadTimeout = 3 * time.Minute
)

// boundRequest limits the body size and the duration of every request but the WebSocket.
func boundRequest(c *gin.Context) {
	maxBodyBytes, timeout := int64(maxJSONBodyBytes), requestTimeout
	switch c.FullPath() {
	case eventsPath:
		return
	case importsPath:
		maxBodyBytes, timeout = maxUploadBodyBytes, UploadTimeout
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
	c.Next()
}
