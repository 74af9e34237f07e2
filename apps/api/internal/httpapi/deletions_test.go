package httpapi_test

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

func requireDeleted(t *testing.T, caller *apitest.Client, path string) {
	t.Helper()
	response := caller.Delete(path)
	require.Equal(t, http.StatusNoContent, response.Status, string(response.Body))
}

func createTopicPath(plant *apitest.Plant, source apitest.JSON) string {
	return "/topics/" + createResource(plant, "/topics", apitest.JSON{"title": "Oversize bores", "kind": "process", "dueDate": "2027-03-31", "source": source})
}

func TestDeleteProject_LeavesEveryReadOfItsRecordsWorking(t *testing.T) {
	plant := apitest.NewPlant(t)
	template := plant.InsertTemplate(apitest.BoreField)
	record := plant.InsertRecord(template, apitest.StartTime, apitest.JSON{"bore": 12.08}, "bore")
	recordTopicPath := createTopicPath(plant, apitest.JSON{"type": "record", "id": record.ID})
	chartTopicPath := createTopicPath(plant, apitest.JSON{"type": "control_chart", "id": template.ID, "key": "bore"})

	requireDeleted(t, plant.Lead, "/projects/"+template.ProjectID.String())

	for _, path := range []string{
		"/quality-records/" + record.ID.String(), "/files?parentType=record&parentId=" + record.ID.String(),
		"/outputs/" + template.ID.String() + "/control-chart", "/exports/quality-records?outputId=" + template.ID.String(),
		recordTopicPath, recordTopicPath + "/effect", chartTopicPath, chartTopicPath + "/effect", "/home", "/monitoring/quality",
	} {
		assert.Equal(t, http.StatusOK, plant.Head.Get(path).Status, path)
	}
}

func TestDeleteProject_LeavesAQueuedRecordReviewable(t *testing.T) {
	plant := apitest.NewPlant(t)
	template := plant.InsertTemplate(apitest.BoreField)
	requireDeleted(t, plant.Lead, "/projects/"+template.ProjectID.String())

	record := apitest.Decode[resource](plant.Member.Post("/quality-records",
		apitest.JSON{"clientId": uuid.New(), "outputId": template.ID, "values": apitest.JSON{"bore": 12.08}}))

	assert.Equal(t, http.StatusOK, plant.Head.Post("/quality-records/"+record.ID.String()+"/review", apitest.JSON{"disposition": "scrap"}).Status)
}

func TestDeleteIndicator_KeepsTheDescriptionOfATopicSource(t *testing.T) {
	plant := apitest.NewPlant(t)
	indicatorID := createResource(plant, "/indicators", apitest.JSON{"name": "Scrap rate", "target": 5, "direction": "lower"})
	topicPath := createTopicPath(plant, apitest.JSON{"type": "indicator", "id": indicatorID})

	requireDeleted(t, plant.Head, "/indicators/"+indicatorID)

	actual := apitest.Decode[openapi.Topic](plant.Head.Get(topicPath)).Source
	assert.Equal(t, "Scrap rate", actual.Title)
	assert.False(t, actual.CanOpen)
}

func TestDeleteBoard_RefusesAValueThatWasStillQueued(t *testing.T) {
	plant := apitest.NewPlant(t)
	boardPath := "/boards/" + createResource(plant, "/boards", apitest.JSON{"name": "Line 1", "redThreshold": 320})

	requireDeleted(t, plant.Head, boardPath)

	assert.Equal(t, apperror.NotFound, plant.Member.Post(boardPath+"/values", apitest.JSON{"clientId": uuid.New(), "value": 400}).DecodeRefusal().Code)
}

func TestDeleteDepartment_RefusesADepartmentWithAnyKindOfData(t *testing.T) {
	plant := apitest.NewPlant(t)

	for path, body := range map[string]apitest.JSON{
		"/projects":    {"title": "Valve housing", "dueDate": "2027-06-30"},
		"/boards":      {"name": "Line 1"},
		"/indicators":  {"name": "Scrap rate", "target": 5, "direction": "lower"},
		"/changes":     {"title": "New coolant", "type": "material", "productRef": "Housing", "element": "Reaming"},
		"/topics":      {"title": "Oversize bores", "kind": "process", "dueDate": "2027-03-31"},
		"/invitations": {"email": "ana@example.com", "role": "member"},
	} {
		department := model.Department{Entity: plant.NewEntity(), Name: path}
		plant.Insert(&department)
		body["departmentId"] = department.ID
		require.Equal(t, http.StatusCreated, plant.Admin.Post(path, body).Status, path)

		assert.Equal(t, apperror.ResourceInUse, plant.Admin.Delete("/departments/"+department.ID.String()).DecodeRefusal().Code, path)
	}
}
