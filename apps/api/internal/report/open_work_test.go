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

func buildOpenWorkPath(user *apitest.Client) string {
	return "/users/" + user.User.ID.String() + "/open-work"
}

func listOpenWorkTypes(plant *apitest.Plant, user *apitest.Client) []string {
	var types []string
	for _, item := range apitest.Decode[openapi.OpenWorkPage](plant.Admin.Get(buildOpenWorkPath(user))).Items {
		types = append(types, string(item.Type))
	}
	return types
}

func TestListOpenWork_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	expected := apitest.ExpectForAll(http.StatusForbidden)
	expected.Admin = http.StatusOK
	plant.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response {
		return caller.Get(buildOpenWorkPath(plant.Member))
	})
}

func TestListOpenWork_ListsEachTypeByDueDate(t *testing.T) {
	plant := apitest.NewPlant(t)
	insertNode(plant, plant.Member, model.NodeInProgress, 2, nil)
	topic := buildTopic(plant, model.TopicInProgress)
	plant.Insert(&topic, &model.TopicTask{
		Entity: plant.NewEntity(), TopicID: topic.ID, Title: "Sort the lot", Type: model.TaskContainment,
		OwnerID: plant.Member.User.ID, DueDate: apitest.Today.AddDays(1),
	})
	plant.Deactivate(plant.Member)

	assert.Equal(t, []string{"topic", "task", "node"}, listOpenWorkTypes(plant, plant.Member))
	assert.Equal(t, []string{"project"}, listOpenWorkTypes(plant, plant.Lead))
	assert.Equal(t, []string{"review"}, listOpenWorkTypes(plant, plant.Head))
}

func TestListOpenWork_OmitsFinishedItems(t *testing.T) {
	plant := apitest.NewPlant(t)
	insertNode(plant, plant.Member, model.NodeDone, 0, new(apitest.StartTime))

	assert.Empty(t, listOpenWorkTypes(plant, plant.Member))
	assert.Empty(t, listOpenWorkTypes(plant, plant.Lead))
}

func TestListOpenWork_ContinuesAfterCursor(t *testing.T) {
	plant := apitest.NewPlant(t)
	insertNode(plant, plant.Member, model.NodeInProgress, 1, nil)
	insertNode(plant, plant.Member, model.NodeInProgress, 2, nil)
	path := buildOpenWorkPath(plant.Member)
	firstPage := apitest.Decode[openapi.OpenWorkPage](plant.Admin.Get(path + "?limit=1"))

	actual := apitest.Decode[openapi.OpenWorkPage](plant.Admin.Get(path + "?cursor=" + *firstPage.NextCursor)).Items

	require.Len(t, actual, 1)
	assert.Equal(t, apitest.Today.AddDays(2), actual[0].DueDate)
}

func TestListOpenWork_HidesUserOfAnotherOrganisation(t *testing.T) {
	plant := apitest.NewPlant(t)

	response := plant.Admin.Get(buildOpenWorkPath(plant.AddOrganisation().Member))

	assert.Equal(t, http.StatusNotFound, response.Status)
}
