package tabular_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"rondel/internal/spreadsheet/tabular"
)

// resolveTexts returns the possible values of each text of one column, joined by " or ".
func resolveTexts(parse func(tabular.Cell) []tabular.Candidate, chosen tabular.Convention, texts ...string) []string {
	column := make([][]tabular.Candidate, len(texts))
	for index, text := range texts {
		column[index] = parse(tabular.Cell{Text: text})
	}
	tabular.ResolveColumn(column, chosen)
	results := make([]string, len(texts))
	for index, candidates := range column {
		var values []string
		for _, candidate := range candidates {
			values = append(values, candidate.Value)
		}
		results[index] = strings.Join(values, " or ")
	}
	return results
}

func TestParseNumber_ReadsCommonSpellings(t *testing.T) {
	for text, expected := range map[string]string{
		"12": "12", "012": "12", "+12.0": "12", "4,25": "4.25", ".5": "0.5", "0,125": "0.125", "−3": "-3", "１２": "12", "1.5E+3": "1500",
		"1.400E+03": "1400", "1,400E+03": "1400",
		"1,250.5": "1250.5", "1.250,5": "1250.5", "1\u00a0250,5": "1250.5", "1'250": "1250", "1,250,000": "1250000", "12,34,567": "1234567",
		"1,250": "1250 or 1.25", "1.250": "1.25 or 1250",
		"1,2,3": "", "12 5": "", "5 kg": "", "-": "", ".": "", "NaN": "", "1e999": "", strings.Repeat("9", 41): "",
	} {
		assert.Equal(t, []string{expected}, resolveTexts(tabular.ParseNumber, "", text), text)
	}
}

func TestParseDate_ReadsCommonSpellings(t *testing.T) {
	for _, text := range []string{
		"2027-03-15", "2027/3/15", "20270315", "15.03.2027", "15.3.27", "15/03/2027", "3/15/2027", "3/15/27", "15-Mar-27", "15 March 2027",
		"March 15th, 2027", "Mon, 15 Mar 2027", "2027-03-15T23:00:00Z", "3/15/2027 12:00 AM", "2027年3月15日", "46461",
	} {
		assert.Equal(t, []string{"2027-03-15"}, resolveTexts(tabular.ParseDate, "", text), text)
	}
}

func TestParseDate_RefusesOtherText(t *testing.T) {
	for _, text := range []string{"2027-02-30", "13/13/2027", "0027-03-15", "2027-03", "soon", "15"} {
		assert.Empty(t, tabular.ParseDate(tabular.Cell{Text: text}), text)
	}
}

func TestParsePeriod_ReadsCommonSpellings(t *testing.T) {
	for text, expected := range map[string]string{
		"2027-W09": "2027-W09", "2027w9": "2027-W09", "CW 9/2027": "2027-W09",
		"2027-03": "2027-03", "3/2027": "2027-03", "Mar-27": "2027-03", "1 March 2027": "2027-03-01", "2027-13": "", "03/27": "",
	} {
		assert.Equal(t, []string{expected}, resolveTexts(tabular.ParsePeriod, "", text), text)
	}
}

func TestResolveColumn_FollowsUnambiguousCells(t *testing.T) {
	assert.Equal(t, []string{"1.25", "4.25"}, resolveTexts(tabular.ParseNumber, "", "1,250", "4,25"))
	assert.Equal(t, []string{"2027-04-03", "2027-04-25"}, resolveTexts(tabular.ParseDate, "", "03/04/2027", "25/04/2027"))
}

func TestResolveColumn_StaysAmbiguousWhenCellsDisagree(t *testing.T) {
	assert.Equal(t, []string{"1250 or 1.25", "4.25", "4.5"}, resolveTexts(tabular.ParseNumber, "", "1,250", "4,25", "4.5"))
}

func TestResolveColumn_RefusesCellThatBreaksChosenConvention(t *testing.T) {
	assert.Equal(t, []string{"1250", "", "7"}, resolveTexts(tabular.ParseNumber, tabular.DecimalPoint, "1,250", "4,25", "7"))
}
