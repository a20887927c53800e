package main

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"voltine/server/dev/enedissimulator"
	"voltine/server/internal/calendar"
	"voltine/server/internal/reading"
)

func (e *environment) addEnedisControlRoutes(simulator *enedissimulator.Simulator) {
	type meterInput struct {
		enedissimulator.Meter
		ImportedInput readingsInput `json:"imported"`
		ExportedInput readingsInput `json:"exported"`
	}
	addControlRoute(e, "PUT /meters/{meterRef}", func(request *http.Request, input meterInput) (any, error) {
		input.ExportedInput.Direction = reading.DirectionExport
		input.Imported = input.ImportedInput.buildBatch(e.clock.Now(), calendar.Paris).Intervals
		input.Exported = input.ExportedInput.buildBatch(e.clock.Now(), calendar.Paris).Intervals
		simulator.SetMeter(request.PathValue("meterRef"), input.Meter)
		return nil, nil
	})
	addControlRoute(e, "PUT /meters/{meterRef}/fault", func(request *http.Request, fault enedissimulator.Fault) (any, error) {
		simulator.SetFault(request.PathValue("meterRef"), fault)
		return nil, nil
	})
	addControlRoute(e, "DELETE /meters/{meterRef}/consent", func(request *http.Request, _ struct{}) (any, error) {
		simulator.RevokeConsent(request.PathValue("meterRef"))
		return nil, nil
	})
	addControlRoute(e, "POST /meters/{meterRef}/sync", func(request *http.Request, _ struct{}) (any, error) {
		return nil, e.syncMeter(request.Context(), request.PathValue("meterRef"))
	})
}

// syncMeter makes a meter's link due and waits for its sync.
func (e *environment) syncMeter(ctx context.Context, meterRef string) error {
	var linkID uuid.UUID
	const query = "UPDATE meter_links SET next_sync_at = $2 WHERE meter_ref = $1 AND status IN ('active', 'error') RETURNING id"
	if err := e.app.Store.Pool.QueryRow(ctx, query, meterRef, e.clock.Now()).Scan(&linkID); err != nil {
		return fmt.Errorf("find the meter's verified link: %w", err)
	}
	return e.app.Meters.NewSyncJob().Run(ctx, linkID)
}
