package assessment

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/advice"
	"voltine/server/internal/analysis"
	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/event"
	"voltine/server/internal/home"
	"voltine/server/internal/job"
)

// JobName names the job that generates the assessments.
const JobName = "generate_assessments"

// maxHomesPerTick bounds the memory of a tick. The next tick takes the remaining homes.
const maxHomesPerTick = 50_000

// NewJob returns the job that writes the missing and outdated assessments of each home.
func (s *Service) NewJob() job.Job {
	return job.Job{
		Name:     JobName,
		CronSpec: "* * * * *",
		Timeout:  time.Minute,
		ListDue: func(ctx context.Context) ([]uuid.UUID, error) {
			return s.store.ListHomesDueForAssessment(ctx, database.ListHomesDueForAssessmentParams{
				Now: s.clock.Now(), MaxCount: maxHomesPerTick,
			})
		},
		Run: s.refreshIfDue,
	}
}

// refreshIfDue runs in the job and before every read, so a read never waits for the job.
func (s *Service) refreshIfDue(ctx context.Context, homeID uuid.UUID) error {
	now := s.clock.Now()
	// The first check spares an ordinary read the home's lock.
	_, err := s.store.GetDueAssessmentMonth(ctx, database.GetDueAssessmentMonthParams{HomeID: homeID, Now: now})
	if err == nil {
		err = s.store.RunHomeTransaction(ctx, homeID, func(queries *database.Queries) error {
			return s.refreshHome(ctx, queries, homeID, now)
		})
	}
	if err != nil && !database.IsNotFound(err) && !errors.Is(err, home.ErrNotFound) {
		return fmt.Errorf("refresh assessments of home %s: %w", homeID, err)
	}
	return nil
}

func (s *Service) refreshHome(ctx context.Context, queries *database.Queries, homeID uuid.UUID, now time.Time) error {
	firstDate, err := queries.GetDueAssessmentMonth(ctx, database.GetDueAssessmentMonthParams{HomeID: homeID, Now: now})
	if err != nil {
		return err
	}
	ref, err := home.LoadRef(ctx, queries, homeID)
	if err != nil {
		return err
	}
	firstMonth, lastMonth := firstDate.Month(), getLatestDueMonth(ref, now)
	if firstMonth <= lastMonth {
		if err := s.writeAssessments(ctx, queries, ref, firstMonth, lastMonth); err != nil {
			return err
		}
	}
	return queries.AdvanceAssessmentCursor(ctx, database.AdvanceAssessmentCursorParams{
		HomeID: homeID, FirstMonth: (lastMonth + 1).FirstDate(), DueAt: getDueTime(ref, lastMonth+1),
	})
}

func (s *Service) writeAssessments(
	ctx context.Context, queries *database.Queries, ref home.Ref, firstMonth, lastMonth calendar.Month,
) error {
	dates := calendar.Range{From: advice.GetInputDates(firstMonth).From, To: lastMonth.Range().To}
	data, err := analysis.LoadHomeData(ctx, queries, s.readings, ref, dates)
	if err != nil {
		return err
	}
	comparison, err := analysis.LoadComparisonData(ctx, queries, s.readings, ref, dates)
	if err != nil {
		return err
	}
	simulation := analysis.NewSimulation(data, comparison)

	var emptyMonths []calendar.Date
	for month := firstMonth; month <= lastMonth; month++ {
		summary := analysis.SummarizeMonth(data.Days, month)
		if !summary.HasReadings() {
			emptyMonths = append(emptyMonths, month.FirstDate())
		} else if err := s.writeAssessment(ctx, queries, data, simulation, summary); err != nil {
			return fmt.Errorf("write assessment of %s: %w", month, err)
		}
	}
	if len(emptyMonths) > 0 {
		if err := queries.ClearAssessments(ctx, database.ClearAssessmentsParams{HomeID: ref.ID, Months: emptyMonths}); err != nil {
			return err
		}
	}
	return event.PublishHomeChange(ctx, queries, ref.ID, api.EventTypeAssessments)
}

func (s *Service) writeAssessment(
	ctx context.Context, queries *database.Queries,
	data analysis.HomeData, simulation *analysis.Simulation, summary analysis.MonthSummary,
) error {
	input, err := s.loadAdviceInput(ctx, queries, data, simulation, summary)
	if err != nil {
		return err
	}
	items, err := json.Marshal(advice.GenerateItems(input))
	if err != nil {
		return err
	}
	return queries.UpsertAssessment(ctx, database.UpsertAssessmentParams{
		HomeID: data.Ref.ID, Month: summary.Month.FirstDate(), Advice: items,
	})
}
