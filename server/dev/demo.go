package main

import (
	"context"
	"errors"

	"voltine/server/api"
	"voltine/server/internal/account"
	"voltine/server/internal/home"
)

const (
	demoEmail    = "demo@example.com"
	demoPassword = "voltine-demo"
)

// demoHome is what each feature's seed receives.
type demoHome struct {
	home.Ref
	// isNew is false when an earlier start seeded the home. A seed then only adds the time since.
	isNew bool
}

// seedDemoHome creates the demo account on the first start, and brings its history up to now on every start.
func (e *environment) seedDemoHome(ctx context.Context) error {
	_, err := e.app.Accounts.SignUp(ctx, api.SignUpInput{Email: demoEmail, Password: demoPassword})
	if err != nil && !errors.Is(err, account.ErrEmailTaken) {
		return err
	}
	user, err := e.app.Store.GetUserByEmail(ctx, demoEmail)
	if err != nil {
		return err
	}
	demo := demoHome{isNew: !user.OnboardingCompleted}
	if demo.isNew {
		_, err := e.app.Homes.SaveHome(ctx, user.ID, api.HomeInput{
			Type: api.HomeTypeHouse, SurfaceM2: 96, Occupants: 3, Heating: api.HeatingElectric, Postcode: "44300",
			HasSolar: true, HasBattery: true, SubscribedPowerKva: new(12),
		})
		if err != nil {
			return err
		}
	}
	row, err := e.app.Store.LockUserHome(ctx, user.ID)
	if err != nil {
		return err
	}
	if demo.Ref, err = home.NewRef(row.ID, row.TimeZone); err != nil {
		return err
	}

	for _, seedFeature := range []func(context.Context, demoHome) error{
		e.seedReadings, e.seedBudget, e.seedDevices, e.seedSchedules, e.seedAnalysis,
	} {
		if err := seedFeature(ctx, demo); err != nil {
			return err
		}
	}
	_, err = e.app.Accounts.UpdateUser(ctx, user.ID, api.UserInput{OnboardingCompleted: new(true)})
	return err
}
