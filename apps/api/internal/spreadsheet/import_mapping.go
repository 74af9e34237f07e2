package spreadsheet

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"github.com/xuri/excelize/v2"
	"golang.org/x/text/unicode/norm"

	"rondel/internal/apperror"
	"rondel/internal/displaytext"
	"rondel/internal/spreadsheet/tabular"
)

const sampleCount = 3

// headerRemark matches a unit or hint after a header, as in "Quantity (pcs)".
var headerRemark = regexp.MustCompile(`\s*[(\[][^()\[\]]*[)\]]$`)

// fieldName is a header that identifies a field. The lowest rank wins when several columns match.
type fieldName struct {
	fieldIndex, rank int
}

// fieldNames is keyed by normalizeName of a header.
type fieldNames map[string]fieldName

func indexFieldNames(fields []field) fieldNames {
	names := fieldNames{}
	for fieldIndex, field := range fields {
		for rank, name := range append([]string{field.key, field.label}, field.aliases...) {
			names[normalizeName(name)] = fieldName{fieldIndex: fieldIndex, rank: rank}
		}
	}
	return names
}

func (names fieldNames) findName(header string) (fieldName, bool) {
	header = displaytext.Truncate(header)
	name, isFound := names[normalizeName(header)]
	if !isFound {
		name, isFound = names[normalizeName(headerRemark.ReplaceAllString(header, ""))]
	}
	return name, isFound
}

func (names fieldNames) countMatchedFields(headers []string) int {
	matched := map[int]bool{}
	for _, header := range headers[:min(len(headers), tabular.MaxColumnCount)] {
		if name, isFound := names.findName(header); isFound {
			matched[name.fieldIndex] = true
		}
	}
	return len(matched)
}

// findColumns returns the columns whose headers have the best rank for the field.
func (names fieldNames) findColumns(columns []Column, fieldIndex int) []int {
	var columnIndexes []int
	bestRank := 0
	for _, column := range columns {
		name, isFound := names.findName(column.Header)
		switch {
		case !isFound || name.fieldIndex != fieldIndex:
		case columnIndexes == nil || name.rank < bestRank:
			columnIndexes, bestRank = []int{column.Index}, name.rank
		case name.rank == bestRank:
			columnIndexes = append(columnIndexes, column.Index)
		}
	}
	return columnIndexes
}

// normalizeName keeps letters and digits, in lower case.
func normalizeName(name string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFKC.String(name))
}

func describeColumns(table tabular.Table) []Column {
	var columns []Column
	addColumns := func(columnCount int) {
		for index := len(columns); index < columnCount; index++ {
			header := displaytext.Truncate(table.Header.GetCell(index).Text)
			if header == "" {
				// The only error is a number past 16,384, and tabular.MaxColumnCount is lower.
				letters, _ := excelize.ColumnNumberToName(index + 1)
				header = "Column " + letters
			}
			columns = append(columns, Column{Index: index, Header: header})
		}
	}
	addColumns(len(table.Header.Texts))
	for _, row := range table.Rows {
		for index, text := range row.Texts {
			if text == "" {
				continue
			}
			addColumns(index + 1)
			if column := &columns[index]; len(column.Samples) < sampleCount {
				column.Samples = append(column.Samples, displaytext.Truncate(row.GetCell(index).GetText()))
			}
		}
	}
	return columns
}

// mapColumns fills the ColumnIndex of each field, and reports the fields that need the user's choice.
func (job *importJob) mapColumns(names fieldNames) error {
	for key := range job.options.Mapping {
		if !slices.ContainsFunc(job.fields, func(field field) bool { return field.key == key }) {
			return apperror.NewInvalidField("mapping", fmt.Sprintf("This list has no field “%s”.", displaytext.Truncate(key)))
		}
	}
	for fieldIndex := range job.result.Fields {
		field := &job.result.Fields[fieldIndex]
		columnIndexes := names.findColumns(job.result.Columns, fieldIndex)
		reference := job.options.Mapping[field.Key]
		if job.options.Mapping != nil {
			columnIndexes = findReferencedColumns(job.result.Columns, reference)
		}
		var message string
		switch {
		case len(columnIndexes) == 1:
			field.ColumnIndex = &columnIndexes[0]
		case len(columnIndexes) > 1:
			message = fmt.Sprintf("Several columns are named “%s”. Choose the one for %s.", job.result.Columns[columnIndexes[0]].Header, field.Label)
		case reference != nil:
			message = fmt.Sprintf("The column chosen for %s is not in the file. Choose another.", field.Label)
		case field.IsRequired:
			message = fmt.Sprintf("Choose the column that holds %s.", field.Label)
		}
		if message != "" {
			job.result.Issues = append(job.result.Issues, Issue{Field: field.Key, Message: message})
		}
	}
	return nil
}

// findReferencedColumns takes a value of ImportOptions.Mapping.
func findReferencedColumns(columns []Column, reference any) []int {
	var columnIndexes []int
	header, isHeader := reference.(string)
	for _, column := range columns {
		if reference == any(float64(column.Index)) || (isHeader && strings.EqualFold(displaytext.Truncate(strings.TrimSpace(header)), column.Header)) {
			columnIndexes = append(columnIndexes, column.Index)
		}
	}
	return columnIndexes
}
