package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/apitest"
	"voltine/server/internal/app"
)

// newSingleConnectionAccount uses a pool in which a transaction that also queries through the pool deadlocks.
func newSingleConnectionAccount(t *testing.T) apitest.FullAccount {
	return apitest.NewFullAccount(t, func(options *app.Options) {
		options.DatabaseURL = apitest.SetPoolSize(t, options.DatabaseURL, 1)
	})
}

func TestEveryOperationSucceedsWithOneDatabaseConnection(t *testing.T) {
	firstAccount := newSingleConnectionAccount(t)
	firstIDs := prepareIDs(firstAccount)

	for _, operation := range listProtectedOperations(t) {
		account, ids := firstAccount, firstIDs
		if operation.method != http.MethodGet {
			account = firstAccount.CreateOtherAccount()
			ids = prepareIDs(account)
		}
		if operation.id == "saveMeterLink" {
			// An active link cannot be replaced.
			account.Delete("/meter-link").RequireStatus(http.StatusNoContent)
		}

		actual := operation.sendRequest(account.Client, ids)

		assert.Equal(t, 2, actual.Status/100, "%s gave %d: %s", operation.id, actual.Status, actual.Body)
	}
}

func TestEveryJobSucceedsWithOneDatabaseConnection(t *testing.T) {
	account := newSingleConnectionAccount(t)
	account.CreateOtherAccount().Delete("/account").RequireStatus(http.StatusNoContent)
	server := account.Server

	for _, delay := range []time.Duration{0, 20 * 24 * time.Hour} {
		server.Clock.Advance(delay)
		for _, name := range server.Jobs.ListNames() {
			assert.NoError(t, server.Jobs.RunDue(t.Context(), name))
		}
		assert.NoError(t, server.Scheduler.RunDue(t.Context()))
	}
}
