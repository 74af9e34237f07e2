package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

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

// GetRef implements Measure.
func (indicator Indicator) GetRef() Ref { return Ref{Type: RefIndicator, ID: indicator.ID} }

// GetName implements Measure.
func (indicator Indicator) GetName() string { return indicator.Name }

// GetDepartmentID implements Measure.
func (indicator Indicator) GetDepartmentID() uuid.UUID { return indicator.DepartmentID }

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
