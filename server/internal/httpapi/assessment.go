package httpapi

// AssessmentHandler has no operations yet.
type AssessmentHandler struct{}
