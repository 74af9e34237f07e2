package project_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rondel/internal/apitest"
	"rondel/internal/apperror"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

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
}

func TestCreateNode_DoesNotNotifyCallerOfOwnAssignment(t *testing.T) {
	f := newFixture(t)

	f.createNode(f.Lead)

	assert.Empty(t, f.ListMessages(f.Lead))
}

func TestCreateNode_RepeatedIDSendsOneAssignment(t *testing.T) {
	f := newFixture(t)
	body := apitest.JSON{"id": uuid.New(), "title": "Control plan", "ownerId": f.Member.User.ID}

	assert.Equal(t, []int{201, 200}, []int{f.postNode(body).Status, f.postNode(body).Status})
	assert.Equal(t, []model.MessageKind{model.MessageAssignment}, f.ListMessageKinds(f.Member))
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

func TestUpdateNode_NewDueDateMarksReminderRead(t *testing.T) {
	f := newFixture(t)
	node := f.createNode(f.Member, apitest.JSON{"dueDate": apitest.Today})
	f.Admin.Post("/jobs/daily", nil)

	f.Lead.Patch(buildNodePath(node), apitest.JSON{"version": node.Version, "dueDate": apitest.Today.AddDays(30)})

	assert.Contains(t, f.ListMessageKinds(f.Member), model.MessageReminder)
	assert.NotContains(t, f.ListUnreadMessageKinds(f.Member), model.MessageReminder)
}
