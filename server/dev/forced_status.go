package main

import (
	"net/http"
	"strings"
	"sync"

	"github.com/gin-gonic/gin"

	"voltine/server/internal/apperror"
)

// setUpForcedStatuses lets a test make one path fail for one token. Status 0 restores the path.
func (e *environment) setUpForcedStatuses() {
	type target struct {
		Token string `json:"token"`
		Path  string `json:"path"`
	}
	type rule struct {
		target
		Status int `json:"status"`
	}
	var statusesByTarget sync.Map

	addControlRoute(e, "PUT /forced-status", func(_ *http.Request, input rule) (any, error) {
		statusesByTarget.Store(input.target, input.Status)
		return nil, nil
	})
	e.options.Middleware = append(e.options.Middleware, func(c *gin.Context) {
		token := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
		value, _ := statusesByTarget.Load(target{Token: token, Path: c.Request.URL.Path})
		if status, _ := value.(int); status != 0 {
			c.AbortWithStatusJSON(status, apperror.New(status, "forced_status", "status forced through the control port"))
		}
	})
}
