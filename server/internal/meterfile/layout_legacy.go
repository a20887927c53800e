package meterfile

import (
	"cmp"
	"time"
)

// legacyLayout is Enedis's former CSV download: two rows of metadata, then ends with an offset and average watts.
var legacyLayout = layout{labels: []string{"Horodate", "Valeur"}, readRows: readLegacyRows}

func readLegacyRows(t *table) error {
	if err := t.parser.setMeterRef(t.findValueBelow("Identifiant PRM")); err != nil {
		return err
	}
	endColumn, valueColumn := t.findColumn("Horodate"), t.findColumn("Valeur")
	valueUnit, err := t.findUnit(powerUnits, cmp.Or(t.findHeaderUnit(valueColumn), t.findValueBelow("Unité"), "W"))
	if err != nil {
		return err
	}
	var step time.Duration
	if minutes, err := parseNumber(t.findValueBelow("Pas en minutes")); err == nil {
		step = time.Duration(minutes) * time.Minute
	}

	var points curve
	for t.nextDataRow(endColumn) {
		end, err := t.readTimestamp(endColumn)
		if err != nil {
			return err
		}
		if err := points.readPoint(t, end, step, valueColumn, valueUnit); err != nil {
			return err
		}
	}
	return t.parser.addCurve(points, isExportLabel(t.findValueBelow("Grandeur métier")))
}
