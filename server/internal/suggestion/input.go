package suggestion

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/device"
	"voltine/server/internal/gateway"
	"voltine/server/internal/home"
	"voltine/server/internal/schedule"
	"voltine/server/internal/suggestion/planner"
	"voltine/server/internal/tariff"
)

// wattsPerKilovoltAmpere assumes a power factor of 1, as for heaters and chargers.
const wattsPerKilovoltAmpere = 1000

var categoriesByType = map[device.Type]planner.Category{
	gateway.TypeThermostat:  planner.CategoryHeating,
	gateway.TypeRadiator:    planner.CategoryHeating,
	gateway.TypeWaterHeater: planner.CategoryWaterHeater,
	gateway.TypeEVCharger:   planner.CategoryCharger,
	gateway.TypeBattery:     planner.CategoryBattery,
	gateway.TypeOther:       planner.CategorySwitchedLoad,
}

// planInput is the planner's view of a home, with the devices behind it.
type planInput struct {
	planner.Home
	// controllableDevices also holds those that Home omits because their energy is unknown.
	controllableDevices []device.Device
}

func (i planInput) getDevice(id uuid.UUID) device.Device {
	return i.controllableDevices[slices.IndexFunc(i.controllableDevices, func(other device.Device) bool { return other.ID == id })]
}

func (i planInput) supportsSchedule(candidate schedule.Schedule) bool {
	return i.getDevice(candidate.DeviceID).ValidateCommand(candidate.GetStartCommand()) == nil
}

// countRemainingDays returns the fewest complete days that a device still needs, or false if none needs any.
// An offline device gathers no data, so it counts only while no device has enough.
func (i planInput) countRemainingDays() (int, bool) {
	var dayCounts, onlineDayCounts []int
	for _, history := range i.Devices {
		dayCount := planner.MinDayCount - planner.CountCompleteDays(i.Home, history)
		if dayCount <= 0 {
			continue
		}
		dayCounts = append(dayCounts, dayCount)
		if i.getDevice(history.ID).Online {
			onlineDayCounts = append(onlineDayCounts, dayCount)
		}
	}
	if len(dayCounts) < len(i.Devices) {
		dayCounts = onlineDayCounts
	}
	if len(dayCounts) == 0 {
		return 0, false
	}
	return slices.Min(dayCounts), true
}

// loadCurrentInput returns the home with the history from which the planner learns today.
func (s *Service) loadCurrentInput(ctx context.Context, queries *database.Queries, owner home.Ref) (planInput, error) {
	return s.loadInput(ctx, queries, owner, planner.GetHistoryDates(owner.DateOf(s.clock.Now())))
}

func (s *Service) loadInput(
	ctx context.Context, queries *database.Queries, owner home.Ref, dates calendar.Range,
) (planInput, error) {
	input := planInput{Home: planner.Home{Now: s.clock.Now(), Location: owner.Location}}
	devices, err := device.List(ctx, queries, owner.ID)
	for _, candidate := range devices {
		if categoriesByType[candidate.Type] != "" && candidate.Capabilities.IsControllable() {
			input.controllableDevices = append(input.controllableDevices, candidate)
		}
	}
	if err != nil || len(input.controllableDevices) == 0 {
		return input, err
	}
	if input.Devices, err = loadHistories(ctx, queries, owner, input.controllableDevices, dates); err != nil {
		return planInput{}, err
	}
	if input.Tariffs, err = tariff.LoadHistory(ctx, queries, owner.ID); err != nil {
		return planInput{}, err
	}
	if input.Hours, err = s.readings.ListHours(ctx, queries, owner, dates); err != nil {
		return planInput{}, err
	}
	description, err := queries.GetHome(ctx, owner.ID)
	if err != nil {
		return planInput{}, fmt.Errorf("get home %s: %w", owner.ID, err)
	}
	if description.SubscribedPowerKva != nil {
		input.SubscribedPowerW = *description.SubscribedPowerKva * wattsPerKilovoltAmpere
	}
	return input, nil
}

func loadHistories(
	ctx context.Context, queries *database.Queries, owner home.Ref, devices []device.Device, dates calendar.Range,
) ([]planner.Device, error) {
	readings, err := device.ListReadings(ctx, queries, owner.ID, dates.From.Start(owner.Location), dates.To.Start(owner.Location))
	if err != nil {
		return nil, err
	}
	schedules, err := schedule.List(ctx, queries, owner.ID)
	if err != nil {
		return nil, err
	}
	schedulesByDevice := schedule.GroupByDevice(schedules)
	var histories []planner.Device
	for _, source := range devices {
		history := planner.Device{
			ID:        source.ID,
			Category:  categoriesByType[source.Type],
			Readings:  convertReadings(source, readings[source.ID]),
			Schedules: schedulesByDevice[source.ID],
		}
		if source.RatedPowerW != nil {
			history.RatedPowerW = *source.RatedPowerW
		}
		if source.Capabilities.Metering || history.RatedPowerW > 0 || len(history.Readings) > 0 {
			histories = append(histories, history)
		}
	}
	return histories, nil
}

func convertReadings(source device.Device, readings []device.Reading) []planner.Reading {
	converted := make([]planner.Reading, 0, len(readings))
	for _, hour := range readings {
		if drawn, isKnown := source.GetEnergy(hour); isKnown {
			converted = append(converted, planner.Reading{
				Start:       hour.Start,
				Energy:      drawn,
				Discharged:  hour.Discharged,
				IsPluggedIn: hour.PluggedInTime != nil && *hour.PluggedInTime > hour.ObservedTime/2,
			})
		}
	}
	return converted
}
