package planner

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/money"
	"voltine/server/internal/reading"
	"voltine/server/internal/schedule"
	"voltine/server/internal/tariff"
)

var (
	everyDay = []int{1, 2, 3, 4, 5, 6, 7}
	// today is a Monday in winter.
	today = calendar.MustParseDate("2027-02-08")
)

// dailyProfile maps an hour of the day to its watt-hours.
type dailyProfile map[int]energy.MilliwattHours

func allowAll(schedule.Schedule) bool { return true }

// newOffpeakTariff returns €0.25 peak, €0.17 off-peak and €0.05 export.
func newOffpeakTariff(start, end string) tariff.Tariff {
	return tariff.Tariff{
		Kind:           tariff.KindPeakOffpeak,
		PeakRate:       money.MustParseRate("0.25"),
		OffpeakRate:    money.MustParseRate("0.17"),
		ExportRate:     money.MustParseRate("0.05"),
		OffpeakWindows: []tariff.Window{{Start: calendar.MustParseTimeOfDay(start), End: calendar.MustParseTimeOfDay(end)}},
	}
}

// newBaseTariffs returns €0.20, and €0.05 export.
func newBaseTariffs() tariff.History {
	return tariff.NewConstantHistory(tariff.Tariff{
		Kind: tariff.KindBase, BaseRate: money.MustParseRate("0.20"), ExportRate: money.MustParseRate("0.05"),
	})
}

func newReadings(dates calendar.Range, profile dailyProfile) []Reading {
	var readings []Reading
	for start := dates.From.Start(calendar.Paris); start.Before(dates.To.Start(calendar.Paris)); start = start.Add(time.Hour) {
		value := profile[start.Hour()] * energy.WattHour
		readings = append(readings, Reading{Start: start, Energy: max(value, 0), Discharged: max(-value, 0)})
	}
	return readings
}

func newDevice(category Category, profile dailyProfile) Device {
	return Device{ID: uuid.New(), Category: category, Readings: newReadings(GetHistoryDates(today), profile)}
}

// newEveningWaterHeater draws 2 kW from 19:00 to 21:00.
func newEveningWaterHeater() Device {
	return newDevice(CategoryWaterHeater, dailyProfile{19: 2000, 20: 2000})
}

func (d Device) withSchedule(action schedule.Action, start, end string) Device {
	d.Schedules = append(d.Schedules, schedule.Schedule{
		ID: uuid.New(), DeviceID: d.ID, Days: everyDay, Action: action, SetpointC: new(20.0), Enabled: true,
		Start: calendar.MustParseTimeOfDay(start), End: calendar.MustParseTimeOfDay(end),
	})
	return d
}

// newHome returns a home, off-peak from 22:00 to 06:00, whose meter measures otherLoad plus the devices.
// A negative otherLoad is solar surplus.
func newHome(otherLoad dailyProfile, devices ...Device) Home {
	home := Home{
		Now: today.Start(calendar.Paris), Location: calendar.Paris, Devices: devices,
		Tariffs: tariff.NewConstantHistory(newOffpeakTariff("22:00", "06:00")),
	}
	for index, first := range devices[0].Readings {
		netImport := otherLoad[first.Start.Hour()] * energy.WattHour
		hour := reading.Hour{Start: first.Start}
		hour.Produced.Energy = max(-netImport, 0)
		for _, device := range devices {
			netImport += device.Readings[index].Energy - device.Readings[index].Discharged
		}
		hour.Usage.Total, hour.Exported.Energy, hour.CoveredMinutes = max(netImport, 0), max(-netImport, 0), 60
		home.Hours = append(home.Hours, hour)
	}
	return home
}

func planSingleProposal(t *testing.T, home Home) Proposal {
	t.Helper()
	proposals := Plan(home, allowAll)
	require.Len(t, proposals, 1)
	return proposals[0]
}

func formatTimes(proposal Proposal) string {
	return proposal.Schedule.Start.String() + "-" + proposal.Schedule.End.String()
}
