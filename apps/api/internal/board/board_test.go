package board_test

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

// createBoard returns the path of a new board, by default in the plant's first department.
func createBoard(plant *apitest.Plant, body apitest.JSON) string {
	return "/boards/" + apitest.Decode[openapi.Board](plant.Admin.Post("/boards", body)).ID.String()
}

func createLineBoard(plant *apitest.Plant, department model.Department) string {
	return createBoard(plant, apitest.JSON{"name": "Line 1", "departmentId": department.ID, "amberThreshold": 380, "redThreshold": 320})
}

func getBoard(client *apitest.Client, path string) openapi.Board {
	return apitest.Decode[openapi.Board](client.Get(path))
}

// runForBothDepartments expects successStatus from a head only in their own department.
func runForBothDepartments(t *testing.T, plant *apitest.Plant, successStatus int, send func(*apitest.Client, model.Department) apitest.Response) {
	expected := apitest.Statuses{Member: 403, Lead: 403, Head: successStatus, Manager: successStatus, Admin: successStatus}
	plant.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response { return send(caller, plant.Department) })
	expected.Head = http.StatusForbidden
	plant.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response { return send(caller, plant.OtherDepartment) })
}

func TestListBoards_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/boards")
	})
}

func TestGetBoard_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	path := createLineBoard(plant, plant.OtherDepartment)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get(path)
	})
}

func TestCreateBoard_Roles(t *testing.T) {
	runForBothDepartments(t, apitest.NewPlant(t), http.StatusCreated, func(caller *apitest.Client, department model.Department) apitest.Response {
		return caller.Post("/boards", apitest.JSON{"name": "Line 1", "departmentId": department.ID})
	})
}

func TestUpdateBoard_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	runForBothDepartments(t, plant, http.StatusOK, func(caller *apitest.Client, department model.Department) apitest.Response {
		return caller.Patch(createLineBoard(plant, department), apitest.JSON{"version": 1, "name": "Line 2"})
	})
}

func TestDeleteBoard_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	runForBothDepartments(t, plant, http.StatusNoContent, func(caller *apitest.Client, department model.Department) apitest.Response {
		return caller.Delete(createLineBoard(plant, department))
	})
}

func TestBoards_HideAnotherOrganisation(t *testing.T) {
	plant := apitest.NewPlant(t)
	foreignPlant := plant.AddOrganisation()
	path := createLineBoard(foreignPlant, foreignPlant.Department)

	for _, response := range []apitest.Response{plant.Admin.Get(path), plant.Admin.Get(path + "/values"), plant.Admin.Delete(path), postValue(plant.Admin, path, 1)} {
		assert.Equal(t, http.StatusNotFound, response.Status)
	}
}

func TestCreateBoard_RejectsDepartmentOfAnotherOrganisation(t *testing.T) {
	plant := apitest.NewPlant(t)

	refusal := plant.Admin.Post("/boards", apitest.JSON{"name": "Line 1", "departmentId": plant.AddOrganisation().Department.ID}).DecodeRefusal()

	assert.Contains(t, refusal.Fields, "departmentId")
}

func TestListBoards_FiltersByDepartment(t *testing.T) {
	plant := apitest.NewPlant(t)
	postValue(plant.Member, createLineBoard(plant, plant.Department), 412)
	createLineBoard(plant, plant.OtherDepartment)

	page := apitest.Decode[openapi.BoardPage](plant.Member.Get("/boards?query=line&departmentId=" + plant.Department.ID.String()))

	require.Len(t, page.Items, 1)
	assert.Equal(t, "Machining", page.Items[0].DepartmentName)
	assert.Equal(t, "412", page.Items[0].LastValue.String())
}

func TestGetBoard_HasNoStatusBeforeFirstValue(t *testing.T) {
	plant := apitest.NewPlant(t)

	board := getBoard(plant.Member, createLineBoard(plant, plant.Department))

	assert.Nil(t, board.Status)
	assert.Nil(t, board.LastValue)
	assert.Equal(t, []openapi.BoardAction{"enterValue"}, board.AllowedActions)
}

func TestGetBoard_OffersTopicForRedBoardToItsDepartment(t *testing.T) {
	plant := apitest.NewPlant(t)
	path := createLineBoard(plant, plant.Department)
	postValue(plant.Member, path, 268)

	assert.Contains(t, getBoard(plant.Member, path).AllowedActions, openapi.BoardActionStartTopic)
	assert.Empty(t, getBoard(plant.AddUser(model.RoleHead, plant.OtherDepartment), path).AllowedActions)
}

func TestCreateBoard_ReturnsStoredBoardForRepeatedID(t *testing.T) {
	plant := apitest.NewPlant(t)
	body := apitest.JSON{"id": uuid.New(), "name": "Line 1"}
	plant.Head.Post("/boards", body)

	assert.Equal(t, http.StatusOK, plant.Head.Post("/boards", body).Status)
	assert.Equal(t, 1, plant.CountRows(&model.Board{}))
}

func TestUpdateBoard_RejectsThresholdsAgainstDirection(t *testing.T) {
	plant := apitest.NewPlant(t)

	refusal := plant.Head.Patch(createLineBoard(plant, plant.Department), apitest.JSON{"version": 1, "direction": "lower"}).DecodeRefusal()

	assert.Contains(t, refusal.Fields, "redThreshold")
}

func TestUpdateBoard_ClearsThresholdWithNull(t *testing.T) {
	plant := apitest.NewPlant(t)

	board := apitest.Decode[openapi.Board](plant.Head.Patch(createLineBoard(plant, plant.Department), apitest.JSON{"version": 1, "amberThreshold": nil}))

	assert.Nil(t, board.AmberThreshold)
	assert.Equal(t, "320", board.RedThreshold.String())
}

func TestUpdateBoard_ConflictsWithEditsButNotWithValues(t *testing.T) {
	plant := apitest.NewPlant(t)
	path := createLineBoard(plant, plant.Department)
	postValue(plant.Member, path, 412)
	body := apitest.JSON{"version": 1, "name": "Line 2"}

	assert.Equal(t, http.StatusOK, plant.Head.Patch(path, body).Status)
	assert.Equal(t, apperror.VersionConflict, plant.Head.Patch(path, body).DecodeRefusal().Code)
}

func TestUpdateBoard_RejectsTransferByHead(t *testing.T) {
	plant := apitest.NewPlant(t)

	response := plant.Head.Patch(createLineBoard(plant, plant.Department), apitest.JSON{"version": 1, "departmentId": plant.OtherDepartment.ID})

	assert.Equal(t, http.StatusForbidden, response.Status)
}

func TestDeleteBoard_DeletesValues(t *testing.T) {
	plant := apitest.NewPlant(t)
	path := createLineBoard(plant, plant.Department)
	postValue(plant.Member, path, 412)

	plant.Head.Delete(path)

	assert.Zero(t, plant.CountRows(&model.BoardValue{}))
}
