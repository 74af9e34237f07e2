package qualityrecord

import (
	"bytes"
	"encoding/json"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"rondel/internal/audit"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// reviseFields stores inputs as the output's next version unless they equal the current one, and
// returns the number of the version that holds them.
func reviseFields(tx *gorm.DB, actor policy.Actor, output model.Output, inputs []model.TemplateField) (int, error) {
	var versions []model.TemplateVersion
	if err := tx.Where("output_id = ?", output.ID).Order("number").Find(&versions).Error; err != nil {
		return 0, fmt.Errorf("find versions of output %s: %w", output.ID, err)
	}
	var currentFields, earlierFields []model.TemplateField
	for _, version := range versions {
		currentFields = version.Fields
		earlierFields = append(earlierFields, version.Fields...)
	}
	fields, err := prepareFields(inputs, indexFields(earlierFields))
	if err != nil {
		return 0, err
	}
	if slices.EqualFunc(currentFields, fields, isSameField) {
		return output.TemplateVersion, nil
	}
	output.TemplateVersion++
	if err := insertVersion(tx, output, fields); err != nil {
		return 0, err
	}
	return output.TemplateVersion, audit.Record(tx, actor, buildOutputRef(output), listFieldChanges(currentFields, fields)...)
}

func insertVersion(tx *gorm.DB, output model.Output, fields []model.TemplateField) error {
	version := model.TemplateVersion{OutputID: output.ID, Number: output.TemplateVersion, Fields: fields}
	if err := tx.Create(&version).Error; err != nil {
		return fmt.Errorf("insert version %d of output %s: %w", version.Number, output.ID, err)
	}
	return nil
}

func listFieldChanges(before, after []model.TemplateField) []model.AuditEntry {
	partKind := new("field")
	beforeByKey, afterByKey := indexFields(before), indexFields(after)
	var entries []model.AuditEntry
	for _, field := range after {
		previous, existed := beforeByKey[field.Key]
		switch {
		case !existed:
			entries = append(entries, model.AuditEntry{Action: model.AuditAdded, Field: partKind, After: new(describeField(field))})
		case !isSameField(previous, field):
			entries = append(entries, model.AuditEntry{
				Action: model.AuditUpdated, Field: partKind, Before: new(describeField(previous)), After: new(describeField(field)),
			})
		}
	}
	for _, field := range before {
		if _, isKept := afterByKey[field.Key]; !isKept {
			entries = append(entries, model.AuditEntry{Action: model.AuditRemoved, Field: partKind, Before: new(describeField(field))})
		}
	}
	return entries
}

// isSameField compares limits by value, so 12.50 equals 12.5.
func isSameField(first, second model.TemplateField) bool {
	firstJSON, firstErr := json.Marshal(first)
	secondJSON, secondErr := json.Marshal(second)
	return firstErr == nil && secondErr == nil && bytes.Equal(firstJSON, secondJSON)
}

func indexFields(fields []model.TemplateField) map[string]model.TemplateField {
	fieldsByKey := make(map[string]model.TemplateField, len(fields))
	for _, field := range fields {
		fieldsByKey[field.Key] = field
	}
	return fieldsByKey
}
