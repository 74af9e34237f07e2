package model

import "github.com/google/uuid"

// RefType names the kind of resource that a message, audit entry or file belongs to.
type RefType string

// The referable resources.
const (
	RefOrganisation RefType = "organisation"
	RefDepartment   RefType = "department"
	RefUser         RefType = "user"
	RefProject      RefType = "project"
	RefNode         RefType = "node"
	RefOutput       RefType = "output"
	RefRecord       RefType = "record"
	RefBoard        RefType = "board"
	RefIndicator    RefType = "indicator"
	RefChange       RefType = "change"
	RefTopic        RefType = "topic"
	RefMaterial     RefType = "material"
	RefSalesOrder   RefType = "sales_order"
	RefPlanLine     RefType = "plan_line"
	RefBomLine      RefType = "bom_line"
)

// Ref identifies one resource of any type.
type Ref struct {
	Type RefType
	ID   uuid.UUID
}
