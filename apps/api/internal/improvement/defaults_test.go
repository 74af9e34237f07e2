package improvement_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func buildDefaultsPath(sourceType string, id uuid.UUID, key string) string {
	query := url.Values{"sourceType": {sourceType}, "sourceId": {id.String()}}
	if key != "" {
		query.Set("sourceKey", key)
	}
	return "/topic-defaults?" + query.Encode()
}

func TestGetTopicDefaults_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get("/topic-defaults")
	})
}

func TestGetTopicDefaults_SuggestsTitleAndKindFromSource(t *testing.T) {
	plant := apitest.NewPlant(t)
	record := insertRecord(plant)

	for _, testCase := range []struct{ path, expectedTitle, expectedKind string }{
		{buildDefaultsPath("record", record.ID, ""), "Bore diameter out of spec", "inspection"},
		{buildDefaultsPath("control_chart", record.OutputID, "bore"), "Bore diameter variation", "process"},
		{buildDefaultsPath("indicator", insertIndicator(plant, nil).ID, ""), "Scrap rate off target", "indicator"},
		{buildDefaultsPath("node", insertNode(plant).ID, ""), "Control plan behind plan", "rd_schedule"},
		{buildDefaultsPath("board", insertBoard(plant).ID, ""), "Line 2 off target", "process"},
	} {
		defaults := apitest.Decode[openapi.TopicDefaults](plant.Member.Get(testCase.path))

		assert.Equal(t, testCase.expectedTitle, *defaults.Title)
		assert.EqualValues(t, testCase.expectedKind, *defaults.Kind)
	}
}

func TestGetTopicDefaults_SuggestsSourceDepartmentOnlyWithAccess(t *testing.T) {
	plant := apitest.NewPlant(t)
	path := buildDefaultsPath("board", insertBoard(plant).ID, "")

	forManager := apitest.Decode[openapi.TopicDefaults](plant.AddUser(model.RoleManager, plant.OtherDepartment).Get(path))
	forMember := apitest.Decode[openapi.TopicDefaults](plant.AddUser(model.RoleMember, plant.OtherDepartment).Get(path))

	assert.Equal(t, plant.Department.ID, *forManager.DepartmentID)
	assert.True(t, forManager.CanChooseDepartment)
	assert.Equal(t, plant.OtherDepartment.ID, *forMember.DepartmentID)
	assert.False(t, forMember.CanChooseDepartment)
}

func TestGetTopicDefaults_RejectsSourceThatCallerMayNotView(t *testing.T) {
	plant := apitest.NewPlant(t)
	caller := plant.AddUser(model.RoleHead, plant.OtherDepartment)

	response := caller.Get(buildDefaultsPath("node", insertNode(plant).ID, ""))

	assert.Contains(t, response.DecodeRefusal().Fields, "source.id")
}

func TestGetTopicDefaults_DoesNotCallARecordInSpecOutOfSpec(t *testing.T) {
	plant := apitest.NewPlant(t)
	record := plant.InsertRecord(plant.InsertTemplate(apitest.BoreField), plant.Now(), apitest.JSON{"bore": 12})

	defaults := apitest.Decode[openapi.TopicDefaults](plant.Member.Get(buildDefaultsPath("record", record.ID, "")))

	assert.Equal(t, "Final inspection", *defaults.Title)
}
