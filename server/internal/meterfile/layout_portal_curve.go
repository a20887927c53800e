package meterfile

import "time"

// portalCurveLayout is the load curve workbook of Enedis's portal: wall-clock start and end, and average kW.
var portalCurveLayout = layout{labels: []string{"Début", "Fin", "Valeur"}, readRows: readPortalCurveRows}

func readPortalCurveRows(t *table) error {
	isExport, err := t.readPortalPreamble()
	if err != nil {
		return err
	}
	startColumn, endColumn, valueColumn := t.findColumn("Début"), t.findColumn("Fin"), t.findColumn("Valeur")
	valueUnit, err := t.findUnit(powerUnits, t.findHeaderUnit(valueColumn))
	if err != nil {
		return err
	}

	var points curve
	for t.nextDataRow(endColumn) {
		start, err := t.readTimestamp(startColumn)
		if err != nil {
			return err
		}
		end, err := t.readTimestamp(endColumn)
		if err != nil {
			return err
		}
		step := computeStep(start, end, t.parser.location)
		if step <= 0 {
			return newRowError(ErrInvalidInterval, t.line, t.getCell(endColumn))
		}
		if err := points.readPoint(t, end, step, valueColumn, valueUnit); err != nil {
			return err
		}
	}
	return t.parser.addCurve(points, isExport)
}

// readPortalPreamble records the meter number of a portal sheet and returns its direction.
func (t *table) readPortalPreamble() (isExport bool, err error) {
	isExport = isExportLabel(t.findValueBeside("Type de comptage")) || isExportLabel(t.sheetName)
	return isExport, t.parser.setMeterRef(t.findValueBeside("Point Référence Mesure"))
}

// computeStep returns the time from start to end. Across a clock change, their wall clocks differ by an hour more or less.
func computeStep(start, end timestamp, location *time.Location) time.Duration {
	step := end.getWallClock().Sub(start.getWallClock())
	if step <= 0 || step > time.Hour {
		step += start.date.Duration(location) - 24*time.Hour
	}
	return step
}
