package suggestion

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/apperror"
	"voltine/server/internal/database"
	"voltine/server/internal/device"
	"voltine/server/internal/event"
	"voltine/server/internal/home"
	"voltine/server/internal/locale"
	"voltine/server/internal/schedule"
	"voltine/server/internal/suggestion/planner"
)

// Errors of accepting and rejecting.
var (
	ErrOutdated        = apperror.New(http.StatusConflict, "suggestion_outdated", "the suggestion is no longer valid")
	ErrAlreadyAccepted = apperror.New(http.StatusConflict, "suggestion_already_accepted", "the suggestion is already accepted")
)

// AcceptSuggestion validates an open suggestion against today's data and saves its schedule.
// Accepting it again changes nothing. One that has become invalid is withdrawn and gives ErrOutdated.
func (s *Service) AcceptSuggestion(
	ctx context.Context, owner home.Ref, id uuid.UUID, language locale.Locale,
) (api.Suggestion, error) {
	result, err := s.updateSuggestion(ctx, owner, id, language, func(queries *database.Queries, stored *suggestion) error {
		if stored.Status != statusOpen {
			return nil
		}
		input, err := s.loadCurrentInput(ctx, queries, owner)
		if err != nil {
			return err
		}
		proposals := planner.Plan(input.Home, func(candidate schedule.Schedule) bool {
			return stored.proposesSchedule(candidate) && input.supportsSchedule(candidate)
		})
		if len(proposals) > 0 {
			return s.applySuggestion(ctx, queries, owner, stored)
		}
		if err := stored.saveStatus(ctx, queries, statusWithdrawn, input.Now); err != nil {
			return err
		}
		return s.generateInTransaction(ctx, queries, owner)
	})
	if err == nil && result.Status != statusAccepted {
		return api.Suggestion{}, ErrOutdated
	}
	return result, err
}

// applySuggestion saves a replacement under the id of the replaced schedule, so the device is never without one.
func (s *Service) applySuggestion(ctx context.Context, queries *database.Queries, owner home.Ref, stored *suggestion) error {
	proposed := stored.proposal.Schedule
	if proposed.ID == uuid.Nil {
		proposed.ID = uuid.New()
	}
	if err := s.schedules.SaveInTransaction(ctx, queries, owner, proposed, nil); err != nil {
		return err
	}
	if err := queries.UnlinkSuggestionSchedule(ctx, &proposed.ID); err != nil {
		return err
	}
	stored.ScheduleID = &proposed.ID
	return stored.saveStatus(ctx, queries, statusAccepted, s.clock.Now())
}

// RejectSuggestion dismisses a suggestion. Nothing on the same subject is proposed for 8 weeks.
func (s *Service) RejectSuggestion(
	ctx context.Context, owner home.Ref, id uuid.UUID, language locale.Locale,
) (api.Suggestion, error) {
	return s.updateSuggestion(ctx, owner, id, language, func(queries *database.Queries, stored *suggestion) error {
		switch stored.Status {
		case statusAccepted:
			return ErrAlreadyAccepted
		case statusRejected:
			return nil
		default:
			return stored.saveStatus(ctx, queries, statusRejected, s.clock.Now())
		}
	})
}

// updateSuggestion runs update with the home's row locked, and returns the suggestion as update left it.
func (s *Service) updateSuggestion(
	ctx context.Context, owner home.Ref, id uuid.UUID, language locale.Locale, update func(*database.Queries, *suggestion) error,
) (api.Suggestion, error) {
	var result api.Suggestion
	err := s.store.RunHomeTransaction(ctx, owner.ID, func(queries *database.Queries) error {
		stored, err := getSuggestion(ctx, queries, owner.ID, id)
		if err != nil {
			return err
		}
		if err := update(queries, &stored); err != nil {
			return err
		}
		target, err := device.Get(ctx, queries, owner.ID, stored.DeviceID)
		if err != nil {
			return err
		}
		result = convertSuggestion(stored, target, language)
		return event.PublishHomeChange(ctx, queries, owner.ID, api.EventTypeSuggestions)
	})
	return result, err
}
