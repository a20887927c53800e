package meterimport_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"voltine/server/api"
	"voltine/server/internal/apitest"
)

func TestDeletionSplitsAnImportedRange(t *testing.T) {
	user := signUp(t)
	importFile(user, buildFile(meterRef, "2026-12-01", "2026-12-08"))

	deletion := apitest.Decode[api.ImportDeletion](user.Delete("/imports?from=2026-12-03&to=2026-12-05"))

	assert.Equal(t, 2, deletion.DayCount)
	assert.Equal(t, []string{"2026-12-05 2026-12-07", "2026-12-01 2026-12-02"}, listRanges(user))
	assert.Equal(t, "120", getTotals(user, "2026-12-01", "2026-12-08").KWhImported.String())
}

func TestDeletionKeepsTheImportsOfAnotherHome(t *testing.T) {
	server := apitest.NewServer(t)
	user, otherUser := server.SignUpWithHome(), server.SignUpWithHome()
	importFile(user, twoDayFile)
	importFile(otherUser, twoDayFile)

	user.Delete("/imports?from=2026-12-01&to=2026-12-03").RequireStatus(http.StatusOK)

	assert.Empty(t, listRanges(user))
	assert.Equal(t, []string{"2026-12-01 2026-12-02"}, listRanges(otherUser))
}

func TestDeletingEveryImportClearsTheImportedMeter(t *testing.T) {
	user := signUp(t)
	importFile(user, buildFile(otherMeterRef, "2026-12-01", "2026-12-02"))

	user.Delete("/imports?from=2000-01-01&to=2100-01-01").RequireStatus(http.StatusOK)

	assert.Equal(t, http.StatusCreated, user.PostFile("/imports", twoDayFile).Status)
}

func TestDeletionRefusesAReversedRange(t *testing.T) {
	actual := signUp(t).Delete("/imports?from=2026-12-03&to=2026-12-01").RequireFieldErrors()

	assert.Equal(t, map[string]string{"to": "out_of_range"}, actual)
}
