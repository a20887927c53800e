package planner

import (
	"slices"

	"voltine/server/internal/calendar"
	"voltine/server/internal/schedule"
	"voltine/server/internal/tariff"
)

// usualLoadPercent is the share of the busiest slot's energy from which a slot is drawn on the timeline.
const usualLoadPercent = 30

// Span is the half-open interval [StartMinute, EndMinute) inside one day.
type Span struct {
	StartMinute int `json:"startMinute"`
	EndMinute   int `json:"endMinute"`
}

// Timeline is a typical day before and after a proposal.
type Timeline struct {
	Current  []Span `json:"current"`
	Proposed []Span `json:"proposed"`
	Offpeak  []Span `json:"offpeak"`
}

func buildTimeline(currentLoad series, proposed schedule.Schedule, bands tariff.DayBands) Timeline {
	timeline := Timeline{Current: listUsualSpans(currentLoad), Proposed: listScheduleSpans(proposed)}
	for _, period := range bands.OffpeakPeriods {
		timeline.Offpeak = append(timeline.Offpeak, Span{int(period.Start), int(period.End)})
	}
	return timeline
}

func listUsualSpans(load series) []Span {
	profile := load.sumByTimeOfDay()
	threshold := max(slices.Max(profile)*usualLoadPercent/100, 1)
	var spans []Span
	for slot, value := range profile {
		if value < threshold {
			continue
		}
		if slot == 0 || profile[slot-1] < threshold {
			spans = append(spans, Span{StartMinute: slot * slotMinutes})
		}
		spans[len(spans)-1].EndMinute = (slot + 1) * slotMinutes
	}
	return spans
}

// listScheduleSpans returns the schedule's times, split at midnight.
func listScheduleSpans(s schedule.Schedule) []Span {
	endMinute := int(s.Start) + s.DurationMinutes()
	if endMinute > calendar.MinutesPerDay {
		return []Span{{0, int(s.End)}, {int(s.Start), calendar.MinutesPerDay}}
	}
	return []Span{{int(s.Start), endMinute}}
}
