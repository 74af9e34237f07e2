package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// Profile is an account with its department and organisation, either of which may be nil.
type Profile struct {
	model.User
	Organisation *model.Organisation `gorm:"foreignKey:OrgID"`
	// CanCreateOrganisation is true while the installation has no organisation.
	CanCreateOrganisation bool `gorm:"->"`
}

// TableName implements GORM's Tabler.
func (Profile) TableName() string { return "users" }

// GetProfile returns the actor's own account.
func (s *Service) GetProfile(ctx context.Context, actor policy.Actor) (Profile, error) {
	return findProfile(s.DB.WithContext(ctx), actor.UserID)
}

func findProfile(db *gorm.DB, userID uuid.UUID) (Profile, error) {
	query := db.Joins("Department").Joins("Organisation").
		Select("users.*, NOT EXISTS (SELECT FROM organisations) AS can_create_organisation")
	return database.FindByID[Profile](query, userID)
}
