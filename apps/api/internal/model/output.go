package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// OutputKind classifies a planning output.
type OutputKind string

// The output kinds.
const (
	OutputStandard OutputKind = "standard"
	OutputDocument OutputKind = "document"
	OutputDataflow OutputKind = "dataflow"
)

// Output is a result of planning. It is a record template when its current version has fields.
// ProjectID is nil and DeletedAt is set after its project was deleted.
type Output struct {
	Entity
	ProjectID          *uuid.UUID
	ReviewDepartmentID uuid.UUID
	Kind               OutputKind
	Title              string
	TemplateVersion    int
	Archived           bool
	DeletedAt          *time.Time
}

// FieldType is the type of a template field's value.
type FieldType string

// The field types.
const (
	FieldNumber FieldType = "number"
	FieldText   FieldType = "text"
	FieldBool   FieldType = "bool"
)

// TemplateField defines one value of a record. Min and Max are inclusive. A number field with
// SubgroupSize takes an array of that many readings.
type TemplateField struct {
	Key            string           `json:"key"`
	Label          string           `json:"label"`
	Type           FieldType        `json:"type"`
	Required       bool             `json:"required"`
	Unit           *string          `json:"unit,omitempty"`
	Min            *decimal.Decimal `json:"min,omitempty"`
	Max            *decimal.Decimal `json:"max,omitempty"`
	ExpectedAnswer *bool            `json:"expectedAnswer,omitempty"`
	SubgroupSize   *int             `json:"subgroupSize,omitempty"`
}

// TemplateVersion is an immutable set of an output's fields.
type TemplateVersion struct {
	OutputID  uuid.UUID       `gorm:"primaryKey"`
	Number    int             `gorm:"primaryKey"`
	Fields    []TemplateField `gorm:"serializer:json"`
	CreatedAt time.Time
}
