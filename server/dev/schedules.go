package main

import (
	"context"
	"math"
	"slices"
	"time"

	"voltine/server/api"
	"voltine/server/dev/loadcurve"
	"voltine/server/internal/calendar"
	"voltine/server/internal/device"
	"voltine/server/internal/energy"
	"voltine/server/internal/gateway"
)

var demoProfilesByName = map[string]loadcurve.DeviceProfile{
	"Hot water tank": {7: 1700, 19: 1600, 20: 2300},
	"Car charger":    {18: 3700, 19: 3700, 20: 3700, 21: 3700},
}

func (e *environment) seedSchedules(ctx context.Context, demo demoHome) error {
	devices, err := device.List(ctx, e.app.Store.Queries, demo.ID)
	if err != nil {
		return err
	}
	for _, added := range devices {
		if profile, found := demoProfilesByName[added.Name]; found {
			err = device.SaveReadings(ctx, e.app.Store.Queries, demo.ID, e.generateDemoReadings(demo, added, profile))
		} else if demo.isNew && added.Type == gateway.TypeThermostat {
			err = e.seedHeatingSchedules(ctx, demo, added)
		}
		if err != nil {
			return err
		}
	}
	return e.app.Suggestions.GenerateSuggestions(ctx, demo.ID)
}

// generateDemoReadings varies the profile from day to day. The car is charged at weekends only.
func (e *environment) generateDemoReadings(demo demoHome, added device.Device, profile loadcurve.DeviceProfile) []device.Reading {
	now := e.clock.Now()
	dates := calendar.Range{From: demo.DateOf(now).AddDays(-deviceHistoryDayCount), To: demo.DateOf(now) + 1}
	readings := profile.GenerateReadings(added.ID, dates, demo.Location)
	for index, hour := range readings {
		date := demo.DateOf(hour.Start)
		factor := 1 + 0.08*math.Sin(float64(date))
		if added.Type == gateway.TypeEVCharger && date.Weekday() < 6 {
			factor = 0
		}
		readings[index].Energy = energy.MilliwattHours(factor * float64(hour.Energy))
	}
	return slices.DeleteFunc(readings, func(hour device.Reading) bool { return hour.Start.Add(time.Hour).After(now) })
}

func (e *environment) seedHeatingSchedules(ctx context.Context, demo demoHome, thermostat device.Device) error {
	for _, input := range []api.ScheduleInput{
		{Days: []int{1, 2, 3, 4, 5}, Start: "17:30", End: "22:00", SetpointC: new(20.5)},
		{Days: []int{6, 7}, Start: "08:00", End: "22:00", SetpointC: new(20.0)},
	} {
		input.DeviceID, input.Action = thermostat.ID, api.ScheduleActionSetpoint
		if _, err := e.app.Schedules.CreateSchedule(ctx, demo.Ref, input); err != nil {
			return err
		}
	}
	return nil
}
