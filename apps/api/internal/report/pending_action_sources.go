package report

import (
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

// selectNodesAwaitingLead is the SQL form of policy.IsNodeTurn for the nodes that await a lead.
func selectNodesAwaitingLead(db *gorm.DB, actor policy.Actor) *gorm.DB {
	escalatedProjectIDs := db.Table("projects").Select("id").
		Where("department_id IN (?)", message.SelectResponsibleDepartments(db, actor)).Where(model.LeaderlessProjectCondition)
	return db.Table("nodes").Joins("JOIN projects ON projects.id = nodes.project_id").Scopes(database.InOrganisation(actor.OrgID)).
		Select(`nodes.id, 'node', nodes.title, nodes.updated_at, nodes.owner_id, projects.number, projects.title, NULL, NULL, NULL,
			nodes.state <> 'submitted'`).
		Where("?", actor.Role != model.RoleMember).
		Where("(projects.owner_id = ? OR (? AND projects.department_id = ?) OR projects.id = ANY (ARRAY(?)))",
			actor.UserID, actor.Role == model.RoleLead, actor.DepartmentID, escalatedProjectIDs)
}

func selectSubmittedNodes(db *gorm.DB, actor policy.Actor) *gorm.DB {
	return selectNodesAwaitingLead(db, actor).Where("nodes.state = 'submitted'")
}

func selectUnassignedNodes(db *gorm.DB, actor policy.Actor) *gorm.DB {
	return selectNodesAwaitingLead(db, actor).Where("nodes.state <> 'submitted'").Where(model.UnassignedNodeCondition)
}

// selectSubmittedChanges is the SQL form of policy.CanApproveChange.
func selectSubmittedChanges(db *gorm.DB, actor policy.Actor) *gorm.DB {
	return db.Table("changes").Scopes(database.InOrganisation(actor.OrgID)).
		Select("id, 'change', title, updated_at, created_by, number, NULL, type, NULL, NULL, false").
		Where("state = 'under_review'").
		Where("(? OR (? AND department_id = ?))", actor.Role == model.RoleManager, actor.Role == model.RoleHead, actor.DepartmentID).
		Where(`(created_by <> ? OR NOT EXISTS (
			SELECT 1 FROM users WHERE org_id = changes.org_id AND active AND id <> changes.created_by
				AND (role = 'manager' OR (role = 'head' AND department_id = changes.department_id))))`, actor.UserID)
}

// selectSubmittedTopics and selectUnassignedTopics are the SQL form of policy.IsTopicTurn for the
// turns that are decisions.
func selectSubmittedTopics(db *gorm.DB, actor policy.Actor) *gorm.DB {
	replacesReviewer := gorm.Expr("(? AND owner_id <> ?) OR department_id IN (?)",
		actor.Role == model.RoleManager, actor.UserID, message.SelectResponsibleDepartments(db, actor))
	return selectTopics(db, actor).Where("state = 'in_review'").
		Where("(reviewer_id = ? OR (reviewer_id = ANY ("+model.InactiveUserIDs+") AND (?)))", actor.UserID, replacesReviewer)
}

func selectUnassignedTopics(db *gorm.DB, actor policy.Actor) *gorm.DB {
	return selectTopics(db, actor).Where("state IN ('open', 'in_progress') AND owner_id = ANY ("+model.InactiveUserIDs+")").
		Where("department_id IN (?)", message.SelectResponsibleDepartments(db, actor))
}

func selectTopics(db *gorm.DB, actor policy.Actor) *gorm.DB {
	return db.Table("topics").Scopes(database.InOrganisation(actor.OrgID)).
		Select("id, 'topic', title, updated_at, owner_id, number, NULL, NULL, kind, NULL, state <> 'in_review'")
}
