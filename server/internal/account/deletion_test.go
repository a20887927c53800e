package account_test

import (
	"context"
	"errors"
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/internal/account"
	"voltine/server/internal/apitest"
	"voltine/server/internal/device"
	"voltine/server/internal/export"
	"voltine/server/internal/meter"
)

func deleteAccount(user *apitest.User) { user.Delete("/account").RequireStatus(http.StatusNoContent) }

func runPurgeJobs(server *apitest.Server) {
	for _, name := range []string{account.PurgeJobName, device.RevocationJobName, export.ExpiryJobName} {
		server.RunJob(name)
	}
}

func partitionTables(server *apitest.Server) (emptyTables, populatedTables []string) {
	for tableName, rowCount := range server.CountRowsByTable() {
		if rowCount == 0 {
			emptyTables = append(emptyTables, tableName)
		} else {
			populatedTables = append(populatedTables, tableName)
		}
	}
	return emptyTables, populatedTables
}

func TestDeletionEndsEverySession(t *testing.T) {
	user := apitest.NewServer(t).SignUpWithHome()
	otherSession := user.SignIn()

	deleteAccount(user)

	assert.Equal(t, http.StatusUnauthorized, user.Get("/me").Status)
	assert.Equal(t, http.StatusUnauthorized, otherSession.Get("/me").Status)
}

func TestSignInAfterDeletionGivesTheOrdinaryError(t *testing.T) {
	user := apitest.NewServer(t).SignUpWithHome()

	deleteAccount(user)

	assert.Equal(t, "invalid_credentials", signInWithPassword(user, apitest.Password).RequireError(http.StatusUnauthorized).Code)
}

func TestDeletionFreesTheAddressForAnAccountThatSurvivesThePurge(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignUp()
	deleteAccount(user)

	user.Post("/auth/signup", api.SignUpInput{Email: user.Email, Password: newPassword}).RequireStatus(http.StatusCreated)
	server.RunJob(account.PurgeJobName)

	assert.Equal(t, http.StatusOK, signInWithPassword(user, newPassword).Status)
}

func TestDeletionStopsTheSyncBeforeThePurge(t *testing.T) {
	server, enedis := apitest.NewServerWithEnedis(t)
	user := server.SignUpWithHome()
	user.LinkMeter(enedis, apitest.FullAccountMeterRef)

	deleteAccount(user)
	server.RunJob(meter.SyncJobName)

	assert.Zero(t, server.CountRowsByTable()["interval_days"])
}

func TestPurgeLeavesNoRowOfTheUserInAnyTable(t *testing.T) {
	full := apitest.NewFullAccount(t)
	emptyTables, _ := partitionTables(full.Server)
	require.Equal(t, []string{"pending_revocations"}, emptyTables, "NewFullAccount must populate every other table")

	deleteAccount(full.User)
	runPurgeJobs(full.Server)

	_, populatedTables := partitionTables(full.Server)
	// A peer snapshot names a kind of home and a month, and belongs to no account.
	assert.Equal(t, []string{"peer_snapshots"}, populatedTables)
}

func TestPurgeDeletesTheUsersExportFiles(t *testing.T) {
	full := apitest.NewFullAccount(t)

	deleteAccount(full.User)
	runPurgeJobs(full.Server)

	files, err := os.ReadDir(full.ExportDirectory)
	require.NoError(t, err)
	assert.Empty(t, files)
}

func TestPurgeKeepsTheRowsOfOtherAccounts(t *testing.T) {
	server := apitest.NewServer(t)
	server.SignUpWithHistory()
	expected := server.CountRowsByTable()

	deleteAccount(server.SignUpWithHistory())
	server.RunJob(account.PurgeJobName)

	assert.Equal(t, expected, server.CountRowsByTable())
}

func TestPurgeRunsAgainAfterAListenerFails(t *testing.T) {
	server := apitest.NewServer(t)
	listenerError := errors.New("listener failed")
	server.Accounts.AddPurgeListener(func(context.Context, uuid.UUID) error { return listenerError })
	deleteAccount(server.SignUpWithHome())
	require.ErrorIs(t, server.Jobs.RunDue(t.Context(), account.PurgeJobName), listenerError)
	require.Equal(t, 1, server.CountRowsByTable()["users"])

	listenerError = nil
	server.RunJob(account.PurgeJobName)

	assert.Zero(t, server.CountRowsByTable()["users"])
}
