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
	data.Days, err = readings.ListDays(ctx, queries, ref, dates)
	return data, err
}

// ComparisonData is a home's comparison tariff, and its days priced under that tariff.
type ComparisonData struct {
	// Tariff is nil if the user has entered none.
	Tariff *tariff.Tariff
	Days   []reading.Day
}

// LoadComparisonData prices dates under the home's comparison tariff.
func LoadComparisonData(
	ctx context.Context, queries *database.Queries, readings *reading.Service, ref home.Ref, dates calendar.Range,
) (data ComparisonData, err error) {
	if data.Tariff, err = tariff.LoadComparison(ctx, queries, ref.ID); err != nil || data.Tariff == nil {
		return data, err
	}
	data.Days, err = readings.SimulateDays(ctx, queries, ref, dates, *data.Tariff)
	return data, err
}

// NewSimulation pairs data and comparison, loaded for the same dates. It returns nil unless both have a tariff.
func NewSimulation(data HomeData, comparison ComparisonData) *Simulation {
	if len(data.Tariffs) == 0 || comparison.Tariff == nil {
		return nil
	}
	return &Simulation{Tariffs: data.Tariffs, Comparison: *comparison.Tariff, ActualDays: data.Days, SimulatedDays: comparison.Days}
}
