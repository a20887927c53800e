package tariff

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"voltine/server/api"
	"voltine/server/internal/apperror"
	"voltine/server/internal/calendar"
	"voltine/server/internal/money"
)

// parseInput applies the rules that the contract's validation tags cannot express.
// It drops the fields of the other kind of tariff.
func parseInput(input api.TariffInput) (Tariff, error) {
	fieldErrors := map[string]string{}
	parseRate := func(field string, eurosPerKWh *decimal.Decimal) money.Rate {
		if eurosPerKWh == nil {
			fieldErrors[field] = "required"
			return 0
		}
		return money.RateFromEuros(*eurosPerKWh)
	}

	tariff := Tariff{Kind: Kind(input.Kind), StandingChargeMonthly: money.FromEuros(*input.StandingChargeMonthly)}
	if input.ExportRate != nil {
		tariff.ExportRate = money.RateFromEuros(*input.ExportRate)
	}
	if tariff.Kind == KindBase {
		tariff.BaseRate = parseRate("baseRate", input.BaseRate)
	} else {
		tariff.PeakRate = parseRate("peakRate", input.PeakRate)
		tariff.OffpeakRate = parseRate("offpeakRate", input.OffpeakRate)
		tariff.OffpeakWindows = parseWindows(input.OffpeakWindows, fieldErrors)
	}
	if len(fieldErrors) > 0 {
		return Tariff{}, apperror.NewValidation(fieldErrors)
	}
	return tariff, nil
}

func parseWindows(inputs []api.OffpeakWindow, fieldErrors map[string]string) []Window {
	if len(inputs) == 0 {
		fieldErrors["offpeakWindows"] = "required"
	}
	windows := make([]Window, len(inputs))
	for index, input := range inputs {
		window := Window{
			Start:    calendar.MustParseTimeOfDay(input.Start),
			End:      calendar.MustParseTimeOfDay(input.End),
			AllDay:   input.AllDay,
			Weekdays: slices.Sorted(slices.Values(input.Days)),
		}
		if input.Season != nil {
			window.Season = Season(*input.Season)
		}
		if window.Start == window.End && !window.AllDay {
			fieldErrors[fmt.Sprintf("offpeakWindows[%d].end", index)] = "equals_start"
		}
		windows[index] = window
	}
	return windows
}

// parseValidFrom returns nil if the input has no date.
func parseValidFrom(input api.TariffInput) *calendar.Date {
	if input.ValidFrom == nil {
		return nil
	}
	return new(calendar.MustParseDate(*input.ValidFrom))
}

func convertVersion(homeID uuid.UUID, version Version) api.Tariff {
	converted := api.Tariff{
		ID:                    version.ID,
		HomeID:                homeID,
		Kind:                  api.TariffKind(version.Kind),
		OffpeakWindows:        ConvertWindows(version.OffpeakWindows),
		StandingChargeMonthly: version.StandingChargeMonthly.Euros(),
		ValidFrom:             version.ValidFrom,
	}
	if version.Kind == KindBase {
		converted.BaseRate = new(version.BaseRate.Euros())
	} else {
		converted.PeakRate, converted.OffpeakRate = new(version.PeakRate.Euros()), new(version.OffpeakRate.Euros())
	}
	if version.ExportRate > 0 {
		converted.ExportRate = new(version.ExportRate.Euros())
	}
	return converted
}

// ConvertWindows returns windows in the form of the API.
func ConvertWindows(windows []Window) []api.OffpeakWindow {
	converted := make([]api.OffpeakWindow, len(windows))
	for index, window := range windows {
		converted[index] = api.OffpeakWindow{
			Start: window.Start.String(), End: window.End.String(), AllDay: window.AllDay, Days: window.Weekdays,
		}
		if window.Season != SeasonAllYear {
			converted[index].Season = new(api.Season(window.Season))
		}
	}
	return converted
}
