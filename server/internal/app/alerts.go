package app

// AlertOptions holds the outside services of the feature.
type AlertOptions struct{}

// AlertServices holds the services of the feature.
type AlertServices struct{}

func (a *App) wireAlerts() {}
