package device

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/apperror"
	"voltine/server/internal/database"
	"voltine/server/internal/meterindex"
	"voltine/server/internal/reading"
)

// ErrLiveReaderNotFound reports that the home has no live reader.
var ErrLiveReaderNotFound = apperror.NewNotFound("live_reader")

// GetLiveReader returns the home's live reader, or ErrLiveReaderNotFound.
func (s *Service) GetLiveReader(ctx context.Context, homeID uuid.UUID) (api.LiveReader, error) {
	reader, _, err := loadLiveReader(ctx, s.store.Queries, homeID)
	return reader, err
}

// SaveLiveReader makes an announced meter reader the source of the home's live readings.
func (s *Service) SaveLiveReader(ctx context.Context, homeID uuid.UUID, input api.LiveReaderInput) (api.LiveReader, error) {
	err := s.store.RunHomeTransaction(ctx, homeID, func(queries *database.Queries) error {
		if _, err := getConnection(ctx, queries, homeID, input.ConnectionID); err != nil {
			return err
		}
		announced, err := ListAnnounced(ctx, queries, homeID)
		if err != nil {
			return err
		}
		if !slices.ContainsFunc(announced, func(device api.AnnouncedDevice) bool {
			return device.IsMeterReader && device.ConnectionID == input.ConnectionID && device.GatewayID == input.GatewayID
		}) {
			return apperror.NewInvalidField("gatewayId", "not_announced")
		}
		params := database.UpsertLiveReaderParams{HomeID: homeID, ConnectionID: input.ConnectionID, GatewayID: input.GatewayID}
		if err := queries.UpsertLiveReader(ctx, params); err != nil {
			return fmt.Errorf("save live reader of home %s: %w", homeID, err)
		}
		return finishListChange(ctx, queries, homeID)
	})
	if err != nil {
		return api.LiveReader{}, err
	}
	return s.GetLiveReader(ctx, homeID)
}

// DeleteLiveReader stops recording live readings and keeps the stored ones. It is idempotent.
func (s *Service) DeleteLiveReader(ctx context.Context, homeID uuid.UUID) error {
	return s.store.RunHomeTransaction(ctx, homeID, func(queries *database.Queries) error {
		if err := queries.DeleteLiveReader(ctx, homeID); err != nil {
			return fmt.Errorf("delete live reader of home %s: %w", homeID, err)
		}
		return finishListChange(ctx, queries, homeID)
	})
}

func loadLiveReader(ctx context.Context, queries *database.Queries, homeID uuid.UUID) (api.LiveReader, meterindex.Curve, error) {
	var curve meterindex.Curve
	row, err := queries.GetLiveReader(ctx, homeID)
	if database.IsNotFound(err) {
		return api.LiveReader{}, curve, ErrLiveReaderNotFound
	}
	if err == nil {
		err = json.Unmarshal(row.LiveReader.Curve, &curve)
	}
	if err != nil {
		return api.LiveReader{}, curve, fmt.Errorf("load live reader of home %s: %w", homeID, err)
	}
	reader := api.LiveReader{
		ConnectionID: row.LiveReader.ConnectionID,
		GatewayID:    row.LiveReader.GatewayID,
		Online:       isConnectionOnline(row.GatewayConnection) && row.IsAvailable,
	}
	if curve.Counter.HasBaseline() {
		reader.LastReadingAt = new(curve.Counter.Accepted.ReadAt)
	}
	return reader, curve, nil
}

// recordMeterIndexes turns the device's new indexes into readings if it is the home's live reader.
func (s *Service) recordMeterIndexes(
	ctx context.Context, queries *database.Queries, change *connectionChange, device *deviceChange,
) error {
	if !device.current.descriptor.IsMeterReader || len(device.indexes) == 0 {
		return nil
	}
	homeID := change.current.HomeID
	reader, curve, err := loadLiveReader(ctx, queries, homeID)
	if err != nil && !errors.Is(err, ErrLiveReaderNotFound) {
		return err
	}
	if reader.ConnectionID != change.current.ID || reader.GatewayID != device.current.descriptor.GatewayID {
		return nil
	}
	var spans []meterindex.Span
	for _, index := range device.indexes {
		spans = append(spans, curve.AddIndex(index, change.now)...)
	}
	if batch := buildLiveBatch(spans); len(batch.Intervals) > 0 {
		if _, err := s.options.Readings.SaveIntervalsInTransaction(ctx, queries, homeID, batch); err != nil {
			return err
		}
	}
	encodedCurve, err := json.Marshal(curve)
	if err != nil {
		return fmt.Errorf("encode live curve of home %s: %w", homeID, err)
	}
	return queries.UpdateLiveReaderCurve(ctx, database.UpdateLiveReaderCurveParams{HomeID: homeID, Curve: encodedCurve})
}

// buildLiveBatch keeps the last valid version of each interval.
func buildLiveBatch(spans []meterindex.Span) reading.Batch {
	batch := reading.Batch{Source: reading.SourceLive, Direction: reading.DirectionImport}
	for _, span := range spans {
		interval := reading.Interval{Start: span.Start, Duration: span.End.Sub(span.Start), Energy: span.Energy}
		if interval.IsValid() {
			others := slices.DeleteFunc(batch.Intervals, func(other reading.Interval) bool { return other.Start.Equal(span.Start) })
			batch.Intervals = append(others, interval)
		}
	}
	return batch
}
