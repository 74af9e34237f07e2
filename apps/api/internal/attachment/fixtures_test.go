package attachment_test

import (
	"encoding/json"
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

// fixture is a plant with a node that the member owns, in a project of the lead.
type fixture struct {
	*apitest.Plant
	project model.Project
	node    model.Ref
}

func newFixture(t *testing.T) fixture {
	f := fixture{Plant: apitest.NewPlant(t)}
	f.project = model.Project{
		Entity: f.NewEntity(), DepartmentID: f.Department.ID, Number: 1, Title: "Valve housing V2", OwnerID: f.Lead.User.ID, StartDate: apitest.Today, DueDate: apitest.Today,
	}
	node := model.Node{
		Entity: f.NewEntity(), ProjectID: f.project.ID, Title: "Control plan", OwnerID: f.Member.User.ID, DueDate: apitest.Today, State: model.NodeInProgress, Data: map[string]string{},
	}
	f.Insert(&f.project, &node)
	f.node = model.Ref{Type: model.RefNode, ID: node.ID}
	return f
}

func (f fixture) insertOutput() model.Ref {
	output := model.Output{
		Entity: f.NewEntity(), ProjectID: &f.project.ID, ReviewDepartmentID: f.Department.ID, Kind: model.OutputStandard, Title: "Final inspection", TemplateVersion: 1,
	}
	f.Insert(&output, &model.TemplateVersion{OutputID: output.ID, Number: 1, Fields: []model.TemplateField{}})
	return model.Ref{Type: model.RefOutput, ID: output.ID}
}

func (f fixture) insertMemberRecord() model.Ref {
	record := model.QualityRecord{
		ID: model.NewID(), OrgID: f.Organisation.ID, ClientID: uuid.New(), OutputID: f.insertOutput().ID, TemplateVersion: 1, DepartmentID: f.Department.ID,
		FieldValues: map[string]json.RawMessage{}, OutOfSpecKeys: []string{}, EnteredBy: f.Member.User.ID, EnteredAt: f.Now(), ReceivedAt: f.Now(),
	}
	f.Insert(&record)
	return model.Ref{Type: model.RefRecord, ID: record.ID}
}

func (f fixture) insertMemberTopic() model.Ref {
	topic := model.Topic{
		Entity: f.NewEntity(), DepartmentID: f.Department.ID, Number: 1, Kind: model.TopicProcess, Title: "Burrs", OwnerID: f.Member.User.ID,
		ReviewerID: f.Head.User.ID, State: model.TopicOpen, DueDate: apitest.Today, RootCauseSteps: []string{},
	}
	f.Insert(&topic)
	return model.Ref{Type: model.RefTopic, ID: topic.ID}
}

func (f fixture) insertMemberChange() model.Ref {
	change := model.Change{
		Entity: f.NewEntity(), DepartmentID: f.Department.ID, Number: 1, Title: "New coolant", Type: model.ChangeMaterial, State: model.ChangeDraft, CreatedBy: f.Member.User.ID,
	}
	f.Insert(&change)
	return model.Ref{Type: model.RefChange, ID: change.ID}
}

func (f fixture) submitNode(t *testing.T) {
	require.NoError(t, f.DB.Table("nodes").Where("id = ?", f.node.ID).Update("state", model.NodeSubmitted).Error)
}

func uploadNotes(caller *apitest.Client, parent model.Ref) openapi.FileRecord {
	return apitest.Decode[openapi.FileRecord](caller.UploadFile(parent, "notes.txt", []byte("notes")))
}

func buildListPath(parent model.Ref) string {
	return fmt.Sprintf("/files?parentType=%s&parentId=%s", parent.Type, parent.ID)
}

func buildFilePath(file openapi.FileRecord) string { return "/files/" + file.ID.String() }
