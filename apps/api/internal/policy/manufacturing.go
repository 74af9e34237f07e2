package policy

import "rondel/internal/model"

// PlanningAction is something that a user may do with a plan line or a BOM line.
type PlanningAction string

// The planning actions.
const (
	PlanningEdit   PlanningAction = "edit"
	PlanningDelete PlanningAction = "delete"
)

// CanManagePlanning reports whether the actor may write plan lines and BOM lines, and run MRP.
func CanManagePlanning(actor Actor) bool {
	return actor.Role != model.RoleMember
}

// ListPlanningActions returns the allowedActions of a plan line or a BOM line.
func ListPlanningActions(actor Actor) []PlanningAction {
	if !CanManagePlanning(actor) {
		return nil
	}
	return []PlanningAction{PlanningEdit, PlanningDelete}
}
