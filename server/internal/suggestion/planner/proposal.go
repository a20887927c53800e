package planner

import (
	"slices"

	"github.com/google/uuid"

	"voltine/server/internal/calendar"
	"voltine/server/internal/schedule"
)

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
		Timeline:    buildTimeline(loadBefore, proposed, bands),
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
