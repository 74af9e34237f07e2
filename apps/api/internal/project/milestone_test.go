package project_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func TestListMilestones_Roles(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get(buildProjectPath(f.project) + "/milestones")
	})
}

func TestGetMilestone_Roles(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get(buildMilestonePath(f.createMilestone("Design freeze", "2027-04-01")))
	})
}

func TestCreateMilestone_Roles(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, expectForLeadOnly(http.StatusCreated), func(caller *apitest.Client) apitest.Response {
		return caller.Post(buildProjectPath(f.project)+"/milestones", apitest.JSON{"title": "Design freeze", "dueDate": "2027-04-01"})
	})
}

func TestUpdateMilestone_Roles(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, expectForLeadOnly(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Patch(buildMilestonePath(f.createMilestone("Design freeze", "2027-04-01")), apitest.JSON{"version": 1, "dueDate": "2027-05-01"})
	})
}

func TestDeleteMilestone_Roles(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, expectForLeadOnly(http.StatusNoContent), func(caller *apitest.Client) apitest.Response {
		return caller.Delete(buildMilestonePath(f.createMilestone("Design freeze", "2027-04-01")))
	})
}

func TestCreateMilestone_RepeatedIDReturnsStoredMilestone(t *testing.T) {
	f := newFixture(t)
	milestone := f.createMilestone("Design freeze", "2027-04-01")

	response := f.Lead.Post(buildProjectPath(f.project)+"/milestones", apitest.JSON{"id": milestone.ID, "title": "Other", "dueDate": "2027-05-01"})

	assert.Equal(t, http.StatusOK, response.Status)
	assert.Equal(t, milestone, apitest.Decode[openapi.Milestone](response))
}

func TestListMilestones_DoneNeedsAtLeastOneNodeAndAllDone(t *testing.T) {
	f := newFixture(t)
	partial := apitest.JSON{"milestoneId": f.createMilestone("Partial", "2027-03-02").ID}
	f.createNodeInState(f.Member, model.NodeDone, partial)
	f.createNode(f.Member, partial)
	f.createMilestone("Empty", "2027-04-01")
	f.createNodeInState(f.Member, model.NodeDone, apitest.JSON{"milestoneId": f.createMilestone("Complete", "2027-03-01").ID})

	var actual []string
	for _, milestone := range apitest.Decode[openapi.MilestonePage](f.Lead.Get(buildProjectPath(f.project) + "/milestones")).Items {
		actual = append(actual, fmt.Sprintf("%s done=%t overdue=%t", milestone.Title, milestone.Done, milestone.Overdue))
	}

	assert.Equal(t, []string{"Complete done=true overdue=false", "Partial done=false overdue=true", "Empty done=false overdue=false"}, actual)
}

func TestGetProject_NextMilestoneIsEarliestUnfinished(t *testing.T) {
	f := newFixture(t)
	f.createMilestone("Last", "2027-06-01")
	f.createMilestone("Next", "2027-05-01")
	f.createNodeInState(f.Member, model.NodeDone, apitest.JSON{"milestoneId": f.createMilestone("Complete", "2027-04-01").ID})

	assert.Equal(t, "Next", getProject(f.Lead, f.project).NextMilestone.Title)
}

func TestDeleteMilestone_KeepsItsNodes(t *testing.T) {
	f := newFixture(t)
	milestone := f.createMilestone("Design freeze", "2027-04-01")
	node := f.createNode(f.Member, apitest.JSON{"milestoneId": milestone.ID})

	f.requireDeleted(f.Lead, buildMilestonePath(milestone))

	assert.Nil(t, getNode(f.Lead, node).MilestoneID)
}

func TestUpdateMilestone_NamesTheMilestoneInHistory(t *testing.T) {
	f := newFixture(t)

	f.Lead.Patch(buildMilestonePath(f.createMilestone("Design freeze", "2027-04-01")), apitest.JSON{"version": 1, "dueDate": "2027-05-01"})

	history := apitest.Decode[openapi.AuditEntryPage](f.Lead.Get("/audit-entries?refType=project&refId=" + f.project.ID.String())).Items
	assert.Equal(t, new("Design freeze"), history[0].Comment)
}
