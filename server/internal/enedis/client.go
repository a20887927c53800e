// Package enedis is a client of Enedis Data Connect (2026 APIs).
package enedis

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"sync/atomic"
	"time"

	"github.com/redis/go-redis/v9"
)

const (
	defaultTimeout   = 20 * time.Second
	maxResponseBytes = 4 << 20
)

// Config identifies the application registered on Enedis DataHub.
type Config struct {
	BaseURL      string
	AuthorizeURL string
	ClientID     string
	ClientSecret string
	// Timeout bounds one HTTP request. Zero means 20 seconds.
	Timeout time.Duration
	// Limits is the application's call quota. Zero means Enedis's standard one.
	Limits Limits
}

// Client calls Data Connect within a quota. It is safe for concurrent use, and its errors hold no meter number.
type Client struct {
	config     Config
	quota      *quota
	httpClient *http.Client
	token      atomic.Pointer[accessToken]
}

// NewClient returns a client that shares its quota with every other client of the same redisNamespace.
func NewClient(config Config, redisClient *redis.Client, redisNamespace string) *Client {
	config.BaseURL = strings.TrimSuffix(config.BaseURL, "/")
	return &Client{
		config:     config,
		quota:      newQuota(redisClient, redisNamespace, cmp.Or(config.Limits, StandardLimits)),
		httpClient: &http.Client{Timeout: cmp.Or(config.Timeout, defaultTimeout)},
	}
}

// CountRemainingCalls returns the number of calls that the hourly quota allows now.
func (c *Client) CountRemainingCalls(ctx context.Context) (int, error) {
	return c.quota.countRemainingCalls(ctx)
}

// callAPI sends an authenticated request and decodes the reply into result. It replaces a rejected token once.
func (c *Client) callAPI(ctx context.Context, method, path string, body []byte, result any) error {
	err := c.callWithToken(ctx, method, path, body, result)
	if errors.Is(err, errTokenRejected) {
		c.token.Store(nil)
		err = c.callWithToken(ctx, method, path, body, result)
	}
	return err
}

func (c *Client) callWithToken(ctx context.Context, method, path string, body []byte, result any) error {
	token, err := c.getToken(ctx)
	if err != nil {
		return err
	}
	request, err := http.NewRequestWithContext(ctx, method, c.config.BaseURL+path, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("build request: %w", removeURL(err))
	}
	request.Header.Set("Authorization", "Bearer "+token)
	request.Header.Set("Content-Type", "application/json")
	return classifyError(c.sendRequest(request, result))
}

func (c *Client) sendRequest(request *http.Request, result any) error {
	if err := c.quota.acquireCall(request.Context()); err != nil {
		return err
	}
	request.Header.Set("Accept", "application/json")
	response, err := c.httpClient.Do(request)
	if err != nil {
		return fmt.Errorf("send request: %w", removeURL(err))
	}
	defer response.Body.Close()

	decoder := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes))
	switch response.StatusCode {
	case http.StatusOK:
		if err := decoder.Decode(result); err != nil {
			return fmt.Errorf("%w: %w", ErrMalformedResponse, err)
		}
		return nil
	case http.StatusTooManyRequests:
		return errors.Join(ErrQuotaExceeded, c.quota.suspendCalls(request.Context(), parseRetryAfter(response.Header)))
	default:
		return decodeError(response.StatusCode, decoder)
	}
}

// removeURL unwraps a *url.Error, whose text includes the meter number.
func removeURL(err error) error {
	if urlErr, isURLError := errors.AsType[*url.Error](err); isURLError {
		return urlErr.Err
	}
	return err
}
