package export_test

import (
	"archive/zip"
	"bytes"
	"io/fs"
	"maps"
	"net/http"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/internal/apitest"
	"voltine/server/internal/export"
)

// filesByTable says where each table's data is exported. A new table must be added here or to internalTables.
var filesByTable = map[string]string{
	"users":               "account.json",
	"homes":               "home.json",
	"tariff_versions":     "tariffs.json",
	"comparison_tariffs":  "comparison_tariff.json",
	"meter_links":         "meter_link.json",
	"imported_meters":     "meter_numbers.json",
	"interval_days":       "readings.csv",
	"daily_totals":        "daily_totals.csv",
	"budget_settings":     "budget_settings.json",
	"monthly_budgets":     "budgets.csv",
	"alerts":              "alerts.json",
	"assessments":         "assessments.json",
	"gateway_connections": "gateway_connections.json",
	"gateway_devices":     "announced_devices.json",
	"devices":             "devices.json",
	"device_readings":     "device_readings.csv",
	"live_readers":        "live_reader.json",
	"schedules":           "schedules.json",
	"suggestions":         "suggestions.json",
}

// internalTables hold credentials, the progress of jobs, or sums of exported readings.
var internalTables = []string{
	"sessions", "push_tokens", "password_resets",
	"push_deliveries", "exports", "pending_revocations", "schedule_states", "assessment_cursors",
	"monthly_totals", "peer_snapshots", "peer_totals",
}

func newServer(t *testing.T) *apitest.Server {
	return apitest.NewServer(t, apitest.UseExportDirectory(t.TempDir()))
}

func createExport(user *apitest.User) (path string) {
	return "/exports/" + apitest.Decode[api.Export](user.Post("/exports", nil)).ID.String()
}

// downloadFiles creates an export and returns its contents by file name.
func downloadFiles(t *testing.T, user *apitest.User) map[string]string {
	t.Helper()
	body := user.Get(createExport(user)).RequireStatus(http.StatusOK).Body
	archive, err := zip.NewReader(bytes.NewReader(body), int64(len(body)))
	require.NoError(t, err)
	contents := map[string]string{}
	for _, file := range archive.File {
		content, err := fs.ReadFile(archive, file.Name)
		require.NoError(t, err)
		contents[file.Name] = string(content)
	}
	return contents
}

func TestEveryTableIsExportedOrInternal(t *testing.T) {
	expected := slices.AppendSeq(slices.Clone(internalTables), maps.Keys(filesByTable))

	assert.ElementsMatch(t, expected, slices.Collect(maps.Keys(newServer(t).CountRowsByTable())))
}

func TestExportOfAFullAccountHasDataInEveryFile(t *testing.T) {
	files := downloadFiles(t, apitest.NewFullAccount(t).User)

	for _, fileName := range filesByTable {
		assert.Regexp(t, `\n.+\n`, files[fileName], "%s is missing, null, empty or only a header", fileName)
	}
}

func TestExportHoldsNoCredential(t *testing.T) {
	full := apitest.NewFullAccount(t)
	full.SavePushToken("secret-push-token")
	full.Delete("/meter-link").RequireStatus(http.StatusNoContent)
	consentState := full.StartConsent(apitest.FullAccountMeterRef)

	for fileName, content := range downloadFiles(t, full.User) {
		for _, secret := range []string{full.Token, *full.Gateway.Connection.Password, consentState, "secret-push-token", "$2a$"} {
			assert.NotContains(t, content, secret, fileName)
		}
	}
}

func TestExportBeforeOnboardingHoldsOnlyTheAccount(t *testing.T) {
	user := newServer(t).SignUp()

	files := downloadFiles(t, user)

	require.Len(t, files, 1)
	assert.Contains(t, files["account.json"], user.Email)
}

func downloadFilesOfTwoReadings(t *testing.T) map[string]string {
	server := newServer(t)
	user := server.SignUpWithTariff(apitest.NewBaseTariffInput())
	server.SaveReadings(user, apitest.NewHourBatch("2027-01-14 23:00", "2.125"), apitest.NewDailyTotalBatch("2027-01-16", "12"))
	server.SaveReadings(server.SignUpWithHome(), apitest.NewDailyTotalBatch("2027-01-15", "99"))
	return downloadFiles(t, user)
}

func TestExportedReadingsAreTheHomesOwnInLocalTime(t *testing.T) {
	expected := `start,duration_minutes,kwh,direction,source,kind
2027-01-14T23:00:00+01:00,60,2.125,import,link,interval
2027-01-16T00:00:00+01:00,1440,12,import,link,daily_total
`

	assert.Equal(t, expected, downloadFilesOfTwoReadings(t)["readings.csv"])
}

func TestExportedDailyTotalsLeaveAGapEmpty(t *testing.T) {
	expected := `date,kwh_imported,kwh_offpeak,energy_cost_eur,standing_charge_eur,covered_minutes
2027-01-14,2.125,0,0.425,0,60
2027-01-15,,,,0,0
2027-01-16,12,0,2.4,0,1440
`

	assert.Equal(t, expected, downloadFilesOfTwoReadings(t)["daily_totals.csv"])
}

func TestExportOfAnotherAccountIsNotFound(t *testing.T) {
	server := newServer(t)

	path := createExport(server.SignUp())

	assert.Equal(t, "export_not_found", server.SignUp().Get(path).RequireError(http.StatusNotFound).Code)
}

func TestExportIsNotFoundAfter24Hours(t *testing.T) {
	server := newServer(t)
	user := server.SignUp()
	path := createExport(user)

	server.Clock.Advance(24 * time.Hour)

	assert.Equal(t, http.StatusNotFound, user.Get(path).Status)
}

func TestExpiryJobDeletesOnlyExpiredFiles(t *testing.T) {
	directory := t.TempDir()
	server := apitest.NewServer(t, apitest.UseExportDirectory(directory))
	user := server.SignUp()
	createExport(user)
	server.Clock.Advance(24 * time.Hour)
	currentPath := createExport(user)

	server.RunJob(export.ExpiryJobName)

	files, err := os.ReadDir(directory)
	require.NoError(t, err)
	assert.Len(t, files, 1)
	assert.Equal(t, http.StatusOK, user.Get(currentPath).Status)
}

func TestExportsAreRateLimited(t *testing.T) {
	user := newServer(t).SignUp()
	for range 5 {
		createExport(user)
	}

	assert.Equal(t, http.StatusTooManyRequests, user.Post("/exports", nil).Status)
}
