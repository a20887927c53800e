package app

import (
	"context"

	"voltine/server/internal/analysis"
	"voltine/server/internal/assessment"
	"voltine/server/internal/database"
	"voltine/server/internal/home"
	"voltine/server/internal/httpapi"
	"voltine/server/internal/peer"
)

// AnalysisServices holds the services of the analysis and the monthly assessments.
type AnalysisServices struct {
	Analyses    *analysis.Service
	Assessments *assessment.Service
}

func (a *App) wireAnalysis() {
	a.Analyses = analysis.NewService(a.Store, a.Readings, a.options.Clock)
	a.Assessments = assessment.NewService(a.Store, a.Readings, a.options.Clock)

	a.Readings.AddListener(peer.EraseTotals)
	a.Readings.AddListener(a.Assessments.HandleReadingChange)
	a.Homes.AddChangeListener(func(ctx context.Context, queries *database.Queries, _, current home.Ref) error {
		return a.Assessments.InvalidateAssessments(ctx, queries, current)
	})
	a.Jobs.Register(a.Assessments.NewJob())

	a.handlers.AnalysisHandler = httpapi.AnalysisHandler{Analyses: a.Analyses}
	a.handlers.AssessmentHandler = httpapi.AssessmentHandler{Assessments: a.Assessments}
}
