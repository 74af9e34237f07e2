package account

import (
	"fmt"
	"reflect"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/audit"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// updateHeads keeps each department's head valid after a user changed from before to after.
func updateHeads(tx *gorm.DB, actor policy.Actor, before, after model.User) error {
	previousDepartmentID, departmentID := getHeadedDepartmentID(before), getHeadedDepartmentID(after)
	if previousDepartmentID == departmentID {
		return nil
	}
	if previousDepartmentID != uuid.Nil {
		successorID, err := findSuccessorID(tx, previousDepartmentID)
		if err != nil {
			return err
		}
		if err := replaceHead(tx, actor, previousDepartmentID, &after.ID, successorID); err != nil {
			return err
		}
	}
	if departmentID == uuid.Nil {
		return nil
	}
	return replaceHead(tx, actor, departmentID, nil, &after.ID)
}

// getHeadedDepartmentID returns uuid.Nil unless the user is an active head in a department.
func getHeadedDepartmentID(user model.User) uuid.UUID {
	if !user.Active || user.Role != model.RoleHead || user.DepartmentID == nil {
		return uuid.Nil
	}
	return *user.DepartmentID
}

// findSuccessorID returns the department's active head with the oldest account, or nil.
func findSuccessorID(tx *gorm.DB, departmentID uuid.UUID) (*uuid.UUID, error) {
	var successors []model.User
	if err := selectActiveHeads(tx, departmentID).Order("created_at, id").Limit(1).Find(&successors).Error; err != nil {
		return nil, fmt.Errorf("find successor in department %s: %w", departmentID, err)
	}
	if len(successors) == 0 {
		return nil, nil
	}
	return &successors[0].ID, nil
}

func selectActiveHeads(tx *gorm.DB, departmentID uuid.UUID) *gorm.DB {
	return tx.Where("department_id = ? AND role = ? AND active", departmentID, model.RoleHead)
}

// replaceHead sets the department's head to headID if it is currently expectedHeadID.
func replaceHead(tx *gorm.DB, actor policy.Actor, departmentID uuid.UUID, expectedHeadID, headID *uuid.UUID) error {
	department, err := database.FindByID[model.Department](tx, departmentID)
	if err != nil || !reflect.DeepEqual(department.HeadUserID, expectedHeadID) {
		return err
	}
	updated := department
	updated.HeadUserID = headID
	ref := model.Ref{Type: model.RefDepartment, ID: departmentID}
	return audit.Update(tx, actor, department, updated, audit.Revision{Ref: ref, ExpectedVersion: department.Version})
}
