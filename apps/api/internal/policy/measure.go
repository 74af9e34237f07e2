package policy

import "rondel/internal/model"

// CanManageMeasure reports whether the actor may create, edit or delete the board or indicator.
func CanManageMeasure(actor Actor, measure model.Measure) bool {
	return actor.CanManageDepartment(measure.GetDepartmentID())
}
