package meterfile_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"voltine/server/internal/apperror"
	"voltine/server/internal/reading"
)

// FuzzParse checks that any content gives either an error for the user or batches that the store accepts.
func FuzzParse(f *testing.F) {
	edf := buildEDFCSV("26/10/2025;;", "00:00:00;400;Réelle", "02:30:00;8", "02:00:00;6", "02:30:00;4", "01:43:02;9")
	f.Add(edf)
	f.Add(originalCSV)
	f.Add(buildLegacyCSV("2025-03-30T01:30:00+01:00;252", "2025-03-30T03:00:00+02:00;"))
	f.Add("Début;Fin;Valeur (en kW)\n20/01/2025 11:00;45677,47917;0,5\n")
	f.Add("Date,Valeur (en kWh)\n1/20/25,12.5\n")
	f.Add(buildZIP(f, map[string]string{"a.csv": edf}))
	f.Add(buildWorkbook(f, buildCurveSheet([]any{"20/01/2025 11:00", "20/01/2025 11:30", 2})))

	f.Fuzz(func(t *testing.T, content string) {
		file, err := parse(content)
		if err != nil {
			require.ErrorAs(t, err, new(*apperror.Error))
			return
		}
		requireValidBatch(t, file.Imported)
		requireValidBatch(t, file.Exported)
	})
}

func requireValidBatch(t *testing.T, batch reading.Batch) {
	t.Helper()
	var previousEnd time.Time
	for _, interval := range batch.Intervals {
		require.True(t, interval.IsValid(), "interval %v is invalid", interval)
		require.False(t, interval.Start.Before(previousEnd), "interval %v overlaps its predecessor", interval)
		previousEnd = interval.Start.Add(interval.Duration)
	}
	for _, total := range batch.DailyTotals {
		require.True(t, total.IsValid(), "daily total %v is invalid", total)
	}
}
