package planner

import (
	"slices"

	"voltine/server/internal/energy"
	"voltine/server/internal/schedule"
)

// The measured round-trip efficiency is kept within these bounds, because the charge left in the
// battery at either end of the history distorts it.
const (
	minEfficiencyPercent = 50
	maxEfficiencyPercent = 92
)

// battery simulates a home battery that stores solar surplus and supplies the home.
type battery struct {
	model *model
	// capacity is counted as charged energy, before losses.
	capacity          energy.MilliwattHours
	efficiencyPercent energy.MilliwattHours
}

// learnBattery takes the largest uninterrupted charge as the capacity.
func learnBattery(m *model) battery {
	efficiencyPercent := 100 * m.discharge.sum() / max(m.load.sum(), 1)
	b := battery{model: m, efficiencyPercent: min(max(efficiencyPercent, minEfficiencyPercent), maxEfficiencyPercent)}
	var charged energy.MilliwattHours
	for slot, charge := range m.load {
		charged += charge
		b.capacity = max(b.capacity, charged)
		if m.discharge[slot] > charge {
			charged = 0
		}
	}
	return b
}

// simulateLoad returns the charge minus the discharge of each slot, when schedules force a charge.
func (b battery) simulateLoad(schedules []schedule.Schedule) series {
	load := b.model.computeCapacity(schedules, b.model.dates)
	var stored energy.MilliwattHours
	for slot, forcedCharge := range load {
		otherLoad := b.model.otherLoad[slot]
		if charge := max(forcedCharge, -otherLoad); charge > 0 {
			load[slot] = min(charge, b.model.fullPowerEnergy, b.capacity-stored)
			stored += load[slot]
		} else {
			load[slot] = -min(otherLoad, b.model.fullPowerEnergy, stored*b.efficiencyPercent/100)
			stored += load[slot] * 100 / b.efficiencyPercent
		}
	}
	return load
}

// proposeBatteryCharge charges a battery from the grid in an off-peak window, so that it supplies peak hours.
func proposeBatteryCharge(m *model, template schedule.Schedule, isValid ScheduleFilter) (Proposal, bool) {
	bands, _ := m.findBands(template.Days)
	existing := m.device.listWeeklySchedules(schedule.ActionOn)
	kept := slices.DeleteFunc(slices.Clone(existing), func(other schedule.Schedule) bool { return other.ID == template.ID })
	b := learnBattery(m)
	simulateWindow := func(candidate window) series { return b.simulateLoad(append(kept, candidate.applyTo(template))) }

	best, found := m.findBestWindow(template, isValid, func(candidate window) (evaluation, bool) {
		if candidate.countPeakMinutes(bands) > 0 {
			return evaluation{}, false
		}
		var result evaluation
		for slot, load := range simulateWindow(candidate) {
			result.cost += m.priceSlot(slot, load)
		}
		return result, true
	})
	if !found {
		return Proposal{}, false
	}
	proposal, found := m.buildProposal(best.applyTo(template), b.simulateLoad(existing), simulateWindow(best))
	proposal.Reason = Reason{Code: ReasonBattery, LossPercent: int(100 - b.efficiencyPercent)}
	return proposal, found
}
