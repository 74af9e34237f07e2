package project

import (
	"context"
	"slices"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/visibility"
)

// NodeView is a node with its project and derived values.
type NodeView struct {
	model.Node
	Project             model.Project `gorm:"foreignKey:ProjectID"`
	MilestoneTitle      *string       `gorm:"->"`
	IsProjectUnassigned bool          `gorm:"->"`
	Deadline            Deadline      `gorm:"-"`
	IsYourTurn          bool          `gorm:"-"`
	AllowedActions      []Action      `gorm:"-"`
}

// TableName implements GORM's Tabler.
func (NodeView) TableName() string { return "nodes" }

// IsUnassigned reports whether the node is open and its owner is deactivated.
func (view NodeView) IsUnassigned() bool {
	return view.State != model.NodeDone && !view.Owner.Active
}

// GetAwaitedUser returns the user who must act next, or nil when the node is done or that user can no
// longer act.
func (view NodeView) GetAwaitedUser() *model.UserSummary {
	switch {
	case view.State == model.NodeDone:
		return nil
	case view.State != model.NodeSubmitted && !view.IsUnassigned():
		return view.Owner
	case view.IsProjectUnassigned:
		return nil
	default:
		return view.Project.Owner
	}
}

// Deadline relates a node's due date to the organisation's today.
type Deadline struct {
	DaysUntilDue int
	IsOverdue    bool
}

// NodeFilter narrows a list of nodes. DepartmentID is the department of the node's owner.
type NodeFilter struct {
	SearchText                                    *string
	OwnerID, DepartmentID, ProjectID, MilestoneID *uuid.UUID
	State                                         *model.NodeState
	IsOpen, IsOverdue, IsUnassigned               *bool
	IsDue, IsOnTime                               *bool
}

const (
	openNodeCondition = "nodes.state <> 'done'"
	// overdueNodeCondition takes the organisation's today.
	overdueNodeCondition = openNodeCondition + " AND nodes.due_date < ?"
)

var nodeKeyset = database.Keyset[NodeView, civil.Date]{
	Column:      "nodes.due_date",
	GetPosition: func(view NodeView) (civil.Date, uuid.UUID) { return view.DueDate, view.ID },
}

// ListNodes returns the nodes that the actor may view, by due date.
func (s *Service) ListNodes(ctx context.Context, actor policy.Actor, filter NodeFilter, request database.PageRequest) (database.Page[NodeView], error) {
	today := s.getToday(actor)
	performanceArguments := map[string]any{"today": today, "timeZone": actor.Location.String()}
	query := selectNodes(s.DB.WithContext(ctx)).Scopes(
		filterViewableNodes(actor),
		database.Search(filter.SearchText, "nodes.title"),
		database.FilterEqual("nodes.owner_id", filter.OwnerID),
		database.FilterEqual(`"Owner".department_id`, filter.DepartmentID),
		database.FilterEqual("nodes.project_id", filter.ProjectID),
		database.FilterEqual("nodes.milestone_id", filter.MilestoneID),
		database.FilterEqual("nodes.state", filter.State),
		filterCondition(filter.IsOpen, openNodeCondition),
		filterCondition(filter.IsOverdue, overdueNodeCondition, today),
		filterCondition(filter.IsDue, model.DueNodeCondition, performanceArguments),
		filterCondition(filter.IsOnTime, model.OnTimeNodeCondition, performanceArguments),
		filterCondition(filter.IsUnassigned, openNodeCondition+` AND NOT "Owner".active`),
	)
	page, err := nodeKeyset.FindPage(query, request)
	for index := range page.Items {
		s.deriveNodeValues(actor, &page.Items[index])
	}
	return page, err
}

// ListProjectNodes is ListNodes for one project, which must exist and be viewable.
func (s *Service) ListProjectNodes(ctx context.Context, actor policy.Actor, projectID uuid.UUID, request database.PageRequest) (database.Page[NodeView], error) {
	if _, err := findProject(s.DB.WithContext(ctx), actor, projectID); err != nil {
		return database.Page[NodeView]{}, err
	}
	return s.ListNodes(ctx, actor, NodeFilter{ProjectID: &projectID}, request)
}

// GetNode returns a node that the actor may view.
func (s *Service) GetNode(ctx context.Context, actor policy.Actor, id uuid.UUID) (NodeView, error) {
	return s.findNodeView(s.DB.WithContext(ctx), actor, id, filterViewableNodes(actor))
}

// lockNode takes the lock before it reads the view: a locking join would drop a node whose owner a
// concurrent transaction changed.
func (s *Service) lockNode(tx *gorm.DB, actor policy.Actor, id uuid.UUID) (NodeView, error) {
	if _, err := database.LockByID[model.Node](tx.Select("id"), actor.OrgID, id); err != nil {
		return NodeView{}, err
	}
	return s.findNodeView(tx, actor, id, filterViewableNodes(actor))
}

func (s *Service) findNodeView(db *gorm.DB, actor policy.Actor, id uuid.UUID, scope database.Scope) (NodeView, error) {
	view, err := database.FindByID[NodeView](selectNodes(db).Scopes(scope), id)
	if err == nil {
		s.deriveNodeValues(actor, &view)
	}
	return view, err
}

func (s *Service) deriveNodeValues(actor policy.Actor, view *NodeView) {
	view.Deadline = calculateDeadline(view.State, view.DueDate, s.getToday(actor))
	view.DataKeys = orderDataKeys(view.DataKeys, view.Data)
	view.AllowedActions = listNodeActions(actor, *view)
	mustReassign := view.IsUnassigned() && actor.LeadsProject(view.Project)
	view.IsYourTurn = mustReassign || slices.ContainsFunc(model.NodeTransitions[view.State], func(target model.NodeState) bool {
		return policy.CanTransitionNode(actor, view.Node, view.Project, target)
	})
}

func calculateDeadline(state model.NodeState, dueDate, today civil.Date) Deadline {
	return Deadline{DaysUntilDue: dueDate.DaysSince(today), IsOverdue: state != model.NodeDone && dueDate.Before(today)}
}

func selectNodes(db *gorm.DB) *gorm.DB {
	return db.Joins("Owner").Joins("Project").Joins("Project.Owner").
		Select(`nodes.*, (SELECT title FROM milestones WHERE id = nodes.milestone_id) AS milestone_title,
			NOT "Project__Owner".active OR "Project__Owner".role = 'member' AS is_project_unassigned`)
}

func filterViewableNodes(actor policy.Actor) database.Scope {
	return visibility.FilterProjectParts(actor, "nodes")
}
