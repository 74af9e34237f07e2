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

func listPendingTypes(caller *apitest.Client) []string {
	var refTypes []string
	for _, action := range apitest.Decode[openapi.PendingActionPage](caller.Get("/pending-actions")).Items {
		refTypes = append(refTypes, string(action.RefType))
	}
	return refTypes
}

func runForEachRole(t *testing.T, expected apitest.Statuses, path string) {
	apitest.NewPlant(t).RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response { return caller.Get(path) })
}

func TestGetHome_Roles(t *testing.T) {
	runForEachRole(t, apitest.ExpectForAll(http.StatusOK), "/home")
}

func TestListPendingActions_Roles(t *testing.T) {
	runForEachRole(t, apitest.ExpectForAll(http.StatusOK), "/pending-actions")
}

func TestGetDoSummary_Roles(t *testing.T) {
	runForEachRole(t, apitest.ExpectForAll(http.StatusOK), "/do-summary")
}

func TestGetHome_CountsOwnUnfinishedNodesAndUnreadMessages(t *testing.T) {
	plant := apitest.NewPlant(t)
	insertNode(plant, plant.Member, model.NodeSubmitted, 0, nil)
	insertNode(plant, plant.Member, model.NodeDone, 0, nil)
	insertNode(plant, plant.Lead, model.NodeTodo, 0, nil)
	for _, isRead := range []bool{true, false, false} {
		plant.Insert(&model.Message{
			ID: model.NewID(), OrgID: plant.Organisation.ID, UserID: plant.Member.User.ID, Read: isRead,
			Kind: model.MessageReminder, Module: model.ModuleProject, RefType: model.RefNode,
		})
	}

	actual := getHome(plant.Member)

	assert.Equal(t, 1, actual.OpenNodeCount)
	assert.Equal(t, 2, actual.UnreadMessageCount)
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
	expectedQueryCount := plant.CountQueries(func() { getHome(plant.Head) })
	for range 6 {
		insertFailedRecord(plant, output, addHours(-1))
	}

	var actual openapi.Home
	assert.Equal(t, expectedQueryCount, plant.CountQueries(func() { actual = getHome(plant.Head) }))

	assert.Equal(t, 7, actual.PendingActionCount)
	require.Len(t, actual.PendingActions, 5)
	assert.Equal(t, openapi.PendingAction{
		RefType: "record", RefID: newest.ID, Title: "Final inspection", WaitingSince: apitest.StartTime,
		Requester:   openapi.UserSummary{ID: plant.Member.User.ID, DisplayName: "Test member", Active: true},
		FailedField: &openapi.PendingActionField{Key: "bore", Label: "Bore diameter", Unit: new("mm"), Readings: []float64{12.08}},
	}, actual.PendingActions[0])
}

func TestListPendingActions_RoutesEachDecisionByRole(t *testing.T) {
	plant := apitest.NewPlant(t)
	insertFailedRecord(plant, plant.InsertTemplate(apitest.BoreField), apitest.StartTime)
	insertNode(plant, plant.Member, model.NodeSubmitted, 0, nil)
	insertSubmittedChange(plant, plant.Member)
	plant.Insert(new(buildTopic(plant, model.TopicInReview)))

	assert.Empty(t, listPendingTypes(plant.Member))
	assert.Equal(t, []string{"node"}, listPendingTypes(plant.Lead))
	assert.ElementsMatch(t, []string{"record", "change", "topic"}, listPendingTypes(plant.Head))
	assert.Equal(t, []string{"change"}, listPendingTypes(plant.Manager))
	assert.Empty(t, listPendingTypes(plant.Admin))
	assert.Empty(t, listPendingTypes(plant.AddUser(model.RoleHead, plant.OtherDepartment)))
	assert.Empty(t, listPendingTypes(plant.AddUser(model.RoleLead, plant.OtherDepartment)))
	assert.Empty(t, listPendingTypes(plant.AddOrganisation().Manager))
}

func TestListPendingActions_FallsBackFromADeactivatedHead(t *testing.T) {
	plant := apitest.NewPlant(t)
	insertFailedRecord(plant, plant.InsertTemplate(apitest.BoreField), apitest.StartTime)
	plant.Insert(new(buildTopic(plant, model.TopicInReview)))

	plant.Deactivate(plant.Head)
	assert.ElementsMatch(t, []string{"record", "topic"}, listPendingTypes(plant.Manager))
	assert.Empty(t, listPendingTypes(plant.Admin))

	plant.Deactivate(plant.Manager)
	assert.Equal(t, []string{"record"}, listPendingTypes(plant.Admin))
}

func TestListPendingActions_OmitsAnOwnChangeWhileAnotherApproverExists(t *testing.T) {
	plant := apitest.NewPlant(t)
	insertSubmittedChange(plant, plant.Head)
	assert.Empty(t, listPendingTypes(plant.Head))

	plant.Deactivate(plant.Manager)

	assert.Equal(t, []string{"change"}, listPendingTypes(plant.Head))
}

func TestListPendingActions_ContinuesAfterCursor(t *testing.T) {
	plant := apitest.NewPlant(t)
	older := insertFailedRecord(plant, plant.InsertTemplate(apitest.BoreField), addHours(-1))
	insertSubmittedChange(plant, plant.Member)
	firstPage := apitest.Decode[openapi.PendingActionPage](plant.Head.Get("/pending-actions?limit=1"))

	actual := apitest.Decode[openapi.PendingActionPage](plant.Head.Get("/pending-actions?limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, "material", *firstPage.Items[0].ChangeType)
	assert.Equal(t, older.ID, actual.Items[0].RefID)
	assert.Nil(t, actual.NextCursor)
}

func TestGetDoSummary_CountsEachRow(t *testing.T) {
	plant := apitest.NewPlant(t)
	output := plant.InsertTemplate(apitest.BoreField)
	plant.InsertBoreReadings(output, apitest.StartTime, 12, 12)
	insertFailedRecord(plant, output, addHours(-24))
	insertBoard(plant)
	insertSubmittedChange(plant, plant.Member)
	insertActual(plant, insertIndicator(plant, plant.Department, model.PeriodMonth), "2027-02", 6, apitest.StartTime)
	insertActual(plant, insertIndicator(plant, plant.Department, model.PeriodQuarter), "2026-Q4", 4, apitest.StartTime)
	insertIndicator(plant, plant.OtherDepartment, model.PeriodMonth)

	actual := apitest.Decode[openapi.DoSummary](plant.Member.Get("/do-summary"))

	assert.Equal(t, openapi.DoSummary{
		TodayRecordCount: 2, AwaitingReviewCount: 1, BoardCount: 1, ChangeUnderReviewCount: 1,
		PeriodKey: "2027-02", IndicatorCount: 2, ReportedIndicatorCount: 2, MetIndicatorCount: 1,
	}, actual)
}
