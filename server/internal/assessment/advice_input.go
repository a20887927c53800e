package assessment

import (
	"context"
	"slices"

	"voltine/server/api"
	"voltine/server/internal/advice"
	"voltine/server/internal/analysis"
	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/device"
	"voltine/server/internal/gateway"
	"voltine/server/internal/home"
	"voltine/server/internal/reading"
)

// temperateTimeZones are the French territories with a cold season. Elsewhere, a rise from October
// to April comes from air conditioning.
var temperateTimeZones = []string{"Europe/Paris", "America/Miquelon"}

func (s *Service) loadAdviceInput(
	ctx context.Context, queries *database.Queries, ref home.Ref, data analysis.HomeData, summary analysis.MonthSummary,
) (advice.Input, error) {
	hours, err := s.readings.ListHours(ctx, queries, ref, summary.Month.Range())
	if err != nil {
		return advice.Input{}, err
	}
	deviceHours, err := loadDeviceHours(ctx, queries, ref, summary.Month.Range(), gateway.TypeWaterHeater, gateway.TypeEVCharger)
	if err != nil {
		return advice.Input{}, err
	}
	heating := api.Heating(data.Profile.Heating)
	return advice.Input{
		Summary:          summary,
		Hours:            hours,
		Days:             data.Days,
		Tariffs:          data.Tariffs,
		Simulation:       data.Simulation,
		WaterHeaterHours: deviceHours[gateway.TypeWaterHeater],
		ChargerHours:     deviceHours[gateway.TypeEVCharger],
		Equipment:        data.DetectEquipment(summary),
		HasElectricHeating: (heating == api.HeatingElectric || heating == api.HeatingHeatpump) &&
			slices.Contains(temperateTimeZones, data.Profile.TimeZone),
	}, nil
}

// loadDeviceHours returns the hours with a known energy of the home's devices of the given types.
func loadDeviceHours(
	ctx context.Context, queries *database.Queries, ref home.Ref, dates calendar.Range, types ...gateway.DeviceType,
) (map[gateway.DeviceType][]reading.Interval, error) {
	devices, err := device.List(ctx, queries, ref.ID)
	devices = slices.DeleteFunc(devices, func(item device.Device) bool { return !slices.Contains(types, item.Type) })
	if err != nil || len(devices) == 0 {
		return nil, err
	}
	readingsByDevice, err := device.ListReadings(ctx, queries, ref.ID, dates.From.Start(ref.Location), dates.To.Start(ref.Location))
	if err != nil {
		return nil, err
	}
	hoursByType := map[gateway.DeviceType][]reading.Interval{}
	for _, item := range devices {
		for _, deviceReading := range readingsByDevice[item.ID] {
			if quantity, isKnown := item.GetEnergy(deviceReading); isKnown {
				hour := reading.Interval{Start: deviceReading.Start.In(ref.Location), Duration: deviceReading.ObservedTime, Energy: quantity}
				hoursByType[item.Type] = append(hoursByType[item.Type], hour)
			}
		}
	}
	return hoursByType, nil
}
