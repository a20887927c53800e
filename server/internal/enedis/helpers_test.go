package enedis_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/dev/enedissimulator"
	"voltine/server/dev/localservice"
	"voltine/server/internal/calendar"
	"voltine/server/internal/enedis"
	"voltine/server/internal/reading"
)

const meterRef = "01234567890123"

// startServer serves tokens, and handleCall for everything else. It returns the configuration of its client.
func startServer(t *testing.T, handleCall http.HandlerFunc) enedis.Config {
	mux := http.NewServeMux()
	mux.HandleFunc("POST /oauth2/v3/token", func(writer http.ResponseWriter, _ *http.Request) {
		fmt.Fprintf(writer, `{"access_token": %q, "expires_in": 12600}`, uuid.NewString())
	})
	mux.Handle("/", handleCall)
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)
	return enedissimulator.NewUnlimitedClientConfig(server.URL)
}

func newClientInNamespace(t *testing.T, config enedis.Config, namespace string) *enedis.Client {
	redisClient, err := localservice.ConnectRedis(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, redisClient.Close()) })
	return enedis.NewClient(config, redisClient, "voltine:test-"+namespace)
}

func newClient(t *testing.T, config enedis.Config) *enedis.Client {
	return newClientInNamespace(t, config, uuid.NewString())
}

func replyWith(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		fmt.Fprint(writer, body)
	}
}

func newClientWithReply(t *testing.T, status int, body string) *enedis.Client {
	return newClient(t, startServer(t, replyWith(status, body)))
}

func buildMeasurement(unit string, points ...string) string {
	return fmt.Sprintf(`{"idPrm": %q, "grandeur": [{"grandeurMetier": "CONS", "unite": %q, "points": [%s]}]}`,
		meterRef, unit, strings.Join(points, ","))
}

func newDayQuery(date string) enedis.Query {
	from := calendar.MustParseDate(date)
	return enedis.Query{MeterRef: meterRef, Direction: reading.DirectionImport, Dates: calendar.Range{From: from, To: from + 1}}
}
