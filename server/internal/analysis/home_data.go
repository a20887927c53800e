package analysis

import (
	"context"
	"fmt"

	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/home"
	"voltine/server/internal/reading"
	"voltine/server/internal/tariff"
)

// HomeData is a home's description, tariffs and priced days.
type HomeData struct {
	Ref     home.Ref
	Profile database.Home
	Tariffs tariff.History
	Days    []reading.Day
	// Simulation is nil unless the home has a tariff and a comparison tariff.
	Simulation *Simulation
}

// LoadHomeData reads what the analysis and the advice need about dates.
func LoadHomeData(
	ctx context.Context, queries *database.Queries, readings *reading.Service, ref home.Ref, dates calendar.Range,
) (data HomeData, err error) {
	data.Ref = ref
	if data.Profile, err = queries.GetHome(ctx, ref.ID); err != nil {
		return data, fmt.Errorf("get home %s: %w", ref.ID, err)
	}
	if data.Tariffs, err = tariff.LoadHistory(ctx, queries, ref.ID); err != nil {
		return data, err
	}
	if data.Days, err = readings.ListDays(ctx, queries, ref, dates); err != nil {
		return data, err
	}
	comparison, err := tariff.LoadComparison(ctx, queries, ref.ID)
	if err != nil || comparison == nil || len(data.Tariffs) == 0 {
		return data, err
	}
	data.Simulation = &Simulation{Tariffs: data.Tariffs, Comparison: *comparison, ActualDays: data.Days}
	data.Simulation.SimulatedDays, err = readings.SimulateDays(ctx, queries, ref, dates, *comparison)
	return data, err
}
