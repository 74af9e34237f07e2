package model

import (
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
)

// MessageKind names the reason for a message.
type MessageKind string

// The message kinds.
const (
	MessageReviewRequest   MessageKind = "review_request"
	MessagePendingApproval MessageKind = "pending_approval"
	MessageTaskDigest      MessageKind = "task_digest"
	MessageReminder        MessageKind = "reminder"
	MessageAssignment      MessageKind = "assignment"
	MessageStatusChange    MessageKind = "status_change"
	MessageRuleViolation   MessageKind = "rule_violation"
)

// Module names the area of the app that a message belongs to.
type Module string

// The modules.
const (
	ModuleProject            Module = "project"
	ModuleQualityImprovement Module = "quality_improvement"
	ModuleRDImprovement      Module = "rd_improvement"
	ModuleChange             Module = "change"
	ModuleOther              Module = "other"
)

// Modules lists every module.
var Modules = []Module{ModuleProject, ModuleQualityImprovement, ModuleRDImprovement, ModuleChange, ModuleOther}

// Message is one inbox row. At most one message exists per DeduplicationKey.
type Message struct {
	ID               uuid.UUID
	OrgID            uuid.UUID
	UserID           uuid.UUID
	Kind             MessageKind
	Module           Module
	RefType          RefType
	RefID            uuid.UUID
	FieldKey         *string
	Text             string
	Read             bool
	DeduplicationKey *string
	CreatedAt        time.Time
	UpdatedAt        time.Time
}

// DailyRun records that the scheduled job completed on a date of the organisation's calendar.
type DailyRun struct {
	OrgID   uuid.UUID  `gorm:"primaryKey"`
	RunDate civil.Date `gorm:"primaryKey"`
}
