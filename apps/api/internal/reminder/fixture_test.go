package reminder_test

import (
	"encoding/json"
	"testing"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
	"rondel/internal/reminder"
)

// fixture is a plant with project PR-1, which the lead owns.
type fixture struct {
	*apitest.Plant
	project model.Project
	t       testing.TB
}

func newFixture(t testing.TB) fixture {
	plant := apitest.NewPlant(t)
	project := model.Project{
		Entity: plant.NewEntity(), DepartmentID: plant.Department.ID, Number: 1, Title: "Valve housing",
		OwnerID: plant.Lead.User.ID, StartDate: apitest.Today, DueDate: apitest.Today,
	}
	plant.Insert(&project)
	return fixture{Plant: plant, project: project, t: t}
}

// insertNode stores a node that the member owns.
func (f fixture) insertNode(title string, state model.NodeState, dueDate civil.Date) model.Node {
	node := model.Node{
		Entity: f.NewEntity(), ProjectID: f.project.ID, Title: title, OwnerID: f.Member.User.ID,
		DueDate: dueDate, State: state, Data: map[string]string{},
	}
	f.Insert(&node)
	return node
}

// insertTopic stores topic IT-1, which the member owns and the manager reviews.
func (f fixture) insertTopic(kind model.TopicKind, state model.TopicState, dueDate civil.Date) model.Topic {
	topic := model.Topic{
		Entity: f.NewEntity(), DepartmentID: f.Department.ID, Number: 1, Kind: kind, Title: "Oversize bores",
		OwnerID: f.Member.User.ID, ReviewerID: f.Manager.User.ID, State: state, DueDate: dueDate, RootCauseSteps: []string{},
	}
	f.Insert(&topic)
	return topic
}

// insertTask stores a task that the lead owns and that is due today.
func (f fixture) insertTask(topic model.Topic, title string, isDone bool) {
	f.Insert(&model.TopicTask{
		Entity: f.NewEntity(), TopicID: topic.ID, Title: title, Type: model.TaskCorrective,
		OwnerID: f.Lead.User.ID, DueDate: apitest.Today, Done: isDone,
	})
}

func (f fixture) insertPendingChange(author *apitest.Client) {
	f.Insert(&model.Change{
		Entity: f.NewEntity(), DepartmentID: f.Department.ID, Number: 1, Title: "New coolant",
		Type: model.ChangeProcess, State: model.ChangeUnderReview, CreatedBy: author.User.ID,
	})
}

func (f fixture) insertUnreviewedRecord() {
	output := model.Output{
		Entity: f.NewEntity(), ReviewDepartmentID: f.Department.ID, Kind: "standard", Title: "Final inspection", TemplateVersion: 1,
	}
	f.Insert(&output, &model.TemplateVersion{OutputID: output.ID, Number: 1, Fields: []model.TemplateField{}}, &model.QualityRecord{
		ID: model.NewID(), OrgID: f.Organisation.ID, ClientID: uuid.New(), OutputID: output.ID, TemplateVersion: 1,
		DepartmentID: f.Department.ID, FieldValues: map[string]json.RawMessage{}, OutOfSpec: true, OutOfSpecKeys: []string{},
		ReviewRequested: true, EnteredBy: f.Member.User.ID, EnteredAt: f.Now(), ReceivedAt: f.Now(),
	})
}

func (f fixture) runNow() openapi.DailyJobResult {
	return apitest.Decode[openapi.DailyJobResult](f.Admin.Post("/jobs/daily", nil))
}

func (f fixture) runDueJobs() {
	require.NoError(f.t, (&reminder.Service{Dependencies: f.Dependencies}).RunDueJobs(f.t.Context()))
}

func (f fixture) listTexts(client *apitest.Client, kind model.MessageKind) []string {
	var texts []string
	for _, message := range f.ListMessages(client) {
		if message.Kind == kind {
			texts = append(texts, message.Text)
		}
	}
	return texts
}
