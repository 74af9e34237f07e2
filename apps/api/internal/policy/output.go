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

// OutputAction is something that a user can do with an output.
type OutputAction string

// The output actions.
const (
	OutputEdit        OutputAction = "edit"
	OutputArchive     OutputAction = "archive"
	OutputRestore     OutputAction = "restore"
	OutputAttachFile  OutputAction = "attachFile"
	OutputEnterRecord OutputAction = "enterRecord"
)

// ListOutputActions returns what the actor may do with the output now.
func ListOutputActions(actor Actor, output model.Output, project *model.Project, hasFields bool) []OutputAction {
	var actions []OutputAction
	if CanManageOutput(actor, output, project) {
		archiveAction := OutputArchive
		if output.Archived {
			archiveAction = OutputRestore
		}
		actions = append(actions, OutputEdit, archiveAction, OutputAttachFile)
	}
	if hasFields && !output.Archived {
		actions = append(actions, OutputEnterRecord)
	}
	return actions
}
