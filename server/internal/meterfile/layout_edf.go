package meterfile

import (
	"cmp"
	"slices"
	"time"
)

const (
	edfTimeLabel  = "Date et heure de relève par le distributeur"
	edfValueLabel = "Puissance atteinte"
)

// edfLayout is EDF's "puissances atteintes" CSV: newest first, a date row per day, then its ends and average watts.
var edfLayout = layout{labels: []string{edfTimeLabel, edfValueLabel}, readRows: readEDFRows}

func readEDFRows(t *table) error {
	timeColumn, valueColumn := t.findColumn(edfTimeLabel), t.findColumn(edfValueLabel)
	valueUnit, err := t.findUnit(powerUnits, cmp.Or(t.findHeaderUnit(valueColumn), "W"))
	if err != nil {
		return err
	}

	var points curve
	var day timestamp
	for t.nextDataRow(timeColumn) {
		end, err := t.readDateOrTime(timeColumn)
		if err != nil {
			return err
		}
		if end.hasDate && t.getCell(valueColumn) == "" {
			day = end
			continue
		}
		if end.hasDate || !day.hasDate {
			return newRowError(ErrInvalidDate, t.line, t.getCell(timeColumn))
		}
		end.date = day.date
		// 00:00:00 is the end of the day, not its start.
		if end.timeOfDay == 0 {
			end.date++
		}
		if err := points.readPoint(t, end, 0, valueColumn, valueUnit); err != nil {
			return err
		}
	}

	rowCount := len(points)
	points = removeRepeatedPoints(removeUnalignedPoints(points))
	t.parser.skippedRowCount += rowCount - len(points)
	return t.parser.addCurve(points, false)
}

// removeUnalignedPoints drops the samples, such as 10:43:02, that EDF inserts between two half-hours.
// A row at 10:45:00 stays if 10:15:00 or 11:15:00 exists, since the meter then records a shorter step.
func removeUnalignedPoints(points curve) curve {
	candidateEnds := map[time.Time]bool{}
	for _, row := range points {
		if row.end.timeOfDay%defaultStep != 0 && row.end.timeOfDay%validSteps[0] == 0 {
			candidateEnds[row.end.getWallClock()] = true
		}
	}
	return slices.DeleteFunc(points, func(row point) bool {
		end := row.end.getWallClock()
		return row.end.timeOfDay%defaultStep != 0 && !candidateEnds[end.Add(-defaultStep)] && !candidateEnds[end.Add(defaultStep)]
	})
}

// removeRepeatedPoints drops adjacent copies of a row. The two occurrences of an autumn half-hour are not adjacent.
func removeRepeatedPoints(points curve) curve {
	return slices.CompactFunc(points, func(left, right point) bool {
		return left.end == right.end && cmp.Compare(left.watts, right.watts) == 0
	})
}
