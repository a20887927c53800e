package main

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"voltine/server/api"
	"voltine/server/dev/fakepeer"
	"voltine/server/internal/analysis"
	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/reading"
)

const demoPeerCount = 24

// setUpAnalysis adds POST /peers, which gives a home count peers. They used 300 kWh, 320 kWh and so
// on in each of the last two finished months.
func (e *environment) setUpAnalysis() {
	type peersInput struct {
		HomeID uuid.UUID `json:"homeId"`
		Count  int       `json:"count"`
	}
	addControlRoute(e, "POST /peers", func(request *http.Request, input peersInput) (any, error) {
		month := calendar.DateOf(e.clock.Now(), calendar.Paris).Month()
		return nil, e.savePeers(request.Context(), input.HomeID, input.Count, func(index int) []reading.Batch {
			total := energy.MilliwattHours(300+20*index) * energy.KilowattHour
			return []reading.Batch{fakepeer.NewMonthBatch(month-2, total), fakepeer.NewMonthBatch(month-1, total)}
		})
	})
}

// seedAnalysis adds the regulated base tariff as the comparison, and peers that use about 75 % to
// 165 % of the demo home's energy. The assessments follow from the readings.
func (e *environment) seedAnalysis(ctx context.Context, demo demoHome) error {
	if demo.isNew {
		if err := e.seedComparisonTariff(ctx, demo); err != nil {
			return err
		}
	}
	dates, err := e.app.Readings.GetDateRange(ctx, e.app.Store.Queries, demo.ID)
	if err != nil || dates.DayCount() == 0 {
		return err
	}
	days, err := e.app.Readings.ListDays(ctx, e.app.Store.Queries, demo.Ref, dates)
	if err != nil {
		return err
	}
	return e.savePeers(ctx, demo.ID, demoPeerCount, func(index int) (batches []reading.Batch) {
		for month := dates.From.Month(); month < dates.To.Month(); month++ {
			if total, isKnown := analysis.SummarizeMonth(days, month).EstimateFullEnergy(); isKnown {
				// The last term moves the demo home's rank from month to month.
				sharePct := 75 + 4*index + 3*(int(month)%4-2)
				batches = append(batches, fakepeer.NewMonthBatch(month, total*energy.MilliwattHours(sharePct)/100))
			}
		}
		return batches
	})
}

func (e *environment) seedComparisonTariff(ctx context.Context, demo demoHome) error {
	current, err := e.app.Tariffs.GetCurrentVersion(ctx, demo.Ref)
	if err != nil {
		return err
	}
	_, err = e.app.Tariffs.SaveComparison(ctx, demo.Ref, api.TariffInput{
		Kind:                  api.TariffKindBase,
		BaseRate:              new(decimal.RequireFromString("0.2001")),
		StandingChargeMonthly: &current.StandingChargeMonthly,
	})
	return err
}

func (e *environment) savePeers(ctx context.Context, homeID uuid.UUID, count int, listBatches func(int) []reading.Batch) error {
	profile, err := e.app.Homes.GetHome(ctx, homeID)
	if err != nil {
		return err
	}
	for index := range count {
		if err := fakepeer.SavePeer(ctx, e.app, profile, index, listBatches(index)...); err != nil {
			return err
		}
	}
	return nil
}
