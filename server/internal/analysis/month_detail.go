package analysis

import (
	"context"
	"slices"
	"time"

	"voltine/server/api"
	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/habit"
	"voltine/server/internal/reading"
)

// temperateTimeZones are the French territories with a cold season. Elsewhere, a rise from October
// to April is not heating.
var temperateTimeZones = []string{"Europe/Paris", "America/Miquelon"}

// MonthDetail is a month's measured hours, and what is needed to interpret them.
type MonthDetail struct {
	Hours     []reading.Hour
	Equipment habit.Equipment
	// IsHeated is true from October to April, for radiators or a heat pump in a temperate territory.
	IsHeated        bool
	AlwaysOnWatts   int
	IsAlwaysOnKnown bool
}

// LoadMonthDetail reads the hours of the month of summary.
func LoadMonthDetail(
	ctx context.Context, queries *database.Queries, readings *reading.Service, data HomeData, summary MonthSummary,
) (MonthDetail, error) {
	hours, err := readings.ListHours(ctx, queries, data.Ref, summary.Month.Range())
	if err != nil {
		return MonthDetail{}, err
	}
	equipment := habit.Equipment{
		HasSolar:   data.Profile.HasSolar || summary.Exported.Energy > 0 || summary.Produced.Energy > 0,
		HasBattery: data.Profile.HasBattery,
	}
	detail := MonthDetail{Hours: hours, Equipment: equipment, IsHeated: isHeated(data.Profile, summary.Month)}
	if !detail.IsHeated {
		detail.AlwaysOnWatts, detail.IsAlwaysOnKnown = habit.EstimateAlwaysOnWatts(hours, equipment)
		return detail, nil
	}
	unheatedHours, err := readings.ListHours(ctx, queries, data.Ref, GetPreviousSeptember(summary.Month).Range())
	detail.AlwaysOnWatts, detail.IsAlwaysOnKnown = habit.EstimateHeatedAlwaysOnWatts(hours, unheatedHours, equipment)
	return detail, err
}

// GetPreviousSeptember returns the last September before month, which ends the time without heating.
func GetPreviousSeptember(month calendar.Month) calendar.Month {
	september := calendar.NewMonth(month.Year(), time.September)
	if september >= month {
		return september - monthsPerYear
	}
	return september
}

func isHeated(profile database.Home, month calendar.Month) bool {
	heating := api.Heating(profile.Heating)
	return (heating == api.HeatingElectric || heating == api.HeatingHeatpump) &&
		(month.MonthOfYear() >= time.October || month.MonthOfYear() <= time.April) &&
		slices.Contains(temperateTimeZones, profile.TimeZone)
}
