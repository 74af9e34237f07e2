package tabular

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"time"

	"cloud.google.com/go/civil"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/unicode/norm"
)

const (
	minYear, maxYear = 1970, 2199
	// A day count outside these bounds, 1970 to 2199, is some other number.
	minDateSerial, maxDateSerial = 25569, 109574
	maxDateLength                = 60
)

var (
	timeSuffix    = regexp.MustCompile(`(t|,? +)\d{1,2}:\d\d(:\d\d([.,]\d+)?)? *([ap]m)? *(z|utc|gmt|[+-]\d\d:?\d\d)?$`)
	weekdayPrefix = regexp.MustCompile(`^(mon|tue|wed|thu|fri|sat|sun)[a-z]*`)
	ordinalSuffix = regexp.MustCompile(`(\d)(st|nd|rd|th)\b`)
	dateToken     = regexp.MustCompile(`\d+|[a-z]+`)
	dottedDate    = regexp.MustCompile(`^\d\d?\. ?\d\d?\. ?\d+\.?$`)
	yearThenWeek  = regexp.MustCompile(`^(\d{4})[-/. ]*(?:w|wk|cw|kw|week)[-. ]*(\d\d?)$`)
	weekThenYear  = regexp.MustCompile(`^(?:w|wk|cw|kw|week)[-. ]*(\d\d?)[-/., ]+(\d{4})$`)
)

// ParseDate returns the cell's possible dates as YYYY-MM-DD. A time of day is ignored.
func ParseDate(cell Cell) []Candidate {
	text := cell.GetText()
	if cell.number != "" {
		text = cell.number
	}
	if len(text) > maxDateLength {
		return nil
	}
	if serial, err := strconv.ParseFloat(text, 64); err == nil && serial >= minDateSerial && serial <= maxDateSerial {
		instant, err := excelize.ExcelDateToTime(serial, cell.isDate1904)
		if err != nil {
			return nil
		}
		return newCertainCandidate(instant.Format(time.DateOnly))
	}
	if date, err := civil.ParseDate(text); err == nil && date.Year >= minYear && date.Year <= maxYear {
		return newCertainCandidate(text)
	}
	text = timeSuffix.ReplaceAllString(normalizeDateText(text), "")
	tokens := dateToken.FindAllString(ordinalSuffix.ReplaceAllString(weekdayPrefix.ReplaceAllString(text, ""), "$1"), -1)
	if len(tokens) == 1 && len(tokens[0]) == len("20060102") {
		tokens = []string{tokens[0][:4], tokens[0][4:6], tokens[0][6:]}
	}
	if len(tokens) != 3 {
		return nil
	}
	first, second, third := tokens[0], tokens[1], tokens[2]
	switch {
	case len(first) == len("2006") && isDigits(first):
		return appendDate(nil, anyConvention, first, second, third)
	case !isDigits(first):
		return appendDate(nil, anyConvention, third, first, second)
	case !isDigits(second) || dottedDate.MatchString(text):
		return appendDate(nil, anyConvention, third, second, first)
	}
	candidates := appendDate(nil, DayFirst, third, second, first)
	candidates = appendDate(candidates, MonthFirst, third, first, second)
	return appendDate(candidates, YearFirst, first, second, third)
}

// ParsePeriod returns the cell's possible values as a week (2027-W09), a month (2027-03) or a date.
// It does not check that the week exists.
func ParsePeriod(cell Cell) []Candidate {
	if len(cell.Text) > maxDateLength {
		return nil
	}
	dates, periods := ParseDate(cell), parseWeekOrMonth(normalizeDateText(cell.GetText()))
	// A spreadsheet program stores a typed month as its first day, and shows it as Mar-27.
	if len(dates) == 0 || (len(periods) > 0 && dates[0].Value == periods[0].Value+"-01") {
		return periods
	}
	return dates
}

func parseWeekOrMonth(text string) []Candidate {
	if match := yearThenWeek.FindStringSubmatch(text); match != nil {
		return newCertainCandidate(fmt.Sprintf("%s-W%02s", match[1], match[2]))
	}
	if match := weekThenYear.FindStringSubmatch(text); match != nil {
		return newCertainCandidate(fmt.Sprintf("%s-W%02s", match[2], match[1]))
	}
	tokens := dateToken.FindAllString(text, -1)
	if len(tokens) != 2 {
		return nil
	}
	month, year := tokens[0], tokens[1]
	if len(month) == len("2006") && isDigits(month) {
		month, year = year, month
	}
	if len(year) != len("2006") && isDigits(month) {
		return nil
	}
	if firstDay := appendDate(nil, anyConvention, year, month, "1"); firstDay != nil {
		return newCertainCandidate(firstDay[0].Value[:len("2006-01")])
	}
	return nil
}

func normalizeDateText(text string) string {
	return strings.ToLower(norm.NFKC.String(text))
}

// appendDate appends a candidate when the parts form a date. A two-digit year is 20YY.
func appendDate(candidates []Candidate, convention Convention, yearText, monthText, dayText string) []Candidate {
	year, yearErr := strconv.Atoi(yearText)
	day, dayErr := strconv.Atoi(dayText)
	if len(yearText) == 2 {
		year += 2000
	}
	date := civil.Date{Year: year, Month: parseMonth(monthText), Day: day}
	if yearErr != nil || dayErr != nil || year < minYear || year > maxYear || !date.IsValid() {
		return candidates
	}
	return append(candidates, Candidate{Convention: convention, Value: date.String()})
}

// parseMonth takes a number or at least three letters of an English name, and returns 0 otherwise.
func parseMonth(text string) time.Month {
	if number, err := strconv.Atoi(text); err == nil {
		return time.Month(number)
	}
	for month := time.January; month <= time.December; month++ {
		if len(text) >= len("jan") && strings.HasPrefix(strings.ToLower(month.String()), text) {
			return month
		}
	}
	return 0
}
