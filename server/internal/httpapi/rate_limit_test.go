package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/apitest"
	"voltine/server/internal/app"
)

// newLimitedServer admits one request a minute from an account, and ten from an address without a token.
func newLimitedServer(t *testing.T, trustedProxies ...string) *apitest.Server {
	return apitest.NewServer(t, func(options *app.Options) {
		options.RateLimitPerMinute, options.TrustedProxies = 1, trustedProxies
	})
}

// exhaustLimit repeats the request, because one that Redis answers late is admitted.
func exhaustLimit(t *testing.T, user *apitest.User) (response apitest.Response) {
	apitest.WaitUntil(t, func() bool {
		response = user.Get("/me")
		return response.Status == http.StatusTooManyRequests
	})
	return response
}

// sendForwardedRequests returns the statuses of 50 anonymous requests, each with its own X-Forwarded-For address.
func sendForwardedRequests(server *apitest.Server, headerFormat string) []int {
	var statuses []int
	client := server.NewClient("")
	for index := range 50 {
		client.Header = http.Header{"X-Forwarded-For": {fmt.Sprintf(headerFormat, index)}}
		statuses = append(statuses, client.Post("/auth/signup", "{}").Status)
	}
	return statuses
}

func TestRequestOverTheLimitIsToldWhenToRetry(t *testing.T) {
	actual := exhaustLimit(t, newLimitedServer(t).SignUp())

	assert.Regexp(t, `^[1-9]\d?$`, actual.Header.Get("Retry-After"))
}

func TestRequestLimitAppliesPerAccount(t *testing.T) {
	server := newLimitedServer(t)

	exhaustLimit(t, server.SignUp())

	assert.Equal(t, http.StatusOK, server.SignUp().Get("/me").Status)
}

func TestForwardedAddressIsIgnoredByDefault(t *testing.T) {
	assert.Contains(t, sendForwardedRequests(newLimitedServer(t), "192.0.2.%d"), http.StatusTooManyRequests)
}

func TestForwardedAddressIsIgnoredFromUnlistedProxy(t *testing.T) {
	server := newLimitedServer(t, "198.51.100.0/24")

	assert.Contains(t, sendForwardedRequests(server, "192.0.2.%d"), http.StatusTooManyRequests)
}

func TestForwardedAddressIsUsedFromTrustedProxy(t *testing.T) {
	server := newLimitedServer(t, "127.0.0.1")

	assert.NotContains(t, sendForwardedRequests(server, "192.0.2.%d"), http.StatusTooManyRequests)
}

func TestAddressThatClientSentThroughTrustedProxyIsIgnored(t *testing.T) {
	server := newLimitedServer(t, "127.0.0.1")

	assert.Contains(t, sendForwardedRequests(server, "192.0.2.%d, 203.0.113.1"), http.StatusTooManyRequests)
}
