package meterimport

import (
	"slices"
	"time"

	"voltine/server/api"
	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/home"
	"voltine/server/internal/meterfile"
	"voltine/server/internal/reading"
)

// summarizeFile describes a file that has at least one reading.
func summarizeFile(file meterfile.File, ref home.Ref) api.ImportSummary {
	importedDates, imported := sumBatch(file.Imported, ref)
	exportedDates, exported := sumBatch(file.Exported, ref)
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
	}
}

// sumBatch returns the batch's dates and energy. A day with both a curve and a total counts the larger, as the charts do.
func sumBatch(batch reading.Batch, ref home.Ref) (dates []calendar.Date, total energy.MilliwattHours) {
	energyByDate := map[calendar.Date]energy.MilliwattHours{}
	var date calendar.Date
	var dayEnd time.Time
	for _, interval := range batch.Intervals {
		if !interval.Start.Before(dayEnd) {
			date = ref.DateOf(interval.Start)
			dayEnd = (date + 1).Start(ref.Location)
		}
		energyByDate[date] += interval.Energy
	}
	for _, day := range batch.DailyTotals {
		energyByDate[day.Date] = max(energyByDate[day.Date], day.Energy)
	}
	for date, dayEnergy := range energyByDate {
		dates = append(dates, date)
		total += dayEnergy
	}
	return dates, total
}
