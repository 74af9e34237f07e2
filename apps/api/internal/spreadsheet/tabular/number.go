package tabular

import (
	"regexp"
	"strings"

	"github.com/shopspring/decimal"
	"golang.org/x/text/unicode/norm"
)

// maxNumberLength keeps a cell of a million digits from costing seconds.
const maxNumberLength = 40

var (
	signNormalizer = strings.NewReplacer("−", "-", "’", "'")
	// displayedDate matches a numeric xlsx cell whose format is a date: its value is a day count.
	displayedDate = regexp.MustCompile(`(?i)\d[-/:]\d|\d\.\d+\.\d|\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)`)

	numberSyntaxes = []struct {
		convention Convention
		pattern    *regexp.Regexp
		normalizer *strings.Replacer
	}{
		{DecimalPoint, compileNumberPattern(`,`, `\.`), strings.NewReplacer(",", "", " ", "", "'", "")},
		{DecimalComma, compileNumberPattern(`\.`, `,`), strings.NewReplacer(".", "", " ", "", "'", "", ",", ".")},
	}
)

// compileNumberPattern accepts groups of three digits, and the Indian grouping 12,34,567. A number
// with an exponent has no groups.
func compileNumberPattern(groupSeparator, decimalSeparator string) *regexp.Regexp {
	grouped := `([1-9]\d{0,2}([ '` + groupSeparator + `]\d{3})+|[1-9]\d?(,\d\d)+` + groupSeparator + `\d{3})`
	fraction := `(` + decimalSeparator + `\d*)?`
	return regexp.MustCompile(`^[+-]?(` + grouped + fraction + `|\d*` + fraction + `([eE][+-]?\d{1,2})?)$`)
}

// ParseNumber returns the cell's possible values in plain decimal notation without trailing zeros.
func ParseNumber(cell Cell) []Candidate {
	if cell.number != "" {
		if len(cell.number) > maxNumberLength || displayedDate.MatchString(cell.Text) {
			return nil
		}
		return newCertainCandidate(cell.number)
	}
	text := cell.GetText()
	if len(text) > maxNumberLength {
		return nil
	}
	if isDigits(text) && (text[0] != '0' || text == "0") {
		return newCertainCandidate(text)
	}
	text = signNormalizer.Replace(norm.NFKC.String(text))
	var candidates []Candidate
	for _, syntax := range numberSyntaxes {
		if !syntax.pattern.MatchString(text) {
			continue
		}
		if value, err := decimal.NewFromString(syntax.normalizer.Replace(text)); err == nil {
			candidates = append(candidates, Candidate{Convention: syntax.convention, Value: value.String()})
		}
	}
	return candidates
}
