package planner

import (
	"slices"

	"github.com/google/uuid"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/schedule"
)

// reservation is what a device's schedules add to the home's history. The load that they remove is not
// released, so every proposal stays true whichever of the others the user accepts.
type reservation struct {
	deviceID uuid.UUID
	// expectedLoad takes solar surplus from the other devices.
	expectedLoad series
	// maximumLoad, the device at full power throughout, takes subscribed power from them.
	maximumLoad series
}

func (m *model) reserveSchedules(schedules []schedule.Schedule) reservation {
	var dates []calendar.Date
	for date := m.historyDates.From; date < m.historyDates.To; date++ {
		dates = append(dates, date)
	}
	capacity := m.computeCapacity(schedules, dates)
	maximumLoad := make(series, len(capacity))
	for slot := range capacity {
		if capacity[slot] > 0 {
			maximumLoad[slot] = m.getMaximumSlotEnergy()
		}
	}
	return reservation{
		deviceID:     m.device.ID,
		expectedLoad: deferDemand(m.historyLoad, capacity).computeExcess(m.historyLoad),
		maximumLoad:  maximumLoad.computeExcess(m.historyLoad),
	}
}

// getMaximumSlotEnergy also considers the rated power, because hourly readings understate a short run's power.
func (m *model) getMaximumSlotEnergy() energy.MilliwattHours {
	return max(m.fullPowerEnergy, convertPowerToSlotEnergy(m.device.RatedPowerW))
}

// applyReservations adds the other devices' schedules to the home's load, and excludes the slots of the
// week in which the device would have exceeded subscribedPowerW on any day.
func (m *model) applyReservations(reservations []reservation, subscribedPowerW int) {
	maximumLoad := slices.Clone(m.otherLoad)
	for slot, value := range maximumLoad {
		// A cloud can remove the solar surplus at any moment.
		maximumLoad[slot] = max(value, 0) + m.getMaximumSlotEnergy()
	}
	for _, other := range reservations {
		if other.deviceID != m.device.ID {
			m.otherLoad.add(m.selectCompleteDays(other.expectedLoad))
			maximumLoad.add(m.selectCompleteDays(other.maximumLoad))
		}
	}
	for slot, value := range maximumLoad {
		if subscribedPowerW > 0 && value > convertPowerToSlotEnergy(subscribedPowerW) {
			m.isExcluded[getWeekSlot(m.dates[slot/slotsPerDay].Weekday(), slot%slotsPerDay)] = true
		}
	}
}
