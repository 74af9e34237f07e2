package account

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/patch"
	"rondel/internal/policy"
)

var errLastAdministrator = apperror.New(apperror.ResourceInUse, "The organisation needs an administrator. Make someone else administrator first.")

// UserView is a user with their derived values.
type UserView struct {
	model.User
	IsLastAdministrator bool `gorm:"->"`
}

// TableName implements GORM's Tabler.
func (UserView) TableName() string { return "users" }

// UserFilter narrows the user list.
type UserFilter struct {
	SearchText   *string
	DepartmentID *uuid.UUID
	Role         *model.Role
	ExcludedRole *model.Role
	IsActive     *bool
}

// UserPatch holds the fields to change.
type UserPatch struct {
	Version      int
	DisplayName  *string
	Role         *model.Role
	DepartmentID nullable.Nullable[uuid.UUID]
	Active       *bool
}

var userKeyset = database.Keyset[UserView, string]{
	Column:      "users.display_name",
	GetPosition: func(user UserView) (string, uuid.UUID) { return user.DisplayName, user.ID },
}

// ListUsers returns the organisation's users by name.
func (s *Service) ListUsers(ctx context.Context, actor policy.Actor, filter UserFilter, request database.PageRequest) (database.Page[UserView], error) {
	query := selectUsers(s.DB.WithContext(ctx), actor).Scopes(
		database.Search(filter.SearchText, "users.display_name"),
		database.FilterEqual("users.department_id", filter.DepartmentID),
		database.FilterEqual("users.role", filter.Role),
		database.FilterEqual("users.active", filter.IsActive),
	)
	if filter.ExcludedRole != nil {
		query = query.Where("users.role <> ?", *filter.ExcludedRole)
	}
	return userKeyset.FindPage(query, request)
}

// GetUser returns one user of the organisation.
func (s *Service) GetUser(ctx context.Context, actor policy.Actor, id uuid.UUID) (UserView, error) {
	return database.FindByID[UserView](selectUsers(s.DB.WithContext(ctx), actor), id)
}

// UpdateUser changes a user's name, role, department or activation.
func (s *Service) UpdateUser(ctx context.Context, actor policy.Actor, id uuid.UUID, input UserPatch) (UserView, error) {
	err := s.Transact(ctx, func(tx *gorm.DB) error {
		view, err := lockUser(tx, actor, id)
		if err != nil {
			return err
		}
		user, updated := view.User, view.User
		patch.ApplyText(&updated.DisplayName, input.DisplayName)
		patch.Apply(&updated.Role, input.Role)
		patch.ApplyNullable(&updated.DepartmentID, input.DepartmentID)
		patch.Apply(&updated.Active, input.Active)

		actions := policy.ListUserActions(actor, user, view.IsLastAdministrator)
		if updated.Role != user.Role && !slices.Contains(actions, policy.UserChangeRole) ||
			user.Active && !updated.Active && !slices.Contains(actions, policy.UserDeactivate) {
			return errLastAdministrator
		}
		if err := validateDepartmentID(tx, actor.OrgID, updated.DepartmentID); err != nil {
			return err
		}
		ref := model.Ref{Type: model.RefUser, ID: id}
		if err := audit.Update(tx, actor, user, updated, audit.Revision{Ref: ref, ExpectedVersion: input.Version}); err != nil {
			return err
		}
		if err := revokeAccess(tx, user, updated); err != nil {
			return err
		}
		return updateHeads(tx, actor, user, updated)
	})
	if err != nil {
		return UserView{}, err
	}
	return s.GetUser(ctx, actor, id)
}

func selectUsers(db *gorm.DB, actor policy.Actor) *gorm.DB {
	return db.Joins("Department").Scopes(database.InOrganisation(actor.OrgID)).Select(`users.*,
		users.role = 'admin' AND users.active AND NOT EXISTS (
			SELECT FROM users AS others
			WHERE others.org_id = users.org_id AND others.role = 'admin' AND others.active AND others.id <> users.id
		) AS is_last_administrator`)
}

func lockUser(tx *gorm.DB, actor policy.Actor, id uuid.UUID) (UserView, error) {
	if _, err := lockOrganisationAsAdministrator(tx, actor); err != nil {
		return UserView{}, err
	}
	return database.FindByID[UserView](selectUsers(tx, actor).Scopes(database.LockForUpdate), id)
}

// revokeAccess deletes the codes and sessions that must not outlive the change from before to after.
func revokeAccess(tx *gorm.DB, before, after model.User) error {
	// Sessions outlive deactivation, so that the phone is told the reason. Reactivation ends them.
	if !before.Active && after.Active {
		return revokeSessions(tx, after.ID, uuid.Nil)
	}
	isDeactivated := before.Active && !after.Active
	isDemoted := isActiveAdministrator(before) && !isActiveAdministrator(after)
	if !isDeactivated && !isDemoted {
		return nil
	}
	if err := tx.Delete(&model.Invitation{}, "issued_by = ?", after.ID).Error; err != nil {
		return fmt.Errorf("delete invitations issued by user %s: %w", after.ID, err)
	}
	if err := tx.Delete(&model.PasswordReset{}, "? IN (user_id, issued_by)", after.ID).Error; err != nil {
		return fmt.Errorf("delete password resets issued by or for user %s: %w", after.ID, err)
	}
	return nil
}

func isActiveAdministrator(user model.User) bool {
	return user.Active && user.Role == model.RoleAdmin
}
