package report_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func TestGetDoSummary_Roles(t *testing.T) {
	runForEachRole(t, apitest.ExpectForAll(http.StatusOK), "/do-summary")
}

func TestGetDoSummary_CountsEachRow(t *testing.T) {
	plant := apitest.NewPlant(t)
	output := plant.InsertTemplate(apitest.BoreField)
	plant.InsertBoreReadings(output, apitest.StartTime, 12, 12)
	insertFailedRecord(plant, output, addHours(-24))
	insertBoard(plant)
	insertSubmittedChange(plant, plant.Member)
	insertActual(plant, insertIndicator(plant, plant.Department, model.PeriodMonth), "2027-02", 6, apitest.StartTime)
	insertActual(plant, insertIndicator(plant, plant.Department, model.PeriodQuarter), "2026-Q4", 4, apitest.StartTime)
	insertIndicator(plant, plant.OtherDepartment, model.PeriodMonth)

	actual := apitest.Decode[openapi.DoSummary](plant.Member.Get("/do-summary"))

	assert.Equal(t, openapi.DoSummary{
		TodayRecordCount: 2, AwaitingReviewCount: 1, BoardCount: 1, ChangeUnderReviewCount: 1,
		PeriodKey: "2027-02", IndicatorCount: 2, ReportedIndicatorCount: 2, MetIndicatorCount: 1,
	}, actual)
}
