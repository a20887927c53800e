// Package schedule holds device schedules: their rules, their storage and the scheduler that runs them.
package schedule

import (
	"slices"

	"github.com/google/uuid"

	"voltine/server/internal/calendar"
)

const daysPerWeek = 7

// Action is the state that a schedule holds from its start to its end.
type Action string

// The actions.
const (
	ActionOn       Action = "on"
	ActionOff      Action = "off"
	ActionSetpoint Action = "setpoint"
)

// Source is the origin of a schedule.
type Source string

// The sources. SourceAI marks an accepted suggestion.
const (
	SourceUser Source = "user"
	SourceAI   Source = "ai"
)

// Schedule runs once on Date, or else weekly on Days. Times are wall-clock times in the home's zone.
type Schedule struct {
	ID       uuid.UUID `json:"id"`
	DeviceID uuid.UUID `json:"deviceId"`
	// Days are the ISO weekdays (1 is Monday) on which the schedule starts.
	Days  []int              `json:"days"`
	Date  *calendar.Date     `json:"date,omitempty"`
	Start calendar.TimeOfDay `json:"start"`
	// End is exclusive. An End before Start is on the next day.
	End       calendar.TimeOfDay `json:"end"`
	Action    Action             `json:"action"`
	SetpointC *float64           `json:"setpointC,omitempty"`
	Source    Source             `json:"source"`
	Enabled   bool               `json:"enabled"`
}

// DurationMinutes returns the wall-clock length of one occurrence.
func (s Schedule) DurationMinutes() int {
	return int(s.End-s.Start+calendar.MinutesPerDay) % calendar.MinutesPerDay
}

// StartsOn reports whether an occurrence starts on date.
func (s Schedule) StartsOn(date calendar.Date) bool {
	if s.Date != nil {
		return *s.Date == date
	}
	return slices.Contains(s.Days, date.Weekday())
}

func (s Schedule) listWeekdays() []int {
	if s.Date != nil {
		return []int{s.Date.Weekday()}
	}
	return s.Days
}
