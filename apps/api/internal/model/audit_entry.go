package model

import (
	"time"

	"github.com/google/uuid"
)

// AuditAction names what happened to a resource, or to a part of it.
type AuditAction string

// AuditAdded and AuditRemoved describe a part: Field is its kind and After or Before its title.
const (
	AuditCreated AuditAction = "created"
	AuditUpdated AuditAction = "updated"
	AuditDeleted AuditAction = "deleted"
	AuditAdded   AuditAction = "added"
	AuditRemoved AuditAction = "removed"
)

// AuditEntry is one line of a resource's history. The table is append-only.
type AuditEntry struct {
	ID        uuid.UUID
	OrgID     uuid.UUID
	RefType   RefType
	RefID     uuid.UUID
	ActorID   uuid.UUID
	Action    AuditAction
	Field     *string
	Before    *string
	After     *string
	Comment   *string
	CreatedAt time.Time
	Actor     *UserSummary `gorm:"foreignKey:ActorID"`
}
