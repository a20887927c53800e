package peer

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/energy"
	"voltine/server/internal/reading"
)

const minLinkCoveragePercent = 90

// LoadDistributions returns the peers of profile in each of months, which must be finished.
//
// A group's totals are taken the first time that they give a home minPeerCount peers, and never
// again: the difference between two replies would otherwise expose the home that joined between them.
func LoadDistributions(
	ctx context.Context, queries *database.Queries, profile database.Home, months ...calendar.Month,
) (map[calendar.Month]Distribution, error) {
	distributions, err := loadSnapshots(ctx, queries, profile, months)
	missingMonths := slices.DeleteFunc(slices.Clone(months), func(month calendar.Month) bool {
		_, found := distributions[month]
		return found
	})
	if err != nil || len(missingMonths) == 0 {
		return distributions, err
	}
	if err := createSnapshots(ctx, queries, profile, missingMonths); err != nil {
		return nil, err
	}
	return loadSnapshots(ctx, queries, profile, months)
}

// EraseTotals removes a home's totals from the snapshots when the user erases the readings behind them.
func EraseTotals(ctx context.Context, queries *database.Queries, change reading.Change) error {
	if change.Cause != reading.CauseUserSave {
		return nil
	}
	if err := queries.DeletePeerTotalsWithoutReadings(ctx, change.Home.ID); err != nil {
		return fmt.Errorf("delete peer totals of home %s: %w", change.Home.ID, err)
	}
	return nil
}

func loadSnapshots(
	ctx context.Context, queries *database.Queries, profile database.Home, months []calendar.Month,
) (map[calendar.Month]Distribution, error) {
	group := findGroup(profile)
	rows, err := queries.ListPeerSnapshots(ctx, database.ListPeerSnapshotsParams{
		ExcludedHomeID: profile.ID, FirstMonth: slices.Min(months).FirstDate(), LastMonth: slices.Max(months).FirstDate(),
		HomeType: group.homeType, Heating: group.heating, Department: group.department, MinOccupants: group.minOccupants,
	})
	if err != nil {
		return nil, fmt.Errorf("list peer snapshots for home %s: %w", profile.ID, err)
	}
	distributions := make(map[calendar.Month]Distribution, len(rows))
	for _, row := range rows {
		distributions[row.Month.Month()] = Distribution{totalsKWh: row.TotalsKwh}
	}
	return distributions, nil
}

// members is the homes that count towards a group in one month, with their rounded totals.
type members struct {
	homeIDs   []uuid.UUID
	totalsKWh []int
}

func createSnapshots(ctx context.Context, queries *database.Queries, profile database.Home, months []calendar.Month) error {
	group := findGroup(profile)
	membersByMonth, err := listMembers(ctx, queries, group, months)
	if err != nil {
		return fmt.Errorf("list peers of home %s: %w", profile.ID, err)
	}
	for month, members := range membersByMonth {
		peerCount := len(members.homeIDs)
		if slices.Contains(members.homeIDs, profile.ID) {
			peerCount--
		}
		if peerCount < minPeerCount {
			continue
		}
		err := queries.CreatePeerSnapshot(ctx, database.CreatePeerSnapshotParams{
			Month: month.FirstDate(), HomeIds: members.homeIDs, TotalsKwh: members.totalsKWh,
			HomeType: group.homeType, Heating: group.heating, Department: group.department, MinOccupants: group.minOccupants,
		})
		if err != nil {
			return fmt.Errorf("create peer snapshot of %s for home %s: %w", month, profile.ID, err)
		}
	}
	return nil
}

func listMembers(
	ctx context.Context, queries *database.Queries, group group, months []calendar.Month,
) (map[calendar.Month]members, error) {
	rows, err := queries.ListPeerCandidates(ctx, database.ListPeerCandidatesParams{
		Months: listFirstDates(months), HomeType: group.homeType, Heating: group.heating,
		FirstPostcode: group.padPostcode("0"), LastPostcode: group.padPostcode("9"),
		MinOccupants: group.minOccupants, MaxOccupants: group.maxOccupants, MinHomeCount: minPeerCount,
	})
	if err != nil {
		return nil, err
	}
	membersByMonth := map[calendar.Month]members{}
	for _, row := range rows {
		location, err := calendar.LoadLocation(row.TimeZone)
		if err != nil {
			return nil, err
		}
		month := row.Month.Month()
		monthMinutes := int(month.Range().To.Start(location).Sub(row.Month.Start(location)) / time.Minute)
		if 100*row.LinkCoveredMinutes < minLinkCoveragePercent*monthMinutes {
			continue
		}
		total := energy.MilliwattHours(row.LinkImportedMwh).Extrapolate(row.LinkCoveredMinutes, monthMinutes)
		membersByMonth[month] = members{
			homeIDs:   append(membersByMonth[month].homeIDs, row.HomeID),
			totalsKWh: append(membersByMonth[month].totalsKWh, roundTotalKWh(total)),
		}
	}
	return membersByMonth, nil
}

func listFirstDates(months []calendar.Month) []calendar.Date {
	dates := make([]calendar.Date, len(months))
	for index, month := range months {
		dates[index] = month.FirstDate()
	}
	return dates
}
