package meterfile_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
)

var (
	originalCSV       = buildR63CSV("2025-01-20 23:30:00;1284;PT30M", "2025-01-21 00:00:00;600;PT30M")
	originalIntervals = []string{"01-20T22:00Z 30 0.642", "01-20T22:30Z 30 0.3"}
)

func TestFileSavedByASpreadsheetGivesTheSameIntervals(t *testing.T) {
	replace := func(pairs ...string) string { return strings.NewReplacer(pairs...).Replace(originalCSV) }
	replaceEnds := func(first, second string) string {
		return replace("2025-01-20 23:30:00", first, "2025-01-21 00:00:00", second)
	}
	contentByName := map[string]string{
		"commas":               replace(";", ","),
		"tabs":                 replace(";", "\t"),
		"quoted cells":         `"` + strings.TrimSuffix(replace(";", `";"`, "\n", "\"\n\""), `"`),
		"CRLF":                 replace("\n", "\r\n"),
		"CR":                   replace("\n", "\r"),
		"upper case":           strings.ToUpper(originalCSV),
		"lower case":           strings.ToLower(originalCSV),
		"no accents":           replace("é", "e"),
		"blank rows":           replace("\n", "\n\n;;;\n"),
		"title rows":           "sep=;\nMa consommation;;\n\n" + originalCSV,
		"total row":            originalCSV + "Total;;;;;;1884;\n",
		"empty first column":   ";" + replace("\n", "\n;"),
		"descending rows":      buildR63CSV("2025-01-21 00:00:00;600;PT30M", "2025-01-20 23:30:00;1284;PT30M"),
		"thousands space":      replace("1284", "1\u202f284"),
		"decimal comma":        replace("1284", "1284,00"),
		"both separators":      replace("1284", "1,284.00"),
		"exponent":             replace("1284", "1.284E+03"),
		"day first":            replaceEnds("20/01/2025 23:30", "21/01/2025"),
		"two-digit year":       replaceEnds("20/01/25 23:30", "21/01/25 00:00"),
		"month first":          replaceEnds("1/20/2025 11:30 PM", "1/21/2025 12:00 AM"),
		"month name":           replaceEnds("20 Jan 2025 23:30", "21 Jan 2025 0:00"),
		"rounded date serials": replaceEnds("45677,97917", "45678"),
	}
	for name, content := range contentByName {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, originalIntervals, formatIntervals(mustParse(t, content).Imported))
		})
	}
}

func TestFileInAnotherEncodingGivesTheSameIntervals(t *testing.T) {
	encodings := map[string]encoding.Encoding{
		"Windows-1252":   charmap.Windows1252,
		"Macintosh":      charmap.Macintosh,
		"UTF-8 with BOM": unicode.UTF8BOM,
		"UTF-16LE":       unicode.UTF16(unicode.LittleEndian, unicode.UseBOM),
		"UTF-16BE":       unicode.UTF16(unicode.BigEndian, unicode.UseBOM),
	}
	for name, textEncoding := range encodings {
		t.Run(name, func(t *testing.T) {
			content, err := textEncoding.NewEncoder().String(originalCSV)
			require.NoError(t, err)

			assert.Equal(t, originalIntervals, formatIntervals(mustParse(t, content).Imported))
		})
	}
}

func TestCSVSavedAsAWorkbookGivesTheSameIntervals(t *testing.T) {
	workbook := buildWorkbook(t, sheet{name: "edf", rows: [][]any{
		{"Date et heure de relève par le distributeur", "Puissance atteinte (W)"},
		{45677}, {0, 600}, {23.5 / 24, 1284},
	}})

	assert.Equal(t, originalIntervals, formatIntervals(mustParse(t, workbook).Imported))
}
