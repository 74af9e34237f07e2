package message_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

// newInbox gives the member three messages, one minute apart, whose texts name them.
func newInbox(t testing.TB) (*apitest.Plant, []model.Message) {
	plant := apitest.NewPlant(t)
	messages := []model.Message{
		{Text: "read assignment", Kind: model.MessageAssignment, Module: model.ModuleProject, Read: true},
		{Text: "reminder", Kind: model.MessageReminder, Module: model.ModuleProject},
		{Text: "approval", Kind: model.MessagePendingApproval, Module: model.ModuleChange},
	}
	for index := range messages {
		message := &messages[index]
		message.ID, message.OrgID, message.UserID = model.NewID(), plant.Organisation.ID, plant.Member.User.ID
		message.RefType, message.RefID = model.RefUser, plant.Member.User.ID
		plant.Insert(message)
		plant.FakeClock.Advance(time.Minute)
	}
	return plant, messages
}

func listTexts(client *apitest.Client, query string) []string {
	var texts []string
	for _, message := range apitest.Decode[openapi.MessagePage](client.Get("/messages?" + query)).Items {
		texts = append(texts, message.Text)
	}
	return texts
}

func TestListMessages_Roles(t *testing.T) {
	apitest.NewPlant(t).RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/messages")
	})
}

func TestGetUnreadMessageCount_Roles(t *testing.T) {
	apitest.NewPlant(t).RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/messages/unread-count")
	})
}

func TestMarkMessagesRead_Roles(t *testing.T) {
	apitest.NewPlant(t).RunForEachRole(t, apitest.ExpectForAll(http.StatusNoContent), func(caller *apitest.Client) apitest.Response {
		return caller.Post("/messages/read", apitest.JSON{})
	})
}

func TestListMessages_FiltersNewestFirst(t *testing.T) {
	plant, _ := newInbox(t)
	expectedByQuery := map[string][]string{
		"":                                  {"approval", "reminder", "read assignment"},
		"module=project":                    {"reminder", "read assignment"},
		"kind=reminder":                     {"reminder"},
		"unread=true":                       {"approval", "reminder"},
		"unread=false":                      {"read assignment"},
		"updatedSince=2027-03-10T12:02:00Z": {"approval"},
	}
	for query, expected := range expectedByQuery {
		assert.Equal(t, expected, listTexts(plant.Member, query), query)
	}
}

func TestListMessages_ContinuesAfterCursor(t *testing.T) {
	plant, _ := newInbox(t)
	firstPage := apitest.Decode[openapi.MessagePage](plant.Member.Get("/messages?limit=2"))

	assert.Equal(t, []string{"read assignment"}, listTexts(plant.Member, "cursor="+*firstPage.NextCursor))
}

func TestListMessages_HidesMessagesOfAnotherUser(t *testing.T) {
	plant, _ := newInbox(t)

	assert.Empty(t, listTexts(plant.Admin, ""))
}

func TestListMessages_FlagsDeletedItem(t *testing.T) {
	plant := apitest.NewPlant(t)
	project := model.Project{
		Entity: plant.NewEntity(), DepartmentID: plant.Department.ID, Number: 1, Title: "Valve housing",
		OwnerID: plant.Lead.User.ID, StartDate: apitest.Today, DueDate: apitest.Today,
	}
	plant.Insert(&project, &model.Message{
		ID: model.NewID(), OrgID: plant.Organisation.ID, UserID: plant.Lead.User.ID,
		Kind: model.MessageAssignment, Module: model.ModuleProject, RefType: model.RefProject, RefID: project.ID,
	})
	assert.False(t, apitest.Decode[openapi.MessagePage](plant.Lead.Get("/messages")).Items[0].IsItemDeleted)

	require.NoError(t, plant.DB.Delete(&project).Error)

	assert.True(t, apitest.Decode[openapi.MessagePage](plant.Lead.Get("/messages")).Items[0].IsItemDeleted)
}

func TestGetUnreadMessageCount_CountsEachModule(t *testing.T) {
	plant, _ := newInbox(t)

	actual := apitest.Decode[openapi.MessageUnreadCount](plant.Member.Get("/messages/unread-count"))

	expected := openapi.MessageUnreadCount{Total: 2, Modules: []openapi.MessageModuleCount{
		{Module: "project", UnreadCount: 1, UnreadReminderCount: 1},
		{Module: "quality_improvement"},
		{Module: "rd_improvement"},
		{Module: "change", UnreadCount: 1},
		{Module: "other"},
	}}
	assert.Equal(t, expected, actual)
}

func TestMarkMessagesRead_MarksListedMessages(t *testing.T) {
	plant, messages := newInbox(t)

	plant.Member.Post("/messages/read", apitest.JSON{"ids": []uuid.UUID{messages[1].ID}})

	assert.Equal(t, []string{"approval"}, listTexts(plant.Member, "unread=true"))
}

func TestMarkMessagesRead_MarksOneModule(t *testing.T) {
	plant, _ := newInbox(t)

	plant.Member.Post("/messages/read", apitest.JSON{"module": "change"})

	assert.Equal(t, []string{"reminder"}, listTexts(plant.Member, "unread=true"))
}

func TestMarkMessagesRead_MarksAllForEmptySelection(t *testing.T) {
	plant, _ := newInbox(t)

	plant.Member.Post("/messages/read", apitest.JSON{})

	assert.Empty(t, listTexts(plant.Member, "unread=true"))
}

func TestMarkMessagesRead_RejectsEmptyList(t *testing.T) {
	plant, _ := newInbox(t)

	assert.Equal(t, http.StatusBadRequest, plant.Member.Post("/messages/read", apitest.JSON{"ids": []string{}}).Status)
}

func TestMarkMessagesRead_RejectsUnknownField(t *testing.T) {
	plant, messages := newInbox(t)

	assert.Equal(t, http.StatusBadRequest, plant.Member.Post("/messages/read", apitest.JSON{"id": messages[1].ID}).Status)
}

func TestMarkMessagesRead_IgnoresMessagesOfAnotherUser(t *testing.T) {
	plant, messages := newInbox(t)

	plant.Admin.Post("/messages/read", apitest.JSON{"ids": []uuid.UUID{messages[1].ID}})

	assert.Len(t, listTexts(plant.Member, "unread=true"), 2)
}
