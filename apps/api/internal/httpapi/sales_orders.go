package httpapi

import (
	"context"

	"rondel/internal/database"
	"rondel/internal/inventory"
	"rondel/internal/model"
	"rondel/internal/openapi"
	"rondel/internal/policy"
)

func (s *server) ListSalesOrders(ctx context.Context, request openapi.ListSalesOrdersRequestObject) (openapi.ListSalesOrdersResponseObject, error) {
	actor, params := getActor(ctx), request.Params
	page, err := s.inventory.ListOrders(ctx, actor,
		inventory.OrderFilter{SearchText: params.Query, Status: convertOptionalEnum[model.OrderStatus](params.Status), MaterialID: params.MaterialID},
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor, UpdatedSince: params.UpdatedSince})
	if err != nil {
		return nil, err
	}
	openCount, err := s.inventory.CountOpenOrders(ctx, actor)
	if err != nil {
		return nil, err
	}
	items := convertAll(page.Items, func(order inventory.OrderView) openapi.SalesOrder { return toSalesOrder(actor, order) })
	return openapi.ListSalesOrders200JSONResponse{Items: items, NextCursor: page.NextCursor, OpenCount: openCount}, nil
}

func (s *server) GetSalesOrder(ctx context.Context, request openapi.GetSalesOrderRequestObject) (openapi.GetSalesOrderResponseObject, error) {
	actor := getActor(ctx)
	order, err := s.inventory.GetOrder(ctx, actor, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetSalesOrder200JSONResponse(toSalesOrder(actor, order)), nil
}

func (s *server) CreateSalesOrder(ctx context.Context, request openapi.CreateSalesOrderRequestObject) (openapi.CreateSalesOrderResponseObject, error) {
	actor, body := getActor(ctx), request.Body
	order, isCreated, err := s.inventory.CreateOrder(ctx, actor, body.ID, inventory.OrderFields{
		Number: &body.Number, Customer: &body.Customer, ItemCode: &body.ItemCode, Quantity: &body.Quantity, DueDate: &body.DueDate,
	})
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return openapi.CreateSalesOrder200JSONResponse(toSalesOrder(actor, order)), nil
	}
	return openapi.CreateSalesOrder201JSONResponse(toSalesOrder(actor, order)), nil
}

func (s *server) UpdateSalesOrder(ctx context.Context, request openapi.UpdateSalesOrderRequestObject) (openapi.UpdateSalesOrderResponseObject, error) {
	actor, body := getActor(ctx), request.Body
	order, err := s.inventory.UpdateOrder(ctx, actor, request.ID, body.Version, inventory.OrderFields{
		Number: body.Number, Customer: body.Customer, ItemCode: body.ItemCode, Quantity: body.Quantity, DueDate: body.DueDate,
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateSalesOrder200JSONResponse(toSalesOrder(actor, order)), nil
}

func (s *server) TransitionSalesOrder(ctx context.Context, request openapi.TransitionSalesOrderRequestObject) (openapi.TransitionSalesOrderResponseObject, error) {
	actor, body := getActor(ctx), request.Body
	order, err := s.inventory.TransitionOrder(ctx, actor, request.ID,
		inventory.OrderTransition{Status: model.OrderStatus(body.State), Version: body.Version, Comment: body.Comment})
	if err != nil {
		return nil, err
	}
	return openapi.TransitionSalesOrder200JSONResponse(toSalesOrder(actor, order)), nil
}

func toSalesOrder(actor policy.Actor, order inventory.OrderView) openapi.SalesOrder {
	return openapi.SalesOrder{
		ID:             order.ID,
		Number:         order.Number,
		Customer:       order.Customer,
		MaterialID:     order.MaterialID,
		ItemCode:       order.ItemCode,
		ItemName:       order.ItemName,
		Unit:           order.Unit,
		Quantity:       order.Quantity,
		DueDate:        order.DueDate,
		IsOverdue:      order.IsOverdue,
		Status:         openapi.SalesOrderStatus(order.Status),
		Version:        order.Version,
		UpdatedAt:      order.UpdatedAt,
		AllowedActions: convertAll(policy.ListSalesOrderActions(actor, order.SalesOrder), convertEnum[openapi.SalesOrderAction]),
	}
}
