package httpapi

import (
	"context"

	"voltine/server/api"
	"voltine/server/internal/analysis"
	"voltine/server/internal/calendar"
)

// AnalysisHandler serves the analysis of a month.
type AnalysisHandler struct {
	Analyses *analysis.Service
}

// GetAnalysis serves GET /analysis.
func (h AnalysisHandler) GetAnalysis(
	ctx context.Context, request api.GetAnalysisRequestObject,
) (api.GetAnalysisResponseObject, error) {
	var month *calendar.Month
	if request.Params.Month != nil {
		month = new(calendar.MustParseMonth(*request.Params.Month))
	}
	result, err := h.Analyses.AnalyzeMonth(ctx, getHome(ctx), month)
	return api.GetAnalysis200JSONResponse(result), err
}
