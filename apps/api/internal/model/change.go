package model

import (
	"time"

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
	DepartmentID    uuid.UUID
	Number          int
	Title           string
	Type            ChangeType
	ProductRef      string
	Element         string
	Description     string
	EffectiveDate   *civil.Date
	FirstLot        string
	ProductStatus   string
	State           ChangeState
	CreatedBy       uuid.UUID
	DecidedBy       *uuid.UUID   `audit:"-"`
	DecidedAt       *time.Time   `audit:"-"`
	DecisionComment *string      `audit:"-"`
	Author          *UserSummary `gorm:"foreignKey:CreatedBy"`
	Decider         *UserSummary `gorm:"foreignKey:DecidedBy"`
}

// IsApproved reports whether the change has passed its review.
func (change Change) IsApproved() bool {
	return change.State == ChangeApproved || change.State == ChangeImplemented || change.State == ChangeClosed
}

// ChangeChecklistItem is a related element, such as a drawing, that a change must update.
type ChangeChecklistItem struct {
	ID          uuid.UUID
	ChangeID    uuid.UUID
	Position    int
	Title       string
	CompletedBy *uuid.UUID
	CompletedAt *time.Time
	Completer   *UserSummary `gorm:"foreignKey:CompletedBy"`
}

// IsDone reports whether the element was ticked as updated.
func (item ChangeChecklistItem) IsDone() bool {
	return item.CompletedAt != nil
}
