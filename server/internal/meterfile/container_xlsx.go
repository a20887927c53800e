package meterfile

import (
	"bytes"
	"errors"
	"io"

	"github.com/xuri/excelize/v2"
)

// workbookOptions reads stored values: formatted ones lose decimals and reorder dates.
var workbookOptions = excelize.Options{RawCellValue: true, UnzipSizeLimit: maxUnzippedBytes}

// readWorkbook reads every sheet that has a known header row.
func (p *parser) readWorkbook(content []byte) (err error) {
	workbook, err := excelize.OpenReader(bytes.NewReader(content), workbookOptions)
	if err != nil {
		return ErrCorrupt
	}
	defer func() { err = errors.Join(err, workbook.Close()) }()

	for _, sheetName := range workbook.GetSheetList() {
		if err := p.readSheet(workbook, sheetName); err != nil {
			return err
		}
	}
	return nil
}

func (p *parser) readSheet(workbook *excelize.File, sheetName string) (err error) {
	properties, err := workbook.GetWorkbookProps()
	if err != nil {
		return ErrCorrupt
	}
	rows, err := workbook.Rows(sheetName)
	if err != nil {
		return ErrCorrupt
	}
	defer func() { err = errors.Join(err, rows.Close()) }()

	table := p.newTable(newSheetRows(rows))
	table.sheetName = sheetName
	table.timestamps.uses1904Epoch = properties.Date1904 != nil && *properties.Date1904
	return table.read()
}

func newSheetRows(rows *excelize.Rows) rowReader {
	line := 0
	return func() ([]string, int, error) {
		if !rows.Next() {
			if err := rows.Error(); err != nil {
				return nil, 0, err
			}
			return nil, 0, io.EOF
		}
		line++
		cells, err := rows.Columns(workbookOptions)
		return cells, line, err
	}
}
