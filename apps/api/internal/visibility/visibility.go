// Package visibility holds the query scopes that decide which rows an actor may view. Each scope
// includes the organisation scope.
package visibility

import (
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// Unlike IN, an array lets PostgreSQL combine one index per alternative instead of testing every row.
const (
	projectCondition = `projects.department_id = @departmentID OR projects.owner_id = @userID
		OR projects.id = ANY(ARRAY(SELECT own.project_id FROM nodes own WHERE own.owner_id = @userID))`

	topicCondition = `topics.department_id = @departmentID OR topics.owner_id = @userID OR topics.reviewer_id = @userID
		OR topics.id = ANY(ARRAY(
			SELECT topic_id FROM topic_participants WHERE user_id = @userID
			UNION ALL SELECT own.topic_id FROM topic_tasks own WHERE own.owner_id = @userID))`
)

// FilterProjects scopes a query on the projects table.
func FilterProjects(actor policy.Actor) database.Scope {
	return buildScope(actor, projectCondition)
}

// FilterNodes scopes a query on the nodes table. It tests each node's project, which suits a query
// that another condition has narrowed.
func FilterNodes(actor policy.Actor) database.Scope {
	return buildScope(actor, "EXISTS (SELECT FROM projects WHERE projects.id = nodes.project_id AND ("+projectCondition+"))")
}

// FilterNodesByProjectIDs keeps the same nodes as FilterNodes. It collects the projects first, so
// that the cost of a list depends on the size of the actor's department and not of the plant.
func FilterNodesByProjectIDs(actor policy.Actor) database.Scope {
	return buildScope(actor, "nodes.project_id = ANY(ARRAY(SELECT id FROM projects WHERE "+projectCondition+"))")
}

// FilterTopics scopes a query on the topics table.
func FilterTopics(actor policy.Actor) database.Scope {
	return buildScope(actor, topicCondition)
}

// FilterIndicators scopes a query on the indicators table.
func FilterIndicators(actor policy.Actor) database.Scope {
	return buildScope(actor, "indicators.department_id = @departmentID")
}

// Require returns apperror.ErrNotFound unless the resource exists and the actor may view it with its
// files and history.
func Require(db *gorm.DB, actor policy.Actor, ref model.Ref) error {
	query, isViewable := selectViewable(db, actor, ref.Type)
	if !isViewable {
		return apperror.ErrNotFound
	}
	exists, err := database.Exists(query.Where("id = ?", ref.ID))
	if err != nil {
		return err
	}
	if !exists {
		return apperror.ErrNotFound
	}
	return nil
}

func selectViewable(db *gorm.DB, actor policy.Actor, refType model.RefType) (query *gorm.DB, isViewable bool) {
	inOrganisation := database.InOrganisation(actor.OrgID)
	isAdmin := actor.Role == model.RoleAdmin
	switch refType {
	case model.RefOrganisation:
		return db.Table("organisations").Where("id = ?", actor.OrgID), isAdmin
	case model.RefDepartment:
		return db.Table("departments").Scopes(inOrganisation), isAdmin
	case model.RefUser:
		return db.Table("users").Scopes(inOrganisation), isAdmin
	case model.RefProject:
		return db.Table("projects").Scopes(FilterProjects(actor)), true
	case model.RefNode:
		return db.Table("nodes").Scopes(FilterNodes(actor)), true
	case model.RefTopic:
		return db.Table("topics").Scopes(FilterTopics(actor)), true
	case model.RefIndicator:
		return db.Table("indicators").Scopes(FilterIndicators(actor)), true
	case model.RefOutput:
		return db.Table("outputs").Scopes(inOrganisation).Where("deleted_at IS NULL"), true
	default:
		table, isKnown := plantWideTables[refType]
		return db.Table(table).Scopes(inOrganisation), isKnown
	}
}

// plantWideTables names the table of each resource that every role may view.
var plantWideTables = map[model.RefType]string{
	model.RefRecord:     "quality_records",
	model.RefBoard:      "boards",
	model.RefChange:     "changes",
	model.RefMaterial:   "materials",
	model.RefSalesOrder: "sales_orders",
	model.RefPlanLine:   "plan_lines",
	model.RefBomLine:    "bom_lines",
}

func buildScope(actor policy.Actor, condition string) database.Scope {
	return func(db *gorm.DB) *gorm.DB {
		db = database.InOrganisation(actor.OrgID)(db)
		if actor.HasPlantWideAccess() {
			return db
		}
		return db.Where("("+condition+")", map[string]any{"userID": actor.UserID, "departmentID": actor.DepartmentID})
	}
}
