package enedis_test

import (
	"context"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/enedis"
)

func sendCall(t *testing.T, client *enedis.Client) error {
	_, err := client.FetchOffpeakWindows(t.Context(), meterRef)
	return err
}

func TestErrorRepliesAreClassifiedByCodeBeforeStatus(t *testing.T) {
	testCases := []struct {
		status   int
		body     string
		expected error
	}{
		{400, `{"error": "ADAM-ERR0191"}`, enedis.ErrNotCollected},
		{400, `{"code": "ADAM-ERR0123"}`, enedis.ErrStartTooEarly},
		{400, `{"error": "ADAM-ERR0069"}`, enedis.ErrNoData},
		{403, `{"error": "ADAM-DC-0007"}`, enedis.ErrNotHolder},
		{403, `{"error": "ADAM-DC-0008"}`, enedis.ErrAccessDenied},
		{404, `Not found`, enedis.ErrNoData},
		{429, ``, enedis.ErrQuotaExceeded},
	}
	for _, testCase := range testCases {
		t.Run(fmt.Sprint(testCase.status, testCase.body), func(t *testing.T) {
			assert.ErrorIs(t, sendCall(t, newClientWithReply(t, testCase.status, testCase.body)), testCase.expected)
		})
	}
}

func TestMissingAPISubscriptionIsNotAConsentProblem(t *testing.T) {
	err := sendCall(t, newClientWithReply(t, http.StatusForbidden, `{"code": 900908}`))

	assert.ErrorContains(t, err, "not subscribed")
	assert.NotErrorIs(t, err, enedis.ErrAccessDenied)
}

func TestErrorOmitsADescriptionThatQuotesTheMeter(t *testing.T) {
	err := sendCall(t, newClientWithReply(t, 500, `{"error": "technical_error", "error_description": "`+meterRef+`"}`))

	require.ErrorContains(t, err, "technical_error")
	assert.NotContains(t, err.Error(), meterRef)
}

func TestTimeoutOmitsTheURLThatHoldsTheMeter(t *testing.T) {
	config := startServer(t, func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() })
	config.Timeout = 100 * time.Millisecond

	err := sendCall(t, newClient(t, config))

	require.ErrorIs(t, err, context.DeadlineExceeded)
	assert.NotContains(t, err.Error(), meterRef)
}

// recordTokens answers the first call with firstStatus, and sends the token of each call to the channel.
func recordTokens(t *testing.T, firstStatus int) (*enedis.Client, <-chan string) {
	tokens := make(chan string, 2)
	return newClient(t, startServer(t, func(writer http.ResponseWriter, request *http.Request) {
		if tokens <- request.Header.Get("Authorization"); len(tokens) == 1 {
			writer.WriteHeader(firstStatus)
		}
		fmt.Fprint(writer, "{}")
	})), tokens
}

func TestTokenIsReused(t *testing.T) {
	client, tokens := recordTokens(t, http.StatusOK)

	require.NoError(t, sendCall(t, client))
	require.NoError(t, sendCall(t, client))

	first, second := <-tokens, <-tokens
	assert.Equal(t, first, second)
}

func TestRejectedTokenIsReplaced(t *testing.T) {
	client, tokens := recordTokens(t, http.StatusUnauthorized)

	require.NoError(t, sendCall(t, client))

	first, second := <-tokens, <-tokens
	assert.NotEqual(t, first, second)
}
