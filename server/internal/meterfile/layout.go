package meterfile

import (
	"slices"
	"strings"
	"unicode"
)

// layout is one kind of table.
type layout struct {
	// labels are the header cells that identify the layout, in any order.
	labels []string
	// readRows reads the rows below the header.
	readRows func(*table) error
}

// layouts is searched in order, so a layout precedes those whose labels are a subset of its own.
var layouts = []layout{r63Layout, legacyLayout, portalCurveLayout, portalDailyLayout, edfLayout, indexLayout}

// indexLayout is Enedis's file of billing registers. It is recognised only to name it in the error.
var indexLayout = layout{
	labels: []string{"Horodate", "EAS F1"},
	readRows: func(t *table) error {
		t.parser.hasIndexTable = true
		return nil
	},
}

// normalizeLabel reduces a label to its lower-case ASCII letters and digits before any parenthesis.
// It also drops "e": it is the only accented letter of the labels, and files omit or corrupt the accents.
func normalizeLabel(label string) string {
	name, _, _ := strings.Cut(label, "(")
	return strings.Map(func(character rune) rune {
		if character == 'e' || character > unicode.MaxASCII || !unicode.In(character, unicode.Letter, unicode.Digit) {
			return -1
		}
		return character
	}, strings.ToLower(name))
}

// findLabel returns the index of the cell that holds label, or -1.
func findLabel(cells []string, label string) int {
	normalized := normalizeLabel(label)
	return slices.IndexFunc(cells, func(cell string) bool { return normalizeLabel(cell) == normalized })
}

func (l *layout) matchesHeader(cells []string) bool {
	return !slices.ContainsFunc(l.labels, func(label string) bool { return findLabel(cells, label) < 0 })
}

// isExportLabel reports whether label, such as "PROD" or "Puissance moyenne injectée", denotes exported energy.
func isExportLabel(label string) bool {
	label = strings.ToUpper(label)
	return strings.Contains(label, "PROD") || strings.Contains(label, "INJECT")
}
