package project

import (
	"context"
	"slices"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/message"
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
	IsProjectLeaderless bool          `gorm:"->"`
	Deadline            Deadline      `gorm:"-"`
	IsYourTurn          bool          `gorm:"-"`
	AllowedActions      []Action      `gorm:"-"`
}

// TableName implements GORM's Tabler.
func (NodeView) TableName() string { return "nodes" }

// NeedsProjectOwner reports whether the node awaits a lead while its project has none.
func (view NodeView) NeedsProjectOwner() bool {
	return view.AwaitsLead() && view.IsProjectLeaderless
}

// GetAwaitedUser returns the user who must act next, or nil when the node is done or that user can no
// longer act.
func (view NodeView) GetAwaitedUser() *model.UserSummary {
	switch {
	case view.State == model.NodeDone:
		return nil
	case !view.AwaitsLead():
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

// GetNode returns a node that the actor may view.
func (s *Service) GetNode(ctx context.Context, actor policy.Actor, id uuid.UUID) (NodeView, error) {
	return s.findNodeView(s.DB.WithContext(ctx), actor, id, visibility.FilterNodes(actor))
}

// lockNode takes the lock before it reads the view: a locking join would drop a node whose owner a
// concurrent transaction changed.
func (s *Service) lockNode(tx *gorm.DB, actor policy.Actor, id uuid.UUID) (NodeView, error) {
	if _, err := database.LockByID[model.Node](tx.Select("id"), actor.OrgID, id); err != nil {
		return NodeView{}, err
	}
	return s.findNodeView(tx, actor, id, visibility.FilterNodes(actor))
}

func (s *Service) findNodeView(db *gorm.DB, actor policy.Actor, id uuid.UUID, scope database.Scope) (NodeView, error) {
	view, err := database.FindByID[NodeView](selectNodes(db).Scopes(scope), id)
	if err != nil {
		return view, err
	}
	views := []NodeView{view}
	err = s.deriveNodeValues(db, actor, views)
	return views[0], err
}

func (s *Service) deriveNodeValues(db *gorm.DB, actor policy.Actor, views []NodeView) (err error) {
	var responsibleDepartmentIDs []uuid.UUID
	if slices.ContainsFunc(views, NodeView.NeedsProjectOwner) {
		if responsibleDepartmentIDs, err = message.FindResponsibleDepartmentIDs(db, actor); err != nil {
			return err
		}
	}
	today := s.getToday(actor)
	for index := range views {
		view := &views[index]
		isEscalated := view.IsProjectLeaderless && slices.Contains(responsibleDepartmentIDs, view.Project.DepartmentID)
		view.Deadline = calculateDeadline(view.State, view.DueDate, today)
		view.DataKeys = orderDataKeys(view.DataKeys, view.Data)
		view.AllowedActions = listNodeActions(actor, *view)
		view.IsYourTurn = policy.IsNodeTurn(actor, view.Node, view.Project, isEscalated)
	}
	return nil
}

func calculateDeadline(state model.NodeState, dueDate, today civil.Date) Deadline {
	return Deadline{DaysUntilDue: dueDate.DaysSince(today), IsOverdue: state != model.NodeDone && dueDate.Before(today)}
}

func selectNodes(db *gorm.DB) *gorm.DB {
	return db.Joins("Owner").Joins("Project").Joins("Project.Owner").
		Select(`nodes.*, (SELECT title FROM milestones WHERE id = nodes.milestone_id) AS milestone_title,
			(SELECT ` + model.UnassignedProjectCondition + ` FROM projects WHERE id = nodes.project_id) AS is_project_unassigned,
			(SELECT ` + model.LeaderlessProjectCondition + ` FROM projects WHERE id = nodes.project_id) AS is_project_leaderless`)
}
