package board_test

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

func postValue(client *apitest.Client, boardPath string, value float64) apitest.Response {
	return client.Post(boardPath+"/values", apitest.JSON{"clientId": uuid.New(), "value": value})
}

func TestListBoardValues_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	path := createLineBoard(plant, plant.OtherDepartment)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get(path + "/values")
	})
}

func TestCreateBoardValue_Roles(t *testing.T) {
	plant := apitest.NewPlant(t)
	for path, expected := range map[string]apitest.Statuses{
		createLineBoard(plant, plant.Department):      apitest.ExpectForAll(http.StatusCreated),
		createLineBoard(plant, plant.OtherDepartment): {Member: 403, Lead: 403, Head: 403, Manager: 201, Admin: 201},
	} {
		plant.RunForEachRole(t, expected, func(caller *apitest.Client) apitest.Response { return postValue(caller, path, 412) })
	}
}

func TestCreateBoardValue_DerivesStatusFromThresholds(t *testing.T) {
	plant := apitest.NewPlant(t)
	cases := []struct {
		board    apitest.JSON
		expected map[float64]openapi.BoardStatus
	}{
		{
			apitest.JSON{"name": "Output", "direction": "higher", "amberThreshold": 380, "redThreshold": 320},
			map[float64]openapi.BoardStatus{380: "green", 379.9: "amber", 320: "amber", 319.9: "red", 0: "red"},
		},
		{
			apitest.JSON{"name": "Downtime", "direction": "lower", "amberThreshold": 0, "redThreshold": 45},
			map[float64]openapi.BoardStatus{-1: "green", 0: "green", 0.1: "amber", 45: "amber", 46: "red"},
		},
		{
			apitest.JSON{"name": "Stops", "direction": "lower", "redThreshold": 0},
			map[float64]openapi.BoardStatus{0: "green", 1: "red"},
		},
	}
	for _, thresholdCase := range cases {
		path := createBoard(plant, thresholdCase.board)
		for value, expected := range thresholdCase.expected {
			actual := apitest.Decode[openapi.BoardValue](postValue(plant.Member, path, value)).Status

			assert.Equal(t, expected, actual, "%s at %v", thresholdCase.board["name"], value)
		}
	}
}

func TestCreateBoardValue_UsesChosenStatusOnlyWithoutThresholds(t *testing.T) {
	plant := apitest.NewPlant(t)

	for path, expected := range map[string]openapi.BoardStatus{
		createBoard(plant, apitest.JSON{"name": "Audit"}): "amber",
		createLineBoard(plant, plant.Department):          "red",
	} {
		plant.Member.Post(path+"/values", apitest.JSON{"clientId": uuid.New(), "value": 0, "status": "amber"})

		assert.Equal(t, &expected, getBoard(plant.Member, path).Status)
	}
}

func TestCreateBoardValue_RequiresStatusWithoutThresholds(t *testing.T) {
	plant := apitest.NewPlant(t)

	refusal := postValue(plant.Member, createBoard(plant, apitest.JSON{"name": "Audit"}), 1).DecodeRefusal()

	assert.Contains(t, refusal.Fields, "status")
}

func TestCreateBoardValue_AddsLateValueToHistoryOnly(t *testing.T) {
	plant := apitest.NewPlant(t)
	path := createLineBoard(plant, plant.Department)
	postValue(plant.Member, path, 412)

	plant.Lead.Post(path+"/values", apitest.JSON{"clientId": uuid.New(), "value": 268, "enteredAt": apitest.StartTime.Add(-time.Hour)})

	assert.Equal(t, "412", getBoard(plant.Member, path).LastValue.String())
	history := apitest.Decode[openapi.BoardValuePage](plant.Member.Get(path + "/values")).Items
	require.Len(t, history, 2)
	assert.Equal(t, "268", history[1].Value.String())
	assert.Equal(t, "Test lead", history[1].Author.DisplayName)
}

func TestCreateBoardValue_ReplacesValueFromAClockThatRunsAhead(t *testing.T) {
	plant := apitest.NewPlant(t)
	path := createLineBoard(plant, plant.Department)
	plant.Lead.Post(path+"/values", apitest.JSON{"clientId": uuid.New(), "value": 268, "enteredAt": apitest.StartTime.AddDate(1, 0, 0)})
	plant.FakeClock.Advance(time.Minute)

	postValue(plant.Member, path, 412)

	assert.Equal(t, "412", getBoard(plant.Member, path).LastValue.String())
}

func TestCreateBoardValue_AcceptsRetryAfterThresholdsWereRemoved(t *testing.T) {
	plant := apitest.NewPlant(t)
	path := createLineBoard(plant, plant.Department)
	body := apitest.JSON{"clientId": uuid.New(), "value": 412}
	plant.Member.Post(path+"/values", body)
	plant.Head.Patch(path, apitest.JSON{"version": 1, "amberThreshold": nil, "redThreshold": nil})

	assert.Equal(t, http.StatusOK, plant.Member.Post(path+"/values", body).Status)
	assert.Equal(t, 1, plant.CountRows(&model.BoardValue{}))
}

func TestCreateBoardValue_MarksBoardAsUpdated(t *testing.T) {
	plant := apitest.NewPlant(t)
	path := createLineBoard(plant, plant.Department)
	plant.SetTime(apitest.StartTime.AddDate(0, 0, 2))

	postValue(plant.Member, path, 412)

	assert.Len(t, apitest.Decode[openapi.BoardPage](plant.Member.Get("/boards?updatedSince=2027-03-11T00:00:00Z")).Items, 1)
}

func TestCreateBoardValue_NotifiesAnotherUser(t *testing.T) {
	plant := apitest.NewPlant(t)
	board := model.Board{Entity: plant.NewEntity(), DepartmentID: plant.Department.ID, Name: "Audit", Direction: model.DirectionHigher}
	plant.Insert(&board)
	plant.Listen()
	subscription := plant.Events.Subscribe(plant.Organisation.ID, plant.Head.User.ID)
	defer subscription.Close()

	response := plant.Member.Post("/boards/"+board.ID.String()+"/values", apitest.JSON{"clientId": uuid.New(), "value": 1, "status": "green"})

	require.Equal(t, http.StatusCreated, response.Status)
	<-subscription.Changed
	assert.Equal(t, []string{"Boards"}, subscription.TakeTags())
}
