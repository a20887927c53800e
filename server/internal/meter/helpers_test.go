package meter_test

import (
	"fmt"
	"testing"
	"time"

	"voltine/server/api"
	"voltine/server/dev/enedissimulator"
	"voltine/server/internal/apitest"
	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/meter"
	"voltine/server/internal/reading"
)

const (
	meterRef      = "01234567890123"
	otherMeterRef = "98765432109876"
	curveResource = "courbe_de_charge_consommation"
	// gap is how getKWh reports a period without readings.
	gap = "gap"
)

// today is the date at which every test starts.
var today = calendar.DateOf(apitest.StartTime, calendar.Paris)

type fixture struct {
	*apitest.Server
	simulator *enedissimulator.Simulator
	user      *apitest.User
}

func newFixture(t *testing.T, changes ...apitest.Option) fixture {
	server, simulator := apitest.NewServerWithEnedis(t, changes...)
	return fixture{Server: server, simulator: simulator, user: server.SignUpWithHome()}
}

// newLinkedFixture links simulatedMeter, whose first sync is then due.
func newLinkedFixture(t *testing.T, simulatedMeter enedissimulator.Meter, changes ...apitest.Option) fixture {
	f := newFixture(t, changes...)
	f.simulator.SetMeter(meterRef, simulatedMeter)
	f.user.LinkMeter(f.simulator, meterRef)
	return f
}

func newSyncedFixture(t *testing.T, simulatedMeter enedissimulator.Meter, changes ...apitest.Option) fixture {
	f := newLinkedFixture(t, simulatedMeter, changes...)
	f.RunJob(meter.SyncJobName)
	return f
}

// buildCurve returns the half-hours of [from, to) at a constant power.
func buildCurve(from, to calendar.Date, watts float64) []reading.Interval {
	const step = 30 * time.Minute
	var intervals []reading.Interval
	for start := from.Start(calendar.Paris); start.Before(to.Start(calendar.Paris)); start = start.Add(step) {
		intervals = append(intervals, reading.Interval{Start: start, Duration: step, Energy: energy.FromAveragePower(watts, step)})
	}
	return intervals
}

// newMeter returns a meter that uses 24 kWh a day, from 30 days before today to 30 days after.
func newMeter() enedissimulator.Meter {
	return enedissimulator.Meter{Imported: buildCurve(today-30, today+30, 1000)}
}

func (f fixture) getLink() api.MeterLink {
	return apitest.Decode[api.MeterLink](f.user.Get("/meter-link"))
}

// getStatus returns the link's status, followed by its error code if it has one.
func (f fixture) getStatus() string {
	link := f.getLink()
	if link.ErrorCode == nil {
		return string(link.Status)
	}
	return string(link.Status) + " " + *link.ErrorCode
}

func (f fixture) syncAfter(delay time.Duration) {
	f.Clock.Advance(delay)
	f.RunJob(meter.SyncJobName)
}

func (f fixture) getTotals(from, to calendar.Date) api.Totals {
	return f.user.GetConsumption(from.String(), to.String(), api.GranularityDay).Totals
}

func (f fixture) getKWh(from, to calendar.Date) string {
	if kWh := f.getTotals(from, to).KWhImported; kWh != nil {
		return kWh.String()
	}
	return gap
}

func (f fixture) listHours(from, to calendar.Date) []api.Reading {
	return apitest.Decode[api.ReadingList](f.user.Get(fmt.Sprintf("/readings?from=%s&to=%s", from, to))).Items
}

// countCalls returns the number of calls that Enedis receives during action.
func (f fixture) countCalls(action func()) int {
	previousCount := len(f.simulator.ListCalls())
	action()
	return len(f.simulator.ListCalls()) - previousCount
}
