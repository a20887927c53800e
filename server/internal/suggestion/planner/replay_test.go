//go:build realdata

package planner

import (
	"voltine/server/internal/schedule"
)

const (
	replayDayCount   = 28
	replayMonthCount = replayDayCount * 12.0 / 365

	peakRateEur    = 0.2142
	offpeakRateEur = 0.1589
	exportRateEur  = 0.04
)

// replayPeriod is four weeks of one device, by half-hour from a Monday. It shares no code with the planner.
type replayPeriod struct {
	demandKWh    []float64
	surplusKWh   []float64
	fullPowerKWh float64
	isCar        bool
}

type replayResult struct {
	savingEur      float64
	neededKWh      float64
	undeliveredKWh float64
}

// isCarAvailable takes an ISO weekday.
func isCarAvailable(weekday, hour int) bool { return weekday >= 6 || hour >= 18 || hour < 8 }

func (p replayPeriod) priceEnergy(slot int, kWh float64) float64 {
	rate := peakRateEur
	if hour := slot / 2 % 24; hour >= 22 || hour < 6 {
		rate = offpeakRateEur
	}
	solarKWh := min(kWh, p.surplusKWh[slot])
	return solarKWh*exportRateEur + (kWh-solarKWh)*rate
}

// replaySchedule defers the measured demand to the schedule. What is still waiting when the schedule ends is
// undelivered, and is charged at the peak rate as if the user had switched the device on by hand.
func (p replayPeriod) replaySchedule(s schedule.Schedule) replayResult {
	var isOn [7 * 48]bool
	startSlot, slotCount := int(s.Start)/30, s.DurationMinutes()/30
	for _, weekday := range s.Days {
		for offset := range slotCount {
			isOn[((weekday-1)*48+startSlot+offset)%len(isOn)] = true
		}
	}

	var result replayResult
	var backlogKWh float64
	firstEndSlot := (s.Days[0]-1)*48 + startSlot + slotCount
	for offset := range p.demandKWh {
		slot := (firstEndSlot + offset) % len(p.demandKWh)
		backlogKWh += p.demandKWh[slot]
		result.neededKWh += p.demandKWh[slot]
		result.savingEur += p.priceEnergy(slot, p.demandKWh[slot])
		if !isOn[slot%len(isOn)] {
			continue
		}
		if !p.isCar || isCarAvailable(slot/48%7+1, slot/2%24) {
			deliveredKWh := min(backlogKWh, p.fullPowerKWh)
			backlogKWh -= deliveredKWh
			result.savingEur -= p.priceEnergy(slot, deliveredKWh)
		}
		if !isOn[(slot+1)%len(isOn)] {
			result.undeliveredKWh += backlogKWh
			result.savingEur -= backlogKWh * peakRateEur
			backlogKWh = 0
		}
	}
	return result
}

// findHindsightSavings returns the saving of the best schedule that delivers all the energy, which is the
// planner's constraint, and of the best that delivers 98 %. Savings under €0.50 a month count as 0.
func (p replayPeriod) findHindsightSavings() (strictEur, relaxedEur float64) {
	var neededKWh float64
	for _, kWh := range p.demandKWh {
		neededKWh += kWh
	}
	for startSlot := range 48 {
		for slotCount := 1; slotCount < 48; slotCount++ {
			if p.isCar && !isCarAvailable(1, (startSlot+slotCount-1)/2%24) {
				break
			}
			if float64(replayDayCount*slotCount)*p.fullPowerKWh < 0.98*neededKWh {
				continue
			}
			result := p.replaySchedule(window{startSlot, slotCount}.applyTo(schedule.Schedule{Days: everyDay}))
			if result.savingEur < 0.5*replayMonthCount {
				continue
			}
			if result.undeliveredKWh < 1e-6 {
				strictEur = max(strictEur, result.savingEur)
			}
			if result.undeliveredKWh <= 0.02*result.neededKWh {
				relaxedEur = max(relaxedEur, result.savingEur)
			}
		}
	}
	return strictEur, relaxedEur
}
