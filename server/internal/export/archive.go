package export

import (
	"archive/zip"
	"bytes"
	"context"
	"encoding/csv"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"

	"voltine/server/internal/account"
	"voltine/server/internal/apperror"
	"voltine/server/internal/home"
	"voltine/server/internal/locale"
)

// formulaPrefixes are the first characters that make a spreadsheet evaluate a cell.
const formulaPrefixes = "=+-@\t\r\n"

// Owner is whose data an entry holds.
type Owner struct {
	Home   home.Ref
	Locale locale.Locale
}

// Entry is one file of the archive.
type Entry struct {
	fileName     string
	writeContent func(ctx context.Context, writer io.Writer, owner Owner) error
}

// NewJSONEntry returns an entry that holds the result of loadValue, or null if that is a 404.
func NewJSONEntry(fileName string, loadValue func(context.Context, Owner) (any, error)) Entry {
	return Entry{fileName, func(ctx context.Context, writer io.Writer, owner Owner) error {
		value, err := loadValue(ctx, owner)
		if clientError, ok := errors.AsType[*apperror.Error](err); ok && clientError.Status == http.StatusNotFound {
			value, err = nil, nil
		}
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
func NewCSVEntry(fileName string, loadRows func(context.Context, Owner) ([][]string, error)) Entry {
	return Entry{fileName, func(ctx context.Context, writer io.Writer, owner Owner) error {
		rows, err := loadRows(ctx, owner)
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
	entries := []Entry{NewJSONEntry("account.json", func(ctx context.Context, _ Owner) (any, error) {
		return s.Accounts.GetUser(ctx, principal.UserID)
	})}
	owner := Owner{Locale: locale.Locale(principal.Locale)}
	if principal.Home != nil {
		owner.Home = *principal.Home
		entries = append(entries, s.HomeEntries...)
	}

	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	for _, entry := range entries {
		writer, err := archive.CreateHeader(&zip.FileHeader{Name: entry.fileName, Method: zip.Deflate, Modified: s.Clock.Now()})
		if err != nil {
			return nil, fmt.Errorf("add %s: %w", entry.fileName, err)
		}
		if err := entry.writeContent(ctx, writer, owner); err != nil {
			return nil, fmt.Errorf("write %s: %w", entry.fileName, err)
		}
	}
	if err := archive.Close(); err != nil {
		return nil, fmt.Errorf("close archive: %w", err)
	}
	return content.Bytes(), nil
}
