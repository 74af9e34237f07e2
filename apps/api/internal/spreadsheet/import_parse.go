package spreadsheet

import (
	"fmt"
	"slices"
	"time"

	"rondel/internal/spreadsheet/tabular"
)

var conventionLabels = map[tabular.Convention]string{
	tabular.DecimalPoint: "Decimal point",
	tabular.DecimalComma: "Decimal comma",
	tabular.DayFirst:     "Day first",
	tabular.MonthFirst:   "Month first",
	tabular.YearFirst:    "Year first",
}

// parseRows fills job.records with the rows whose cells are all valid.
func (job *importJob) parseRows(rows []tabular.Row) {
	for _, row := range rows {
		switch {
		case job.options.ExcludedRows[row.Number]:
			job.result.ExcludedCount++
		case row.Defect != "":
			job.result.Issues = append(job.result.Issues, Issue{Row: row.Number, Message: row.Defect})
		default:
			job.records = append(job.records, &record{row: row, values: make([]string, len(job.fields))})
		}
	}
	for fieldIndex, field := range job.fields {
		fallback := job.getFallback(field)
		for _, record := range job.records {
			record.values[fieldIndex] = fallback
		}
		if columnIndex := job.result.Fields[fieldIndex].ColumnIndex; columnIndex != nil {
			job.parseColumn(fieldIndex, *columnIndex)
		}
	}
	job.records = slices.DeleteFunc(job.records, func(record *record) bool { return record.isRejected })
}

func (job *importJob) parseColumn(fieldIndex, columnIndex int) {
	valueType := job.fields[fieldIndex].valueType
	column := make([][]tabular.Candidate, len(job.records))
	for index, record := range job.records {
		if cell := record.row.GetCell(columnIndex); cell.Text != "" {
			column[index] = valueType.parse(cell)
		}
	}
	tabular.ResolveColumn(column, job.options.Conventions[valueType.option])

	for index, record := range job.records {
		cell, candidates := record.row.GetCell(columnIndex), column[index]
		switch defect := valueType.findDefect(cell); {
		case cell.GetText() == "":
			if job.result.Fields[fieldIndex].IsRequired {
				job.rejectCell(record, fieldIndex, "This is required.")
			}
		case defect != "":
			job.rejectCell(record, fieldIndex, defect)
		case len(candidates) > 1:
			record.isRejected = true
			job.addAmbiguity(valueType.option, record.row, columnIndex, candidates)
		case len(candidates) == 0 || (valueType.isValid != nil && !valueType.isValid(candidates[0].Value)):
			job.rejectCell(record, fieldIndex, valueType.hint)
		default:
			record.values[fieldIndex] = candidates[0].Value
		}
	}
}

// addAmbiguity asks once per option, with the first ambiguous cell as the example.
func (job *importJob) addAmbiguity(option string, row tabular.Row, columnIndex int, candidates []tabular.Candidate) {
	if slices.ContainsFunc(job.result.Ambiguities, func(ambiguity Ambiguity) bool { return ambiguity.Option == option }) {
		return
	}
	text := row.GetCell(columnIndex).Text
	question := "Choose the decimal separator of the file."
	if option == dateOrderOption {
		question = "Choose the order of day and month in the file."
	}
	ambiguity := Ambiguity{
		Option:  option,
		Message: describePosition(row.Number, job.result.Columns[columnIndex].Header) + fmt.Sprintf("“%s” is ambiguous. %s", text, question),
	}
	for _, candidate := range candidates {
		meaning := candidate.Value
		if date, err := time.Parse(time.DateOnly, meaning); err == nil {
			meaning = date.Format("2 January 2006")
		}
		ambiguity.Choices = append(ambiguity.Choices, Choice{
			Value: string(candidate.Convention),
			Label: fmt.Sprintf("%s: %s is %s", conventionLabels[candidate.Convention], text, meaning),
		})
	}
	job.result.Ambiguities = append(job.result.Ambiguities, ambiguity)
}
