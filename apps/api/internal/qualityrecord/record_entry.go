package qualityrecord

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/controlchart"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// RecordInput describes a new record. TemplateVersion defaults to the current version, and
// EnteredAt to the time of receipt.
type RecordInput struct {
	ClientID        uuid.UUID
	OutputID        uuid.UUID
	TemplateVersion *int
	Values          fieldValues
	Lot             string
	MaterialID      *uuid.UUID
	EnteredAt       *time.Time
}

// entryContext is everything that an entry is checked against and answered with.
type entryContext struct {
	RecordContext
	ReviewDepartmentID uuid.UUID
	// EnteredVersion is nil when the output has no such version.
	EnteredVersion *int
	HasBaseline    bool
}

// entryContextQuery includes archived and deleted outputs, whose queued records are still accepted.
const entryContextQuery = `SELECT ` + contextColumns + `, outputs.review_department_id, entered_version.number AS entered_version,
		(SELECT true FROM control_charts WHERE output_id = outputs.id AND baseline IS NOT NULL LIMIT 1) IS NOT NULL AS has_baseline
	FROM outputs
	JOIN departments ON departments.id = outputs.review_department_id
	LEFT JOIN template_versions entered_version ON entered_version.output_id = outputs.id
		AND entered_version.number = coalesce(@templateVersion, outputs.template_version)
	LEFT JOIN template_versions newer_version ON newer_version.output_id = outputs.id
		AND newer_version.number = outputs.template_version AND newer_version.number > entered_version.number
	LEFT JOIN projects ON projects.id = outputs.project_id
	LEFT JOIN materials ON materials.id = @materialID AND materials.org_id = outputs.org_id
	WHERE outputs.id = @outputID AND outputs.org_id = @orgID`

// CreateRecord judges and stores a record. isCreated is false when input.ClientID was stored
// before. A new record is answered without reading it back.
func (s *Service) CreateRecord(ctx context.Context, actor policy.Actor, input RecordInput) (view RecordView, isCreated bool, err error) {
	entry, err := loadEntryContext(s.DB.WithContext(ctx), actor, input)
	if err == nil {
		view, err = s.buildRecord(actor, input, entry)
	}
	if err == nil {
		err = s.insertRecord(ctx, actor, &view, entry.HasBaseline)
	}
	if err == nil {
		return view, true, nil
	}
	records := s.DB.WithContext(ctx).Select("id").Scopes(database.InOrganisation(actor.OrgID))
	stored, err := database.FindRepeatedEntry[model.QualityRecord](records, input.ClientID, err)
	if err != nil {
		return RecordView{}, false, err
	}
	view, err = s.GetRecord(ctx, actor, stored.ID)
	return view, false, err
}

// insertRecord opens a transaction only for a record that can cause a message.
func (s *Service) insertRecord(ctx context.Context, actor policy.Actor, view *RecordView, hasBaseline bool) error {
	if !view.ReviewRequested && !hasBaseline {
		return database.InsertEntry(s.DB.WithContext(ctx), &view.QualityRecord)
	}
	return s.Transact(ctx, func(tx *gorm.DB) error {
		if err := database.InsertEntry(tx, &view.QualityRecord); err != nil {
			return err
		}
		if err := s.requestReview(tx, actor, view); err != nil || !hasBaseline {
			return err
		}
		return controlchart.NotifyViolations(tx, s.Events, actor, view.QualityRecord, view.Fields)
	})
}

func (s *Service) buildRecord(actor policy.Actor, input RecordInput, entry entryContext) (RecordView, error) {
	values, err := validateValues(entry.Fields, input.Values)
	if err != nil {
		return RecordView{}, err
	}
	receivedAt := s.Now()
	record := model.QualityRecord{
		ID: model.NewID(), OrgID: actor.OrgID, ClientID: input.ClientID,
		OutputID: input.OutputID, TemplateVersion: *entry.EnteredVersion, DepartmentID: entry.ReviewDepartmentID,
		FieldValues: values, OutOfSpecKeys: []string{}, Lot: strings.TrimSpace(input.Lot), MaterialID: input.MaterialID,
		EnteredBy: actor.UserID, EnteredAt: model.ClampCaptureTime(input.EnteredAt, receivedAt), ReceivedAt: receivedAt,
	}
	for _, field := range listFailedFields(entry.Fields, values) {
		record.OutOfSpecKeys = append(record.OutOfSpecKeys, field.Key)
	}
	if len(listFailedFields(entry.NewerFields, values)) > 0 {
		record.FailedTemplateVersion = &entry.CurrentTemplateVersion
	}
	record.OutOfSpec = len(record.OutOfSpecKeys) > 0
	record.ReviewRequested = record.OutOfSpec || record.FailedTemplateVersion != nil

	view := RecordView{QualityRecord: record, RecordContext: entry.RecordContext, Author: actor.ToUserSummary()}
	view.fillDerivedValues(actor)
	return view, nil
}

func loadEntryContext(db *gorm.DB, actor policy.Actor, input RecordInput) (entryContext, error) {
	var entry entryContext
	// Scan would format the statement with its values on every call.
	result := db.Raw(entryContextQuery, map[string]any{
		"orgID": actor.OrgID, "outputID": input.OutputID, "templateVersion": input.TemplateVersion, "materialID": input.MaterialID,
	}).Find(&entry)
	switch {
	case result.Error != nil:
		return entry, fmt.Errorf("load template of output %s: %w", input.OutputID, result.Error)
	case result.RowsAffected == 0:
		return entry, apperror.NewInvalidField("outputId", "Choose a template from the list.")
	case entry.EnteredVersion == nil:
		return entry, apperror.NewInvalidField("templateVersion", "This version of the template does not exist. Open the template again.")
	case len(entry.Fields) == 0:
		return entry, apperror.NewInvalidField("outputId", "This output has no fields to fill in. Choose a template.")
	case input.MaterialID != nil && entry.MaterialCode == nil:
		return entry, apperror.NewInvalidField("materialId", "Choose a material from the list.")
	default:
		return entry, nil
	}
}
