package assessment

import (
	"context"
	"slices"

	"voltine/server/internal/advice"
	"voltine/server/internal/analysis"
	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/device"
	"voltine/server/internal/gateway"
	"voltine/server/internal/home"
	"voltine/server/internal/reading"
)

func (s *Service) loadAdviceInput(
	ctx context.Context, queries *database.Queries,
	data analysis.HomeData, simulation *analysis.Simulation, summary analysis.MonthSummary,
) (advice.Input, error) {
	detail, err := analysis.LoadMonthDetail(ctx, queries, s.readings, data, summary)
	if err != nil {
		return advice.Input{}, err
	}
	deviceHours, err := loadDeviceHours(ctx, queries, data.Ref, summary.Month.Range())
	if err != nil {
		return advice.Input{}, err
	}
	return advice.Input{
		Summary:          summary,
		MonthDetail:      detail,
		Days:             data.Days,
		Tariffs:          data.Tariffs,
		Simulation:       simulation,
		WaterHeaterHours: deviceHours[gateway.TypeWaterHeater],
		ChargerHours:     deviceHours[gateway.TypeEVCharger],
	}, nil
}

// loadDeviceHours returns the hours with a known energy of the home's water heaters and chargers.
func loadDeviceHours(
	ctx context.Context, queries *database.Queries, ref home.Ref, dates calendar.Range,
) (map[gateway.DeviceType][]reading.Interval, error) {
	devices, err := device.List(ctx, queries, ref.ID)
	devices = slices.DeleteFunc(devices, func(item device.Device) bool {
		return item.Type != gateway.TypeWaterHeater && item.Type != gateway.TypeEVCharger
	})
	if err != nil || len(devices) == 0 {
		return nil, err
	}
	start, end := dates.From.Start(ref.Location), dates.To.Start(ref.Location)
	readingsByDevice, err := device.ListReadings(ctx, queries, ref.ID, start, end)
	if err != nil {
		return nil, err
	}
	hoursByType := map[gateway.DeviceType][]reading.Interval{}
	for _, item := range devices {
		for _, deviceReading := range readingsByDevice[item.ID] {
			if quantity, isKnown := item.GetEnergy(deviceReading); isKnown {
				hoursByType[item.Type] = append(hoursByType[item.Type], reading.Interval{
					Start: deviceReading.Start.In(ref.Location), Duration: deviceReading.ObservedTime, Energy: quantity,
				})
			}
		}
	}
	return hoursByType, nil
}
