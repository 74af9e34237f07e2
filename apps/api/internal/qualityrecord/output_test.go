package qualityrecord_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/apperror"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func listOutputTitles(caller *apitest.Client, path string) []string {
	titles := []string{}
	for _, output := range apitest.Decode[openapi.OutputPage](caller.Get(path)).Items {
		titles = append(titles, output.Title)
	}
	return titles
}

func TestListOutputs_Roles(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/outputs")
	})
}

func TestListProjectOutputs_Roles(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get(f.buildProjectOutputsPath())
	})
}

func TestGetOutput_Roles(t *testing.T) {
	f := newFixture(t)
	output := f.createOutput(nil)
	f.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get(buildOutputPath(output))
	})
}

func TestCreateOutput_Roles(t *testing.T) {
	f := newFixture(t)
	expected := apitest.Statuses{Member: 403, Lead: 201, Head: 201, Manager: 201, Admin: 201}
	f.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
		return caller.Post(f.buildProjectOutputsPath(), apitest.JSON{"kind": "standard", "title": "Control plan"})
	})
}

func TestUpdateOutput_Roles(t *testing.T) {
	f := newFixture(t)
	expected := apitest.Statuses{Member: 403, Lead: 200, Head: 200, Manager: 200, Admin: 200}
	f.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
		return caller.Patch(buildOutputPath(f.createOutput(nil)), apitest.JSON{"version": 1, "title": "Final inspection"})
	})
}

func TestCreateOutput_HidesProjectOfAnotherDepartment(t *testing.T) {
	f := newFixture(t)

	response := f.AddUser(model.RoleLead, f.OtherDepartment).Post(f.buildProjectOutputsPath(), apitest.JSON{"kind": "standard", "title": "Plan"})

	assert.Equal(t, http.StatusNotFound, response.Status)
}

func TestCreateOutput_DefaultsToReviewByHeadOfProjectDepartment(t *testing.T) {
	f := newFixture(t)

	output := f.createOutput(nil)

	assert.Equal(t, "Valve housing", output.ProjectTitle)
	assert.Equal(t, "Machining", output.ReviewDepartmentName)
	assert.Equal(t, []openapi.UserSummary{{ID: f.Head.User.ID, DisplayName: "Test head", Active: true}}, output.Reviewers)
	assert.Equal(t, 1, output.TemplateVersion)
}

func TestCreateOutput_RepeatedIDReturnsStoredOutput(t *testing.T) {
	f := newFixture(t)
	body := apitest.JSON{"id": uuid.New()}
	f.createOutput(body)

	response := f.postOutput(body)

	assert.Equal(t, http.StatusOK, response.Status)
	assert.Equal(t, 1, f.CountRows(&model.Output{}))
}

func TestCreateOutput_RejectsDepartmentOfAnotherOrganisation(t *testing.T) {
	f := newFixture(t)

	refusal := f.postOutput(apitest.JSON{"reviewDepartmentId": f.AddOrganisation().Department.ID}).DecodeRefusal()

	assert.Contains(t, refusal.Fields, "reviewDepartmentId")
}

func TestUpdateOutput_BelongsToHeadOfReviewDepartment(t *testing.T) {
	f := newFixture(t)
	path := buildOutputPath(f.createOutput(apitest.JSON{"reviewDepartmentId": f.OtherDepartment.ID}))
	body := apitest.JSON{"version": 1, "title": "Leak test"}

	assert.Equal(t, http.StatusForbidden, f.Head.Patch(path, body).Status)
	assert.Equal(t, http.StatusForbidden, f.AddUser(model.RoleLead, f.OtherDepartment).Patch(path, body).Status)
	assert.Equal(t, http.StatusOK, f.AddUser(model.RoleHead, f.OtherDepartment).Patch(path, body).Status)
}

func TestUpdateOutput_RejectsStaleVersion(t *testing.T) {
	f := newFixture(t)
	template := f.createTemplate(buildBoreField(10))
	f.patchFields(template, buildBoreField(9))

	refusal := f.patchFields(template, buildBoreField(8)).DecodeRefusal()

	assert.Equal(t, apperror.VersionConflict, refusal.Code)
	assert.Equal(t, 2, f.CountRows(&model.TemplateVersion{}))
}

func TestUpdateOutput_RestoresArchivedOutput(t *testing.T) {
	f := newFixture(t)
	archived := f.archiveOutput(f.createTemplate(buildBoreField(10)))

	restored := apitest.Decode[openapi.Output](f.Lead.Patch(buildOutputPath(archived), apitest.JSON{"version": 2, "archived": false}))

	assert.Equal(t, []openapi.OutputAction{"edit", "restore", "attachFile"}, archived.AllowedActions)
	assert.Equal(t, []openapi.OutputAction{"edit", "archive", "attachFile", "enterRecord"}, restored.AllowedActions)
}

func TestGetOutput_OffersOnlyEntryToMemberOfAnotherDepartment(t *testing.T) {
	f := newFixture(t)
	template := f.createTemplate(buildBoreField(10))

	actual := apitest.Decode[openapi.Output](f.AddUser(model.RoleMember, f.OtherDepartment).Get(buildOutputPath(template)))

	assert.Equal(t, []openapi.OutputAction{"enterRecord"}, actual.AllowedActions)
}

func TestGetOutput_NamesNewestFile(t *testing.T) {
	f := newFixture(t)
	output := f.createOutput(nil)
	older := model.File{
		ID: model.NewID(), OrgID: f.Organisation.ID, ParentType: model.RefOutput, ParentID: output.ID,
		Name: "revision-b.pdf", UploadedBy: f.Lead.User.ID, UploadedAt: f.Now(),
	}
	newer := older
	newer.ID, newer.Name, newer.UploadedAt = model.NewID(), "revision-c.pdf", f.Now().Add(time.Hour)
	f.Insert(&newer, &older)

	actual := apitest.Decode[openapi.Output](f.Member.Get(buildOutputPath(output)))

	assert.Equal(t, &newer.ID, actual.FileID)
	assert.Equal(t, new("revision-c.pdf"), actual.FileName)
	assert.Equal(t, 2, actual.FileCount)
}

func TestOutputs_AreHiddenAfterProjectDeletion(t *testing.T) {
	f := newFixture(t)
	output := f.createOutput(nil)

	f.deleteProject()

	assert.Empty(t, listOutputTitles(f.Member, "/outputs"))
	assert.Equal(t, http.StatusNotFound, f.Member.Get(buildOutputPath(output)).Status)
	assert.Equal(t, http.StatusNotFound, f.Admin.Patch(buildOutputPath(output), apitest.JSON{"version": 1}).Status)
}

func TestOutputs_AreHiddenFromAnotherOrganisation(t *testing.T) {
	f := newFixture(t)
	path := buildOutputPath(f.createOutput(nil))

	foreignAdmin := f.AddOrganisation().Admin

	assert.Empty(t, listOutputTitles(foreignAdmin, "/outputs"))
	assert.Equal(t, http.StatusNotFound, foreignAdmin.Get(f.buildProjectOutputsPath()).Status)
	assert.Equal(t, http.StatusNotFound, foreignAdmin.Get(path).Status)
	assert.Equal(t, http.StatusNotFound, foreignAdmin.Get(path+"/versions/1").Status)
	assert.Equal(t, http.StatusNotFound, foreignAdmin.Patch(path, apitest.JSON{"version": 1}).Status)
}

func TestListOutputs_Filters(t *testing.T) {
	f := newFixture(t)
	f.createTemplate(buildBoreField(10))
	f.archiveOutput(f.createOutput(apitest.JSON{"title": "Prototype check"}))
	addProject(t, f.Plant).createOutput(apitest.JSON{"title": "Drawing", "kind": "document"})

	for path, expected := range map[string][]string{
		"/outputs":                    {"Drawing", "Inspection"},
		"/outputs?kind=document":      {"Drawing"},
		"/outputs?templatesOnly=true": {"Inspection"},
		"/outputs?archived=true":      {"Prototype check"},
		"/outputs?query=SPEC":         {"Inspection"},
		f.buildProjectOutputsPath():   {"Inspection", "Prototype check"},
	} {
		assert.Equal(t, expected, listOutputTitles(f.Member, path), path)
	}
}

func TestListOutputs_ContinuesAfterCursor(t *testing.T) {
	f := newFixture(t)
	f.createOutput(apitest.JSON{"title": "Drawing"})
	f.createOutput(apitest.JSON{"title": "Control plan"})

	firstPage := apitest.Decode[openapi.OutputPage](f.Member.Get("/outputs?limit=1"))

	require.NotNil(t, firstPage.NextCursor)
	assert.Equal(t, []string{"Drawing"}, listOutputTitles(f.Member, "/outputs?cursor="+*firstPage.NextCursor))
}

func TestListOutputs_UsesConstantNumberOfQueries(t *testing.T) {
	f := newFixture(t)
	f.createOutput(apitest.JSON{"reviewDepartmentId": f.OtherDepartment.ID})
	expected := f.CountQueries(func() { f.Member.Get("/outputs") })
	for _, name := range []string{"Paint", "Packing", "Foundry"} {
		department := model.Department{Entity: f.NewEntity(), Name: name}
		f.Insert(&department)
		f.createOutput(apitest.JSON{"reviewDepartmentId": department.ID})
	}

	actual := f.CountQueries(func() { f.Member.Get("/outputs") })

	assert.Equal(t, expected, actual)
}

func TestCreateOutput_TellsHeadToChooseOwnReviewDepartment(t *testing.T) {
	f := newFixture(t)

	response := f.Head.Post(f.buildProjectOutputsPath(), apitest.JSON{"kind": "standard", "title": "Control plan", "reviewDepartmentId": f.OtherDepartment.ID})

	assert.Equal(t, http.StatusForbidden, response.Status)
	assert.Contains(t, response.DecodeRefusal().Fields, "reviewDepartmentId")
}

func TestListOutputs_SearchContinuesAfterCursor(t *testing.T) {
	f := newFixture(t)
	for _, title := range []string{"Valve drawing", "Shaft drawing", "Control plan"} {
		f.createOutput(apitest.JSON{"title": title})
	}

	firstPage := apitest.Decode[openapi.OutputPage](f.Member.Get("/outputs?query=drawing&limit=1"))

	require.NotNil(t, firstPage.NextCursor)
	assert.Equal(t, []string{"Valve drawing"}, listOutputTitles(f.Member, "/outputs?query=drawing&cursor="+*firstPage.NextCursor))
}
