package project_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"rondel/internal/apitest"
	"rondel/internal/apperror"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func TestTransitionNode_Roles(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, apitest.Statuses{Member: 200, Lead: 403, Head: 403, Manager: 403, Admin: 403}, func(caller *apitest.Client) apitest.Response {
		return postTransition(caller, f.createNode(f.Member), model.NodeInProgress)
	})
}

func TestTransitionNode_OnlyLeadAccepts(t *testing.T) {
	f := newFixture(t)
	f.RunForEachRole(t, expectForLeadOnly(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return postTransition(caller, f.createNodeInState(f.Member, model.NodeSubmitted), model.NodeDone)
	})
}

func TestTransitionNode_RejectsPairsOutsideStateTable(t *testing.T) {
	f := newFixture(t)
	for _, source := range model.NodeStates {
		node := f.createNodeInState(f.Lead, source)
		for _, target := range model.NodeStates {
			if !model.NodeTransitions.Allows(source, target) {
				assert.Equal(t, apperror.InvalidTransition, postTransition(f.Lead, node, target).DecodeRefusal().Code, "%s to %s", source, target)
			}
		}
	}
}

func TestTransitionNode_RejectsStaleVersion(t *testing.T) {
	f := newFixture(t)
	node := f.createNode(f.Member)
	f.Lead.Patch(buildNodePath(node), apitest.JSON{"version": 1, "title": "Renamed"})

	assert.Equal(t, apperror.VersionConflict, postTransition(f.Member, node, model.NodeInProgress).DecodeRefusal().Code)
}

func TestTransitionNode_RejectionNeedsComment(t *testing.T) {
	f := newFixture(t)
	node := f.createNodeInState(f.Member, model.NodeSubmitted)

	response := f.Lead.Post(buildNodePath(node)+"/transitions", apitest.JSON{"state": "rejected", "version": node.Version, "comment": " "})

	assert.Contains(t, response.DecodeRefusal().Fields, "comment")
}

func TestTransitionNode_KeepsRejectionCommentUntilResubmission(t *testing.T) {
	f := newFixture(t)
	rejected := f.createNodeInState(f.Member, model.NodeRejected)

	resumed := apitest.Decode[openapi.Node](postTransition(f.Member, rejected, model.NodeInProgress))
	resubmitted := apitest.Decode[openapi.Node](postTransition(f.Member, resumed, model.NodeSubmitted))

	assert.Equal(t, new("Checked"), resumed.RejectionComment)
	assert.Nil(t, resubmitted.RejectionComment)
}

func TestTransitionNode_AcceptanceStoresCompletionTime(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, &apitest.StartTime, f.createNodeInState(f.Member, model.NodeDone).CompletedAt)
}

func TestTransitionNode_NotifiesLeadsAndThenOwner(t *testing.T) {
	f := newFixture(t)
	secondLead := f.AddUser(model.RoleLead, f.Department)

	f.createNodeInState(f.Member, model.NodeDone)

	assert.Equal(t, []model.MessageKind{model.MessageReviewRequest}, f.ListMessageKinds(f.Lead))
	assert.Equal(t, []model.MessageKind{model.MessageReviewRequest}, f.ListMessageKinds(secondLead))
	assert.Equal(t, []model.MessageKind{model.MessageAssignment, model.MessageStatusChange}, f.ListMessageKinds(f.Member))
	assert.Empty(t, f.ListMessages(f.Head))
}

func TestTransitionNode_NotifiesHeadWhenProjectHasNoLead(t *testing.T) {
	f := newFixture(t)
	node := f.createNodeInState(f.Member, model.NodeInProgress)
	f.Deactivate(f.Lead)

	postTransition(f.Member, node, model.NodeSubmitted)

	assert.Equal(t, []model.MessageKind{model.MessageReviewRequest}, f.ListMessageKinds(f.Head))
}

func TestTransitionNode_OneOfConcurrentDecisionsWins(t *testing.T) {
	f := newFixture(t)
	node := f.createNodeInState(f.Member, model.NodeSubmitted)
	statuses := make([]int, 2)
	var decisions sync.WaitGroup
	for index, state := range []model.NodeState{model.NodeDone, model.NodeRejected} {
		decisions.Go(func() { statuses[index] = postTransition(f.Lead, node, state).Status })
	}
	decisions.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}

func TestGetNode_OffersOwnerActionsOfState(t *testing.T) {
	f := newFixture(t)
	cases := map[model.NodeState][]openapi.NodeAction{
		model.NodeTodo:       {"editData", "start"},
		model.NodeInProgress: {"editData", "submit"},
		model.NodeRejected:   {"editData", "resume"},
		model.NodeSubmitted:  {},
		model.NodeDone:       {},
	}
	for state, expected := range cases {
		assert.Equal(t, expected, getNode(f.Member, f.createNodeInState(f.Member, state)).AllowedActions, state)
	}
}

func TestGetNode_UnassignedNodeIsLeadTurn(t *testing.T) {
	f := newFixture(t)
	node := f.createNode(f.Member)
	f.Deactivate(f.Member)

	assert.True(t, getNode(f.Lead, node).IsYourTurn)
	assert.False(t, getNode(f.Manager, node).IsYourTurn)
}

func TestGetNode_SubmittedNodeIsLeadTurn(t *testing.T) {
	f := newFixture(t)
	ownerView := f.createNodeInState(f.Member, model.NodeSubmitted)
	leadView := getNode(f.Lead, ownerView)

	assert.False(t, ownerView.IsYourTurn)
	assert.Equal(t, f.Lead.User.ID, ownerView.WaitingFor.ID)
	assert.True(t, leadView.IsYourTurn)
	assert.Equal(t, []openapi.NodeAction{"edit", "delete", "accept", "reject"}, leadView.AllowedActions)
}

func TestGetNode_DoesNotWaitForProjectOwnerWhoBecameMember(t *testing.T) {
	f := newFixture(t)
	node := f.createNodeInState(f.Member, model.NodeSubmitted)

	f.Admin.Patch("/users/"+f.Lead.User.ID.String(), apitest.JSON{"version": 1, "role": "member"})

	assert.Nil(t, getNode(f.Member, node).WaitingFor)
}

func TestGetNode_NeedsProjectOwnerOnlyWhileItAwaitsAMissingLead(t *testing.T) {
	f := newFixture(t)
	submitted, started := f.createNodeInState(f.Member, model.NodeSubmitted), f.createNodeInState(f.Member, model.NodeInProgress)

	f.Deactivate(f.Lead)

	assert.Nil(t, submitted.NeedsProjectOwner)
	assert.Equal(t, new(true), getNode(f.Head, submitted).NeedsProjectOwner)
	assert.Nil(t, getNode(f.Head, started).NeedsProjectOwner)
}

func TestTransitionNode_SubmissionMarksOwnersReminderRead(t *testing.T) {
	f := newFixture(t)
	node := f.createNodeInState(f.Member, model.NodeInProgress, apitest.JSON{"dueDate": apitest.Today})
	f.Admin.Post("/jobs/daily", nil)

	postTransition(f.Member, node, model.NodeSubmitted)

	assert.Contains(t, f.ListMessageKinds(f.Member), model.MessageReminder)
	assert.NotContains(t, f.ListUnreadMessageKinds(f.Member), model.MessageReminder)
	assert.Contains(t, f.ListUnreadMessageKinds(f.Lead), model.MessageReviewRequest)
}

func TestTransitionNode_StartKeepsReminderUnread(t *testing.T) {
	f := newFixture(t)
	node := f.createNode(f.Member, apitest.JSON{"dueDate": apitest.Today})
	f.Admin.Post("/jobs/daily", nil)

	postTransition(f.Member, node, model.NodeInProgress)

	assert.Contains(t, f.ListUnreadMessageKinds(f.Member), model.MessageReminder)
}

func TestTransitionNode_DecisionMarksOnlyItsReviewRequestRead(t *testing.T) {
	f := newFixture(t)
	node := f.createNodeInState(f.Member, model.NodeSubmitted)
	f.createNodeInState(f.Member, model.NodeSubmitted)

	postTransition(f.Lead, node, model.NodeDone)

	assert.Equal(t, []model.MessageKind{model.MessageReviewRequest}, f.ListUnreadMessageKinds(f.Lead))
}
