package tariff

import (
	"context"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/apperror"
	"voltine/server/internal/database"
	"voltine/server/internal/home"
)

// ErrComparisonNotFound reports that the user has not entered a tariff to compare with.
var ErrComparisonNotFound = apperror.NewNotFound("comparison_tariff")

// GetComparison returns the tariff that the analysis simulates.
func (s *Service) GetComparison(ctx context.Context, homeID uuid.UUID) (api.Tariff, error) {
	version, err := loadComparisonVersion(ctx, s.store.Queries, homeID)
	if database.IsNotFound(err) {
		return api.Tariff{}, ErrComparisonNotFound
	}
	return convertVersion(homeID, version), err
}

// SaveComparison creates or replaces the comparison tariff. Its ValidFrom is the day of the save.
func (s *Service) SaveComparison(ctx context.Context, ref home.Ref, input api.TariffInput) (api.Tariff, error) {
	tariff, encoded, err := encodeInput(input)
	if err != nil {
		return api.Tariff{}, err
	}
	version := Version{ValidFrom: ref.DateOf(s.clock.Now()), Tariff: tariff}
	err = s.runChange(ctx, ref.ID, func(queries *database.Queries) error {
		version.ID, err = queries.UpsertComparisonTariff(ctx, database.UpsertComparisonTariffParams{
			HomeID: ref.ID, ValidFrom: version.ValidFrom, Tariff: encoded,
		})
		return err
	})
	return convertVersion(ref.ID, version), err
}

// DeleteComparison removes the comparison tariff, if there is one.
func (s *Service) DeleteComparison(ctx context.Context, homeID uuid.UUID) error {
	return s.runChange(ctx, homeID, func(queries *database.Queries) error {
		return queries.DeleteComparisonTariff(ctx, homeID)
	})
}
