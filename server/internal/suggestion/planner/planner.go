// Package planner learns each device's load from its history and searches the weekly schedule that costs least.
// It is pure: it reads no clock and no database.
package planner

import (
	"time"

	"github.com/google/uuid"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/money"
	"voltine/server/internal/reading"
	"voltine/server/internal/schedule"
	"voltine/server/internal/tariff"
)

// The limits of planning.
const (
	// HistoryDayCount is the number of days before today from which a model is learned.
	HistoryDayCount = 28
	// MinDayCount is the number of complete days that a model needs.
	MinDayCount           = 7
	maxProposalsPerDevice = 3
	minMonthlySaving      = 50 * money.Cent
)

// Category selects the constraints under which a device is planned.
type Category string

// The categories.
const (
	CategoryWaterHeater  Category = "water_heater"
	CategoryCharger      Category = "charger"
	CategorySwitchedLoad Category = "switched_load"
	CategoryHeating      Category = "heating"
	CategoryBattery      Category = "battery"
)

// Reading is one clock hour of one device.
type Reading struct {
	Start time.Time
	// Energy is what the device drew. For a battery it is the charge.
	Energy      energy.MilliwattHours
	Discharged  energy.MilliwattHours
	IsPluggedIn bool
}

// Device is a controllable device with its history.
type Device struct {
	ID       uuid.UUID
	Category Category
	// RatedPowerW is 0 when unknown.
	RatedPowerW int
	Readings    []Reading
	Schedules   []schedule.Schedule
}

// Home is everything that planning reads.
type Home struct {
	Now      time.Time
	Location *time.Location
	Tariffs  tariff.History
	// SubscribedPowerW is 0 when unknown.
	SubscribedPowerW int
	// Hours are the meter's readings. Without them, the home has no known other load and no solar surplus.
	Hours   []reading.Hour
	Devices []Device
}

// Proposal is a schedule with its predicted effect per month.
type Proposal struct {
	// Schedule has the ID of the schedule that it replaces, or else uuid.Nil.
	Schedule schedule.Schedule `json:"schedule"`
	Reason   Reason            `json:"reason"`
	Timeline Timeline          `json:"timeline"`
	Saving   money.Amount      `json:"savingPicoeuros"`
	// SavedEnergy is the imported energy that solar surplus replaces.
	SavedEnergy energy.MilliwattHours `json:"savedMilliwattHours"`
	MovedEnergy energy.MilliwattHours `json:"movedMilliwattHours"`
}

// GetHistoryDates returns the dates from which a model is learned on today.
func GetHistoryDates(today calendar.Date) calendar.Range {
	return calendar.Range{From: today.AddDays(-HistoryDayCount), To: today}
}

func (h Home) getToday() calendar.Date { return calendar.DateOf(h.Now, h.Location) }

// listWeeklySchedules returns the device's enabled weekly schedules that have the given action.
func (d Device) listWeeklySchedules(action schedule.Action) []schedule.Schedule {
	var schedules []schedule.Schedule
	for _, existing := range d.Schedules {
		if existing.Enabled && existing.Date == nil && existing.Action == action {
			schedules = append(schedules, existing)
		}
	}
	return schedules
}
