package meterfile_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEDFIntervals(t *testing.T) {
	testCases := map[string]struct {
		rows, expected       []string
		expectedSkippedCount int
	}{
		"midnight ends the day": {
			rows:     []string{"20/01/2025;;", "00:00:00;400;Réelle", "23:30:00;200;Réelle"},
			expected: []string{"01-20T22:00Z 30 0.1", "01-20T22:30Z 30 0.2"},
		},
		"duplicated rows count once": {
			rows:                 []string{"20/01/2025;;", "11:00:00;400", "11:00:00;400", "10:30:00;200", "10:30:00;200"},
			expected:             []string{"01-20T09:00Z 30 0.1", "01-20T09:30Z 30 0.2"},
			expectedSkippedCount: 2,
		},
		"unaligned rows are skipped": {
			rows:                 []string{"20/01/2025;;", "11:00:00;400", "10:45:00;900", "10:43:02;900", "10:30:00;200"},
			expected:             []string{"01-20T09:00Z 30 0.1", "01-20T09:30Z 30 0.2"},
			expectedSkippedCount: 2,
		},
		"quarter-hours are kept": {
			rows:     []string{"20/01/2025;;", "11:15:00;400", "11:00:00;400", "10:45:00;400"},
			expected: []string{"01-20T09:30Z 15 0.1", "01-20T09:45Z 15 0.1", "01-20T10:00Z 15 0.1"},
		},
		"the repeated autumn hour is kept": {
			rows:     []string{"26/10/2025;;", "02:30:00;800", "02:00:00;600", "02:30:00;400", "02:00:00;200"},
			expected: autumnIntervals,
		},
		"the repeated autumn hour is kept on a duplicated day": {
			rows: []string{"26/10/2025;;", "02:30:00;800", "02:30:00;800", "02:00:00;600", "02:00:00;600",
				"02:30:00;400", "02:30:00;400", "02:00:00;200", "02:00:00;200"},
			expected:             autumnIntervals,
			expectedSkippedCount: 4,
		},
		"the spring change leaves no gap": {
			rows:     []string{"30/03/2025;;", "03:00:00;400", "01:30:00;200"},
			expected: springIntervals,
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			file := mustParse(t, buildEDFCSV(testCase.rows...))

			assert.Equal(t, testCase.expected, formatIntervals(file.Imported))
			assert.Equal(t, testCase.expectedSkippedCount, file.SkippedRowCount)
		})
	}
}

func TestEDFArchiveGivesItsLoadCurveOnly(t *testing.T) {
	curve := buildEDFCSV("20/01/2025;;", "11:00:00;400;Réelle")
	archive := buildZIP(t, map[string]string{
		"edf/mes-puissances-atteintes-30min-1-75011.csv":            curve,
		"edf/ma-conso-quotidienne-1-75011.csv":                      "Date de consommation;Consommation (kWh)\n20/01/2025;9\n",
		"edf/notice.pdf":                                            "%PDF",
		"__MACOSX/edf/._mes-puissances-atteintes-30min-1-75011.csv": "\x00\x05",
	})

	assert.Equal(t, mustParse(t, curve), mustParse(t, archive))
}
