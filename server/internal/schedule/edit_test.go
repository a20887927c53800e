package schedule_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"voltine/server/api"
	"voltine/server/internal/apitest"
	"voltine/server/internal/gateway"
)

func TestEditingRunningSetpointKeepsEarlierSetpoint(t *testing.T) {
	f := newFixture(t, thermostat)
	path, input := f.startSchedule(), f.newInput("08:00", "10:00")
	input.SetpointC = new(22.5)

	f.user.Put(path, input).RequireStatus(http.StatusOK)
	f.advanceTo("09:00", "10:00")

	assert.Equal(t, []float64{21, 22.5, 19}, f.listSetpoints())
}

func TestEditingEndResetsDeviceTimer(t *testing.T) {
	f := newFixture(t, waterHeater)
	path := f.startSchedule()
	f.advanceTo("08:30")

	f.user.Put(path, f.newInput("08:00", "09:00")).RequireStatus(http.StatusOK)

	expected := []gateway.Command{{Action: "on", RevertAfter: 2 * time.Hour}, {Action: "on", RevertAfter: 30 * time.Minute}}
	assert.Equal(t, expected, f.listCommands())
}

func TestDeletingRunningScheduleRunsEndAction(t *testing.T) {
	f := newFixture(t, relay)

	f.user.Delete(f.startSchedule()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"on", "off"}, f.listActions())
}

func TestDisablingRunningScheduleRunsEndAction(t *testing.T) {
	f := newFixture(t, thermostat)
	path, input := f.startSchedule(), f.newInput("08:00", "10:00")
	input.Enabled = new(false)

	f.user.Put(path, input).RequireStatus(http.StatusOK)

	assert.Equal(t, []float64{21, 19}, f.listSetpoints())
}

func TestRemovingLastOnScheduleOfHotWaterRequiresFinalState(t *testing.T) {
	f := newFixture(t, waterHeater)
	path, disabled, inverted := f.startSchedule(), f.newInput("08:00", "10:00"), f.newInput("08:00", "10:00")
	disabled.Enabled, inverted.Action = new(false), api.ScheduleActionOff

	for _, response := range []apitest.Response{f.user.Delete(path), f.user.Put(path, disabled), f.user.Put(path, inverted)} {
		assert.Equal(t, "final_state_required", response.RequireError(http.StatusConflict).Code)
	}
}

func TestRemovingOneOfTwoOnSchedulesNeedsNoFinalState(t *testing.T) {
	f := newFixture(t, waterHeater)
	f.createSchedule(f.newInput("14:00", "16:00"))

	assert.Equal(t, http.StatusNoContent, f.user.Delete(f.startSchedule()).Status)
}

func TestFinalStateOnCancelsTimerOfRunningSchedule(t *testing.T) {
	f := newFixture(t, waterHeater)

	f.user.Delete(f.startSchedule() + "?finalState=on").RequireStatus(http.StatusNoContent)
	f.advanceTo("08:00", "10:00")

	assert.Equal(t, []gateway.Command{{Action: "on", RevertAfter: 2 * time.Hour}, {Action: "on"}}, f.listCommands())
}

func TestFinalStateReachesDeviceThatReturnsLater(t *testing.T) {
	f := newFixture(t, waterHeater)
	path := f.startSchedule()
	f.advanceTo("10:00")
	f.setOnline(false)

	f.user.Delete(path + "?finalState=on").RequireStatus(http.StatusNoContent)
	f.advanceTo("20:00")
	f.setOnline(true)

	assert.Equal(t, []string{"on", "off", "on"}, f.listActions())
}

func TestRemovalRestoresStateFromBeforeSchedules(t *testing.T) {
	alwaysOn := waterHeater
	alwaysOn.State.On = new(true)
	for name, formatPath := range map[string]func(api.Device) string{
		"device":     func(device api.Device) string { return "/devices/" + device.ID.String() },
		"connection": func(device api.Device) string { return "/gateway-connections/" + device.ConnectionID.String() },
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, alwaysOn)
			f.startSchedule()
			f.advanceTo("10:00")

			f.user.Delete(formatPath(f.device)).RequireStatus(http.StatusNoContent)

			assert.Equal(t, []string{"on", "off", "on"}, f.listActions())
		})
	}
}
