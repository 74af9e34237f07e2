package message

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/model"
)

// FindHeadRecipients returns the department's head. Without an active head it returns the active
// managers, and without those the active administrators.
func FindHeadRecipients(db *gorm.DB, orgID, departmentID uuid.UUID) ([]uuid.UUID, error) {
	candidates := []*gorm.DB{
		selectActiveUsers(db, orgID).Where("id = (SELECT head_user_id FROM departments WHERE id = ?)", departmentID),
		selectActiveUsers(db, orgID).Where("role = ?", model.RoleManager),
		selectActiveUsers(db, orgID).Where("role = ?", model.RoleAdmin),
	}
	for _, query := range candidates {
		var userIDs []uuid.UUID
		if err := query.Pluck("id", &userIDs).Error; err != nil {
			return nil, fmt.Errorf("find head recipients of department %s: %w", departmentID, err)
		}
		if len(userIDs) > 0 {
			return userIDs, nil
		}
	}
	return nil, nil
}

func selectActiveUsers(db *gorm.DB, orgID uuid.UUID) *gorm.DB {
	return db.Model(&model.User{}).Scopes(database.InOrganisation(orgID)).Where("active").Order("created_at, id")
}
