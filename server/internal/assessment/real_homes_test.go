//go:build realdata

package assessment_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"voltine/server/api"
	"voltine/server/internal/apitest"
	"voltine/server/internal/calendar"
	"voltine/server/internal/reading"
	"voltine/server/internal/realdata"
)

// realHome pairs a published load curve with a profile and tariff, which are assumed where the data set is silent.
type realHome struct {
	name           string
	heating        api.Heating
	tariffKind     api.TariffKind
	deviceType     api.DeviceType
	deviceColumn   string
	winter, summer string
}

var realHomes = []realHome{
	{"fr_sceaux", api.HeatingGas, api.TariffKindPeakOffpeak,
		api.DeviceTypeWaterHeater, "kwh_water_heater_and_air_conditioner", "2010-01", "2010-07"},
	{"de_konstanz_4", api.HeatingHeatpump, api.TariffKindPeakOffpeak, api.DeviceTypeEvCharger, "kwh_ev", "2017-01", "2017-07"},
	{"de_konstanz_5", api.HeatingGas, api.TariffKindBase, "", "", "2018-01", "2018-07"},
	{"gb_london_03", api.HeatingElectric, api.TariffKindBase, "", "", "2013-11", "2013-07"},
	{"gb_london_07", api.HeatingGas, api.TariffKindPeakOffpeak, "", "", "2013-12", "2013-07"},
}

func TestAdviceDiffersBetweenRealHomes(t *testing.T) {
	server := newServerWithBroker(t)
	labelsByText := map[string]string{}
	for _, home := range realHomes {
		user := home.signUp(t, server)
		for _, month := range []string{home.winter, home.summer} {
			report, label := user.FindAssessment(month), home.name+" "+month
			description := fmt.Sprintf("%s: %s kWh, €%s, %d days", label, report.TotalKWh, report.TotalEur, report.DayCount)
			for _, item := range report.Advice {
				description += fmt.Sprintf("\n%s: %s", item.Title, item.Text)
				assert.NotContains(t, home.listInapplicableCodes(month), item.ID, label)
				if item.SavingEur != nil {
					description += fmt.Sprintf(" (€%s)", item.SavingEur.StringFixed(2))
					assert.Empty(t, labelsByText[item.Text], "%s repeats %q", label, item.Text)
					labelsByText[item.Text] = label
				}
			}
			t.Log(description)
			assert.InDelta(t, 4, len(report.Advice), 1, label)
		}
	}
}

func (h realHome) listInapplicableCodes(month string) (codes []string) {
	if month == h.summer || h.heating == api.HeatingGas {
		codes = append(codes, "heating", "night_temperature")
	}
	if h.tariffKind == api.TariffKindBase {
		codes = append(codes, "evening_peak", "water_heater_peak", "car_charging_peak")
	}
	return codes
}

// signUp uses the regulated prices of August 2026, and compares the home's tariff with the other kind.
func (h realHome) signUp(t *testing.T, server *apitest.Server) *apitest.User {
	user, homeInput := server.SignUp(), apitest.NewHomeInput()
	homeInput.Heating = h.heating
	user.SaveHome(homeInput)

	current, comparison := apitest.NewOffpeakTariffInput(), apitest.NewBaseTariffInput()
	current.PeakRate, current.OffpeakRate = apitest.NewDecimal("0.2142"), apitest.NewDecimal("0.1589")
	comparison.BaseRate = apitest.NewDecimal("0.2001")
	if h.tariffKind == api.TariffKindBase {
		current, comparison = comparison, current
	}
	current.ExportRate = apitest.NewDecimal("0.04")
	user.SaveTariff(current)
	user.SaveComparisonTariff(comparison)

	columns := realdata.LoadHome(t, h.name).IntervalsByColumn
	for direction, column := range map[reading.Direction]string{
		reading.DirectionImport:     realdata.ColumnImported,
		reading.DirectionExport:     realdata.ColumnExported,
		reading.DirectionProduction: realdata.ColumnProduced,
	} {
		intervals := moveToParis(columns[column])
		server.SaveReadings(user, reading.Batch{Source: reading.SourceImport, Direction: direction, Intervals: intervals})
	}
	if h.deviceType != "" {
		fixture{user, server}.saveDevice(h.deviceType, moveToParis(columns[h.deviceColumn]))
	}
	return user
}

// moveToParis shifts intervals so that they keep their wall-clock times in Paris.
func moveToParis(intervals []reading.Interval) []reading.Interval {
	for index, interval := range intervals {
		_, offsetSeconds := interval.Start.Zone()
		_, parisOffsetSeconds := interval.Start.In(calendar.Paris).Zone()
		intervals[index].Start = interval.Start.Add(time.Duration(offsetSeconds-parisOffsetSeconds) * time.Second)
	}
	return intervals
}
