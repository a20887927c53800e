package meterfile

import (
	"errors"
	"io"
	"slices"
	"strings"
)

// maxPreambleLine is the last line on which a header row is looked for.
const maxPreambleLine = 100

// rowReader returns the next row and its line number, or io.EOF. It may reuse the slice.
type rowReader func() (cells []string, line int, err error)

// table is a cursor over the rows of one CSV file or worksheet.
type table struct {
	parser           *parser
	readRow          rowReader
	sheetName        string
	isCommaSeparated bool
	timestamps       timestampParser

	// preamble holds the non-blank rows above header.
	preamble [][]string
	header   []string
	cells    []string
	line     int
	err      error
}

func (p *parser) newTable(readRow rowReader) *table {
	return &table{parser: p, readRow: readRow, timestamps: newTimestampParser(p.dateLayouts)}
}

// read adds the table's readings to the parser. A table without a known header adds nothing.
func (t *table) read() error {
	layout := t.findLayout()
	if layout == nil {
		return t.err
	}
	if err := layout.readRows(t); err != nil {
		return err
	}
	if t.err != nil {
		return t.err
	}
	return t.timestamps.checkDateOrder()
}

// findLayout advances to the header row and returns its layout, or nil.
func (t *table) findLayout() *layout {
	for t.nextRow() && t.line <= maxPreambleLine {
		for index := range layouts {
			if layouts[index].matchesHeader(t.cells) {
				t.header = slices.Clone(t.cells)
				return &layouts[index]
			}
		}
		t.preamble = append(t.preamble, slices.Clone(t.cells))
	}
	return nil
}

// nextRow advances to the next non-blank row. It returns false at the end, on cancellation or after setting t.err.
func (t *table) nextRow() bool {
	for t.parser.ctx.Err() == nil {
		var err error
		if t.cells, t.line, err = t.readRow(); err != nil {
			if !errors.Is(err, io.EOF) {
				t.err = ErrCorrupt
			}
			return false
		}
		if findFirstValue(t.cells) != "" {
			return true
		}
	}
	return false
}

// nextDataRow advances to the next row with a digit in timeColumn.
// Other rows, such as a total or a repeated header, count as skipped.
func (t *table) nextDataRow(timeColumn int) bool {
	t.parser.hasKnownTable = true
	for t.nextRow() {
		if strings.ContainsFunc(t.getCell(timeColumn), isDigit) {
			return true
		}
		t.parser.skippedRowCount++
	}
	return false
}

// findColumn returns the index of the header cell that holds label, or -1.
func (t *table) findColumn(label string) int { return findLabel(t.header, label) }

// getCell returns a cell of the current row, or "" if the row has no such column.
func (t *table) getCell(column int) string { return getTrimmedCell(t.cells, column) }

// findValueBelow returns the preamble cell under the one that holds label, or "".
func (t *table) findValueBelow(label string) string {
	for index := 1; index < len(t.preamble); index++ {
		if column := findLabel(t.preamble[index-1], label); column >= 0 {
			return getTrimmedCell(t.preamble[index], column)
		}
	}
	return ""
}

// findValueBeside returns the first non-blank preamble cell to the right of the one that holds label, or "".
func (t *table) findValueBeside(label string) string {
	for _, cells := range t.preamble {
		if column := findLabel(cells, label); column >= 0 {
			return findFirstValue(cells[column+1:])
		}
	}
	return ""
}

func getTrimmedCell(cells []string, column int) string {
	if column < 0 || column >= len(cells) {
		return ""
	}
	return strings.TrimSpace(cells[column])
}

func findFirstValue(cells []string) string {
	for column := range cells {
		if value := getTrimmedCell(cells, column); value != "" {
			return value
		}
	}
	return ""
}

func isDigit(character rune) bool { return '0' <= character && character <= '9' }
