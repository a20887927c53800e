package tariff

import (
	"context"
	"fmt"

	"github.com/goccy/go-json"
	"github.com/google/uuid"

	"voltine/server/internal/database"
)

// LoadHistory returns the home's tariff versions. It is empty until the user has saved a tariff.
func LoadHistory(ctx context.Context, queries *database.Queries, homeID uuid.UUID) (History, error) {
	rows, err := queries.ListTariffVersions(ctx, homeID)
	if err != nil {
		return nil, fmt.Errorf("list tariff versions of home %s: %w", homeID, err)
	}
	return DecodeHistory(rows)
}

// DecodeHistory converts the rows of ListTariffVersions.
func DecodeHistory(rows []database.ListTariffVersionsRow) (history History, err error) {
	history = make(History, len(rows))
	for index, row := range rows {
		if history[index], err = decodeVersion(row); err != nil {
			return nil, err
		}
	}
	return history, nil
}

// LoadComparison returns the tariff that the analysis simulates, or nil if the home has none.
func LoadComparison(ctx context.Context, queries *database.Queries, homeID uuid.UUID) (*Tariff, error) {
	version, err := loadComparisonVersion(ctx, queries, homeID)
	if database.IsNotFound(err) {
		return nil, nil
	}
	return &version.Tariff, err
}

func loadComparisonVersion(ctx context.Context, queries *database.Queries, homeID uuid.UUID) (Version, error) {
	row, err := queries.GetComparisonTariff(ctx, homeID)
	if err != nil {
		return Version{}, fmt.Errorf("get comparison tariff of home %s: %w", homeID, err)
	}
	return decodeVersion(database.ListTariffVersionsRow(row))
}

func decodeVersion(row database.ListTariffVersionsRow) (Version, error) {
	version := Version{ID: row.ID, ValidFrom: row.ValidFrom}
	if err := json.Unmarshal(row.Tariff, &version.Tariff); err != nil {
		return Version{}, fmt.Errorf("decode tariff %s: %w", row.ID, err)
	}
	return version, nil
}
