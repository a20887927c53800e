package planner

import (
	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
)

const (
	hoursPerDay  = 24
	daysPerWeek  = 7
	slotMinutes  = 30
	slotsPerHour = 2
	slotsPerDay  = hoursPerDay * slotsPerHour
	slotsPerWeek = daysPerWeek * slotsPerDay
)

// series is the energy in each wall-clock half-hour (a slot) of a list of days.
// It is cyclic: the first day follows the last, so deferred energy is never lost at the end.
type series []energy.MilliwattHours

func (s series) sum() energy.MilliwattHours {
	var total energy.MilliwattHours
	for _, value := range s {
		total += value
	}
	return total
}

// add adds other to the series in place.
func (s series) add(other series) {
	for slot, value := range other {
		s[slot] += value
	}
}

func (s series) getDay(dayIndex int) series {
	return s[dayIndex*slotsPerDay : (dayIndex+1)*slotsPerDay]
}

// computeExcess returns, for each slot, the amount by which the series exceeds other.
func (s series) computeExcess(other series) series {
	excess := make(series, len(s))
	for slot, value := range s {
		excess[slot] = max(value-other[slot], 0)
	}
	return excess
}

// sumByTimeOfDay returns one day whose slots hold the sum over all days.
func (s series) sumByTimeOfDay() series {
	profile := make(series, slotsPerDay)
	for slot, value := range s {
		profile[slot%slotsPerDay] += value
	}
	return profile
}

// deferDemand returns the load of a device that can draw at most capacity in each slot.
// Demand that cannot be served waits, and is served as early as possible.
func deferDemand(demand, capacity series) series {
	load := make(series, len(demand))
	var backlog energy.MilliwattHours
	// The first pass finds the backlog that the last day leaves to the first.
	for range 2 {
		for slot := range demand {
			backlog += demand[slot]
			load[slot] = min(backlog, capacity[slot])
			backlog -= load[slot]
		}
	}
	return load
}

func convertPowerToSlotEnergy(powerW int) energy.MilliwattHours {
	return energy.MilliwattHours(powerW) * energy.WattHour / slotsPerHour
}

func getSlotStart(slot int) calendar.TimeOfDay {
	return calendar.TimeOfDay(slot % slotsPerDay * slotMinutes)
}

// getWeekSlot returns the index in the week, from Monday 00:00, of a slot counted from the start of weekday.
func getWeekSlot(weekday, slot int) int {
	return ((weekday-1)*slotsPerDay + slot) % slotsPerWeek
}
