package httpapi

import (
	"context"

	"voltine/server/api"
	"voltine/server/internal/assessment"
	"voltine/server/internal/locale"
)

// AssessmentHandler serves the monthly assessments.
type AssessmentHandler struct {
	Assessments *assessment.Service
}

// ListAssessments serves GET /assessments.
func (h AssessmentHandler) ListAssessments(
	ctx context.Context, _ api.ListAssessmentsRequestObject,
) (api.ListAssessmentsResponseObject, error) {
	items, err := h.Assessments.ListAssessments(ctx, getHome(ctx), locale.Locale(getPrincipal(ctx).Locale))
	return api.ListAssessments200JSONResponse{Items: items}, err
}

// GetAssessment serves GET /assessments/{id}.
func (h AssessmentHandler) GetAssessment(
	ctx context.Context, request api.GetAssessmentRequestObject,
) (api.GetAssessmentResponseObject, error) {
	report, err := h.Assessments.GetAssessment(ctx, getHome(ctx), request.ID, locale.Locale(getPrincipal(ctx).Locale))
	return api.GetAssessment200JSONResponse(report), err
}

// UpdateAdvice serves PUT /assessments/{id}/advice/{adviceId}.
func (h AssessmentHandler) UpdateAdvice(
	ctx context.Context, request api.UpdateAdviceRequestObject,
) (api.UpdateAdviceResponseObject, error) {
	language := locale.Locale(getPrincipal(ctx).Locale)
	report, err := h.Assessments.MarkAdvice(ctx, getHome(ctx), request.ID, request.AdviceID, request.Body.Done, language)
	return api.UpdateAdvice200JSONResponse(report), err
}
