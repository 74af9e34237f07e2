package controlchart

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/spc"
)

// refreshBatchSize bounds the templates, and the series, that a refresh holds in memory.
const refreshBatchSize = 100

// ViolatingFieldView is a violating field with the title of its template.
type ViolatingFieldView struct {
	model.ViolatingField
	OutputTitle string
	// PointCount is the number of violating points in the requested period.
	PointCount int `gorm:"-"`
	// TotalCount is the number of fields that the list would have without its limit.
	TotalCount int
}

// ListViolatingFields returns the active templates' fields that have a violation at a point entered
// at or after since, latest first. It reflects every change that was committed before the call.
func ListViolatingFields(db *gorm.DB, orgID uuid.UUID, departmentID *uuid.UUID, since time.Time, limit int) ([]ViolatingFieldView, error) {
	if err := refreshViolatingFields(db); err != nil {
		return nil, err
	}
	var views []ViolatingFieldView
	err := db.Table("outputs").Select("violating_fields.*, outputs.title AS output_title, count(*) OVER () AS total_count").
		Joins("JOIN violating_fields ON violating_fields.output_id = outputs.id").
		Scopes(database.InOrganisation(orgID), database.FilterEqual("outputs.review_department_id", departmentID)).
		Where("NOT outputs.archived AND outputs.deleted_at IS NULL AND violating_fields.entered_at >= ?", since).
		Order("violating_fields.entered_at DESC, output_id, field_key").Limit(limit).Find(&views).Error
	if err != nil {
		return nil, fmt.Errorf("find fields with violations since %s: %w", since, err)
	}
	for index, view := range views {
		firstIndex, _ := slices.BinarySearchFunc(view.PointTimes, since, time.Time.Compare)
		views[index].PointCount = len(view.PointTimes) - firstIndex
	}
	return views, nil
}

// RefreshViolatingFields recomputes the stale charts, so that they do not accumulate while nobody
// reads the list.
func (s *Service) RefreshViolatingFields(ctx context.Context) error {
	return refreshViolatingFields(s.DB.WithContext(ctx))
}

// refreshViolatingFields recomputes the outputs in stale_charts. A change that commits meanwhile
// leaves its own row there, for the next refresh.
func refreshViolatingFields(db *gorm.DB) error {
	if isStale, err := database.Exists(db.Table("stale_charts")); err != nil || !isStale {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		// Without the lock, a refresh could overwrite the result of one that read newer records.
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext('violating_fields'))").Error; err != nil {
			return fmt.Errorf("lock violating_fields: %w", err)
		}
		var outputIDs []uuid.UUID
		err := tx.Raw("WITH deleted AS (DELETE FROM stale_charts RETURNING output_id) SELECT DISTINCT output_id FROM deleted").Scan(&outputIDs).Error
		if err != nil {
			return fmt.Errorf("delete stale_charts: %w", err)
		}
		for batch := range slices.Chunk(outputIDs, refreshBatchSize) {
			if err := replaceViolatingFields(tx, batch); err != nil {
				return err
			}
		}
		return nil
	})
}

func replaceViolatingFields(tx *gorm.DB, outputIDs []uuid.UUID) error {
	fields, err := listCurrentNumberFields(tx, outputIDs)
	if err != nil {
		return err
	}
	var allSettings []model.ControlChart
	if err := tx.Where("output_id IN ?", outputIDs).Find(&allSettings).Error; err != nil {
		return fmt.Errorf("find chart settings of %d outputs: %w", len(outputIDs), err)
	}
	var rows []model.ViolatingField
	for batch := range slices.Chunk(fields, refreshBatchSize) {
		allSeries, err := LoadSeries(tx, Window{PointCount: DefaultPointCount}, batch...)
		if err != nil {
			return err
		}
		for index, field := range batch {
			if row, isViolating := buildViolatingField(field, selectSettings(allSettings, field), allSeries[index]); isViolating {
				rows = append(rows, row)
			}
		}
	}
	if err := tx.Where("output_id IN ?", outputIDs).Delete(&model.ViolatingField{}).Error; err != nil {
		return fmt.Errorf("delete violating fields of %d outputs: %w", len(outputIDs), err)
	}
	if err := tx.CreateInBatches(rows, refreshBatchSize).Error; err != nil {
		return fmt.Errorf("insert %d violating fields: %w", len(rows), err)
	}
	return nil
}

func listCurrentNumberFields(db *gorm.DB, outputIDs []uuid.UUID) ([]Field, error) {
	var versions []model.TemplateVersion
	if err := db.Where("(output_id, number) IN (SELECT id, template_version FROM outputs WHERE id IN ?)", outputIDs).Find(&versions).Error; err != nil {
		return nil, fmt.Errorf("find current versions of %d outputs: %w", len(outputIDs), err)
	}
	var fields []Field
	for _, version := range versions {
		for _, field := range version.Fields {
			if field.Type == model.FieldNumber {
				fields = append(fields, Field{OutputID: version.OutputID, TemplateField: field})
			}
		}
	}
	return fields, nil
}

func buildViolatingField(field Field, settings model.ControlChart, series Series) (row model.ViolatingField, isViolating bool) {
	_, violations := analyzeSeries(field, settings, series)
	if len(violations) == 0 {
		return row, false
	}
	violations = slices.CompactFunc(violations, func(first, second spc.Violation) bool { return first.Index == second.Index })
	last := violations[len(violations)-1]
	row = model.ViolatingField{
		OutputID: field.OutputID, FieldKey: field.Key, Label: field.Label, Unit: field.Unit, HasBaseline: settings.Baseline != nil,
		Rule: last.Rule, IsUpward: last.IsUpward, Value: series[last.Index].Value, EnteredAt: series[last.Index].EnteredAt,
	}
	for _, violation := range violations {
		row.PointTimes = append(row.PointTimes, series[violation.Index].EnteredAt)
	}
	return row, true
}
