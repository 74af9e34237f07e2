package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// BoardStatus is the colour of a board value.
type BoardStatus string

// The board statuses.
const (
	BoardGreen BoardStatus = "green"
	BoardAmber BoardStatus = "amber"
	BoardRed   BoardStatus = "red"
)

// Board is a production figure that a department follows.
type Board struct {
	Entity
	DepartmentID   uuid.UUID
	Name           string
	Unit           string
	Direction      Direction
	AmberThreshold *decimal.Decimal
	RedThreshold   *decimal.Decimal
}

// GetRef implements Measure.
func (board Board) GetRef() Ref { return Ref{Type: RefBoard, ID: board.ID} }

// GetName implements Measure.
func (board Board) GetName() string { return board.Name }

// GetDepartmentID implements Measure.
func (board Board) GetDepartmentID() uuid.UUID { return board.DepartmentID }

// BoardValue is one entry in a board's history.
type BoardValue struct {
	ID         uuid.UUID
	OrgID      uuid.UUID
	ClientID   uuid.UUID
	BoardID    uuid.UUID
	Value      decimal.Decimal
	Status     BoardStatus
	EnteredBy  uuid.UUID
	EnteredAt  time.Time
	ReceivedAt time.Time
}
