package policy

import (
	"github.com/google/uuid"

	"rondel/internal/model"
)

// CanMonitorDepartment reports whether the actor may view the department's member table.
func CanMonitorDepartment(actor Actor, departmentID uuid.UUID) bool {
	return actor.Role != model.RoleMember && actor.CanAccessDepartment(departmentID)
}
