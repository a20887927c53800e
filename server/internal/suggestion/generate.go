package suggestion

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/event"
	"voltine/server/internal/home"
	"voltine/server/internal/job"
	"voltine/server/internal/schedule"
	"voltine/server/internal/suggestion/planner"
)

// JobName names the job that plans each home when it is due.
const JobName = "generate_suggestions"

const (
	maxHomesPerTick      = 10_000
	planIntervalDayCount = 7
	rejectionDuration    = 8 * 7 * 24 * time.Hour
)

// NewJob returns the job that plans each home weekly, and sooner when its inputs change.
func (s *Service) NewJob() job.Job {
	return job.Job{
		Name:     JobName,
		CronSpec: "* * * * *",
		Timeout:  time.Minute,
		ListDue: func(ctx context.Context) ([]uuid.UUID, error) {
			params := database.ListHomesDueForSuggestionsParams{Now: s.clock.Now(), RowLimit: maxHomesPerTick}
			return s.store.ListHomesDueForSuggestions(ctx, params)
		},
		Run: s.GenerateSuggestions,
	}
}

// GenerateSuggestions brings the home's open suggestions and measured savings up to date.
func (s *Service) GenerateSuggestions(ctx context.Context, homeID uuid.UUID) error {
	owner, err := home.LoadRef(ctx, s.store.Queries, homeID)
	if errors.Is(err, home.ErrNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	err = s.store.RunHomeTransaction(ctx, homeID, func(queries *database.Queries) error {
		return s.generateInTransaction(ctx, queries, owner)
	})
	if err != nil {
		return fmt.Errorf("generate suggestions for home %s: %w", homeID, err)
	}
	return nil
}

func (s *Service) generateInTransaction(ctx context.Context, queries *database.Queries, owner home.Ref) error {
	input, err := s.loadCurrentInput(ctx, queries, owner)
	if err != nil {
		return err
	}
	expired := database.DeleteDismissedSuggestionsParams{HomeID: owner.ID, Until: input.Now.Add(-rejectionDuration)}
	if err := queries.DeleteDismissedSuggestions(ctx, expired); err != nil {
		return err
	}
	stored, err := listSuggestions(ctx, queries, owner.ID)
	if err != nil {
		return err
	}
	proposals := planner.Plan(input.Home, func(candidate schedule.Schedule) bool {
		return input.supportsSchedule(candidate) && !isSuppressed(candidate, stored, input.Now)
	})
	if err := replaceOpenSuggestions(ctx, queries, owner.ID, stored, proposals, input.Now); err != nil {
		return err
	}
	if err := s.measureSavings(ctx, queries, owner, stored); err != nil {
		return err
	}
	nextRun := database.SetSuggestionsDueAtParams{
		ID: owner.ID, SuggestionsDueAt: getNextDueDate(input, stored).Start(owner.Location),
	}
	if err := queries.SetSuggestionsDueAt(ctx, nextRun); err != nil {
		return err
	}
	return event.PublishHomeChange(ctx, queries, owner.ID, api.EventTypeSuggestions)
}

// isSuppressed reports whether candidate repeats a rejected suggestion, whatever its times, or moves a warm-up
// again while the history still holds the days from before the last move.
func isSuppressed(candidate schedule.Schedule, stored []suggestion, now time.Time) bool {
	return slices.ContainsFunc(stored, func(earlier suggestion) bool {
		isRecentWarmUp := earlier.Status == statusAccepted && earlier.proposal.Reason.Code == planner.ReasonWarmUp &&
			earlier.StatusChangedAt.AddDate(0, 0, planner.HistoryDayCount).After(now)
		return (earlier.Status == statusRejected || isRecentWarmUp) && earlier.hasSameSubject(candidate)
	})
}

// replaceOpenSuggestions keeps the id of a suggestion that is proposed again, and withdraws the others.
func replaceOpenSuggestions(
	ctx context.Context, queries *database.Queries, homeID uuid.UUID,
	stored []suggestion, proposals []planner.Proposal, now time.Time,
) error {
	outdated := slices.DeleteFunc(slices.Clone(stored), func(earlier suggestion) bool { return earlier.Status != statusOpen })
	for _, proposal := range proposals {
		encoded, err := json.Marshal(proposal)
		if err != nil {
			return err
		}
		params := database.UpsertOpenSuggestionParams{
			ID: uuid.New(), HomeID: homeID, DeviceID: proposal.Schedule.DeviceID,
			Proposal: encoded, SavingPicoeuros: int64(proposal.Saving), Now: now,
		}
		isSame := func(earlier suggestion) bool { return earlier.proposesSchedule(proposal.Schedule) }
		if index := slices.IndexFunc(outdated, isSame); index >= 0 {
			params.ID = outdated[index].ID
			outdated = slices.Delete(outdated, index, index+1)
		}
		if err := queries.UpsertOpenSuggestion(ctx, params); err != nil {
			return err
		}
	}
	for _, withdrawn := range outdated {
		if err := withdrawn.saveStatus(ctx, queries, statusWithdrawn, now); err != nil {
			return err
		}
	}
	return nil
}

// getNextDueDate returns the day a week from now, or the earlier one on which a device can have enough
// history, a saving can first be measured, or the tariff version or the season changes.
func getNextDueDate(input planInput, stored []suggestion) calendar.Date {
	today := calendar.DateOf(input.Now, input.Location)
	dueDate := today.AddDays(planIntervalDayCount)
	if dayCount, isLearning := input.countRemainingDays(); isLearning {
		dueDate = today.AddDays(dayCount)
	}
	for _, accepted := range filterMeasurable(stored, input.Now) {
		if accepted.MeasuredTotalPicoeuros == nil {
			firstDate := calendar.DateOf(accepted.StatusChangedAt, input.Location).AddDays(planner.MinDayCount)
			dueDate = min(dueDate, max(firstDate, today+1))
		}
	}
	for date := today + 1; date < dueDate; date++ {
		if !planner.HasSamePrices(input.Tariffs, today, date) {
			return date
		}
	}
	return dueDate
}
