package export

import (
	"archive/zip"
	"bytes"
	"context"
	"encoding/csv"
	"encoding/json"
	"fmt"
	"io"
	"strings"

	"voltine/server/api"
	"voltine/server/internal/account"
	"voltine/server/internal/home"
)

// formulaPrefixes are the first characters that make a spreadsheet evaluate a cell.
const formulaPrefixes = "=+-@\t\r\n"

// Entry is one file of the archive.
type Entry struct {
	fileName     string
	writeContent func(ctx context.Context, writer io.Writer, homeRef home.Ref) error
}

// NewJSONEntry returns an entry that holds the result of loadValue.
func NewJSONEntry[T any](fileName string, loadValue func(context.Context, home.Ref) (T, error)) Entry {
	return Entry{fileName, func(ctx context.Context, writer io.Writer, homeRef home.Ref) error {
		value, err := loadValue(ctx, homeRef)
		if err != nil {
			return err
		}
		encoder := json.NewEncoder(writer)
		encoder.SetIndent("", "  ")
		encoder.SetEscapeHTML(false)
		return encoder.Encode(value)
	}}
}

// NewCSVEntry returns an entry that holds the result of loadRows, whose first row is the header.
func NewCSVEntry(fileName string, loadRows func(context.Context, home.Ref) ([][]string, error)) Entry {
	return Entry{fileName, func(ctx context.Context, writer io.Writer, homeRef home.Ref) error {
		rows, err := loadRows(ctx, homeRef)
		if err != nil {
			return err
		}
		for _, row := range rows {
			for index, cell := range row {
				row[index] = escapeFormula(cell)
			}
		}
		return csv.NewWriter(writer).WriteAll(rows)
	}}
}

// escapeFormula makes a spreadsheet show cell as text. It also escapes what follows a semicolon,
// at which a spreadsheet with French settings starts a new cell.
func escapeFormula(cell string) string {
	segments := strings.Split(cell, ";")
	for index, segment := range segments {
		if strings.IndexAny(strings.TrimLeft(segment, ` "`), formulaPrefixes) == 0 {
			segments[index] = "'" + segment
		}
	}
	return strings.Join(segments, ";")
}

func (s *Service) buildArchive(ctx context.Context, principal account.Principal) ([]byte, error) {
	entries := []Entry{NewJSONEntry("account.json", func(ctx context.Context, _ home.Ref) (api.User, error) {
		return s.Accounts.GetUser(ctx, principal.UserID)
	})}
	var homeRef home.Ref
	if principal.Home != nil {
		homeRef = *principal.Home
		entries = append(entries, s.HomeEntries...)
	}

	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	for _, entry := range entries {
		writer, err := archive.CreateHeader(&zip.FileHeader{Name: entry.fileName, Method: zip.Deflate, Modified: s.Clock.Now()})
		if err != nil {
			return nil, fmt.Errorf("add %s: %w", entry.fileName, err)
		}
		if err := entry.writeContent(ctx, writer, homeRef); err != nil {
			return nil, fmt.Errorf("write %s: %w", entry.fileName, err)
		}
	}
	if err := archive.Close(); err != nil {
		return nil, fmt.Errorf("close archive: %w", err)
	}
	return content.Bytes(), nil
}
