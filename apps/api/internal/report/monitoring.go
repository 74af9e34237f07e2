package report

import (
	"context"

	"github.com/google/uuid"

	"rondel/internal/apperror"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/visibility"
)

// NodeCounts describes the nodes of one user or of a department's users.
type NodeCounts struct {
	AssignedCount, CompletedCount, OverdueCount int
}

// MemberWorkload is one row of the department member table.
type MemberWorkload struct {
	model.UserSummary
	Role model.Role
	NodeCounts
}

// DepartmentPerformance is one department of the cross-department chart.
type DepartmentPerformance struct {
	ID   uuid.UUID
	Name string
	NodeCounts
	// ParticipantCount is the number of active members with a node.
	MemberCount, ParticipantCount int
	// DueCount is the number of nodes whose due date has passed, or that are due today and done.
	DueCount, OnTimeCount int
}

const nodeCountColumns = `count(*) AS assigned_count,
	count(*) FILTER (WHERE nodes.state = 'done') AS completed_count,
	count(*) FILTER (WHERE ` + model.OverdueNodeCondition + `) AS overdue_count`

// departmentCountsSQL starts from the totals in node_counts, and reads only the nodes whose
// contribution depends on today: overdue nodes are due, and done nodes with a later due date are not.
const departmentCountsSQL = `
	SELECT department_id, count(*) FILTER (WHERE active) AS member_count,
		count(*) FILTER (WHERE active AND assigned_count > 0) AS participant_count,
		sum(assigned_count) AS assigned_count, sum(completed_count) AS completed_count, sum(overdue_count) AS overdue_count,
		sum(due_count) AS due_count, sum(on_time_count) AS on_time_count
	FROM users LEFT JOIN (
		SELECT owner_id, sum(assigned_count)::integer AS assigned_count, sum(completed_count)::integer AS completed_count,
			sum(overdue_count)::integer AS overdue_count, sum(due_count)::integer AS due_count, sum(on_time_count)::integer AS on_time_count
		FROM (
			SELECT owner_id, assigned_count, completed_count, 0 AS overdue_count, completed_count AS due_count, on_time_count
			FROM node_counts WHERE org_id = @orgID
			UNION ALL
			SELECT owner_id, 0, 0, 1, 1, 0 FROM nodes WHERE org_id = @orgID AND ` + model.OverdueNodeCondition + `
			UNION ALL
			SELECT owner_id, 0, 0, 0, -1, -is_completed_on_time(completed_at, due_date, @timeZone)::integer
			FROM nodes WHERE org_id = @orgID AND state = 'done' AND due_date > @today
		) contributions
		GROUP BY owner_id
	) user_counts ON user_counts.owner_id = users.id
	WHERE users.org_id = @orgID
	GROUP BY department_id`

var memberKeyset = database.Keyset[MemberWorkload, string]{
	Column:      "users.display_name",
	GetPosition: func(member MemberWorkload) (string, uuid.UUID) { return member.DisplayName, member.ID },
}

var departmentKeyset = database.Keyset[DepartmentPerformance, string]{
	Column:      "departments.name",
	GetPosition: func(department DepartmentPerformance) (string, uuid.UUID) { return department.Name, department.ID },
}

// ListMemberWorkloads returns a department's users by name, with counts of the nodes that the actor
// may view. A deactivated user is listed while they have unfinished nodes. A nil departmentID is the
// actor's department or, for an actor without one, every department that the actor may monitor.
func (s *Service) ListMemberWorkloads(ctx context.Context, actor policy.Actor, departmentID *uuid.UUID, request database.PageRequest) (database.Page[MemberWorkload], error) {
	departmentID = actor.ResolveDepartmentFilter(departmentID)
	if departmentID != nil && !policy.CanMonitorDepartment(actor, *departmentID) {
		return database.Page[MemberWorkload]{}, apperror.ErrForbidden
	}
	db := s.DB.WithContext(ctx)
	counts := db.Table("nodes").Select(nodeCountColumns, map[string]any{"today": actor.ToLocalDate(s.Now())}).
		Scopes(visibility.FilterNodes(actor)).Where("nodes.owner_id = users.id")
	query := db.Table("users").Select("users.id, users.display_name, users.active, users.role, counts.*").
		Joins("CROSS JOIN LATERAL (?) counts", counts).
		Scopes(database.InOrganisation(actor.OrgID), database.FilterEqual("users.department_id", departmentID)).
		Where("(users.active OR counts.assigned_count > counts.completed_count)")
	return memberKeyset.FindPage(query, request)
}

// ListDepartmentPerformance returns the departments by name. A node counts for its owner's department.
func (s *Service) ListDepartmentPerformance(ctx context.Context, actor policy.Actor, request database.PageRequest) (database.Page[DepartmentPerformance], error) {
	db := s.DB.WithContext(ctx)
	counts := db.Raw(departmentCountsSQL, map[string]any{"orgID": actor.OrgID, "today": actor.ToLocalDate(s.Now()), "timeZone": actor.Location.String()})
	query := db.Table("departments").Select("departments.id, departments.name, counts.*").
		Joins("LEFT JOIN (?) counts ON counts.department_id = departments.id", counts).Scopes(database.InOrganisation(actor.OrgID))
	return departmentKeyset.FindPage(query, request)
}
