package device_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/internal/apitest"
	"voltine/server/internal/device"
	"voltine/server/internal/energy"
	"voltine/server/internal/gateway"
)

// saveReading stores one hour of the fixture's device, on a day of January 2027.
func (f fixture) saveReading(day, hour int, values device.Reading) {
	values.DeviceID, values.Start = f.device.ID, time.Date(2027, time.January, day, hour, 0, 0, 0, f.user.Home.Location)
	err := device.SaveReadings(f.user.T.Context(), f.server.Store.Queries, f.user.Home.ID, []device.Reading{values})
	require.NoError(f.user.T, err)
}

// getUsage prices at €0.25, and at €0.17 from 22:00 to 06:00.
func (f fixture) getUsage() api.DeviceUsage {
	f.user.SaveTariff(apitest.NewOffpeakTariffInput())
	return apitest.Decode[api.DeviceUsage](f.user.Get(f.path + "/usage"))
}

var twoKWh = device.Reading{Energy: 2 * energy.KilowattHour, IsMetered: true}

func TestUsagePricesEachHourInItsBand(t *testing.T) {
	f := newFixture(t, gateway.ProtocolShelly, heater)
	f.saveReading(17, 0, twoKWh)
	f.saveReading(17, 12, twoKWh)

	assert.Equal(t, "0.84", f.getUsage().Today.CostEur.String())
}

func TestUsageOfTheMonthStartsAtLocalMidnight(t *testing.T) {
	f := newFixture(t, gateway.ProtocolShelly, heater)
	f.saveReading(0, 23, twoKWh)
	f.saveReading(1, 0, twoKWh)
	f.saveReading(17, 12, twoKWh)

	assert.Equal(t, "4", f.getUsage().MonthToDate.KWh.String())
}

func TestUsageOfDayWithoutReadingsIsNull(t *testing.T) {
	f := newFixture(t, gateway.ProtocolShelly, heater)
	f.saveReading(11, 12, device.Reading{IsMetered: true})

	days := f.getUsage().Days

	assert.Equal(t, "0", days[0].KWh.String())
	assert.Nil(t, days[1].KWh)
}

func TestUsageWithoutMeteringIsEstimatedFromRatedPower(t *testing.T) {
	f := newFixture(t, gateway.ProtocolShelly, relay)
	f.user.Patch(f.path, `{"ratedPowerW":1500}`).RequireStatus(http.StatusOK)
	f.saveReading(17, 12, device.Reading{OnTime: 20 * time.Minute})

	actual := f.getUsage()

	assert.Equal(t, "0.5", actual.Today.KWh.String())
	assert.True(t, actual.IsEstimate)
}

func TestSolarProductionHasNoCost(t *testing.T) {
	f := newFixture(t, gateway.ProtocolEvcc, panels)
	f.saveReading(17, 12, twoKWh)

	assert.Nil(t, f.getUsage().Today.CostEur)
}
