package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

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

// IndicatorPeriod is the interval between an indicator's actuals.
type IndicatorPeriod string

// The indicator periods.
const (
	PeriodMonth   IndicatorPeriod = "month"
	PeriodQuarter IndicatorPeriod = "quarter"
)

// Indicator is a quality target of a department.
type Indicator struct {
	Entity
	DepartmentID uuid.UUID
	Name         string
	Unit         string
	Target       decimal.Decimal
	Direction    Direction
	Period       IndicatorPeriod
}

// IndicatorActual is the result of one period, with the target and verdict of its time.
type IndicatorActual struct {
	ID          uuid.UUID
	OrgID       uuid.UUID
	ClientID    uuid.UUID
	IndicatorID uuid.UUID
	PeriodKey   string
	Value       decimal.Decimal
	Target      decimal.Decimal
	IsTargetMet bool
	EnteredBy   uuid.UUID
	EnteredAt   time.Time
	ReceivedAt  time.Time
	ReplacedAt  *time.Time
}
