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
	// FailedField is the first out-of-spec field of a record, and Readings are its numbers.
	FailedField *model.TemplateField `gorm:"-"`
	Readings    []float64            `gorm:"-"`
}

// PendingActionPage is a page with the length of the whole list.
type PendingActionPage struct {
	database.Page[PendingAction]
	TotalCount int
}

const awaitingReviewCondition = "review_requested AND reviewed_at IS NULL AND voided_at IS NULL"

var pendingActionKeyset = database.Keyset[PendingAction, time.Time]{
	Column:       "pending_actions.waiting_since",
	IsDescending: true,
	GetPosition:  func(action PendingAction) (time.Time, uuid.UUID) { return action.WaitingSince, action.ID },
}

// ListPendingActions returns what awaits the actor's decision, newest first.
func (s *Service) ListPendingActions(ctx context.Context, actor policy.Actor, request database.PageRequest) (PendingActionPage, error) {
	db := s.DB.WithContext(ctx)
	union := db.Raw("(?) UNION ALL (?) UNION ALL (?) UNION ALL (?)",
		selectRecordsAwaitingReview(db, actor).Where("department_id IN (?)", selectReviewedDepartments(db, actor)),
		selectSubmittedNodes(db, actor), selectSubmittedChanges(db, actor), selectSubmittedTopics(db, actor))
	return findPendingActions(db, union, request)
}

func findPendingActions(db, source *gorm.DB, request database.PageRequest) (PendingActionPage, error) {
	var totalCount int64
	if err := db.Table("(?) AS pending_actions", source).Count(&totalCount).Error; err != nil {
		return PendingActionPage{}, fmt.Errorf("count pending actions: %w", err)
	}
	page, err := pendingActionKeyset.FindPage(db.Table("(?) AS pending_actions", source).Joins("Requester"), request)
	if err != nil {
		return PendingActionPage{}, err
	}
	return PendingActionPage{Page: page, TotalCount: int(totalCount)}, loadFailedFields(db, page.Items)
}

func selectRecordsAwaitingReview(db *gorm.DB, actor policy.Actor) *gorm.DB {
	return db.Table("quality_records").Scopes(database.InOrganisation(actor.OrgID)).Where(awaitingReviewCondition).
		Select(`id, 'record' AS ref_type, (SELECT title FROM outputs WHERE id = output_id) AS title, entered_at AS waiting_since,
			entered_by AS requester_id, NULL::integer AS number, NULL::text AS project_title, NULL::text AS change_type,
			NULL::text AS topic_kind, nullif(lot, '') AS lot`)
}

// selectReviewedDepartments follows the routing of review requests: managers, and without them
// administrators, stand in only for a department that has no active head.
func selectReviewedDepartments(db *gorm.DB, actor policy.Actor) *gorm.DB {
	const hasNoHead = "NOT EXISTS (SELECT 1 FROM users WHERE id = departments.head_user_id AND active)"
	query := db.Table("departments").Select("id")
	switch actor.Role {
	case model.RoleHead:
		return query.Where("id = ?", actor.DepartmentID)
	case model.RoleManager:
		return query.Where(hasNoHead)
	case model.RoleAdmin:
		return query.Where(hasNoHead).Where("NOT EXISTS (SELECT 1 FROM users WHERE org_id = ? AND role = 'manager' AND active)", actor.OrgID)
	default:
		return query.Where("false")
	}
}

// selectSubmittedNodes is the SQL form of policy.Actor.LeadsProject.
func selectSubmittedNodes(db *gorm.DB, actor policy.Actor) *gorm.DB {
	return db.Table("nodes").Joins("JOIN projects ON projects.id = nodes.project_id").Scopes(database.InOrganisation(actor.OrgID)).
		Select("nodes.id, 'node', nodes.title, nodes.updated_at, nodes.owner_id, projects.number, projects.title, NULL, NULL, NULL").
		Where("nodes.state = 'submitted' AND ?", actor.Role != model.RoleMember).
		Where("(projects.owner_id = ? OR (? AND projects.department_id = ?))", actor.UserID, actor.Role == model.RoleLead, actor.DepartmentID)
}

// selectSubmittedChanges is the SQL form of policy.CanApproveChange.
func selectSubmittedChanges(db *gorm.DB, actor policy.Actor) *gorm.DB {
	return db.Table("changes").Scopes(database.InOrganisation(actor.OrgID)).
		Select("id, 'change', title, updated_at, created_by, number, NULL, type, NULL, NULL").
		Where("state = 'under_review'").
		Where("(? OR (? AND department_id = ?))", actor.Role == model.RoleManager, actor.Role == model.RoleHead, actor.DepartmentID).
		Where(`(created_by <> ? OR NOT EXISTS (
			SELECT 1 FROM users WHERE org_id = changes.org_id AND active AND id <> changes.created_by
				AND (role = 'manager' OR (role = 'head' AND department_id = changes.department_id))))`, actor.UserID)
}

// selectSubmittedTopics narrows policy.CanReviewTopic: a manager is asked only when the topic's
// reviewer cannot decide.
func selectSubmittedTopics(db *gorm.DB, actor policy.Actor) *gorm.DB {
	return db.Table("topics").Scopes(database.InOrganisation(actor.OrgID)).
		Select("id, 'topic', title, updated_at, owner_id, number, NULL, NULL, kind, NULL").
		Where("state = 'in_review' AND owner_id <> ?", actor.UserID).
		Where("(reviewer_id = ? OR (? AND (reviewer_id = owner_id OR NOT (SELECT active FROM users WHERE id = reviewer_id))))",
			actor.UserID, actor.Role == model.RoleManager)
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
