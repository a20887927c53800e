package schedule_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/internal/apitest"
)

func TestDeviceFollowsSchedule(t *testing.T) {
	f := newFixture(t, thermostat)
	f.createSchedule(f.newInput("08:00", "10:00"))

	f.advanceTo("07:59")
	require.Empty(t, f.listSetpoints())
	f.advanceTo("08:00", "09:59")
	require.Equal(t, []float64{21}, f.listSetpoints())
	f.advanceTo("10:00")
	assert.Equal(t, []float64{21, 19}, f.listSetpoints())
}

func TestSchedulerRunsWithoutRequests(t *testing.T) {
	f := newFixture(t, waterHeater)
	f.createSchedule(f.newInput("08:00", "10:00"))

	f.server.SetTime(getMondayInstant("08:00"))

	hasCommand := func() bool { return len(f.gateway.ListCommands(waterHeater.ID)) == 1 }
	assert.Eventually(t, hasCommand, apitest.WaitTimeout, apitest.PollInterval)
}

func TestReplicasSendEachTransitionOnce(t *testing.T) {
	f := newFixture(t, waterHeater)
	replicas := []*apitest.Server{f.server, f.server.StartReplica()}
	f.createSchedule(f.newInput("08:00", "10:00"))

	for _, boundary := range []string{"08:00", "10:00"} {
		f.server.SetTime(getMondayInstant(boundary))
		var polls sync.WaitGroup
		for index := range 6 {
			polls.Go(func() { assert.NoError(t, replicas[index%2].Scheduler.RunDue(t.Context())) })
		}
		polls.Wait()
		f.waitForScheduler()
	}

	assert.Equal(t, []string{"on", "off"}, f.listActions())
}

func TestManualCommandHoldsUntilNextBoundary(t *testing.T) {
	f := newFixture(t, thermostat)
	f.startSchedule()

	f.user.SendCommand(f.device.ID, api.CommandInput{Action: "setpoint", SetpointC: new(23.0)}).RequireStatus(http.StatusOK)
	f.setOnline(false)
	f.setOnline(true)
	f.advanceTo("09:00", "10:00")

	assert.Equal(t, []float64{21, 23, 19}, f.listSetpoints())
}

func TestScheduleFollowsNewTimeZoneOfHome(t *testing.T) {
	f := newFixture(t, waterHeater)
	f.createSchedule(f.newInput("08:00", "10:00"))
	f.waitForScheduler()
	reunion := apitest.NewHomeInput()
	reunion.Postcode = "97400"

	f.user.SaveHome(reunion)
	f.server.SetTime(time.Date(2027, time.January, 18, 4, 0, 0, 0, time.UTC))

	assert.Equal(t, []string{"on"}, f.listActions())
}

func TestDeletedAccountRunsNoSchedule(t *testing.T) {
	f := newFixture(t, waterHeater)
	f.createSchedule(f.newInput("08:00", "10:00"))

	require.Less(t, f.user.Delete("/account").Status, http.StatusMultipleChoices)
	f.advanceTo("08:00")

	assert.Empty(t, f.listActions())
}
