package app

// AnalysisServices holds the services of the feature.
type AnalysisServices struct{}

func (a *App) wireAnalysis() {}
