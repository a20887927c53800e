// Package meterfiletest builds meter files for tests and benchmarks.
package meterfiletest

import (
	"fmt"
	"time"

	"voltine/server/internal/calendar"
)

// BuildLegacyCSV returns a consumption file in Enedis's legacy layout, with a row for every half-hour of dates in Paris.
// getWatts returns the average power of the half-hour that begins at start.
func BuildLegacyCSV(meterRef string, dates calendar.Range, getWatts func(start time.Time) int) []byte {
	const step = 30 * time.Minute
	content := fmt.Appendf(nil, "Identifiant PRM;Grandeur metier;Unite\n%s;Consommation;W\nHorodate;Valeur\n", meterRef)
	end := dates.To.Start(calendar.Paris)
	for start := dates.From.Start(calendar.Paris); start.Before(end); start = start.Add(step) {
		content = fmt.Appendf(content, "%s;%d\n", start.Add(step).Format(time.RFC3339), getWatts(start))
	}
	return content
}
