package account_test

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

func buildDepartmentPath(id uuid.UUID) string {
	return "/departments/" + id.String()
}

func TestListDepartments_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/departments")
	})
}

func TestGetDepartment_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get(buildDepartmentPath(plant.OtherDepartment.ID))
	})
}

func TestCreateDepartment_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	expected := expectForAdministrator(201)
	plant.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
		return caller.Post("/departments", apitest.JSON{"name": "Paint shop"})
	})
}

func TestUpdateDepartment_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	expected := expectForAdministrator(200)
	plant.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
		return caller.Patch(buildDepartmentPath(plant.Department.ID), apitest.JSON{"version": 1, "name": "Turning"})
	})
}

func TestDeleteDepartment_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	expected := expectForAdministrator(204)
	plant.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
		return caller.Delete(buildDepartmentPath(plant.OtherDepartment.ID))
	})
}

func TestListDepartments_ContinuesAfterCursor(t *testing.T) {
	plant := apitest.NewPlant(t)
	firstPage := apitest.Decode[openapi.DepartmentPage](plant.Member.Get("/departments?limit=1"))

	secondPage := apitest.Decode[openapi.DepartmentPage](plant.Member.Get("/departments?limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, "Assembly", firstPage.Items[0].Name)
	assert.Equal(t, "Machining", secondPage.Items[0].Name)
	assert.Nil(t, secondPage.NextCursor)
}

func TestListDepartments_SearchTreatsWildcardsAsText(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.Admin.Post("/departments", apitest.JSON{"name": "100% inspection"})

	page := apitest.Decode[openapi.DepartmentPage](plant.Member.Get("/departments?query=%25+I"))

	assert.Len(t, page.Items, 1)
}

func TestListDepartments_FiltersByUpdatedSince(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.SetTime(apitest.StartTime.AddDate(0, 0, 2))
	plant.Admin.Post("/departments", apitest.JSON{"name": "Paint shop"})

	page := apitest.Decode[openapi.DepartmentPage](plant.Member.Get("/departments?updatedSince=2027-03-11T00:00:00Z"))

	assert.Len(t, page.Items, 1)
}

func TestGetDepartment_IncludesHeadAndMemberCount(t *testing.T) {
	plant := apitest.NewPlant(t)

	department := apitest.Decode[openapi.Department](plant.Member.Get(buildDepartmentPath(plant.Department.ID)))

	assert.Equal(t, "Test head", department.Head.DisplayName)
	assert.Equal(t, 5, department.MemberCount)
}

func TestGetDepartment_HidesAnotherOrganisation(t *testing.T) {
	plant := apitest.NewPlant(t)
	foreignPlant := plant.AddOrganisation()

	response := plant.Admin.Get(buildDepartmentPath(foreignPlant.Department.ID))

	assert.Equal(t, http.StatusNotFound, response.Status)
}

func TestCreateDepartment_ReturnsStoredDepartmentForRepeatedID(t *testing.T) {
	plant := apitest.NewPlant(t)
	body := apitest.JSON{"id": uuid.New(), "name": "Paint shop"}
	plant.Admin.Post("/departments", body)

	response := plant.Admin.Post("/departments", body)

	assert.Equal(t, http.StatusOK, response.Status)
	assert.Equal(t, 3, plant.CountRows(&model.Department{}))
}

func TestCreateDepartment_RejectsDuplicateNameInAnyCase(t *testing.T) {
	plant := apitest.NewPlant(t)

	refusal := plant.Admin.Post("/departments", apitest.JSON{"name": " machining "}).DecodeRefusal()

	assert.Equal(t, apperror.DuplicateKey, refusal.Code)
}

func TestUpdateDepartment_RejectsStaleVersion(t *testing.T) {
	plant := apitest.NewPlant(t)
	path := buildDepartmentPath(plant.Department.ID)
	plant.Admin.Patch(path, apitest.JSON{"version": 1, "name": "Turning"})

	refusal := plant.Admin.Patch(path, apitest.JSON{"version": 1, "name": "Milling"}).DecodeRefusal()

	assert.Equal(t, apperror.VersionConflict, refusal.Code)
}

func TestUpdateDepartment_RejectsHeadWithoutHeadRole(t *testing.T) {
	plant := apitest.NewPlant(t)

	response := plant.Admin.Patch(buildDepartmentPath(plant.Department.ID), apitest.JSON{"version": 1, "headUserId": plant.Lead.User.ID})

	assert.Contains(t, response.DecodeRefusal().Fields, "headUserId")
}

func TestUpdateDepartment_ClearsHeadWithNull(t *testing.T) {
	plant := apitest.NewPlant(t)

	response := plant.Admin.Patch(buildDepartmentPath(plant.Department.ID), apitest.JSON{"version": 1, "headUserId": nil})

	assert.Nil(t, apitest.Decode[openapi.Department](response).Head)
}

func TestDeleteDepartment_RejectsDepartmentWithMembers(t *testing.T) {
	plant := apitest.NewPlant(t)

	refusal := plant.Admin.Delete(buildDepartmentPath(plant.Department.ID)).DecodeRefusal()

	assert.Equal(t, apperror.ResourceInUse, refusal.Code)
}
