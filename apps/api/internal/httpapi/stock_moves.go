package httpapi

import (
	"context"

	"rondel/internal/database"
	"rondel/internal/inventory"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func (s *server) ListStockMoves(ctx context.Context, request openapi.ListStockMovesRequestObject) (openapi.ListStockMovesResponseObject, error) {
	params := request.Params
	page, err := s.inventory.ListMoves(ctx, getActor(ctx),
		inventory.MoveFilter{MaterialID: params.MaterialID, BookedBy: params.By, Comment: params.Comment},
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor, UpdatedSince: params.UpdatedSince})
	if err != nil {
		return nil, err
	}
	return openapi.ListStockMoves200JSONResponse{Items: convertAll(page.Items, toStockMove), NextCursor: page.NextCursor}, nil
}

func (s *server) CreateStockMove(ctx context.Context, request openapi.CreateStockMoveRequestObject) (openapi.CreateStockMoveResponseObject, error) {
	body := request.Body
	move, isCreated, err := s.inventory.BookMove(ctx, getActor(ctx), inventory.MoveInput{
		ClientID: body.ClientID, MaterialID: body.MaterialID, Direction: model.MoveDirection(body.Direction),
		Quantity: int64(body.Quantity), CapturedAt: body.At, Comment: getValueOrZero(body.Comment),
	})
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return openapi.CreateStockMove200JSONResponse(toStockMove(move)), nil
	}
	return openapi.CreateStockMove201JSONResponse(toStockMove(move)), nil
}

func (s *server) CreateStockCount(ctx context.Context, request openapi.CreateStockCountRequestObject) (openapi.CreateStockCountResponseObject, error) {
	body := request.Body
	count, isCreated, err := s.inventory.CountStock(ctx, getActor(ctx), request.ID, inventory.CountInput{
		ID: body.ID, CountedQuantity: int64(body.CountedQuantity), ShownOnHand: int64(body.OnHand), Comment: getValueOrZero(body.Comment),
	})
	if err != nil {
		return nil, err
	}
	response := openapi.StockCount{OnHand: int(count.OnHand), Move: convertOptional(count.Move, toStockMove)}
	if !isCreated {
		return openapi.CreateStockCount200JSONResponse(response), nil
	}
	return openapi.CreateStockCount201JSONResponse(response), nil
}

func toStockMove(move inventory.MoveView) openapi.StockMove {
	return openapi.StockMove{
		ID:           move.ID,
		ClientID:     move.ClientID,
		MaterialID:   move.MaterialID,
		MaterialCode: move.MaterialCode,
		MaterialName: move.MaterialName,
		Unit:         move.Unit,
		OnHand:       int(move.OnHand),
		Direction:    openapi.StockMoveDirection(move.Direction),
		Quantity:     int(move.Quantity),
		Reason:       openapi.StockMoveReason(move.Reason),
		Comment:      omitZeroValue(move.Comment),
		By:           move.BookedBy,
		Author:       toUserSummary(*move.Author),
		At:           move.BookedAt,
		ReceivedAt:   move.ReceivedAt,
	}
}
