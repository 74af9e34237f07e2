package model

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"
)

// Disposition is a reviewer's decision on an out-of-spec record.
type Disposition string

// The dispositions.
const (
	DispositionUseAsIs          Disposition = "use_as_is"
	DispositionRework           Disposition = "rework"
	DispositionScrap            Disposition = "scrap"
	DispositionMeasurementError Disposition = "measurement_error"
)

// Verdict classifies a record.
type Verdict string

// The verdicts. A voided record is neither in nor out of spec.
const (
	VerdictInSpec    Verdict = "in_spec"
	VerdictOutOfSpec Verdict = "out_of_spec"
	VerdictVoided    Verdict = "voided"
)

// QualityRecord is one filled-in template. FieldValues maps a field key to a JSON number, array of
// numbers, string or boolean; a blank field has no key.
type QualityRecord struct {
	ID              uuid.UUID
	OrgID           uuid.UUID
	ClientID        uuid.UUID
	OutputID        uuid.UUID
	TemplateVersion int
	DepartmentID    uuid.UUID
	FieldValues     map[string]json.RawMessage `gorm:"serializer:json"`
	Lot             string
	MaterialID      *uuid.UUID
	OutOfSpec       bool
	OutOfSpecKeys   []string `gorm:"serializer:json"`
	ReviewRequested bool
	Disposition     *Disposition
	ReviewComment   string
	ReviewedBy      *uuid.UUID
	ReviewedAt      *time.Time
	VoidReason      string
	VoidedBy        *uuid.UUID
	VoidedAt        *time.Time
	EnteredBy       uuid.UUID
	EnteredAt       time.Time
	ReceivedAt      time.Time
	UpdatedAt       time.Time

	// FailedTemplateVersion is the version that was current on receipt, when the record was entered
	// on an earlier one and fails the current limits.
	FailedTemplateVersion *int
}

// GetVerdict classifies the record.
func (record QualityRecord) GetVerdict() Verdict {
	switch {
	case record.VoidedAt != nil:
		return VerdictVoided
	case record.OutOfSpec:
		return VerdictOutOfSpec
	default:
		return VerdictInSpec
	}
}

// IsAwaitingReview reports whether the record needs a disposition.
func (record QualityRecord) IsAwaitingReview() bool {
	return record.ReviewRequested && record.ReviewedAt == nil && record.VoidedAt == nil
}
