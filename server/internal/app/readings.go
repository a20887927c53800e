package app

// ReadingServices holds the services of the feature.
type ReadingServices struct{}

func (a *App) wireReadings() {}
