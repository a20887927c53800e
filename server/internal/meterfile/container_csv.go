package meterfile

import (
	"bufio"
	"bytes"
	"encoding/csv"
	"errors"
	"io"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/runes"
	"golang.org/x/text/transform"
)

const (
	// maxPreambleBytes bounds the search for the header row.
	maxPreambleBytes = 32 << 10
	maxRowBytes      = 64 << 10
)

var separators = []rune{';', '\t', ',', '|'}

// readCSV reads source with the first separator under which it has a known header row.
func (p *parser) readCSV(source io.Reader) error {
	decoded := transform.NewReader(source, unicode.BOMOverride(unicode.UTF8.NewDecoder()))
	text := bufio.NewReaderSize(decoded, maxPreambleBytes)
	head, err := text.Peek(maxPreambleBytes)
	if err != nil && !errors.Is(err, io.EOF) {
		return ErrCorrupt
	}
	hasLineFeeds := bytes.ContainsRune(head, '\n')
	for _, separator := range separators {
		probe := p.newTable(newCSVRows(bytes.NewReader(head), separator, hasLineFeeds))
		if probe.findLayout() != nil {
			table := p.newTable(newCSVRows(text, separator, hasLineFeeds))
			table.isCommaSeparated = separator == ','
			return table.read()
		}
	}
	return nil
}

func newCSVRows(text io.Reader, separator rune, hasLineFeeds bool) rowReader {
	// Excel's "CSV (Macintosh)" ends lines with a carriage return alone, which encoding/csv does not split on.
	if !hasLineFeeds {
		text = transform.NewReader(text, runes.Map(replaceCarriageReturn))
	}
	limited := &io.LimitedReader{R: text}
	reader := csv.NewReader(limited)
	reader.Comma = separator
	reader.FieldsPerRecord = -1
	reader.LazyQuotes = true
	reader.TrimLeadingSpace = separator != '\t'
	reader.ReuseRecord = true

	return func() ([]string, int, error) {
		limited.N = maxRowBytes
		cells, err := reader.Read()
		if limited.N == 0 {
			return nil, 0, bufio.ErrTooLong
		}
		if err != nil {
			return nil, 0, err
		}
		line, _ := reader.FieldPos(0)
		return cells, line, nil
	}
}

func replaceCarriageReturn(character rune) rune {
	if character == '\r' {
		return '\n'
	}
	return character
}
