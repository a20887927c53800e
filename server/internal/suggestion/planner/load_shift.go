package planner

import (
	"slices"

	"voltine/server/internal/energy"
	"voltine/server/internal/money"
	"voltine/server/internal/schedule"
)

const (
	// marginPercent is the spare capacity that a window gets where it costs nothing.
	marginPercent = 25
	// A switched load that runs for more than continuousLoadPercent of the time, such as a freezer, cannot wait.
	continuousLoadPercent = 75
)

// proposeLoadShift confines a water heater, a charger or another switched load to one window.
func proposeLoadShift(m *model, template schedule.Schedule, isValid ScheduleFilter) (Proposal, bool) {
	if m.device.Category == CategorySwitchedLoad && m.isContinuousLoad() {
		return Proposal{}, false
	}
	demand := m.computeDemand(template)
	best, found := m.findBestWindow(template, isValid, newShiftEvaluator(m, demand, template).evaluateWindow)
	if !found {
		return Proposal{}, false
	}
	proposed := best.applyTo(template)
	return m.buildProposal(proposed, demand, deferDemand(demand, m.computeCapacity([]schedule.Schedule{proposed}, m.dates)))
}

func (m *model) isContinuousLoad() bool {
	idleSlots := slices.DeleteFunc(slices.Clone(m.load), m.isRunning)
	return 100*(len(m.load)-len(idleSlots)) > continuousLoadPercent*len(m.load)
}

// computeDemand returns the load that a variant of template has to serve, never above full power: all of
// it for a new schedule, and for an existing one the part that it serves among the device's schedules.
func (m *model) computeDemand(template schedule.Schedule) series {
	existing := m.device.listWeeklySchedules(schedule.ActionOn)
	if len(existing) == 0 {
		return deferDemand(m.load, slices.Repeat(series{m.fullPowerEnergy}, len(m.load)))
	}
	demand := deferDemand(m.load, m.computeCapacity(existing, m.dates))
	for slot, capacity := range m.computeCapacity([]schedule.Schedule{template}, m.dates) {
		demand[slot] = min(demand[slot], capacity)
	}
	return demand
}

// shiftEvaluator prices what deferDemand would give for a window, from cumulative sums. In each run the device
// draws full power until it has served the demand since the previous run, and then follows the demand.
type shiftEvaluator struct {
	model        *model
	minSlotCount int
	// dayStartSlots ends with the first day again, one cycle later.
	dayStartSlots []int
	// Index i of a cumulative sum covers the slots before i, over two cycles and a day.
	cumulativeDemand        series
	cumulativeDemandCost    []money.Amount
	cumulativeFullPowerCost []money.Amount
	cumulativeIdleCost      []money.Amount
}

func newShiftEvaluator(m *model, demand series, template schedule.Schedule) *shiftEvaluator {
	slotCount := 2*len(demand) + slotsPerDay
	e := &shiftEvaluator{
		model: m,
		// A replacement is never shorter than the schedule that it replaces.
		minSlotCount:            max(m.getUsualRunSlotCount(), (template.DurationMinutes()+slotMinutes-1)/slotMinutes),
		dayStartSlots:           m.listDayStartSlots(template.Days),
		cumulativeDemand:        make(series, slotCount+1),
		cumulativeDemandCost:    make([]money.Amount, slotCount+1),
		cumulativeFullPowerCost: make([]money.Amount, slotCount+1),
		cumulativeIdleCost:      make([]money.Amount, slotCount+1),
	}
	if len(e.dayStartSlots) > 0 {
		e.dayStartSlots = append(e.dayStartSlots, e.dayStartSlots[0]+len(demand))
	}
	for index := range slotCount {
		slot := index % len(demand)
		e.cumulativeDemand[index+1] = e.cumulativeDemand[index] + demand[slot]
		e.cumulativeDemandCost[index+1] = e.cumulativeDemandCost[index] + m.priceSlot(slot, demand[slot])
		e.cumulativeFullPowerCost[index+1] = e.cumulativeFullPowerCost[index] + m.priceSlot(slot, m.fullPowerEnergy)
		e.cumulativeIdleCost[index+1] = e.cumulativeIdleCost[index] + m.priceSlot(slot, 0)
	}
	return e
}

// evaluateWindow returns false unless every run of the history finishes inside the window.
func (e *shiftEvaluator) evaluateWindow(candidate window) (evaluation, bool) {
	if candidate.slotCount < e.minSlotCount {
		return evaluation{}, false
	}
	capacity := e.model.fullPowerEnergy * energy.MilliwattHours(candidate.slotCount)
	var result evaluation
	previousEnd := e.dayStartSlots[0] + candidate.startSlot + candidate.slotCount
	for _, dayStartSlot := range e.dayStartSlots[1:] {
		start := dayStartSlot + candidate.startSlot
		end := start + candidate.slotCount
		demand := e.cumulativeDemand[end] - e.cumulativeDemand[previousEnd]
		if demand > capacity {
			return evaluation{}, false
		}
		result.missingMargin = max(result.missingMargin, demand+demand*marginPercent/100-capacity)
		result.cost += e.priceRun(previousEnd, start, end)
		previousEnd = end
	}
	return result, true
}

// priceRun returns the cost of the slots [previousEnd, end), with the device switched on from start.
func (e *shiftEvaluator) priceRun(previousEnd, start, end int) money.Amount {
	served, slot := e.cumulativeDemand[previousEnd], start
	for e.cumulativeDemand[slot+1]-served > e.model.fullPowerEnergy {
		served += e.model.fullPowerEnergy
		slot++
	}
	return e.cumulativeIdleCost[start] - e.cumulativeIdleCost[previousEnd] +
		e.cumulativeFullPowerCost[slot] - e.cumulativeFullPowerCost[start] +
		e.model.priceSlot(slot%len(e.model.load), e.cumulativeDemand[slot+1]-served) +
		e.cumulativeDemandCost[end] - e.cumulativeDemandCost[slot+1]
}
