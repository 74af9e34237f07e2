package report

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// PendingAction is a record, node, change or topic that awaits a decision.
type PendingAction struct {
	// ID is the ID of the resource.
	ID      uuid.UUID
	RefType model.RefType
	// Title is the template's title for a record.
	Title        string
	WaitingSince time.Time
	RequesterID  uuid.UUID
	Requester    model.UserSummary `gorm:"foreignKey:RequesterID"`
	// Number is the number of the change, the topic or the node's project.
	Number       *int
	ProjectTitle *string
	ChangeType   *string
	TopicKind    *string
	Lot          *string
	// NeedsNewOwner marks an unassigned node or topic. Requester is its deactivated owner.
	NeedsNewOwner bool
	// FailedField is the first out-of-spec field of a record, and Readings are its numbers.
	FailedField *model.TemplateField `gorm:"-"`
	Readings    []float64            `gorm:"-"`
}

// PendingActionPage is a page with the length of the whole list.
type PendingActionPage struct {
	database.Page[PendingAction]
	TotalCount int
}

var pendingActionKeyset = database.Keyset[PendingAction, time.Time]{
	Column:       "pending_actions.waiting_since",
	IsDescending: true,
	GetPosition:  func(action PendingAction) (time.Time, uuid.UUID) { return action.WaitingSince, action.ID },
}

// ListPendingActions returns what awaits the actor's decision, newest first.
func (s *Service) ListPendingActions(ctx context.Context, actor policy.Actor, request database.PageRequest) (PendingActionPage, error) {
	db := s.DB.WithContext(ctx)
	source, err := selectPendingActions(db, actor)
	if err != nil {
		return PendingActionPage{}, err
	}
	return findPendingActions(db, source, request)
}

func findPendingActions(db, source *gorm.DB, request database.PageRequest) (PendingActionPage, error) {
	var totalCount int64
	if err := db.Table("(?) AS pending_actions", source).Count(&totalCount).Error; err != nil {
		return PendingActionPage{}, fmt.Errorf("count pending actions: %w", err)
	}
	if totalCount == 0 {
		return PendingActionPage{}, nil
	}
	page, err := pendingActionKeyset.FindPage(db.Table("(?) AS pending_actions", source).Joins("Requester"), request)
	if err != nil {
		return PendingActionPage{}, err
	}
	return PendingActionPage{Page: page, TotalCount: int(totalCount)}, loadFailedFields(db, page.Items)
}

func loadFailedFields(db *gorm.DB, actions []PendingAction) error {
	var recordIDs []uuid.UUID
	for _, action := range actions {
		if action.RefType == model.RefRecord {
			recordIDs = append(recordIDs, action.ID)
		}
	}
	if len(recordIDs) == 0 {
		return nil
	}
	var rows []struct {
		ID       uuid.UUID
		Field    *model.TemplateField `gorm:"serializer:json"`
		Readings []float64            `gorm:"serializer:json"`
	}
	err := db.Raw(`
		SELECT records.id, field,
			CASE WHEN field ->> 'type' = 'number' THEN '[]'::jsonb || (records.field_values -> (field ->> 'key')) END AS readings
		FROM quality_records records
		JOIN template_versions versions ON versions.output_id = records.output_id AND versions.number = records.template_version
		JOIN jsonb_array_elements(versions.fields) field ON field ->> 'key' = records.out_of_spec_keys ->> 0
		WHERE records.id IN ?`, recordIDs).Find(&rows).Error
	if err != nil {
		return fmt.Errorf("find out-of-spec fields of %d records: %w", len(recordIDs), err)
	}
	for _, row := range rows {
		action := &actions[slices.IndexFunc(actions, func(action PendingAction) bool { return action.ID == row.ID })]
		action.FailedField, action.Readings = row.Field, row.Readings
	}
	return nil
}
