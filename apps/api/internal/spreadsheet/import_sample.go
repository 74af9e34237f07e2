package spreadsheet

import (
	"rondel/internal/apperror"
	"rondel/internal/spreadsheet/tabular"
)

// BuildSample returns a file with the list's columns and example rows.
func BuildSample(listType ListType) (File, error) {
	listImporter, isKnown := importers[listType]
	if !isKnown {
		return File{}, apperror.ErrNotFound
	}
	sheet := tabular.Sheet{Name: listImporter.title, Rows: func(yield func([]any, error) bool) {
		for _, row := range listImporter.sampleRows {
			if !yield(row, nil) {
				return
			}
		}
	}}
	for _, field := range listImporter.fields {
		sheet.Headers = append(sheet.Headers, field.label)
	}
	content, err := tabular.WriteSheet(sheet)
	return File{Name: string(listType) + "-sample.xlsx", Content: content}, err
}
