package improvement_test

import (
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

func TestListTopicTasks_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := createTopic(plant.AddUser(model.RoleMember, plant.OtherDepartment), nil)
	expected := apitest.Statuses{Member: 404, Lead: 404, Head: 404, Manager: 200, Admin: 200}
	plant.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
		return caller.Get(buildTopicPath(topic) + "/tasks")
	})
}

func TestCreateTopicTask_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := createTopic(plant.AddUser(model.RoleMember, plant.Department), nil)
	expected := apitest.Statuses{Member: 403, Lead: 403, Head: 201, Manager: 201, Admin: 201}
	plant.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
		return postTask(caller, topic, nil)
	})
}

func TestUpdateTopicTask_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	owner := plant.AddUser(model.RoleMember, plant.Department)
	topic := createTopic(owner, nil)
	expected := apitest.Statuses{Member: 403, Lead: 403, Head: 200, Manager: 200, Admin: 200}
	plant.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
		return patchTask(caller, createTask(owner, topic, nil), apitest.JSON{"done": true})
	})
}

func TestDeleteTopicTask_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	owner := plant.AddUser(model.RoleMember, plant.Department)
	topic := createTopic(owner, nil)
	expected := apitest.Statuses{Member: 403, Lead: 403, Head: 204, Manager: 204, Admin: 204}
	plant.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
		return caller.Delete(buildTaskPath(createTask(owner, topic, nil)))
	})
}

func TestListTopicTasks_ContinuesAfterCursor(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := createTopic(plant.Member, nil)
	createTask(plant.Member, topic, nil)
	newest := createTask(plant.Member, topic, nil)
	path := buildTopicPath(topic) + "/tasks?limit=1"
	firstPage := apitest.Decode[openapi.TopicTaskPage](plant.Member.Get(path))

	secondPage := apitest.Decode[openapi.TopicTaskPage](plant.Member.Get(path + "&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []openapi.TopicTask{newest}, secondPage.Items)
}

func TestCreateTopicTask_AppliesDefaults(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := createTopic(plant.Member, nil)

	task := createTask(plant.Head, topic, nil)

	assert.Equal(t, openapi.TopicTaskTypeCorrective, task.Type)
	assert.Equal(t, plant.Head.User.ID, task.OwnerID)
	assert.Equal(t, topic.DueDate, task.DueDate)
}

func TestCreateTopicTask_RepeatedIDNotifiesOwnerOnce(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := createTopic(plant.Member, nil)
	body := apitest.JSON{"id": uuid.New(), "ownerId": plant.Lead.User.ID}
	createTask(plant.Member, topic, body)

	repeated := postTask(plant.Member, topic, body)

	assert.Equal(t, http.StatusOK, repeated.Status)
	assert.Equal(t, []model.MessageKind{model.MessageAssignment}, plant.ListMessageKinds(plant.Lead))
}

func TestTopicTask_RejectsDeactivatedOwner(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := createTopic(plant.Member, nil)
	plant.Deactivate(plant.Lead)
	body := apitest.JSON{"ownerId": plant.Lead.User.ID}

	assert.Contains(t, postTask(plant.Member, topic, body).DecodeRefusal().Fields, "ownerId")
	assert.Contains(t, patchTask(plant.Member, createTask(plant.Member, topic, nil), body).DecodeRefusal().Fields, "ownerId")
}

func TestCreateTopicTask_NamesTaskLimit(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := createTopic(plant.Member, nil)
	for range 100 {
		createTask(plant.Member, topic, nil)
	}

	assert.Equal(t, "A topic can have at most 100 tasks.", postTask(plant.Member, topic, nil).DecodeRefusal().Message)
	assert.Equal(t, 100, plant.CountRows(&model.TopicTask{}))
}

func TestUpdateTopicTask_TaskOwnerCompletesTask(t *testing.T) {
	plant := apitest.NewPlant(t)
	taskOwner := plant.AddUser(model.RoleMember, plant.OtherDepartment)
	task := createTask(plant.Member, createTopic(plant.Member, nil), apitest.JSON{"ownerId": taskOwner.User.ID})

	completed := apitest.Decode[openapi.TopicTask](patchTask(taskOwner, task, apitest.JSON{"done": true}))

	assert.Equal(t, []openapi.TopicTaskAction{"edit", "reopen"}, completed.AllowedActions)
	assert.Equal(t, []model.MessageKind{model.MessageStatusChange}, plant.ListMessageKinds(plant.Member))
}

func TestTopicTask_CannotBeReassignedOrDeletedByItsOwner(t *testing.T) {
	plant := apitest.NewPlant(t)
	taskOwner := plant.AddUser(model.RoleMember, plant.OtherDepartment)
	task := createTask(plant.Member, createTopic(plant.Member, nil), apitest.JSON{"ownerId": taskOwner.User.ID})

	assert.Equal(t, http.StatusForbidden, patchTask(taskOwner, task, apitest.JSON{"ownerId": plant.Lead.User.ID}).Status)
	assert.Equal(t, http.StatusForbidden, taskOwner.Delete(buildTaskPath(task)).Status)
}

func TestUpdateTopicTask_KeepsCompletionTimeUntilReopened(t *testing.T) {
	plant := apitest.NewPlant(t)
	task := createTask(plant.Member, createTopic(plant.Member, nil), nil)
	completed := apitest.Decode[openapi.TopicTask](patchTask(plant.Member, task, apitest.JSON{"done": true}))
	plant.FakeClock.Advance(time.Hour)

	edited := apitest.Decode[openapi.TopicTask](patchTask(plant.Member, completed, apitest.JSON{"type": "preventive", "done": true}))
	reopened := apitest.Decode[openapi.TopicTask](patchTask(plant.Member, edited, apitest.JSON{"done": false}))

	assert.Equal(t, apitest.StartTime, *edited.CompletedAt)
	assert.False(t, reopened.Done)
	assert.Nil(t, reopened.CompletedAt)
}

func TestUpdateTopicTask_RejectsStaleVersion(t *testing.T) {
	plant := apitest.NewPlant(t)
	task := createTask(plant.Member, createTopic(plant.Member, nil), nil)
	patchTask(plant.Head, task, apitest.JSON{"title": "Edited"})

	assert.Equal(t, apperror.VersionConflict, patchTask(plant.Member, task, apitest.JSON{"done": true}).DecodeRefusal().Code)
}

func TestTopicTask_IsLockedFromSubmission(t *testing.T) {
	plant := apitest.NewPlant(t)
	for _, state := range []model.TopicState{model.TopicInReview, model.TopicClosed} {
		topic := createTopic(plant.Member, nil)
		task := createTask(plant.Member, topic, nil)
		setState(t, plant, topic, state)

		assert.Empty(t, getTopic(plant.Member, topic).Tasks[0].AllowedActions, state)
		assert.Equal(t, http.StatusConflict, postTask(plant.Member, topic, nil).Status, state)
		assert.Equal(t, http.StatusConflict, patchTask(plant.Member, task, apitest.JSON{"done": true}).Status, state)
		assert.Equal(t, http.StatusConflict, plant.Member.Delete(buildTaskPath(task)).Status, state)
	}
}

func TestTopicTask_AppearsInHistoryOfTopic(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := createTopic(plant.Member, nil)
	task := createTask(plant.Member, topic, nil)
	patchTask(plant.Member, task, apitest.JSON{"done": true})
	plant.Member.Delete(buildTaskPath(task))

	history := listHistory(plant.Member, topic)

	require.Len(t, history, 4)
	assert.Equal(t, task.Title, *history[0].Before)
	assert.Equal(t, "task.done", *history[1].Field)
	assert.Equal(t, task.Title, *history[1].Comment)
	assert.Equal(t, task.Title, *history[2].After)
}

func TestTopicTask_MarksOutdatedReminderRead(t *testing.T) {
	for name, changeTask := range map[string]func(*apitest.Client, openapi.TopicTask){
		"completion": func(owner *apitest.Client, task openapi.TopicTask) {
			patchTask(owner, task, apitest.JSON{"done": true})
		},
		"new due date": func(owner *apitest.Client, task openapi.TopicTask) {
			patchTask(owner, task, apitest.JSON{"dueDate": apitest.Today.AddDays(30)})
		},
		"deletion": func(owner *apitest.Client, task openapi.TopicTask) { owner.Delete(buildTaskPath(task)) },
	} {
		t.Run(name, func(t *testing.T) {
			plant := apitest.NewPlant(t)
			task := createTask(plant.Member, createTopic(plant.Member, nil), apitest.JSON{"dueDate": apitest.Today})
			plant.Admin.Post("/jobs/daily", nil)
			require.Contains(t, plant.ListUnreadMessageKinds(plant.Member), model.MessageReminder)

			changeTask(plant.Member, task)

			assert.NotContains(t, plant.ListUnreadMessageKinds(plant.Member), model.MessageReminder)
		})
	}
}
