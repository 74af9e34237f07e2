package report

import (
	"context"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// OpenWorkItem is an unfinished project, node, topic, topic review or task of one user.
type OpenWorkItem struct {
	ID   uuid.UUID
	Type string
	// RefID is the ID of a task's topic, and otherwise equals ID.
	RefID uuid.UUID
	Title string
	// Number is the number of the project or the topic.
	Number  int
	DueDate civil.Date
}

// A project is finished when it has nodes and all of them are done.
const openWorkSQL = `
	SELECT id, 'project' AS type, id AS ref_id, title, number, due_date FROM projects
	WHERE owner_id = @userID AND (SELECT bool_and(state = 'done') FROM nodes WHERE project_id = projects.id) IS NOT TRUE
	UNION ALL
	SELECT nodes.id, 'node', nodes.id, nodes.title, projects.number, nodes.due_date
	FROM nodes JOIN projects ON projects.id = nodes.project_id
	WHERE nodes.owner_id = @userID AND nodes.state <> 'done'
	UNION ALL
	SELECT id, CASE WHEN owner_id = @userID THEN 'topic' ELSE 'review' END, id, title, number, due_date FROM topics
	WHERE (owner_id = @userID OR reviewer_id = @userID) AND state <> 'closed'
	UNION ALL
	SELECT tasks.id, 'task', topics.id, tasks.title, topics.number, tasks.due_date
	FROM topic_tasks tasks JOIN topics ON topics.id = tasks.topic_id
	WHERE tasks.owner_id = @userID AND NOT tasks.done AND topics.state <> 'closed'`

var openWorkKeyset = database.Keyset[OpenWorkItem, civil.Date]{
	Column:      "open_work.due_date",
	GetPosition: func(item OpenWorkItem) (civil.Date, uuid.UUID) { return item.DueDate, item.ID },
}

// ListOpenWork returns the unfinished items of userID by due date. It applies no view permissions,
// so the actor must be allowed to view the whole organisation.
func (s *Service) ListOpenWork(ctx context.Context, actor policy.Actor, userID uuid.UUID, request database.PageRequest) (database.Page[OpenWorkItem], error) {
	db := s.DB.WithContext(ctx)
	if _, err := database.FindByID[model.User](db.Scopes(database.InOrganisation(actor.OrgID)), userID); err != nil {
		return database.Page[OpenWorkItem]{}, err
	}
	return openWorkKeyset.FindPage(db.Table("(?) AS open_work", db.Raw(openWorkSQL, map[string]any{"userID": userID})), request)
}
