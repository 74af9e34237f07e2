package controlchart_test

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

var managerStatuses = apitest.Statuses{Member: 403, Lead: 200, Head: 200, Manager: 200, Admin: 200}

func fixBaseline(caller *apitest.Client, output model.Output) apitest.Response {
	return caller.Post(buildChartPath(output)+"/baseline", apitest.JSON{"fieldKey": "bore"})
}

func releaseBaseline(caller *apitest.Client, output model.Output) apitest.Response {
	return caller.Delete(buildChartPath(output) + "/baseline?fieldKey=bore")
}

func setRules(caller *apitest.Client, output model.Output, rules []int) apitest.Response {
	return caller.Post(buildChartPath(output)+"/rules", apitest.JSON{"fieldKey": "bore", "rules": rules})
}

func TestFixControlChartBaseline_Roles(t *testing.T) {
	plant, output, _ := createChart(t, apitest.BoreField, stableReadings...)
	plant.RunForEachRole(t, managerStatuses, func(caller *apitest.Client) apitest.Response { return fixBaseline(caller, output) })
}

func TestReleaseControlChartBaseline_Roles(t *testing.T) {
	plant, output, _ := createChart(t, apitest.BoreField)
	plant.RunForEachRole(t, managerStatuses, func(caller *apitest.Client) apitest.Response { return releaseBaseline(caller, output) })
}

func TestSetControlChartRules_Roles(t *testing.T) {
	plant, output, _ := createChart(t, apitest.BoreField)
	plant.RunForEachRole(t, managerStatuses, func(caller *apitest.Client) apitest.Response { return setRules(caller, output, []int{1}) })
}

func TestFixControlChartBaseline_RefusesAnotherDepartment(t *testing.T) {
	plant, output, _ := createChart(t, apitest.BoreField, stableReadings...)
	for _, role := range []model.Role{model.RoleLead, model.RoleHead} {
		caller := plant.AddUser(role, plant.OtherDepartment)

		assert.Equal(t, http.StatusForbidden, fixBaseline(caller, output).Status)
		assert.Empty(t, getChart(caller, output).AllowedActions)
	}
}

func TestFixControlChartBaseline_KeepsTheLimitsAfterNewReadings(t *testing.T) {
	plant, output, _ := createChart(t, apitest.BoreField, stableReadings...)
	expected := apitest.Decode[openapi.ControlChart](fixBaseline(plant.Lead, output))
	record := plant.InsertBoreReadings(output, apitest.StartTime, 12.045)[0]

	actual := getChart(plant.Member, output)

	assert.Equal(t, expected.UpperControlLimit, actual.UpperControlLimit)
	assert.Equal(t, []openapi.RuleViolation{{Rule: 1, StartIndex: 6, PointIndex: 6, RecordID: record.ID, IsUpward: true}}, actual.RuleViolations)
	assert.Equal(t, []int{1}, actual.Points[6].ViolatedRules)
}

func TestFixControlChartBaseline_UsesThePeriodWithoutExcludedRecords(t *testing.T) {
	plant, output, records := createChart(t, apitest.BoreField, 50, 1, 50, 3, 50)

	actual := apitest.Decode[openapi.ControlChart](plant.Lead.Post(buildChartPath(output)+"/baseline", apitest.JSON{
		"fieldKey": "bore", "from": records[1].EnteredAt, "to": records[3].EnteredAt, "excludedRecordIds": []uuid.UUID{records[2].ID},
	}))

	assert.Equal(t, 2.0, *actual.CenterLine)
	assert.Equal(t, &openapi.ControlChartBaseline{
		ReadingCount: 2, From: records[1].EnteredAt, To: records[3].EnteredAt, FixedAt: apitest.StartTime,
		FixedBy: openapi.UserSummary{ID: plant.Lead.User.ID, DisplayName: "Test lead", Active: true},
	}, actual.Baseline)
}

func TestFixControlChartBaseline_RejectsReadingsWithoutVariation(t *testing.T) {
	for _, readings := range [][]float64{{}, {12}, {12, 12, 12}} {
		plant, output, _ := createChart(t, apitest.BoreField, readings...)

		assert.Equal(t, apperror.ValidationFailed, fixBaseline(plant.Lead, output).DecodeRefusal().Code)
	}
}

func TestReleaseControlChartBaseline_LetsTheLimitsFollowTheData(t *testing.T) {
	plant, output, _ := createChart(t, apitest.BoreField, 1, 3)
	require.Equal(t, http.StatusOK, fixBaseline(plant.Lead, output).Status)
	plant.InsertBoreReadings(output, apitest.StartTime, 8)

	actual := apitest.Decode[openapi.ControlChart](releaseBaseline(plant.Lead, output))

	assert.Nil(t, actual.Baseline)
	assert.Equal(t, 4.0, *actual.CenterLine)
	assert.Equal(t, 2, plant.CountRows(&model.AuditEntry{}))
}

func TestSetControlChartRules_ReplacesTheDefaultsAndKeepsTheBaseline(t *testing.T) {
	plant, output, _ := createChart(t, apitest.BoreField, stableReadings...)
	require.Equal(t, []int{1, 2, 3}, apitest.Decode[openapi.ControlChart](fixBaseline(plant.Lead, output)).Rules)

	for _, expected := range [][]int{{5, 8}, {}} {
		actual := apitest.Decode[openapi.ControlChart](setRules(plant.Lead, output, expected))

		assert.Equal(t, expected, actual.Rules)
		assert.NotNil(t, actual.Baseline)
	}
}

func TestSetControlChartRules_RejectsUnknownAndRepeatedRules(t *testing.T) {
	plant, output, _ := createChart(t, apitest.BoreField)
	for _, rules := range [][]int{{0}, {9}, {1, 1}} {
		assert.Equal(t, http.StatusBadRequest, setRules(plant.Lead, output, rules).Status)
	}
}
