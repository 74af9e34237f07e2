package inventory

import (
	"context"
	"fmt"
	"strings"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/patch"
	"rondel/internal/policy"
	"rondel/internal/reference"
)

// OrderView is a sales order with its item.
type OrderView struct {
	model.SalesOrder
	ItemCode  string `gorm:"->"`
	ItemName  string `gorm:"->"`
	Unit      string `gorm:"->"`
	IsOverdue bool   `gorm:"->"`
}

// TableName implements GORM's Tabler.
func (OrderView) TableName() string { return "sales_orders" }

// OrderFilter narrows the order list.
type OrderFilter struct {
	SearchText *string
	Status     *model.OrderStatus
	MaterialID *uuid.UUID
}

// OrderFields holds the editable fields. A new order needs them all; an update keeps the nil ones.
type OrderFields struct {
	Number, Customer, ItemCode *string
	Quantity                   *decimal.Decimal
	DueDate                    *civil.Date
}

// OrderTransition asks for the next status of an order.
type OrderTransition struct {
	Status  model.OrderStatus
	Version int
	Comment *string
}

// ListOrders returns orders by due date: open orders earliest first, any other list latest first.
func (s *Service) ListOrders(ctx context.Context, actor policy.Actor, filter OrderFilter, request database.PageRequest) (database.Page[OrderView], error) {
	query := s.selectOrders(ctx, actor).Scopes(
		database.FilterEqual("sales_orders.status", filter.Status),
		database.FilterEqual("sales_orders.material_id", filter.MaterialID))
	if filter.SearchText != nil && strings.TrimSpace(*filter.SearchText) != "" {
		condition, err := buildOrderSearchCondition(s.DB.WithContext(ctx), actor, filter.SearchText)
		if err != nil {
			return database.Page[OrderView]{}, err
		}
		query = query.Where(condition)
	}
	keyset := database.Keyset[OrderView, civil.Date]{
		Column:       "sales_orders.due_date",
		IsDescending: filter.Status == nil || *filter.Status != model.OrderOpen,
		GetPosition:  func(order OrderView) (civil.Date, uuid.UUID) { return order.DueDate, order.ID },
	}
	return keyset.FindPage(query, request)
}

// CountOpenOrders returns the number of the organisation's open orders.
func (s *Service) CountOpenOrders(ctx context.Context, actor policy.Actor) (int, error) {
	var orderCount int64
	err := s.DB.WithContext(ctx).Model(&model.SalesOrder{}).Scopes(database.InOrganisation(actor.OrgID)).
		Where("status = ?", model.OrderOpen).Count(&orderCount).Error
	if err != nil {
		return 0, fmt.Errorf("count open sales orders: %w", err)
	}
	return int(orderCount), nil
}

// GetOrder returns one order.
func (s *Service) GetOrder(ctx context.Context, actor policy.Actor, id uuid.UUID) (OrderView, error) {
	return database.FindByID[OrderView](s.selectOrders(ctx, actor), id)
}

// CreateOrder stores an open order. isCreated is false when id was stored before.
func (s *Service) CreateOrder(ctx context.Context, actor policy.Actor, id *uuid.UUID, fields OrderFields) (view OrderView, isCreated bool, err error) {
	order := model.SalesOrder{Entity: model.NewEntity(actor.OrgID, id), Status: model.OrderOpen}
	err = s.Transact(ctx, func(tx *gorm.DB) error {
		if order, err = fields.applyTo(tx, order); err != nil {
			return err
		}
		isCreated, err = database.InsertOnce(tx, &order, "id")
		if err != nil || !isCreated {
			return err
		}
		return audit.RecordCreation(tx, actor, model.Ref{Type: model.RefSalesOrder, ID: order.ID})
	})
	if err != nil {
		return OrderView{}, false, translateDuplicateNumber(err)
	}
	view, err = s.GetOrder(ctx, actor, order.ID)
	return view, isCreated, err
}

// UpdateOrder edits an open order.
func (s *Service) UpdateOrder(ctx context.Context, actor policy.Actor, id uuid.UUID, version int, fields OrderFields) (OrderView, error) {
	return s.reviseOrder(ctx, actor, id, version, nil, func(tx *gorm.DB, order model.SalesOrder) (model.SalesOrder, error) {
		if !policy.CanEditSalesOrder(actor, order) {
			return order, apperror.New(apperror.Forbidden, "Only open orders can be edited.")
		}
		return fields.applyTo(tx, order)
	})
}

// TransitionOrder ships or closes an order. It moves no stock.
func (s *Service) TransitionOrder(ctx context.Context, actor policy.Actor, id uuid.UUID, transition OrderTransition) (OrderView, error) {
	return s.reviseOrder(ctx, actor, id, transition.Version, transition.Comment, func(_ *gorm.DB, order model.SalesOrder) (model.SalesOrder, error) {
		if !policy.CanTransitionSalesOrder(actor, order, transition.Status) {
			return order, apperror.ErrInvalidTransition
		}
		order.Status = transition.Status
		return order, nil
	})
}

// reviseOrder locks an order and stores the copy that revise returns.
func (s *Service) reviseOrder(ctx context.Context, actor policy.Actor, id uuid.UUID, version int, comment *string, revise func(*gorm.DB, model.SalesOrder) (model.SalesOrder, error)) (OrderView, error) {
	err := s.Transact(ctx, func(tx *gorm.DB) error {
		order, err := database.LockByID[model.SalesOrder](tx, actor.OrgID, id)
		if err != nil {
			return err
		}
		if order.Version != version {
			return apperror.ErrVersionConflict
		}
		updated, err := revise(tx, order)
		if err != nil {
			return err
		}
		ref := model.Ref{Type: model.RefSalesOrder, ID: id}
		return audit.Update(tx, actor, order, updated, audit.Revision{Ref: ref, ExpectedVersion: version, Comment: comment})
	})
	if err != nil {
		return OrderView{}, translateDuplicateNumber(err)
	}
	return s.GetOrder(ctx, actor, id)
}

func (fields OrderFields) applyTo(tx *gorm.DB, order model.SalesOrder) (model.SalesOrder, error) {
	applyCode(&order.Number, fields.Number)
	patch.ApplyText(&order.Customer, fields.Customer)
	patch.Apply(&order.Quantity, fields.Quantity)
	patch.Apply(&order.DueDate, fields.DueDate)
	if fields.ItemCode == nil {
		return order, nil
	}
	var err error
	order.MaterialID, err = reference.FindMaterialID(tx, order.OrgID, *fields.ItemCode, "itemCode", order.MaterialID)
	return order, err
}

func (s *Service) selectOrders(ctx context.Context, actor policy.Actor) *gorm.DB {
	return s.DB.WithContext(ctx).Scopes(database.InOrganisation(actor.OrgID)).
		Joins("JOIN materials ON materials.id = sales_orders.material_id").
		Select(`sales_orders.*, materials.code AS item_code, materials.name AS item_name, materials.unit,
			sales_orders.status = ? AND sales_orders.due_date < ? AS is_overdue`, model.OrderOpen, actor.ToLocalDate(s.Now()))
}

func translateDuplicateNumber(err error) error {
	if database.IsUniqueViolation(err, "sales_orders_number_key") {
		return apperror.NewForField(apperror.DuplicateKey, "number", "An order with this number already exists.")
	}
	return err
}
