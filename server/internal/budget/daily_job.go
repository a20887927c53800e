package budget

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/home"
	"voltine/server/internal/job"
)

// DailyJobName names the job that evaluates each home's alerts once a day.
const DailyJobName = "evaluate_alerts"

// evaluationTime is local to the home, so that the job pushes nothing at night.
const evaluationTime calendar.TimeOfDay = 9 * 60

// NewDailyJob returns the job that notices a budget level reached by the standing charge alone.
func (s *Service) NewDailyJob() job.Job {
	return job.Job{
		Name:     DailyJobName,
		CronSpec: "*/15 * * * *",
		Timeout:  time.Minute,
		ListDue: func(ctx context.Context) ([]uuid.UUID, error) {
			return s.store.ListHomeIDsDueForEvaluation(ctx, s.clock.Now())
		},
		Run: s.runDailyEvaluation,
	}
}

func (s *Service) runDailyEvaluation(ctx context.Context, homeID uuid.UUID) error {
	homeRef, err := home.LoadRef(ctx, s.store.Queries, homeID)
	if errors.Is(err, home.ErrNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	return s.store.RunHomeTransaction(ctx, homeID, func(queries *database.Queries) error {
		if err := s.evaluateAlerts(ctx, queries, homeRef, deliverWithPush); err != nil {
			return err
		}
		return queries.SetNextEvaluation(ctx, database.SetNextEvaluationParams{
			HomeID: homeID, NextEvaluationAt: computeNextEvaluationTime(homeRef, s.clock.Now()),
		})
	})
}

func computeNextEvaluationTime(homeRef home.Ref, now time.Time) time.Time {
	return homeRef.DateOf(now).AddDays(1).At(evaluationTime, homeRef.Location)
}
