package suggestion

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"voltine/server/api"
	"voltine/server/internal/database"
	"voltine/server/internal/device"
	"voltine/server/internal/home"
	"voltine/server/internal/locale"
	"voltine/server/internal/money"
	"voltine/server/internal/reading"
	"voltine/server/internal/schedule"
)

// Service generates, lists, accepts and rejects suggestions.
type Service struct {
	store     *database.Store
	clock     clockwork.Clock
	readings  *reading.Service
	schedules *schedule.Service
}

// NewService returns a service that saves accepted suggestions through schedules.
func NewService(store *database.Store, clock clockwork.Clock, readings *reading.Service, schedules *schedule.Service) *Service {
	return &Service{store: store, clock: clock, readings: readings, schedules: schedules}
}

// getSummary returns the number of open suggestions and their total monthly saving.
func getSummary(ctx context.Context, queries *database.Queries, homeID uuid.UUID) (api.SuggestionSummary, error) {
	row, err := queries.SummarizeOpenSuggestions(ctx, homeID)
	if err != nil {
		return api.SuggestionSummary{}, fmt.Errorf("summarize suggestions of home %s: %w", homeID, err)
	}
	return ConvertSummary(row), nil
}

// ConvertSummary returns the API model of row.
func ConvertSummary(row database.SummarizeOpenSuggestionsRow) api.SuggestionSummary {
	return api.SuggestionSummary{OpenCount: row.OpenCount, SavingEur: money.Amount(row.SavingPicoeuros).Euros()}
}

// List returns the home's open suggestions by saving, then the accepted and rejected ones from the newest.
func List(ctx context.Context, queries *database.Queries, homeID uuid.UUID, language locale.Locale) ([]api.Suggestion, error) {
	stored, err := listSuggestions(ctx, queries, homeID)
	if err != nil {
		return nil, err
	}
	devices, err := device.List(ctx, queries, homeID)
	items := []api.Suggestion{}
	for _, item := range stored {
		index := slices.IndexFunc(devices, func(target device.Device) bool { return target.ID == item.DeviceID })
		if index >= 0 && item.Status != statusWithdrawn {
			items = append(items, convertSuggestion(item, devices[index], language))
		}
	}
	return items, err
}

// ListSuggestions returns the open and the accepted suggestions, and says why none is open.
func (s *Service) ListSuggestions(ctx context.Context, owner home.Ref, language locale.Locale) (api.SuggestionList, error) {
	items, err := List(ctx, s.store.Queries, owner.ID, language)
	if err != nil {
		return api.SuggestionList{}, err
	}
	isRejected := func(item api.Suggestion) bool { return item.Status == statusRejected }
	list := api.SuggestionList{Items: slices.DeleteFunc(items, isRejected)}
	if list.Summary, err = getSummary(ctx, s.store.Queries, owner.ID); err != nil || list.Summary.OpenCount > 0 {
		return list, err
	}
	input, err := s.loadCurrentInput(ctx, s.store.Queries, owner)
	if err != nil {
		return api.SuggestionList{}, err
	}
	remainingDayCount, isLearning := input.countRemainingDays()
	switch {
	case len(input.controllableDevices) == 0:
		list.EmptyReason = new(api.SuggestionEmptyReasonNoDevice)
	case len(input.Devices) == 0:
		list.EmptyReason = new(api.SuggestionEmptyReasonRatedPowerRequired)
	case isLearning:
		list.EmptyReason, list.RemainingDayCount = new(api.SuggestionEmptyReasonLearning), &remainingDayCount
	default:
		list.EmptyReason = new(api.SuggestionEmptyReasonNothingToGain)
	}
	return list, nil
}
