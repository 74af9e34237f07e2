package project

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/visibility"
)

// View is a project with its derived values.
type View struct {
	model.Project
	DepartmentName   string         `gorm:"->"`
	IsUnassigned     bool           `gorm:"->"`
	NodeCount        int            `gorm:"->"`
	DoneNodeCount    int            `gorm:"->"`
	OverdueNodeCount int            `gorm:"->"`
	OutputCount      int            `gorm:"->"`
	IsOverdue        bool           `gorm:"-"`
	NextMilestone    *MilestoneView `gorm:"-"`
	AllowedActions   []Action       `gorm:"-"`
}

// TableName implements GORM's Tabler.
func (View) TableName() string { return "projects" }

// CalculatePercentComplete returns the share of done nodes, rounded half up.
func (view View) CalculatePercentComplete() int {
	if view.NodeCount == 0 {
		return 0
	}
	return (200*view.DoneNodeCount + view.NodeCount) / (2 * view.NodeCount)
}

// Filter narrows a list of projects.
type Filter struct {
	SearchText            *string
	IsMine                bool
	DepartmentID, OwnerID *uuid.UUID
	IsUnassigned          *bool
}

const projectColumns = `projects.*, (` + model.UnassignedProjectCondition + `) AS is_unassigned,
	(SELECT name FROM departments WHERE id = projects.department_id) AS department_name,
	(SELECT count(*) FROM nodes WHERE project_id = projects.id) AS node_count,
	(SELECT count(*) FROM nodes WHERE project_id = projects.id AND state = 'done') AS done_node_count,
	(SELECT count(*) FROM nodes WHERE project_id = projects.id AND ` + model.OverdueNodeCondition + `) AS overdue_node_count,
	(SELECT count(*) FROM outputs WHERE project_id = projects.id AND deleted_at IS NULL) AS output_count`

// ownerColumns fills Owner, whose columns GORM omits from a Select that has arguments.
const ownerColumns = `"Owner".id AS "Owner__id", "Owner".display_name AS "Owner__display_name", "Owner".active AS "Owner__active"`

var projectKeyset = database.Keyset[View, int32]{
	Column:       "projects.number",
	IsDescending: true,
	GetPosition:  func(view View) (int32, uuid.UUID) { return int32(view.Number), view.ID },
}

// ListProjects returns the projects that the actor may view, newest first.
func (s *Service) ListProjects(ctx context.Context, actor policy.Actor, filter Filter, request database.PageRequest) (database.Page[View], error) {
	db := s.DB.WithContext(ctx)
	query := s.selectProjects(db, actor).Scopes(
		visibility.FilterProjects(actor),
		database.Search(filter.SearchText, "projects.title", "'PR-' || projects.number::text"),
		database.FilterEqual("projects.department_id", filter.DepartmentID),
		database.FilterEqual("projects.owner_id", filter.OwnerID),
		filterCondition(filter.IsUnassigned, model.UnassignedProjectCondition),
	)
	if filter.IsMine {
		query = query.Where("(projects.owner_id = @userID OR projects.id = ANY(ARRAY(SELECT project_id FROM nodes WHERE owner_id = @userID)))",
			map[string]any{"userID": actor.UserID})
	}
	page, err := projectKeyset.FindPage(query, request)
	if err != nil {
		return page, err
	}
	return page, s.deriveProjectValues(db, actor, page.Items)
}

// GetProject returns a project that the actor may view.
func (s *Service) GetProject(ctx context.Context, actor policy.Actor, id uuid.UUID) (View, error) {
	return s.findProjectView(s.DB.WithContext(ctx), actor, id, visibility.FilterProjects(actor))
}

func (s *Service) findProjectView(db *gorm.DB, actor policy.Actor, id uuid.UUID, scope database.Scope) (View, error) {
	view, err := database.FindByID[View](s.selectProjects(db, actor).Scopes(scope), id)
	if err != nil {
		return view, err
	}
	views := []View{view}
	err = s.deriveProjectValues(db, actor, views)
	return views[0], err
}

func (s *Service) selectProjects(db *gorm.DB, actor policy.Actor) *gorm.DB {
	return db.InnerJoins("Owner").Select(projectColumns+", "+ownerColumns, map[string]any{"today": s.getToday(actor)})
}

func (s *Service) deriveProjectValues(db *gorm.DB, actor policy.Actor, views []View) error {
	projectIDs := make([]uuid.UUID, len(views))
	for index, view := range views {
		projectIDs[index] = view.ID
	}
	today := s.getToday(actor)
	nextMilestones, err := findNextMilestones(db, projectIDs, today)
	if err != nil {
		return err
	}
	for index := range views {
		view := &views[index]
		view.IsOverdue = view.DueDate.Before(today) && !isComplete(view.DoneNodeCount, view.NodeCount)
		view.NextMilestone = nextMilestones[view.ID]
		view.AllowedActions = listProjectActions(actor, *view)
	}
	return nil
}

// isComplete is false for a project or milestone without nodes.
func isComplete(doneNodeCount, nodeCount int) bool {
	return nodeCount > 0 && doneNodeCount == nodeCount
}
