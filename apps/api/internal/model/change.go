package model

import (
	"cloud.google.com/go/civil"
	"github.com/google/uuid"
)

// ChangeType names what a change affects.
type ChangeType string

// The change types.
const (
	ChangeProduct  ChangeType = "product"
	ChangeProcess  ChangeType = "process"
	ChangeMaterial ChangeType = "material"
	ChangeDocument ChangeType = "document"
)

// ChangeState is a step of a change's workflow.
type ChangeState string

// The change states.
const (
	ChangeDraft       ChangeState = "draft"
	ChangeUnderReview ChangeState = "under_review"
	ChangeApproved    ChangeState = "approved"
	ChangeImplemented ChangeState = "implemented"
	ChangeClosed      ChangeState = "closed"
	ChangeRejected    ChangeState = "rejected"
)

// ChangeTransitions is the workflow of a change.
var ChangeTransitions = StateTable[ChangeState]{
	ChangeDraft:       {ChangeUnderReview},
	ChangeUnderReview: {ChangeApproved, ChangeRejected},
	ChangeApproved:    {ChangeImplemented},
	ChangeImplemented: {ChangeClosed},
	ChangeRejected:    {ChangeDraft},
}

// Change is a controlled modification of a product or process. Number is shown as CH-14.
type Change struct {
	Entity
	DepartmentID  uuid.UUID
	Number        int
	Title         string
	Type          ChangeType
	ProductRef    string
	Element       string
	Description   string
	EffectiveDate *civil.Date
	FirstLot      string
	ProductStatus string
	State         ChangeState
	CreatedBy     uuid.UUID
	Author        *UserSummary `gorm:"foreignKey:CreatedBy"`
}
