package tabular

import (
	"math"
	"regexp"
	"strconv"
	"strings"
)

// spreadsheetPrecision is the number of significant digits that spreadsheet programs keep.
const spreadsheetPrecision = 15

var (
	storedNumber = regexp.MustCompile(`^-?\d+(\.\d+)?([eE][+-]?\d+)?$`)
	// textFormula is how some programs keep a spreadsheet from dropping leading zeros.
	textFormula        = regexp.MustCompile(`^="([^"]*)"$`)
	scientificNotation = regexp.MustCompile(`^\d([.,]\d+)?[eE]\+\d\d$`)
	formulaError       = regexp.MustCompile(`^#(N/A|REF!|VALUE!|DIV/0!|NAME\?|NUM!|NULL!|SPILL!)$`)
)

// Cell is one value of a Row.
type Cell struct {
	// Text is the value as displayed.
	Text string

	// number is the value of a numeric xlsx cell in plain decimal notation.
	number     string
	isDate1904 bool
}

// GetText returns the cell as a code or name. A number keeps the leading zeros of its format, and
// regains the digits that its format rounds away.
func (cell Cell) GetText() string {
	if strings.HasPrefix(cell.Text, "=") {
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

// IsFormulaError reports whether the cell holds an error value such as #REF!.
func (cell Cell) IsFormulaError() bool {
	return strings.HasPrefix(cell.Text, "#") && formulaError.MatchString(cell.Text)
}

// getStoredNumber returns the value of a numeric xlsx cell, or "" for a cell that reads correctly
// as text. The row iterator does not expose cell types, and GetCellType loads the whole worksheet.
func getStoredNumber(rawValue, text string) string {
	if (rawValue == text && !strings.Contains(text, ".")) || !storedNumber.MatchString(rawValue) {
		return ""
	}
	value, err := strconv.ParseFloat(rawValue, 64)
	if err != nil || math.IsInf(value, 0) {
		return ""
	}
	number := formatFloat(value)
	// An unformatted number is displayed in canonical form, so 1.250 was typed as text.
	if rawValue == text && number != text {
		return ""
	}
	return number
}

// formatFloat rounds away binary noise such as 1.1000000000000001.
func formatFloat(value float64) string {
	rounded, _ := strconv.ParseFloat(strconv.FormatFloat(value, 'g', spreadsheetPrecision, 64), 64)
	return strconv.FormatFloat(rounded, 'f', -1, 64)
}

func isDigits(text string) bool {
	return text != "" && !strings.ContainsFunc(text, func(character rune) bool { return character < '0' || character > '9' })
}
