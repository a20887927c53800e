//go:build realdata

package planner

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"voltine/server/internal/calendar"
	"voltine/server/internal/money"
	"voltine/server/internal/reading"
	"voltine/server/internal/realdata"
	"voltine/server/internal/tariff"
)

const minReplayCoverage = 0.9

type backtestTotals struct {
	periodCount, proposalCount int
	predictedEur, replayedEur  float64
	strictEur, relaxedEur      float64
	neededKWh, undeliveredKWh  float64
}

func TestBacktestMeetsTargets(t *testing.T) {
	var total backtestTotals
	runBacktest(t, &total, "fr_sceaux", map[string]Category{"kwh_water_heater_and_air_conditioner": CategoryWaterHeater})
	runBacktest(t, &total, "de_konstanz_4", map[string]Category{
		"kwh_ev": CategoryCharger, "kwh_dishwasher": CategorySwitchedLoad, "kwh_washing_machine": CategorySwitchedLoad,
	})
	total.logFigures(t, "total")

	assert.GreaterOrEqual(t, total.replayedEur/total.strictEur, 0.90, "share of the saving in hindsight")
	assert.InEpsilon(t, total.replayedEur, total.predictedEur, 0.20, "prediction error")
	assert.LessOrEqual(t, total.undeliveredKWh/total.neededKWh, 0.02, "share of undelivered energy")
}

// runBacktest plans the home on every Monday of its data and replays the four weeks that follow.
func runBacktest(t *testing.T, total *backtestTotals, homeName string, categoriesByColumn map[string]Category) {
	data := realdata.LoadHome(t, homeName)
	home := newBacktestHome(data)
	var columns []string
	for column, category := range categoriesByColumn {
		columns = append(columns, column)
		home.Devices = append(home.Devices, newBacktestDevice(data.IntervalsByColumn[column], category))
	}

	totalsByDevice := make([]backtestTotals, len(columns))
	firstMonday := calendar.DateOf(home.Hours[0].Start, home.Location).WeekStart().AddDays(7 + HistoryDayCount)
	lastDate := calendar.DateOf(home.Hours[len(home.Hours)-1].Start, home.Location)
	for monday := firstMonday; monday < lastDate; monday = monday.AddDays(7) {
		home.Now = monday.Start(home.Location)
		proposals := Plan(home, allowAll)
		for index, device := range home.Devices {
			if period, isCovered := newReplayPeriod(home, device, monday); isCovered {
				periodTotals := replayProposals(period, device, proposals)
				totalsByDevice[index].add(periodTotals)
				total.add(periodTotals)
			}
		}
	}
	for index, column := range columns {
		totalsByDevice[index].logFigures(t, homeName+" "+column)
	}
}

func replayProposals(period replayPeriod, device Device, proposals []Proposal) backtestTotals {
	totals := backtestTotals{periodCount: 1}
	totals.strictEur, totals.relaxedEur = period.findHindsightSavings()
	for _, proposal := range proposals {
		if proposal.Schedule.DeviceID == device.ID {
			result := period.replaySchedule(proposal.Schedule)
			totals.proposalCount = 1
			totals.predictedEur = proposal.Saving.Euros().InexactFloat64() * replayMonthCount
			totals.replayedEur, totals.neededKWh, totals.undeliveredKWh = result.savingEur, result.neededKWh, result.undeliveredKWh
		}
	}
	return totals
}

func (b *backtestTotals) add(other backtestTotals) {
	b.periodCount += other.periodCount
	b.proposalCount += other.proposalCount
	b.predictedEur += other.predictedEur
	b.replayedEur += other.replayedEur
	b.strictEur += other.strictEur
	b.relaxedEur += other.relaxedEur
	b.neededKWh += other.neededKWh
	b.undeliveredKWh += other.undeliveredKWh
}

func (b *backtestTotals) logFigures(t *testing.T, name string) {
	t.Logf("%s: %d periods, %d proposals, predicted €%.2f, replayed €%.2f, hindsight €%.2f (€%.2f at 98 %%), delivered %.2f %%",
		name, b.periodCount, b.proposalCount, b.predictedEur, b.replayedEur, b.strictEur, b.relaxedEur,
		100*(1-b.undeliveredKWh/max(b.neededKWh, 1)))
}

func newBacktestHome(data realdata.Home) Home {
	prices := newOffpeakTariff("22:00", "06:00")
	prices.PeakRate, prices.OffpeakRate = money.MustParseRate("0.2142"), money.MustParseRate("0.1589")
	prices.ExportRate = money.MustParseRate("0.04")
	home := Home{Location: data.Location, Tariffs: tariff.NewConstantHistory(prices)}

	exported, produced := indexByStart(data, realdata.ColumnExported), indexByStart(data, realdata.ColumnProduced)
	for _, interval := range data.IntervalsByColumn[realdata.ColumnImported] {
		hour := reading.Hour{Start: interval.Start}
		hour.Usage.Total, hour.CoveredMinutes = interval.Energy, 60
		hour.Exported, hour.Produced = exported[interval.Start], produced[interval.Start]
		if len(exported) == 0 || hour.Exported.IsMeasured {
			home.Hours = append(home.Hours, hour)
		}
	}
	return home
}

func indexByStart(data realdata.Home, column string) map[time.Time]reading.Measurement {
	measurements := map[time.Time]reading.Measurement{}
	for _, interval := range data.IntervalsByColumn[column] {
		measurements[interval.Start] = reading.Measurement{Energy: interval.Energy, IsMeasured: true}
	}
	return measurements
}

func newBacktestDevice(intervals []reading.Interval, category Category) Device {
	device := Device{ID: uuid.New(), Category: category}
	for _, interval := range intervals {
		isPluggedIn := isCarAvailable(calendar.DateOf(interval.Start, interval.Start.Location()).Weekday(), interval.Start.Hour())
		device.Readings = append(device.Readings, Reading{Start: interval.Start, Energy: interval.Energy, IsPluggedIn: isPluggedIn})
	}
	return device
}

func newReplayPeriod(home Home, device Device, monday calendar.Date) (replayPeriod, bool) {
	start, end := monday.Start(home.Location), monday.AddDays(replayDayCount).Start(home.Location)
	hoursByStart := map[time.Time]reading.Hour{}
	for _, hour := range home.Hours {
		if !hour.Start.Before(start) && hour.Start.Before(end) {
			hoursByStart[hour.Start] = hour
		}
	}

	period := replayPeriod{
		demandKWh:    make([]float64, replayDayCount*48),
		surplusKWh:   make([]float64, replayDayCount*48),
		fullPowerKWh: measureHourlyFullPowerKWh(device) / 2,
		isCar:        device.Category == CategoryCharger,
	}
	hourCount := 0
	for _, deviceReading := range device.Readings {
		hour, found := hoursByStart[deviceReading.Start]
		if !found {
			continue
		}
		hourCount++
		firstSlot := calendar.DateOf(hour.Start, home.Location).DaysSince(monday)*48 + hour.Start.Hour()*2
		for slot := firstSlot; slot < firstSlot+2; slot++ {
			period.demandKWh[slot] = float64(deviceReading.Energy) / 2e6
			if hour.Produced.Energy > 0 || hour.Exported.Energy > 0 {
				period.surplusKWh[slot] = float64(max(hour.Exported.Energy-hour.Usage.Total+deviceReading.Energy, 0)) / 2e6
			}
		}
	}
	return period, float64(hourCount) >= minReplayCoverage*replayDayCount*24
}

// measureHourlyFullPowerKWh returns the 95th percentile of the hours above 0.1 kWh, over all the data.
func measureHourlyFullPowerKWh(device Device) float64 {
	var values []float64
	for _, deviceReading := range device.Readings {
		if kWh := float64(deviceReading.Energy) / 1e6; kWh > 0.1 {
			values = append(values, kWh)
		}
	}
	slices.Sort(values)
	return values[len(values)*95/100]
}
