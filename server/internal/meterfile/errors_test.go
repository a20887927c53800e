package meterfile_test

import (
	"archive/zip"
	"bytes"
	"context"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/apperror"
	"voltine/server/internal/calendar"
	"voltine/server/internal/meterfile"
)

// buildZIPDeclaring returns an archive whose only entry declares byteCount bytes and holds none.
func buildZIPDeclaring(t *testing.T, name string, byteCount uint64) string {
	t.Helper()
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	_, err := archive.CreateRaw(&zip.FileHeader{Name: name, Method: zip.Deflate, UncompressedSize64: byteCount})
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return buffer.String()
}

func TestUnreadableFileNamesTheCause(t *testing.T) {
	workbook := buildWorkbook(t, buildDailySheet("Consommation", []any{"20/01/2025", "12"}))
	largeWorkbook := buildZIPDeclaring(t, "xl/workbook.xml", 201<<20)
	testCases := map[string]struct {
		content  string
		expected error
	}{
		"empty":                    {"", meterfile.ErrNoReadings},
		"header only":              {buildLegacyCSV(), meterfile.ErrNoReadings},
		"only missing values":      {buildLegacyCSV("2025-01-20T10:00:00Z;"), meterfile.ErrNoReadings},
		"PDF":                      {"%PDF-1.7\n\x00\xff", meterfile.ErrUnknownLayout},
		"other table":              {"Nom;Montant\nLoyer;700\n", meterfile.ErrUnknownLayout},
		"archive of other files":   {buildZIP(t, map[string]string{"a.csv": "a;b\n"}), meterfile.ErrUnknownLayout},
		"indexes":                  {"Horodate;Type de releve;EAS F1;EAS T\n", meterfile.ErrIndexLayout},
		"truncated workbook":       {workbook[:len(workbook)/2], meterfile.ErrCorrupt},
		"entry of the wrong size":  {buildZIPDeclaring(t, "a.csv", 100), meterfile.ErrCorrupt},
		"unterminated row":         {buildLegacyCSV(strings.Repeat("1", 200_000)), meterfile.ErrCorrupt},
		"two meters":               {strings.Replace(originalCSV, meterRef, "98765432109876", 1), meterfile.ErrMultipleMeters},
		"over 20 MB":               {strings.Repeat("\n", meterfile.MaxFileBytes+1), meterfile.ErrTooLarge},
		"archive over 200 MB":      {buildZIPDeclaring(t, "a.csv", 201<<20), meterfile.ErrUnzippedTooLarge},
		"workbook over 200 MB":     {largeWorkbook, meterfile.ErrUnzippedTooLarge},
		"nested workbook over 200": {buildZIP(t, map[string]string{"a.xlsx": largeWorkbook}), meterfile.ErrUnzippedTooLarge},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := parse(testCase.content)

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestUnreadableRowNamesItsLineAndValue(t *testing.T) {
	const end = "2025-01-20T10:00:00Z;"
	const daily = "Date;Valeur (en kWh)\n"
	testCases := map[string]struct {
		content       string
		expected      error
		expectedLine  int
		expectedValue string
	}{
		"text as value":          {buildLegacyCSV(end + "#DIV/0!"), meterfile.ErrInvalidNumber, 4, "#DIV/0!"},
		"negative power":         {buildLegacyCSV(end + "-5"), meterfile.ErrValueOutOfRange, 4, "-5"},
		"index as power":         {buildLegacyCSV(end + "18623827"), meterfile.ErrValueOutOfRange, 4, "18623827"},
		"thousands or decimals":  {buildLegacyCSV(end + "1,284"), meterfile.ErrAmbiguousNumber, 4, "1,284"},
		"unquoted decimal comma": {"Date,Valeur (en kWh)\n20/01/2025,12,5\n", meterfile.ErrAmbiguousNumber, 2, "12,5"},
		"nonexistent date":       {daily + "30/02/2025;1", meterfile.ErrInvalidDate, 2, "30/02/2025"},
		"time without a day":     {buildEDFCSV("11:00:00;400"), meterfile.ErrInvalidDate, 6, "11:00:00"},
		"time in a daily file":   {daily + "20/01/2025 10:30;1", meterfile.ErrInvalidDate, 2, "20/01/2025 10:30"},
		"rewritten date":         {daily + "3/4/2025;1", meterfile.ErrAmbiguousDate, 2, "3/4/2025"},
		"only the month changes": {daily + "03/04/2025;1\n03/05/2025;1", meterfile.ErrAmbiguousDate, 3, "03/05/2025"},
		"future date":            {daily + "17/06/2026;1", meterfile.ErrDateOutOfRange, 2, "17/06/2026"},
		"date before Linky":      {daily + "20/01/1970;1", meterfile.ErrDateOutOfRange, 2, "20/01/1970"},
		"maximum power file":     {"Date;Valeur (en kVA)\n20/01/2025;6", meterfile.ErrUnsupportedUnit, 1, "kVA"},
		"daily step":             {buildR63CSV("2025-01-20 00:00:00;5;P1D"), meterfile.ErrInvalidInterval, 2, "P1D"},
		"unaligned end":          {buildR63CSV("2025-01-20 10:07:00;5;PT30M"), meterfile.ErrInvalidInterval, 2, "2025-01-20 10:07:00"},
		"two values for a time":  {buildLegacyCSV(end+"1", end+"2"), meterfile.ErrConflictingRows, 5, "2025-01-20 10:30:00"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := parse(testCase.content)

			var actual *apperror.Error
			require.ErrorAs(t, err, &actual)
			require.ErrorIs(t, err, testCase.expected)
			assert.Equal(t, map[string]any{"line": testCase.expectedLine, "value": testCase.expectedValue}, actual.Details)
		})
	}
}

func TestReadingOfTomorrowIsRefused(t *testing.T) {
	for name, content := range map[string]string{
		"interval":    buildLegacyCSV("2026-06-16T00:30:00+02:00;400"),
		"daily total": "Date;Valeur (en kWh)\n16/06/2026;1",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := parse(content)

			assert.ErrorIs(t, err, meterfile.ErrDateOutOfRange)
		})
	}
}

func TestLastIntervalOfTodayIsAccepted(t *testing.T) {
	actual := mustParse(t, buildLegacyCSV("2026-06-16T00:00:00+02:00;400"))

	assert.Len(t, actual.Imported.Intervals, 1)
}

func TestParseStopsWithItsContext(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := meterfile.Parse(ctx, []byte(originalCSV), calendar.Paris, now)

	assert.ErrorIs(t, err, context.Canceled)
}
