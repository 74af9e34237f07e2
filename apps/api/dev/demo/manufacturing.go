package demo

import (
	"context"

	"github.com/shopspring/decimal"

	"rondel/internal/manufacturing"
	"rondel/internal/model"
	"rondel/internal/period"
)

// MAT-0204 is the bracket of Heizer, Render and Munson, Operations Management, problem 14.3.
var demoBomLines = []struct{ parentCode, childCode, qtyPer string }{
	{"MAT-0204", "MAT-0205", "1"},
	{"MAT-0204", "MAT-0206", "2"},
	{"MAT-0204", "MAT-0207", "4"},
	{"MAT-0205", "MAT-0207", "1"},
	{"MAT-0205", "MAT-0208", "2"},
	{"MAT-0207", "MAT-0209", "1"},
	{"MAT-0207", "MAT-0210", "1"},
	{"MAT-0208", "MAT-0211", "2"},
	{"MAT-0208", "MAT-0212", "1"},
	{"MAT-0101", "MAT-0012", "2"},
	{"MAT-0101", "MAT-0035", "2"},
	{"MAT-0101", "MAT-0048", "0.085"},
	{"MAT-0102", "MAT-0013", "1"},
	{"MAT-0102", "MAT-0021", "4"},
	{"MAT-0102", "MAT-0022", "4"},
}

// Each series has one quantity per period from firstOffset, which counts from the current period.
var demoPlanSeries = []struct {
	planType               model.PlanType
	itemCode               string
	firstOffset            int
	quantities             []int64
	firstCompletedQuantity int64
}{
	{model.PlanSOP, "MAT-0101", 0, []int64{240, 260, 300, 300}, 0},
	{model.PlanSOP, "MAT-0102", 0, []int64{90, 90, 110, 120}, 0},
	{model.PlanSOP, "MAT-0204", 0, []int64{40, 50, 60, 60}, 0},
	{model.PlanForecast, "MAT-0101", 0, []int64{225, 250, 310, 290}, 0},
	{model.PlanForecast, "MAT-0102", 0, []int64{80, 95, 105, 120}, 0},
	{model.PlanForecast, "MAT-0204", 0, []int64{35, 45, 55, 60}, 0},
	{model.PlanMPS, "MAT-0101", -1, []int64{60, 60, 60, 70, 70}, 40},
	{model.PlanMPS, "MAT-0102", 2, []int64{25, 25, 30}, 0},
	{model.PlanMPS, "MAT-0204", 9, []int64{50}, 0},
	{model.PlanMRP, "MAT-0012", 1, []int64{500}, 0},
	{model.PlanMRP, "MAT-0035", 2, []int64{200}, 0},
}

func seedManufacturing(ctx context.Context, p *plant) error {
	service := manufacturing.Service{Dependencies: p.backdate(10 * day)}
	for _, line := range demoBomLines {
		input := manufacturing.BomLineInput{ParentItemCode: line.parentCode, ChildItemCode: line.childCode, QtyPer: decimal.RequireFromString(line.qtyPer)}
		if _, _, err := service.CreateBomLine(ctx, p.lead, input); err != nil {
			return err
		}
	}
	for _, series := range demoPlanSeries {
		firstPeriod := period.FromDate(period.GetPlanKind(series.planType), p.getDate(0)).Add(series.firstOffset)
		for index, quantity := range series.quantities {
			input := manufacturing.PlanLineInput{
				Type: series.planType, ItemCode: series.itemCode, PeriodKey: firstPeriod.Add(index).String(), Quantity: decimal.NewFromInt(quantity),
			}
			if index == 0 {
				input.CompletedQuantity = decimal.NewFromInt(series.firstCompletedQuantity)
			}
			if _, _, err := service.CreatePlanLine(ctx, p.lead, input); err != nil {
				return err
			}
		}
	}
	service.Dependencies = p.Dependencies
	_, err := service.CreateRun(ctx, p.lead)
	return err
}
