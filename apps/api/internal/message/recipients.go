package message

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/reference"
)

// FindHeadRecipients returns the department's head. Without an active head it returns the active
// managers, and without those the active administrators.
func FindHeadRecipients(db *gorm.DB, orgID, departmentID uuid.UUID) ([]uuid.UUID, error) {
	candidates := []*gorm.DB{
		reference.SelectActiveUsers(db, orgID).Where("id = (SELECT head_user_id FROM departments WHERE id = ?)", departmentID),
		reference.SelectActiveUsers(db, orgID).Where("role = ?", model.RoleManager),
		reference.SelectActiveUsers(db, orgID).Where("role = ?", model.RoleAdmin),
	}
	for _, query := range candidates {
		var userIDs []uuid.UUID
		if err := query.Order("created_at, id").Pluck("id", &userIDs).Error; err != nil {
			return nil, fmt.Errorf("find head recipients of department %s: %w", departmentID, err)
		}
		if len(userIDs) > 0 {
			return userIDs, nil
		}
	}
	return nil, nil
}

// FindResponsibleDepartmentIDs is the inverse of FindHeadRecipients: it returns the departments in
// which the actor takes a head's decisions. Every head takes those of their own department.
func FindResponsibleDepartmentIDs(db *gorm.DB, actor policy.Actor) ([]uuid.UUID, error) {
	if actor.Role == model.RoleHead {
		return []uuid.UUID{actor.DepartmentID}, nil
	}
	if !actor.HasPlantWideAccess() {
		return nil, nil
	}
	query := db.Table("departments").Where("org_id = ? AND (SELECT active FROM users WHERE id = head_user_id) IS NOT TRUE", actor.OrgID)
	if actor.Role == model.RoleAdmin {
		query = query.Where("NOT EXISTS (SELECT FROM users WHERE org_id = ? AND role = 'manager' AND active)", actor.OrgID)
	}
	var departmentIDs []uuid.UUID
	if err := query.Pluck("id", &departmentIDs).Error; err != nil {
		return nil, fmt.Errorf("find departments that user %s is responsible for: %w", actor.UserID, err)
	}
	return departmentIDs, nil
}
