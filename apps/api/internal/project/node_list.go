package project

import (
	"context"
	"fmt"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/visibility"
)

// NodeFilter narrows a list of nodes. DepartmentID is the department of the node's owner.
type NodeFilter struct {
	SearchText                                    *string
	OwnerID, DepartmentID, ProjectID, MilestoneID *uuid.UUID
	State                                         *model.NodeState
	IsOpen, IsOverdue, IsUnassigned               *bool
	IsDue, IsOnTime                               *bool
}

type nodePosition struct {
	ID      uuid.UUID
	DueDate civil.Date
}

var nodeKeyset = database.Keyset[nodePosition, civil.Date]{
	Column:      "nodes.due_date",
	GetPosition: func(node nodePosition) (civil.Date, uuid.UUID) { return node.DueDate, node.ID },
}

// ListNodes returns the nodes that the actor may view, by due date. It selects the page from an
// index before joining, so that only the returned rows are read from the tables.
func (s *Service) ListNodes(ctx context.Context, actor policy.Actor, filter NodeFilter, request database.PageRequest) (database.Page[NodeView], error) {
	db := s.DB.WithContext(ctx)
	positions, err := nodeKeyset.FindPage(s.selectNodePositions(db, actor, filter), request)
	if err != nil || len(positions.Items) == 0 {
		return database.Page[NodeView]{}, err
	}
	ids := make([]uuid.UUID, len(positions.Items))
	for index, position := range positions.Items {
		ids[index] = position.ID
	}
	page := database.Page[NodeView]{NextCursor: positions.NextCursor}
	if err := selectNodes(db).Where("nodes.id IN ?", ids).Order("nodes.due_date, nodes.id").Find(&page.Items).Error; err != nil {
		return page, fmt.Errorf("find %d listed nodes: %w", len(ids), err)
	}
	return page, s.deriveNodeValues(db, actor, page.Items)
}

// ListProjectNodes is ListNodes for one project, which must exist and be viewable.
func (s *Service) ListProjectNodes(ctx context.Context, actor policy.Actor, projectID uuid.UUID, request database.PageRequest) (database.Page[NodeView], error) {
	if _, err := findProject(s.DB.WithContext(ctx), actor, projectID); err != nil {
		return database.Page[NodeView]{}, err
	}
	return s.ListNodes(ctx, actor, NodeFilter{ProjectID: &projectID}, request)
}

func (s *Service) selectNodePositions(db *gorm.DB, actor policy.Actor, filter NodeFilter) *gorm.DB {
	filterViewable := visibility.FilterNodesByProjectIDs(actor)
	if filter.ProjectID != nil || filter.MilestoneID != nil || filter.OwnerID != nil {
		filterViewable = visibility.FilterNodes(actor)
	}
	arguments := map[string]any{"today": s.getToday(actor), "timeZone": actor.Location.String()}
	query := db.Table("nodes").Select("nodes.id, nodes.due_date").Scopes(
		filterViewable,
		database.Search(filter.SearchText, "nodes.title"),
		database.FilterEqual("nodes.owner_id", filter.OwnerID),
		database.FilterEqual("nodes.project_id", filter.ProjectID),
		database.FilterEqual("nodes.milestone_id", filter.MilestoneID),
		database.FilterEqual("nodes.state", filter.State),
		filterCondition(filter.IsOpen, model.OpenNodeCondition),
		filterCondition(filter.IsUnassigned, model.UnassignedNodeCondition),
		filterCondition(filter.IsOverdue, model.OverdueNodeCondition, arguments),
		filterCondition(filter.IsDue, model.DueNodeCondition, arguments),
		filterCondition(filter.IsOnTime, model.OnTimeNodeCondition, arguments),
	)
	if filter.DepartmentID != nil {
		query = query.Where("nodes.owner_id = ANY(ARRAY(SELECT id FROM users WHERE department_id = ?))", *filter.DepartmentID)
	}
	return query
}
