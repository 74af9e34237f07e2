package controlchart_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func createFixedChart(t *testing.T) (*apitest.Plant, model.Output) {
	plant := apitest.NewPlant(t)
	output := plant.InsertTemplate(model.TemplateField{Key: "length", Label: "Length", Type: model.FieldNumber}, apitest.BoreField)
	plant.InsertBoreReadings(output, apitest.StartTime.Add(-time.Hour), stableReadings...)
	require.Equal(t, http.StatusOK, fixBaseline(plant.Lead, output).Status)
	return plant, output
}

func enterReadings(t *testing.T, plant *apitest.Plant, output model.Output, readings ...float64) {
	for _, reading := range readings {
		response := plant.Member.Post("/quality-records", apitest.JSON{
			"clientId": uuid.New(), "outputId": output.ID, "templateVersion": 1, "values": apitest.JSON{"bore": reading}, "enteredAt": plant.Now(),
		})
		require.Equal(t, http.StatusCreated, response.Status, string(response.Body))
	}
}

func TestNotifyViolations_MessagesTheHeadAboutADriftWithinSpecification(t *testing.T) {
	plant, output := createFixedChart(t)
	enterReadings(t, plant, output, 11.995, 12.0, 12.005, 12.01)
	require.Empty(t, plant.ListMessages(plant.Head))

	enterReadings(t, plant, output, 12.015)

	actual := plant.ListMessages(plant.Head)
	require.Len(t, actual, 1)
	assert.Equal(t, model.MessageRuleViolation, actual[0].Kind)
	assert.Equal(t, output.ID, actual[0].RefID)
	assert.Equal(t, "Bore diameter in Final inspection: 6 points in a row are rising.", actual[0].Text)
}

func TestCreateQualityRecord_SendsAViolationMessageWithTheKeyOfEachField(t *testing.T) {
	plant, output := createFixedChart(t)
	for index, length := range []float64{40, 40.1, 39.9, 40} {
		plant.InsertRecord(output, apitest.StartTime.Add(time.Duration(index-30)*time.Minute), apitest.JSON{"length": length})
	}
	require.Equal(t, http.StatusOK, plant.Lead.Post(buildChartPath(output)+"/baseline", apitest.JSON{"fieldKey": "length"}).Status)
	enterReadings(t, plant, output, 12.045)
	plant.FakeClock.Advance(time.Minute)

	response := plant.Member.Post("/quality-records", apitest.JSON{"clientId": uuid.New(), "outputId": output.ID, "values": apitest.JSON{"length": 45}})

	require.Equal(t, http.StatusCreated, response.Status, string(response.Body))
	actual := apitest.Decode[openapi.MessagePage](plant.Head.Get("/messages?kind=rule_violation")).Items
	require.Len(t, actual, 2)
	assert.Equal(t, new("length"), actual[0].FieldKey)
	assert.Equal(t, new("bore"), actual[1].FieldKey)
}

func TestNotifyViolations_SendsOneMessagePerFieldAndLocalDay(t *testing.T) {
	plant, output := createFixedChart(t)
	plant.SetTimeZone("America/Sao_Paulo")
	enterReadings(t, plant, output, 12.045)
	plant.SetTime(time.Date(2027, time.March, 11, 2, 59, 0, 0, time.UTC))
	enterReadings(t, plant, output, 12.045)
	require.Len(t, plant.ListMessages(plant.Head), 1)

	plant.FakeClock.Advance(time.Minute)
	enterReadings(t, plant, output, 12.045)

	assert.Len(t, plant.ListMessages(plant.Head), 2)
}

func TestNotifyViolations_IgnoresAViolationThatEndsAtAnEarlierPoint(t *testing.T) {
	plant, output := createFixedChart(t)
	plant.InsertBoreReadings(output, apitest.StartTime.Add(-time.Minute), 12.045)

	enterReadings(t, plant, output, 12)

	assert.Empty(t, plant.ListMessages(plant.Head))
}

func TestNotifyViolations_JudgesALateRecordAtItsEntryTime(t *testing.T) {
	plant, output := createFixedChart(t)
	plant.InsertBoreReadings(output, apitest.StartTime.Add(time.Hour), slices.Repeat(stableReadings, 3)...)

	enterReadings(t, plant, output, 12.045)

	assert.Len(t, plant.ListMessages(plant.Head), 1)
}

func TestNotifyViolations_SendsNothingWithoutABaseline(t *testing.T) {
	plant, output := createFixedChart(t)
	require.Equal(t, http.StatusOK, releaseBaseline(plant.Lead, output).Status)

	enterReadings(t, plant, output, 11.995, 12.0, 12.005, 12.01, 12.015, 12.045)

	assert.Empty(t, plant.ListMessages(plant.Head))
}

func TestNotifyViolations_IgnoresARuleThatIsOff(t *testing.T) {
	plant, output := createFixedChart(t)
	require.Equal(t, http.StatusOK, setRules(plant.Lead, output, []int{2}).Status)

	enterReadings(t, plant, output, 12.045)

	assert.Empty(t, plant.ListMessages(plant.Head))
}

func TestGetControlChart_DefaultsToTheFieldOfTheLatestMessage(t *testing.T) {
	plant, output := createFixedChart(t)
	require.Equal(t, "length", apitest.Decode[openapi.ControlChart](plant.Head.Get(buildChartPath(output))).Field.Key)

	enterReadings(t, plant, output, 12.045)

	assert.Equal(t, "bore", apitest.Decode[openapi.ControlChart](plant.Head.Get(buildChartPath(output))).Field.Key)
}
