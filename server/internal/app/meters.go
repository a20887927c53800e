package app

// MeterOptions holds the outside services of the feature.
type MeterOptions struct{}

// MeterServices holds the services of the feature.
type MeterServices struct{}

func (a *App) wireMeters() {}
