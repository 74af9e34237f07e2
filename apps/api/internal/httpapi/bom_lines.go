package httpapi

import (
	"context"

	"rondel/internal/database"
	"rondel/internal/manufacturing"
	"rondel/internal/openapi"
	"rondel/internal/policy"
)

func (s *server) ListBomProducts(ctx context.Context, request openapi.ListBomProductsRequestObject) (openapi.ListBomProductsResponseObject, error) {
	params := request.Params
	page, err := s.manufacturing.ListBomProducts(ctx, getActor(ctx), params.Query, database.PageRequest{Limit: params.Limit, Cursor: params.Cursor})
	if err != nil {
		return nil, err
	}
	return openapi.ListBomProducts200JSONResponse{Items: convertAll(page.Items, toBomProduct), NextCursor: page.NextCursor}, nil
}

func (s *server) ListBomLines(ctx context.Context, request openapi.ListBomLinesRequestObject) (openapi.ListBomLinesResponseObject, error) {
	actor, params := getActor(ctx), request.Params
	filter := manufacturing.BomLineFilter{ParentMaterialID: params.ParentMaterialID, ChildMaterialID: params.ChildMaterialID, SearchText: params.Query}
	page, err := s.manufacturing.ListBomLines(ctx, actor, filter,
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor, UpdatedSince: params.UpdatedSince})
	if err != nil {
		return nil, err
	}
	items := convertAll(page.Items, func(line manufacturing.BomLineView) openapi.BomLine { return toBomLine(actor, line) })
	return openapi.ListBomLines200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (s *server) GetBomLine(ctx context.Context, request openapi.GetBomLineRequestObject) (openapi.GetBomLineResponseObject, error) {
	actor := getActor(ctx)
	line, err := s.manufacturing.GetBomLine(ctx, actor, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetBomLine200JSONResponse(toBomLine(actor, line)), nil
}

func (s *server) CreateBomLine(ctx context.Context, request openapi.CreateBomLineRequestObject) (openapi.CreateBomLineResponseObject, error) {
	actor, body := getActor(ctx), request.Body
	line, isCreated, err := s.manufacturing.CreateBomLine(ctx, actor, manufacturing.BomLineInput{
		ID: body.ID, ParentItemCode: body.ParentItemCode, ChildItemCode: body.ChildItemCode, QtyPer: body.QtyPer,
	})
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return openapi.CreateBomLine200JSONResponse(toBomLine(actor, line)), nil
	}
	return openapi.CreateBomLine201JSONResponse(toBomLine(actor, line)), nil
}

func (s *server) UpdateBomLine(ctx context.Context, request openapi.UpdateBomLineRequestObject) (openapi.UpdateBomLineResponseObject, error) {
	actor, body := getActor(ctx), request.Body
	line, err := s.manufacturing.UpdateBomLine(ctx, actor, request.ID, manufacturing.BomLinePatch{Version: body.Version, QtyPer: body.QtyPer})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateBomLine200JSONResponse(toBomLine(actor, line)), nil
}

func (s *server) DeleteBomLine(ctx context.Context, request openapi.DeleteBomLineRequestObject) (openapi.DeleteBomLineResponseObject, error) {
	return openapi.DeleteBomLine204Response{}, s.manufacturing.DeleteBomLine(ctx, getActor(ctx), request.ID)
}

func toBomProduct(product manufacturing.BomProduct) openapi.BomProduct {
	return openapi.BomProduct{
		MaterialID:     product.ID,
		ItemCode:       product.Code,
		ItemName:       product.Name,
		Unit:           product.Unit,
		ComponentCount: product.ComponentCount,
		HasParents:     product.HasParents,
	}
}

func toBomLine(actor policy.Actor, line manufacturing.BomLineView) openapi.BomLine {
	return openapi.BomLine{
		ID:               line.ID,
		ParentMaterialID: line.ParentMaterialID,
		ParentItemCode:   line.ParentItemCode,
		ParentItemName:   line.ParentItemName,
		ChildMaterialID:  line.ChildMaterialID,
		ChildItemCode:    line.ChildItemCode,
		ChildItemName:    line.ChildItemName,
		ChildUnit:        line.ChildUnit,
		QtyPer:           line.QtyPer,
		HasChildren:      line.HasChildren,
		HasParents:       line.HasParents,
		AllowedActions:   convertAll(policy.ListPlanningActions(actor), convertEnum[openapi.BomLineAction]),
		Version:          line.Version,
		UpdatedAt:        line.UpdatedAt,
	}
}
