package httpapi

import (
	"context"

	"github.com/oapi-codegen/nullable"
	"github.com/shopspring/decimal"

	"rondel/internal/board"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/openapi"
	"rondel/internal/policy"
)

func (s *server) ListBoards(ctx context.Context, request openapi.ListBoardsRequestObject) (openapi.ListBoardsResponseObject, error) {
	actor, params := getActor(ctx), request.Params
	page, err := s.boards.ListBoards(ctx, actor, board.Filter{SearchText: params.Query, DepartmentID: params.DepartmentID},
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor, UpdatedSince: params.UpdatedSince})
	if err != nil {
		return nil, err
	}
	items := convertAll(page.Items, func(view board.View) openapi.Board { return toBoard(actor, view) })
	return openapi.ListBoards200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (s *server) GetBoard(ctx context.Context, request openapi.GetBoardRequestObject) (openapi.GetBoardResponseObject, error) {
	actor := getActor(ctx)
	view, err := s.boards.GetBoard(ctx, actor, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetBoard200JSONResponse(toBoard(actor, view)), nil
}

func (s *server) CreateBoard(ctx context.Context, request openapi.CreateBoardRequestObject) (openapi.CreateBoardResponseObject, error) {
	actor, body := getActor(ctx), request.Body
	view, isCreated, err := s.boards.CreateBoard(ctx, actor, body.ID, board.Fields{
		DepartmentID: body.DepartmentID, Name: &body.Name, Unit: body.Unit, Direction: convertOptionalEnum[model.Direction](body.Direction),
		AmberThreshold: toNullableThreshold(body.AmberThreshold), RedThreshold: toNullableThreshold(body.RedThreshold),
	})
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return openapi.CreateBoard200JSONResponse(toBoard(actor, view)), nil
	}
	return openapi.CreateBoard201JSONResponse(toBoard(actor, view)), nil
}

func (s *server) UpdateBoard(ctx context.Context, request openapi.UpdateBoardRequestObject) (openapi.UpdateBoardResponseObject, error) {
	actor, body := getActor(ctx), request.Body
	view, err := s.boards.UpdateBoard(ctx, actor, request.ID, body.Version, board.Fields{
		DepartmentID: body.DepartmentID, Name: body.Name, Unit: body.Unit, Direction: convertOptionalEnum[model.Direction](body.Direction),
		AmberThreshold: body.AmberThreshold, RedThreshold: body.RedThreshold,
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateBoard200JSONResponse(toBoard(actor, view)), nil
}

func (s *server) DeleteBoard(ctx context.Context, request openapi.DeleteBoardRequestObject) (openapi.DeleteBoardResponseObject, error) {
	return openapi.DeleteBoard204Response{}, s.boards.DeleteBoard(ctx, getActor(ctx), request.ID)
}

func (s *server) ListBoardValues(ctx context.Context, request openapi.ListBoardValuesRequestObject) (openapi.ListBoardValuesResponseObject, error) {
	params := request.Params
	page, err := s.boards.ListValues(ctx, getActor(ctx), request.ID,
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor, UpdatedSince: params.UpdatedSince})
	if err != nil {
		return nil, err
	}
	return openapi.ListBoardValues200JSONResponse{Items: convertAll(page.Items, toBoardValue), NextCursor: page.NextCursor}, nil
}

func (s *server) CreateBoardValue(ctx context.Context, request openapi.CreateBoardValueRequestObject) (openapi.CreateBoardValueResponseObject, error) {
	body := request.Body
	value, isCreated, err := s.boards.EnterValue(ctx, getActor(ctx), request.ID, board.ValueInput{
		ClientID: body.ClientID, Value: body.Value, ChosenStatus: convertOptionalEnum[model.BoardStatus](body.Status), CapturedAt: body.EnteredAt,
	})
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return openapi.CreateBoardValue200JSONResponse(toBoardValue(value)), nil
	}
	return openapi.CreateBoardValue201JSONResponse(toBoardValue(value)), nil
}

func toBoard(actor policy.Actor, view board.View) openapi.Board {
	return openapi.Board{
		ID:             view.ID,
		DepartmentID:   view.DepartmentID,
		DepartmentName: view.DepartmentName,
		Name:           view.Name,
		Unit:           view.Unit,
		Direction:      openapi.TargetDirection(view.Direction),
		AmberThreshold: view.AmberThreshold,
		RedThreshold:   view.RedThreshold,
		Status:         convertOptionalEnum[openapi.BoardStatus](view.Status),
		LastValue:      view.LastValue,
		LastEnteredAt:  view.LastEnteredAt,
		Version:        view.Version,
		UpdatedAt:      view.UpdatedAt,
		AllowedActions: convertAll(policy.ListBoardActions(actor, view.Board, view.Status), convertEnum[openapi.BoardAction]),
	}
}

func toBoardValue(value board.ValueView) openapi.BoardValue {
	return openapi.BoardValue{
		ID:         value.ID,
		ClientID:   value.ClientID,
		BoardID:    value.BoardID,
		Value:      value.Value,
		Status:     openapi.BoardStatus(value.Status),
		EnteredBy:  value.EnteredBy,
		Author:     toUserSummary(*value.Author),
		EnteredAt:  value.EnteredAt,
		ReceivedAt: value.ReceivedAt,
	}
}

func toNullableThreshold(threshold *decimal.Decimal) nullable.Nullable[decimal.Decimal] {
	return getValueOrZero(convertOptional(threshold, nullable.NewNullableWithValue))
}
