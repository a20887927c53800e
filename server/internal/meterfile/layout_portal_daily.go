package meterfile

import (
	"math"

	"voltine/server/internal/energy"
	"voltine/server/internal/reading"
)

// portalDailyLayout is the daily workbook of Enedis's portal, with one sheet per direction.
var portalDailyLayout = layout{labels: []string{"Date", "Valeur"}, readRows: readPortalDailyRows}

// dailyUnits includes kW because files of early 2025 label their kWh so.
var dailyUnits = map[string]unit{"kwh": kilowattHours, "kw": kilowattHours, "wh": wattHours}

func readPortalDailyRows(t *table) error {
	isExport, err := t.readPortalPreamble()
	if err != nil {
		return err
	}
	dateColumn, valueColumn := t.findColumn("Date"), t.findColumn("Valeur")
	valueUnit, err := t.findUnit(dailyUnits, t.findHeaderUnit(valueColumn))
	if err != nil {
		return err
	}

	target := t.parser.getSeries(isExport)
	for t.nextDataRow(dateColumn) {
		day, err := t.readTimestamp(dateColumn)
		if err != nil {
			return err
		}
		if day.timeOfDay != 0 {
			return newRowError(ErrInvalidDate, t.line, t.getCell(dateColumn))
		}
		value, err := t.readValue(valueColumn, valueUnit)
		if err != nil {
			return err
		}
		if math.IsNaN(value) {
			t.parser.skippedRowCount++
			continue
		}
		if err := t.parser.countReading(); err != nil {
			return err
		}
		target.days = append(target.days, interval{line: t.line, Interval: reading.Interval{
			Start:    day.date.Start(t.parser.location),
			Duration: day.date.Duration(t.parser.location),
			Energy:   energy.FromWattHours(value),
		}})
	}
	return nil
}
