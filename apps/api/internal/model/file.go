package model

import (
	"time"

	"github.com/google/uuid"
)

// File describes an attachment. Its bytes are stored under its ID in the file directory.
type File struct {
	ID         uuid.UUID
	OrgID      uuid.UUID
	ParentType RefType
	ParentID   uuid.UUID
	Name       string
	Mime       string
	SizeBytes  int64
	UploadedBy uuid.UUID
	UploadedAt time.Time
	Uploader   *UserSummary `gorm:"foreignKey:UploadedBy"`
}
