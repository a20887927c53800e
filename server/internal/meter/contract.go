package meter

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"slices"

	"voltine/server/api"
	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/enedis"
	"voltine/server/internal/home"
	"voltine/server/internal/tariff"
)

const daysPerWeek = 7

// refreshOffpeakWindows returns the contract's windows as JSON. They are fetched once a month, since they can be seasonal.
// A failure keeps the stored windows and does not fail the sync.
func (s *Service) refreshOffpeakWindows(ctx context.Context, link database.MeterLink) []byte {
	isFetchedThisMonth := link.LastSyncAt != nil && getParisDate(*link.LastSyncAt).Month() == getParisDate(s.Clock.Now()).Month()
	if link.OffpeakWindows != nil && isFetchedThisMonth {
		return link.OffpeakWindows
	}
	var encoded []byte
	windows, err := s.Enedis.FetchOffpeakWindows(ctx, link.MeterRef)
	if err == nil || errors.Is(err, enedis.ErrNoData) {
		encoded, err = json.Marshal(windows)
	}
	if err != nil {
		s.logFailure(link, err)
		return link.OffpeakWindows
	}
	return encoded
}

// suggestOffpeakWindows returns the contract's windows if the home has a peak/off-peak tariff with other hours.
func (s *Service) suggestOffpeakWindows(ctx context.Context, ref home.Ref, link database.MeterLink) ([]api.OffpeakWindow, error) {
	if link.OffpeakWindows == nil {
		return nil, nil
	}
	contract := tariff.Tariff{Kind: tariff.KindPeakOffpeak}
	if err := json.Unmarshal(link.OffpeakWindows, &contract.OffpeakWindows); err != nil {
		return nil, fmt.Errorf("decode off-peak windows of meter link %s: %w", link.ID, err)
	}
	history, err := tariff.LoadHistory(ctx, s.Store.Queries, ref.ID)
	if err != nil || len(history) == 0 {
		return nil, err
	}
	today := ref.DateOf(s.Clock.Now())
	current := history.VersionOn(today).Tariff
	if current.Kind != tariff.KindPeakOffpeak || sharesOffpeakHours(current, contract, today) {
		return nil, nil
	}
	return tariff.ConvertWindows(contract.OffpeakWindows), nil
}

// sharesOffpeakHours needs one equal day in the week from firstDate, because a supplier can add off-peak weekends.
func sharesOffpeakHours(current, contract tariff.Tariff, firstDate calendar.Date) bool {
	for date := firstDate; date < firstDate+daysPerWeek; date++ {
		if slices.Equal(current.BandsOn(date).OffpeakPeriods, contract.BandsOn(date).OffpeakPeriods) {
			return true
		}
	}
	return false
}
