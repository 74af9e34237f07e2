package improvement_test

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

func listNumbers(caller *apitest.Client, parameters string) []int {
	var numbers []int
	for _, topic := range apitest.Decode[openapi.TopicPage](caller.Get("/topics?" + parameters)).Items {
		numbers = append(numbers, topic.Number)
	}
	return numbers
}

func TestListTopics_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/topics")
	})
}

func TestGetTopic_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := createTopic(plant.AddUser(model.RoleMember, plant.OtherDepartment), nil)
	expected := apitest.Statuses{Member: 404, Lead: 404, Head: 404, Manager: 200, Admin: 200}
	plant.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
		return caller.Get(buildTopicPath(topic))
	})
}

func TestListTopics_Filters(t *testing.T) {
	plant := apitest.NewPlant(t)
	colleague, memberID := plant.AddUser(model.RoleMember, plant.OtherDepartment), plant.Member.User.ID
	board := insertBoard(plant)
	createTopic(plant.Member, apitest.JSON{"kind": "rd_design", "title": "Seal groove"})
	setState(t, plant, createTopic(plant.Lead, apitest.JSON{"kind": "rd_schedule"}), model.TopicClosed)
	createTopic(colleague, apitest.JSON{"reviewerId": memberID, "source": apitest.JSON{"type": "board", "id": board.ID}})
	createTopic(colleague, apitest.JSON{"participantIds": []uuid.UUID{memberID}})
	createTask(colleague, createTopic(colleague, nil), apitest.JSON{"ownerId": memberID})
	createTopic(colleague, apitest.JSON{"title": "Seal groove, hidden"})

	for parameters, expectedNumbers := range map[string][]int{
		"":                              {5, 4, 3, 2, 1},
		"module=rd_improvement":         {2, 1},
		"module=quality_improvement":    {5, 4, 3},
		"kind=rd_design":                {1},
		"state=closed":                  {2},
		"unclosed=true":                 {5, 4, 3, 1},
		"role=owner":                    {1},
		"role=reviewer":                 {3},
		"role=participant":              {5, 4},
		"query=GROOVE":                  {1},
		"query=it-4":                    {4},
		"query=it-6":                    nil,
		"sourceType=board":              {3},
		"sourceKey=2027-02":             nil,
		"sourceId=" + board.ID.String(): {3},
		"departmentId=" + plant.Department.ID.String(): {2, 1},
	} {
		assert.Equal(t, expectedNumbers, listNumbers(plant.Member, parameters), parameters)
	}
}

func TestListTopics_ContinuesAfterCursor(t *testing.T) {
	plant := apitest.NewPlant(t)
	createTopic(plant.Member, nil)
	createTopic(plant.Member, nil)

	firstPage := apitest.Decode[openapi.TopicPage](plant.Member.Get("/topics?limit=1"))

	assert.Equal(t, []int{1}, listNumbers(plant.Member, "cursor="+*firstPage.NextCursor))
}

func TestListTopics_UpdatedSinceReportsTaskProgress(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := createTopic(plant.Member, nil)
	createTopic(plant.Member, nil)
	createTask(plant.Member, topic, nil)
	task := createTask(plant.Member, topic, nil)
	plant.SetTime(apitest.StartTime.AddDate(0, 0, 2))
	patchTask(plant.Member, task, apitest.JSON{"done": true})

	page := apitest.Decode[openapi.TopicPage](plant.Member.Get("/topics?updatedSince=2027-03-11T00:00:00Z"))

	assert.Len(t, page.Items, 1)
	assert.Equal(t, 2, page.Items[0].TaskCount)
	assert.Equal(t, 1, page.Items[0].DoneTaskCount)
}

func TestGetTopic_IsOverdueInOrganisationTimeZone(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.SetTimeZone("America/Sao_Paulo")
	topic := createTopic(plant.Member, apitest.JSON{"dueDate": "2027-03-10"})
	createTask(plant.Member, topic, nil)

	for utcHour, expected := range map[int]bool{1: false, 3: true} {
		plant.SetTime(time.Date(2027, time.March, 11, utcHour, 0, 0, 0, time.UTC))
		actual := getTopic(plant.Member, topic)
		assert.Equal(t, expected, actual.IsOverdue, utcHour)
		assert.Equal(t, expected, actual.Tasks[0].IsOverdue, utcHour)
	}
}

func TestGetTopic_WaitsForOwnerThenReviewer(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := createTopic(plant.Member, nil)

	assert.True(t, topic.IsYourTurn)
	submitted := getTopic(plant.Member, setState(t, plant, topic, model.TopicInReview))
	assert.False(t, submitted.IsYourTurn)
	assert.Equal(t, plant.Head.User.ID, submitted.WaitingFor.ID)
	assert.Nil(t, getTopic(plant.Member, setState(t, plant, topic, model.TopicClosed)).WaitingFor)
}

func TestGetTopic_FlagsOpenWorkOfDeactivatedUserAsUnassigned(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := createTopic(plant.Member, nil)
	createTask(plant.Member, topic, nil)
	patchTask(plant.Member, createTask(plant.Member, topic, nil), apitest.JSON{"done": true})
	plant.Deactivate(plant.Member)

	actual := getTopic(plant.Head, topic)

	assert.True(t, actual.IsUnassigned)
	assert.True(t, actual.Tasks[0].IsUnassigned)
	assert.False(t, actual.Tasks[1].IsUnassigned)
	assert.Contains(t, actual.AllowedActions, openapi.TopicActionReassign)
}

func TestTopic_IsNotFoundInOtherOrganisation(t *testing.T) {
	plant := apitest.NewPlant(t)
	foreignUser := plant.AddOrganisation().Member
	topic := createTopic(foreignUser, nil)
	task := createTask(foreignUser, topic, nil)

	assert.Empty(t, listNumbers(plant.Manager, ""))
	for index, response := range []apitest.Response{
		plant.Manager.Get(buildTopicPath(topic)),
		patchTopic(plant.Manager, topic, apitest.JSON{}),
		postTransition(plant.Manager, topic, model.TopicInProgress, nil),
		postTask(plant.Manager, topic, nil),
		postTask(plant.Manager, createTopic(plant.Manager, nil), apitest.JSON{"id": task.ID}),
		patchTask(plant.Manager, task, apitest.JSON{}),
		plant.Manager.Delete(buildTaskPath(task)),
	} {
		assert.Equal(t, http.StatusNotFound, response.Status, index)
	}
}

func TestGetTopic_IsHeadsTurnWhenReviewerIsDeactivated(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := setState(t, plant, createTopic(plant.Member, apitest.JSON{"reviewerId": plant.Lead.User.ID}), model.TopicInReview)

	plant.Deactivate(plant.Lead)

	actual := getTopic(plant.Head, topic)
	assert.True(t, actual.IsYourTurn)
	assert.Contains(t, actual.AllowedActions, openapi.TopicActionReassign)
}
