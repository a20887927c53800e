package meterfile

import (
	"strings"
	"time"

	"voltine/server/internal/calendar"
)

// r63Layout is Enedis's R63 CSV: every row states its meter, direction, unit, wall-clock end and step.
var r63Layout = layout{labels: []string{"Horodate", "Valeur", "Grandeur métier"}, readRows: readR63Rows}

func readR63Rows(t *table) error {
	var (
		meterColumn     = t.findColumn("Identifiant PRM")
		quantityColumn  = t.findColumn("Grandeur physique")
		directionColumn = t.findColumn("Grandeur métier")
		unitColumn      = t.findColumn("Unité")
		endColumn       = t.findColumn("Horodate")
		valueColumn     = t.findColumn("Valeur")
		stepColumn      = t.findColumn("Pas")

		imported, exported curve
	)
	for t.nextDataRow(endColumn) {
		// PA is active power. The same file can hold reactive power and voltage.
		if quantity := t.getCell(quantityColumn); quantity != "" && !strings.EqualFold(quantity, "PA") {
			t.parser.skippedRowCount++
			continue
		}
		if err := t.parser.setMeterRef(t.getCell(meterColumn)); err != nil {
			return err
		}
		end, err := t.readTimestamp(endColumn)
		if err != nil {
			return err
		}
		valueUnit, err := t.findUnit(powerUnits, t.getCell(unitColumn))
		if err != nil {
			return err
		}
		step, err := t.readISOStep(stepColumn)
		if err != nil {
			return err
		}
		points := &imported
		if isExportLabel(t.getCell(directionColumn)) {
			points = &exported
		}
		if err := points.readPoint(t, end, step, valueColumn, valueUnit); err != nil {
			return err
		}
	}
	if err := t.parser.addCurve(imported, false); err != nil {
		return err
	}
	return t.parser.addCurve(exported, true)
}

// readISOStep parses a cell such as PT30M. An empty cell gives 0.
func (t *table) readISOStep(column int) (time.Duration, error) {
	text := t.getCell(column)
	if text == "" {
		return 0, nil
	}
	step, err := calendar.ParseISODuration(text)
	if err != nil {
		return 0, newRowError(ErrInvalidInterval, t.line, text)
	}
	return step, nil
}
