package schedule_test

import (
	"fmt"
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/internal/apitest"
)

func TestCreatedScheduleIsListed(t *testing.T) {
	f := newFixture(t, thermostat)
	input := f.newInput("22:00", "02:00")
	input.Days = []int{7, 1}

	created := f.createSchedule(input)

	expected := api.Schedule{
		ID: created.ID, DeviceID: f.device.ID, Days: []int{1, 7}, Start: "22:00", End: "02:00",
		Action: "setpoint", SetpointC: new(21.0), Source: "user", Enabled: true,
	}
	assert.Equal(t, []api.Schedule{expected}, f.listSchedules().Items)
}

func TestListGivesNextChange(t *testing.T) {
	f := newFixture(t, waterHeater)
	f.startSchedule()

	actual := f.listSchedules().NextChanges

	require.Len(t, actual, 1)
	assert.True(t, actual[0].IsEnd)
	assert.WithinDuration(t, getMondayInstant("10:00"), actual[0].At, 0)
}

func TestCreateNamesInvalidField(t *testing.T) {
	f := newFixture(t, thermostat)
	for _, test := range []struct {
		field, code string
		change      func(*api.ScheduleInput)
	}{
		{"days", "required", func(input *api.ScheduleInput) { input.Days = nil }},
		{"end", "same_as_start", func(input *api.ScheduleInput) { input.End = input.Start }},
		{"date", "in_past", func(input *api.ScheduleInput) { input.Date = new("2027-01-17") }},
		{"setpointC", "required", func(input *api.ScheduleInput) { input.SetpointC = nil }},
		{"action", "unsupported", func(input *api.ScheduleInput) { input.Action = api.ScheduleActionOff }},
	} {
		input := f.newInput("08:00", "10:00")
		test.change(&input)

		assert.Equal(t, map[string]string{test.field: test.code}, f.user.Post("/schedules", input).RequireFieldErrors())
	}
}

func TestOverlapErrorNamesOtherSchedule(t *testing.T) {
	f := newFixture(t, waterHeater)
	expected := apitest.Decode[map[string]any](f.user.Post("/schedules", f.newInput("22:00", "02:00")))

	actual := f.user.Post("/schedules", f.newInput("01:00", "03:00")).RequireError(http.StatusUnprocessableEntity)

	assert.Equal(t, "schedule_overlap", actual.Code)
	assert.Equal(t, &map[string]any{"schedule": expected}, actual.Details)
}

func TestOnlyOneOfConcurrentOverlappingSavesSucceeds(t *testing.T) {
	f := newFixture(t, waterHeater)
	statuses := make([]int, 8)
	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() {
			statuses[index] = f.user.Post("/schedules", f.newInput(fmt.Sprintf("0%d:00", index), "12:00")).Status
		})
	}
	requests.Wait()

	slices.Sort(statuses)
	assert.Equal(t, []int{201, 422, 422, 422, 422, 422, 422, 422}, statuses)
}

func TestEnablingChecksOverlapAgain(t *testing.T) {
	f := newFixture(t, waterHeater)
	f.createSchedule(f.newInput("08:00", "10:00"))
	input := f.newInput("09:00", "11:00")
	input.Date, input.Enabled = new("2027-02-01"), new(false)
	disabled := f.createSchedule(input)

	input.Enabled = new(true)
	actual := f.user.Put("/schedules/"+disabled.ID.String(), input).RequireError(http.StatusUnprocessableEntity)

	assert.Equal(t, "schedule_overlap", actual.Code)
}

func TestFinishedDatedScheduleBlocksNothing(t *testing.T) {
	f := newFixture(t, waterHeater)
	dated := f.newInput("08:00", "10:00")
	dated.Date = new(mondayDate.String())
	f.createSchedule(dated)
	f.advanceTo("10:00")

	assert.Equal(t, http.StatusCreated, f.user.Post("/schedules", f.newInput("08:00", "10:00")).Status)
}

func TestOverlapCheckReturnsOtherScheduleAndStoresNothing(t *testing.T) {
	f := newFixture(t, waterHeater)
	existing := f.createSchedule(f.newInput("08:00", "10:00"))

	actual := apitest.Decode[api.ScheduleOverlap](f.user.Post("/schedules/overlap", f.newInput("09:00", "11:00")))

	assert.Equal(t, &existing, actual.Schedule)
	assert.Len(t, f.listSchedules().Items, 1)
}

func TestOverlapCheckIgnoresEditedSchedule(t *testing.T) {
	f := newFixture(t, waterHeater)
	edited := f.createSchedule(f.newInput("08:00", "10:00"))

	response := f.user.Post("/schedules/overlap?scheduleId="+edited.ID.String(), f.newInput("09:00", "11:00"))

	assert.Nil(t, apitest.Decode[api.ScheduleOverlap](response).Schedule)
}

func TestOverlapCheckRefusesUnknownEditedSchedule(t *testing.T) {
	f := newFixture(t, waterHeater)

	response := f.user.Post("/schedules/overlap?scheduleId="+uuid.NewString(), f.newInput("09:00", "11:00"))

	assert.Equal(t, "schedule_not_found", response.RequireError(http.StatusNotFound).Code)
}

func TestUpdateRefusesUnknownDevice(t *testing.T) {
	f := newFixture(t, waterHeater)
	input := f.newInput("08:00", "10:00")
	path := "/schedules/" + f.createSchedule(input).ID.String()
	input.DeviceID = uuid.New()

	assert.Equal(t, "device_not_found", f.user.Put(path, input).RequireError(http.StatusNotFound).Code)
}

func TestDeviceHasAtMostFiftySchedules(t *testing.T) {
	f := newFixture(t, waterHeater)
	for minute := range 50 {
		f.createSchedule(f.newInput(fmt.Sprintf("08:%02d", minute), fmt.Sprintf("08:%02d", minute+1)))
	}

	actual := f.user.Post("/schedules", f.newInput("10:00", "11:00")).RequireError(http.StatusConflict)

	assert.Equal(t, "schedule_limit_reached", actual.Code)
}

func TestAnotherHomesIDsAreNotFound(t *testing.T) {
	f := newFixture(t, relay)
	input := f.newInput("08:00", "10:00")
	path := "/schedules/" + f.createSchedule(input).ID.String()
	other := f.server.SignUpWithHome()

	for _, response := range []apitest.Response{
		other.Get("/schedules?deviceId=" + f.device.ID.String()),
		other.Post("/schedules", input),
		other.Post("/schedules/overlap", input),
		other.Put(path, input),
		other.Delete(path),
	} {
		assert.Equal(t, http.StatusNotFound, response.Status)
	}
}

func TestDeviceThatIsNotAnnouncedYetAcceptsASchedule(t *testing.T) {
	f := newFixture(t, relay)
	input := f.newInput("08:00", "10:00")
	input.DeviceID = apitest.Decode[api.Device](f.user.Post("/devices", api.DeviceInput{
		Type: api.DeviceTypeOther, Name: "Lamp", GatewayID: "unannounced", ConnectionID: &f.device.ConnectionID,
	})).ID

	actual := f.createSchedule(input)

	assert.Equal(t, input.DeviceID, actual.DeviceID)
}
