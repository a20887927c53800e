package device_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/dev/devicesimulator"
	"voltine/server/internal/apitest"
	"voltine/server/internal/device"
	"voltine/server/internal/energy"
	"voltine/server/internal/gateway"
	"voltine/server/internal/reading"
)

func (f fixture) listReadings() []device.Reading {
	end := f.server.Clock.Now().Add(time.Hour)
	readings, err := device.ListReadings(f.user.T.Context(), f.server.Store.Queries, f.user.Home.ID, time.Time{}, end)
	require.NoError(f.user.T, err)
	return readings[f.device.ID]
}

func (f fixture) recordAfter(elapsed time.Duration) {
	f.server.Clock.Advance(elapsed)
	f.server.RunJob(device.RecordingJobName)
}

// listHomeHours returns the home's hourly readings on the day of apitest.StartTime.
func (f fixture) listHomeHours() []api.Reading {
	return apitest.Decode[api.ReadingList](f.user.Get("/readings?from=2027-01-17&to=2027-01-18")).Items
}

// The clock starts at 18:41, 19 minutes before the hour.

func TestIndexIncreaseIsDividedBetweenHours(t *testing.T) {
	f := newFixture(t, gateway.ProtocolGeneric, heater)
	f.reportIndex(0, 1_000)

	f.reportIndex(29*time.Minute, 1_290)

	readings := f.listReadings()
	require.Len(t, readings, 2)
	assert.Equal(t, 190*energy.WattHour, readings[0].Energy)
	assert.Equal(t, 100*energy.WattHour, readings[1].Energy)
}

func TestPowerIsNotAddedToTheEnergyOfAnIndex(t *testing.T) {
	f := newFixture(t, gateway.ProtocolGeneric, heater)
	f.confirmCommand(turnOn)

	f.reportIndex(6*time.Minute, heater.IndexWh+220)

	assert.Equal(t, 220*energy.WattHour, f.listReadings()[0].Energy)
}

func TestOnTimeEndsWhenTheDeviceTurnsOff(t *testing.T) {
	f := newFixture(t, gateway.ProtocolGeneric, relay)
	f.confirmCommand(turnOn)
	f.server.Clock.Advance(4 * time.Minute)
	f.confirmCommand(turnOff)

	f.recordAfter(6 * time.Minute)

	start := time.Date(2027, time.January, 17, 17, 0, 0, 0, time.UTC)
	expected := device.Reading{DeviceID: f.device.ID, Start: start, OnTime: 4 * time.Minute, ObservedTime: 10 * time.Minute}
	assert.Equal(t, []device.Reading{expected}, f.listReadings())
}

func TestRecordingTwiceAddsNothing(t *testing.T) {
	f := newFixture(t, gateway.ProtocolGeneric, relay)
	f.recordAfter(10 * time.Minute)

	f.recordAfter(0)

	assert.Equal(t, 10*time.Minute, f.listReadings()[0].ObservedTime)
}

func TestOfflineTimeIsGap(t *testing.T) {
	f := newFixture(t, gateway.ProtocolGeneric, heater)
	f.gateway.SetOnline(false)
	f.waitForOnline(false)

	f.server.Clock.Advance(30 * time.Minute)
	f.gateway.SetOnline(true)
	f.waitForOnline(true)

	assert.Empty(t, f.listReadings())
}

func TestServerOutageIsGap(t *testing.T) {
	f := newFixture(t, gateway.ProtocolGeneric, heater)

	f.recordAfter(3 * time.Hour)

	assert.Empty(t, f.listReadings())
}

func TestChargerRecordsPluggedInTime(t *testing.T) {
	f := newFixture(t, gateway.ProtocolGeneric, devicesimulator.NewCharger("wallbox", "Garage"))
	f.server.Clock.Advance(7 * time.Minute)
	f.reportState(func(simulated *devicesimulator.Device) { simulated.State.PluggedIn = new(false) })

	f.recordAfter(5 * time.Minute)

	assert.Equal(t, new(7*time.Minute), f.listReadings()[0].PluggedInTime)
}

func TestBatteryRecordsChargeAndDischargeSeparately(t *testing.T) {
	f := newFixture(t, gateway.ProtocolGeneric, battery) // It supplies 420 W.
	f.server.Clock.Advance(10 * time.Minute)
	f.reportState(func(simulated *devicesimulator.Device) { simulated.State.PowerW = new(-3000) })

	f.recordAfter(5 * time.Minute)

	actual := f.listReadings()[0]
	assert.Equal(t, 70*energy.WattHour, actual.Discharged)
	assert.Equal(t, 250*energy.WattHour, actual.Energy)
}

func TestSelfConsumptionIsSolarProductionMinusExport(t *testing.T) {
	f := newFixture(t, gateway.ProtocolGeneric, panels)
	f.user.SaveTariff(apitest.NewBaseTariffInput())
	exported := apitest.NewHourBatch("2027-01-17T18:00", "0.2")
	exported.Direction = reading.DirectionExport
	f.server.SaveReadings(f.user, apitest.NewHourBatch("2027-01-17T18:00", "1"), exported)
	f.reportIndex(0, 1_000)
	f.reportIndex(15*time.Minute, 1_700)

	f.recordAfter(0)

	assert.Equal(t, "0.5", f.listHomeHours()[0].KWhSelfConsumed.String())
}
