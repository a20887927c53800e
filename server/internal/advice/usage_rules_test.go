package advice

import (
	"testing"

	"voltine/server/internal/analysis"
	"voltine/server/internal/analysis/analysistest"
	"voltine/server/internal/energy"
	"voltine/server/internal/money"
	"voltine/server/internal/reading"
)

func TestAlwaysOnTargetsHalfOfLoadAboveEssentials(t *testing.T) {
	input := newInput("2026-11", baseTariff, newConstantLoad(140))

	// 40 W for 720 hours at €0.20.
	assertAdvice(t, input, "always_on",
		"Your home draws about 140 W even at rest. Switching off 40 W of standby would help.", "5.76")
}

func TestAlwaysOnTargetsNoMoreThanTypicalStandby(t *testing.T) {
	input := newInput("2026-11", baseTariff, newConstantLoad(700))

	assertAdvice(t, input, "always_on",
		"Your home draws about 700 W even at rest. Switching off 50 W of standby would help.", "7.20")
}

func TestAlwaysOnIgnoresFridgeAndRouter(t *testing.T) {
	assertNoAdvice(t, newInput("2026-11", baseTariff, newConstantLoad(70)), "always_on")
}

// heatedLoad is 12 kWh a day in the summer of 2026 and 36 kWh a day otherwise.
var heatedLoad = newConstantLoad(1500).WithDates("2026-06-01", "2026-09-30", 500)

func newHeatedInput(month string, load analysistest.Load) Input {
	input := newInput(month, baseTariff, load)
	input.IsHeated = true
	return input
}

func TestHeatingSavesSevenPercentOfEnergyAboveSummerBaseline(t *testing.T) {
	// 31 days of 36 - 1.3 × 12 kWh.
	assertAdvice(t, newHeatedInput("2027-01", heatedLoad), "heating",
		"Heating was about 632 kWh this month, judging by your summer use.", "8.85")
}

func TestHeatingBaselineIgnoresSummerHoliday(t *testing.T) {
	input := newHeatedInput("2027-01", heatedLoad.WithDates("2026-08-01", "2026-08-21", 80))

	assertAdvice(t, input, "heating", "Heating was about 632 kWh this month, judging by your summer use.", "8.85")
}

func TestHeatingAdviceNeverAppearsWithoutElectricHeating(t *testing.T) {
	input := newInput("2027-01", baseTariff, heatedLoad)

	assertNoAdvice(t, input, "heating")
	assertNoAdvice(t, input, "night_temperature")
}

func TestHeatingNeedsSummerReadings(t *testing.T) {
	assertNoAdvice(t, newHeatedInput("2027-01", heatedLoad.WithDates("2026-01-01", "2026-09-20", analysistest.Gap)), "heating")
}

func TestHeatingIgnoresSolarHomeWithoutProductionReadings(t *testing.T) {
	input := newHeatedInput("2027-01", heatedLoad)
	input.Equipment.HasSolar = true

	assertNoAdvice(t, input, "heating")
}

func TestUnusualDaysSaveHalfOfExcess(t *testing.T) {
	load := newConstantLoad(500).WithDates("2026-11-11", "2026-11-11", 1500).WithDates("2026-11-20", "2026-11-20", 1000)

	// Half of 24 + 12 kWh at €0.20.
	assertAdvice(t, newInput("2026-11", baseTariff, load), "unusual_days",
		"You used 36 kWh on 11 November, against 12 kWh on a usual day. Try halving such spikes.", "3.60")
}

func TestUnusualDaysIgnoreWeeklyHabit(t *testing.T) {
	load := newConstantLoad(500)
	for _, saturday := range []string{"2026-11-07", "2026-11-14", "2026-11-21", "2026-11-28"} {
		load = load.WithDates(saturday, saturday, 1500)
	}

	assertNoAdvice(t, newInput("2026-11", baseTariff, load), "unusual_days")
}

func TestUnusualDaysIgnoreColdWeek(t *testing.T) {
	load := newConstantLoad(500).WithDates("2026-11-23", "2026-11-29", 1500)

	assertNoAdvice(t, newInput("2026-11", baseTariff, load), "unusual_days")
}

// risenLoad is 20 % higher in 2026 than before.
var risenLoad = newConstantLoad(500).WithDates("2026-01-01", "2026-12-31", 600)

func TestYearlyRiseSavesHalfOfRise(t *testing.T) {
	assertAdvice(t, newInput("2026-11", baseTariff, risenLoad), "yearly_rise",
		"You used 20% more than in the same month last year. Try winning back 36 kWh.", "7.20")
}

func TestYearlyRiseIgnoresHeatedMonth(t *testing.T) {
	assertNoAdvice(t, newHeatedInput("2026-11", risenLoad), "yearly_rise")
}

func TestYearlyRiseIgnoresSolarHome(t *testing.T) {
	input := newInput("2026-07", baseTariff, risenLoad)
	input.Equipment.HasSolar = true

	assertNoAdvice(t, input, "yearly_rise")
}

func TestYearlyRiseIgnoresHolidayOfLastYear(t *testing.T) {
	load := newConstantLoad(500).WithDates("2025-11-01", "2025-11-12", 50)

	assertNoAdvice(t, newInput("2026-11", baseTariff, load), "yearly_rise")
}

func TestYearlyRiseDoesNotCountGapOfLastYearAsZero(t *testing.T) {
	load := risenLoad.WithDates("2025-11-01", "2025-11-08", analysistest.Gap)

	assertAdvice(t, newInput("2026-11", baseTariff, load), "yearly_rise",
		"You used 20% more than in the same month last year. Try winning back 36 kWh.", "7.20")
}

// newExportingInput describes a home that imports 4 kWh a day at €0.20.
func newExportingInput(dailyExport energy.MilliwattHours, exportRate string) Input {
	prices := baseTariff
	prices.ExportRate = money.MustParseRate(exportRate)
	input := newInput("2026-06", prices, newConstantLoad(0).WithHours(20, 24, 1000))
	for index := range input.Days {
		input.Days[index].Exported = reading.Measurement{Energy: dailyExport, IsMeasured: true}
	}
	input.Summary = analysis.SummarizeMonth(input.Days, input.Summary.Month)
	return input
}

func TestSolarExportSubtractsLostExportIncome(t *testing.T) {
	assertAdvice(t, newExportingInput(10*energy.KilowattHour, "0.04"), "solar_export",
		"You exported 300 kWh and bought 120 kWh. Try moving 30 kWh to sunny hours.", "4.80")
}

func TestSolarExportMovesNoMoreThanSurplus(t *testing.T) {
	assertAdvice(t, newExportingInput(500*energy.WattHour, "0"), "solar_export",
		"You exported 15 kWh and bought 120 kWh. Try moving 15 kWh to sunny hours.", "3.00")
}

func TestSolarExportNeverAppearsWhenExportPaysMore(t *testing.T) {
	assertNoAdvice(t, newExportingInput(10*energy.KilowattHour, "0.60"), "solar_export")
}
