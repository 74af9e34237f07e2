package project

import (
	"context"
	"fmt"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/visibility"
)

const maxNodesPerGroup = 5

// TeamFilter selects the members of the team board. Without either ID it is the actor's department.
type TeamFilter struct {
	DepartmentID, ProjectID *uuid.UUID
}

// TeamMember is one user with their nodes grouped by state.
type TeamMember struct {
	User                                       model.UserSummary
	NodeCount, DoneNodeCount, OverdueNodeCount int
	Groups                                     []TeamGroup
}

// TeamGroup holds the first maxNodesPerGroup of a member's NodeCount nodes in one state.
type TeamGroup struct {
	State     model.NodeState
	NodeCount int
	Nodes     []TeamNode
}

// TeamNode is a node on the team board, with the totals of its group.
type TeamNode struct {
	ID, OwnerID, ProjectID                uuid.UUID
	Title, ProjectTitle                   string
	State                                 model.NodeState
	DueDate                               civil.Date
	CompletedAt                           *time.Time
	GroupNodeCount, GroupOverdueNodeCount int
	Deadline                              Deadline `gorm:"-"`
}

type teamGroupKey struct {
	ownerID uuid.UUID
	state   model.NodeState
}

var memberKeyset = database.Keyset[model.UserSummary, string]{
	Column:      "users.display_name",
	GetPosition: func(user model.UserSummary) (string, uuid.UUID) { return user.DisplayName, user.ID },
}

// GetTeamBoard returns members by name, each with those of their nodes that the actor may view.
func (s *Service) GetTeamBoard(ctx context.Context, actor policy.Actor, filter TeamFilter, request database.PageRequest) (database.Page[TeamMember], error) {
	db := s.DB.WithContext(ctx)
	memberQuery, err := selectTeamMembers(db, actor, filter)
	if err != nil {
		return database.Page[TeamMember]{}, err
	}
	users, err := memberKeyset.FindPage(memberQuery, request)
	if err != nil {
		return database.Page[TeamMember]{}, err
	}
	nodesByGroup, err := s.findTeamNodes(db, actor, users.Items, filter.ProjectID)
	if err != nil {
		return database.Page[TeamMember]{}, err
	}
	page := database.Page[TeamMember]{NextCursor: users.NextCursor}
	for _, user := range users.Items {
		page.Items = append(page.Items, buildTeamMember(user, nodesByGroup))
	}
	return page, nil
}

func selectTeamMembers(db *gorm.DB, actor policy.Actor, filter TeamFilter) (*gorm.DB, error) {
	query := db.Select("id, display_name, active").Scopes(database.InOrganisation(actor.OrgID))
	if filter.ProjectID != nil {
		_, err := findProject(db, actor, *filter.ProjectID)
		return query.Scopes(database.FilterEqual("department_id", filter.DepartmentID)).
			Where("id = ANY(ARRAY(SELECT owner_id FROM nodes WHERE project_id = ?))", *filter.ProjectID), err
	}
	departmentID := actor.ResolveDepartmentFilter(filter.DepartmentID)
	if departmentID != nil && !actor.CanAccessDepartment(*departmentID) {
		return nil, apperror.ErrNotFound
	}
	return query.Scopes(database.FilterEqual("department_id", departmentID)).
		Where("(active OR EXISTS (SELECT FROM nodes WHERE owner_id = users.id AND " + model.OpenNodeCondition + "))"), nil
}

// findTeamNodes orders open nodes by due date and done nodes by latest completion.
func (s *Service) findTeamNodes(db *gorm.DB, actor policy.Actor, users []model.UserSummary, projectID *uuid.UUID) (map[teamGroupKey][]TeamNode, error) {
	userIDs := make([]uuid.UUID, len(users))
	for index, user := range users {
		userIDs[index] = user.ID
	}
	today := s.getToday(actor)
	groups := db.Table("nodes").Where("owner_id IN ?", userIDs).Group("owner_id, state").
		Scopes(visibility.FilterNodes(actor), database.FilterEqual("project_id", projectID)).
		Select(`count(*) AS group_node_count, count(*) FILTER (WHERE `+model.OverdueNodeCondition+`) AS group_overdue_node_count,
			array_agg(id ORDER BY completed_at DESC, due_date, id) AS node_ids`, map[string]any{"today": today})
	var nodes []TeamNode
	err := db.Raw(`
		SELECT nodes.id, nodes.owner_id, nodes.project_id, nodes.title, nodes.state, nodes.due_date, nodes.completed_at,
			(SELECT title FROM projects WHERE id = nodes.project_id) AS project_title, group_node_count, group_overdue_node_count
		FROM (?) node_groups CROSS JOIN unnest(node_ids[1:?]) WITH ORDINALITY AS shown (id, position) JOIN nodes ON nodes.id = shown.id
		ORDER BY position`, groups, maxNodesPerGroup).Scan(&nodes).Error
	if err != nil {
		return nil, fmt.Errorf("find team board nodes: %w", err)
	}
	nodesByGroup := map[teamGroupKey][]TeamNode{}
	for _, node := range nodes {
		node.Deadline = calculateDeadline(node.State, node.DueDate, today)
		key := teamGroupKey{ownerID: node.OwnerID, state: node.State}
		nodesByGroup[key] = append(nodesByGroup[key], node)
	}
	return nodesByGroup, nil
}

func buildTeamMember(user model.UserSummary, nodesByGroup map[teamGroupKey][]TeamNode) TeamMember {
	member := TeamMember{User: user}
	for _, state := range model.NodeStates {
		nodes := nodesByGroup[teamGroupKey{ownerID: user.ID, state: state}]
		if len(nodes) == 0 {
			continue
		}
		group := TeamGroup{State: state, NodeCount: nodes[0].GroupNodeCount, Nodes: nodes}
		member.Groups = append(member.Groups, group)
		member.NodeCount += group.NodeCount
		member.OverdueNodeCount += nodes[0].GroupOverdueNodeCount
		if state == model.NodeDone {
			member.DoneNodeCount = group.NodeCount
		}
	}
	return member
}
