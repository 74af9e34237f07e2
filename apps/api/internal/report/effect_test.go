package report_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func buildEffectPath(topic model.Topic) string {
	return "/topics/" + topic.ID.String() + "/effect"
}

func getEffect(plant *apitest.Plant, topic model.Topic) openapi.TopicEffect {
	return apitest.Decode[openapi.TopicEffect](plant.Head.Get(buildEffectPath(topic)))
}

func insertSourcedTopic(plant *apitest.Plant, sourceType model.SourceType, sourceID uuid.UUID, sourceKey *string) model.Topic {
	topic := buildTopic(plant, model.TopicInProgress)
	topic.SourceType, topic.SourceID, topic.SourceKey = &sourceType, &sourceID, sourceKey
	plant.Insert(&topic)
	return topic
}

func insertDoneTask(plant *apitest.Plant, topic model.Topic, taskType model.TaskType, completedAt time.Time) {
	plant.Insert(&model.TopicTask{
		Entity: plant.NewEntity(), TopicID: topic.ID, Title: "Fit a tool counter", Type: taskType,
		OwnerID: topic.OwnerID, DueDate: apitest.Today, Done: true, CompletedAt: &completedAt,
	})
}

func TestGetTopicEffect_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := buildTopic(plant, model.TopicOpen)
	plant.Insert(&topic)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get(buildEffectPath(topic))
	})
}

func TestGetTopicEffect_HidesATopicOfAnotherDepartment(t *testing.T) {
	plant := apitest.NewPlant(t)
	topic := buildTopic(plant, model.TopicOpen)
	plant.Insert(&topic)

	assert.Equal(t, http.StatusNotFound, plant.AddUser(model.RoleHead, plant.OtherDepartment).Get(buildEffectPath(topic)).Status)
}

func TestGetTopicEffect_ComparesPpkAroundTheLastCorrectiveTask(t *testing.T) {
	plant := apitest.NewPlant(t)
	output := plant.InsertTemplate(apitest.BoreField)
	plant.InsertBoreReadings(output, addHours(-5), 12.02, 12.05)
	topic := insertSourcedTopic(plant, model.SourceRecord, insertFailedRecord(plant, output, addHours(-3)).ID, nil)
	insertDoneTask(plant, topic, model.TaskCorrective, addHours(-4))
	insertDoneTask(plant, topic, model.TaskCorrective, addHours(-3))
	insertDoneTask(plant, topic, model.TaskPreventive, apitest.StartTime)
	plant.InsertBoreReadings(output, addHours(-1), 11.99, 12, 12.01)

	actual := getEffect(plant, topic)

	assert.Equal(t, addHours(-3), *actual.CorrectedAt)
	assert.Equal(t, openapi.EffectMetricPpk, actual.Comparison.Metric)
	assert.InDelta(t, 0, *actual.Comparison.Before.Value, 1e-9)
	assert.InDelta(t, 5.0/3, *actual.Comparison.After.Value, 1e-9)
	assert.True(t, *actual.Comparison.IsImproved)
}

func TestGetTopicEffect_HasNoAfterSideUntilACorrectiveTaskIsDone(t *testing.T) {
	plant := apitest.NewPlant(t)
	output := plant.InsertTemplate(apitest.BoreField)
	plant.InsertBoreReadings(output, apitest.StartTime, 12, 12.01)

	actual := getEffect(plant, insertSourcedTopic(plant, model.SourceControlChart, output.ID, new("bore"))).Comparison

	assert.Len(t, actual.Before.Points, 2)
	assert.Empty(t, actual.After.Points)
	assert.Nil(t, actual.IsImproved)
}

func TestGetTopicEffect_ComparesThePassPercentageOfAYesNoField(t *testing.T) {
	plant := apitest.NewPlant(t)
	output := plant.InsertTemplate(burrField)
	topic := insertSourcedTopic(plant, model.SourceRecord, plant.InsertRecord(output, addHours(-2), apitest.JSON{"burrs": false}, "burrs").ID, nil)
	insertDoneTask(plant, topic, model.TaskCorrective, addHours(-1))
	plant.InsertRecord(output, apitest.StartTime, apitest.JSON{"burrs": true})

	actual := getEffect(plant, topic).Comparison

	assert.Equal(t, openapi.EffectMetricPassPercent, actual.Metric)
	assert.Equal(t, []float64{0, 100}, []float64{*actual.Before.Value, *actual.After.Value})
}

func TestGetTopicEffect_DividesActualsByPeriod(t *testing.T) {
	plant := apitest.NewPlant(t)
	indicator := insertIndicator(plant, plant.Department, model.PeriodMonth)
	topic := insertSourcedTopic(plant, model.SourceIndicator, indicator.ID, new("2027-02"))
	insertDoneTask(plant, topic, model.TaskCorrective, addHours(-1))
	insertActual(plant, indicator, "2027-01", 8, addHours(-48))
	insertActual(plant, indicator, "2027-02", 6, apitest.StartTime)
	insertActual(plant, indicator, "2027-03", 4, apitest.StartTime)

	actual := getEffect(plant, topic).Comparison

	assert.Equal(t, []float64{7, 4}, []float64{*actual.Before.Value, *actual.After.Value})
	assert.True(t, *actual.IsImproved)
}

func TestGetTopicEffect_IgnoresBoardValuesEnteredAfterClosing(t *testing.T) {
	plant := apitest.NewPlant(t)
	board := insertBoard(plant)
	topic := insertSourcedTopic(plant, model.SourceBoard, board.ID, nil)
	insertBoardValue(plant, board, 300, addHours(-4))
	insertDoneTask(plant, topic, model.TaskCorrective, addHours(-3))
	insertBoardValue(plant, board, 280, addHours(-2))
	require.NoError(t, plant.DB.Model(&topic).Update("closed_at", addHours(-1)).Error)
	insertBoardValue(plant, board, 900, apitest.StartTime)

	actual := getEffect(plant, topic).Comparison

	assert.Equal(t, []float64{300, 280}, []float64{*actual.Before.Value, *actual.After.Value})
	assert.False(t, *actual.IsImproved)
}

func TestGetTopicEffect_HasNoComparisonForADeletedSource(t *testing.T) {
	plant := apitest.NewPlant(t)

	assert.Nil(t, getEffect(plant, insertSourcedTopic(plant, model.SourceBoard, uuid.New(), nil)).Comparison)
}

func TestGetTopicEffect_DoesNotCountABlankAnswerAsPassing(t *testing.T) {
	plant := apitest.NewPlant(t)
	output := plant.InsertTemplate(apitest.BoreField, burrField)
	topic := insertSourcedTopic(plant, model.SourceRecord, plant.InsertRecord(output, addHours(-2), apitest.JSON{"burrs": false}, "burrs").ID, nil)
	insertDoneTask(plant, topic, model.TaskCorrective, addHours(-1))
	plant.InsertRecord(output, apitest.StartTime, apitest.JSON{"bore": 12})

	actual := getEffect(plant, topic).Comparison

	assert.Empty(t, actual.After.Points)
	assert.Nil(t, actual.IsImproved)
}

func TestGetTopicEffect_KeepsAnActualThatWasReplacedAfterClosing(t *testing.T) {
	plant := apitest.NewPlant(t)
	indicator := insertIndicator(plant, plant.Department, model.PeriodMonth)
	topic := insertSourcedTopic(plant, model.SourceIndicator, indicator.ID, new("2027-02"))
	insertActual(plant, indicator, "2027-02", 8, addHours(-48))
	require.NoError(t, plant.DB.Model(&topic).Update("closed_at", addHours(-1)).Error)
	replacement := apitest.JSON{"clientId": uuid.New(), "periodKey": "2027-02", "value": 4, "replaceExisting": true}
	require.Equal(t, http.StatusCreated, plant.Member.Post("/indicators/"+indicator.ID.String()+"/actuals", replacement).Status)

	actual := getEffect(plant, topic).Comparison

	assert.Equal(t, new(8.0), actual.Before.Value)
}
