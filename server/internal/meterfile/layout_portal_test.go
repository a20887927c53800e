package meterfile_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/calendar"
	"voltine/server/internal/reading"
)

func TestPortalCurveIntervals(t *testing.T) {
	typedStart := time.Date(2025, time.March, 4, 0, 0, 0, 0, time.UTC)
	testCases := map[string]struct {
		rows     [][]any
		expected []string
	}{
		"average kilowatts are multiplied by the duration": {
			[][]any{{"04/03/2025 00:00:00", "04/03/2025 00:30:00", "1,386"}},
			[]string{"03-03T23:00Z 30 0.693"},
		},
		"typed cells read as text cells do": {
			[][]any{{typedStart, typedStart.Add(30 * time.Minute), 1.386}},
			[]string{"03-03T23:00Z 30 0.693"},
		},
		"NA is a gap": {
			[][]any{{"04/03/2025 00:00:00", "04/03/2025 00:30:00", "NA"}, {"04/03/2025 00:30:00", "04/03/2025 00:45:00", "2"}},
			[]string{"03-03T23:30Z 15 0.5"},
		},
		"the spring change": {
			[][]any{{"30/03/2025 01:00", "30/03/2025 01:30", "0,2"}, {"30/03/2025 01:30", "30/03/2025 03:00", "0,4"}},
			springIntervals,
		},
		"the autumn change": {
			[][]any{
				{"26/10/2025 01:30", "26/10/2025 02:00", "0,2"}, {"26/10/2025 02:00", "26/10/2025 02:30", "0,4"},
				{"26/10/2025 02:30", "26/10/2025 02:00", "0,6"}, {"26/10/2025 02:00", "26/10/2025 02:30", "0,8"},
			},
			autumnIntervals,
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			file := mustParse(t, buildWorkbook(t, buildCurveSheet(testCase.rows...)))

			assert.Equal(t, testCase.expected, formatIntervals(file.Imported))
		})
	}
}

func TestPortalCurveOfInjectedPowerIsExport(t *testing.T) {
	injected := buildCurveSheet([]any{"20/01/2025 11:00", "20/01/2025 11:30", "2"})
	injected.name = "Puissance moyenne injectée"

	file := mustParse(t, buildWorkbook(t, injected))

	assert.Empty(t, file.Imported.Intervals)
	assert.Equal(t, []string{"01-20T10:00Z 30 1"}, formatIntervals(file.Exported))
}

func TestPortalDailyValuesAreEnergyWhateverTheHeaderUnit(t *testing.T) {
	for _, header := range []string{"Valeur (en kWh)", "Valeur (en kW)"} {
		t.Run(header, func(t *testing.T) {
			daily := buildPortalSheet("Consommation Quotidienne", []any{"Date", header}, []any{"20/01/2025", "12,345"})

			expected := []reading.DailyTotal{{Date: calendar.MustParseDate("2025-01-20"), Energy: 12_345_000}}
			assert.Equal(t, expected, mustParse(t, buildWorkbook(t, daily)).Imported.DailyTotals)
		})
	}
}

func TestPortalDailyWorkbookOfAProducerHasBothDirections(t *testing.T) {
	file := mustParse(t, buildWorkbook(t,
		buildDailySheet("Consommation Quotidienne", []any{"20/01/2025", "12"}),
		buildDailySheet("Production Quotidienne", []any{"20/01/2025", "3"})))

	date := calendar.MustParseDate("2025-01-20")
	assert.Equal(t, []reading.DailyTotal{{Date: date, Energy: 12_000_000}}, file.Imported.DailyTotals)
	assert.Equal(t, []reading.DailyTotal{{Date: date, Energy: 3_000_000}}, file.Exported.DailyTotals)
}

func TestPortalWorkbookGivesItsMeterNumber(t *testing.T) {
	file := mustParse(t, buildWorkbook(t, buildDailySheet("Consommation", []any{"20/01/2025", "12"})))

	assert.Equal(t, meterRef, file.MeterRef)
}

func TestArchiveOfOverlappingWorkbooksCountsEachIntervalOnce(t *testing.T) {
	sharedRow := []any{"20/01/2025 11:00", "20/01/2025 11:30", "2"}
	file := mustParse(t, buildZIP(t, map[string]string{
		"first.xlsx":  buildWorkbook(t, buildCurveSheet(sharedRow)),
		"second.XLSX": buildWorkbook(t, buildCurveSheet(sharedRow, []any{"20/01/2025 11:30", "20/01/2025 12:00", "4"})),
	}))

	assert.Equal(t, []string{"01-20T10:00Z 30 1", "01-20T10:30Z 30 2"}, formatIntervals(file.Imported))
}
