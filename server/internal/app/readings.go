package app

import (
	"voltine/server/internal/httpapi"
	"voltine/server/internal/reading"
	"voltine/server/internal/tariff"
)

// ReadingServices holds the services of readings and tariffs.
type ReadingServices struct {
	Readings *reading.Service
	Tariffs  *tariff.Service
}

func (a *App) wireReadings() {
	a.Readings = reading.NewService(a.Store, a.options.Clock)
	a.Tariffs = tariff.NewService(a.Store, a.options.Clock, a.Readings.HandleTariffChange)
	a.Homes.AddChangeListener(a.Readings.HandleHomeChange)
	a.handlers.ReadingHandler = httpapi.ReadingHandler{Readings: a.Readings}
	a.handlers.TariffHandler = httpapi.TariffHandler{Tariffs: a.Tariffs}
}
