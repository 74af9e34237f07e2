package httpapi

import (
	"context"

	"rondel/internal/database"
	"rondel/internal/manufacturing"
	"rondel/internal/model"
	"rondel/internal/openapi"
	"rondel/internal/policy"
)

func (s *server) ListPlanLines(ctx context.Context, request openapi.ListPlanLinesRequestObject) (openapi.ListPlanLinesResponseObject, error) {
	actor, params := getActor(ctx), request.Params
	filter := manufacturing.PlanLineFilter{
		Type:          convertOptionalEnum[model.PlanType](params.Type),
		MaterialID:    params.MaterialID,
		FromPeriodKey: params.FromPeriodKey,
		ToPeriodKey:   params.ToPeriodKey,
		IsOpen:        params.IsOpen,
		SearchText:    params.Query,
	}
	page, err := s.manufacturing.ListPlanLines(ctx, actor, filter,
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor, UpdatedSince: params.UpdatedSince})
	if err != nil {
		return nil, err
	}
	items := convertAll(page.Items, func(line manufacturing.PlanLineView) openapi.PlanLine { return toPlanLine(actor, line) })
	return openapi.ListPlanLines200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (s *server) GetPlanLine(ctx context.Context, request openapi.GetPlanLineRequestObject) (openapi.GetPlanLineResponseObject, error) {
	actor := getActor(ctx)
	line, err := s.manufacturing.GetPlanLine(ctx, actor, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetPlanLine200JSONResponse(toPlanLine(actor, line)), nil
}

func (s *server) CreatePlanLine(ctx context.Context, request openapi.CreatePlanLineRequestObject) (openapi.CreatePlanLineResponseObject, error) {
	actor, body := getActor(ctx), request.Body
	line, isCreated, err := s.manufacturing.CreatePlanLine(ctx, actor, manufacturing.PlanLineInput{
		ID:                body.ID,
		Type:              model.PlanType(body.Type),
		ItemCode:          body.ItemCode,
		PeriodKey:         body.PeriodKey,
		Quantity:          body.Quantity,
		CompletedQuantity: getValueOrZero(body.CompletedQuantity),
	})
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return openapi.CreatePlanLine200JSONResponse(toPlanLine(actor, line)), nil
	}
	return openapi.CreatePlanLine201JSONResponse(toPlanLine(actor, line)), nil
}

func (s *server) UpdatePlanLine(ctx context.Context, request openapi.UpdatePlanLineRequestObject) (openapi.UpdatePlanLineResponseObject, error) {
	actor, body := getActor(ctx), request.Body
	line, err := s.manufacturing.UpdatePlanLine(ctx, actor, request.ID, manufacturing.PlanLinePatch{
		Version: body.Version, PeriodKey: body.PeriodKey, Quantity: body.Quantity, CompletedQuantity: body.CompletedQuantity,
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdatePlanLine200JSONResponse(toPlanLine(actor, line)), nil
}

func (s *server) DeletePlanLine(ctx context.Context, request openapi.DeletePlanLineRequestObject) (openapi.DeletePlanLineResponseObject, error) {
	return openapi.DeletePlanLine204Response{}, s.manufacturing.DeletePlanLine(ctx, getActor(ctx), request.ID)
}

func toPlanLine(actor policy.Actor, line manufacturing.PlanLineView) openapi.PlanLine {
	return openapi.PlanLine{
		ID:                line.ID,
		Type:              openapi.PlanLineType(line.Type),
		MaterialID:        line.MaterialID,
		ItemCode:          line.ItemCode,
		ItemName:          line.ItemName,
		Unit:              line.Unit,
		PeriodKey:         line.PeriodKey,
		Quantity:          line.Quantity,
		CompletedQuantity: line.CompletedQuantity,
		RemainingQuantity: line.GetRemainingQuantity(),
		IsOverdue:         line.IsOverdue,
		ForecastPeriodKey: line.ForecastPeriodKey,
		ForecastQuantity:  line.ForecastQuantity,
		OpenOrderQuantity: line.OpenOrderQuantity,
		AllowedActions:    convertAll(policy.ListPlanningActions(actor), convertEnum[openapi.PlanLineAction]),
		Version:           line.Version,
		UpdatedAt:         line.UpdatedAt,
	}
}
