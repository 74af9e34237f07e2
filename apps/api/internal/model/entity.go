// Package model holds the GORM structs, enumerations and state tables of every feature.
package model

import (
	"time"

	"github.com/google/uuid"
)

// Entity holds the columns of every editable row. Version increases with each update.
type Entity struct {
	ID        uuid.UUID
	OrgID     uuid.UUID
	Version   int
	CreatedAt time.Time
	UpdatedAt time.Time
}

// NewEntity returns version 1 of a row. It generates the ID when clientGeneratedID is nil.
func NewEntity(orgID uuid.UUID, clientGeneratedID *uuid.UUID) Entity {
	if clientGeneratedID != nil {
		return Entity{ID: *clientGeneratedID, OrgID: orgID, Version: 1}
	}
	return Entity{ID: NewID(), OrgID: orgID, Version: 1}
}

// NewID returns a time-ordered UUID, which keeps inserts at the end of the primary key index.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// ClampCaptureTime returns the time to store for a queued entry: a phone's clock may run ahead.
func ClampCaptureTime(capturedAt *time.Time, receivedAt time.Time) time.Time {
	if capturedAt == nil || capturedAt.After(receivedAt) {
		return receivedAt
	}
	return capturedAt.UTC().Truncate(time.Microsecond)
}
