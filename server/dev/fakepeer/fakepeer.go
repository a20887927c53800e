// Package fakepeer creates invented homes with a verified meter link, to fill a peer group.
package fakepeer

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/account"
	"voltine/server/internal/app"
	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/reading"
)

// SavePeer creates or updates the peer with the given index among the homes like profile.
func SavePeer(ctx context.Context, application *app.App, profile api.Home, index int, batches ...reading.Batch) error {
	email := fmt.Sprintf("peer-%s-%s-%d-%s-%d@example.com",
		profile.Type, profile.Heating, profile.Occupants, profile.Postcode, index)
	_, err := application.Accounts.SignUp(ctx, api.SignUpInput{Email: email, Password: rand.Text()})
	if err != nil && !errors.Is(err, account.ErrEmailTaken) {
		return err
	}
	user, err := application.Store.GetUserByEmail(ctx, email)
	if err != nil {
		return err
	}
	saved, err := application.Homes.SaveHome(ctx, user.ID, api.HomeInput{
		Type: profile.Type, SurfaceM2: profile.SurfaceM2, Occupants: profile.Occupants,
		Heating: profile.Heating, Postcode: profile.Postcode,
	})
	if err != nil {
		return err
	}
	if err := SetLinkStatus(ctx, application, saved.ID, api.MeterLinkStatusActive); err != nil {
		return err
	}
	_, err = application.Readings.SaveIntervals(ctx, saved.ID, batches...)
	return err
}

// SetLinkStatus gives a home a meter link with a random number. Without next_sync_at, it is never synchronised.
func SetLinkStatus(ctx context.Context, application *app.App, homeID uuid.UUID, status api.MeterLinkStatus) error {
	_, err := application.Store.Pool.Exec(ctx, `
		INSERT INTO meter_links (home_id, meter_ref, status, requested_at)
		VALUES ($1, (9e13 + floor(random() * 1e13))::bigint::text, $2, now())
		ON CONFLICT (home_id) DO UPDATE SET status = $2`, homeID, status)
	return err
}

// NewMonthBatch returns equal daily totals from the meter link that add up to about total.
func NewMonthBatch(month calendar.Month, total energy.MilliwattHours) reading.Batch {
	batch := reading.Batch{Source: reading.SourceLink, Direction: reading.DirectionImport}
	dailyEnergy := total.Prorate(1, int64(month.DayCount()))
	for date := month.FirstDate(); date < month.Range().To; date++ {
		batch.DailyTotals = append(batch.DailyTotals, reading.DailyTotal{Date: date, Energy: dailyEnergy})
	}
	return batch
}
