package demo

import (
	"context"
	"math"
	"time"

	"github.com/oapi-codegen/nullable"
	"github.com/shopspring/decimal"

	"rondel/internal/board"
	"rondel/internal/indicator"
	"rondel/internal/model"
	"rondel/internal/period"
	"rondel/internal/policy"
)

// missingActual marks a period without an actual in a demo series.
var missingActual = math.NaN()

func seedBoardsAndIndicators(ctx context.Context, p *plant) error {
	if err := seedBoards(ctx, p); err != nil {
		return err
	}
	return seedIndicators(ctx, p)
}

func seedBoards(ctx context.Context, p *plant) error {
	boards := []struct {
		head, author policy.Actor
		name, unit   string
		direction    model.Direction
		// thresholds holds amber and red, or nothing.
		thresholds []int64
		// values are two hours apart, and the last one is ageMinutes old.
		values     []int64
		ageMinutes int
	}{
		{p.head, p.member, "Line 1", "pcs", model.DirectionHigher, []int64{380, 320}, []int64{395, 402, 371, 388, 409, 415, 398, 420, 405, 412}, 4},
		{p.head, p.inspector, "Line 2", "pcs", model.DirectionHigher, []int64{360, 300}, []int64{384, 391, 377, 369, 372, 351, 338, 322, 295, 268}, 12},
		{p.head, p.head, "Machine downtime", "min", model.DirectionLower, []int64{15, 45}, []int64{0, 8, 0, 52, 12, 5, 0, 24}, 35},
		{p.head, p.head, "Tool changes waiting", "", model.DirectionLower, nil, []int64{1, 0, 2, 1}, 95},
		{p.assemblyHead, p.assembler, "Pressure test bench", "pcs", model.DirectionHigher, []int64{120, 90}, []int64{131, 126, 118, 135, 140, 133}, 22},
		{p.assemblyHead, p.assembler, "Packing", "boxes", model.DirectionHigher, []int64{40, 25}, nil, 0},
	}
	for _, row := range boards {
		fields := board.Fields{Name: &row.name, Unit: &row.unit, Direction: &row.direction}
		if row.thresholds != nil {
			fields.AmberThreshold = nullable.NewNullableWithValue(decimal.NewFromInt(row.thresholds[0]))
			fields.RedThreshold = nullable.NewNullableWithValue(decimal.NewFromInt(row.thresholds[1]))
		}
		service := board.Service{Dependencies: p.backdate(30 * day)}
		created, _, err := service.CreateBoard(ctx, row.head, nil, fields)
		if err != nil {
			return err
		}
		for index, value := range row.values {
			service.Dependencies = p.backdate(time.Duration(row.ageMinutes+(len(row.values)-1-index)*120) * time.Minute)
			input := board.ValueInput{ClientID: model.NewID(), Value: decimal.NewFromInt(value), ChosenStatus: new(model.BoardGreen)}
			if _, _, err := service.EnterValue(ctx, row.author, created.ID, input); err != nil {
				return err
			}
		}
	}
	return nil
}

func seedIndicators(ctx context.Context, p *plant) error {
	indicators := []struct {
		head, author policy.Actor
		name, unit   string
		target       float64
		direction    model.Direction
		period       model.IndicatorPeriod
		// values end with the previous period.
		values []float64
	}{
		{p.head, p.lead, "First-pass yield", "%", 98, model.DirectionHigher, model.PeriodMonth, []float64{
			95.8, 96.1, 95.4, 96.6, 96.9, 96.2, 97, 97.3, 96.8, 97.1, 97.6, 97.2, 97.5, 98, 97.4, 97.8, 98.1, 97.7,
			97.9, 98.2, 98, 97.6, 98.3, 98.1, 98.4, 97.9, 98.2, 98.5, 98.3, 98, 97.8, 98.1, 97.9, 98.4, 98.3, 98.6,
		}},
		{p.head, p.lead, "Scrap rate", "%", 5, model.DirectionLower, model.PeriodMonth, []float64{4.1, 5.6, 4.4, 3.8, 4.7, 6}},
		{p.head, p.inspector, "On-time delivery", "%", 95, model.DirectionHigher, model.PeriodMonth, []float64{94.6, missingActual, 93.2, 95.8, 94.4, 95.1, 97.3, 96.2}},
		{p.head, p.lead, "Safety incidents", "", 0, model.DirectionLower, model.PeriodMonth, []float64{0, 0, 0, 0, 0, 0}},
		{p.head, p.lead, "Tooling cost variance", "%", 0, model.DirectionLower, model.PeriodMonth, []float64{2.4, -1.1, -3.5, 0.8, -2.2, -4}},
		{p.assemblyHead, p.assembler, "Leak test failures", "ppm", 800, model.DirectionLower, model.PeriodMonth, []float64{640}},
		{p.assemblyHead, p.planner, "Customer complaints", "", 3, model.DirectionLower, model.PeriodQuarter, []float64{5, 4, 2, 3, 1}},
		{p.manager, p.designer, "Drawings right first time", "%", 90, model.DirectionHigher, model.PeriodQuarter, nil},
	}
	for _, row := range indicators {
		service := indicator.Service{Dependencies: p.backdate(4 * 365 * day)}
		created, _, err := service.CreateIndicator(ctx, row.head, nil, indicator.Fields{
			Name: &row.name, Unit: &row.unit, Target: new(decimal.NewFromFloat(row.target)), Direction: &row.direction, Period: &row.period,
		})
		if err != nil {
			return err
		}
		current := period.FromDate(period.Kind(row.period), p.getDate(0))
		for index, value := range row.values {
			if math.IsNaN(value) {
				continue
			}
			reported := current.Add(index - len(row.values))
			enteredAt := reported.End().AddDays(3).In(row.author.Location).Add(9 * time.Hour)
			service.Dependencies = p.backdate(max(0, p.Now().Sub(enteredAt)))
			input := indicator.ActualInput{ClientID: model.NewID(), PeriodKey: reported.String(), Value: decimal.NewFromFloat(value)}
			if _, _, err := service.EnterActual(ctx, row.author, created.ID, input); err != nil {
				return err
			}
		}
	}
	return nil
}
