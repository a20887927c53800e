package meterfile_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/calendar"
	"voltine/server/internal/meterfile"
)

func TestLegacyIntervals(t *testing.T) {
	testCases := map[string]struct{ rows, expected []string }{
		"average watts are multiplied by the duration": {
			[]string{"10:30:00Z;1000", "11:00:00Z;251"},
			[]string{"10:00Z 30 0.5", "10:30Z 30 0.1255"},
		},
		"a change to 15 minutes does not double the energy": {
			[]string{"10:00:00Z;800", "10:30:00Z;800", "11:00:00Z;800", "11:15:00Z;800", "11:30:00Z;800"},
			[]string{"09:30Z 30 0.4", "10:00Z 30 0.4", "10:30Z 30 0.4", "11:00Z 15 0.2", "11:15Z 15 0.2"},
		},
		"a change to 60 minutes does not halve the energy": {
			[]string{"09:30:00Z;800", "10:00:00Z;800", "11:00:00Z;800", "12:00:00Z;800"},
			[]string{"09:00Z 30 0.4", "09:30Z 30 0.4", "10:00Z 60 0.8", "11:00Z 60 0.8"},
		},
		"a missing row is a gap, not a longer interval": {
			[]string{"09:30:00Z;800", "10:00:00Z;800", "11:00:00Z;800", "11:30:00Z;800"},
			[]string{"09:00Z 30 0.4", "09:30Z 30 0.4", "10:30Z 30 0.4", "11:00Z 30 0.4"},
		},
		"an empty value is a gap, not a zero": {
			[]string{"10:00:00Z;800", "10:30:00Z;", "11:00:00Z;0"},
			[]string{"09:30Z 30 0.4", "10:30Z 30 0"},
		},
		"a single row lasts 30 minutes": {[]string{"10:00:00Z;800"}, []string{"09:30Z 30 0.4"}},
		"a copy of a row counts once": {
			[]string{"10:00:00Z;800", "10:30:00Z;600", "10:00:00Z;800"},
			[]string{"09:30Z 30 0.4", "10:00Z 30 0.3"},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			file := mustParse(t, buildLegacyCSV(addPrefix("2025-01-20T", testCase.rows)...))

			assert.Equal(t, addPrefix("01-20T", testCase.expected), formatIntervals(file.Imported))
		})
	}
}

func addPrefix(prefix string, texts []string) []string {
	var prefixed []string
	for _, text := range texts {
		prefixed = append(prefixed, prefix+text)
	}
	return prefixed
}

func TestLegacyInfersHourlyStepInZoneWithHalfHourOffset(t *testing.T) {
	content := buildLegacyCSV("2025-01-20T10:00:00-09:30;800", "2025-01-20T11:00:00-09:30;600")

	file, err := meterfile.Parse(t.Context(), []byte(content), calendar.MustLoadLocation("Pacific/Marquesas"), now)

	require.NoError(t, err)
	assert.Equal(t, []string{"01-20T18:30Z 60 0.8", "01-20T19:30Z 60 0.6"}, formatIntervals(file.Imported))
}

func TestLegacyKeepsBothOccurrencesOfTheAutumnHour(t *testing.T) {
	file := mustParse(t, buildLegacyCSV(
		"2025-10-26T02:00:00+02:00;200", "2025-10-26T02:30:00+02:00;400",
		"2025-10-26T02:00:00+01:00;600", "2025-10-26T02:30:00+01:00;800"))

	assert.Equal(t, autumnIntervals, formatIntervals(file.Imported))
}

func TestLegacyUsesTheStatedStep(t *testing.T) {
	content := strings.Replace(buildLegacyCSV("2025-01-20T10:00:00Z;600"), ";W;", ";W;10", 1)

	assert.Equal(t, []string{"01-20T09:50Z 10 0.1"}, formatIntervals(mustParse(t, content).Imported))
}

func TestLegacyProductionIsExport(t *testing.T) {
	file := mustParse(t, strings.Replace(buildLegacyCSV("2025-01-20T10:00:00Z;600"), "Consommation", "Production", 1))

	assert.Empty(t, file.Imported.Intervals)
	assert.Equal(t, []string{"01-20T09:30Z 30 0.3"}, formatIntervals(file.Exported))
}

func TestMeterNumberSpellings(t *testing.T) {
	expectedByText := map[string]string{
		"01234567890123":     meterRef,
		"1234567890123":      meterRef,
		"1 234 567 890 123":  meterRef,
		"1.234567890123E+12": meterRef,
		"1,23457E+12":        "",
		"1234570000000":      "",
		"0123xxxxxxxxxx":     "",
	}
	for text, expected := range expectedByText {
		t.Run(text, func(t *testing.T) {
			file := mustParse(t, strings.Replace(buildLegacyCSV("2025-01-20T10:00:00Z;600"), meterRef, text, 1))

			assert.Equal(t, expected, file.MeterRef)
		})
	}
}
