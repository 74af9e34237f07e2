package tabular

import (
	"regexp"
	"strconv"
	"strings"
)

// spreadsheetPrecision is the number of significant digits that spreadsheet programs keep.
const spreadsheetPrecision = 15

var (
	// textFormula is how some programs keep a spreadsheet from dropping leading zeros.
	textFormula        = regexp.MustCompile(`^="([^"]*)"$`)
	scientificNotation = regexp.MustCompile(`^\d([.,]\d+)?[eE]\+\d\d$`)
	formulaError       = regexp.MustCompile(`^#(N/A|REF!|VALUE!|DIV/0!|NAME\?|NUM!|NULL!|SPILL!)$`)
)

// cellKind is the type that a worksheet gives a cell.
type cellKind int

const (
	// untypedCell is a CSV cell, a blank cell or a number.
	untypedCell cellKind = iota
	textCell
	errorCell
	// uncalculatedCell is a formula without a stored result, as programs other than spreadsheets write it.
	uncalculatedCell
)

// cellContent is what a worksheet stores behind the displayed text.
type cellContent struct {
	kind cellKind
	// number is the value of a numeric cell in plain decimal notation.
	number string
}

// Cell is one value of a Row.
type Cell struct {
	// Text is the value as displayed.
	Text string

	cellContent
	isDate1904 bool
}

// GetText returns the cell as a code or name. A number keeps the leading zeros of its format, and
// regains the digits that its format rounds away.
func (cell Cell) GetText() string {
	if cell.kind == untypedCell && strings.HasPrefix(cell.Text, "=") {
		return textFormula.ReplaceAllString(cell.Text, "$1")
	}
	if cell.number == "" {
		return cell.Text
	}
	displayed, err := strconv.ParseFloat(strings.ReplaceAll(cell.Text, ",", ""), 64)
	if err == nil && (strings.ContainsAny(cell.Text, ",Ee") || formatFloat(displayed) != cell.number) {
		return cell.number
	}
	return cell.Text
}

// HasLostDigits reports whether a spreadsheet program has rounded a long code, as in 4.01E+12.
func (cell Cell) HasLostDigits() bool {
	if cell.number != "" {
		return len(cell.number) > spreadsheetPrecision && isDigits(cell.number)
	}
	return strings.Contains(cell.Text, "+") && scientificNotation.MatchString(cell.Text)
}

// IsMarkedAsText reports whether the file keeps a spreadsheet program from reading the cell as a number.
func (cell Cell) IsMarkedAsText() bool {
	return cell.kind == textCell || textFormula.MatchString(cell.Text)
}

// DescribeDefect tells the user why a formula has no value, and returns "" for any other cell.
func (cell Cell) DescribeDefect() string {
	switch {
	case cell.kind == uncalculatedCell:
		return "This formula has no result yet. Open the file in a spreadsheet program and save it again."
	case cell.kind == errorCell, cell.kind == untypedCell && strings.HasPrefix(cell.Text, "#") && formulaError.MatchString(cell.Text):
		return "This cell holds a formula error. Correct it in the spreadsheet."
	default:
		return ""
	}
}

// formatFloat rounds away binary noise such as 1.1000000000000001.
func formatFloat(value float64) string {
	rounded, _ := strconv.ParseFloat(strconv.FormatFloat(value, 'g', spreadsheetPrecision, 64), 64)
	return strconv.FormatFloat(rounded, 'f', -1, 64)
}

func isDigits(text string) bool {
	return text != "" && !strings.ContainsFunc(text, func(character rune) bool { return character < '0' || character > '9' })
}
