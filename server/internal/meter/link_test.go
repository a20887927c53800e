package meter_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"voltine/server/api"
	"voltine/server/internal/apitest"
	"voltine/server/internal/meter"
)

func TestDashboardHasTheLinkStatus(t *testing.T) {
	f := newLinkedFixture(t, newMeter())

	actual := apitest.Decode[api.Dashboard](f.user.Get("/dashboard")).MeterLinkStatus

	assert.Equal(t, new(api.MeterLinkStatusActive), actual)
}

func TestUnlinkKeepsTheReadingsAndStopsTheSync(t *testing.T) {
	f := newSyncedFixture(t, newMeter())

	f.user.Delete("/meter-link").RequireStatus(http.StatusNoContent)
	f.syncAfter(24 * time.Hour)

	assert.Equal(t, "meter_link_not_found", f.user.Get("/meter-link").RequireError(http.StatusNotFound).Code)
	assert.Equal(t, "168", f.getKWh(today-30, today+1))
}

func TestUnlinkCanEraseTheLinkedReadingsOnly(t *testing.T) {
	f := newSyncedFixture(t, newMeter())
	f.user.PostFile("/imports", []byte("Date;Valeur (en kWh)\n"+(today-1).String()+";5")).RequireStatus(http.StatusCreated)

	f.user.Delete("/meter-link?eraseReadings=true").RequireStatus(http.StatusNoContent)

	assert.Equal(t, "5", f.getKWh(today-30, today))
}

func TestUnlinkFreesTheMeter(t *testing.T) {
	f := newLinkedFixture(t, newMeter())
	f.user.Delete("/meter-link").RequireStatus(http.StatusNoContent)
	nextUser := f.SignUpWithHome()

	assert.Equal(t, "active", nextUser.CompleteConsent(nextUser.StartConsent(meterRef), meterRef))
}

func TestContractOffpeakHoursAreSuggestedOnlyWhenTheyDiffer(t *testing.T) {
	expectedByHours := map[string][]api.OffpeakWindow{
		"HC (22H30-6H30)": {{Start: "22:30", End: "06:30"}},
		"HC (22H00-6H00)": nil,
		"":                nil,
	}
	for hours, expected := range expectedByHours {
		t.Run(hours, func(t *testing.T) {
			simulatedMeter := newMeter()
			simulatedMeter.OffpeakHours = hours
			f := newSyncedFixture(t, simulatedMeter)

			f.user.SaveTariff(apitest.NewOffpeakTariffInput())

			assert.Equal(t, expected, f.getLink().SuggestedOffpeakWindows)
		})
	}
}

func TestDeletedAccountIsNotSynced(t *testing.T) {
	f := newSyncedFixture(t, newMeter())
	f.user.Delete("/account").RequireStatus(http.StatusNoContent)

	assert.Zero(t, f.countCalls(func() {
		f.syncAfter(24 * time.Hour)
		f.RunJob(meter.HistoryJobName)
	}))
}

func TestDeletedAccountFreesTheMeter(t *testing.T) {
	f := newLinkedFixture(t, newMeter())
	f.user.Delete("/account").RequireStatus(http.StatusNoContent)
	nextUser := f.SignUpWithHome()

	assert.Equal(t, "active", nextUser.CompleteConsent(nextUser.StartConsent(meterRef), meterRef))
}
