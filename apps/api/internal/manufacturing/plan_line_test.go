package manufacturing_test

import (
	"testing"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"rondel/internal/apitest"
	"rondel/internal/apperror"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func TestCreatePlanLine_NamesTheInvalidField(t *testing.T) {
	f := newFixture(t, "A", "OLD")
	f.updateMaterial("OLD", map[string]any{"archived": true})

	assert.Contains(t, f.postPlanLine("mps", "A", "2027-03", 1).DecodeRefusal().Fields["periodKey"], "Enter a week")
	assert.Contains(t, f.postPlanLine("forecast", "A", "2027-W10", 1).DecodeRefusal().Fields["periodKey"], "Enter a month")
	assert.Contains(t, f.postPlanLine("mps", "A", getWeekKey(104), 1).DecodeRefusal().Fields["periodKey"], "104 weeks")
	assert.Contains(t, f.postPlanLine("sop", "Z", "2027-03", 1).DecodeRefusal().Fields["itemCode"], "No material")
	assert.Contains(t, f.postPlanLine("sop", "OLD", "2027-03", 1).DecodeRefusal().Fields["itemCode"], "archived")
	assert.Contains(t, f.postPlanLine("sop", "A", "2027-03", -1).DecodeRefusal().Fields, "quantity")
}

func TestCreatePlanLine_RejectsSecondLineOfTypeItemAndPeriod(t *testing.T) {
	f := newFixture(t, "A")
	f.addPlanLine("sop", "A", "2027-03", 1)

	assert.Equal(t, apperror.DuplicateKey, f.postPlanLine("sop", " a ", "2027-03", 2).DecodeRefusal().Code)
	assert.Equal(t, 201, f.postPlanLine("forecast", "A", "2027-03", 2).Status)
}

func TestCreatePlanLine_ReturnsStoredLineForRepeatedID(t *testing.T) {
	f := newFixture(t, "A")
	body := apitest.JSON{"id": uuid.New(), "type": "sop", "itemCode": "A", "periodKey": "2027-03", "quantity": 1}

	assert.Equal(t, 201, f.Lead.Post("/plan-lines", body).Status)
	assert.Equal(t, 200, f.Lead.Post("/plan-lines", body).Status)
}

func TestUpdatePlanLine_DerivesRemainderAndOverdue(t *testing.T) {
	f := newFixture(t, "A")
	path := "/plan-lines/" + f.addPlanLine("mps", "A", getWeekKey(-1), 10).ID.String()

	partial := apitest.Decode[openapi.PlanLine](f.Lead.Patch(path, apitest.JSON{"version": 1, "completedQuantity": 2.5}))
	exceeded := apitest.Decode[openapi.PlanLine](f.Lead.Patch(path, apitest.JSON{"version": 2, "completedQuantity": 11}))

	assert.Equal(t, "7.5", partial.RemainingQuantity.String())
	assert.True(t, partial.IsOverdue)
	assert.Equal(t, "0", exceeded.RemainingQuantity.String())
	assert.False(t, exceeded.IsOverdue)
}

func TestUpdatePlanLine_RejectsStaleVersion(t *testing.T) {
	f := newFixture(t, "A")
	path := "/plan-lines/" + f.addPlanLine("sop", "A", "2027-03", 10).ID.String()

	assert.Equal(t, apperror.VersionConflict, f.Lead.Patch(path, apitest.JSON{"version": 2, "quantity": 1}).DecodeRefusal().Code)
}

func TestUpdatePlanLine_RejectsCompletedQuantityOnMonthlyLine(t *testing.T) {
	f := newFixture(t, "A")
	path := "/plan-lines/" + f.addPlanLine("sop", "A", "2027-03", 10).ID.String()

	assert.Contains(t, f.Lead.Patch(path, apitest.JSON{"version": 1, "completedQuantity": 1}).DecodeRefusal().Fields, "completedQuantity")
}

func TestGetPlanLine_ShowsForecastAndOpenOrdersBesideMPS(t *testing.T) {
	f := newFixture(t, "A")
	f.addPlanLine("forecast", "A", "2027-03", 100)
	f.addPlanLine("forecast", "A", "2027-04", 200)
	for dueDate, status := range map[civil.Date]model.OrderStatus{
		{Year: 2027, Month: 3, Day: 29}: model.OrderOpen,
		{Year: 2027, Month: 3, Day: 30}: model.OrderShipped,
		{Year: 2027, Month: 4, Day: 4}:  model.OrderOpen,
		{Year: 2027, Month: 4, Day: 5}:  model.OrderOpen,
	} {
		f.Insert(&model.SalesOrder{
			Entity: f.NewEntity(), Number: dueDate.String(), MaterialID: f.idByCode["A"], Quantity: decimal.NewFromInt(7), DueDate: dueDate, Status: status,
		})
	}

	actual := f.addPlanLine("mps", "A", "2027-W13", 50)

	assert.Equal(t, new("2027-04"), actual.ForecastPeriodKey)
	assert.Equal(t, "200", actual.ForecastQuantity.String())
	assert.Equal(t, "14", actual.OpenOrderQuantity.String())
}

func TestListPlanLines_FiltersAndOrdersByPeriod(t *testing.T) {
	f := newFixture(t, "BOLT", "NUT")
	f.addPlanLine("mps", "BOLT", "2027-W12", 1)
	f.addPlanLine("mps", "NUT", "2027-W11", 0)
	f.addPlanLine("sop", "NUT", "2027-03", 1)

	for query, expected := range map[string][]string{
		"type=mps":                                 {"2027-W11", "2027-W12"},
		"query=olt":                                {"2027-W12"},
		"type=mps&isOpen=true":                     {"2027-W12"},
		"type=mps&fromPeriodKey=2027-W12":          {"2027-W12"},
		"type=mps&toPeriodKey=2027-W11":            {"2027-W11"},
		"materialId=" + f.idByCode["NUT"].String(): {"2027-03", "2027-W11"},
	} {
		page := apitest.Decode[openapi.PlanLinePage](f.Member.Get("/plan-lines?" + query))
		assert.Equal(t, expected, mapItems(page.Items, func(line openapi.PlanLine) string { return line.PeriodKey }), query)
	}
}
