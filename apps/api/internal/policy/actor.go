// Package policy holds the pure permission functions. Each both guards an action and fills the
// allowedActions of a resource.
package policy

import (
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"rondel/internal/model"
)

// Actor is the signed-in user of a request. Outside the organisation, OrgID is uuid.Nil and Role
// is empty. Without a department, DepartmentID is uuid.Nil.
type Actor struct {
	UserID       uuid.UUID
	SessionID    uuid.UUID
	OrgID        uuid.UUID
	DepartmentID uuid.UUID
	DisplayName  string
	Role         model.Role
	// Location is the organisation's time zone.
	Location *time.Location
}

// ToLocalDate returns the organisation's calendar date at the instant.
func (actor Actor) ToLocalDate(instant time.Time) civil.Date {
	return civil.DateOf(instant.In(actor.Location))
}

// ToUserSummary returns the actor as the author of a resource.
func (actor Actor) ToUserSummary() *model.UserSummary {
	return &model.UserSummary{ID: actor.UserID, DisplayName: actor.DisplayName, Active: true}
}

// HasPlantWideAccess reports whether the role may access every department.
func HasPlantWideAccess(role model.Role) bool {
	return role == model.RoleManager || role == model.RoleAdmin
}

// HasPlantWideAccess reports whether the actor is a manager or an administrator.
func (actor Actor) HasPlantWideAccess() bool {
	return HasPlantWideAccess(actor.Role)
}

// IsHeadOf reports whether the actor has the head role in the department.
func (actor Actor) IsHeadOf(departmentID uuid.UUID) bool {
	return actor.Role == model.RoleHead && actor.DepartmentID == departmentID
}

// CanAccessDepartment reports whether the actor belongs to the department or has plant-wide access.
func (actor Actor) CanAccessDepartment(departmentID uuid.UUID) bool {
	return actor.HasPlantWideAccess() || actor.DepartmentID == departmentID
}

// CanManageDepartment reports whether the actor is a head of the department or has plant-wide access.
func (actor Actor) CanManageDepartment(departmentID uuid.UUID) bool {
	return actor.HasPlantWideAccess() || actor.IsHeadOf(departmentID)
}

// ResolveDepartmentFilter defaults a nil departmentID to the actor's department. It returns nil, the
// whole organisation, only for a manager or an administrator who has no department.
func (actor Actor) ResolveDepartmentFilter(departmentID *uuid.UUID) *uuid.UUID {
	if departmentID == nil && (actor.DepartmentID != uuid.Nil || !actor.HasPlantWideAccess()) {
		return &actor.DepartmentID
	}
	return departmentID
}

// LeadsProject reports whether the actor owns the project or is a lead in its department. A member
// leads no project, even one that they owned in an earlier role.
func (actor Actor) LeadsProject(project model.Project) bool {
	if actor.Role == model.RoleMember {
		return false
	}
	isDepartmentLead := actor.Role == model.RoleLead && actor.DepartmentID == project.DepartmentID
	return project.OwnerID == actor.UserID || isDepartmentLead
}
