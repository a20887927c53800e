package schedule_test

import (
	"context"
	"log/slog"
	"net/http"
	"runtime"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/dev/devicesimulator"
	"voltine/server/internal/apitest"
	"voltine/server/internal/device"
	"voltine/server/internal/gateway"
	"voltine/server/internal/gateway/brokertest"
	"voltine/server/internal/schedule"
)

func (f *fixture) listFailureCodes() []string {
	f.waitForScheduler()
	var codes []string
	for _, failedRun := range f.listSchedules().FailedRuns {
		codes = append(codes, failedRun.ErrorCode)
	}
	return codes
}

func TestRestartInsideScheduleAppliesMissedStart(t *testing.T) {
	f := newFixture(t, waterHeater)
	f.createSchedule(f.newInput("08:00", "10:00"))

	f.restartServer("09:00")

	assert.Equal(t, []gateway.Command{{Action: "on", RevertAfter: time.Hour}}, f.listCommands())
}

func TestRestartInsideScheduleKeepsManualCommand(t *testing.T) {
	f := newFixture(t, waterHeater)
	f.startSchedule()
	f.user.SendCommand(f.device.ID, api.CommandInput{Action: "off"}).RequireStatus(http.StatusOK)

	f.restartServer("09:00")

	assert.Equal(t, []string{"on", "off"}, f.listActions())
}

// crashingSender ends its goroutine between the claim and the send, like a killed process.
type crashingSender struct{}

func (crashingSender) SendCommand(context.Context, device.Device, gateway.Command) error {
	runtime.Goexit()
	return nil
}

func TestTransitionOfKilledReplicaIsSentAfterItsLease(t *testing.T) {
	f := newFixture(t, waterHeater)
	f.createSchedule(f.newInput("08:00", "10:00"))
	f.waitForScheduler()
	clock := clockwork.NewFakeClockAt(getMondayInstant("08:00"))
	require.NoError(t, schedule.NewScheduler(f.server.Store, crashingSender{}, clock, slog.Default()).RunDue(t.Context()))

	f.server.SetTime(clock.Now())
	require.NoError(t, f.server.Scheduler.RunDue(t.Context()))
	require.Empty(t, f.gateway.ListCommands(waterHeater.ID))
	f.server.SetTime(getMondayInstant("08:01"))

	assert.Equal(t, []string{"on"}, f.listActions())
}

func TestOfflineDeviceShowsFailedRun(t *testing.T) {
	f := newFixture(t, waterHeater)
	f.setOnline(false)

	f.startSchedule()

	assert.Equal(t, []string{"device_offline"}, f.listFailureCodes())
}

func TestDeviceReturningInsideScheduleGetsItsStart(t *testing.T) {
	f := newFixture(t, waterHeater)
	f.setOnline(false)
	f.startSchedule()
	f.advanceTo("09:30")

	f.setOnline(true)

	assert.Equal(t, []gateway.Command{{Action: "on", RevertAfter: 30 * time.Minute}}, f.listCommands())
	assert.Empty(t, f.listFailureCodes())
}

// newSilentFixture returns a water heater that has not acknowledged the start of its schedule.
func newSilentFixture(t *testing.T) *fixture {
	f := newFixture(t, waterHeater, apitest.UseCommandTimeout(10*time.Millisecond))
	f.gateway.SetSilent(waterHeater.ID, true)
	f.startSchedule()
	return f
}

func TestUnconfirmedCommandIsSentFourTimes(t *testing.T) {
	f := newSilentFixture(t)

	f.advanceTo("08:01", "08:02", "08:03", "08:04", "09:00")

	assert.Equal(t, []string{"on", "on", "on", "on"}, f.listActions())
}

func TestFailureIsShownAfterLastAttempt(t *testing.T) {
	f := newSilentFixture(t)

	f.advanceTo("08:01", "08:02")
	require.Empty(t, f.listFailureCodes())
	f.advanceTo("08:03")

	assert.Equal(t, []string{"command_not_confirmed"}, f.listFailureCodes())
}

func TestReconnectionRetriesFailedCommand(t *testing.T) {
	f := newSilentFixture(t)
	f.advanceTo("08:01", "08:02", "08:03")

	f.setOnline(false)
	f.setOnline(true)

	assert.Len(t, f.listActions(), 5)
}

func TestEndReplacesUnconfirmedStart(t *testing.T) {
	f := newSilentFixture(t)

	f.advanceTo("10:00")

	assert.Equal(t, []string{"on", "off"}, f.listActions())
}

func TestManualCommandCancelsRetries(t *testing.T) {
	f := newSilentFixture(t)

	f.user.SendCommand(f.device.ID, api.CommandInput{Action: "off"})
	f.advanceTo("08:01", "08:02")

	assert.Equal(t, []string{"on", "off"}, f.listActions())
}

func TestStartDueDuringBrokerOutageIsSentOnceAfterRestart(t *testing.T) {
	mosquitto := brokertest.Start(t)
	server := apitest.NewServer(t, apitest.UseMosquitto(mosquitto))
	f := addHome(t, server, devicesimulator.MQTTDialer{URL: mosquitto.PublicURL}, waterHeater)
	mosquitto.Stop()
	f.startSchedule()
	f.advanceTo("08:01", "08:02", "08:03", "08:04", "08:05")

	mosquitto.Restart()
	f.waitForSubscription()
	f.advanceTo("08:06", "08:07")

	assert.Equal(t, []string{"on"}, f.listActions())
}
