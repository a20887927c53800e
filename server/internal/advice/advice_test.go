package advice

import (
	"encoding/json"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/locale"
	"voltine/server/internal/money"
)

func TestGenerateItemsRanksOwnAdviceBySavingBeforeGeneralAdvice(t *testing.T) {
	input := newTankInput(offpeakTariff, 19)

	actual := listCodes(GenerateItems(input))

	assert.Equal(t, []string{"water_heater_peak", "evening_peak", "tank_temperature"}, actual[:3])
}

func TestFrugalHomeGetsThreeItemsWithoutSaving(t *testing.T) {
	actual := SelectItems(GenerateItems(newInput("2026-07", baseTariff, newConstantLoad(50))), nil)

	assert.Equal(t, []Item{{Code: "wash_temperature"}, {Code: "air_drying"}, {Code: "pan_lids"}}, actual)
}

func TestSelectItems(t *testing.T) {
	testCases := map[string]struct{ ownCodes, doneCodes, expected []string }{
		"fills up to three with general advice": {[]string{"a"}, nil, []string{"a", "x", "y"}},
		"adds no general advice to three items": {[]string{"a", "b", "c"}, nil, []string{"a", "b", "c"}},
		"keeps the five largest savings":        {[]string{"a", "b", "c", "d", "e", "f"}, nil, []string{"a", "b", "c", "d", "e"}},
		"keeps a done item that ranks sixth": {
			[]string{"a", "b", "c", "d", "e", "f"}, []string{"f"}, []string{"a", "b", "c", "d", "f"},
		},
		"keeps done general advice":            {[]string{"a", "b"}, []string{"z"}, []string{"a", "b", "z"}},
		"omits a done item that became untrue": {[]string{"a", "b", "c"}, []string{"d"}, []string{"a", "b", "c"}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			var items []Item
			for _, code := range testCase.ownCodes {
				items = append(items, Item{Code: code, Saving: money.Euro})
			}
			items = append(items, Item{Code: "x"}, Item{Code: "y"}, Item{Code: "z"})

			assert.Equal(t, testCase.expected, listCodes(SelectItems(items, testCase.doneCodes)))
		})
	}
}

func TestBothLanguagesGiveSameEvidence(t *testing.T) {
	placeholder := regexp.MustCompile(`\$\{\w+\}`)
	for _, rule := range rules {
		expected := placeholder.FindAllString(rule.message.english.text, -1)

		assert.NotEmpty(t, expected, rule.code)
		assert.ElementsMatch(t, expected, placeholder.FindAllString(rule.message.french.text, -1), rule.code)
	}
}

func TestEveryPlaceholderIsParameter(t *testing.T) {
	for _, rule := range rules {
		_, actual := Item{Code: rule.code}.Localize(locale.English)

		assert.NotContains(t, actual, "$")
	}
}

func TestLocalizeWritesFrenchDatesAndNumbers(t *testing.T) {
	item := Item{Code: "unusual_days", Parameters: Parameters{
		Date: calendar.MustParseDate("2026-08-01"), Energy: 21_400 * energy.WattHour, ReferenceEnergy: 8_450 * energy.WattHour,
	}}

	_, actual := item.Localize(locale.French)

	assert.Contains(t, actual, "Le 1er août, vous avez consommé 21\u00a0kWh, contre 8,5\u00a0kWh d’habitude.")
}

func TestItemsSurviveJSONRoundTrip(t *testing.T) {
	expected := GenerateItems(newComparedInput(risenLoad.WithDates("2026-11-11", "2026-11-11", 1500)))
	encoded, err := json.Marshal(expected)
	require.NoError(t, err)

	var actual []Item
	require.NoError(t, json.Unmarshal(encoded, &actual))

	assert.Equal(t, expected, actual)
}
