package indicator_test

import (
	"maps"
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

func buildIndicatorBody(overrides apitest.JSON) apitest.JSON {
	body := apitest.JSON{"name": "Scrap rate", "unit": "%", "target": 5, "direction": "lower"}
	maps.Copy(body, overrides)
	return body
}

// createIndicator returns the path of the new indicator.
func createIndicator(plant *apitest.Plant, overrides apitest.JSON) string {
	return "/indicators/" + apitest.Decode[openapi.Indicator](plant.Admin.Post("/indicators", buildIndicatorBody(overrides))).ID.String()
}

func getIndicator(plant *apitest.Plant, path string) openapi.Indicator {
	return apitest.Decode[openapi.Indicator](plant.Member.Get(path))
}

// runForBothDepartments sends to an indicator of the callers' department, then to one of another
// department, which only managers and administrators can view.
func runForBothDepartments(t *testing.T, expected apitest.Statuses, send func(caller *apitest.Client, path string) apitest.Response) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response { return send(caller, createIndicator(plant, nil)) })
	expected.Member, expected.Lead, expected.Head = http.StatusNotFound, http.StatusNotFound, http.StatusNotFound
	plant.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
		return send(caller, createIndicator(plant, apitest.JSON{"departmentId": plant.OtherDepartment.ID}))
	})
}

func TestListIndicators_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/indicators")
	})
}

func TestGetIndicator_Roles(t *testing.T) {
	runForBothDepartments(t, apitest.ExpectForAll(http.StatusOK), (*apitest.Client).Get)
}

func TestCreateIndicator_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	for departmentID, headStatus := range map[uuid.UUID]int{plant.Department.ID: 201, plant.OtherDepartment.ID: 403} {
		expected := apitest.Statuses{Member: 403, Lead: 403, Head: headStatus, Manager: 201, Admin: 201}
		plant.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
			return caller.Post("/indicators", buildIndicatorBody(apitest.JSON{"departmentId": departmentID}))
		})
	}
}

func TestUpdateIndicator_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	for departmentID, headStatus := range map[uuid.UUID]int{plant.Department.ID: 200, plant.OtherDepartment.ID: 404} {
		expected := apitest.Statuses{Member: 403, Lead: 403, Head: headStatus, Manager: 200, Admin: 200}
		plant.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
			return caller.Patch(createIndicator(plant, apitest.JSON{"departmentId": departmentID}), apitest.JSON{"version": 1, "target": 0})
		})
	}
}

func TestDeleteIndicator_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	for departmentID, headStatus := range map[uuid.UUID]int{plant.Department.ID: 204, plant.OtherDepartment.ID: 404} {
		expected := apitest.Statuses{Member: 403, Lead: 403, Head: headStatus, Manager: 204, Admin: 204}
		plant.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
			return caller.Delete(createIndicator(plant, apitest.JSON{"departmentId": departmentID}))
		})
	}
}

func TestListIndicators_ListsOtherDepartmentsOnlyForManagers(t *testing.T) {
	plant := apitest.NewPlant(t)
	createIndicator(plant, nil)
	createIndicator(plant, apitest.JSON{"departmentId": plant.OtherDepartment.ID})
	createIndicator(plant.AddOrganisation(), nil)

	assert.Len(t, apitest.Decode[openapi.IndicatorPage](plant.Head.Get("/indicators")).Items, 1)
	assert.Len(t, apitest.Decode[openapi.IndicatorPage](plant.Manager.Get("/indicators?query=scrap")).Items, 2)
}

func TestCreateIndicator_ReturnsStoredIndicatorForRepeatedID(t *testing.T) {
	plant := apitest.NewPlant(t)
	body := buildIndicatorBody(apitest.JSON{"id": uuid.New()})
	plant.Head.Post("/indicators", body)

	assert.Equal(t, http.StatusOK, plant.Head.Post("/indicators", body).Status)
	assert.Equal(t, 1, plant.CountRows(&model.Indicator{}))
}

func TestCreateIndicator_HidesRepeatedIDOfAnotherDepartment(t *testing.T) {
	plant := apitest.NewPlant(t)
	id := uuid.New()
	createIndicator(plant, apitest.JSON{"id": id, "departmentId": plant.OtherDepartment.ID})

	assert.Equal(t, http.StatusNotFound, plant.Head.Post("/indicators", buildIndicatorBody(apitest.JSON{"id": id})).Status)
}

func TestUpdateIndicator_KeepsPastVerdicts(t *testing.T) {
	plant := apitest.NewPlant(t)
	path := createIndicator(plant, nil)
	postActual(plant.Member, path, "2027-02", 6)

	indicator := apitest.Decode[openapi.Indicator](plant.Head.Patch(path, apitest.JSON{"version": 1, "target": 7}))

	require.NotNil(t, indicator.Latest)
	assert.Equal(t, "5", indicator.Latest.Target.String())
	assert.Equal(t, new(false), indicator.Latest.IsTargetMet)
	assert.True(t, apitest.Decode[openapi.IndicatorActual](postActual(plant.Member, path, "2027-03", 6)).IsTargetMet)
}

func TestUpdateIndicator_ChangesPeriodOnlyWithoutActuals(t *testing.T) {
	plant := apitest.NewPlant(t)
	path := createIndicator(plant, nil)
	require.Equal(t, http.StatusOK, plant.Head.Patch(path, apitest.JSON{"version": 1, "period": "quarter"}).Status)
	postActual(plant.Member, path, "2026-Q4", 6)

	refusal := plant.Head.Patch(path, apitest.JSON{"version": 2, "period": "month"}).DecodeRefusal()

	assert.Contains(t, refusal.Fields, "period")
}

func TestUpdateIndicator_RejectsStaleVersion(t *testing.T) {
	plant := apitest.NewPlant(t)
	path := createIndicator(plant, nil)
	plant.Head.Patch(path, apitest.JSON{"version": 1, "target": 4})

	assert.Equal(t, apperror.VersionConflict, plant.Head.Patch(path, apitest.JSON{"version": 1, "target": 3}).DecodeRefusal().Code)
}
