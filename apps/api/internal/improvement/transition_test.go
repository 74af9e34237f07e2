package improvement_test

import (
	"fmt"
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/apperror"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func TestTransitionTopic_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	owner, reviewer := plant.AddUser(model.RoleMember, plant.Department), plant.AddUser(model.RoleMember, plant.OtherDepartment)
	callers := map[string]*apitest.Client{
		"owner": owner, "reviewer": reviewer,
		"member": plant.Member, "lead": plant.Lead, "head": plant.Head, "manager": plant.Manager, "admin": plant.Admin,
	}
	editors, reviewers := []string{"owner", "head", "manager", "admin"}, []string{"reviewer", "manager"}
	legalPairs := map[[2]model.TopicState]struct {
		action      openapi.TopicAction
		callerNames []string
	}{
		{"open", "in_progress"}:      {"start", editors},
		{"in_progress", "in_review"}: {"submit", editors},
		{"in_review", "closed"}:      {"close", reviewers},
		{"in_review", "in_progress"}: {"return", reviewers},
	}
	states := []model.TopicState{"open", "in_progress", "in_review", "closed"}
	topic := createTopic(owner, apitest.JSON{"reviewerId": reviewer.User.ID})

	for _, from := range states {
		for _, target := range states {
			for name, caller := range callers {
				pair, isLegal := legalPairs[[2]model.TopicState{from, target}]
				expectedStatus := http.StatusConflict
				if slices.Contains(pair.callerNames, name) {
					expectedStatus = http.StatusOK
				} else if isLegal {
					expectedStatus = http.StatusForbidden
				}
				current := getTopic(caller, setState(t, plant, topic, from))
				label := fmt.Sprintf("%s to %s by %s", from, target, name)

				assert.Equal(t, expectedStatus == http.StatusOK, slices.Contains(current.AllowedActions, pair.action), label)
				assert.Equal(t, expectedStatus, postTransition(caller, current, target, nil).Status, label)
			}
		}
	}
}

func TestTransitionTopic_ManagerCannotCloseOwnTopic(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := setState(t, plant, createTopic(plant.Manager, nil), model.TopicInReview)

	assert.Equal(t, http.StatusForbidden, postTransition(plant.Manager, topic, model.TopicClosed, nil).Status)
}

func TestTransitionTopic_SubmissionRequiresAllTasksDone(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := setState(t, plant, createTopic(plant.Member, nil), model.TopicInProgress)
	task := createTask(plant.Member, topic, nil)

	assert.Equal(t, "1 task still open", *getTopic(plant.Member, topic).BlockedReason)
	assert.Equal(t, apperror.InvalidTransition, postTransition(plant.Member, topic, model.TopicInReview, nil).DecodeRefusal().Code)
	patchTask(plant.Member, task, apitest.JSON{"done": true})
	assert.Equal(t, http.StatusOK, postTransition(plant.Member, topic, model.TopicInReview, nil).Status)
}

func TestTransitionTopic_SubmissionRequiresActiveReviewer(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := setState(t, plant, createTopic(plant.Member, nil), model.TopicInProgress)
	plant.Deactivate(plant.Head)

	refusal := postTransition(plant.Member, topic, model.TopicInReview, nil).DecodeRefusal()

	assert.Contains(t, refusal.Message, "choose another reviewer")
}

func TestTransitionTopic_SubmissionExcludesConcurrentTaskCreation(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := setState(t, plant, createTopic(plant.Member, nil), model.TopicInProgress)

	var submission, creation apitest.Response
	var group sync.WaitGroup
	group.Go(func() { submission = postTransition(plant.Member, topic, model.TopicInReview, nil) })
	group.Go(func() { creation = postTask(plant.Head, topic, nil) })
	group.Wait()

	assert.Contains(t, [][]int{{200, 409}, {409, 201}}, []int{submission.Status, creation.Status})
}

func TestTransitionTopic_SubmissionRequestsReview(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := setState(t, plant, createTopic(plant.Head, apitest.JSON{"ownerId": plant.Member.User.ID}), model.TopicInProgress)

	postTransition(plant.Member, topic, model.TopicInReview, nil)

	messages := plant.ListMessages(plant.Head)
	require.Len(t, messages, 1)
	assert.Equal(t, model.MessageReviewRequest, messages[0].Kind)
	assert.Equal(t, model.ModuleQualityImprovement, messages[0].Module)
	assert.Equal(t, "Test member asks you to review IT-1 “Oversize bores”.", messages[0].Text)
}

func TestTransitionTopic_ReturnRequiresComment(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := setState(t, plant, createTopic(plant.Member, nil), model.TopicInReview)

	refusal := postTransition(plant.Head, topic, model.TopicInProgress, apitest.JSON{"comment": " "}).DecodeRefusal()

	assert.Contains(t, refusal.Fields, "comment")
}

func TestTransitionTopic_KeepsReturnCommentUntilResubmission(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := setState(t, plant, createTopic(plant.Member, nil), model.TopicInReview)

	returned := apitest.Decode[openapi.Topic](postTransition(plant.Head, topic, model.TopicInProgress, nil))
	resubmitted := apitest.Decode[openapi.Topic](postTransition(plant.Member, returned, model.TopicInReview, nil))

	assert.Equal(t, "See lot 2701-C", *returned.ReviewComment)
	assert.Nil(t, resubmitted.ReviewComment)
}

func TestTransitionTopic_RecordsReturnCommentInHistory(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := setState(t, plant, createTopic(plant.Member, nil), model.TopicInReview)

	postTransition(plant.Head, topic, model.TopicInProgress, nil)

	assert.Equal(t, "See lot 2701-C", *listHistory(plant.Member, topic)[0].Comment)
}

func TestTransitionTopic_ClosingRecordsVerdict(t *testing.T) {
	plant := apitest.NewPlant(t)
	for _, isEffective := range []bool{true, false} {
		topic := setState(t, plant, createTopic(plant.Member, nil), model.TopicInReview)

		closed := apitest.Decode[openapi.Topic](postTransition(plant.Manager, topic, model.TopicClosed, apitest.JSON{"isEffective": isEffective}))

		assert.Equal(t, &isEffective, closed.IsEffective)
		assert.Equal(t, plant.Manager.User.ID, closed.ClosedBy.ID)
		assert.Equal(t, apitest.StartTime, *closed.ClosedAt)
	}
}

func TestTransitionTopic_ClosingNotifiesTeam(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := createTopic(plant.Member, apitest.JSON{"participantIds": []uuid.UUID{plant.Lead.User.ID}})
	createTask(plant.Member, topic, apitest.JSON{"ownerId": plant.Admin.User.ID})

	postTransition(plant.Head, setState(t, plant, topic, model.TopicInReview), model.TopicClosed, nil)

	for _, recipient := range []*apitest.Client{plant.Member, plant.Lead, plant.Admin} {
		assert.Contains(t, plant.ListMessageKinds(recipient), model.MessageStatusChange)
	}
	assert.Empty(t, plant.ListMessages(plant.Manager))
}

func TestTransitionTopic_RejectsStaleVersion(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := createTopic(plant.Member, nil)
	postTransition(plant.Head, topic, model.TopicInProgress, nil)

	assert.Equal(t, apperror.VersionConflict, postTransition(plant.Member, topic, model.TopicInProgress, nil).DecodeRefusal().Code)
}

func TestTransitionTopic_ReturnMarksReviewRequestRead(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := setState(t, plant, createTopic(plant.Member, nil), model.TopicInProgress)
	topic = apitest.Decode[openapi.Topic](postTransition(plant.Member, topic, model.TopicInReview, nil))
	require.Contains(t, plant.ListUnreadMessageKinds(plant.Head), model.MessageReviewRequest)

	postTransition(plant.Head, topic, model.TopicInProgress, nil)

	assert.NotContains(t, plant.ListUnreadMessageKinds(plant.Head), model.MessageReviewRequest)
}
