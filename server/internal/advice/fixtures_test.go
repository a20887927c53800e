package advice

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/analysis"
	"voltine/server/internal/analysis/analysistest"
	"voltine/server/internal/calendar"
	"voltine/server/internal/habit"
	"voltine/server/internal/locale"
	"voltine/server/internal/tariff"
)

var (
	baseTariff      = analysistest.BaseTariff
	offpeakTariff   = analysistest.OffpeakTariff
	newConstantLoad = analysistest.NewConstantLoad
)

// newInput describes a home without heating, devices or solar panels that has had load for 13 months.
func newInput(monthText string, prices tariff.Tariff, load analysistest.Load) Input {
	month := calendar.MustParseMonth(monthText)
	days := load.BuildDays(GetInputDates(month), prices)
	detail := analysis.MonthDetail{Hours: load.BuildHours(month.Range(), prices)}
	detail.AlwaysOnWatts, detail.IsAlwaysOnKnown = habit.EstimateAlwaysOnWatts(detail.Hours, detail.Equipment)
	return Input{
		Summary:     analysis.SummarizeMonth(days, month),
		MonthDetail: detail,
		Days:        days,
		Tariffs:     tariff.NewConstantHistory(prices),
	}
}

func listCodes(items []Item) []string {
	codes := make([]string, len(items))
	for index, item := range items {
		codes[index] = item.Code
	}
	return codes
}

func assertAdvice(t *testing.T, input Input, code string, expectedText, expectedSavingEur string) {
	t.Helper()
	for _, item := range GenerateItems(input) {
		if item.Code == code {
			_, actualText := item.Localize(locale.English)
			assert.Equal(t, expectedText, actualText)
			assert.Equal(t, expectedSavingEur, item.Saving.Euros().StringFixed(2))
			return
		}
	}
	require.Failf(t, "missing advice", "no item has code %s", code)
}

func assertNoAdvice(t *testing.T, input Input, code string) {
	t.Helper()
	assert.NotContains(t, listCodes(GenerateItems(input)), code)
}
