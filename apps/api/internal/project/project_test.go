package project_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/apperror"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func TestListProjects_Roles(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/projects")
	})
}

func TestGetProject_Roles(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get(buildProjectPath(f.project))
	})
}

func TestCreateProject_Roles(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, apitest.Statuses{Member: 403, Lead: 201, Head: 201, Manager: 201, Admin: 201}, func(caller *apitest.Client) apitest.Response {
		return caller.Post("/projects", apitest.JSON{"title": "Seal", "dueDate": "2027-06-30"})
	})
}

func TestUpdateProject_Roles(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, expectForLeadOnly(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Patch(buildProjectPath(f.project), apitest.JSON{"version": 1, "title": "Valve housing V3"})
	})
}

func TestCreateProject_InAnotherDepartmentNeedsPlantWideAccess(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, apitest.Statuses{Member: 403, Lead: 403, Head: 403, Manager: 201, Admin: 201}, func(caller *apitest.Client) apitest.Response {
		return caller.Post("/projects", apitest.JSON{"title": "Seal", "dueDate": "2027-06-30", "departmentId": f.OtherDepartment.ID})
	})
}

func TestCreateProject_DefaultsToCallerDepartmentAndToday(t *testing.T) {
	f := newFixture(t)
	assert.Equal(t, f.Lead.User.ID, f.project.OwnerID)
	assert.Equal(t, "Test lead", f.project.Owner.DisplayName)
	assert.Equal(t, "Machining", f.project.DepartmentName)
	assert.Equal(t, apitest.Today, f.project.StartDate)
	assert.Equal(t, 1, f.project.Number)
}

func TestCreateProject_RepeatedIDAllocatesNoNumber(t *testing.T) {
	f := newFixture(t)
	repeated := f.Lead.Post("/projects", apitest.JSON{"id": f.project.ID, "title": "Seal", "dueDate": "2027-06-30"})

	assert.Equal(t, http.StatusOK, repeated.Status)
	assert.Equal(t, f.project, apitest.Decode[openapi.Project](repeated))
	assert.Equal(t, 2, createProject(f.Lead, "Seal").Number)
}

func TestCreateProject_RepeatedIDRevealsNoHiddenProject(t *testing.T) {
	f := newFixture(t)
	outsider := f.AddUser(model.RoleLead, f.OtherDepartment)

	response := outsider.Post("/projects", apitest.JSON{"id": f.project.ID, "title": "Seal", "dueDate": "2027-06-30"})

	assert.Equal(t, http.StatusNotFound, response.Status)
}

func TestCreateProject_RejectsInvalidFields(t *testing.T) {
	f := newFixture(t)
	foreign := f.AddOrganisation()
	cases := []struct {
		field        string
		value        any
		invalidField string
	}{
		{"title", "  ", "title"},
		{"startDate", "2027-07-01", "dueDate"},
		{"ownerId", f.Member.User.ID, "ownerId"},
		{"ownerId", foreign.Lead.User.ID, "ownerId"},
		{"departmentId", foreign.Department.ID, "departmentId"},
	}
	for _, testCase := range cases {
		body := apitest.JSON{"title": "Seal", "dueDate": "2027-06-30"}
		body[testCase.field] = testCase.value
		assert.Contains(t, f.Admin.Post("/projects", body).DecodeRefusal().Fields, testCase.invalidField)
	}
	assert.Equal(t, 1, f.CountRows(&model.Project{}))
}

func TestGetProject_IsHiddenOutsideDepartmentUntilNodeIsAssigned(t *testing.T) {
	f := newFixture(t)
	outsider := f.AddUser(model.RoleMember, f.OtherDepartment)
	assert.Equal(t, http.StatusNotFound, outsider.Get(buildProjectPath(f.project)).Status)

	f.createNode(outsider)

	assert.Empty(t, getProject(outsider, f.project).AllowedActions)
}

func TestGetProject_IsHiddenFromAnotherOrganisation(t *testing.T) {
	f := newFixture(t)
	node, milestone := f.createNode(f.Member), f.createMilestone("Design freeze", "2027-04-01")
	foreignAdmin := f.AddOrganisation().Admin

	for _, path := range []string{buildProjectPath(f.project), buildProjectPath(f.project) + "/nodes", buildNodePath(node), buildMilestonePath(milestone)} {
		assert.Equal(t, http.StatusNotFound, foreignAdmin.Get(path).Status, path)
	}
}

func TestGetProject_OneOfFourNodesDoneIs25Percent(t *testing.T) {
	f := newFixture(t)
	f.createNodeInState(f.Member, model.NodeDone)
	f.createNodeInState(f.Member, model.NodeSubmitted)
	f.createNode(f.Member)
	f.createNode(f.Member, apitest.JSON{"dueDate": "2027-03-09"})

	actual := getProject(f.Lead, f.project)

	assert.Equal(t, []int{25, 4, 1, 1}, []int{actual.PercentComplete, actual.NodeCount, actual.DoneNodeCount, actual.OverdueNodeCount})
}

func TestGetProject_RoundsPercentHalfUp(t *testing.T) {
	f := newFixture(t)
	f.createNodeInState(f.Member, model.NodeDone)
	for range 7 {
		f.createNode(f.Member)
	}

	assert.Equal(t, 13, getProject(f.Lead, f.project).PercentComplete)
}

func TestGetProject_IsZeroPercentAfterOnlyDoneNodeIsDeleted(t *testing.T) {
	f := newFixture(t)
	f.requireDeleted(f.Lead, buildNodePath(f.createNodeInState(f.Member, model.NodeDone)))

	actual := getProject(f.Lead, f.project)

	assert.Zero(t, actual.PercentComplete)
	assert.Zero(t, actual.NodeCount)
}

func TestListProjects_MineHoldsOwnedAndAssignedProjects(t *testing.T) {
	f := newFixture(t)
	createProject(f.Head, "Owned")
	createProject(f.Lead, "Unrelated")
	createProject(f.AddUser(model.RoleLead, f.OtherDepartment), "Hidden")
	f.createNode(f.Head)

	assert.Equal(t, []string{"Owned", "Valve housing V2"}, listProjectTitles(f.Head, "scope=mine"))
	assert.Equal(t, []string{"Unrelated", "Owned", "Valve housing V2"}, listProjectTitles(f.Head, "scope=team"))
}

func TestListProjects_SearchesTitleAndNumber(t *testing.T) {
	f := newFixture(t)
	createProject(f.Lead, "Seal")

	assert.Equal(t, []string{"Valve housing V2"}, listProjectTitles(f.Lead, "query=HOUS"))
	assert.Equal(t, []string{"Seal"}, listProjectTitles(f.Lead, "query=pr-2"))
}

func TestListProjects_ContinuesAtCursor(t *testing.T) {
	f := newFixture(t)
	createProject(f.Lead, "Seal")
	firstPage := apitest.Decode[openapi.ProjectPage](f.Lead.Get("/projects?limit=1"))

	assert.Equal(t, []string{"Valve housing V2"}, listProjectTitles(f.Lead, "limit=1&cursor="+*firstPage.NextCursor))
}

func TestLists_UseConstantQueryCount(t *testing.T) {
	f := newFixture(t)
	projectPath := buildProjectPath(f.project)
	countQueries := func() (queryCounts []int) {
		for _, path := range []string{"/projects", "/nodes", "/team-board", projectPath + "/nodes", projectPath + "/milestones"} {
			queryCounts = append(queryCounts, f.CountQueries(func() { require.Equal(t, http.StatusOK, f.Lead.Get(path).Status) }))
		}
		return queryCounts
	}
	f.createNode(f.Member)
	expected := countQueries()
	for range 5 {
		createProject(f.Lead, "Seal")
		f.createNode(f.AddUser(model.RoleMember, f.Department), apitest.JSON{"milestoneId": f.createMilestone("Gate", "2027-04-01").ID})
	}

	assert.Equal(t, expected, countQueries())
}

func TestUpdateProject_RejectsStaleVersion(t *testing.T) {
	f := newFixture(t)
	f.Lead.Patch(buildProjectPath(f.project), apitest.JSON{"version": 1, "title": "First"})

	refusal := f.Lead.Patch(buildProjectPath(f.project), apitest.JSON{"version": 1, "title": "Second"}).DecodeRefusal()

	assert.Equal(t, apperror.VersionConflict, refusal.Code)
}

func TestUpdateProject_SucceedsWhenHandOverEndsVisibility(t *testing.T) {
	f := newFixture(t)
	outsider := f.AddUser(model.RoleLead, f.OtherDepartment)
	f.Lead.Patch(buildProjectPath(f.project), apitest.JSON{"version": 1, "ownerId": outsider.User.ID})

	response := outsider.Patch(buildProjectPath(f.project), apitest.JSON{"version": 2, "ownerId": f.Lead.User.ID})

	assert.Empty(t, apitest.Decode[openapi.Project](response).AllowedActions)
}

func TestListProjects_FindsProjectOfDeactivatedOwnerAsUnassigned(t *testing.T) {
	f := newFixture(t)

	f.Deactivate(f.Lead)

	assert.Equal(t, []string{"Valve housing V2"}, listProjectTitles(f.Head, "unassigned=true"))
}

func TestUpdateProject_HeadCannotEditProjectOfDeactivatedOwner(t *testing.T) {
	f := newFixture(t)
	f.Deactivate(f.Lead)

	assert.Equal(t, http.StatusForbidden, f.Head.Patch(buildProjectPath(f.project), apitest.JSON{"version": 1, "title": "Renamed"}).Status)
}

func TestUpdateProject_HeadReassignsProjectOfDeactivatedOwner(t *testing.T) {
	f := newFixture(t)
	f.Deactivate(f.Lead)
	path := buildProjectPath(f.project)
	assert.Contains(t, getProject(f.Head, f.project).AllowedActions, openapi.ProjectActionReassign)

	actual := apitest.Decode[openapi.Project](f.Head.Patch(path, apitest.JSON{"version": 1, "ownerId": f.Manager.User.ID}))

	assert.False(t, actual.Unassigned)
	assert.Equal(t, []model.MessageKind{model.MessageAssignment}, f.ListMessageKinds(f.Manager))
}

func TestGetProject_IsUnassignedAfterOwnerBecomesMember(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DB.Model(&f.Lead.User).Update("role", model.RoleMember).Error)

	assert.True(t, getProject(f.Head, f.project).Unassigned)
}
