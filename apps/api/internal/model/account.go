package model

import (
	"time"

	"github.com/google/uuid"
)

// Role decides which operations a user may call.
type Role string

// The roles.
const (
	RoleMember  Role = "member"
	RoleLead    Role = "lead"
	RoleHead    Role = "head"
	RoleManager Role = "manager"
	RoleAdmin   Role = "admin"
)

// Roles lists every role.
var Roles = []Role{RoleMember, RoleLead, RoleHead, RoleManager, RoleAdmin}

// Organisation is the plant that the installation serves.
type Organisation struct {
	ID             uuid.UUID
	Name           string
	SupportContact string
	TimeZone       string
	Version        int
	CreatedAt      time.Time
	UpdatedAt      time.Time
}

// Department groups users and owns projects, boards, indicators, changes and topics.
type Department struct {
	Entity
	Name       string
	HeadUserID *uuid.UUID
	Head       *UserSummary `gorm:"foreignKey:HeadUserID"`
}

// User is an account. Role has no effect while OrgID is nil.
type User struct {
	ID           uuid.UUID
	OrgID        *uuid.UUID
	DepartmentID *uuid.UUID
	DisplayName  string
	Email        string
	PasswordHash string `audit:"-"`
	Role         Role
	Active       bool
	Version      int
	CreatedAt    time.Time
	UpdatedAt    time.Time
	Department   *Department
}

// UserSummary is the part of a user that other resources join and show.
type UserSummary struct {
	ID          uuid.UUID
	DisplayName string
	Active      bool
}

// TableName implements GORM's Tabler.
func (UserSummary) TableName() string { return "users" }

// Session is one sign-in on one phone. Deleting the row revokes its tokens.
type Session struct {
	ID                     uuid.UUID
	UserID                 uuid.UUID
	RefreshTokenID         uuid.UUID
	PreviousRefreshTokenID *uuid.UUID
	ExpiresAt              time.Time
}

// StoredCode is the stored form of a single-use code. CodePrefix, its first group, keys the rate
// limit of wrong attempts.
type StoredCode struct {
	CodePrefix string
	CodeHash   string
	ExpiresAt  time.Time
}

// Invitation lets whoever has its code join the organisation under Email.
type Invitation struct {
	StoredCode
	ID           uuid.UUID
	OrgID        uuid.UUID
	Email        string
	Role         Role
	DepartmentID *uuid.UUID
	IssuedBy     uuid.UUID
	CreatedAt    time.Time
	UpdatedAt    time.Time
	Department   *Department
}

// PasswordReset lets whoever has its code set the user's password. IssuedBy is nil unless an
// administrator issued it.
type PasswordReset struct {
	StoredCode
	ID       uuid.UUID
	UserID   uuid.UUID
	IssuedBy *uuid.UUID
}

// RateLimit counts the attempts at one action, for one subject and client IP, until ExpiresAt.
type RateLimit struct {
	Action       string `gorm:"primaryKey"`
	Subject      string `gorm:"primaryKey"`
	ClientIP     string `gorm:"primaryKey"`
	AttemptCount int
	ExpiresAt    time.Time
}
