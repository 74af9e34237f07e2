package policy

import "rondel/internal/model"

// MaterialAction is something that a user may do with a material.
type MaterialAction string

// The material actions.
const (
	MaterialBook    MaterialAction = "book"
	MaterialCount   MaterialAction = "count"
	MaterialEdit    MaterialAction = "edit"
	MaterialArchive MaterialAction = "archive"
	MaterialRestore MaterialAction = "restore"
)

// SalesOrderAction is something that a user may do with a sales order.
type SalesOrderAction string

// The sales order actions.
const (
	SalesOrderEdit  SalesOrderAction = "edit"
	SalesOrderShip  SalesOrderAction = "ship"
	SalesOrderClose SalesOrderAction = "close"
)

// CanManageInventory reports whether the actor may maintain materials and orders and count stock.
func CanManageInventory(actor Actor) bool {
	return actor.Role != model.RoleMember
}

// CanEditSalesOrder reports whether the actor may change the order's content.
func CanEditSalesOrder(actor Actor, order model.SalesOrder) bool {
	return CanManageInventory(actor) && order.Status == model.OrderOpen
}

// CanTransitionSalesOrder reports whether the actor may move the order to the status.
func CanTransitionSalesOrder(actor Actor, order model.SalesOrder, status model.OrderStatus) bool {
	return CanManageInventory(actor) && model.OrderTransitions.Allows(order.Status, status)
}

// ListMaterialActions returns the allowedActions of a material.
func ListMaterialActions(actor Actor, material model.Material) []MaterialAction {
	switch {
	case !CanManageInventory(actor):
		return []MaterialAction{MaterialBook}
	case material.Archived:
		return []MaterialAction{MaterialBook, MaterialCount, MaterialEdit, MaterialRestore}
	default:
		return []MaterialAction{MaterialBook, MaterialCount, MaterialEdit, MaterialArchive}
	}
}

// ListSalesOrderActions returns the allowedActions of a sales order.
func ListSalesOrderActions(actor Actor, order model.SalesOrder) []SalesOrderAction {
	var actions []SalesOrderAction
	if CanEditSalesOrder(actor, order) {
		actions = append(actions, SalesOrderEdit)
	}
	if CanTransitionSalesOrder(actor, order, model.OrderShipped) {
		actions = append(actions, SalesOrderShip)
	}
	if CanTransitionSalesOrder(actor, order, model.OrderClosed) {
		actions = append(actions, SalesOrderClose)
	}
	return actions
}
