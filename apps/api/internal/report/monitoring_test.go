package report_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func listOtherDepartmentMembers(plant *apitest.Plant, caller *apitest.Client) apitest.Response {
	return caller.Get("/monitoring/members?departmentId=" + plant.OtherDepartment.ID.String())
}

func listPerformance(plant *apitest.Plant) []openapi.DepartmentPerformance {
	return apitest.Decode[openapi.DepartmentPerformancePage](plant.Manager.Get("/monitoring/departments")).Items
}

func TestListMemberWorkloads_Roles(t *testing.T) {
	runForEachRole(t, apitest.Statuses{Member: 403, Lead: 200, Head: 200, Manager: 200, Admin: 200}, "/monitoring/members")
}

func TestListDepartmentPerformance_Roles(t *testing.T) {
	runForEachRole(t, apitest.Statuses{Member: 403, Lead: 403, Head: 403, Manager: 200, Admin: 200}, "/monitoring/departments")
}

func TestListMemberWorkloads_RefusesAnotherDepartmentToAHead(t *testing.T) {
	plant := apitest.NewPlant(t)

	assert.Equal(t, http.StatusForbidden, listOtherDepartmentMembers(plant, plant.Head).Status)
}

func TestListMemberWorkloads_CountsOverdueByTheOrganisationDate(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.SetTimeZone("America/Sao_Paulo")
	plant.SetTime(addHours(13))
	owner := plant.AddUser(model.RoleMember, plant.OtherDepartment)
	insertNode(plant, owner, model.NodeTodo, 0, nil)
	insertNode(plant, owner, model.NodeInProgress, -1, nil)
	insertNode(plant, owner, model.NodeDone, -1, nil)

	actual := apitest.Decode[openapi.MemberWorkloadPage](listOtherDepartmentMembers(plant, plant.Manager)).Items

	assert.Equal(t, []openapi.MemberWorkload{{
		User: openapi.UserSummary{ID: owner.User.ID, DisplayName: "Test member", Active: true}, Role: "member",
		AssignedCount: 3, CompletedCount: 1, OverdueCount: 1,
	}}, actual)
}

func TestListMemberWorkloads_ListsADeactivatedUserOnlyWithUnfinishedNodes(t *testing.T) {
	plant := apitest.NewPlant(t)
	for _, state := range []model.NodeState{model.NodeTodo, model.NodeDone} {
		owner := plant.AddUser(model.RoleMember, plant.OtherDepartment)
		insertNode(plant, owner, state, 0, nil)
		plant.Deactivate(owner)
	}

	actual := apitest.Decode[openapi.MemberWorkloadPage](listOtherDepartmentMembers(plant, plant.Manager)).Items

	require.Len(t, actual, 1)
	assert.Zero(t, actual[0].CompletedCount)
}

func TestListDepartmentPerformance_ComputesParticipationAndPerformance(t *testing.T) {
	plant := apitest.NewPlant(t)
	insertNode(plant, plant.Member, model.NodeDone, -1, new(addHours(-24)))
	insertNode(plant, plant.Member, model.NodeDone, -2, new(addHours(-24)))
	insertNode(plant, plant.Member, model.NodeDone, 0, new(apitest.StartTime))
	insertNode(plant, plant.Lead, model.NodeTodo, -1, nil)
	insertNode(plant, plant.Lead, model.NodeTodo, 0, nil)

	assert.Equal(t, []openapi.DepartmentPerformance{
		{DepartmentID: plant.OtherDepartment.ID, DepartmentName: "Assembly"},
		{
			DepartmentID: plant.Department.ID, DepartmentName: "Machining", MemberCount: 5, ParticipantCount: 2, ParticipationPercent: new(40.0),
			AssignedCount: 5, CompletedCount: 3, OverdueCount: 1, DueCount: 4, OnTimeCount: 2, PerformancePercent: new(50.0),
		},
	}, listPerformance(plant))
}

func TestListDepartmentPerformance_JudgesCompletionByTheOrganisationDate(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.SetTimeZone("America/Sao_Paulo")
	insertNode(plant, plant.Member, model.NodeDone, -1, new(addHours(-11)))

	assert.Equal(t, 1, listPerformance(plant)[1].OnTimeCount)
}

func TestMonitoring_UsesAConstantNumberOfQueries(t *testing.T) {
	plant := apitest.NewPlant(t)
	countQueries := func() int {
		insertNode(plant, plant.AddUser(model.RoleMember, plant.Department), model.NodeTodo, 0, nil)
		insertFailedRecord(plant, plant.InsertTemplate(apitest.BoreField), apitest.StartTime)
		return plant.CountQueries(func() {
			for _, name := range []string{"members", "departments", "quality"} {
				require.Equal(t, http.StatusOK, plant.Manager.Get("/monitoring/"+name).Status)
			}
		})
	}

	expected := countQueries()

	assert.Equal(t, expected, countQueries())
}
