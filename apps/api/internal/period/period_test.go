package period_test

import (
	"testing"

	"cloud.google.com/go/civil"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/period"
)

func TestParse_ReturnsFirstAndLastDay(t *testing.T) {
	for key, expected := range map[string][2]string{
		"2028-02":  {"2028-02-01", "2028-02-29"},
		"2027-Q4":  {"2027-10-01", "2027-12-31"},
		"2027-W09": {"2027-03-01", "2027-03-07"},
		"2026-W01": {"2025-12-29", "2026-01-04"},
		"2026-W53": {"2026-12-28", "2027-01-03"},
	} {
		actual, err := period.Parse(key)
		require.NoError(t, err)
		assert.Equal(t, expected, [2]string{actual.Start().String(), actual.End().String()}, key)
	}
}

func TestParse_RejectsKeysThatAreNotCanonical(t *testing.T) {
	for _, key := range []string{"", "2027", "2027-3", "2027-00", "2027-13", "2027-Q5", "2027-Q01", "2027-W9", "2027-W53", "2027-w09"} {
		_, err := period.Parse(key)
		assert.Error(t, err, key)
	}
}

func TestParseAs_RejectsAnotherKind(t *testing.T) {
	_, err := period.ParseAs(period.Week, "2027-03")
	assert.Error(t, err)
}

func TestAdd_StepsAcrossTheYearBoundary(t *testing.T) {
	date := civil.Date{Year: 2027, Month: 1, Day: 10}
	for kind, expected := range map[period.Kind]string{period.Week: "2026-W52", period.Month: "2026-11", period.Quarter: "2026-Q3"} {
		current := period.FromDate(kind, date)
		actual := current.Add(-2)
		assert.Equal(t, expected, actual.String())
		assert.Equal(t, 2, current.Sub(actual))
	}
}
