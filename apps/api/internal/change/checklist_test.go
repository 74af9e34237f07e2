package change_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

var twoElements = apitest.JSON{"checklistTitles": []string{"Drawing", "Control plan"}}

func TestTickChangeChecklistItem_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	change := setState(t, plant, createChange(plant.AddUser(model.RoleMember, plant.Department), twoElements), model.ChangeApproved)
	expected := apitest.Statuses{Member: 403, Lead: 200, Head: 200, Manager: 200, Admin: 200}
	plant.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
		return tickItem(caller, change, 0, true)
	})
}

func TestTickChangeChecklistItem_IsPossibleBetweenApprovalAndClosing(t *testing.T) {
	plant := apitest.NewPlant(t)
	for state, expectedStatus := range map[model.ChangeState]int{
		model.ChangeDraft: 409, model.ChangeUnderReview: 409, model.ChangeRejected: 409,
		model.ChangeApproved: 200, model.ChangeImplemented: 200, model.ChangeClosed: 409,
	} {
		change := setState(t, plant, createChange(plant.Member, twoElements), state)
		assert.Equal(t, expectedStatus, tickItem(plant.Member, change, 0, true).Status, state)
	}
}

func TestTickChangeChecklistItem_RepeatKeepsFirstUser(t *testing.T) {
	plant := apitest.NewPlant(t)
	change := setState(t, plant, createChange(plant.Member, twoElements), model.ChangeApproved)
	tickItem(plant.Member, change, 1, true)

	updated := apitest.Decode[openapi.Change](tickItem(plant.Lead, change, 1, true))

	assert.False(t, updated.Checklist[0].Done)
	assert.Equal(t, plant.Member.User.ID, updated.Checklist[1].CompletedBy.ID)
	history := listHistory(plant.Member, change)
	require.Len(t, history, 2)
	assert.Equal(t, "Control plan", *history[0].Comment)
}

func TestTickChangeChecklistItem_ClearsMark(t *testing.T) {
	plant := apitest.NewPlant(t)
	change := setState(t, plant, createChange(plant.Member, twoElements), model.ChangeApproved)
	tickItem(plant.Member, change, 0, true)

	updated := apitest.Decode[openapi.Change](tickItem(plant.Member, change, 0, false))

	assert.Equal(t, change.Checklist, updated.Checklist)
}

func TestTickChangeChecklistItem_RejectsItemOfOtherChange(t *testing.T) {
	plant := apitest.NewPlant(t)
	change := setState(t, plant, createChange(plant.Member, nil), model.ChangeApproved)
	change.Checklist = createChange(plant.Lead, twoElements).Checklist

	assert.Equal(t, http.StatusNotFound, tickItem(plant.Member, change, 0, true).Status)
}

func TestTransitionChange_ClosesOnlyWithCompleteChecklist(t *testing.T) {
	plant := apitest.NewPlant(t)
	change := setState(t, plant, createChange(plant.Member, twoElements), model.ChangeImplemented)

	incomplete := apitest.Decode[openapi.Change](tickItem(plant.Member, change, 0, true))
	assert.Equal(t, "1 related element still to update", *incomplete.BlockedReason)
	assert.Equal(t, http.StatusConflict, postTransition(plant.Member, change, model.ChangeClosed).Status)

	complete := apitest.Decode[openapi.Change](tickItem(plant.Member, change, 1, true))
	assert.Nil(t, complete.BlockedReason)
	assert.Equal(t, http.StatusOK, postTransition(plant.Member, change, model.ChangeClosed).Status)
}

func TestUpdateChange_ReplacesChecklistAndRecordsDifference(t *testing.T) {
	plant := apitest.NewPlant(t)
	change := createChange(plant.Member, twoElements)

	body := apitest.JSON{"version": 1, "checklistTitles": []string{"FMEA", "Drawing"}}
	updated := apitest.Decode[openapi.Change](plant.Member.Patch(buildPath(change), body))

	require.Len(t, updated.Checklist, 2)
	assert.Equal(t, "FMEA", updated.Checklist[0].Title)
	history := listHistory(plant.Member, change)
	require.Len(t, history, 3)
	assert.Equal(t, "FMEA", *history[0].After)
	assert.Equal(t, "Control plan", *history[1].Before)
}
