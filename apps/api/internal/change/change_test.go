package change_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rondel/internal/apitest"
	"rondel/internal/apperror"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func TestListChanges_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/changes")
	})
}

func TestGetChange_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	change := createChange(plant.AddUser(model.RoleMember, plant.OtherDepartment), nil)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get(buildPath(change))
	})
}

func TestCreateChange_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusCreated), func(caller *apitest.Client) apitest.Response {
		return postChange(caller, apitest.JSON{"departmentId": plant.OtherDepartment.ID})
	})
}

func TestUpdateChange_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	author := plant.AddUser(model.RoleMember, plant.Department)
	expected := apitest.Statuses{Member: 403, Lead: 200, Head: 200, Manager: 200, Admin: 200}
	plant.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
		return caller.Patch(buildPath(createChange(author, nil)), apitest.JSON{"version": 1, "title": "Edited"})
	})
}

func TestUpdateChange_RolesInOtherDepartment(t *testing.T) {
	plant := apitest.NewPlant(t)
	author := plant.AddUser(model.RoleMember, plant.OtherDepartment)
	expected := apitest.Statuses{Member: 403, Lead: 403, Head: 403, Manager: 200, Admin: 200}
	plant.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
		return caller.Patch(buildPath(createChange(author, nil)), apitest.JSON{"version": 1, "title": "Edited"})
	})
}

func TestListChanges_Filters(t *testing.T) {
	plant := apitest.NewPlant(t)
	createChange(plant.Member, nil)
	bracket := createChange(plant.Lead, apitest.JSON{
		"title": "Thicker flange", "type": "product", "productRef": "Bracket", "element": "Stamping", "departmentId": plant.OtherDepartment.ID,
	})
	setState(t, plant, bracket, model.ChangeApproved)
	createChange(plant.AddOrganisation().Member, nil)

	for parameters, expectedNumbers := range map[string][]int{
		"":                        {2, 1},
		"state=approved":          {2},
		"type=material":           {1},
		"productRef=bracket":      {2},
		"productRef=Valve":        nil,
		"mine=true":               {1},
		"query=FLANGE":            {2},
		"query=housing":           {1},
		"query=stamp":             {2},
		"query=ch-1":              {1},
		"query=housing&mine=true": {1},
		"query=flange&mine=true":  nil,
		"departmentId=" + plant.OtherDepartment.ID.String(): {2},
	} {
		var actualNumbers []int
		for _, change := range apitest.Decode[openapi.ChangePage](plant.Member.Get("/changes?" + parameters)).Items {
			actualNumbers = append(actualNumbers, change.Number)
		}
		assert.Equal(t, expectedNumbers, actualNumbers, parameters)
	}
}

func TestListChanges_ContinuesAfterCursor(t *testing.T) {
	plant := apitest.NewPlant(t)
	oldest := createChange(plant.Member, nil)
	createChange(plant.Member, nil)
	firstPage := apitest.Decode[openapi.ChangePage](plant.Member.Get("/changes?limit=1"))

	secondPage := apitest.Decode[openapi.ChangePage](plant.Member.Get("/changes?limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, oldest.ID, secondPage.Items[0].ID)
	assert.Nil(t, secondPage.NextCursor)
}

func TestListChanges_CountsChangesUnderReviewWhateverTheFilter(t *testing.T) {
	plant := apitest.NewPlant(t)
	createChange(plant.Member, nil)
	setState(t, plant, createChange(plant.Member, nil), model.ChangeUnderReview)

	page := apitest.Decode[openapi.ChangePage](plant.Member.Get("/changes?state=closed"))

	assert.Equal(t, 1, page.UnderReviewCount)
}

func TestCreateChange_StoresDraftInCallersDepartment(t *testing.T) {
	plant := apitest.NewPlant(t)

	change := createChange(plant.Member, apitest.JSON{"effectiveDate": "2027-04-01", "firstLot": " 2704-A ", "productStatus": "Use up"})

	assert.Equal(t, openapi.ChangeStateDraft, change.State)
	assert.Equal(t, "Machining", change.DepartmentName)
	assert.Equal(t, "2027-04-01", change.EffectiveDate.String())
	assert.Equal(t, "2704-A", change.FirstLot)
	assert.Equal(t, "Use up", change.ProductStatus)
	assert.True(t, change.IsYourTurn)
}

func TestCreateChange_RepeatedIDConsumesNoNumber(t *testing.T) {
	plant := apitest.NewPlant(t)
	body := apitest.JSON{"id": uuid.New(), "checklistTitles": []string{"Drawing"}}
	createChange(plant.Member, body)

	repeated := postChange(plant.Member, body)

	assert.Equal(t, http.StatusOK, repeated.Status)
	assert.Equal(t, 1, plant.CountRows(&model.ChangeChecklistItem{}))
	assert.Equal(t, 2, createChange(plant.Member, nil).Number)
}

func TestCreateChange_RejectsDepartmentOfOtherOrganisation(t *testing.T) {
	plant := apitest.NewPlant(t)

	refusal := postChange(plant.Member, apitest.JSON{"departmentId": plant.AddOrganisation().Department.ID}).DecodeRefusal()

	assert.Contains(t, refusal.Fields, "departmentId")
	assert.Zero(t, plant.CountRows(&model.Change{}))
}

func TestChange_IsNotFoundInOtherOrganisation(t *testing.T) {
	plant := apitest.NewPlant(t)
	foreign := createChange(plant.AddOrganisation().Member, apitest.JSON{"checklistTitles": []string{"Drawing"}})

	assert.Equal(t, http.StatusNotFound, plant.Manager.Get(buildPath(foreign)).Status)
	assert.Equal(t, http.StatusNotFound, plant.Manager.Patch(buildPath(foreign), apitest.JSON{"version": 1}).Status)
	assert.Equal(t, http.StatusNotFound, postTransition(plant.Manager, foreign, model.ChangeUnderReview).Status)
	assert.Equal(t, http.StatusNotFound, tickItem(plant.Manager, foreign, 0, true).Status)
	assert.Equal(t, http.StatusNotFound, postChange(plant.Manager, apitest.JSON{"id": foreign.ID}).Status)
}

func TestUpdateChange_ClearsOptionalFields(t *testing.T) {
	plant := apitest.NewPlant(t)
	change := createChange(plant.Member, apitest.JSON{"effectiveDate": "2027-04-01", "firstLot": "2704-A", "description": "Kept"})

	updated := apitest.Decode[openapi.Change](plant.Member.Patch(buildPath(change), apitest.JSON{"version": 1, "effectiveDate": nil, "firstLot": ""}))

	assert.Nil(t, updated.EffectiveDate)
	assert.Empty(t, updated.FirstLot)
	assert.Equal(t, "Kept", updated.Description)
}

func TestUpdateChange_RejectsStaleVersion(t *testing.T) {
	plant := apitest.NewPlant(t)
	change := createChange(plant.Member, nil)
	plant.Lead.Patch(buildPath(change), apitest.JSON{"version": 1, "checklistTitles": []string{"Drawing"}})

	refusal := plant.Member.Patch(buildPath(change), apitest.JSON{"version": 1, "title": "Edited"}).DecodeRefusal()

	assert.Equal(t, apperror.VersionConflict, refusal.Code)
}

func TestUpdateChange_AcceptsFieldsByState(t *testing.T) {
	plant := apitest.NewPlant(t)
	for state, expected := range map[model.ChangeState]struct{ content, changePoint int }{
		model.ChangeDraft:       {200, 200},
		model.ChangeUnderReview: {409, 409},
		model.ChangeRejected:    {409, 409},
		model.ChangeApproved:    {409, 200},
		model.ChangeImplemented: {409, 200},
		model.ChangeClosed:      {409, 409},
	} {
		sendPatch := func(body apitest.JSON) int {
			body["version"] = 1
			return plant.Member.Patch(buildPath(setState(t, plant, createChange(plant.Member, nil), state)), body).Status
		}
		assert.Equal(t, expected.content, sendPatch(apitest.JSON{"title": "Edited"}), state)
		assert.Equal(t, expected.content, sendPatch(apitest.JSON{"checklistTitles": []string{}}), state)
		assert.Equal(t, expected.changePoint, sendPatch(apitest.JSON{"effectiveDate": "2027-04-01", "firstLot": "A", "productStatus": "Sorted"}), state)
	}
}

func TestUpdateChange_AsksToReviseARejectedChange(t *testing.T) {
	plant := apitest.NewPlant(t)
	change := setState(t, plant, createChange(plant.Member, nil), model.ChangeRejected)

	refusal := plant.Member.Patch(buildPath(change), apitest.JSON{"version": 1, "title": "Edited"}).DecodeRefusal()

	assert.Equal(t, "This change was rejected. Revise it before you edit it.", refusal.Message)
}
