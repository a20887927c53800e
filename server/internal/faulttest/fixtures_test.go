package faulttest

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/dev/devicesimulator"
	"voltine/server/dev/enedissimulator"
	"voltine/server/internal/apitest"
	"voltine/server/internal/calendar"
	"voltine/server/internal/gateway"
	"voltine/server/internal/meterfile/meterfiletest"
)

const (
	meterRef      = "12345678901234"
	curveResource = "courbe_de_charge_consommation"
	// historyTotals is the total of historyFile: 1 kW for 30 days, at €0.20 per kWh.
	historyTotals = "720 kWh, 144 EUR"
	noTotals      = "no readings"
)

var (
	historyDates = calendar.MustParseRange("2025-06-01", "2025-07-01")
	historyFile  = buildMeterFile(historyDates)
	heater       = devicesimulator.NewWaterHeater("heater", "Tank")
	turnOn       = api.CommandInput{Action: "on"}
)

func buildMeterFile(dates calendar.Range) []byte {
	return meterfiletest.BuildLegacyCSV(meterRef, dates, func(time.Time) int { return 1000 })
}

func getPreviousDay(instant time.Time) calendar.Range {
	date := calendar.DateOf(instant, calendar.Paris)
	return calendar.Range{From: date.AddDays(-1), To: date}
}

func importHistory(user *apitest.User) {
	user.T.Helper()
	user.PostFile("/imports", historyFile).RequireStatus(http.StatusCreated)
}

func formatTotals(user *apitest.User, dates calendar.Range) string {
	user.T.Helper()
	totals := user.GetConsumption(dates.From.String(), dates.To.String(), api.GranularityDay).Totals
	if totals.KWhImported == nil {
		return noTotals
	}
	return totals.KWhImported.String() + " kWh, " + totals.EnergyCostEur.String() + " EUR"
}

// raiseAlert imports a yesterday above the threshold, and returns the alert's id.
func raiseAlert(user *apitest.User) string {
	user.T.Helper()
	user.PostFile("/imports", buildMeterFile(getPreviousDay(time.Now()))).RequireStatus(http.StatusCreated)
	return getOnlyAlertID(user)
}

func getOnlyAlertID(user *apitest.User) string {
	user.T.Helper()
	alerts := user.ListAlerts()
	require.Len(user.T, alerts, 1)
	return alerts[0].ID.String()
}

// startBlockedImport returns once the import's open transaction has written its intervals and waits to write its totals.
// finishImport lets it continue and returns the reply's status, which is 0 without a reply.
func (d *deployment) startBlockedImport(user *apitest.User) (finishImport func() int) {
	unblockWrites := d.blockWrites("daily_totals")
	client := *user.Client
	client.AllowsConnectionFailure = true
	status := make(chan int, 1)
	go func() { status <- client.PostFile("/imports", historyFile).Status }()
	d.waitForBlockedWrites("daily_totals", 1)
	return func() int {
		unblockWrites()
		return <-status
	}
}

// linkMeter links a meter that has 12 kWh on the returned day. That is yesterday from noon on, once it is published.
func (d *deployment) linkMeter(user *apitest.User) calendar.Range {
	day := getPreviousDay(time.Now().Add(-12 * time.Hour))
	d.enedis.SetMeter(meterRef, enedissimulator.Meter{Imported: apitest.NewHourBatch(day.From.String()+" 12:00", "12").Intervals})
	user.LinkMeter(d.enedis, meterRef)
	return day
}

// startHangingSync is linkMeter, and returns while the first sync waits for its load curve.
func (d *deployment) startHangingSync(user *apitest.User) calendar.Range {
	d.enedis.SetFault(meterRef, enedissimulator.Fault{Resource: curveResource, Hangs: true})
	day := d.linkMeter(user)
	apitest.WaitUntil(d.t, func() bool { return d.countCurveCalls(day.From) > 0 })
	return day
}

func (d *deployment) countCurveCalls(date calendar.Date) (callCount int) {
	for _, call := range d.enedis.ListCalls() {
		if call.Resource == curveResource && call.Dates.Contains(date) {
			callCount++
		}
	}
	return callCount
}

// connectedHeater is a simulated water heater on the deployment's broker.
type connectedHeater struct {
	gateway  *apitest.Gateway
	deviceID uuid.UUID
}

func (d *deployment) connectHeater(user *apitest.User) connectedHeater {
	simulator := user.ConnectGateway(devicesimulator.MQTTDialer{URL: d.mosquitto.PublicURL}, gateway.ProtocolGeneric, heater)
	return connectedHeater{gateway: simulator, deviceID: simulator.AddDevice(heater).ID}
}

// waitForSubscriber changes the heater's power, and returns once a replica has stored the change.
func (h connectedHeater) waitForSubscriber(user *apitest.User) {
	user.T.Helper()
	const powerW = 7
	h.gateway.UpdateDevice(heater.ID, func(simulated *devicesimulator.Device) { simulated.State.PowerW = new(powerW) })
	user.WaitForDevice(h.deviceID, func(device api.Device) bool {
		return device.State.PowerW != nil && *device.State.PowerW == powerW
	})
}
