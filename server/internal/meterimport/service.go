// Package meterimport stores, lists and deletes the readings of uploaded meter files.
package meterimport

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/semaphore"

	"voltine/server/api"
	"voltine/server/internal/apperror"
	"voltine/server/internal/database"
	"voltine/server/internal/home"
	"voltine/server/internal/meterfile"
	"voltine/server/internal/reading"
)

// These bound the memory and the CPU that imports take from other requests.
const (
	maxConcurrentImports = 2
	parseTimeout         = 20 * time.Second
)

var errMeterMismatch = apperror.New(http.StatusConflict, "meter_mismatch",
	"the file's meter number differs from the home's; set confirmMeter to import it")

// Service imports meter files.
type Service struct {
	store       *database.Store
	readings    *reading.Service
	clock       clockwork.Clock
	concurrency *semaphore.Weighted
}

// NewService returns a service that saves through readings.
func NewService(store *database.Store, readings *reading.Service, clock clockwork.Clock) *Service {
	return &Service{store: store, readings: readings, clock: clock, concurrency: semaphore.NewWeighted(maxConcurrentImports)}
}

// ImportFile stores all of upload or none of it. Without isMeterConfirmed, it refuses a file of another meter.
// upload must not wait for a client, because other imports wait while it is read.
func (s *Service) ImportFile(
	ctx context.Context, ref home.Ref, upload *io.SectionReader, isMeterConfirmed bool,
) (api.ImportSummary, error) {
	if err := s.concurrency.Acquire(ctx, 1); err != nil {
		return api.ImportSummary{}, fmt.Errorf("wait for other imports: %w", err)
	}
	defer s.concurrency.Release(1)

	content := make([]byte, upload.Size())
	if _, err := io.ReadFull(upload, content); err != nil {
		return api.ImportSummary{}, fmt.Errorf("read upload: %w", err)
	}
	parseContext, cancel := context.WithTimeout(ctx, parseTimeout)
	defer cancel()
	file, err := meterfile.Parse(parseContext, content, ref.Location, s.clock.Now())
	if err != nil {
		return api.ImportSummary{}, err
	}
	err = s.store.RunHomeTransaction(ctx, ref.ID, func(queries *database.Queries) error {
		if err := recordMeterRef(ctx, queries, ref.ID, file.MeterRef, isMeterConfirmed); err != nil {
			return err
		}
		_, err := s.readings.SaveIntervalsInTransaction(ctx, queries, ref.ID, file.Imported, file.Exported)
		return err
	})
	if err != nil {
		return api.ImportSummary{}, err
	}
	return summarizeFile(file, ref.Location)
}

// recordMeterRef compares meterRef with the meters of the home's link and of its imported readings, then stores it.
func recordMeterRef(ctx context.Context, queries *database.Queries, homeID uuid.UUID, meterRef string, isConfirmed bool) error {
	if meterRef == "" {
		return nil
	}
	homeMeterRefs, err := queries.ListHomeMeterRefs(ctx, homeID)
	if err != nil {
		return fmt.Errorf("list meters of home %s: %w", homeID, err)
	}
	if !isConfirmed && len(homeMeterRefs) > 0 && !slices.Contains(homeMeterRefs, meterRef) {
		return errMeterMismatch.WithDetails(map[string]any{"fileMeterRef": meterRef, "homeMeterRef": homeMeterRefs[0]})
	}
	if err := queries.SaveImportedMeter(ctx, database.SaveImportedMeterParams{HomeID: homeID, MeterRef: meterRef}); err != nil {
		return fmt.Errorf("save imported meter of home %s: %w", homeID, err)
	}
	return nil
}
