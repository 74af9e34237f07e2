package report_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

var burrField = model.TemplateField{Key: "burrs", Label: "Free of burrs", Type: model.FieldBool, ExpectedAnswer: new(true)}

func getOverview(caller *apitest.Client, query string) openapi.QualityOverview {
	return apitest.Decode[openapi.QualityOverview](caller.Get("/monitoring/quality?" + query))
}

func TestGetQualityOverview_Roles(t *testing.T) {
	runForEachRole(t, apitest.ExpectForAll(http.StatusOK), "/monitoring/quality")
}

func TestGetQualityOverview_DividesYieldAtLocalMidnight(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.SetTimeZone("Asia/Kathmandu")
	localMidnight := time.Date(2027, time.March, 9, 18, 15, 0, 0, time.UTC)
	output := plant.InsertTemplate(apitest.BoreField)
	plant.InsertBoreReadings(output, localMidnight, 12, 12, 12)
	insertFailedRecord(plant, output, apitest.StartTime)

	actual := getOverview(plant.Member, "dayCount=3")

	assert.Equal(t, 75.0, *actual.FirstPassYieldPercent)
	assert.Equal(t, []openapi.DailyYield{
		{Date: apitest.Today.AddDays(-2)},
		{Date: apitest.Today.AddDays(-1), RecordCount: 2, FirstPassYieldPercent: new(100.0)},
		{Date: apitest.Today, RecordCount: 2, OutOfSpecCount: 1, FirstPassYieldPercent: new(50.0)},
	}, actual.Days)
}

func TestGetQualityOverview_OmitsVoidedRecords(t *testing.T) {
	plant := apitest.NewPlant(t)
	plant.VoidRecord(insertFailedRecord(plant, plant.InsertTemplate(apitest.BoreField), apitest.StartTime))

	actual := getOverview(plant.Member, "")

	assert.Zero(t, actual.RecordCount+actual.OutOfSpecCount+actual.AwaitingReviewCount)
	assert.Nil(t, actual.FirstPassYieldPercent)
	assert.Empty(t, actual.Pareto)
}

func TestGetQualityOverview_CountsAnEntryWhileItsIntervalIsLocked(t *testing.T) {
	plant := apitest.NewPlant(t)
	output := plant.InsertTemplate(apitest.BoreField)
	insertFailedRecord(plant, output, apitest.StartTime)
	tx := plant.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec("SELECT 1 FROM quality_record_counts FOR UPDATE").Error)

	insertFailedRecord(plant, output, apitest.StartTime)

	assert.Equal(t, 2, getOverview(plant.Member, "").RecordCount)
}

func TestGetQualityOverview_RanksOutOfSpecFieldsOfThePeriod(t *testing.T) {
	plant := apitest.NewPlant(t)
	output := plant.InsertTemplate(apitest.BoreField, burrField)
	insertFailedRecord(plant, output, addHours(-24*30))
	insertFailedRecord(plant, output, addHours(-1))
	insertFailedRecord(plant, output, addHours(-1))
	plant.InsertRecord(output, apitest.StartTime, apitest.JSON{"bore": 13, "burrs": false}, "burrs", "bore")

	actual := getOverview(plant.Member, "")

	assert.Equal(t, []openapi.ParetoItem{
		{OutputID: output.ID, OutputTitle: output.Title, FieldKey: "bore", FieldLabel: "Bore diameter", HasControlChart: true, OutOfSpecCount: 3, CumulativePercent: 75},
		{OutputID: output.ID, OutputTitle: output.Title, FieldKey: "burrs", FieldLabel: "Free of burrs", OutOfSpecCount: 1, CumulativePercent: 100},
	}, actual.Pareto)
}

func TestGetQualityOverview_ListsRecordsAwaitingReviewWhateverThePeriod(t *testing.T) {
	plant := apitest.NewPlant(t)
	output := plant.InsertTemplate(apitest.BoreField, burrField)
	insertFailedRecord(plant, output, addHours(-24*30))
	plant.InsertRecord(output, apitest.StartTime, apitest.JSON{"bore": 13, "burrs": false}, "burrs", "bore")

	actual := getOverview(plant.Member, "")

	assert.Equal(t, 2, actual.AwaitingReviewCount)
	assert.Equal(t, &openapi.PendingActionField{Key: "burrs", Label: "Free of burrs", Readings: []float64{}}, actual.AwaitingReview[0].FailedField)
}

func TestGetQualityOverview_ListsFieldsWithViolationsInThePeriod(t *testing.T) {
	plant := apitest.NewPlant(t)
	drifting := plant.InsertTemplate(apitest.BoreField)
	plant.InsertBoreReadings(drifting, addHours(-24), append(slices.Repeat([]float64{12, 12.002}, 4), 12.04)...)
	plant.InsertBoreReadings(plant.InsertTemplate(apitest.BoreField), apitest.StartTime, 12, 12.01, 12)

	actual := getOverview(plant.Member, "").ViolatingFields

	assert.Equal(t, []openapi.ViolatingField{{
		OutputID: drifting.ID, OutputTitle: drifting.Title, Field: openapi.ControlChartField{Key: "bore", Label: "Bore diameter", Unit: new("mm")},
		PointCount: 1, Rule: 1, IsUpward: true, Value: 12.04, EnteredAt: addHours(-24),
	}}, actual)
	assert.Empty(t, getOverview(plant.Member, "dayCount=1").ViolatingFields)
}

func TestGetQualityOverview_OmitsOtherDepartmentsAndOrganisations(t *testing.T) {
	plant := apitest.NewPlant(t)
	expected := getOverview(plant.Member, "")
	plant.InsertRecordHistory(plant.InsertTemplate(apitest.BoreField), 300)

	assert.Equal(t, expected, getOverview(plant.Member, "departmentId="+plant.OtherDepartment.ID.String()))
	assert.Equal(t, expected, getOverview(plant.AddOrganisation().Manager, ""))
}
