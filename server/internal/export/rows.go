package export

import (
	"strconv"
	"time"

	"github.com/google/uuid"

	"voltine/server/internal/budget"
	"voltine/server/internal/device"
	"voltine/server/internal/reading"
)

// FormatReadings returns one row per stored interval or daily total, as each source reported it.
func FormatReadings(batches []reading.Batch, location *time.Location) [][]string {
	rows := [][]string{{"start", "duration_minutes", "kwh", "direction", "source", "kind"}}
	for _, batch := range batches {
		addRow := func(kind string, interval reading.Interval) {
			rows = append(rows, []string{
				interval.Start.In(location).Format(time.RFC3339), formatDuration(interval.Duration, time.Minute),
				interval.Energy.KWh().String(), string(batch.Direction), string(batch.Source), kind,
			})
		}
		for _, interval := range batch.Intervals {
			addRow("interval", interval)
		}
		for _, total := range batch.DailyTotals {
			day := reading.Interval{Start: total.Date.Start(location), Duration: total.Date.Duration(location), Energy: total.Energy}
			addRow("daily_total", day)
		}
	}
	return rows
}

// FormatDays returns one row per day, with the sources merged and priced. A gap has empty cells.
func FormatDays(days []reading.Day) [][]string {
	rows := [][]string{{"date", "kwh_imported", "kwh_offpeak", "energy_cost_eur", "standing_charge_eur", "covered_minutes"}}
	for _, day := range days {
		var imported, offpeak, cost string
		if day.HasReadings() {
			imported, offpeak = day.Usage.Total.KWh().String(), day.Usage.Offpeak.KWh().String()
			cost = day.Cost.Total().Euros().String()
		}
		rows = append(rows, []string{
			day.Date.String(), imported, offpeak, cost, day.StandingCharge.Euros().String(), strconv.Itoa(day.CoveredMinutes),
		})
	}
	return rows
}

// FormatBudgets returns one row per month in which the budget was saved.
func FormatBudgets(history budget.History) [][]string {
	rows := [][]string{{"first_month", "budget_eur"}}
	for _, version := range history {
		var amount string
		if version.Amount != nil {
			amount = version.Amount.Euros().String()
		}
		rows = append(rows, []string{version.FirstMonth.String(), amount})
	}
	return rows
}

// FormatDeviceReadings returns one row per device and hour.
func FormatDeviceReadings(
	devices []device.Device, readingsByDevice map[uuid.UUID][]device.Reading, location *time.Location,
) [][]string {
	rows := [][]string{{
		"device_id", "device_name", "start", "kwh", "kwh_discharged", "on_seconds", "plugged_in_seconds", "observed_seconds",
	}}
	for _, source := range devices {
		for _, hour := range readingsByDevice[source.ID] {
			var kWh, pluggedInSeconds string
			if hour.IsMetered {
				kWh = hour.Energy.KWh().String()
			}
			if hour.PluggedInTime != nil {
				pluggedInSeconds = formatDuration(*hour.PluggedInTime, time.Second)
			}
			rows = append(rows, []string{
				source.ID.String(), source.Name, hour.Start.In(location).Format(time.RFC3339), kWh, hour.Discharged.KWh().String(),
				formatDuration(hour.OnTime, time.Second), pluggedInSeconds, formatDuration(hour.ObservedTime, time.Second),
			})
		}
	}
	return rows
}

func formatDuration(duration, unit time.Duration) string { return strconv.Itoa(int(duration / unit)) }
