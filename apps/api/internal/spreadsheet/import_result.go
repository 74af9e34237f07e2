package spreadsheet

import (
	"cmp"
	"errors"
	"fmt"
	"slices"
	"strings"

	"rondel/internal/apperror"
	"rondel/internal/displaytext"
)

const maxListedIssueCount = 200

// ImportResult describes a file and what it changes.
type ImportResult struct {
	IsCommitted bool
	Sheet       string
	SheetNames  []string
	HeaderRow   int
	Columns     []Column
	// Fields is parallel to importer.fields.
	Fields      []MappedField
	Ambiguities []Ambiguity
	// Issues holds the first maxListedIssueCount of IssueCount issues. IssueRows is complete.
	Issues     []Issue
	IssueCount int
	IssueRows  []int
	Notices    []string

	RowCount, NewCount, ChangedCount, UnchangedCount, DuplicateCount, ExcludedCount int
}

// Column is a column of the file.
type Column struct {
	Index   int
	Header  string
	Samples []string
}

// MappedField is a field of the list and the column that fills it.
type MappedField struct {
	Key         string
	Label       string
	IsRequired  bool
	ColumnIndex *int
}

// Ambiguity is a question that the named option answers.
type Ambiguity struct {
	Option  string
	Message string
	Choices []Choice
}

// Choice is one answer to an Ambiguity.
type Choice struct {
	Value string
	Label string
}

// Issue is an error in the file. Row is 0 for an error of the mapping.
type Issue struct {
	Row     int
	Field   string
	Column  string
	Value   string
	Message string

	// code is the code of a refusal that names this issue. It defaults to validation_failed.
	code apperror.Code
}

// CanCommit reports whether the file has no issue and no ambiguity.
func (result *ImportResult) CanCommit() bool {
	return len(result.Issues) == 0 && len(result.Ambiguities) == 0
}

func (result *ImportResult) summarizeIssues() {
	slices.SortStableFunc(result.Issues, func(a, b Issue) int { return cmp.Compare(a.Row, b.Row) })
	for _, issue := range result.Issues {
		if issue.Row > 0 {
			result.IssueRows = append(result.IssueRows, issue.Row)
		}
	}
	result.IssueRows = slices.Compact(result.IssueRows)
	result.IssueCount = len(result.Issues)
	result.Issues = result.Issues[:min(result.IssueCount, maxListedIssueCount)]
}

// buildRefusal names the first ambiguity or issue in its message, and all listed ones in its fields.
func (result *ImportResult) buildRefusal() error {
	fields := apperror.Fields{}
	for _, ambiguity := range result.Ambiguities {
		fields[ambiguity.Option] = ambiguity.Message
	}
	for _, issue := range result.Issues {
		path := "mapping." + issue.Field
		if issue.Row > 0 {
			path = strings.TrimSuffix(fmt.Sprintf("rows.%d.%s", issue.Row, issue.Field), ".")
		}
		fields[path] = issue.Message
	}
	const prefix = "Nothing was imported. "
	if len(result.Ambiguities) > 0 {
		return &apperror.Error{Code: apperror.ValidationFailed, Message: prefix + result.Ambiguities[0].Message, Fields: fields}
	}
	first := result.Issues[0]
	message := prefix + describePosition(first.Row, first.Column) + first.Message
	if result.IssueCount > 1 {
		message += fmt.Sprintf(" The file has %d problems in all.", result.IssueCount)
	}
	return &apperror.Error{Code: cmp.Or(first.code, apperror.ValidationFailed), Message: message, Fields: fields}
}

func describePosition(rowNumber int, header string) string {
	switch {
	case rowNumber == 0:
		return ""
	case header == "":
		return fmt.Sprintf("Row %d: ", rowNumber)
	default:
		return fmt.Sprintf("Row %d, column “%s”: ", rowNumber, header)
	}
}

// rejectCell reports an issue in the record's value of a field.
func (job *importJob) rejectCell(record *record, fieldIndex int, message string) {
	job.rejectCellWithCode(record, fieldIndex, apperror.ValidationFailed, message)
}

func (job *importJob) rejectCellWithCode(record *record, fieldIndex int, code apperror.Code, message string) {
	record.isRejected = true
	issue := Issue{Row: record.row.Number, Field: job.fields[fieldIndex].key, Message: message, code: code}
	if columnIndex := job.result.Fields[fieldIndex].ColumnIndex; columnIndex != nil {
		issue.Column = job.result.Columns[*columnIndex].Header
		issue.Value = displaytext.Truncate(record.row.GetCell(*columnIndex).Text)
	}
	job.result.Issues = append(job.result.Issues, issue)
}

// rejectFields reports a refusal whose field names are field keys, and returns any other error.
func (job *importJob) rejectFields(record *record, err error) error {
	refusal, isRefusal := errors.AsType[*apperror.Error](err)
	if !isRefusal {
		return err
	}
	for fieldIndex, field := range job.fields {
		if message, isInvalid := refusal.Fields[field.key]; isInvalid {
			job.rejectCell(record, fieldIndex, message)
		}
	}
	return nil
}
