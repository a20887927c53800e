package assessment_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/internal/apitest"
)

// newHeatedFixture returns a home that drew 500 W in September 2026 and 1.5 kW in December, and December's assessment.
func newHeatedFixture(t *testing.T) (fixture, api.Assessment) {
	f := newFixture(t)
	f.saveConstantLoad("2026-09-01", "2026-10-01", "0.5")
	f.saveConstantLoad("2026-12-01", "2027-01-01", "1.5")
	require.NotZero(t, f.findAdvice("2026-12", "heating"))
	return f, f.FindAssessment("2026-12")
}

func TestGeneralAdviceFollowsOwnAdviceWithoutSaving(t *testing.T) {
	_, report := newHeatedFixture(t)

	require.Len(t, report.Advice, 3)
	assert.Equal(t, apitest.NewDecimal("8.85"), report.Advice[0].SavingEur)
	assert.Equal(t, apitest.NewDecimal("7.44"), report.Advice[1].SavingEur)
	assert.Nil(t, report.Advice[2].SavingEur)
}

func TestDetailEqualsListItem(t *testing.T) {
	f, expected := newHeatedFixture(t)

	assert.Equal(t, expected, apitest.Decode[api.Assessment](f.Get("/assessments/"+expected.ID.String())))
}

func TestMarkingAdviceReturnsUpdatedAssessment(t *testing.T) {
	f, expected := newHeatedFixture(t)

	actual := apitest.Decode[api.Assessment](f.markAdvice(expected, "heating", true))

	expected.Advice[0].Done = true
	assert.Equal(t, expected, actual)
}

func TestUnmarkingAdviceLeavesOtherMarks(t *testing.T) {
	f, report := newHeatedFixture(t)
	f.markAdvice(report, "heating", true)
	f.markAdvice(report, "always_on", true)

	f.markAdvice(report, "heating", false)

	assert.False(t, f.findAdvice("2026-12", "heating").Done)
	assert.True(t, f.findAdvice("2026-12", "always_on").Done)
}

func TestMarkingAdviceThatIsNotShownIsNotFound(t *testing.T) {
	f, report := newHeatedFixture(t)

	assert.Equal(t, "advice_not_found", f.markAdvice(report, "solar_export", true).RequireError(http.StatusNotFound).Code)
}

func TestAssessmentOfAnotherHomeIsNotFound(t *testing.T) {
	f, report := newHeatedFixture(t)
	other := fixture{f.server.SignUpWithHome(), f.server}

	other.Get("/assessments/" + report.ID.String()).RequireStatus(http.StatusNotFound)
	other.markAdvice(report, "heating", true).RequireStatus(http.StatusNotFound)
}

func TestStoredAdviceFollowsUserLocale(t *testing.T) {
	f, _ := newHeatedFixture(t)

	f.Patch("/me", api.UserInput{Locale: new(api.LocaleFr)}).RequireStatus(http.StatusOK)

	assert.Equal(t, "Coupez les veilles", f.findAdvice("2026-12", "always_on").Title)
}

func TestHeatingAdviceNeverAppearsInJuly(t *testing.T) {
	f := newFixture(t)
	f.saveConstantLoad("2025-07-01", "2025-08-01", "0.5")
	f.saveConstantLoad("2026-07-01", "2026-08-01", "1.5")

	assert.Zero(t, f.findAdvice("2026-07", "heating"))
	assert.Zero(t, f.findAdvice("2026-07", "night_temperature"))
}

func TestHeatingAdviceDisappears(t *testing.T) {
	testCases := map[string]func(*api.HomeInput){
		"with gas heating": func(input *api.HomeInput) { input.Heating = api.HeatingGas },
		"in Réunion":       func(input *api.HomeInput) { input.Postcode = "97400" },
	}
	for name, applyChange := range testCases {
		t.Run(name, func(t *testing.T) {
			f, _ := newHeatedFixture(t)
			input := apitest.NewHomeInput()
			applyChange(&input)

			f.SaveHome(input)

			assert.Zero(t, f.findAdvice("2026-12", "heating"))
		})
	}
}

func TestSavingComparisonTariffAddsTariffAdvice(t *testing.T) {
	f, _ := newHeatedFixture(t)
	input := apitest.NewBaseTariffInput()
	input.BaseRate = apitest.NewDecimal("0.19")

	f.SaveComparisonTariff(input)

	assert.Contains(t, f.findAdvice("2026-12", "cheaper_tariff").Text, "€14.76 less over your last 61 days")
}

func TestDeviceAdviceUsesReadingsOfEachDeviceType(t *testing.T) {
	server := newServerWithBroker(t)
	f := fixture{server.SignUpWithTariff(apitest.NewOffpeakTariffInput()), server}
	f.saveDevice(api.DeviceTypeWaterHeater, apitest.NewConstantBatch("2026-11-20", "2026-12-11", "0.1").Intervals)
	f.saveDevice(api.DeviceTypeEvCharger, apitest.NewHourBatch("2026-12-05 06:00", "11").Intervals)
	f.saveConstantLoad("2026-12-01", "2027-01-01", "12")

	assert.Equal(t, "Your tank used 16 kWh at the peak rate.", f.findAdvice("2026-12", "water_heater_peak").Text)
	assert.Equal(t, "Your charger used 11 kWh at the peak rate.", f.findAdvice("2026-12", "car_charging_peak").Text)
}
