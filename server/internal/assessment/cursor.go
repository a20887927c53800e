package assessment

import (
	"context"
	"fmt"
	"time"

	"voltine/server/api"
	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/event"
	"voltine/server/internal/home"
	"voltine/server/internal/reading"
)

// getDueTime returns the start of the 2nd of the next month, when the meter has delivered the last day of month.
func getDueTime(ref home.Ref, month calendar.Month) time.Time {
	return (month.Range().To + 1).Start(ref.Location)
}

// getLatestDueMonth returns the latest month whose due time is not after now.
func getLatestDueMonth(ref home.Ref, now time.Time) calendar.Month {
	return (ref.DateOf(now) - 1).Month() - 1
}

// HandleReadingChange marks the assessments from the first changed month as out of date. The later
// ones are included because their advice compares them with earlier months.
func (s *Service) HandleReadingChange(ctx context.Context, queries *database.Queries, change reading.Change) error {
	if change.IsTariffChange {
		return s.InvalidateAssessments(ctx, queries, change.Home)
	}
	ref, month := change.Home, change.Dates[0].Month()
	err := queries.RewindAssessmentCursor(ctx, database.RewindAssessmentCursorParams{
		HomeID: ref.ID, FirstMonth: month.FirstDate(), DueAt: getDueTime(ref, month),
	})
	if err != nil {
		return fmt.Errorf("rewind assessment cursor of home %s to %s: %w", ref.ID, month, err)
	}
	if month > getLatestDueMonth(ref, s.clock.Now()) {
		return nil
	}
	return event.PublishHomeChange(ctx, queries, ref.ID, api.EventTypeAssessments)
}

// InvalidateAssessments marks all of the home's assessments as out of date.
func (s *Service) InvalidateAssessments(ctx context.Context, queries *database.Queries, ref home.Ref) error {
	err := queries.ResetAssessmentCursor(ctx, database.ResetAssessmentCursorParams{HomeID: ref.ID, Now: s.clock.Now()})
	if err != nil {
		return fmt.Errorf("reset assessment cursor of home %s: %w", ref.ID, err)
	}
	return event.PublishHomeChange(ctx, queries, ref.ID, api.EventTypeAssessments)
}
