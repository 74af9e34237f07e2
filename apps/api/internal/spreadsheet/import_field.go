package spreadsheet

import (
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/shopspring/decimal"
	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"rondel/internal/displaytext"
	"rondel/internal/spreadsheet/tabular"
)

const (
	maxTextLength    = 200
	maxDecimalPlaces = 30
	// The quantity bounds equal those of the contract's input schemas.
	maxStockQuantity = 1_000_000_000
	maxPlanQuantity  = 1_000_000_000_000_000
)

// field is one value of an imported list.
type field struct {
	key   string
	label string
	// aliases holds other headers of the field, best first.
	aliases   []string
	valueType valueType
	// isKey marks the fields that together identify a row, ignoring case.
	isKey      bool
	isRequired bool
	// getFallback returns the value of blank cells, and makes the column optional when it has one.
	getFallback func(options ImportOptions) string
	// defaultValue fills a blank cell of a new row. A blank cell of a stored row keeps its value.
	defaultValue string
	// column is the field's column in importer.table. A field without one has storedExpression.
	column           string
	storedExpression string
}

// valueType turns cells into canonical text, which equals PostgreSQL's text for the same value.
type valueType struct {
	sqlType string
	parse   func(cell tabular.Cell) []tabular.Candidate
	// option names the entry of ImportOptions.Conventions that chooses between candidates.
	option string
	// isValid, when set, checks a parsed value.
	isValid func(value string) bool
	// hint is the message for a cell that parse or isValid refuses.
	hint string
	// isIdentifier marks codes, which lose digits when a spreadsheet program rounds them.
	isIdentifier bool
	// describeDefect, when set, returns the message for a cell that a spreadsheet program has damaged.
	describeDefect func(cell tabular.Cell) string
}

var (
	textType     = valueType{sqlType: "text", parse: parseText, isValid: isStorableText, hint: textHint}
	codeType     = valueType{sqlType: "text", parse: parseText, isValid: isStorableText, hint: textHint, isIdentifier: true}
	itemCodeType = valueType{sqlType: "uuid", parse: parseText, isValid: isStorableText, hint: textHint, isIdentifier: true}
	dateType     = valueType{sqlType: "date", parse: tabular.ParseDate, option: dateOrderOption, hint: "Enter a date, such as 2027-03-10."}
	booleanType  = newChoiceType("boolean", "Enter Yes or No.", map[string][]string{"true": {"yes", "y", "1", "x"}, "false": {"no", "n", "0"}})
)

const textHint = "Use at most 200 characters."

// findDefect returns the message for a cell whose value is lost, or "".
func (t valueType) findDefect(cell tabular.Cell) string {
	switch defect := cell.DescribeDefect(); {
	case defect != "":
		return defect
	case t.isIdentifier && cell.HasLostDigits():
		return "The spreadsheet has rounded this code. Format the column as text and enter it again."
	case t.describeDefect != nil:
		return t.describeDefect(cell)
	default:
		return ""
	}
}

func parseText(cell tabular.Cell) []tabular.Candidate {
	return []tabular.Candidate{{Value: displaytext.Normalize(cell.GetText())}}
}

// isSameText reports whether a cell's value is the stored text, or what an export has made of it.
func isSameText(value, stored string) bool {
	return value == stored || value == displaytext.Normalize(stored) || value == displaytext.Normalize(tabular.ReplaceForbiddenCharacters(stored))
}

func isStorableText(text string) bool {
	return utf8.RuneCountInString(text) <= maxTextLength && !strings.ContainsRune(text, 0)
}

// newNumberType accepts the numbers up to maximum that satisfy isInRange. hintFormat takes maximum.
func newNumberType(sqlType, hintFormat string, maximum int64, isInRange func(decimal.Decimal) bool) valueType {
	bound := decimal.NewFromInt(maximum)
	return valueType{
		sqlType: sqlType,
		parse:   tabular.ParseNumber,
		option:  decimalSeparatorOption,
		hint:    message.NewPrinter(language.English).Sprintf(hintFormat, maximum),
		isValid: func(value string) bool {
			number := decimal.RequireFromString(value)
			return !number.IsNegative() && number.LessThanOrEqual(bound) && -number.Exponent() <= maxDecimalPlaces && isInRange(number)
		},
	}
}

func newWholeNumberType(maximum int64) valueType {
	return newNumberType("integer", "Enter a whole number from 0 to %d.", maximum, decimal.Decimal.IsInteger)
}

func newQuantityType(maximum int64) valueType {
	return newNumberType("numeric", "Enter a number from 0 to %d.", maximum, func(decimal.Decimal) bool { return true })
}

func newPositiveQuantityType(maximum int64) valueType {
	return newNumberType("numeric", "Enter a number above 0 and up to %d.", maximum, decimal.Decimal.IsPositive)
}

// newChoiceType accepts each value and its synonyms, ignoring case, spacing and punctuation.
func newChoiceType(sqlType, hint string, synonymsByValue map[string][]string) valueType {
	parse := func(cell tabular.Cell) []tabular.Candidate {
		name := normalizeName(cell.Text)
		for value, synonyms := range synonymsByValue {
			if name == value || slices.Contains(synonyms, name) {
				return []tabular.Candidate{{Value: value}}
			}
		}
		return nil
	}
	return valueType{sqlType: sqlType, parse: parse, hint: hint}
}

// getStoredExpression returns the SQL for the field's canonical text in the row named stored.
func (f field) getStoredExpression() string {
	switch {
	case f.column == "":
		return f.storedExpression
	case f.valueType.sqlType == "numeric":
		return "trim_scale(stored." + f.column + ")::text"
	case f.valueType.sqlType == "date":
		return "to_char(stored." + f.column + ", 'YYYY-MM-DD')"
	default:
		return "stored." + f.column + "::text"
	}
}

// isItemCode reports whether the file gives a material's code and the table stores its ID.
func (f field) isItemCode() bool {
	return f.valueType.sqlType == itemCodeType.sqlType
}
