package tabular

import (
	"archive/zip"
	"cmp"
	"context"
	"errors"
	"math"
	"slices"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"
	"golang.org/x/sync/errgroup"
)

const scanBufferRowCount = 256

// worksheet holds the non-blank rows of one sheet.
type worksheet struct {
	name         string
	rows         []Row
	mergedRanges []mergedRange
}

// readWorksheet parses the sheet twice, concurrently: with excelize for the displayed texts, which
// have the leading zeros of a format, and with scanWorksheet for the cell types and exact numbers.
func readWorksheet(workbook *excelize.File, archive *zip.Reader, name string) (worksheet, error) {
	part, err := openWorksheet(archive, name)
	if err != nil {
		return worksheet{}, errDamagedWorkbook
	}
	defer part.Close()

	sheet := worksheet{name: name}
	storedRows := make(chan storedRow, scanBufferRowCount)
	group, ctx := errgroup.WithContext(context.Background())
	group.Go(func() (err error) {
		defer close(storedRows)
		sheet.mergedRanges, err = scanWorksheet(part, func(row storedRow) error {
			select {
			case storedRows <- row:
				return nil
			case <-ctx.Done():
				return ctx.Err()
			}
		})
		if err != nil {
			return errDamagedWorkbook
		}
		return nil
	})
	group.Go(func() (err error) {
		sheet.rows, err = collectRows(workbook, name, storedRows)
		return err
	})
	err = group.Wait()
	return sheet, err
}

// collectRows joins each stored row with its displayed texts.
func collectRows(workbook *excelize.File, sheetName string, storedRows <-chan storedRow) ([]Row, error) {
	properties, propertiesErr := workbook.GetWorkbookProps()
	displayedRows, rowsErr := workbook.Rows(sheetName)
	if errors.Join(propertiesErr, rowsErr) != nil {
		return nil, errDamagedWorkbook
	}
	defer displayedRows.Close()

	var collector rowCollector
	rowNumber := 0
	for stored := range storedRows {
		for ; rowNumber < stored.number; rowNumber++ {
			if !displayedRows.Next() {
				return nil, errDamagedWorkbook
			}
		}
		texts, err := displayedRows.Columns()
		if err != nil {
			return nil, errDamagedWorkbook
		}
		row := buildSheetRow(texts, stored)
		row.isDate1904 = properties.Date1904 != nil && *properties.Date1904
		if err := collector.addRow(row); err != nil {
			return nil, err
		}
	}
	return collector.rows, nil
}

func buildSheetRow(texts []string, stored storedRow) Row {
	row := Row{Number: stored.number, Texts: make([]string, len(stored.cells)), contents: make([]cellContent, len(stored.cells))}
	copy(row.Texts, texts)
	for index, cell := range stored.cells {
		text, content := &row.Texts[index], &row.contents[index]
		switch {
		case cell.hasFormula && cell.value == "" && (cell.cellType != "str" || !cell.hasValue):
			*text, content.kind = "=…", uncalculatedCell
		case cell.cellType == "e":
			content.kind = errorCell
		case cell.cellType == "d":
			*text, content.kind = cell.value, textCell
		case cell.cellType != "" && cell.cellType != "n":
			content.kind = textCell
		default:
			if value, err := strconv.ParseFloat(strings.TrimSpace(cell.value), 64); err == nil && !math.IsInf(value, 0) && !math.IsNaN(value) {
				content.number = formatFloat(value)
				// A number format may hide the value.
				*text = cmp.Or(strings.TrimSpace(*text), content.number)
			}
		}
	}
	if cellCount := len(dropTrailingBlanks(row.Texts)); cellCount < len(row.Texts) {
		// The copies release the blank cells, which the cell limit does not count.
		row.Texts, row.contents = slices.Clone(row.Texts[:cellCount]), slices.Clone(row.contents[:cellCount])
	}
	return row
}

// repeatMergedCells copies a merged cell into each row that it spans. A file stores only the first.
func repeatMergedCells(rows []Row, ranges []mergedRange) error {
	addedCellCount := 0
	for _, merged := range ranges {
		firstIndex, isFound := slices.BinarySearchFunc(rows, merged.firstRowNumber, func(row Row, number int) int { return cmp.Compare(row.Number, number) })
		if !isFound {
			continue
		}
		cell := rows[firstIndex].GetCell(merged.columnIndex)
		for index := firstIndex + 1; cell.Text != "" && index < len(rows) && rows[index].Number <= merged.lastRowNumber; index++ {
			row := &rows[index]
			if addedCellCount += max(1, merged.columnIndex+1-len(row.Texts)); addedCellCount > maxCellCount {
				return errTooManyCells
			}
			row.Texts, row.contents = extendTo(row.Texts, merged.columnIndex+1), extendTo(row.contents, merged.columnIndex+1)
			row.Texts[merged.columnIndex], row.contents[merged.columnIndex] = cell.Text, cell.cellContent
		}
	}
	return nil
}

// extendTo appends zero values until values has at least length elements.
func extendTo[T any](values []T, length int) []T {
	return append(values, make([]T, max(0, length-len(values)))...)
}
