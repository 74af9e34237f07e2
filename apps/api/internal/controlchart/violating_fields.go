package controlchart

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/spc"
)

// maxExaminedFieldCount bounds the number of charts that one request computes.
const maxExaminedFieldCount = 100

// ViolatingField is a field whose default chart shows rule violations.
type ViolatingField struct {
	Field       Field
	OutputTitle string
	HasBaseline bool
	// PointCount is the number of points at which a violation ends.
	PointCount int
	// Violation is the lowest-numbered one that ends at LastPoint, the latest such point.
	Violation spc.Violation
	LastPoint Point
}

type activeTemplate struct {
	ID     uuid.UUID
	Title  string
	Fields []model.TemplateField `gorm:"serializer:json"`
}

// ListViolatingFields returns the fields with a violation at a point entered at or after since,
// latest first. It examines the templates that have a baseline, then the most recently used ones.
func ListViolatingFields(db *gorm.DB, orgID uuid.UUID, departmentID *uuid.UUID, since time.Time) ([]ViolatingField, error) {
	templates, err := listActiveTemplates(db, orgID, departmentID, since)
	if err != nil {
		return nil, err
	}
	var fields []Field
	titleByOutputID := map[uuid.UUID]string{}
	var outputIDs []uuid.UUID
	for _, template := range templates {
		titleByOutputID[template.ID] = template.Title
		outputIDs = append(outputIDs, template.ID)
		for _, field := range template.Fields {
			if field.Type == model.FieldNumber && len(fields) < maxExaminedFieldCount {
				fields = append(fields, Field{OutputID: template.ID, TemplateField: field})
			}
		}
	}
	var allSettings []model.ControlChart
	if err := db.Where("output_id IN ?", outputIDs).Find(&allSettings).Error; err != nil {
		return nil, fmt.Errorf("find chart settings of %d outputs: %w", len(outputIDs), err)
	}
	allSeries, err := LoadSeries(db, Window{PointCount: DefaultPointCount}, fields...)
	if err != nil {
		return nil, err
	}

	var violatingFields []ViolatingField
	for index, field := range fields {
		settings, series := selectSettings(allSettings, orgID, field), allSeries[index]
		_, violations := analyzeSeries(field, settings, series)
		violations = slices.DeleteFunc(violations, func(violation spc.Violation) bool { return series[violation.Index].EnteredAt.Before(since) })
		violations = slices.CompactFunc(violations, func(first, second spc.Violation) bool { return first.Index == second.Index })
		if len(violations) == 0 {
			continue
		}
		last := violations[len(violations)-1]
		violatingFields = append(violatingFields, ViolatingField{
			Field: field, OutputTitle: titleByOutputID[field.OutputID], HasBaseline: settings.Baseline != nil,
			PointCount: len(violations), Violation: last, LastPoint: series[last.Index],
		})
	}
	slices.SortStableFunc(violatingFields, func(first, second ViolatingField) int {
		return second.LastPoint.EnteredAt.Compare(first.LastPoint.EnteredAt)
	})
	return violatingFields, nil
}

func listActiveTemplates(db *gorm.DB, orgID uuid.UUID, departmentID *uuid.UUID, since time.Time) ([]activeTemplate, error) {
	var templates []activeTemplate
	err := db.Table("outputs").Select("outputs.id, outputs.title, template_versions.fields").
		Joins("JOIN template_versions ON template_versions.output_id = outputs.id AND template_versions.number = outputs.template_version").
		Joins("CROSS JOIN LATERAL (SELECT entered_at FROM quality_records WHERE output_id = outputs.id ORDER BY entered_at DESC LIMIT 1) latest").
		Scopes(database.InOrganisation(orgID), database.FilterEqual("outputs.review_department_id", departmentID)).
		Where("NOT outputs.archived AND outputs.deleted_at IS NULL AND latest.entered_at >= ?", since).
		Where("template_versions.fields <> '[]'").
		Order("EXISTS (SELECT 1 FROM control_charts WHERE output_id = outputs.id AND baseline IS NOT NULL) DESC, latest.entered_at DESC").
		Limit(maxExaminedFieldCount).Find(&templates).Error
	if err != nil {
		return nil, fmt.Errorf("find templates with records since %s: %w", since, err)
	}
	return templates, nil
}
