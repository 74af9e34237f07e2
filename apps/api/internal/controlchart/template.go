package controlchart

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/spc"
)

var defaultRules = []spc.Rule{spc.RuleBeyondLimit, spc.RuleShift, spc.RuleTrend}

// subject is the field that a chart shows, with the settings and the template that belong to it.
type subject struct {
	Output model.Output
	// Project is nil after the output's project was deleted.
	Project  *model.Project
	Field    Field
	Settings model.ControlChart
	// NumberFields lists every field of the template that has a chart.
	NumberFields []Field
}

// ListFields returns every field that the output's template has had, each as its latest version
// defines it. Current fields come first.
func ListFields(db *gorm.DB, outputID uuid.UUID) ([]Field, error) {
	var versions []model.TemplateVersion
	if err := db.Where("output_id = ?", outputID).Order("number DESC").Find(&versions).Error; err != nil {
		return nil, fmt.Errorf("find template versions of output %s: %w", outputID, err)
	}
	var fields []Field
	isListed := map[string]bool{}
	for _, version := range versions {
		for _, field := range version.Fields {
			if !isListed[field.Key] {
				isListed[field.Key] = true
				fields = append(fields, Field{OutputID: outputID, TemplateField: field})
			}
		}
	}
	return fields, nil
}

// findSubject resolves a nil fieldKey to the field of the latest rule violation message, and
// without one to the first number field.
func findSubject(db *gorm.DB, actor policy.Actor, outputID uuid.UUID, fieldKey *string) (subject, error) {
	output, err := database.FindByID[model.Output](db.Scopes(database.InOrganisation(actor.OrgID)), outputID)
	if err != nil {
		return subject{}, err
	}
	found := subject{Output: output}
	if output.ProjectID != nil {
		project, err := database.FindByID[model.Project](db, *output.ProjectID)
		if err != nil {
			return subject{}, err
		}
		found.Project = &project
	}
	fields, err := ListFields(db, outputID)
	if err != nil {
		return subject{}, err
	}
	found.NumberFields = slices.DeleteFunc(fields, func(field Field) bool { return field.Type != model.FieldNumber })
	var allSettings []model.ControlChart
	if err := db.Where("output_id = ?", outputID).Order("last_violation_at DESC NULLS LAST").Find(&allSettings).Error; err != nil {
		return subject{}, fmt.Errorf("find chart settings of output %s: %w", outputID, err)
	}
	if fieldKey == nil && len(allSettings) > 0 && allSettings[0].LastViolationAt != nil {
		fieldKey = &allSettings[0].FieldKey
	}
	fieldIndex := slices.IndexFunc(found.NumberFields, func(field Field) bool { return fieldKey == nil || field.Key == *fieldKey })
	if fieldIndex < 0 {
		return subject{}, apperror.NewInvalidField("fieldKey", "Only a number field of this template has a control chart.")
	}
	found.Field = found.NumberFields[fieldIndex]
	found.Settings = selectSettings(allSettings, found.Field)
	found.Settings.OrgID = actor.OrgID
	return found, nil
}

// selectSettings returns the field's element of allSettings, or the defaults.
func selectSettings(allSettings []model.ControlChart, field Field) model.ControlChart {
	for _, settings := range allSettings {
		if settings.OutputID == field.OutputID && settings.FieldKey == field.Key {
			return settings
		}
	}
	return model.ControlChart{OutputID: field.OutputID, FieldKey: field.Key, Rules: defaultRules}
}
