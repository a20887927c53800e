package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/database"
)

// GetUser returns the user with the given id.
func (s *Service) GetUser(ctx context.Context, id uuid.UUID) (api.User, error) {
	user, err := s.store.GetUser(ctx, id)
	if err != nil {
		return api.User{}, fmt.Errorf("get user %s: %w", id, err)
	}
	return describeUser(ctx, s.store.Queries, user)
}

// UpdateUser changes the fields that input has.
func (s *Service) UpdateUser(ctx context.Context, id uuid.UUID, input api.UserInput) (api.User, error) {
	user, err := s.store.UpdateUser(ctx, database.UpdateUserParams{
		ID: id, Locale: (*string)(input.Locale), OnboardingCompleted: input.OnboardingCompleted,
	})
	if err != nil {
		return api.User{}, fmt.Errorf("update user %s: %w", id, err)
	}
	return describeUser(ctx, s.store.Queries, user)
}

func describeUser(ctx context.Context, queries *database.Queries, user database.User) (api.User, error) {
	progress, err := queries.GetOnboardingProgress(ctx, user.ID)
	if err != nil {
		return api.User{}, fmt.Errorf("get onboarding progress of user %s: %w", user.ID, err)
	}
	step := api.OnboardingStepDone
	switch {
	case !progress.HasHome:
		step = api.OnboardingStepHome
	case !progress.HasTariff:
		step = api.OnboardingStepTariff
	case !user.OnboardingCompleted:
		step = api.OnboardingStepMeter
	}
	return api.User{
		ID: user.ID, Email: user.Email, Locale: api.Locale(user.Locale), OnboardingStep: step, CreatedAt: user.CreatedAt,
	}, nil
}
