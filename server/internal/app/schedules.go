package app

// ScheduleOptions holds the outside services of the feature.
type ScheduleOptions struct{}

// ScheduleServices holds the services of the feature.
type ScheduleServices struct{}

func (a *App) wireSchedules() {}
