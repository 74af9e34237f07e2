// Package reference checks the departments, users and materials that request bodies name. A missing
// row is an error of the body's field.
package reference

import (
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/database"
	"rondel/internal/model"
)

// ArchivedMaterialMessage refuses a new reference to an archived material, in a form or an import.
const ArchivedMaterialMessage = "This material is archived. Restore it or choose another."

// ValidateDepartment requires departmentID to belong to the organisation.
func ValidateDepartment(db *gorm.DB, orgID, departmentID uuid.UUID, field string) error {
	_, err := database.FindReference[model.Department](db.Scopes(database.InOrganisation(orgID)), departmentID, field, "Choose a department.")
	return err
}

// ValidateActiveUser requires userID to be an active user of the organisation.
func ValidateActiveUser(db *gorm.DB, orgID, userID uuid.UUID, field string) error {
	_, err := database.FindReference[model.UserSummary](SelectActiveUsers(db, orgID), userID, field, "Choose an active user.")
	return err
}

// SelectActiveUsers returns a query of the users who can be assigned work or sent a message.
func SelectActiveUsers(db *gorm.DB, orgID uuid.UUID) *gorm.DB {
	return db.Model(&model.UserSummary{}).Scopes(database.InOrganisation(orgID)).Where("active")
}

// FindMaterialID returns the ID of the material that has itemCode, ignoring case. It refuses an
// archived material unless its ID is storedID, which is uuid.Nil for a new row.
func FindMaterialID(db *gorm.DB, orgID uuid.UUID, itemCode, field string, storedID uuid.UUID) (uuid.UUID, error) {
	itemCode = strings.TrimSpace(itemCode)
	var material model.Material
	err := db.Scopes(database.InOrganisation(orgID)).Where("lower(code) = lower(?)", itemCode).Take(&material).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return uuid.Nil, apperror.NewInvalidField(field, fmt.Sprintf("No material has the code %s.", itemCode))
	case err != nil:
		return uuid.Nil, fmt.Errorf("find material with code %q: %w", itemCode, err)
	case material.Archived && material.ID != storedID:
		return uuid.Nil, apperror.NewInvalidField(field, ArchivedMaterialMessage)
	}
	return material.ID, nil
}
