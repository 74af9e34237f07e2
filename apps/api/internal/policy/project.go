package policy

import (
	"github.com/google/uuid"

	"rondel/internal/model"
)

// CanCreateProject reports whether the actor may create a project in the department, or move one there.
func CanCreateProject(actor Actor, departmentID uuid.UUID) bool {
	return actor.Role != model.RoleMember && actor.CanAccessDepartment(departmentID)
}

// CanManageProject reports whether the actor may edit or delete the project, its milestones and its nodes.
func CanManageProject(actor Actor, project model.Project) bool {
	return actor.LeadsProject(project)
}

// CanReassignInProject reports whether the actor may choose the owner of the project or of one of
// its nodes. isUnassigned describes that project or node.
func CanReassignInProject(actor Actor, project model.Project, isUnassigned bool) bool {
	return isUnassigned && (actor.LeadsProject(project) || actor.CanManageDepartment(project.DepartmentID))
}
