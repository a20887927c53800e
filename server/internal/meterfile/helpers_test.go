package meterfile_test

import (
	"archive/zip"
	"bytes"
	"context"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"voltine/server/internal/calendar"
	"voltine/server/internal/meterfile"
	"voltine/server/internal/reading"
)

const meterRef = "01234567890123"

var now = time.Date(2026, time.June, 15, 12, 0, 0, 0, time.UTC)

func buildLegacyCSV(rows ...string) string {
	return "\ufeffIdentifiant PRM;Type de donnees;Date de debut;Date de fin;" +
		"Grandeur physique;Grandeur metier;Etape metier;Unite;Pas en minutes\n" +
		meterRef + ";Courbe de charge;01/01/2025;31/12/2025;Energie active;Consommation;Comptage Brut;W;\n" +
		"Horodate;Valeur\n" + strings.Join(rows, "\n") + "\n"
}

// buildR63CSV takes rows of the form "end;watts;step".
func buildR63CSV(rows ...string) string {
	text := "Identifiant PRM;Grandeur physique;Grandeur métier;Etape métier;Unité;Horodate;Valeur;Pas\n"
	return text + meterRef + ";PA;CONS;BRUT;W;" + strings.Join(rows, "\n"+meterRef+";PA;CONS;BRUT;W;") + "\n"
}

func buildEDFCSV(rows ...string) string {
	return "\nRécapitulatif de mes puissances atteintes en W\n\n" +
		"Date et heure de relève par le distributeur;Puissance atteinte (W);Nature de la donnée\n\n" + strings.Join(rows, "\n") + "\n"
}

type sheet struct {
	name string
	rows [][]any
}

func buildPortalSheet(name string, header []any, rows ...[]any) sheet {
	preamble := [][]any{
		{"Point Référence Mesure (PRM) : ", meterRef, "Type de comptage :", name},
		{"NA", "Données indisponibles", "Date de début :", "20/01/2025"},
		{},
		header,
	}
	return sheet{name: name, rows: append(preamble, rows...)}
}

func buildCurveSheet(rows ...[]any) sheet {
	return buildPortalSheet("Consommation Horaire", []any{"Début", "Fin", "Valeur (en kW)"}, rows...)
}

func buildDailySheet(name string, rows ...[]any) sheet {
	return buildPortalSheet(name, []any{"Date", "Valeur (en kWh)"}, rows...)
}

// buildWorkbook returns a workbook with an empty first sheet, followed by sheets from cell B6.
func buildWorkbook(t testing.TB, sheets ...sheet) string {
	t.Helper()
	workbook := excelize.NewFile()
	for _, sheet := range sheets {
		_, err := workbook.NewSheet(sheet.name)
		require.NoError(t, err)
		for index, row := range sheet.rows {
			require.NoError(t, workbook.SetSheetRow(sheet.name, fmt.Sprintf("B%d", index+6), &row))
		}
	}
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return buffer.String()
}

func buildZIP(t testing.TB, contentByName map[string]string) string {
	t.Helper()
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	for name, content := range contentByName {
		entry, err := archive.Create(name)
		require.NoError(t, err)
		_, err = entry.Write([]byte(content))
		require.NoError(t, err)
	}
	require.NoError(t, archive.Close())
	return buffer.String()
}

func parse(content string) (meterfile.File, error) {
	return meterfile.Parse(context.Background(), []byte(content), calendar.Paris, now)
}

func mustParse(t testing.TB, content string) meterfile.File {
	t.Helper()
	file, err := parse(content)
	require.NoError(t, err)
	return file
}

// formatIntervals formats each interval as "UTC start, minutes, kWh".
func formatIntervals(batch reading.Batch) []string {
	var lines []string
	for _, interval := range batch.Intervals {
		start := interval.Start.UTC().Format("01-02T15:04Z ")
		lines = append(lines, fmt.Sprint(start, interval.Duration.Minutes(), interval.Energy.KWh()))
	}
	return lines
}
