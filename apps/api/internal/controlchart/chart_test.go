package controlchart_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

var stableReadings = []float64{12.0, 12.01, 11.99, 12.0, 12.01, 11.99}

func buildChartPath(output model.Output) string {
	return "/outputs/" + output.ID.String() + "/control-chart"
}

func getChart(caller *apitest.Client, output model.Output) openapi.ControlChart {
	return apitest.Decode[openapi.ControlChart](caller.Get(buildChartPath(output) + "?fieldKey=bore"))
}

func createChart(t *testing.T, field model.TemplateField, readings ...float64) (*apitest.Plant, model.Output, []model.QualityRecord) {
	plant := apitest.NewPlant(t)
	output := plant.InsertTemplate(field)
	return plant, output, plant.InsertBoreReadings(output, apitest.StartTime.Add(-time.Hour), readings...)
}

func addVersion(t *testing.T, plant *apitest.Plant, output *model.Output, fields ...model.TemplateField) {
	plant.Insert(&model.TemplateVersion{OutputID: output.ID, Number: output.TemplateVersion + 1, Fields: fields})
	require.NoError(t, plant.DB.Model(output).Update("template_version", output.TemplateVersion+1).Error)
}

func TestGetControlChart_Roles(t *testing.T) {
	plant, output, _ := createChart(t, apitest.BoreField)
	plant.RunForEachRole(t, apitest.ExpectForAll(http.StatusOK), func(caller *apitest.Client) apitest.Response {
		return caller.Get(buildChartPath(output))
	})
}

func TestGetControlChart_HidesAnotherOrganisation(t *testing.T) {
	plant, output, _ := createChart(t, apitest.BoreField)

	assert.Equal(t, http.StatusNotFound, plant.AddOrganisation().Admin.Get(buildChartPath(output)).Status)
}

func TestGetControlChart_RejectsAFieldThatIsNotANumber(t *testing.T) {
	plant, output, _ := createChart(t, model.TemplateField{Key: "note", Label: "Note", Type: model.FieldText})

	assert.Contains(t, plant.Member.Get(buildChartPath(output)+"?fieldKey=note").DecodeRefusal().Fields, "fieldKey")
}

func TestGetControlChart_ReturnsIndividualsAndMovingRange(t *testing.T) {
	plant, output, records := createChart(t, apitest.BoreField, 49.6, 47.6, 49.9, 51.3, 47.8, 51.2, 52.6, 52.4, 53.6, 52.1)

	actual := getChart(plant.Member, output)

	assert.Equal(t, 50.81, *actual.CenterLine)
	assert.InDelta(t, 45.8159, *actual.LowerControlLimit, 5e-5)
	assert.InDelta(t, 55.8041, *actual.UpperControlLimit, 5e-5)
	assert.InDelta(t, 6.1347, actual.RangeChart.UpperControlLimit, 5e-5)
	assert.Nil(t, actual.Points[0].Range)
	assert.Equal(t, 2.0, *actual.Points[1].Range)
	assert.Equal(t, records[9].ID, actual.Points[9].RecordID)
}

func TestGetControlChart_ReturnsXBarAndRForSubgroups(t *testing.T) {
	field := apitest.BoreField
	field.SubgroupSize, field.Min, field.Max = new(4), new(decimal.NewFromFloat(9.9)), new(decimal.NewFromFloat(10.1))
	plant, output, _ := createChart(t, field)
	for _, subgroup := range [][]float64{{10.0, 10.02, 9.98, 10.01}, {10.03, 9.99, 10.01, 10.0}, {9.97, 10.04, 10.02, 9.99}} {
		plant.InsertRecord(output, apitest.StartTime, apitest.JSON{"bore": subgroup})
	}

	actual := getChart(plant.Member, output)

	assert.Equal(t, openapi.ControlChartTypeXbarR, actual.ChartType)
	assert.Equal(t, 10.0025, actual.Points[0].Value)
	assert.Equal(t, 0.04, *actual.Points[0].Range)
	assert.InDelta(t, 10.041425, *actual.UpperControlLimit, 5e-7)
	assert.InDelta(t, 1.304033, *actual.Capability.Cpk, 5e-7)
	assert.InDelta(t, 1.531968, *actual.Capability.Ppk, 5e-7)
}

func TestGetControlChart_HasNoLimitsUnderTwoReadings(t *testing.T) {
	for _, readings := range [][]float64{{}, {12}} {
		plant, output, _ := createChart(t, apitest.BoreField, readings...)

		actual := getChart(plant.Lead, output)

		assert.Len(t, actual.Points, len(readings))
		assert.Nil(t, actual.UpperControlLimit)
		assert.Nil(t, actual.Capability.Cpk)
		assert.Equal(t, []openapi.ControlChartAction{openapi.ControlChartActionChooseRules}, actual.AllowedActions)
	}
}

func TestGetControlChart_HasNoIndicesOrViolationsForConstantReadings(t *testing.T) {
	plant, output, _ := createChart(t, apitest.BoreField, slices.Repeat([]float64{12.01}, 10)...)

	actual := getChart(plant.Member, output)

	assert.Equal(t, 12.01, *actual.UpperControlLimit)
	assert.Nil(t, actual.Capability.Ppk)
	assert.Empty(t, actual.RuleViolations)
	assert.Equal(t, []openapi.HistogramBin{{Lower: 12.01, Upper: 12.01, Count: 10}}, actual.Histogram)
}

func TestGetControlChart_OmitsCpAndPpForAOneSidedLimit(t *testing.T) {
	field := apitest.BoreField
	field.Min = nil
	plant, output, _ := createChart(t, field, stableReadings...)

	actual := getChart(plant.Member, output).Capability

	assert.Nil(t, actual.Cp)
	assert.Nil(t, actual.Pp)
	assert.NotNil(t, actual.Cpk)
}

func TestGetControlChart_OmitsVoidedAndBlankRecords(t *testing.T) {
	plant, output, records := createChart(t, apitest.BoreField, 12, 99)
	plant.VoidRecord(records[1])
	plant.InsertRecord(output, apitest.StartTime, apitest.JSON{})

	actual := getChart(plant.Member, output).Points

	require.Len(t, actual, 1)
	assert.Equal(t, records[0].ID, actual[0].RecordID)
}

func TestGetControlChart_SpansVersionsAndKeepsTheirVerdicts(t *testing.T) {
	plant, output, _ := createChart(t, apitest.BoreField, 12.04)
	narrowed := apitest.BoreField
	narrowed.Max = new(decimal.NewFromFloat(12.02))
	addVersion(t, plant, &output, narrowed)
	plant.InsertRecord(output, apitest.StartTime, apitest.JSON{"bore": 12.04}, "bore")

	actual := getChart(plant.Member, output)

	assert.Equal(t, 12.02, *actual.UpperSpecificationLimit)
	assert.False(t, actual.Points[0].OutOfSpec)
	assert.True(t, actual.Points[1].OutOfSpec)
}

func TestGetControlChart_ShowsAFieldThatWasRemoved(t *testing.T) {
	plant, output, _ := createChart(t, apitest.BoreField, 12)
	addVersion(t, plant, &output, model.TemplateField{Key: "length", Label: "Length", Type: model.FieldNumber})

	assert.Len(t, getChart(plant.Member, output).Points, 1)
}

func TestGetControlChart_KeepsPrecisionNearOneMillion(t *testing.T) {
	plant, output, _ := createChart(t, apitest.BoreField, 1_000_000.001, 1_000_000.002, 1_000_000.003)

	actual := getChart(plant.Member, output)

	assert.Equal(t, 1_000_000.002, *actual.CenterLine)
	assert.Equal(t, 0.001, actual.RangeChart.CenterLine)
	assert.InEpsilon(t, 0.001, *actual.Capability.SigmaOverall, 1e-6)
}

func TestGetControlChart_ShowsTheLatest100PointsByDefault(t *testing.T) {
	plant, output, _ := createChart(t, apitest.BoreField)
	plant.InsertRecordHistory(output, 600)

	actual := getChart(plant.Member, output).Points

	require.Len(t, actual, 100)
	assert.Equal(t, apitest.StartTime, actual[99].EnteredAt)
}

func TestGetControlChart_Shows500PointsAtMost(t *testing.T) {
	plant, output, _ := createChart(t, apitest.BoreField)
	plant.InsertRecordHistory(output, 600)

	assert.Len(t, apitest.Decode[openapi.ControlChart](plant.Member.Get(buildChartPath(output)+"?limit=500")).Points, 500)
	assert.Equal(t, http.StatusBadRequest, plant.Member.Get(buildChartPath(output)+"?limit=501").Status)
}

func BenchmarkRecordReads(b *testing.B) {
	for _, recordCount := range []int{100_000, 1_000_000} {
		plant := apitest.NewPlant(b)
		output := plant.InsertTemplate(apitest.BoreField)
		plant.InsertRecordHistory(output, recordCount)
		requests := []struct{ name, path string }{{"chart", buildChartPath(output)}, {"overview", "/monitoring/quality"}, {"home", "/home"}, {"do", "/do-summary"}}
		for _, request := range requests {
			b.Run(fmt.Sprintf("%s/records=%d", request.name, recordCount), func(b *testing.B) {
				for b.Loop() {
					require.Equal(b, http.StatusOK, plant.Head.Get(request.path).Status)
				}
			})
		}
	}
}
