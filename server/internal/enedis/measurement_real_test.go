//go:build realdata

package enedis_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/realdata"
)

func TestRealLoadCurveSumsToTheMetersDailyTotals(t *testing.T) {
	body, err := os.ReadFile(realdata.ResolvePath(t, "meter-files", "data_connect_v2_load_curve.json"))
	require.NoError(t, err)
	query := newDayQuery("2026-09-29")
	query.MeterRef, query.Dates.To = "99999999999991", calendar.MustParseDate("2026-10-01")

	intervals, err := newClientWithReply(t, http.StatusOK, string(body)).FetchLoadCurve(t.Context(), query)

	require.NoError(t, err)
	actual := map[string]energy.MilliwattHours{}
	for _, interval := range intervals {
		actual[calendar.DateOf(interval.Start, calendar.Paris).String()] += interval.Energy
	}
	assert.Equal(t, map[string]energy.MilliwattHours{"2026-09-29": 33_495_000, "2026-09-30": 38_022_000}, actual)
}
