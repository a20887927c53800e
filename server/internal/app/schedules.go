package app

import (
	"voltine/server/internal/httpapi"
	"voltine/server/internal/schedule"
	"voltine/server/internal/suggestion"
)

// ScheduleServices holds the schedules, the scheduler and the suggestions.
type ScheduleServices struct {
	Schedules   *schedule.Service
	Scheduler   *schedule.Scheduler
	Suggestions *suggestion.Service
}

func (a *App) wireSchedules() {
	a.Schedules = schedule.NewService(a.Store, a.options.Clock)
	a.handlers.ScheduleHandler = httpapi.ScheduleHandler{Schedules: a.Schedules}

	a.Scheduler = schedule.NewScheduler(a.Store, a.Devices, a.options.Clock, a.options.Logger)
	a.Devices.AddOnlineListener(a.Scheduler.HandleDeviceOnline)
	a.Devices.AddManualCommandListener(a.Scheduler.HandleManualCommand)
	a.Devices.AddRemovalListener(a.Scheduler.HandleDeviceRemoval)
	a.Homes.AddChangeListener(a.Scheduler.HandleHomeChange)

	a.Suggestions = suggestion.NewService(a.Store, a.options.Clock, a.Readings, a.Schedules)
	a.handlers.SuggestionHandler = httpapi.SuggestionHandler{Suggestions: a.Suggestions}
	a.Devices.AddUpdateListener(suggestion.HandleDeviceChange)
	a.Schedules.AddChangeListener(suggestion.HandleDeviceChange)
	a.Homes.AddChangeListener(suggestion.HandleHomeChange)
	a.Readings.AddListener(suggestion.HandleTariffChange)

	if a.features.Devices {
		a.workers = append(a.workers, a.Scheduler.Run)
		a.Jobs.Register(a.Suggestions.NewJob())
	}
}
