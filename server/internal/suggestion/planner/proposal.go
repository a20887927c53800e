package planner

import (
	"slices"

	"github.com/google/uuid"

	"voltine/server/internal/calendar"
	"voltine/server/internal/schedule"
	"voltine/server/internal/tariff"
)

// usualLoadPercent is the share of the busiest slot's energy from which a slot is drawn on the timeline.
const usualLoadPercent = 30

// ReasonCode identifies the explanation of a proposal.
type ReasonCode string

// The reasons.
const (
	ReasonOffpeak        ReasonCode = "offpeak"
	ReasonSolar          ReasonCode = "solar"
	ReasonScheduleInPeak ReasonCode = "schedule_in_peak"
	ReasonWarmUp         ReasonCode = "warm_up"
	ReasonBattery        ReasonCode = "battery"
)

// Reason is a code with the parameters that its text needs.
type Reason struct {
	Code ReasonCode `json:"code"`
	// PeakPercent is the share of the device's energy that is now billed at the peak rate.
	PeakPercent int `json:"peakPercent,omitempty"`
	// Time is when the device now draws most or, for ReasonSolar, when the home exports most.
	Time            calendar.TimeOfDay `json:"time,omitempty"`
	DurationMinutes int                `json:"durationMinutes,omitempty"`
	LossPercent     int                `json:"lossPercent,omitempty"`
}

// Timeline is a typical day before and after a proposal.
type Timeline struct {
	Current  []tariff.Period `json:"current"`
	Proposed []tariff.Period `json:"proposed"`
	Offpeak  []tariff.Period `json:"offpeak"`
}

// buildProposal compares the home's bills with the device's load before and after proposed.
// It returns false unless load moves into off-peak hours or solar surplus.
func (m *model) buildProposal(proposed schedule.Schedule, loadBefore, loadAfter series) (Proposal, bool) {
	before, after := m.priceLoad(loadBefore), m.priceLoad(loadAfter)
	solarGain := before.imported.Total - after.imported.Total
	offpeakGain := after.imported.Offpeak - before.imported.Offpeak

	peakEnergy := before.imported.Peak() - m.priceOtherLoad().imported.Peak()
	reason := Reason{
		Code:        ReasonOffpeak,
		PeakPercent: int(100 * peakEnergy / max(loadBefore.sum(), 1)),
		Time:        findTimeOfMaximum(loadBefore),
	}
	if solarGain > offpeakGain {
		surplus := make(series, len(m.otherLoad)).computeExcess(m.otherLoad)
		reason = Reason{Code: ReasonSolar, Time: findTimeOfMaximum(surplus)}
	} else if proposed.ID != uuid.Nil {
		reason.Code = ReasonScheduleInPeak
	}

	bands, _ := m.findBands(proposed.Days)
	runCount, weeklyRunCount := len(m.listDayStartSlots(proposed.Days)), len(proposed.Days)
	return Proposal{
		Schedule:    proposed,
		Reason:      reason,
		Timeline:    Timeline{Current: listUsualPeriods(loadBefore), Proposed: listPeriods(proposed), Offpeak: bands.OffpeakPeriods},
		Saving:      scaleToMonth(before.cost-after.cost, runCount, weeklyRunCount).RoundToCent(),
		SavedEnergy: scaleToMonth(max(solarGain, 0), runCount, weeklyRunCount),
		MovedEnergy: scaleToMonth(loadBefore.computeExcess(loadAfter).sum(), runCount, weeklyRunCount),
	}, solarGain > 0 || offpeakGain > 0
}

// scaleToMonth converts the total of runCount runs to a twelfth of a year of weeklyRunCount runs a week.
func scaleToMonth[T ~int64](total T, runCount, weeklyRunCount int) T {
	const daysPerYear, monthsPerYear = 365, 12
	return total / T(runCount) * T(weeklyRunCount*daysPerYear) / (daysPerWeek * monthsPerYear)
}

func findTimeOfMaximum(values series) calendar.TimeOfDay {
	profile := values.sumByTimeOfDay()
	return getSlotStart(slices.Index(profile, slices.Max(profile)) / slotsPerHour * slotsPerHour)
}

func listUsualPeriods(load series) []tariff.Period {
	profile := load.sumByTimeOfDay()
	threshold := max(slices.Max(profile)*usualLoadPercent/100, 1)
	var periods []tariff.Period
	for slot, value := range profile {
		if value < threshold {
			continue
		}
		if slot == 0 || profile[slot-1] < threshold {
			periods = append(periods, tariff.Period{Start: getSlotStart(slot)})
		}
		periods[len(periods)-1].End = getSlotStart(slot) + slotMinutes
	}
	return periods
}

// listPeriods returns the schedule's times within one day, split at midnight.
func listPeriods(s schedule.Schedule) []tariff.Period {
	if s.End == 0 {
		return []tariff.Period{{Start: s.Start, End: calendar.MinutesPerDay}}
	}
	if s.End < s.Start {
		return []tariff.Period{{End: s.End}, {Start: s.Start, End: calendar.MinutesPerDay}}
	}
	return []tariff.Period{{Start: s.Start, End: s.End}}
}
