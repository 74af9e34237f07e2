package model

import (
	"time"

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

// Message is one inbox row. At most one message exists per DeduplicationKey.
type Message struct {
	ID               uuid.UUID
	OrgID            uuid.UUID
	UserID           uuid.UUID
	Kind             MessageKind
	Module           Module
	RefType          RefType
	RefID            uuid.UUID
	Text             string
	Read             bool
	DeduplicationKey *string
	CreatedAt        time.Time
	UpdatedAt        time.Time
}
