// Package period parses, formats, steps and subtracts the keys 2027-03, 2027-Q1 and 2027-W09.
// Keys of one kind sort as text in calendar order.
package period

import (
	"fmt"
	"regexp"
	"strconv"
	"time"

	"cloud.google.com/go/civil"
)

// Kind is the length of a period.
type Kind string

// The period kinds. Weeks follow ISO 8601: they start on Monday, and week 1 contains 4 January.
const (
	Week    Kind = "week"
	Month   Kind = "month"
	Quarter Kind = "quarter"
)

const (
	daysPerWeek      = 7
	monthsPerQuarter = 3
)

var keyPattern = regexp.MustCompile(`^([1-9]\d{3})-([WQ]?)(\d{1,2})$`)

// Period is one week, month or quarter. Periods are comparable with ==.
type Period struct {
	kind  Kind
	start civil.Date
}

// FromDate returns the period of the kind that contains date.
func FromDate(kind Kind, date civil.Date) Period {
	switch kind {
	case Week:
		daysSinceMonday := (int(date.Weekday()) + daysPerWeek - 1) % daysPerWeek
		date = date.AddDays(-daysSinceMonday)
	case Quarter:
		date.Month, date.Day = date.Month-(date.Month-1)%monthsPerQuarter, 1
	case Month:
		date.Day = 1
	}
	return Period{kind: kind, start: date}
}

// Parse returns the period of a key in canonical form. It refuses 2027-3, 2027-13 and 2027-W53.
func Parse(key string) (Period, error) {
	match := keyPattern.FindStringSubmatch(key)
	if match == nil {
		return Period{}, fmt.Errorf("period key %q has an unknown format", key)
	}
	// keyPattern admits only digits in both groups.
	year, _ := strconv.Atoi(match[1])
	number, _ := strconv.Atoi(match[3])
	kind := Month
	switch match[2] {
	case "W":
		kind = Week
	case "Q":
		kind = Quarter
	}
	parsed := FromDate(kind, civil.Date{Year: year, Month: time.January, Day: 4}).Add(number - 1)
	if parsed.String() != key {
		return Period{}, fmt.Errorf("period key %q names no %s", key, kind)
	}
	return parsed, nil
}

// ParseAs is Parse for a key that must be of the kind.
func ParseAs(kind Kind, key string) (Period, error) {
	parsed, err := Parse(key)
	if err == nil && parsed.kind != kind {
		return Period{}, fmt.Errorf("period key %q is a %s, expected a %s", key, parsed.kind, kind)
	}
	return parsed, err
}

// DescribeFormat returns the message that tells a user how to write a key of the kind.
func DescribeFormat(kind Kind) string {
	switch kind {
	case Week:
		return "Enter a week, such as 2027-W09."
	case Quarter:
		return "Enter a quarter, such as 2027-Q1."
	default:
		return "Enter a month, such as 2027-03."
	}
}

// Start returns the first day.
func (p Period) Start() civil.Date { return p.start }

// End returns the last day.
func (p Period) End() civil.Date { return p.Add(1).start.AddDays(-1) }

// String returns the key.
func (p Period) String() string {
	switch p.kind {
	case Week:
		year, week := p.start.In(time.UTC).ISOWeek()
		return fmt.Sprintf("%04d-W%02d", year, week)
	case Quarter:
		return fmt.Sprintf("%04d-Q%d", p.start.Year, (p.start.Month-1)/monthsPerQuarter+1)
	default:
		return fmt.Sprintf("%04d-%02d", p.start.Year, p.start.Month)
	}
}

// Add returns the period that is count periods later, or earlier for a negative count.
func (p Period) Add(count int) Period {
	switch p.kind {
	case Week:
		p.start = p.start.AddDays(count * daysPerWeek)
	case Quarter:
		p.start = p.start.AddMonths(count * monthsPerQuarter)
	case Month:
		p.start = p.start.AddMonths(count)
	}
	return p
}

// Sub returns the number of periods from other, which has the same kind, to p.
func (p Period) Sub(other Period) int {
	monthCount := (p.start.Year-other.start.Year)*12 + int(p.start.Month-other.start.Month)
	switch p.kind {
	case Week:
		return p.start.DaysSince(other.start) / daysPerWeek
	case Quarter:
		return monthCount / monthsPerQuarter
	default:
		return monthCount
	}
}
