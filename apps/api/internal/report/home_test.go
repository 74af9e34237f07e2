package report_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func getHome(caller *apitest.Client) openapi.Home {
	return apitest.Decode[openapi.Home](caller.Get("/home"))
}

func runForEachRole(t *testing.T, expected apitest.Statuses, path string) {
	apitest.NewPlant(t).RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response { return caller.Get(path) })
}

func TestGetHome_Roles(t *testing.T) {
	runForEachRole(t, apitest.ExpectForAll(http.StatusOK), "/home")
}

func TestGetHome_CountsOwnUnfinishedNodes(t *testing.T) {
	plant := apitest.NewPlant(t)
	insertNode(plant, plant.Member, model.NodeSubmitted, 0, nil)
	insertNode(plant, plant.Member, model.NodeDone, 0, nil)
	insertNode(plant, plant.Lead, model.NodeTodo, 0, nil)

	assert.Equal(t, 1, getHome(plant.Member).OpenNodeCount)
}

func TestGetHome_CountsUnreadMessages(t *testing.T) {
	plant := apitest.NewPlant(t)
	for _, isRead := range []bool{true, false, false} {
		plant.Insert(&model.Message{
			ID: model.NewID(), OrgID: plant.Organisation.ID, UserID: plant.Member.User.ID, Read: isRead,
			Kind: model.MessageReminder, Module: model.ModuleProject, RefType: model.RefNode,
		})
	}

	assert.Equal(t, 2, getHome(plant.Member).UnreadMessageCount)
}

func TestGetHome_CountsOwnEntriesSinceLocalMidnight(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.SetTimeZone("America/Sao_Paulo")
	localMidnight := addHours(-9)
	output := plant.InsertTemplate(apitest.BoreField)
	plant.InsertBoreReadings(output, localMidnight, 12, 12)
	plant.VoidRecord(insertFailedRecord(plant, output, apitest.StartTime))
	insertBoardValue(plant, insertBoard(plant), 400, apitest.StartTime)

	assert.Equal(t, 2, getHome(plant.Member).TodayEntryCount)
	assert.Zero(t, getHome(plant.Lead).TodayEntryCount)
}

func TestGetHome_CountsUnclosedTopicsThatTheCallerMayView(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.Insert(new(buildTopic(plant, model.TopicOpen)))
	plant.Insert(new(buildTopic(plant, model.TopicClosed)))

	assert.Equal(t, 1, getHome(plant.Lead).OpenTopicCount)
	assert.Zero(t, getHome(plant.AddUser(model.RoleLead, plant.OtherDepartment)).OpenTopicCount)
	assert.Zero(t, getHome(plant.AddOrganisation().Manager).OpenTopicCount)
}

func TestGetHome_ShowsTheChecklistToAnAdministratorUntilItIsDone(t *testing.T) {
	plant := apitest.NewPlant(t)
	assert.Nil(t, getHome(plant.Manager).SetupChecklist)
	assert.Equal(t, &[]openapi.SetupStep{
		{Key: "create_department", IsDone: true}, {Key: "invite_people", IsDone: true},
		{Key: "set_support_contact"}, {Key: "create_project"}, {Key: "create_template"},
	}, getHome(plant.Admin).SetupChecklist)

	plant.InsertTemplate(apitest.BoreField)
	require.NoError(t, plant.DB.Model(&plant.Organisation).Update("support_contact", "Extension 4410").Error)

	assert.Nil(t, getHome(plant.Admin).SetupChecklist)
}

func TestGetHome_DescribesTheNewestFivePendingActions(t *testing.T) {
	plant := apitest.NewPlant(t)
	output := plant.InsertTemplate(apitest.BoreField)
	newest := insertFailedRecord(plant, output, apitest.StartTime)
	for range 6 {
		insertFailedRecord(plant, output, addHours(-1))
	}

	actual := getHome(plant.Head)

	assert.Equal(t, 7, actual.PendingActionCount)
	require.Len(t, actual.PendingActions, 5)
	assert.Equal(t, openapi.PendingAction{
		RefType: "record", RefID: newest.ID, Title: "Final inspection", WaitingSince: apitest.StartTime,
		Requester:   openapi.UserSummary{ID: plant.Member.User.ID, DisplayName: "Test member", Active: true},
		FailedField: &openapi.PendingActionField{Key: "bore", Label: "Bore diameter", Unit: new("mm"), Readings: []float64{12.08}},
	}, actual.PendingActions[0])
}

func TestGetHome_UsesAConstantNumberOfQueries(t *testing.T) {
	plant := apitest.NewPlant(t)
	output := plant.InsertTemplate(apitest.BoreField)
	insertFailedRecord(plant, output, apitest.StartTime)
	expected := plant.CountQueries(func() { getHome(plant.Head) })
	for range 6 {
		insertFailedRecord(plant, output, addHours(-1))
	}

	assert.Equal(t, expected, plant.CountQueries(func() { getHome(plant.Head) }))
}
