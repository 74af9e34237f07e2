package project_test

import (
	"fmt"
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

func TestCreateNode_Roles(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, expectForLeadOnly(http.StatusCreated), func(caller *apitest.Client) apitest.Response {
		return caller.Post(buildProjectPath(f.project)+"/nodes", apitest.JSON{"title": "Control plan"})
	})
}

func TestUpdateNode_Roles(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, apitest.Statuses{Member: 200, Lead: 200, Head: 403, Manager: 403, Admin: 403}, func(caller *apitest.Client) apitest.Response {
		return caller.Patch(buildNodePath(f.createNode(f.Member)), apitest.JSON{"version": 1, "data": apitest.JSON{"Gauge": "04"}})
	})
}

func TestDeleteNode_Roles(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, expectForLeadOnly(http.StatusNoContent), func(caller *apitest.Client) apitest.Response {
		return caller.Delete(buildNodePath(f.createNode(f.Member)))
	})
}

func TestCreateNode_DefaultsToCallerAndMilestoneDueDate(t *testing.T) {
	f := newFixture(t)
	actual := apitest.Decode[openapi.Node](f.postNode(apitest.JSON{"title": "Control plan", "milestoneId": f.createMilestone("Design freeze", "2027-04-01").ID}))

	assert.Equal(t, f.Lead.User.ID, actual.OwnerID)
	assert.Equal(t, "2027-04-01", actual.DueDate.String())
	assert.Equal(t, "Design freeze", *actual.MilestoneTitle)
	assert.Equal(t, "Valve housing V2", actual.ProjectTitle)
	assert.Empty(t, f.ListMessages(f.Lead))
}

func TestCreateNode_RepeatedIDSendsOneAssignment(t *testing.T) {
	f := newFixture(t)
	body := apitest.JSON{"id": uuid.New(), "title": "Control plan", "ownerId": f.Member.User.ID}

	assert.Equal(t, []int{201, 200}, []int{f.postNode(body).Status, f.postNode(body).Status})
	assert.Equal(t, []model.MessageKind{model.MessageAssignment}, f.listMessageKinds(f.Member))
}

func TestCreateNode_RejectsInvalidFields(t *testing.T) {
	f := newFixture(t)
	otherProject := f
	otherProject.project = createProject(f.Lead, "Seal")
	f.Deactivate(f.Member)
	tooManyFields := apitest.JSON{}
	for index := range 101 {
		tooManyFields[fmt.Sprint(index)] = ""
	}
	cases := []struct {
		field string
		value any
	}{
		{"milestoneId", otherProject.createMilestone("Gate", "2027-04-01").ID},
		{"ownerId", f.Member.User.ID},
		{"ownerId", f.AddOrganisation().Member.User.ID},
		{"data", apitest.JSON{" ": "04"}},
		{"data", apitest.JSON{"Gauge": "04", "Gauge ": "05"}}, //nolint:gocritic // The keys collide once trimmed.
		{"data", tooManyFields},
	}
	for _, testCase := range cases {
		assert.Contains(t, f.postNode(apitest.JSON{"title": "Control plan", testCase.field: testCase.value}).DecodeRefusal().Fields, testCase.field)
	}
	assert.Zero(t, f.CountRows(&model.Node{}))
}

func TestUpdateNode_OffersNothingToAnotherMember(t *testing.T) {
	f := newFixture(t)
	node := f.createNode(f.AddUser(model.RoleMember, f.Department))

	assert.Empty(t, getNode(f.Member, node).AllowedActions)
	assert.Equal(t, http.StatusForbidden, f.Member.Patch(buildNodePath(node), apitest.JSON{"version": 1, "data": apitest.JSON{"Gauge": "04"}}).Status)
}

func TestUpdateNode_OwnerCannotChangePlan(t *testing.T) {
	f := newFixture(t)
	node := f.createNode(f.Member)
	changes := apitest.JSON{"title": "Other", "dueDate": "2028-01-01", "ownerId": f.Lead.User.ID, "milestoneId": f.createMilestone("Design freeze", "2027-04-01").ID}

	for field, value := range changes {
		assert.Equal(t, http.StatusForbidden, f.Member.Patch(buildNodePath(node), apitest.JSON{"version": 1, field: value}).Status, field)
	}
}

func TestUpdateNode_ClearsMilestoneAndKeepsData(t *testing.T) {
	f := newFixture(t)
	node := f.createNode(f.Member, apitest.JSON{"milestoneId": f.createMilestone("Design freeze", "2027-04-01").ID, "data": apitest.JSON{"Gauge": "04"}})

	actual := apitest.Decode[openapi.Node](f.Lead.Patch(buildNodePath(node), apitest.JSON{"version": 1, "milestoneId": nil}))

	assert.Nil(t, actual.MilestoneID)
	assert.Equal(t, openapi.NodeData{"Gauge": "04"}, actual.Data)
}

func TestUpdateNode_EmptyDataRemovesEveryField(t *testing.T) {
	f := newFixture(t)
	node := f.createNode(f.Member, apitest.JSON{"data": apitest.JSON{"Gauge": "04"}})

	assert.Empty(t, apitest.Decode[openapi.Node](f.Member.Patch(buildNodePath(node), apitest.JSON{"version": 1, "data": apitest.JSON{}})).Data)
}

func TestUpdateNode_KeepsDataKeysInOrderOfEntry(t *testing.T) {
	f := newFixture(t)
	node := f.createNode(f.Member, apitest.JSON{"data": apitest.JSON{"Gauge": "04"}})

	response := f.Member.Patch(buildNodePath(node), apitest.JSON{"version": 1, "data": apitest.JSON{"%GRR": "8.4", "Gauge": "04"}})

	assert.Equal(t, []string{"Gauge", "%GRR"}, apitest.Decode[openapi.Node](response).DataKeys)
}

func TestUpdateNode_RecordsEachChangedDataField(t *testing.T) {
	f := newFixture(t)
	node := f.createNode(f.Member, apitest.JSON{"data": apitest.JSON{"Gauge": "04", "Lot": "A", "Parts": "10"}})

	f.Member.Patch(buildNodePath(node), apitest.JSON{"version": 1, "data": apitest.JSON{"Gauge": "05", "Parts": "10", "Trials": "3"}})

	var actual []string
	require.NoError(t, f.DB.Model(&model.AuditEntry{}).Where("field = 'data'").Pluck("concat_ws(' | ', action, before, after)", &actual).Error)
	assert.ElementsMatch(t, []string{"removed | Lot: A", "updated | Gauge: 04 | Gauge: 05", "added | Trials: 3"}, actual)
}

func TestUpdateNode_LocksDataOfSubmittedAndDoneNodes(t *testing.T) {
	f := newFixture(t)
	for _, state := range []model.NodeState{model.NodeSubmitted, model.NodeDone} {
		node := f.createNodeInState(f.Member, state)

		response := f.Lead.Patch(buildNodePath(node), apitest.JSON{"version": node.Version, "data": apitest.JSON{"Gauge": "04"}})

		assert.Equal(t, http.StatusForbidden, response.Status, state)
		assert.NotContains(t, node.AllowedActions, openapi.NodeActionEditData, state)
	}
}

func TestUpdateNode_StaleFormIsVersionConflict(t *testing.T) {
	f := newFixture(t)
	node := f.createNode(f.Member)
	f.Lead.Patch(buildNodePath(node), apitest.JSON{"version": 1, "title": "Renamed"})

	refusal := f.Member.Patch(buildNodePath(node), apitest.JSON{"version": 1, "title": node.Title}).DecodeRefusal()

	assert.Equal(t, apperror.VersionConflict, refusal.Code)
}

func TestUpdateNode_ReassignsNodeOfDeactivatedOwner(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, apitest.Statuses{Member: 403, Lead: 200, Head: 200, Manager: 200, Admin: 200}, func(caller *apitest.Client) apitest.Response {
		formerOwner := f.AddUser(model.RoleMember, f.Department)
		node := f.createNode(formerOwner)
		f.Deactivate(formerOwner)
		return caller.Patch(buildNodePath(node), apitest.JSON{"version": 1, "ownerId": f.Member.User.ID})
	})
	assert.Len(t, f.ListMessages(f.Member), 4)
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

func TestUpdateNode_OrdersDataByDataKeys(t *testing.T) {
	f := newFixture(t)
	node := f.createNode(f.Member, apitest.JSON{"data": apitest.JSON{"Gauge": "04"}})

	f.Member.Patch(buildNodePath(node), apitest.JSON{
		"version": 1, "data": apitest.JSON{"Gauge": "04", "Operator": "JO", "%GRR": "8.4"}, "dataKeys": []string{"Operator", "Gauge", "%GRR"},
	})

	assert.Equal(t, []string{"Operator", "Gauge", "%GRR"}, getNode(f.Member, node).DataKeys)
}

func TestUpdateNode_RefusesToReorderLockedData(t *testing.T) {
	f := newFixture(t)
	data := apitest.JSON{"Gauge": "04", "Operator": "JO"}
	node := f.createNodeInState(f.Member, model.NodeSubmitted, apitest.JSON{"data": data})

	response := f.Lead.Patch(buildNodePath(node), apitest.JSON{"version": node.Version, "data": data, "dataKeys": []string{"Operator", "Gauge"}})

	assert.Equal(t, http.StatusForbidden, response.Status)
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
