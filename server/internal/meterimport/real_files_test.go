//go:build realdata

package meterimport_test

import (
	"fmt"
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/apitest"
	"voltine/server/internal/realdata"
)

func readRealFile(t *testing.T, name string) []byte {
	content, err := os.ReadFile(realdata.ResolvePath(t, "meter-files", name))
	require.NoError(t, err)
	return content
}

func TestRealFilesGiveTheirTotals(t *testing.T) {
	server := apitest.NewServer(t)
	expectedByName := map[string]string{
		"enedis_legacy_curve.csv": "10684.63",
		"enedis_r63_curve.csv":    "249.251",
		"enedis_curve.xlsx":       "212.356",
		"enedis_daily.xlsx":       "214.504",
		"edf_power_30min.csv":     "2857.038",
	}
	for name, expected := range expectedByName {
		user := server.SignUpWithHome()

		summary := importFile(user, readRealFile(t, name))

		assert.Equal(t, expected, summary.KWhImported.String(), name)
		stored := getTotals(user, summary.FirstDate.String(), (summary.LastDate + 1).String())
		assert.Equal(t, expected, stored.KWhImported.String(), name)
	}
}

func TestRealLoadCurveGivesTheBilledCosts(t *testing.T) {
	user := signUp(t)
	importFile(user, readRealFile(t, "enedis_legacy_curve.csv"))
	testCases := []struct {
		from, to string
		windows  []string
		// expected is kWh, off-peak kWh to 4 decimals, and euros.
		expected string
	}{
		{"2024-02-01", "2024-03-01", []string{"22:00-06:00"}, "592.74 295.324 124.56"},
		{"2024-02-01", "2024-03-01", []string{"22:30-06:30"}, "592.74 290.224 124.97"},
		{"2024-02-01", "2024-03-01", []string{"01:34-07:34", "12:34-14:34"}, "592.74 251.8735 128.04"},
		{"2023-10-29", "2023-10-30", []string{"22:00-06:00"}, "18.428 4.579 4.24"},
		{"2024-03-31", "2024-04-01", []string{"22:00-06:00"}, "19.878 4.074 4.64"},
	}
	for _, testCase := range testCases {
		saveTariff(user, testCase.windows...)

		totals := getTotals(user, testCase.from, testCase.to)

		assert.Equal(t, testCase.expected, fmt.Sprint(totals.KWhImported, totals.KWhOffpeak.Round(4), totals.EnergyCostEur.Round(2)))
	}
}

func TestRealIndexFileIsNamedAsSuch(t *testing.T) {
	response := signUp(t).PostFile("/imports", readRealFile(t, "enedis_legacy_daily_indexes.csv"))

	assert.Equal(t, "file_holds_indexes", response.RequireError(http.StatusUnprocessableEntity).Code)
}
