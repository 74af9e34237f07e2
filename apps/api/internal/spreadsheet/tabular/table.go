// Package tabular reads CSV and xlsx files into rows, parses their numbers and dates, and writes
// xlsx files. It uses no database and no HTTP.
package tabular

import (
	"bytes"
	"errors"
	"slices"

	"rondel/internal/apperror"
	"rondel/internal/displaytext"
)

const (
	// MaxRowCount is the limit on the non-blank rows below the header.
	MaxRowCount = 100_000
	// MaxColumnCount is the number of leading columns that are read.
	MaxColumnCount = 256

	maxCellCount         = 5_000_000
	headerCandidateCount = 30
	// minHeaderScore exceeds 1 because a title or a data value can equal one field name.
	minHeaderScore = 2
)

// ErrWrongEncoding reports CSV bytes that are not text in Options.Encoding.
var ErrWrongEncoding = errors.New("file content is not valid text in Options.Encoding")

var (
	errEmptyFile    = apperror.NewInvalidField("file", "The file is empty.")
	errTooManyRows  = apperror.New(apperror.PayloadTooLarge, "The file has more than the limit of 100,000 rows. Split it.")
	errTooManyCells = apperror.New(apperror.PayloadTooLarge, "The file has more than the limit of 5,000,000 cells. Remove the columns that you do not need.")
	errOtherFormat  = apperror.NewInvalidField("file", "This file cannot be read. Save it as .xlsx or CSV, without a password.")
)

var (
	zipSignature          = []byte("PK\x03\x04")
	otherFormatSignatures = [][]byte{[]byte("\xd0\xcf\x11\xe0"), []byte("%PDF-"), []byte("\x89PNG"), []byte("\xff\xd8\xff"), []byte("\x1f\x8b")}
)

// Options controls Read.
type Options struct {
	// Encoding is the WHATWG name of a CSV file's encoding. It defaults to UTF-8.
	Encoding string
	// Sheet names the worksheet. It defaults to the first visible one with a recognised header.
	Sheet string
	// HeaderRow is the header's row number, 0 for a file without one, or nil to detect it.
	HeaderRow *int
	// ScoreHeader returns how many of the texts are known column names.
	ScoreHeader func(texts []string) int
}

// Table is the content of a CSV file or of one worksheet.
type Table struct {
	// Header has Number 0 and no texts when the file has none.
	Header Row
	// Rows holds the non-blank rows below the header.
	Rows       []Row
	Sheet      string
	SheetNames []string
}

// Row is one non-blank row.
type Row struct {
	// Number is the 1-based row number that a spreadsheet program shows.
	Number int
	// Texts holds the cells as displayed, without surrounding space.
	Texts []string
	// Defect, when set, tells the user why the row's cells cannot be trusted.
	Defect string

	// contents is parallel to Texts in a worksheet, and nil in a CSV file.
	contents   []cellContent
	isDate1904 bool
}

// GetCell returns the cell at the 0-based columnIndex, which is blank past the end of the row.
func (row Row) GetCell(columnIndex int) Cell {
	cell := Cell{isDate1904: row.isDate1904}
	if columnIndex < len(row.Texts) {
		cell.Text = row.Texts[columnIndex]
	}
	if columnIndex < len(row.contents) {
		cell.cellContent = row.contents[columnIndex]
	}
	return cell
}

// Read parses a CSV or xlsx file. The format is taken from content, because phones rename files.
func Read(content []byte, options Options) (Table, error) {
	hasSignature := func(signature []byte) bool { return bytes.HasPrefix(content, signature) }
	if slices.ContainsFunc(otherFormatSignatures, hasSignature) {
		return Table{}, errOtherFormat
	}
	read := readCSV
	if hasSignature(zipSignature) {
		read = readWorkbook
	}
	table, err := read(content, options)
	switch {
	case err != nil:
		return Table{}, err
	case len(table.Rows) > MaxRowCount:
		return Table{}, errTooManyRows
	case len(table.Rows) == 0 && table.Header.Number == 0:
		return Table{}, errEmptyFile
	}
	return table, nil
}

// rowCollector keeps non-blank rows and stops a reader as soon as a limit is exceeded.
type rowCollector struct {
	rows      []Row
	cellCount int
}

func (collector *rowCollector) addRow(row Row) error {
	if len(row.Texts) > MaxColumnCount {
		row.Texts = slices.Clone(dropTrailingBlanks(row.Texts[:MaxColumnCount]))
	}
	for index, text := range row.Texts {
		row.Texts[index] = displaytext.TrimPadding(text)
	}
	if countFilledCells(row) == 0 {
		return nil
	}
	collector.rows = append(collector.rows, row)
	collector.cellCount += len(row.Texts)
	if len(collector.rows) > MaxRowCount+headerCandidateCount {
		return errTooManyRows
	}
	if collector.cellCount > maxCellCount {
		return errTooManyCells
	}
	return nil
}

// splitAtHeader drops title rows, and the repetitions of the header that paged reports contain.
func splitAtHeader(rows []Row, options Options) (Table, error) {
	if len(rows) == 0 || (options.HeaderRow != nil && *options.HeaderRow == 0) {
		return Table{Rows: rows}, nil
	}
	headerIndex, _ := findHeader(rows, options)
	if options.HeaderRow != nil {
		headerIndex = slices.IndexFunc(rows, func(row Row) bool { return row.Number == *options.HeaderRow })
	}
	if headerIndex < 0 {
		return Table{}, apperror.NewInvalidField("headerRow", "This row is empty. Choose the row with the column names.")
	}
	header := rows[headerIndex]
	isHeader := func(row Row) bool { return slices.Equal(row.Texts, header.Texts) }
	return Table{Header: header, Rows: slices.DeleteFunc(rows[headerIndex+1:], isHeader)}, nil
}

// findHeader returns the leading row with the most known column names. When no row reaches
// minHeaderScore, it returns the first of the rows with the most filled cells, and score 0.
func findHeader(rows []Row, options Options) (headerIndex, score int) {
	fullestIndex := 0
	for index, row := range rows[:min(len(rows), headerCandidateCount)] {
		if rowScore := options.ScoreHeader(row.Texts); rowScore > score {
			headerIndex, score = index, rowScore
		}
		if countFilledCells(row) > countFilledCells(rows[fullestIndex]) {
			fullestIndex = index
		}
	}
	if score < minHeaderScore {
		return fullestIndex, 0
	}
	return headerIndex, score
}

func countFilledCells(row Row) int {
	filledCount := 0
	for _, text := range row.Texts {
		if text != "" {
			filledCount++
		}
	}
	return filledCount
}

func dropTrailingBlanks(texts []string) []string {
	for len(texts) > 0 && texts[len(texts)-1] == "" {
		texts = texts[:len(texts)-1]
	}
	return texts
}
