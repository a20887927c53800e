package planner

import (
	"cmp"
	"slices"

	"voltine/server/internal/schedule"
)

// ScheduleFilter reports whether a schedule may be proposed.
type ScheduleFilter func(schedule.Schedule) bool

// strategy returns the best variant of template that isValid accepts.
type strategy func(m *model, template schedule.Schedule, isValid ScheduleFilter) (Proposal, bool)

// Plan returns the proposals for the home. Devices are planned in descending order of energy, and each
// leaves to the next only the solar surplus and the subscribed power that it does not need.
func Plan(home Home, isEligible ScheduleFilter) []Proposal {
	var models []*model
	var reservations []reservation
	meter := newMeterHistory(home, GetHistoryDates(home.getToday()))
	meter.scaleProduction(estimateSolarTrend(home))
	for _, device := range home.Devices {
		if m := learnModel(device, meter); len(m.dates) >= MinDayCount && m.fullPowerEnergy > 0 {
			m.applyTariffOf(home.Tariffs, home.getToday())
			models = append(models, m)
			reservations = append(reservations, m.reserveSchedules(device.listWeeklySchedules(schedule.ActionOn)))
		}
	}
	slices.SortStableFunc(models, func(a, b *model) int { return cmp.Compare(b.load.sum(), a.load.sum()) })

	var proposals []Proposal
	for _, m := range models {
		m.applyReservations(reservations, home.SubscribedPowerW)
		for _, proposal := range planDevice(home, m, isEligible) {
			proposals = append(proposals, proposal)
			reservations = append(reservations, m.reserveSchedules([]schedule.Schedule{proposal.Schedule}))
		}
	}
	return proposals
}

// CountCompleteDays returns the number of days from which the device's model can be learned.
func CountCompleteDays(home Home, device Device) int {
	return len(learnModel(device, newMeterHistory(home, GetHistoryDates(home.getToday()))).dates)
}

func planDevice(home Home, m *model, isEligible ScheduleFilter) []Proposal {
	others := slices.Clone(m.device.Schedules)
	isValid := func(candidate schedule.Schedule) bool {
		return isEligible(candidate) && schedule.Validate(candidate, others, home.Now, home.Location) == nil
	}

	var proposals []Proposal
	propose, templates := selectStrategy(m)
	for _, template := range templates {
		template.Source = schedule.SourceAI
		if proposal, found := propose(m, template, isValid); found && proposal.Saving >= minMonthlySaving {
			proposals = append(proposals, proposal)
			others = append(others, proposal.Schedule)
		}
	}
	slices.SortStableFunc(proposals, func(a, b Proposal) int { return cmp.Compare(b.Saving, a.Saving) })
	return proposals[:min(len(proposals), maxProposalsPerDevice)]
}

// selectStrategy returns the device's strategy and the schedules to apply it to: the existing ones, or a new one.
func selectStrategy(m *model) (strategy, []schedule.Schedule) {
	templates := m.device.listWeeklySchedules(schedule.ActionOn)
	if m.device.Category == CategoryHeating {
		return proposeEarlierWarmUp, append(templates, m.device.listWeeklySchedules(schedule.ActionSetpoint)...)
	}
	if len(templates) == 0 {
		templates = append(templates, schedule.Schedule{
			DeviceID: m.device.ID, Days: m.listRequiredWeekdays(), Action: schedule.ActionOn, Enabled: true,
		})
	}
	if m.device.Category == CategoryBattery {
		return proposeBatteryCharge, templates
	}
	return proposeLoadShift, templates
}
