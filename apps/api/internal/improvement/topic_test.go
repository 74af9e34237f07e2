package improvement_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/apperror"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func TestCreateTopic_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusCreated), func(caller *apitest.Client) apitest.Response {
		return postTopic(caller, nil)
	})
}

func TestCreateTopic_RolesInOtherDepartment(t *testing.T) {
	plant := apitest.NewPlant(t)
	expected := apitest.Statuses{Member: 403, Lead: 403, Head: 403, Manager: 201, Admin: 201}
	plant.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
		return postTopic(caller, apitest.JSON{"departmentId": plant.OtherDepartment.ID})
	})
}

func TestUpdateTopic_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	owner := plant.AddUser(model.RoleMember, plant.Department)
	expected := apitest.Statuses{Member: 403, Lead: 403, Head: 200, Manager: 200, Admin: 200}
	plant.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
		return patchTopic(caller, createTopic(owner, nil), apitest.JSON{"title": "Edited"})
	})
}

func TestCreateTopic_DefaultReviewerIsHeadThenManagerThenAdministrator(t *testing.T) {
	plant := apitest.NewPlant(t)

	assert.Equal(t, plant.Head.User.ID, createTopic(plant.Member, nil).ReviewerID)
	assert.Equal(t, plant.Manager.User.ID, createTopic(plant.Head, nil).ReviewerID)
	plant.Deactivate(plant.Manager)
	assert.Equal(t, plant.Admin.User.ID, createTopic(plant.Head, nil).ReviewerID)
	plant.Deactivate(plant.Head)
	assert.Contains(t, postTopic(plant.Admin, nil).DecodeRefusal().Fields, "reviewerId")
}

func TestCreateTopic_RejectsInvalidReferences(t *testing.T) {
	plant := apitest.NewPlant(t)
	foreign := plant.AddOrganisation()
	plant.Deactivate(plant.Lead)

	for _, testCase := range []struct {
		field string
		value any
	}{
		{"departmentId", foreign.Department.ID},
		{"ownerId", foreign.Member.User.ID},
		{"ownerId", plant.Lead.User.ID},
		{"ownerId", uuid.Nil},
		{"reviewerId", foreign.Head.User.ID},
		{"reviewerId", plant.Lead.User.ID},
		{"reviewerId", plant.Manager.User.ID},
		{"participantIds", []uuid.UUID{foreign.Member.User.ID}},
		{"participantIds", []uuid.UUID{plant.Member.User.ID, plant.Lead.User.ID}},
	} {
		assert.Contains(t, postTopic(plant.Manager, apitest.JSON{testCase.field: testCase.value}).DecodeRefusal().Fields, testCase.field)
	}
	assert.Zero(t, plant.CountRows(&model.Topic{}))
	assert.Zero(t, plant.CountRows(&model.Message{}))
}

func TestCreateTopic_NotifiesAssigneesInModuleOfKind(t *testing.T) {
	plant := apitest.NewPlant(t)

	createTopic(plant.Manager, apitest.JSON{
		"kind": "rd_design", "ownerId": plant.Lead.User.ID, "participantIds": []uuid.UUID{plant.Member.User.ID, plant.Member.User.ID},
	})

	for _, recipient := range []*apitest.Client{plant.Lead, plant.Head, plant.Member} {
		messages := plant.ListMessages(recipient)
		require.Len(t, messages, 1)
		assert.Equal(t, model.MessageAssignment, messages[0].Kind)
		assert.Equal(t, model.ModuleRDImprovement, messages[0].Module)
	}
}

func TestCreateTopic_RepeatedIDConsumesNoNumber(t *testing.T) {
	plant := apitest.NewPlant(t)
	body := apitest.JSON{"id": uuid.New()}
	createTopic(plant.Member, body)

	repeated := postTopic(plant.Member, body)

	assert.Equal(t, http.StatusOK, repeated.Status)
	assert.Len(t, plant.ListMessages(plant.Head), 1)
	assert.Equal(t, 2, createTopic(plant.Member, nil).Number)
}

func TestCreateTopic_RepeatedIDDoesNotRevealHiddenTopic(t *testing.T) {
	plant := apitest.NewPlant(t)
	hidden := createTopic(plant.AddUser(model.RoleMember, plant.OtherDepartment), nil)

	assert.Equal(t, http.StatusNotFound, postTopic(plant.Member, apitest.JSON{"id": hidden.ID}).Status)
}

func TestUpdateTopic_StoresAndClearsAnalysis(t *testing.T) {
	plant := apitest.NewPlant(t)
	body := apitest.JSON{"problemStatement": "Bores are 0.03 mm over", "rootCauseSteps": []string{" Worn reamer ", "No counter"}}

	analysed := apitest.Decode[openapi.Topic](patchTopic(plant.Member, createTopic(plant.Member, nil), body))
	cleared := apitest.Decode[openapi.Topic](patchTopic(plant.Member, analysed, apitest.JSON{"rootCauseSteps": []string{}}))

	assert.Equal(t, []string{"Worn reamer", "No counter"}, analysed.RootCauseSteps)
	assert.Empty(t, cleared.RootCauseSteps)
	assert.Equal(t, "Bores are 0.03 mm over", cleared.ProblemStatement)
}

func TestUpdateTopic_RejectsStaleVersion(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := createTopic(plant.Member, nil)
	patchTopic(plant.Head, topic, apitest.JSON{"participantIds": []uuid.UUID{plant.Lead.User.ID}})

	refusal := patchTopic(plant.Member, topic, apitest.JSON{"title": "Edited"}).DecodeRefusal()

	assert.Equal(t, apperror.VersionConflict, refusal.Code)
}

func TestUpdateTopic_ReplacesParticipantsAndRecordsDifference(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := createTopic(plant.Member, apitest.JSON{"participantIds": []uuid.UUID{plant.Lead.User.ID, plant.Admin.User.ID}})
	plant.Deactivate(plant.Lead)
	expectedIDs := []uuid.UUID{plant.Lead.User.ID, plant.Manager.User.ID}

	updated := apitest.Decode[openapi.Topic](patchTopic(plant.Member, topic, apitest.JSON{"participantIds": expectedIDs}))

	assert.Equal(t, expectedIDs, updated.ParticipantIds)
	history := listHistory(plant.Member, topic)
	assert.Equal(t, "Test manager", *history[0].After)
	assert.Equal(t, "Test admin", *history[1].Before)
	assert.Len(t, plant.ListMessages(plant.Lead), 1)
}

func TestUpdateTopic_RejectsReviewerAsOwner(t *testing.T) {
	plant := apitest.NewPlant(t)

	refusal := patchTopic(plant.Member, createTopic(plant.Member, nil), apitest.JSON{"ownerId": plant.Head.User.ID}).DecodeRefusal()

	assert.Contains(t, refusal.Fields, "reviewerId")
}

func TestUpdateTopic_HandoverSucceedsForOwnerWhoLosesVisibility(t *testing.T) {
	plant := apitest.NewPlant(t)
	owner := plant.AddUser(model.RoleMember, plant.OtherDepartment)
	topic := createTopic(plant.Head, apitest.JSON{"ownerId": owner.User.ID})

	updated := apitest.Decode[openapi.Topic](patchTopic(owner, topic, apitest.JSON{"ownerId": plant.Member.User.ID}))

	assert.Empty(t, updated.AllowedActions)
	assert.Equal(t, http.StatusNotFound, owner.Get(buildTopicPath(topic)).Status)
}

func TestUpdateTopic_IsLockedFromSubmission(t *testing.T) {
	plant := apitest.NewPlant(t)
	for _, state := range []model.TopicState{model.TopicInReview, model.TopicClosed} {
		topic := setState(t, plant, createTopic(plant.Member, nil), state)

		assert.Equal(t, http.StatusConflict, patchTopic(plant.Member, topic, apitest.JSON{"title": "Edited"}).Status, state)
		assert.Equal(t, http.StatusConflict, patchTopic(plant.Member, topic, apitest.JSON{"reviewerId": plant.Lead.User.ID}).Status, state)
	}
}

func TestUpdateTopic_ReplacesOnlyDeactivatedReviewerDuringReview(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := setState(t, plant, createTopic(plant.Member, apitest.JSON{"reviewerId": plant.Lead.User.ID}), model.TopicInReview)
	plant.Deactivate(plant.Lead)

	assert.Equal(t, http.StatusConflict, patchTopic(plant.Head, topic, apitest.JSON{"ownerId": plant.Admin.User.ID}).Status)
	assert.Equal(t, http.StatusConflict, patchTopic(plant.Head, topic, apitest.JSON{"reviewerId": plant.Admin.User.ID, "title": "Edited"}).Status)
	assert.Equal(t, http.StatusOK, patchTopic(plant.Head, topic, apitest.JSON{"reviewerId": plant.Admin.User.ID}).Status)
	assert.Equal(t, []model.MessageKind{model.MessageReviewRequest}, plant.ListMessageKinds(plant.Admin))
}

func TestUpdateTopic_HeadReassignsDeactivatedOwner(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := createTopic(plant.Member, nil)
	plant.Deactivate(plant.Member)

	updated := apitest.Decode[openapi.Topic](patchTopic(plant.Head, topic, apitest.JSON{"ownerId": plant.Lead.User.ID}))

	assert.False(t, updated.IsUnassigned)
	assert.Equal(t, []model.MessageKind{model.MessageAssignment}, plant.ListMessageKinds(plant.Lead))
	assert.Equal(t, "Test member", *listHistory(plant.Head, topic)[0].Before)
}

func TestCreateTopic_RetrySucceedsAfterTheSourceIsDeleted(t *testing.T) {
	plant := apitest.NewPlant(t)
	node := insertNode(plant)
	body := buildSourceBody("node", node.ID, "")
	body["id"] = uuid.New()
	createTopic(plant.Member, body)
	require.NoError(t, plant.DB.Delete(&node).Error)

	assert.Equal(t, http.StatusOK, postTopic(plant.Member, body).Status)
}

func TestUpdateTopic_NewDueDateMarksReminderRead(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := createTopic(plant.Member, apitest.JSON{"dueDate": apitest.Today})
	plant.Admin.Post("/jobs/daily", nil)

	patchTopic(plant.Member, topic, apitest.JSON{"dueDate": apitest.Today.AddDays(30)})

	assert.Contains(t, plant.ListMessageKinds(plant.Member), model.MessageReminder)
	assert.NotContains(t, plant.ListUnreadMessageKinds(plant.Member), model.MessageReminder)
}
