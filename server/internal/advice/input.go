package advice

import (
	"time"

	"voltine/server/internal/analysis"
	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/habit"
	"voltine/server/internal/reading"
	"voltine/server/internal/statistics"
	"voltine/server/internal/tariff"
)

// Input is what the rules know about one home and one finished month.
type Input struct {
	Summary analysis.MonthSummary
	// Hours are the measured hours of the month.
	Hours []reading.Hour
	// Days include those of GetInputDates.
	Days    []reading.Day
	Tariffs tariff.History
	// Simulation is nil without a comparison tariff.
	Simulation *analysis.Simulation

	// WaterHeaterHours and ChargerHours are the month's readings of those devices, in the home's time zone.
	WaterHeaterHours []reading.Interval
	ChargerHours     []reading.Interval

	Equipment habit.Equipment
	// HasElectricHeating is true for radiators or a heat pump in a climate with a cold season.
	HasElectricHeating bool
}

// GetInputDates returns the dates that the rules read for month: the month and the 12 before it.
func GetInputDates(month calendar.Month) calendar.Range {
	return calendar.Range{From: (month - monthsPerYear).FirstDate(), To: month.Range().To}
}

// isHeatingElectrically reports whether the month, from October to April, includes electric heating.
func (i Input) isHeatingElectrically() bool {
	month := i.Summary.Month.MonthOfYear()
	return i.HasElectricHeating && (month >= time.October || month <= time.April)
}

// computeUsualDailyEnergy returns the median imported energy of days.
func computeUsualDailyEnergy(days []reading.Day) energy.MilliwattHours {
	energies := make([]energy.MilliwattHours, len(days))
	for index, day := range days {
		energies[index] = day.Usage.Total
	}
	return statistics.ComputeMedian(energies)
}
