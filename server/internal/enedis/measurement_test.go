package enedis_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/calendar"
	"voltine/server/internal/enedis"
	"voltine/server/internal/reading"
)

func TestFetchLoadCurveCoversADayWithAClockChange(t *testing.T) {
	testCases := map[string]struct {
		date, expectedStart string
		nightEnds           []string
		expectedCount       int
	}{
		"spring": {"2026-03-29", "2026-03-28T23:00:00Z", []string{"00:30", "01:00", "01:30"}, 46},
		"autumn": {"2026-10-25", "2026-10-24T22:00:00Z", []string{"00:30", "01:00", "01:30", "02:00", "02:30", "02:00", "02:30"}, 50},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			query := newDayQuery(testCase.date)
			var points []string
			for _, end := range testCase.nightEnds {
				points = append(points, fmt.Sprintf(`{"v": "1000", "d": "%s %s:00"}`, testCase.date, end))
			}
			for offset := 3 * time.Hour; offset <= 24*time.Hour; offset += 30 * time.Minute {
				points = append(points, fmt.Sprintf(`{"v": "1000", "d": %q}`, query.Dates.From.UTC().Add(offset).Format(time.DateTime)))
			}

			actual, err := newClientWithReply(t, http.StatusOK, buildMeasurement("W", points...)).FetchLoadCurve(t.Context(), query)

			require.NoError(t, err)
			require.Len(t, actual, testCase.expectedCount)
			assert.Equal(t, testCase.expectedStart, actual[0].Start.Format(time.RFC3339))
			for index, interval := range actual {
				assert.Equal(t, time.Duration(index)*30*time.Minute, interval.Start.Sub(actual[0].Start))
			}
		})
	}
}

func TestFetchLoadCurveUsesTheStepOfEachPoint(t *testing.T) {
	client := newClientWithReply(t, http.StatusOK, buildMeasurement("W",
		`{"v": "600", "d": "2026-01-20 02:00:00", "p": "PT60M"}`, `{"v": 600, "d": "2026-01-20 02:10:00", "p": "PT10M"}`))

	actual, err := client.FetchLoadCurve(t.Context(), newDayQuery("2026-01-20"))

	require.NoError(t, err)
	assert.Equal(t, []reading.Interval{
		{Start: time.Date(2026, 1, 20, 0, 0, 0, 0, time.UTC), Duration: time.Hour, Energy: 600_000},
		{Start: time.Date(2026, 1, 20, 1, 0, 0, 0, time.UTC), Duration: 10 * time.Minute, Energy: 100_000},
	}, actual)
}

func TestFetchLoadCurveLeavesAGapForAnUnusableValue(t *testing.T) {
	for _, value := range []string{`null`, `""`, `"NaN"`, `"-2"`, `"9999999"`} {
		t.Run(value, func(t *testing.T) {
			client := newClientWithReply(t, http.StatusOK, buildMeasurement("W", `{"v": `+value+`, "d": "2026-01-20 02:00:00"}`))

			actual, err := client.FetchLoadCurve(t.Context(), newDayQuery("2026-01-20"))

			require.NoError(t, err)
			assert.Empty(t, actual)
		})
	}
}

func TestFetchDailyTotalsReadsWattHoursOfTheRequestedDays(t *testing.T) {
	client := newClientWithReply(t, http.StatusOK,
		buildMeasurement("Wh", `{"v": "12345", "d": "2026-01-20"}`, `{"v": "1", "d": "2026-01-21"}`))

	actual, err := client.FetchDailyTotals(t.Context(), newDayQuery("2026-01-20"))

	require.NoError(t, err)
	assert.Equal(t, []reading.DailyTotal{{Date: calendar.MustParseDate("2026-01-20"), Energy: 12_345_000}}, actual)
}

func TestFetchLoadCurveRefusesAMalformedReply(t *testing.T) {
	valid := buildMeasurement("W", `{"v": "600", "d": "2026-01-20 02:00:00", "p": "PT30M"}`)
	bodiesByName := map[string]string{
		"HTML":              "<html>Maintenance</html>",
		"truncated":         valid[:len(valid)/2],
		"empty object":      "{}",
		"another meter":     strings.Replace(valid, meterRef, "98765432109876", 1),
		"another unit":      strings.Replace(valid, `"W"`, `"kW"`, 1),
		"another direction": strings.Replace(valid, "CONS", "PROD", 1),
		"invalid timestamp": strings.Replace(valid, "02:00:00", "", 1),
		"invalid step":      strings.Replace(valid, "PT30M", "P1D", 1),
	}
	for name, body := range bodiesByName {
		t.Run(name, func(t *testing.T) {
			_, err := newClientWithReply(t, http.StatusOK, body).FetchLoadCurve(t.Context(), newDayQuery("2026-01-20"))

			assert.ErrorIs(t, err, enedis.ErrMalformedResponse)
		})
	}
}

func TestFetchLoadCurveRequestsTheDocumentedURL(t *testing.T) {
	actual := make(chan string, 1)
	client := newClient(t, startServer(t, func(writer http.ResponseWriter, request *http.Request) {
		actual <- request.RequestURI
		fmt.Fprint(writer, buildMeasurement("W"))
	}))

	_, err := client.FetchLoadCurve(t.Context(), newDayQuery("2026-01-20"))

	require.NoError(t, err)
	const path = "/mesure_synchrone_auto/v2/courbe_de_charge_consommation"
	assert.Equal(t, path+"?dateDebut=2026-01-20&dateFin=2026-01-21&pointId="+meterRef, <-actual)
}
