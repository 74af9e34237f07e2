package project_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func getTeamBoard(caller *apitest.Client, query string) map[uuid.UUID]openapi.TeamBoardMember {
	membersByID := map[uuid.UUID]openapi.TeamBoardMember{}
	for _, member := range apitest.Decode[openapi.TeamBoardMemberPage](caller.Get("/team-board?" + query)).Items {
		membersByID[member.User.ID] = member
	}
	return membersByID
}

func TestGetTeamBoard_Roles(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/team-board")
	})
}

func TestGetTeamBoard_OfAnotherDepartmentNeedsPlantWideAccess(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, apitest.Statuses{Member: 404, Lead: 404, Head: 404, Manager: 200, Admin: 200}, func(caller *apitest.Client) apitest.Response {
		return caller.Get("/team-board?departmentId=" + f.OtherDepartment.ID.String())
	})
}

func TestGetTeamBoard_LimitsGroupsAndCountsEveryNode(t *testing.T) {
	f := newFixture(t)
	f.createNodeInState(f.Member, model.NodeDone, apitest.JSON{"dueDate": "2027-03-01"})
	for dayOffset := range 7 {
		f.createNode(f.Member, apitest.JSON{"dueDate": apitest.Today.AddDays(-dayOffset)})
	}

	actual := getTeamBoard(f.Head, "")[f.Member.User.ID]

	assert.Equal(t, []int{8, 1, 6}, []int{actual.NodeCount, actual.DoneNodeCount, actual.OverdueNodeCount})
	require.Len(t, actual.Groups, 2)
	assert.Equal(t, openapi.NodeStateTodo, actual.Groups[0].State)
	assert.Equal(t, 7, actual.Groups[0].NodeCount)
	require.Len(t, actual.Groups[0].Nodes, 5)
	assert.Equal(t, -6, actual.Groups[0].Nodes[0].DaysUntilDue)
	assert.Equal(t, "Valve housing V2", actual.Groups[0].Nodes[0].ProjectTitle)
}

func TestGetTeamBoard_ListsDeactivatedUserOnlyWithOpenNodes(t *testing.T) {
	f := newFixture(t)
	f.createNode(f.Member)
	f.Deactivate(f.Member)
	f.Deactivate(f.Manager)

	actual := getTeamBoard(f.Head, "")

	assert.Contains(t, actual, f.Member.User.ID)
	assert.NotContains(t, actual, f.Manager.User.ID)
}

func TestGetTeamBoard_OfProjectListsOnlyItsNodes(t *testing.T) {
	f := newFixture(t)
	assembler := f.AddUser(model.RoleMember, f.OtherDepartment)
	f.createNode(assembler)
	otherProject := f
	otherProject.project = createProject(f.Lead, "Seal")
	otherProject.createNode(assembler)

	actual := getTeamBoard(f.Member, "projectId="+f.project.ID.String())

	assert.Len(t, actual, 1)
	assert.Equal(t, 1, actual[assembler.User.ID].NodeCount)
}

func TestGetTeamBoard_OmitsNodesOfHiddenProjects(t *testing.T) {
	f := newFixture(t)
	assembler, colleague := f.AddUser(model.RoleMember, f.OtherDepartment), f.AddUser(model.RoleMember, f.OtherDepartment)
	f.createNode(assembler)

	assert.Empty(t, getTeamBoard(colleague, "")[assembler.User.ID].Groups)
	assert.Equal(t, http.StatusNotFound, colleague.Get("/team-board?projectId="+f.project.ID.String()).Status)
}
