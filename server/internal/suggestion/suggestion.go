// Package suggestion stores the planner's proposals, applies the accepted ones and measures what they save.
package suggestion

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/goccy/go-json"
	"github.com/google/uuid"

	"voltine/server/internal/apperror"
	"voltine/server/internal/database"
	"voltine/server/internal/schedule"
	"voltine/server/internal/suggestion/planner"
)

const (
	statusOpen     = "open"
	statusAccepted = "accepted"
	statusRejected = "rejected"
	// statusWithdrawn marks a suggestion that the planner no longer proposes. It is never listed.
	statusWithdrawn = "withdrawn"
)

// ErrNotFound reports that the home has no suggestion with the given id.
var ErrNotFound = apperror.NewNotFound("suggestion")

// suggestion is a row of suggestions with its proposal decoded.
type suggestion struct {
	database.Suggestion
	proposal planner.Proposal
}

// proposesSchedule reports whether candidate is the suggested schedule.
func (s suggestion) proposesSchedule(candidate schedule.Schedule) bool {
	proposed := s.proposal.Schedule
	return s.hasSameSubject(candidate) && proposed.Start == candidate.Start && proposed.End == candidate.End &&
		slices.Equal(proposed.Days, candidate.Days) && proposed.GetStartCommand() == candidate.GetStartCommand()
}

// hasSameSubject reports whether candidate concerns the same device and replaces the same schedule, if any.
func (s suggestion) hasSameSubject(candidate schedule.Schedule) bool {
	return s.DeviceID == candidate.DeviceID && s.proposal.Schedule.ID == candidate.ID
}

func (s *suggestion) saveStatus(ctx context.Context, queries *database.Queries, status string, now time.Time) error {
	s.Status, s.StatusChangedAt = status, now.UTC().Truncate(time.Microsecond)
	err := queries.UpdateSuggestionStatus(ctx, database.UpdateSuggestionStatusParams{
		HomeID: s.HomeID, ID: s.ID, Status: s.Status, ScheduleID: s.ScheduleID, StatusChangedAt: s.StatusChangedAt,
	})
	if err != nil {
		return fmt.Errorf("set status of suggestion %s to %s: %w", s.ID, status, err)
	}
	return nil
}

// listSuggestions returns the open suggestions by saving, then the others from the newest.
func listSuggestions(ctx context.Context, queries *database.Queries, homeID uuid.UUID) ([]suggestion, error) {
	rows, err := queries.ListSuggestions(ctx, homeID)
	if err != nil {
		return nil, fmt.Errorf("list suggestions of home %s: %w", homeID, err)
	}
	suggestions := make([]suggestion, len(rows))
	for index, row := range rows {
		suggestions[index].Suggestion = row
		if err := json.Unmarshal(row.Proposal, &suggestions[index].proposal); err != nil {
			return nil, fmt.Errorf("decode suggestion %s: %w", row.ID, err)
		}
	}
	return suggestions, nil
}

func getSuggestion(ctx context.Context, queries *database.Queries, homeID, id uuid.UUID) (suggestion, error) {
	suggestions, err := listSuggestions(ctx, queries, homeID)
	if err != nil {
		return suggestion{}, err
	}
	index := slices.IndexFunc(suggestions, func(stored suggestion) bool { return stored.ID == id })
	if index < 0 {
		return suggestion{}, ErrNotFound
	}
	return suggestions[index], nil
}
