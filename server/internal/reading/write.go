package reading

import (
	"context"

	"github.com/google/uuid"

	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/home"
)

// SaveIntervals stores batches, derives the totals and calls the listeners, in one transaction.
// An interval replaces those of its source and direction that it overlaps. Saving twice changes nothing.
func (s *Service) SaveIntervals(ctx context.Context, homeID uuid.UUID, batches ...Batch) (change Change, err error) {
	err = s.store.RunTransaction(ctx, func(queries *database.Queries) error {
		change, err = s.SaveIntervalsInTransaction(ctx, queries, homeID, batches...)
		return err
	})
	return change, err
}

// SaveIntervalsInTransaction is SaveIntervals in the transaction of queries.
func (s *Service) SaveIntervalsInTransaction(
	ctx context.Context, queries *database.Queries, homeID uuid.UUID, batches ...Batch,
) (Change, error) {
	ref, err := lockHome(ctx, queries, homeID)
	if err != nil {
		return Change{}, err
	}
	change := Change{Home: ref, Cause: CauseIngest}
	if change.Dates, err = storeBatches(ctx, queries, ref, batches); err != nil {
		return Change{}, err
	}
	return change, s.notifyListeners(ctx, queries, change)
}

// storeBatches returns the dates whose totals changed.
func storeBatches(ctx context.Context, queries *database.Queries, ref home.Ref, batches []Batch) ([]calendar.Date, error) {
	updates, err := groupBatches(batches, ref.Location)
	if err != nil || len(updates) == 0 {
		return nil, err
	}
	dates := calendar.Range{From: updates[0].date, To: updates[len(updates)-1].date + 1}
	stored, err := loadCurves(ctx, queries, ref.ID, dates)
	if err != nil {
		return nil, err
	}
	curves, changedCurves := overlayCurves(stored, updates)
	if len(changedCurves) == 0 {
		return nil, nil
	}
	if err := replaceCurves(ctx, queries, ref.ID, changedCurves); err != nil {
		return nil, err
	}
	return deriveIngestedTotals(ctx, queries, ref, dates, mergeSources(curves, ref.Location))
}

// DeleteIntervalsInTransaction removes what source reported on dates. The other sources then fill those days.
func (s *Service) DeleteIntervalsInTransaction(
	ctx context.Context, queries *database.Queries, homeID uuid.UUID, source Source, dates calendar.Range,
) (Change, error) {
	ref, err := lockHome(ctx, queries, homeID)
	if err != nil {
		return Change{}, err
	}
	if err := deleteCurves(ctx, queries, homeID, source, dates); err != nil {
		return Change{}, err
	}
	return s.repriceHistory(ctx, queries, Change{Home: ref, Cause: CauseUserSave})
}

// HandleTariffChange reprices the home's readings. It is the tariff.ChangeListener.
func (s *Service) HandleTariffChange(ctx context.Context, queries *database.Queries, homeID uuid.UUID) error {
	ref, err := lockHome(ctx, queries, homeID)
	if err != nil {
		return err
	}
	_, err = s.repriceHistory(ctx, queries, Change{Home: ref, Cause: CauseUserSave, IsTariffChange: true})
	return err
}

// HandleHomeChange regroups the readings into the days of a new time zone. It is a home.ChangeListener.
// Intervals keep their instants, and daily totals their dates.
func (s *Service) HandleHomeChange(ctx context.Context, queries *database.Queries, previous, current home.Ref) error {
	if previous.Location.String() == current.Location.String() {
		return nil
	}
	batches, err := s.ListBatches(ctx, queries, current.ID)
	if err != nil {
		return err
	}
	curves, err := groupBatches(batches, current.Location)
	if err != nil {
		return err
	}
	for _, source := range sourcesByPrecedence {
		if err := deleteCurves(ctx, queries, current.ID, source, AllDates); err != nil {
			return err
		}
	}
	if err := replaceCurves(ctx, queries, current.ID, curves); err != nil {
		return err
	}
	_, err = s.repriceHistory(ctx, queries, Change{Home: current, Cause: CauseUserSave})
	return err
}

// repriceHistory completes change with the dates whose totals changed, and calls the listeners.
func (s *Service) repriceHistory(ctx context.Context, queries *database.Queries, change Change) (Change, error) {
	var err error
	if change.Dates, err = deriveAllTotals(ctx, queries, change.Home); err != nil {
		return Change{}, err
	}
	return change, s.notifyListeners(ctx, queries, change)
}
