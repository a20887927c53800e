package assessment_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/dev/devicesimulator"
	"voltine/server/internal/apitest"
	"voltine/server/internal/assessment"
	"voltine/server/internal/calendar"
	"voltine/server/internal/device"
	"voltine/server/internal/gateway"
	"voltine/server/internal/reading"
)

// fixture is a user on a base tariff of €0.20, on 17 January 2027.
type fixture struct {
	*apitest.User
	server *apitest.Server
}

func newFixture(t *testing.T) fixture {
	server := apitest.NewServer(t)
	return fixture{server.SignUpWithTariff(apitest.NewBaseTariffInput()), server}
}

// saveConstantLoad saves hourlyKWh for every hour of the dates [from, to).
func (f fixture) saveConstantLoad(from, to, hourlyKWh string) {
	f.server.SaveReadings(f.User, apitest.NewConstantBatch(from, to, hourlyKWh))
}

func (f fixture) setLocalTime(date, timeOfDay string) {
	f.server.SetTime(calendar.MustParseDate(date).At(calendar.MustParseTimeOfDay(timeOfDay), f.Home.Location))
}

// runJob returns the stored months, newest first. It sends no request, which would also write them.
func (f fixture) runJob() []string {
	f.server.RunJob(assessment.JobName)
	rows, err := f.server.Store.ListAssessments(f.T.Context(), f.Home.ID)
	require.NoError(f.T, err)
	var months []string
	for _, row := range rows {
		months = append(months, row.Month.Month().String())
	}
	return months
}

func (f fixture) markAdvice(report api.Assessment, adviceID string, isDone bool) apitest.Response {
	return f.Put("/assessments/"+report.ID.String()+"/advice/"+adviceID, api.AdviceInput{Done: isDone})
}

// findAdvice returns the zero value if the assessment of month has no item with adviceID.
func (f fixture) findAdvice(month, adviceID string) api.Advice {
	for _, item := range f.FindAssessment(month).Advice {
		if item.ID == adviceID {
			return item
		}
	}
	return api.Advice{}
}

// saveDevice adds a metered device with the given hourly readings. The server needs a broker.
func (f fixture) saveDevice(deviceType api.DeviceType, hours []reading.Interval) {
	connection := f.CreateConnection(gateway.ProtocolGeneric)
	input := api.DeviceInput{Type: deviceType, Name: "Device", GatewayID: "device", ConnectionID: &connection.ID}
	deviceID := apitest.Decode[api.Device](f.Post("/devices", input)).ID
	readings := make([]device.Reading, len(hours))
	for index, hour := range hours {
		readings[index] = device.Reading{
			DeviceID: deviceID, Start: hour.Start, Energy: hour.Energy, IsMetered: true, ObservedTime: hour.Duration,
		}
	}
	require.NoError(f.T, device.SaveReadings(f.T.Context(), f.server.Store.Queries, f.Home.ID, readings))
}

func newServerWithBroker(t *testing.T) *apitest.Server {
	return apitest.NewServer(t, apitest.UseMemoryBroker(devicesimulator.NewMemoryBroker()))
}
