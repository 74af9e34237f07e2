package message

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/model"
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
