package budget_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/apitest"
)

func TestDayThatKeepsRisingHasOneThresholdAlert(t *testing.T) {
	f := newFixture(t)
	f.SaveThreshold("10")

	f.server.SaveReadings(f.User, apitest.NewHourBatch("2027-01-17 08:00", "10.5"))
	f.server.SaveReadings(f.User, apitest.NewHourBatch("2027-01-17 09:00", "1.5"))

	assert.Equal(t, []string{"threshold 2027-01-17 active"}, f.describeAlerts())
	assert.Equal(t, []string{"threshold 2027-01-17"}, f.deliverPushes())
}

func TestThresholdAlertFollowsTheEnergyAndCostOfItsDay(t *testing.T) {
	f := newFixture(t)
	f.SaveThreshold("10")
	f.ingestDay("2027-01-16", "10.5")

	f.ingestDay("2027-01-16", "12")

	alert := f.ListAlerts()[0]
	assert.Equal(t, []string{"12", "2.4", "10"}, []string{alert.ValueKWh.String(), alert.ValueEur.String(), alert.Limit.String()})
}

func TestYesterdaysExcessDeliveredThisMorningRaisesOneAlert(t *testing.T) {
	f := newFixture(t)
	f.SaveThreshold("10")
	f.setTime("2027-01-18", "08:00")

	f.server.SaveReadings(f.User, apitest.NewConstantBatch("2027-01-17", "2027-01-18", "0.5"))

	assert.Equal(t, []string{"threshold 2027-01-17 active"}, f.describeAlerts())
	assert.Equal(t, []string{"threshold 2027-01-17"}, f.deliverPushes())
}

func TestThresholdAlertIsDatedInTheHomesTimeZone(t *testing.T) {
	f := newFixture(t)
	guadeloupe := apitest.NewHomeInput()
	guadeloupe.Postcode = "97110"
	f.SaveHome(guadeloupe)
	f.SaveThreshold("10")

	f.server.SaveReadings(f.User, apitest.NewHourBatch("2027-01-17 02:00", "11"))

	assert.Equal(t, []string{"threshold 2027-01-16 active"}, f.describeAlerts())
}

func TestThresholdAlertIsInactiveAfterThreeDays(t *testing.T) {
	f := newFixture(t)
	f.SaveThreshold("10")
	f.ingestDay("2027-01-16", "12")

	f.setTime("2027-01-19", "00:00")

	assert.Equal(t, []string{"threshold 2027-01-16 inactive"}, f.describeAlerts())
}

func TestCorrectedReadingDeactivatesItsAlert(t *testing.T) {
	f := newFixture(t)
	f.SaveThreshold("10")
	f.ingestDay("2027-01-16", "12")

	f.ingestDay("2027-01-16", "9")

	assert.Equal(t, []string{"threshold 2027-01-16 inactive"}, f.describeAlerts())
}

func TestAlertThatBecomesTrueAgainIsActiveWithoutASecondPush(t *testing.T) {
	f := newFixture(t)
	f.SaveThreshold("10")
	f.ingestDay("2027-01-16", "12")
	f.deliverPushes()
	f.ingestDay("2027-01-16", "9")

	f.ingestDay("2027-01-16", "13")

	assert.Equal(t, []string{"threshold 2027-01-16 active"}, f.describeAlerts())
	assert.Len(t, f.deliverPushes(), 1)
}
