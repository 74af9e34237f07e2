package tabular

import (
	"archive/zip"
	"bytes"
	"errors"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"
	"golang.org/x/sync/errgroup"

	"rondel/internal/apperror"
)

const maxUnzippedBytes = 200 << 20

var (
	errUnzippedTooLarge = apperror.New(apperror.PayloadTooLarge, "The file unpacks to more than the limit of 200 MB. Split it.")
	errDamagedWorkbook  = apperror.NewInvalidField("file", "This file is damaged or incomplete. Save it again as .xlsx or CSV.")
)

func readWorkbook(content []byte, options Options) (Table, error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return Table{}, errDamagedWorkbook
	}
	var unzippedBytes uint64
	for _, part := range archive.File {
		if unzippedBytes += min(part.UncompressedSize64, maxUnzippedBytes+1); unzippedBytes > maxUnzippedBytes {
			return Table{}, errUnzippedTooLarge
		}
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxUnzippedBytes})
	if err != nil {
		return Table{}, errOtherFormat
	}
	defer workbook.Close()

	var scan errgroup.Group
	var textCellsBySheet map[string]textCells
	scan.Go(func() (err error) {
		textCellsBySheet, err = scanWorksheets(archive)
		return err
	})
	table, err := readBestSheet(workbook, options)
	if err != nil {
		return Table{}, err
	}
	if err := scan.Wait(); err != nil {
		return Table{}, err
	}
	textCellsBySheet[table.Sheet].clearNumbers(table.Rows)
	return table, nil
}

func readBestSheet(workbook *excelize.File, options Options) (Table, error) {
	sheetNames := slices.DeleteFunc(workbook.GetSheetList(), func(name string) bool {
		isVisible, err := workbook.GetSheetVisible(name)
		return err != nil || !isVisible
	})
	if len(sheetNames) == 0 {
		return Table{}, errOtherFormat
	}
	candidates := sheetNames
	if options.Sheet != "" {
		if !slices.Contains(sheetNames, options.Sheet) {
			return Table{}, apperror.NewInvalidField("sheet", "The file has no sheet with this name.")
		}
		candidates = []string{options.Sheet}
	}
	var bestSheet string
	var bestRows []Row
	for _, sheet := range candidates {
		rows, err := readSheet(workbook, sheet)
		if err != nil {
			return Table{}, err
		}
		_, headerScore := findHeader(rows, options)
		if headerScore > 0 || len(rows) > len(bestRows) {
			bestSheet, bestRows = sheet, rows
		}
		if headerScore > 0 {
			break
		}
	}
	table, err := splitAtHeader(bestRows, options)
	table.Sheet, table.SheetNames = bestSheet, sheetNames
	return table, err
}

// readSheet iterates formatted and raw values together: formatting rounds numbers, and raw values
// lack the leading zeros that a format supplies.
func readSheet(workbook *excelize.File, sheet string) ([]Row, error) {
	properties, propertiesErr := workbook.GetWorkbookProps()
	formattedRows, formattedErr := workbook.Rows(sheet)
	rawRows, rawErr := workbook.Rows(sheet)
	if errors.Join(propertiesErr, formattedErr, rawErr) != nil {
		return nil, errDamagedWorkbook
	}
	defer formattedRows.Close()
	defer rawRows.Close()

	var collector rowCollector
	for rowNumber := 1; formattedRows.Next() && rawRows.Next(); rowNumber++ {
		texts, formattedErr := formattedRows.Columns()
		rawValues, rawErr := rawRows.Columns(excelize.Options{RawCellValue: true})
		if formattedErr != nil || rawErr != nil {
			return nil, errDamagedWorkbook
		}
		row := buildSheetRow(texts, dropTrailingBlanks(rawValues[:min(len(rawValues), MaxColumnCount)]))
		row.Number, row.isDate1904 = rowNumber, properties.Date1904 != nil && *properties.Date1904
		if err := collector.addRow(row); err != nil {
			return nil, err
		}
	}
	if formattedRows.Error() != nil {
		return nil, errDamagedWorkbook
	}
	return collector.rows, nil
}

func buildSheetRow(texts, rawValues []string) Row {
	row := Row{Texts: make([]string, len(rawValues))}
	copy(row.Texts, texts)
	for index, rawValue := range rawValues {
		number := getStoredNumber(rawValue, row.Texts[index])
		if number == "" {
			continue
		}
		if row.numbers == nil {
			row.numbers = make([]string, len(rawValues))
		}
		row.numbers[index] = number
		// A number format may hide the value.
		if strings.TrimSpace(row.Texts[index]) == "" {
			row.Texts[index] = number
		}
	}
	return row
}
