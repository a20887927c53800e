package meterimport

import (
	"errors"
	"slices"
	"time"

	"voltine/server/api"
	"voltine/server/internal/meterfile"
)

// summarizeFile describes a file that has at least one reading.
func summarizeFile(file meterfile.File, location *time.Location) (api.ImportSummary, error) {
	importedDates, imported, importErr := file.Imported.SumEnergy(location)
	exportedDates, exported, exportErr := file.Exported.SumEnergy(location)
	if err := errors.Join(importErr, exportErr); err != nil {
		return api.ImportSummary{}, err
	}
	dates := slices.Concat(importedDates, exportedDates)
	curveIntervalCount := len(file.Imported.Intervals) + len(file.Exported.Intervals)
	return api.ImportSummary{
		FirstDate:          slices.Min(dates),
		LastDate:           slices.Max(dates),
		IntervalCount:      curveIntervalCount + len(file.Imported.DailyTotals) + len(file.Exported.DailyTotals),
		SkippedRowCount:    file.SkippedRowCount,
		KWhImported:        imported.KWh(),
		KWhExported:        exported.KWh(),
		HasDailyTotalsOnly: curveIntervalCount == 0,
	}, nil
}
