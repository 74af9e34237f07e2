package policy

import "rondel/internal/model"

// ChangeAction is something that an actor may do to a change.
type ChangeAction string

// The change actions. ChangeEdit covers its content, checklist items and files.
const (
	ChangeEdit              ChangeAction = "edit"
	ChangeRecordChangePoint ChangeAction = "record_change_point"
	ChangeTickChecklist     ChangeAction = "tick_checklist"
	ChangeSubmit            ChangeAction = "submit"
	ChangeApprove           ChangeAction = "approve"
	ChangeReject            ChangeAction = "reject"
	ChangeImplement         ChangeAction = "implement"
	ChangeClose             ChangeAction = "close"
	ChangeRevise            ChangeAction = "revise"
)

var changeActionByTarget = map[model.ChangeState]ChangeAction{
	model.ChangeUnderReview: ChangeSubmit,
	model.ChangeApproved:    ChangeApprove,
	model.ChangeRejected:    ChangeReject,
	model.ChangeImplemented: ChangeImplement,
	model.ChangeClosed:      ChangeClose,
	model.ChangeDraft:       ChangeRevise,
}

// CanManageChange reports whether the actor is the author, a lead in the change's department, or
// manages that department.
func CanManageChange(actor Actor, change model.Change) bool {
	isDepartmentLead := actor.Role == model.RoleLead && actor.DepartmentID == change.DepartmentID
	return change.CreatedBy == actor.UserID || isDepartmentLead || actor.CanManageDepartment(change.DepartmentID)
}

// CanEditChange reports whether the actor may change the content and files now.
func CanEditChange(actor Actor, change model.Change) bool {
	return CanManageChange(actor, change) && change.State == model.ChangeDraft
}

// CanTrackChange reports whether the actor may record the change point and product status and tick
// the checklist now: after approval and before closing.
func CanTrackChange(actor Actor, change model.Change) bool {
	return CanManageChange(actor, change) && (change.State == model.ChangeApproved || change.State == model.ChangeImplemented)
}

// CanApproveChange reports whether the actor may approve or reject the change once it is submitted.
// hasOtherApprover tells whether an active manager or head of its department other than the author
// exists.
func CanApproveChange(actor Actor, change model.Change, hasOtherApprover bool) bool {
	isApprover := actor.Role == model.RoleManager || actor.IsHeadOf(change.DepartmentID)
	return isApprover && (change.CreatedBy != actor.UserID || !hasOtherApprover)
}

// CanTransitionChange reports whether the actor may move the change to the target state now.
func CanTransitionChange(actor Actor, change model.Change, target model.ChangeState, hasOtherApprover bool) bool {
	if !model.ChangeTransitions.Allows(change.State, target) {
		return false
	}
	if change.State == model.ChangeUnderReview {
		return CanApproveChange(actor, change, hasOtherApprover)
	}
	return CanManageChange(actor, change)
}

// ListChangeActions returns what the actor may do to the change now.
func ListChangeActions(actor Actor, change model.Change, hasOtherApprover bool) []ChangeAction {
	var actions []ChangeAction
	if CanEditChange(actor, change) {
		actions = append(actions, ChangeEdit)
	}
	if CanTrackChange(actor, change) {
		actions = append(actions, ChangeRecordChangePoint, ChangeTickChecklist)
	}
	for _, target := range model.ChangeTransitions[change.State] {
		if CanTransitionChange(actor, change, target, hasOtherApprover) {
			actions = append(actions, changeActionByTarget[target])
		}
	}
	return actions
}
