package report_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func listPendingTypes(caller *apitest.Client) []string {
	var refTypes []string
	for _, action := range apitest.Decode[openapi.PendingActionPage](caller.Get("/pending-actions")).Items {
		refTypes = append(refTypes, string(action.RefType))
	}
	return refTypes
}

func TestListPendingActions_Roles(t *testing.T) {
	runForEachRole(t, apitest.ExpectForAll(http.StatusOK), "/pending-actions")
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
	assert.ElementsMatch(t, []string{"record", "topic"}, listPendingTypes(plant.Admin))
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

func TestListPendingActions_AsksLeadsToReassignAnUnassignedNode(t *testing.T) {
	plant := apitest.NewPlant(t)
	insertNode(plant, plant.Member, model.NodeInProgress, 0, nil)
	insertNode(plant, plant.Member, model.NodeDone, 0, nil)

	plant.Deactivate(plant.Member)

	actual := getHome(plant.Lead).PendingActions
	require.Len(t, actual, 1)
	assert.Equal(t, new(true), actual[0].NeedsNewOwner)
}

func TestListPendingActions_ListsASubmittedNodeOfADeactivatedOwnerOnceForAcceptance(t *testing.T) {
	plant := apitest.NewPlant(t)
	insertNode(plant, plant.Member, model.NodeSubmitted, 0, nil)

	plant.Deactivate(plant.Member)

	actual := getHome(plant.Lead).PendingActions
	require.Len(t, actual, 1)
	assert.Nil(t, actual[0].NeedsNewOwner)
}

func TestListPendingActions_AsksTheHeadToReassignAnUnassignedTopic(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.Insert(new(buildTopic(plant, model.TopicInProgress)))

	plant.Deactivate(plant.Member)

	actual := getHome(plant.Head).PendingActions
	require.Len(t, actual, 1)
	assert.Equal(t, new(true), actual[0].NeedsNewOwner)
}

// listRolesWithTurn returns the roles of the callers who have a pending action.
func listRolesWithTurn(callers ...*apitest.Client) []model.Role {
	var roles []model.Role
	for _, caller := range callers {
		if len(listPendingTypes(caller)) > 0 {
			roles = append(roles, caller.User.Role)
		}
	}
	return roles
}

func TestListPendingActions_EscalatesToHeadThenManagerThenAdministrator(t *testing.T) {
	insertItemByName := map[string]func(plant *apitest.Plant){
		"submitted node without a lead":  func(plant *apitest.Plant) { insertNode(plant, plant.Member, model.NodeSubmitted, 0, nil) },
		"unassigned node without a lead": func(plant *apitest.Plant) { insertNode(plant, plant.Lead, model.NodeTodo, 0, nil) },
		"unassigned topic": func(plant *apitest.Plant) {
			topic := buildTopic(plant, model.TopicOpen)
			topic.OwnerID = plant.Lead.User.ID
			plant.Insert(&topic)
		},
	}
	for name, insertItem := range insertItemByName {
		t.Run(name, func(t *testing.T) {
			plant := apitest.NewPlant(t)
			insertItem(plant)
			plant.Deactivate(plant.Lead)
			callers := []*apitest.Client{plant.Head, plant.Manager, plant.Admin}

			for index, expected := range callers {
				assert.Equal(t, []model.Role{expected.User.Role}, listRolesWithTurn(callers[index:]...))
				assert.Len(t, listYourTurnIDs(expected), 1)
				plant.Deactivate(expected)
			}
		})
	}
}

func TestListPendingActions_DoesNotEscalateWhileTheDepartmentHasAnotherLead(t *testing.T) {
	plant := apitest.NewPlant(t)
	insertNode(plant, plant.Member, model.NodeSubmitted, 0, nil)
	secondLead := plant.AddUser(model.RoleLead, plant.Department)

	plant.Deactivate(plant.Lead)

	assert.Equal(t, []model.Role{model.RoleLead}, listRolesWithTurn(secondLead, plant.Head, plant.Manager, plant.Admin))
}

// listYourTurnIDs returns the IDs of the records, nodes, changes and topics that have isYourTurn.
func listYourTurnIDs(caller *apitest.Client) []uuid.UUID {
	type page struct {
		Items []struct {
			ID         uuid.UUID
			IsYourTurn bool
		}
	}
	var ids []uuid.UUID
	for _, path := range []string{"/quality-records", "/nodes", "/changes", "/topics"} {
		for _, item := range apitest.Decode[page](caller.Get(path)).Items {
			if item.IsYourTurn {
				ids = append(ids, item.ID)
			}
		}
	}
	return ids
}

func TestListPendingActions_AgreesWithIsYourTurnAsUsersAreDeactivated(t *testing.T) {
	plant := apitest.NewPlant(t)
	insertFailedRecord(plant, plant.InsertTemplate(apitest.BoreField), apitest.StartTime)
	insertNode(plant, plant.Member, model.NodeSubmitted, 0, nil)
	insertNode(plant, plant.Member, model.NodeTodo, 0, nil)
	insertSubmittedChange(plant, plant.Member)
	insertSubmittedChange(plant, plant.Manager)
	plant.Insert(new(buildTopic(plant, model.TopicInReview)))
	plant.Insert(new(buildTopic(plant, model.TopicOpen)))
	callers := []*apitest.Client{plant.Member, plant.Head, plant.Manager, plant.Lead, plant.Admin, plant.AddUser(model.RoleLead, plant.OtherDepartment)}

	// Member is never compared, because an owner's own work is their turn but not a decision.
	for index := range callers[:len(callers)-1] {
		for _, caller := range callers[max(index, 1):] {
			var pendingIDs []uuid.UUID
			for _, action := range apitest.Decode[openapi.PendingActionPage](caller.Get("/pending-actions")).Items {
				pendingIDs = append(pendingIDs, action.RefID)
			}
			assert.ElementsMatch(t, listYourTurnIDs(caller), pendingIDs, "%s after %d deactivations", caller.User.Role, index)
		}
		plant.Deactivate(callers[index])
	}
}

func TestListPendingActions_OmitsEscalatedItemsOfAnotherOrganisation(t *testing.T) {
	plant := apitest.NewPlant(t)
	insertNode(plant, plant.Member, model.NodeSubmitted, 0, nil)
	plant.Insert(new(buildTopic(plant, model.TopicInReview)))
	plant.Deactivate(plant.Lead)
	plant.Deactivate(plant.Head)

	assert.Empty(t, listPendingTypes(plant.AddOrganisation().Manager))
}
