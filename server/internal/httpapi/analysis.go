package httpapi

// AnalysisHandler has no operations yet.
type AnalysisHandler struct{}
