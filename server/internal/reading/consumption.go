package reading

import (
	"context"

	"voltine/server/api"
	"voltine/server/internal/apperror"
	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/home"
)

// The longest ranges that one request may ask for.
const (
	maxHourlyDayCount = 400
	maxDayCount       = 5 * 366
)

// GetConsumption returns the chart of dates: one item per period, the totals and the change.
func (s *Service) GetConsumption(
	ctx context.Context, ref home.Ref, dates calendar.Range, granularity Granularity,
) (api.Consumption, error) {
	if err := validateRange(dates, granularity); err != nil {
		return api.Consumption{}, err
	}
	previousDates := getPreviousRange(dates, granularity, ref.DateOf(s.clock.Now()))
	bothPeriods := calendar.Range{From: previousDates.From, To: dates.To}
	selection := database.ReadingSelection{DailyTotals: bothPeriods}
	if granularity == GranularityHour {
		selection.IntervalDays = dates
	} else if granularity == GranularityMonth && isWholeMonths(dates) {
		selection = database.ReadingSelection{MonthlyTotals: bothPeriods}
	}
	loaded, err := s.loadSnapshot(ctx, s.store.Queries, ref, selection)
	if err != nil {
		return api.Consumption{}, err
	}

	var periods []Period
	if granularity == GranularityHour {
		periods = loaded.groupHours(loaded.meterDays, dates)
	} else {
		periods = loaded.groupDays(loaded.measuredDays, dates, granularity)
	}
	totals := loaded.sumRange(loaded.measuredDays, dates)
	if totals.HasReadings() {
		previousDates = getPreviousRange(dates, granularity, loaded.measuredDays[len(loaded.measuredDays)-1].Date)
	}
	return api.Consumption{
		Items:     convertPeriods(periods),
		Totals:    ConvertTotals(totals),
		ChangePct: computeChangePercent(totals, loaded.sumRange(loaded.measuredDays, previousDates)),
	}, nil
}

// ListReadings returns the hours of dates with imported energy. If band is not nil, only those that start in it.
func (s *Service) ListReadings(ctx context.Context, ref home.Ref, dates calendar.Range, band *api.Band) ([]api.Reading, error) {
	if err := validateRange(dates, GranularityHour); err != nil {
		return nil, err
	}
	hours, err := s.ListHours(ctx, s.store.Queries, ref, dates)
	readings := make([]api.Reading, 0, len(hours))
	for _, hour := range hours {
		if hour.HasReadings() && (band == nil || *band == api.Band(hour.Band)) {
			readings = append(readings, convertHour(ref.ID, hour))
		}
	}
	return readings, err
}

func validateRange(dates calendar.Range, granularity Granularity) error {
	limit := maxDayCount
	if granularity == GranularityHour {
		limit = maxHourlyDayCount
	}
	if dates.DayCount() == 0 || dates.DayCount() > limit {
		return apperror.NewInvalidField("to", "out_of_range")
	}
	return nil
}
