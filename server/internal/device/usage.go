package device

import (
	"context"
	"time"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/energy"
	"voltine/server/internal/gateway"
	"voltine/server/internal/home"
	"voltine/server/internal/money"
	"voltine/server/internal/tariff"
)

const usageDayCount = 7

type pricedHour struct {
	date   calendar.Date
	energy energy.MilliwattHours
	cost   money.Amount
}

// GetUsage returns a device's energy and cost for today, this month and the last 7 days.
func (s *Service) GetUsage(ctx context.Context, ref home.Ref, deviceID uuid.UUID) (api.DeviceUsage, error) {
	device, err := Get(ctx, s.store.Queries, ref.ID, deviceID)
	if err != nil {
		return api.DeviceUsage{}, err
	}
	history, err := tariff.LoadHistory(ctx, s.store.Queries, ref.ID)
	if err != nil {
		return api.DeviceUsage{}, err
	}
	today := ref.DateOf(s.options.Clock.Now())
	month := calendar.Range{From: today.Month().FirstDate(), To: today + 1}
	week := calendar.Range{From: today.AddDays(1 - usageDayCount), To: today + 1}
	readings, err := queryReadings(ctx, s.store.Queries, database.ListDeviceReadingsParams{
		HomeID:    ref.ID,
		DeviceID:  &deviceID,
		StartTime: min(month.From, week.From).Start(ref.Location),
		EndTime:   month.To.Start(ref.Location),
	})
	if err != nil {
		return api.DeviceUsage{}, err
	}

	var usage api.DeviceUsage
	var hours []pricedHour
	hasCost := len(history) > 0 && device.Type != gateway.TypeSolar
	for _, reading := range readings[deviceID] {
		quantity, isKnown := device.GetEnergy(reading)
		if !isKnown {
			continue
		}
		hour := pricedHour{date: ref.DateOf(reading.Start), energy: quantity}
		if hasCost {
			_, cost := history.PriceInterval(reading.Start, time.Hour, quantity, ref.Location)
			hour.cost = cost.Total()
		}
		hours = append(hours, hour)
		usage.IsEstimate = usage.IsEstimate || !reading.IsMetered
	}
	for date := week.From; date < week.To; date++ {
		usage.Days = append(usage.Days, sumUsage(hours, calendar.Range{From: date, To: date + 1}, hasCost))
	}
	usage.Today, usage.MonthToDate = usage.Days[usageDayCount-1], sumUsage(hours, month, hasCost)
	return usage, nil
}

func sumUsage(hours []pricedHour, dates calendar.Range, hasCost bool) api.EnergyUsage {
	var total pricedHour
	hasReadings := false
	for _, hour := range hours {
		if dates.Contains(hour.date) {
			total.energy += hour.energy
			total.cost += hour.cost
			hasReadings = true
		}
	}
	usage := api.EnergyUsage{Date: dates.From}
	if hasReadings {
		usage.KWh = new(total.energy.KWh())
	}
	if hasReadings && hasCost {
		usage.CostEur = new(total.cost.Euros())
	}
	return usage
}
