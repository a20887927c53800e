package main

import (
	"context"
	"math"
	"time"

	"voltine/server/internal/device"
	"voltine/server/internal/energy"
	"voltine/server/internal/gateway"
	"voltine/server/internal/reading"
)

const deviceHistoryDayCount = 62

// demoPowerProfiles gives a device's mean power at a local time. Negative power is a battery's discharge.
// The history of the water heater and the car belongs to the seed of the suggestions.
var demoPowerProfiles = map[string]func(time.Time) float64{
	"Bedroom radiator": getRadiatorPowerW,
	"Solar panels":     getSolarPowerW,
	"Battery":          getBatteryPowerW,
}

func (e *environment) seedDeviceHistory(ctx context.Context, demo demoHome) error {
	devices, err := device.List(ctx, e.app.Store.Queries, demo.ID)
	if err != nil {
		return err
	}
	end := e.clock.Now().Truncate(time.Hour)
	start := demo.DateOf(end).AddDays(-deviceHistoryDayCount).Start(demo.Location)
	var readings []device.Reading
	production := reading.Batch{Source: reading.SourceLive, Direction: reading.DirectionProduction}
	for _, added := range devices {
		getPowerW := demoPowerProfiles[added.Name]
		for hour := start; getPowerW != nil && hour.Before(end); hour = hour.Add(time.Hour) {
			quantity := energy.FromWattHours(math.Round(getPowerW(hour.Add(30 * time.Minute))))
			readings = append(readings, device.Reading{
				DeviceID: added.ID, Start: hour, ObservedTime: time.Hour,
				IsMetered: true, Energy: max(quantity, 0), Discharged: max(-quantity, 0),
			})
			if added.Type == gateway.TypeSolar {
				production.Intervals = append(production.Intervals, reading.Interval{Start: hour, Duration: time.Hour, Energy: quantity})
			}
		}
	}
	if err := device.SaveReadings(ctx, e.app.Store.Queries, demo.ID, readings); err != nil {
		return err
	}
	_, err = e.app.Readings.SaveIntervals(ctx, demo.ID, production)
	return err
}

// getSolarPowerW models 3 kWp in western France, under clouds that vary by day.
func getSolarPowerW(localTime time.Time) float64 {
	const solarNoonHour = 13.3
	day := float64(localTime.YearDay())
	season := math.Cos(2 * math.Pi * (day - 172) / 365) // 1 at the summer solstice
	daylightHours := 12 + 3.6*season
	hoursFromNoon := float64(localTime.Hour()) + float64(localTime.Minute())/60 - solarNoonHour
	if math.Abs(hoursFromNoon) >= daylightHours/2 {
		return 0
	}
	clearness := 0.75 + 0.25*math.Sin(day*2.4)
	return (1900 + 800*season) * clearness * math.Cos(math.Pi*hoursFromNoon/daylightHours)
}

// getBatteryPowerW stores a third of the production, and returns 90 % of that seven hours later.
func getBatteryPowerW(localTime time.Time) float64 {
	return (getSolarPowerW(localTime) - 0.9*getSolarPowerW(localTime.Add(-7*time.Hour))) / 3
}

func getRadiatorPowerW(localTime time.Time) float64 {
	heatingNeed := max(math.Cos(2*math.Pi*float64(localTime.YearDay()-20)/365), 0) * (1 + 0.2*math.Sin(float64(localTime.YearDay())))
	if hour := localTime.Hour(); hour >= 20 || hour < 8 {
		return 230 * heatingNeed
	}
	return 60 * heatingNeed
}
