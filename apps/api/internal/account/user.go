package account

import (
	"context"

	"github.com/google/uuid"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// UserFilter narrows the user list.
type UserFilter struct {
	Query        *string
	DepartmentID *uuid.UUID
	Role         *model.Role
	Active       *bool
}

var userKeyset = database.Keyset[model.User, string]{
	Column:      "users.display_name",
	GetPosition: func(user model.User) (string, uuid.UUID) { return user.DisplayName, user.ID },
}

// ListUsers returns the organisation's users by name.
func (s *Service) ListUsers(ctx context.Context, actor policy.Actor, filter UserFilter, request database.PageRequest) (database.Page[model.User], error) {
	query := s.DB.WithContext(ctx).Joins("Department").Scopes(
		database.InOrganisation(actor.OrgID),
		database.Search(filter.Query, "users.display_name"),
		database.FilterEqual("users.department_id", filter.DepartmentID),
		database.FilterEqual("users.role", filter.Role),
		database.FilterEqual("users.active", filter.Active),
	)
	return userKeyset.FindPage(query, request)
}
