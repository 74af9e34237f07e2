package indicator_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/apperror"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func postActual(client *apitest.Client, indicatorPath, periodKey string, value float64) apitest.Response {
	return client.Post(indicatorPath+"/actuals", apitest.JSON{"clientId": uuid.New(), "periodKey": periodKey, "value": value})
}

func buildReplacementBody(periodKey string, value float64) apitest.JSON {
	return apitest.JSON{"clientId": uuid.New(), "periodKey": periodKey, "value": value, "replaceExisting": true}
}

func TestListIndicatorActuals_Roles(t *testing.T) {
	runForBothDepartments(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client, path string) apitest.Response {
		return caller.Get(path + "/actuals")
	})
}

func TestCreateIndicatorActual_Roles(t *testing.T) {
	runForBothDepartments(t, apitest.ExpectForAll(http.StatusCreated), func(caller *apitest.Client, path string) apitest.Response {
		return postActual(caller, path, "2027-02", 4)
	})
}

func TestCreateIndicatorActual_JudgesValueByDirection(t *testing.T) {
	plant := apitest.NewPlant(t)

	for direction, verdictsByValue := range map[string]map[float64]bool{
		"lower":  {6: false, 5.0001: false, 5: true, 0: true, -1: true},
		"higher": {6: true, 5: true, 4.9999: false, 0: false},
	} {
		for value, expected := range verdictsByValue {
			path := createIndicator(plant, apitest.JSON{"direction": direction, "target": 5})

			actual := apitest.Decode[openapi.IndicatorActual](postActual(plant.Member, path, "2027-02", value))

			assert.Equal(t, expected, actual.IsTargetMet, "%s with %v", direction, value)
		}
	}
}

func TestCreateIndicatorActual_RejectsMalformedOrFuturePeriod(t *testing.T) {
	plant := apitest.NewPlant(t)

	for period, periodKeys := range map[string][]string{
		"month":   {"", "2027-3", "2026-13", "2027-Q1", "2027-W09", "March", "2027-04"},
		"quarter": {"2027-02", "2026-Q5", "2027-Q2"},
	} {
		path := createIndicator(plant, apitest.JSON{"period": period})
		for _, periodKey := range periodKeys {
			assert.Contains(t, postActual(plant.Member, path, periodKey, 4).DecodeRefusal().Fields, "periodKey", periodKey)
		}
	}
}

func TestCreateIndicatorActual_StartsPeriodInOrganisationTimeZone(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.SetTimeZone("Asia/Tokyo")
	plant.SetTime(time.Date(2027, time.March, 31, 16, 0, 0, 0, time.UTC))

	assert.Equal(t, http.StatusCreated, postActual(plant.Member, createIndicator(plant, nil), "2027-04", 4).Status)
}

func TestCreateIndicatorActual_RejectsSecondActualOfPeriod(t *testing.T) {
	plant := apitest.NewPlant(t)
	path := createIndicator(plant, nil)
	postActual(plant.Member, path, "2027-02", 6)

	refusal := postActual(plant.Lead, path, "2027-02", 4).DecodeRefusal()

	assert.Equal(t, apperror.ActualExists, refusal.Code)
	assert.Equal(t, "This period already has an actual of 6%.", refusal.Message)
}

func TestCreateIndicatorActual_KeepsReplacedActualAsHistory(t *testing.T) {
	plant := apitest.NewPlant(t)
	path := createIndicator(plant, nil)
	postActual(plant.Member, path, "2027-02", 6)

	plant.Lead.Post(path+"/actuals", buildReplacementBody("2027-02", 4))

	current := apitest.Decode[openapi.IndicatorActualPage](plant.Member.Get(path + "/actuals")).Items
	history := apitest.Decode[openapi.IndicatorActualPage](plant.Member.Get(path + "/actuals?includeReplaced=true")).Items
	require.Len(t, current, 1)
	assert.Equal(t, "Test lead", current[0].Author.DisplayName)
	require.Len(t, history, 2)
	assert.NotNil(t, history[1].ReplacedAt)
}

func TestCreateIndicatorActual_DoesNotRestoreReplacedActualOnRetry(t *testing.T) {
	plant := apitest.NewPlant(t)
	path := createIndicator(plant, nil)
	firstBody := buildReplacementBody("2027-02", 6)
	plant.Member.Post(path+"/actuals", firstBody)
	plant.Lead.Post(path+"/actuals", buildReplacementBody("2027-02", 4))

	response := plant.Member.Post(path+"/actuals", firstBody)

	assert.Equal(t, http.StatusOK, response.Status)
	assert.Equal(t, "4", getIndicator(plant, path).Latest.Value.String())
}

func TestCreateIndicatorActual_AcceptsRetryAfterIndicatorWasTransferred(t *testing.T) {
	plant := apitest.NewPlant(t)
	path := createIndicator(plant, nil)
	body := apitest.JSON{"clientId": uuid.New(), "periodKey": "2027-02", "value": 6}
	plant.Member.Post(path+"/actuals", body)
	plant.Admin.Patch(path, apitest.JSON{"version": 1, "departmentId": plant.OtherDepartment.ID})

	assert.Equal(t, http.StatusOK, plant.Member.Post(path+"/actuals", body).Status)
}

func TestCreateIndicatorActual_AcceptsOneOfSimultaneousEntries(t *testing.T) {
	plant := apitest.NewPlant(t)
	path := createIndicator(plant, nil)

	statuses := make([]int, 4)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = postActual(plant.Member, path, "2027-02", 4).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{201, 409, 409, 409}, statuses)
	assert.Equal(t, 1, plant.CountRows(&model.IndicatorActual{}))
}
