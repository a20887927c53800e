package planner

import (
	"slices"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/schedule"
	"voltine/server/internal/tariff"
)

const (
	maxWarmUpSlotCount = 3 * slotsPerHour
	// warmUpThresholdPercent is the share of the holding load above which heating is still warming up.
	warmUpThresholdPercent = 125
)

// warmUp is the first part of a heating schedule, in which it draws more than it needs to hold the temperature.
type warmUp struct {
	window
	// holdingEnergy is the mean energy of a slot in the second half of the schedule.
	holdingEnergy energy.MilliwattHours
}

// proposeEarlierWarmUp starts a heating schedule earlier, so that its warm-up falls in the adjacent
// off-peak window. The setpoint and the end stay as they are.
func proposeEarlierWarmUp(m *model, template schedule.Schedule, isValid ScheduleFilter) (Proposal, bool) {
	measured, found := m.measureWarmUp(template)
	if !found {
		return Proposal{}, false
	}
	bands, _ := m.findBands(template.Days)
	var best Proposal
	for shift := 1; shift <= min(measured.slotCount+1, measured.startSlot); shift++ {
		if !m.isSlotAllowed(template.Days, measured.startSlot-shift) {
			break
		}
		candidate := template
		candidate.Start -= calendar.TimeOfDay(shift * slotMinutes)
		if bands.BandAt(candidate.Start) != tariff.BandOffpeak ||
			candidate.DurationMinutes() < template.DurationMinutes() || !isValid(candidate) {
			continue
		}
		proposal, found := m.buildProposal(candidate, m.load, m.shiftWarmUp(template.Days, measured, shift))
		if found && proposal.Saving > best.Saving {
			best = proposal
		}
	}
	best.Reason = Reason{Code: ReasonWarmUp, DurationMinutes: measured.slotCount * slotMinutes}
	best.Timeline.Current = listScheduleSpans(template)
	return best, best.Saving > 0
}

func (m *model) measureWarmUp(heating schedule.Schedule) (warmUp, bool) {
	// Readings are hourly, so the measurement runs from the hour of the start to the last whole hour.
	startSlot := int(heating.Start) / 60 * slotsPerHour
	slotCount := (int(heating.Start)+heating.DurationMinutes())/60*slotsPerHour - startSlot
	dayStartSlots := m.listDayStartSlots(heating.Days)
	if slotCount < 2*slotsPerHour || len(dayStartSlots) == 0 {
		return warmUp{}, false
	}
	mean := make(series, slotCount)
	for offset := range mean {
		for _, dayStartSlot := range dayStartSlots {
			mean[offset] += m.load[(dayStartSlot+startSlot+offset)%len(m.load)]
		}
		mean[offset] /= energy.MilliwattHours(len(dayStartSlots))
	}

	half := slotCount / 2
	measured := warmUp{window: window{startSlot: startSlot}, holdingEnergy: mean[half:].sum() / energy.MilliwattHours(half)}
	for offset := range min(half, maxWarmUpSlotCount) {
		if 100*mean[offset] > warmUpThresholdPercent*measured.holdingEnergy {
			measured.slotCount = offset + 1
		}
	}
	return measured, measured.slotCount > 0 && m.isRunning(mean[0])
}

// shiftWarmUp returns the load with the warm-up shift slots earlier. Holding the temperature for longer adds energy.
func (m *model) shiftWarmUp(weekdays []int, measured warmUp, shift int) series {
	load := slices.Clone(m.load)
	for _, dayStartSlot := range m.listDayStartSlots(weekdays) {
		start := dayStartSlot + measured.startSlot
		for slot := start - shift; slot < start; slot++ {
			load[slot] = max(load[slot], measured.holdingEnergy)
		}
		for slot := start; slot < start+measured.slotCount; slot++ {
			excess := max(m.load[slot%len(load)]-measured.holdingEnergy, 0)
			load[slot%len(load)] -= excess
			load[(slot-shift)%len(load)] += excess
		}
	}
	return load
}
