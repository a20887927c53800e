package budget_test

import (
	"fmt"
	"testing"

	"voltine/server/dev/fakerelay"
	"voltine/server/internal/apitest"
	"voltine/server/internal/calendar"
	"voltine/server/internal/notification"
)

// fixture is a home at €0.20 per kWh with one phone, on Sunday 17 January 2027.
type fixture struct {
	*apitest.User
	server *apitest.Server
	relay  *fakerelay.Relay
}

func newFixture(t testing.TB) fixture {
	t.Helper()
	relay, useRelay := apitest.StartPushRelay(t, apitest.WaitTimeout)
	server := apitest.NewServer(t, useRelay)
	user := server.SignUpWithTariff(apitest.NewBaseTariffInput())
	user.SavePushToken("phone")
	return fixture{User: user, server: server, relay: relay}
}

func (f fixture) ingestDay(date, kWh string) {
	f.server.SaveReadings(f.User, apitest.NewDailyTotalBatch(date, kWh))
}

func (f fixture) setTime(date, timeOfDay string) {
	f.server.SetTime(calendar.MustParseDate(date).At(calendar.MustParseTimeOfDay(timeOfDay), calendar.Paris))
}

// describeAlerts returns "<kind> <period> <active or inactive>" for each alert.
func (f fixture) describeAlerts() []string {
	var descriptions []string
	for _, alert := range f.ListAlerts() {
		state := map[bool]string{true: "active", false: "inactive"}[alert.Active]
		descriptions = append(descriptions, fmt.Sprint(alert.Kind, " ", alert.PeriodKey, " ", state))
	}
	return descriptions
}

// deliverPushes runs the delivery job and returns "<kind> <period>" for every push so far.
func (f fixture) deliverPushes() []string {
	f.server.RunJob(notification.DeliveryJobName)
	var descriptions []string
	for _, push := range f.relay.ListNotifications() {
		descriptions = append(descriptions, push.Data.Body["kind"]+" "+push.Data.Body["periodKey"])
	}
	return descriptions
}
