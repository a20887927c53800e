package advice

import (
	"voltine/server/internal/analysis"
	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/reading"
	"voltine/server/internal/statistics"
	"voltine/server/internal/tariff"
)

// Input is what the rules know about one home and one finished month.
type Input struct {
	Summary analysis.MonthSummary
	analysis.MonthDetail
	// Days include those of GetInputDates.
	Days    []reading.Day
	Tariffs tariff.History
	// Simulation is nil without a comparison tariff.
	Simulation *analysis.Simulation

	// WaterHeaterHours and ChargerHours are the month's readings of those devices, in the home's time zone.
	WaterHeaterHours []reading.Interval
	ChargerHours     []reading.Interval
}

// GetInputDates returns the dates that the rules read for month: the month and the 12 before it.
func GetInputDates(month calendar.Month) calendar.Range {
	return calendar.Range{From: (month - monthsPerYear).FirstDate(), To: month.Range().To}
}

// computeUsualDailyEnergy returns the median imported energy of days.
func computeUsualDailyEnergy(days []reading.Day) energy.MilliwattHours {
	energies := make([]energy.MilliwattHours, len(days))
	for index, day := range days {
		energies[index] = day.Usage.Total
	}
	return statistics.ComputeMedian(energies)
}
