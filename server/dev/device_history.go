package main

import (
	"context"
	"math"
	"time"

	"voltine/server/internal/calendar"
	"voltine/server/internal/device"
	"voltine/server/internal/energy"
	"voltine/server/internal/reading"
)

const (
	deviceHistoryDayCount = 62
	batteryStorageTime    = 7 * time.Hour
)

// seedDeviceHistory leaves the water heater and the car to the seed of the suggestions.
func (e *environment) seedDeviceHistory(ctx context.Context, demo demoHome) error {
	devices, err := device.List(ctx, e.app.Store.Queries, demo.ID)
	if err != nil {
		return err
	}
	end := e.clock.Now().Truncate(time.Hour)
	dates := calendar.Range{From: demo.DateOf(end).AddDays(-deviceHistoryDayCount), To: demo.DateOf(end) + 1}
	production := generateProduction(dates)
	// A negative amount is a battery's discharge.
	profilesByName := map[string]func(hour time.Time) energy.MilliwattHours{
		"Bedroom radiator": generateRadiatorEnergy,
		"Solar panels":     production.getEnergy,
		"Battery": func(hour time.Time) energy.MilliwattHours {
			return (production.getEnergy(hour) - production.getEnergy(hour.Add(-batteryStorageTime))*9/10) / 3
		},
	}
	var readings []device.Reading
	for _, added := range devices {
		getEnergy := profilesByName[added.Name]
		for hour := dates.From.Start(demo.Location); getEnergy != nil && hour.Before(end); hour = hour.Add(time.Hour) {
			quantity := getEnergy(hour)
			readings = append(readings, device.Reading{
				DeviceID: added.ID, Start: hour, ObservedTime: time.Hour,
				IsMetered: true, Energy: max(quantity, 0), Discharged: max(-quantity, 0),
			})
		}
	}
	return device.SaveReadings(ctx, e.app.Store.Queries, demo.ID, readings)
}

// hourlyProduction is keyed by the start of the hour in UTC.
type hourlyProduction map[time.Time]energy.MilliwattHours

// generateProduction returns the production that the demo home's meter readings imply.
func generateProduction(dates calendar.Range) hourlyProduction {
	production := hourlyProduction{}
	end := dates.To.Start(calendar.Paris)
	for _, interval := range demoHousehold.GenerateCurve(reading.DirectionProduction, dates, end, calendar.Paris) {
		production[interval.Start.UTC().Truncate(time.Hour)] += interval.Energy
	}
	return production
}

func (p hourlyProduction) getEnergy(instant time.Time) energy.MilliwattHours {
	return p[instant.UTC().Truncate(time.Hour)]
}

func generateSolarPowerW(now time.Time) int {
	today := calendar.DateOf(now, calendar.Paris)
	return int(generateProduction(calendar.Range{From: today, To: today + 1}).getEnergy(now) / energy.WattHour)
}

func generateRadiatorEnergy(localHour time.Time) energy.MilliwattHours {
	day := float64(localHour.YearDay())
	heatingNeed := max(math.Cos(2*math.Pi*(day-20)/365), 0) * (1 + 0.2*math.Sin(day))
	if hour := localHour.Hour(); hour >= 20 || hour < 8 {
		return energy.FromWattHours(230 * heatingNeed)
	}
	return energy.FromWattHours(60 * heatingNeed)
}
