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

// SelectResponsibleDepartments is the inverse of FindHeadRecipients: it selects the IDs of the
// departments whose head's decisions the actor takes. Every head takes those of their own department.
func SelectResponsibleDepartments(db *gorm.DB, actor policy.Actor) *gorm.DB {
	const hasNoHead = "NOT EXISTS (SELECT FROM users WHERE id = departments.head_user_id AND active)"
	query := db.Table("departments").Select("id").Where("org_id = ?", actor.OrgID)
	switch actor.Role {
	case model.RoleHead:
		return query.Where("id = ?", actor.DepartmentID)
	case model.RoleManager:
		return query.Where(hasNoHead)
	case model.RoleAdmin:
		return query.Where(hasNoHead).Where("NOT EXISTS (SELECT FROM users WHERE org_id = ? AND role = 'manager' AND active)", actor.OrgID)
	default:
		return query.Where("false")
	}
}

// FindResponsibleDepartmentIDs returns the result of SelectResponsibleDepartments.
func FindResponsibleDepartmentIDs(db *gorm.DB, actor policy.Actor) ([]uuid.UUID, error) {
	var departmentIDs []uuid.UUID
	if err := SelectResponsibleDepartments(db, actor).Find(&departmentIDs).Error; err != nil {
		return nil, fmt.Errorf("find departments that user %s is responsible for: %w", actor.UserID, err)
	}
	return departmentIDs, nil
}
