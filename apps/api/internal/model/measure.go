package model

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// Measure is a board or an indicator.
type Measure interface {
	GetRef() Ref
	GetName() string
	GetDepartmentID() uuid.UUID
}

// Direction tells whether higher or lower values are better.
type Direction string

// The directions.
const (
	DirectionHigher Direction = "higher"
	DirectionLower  Direction = "lower"
)

// IsWorse reports whether value lies on the bad side of limit. A value equal to limit is not worse.
func (direction Direction) IsWorse(value, limit decimal.Decimal) bool {
	if direction == DirectionLower {
		return value.GreaterThan(limit)
	}
	return value.LessThan(limit)
}
