package report

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/message"
	"rondel/internal/model"
	"rondel/internal/policy"
)

const awaitingReviewCondition = "review_requested AND reviewed_at IS NULL AND voided_at IS NULL"

// selectRecordsAwaitingReview names the columns that every source of pending actions selects.
func selectRecordsAwaitingReview(db *gorm.DB, actor policy.Actor) *gorm.DB {
	return db.Table("quality_records").Scopes(database.InOrganisation(actor.OrgID)).Where(awaitingReviewCondition).
		Select(`id, 'record' AS ref_type, (SELECT title FROM outputs WHERE id = output_id) AS title, entered_at AS waiting_since,
			entered_by AS requester_id, NULL::integer AS number, NULL::text AS project_title, NULL::text AS change_type,
			NULL::text AS topic_kind, nullif(lot, '') AS lot, false AS needs_new_owner`)
}

// selectPendingActions is the union of the sources that apply to the actor. It looks up what
// is escalated to them first, because planning a union with those subqueries takes longer than reading it.
func selectPendingActions(db *gorm.DB, actor policy.Actor) (*gorm.DB, error) {
	departmentIDs, err := message.FindResponsibleDepartmentIDs(db, actor)
	if err != nil {
		return nil, err
	}
	escalatedProjectIDs, err := findLeaderlessProjectIDs(db, departmentIDs)
	if err != nil {
		return nil, err
	}
	union := selectRecordsAwaitingReview(db, actor).Where("department_id IN ?", departmentIDs)
	addSource := func(source *gorm.DB) { union = db.Raw("(?) UNION ALL (?)", union, source) }
	addSource(selectTopicsToDecide(db, actor, departmentIDs))
	if actor.Role != model.RoleMember {
		addSource(selectNodesToDecide(db, actor, escalatedProjectIDs).Where("nodes.state = 'submitted'"))
		addSource(selectNodesToDecide(db, actor, escalatedProjectIDs).Where("nodes.state <> 'submitted' AND " + model.UnassignedNodeCondition))
	}
	if actor.Role == model.RoleHead || actor.Role == model.RoleManager {
		addSource(selectChangesToApprove(db, actor))
	}
	return union, nil
}

func findLeaderlessProjectIDs(db *gorm.DB, departmentIDs []uuid.UUID) ([]uuid.UUID, error) {
	if len(departmentIDs) == 0 {
		return nil, nil
	}
	var projectIDs []uuid.UUID
	err := db.Table("projects").Where("department_id IN ?", departmentIDs).Where(model.LeaderlessProjectCondition).Pluck("id", &projectIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find leaderless projects of %d departments: %w", len(departmentIDs), err)
	}
	return projectIDs, nil
}

// selectNodesToDecide is the SQL form of policy.IsNodeTurn for an actor who is not a member. The
// caller adds the condition under which a node awaits a lead.
func selectNodesToDecide(db *gorm.DB, actor policy.Actor, escalatedProjectIDs []uuid.UUID) *gorm.DB {
	isTurn := db.Where("projects.owner_id = ?", actor.UserID).Or("projects.id IN ?", escalatedProjectIDs)
	if actor.Role == model.RoleLead {
		isTurn = isTurn.Or("projects.department_id = ?", actor.DepartmentID)
	}
	return db.Table("nodes").Joins("JOIN projects ON projects.id = nodes.project_id").Where(isTurn).
		Select(`nodes.id, 'node', nodes.title, nodes.updated_at, nodes.owner_id, projects.number, projects.title, NULL, NULL, NULL,
			nodes.state <> 'submitted'`)
}

// selectChangesToApprove is the SQL form of policy.CanApproveChange for a head or a manager.
func selectChangesToApprove(db *gorm.DB, actor policy.Actor) *gorm.DB {
	query := db.Table("changes").Scopes(database.InOrganisation(actor.OrgID)).
		Select("id, 'change', title, updated_at, created_by, number, NULL, type, NULL, NULL, false").
		Where("state = 'under_review'").
		Where(`(created_by <> ? OR NOT EXISTS (
			SELECT FROM users WHERE org_id = changes.org_id AND active AND id <> changes.created_by
				AND (role = 'manager' OR (role = 'head' AND department_id = changes.department_id))))`, actor.UserID)
	if actor.Role == model.RoleHead {
		return query.Where("department_id = ?", actor.DepartmentID)
	}
	return query
}

// selectTopicsToDecide is the SQL form of policy.IsTopicTurn, without the actor's own work.
func selectTopicsToDecide(db *gorm.DB, actor policy.Actor, departmentIDs []uuid.UUID) *gorm.DB {
	const awaitsInactiveUser = "CASE state WHEN 'in_review' THEN reviewer_id ELSE owner_id END = ANY (" + model.InactiveUserIDs + ")"
	isTurn := db.Where("state = 'in_review' AND reviewer_id = ?", actor.UserID)
	if actor.Role == model.RoleManager {
		isTurn = isTurn.Or("state = 'in_review' AND owner_id <> ? AND "+awaitsInactiveUser, actor.UserID)
	}
	if len(departmentIDs) > 0 {
		isTurn = isTurn.Or("state <> 'closed' AND department_id IN ? AND "+awaitsInactiveUser, departmentIDs)
	}
	return db.Table("topics").Scopes(database.InOrganisation(actor.OrgID)).Where(isTurn).
		Select("id, 'topic', title, updated_at, owner_id, number, NULL, NULL, kind, NULL, state <> 'in_review'")
}
