package policy

import "rondel/internal/model"

// CanCreateOutput reports whether the actor may add an output to the project.
func CanCreateOutput(actor Actor, project model.Project) bool {
	return actor.LeadsProject(project) || actor.CanManageDepartment(project.DepartmentID)
}

// CanManageOutput reports whether the actor may edit the output, its files and its control limits.
// project is the output's project, or nil after that project was deleted.
func CanManageOutput(actor Actor, output model.Output, project *model.Project) bool {
	if project == nil || output.DeletedAt != nil {
		return false
	}
	return actor.LeadsProject(*project) || actor.CanManageDepartment(output.ReviewDepartmentID)
}
