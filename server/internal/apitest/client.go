package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
)

var httpClient = &http.Client{
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// Client calls one server with one token. Its request methods are safe in any goroutine.
type Client struct {
	T       testing.TB
	BaseURL string
	Token   string
	// Header is added to every request.
	Header http.Header
	// AllowsConnectionFailure makes a request without a reply give status 0 instead of failing the test.
	AllowsConnectionFailure bool
}

// Response is a complete HTTP reply. Status is 0 if the request failed.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// NewClient returns a client of the server that sends token, or none if it is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{T: s.t, BaseURL: s.URL, Token: token}
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.SendJSON(http.MethodGet, path, nil) }

// Post sends body as JSON.
func (c *Client) Post(path string, body any) Response { return c.SendJSON(http.MethodPost, path, body) }

// Put sends body as JSON.
func (c *Client) Put(path string, body any) Response { return c.SendJSON(http.MethodPut, path, body) }

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.SendJSON(http.MethodDelete, path, nil) }

// SendJSON encodes body, unless it is nil or a string, which is sent as it is.
func (c *Client) SendJSON(method, path string, body any) Response {
	var content []byte
	switch body := body.(type) {
	case nil:
	case string:
		content = []byte(body)
	default:
		var err error
		content, err = json.Marshal(body)
		assert.NoError(c.T, err)
	}
	return c.SendRequest(method, path, "application/json", content)
}

// SendRequest sends content and checks the reply against the contract, except in a benchmark.
func (c *Client) SendRequest(method, path, contentType string, content []byte) Response {
	request, err := http.NewRequestWithContext(c.T.Context(), method, c.BaseURL+path, bytes.NewReader(content))
	if !assert.NoError(c.T, err) {
		return Response{t: c.T}
	}
	maps.Copy(request.Header, c.Header)
	request.Header.Set("Content-Type", contentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	reply, err := httpClient.Do(request)
	if err != nil {
		assert.True(c.T, c.AllowsConnectionFailure, "send request: %v", err)
		return Response{t: c.T}
	}
	defer reply.Body.Close()
	body, err := io.ReadAll(reply.Body)
	assert.NoError(c.T, err)

	response := Response{Status: reply.StatusCode, Header: reply.Header, Body: body, t: c.T}
	if _, isBenchmark := c.T.(*testing.B); !isBenchmark {
		assert.NoError(c.T, validateResponse(request, response), "%s %s breaks the contract", method, path)
	}
	return response
}

// RequireStatus fails the test unless the reply has the expected status.
func (r Response) RequireStatus(expected int) Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %s", r.Body)
	return r
}

// RequireError requires the expected status and returns the error in the body.
func (r Response) RequireError(expectedStatus int) api.Error {
	r.t.Helper()
	return unmarshalBody[api.Error](r.RequireStatus(expectedStatus))
}

// RequireFieldErrors requires a 422 and returns its field errors.
func (r Response) RequireFieldErrors() map[string]string {
	r.t.Helper()
	fieldErrors := r.RequireError(http.StatusUnprocessableEntity).FieldErrors
	require.NotNil(r.t, fieldErrors, "body: %s", r.Body)
	return *fieldErrors
}

// Decode requires a 2xx status and returns the decoded body.
func Decode[T any](response Response) T {
	response.t.Helper()
	require.Equal(response.t, 2, response.Status/100, "status %d, body: %s", response.Status, response.Body)
	return unmarshalBody[T](response)
}

func unmarshalBody[T any](response Response) (value T) {
	response.t.Helper()
	require.NoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}
