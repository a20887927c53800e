package app

import (
	"cmp"

	"voltine/server/internal/enedis"
	"voltine/server/internal/httpapi"
	"voltine/server/internal/meter"
	"voltine/server/internal/meterimport"
)

// ConsentDeepLink opens the app after a consent.
const ConsentDeepLink = "voltine://meter-link"

// MeterOptions configures the meter link.
type MeterOptions struct {
	Enedis *enedis.Config
	// ConsentReturnURL is where the browser goes after a consent. Empty means ConsentDeepLink.
	ConsentReturnURL string
}

// MeterServices holds the file import and the meter link.
type MeterServices struct {
	Imports *meterimport.Service
	Meters  *meter.Service
}

func (a *App) wireMeters() {
	a.Imports = meterimport.NewService(a.Store, a.Readings, a.options.Clock)
	a.Meters = &meter.Service{
		Store: a.Store, Readings: a.Readings, Limiter: a.limiter, Jobs: a.Jobs, Clock: a.options.Clock, Logger: a.options.Logger,
	}
	a.Accounts.AddDeletionListener(meter.RevokeLink)
	a.handlers.ImportHandler = httpapi.ImportHandler{Imports: a.Imports}
	a.handlers.MeterLinkHandler = httpapi.MeterLinkHandler{
		Meters: a.Meters, ConsentReturnURL: cmp.Or(a.options.ConsentReturnURL, ConsentDeepLink),
	}
	if a.options.Enedis == nil {
		return
	}
	a.features.MeterLink = true
	a.Meters.Enedis = enedis.NewClient(*a.options.Enedis, a.requestRedis, a.redisNamespace)
	a.Jobs.Register(a.Meters.NewSyncJob())
	a.Jobs.Register(a.Meters.NewHistoryJob())
}
