package project_test

import (
	"encoding/json"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

// insertContents gives the project a milestone, a node and an output with one file each, and a
// record with one file.
func (f fixture) insertContents() model.Output {
	node := f.createNode(f.Member, apitest.JSON{"milestoneId": f.createMilestone("Design freeze", "2027-04-01").ID})
	output := model.Output{
		Entity: f.NewEntity(), ProjectID: &f.project.ID, ReviewDepartmentID: f.Department.ID, Kind: model.OutputStandard, Title: "Final inspection", TemplateVersion: 1,
	}
	record := model.QualityRecord{
		ID: model.NewID(), OrgID: f.Organisation.ID, ClientID: uuid.New(), OutputID: output.ID, TemplateVersion: 1, DepartmentID: f.Department.ID,
		FieldValues: map[string]json.RawMessage{}, OutOfSpecKeys: []string{}, EnteredBy: f.Lead.User.ID, EnteredAt: f.Now(), ReceivedAt: f.Now(),
	}
	f.Insert(&output, &model.TemplateVersion{OutputID: output.ID, Number: 1, Fields: []model.TemplateField{}}, &record)
	for _, parent := range []model.Ref{{Type: model.RefNode, ID: node.ID}, {Type: model.RefOutput, ID: output.ID}, {Type: model.RefRecord, ID: record.ID}} {
		apitest.Decode[openapi.FileRecord](f.Lead.UploadFile(parent, "notes.txt", []byte("notes")))
	}
	return output
}

func TestDeleteProject_Roles(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, expectForLeadOnly(http.StatusNoContent), func(caller *apitest.Client) apitest.Response {
		return caller.Delete(buildProjectPath(createProject(f.Lead, "Seal")))
	})
}

func TestPreviewProjectDeletion_Roles(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, expectForLeadOnly(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get(buildProjectPath(f.project) + "/deletion-preview")
	})
}

func TestPreviewProjectDeletion_CountsContents(t *testing.T) {
	f := newFixture(t)
	f.insertContents()

	actual := apitest.Decode[openapi.ProjectDeletionPreview](f.Lead.Get(buildProjectPath(f.project) + "/deletion-preview"))

	assert.Equal(t, openapi.ProjectDeletionPreview{MilestoneCount: 1, NodeCount: 1, OutputCount: 1, FileCount: 2}, actual)
}

func TestDeleteProject_RemovesContents(t *testing.T) {
	f := newFixture(t)
	output := f.insertContents()

	f.requireDeleted(f.Lead, buildProjectPath(f.project))

	require.NoError(t, f.DB.Take(&output).Error)
	assert.NotNil(t, output.DeletedAt)
	assert.Zero(t, f.CountRows(&model.Node{}))
	assert.Zero(t, f.CountRows(&model.Milestone{}))
}

func TestDeleteProject_KeepsRecordsAndOnlyTheirFiles(t *testing.T) {
	f := newFixture(t)
	f.insertContents()

	f.requireDeleted(f.Lead, buildProjectPath(f.project))

	assert.Equal(t, 1, f.CountRows(&model.QualityRecord{}))
	assert.Equal(t, 1, f.CountRows(&model.File{}), "the record's file")
	assert.Equal(t, 1, f.CountStoredFiles(), "the record's file")
}

func TestDeleteProject_KeepsFileBytesAfterRollback(t *testing.T) {
	apitest.CaptureLog(t)
	f := newFixture(t)
	f.insertContents()
	require.NoError(t, f.DB.Exec("ALTER TABLE audit_entries ADD CHECK (action <> 'deleted')").Error)

	response := f.Lead.Delete(buildProjectPath(f.project))

	assert.Equal(t, http.StatusInternalServerError, response.Status)
	assert.Equal(t, 3, f.CountRows(&model.File{}))
	assert.Equal(t, 3, f.CountStoredFiles())
}

func TestDeleteProject_LeavesNoFileOfConcurrentUploads(t *testing.T) {
	f := newFixture(t)
	parent := model.Ref{Type: model.RefNode, ID: f.createNode(f.Member).ID}
	var uploads sync.WaitGroup
	for range 8 {
		uploads.Go(func() { f.Member.UploadFile(parent, "notes.txt", []byte("notes")) })
	}

	f.requireDeleted(f.Lead, buildProjectPath(f.project))
	uploads.Wait()

	assert.Zero(t, f.CountRows(&model.File{}))
	assert.Zero(t, f.CountStoredFiles())
}

func TestDeleteNode_RemovesOnlyItsFiles(t *testing.T) {
	f := newFixture(t)
	f.insertContents()
	node := f.createNode(f.Member)
	apitest.Decode[openapi.FileRecord](f.Member.UploadFile(model.Ref{Type: model.RefNode, ID: node.ID}, "notes.txt", []byte("notes")))

	f.requireDeleted(f.Lead, buildNodePath(node))

	assert.Equal(t, 3, f.CountRows(&model.File{}))
	assert.Equal(t, 3, f.CountStoredFiles())
}
