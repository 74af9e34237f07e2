package httpapi

import (
	"context"

	"rondel/internal/database"
	"rondel/internal/indicator"
	"rondel/internal/model"
	"rondel/internal/openapi"
	"rondel/internal/policy"
)

func (s *server) ListIndicators(ctx context.Context, request openapi.ListIndicatorsRequestObject) (openapi.ListIndicatorsResponseObject, error) {
	actor, params := getActor(ctx), request.Params
	page, err := s.indicators.ListIndicators(ctx, actor, indicator.Filter{SearchText: params.Query, DepartmentID: params.DepartmentID},
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor, UpdatedSince: params.UpdatedSince})
	if err != nil {
		return nil, err
	}
	items := convertAll(page.Items, func(view indicator.View) openapi.Indicator { return toIndicator(actor, view) })
	return openapi.ListIndicators200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (s *server) GetIndicator(ctx context.Context, request openapi.GetIndicatorRequestObject) (openapi.GetIndicatorResponseObject, error) {
	actor := getActor(ctx)
	view, err := s.indicators.GetIndicator(ctx, actor, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetIndicator200JSONResponse(toIndicator(actor, view)), nil
}

func (s *server) CreateIndicator(ctx context.Context, request openapi.CreateIndicatorRequestObject) (openapi.CreateIndicatorResponseObject, error) {
	actor, body := getActor(ctx), request.Body
	view, isCreated, err := s.indicators.CreateIndicator(ctx, actor, body.ID, indicator.Fields{
		DepartmentID: body.DepartmentID, Name: &body.Name, Unit: body.Unit, Target: &body.Target,
		Direction: new(model.Direction(body.Direction)), Period: convertOptionalEnum[model.IndicatorPeriod](body.Period),
	})
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return openapi.CreateIndicator200JSONResponse(toIndicator(actor, view)), nil
	}
	return openapi.CreateIndicator201JSONResponse(toIndicator(actor, view)), nil
}

func (s *server) UpdateIndicator(ctx context.Context, request openapi.UpdateIndicatorRequestObject) (openapi.UpdateIndicatorResponseObject, error) {
	actor, body := getActor(ctx), request.Body
	view, err := s.indicators.UpdateIndicator(ctx, actor, request.ID, body.Version, indicator.Fields{
		DepartmentID: body.DepartmentID, Name: body.Name, Unit: body.Unit, Target: body.Target,
		Direction: convertOptionalEnum[model.Direction](body.Direction), Period: convertOptionalEnum[model.IndicatorPeriod](body.Period),
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateIndicator200JSONResponse(toIndicator(actor, view)), nil
}

func (s *server) DeleteIndicator(ctx context.Context, request openapi.DeleteIndicatorRequestObject) (openapi.DeleteIndicatorResponseObject, error) {
	return openapi.DeleteIndicator204Response{}, s.indicators.DeleteIndicator(ctx, getActor(ctx), request.ID)
}

func (s *server) ListIndicatorActuals(ctx context.Context, request openapi.ListIndicatorActualsRequestObject) (openapi.ListIndicatorActualsResponseObject, error) {
	params := request.Params
	page, err := s.indicators.ListActuals(ctx, getActor(ctx), request.ID, getValueOrZero(params.IncludeReplaced),
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor, UpdatedSince: params.UpdatedSince})
	if err != nil {
		return nil, err
	}
	return openapi.ListIndicatorActuals200JSONResponse{Items: convertAll(page.Items, toIndicatorActual), NextCursor: page.NextCursor}, nil
}

func (s *server) CreateIndicatorActual(ctx context.Context, request openapi.CreateIndicatorActualRequestObject) (openapi.CreateIndicatorActualResponseObject, error) {
	body := request.Body
	actual, isCreated, err := s.indicators.EnterActual(ctx, getActor(ctx), request.ID, indicator.ActualInput{
		ClientID: body.ClientID, PeriodKey: body.PeriodKey, Value: body.Value,
		ReplaceExisting: getValueOrZero(body.ReplaceExisting), CapturedAt: body.EnteredAt,
	})
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return openapi.CreateIndicatorActual200JSONResponse(toIndicatorActual(actual)), nil
	}
	return openapi.CreateIndicatorActual201JSONResponse(toIndicatorActual(actual)), nil
}

func toIndicator(actor policy.Actor, view indicator.View) openapi.Indicator {
	return openapi.Indicator{
		ID:               view.ID,
		DepartmentID:     view.DepartmentID,
		DepartmentName:   view.DepartmentName,
		Name:             view.Name,
		Unit:             view.Unit,
		Direction:        openapi.TargetDirection(view.Direction),
		Target:           view.Target,
		Period:           openapi.IndicatorPeriod(view.Period),
		CurrentPeriodKey: view.CurrentPeriodKey,
		Latest:           convertOptional(view.GetLatest(), toIndicatorPoint),
		Series:           convertAll(view.Series, toIndicatorPoint),
		Version:          view.Version,
		UpdatedAt:        view.UpdatedAt,
		AllowedActions:   convertAll(policy.ListIndicatorActions(actor, view.Indicator), convertEnum[openapi.IndicatorAction]),
	}
}

func toIndicatorActual(actual indicator.ActualView) openapi.IndicatorActual {
	return openapi.IndicatorActual{
		ID:          actual.ID,
		ClientID:    actual.ClientID,
		IndicatorID: actual.IndicatorID,
		Value:       actual.Value,
		PeriodKey:   actual.PeriodKey,
		Target:      actual.Target,
		IsTargetMet: actual.IsTargetMet,
		ReplacedAt:  actual.ReplacedAt,
		EnteredBy:   actual.EnteredBy,
		Author:      toUserSummary(*actual.Author),
		EnteredAt:   actual.EnteredAt,
		ReceivedAt:  actual.ReceivedAt,
	}
}

func toIndicatorPoint(point indicator.Point) openapi.IndicatorPoint {
	return openapi.IndicatorPoint{PeriodKey: point.PeriodKey, Target: point.Target, Value: point.Value, IsTargetMet: point.IsTargetMet}
}
