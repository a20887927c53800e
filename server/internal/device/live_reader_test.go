package device_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"voltine/server/api"
	"voltine/server/internal/apitest"
	"voltine/server/internal/gateway"
)

func newLiveReaderFixture(t *testing.T, protocol gateway.Protocol) fixture {
	f := newFixture(t, protocol, reader)
	f.user.SaveTariff(apitest.NewBaseTariffInput())
	input := api.LiveReaderInput{ConnectionID: f.device.ConnectionID, GatewayID: reader.ID}
	f.user.Put("/live-reader", input).RequireStatus(http.StatusOK)
	return f
}

// waitForLiveReading returns once the server has accepted an index at the clock's time.
func (f fixture) waitForLiveReading() {
	apitest.WaitUntil(f.user.T, func() bool {
		lastReadingAt := apitest.Decode[api.LiveReader](f.user.Get("/live-reader")).LastReadingAt
		return lastReadingAt != nil && lastReadingAt.Equal(f.server.Clock.Now())
	})
}

func TestLiveReaderAddsNoFalseEnergy(t *testing.T) {
	for name, indexesWh := range map[string][]float64{
		"no fault":        {5_508_000, 5_508_040, 5_508_100},
		"five zeros":      {5_508_000, 0, 0, 0, 0, 0, 5_508_100},
		"corrupted digit": {1_056_400, 1_656_439, 1_056_500},
		"permanent jump":  {900_000, 900_060, 6_900_000, 6_900_000, 6_900_000, 6_900_040},
	} {
		t.Run(name, func(t *testing.T) {
			f := newLiveReaderFixture(t, gateway.ProtocolGeneric)

			for _, indexWh := range indexesWh {
				f.reportIndex(time.Minute, indexWh)
			}

			assert.Equal(t, "0.1", f.listHomeHours()[0].KWhImported.String())
		})
	}
}

func TestZLinkyContinuesOnReplacedMeterThatHasOnlyBandIndexes(t *testing.T) {
	f := newLiveReaderFixture(t, gateway.ProtocolZigbee2MQTT)
	const format = `{"meter_serial_number":%q,"current_summ_delivered":%v,
		"current_tier1_summ_delivered":%v,"current_tier2_summ_delivered":%v}`

	for _, values := range [][]any{{"1", 9000, 4000, 5000}, {"1", 9000.06, 4000, 5000.06}, {"2", 0, 1, 2}, {"2", 0, 1.01, 2.03}} {
		f.server.Clock.Advance(time.Minute)
		f.gateway.PublishPayload(reader.Name, fmt.Sprintf(format, values...))
		f.waitForLiveReading()
	}

	assert.Equal(t, "0.1", f.listHomeHours()[0].KWhImported.String())
}

func TestDeletedLiveReaderKeepsItsReadingsAndAddsNone(t *testing.T) {
	f := newLiveReaderFixture(t, gateway.ProtocolGeneric)
	f.reportIndex(0, 1_000)
	f.reportIndex(time.Minute, 1_100)

	f.user.Delete("/live-reader").RequireStatus(http.StatusNoContent)
	f.reportIndex(time.Minute, 1_200)

	assert.Equal(t, "0.1", f.listHomeHours()[0].KWhImported.String())
}

func TestLiveReaderMustBeMeterReader(t *testing.T) {
	f := newFixture(t, gateway.ProtocolGeneric, heater)

	response := f.user.Put("/live-reader", api.LiveReaderInput{ConnectionID: f.device.ConnectionID, GatewayID: heater.ID})

	assert.Equal(t, map[string]string{"gatewayId": "not_announced"}, response.RequireFieldErrors())
}
