package model

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// PlanType names the plan that a line belongs to.
type PlanType string

// S&OP and forecast lines are monthly; MPS and MRP lines are weekly.
const (
	PlanSOP      PlanType = "sop"
	PlanForecast PlanType = "forecast"
	PlanMPS      PlanType = "mps"
	PlanMRP      PlanType = "mrp"
)

// PlanLine is the quantity of one material in one period of one plan.
type PlanLine struct {
	Entity
	Type              PlanType
	MaterialID        uuid.UUID
	PeriodKey         string
	Quantity          decimal.Decimal
	CompletedQuantity decimal.Decimal
}

// BomLine states how much of a child material one unit of its parent needs.
type BomLine struct {
	Entity
	ParentMaterialID uuid.UUID
	ChildMaterialID  uuid.UUID
	QtyPer           decimal.Decimal
}
