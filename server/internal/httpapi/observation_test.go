package httpapi_test

import (
	"encoding/json"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/dev/devicesimulator"
	"voltine/server/dev/enedissimulator"
	"voltine/server/internal/apitest"
	"voltine/server/internal/app"
	"voltine/server/internal/gateway"
)

type requestRecord struct {
	Level     string
	RequestID string
	Route     string
	Status    int
}

// serverLog is the file to which a server writes every level.
type serverLog struct {
	t    *testing.T
	path string
}

func captureLog(t *testing.T) (serverLog, apitest.Option) {
	file, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, file.Close()) })
	return serverLog{t: t, path: file.Name()}, func(options *app.Options) {
		options.Logger = slog.New(slog.NewJSONHandler(file, &slog.HandlerOptions{Level: slog.LevelDebug}))
	}
}

func (l serverLog) readText() string {
	content, err := os.ReadFile(l.path)
	require.NoError(l.t, err)
	return string(content)
}

// findRecord waits, because a request is logged after its reply is sent.
func (l serverLog) findRecord(response apitest.Response) (record requestRecord) {
	requestID := response.Header.Get("X-Request-Id")
	require.NotEmpty(l.t, requestID)
	apitest.WaitUntil(l.t, func() bool {
		for line := range strings.Lines(l.readText()) {
			if json.Unmarshal([]byte(line), &record) == nil && record.RequestID == requestID {
				return true
			}
		}
		return false
	})
	return record
}

func TestRequestIsLoggedWithItsIDAndRoutePattern(t *testing.T) {
	log, useLog := captureLog(t)

	response := apitest.NewServer(t, useLog).SignUpWithHome().Get("/devices/" + unknownID)

	expected := requestRecord{Level: "INFO", RequestID: response.Header.Get("X-Request-Id"), Route: "GET /devices/:id", Status: 404}
	assert.Equal(t, expected, log.findRecord(response))
}

func TestPanicIsLoggedAsError(t *testing.T) {
	log, useLog := captureLog(t)
	server := apitest.NewServer(t, useLog, func(options *app.Options) {
		options.Middleware = []gin.HandlerFunc{func(*gin.Context) { panic("example") }}
	})

	response := server.NewClient("").Get("/features").RequireStatus(http.StatusInternalServerError)

	assert.Equal(t, "ERROR", log.findRecord(response).Level)
}

func TestUnconfiguredFeatureIsNotLoggedAsError(t *testing.T) {
	log, useLog := captureLog(t)

	response := apitest.NewServer(t, useLog).SignUp().Post("/exports", nil).RequireStatus(http.StatusNotImplemented)

	assert.Equal(t, "INFO", log.findRecord(response).Level)
}

func TestUnconfirmedCommandIsNotLoggedAsError(t *testing.T) {
	log, useLog := captureLog(t)
	broker, relay := devicesimulator.NewMemoryBroker(), devicesimulator.NewRelay("relay", "Lamp")
	server := apitest.NewServer(t, useLog, apitest.UseMemoryBroker(broker), apitest.UseCommandTimeout(time.Millisecond))
	user := server.SignUpWithHome()
	simulator := user.ConnectGateway(broker, gateway.ProtocolGeneric, relay)
	deviceID := simulator.AddDevice(relay).ID
	simulator.SetSilent(relay.ID, true)

	response := user.SendCommand(deviceID, api.CommandInput{Action: "on"}).RequireStatus(http.StatusGatewayTimeout)

	assert.Equal(t, "INFO", log.findRecord(response).Level)
}

func TestLogHoldsNoEmailMeterNumberOrToken(t *testing.T) {
	log, useLog := captureLog(t)
	account := apitest.NewFullAccount(t, useLog)
	account.SignIn()
	account.Enedis.SetFault(apitest.FullAccountMeterRef, enedissimulator.Fault{
		Status: http.StatusInternalServerError,
		Body:   `{"error":"technical_error","error_description":"meter ` + apitest.FullAccountMeterRef + `"}`,
	})
	for _, name := range account.Server.Jobs.ListNames() {
		account.Server.RunJob(name)
	}
	account.Server.Stop()

	actual := log.readText()

	require.Contains(t, actual, "Enedis call failed")
	for _, secret := range []string{
		account.Email, account.Token, apitest.Password, apitest.FullAccountMeterRef,
		"full-account-push-token", *account.Gateway.Connection.Password,
	} {
		assert.NotContains(t, actual, secret)
	}
}
