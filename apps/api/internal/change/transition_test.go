package change_test

import (
	"fmt"
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/apperror"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func TestTransitionChange_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	author := plant.AddUser(model.RoleMember, plant.Department)
	callers := map[string]*apitest.Client{
		"author": author, "member": plant.Member, "lead": plant.Lead, "head": plant.Head, "manager": plant.Manager, "admin": plant.Admin,
		"other lead": plant.AddUser(model.RoleLead, plant.OtherDepartment),
		"other head": plant.AddUser(model.RoleHead, plant.OtherDepartment),
	}
	editors, approvers := []string{"author", "lead", "head", "manager", "admin"}, []string{"head", "manager"}
	actionByTarget := map[model.ChangeState]openapi.ChangeAction{
		"draft": "revise", "under_review": "submit", "approved": "approve", "rejected": "reject", "implemented": "implement", "closed": "close",
	}
	permittedCallers := map[[2]model.ChangeState][]string{
		{"draft", "under_review"}:    editors,
		{"under_review", "approved"}: approvers,
		{"under_review", "rejected"}: approvers,
		{"approved", "implemented"}:  editors,
		{"implemented", "closed"}:    editors,
		{"rejected", "draft"}:        editors,
	}
	change := createChange(author, nil)

	for from := range actionByTarget {
		for target, action := range actionByTarget {
			for name, caller := range callers {
				expectedStatus := http.StatusConflict
				if names, isLegal := permittedCallers[[2]model.ChangeState{from, target}]; slices.Contains(names, name) {
					expectedStatus = http.StatusOK
				} else if isLegal {
					expectedStatus = http.StatusForbidden
				}
				current := getChange(caller, setState(t, plant, change, from))
				label := fmt.Sprintf("%s to %s by %s", from, target, name)

				assert.Equal(t, expectedStatus == http.StatusOK, slices.Contains(current.AllowedActions, action), label)
				assert.Equal(t, expectedStatus, postTransition(caller, current, target).Status, label)
			}
		}
	}
}

func TestTransitionChange_ApprovalFromStaleScreenIsVersionConflict(t *testing.T) {
	plant := apitest.NewPlant(t)
	stale := transitionChange(plant.Member, createChange(plant.Member, nil), model.ChangeUnderReview)
	revised := transitionChange(plant.Member, transitionChange(plant.Manager, stale, model.ChangeRejected), model.ChangeDraft)
	transitionChange(plant.Member, revised, model.ChangeUnderReview)

	refusal := postTransition(plant.Head, stale, model.ChangeApproved).DecodeRefusal()

	assert.Equal(t, apperror.VersionConflict, refusal.Code)
	assert.Equal(t, openapi.ChangeStateUnderReview, getChange(plant.Head, stale).State)
}

func TestTransitionChange_OneOfTwoConcurrentDecisionsSucceeds(t *testing.T) {
	plant := apitest.NewPlant(t)
	change := transitionChange(plant.Member, createChange(plant.Member, nil), model.ChangeUnderReview)

	var approval, rejection apitest.Response
	var group sync.WaitGroup
	group.Go(func() { approval = postTransition(plant.Head, change, model.ChangeApproved) })
	group.Go(func() { rejection = postTransition(plant.Manager, change, model.ChangeRejected) })
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, []int{approval.Status, rejection.Status})
}

func TestTransitionChange_AuthorCannotApproveWhileOtherApproverExists(t *testing.T) {
	plant := apitest.NewPlant(t)
	for _, author := range []*apitest.Client{plant.Head, plant.Manager} {
		change := transitionChange(author, createChange(author, nil), model.ChangeUnderReview)

		assert.Empty(t, change.AllowedActions)
		assert.False(t, change.IsYourTurn)
		assert.Equal(t, http.StatusForbidden, postTransition(author, change, model.ChangeApproved).Status)
	}
}

func TestTransitionChange_OnlyApproverApprovesOwnChange(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.Deactivate(plant.Manager)
	plant.AddUser(model.RoleHead, plant.OtherDepartment)

	change := transitionChange(plant.Head, createChange(plant.Head, nil), model.ChangeUnderReview)

	assert.True(t, change.IsYourTurn)
	assert.Equal(t, http.StatusOK, postTransition(plant.Head, change, model.ChangeApproved).Status)
}

func TestTransitionChange_SubmissionNotifiesHeadAndManagers(t *testing.T) {
	plant := apitest.NewPlant(t)
	otherHead := plant.AddUser(model.RoleHead, plant.OtherDepartment)

	change := transitionChange(plant.Member, createChange(plant.Member, nil), model.ChangeUnderReview)

	assert.Len(t, change.WaitingFor, 2)
	for _, recipient := range []*apitest.Client{plant.Head, plant.Manager} {
		messages := plant.ListMessages(recipient)
		require.Len(t, messages, 1)
		assert.Equal(t, model.MessagePendingApproval, messages[0].Kind)
		assert.Equal(t, model.ModuleChange, messages[0].Module)
		assert.Equal(t, change.ID, messages[0].RefID)
		assert.Equal(t, "Test member asks you to approve CH-1 “New coolant”.", messages[0].Text)
	}
	for _, other := range []*apitest.Client{plant.Member, plant.Lead, plant.Admin, otherHead} {
		assert.Empty(t, plant.ListMessages(other))
	}
}

func TestTransitionChange_SubmissionWithoutApproverNotifiesAdministrators(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.Deactivate(plant.Head)
	plant.Deactivate(plant.Manager)

	change := transitionChange(plant.Member, createChange(plant.Member, nil), model.ChangeUnderReview)

	assert.NotNil(t, change.BlockedReason)
	assert.Len(t, plant.ListMessages(plant.Admin), 1)
}

func TestTransitionChange_StatusMessagesGoToAuthorAndApprover(t *testing.T) {
	plant := apitest.NewPlant(t)
	submitted := setState(t, plant, createChange(plant.Member, nil), model.ChangeUnderReview)

	transitionChange(plant.Member, transitionChange(plant.Head, submitted, model.ChangeApproved), model.ChangeImplemented)

	for recipient, expectedText := range map[*apitest.Client]string{
		plant.Member: "Test head approved CH-1 “New coolant”.",
		plant.Head:   "Test member implemented CH-1 “New coolant”.",
	} {
		messages := plant.ListMessages(recipient)
		require.Len(t, messages, 1)
		assert.Equal(t, model.MessageStatusChange, messages[0].Kind)
		assert.Equal(t, expectedText, messages[0].Text)
	}
}

func TestTransitionChange_RejectionRequiresComment(t *testing.T) {
	plant := apitest.NewPlant(t)
	change := setState(t, plant, createChange(plant.Member, nil), model.ChangeUnderReview)

	refusal := plant.Head.Post(buildPath(change)+"/transitions", apitest.JSON{"state": "rejected", "version": 1, "comment": " "}).DecodeRefusal()

	assert.Contains(t, refusal.Fields, "comment")
}

func TestTransitionChange_KeepsRejectionUntilResubmission(t *testing.T) {
	plant := apitest.NewPlant(t)
	submitted := setState(t, plant, createChange(plant.Member, nil), model.ChangeUnderReview)

	revised := transitionChange(plant.Member, transitionChange(plant.Head, submitted, model.ChangeRejected), model.ChangeDraft)

	assert.False(t, revised.Decision.IsApproved)
	assert.Equal(t, "Trial results", *revised.Decision.Comment)
	assert.Nil(t, transitionChange(plant.Member, revised, model.ChangeUnderReview).Decision)
}

func TestTransitionChange_RecordsOneHistoryEntryWithComment(t *testing.T) {
	plant := apitest.NewPlant(t)
	change := setState(t, plant, createChange(plant.Member, nil), model.ChangeUnderReview)

	transitionChange(plant.Head, change, model.ChangeApproved)

	history := listHistory(plant.Member, change)
	require.Len(t, history, 2)
	assert.Equal(t, plant.Head.User.ID, history[0].Actor.ID)
	assert.Equal(t, "approved", *history[0].After)
	assert.Equal(t, "Trial results", *history[0].Comment)
}

func TestTransitionChange_DecisionMarksEveryApproversRequestRead(t *testing.T) {
	plant := apitest.NewPlant(t)
	change := transitionChange(plant.Member, createChange(plant.Member, nil), model.ChangeUnderReview)
	require.NotEmpty(t, plant.ListUnreadMessageKinds(plant.Head))

	transitionChange(plant.Manager, change, model.ChangeApproved)

	assert.Empty(t, plant.ListUnreadMessageKinds(plant.Manager))
	assert.Empty(t, plant.ListUnreadMessageKinds(plant.Head))
}
