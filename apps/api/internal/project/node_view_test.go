package project_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func TestListNodes_Roles(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/nodes")
	})
}

func TestListProjectNodes_Roles(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get(buildProjectPath(f.project) + "/nodes")
	})
}

func TestGetNode_Roles(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get(buildNodePath(f.createNode(f.Member)))
	})
}

func TestGetNode_IsUnassignedOnlyWhileOpen(t *testing.T) {
	f := newFixture(t)
	openNode, doneNode := f.createNode(f.Member), f.createNodeInState(f.Member, model.NodeDone)

	f.Deactivate(f.Member)

	assert.True(t, getNode(f.Lead, openNode).Unassigned)
	assert.False(t, getNode(f.Lead, doneNode).Unassigned)
}

func TestGetNode_IsNotOverdueUntilLocalMidnight(t *testing.T) {
	f := newFixture(t)
	f.SetTimeZone("America/Sao_Paulo")
	node := f.createNode(f.Member, apitest.JSON{"dueDate": "2027-03-10"})

	f.SetTime(time.Date(2027, time.March, 11, 1, 0, 0, 0, time.UTC)) // 22:00 on 10 March in São Paulo.
	assert.False(t, getNode(f.Member, node).Overdue)
	assert.Zero(t, getNode(f.Member, node).DaysUntilDue)
	assert.Empty(t, listNodeTitles(f.Member, "overdue=true"))

	f.FakeClock.Advance(2 * time.Hour)
	assert.True(t, getNode(f.Member, node).Overdue)
	assert.Len(t, listNodeTitles(f.Member, "overdue=true"), 1)
}

func TestGetNode_DueDateDoesNotShiftWithTimeZone(t *testing.T) {
	f := newFixture(t)
	node := f.createNode(f.Member, apitest.JSON{"dueDate": "2027-03-10"})

	f.SetTimeZone("America/Los_Angeles")

	assert.Contains(t, string(f.Member.Get(buildNodePath(node)).Body), `"dueDate":"2027-03-10"`)
}

func TestListNodes_Filters(t *testing.T) {
	f := newFixture(t)
	assembler := f.AddUser(model.RoleMember, f.OtherDepartment)
	f.createNodeInState(f.Member, model.NodeDone, apitest.JSON{"title": "Done", "dueDate": "2027-03-01"})
	f.createNodeInState(f.Member, model.NodeInProgress, apitest.JSON{"title": "Late", "dueDate": "2027-03-09"})
	f.createNode(assembler, apitest.JSON{"title": "Unassigned"})
	f.Deactivate(assembler)
	cases := map[string][]string{
		"ownerId=" + f.Member.User.ID.String():          {"Done", "Late"},
		"departmentId=" + f.OtherDepartment.ID.String(): {"Unassigned"},
		"projectId=" + f.project.ID.String():            {"Done", "Late", "Unassigned"},
		"projectId=" + uuid.NewString():                 nil,
		"state=done":                                    {"Done"},
		"open=true":                                     {"Late", "Unassigned"},
		"open=false":                                    {"Done"},
		"overdue=true":                                  {"Late"},
		"overdue=false":                                 {"Done", "Unassigned"},
		"unassigned=true":                               {"Unassigned"},
		"query=assign":                                  {"Unassigned"},
	}
	for query, expected := range cases {
		assert.Equal(t, expected, listNodeTitles(f.Head, query), query)
	}
}

func TestListNodes_FiltersByPerformance(t *testing.T) {
	f := newFixture(t)
	f.createNodeInState(f.Member, model.NodeDone, apitest.JSON{"title": "Done late", "dueDate": "2027-03-01"})
	f.createNode(f.Member, apitest.JSON{"title": "Overdue", "dueDate": "2027-03-09"})
	f.createNodeInState(f.Member, model.NodeDone, apitest.JSON{"title": "Done today", "dueDate": "2027-03-10"})
	f.createNodeInState(f.Member, model.NodeDone, apitest.JSON{"title": "Not yet due", "dueDate": "2027-04-01"})
	cases := map[string][]string{
		"due=true":              {"Done late", "Overdue", "Done today"},
		"onTime=true":           {"Done today"},
		"due=true&onTime=false": {"Done late", "Overdue"},
	}
	for query, expected := range cases {
		assert.Equal(t, expected, listNodeTitles(f.Head, query), query)
	}
}

func TestListNodes_ContinuesAtCursor(t *testing.T) {
	f := newFixture(t)
	f.createNode(f.Member, apitest.JSON{"title": "Second", "dueDate": "2027-05-01"})
	f.createNode(f.Member, apitest.JSON{"title": "First", "dueDate": "2027-04-01"})
	firstPage := apitest.Decode[openapi.NodePage](f.Lead.Get("/nodes?limit=1"))

	assert.Equal(t, []string{"Second"}, listNodeTitles(f.Lead, "cursor="+*firstPage.NextCursor))
}

func TestListNodes_OmitsHiddenProjects(t *testing.T) {
	f := newFixture(t)
	f.createNode(f.Member)

	assert.Empty(t, listNodeTitles(f.AddUser(model.RoleHead, f.OtherDepartment), "projectId="+f.project.ID.String()))
}
