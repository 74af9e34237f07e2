package controlchart_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/controlchart"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

// readingsWithOutlier end with a point above the control limit.
var readingsWithOutlier = append(slices.Repeat([]float64{12, 12.002}, 4), 12.04)

func getOverview(plant *apitest.Plant, query string) openapi.QualityOverview {
	return apitest.Decode[openapi.QualityOverview](plant.Member.Get("/monitoring/quality?" + query))
}

// createViolatingChart returns a chart whose violation is already stored.
func createViolatingChart(t *testing.T) (*apitest.Plant, model.Output, []model.QualityRecord) {
	plant, output, records := createChart(t, apitest.BoreField, readingsWithOutlier...)
	require.Equal(t, 1, getOverview(plant, "").ViolatingFieldCount)
	return plant, output, records
}

func TestListViolatingFields_CountsEveryFieldBeyondTheLimitOfTheList(t *testing.T) {
	plant := apitest.NewPlant(t)
	fields := make([]model.TemplateField, 70)
	for index := range fields {
		fields[index] = model.TemplateField{Key: fmt.Sprintf("bore_%d", index), Label: "Bore", Type: model.FieldNumber}
	}
	for _, output := range []model.Output{plant.InsertTemplate(fields...), plant.InsertTemplate(fields...)} {
		for index, reading := range readingsWithOutlier {
			values := apitest.JSON{}
			for _, field := range fields {
				values[field.Key] = reading
			}
			plant.InsertRecord(output, apitest.StartTime.Add(time.Duration(index-60)*time.Minute), values)
		}
	}

	actual := getOverview(plant, "")

	assert.Equal(t, 140, actual.ViolatingFieldCount)
	assert.Len(t, actual.ViolatingFields, 10)
	assert.Len(t, getOverview(plant, "violatingFieldLimit=500").ViolatingFields, 140)
}

func TestListViolatingFields_CountsOnlyThePointsOfThePeriod(t *testing.T) {
	plant, output, _ := createChart(t, apitest.BoreField, stableReadings...)
	require.Equal(t, http.StatusOK, fixBaseline(plant.Lead, output).Status)
	plant.InsertBoreReadings(output, apitest.StartTime.AddDate(0, 0, -2), 12.045)
	plant.InsertBoreReadings(output, apitest.StartTime, 12.045)

	assert.Equal(t, 2, getOverview(plant, "dayCount=7").ViolatingFields[0].PointCount)
	assert.Equal(t, 1, getOverview(plant, "dayCount=1").ViolatingFields[0].PointCount)
}

func TestListViolatingFields_FollowsANewRecord(t *testing.T) {
	plant, output, _ := createViolatingChart(t)

	enterReadings(t, plant, output, 12.049)

	assert.Equal(t, 12.049, getOverview(plant, "").ViolatingFields[0].Value)
}

func TestListViolatingFields_FollowsAVoidedRecord(t *testing.T) {
	plant, _, records := createViolatingChart(t)

	plant.VoidRecord(records[len(records)-1])

	assert.Empty(t, getOverview(plant, "").ViolatingFields)
}

func TestListViolatingFields_FollowsTheRules(t *testing.T) {
	plant, output, _ := createViolatingChart(t)

	require.Equal(t, http.StatusOK, setRules(plant.Lead, output, []int{3}).Status)

	assert.Empty(t, getOverview(plant, "").ViolatingFields)
}

func TestListViolatingFields_FollowsAReleasedBaseline(t *testing.T) {
	plant, output, _ := createViolatingChart(t)
	require.Equal(t, http.StatusOK, fixBaseline(plant.Lead, output).Status)
	require.True(t, getOverview(plant, "").ViolatingFields[0].HasBaseline)

	require.Equal(t, http.StatusOK, releaseBaseline(plant.Lead, output).Status)

	assert.False(t, getOverview(plant, "").ViolatingFields[0].HasBaseline)
}

func TestListViolatingFields_OmitsARemovedField(t *testing.T) {
	plant, output, _ := createViolatingChart(t)

	addVersion(t, plant, &output, model.TemplateField{Key: "length", Label: "Length", Type: model.FieldNumber})

	assert.Empty(t, getOverview(plant, "").ViolatingFields)
}

func TestListViolatingFields_OmitsAnArchivedTemplate(t *testing.T) {
	plant, output, _ := createViolatingChart(t)

	require.NoError(t, plant.DB.Model(&output).Update("archived", true).Error)

	assert.Empty(t, getOverview(plant, "").ViolatingFields)
}

func TestListViolatingFields_FollowsAChangeThatCommitsAfterARefresh(t *testing.T) {
	plant, _, records := createChart(t, apitest.BoreField, readingsWithOutlier...)
	tx := plant.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Model(&records[len(records)-1]).Update("voided_at", plant.Now()).Error)
	require.Equal(t, 1, getOverview(plant, "").ViolatingFieldCount)

	require.NoError(t, tx.Commit().Error)

	assert.Zero(t, getOverview(plant, "").ViolatingFieldCount)
}

func TestRefreshViolatingFields_LeavesNoStaleCharts(t *testing.T) {
	plant, _, _ := createChart(t, apitest.BoreField, readingsWithOutlier...)
	service := controlchart.Service{Dependencies: plant.Dependencies}

	require.NoError(t, service.RefreshViolatingFields(t.Context()))

	var staleCount int64
	require.NoError(t, plant.DB.Table("stale_charts").Count(&staleCount).Error)
	assert.Zero(t, staleCount)
	assert.Equal(t, 1, plant.CountRows(&model.ViolatingField{}))
}
