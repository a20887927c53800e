// Package assessment keeps a report with advice for each finished month of a home.
package assessment

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"voltine/server/api"
	"voltine/server/internal/apperror"
	"voltine/server/internal/database"
	"voltine/server/internal/event"
	"voltine/server/internal/home"
	"voltine/server/internal/locale"
	"voltine/server/internal/reading"
)

// The errors for an id that the home does not have.
var (
	ErrNotFound       = apperror.NewNotFound("assessment")
	ErrAdviceNotFound = apperror.NewNotFound("advice")
)

// Service generates and reads assessments.
type Service struct {
	store    *database.Store
	readings *reading.Service
	clock    clockwork.Clock
}

// NewService returns a service that reads from store and readings.
func NewService(store *database.Store, readings *reading.Service, clock clockwork.Clock) *Service {
	return &Service{store: store, readings: readings, clock: clock}
}

// ListAssessments returns the home's assessments, newest first, worded in language.
func (s *Service) ListAssessments(ctx context.Context, ref home.Ref, language locale.Locale) ([]api.Assessment, error) {
	if err := s.refreshIfDue(ctx, ref.ID); err != nil {
		return nil, err
	}
	rows, err := s.store.ListAssessments(ctx, ref.ID)
	if err != nil {
		return nil, fmt.Errorf("list assessments of home %s: %w", ref.ID, err)
	}
	return s.loadReports(ctx, ref, rows, language)
}

// GetAssessment returns one assessment worded in language, or ErrNotFound.
func (s *Service) GetAssessment(ctx context.Context, ref home.Ref, id uuid.UUID, language locale.Locale) (api.Assessment, error) {
	if err := s.refreshIfDue(ctx, ref.ID); err != nil {
		return api.Assessment{}, err
	}
	row, err := s.store.GetAssessment(ctx, database.GetAssessmentParams{HomeID: ref.ID, ID: id})
	if database.IsNotFound(err) {
		return api.Assessment{}, ErrNotFound
	}
	if err != nil {
		return api.Assessment{}, fmt.Errorf("get assessment %s: %w", id, err)
	}
	reports, err := s.loadReports(ctx, ref, []database.Assessment{row}, language)
	if err != nil {
		return api.Assessment{}, err
	}
	if len(reports) == 0 {
		return api.Assessment{}, ErrNotFound
	}
	return reports[0], nil
}

// MarkAdvice marks an advice item as done or not, and returns its assessment.
func (s *Service) MarkAdvice(
	ctx context.Context, ref home.Ref, id uuid.UUID, adviceID string, isDone bool, language locale.Locale,
) (api.Assessment, error) {
	report, err := s.GetAssessment(ctx, ref, id, language)
	if err != nil {
		return api.Assessment{}, err
	}
	index := slices.IndexFunc(report.Advice, func(item api.Advice) bool { return item.ID == adviceID })
	if index < 0 {
		return api.Assessment{}, ErrAdviceNotFound
	}
	err = s.store.RunTransaction(ctx, func(queries *database.Queries) error {
		err := queries.MarkAdvice(ctx, database.MarkAdviceParams{HomeID: ref.ID, ID: id, Code: adviceID, IsDone: isDone})
		if err != nil {
			return err
		}
		return event.PublishHomeChange(ctx, queries, ref.ID, api.EventTypeAssessments)
	})
	if err != nil {
		return api.Assessment{}, fmt.Errorf("mark advice %s of assessment %s: %w", adviceID, id, err)
	}
	report.Advice[index].Done = isDone
	return report, nil
}
