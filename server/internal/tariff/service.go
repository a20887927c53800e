package tariff

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"voltine/server/api"
	"voltine/server/internal/apperror"
	"voltine/server/internal/database"
	"voltine/server/internal/home"
)

// MaxVersionCount bounds the history that every chart loads. It allows a new price each month for ten years.
const MaxVersionCount = 120

var (
	// ErrTooManyVersions reports an attempt to exceed MaxVersionCount.
	ErrTooManyVersions = apperror.New(http.StatusConflict, "too_many_tariff_versions",
		fmt.Sprintf("a home has at most %d tariff versions", MaxVersionCount))
	// ErrNotFound reports that the home has no such tariff version.
	ErrNotFound = apperror.NewNotFound("tariff")
	// ErrLastVersion reports an attempt to leave a home without a tariff.
	ErrLastVersion = apperror.New(http.StatusConflict, "last_tariff_version", "the only tariff version cannot be deleted")
)

// ChangeListener runs in the transaction that changes a home's tariffs, with the home's row locked.
type ChangeListener func(ctx context.Context, queries *database.Queries, homeID uuid.UUID) error

// Service reads and saves tariff versions and the comparison tariff.
type Service struct {
	store    *database.Store
	clock    clockwork.Clock
	listener ChangeListener
}

// NewService returns a service that calls listener after every change.
func NewService(store *database.Store, clock clockwork.Clock, listener ChangeListener) *Service {
	return &Service{store: store, clock: clock, listener: listener}
}

// GetCurrentVersion returns the version that prices today.
func (s *Service) GetCurrentVersion(ctx context.Context, ref home.Ref) (api.Tariff, error) {
	history, err := LoadHistory(ctx, s.store.Queries, ref.ID)
	if err != nil {
		return api.Tariff{}, err
	}
	if len(history) == 0 {
		return api.Tariff{}, ErrNotFound
	}
	return convertVersion(ref.ID, history.VersionOn(ref.DateOf(s.clock.Now()))), nil
}

// ListVersions returns the home's versions, newest first.
func (s *Service) ListVersions(ctx context.Context, homeID uuid.UUID) ([]api.Tariff, error) {
	history, err := LoadHistory(ctx, s.store.Queries, homeID)
	versions := make([]api.Tariff, 0, len(history))
	for _, version := range slices.Backward(history) {
		versions = append(versions, convertVersion(homeID, version))
	}
	return versions, err
}

// SaveVersion adds or replaces the version that starts on input.ValidFrom. Without that date,
// it corrects the current version, or creates the first one from today.
func (s *Service) SaveVersion(ctx context.Context, ref home.Ref, input api.TariffInput) (api.Tariff, error) {
	tariff, encoded, err := encodeInput(input)
	if err != nil {
		return api.Tariff{}, err
	}
	version := Version{ValidFrom: ref.DateOf(s.clock.Now()), Tariff: tariff}
	err = s.runChange(ctx, ref.ID, func(queries *database.Queries) error {
		history, err := LoadHistory(ctx, queries, ref.ID)
		if err != nil {
			return err
		}
		if validFrom := parseValidFrom(input); validFrom != nil {
			version.ValidFrom = *validFrom
		} else if len(history) > 0 {
			version.ValidFrom = history.VersionOn(version.ValidFrom).ValidFrom
		}
		if len(history) >= MaxVersionCount && history.VersionOn(version.ValidFrom).ValidFrom != version.ValidFrom {
			return ErrTooManyVersions
		}
		version.ID, err = queries.UpsertTariffVersion(ctx, database.UpsertTariffVersionParams{
			HomeID: ref.ID, ValidFrom: version.ValidFrom, Tariff: encoded,
		})
		return err
	})
	return convertVersion(ref.ID, version), err
}

// UpdateVersion corrects one version, and moves it if input has a ValidFrom.
func (s *Service) UpdateVersion(ctx context.Context, homeID, id uuid.UUID, input api.TariffInput) (api.Tariff, error) {
	tariff, encoded, err := encodeInput(input)
	if err != nil {
		return api.Tariff{}, err
	}
	version := Version{ID: id, Tariff: tariff}
	err = s.runChange(ctx, homeID, func(queries *database.Queries) error {
		version.ValidFrom, err = queries.UpdateTariffVersion(ctx, database.UpdateTariffVersionParams{
			HomeID: homeID, ID: id, ValidFrom: parseValidFrom(input), Tariff: encoded,
		})
		switch {
		case database.IsNotFound(err):
			return ErrNotFound
		case database.IsUniqueViolation(err):
			return apperror.NewInvalidField("validFrom", "duplicate")
		default:
			return err
		}
	})
	return convertVersion(homeID, version), err
}

// DeleteVersion deletes one version, unless it is the only one.
func (s *Service) DeleteVersion(ctx context.Context, homeID, id uuid.UUID) error {
	return s.runChange(ctx, homeID, func(queries *database.Queries) error {
		history, err := LoadHistory(ctx, queries, homeID)
		switch {
		case err != nil:
			return err
		case !slices.ContainsFunc(history, func(version Version) bool { return version.ID == id }):
			return ErrNotFound
		case len(history) == 1:
			return ErrLastVersion
		default:
			return queries.DeleteTariffVersion(ctx, database.DeleteTariffVersionParams{HomeID: homeID, ID: id})
		}
	})
}

func (s *Service) runChange(ctx context.Context, homeID uuid.UUID, applyChange func(*database.Queries) error) error {
	return s.store.RunHomeTransaction(ctx, homeID, func(queries *database.Queries) error {
		if err := applyChange(queries); err != nil {
			return fmt.Errorf("change tariffs of home %s: %w", homeID, err)
		}
		return s.listener(ctx, queries, homeID)
	})
}

// encodeInput returns the tariff that input describes and its stored form.
func encodeInput(input api.TariffInput) (Tariff, []byte, error) {
	tariff, err := parseInput(input)
	if err != nil {
		return Tariff{}, nil, err
	}
	encoded, err := json.Marshal(tariff)
	return tariff, encoded, err
}
