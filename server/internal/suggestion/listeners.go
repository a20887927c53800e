package suggestion

import (
	"context"

	"voltine/server/internal/database"
	"voltine/server/internal/device"
	"voltine/server/internal/home"
	"voltine/server/internal/reading"
)

// HandleDeviceChange makes the home due for planning after an edit of a device or of its schedules.
func HandleDeviceChange(ctx context.Context, queries *database.Queries, changed device.Device) error {
	return queries.MarkSuggestionsDue(ctx, changed.HomeID)
}

// HandleHomeChange makes the home due for planning, since its subscribed power may have changed.
func HandleHomeChange(ctx context.Context, queries *database.Queries, _, current home.Ref) error {
	return queries.MarkSuggestionsDue(ctx, current.ID)
}

// HandleTariffChange makes the home due for planning when change comes from a tariff.
func HandleTariffChange(ctx context.Context, queries *database.Queries, change reading.Change) error {
	if !change.IsTariffChange {
		return nil
	}
	return queries.MarkSuggestionsDue(ctx, change.Home.ID)
}
