package model

import (
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// Material is a stocked or planned item. Every material has one StockLevel.
type Material struct {
	Entity
	Code          string
	Name          string
	Unit          string
	Location      string
	LeadTimeWeeks int
	SafetyStock   decimal.Decimal
	LotMultiple   decimal.Decimal
	Archived      bool
}

// MaterialBarcode is a supplier's barcode for a material.
type MaterialBarcode struct {
	OrgID      uuid.UUID `gorm:"primaryKey"`
	LookupKey  string    `gorm:"primaryKey"`
	MaterialID uuid.UUID
	Barcode    string
}

// StockLevel is the sum of a material's moves.
type StockLevel struct {
	MaterialID uuid.UUID `gorm:"primaryKey"`
	OnHand     int64
}

// MoveDirection tells whether a move adds or removes stock.
type MoveDirection string

// The move directions.
const (
	MoveIn  MoveDirection = "in"
	MoveOut MoveDirection = "out"
)

// MoveReason names the origin of a move.
type MoveReason string

// The move reasons.
const (
	MoveBooking MoveReason = "booking"
	MoveOpening MoveReason = "opening"
	MoveCount   MoveReason = "count"
)

// StockMove is one line of the stock ledger.
type StockMove struct {
	ID         uuid.UUID
	OrgID      uuid.UUID
	ClientID   uuid.UUID
	MaterialID uuid.UUID
	Direction  MoveDirection
	Quantity   int64
	Reason     MoveReason
	Comment    string
	BookedBy   uuid.UUID
	BookedAt   time.Time
	ReceivedAt time.Time
}

// OrderStatus is a step of a sales order's workflow.
type OrderStatus string

// The order statuses.
const (
	OrderOpen    OrderStatus = "open"
	OrderShipped OrderStatus = "shipped"
	OrderClosed  OrderStatus = "closed"
)

// OrderTransitions is the workflow of a sales order.
var OrderTransitions = StateTable[OrderStatus]{
	OrderOpen:    {OrderShipped},
	OrderShipped: {OrderClosed},
}

// SalesOrder is a customer's order for one material.
type SalesOrder struct {
	Entity
	Number     string
	Customer   string
	MaterialID uuid.UUID
	Quantity   decimal.Decimal
	DueDate    civil.Date
	Status     OrderStatus
}
