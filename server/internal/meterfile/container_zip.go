package meterfile

import (
	"archive/zip"
	"bytes"
	"errors"
	"io"
	"path"
	"slices"
	"strings"
)

var zipSignature = []byte("PK")

// readZIP reads a workbook, or every CSV and XLSX file of an archive.
// Other files are ignored: EDF's archive also holds monthly totals, indexes and maximum powers.
func (p *parser) readZIP(content []byte) error {
	archive, err := p.openZIP(content)
	if err != nil {
		return err
	}
	if slices.ContainsFunc(archive.File, func(entry *zip.File) bool { return entry.Name == "xl/workbook.xml" }) {
		return p.readWorkbook(content)
	}
	for _, entry := range archive.File {
		if err := p.readEntry(entry); err != nil {
			return err
		}
	}
	return nil
}

// openZIP checks the declared sizes before any decompression. archive/zip fails an entry that exceeds its own.
func (p *parser) openZIP(content []byte) (*zip.Reader, error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, ErrCorrupt
	}
	for _, entry := range archive.File {
		if entry.UncompressedSize64 > maxUnzippedBytes-p.unzippedBytes {
			return nil, ErrUnzippedTooLarge
		}
		p.unzippedBytes += entry.UncompressedSize64
	}
	return archive, nil
}

func (p *parser) readEntry(entry *zip.File) (err error) {
	extension := strings.ToLower(path.Ext(entry.Name))
	isMacMetadata := strings.HasPrefix(path.Base(entry.Name), "._")
	if isMacMetadata || (extension != ".csv" && extension != ".xlsx") {
		return nil
	}
	source, err := entry.Open()
	if err != nil {
		return ErrCorrupt
	}
	defer func() {
		if source.Close() != nil {
			err = errors.Join(err, ErrCorrupt)
		}
	}()
	if extension == ".csv" {
		return p.readCSV(source)
	}

	if entry.UncompressedSize64 > MaxFileBytes {
		return ErrTooLarge
	}
	content, err := io.ReadAll(source)
	if err != nil {
		return ErrCorrupt
	}
	if _, err := p.openZIP(content); err != nil {
		return err
	}
	return p.readWorkbook(content)
}
