package improvement_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func buildTopicPath(topic openapi.Topic) string {
	return "/topics/" + topic.ID.String()
}

func buildTaskPath(task openapi.TopicTask) string {
	return "/topic-tasks/" + task.ID.String()
}

func postTopic(caller *apitest.Client, overrides apitest.JSON) apitest.Response {
	body := apitest.JSON{"title": "Oversize bores", "kind": "inspection", "dueDate": "2027-03-31"}
	maps.Copy(body, overrides)
	return caller.Post("/topics", body)
}

func createTopic(caller *apitest.Client, overrides apitest.JSON) openapi.Topic {
	return apitest.Decode[openapi.Topic](postTopic(caller, overrides))
}

func getTopic(caller *apitest.Client, topic openapi.Topic) openapi.Topic {
	return apitest.Decode[openapi.Topic](caller.Get(buildTopicPath(topic)))
}

func patchTopic(caller *apitest.Client, topic openapi.Topic, body apitest.JSON) apitest.Response {
	body["version"] = topic.Version
	return caller.Patch(buildTopicPath(topic), body)
}

// setState bypasses the workflow and keeps the version.
func setState(t *testing.T, plant *apitest.Plant, topic openapi.Topic, state model.TopicState) openapi.Topic {
	t.Helper()
	require.NoError(t, plant.DB.Model(&model.Topic{}).Where("id = ?", topic.ID).Update("state", state).Error)
	return topic
}

func postTransition(caller *apitest.Client, topic openapi.Topic, state model.TopicState, overrides apitest.JSON) apitest.Response {
	body := apitest.JSON{"state": state, "version": topic.Version, "comment": "See lot 2701-C"}
	maps.Copy(body, overrides)
	return caller.Post(buildTopicPath(topic)+"/transitions", body)
}

func postTask(caller *apitest.Client, topic openapi.Topic, overrides apitest.JSON) apitest.Response {
	body := apitest.JSON{"title": "Fit a tool counter"}
	maps.Copy(body, overrides)
	return caller.Post(buildTopicPath(topic)+"/tasks", body)
}

func createTask(caller *apitest.Client, topic openapi.Topic, overrides apitest.JSON) openapi.TopicTask {
	return apitest.Decode[openapi.TopicTask](postTask(caller, topic, overrides))
}

func patchTask(caller *apitest.Client, task openapi.TopicTask, body apitest.JSON) apitest.Response {
	body["version"] = task.Version
	return caller.Patch(buildTaskPath(task), body)
}

func listHistory(caller *apitest.Client, topic openapi.Topic) []openapi.AuditEntry {
	return apitest.Decode[openapi.AuditEntryPage](caller.Get("/audit-entries?refType=topic&refId=" + topic.ID.String())).Items
}
