package tariff

import (
	"slices"
	"time"

	"voltine/server/internal/calendar"
)

// Season limits a window to a part of the year. The zero value is all year.
type Season string

// The seasons. Summer is 1 April to 31 October.
const (
	SeasonAllYear Season = ""
	SeasonSummer  Season = "summer"
	SeasonWinter  Season = "winter"
)

// Window is the half-open wall-clock interval [Start, End) of off-peak minutes.
// An End before Start crosses midnight. Season and Weekdays are those of the minute being priced,
// so 22:00-06:00 on Mondays covers Monday 00:00-06:00 and Monday 22:00-24:00.
type Window struct {
	Start calendar.TimeOfDay `json:"start"`
	End   calendar.TimeOfDay `json:"end"`
	// AllDay makes the window 00:00-24:00 whatever Start and End are.
	AllDay bool   `json:"allDay,omitempty"`
	Season Season `json:"season,omitempty"`
	// Weekdays are ISO weekdays (1 is Monday). Empty means every day.
	Weekdays []int `json:"weekdays,omitempty"`
}

// SeasonOf returns SeasonSummer or SeasonWinter.
func SeasonOf(date calendar.Date) Season {
	if month := date.Month().MonthOfYear(); time.April <= month && month <= time.October {
		return SeasonSummer
	}
	return SeasonWinter
}

func (w Window) appliesOn(date calendar.Date) bool {
	if w.Season != SeasonAllYear && w.Season != SeasonOf(date) {
		return false
	}
	return len(w.Weekdays) == 0 || slices.Contains(w.Weekdays, date.Weekday())
}
