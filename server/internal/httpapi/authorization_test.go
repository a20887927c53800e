package httpapi_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/account"
	"voltine/server/internal/apitest"
	"voltine/server/internal/app"
)

func assertEveryOperationIsUnauthorized(t *testing.T, client *apitest.Client) {
	t.Helper()
	for _, operation := range listProtectedOperations(t) {
		assert.Equal(t, http.StatusUnauthorized, operation.sendRequest(client, nil).Status, operation.id)
	}
}

func TestEveryOperationRefusesMissingToken(t *testing.T) {
	assertEveryOperationIsUnauthorized(t, apitest.NewServer(t).NewClient(""))
}

func TestEveryOperationRefusesExpiredToken(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignUpWithHome()

	server.Clock.Advance(account.SessionLifetime + time.Second)

	assertEveryOperationIsUnauthorized(t, user.Client)
}

func TestEveryOperationRefusesRevokedToken(t *testing.T) {
	user := apitest.NewServer(t).SignUpWithHome()

	user.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	assertEveryOperationIsUnauthorized(t, user.Client)
}

func TestEveryOperationRefusesTokenOfEarlierSecret(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignUpWithHome()

	replica := server.StartReplica(func(options *app.Options) { options.JWTSecret += "-rotated" })

	assertEveryOperationIsUnauthorized(t, user.UseReplica(replica.URL).Client)
}

func TestNoOperationFailsForUserWithoutHome(t *testing.T) {
	server := apitest.NewFullAccount(t).Server

	for _, operation := range listProtectedOperations(t) {
		assert.Less(t, operation.sendRequest(server.SignUp().Client, nil).Status, http.StatusInternalServerError, operation.id)
	}
}

func TestEveryIDOfTheContractHasPlaceholder(t *testing.T) {
	for _, operation := range listProtectedOperations(t) {
		assert.Len(t, operation.listPlaceholders(), operation.countIDInputs(), "examples[%q]", operation.id)
	}
}

func TestEveryOperationAnswersAnotherHomesIDLikeUnknownID(t *testing.T) {
	owner := apitest.NewFullAccount(t)
	caller := owner.CreateOtherAccount()
	ownerIDs, callerIDs := prepareIDs(owner), prepareIDs(caller)

	for _, operation := range listProtectedOperations(t) {
		for _, placeholder := range operation.listPlaceholders() {
			t.Run(operation.id+placeholder, func(t *testing.T) {
				ids := maps.Clone(callerIDs)
				ids[placeholder] = unknownID
				expected := operation.sendRequest(caller.Client, ids)

				ids[placeholder] = ownerIDs[placeholder]
				actual := operation.sendRequest(caller.Client, ids)

				assert.Equal(t, http.StatusNotFound, actual.Status, "body: %s", actual.Body)
				assert.Equal(t, string(expected.Body), string(actual.Body))
			})
		}
	}
}

func TestNoReadReturnsAnotherHomesID(t *testing.T) {
	owner := apitest.NewFullAccount(t)
	caller := owner.CreateOtherAccount()
	ownerIDs, callerIDs := prepareIDs(owner), prepareIDs(caller)

	for _, operation := range listProtectedOperations(t) {
		if operation.method != http.MethodGet {
			continue
		}
		actual := operation.sendRequest(caller.Client, callerIDs).RequireStatus(http.StatusOK)
		for _, id := range ownerIDs {
			assert.NotContains(t, string(actual.Body), id, operation.id)
		}
	}
}
