package meterimport_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"voltine/server/api"
	"voltine/server/internal/apitest"
	"voltine/server/internal/calendar"
	"voltine/server/internal/meterfile/meterfiletest"
)

const (
	meterRef      = "01234567890123"
	otherMeterRef = "98765432109876"
)

func signUp(t testing.TB) *apitest.User { return apitest.NewServer(t).SignUpWithHome() }

// buildFile returns a constant 1 kW, which is 24 kWh a day.
func buildFile(meterRef, from, to string) []byte {
	return meterfiletest.BuildLegacyCSV(meterRef, calendar.MustParseRange(from, to), func(time.Time) int { return 1000 })
}

func importFile(user *apitest.User, content []byte) api.ImportSummary {
	user.T.Helper()
	return apitest.Decode[api.ImportSummary](user.PostFile("/imports", content).RequireStatus(http.StatusCreated))
}

// saveTariff saves €0.25 peak and €0.17 off-peak, with windows such as "22:00-06:00".
func saveTariff(user *apitest.User, windows ...string) {
	user.T.Helper()
	input := apitest.NewOffpeakTariffInput()
	input.OffpeakWindows = nil
	for _, window := range windows {
		start, end, _ := strings.Cut(window, "-")
		input.OffpeakWindows = append(input.OffpeakWindows, api.OffpeakWindow{Start: start, End: end})
	}
	user.SaveTariff(input)
}

func getTotals(user *apitest.User, from, to string) api.Totals {
	user.T.Helper()
	return user.GetConsumption(from, to, api.GranularityDay).Totals
}

func listRanges(user *apitest.User) []string {
	user.T.Helper()
	var ranges []string
	for _, dates := range apitest.Decode[api.DateRangeList](user.Get("/imports")).Items {
		ranges = append(ranges, fmt.Sprint(dates.FirstDate, dates.LastDate))
	}
	return ranges
}
