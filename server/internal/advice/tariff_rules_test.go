package advice

import (
	"testing"

	"voltine/server/internal/analysis/analysistest"
	"voltine/server/internal/tariff"
)

func newComparedInput(load analysistest.Load) Input {
	input := newInput("2026-11", offpeakTariff, load)
	input.Simulation = new(load.BuildSimulation(GetInputDates(input.Summary.Month), offpeakTariff, baseTariff))
	return input
}

func TestCheaperTariffAveragesTwelveMonths(t *testing.T) {
	// 4 kWh a day at €0.25 instead of €0.20.
	input := newComparedInput(newConstantLoad(0).WithHours(10, 14, 1000))

	assertAdvice(t, input, "cheaper_tariff", "It would have cost €73.00 less over your last 365 days of readings.", "6.08")
}

func TestCheaperTariffIgnoresTariffThatIsCheaperOnlyThisMonth(t *testing.T) {
	input := newComparedInput(newConstantLoad(0).WithHours(0, 4, 2000).WithDates("2026-11-01", "2026-11-30", 1000))

	assertNoAdvice(t, input, "cheaper_tariff")
}

func TestCheaperTariffIgnoresSavingBelowOneEuro(t *testing.T) {
	assertNoAdvice(t, newComparedInput(newConstantLoad(0).WithHours(10, 11, 500)), "cheaper_tariff")
}

func TestCheaperTariffNeedsTwentyDays(t *testing.T) {
	input := newComparedInput(newConstantLoad(analysistest.Gap).WithDates("2026-11-01", "2026-11-19", 1000))

	assertNoAdvice(t, input, "cheaper_tariff")
}

func TestEveningPeakMovesQuarterOfEveningEnergy(t *testing.T) {
	input := newInput("2026-11", offpeakTariff, newConstantLoad(100).WithHours(18, 22, 1000))

	assertAdvice(t, input, "evening_peak", "Evenings from 18:00 to 22:00 used 120 kWh at the peak rate. Try moving 30 kWh.", "3.00")
}

func TestEveningPeakMovesNoMoreThanAppliancesUse(t *testing.T) {
	input := newInput("2026-11", offpeakTariff, newConstantLoad(100).WithHours(18, 22, 5000))

	assertAdvice(t, input, "evening_peak", "Evenings from 18:00 to 22:00 used 600 kWh at the peak rate. Try moving 48 kWh.", "4.80")
}

func TestEveningPeakIgnoresFlatLoad(t *testing.T) {
	assertNoAdvice(t, newInput("2026-11", offpeakTariff, newConstantLoad(1000)), "evening_peak")
}

func TestEveningPeakNeverAppearsOnBaseTariff(t *testing.T) {
	assertNoAdvice(t, newInput("2026-11", baseTariff, newConstantLoad(100).WithHours(18, 22, 1000)), "evening_peak")
}

// newTankInput describes a home whose only load is a 2 kW tank that heats for two hours from startHour.
func newTankInput(prices tariff.Tariff, startHour int) Input {
	load := newConstantLoad(0).WithHours(startHour, startHour+2, 2000)
	input := newInput("2026-11", prices, load)
	input.WaterHeaterHours = load.BuildIntervals(input.Summary.Month.Range())
	return input
}

func TestWaterHeaterCountsOnlyPeakEnergy(t *testing.T) {
	assertAdvice(t, newTankInput(offpeakTariff, 21), "water_heater_peak", "Your tank used 60 kWh at the peak rate.", "6.00")
}

func TestWaterHeaterIgnoresTankThatHeatsOffpeak(t *testing.T) {
	assertNoAdvice(t, newTankInput(offpeakTariff, 1), "water_heater_peak")
}

func TestWaterHeaterIgnoresHourInWhichWindowStarts(t *testing.T) {
	prices := offpeakTariff
	prices.OffpeakWindows = []tariff.Window{{Start: 22*60 + 30, End: 6*60 + 30}}

	assertNoAdvice(t, newTankInput(prices, 22), "water_heater_peak")
}

func TestWaterHeaterIgnoresDaysWithoutOffpeakWindow(t *testing.T) {
	prices := offpeakTariff
	prices.OffpeakWindows = []tariff.Window{{AllDay: true, Weekdays: []int{6, 7}}}

	assertNoAdvice(t, newTankInput(prices, 12), "water_heater_peak")
}

func TestWaterHeaterNeverAppearsOnBaseTariff(t *testing.T) {
	assertNoAdvice(t, newTankInput(baseTariff, 12), "water_heater_peak")
}

func TestCarChargingOmitsEnergyFromSolarPanels(t *testing.T) {
	input := newInput("2026-06", offpeakTariff, newConstantLoad(0).WithHours(12, 13, 1000))
	input.Equipment.HasSolar = true
	input.ChargerHours = newConstantLoad(0).WithHours(12, 14, 3000).BuildIntervals(input.Summary.Month.Range())

	assertAdvice(t, input, "car_charging_peak", "Your charger used 30 kWh at the peak rate.", "3.00")
}
