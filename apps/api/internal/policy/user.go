package policy

import "rondel/internal/model"

// UserAction is something that an administrator can do to a user.
type UserAction string

// The user actions. UserEdit covers the name and the department.
const (
	UserEdit          UserAction = "edit"
	UserChangeRole    UserAction = "changeRole"
	UserDeactivate    UserAction = "deactivate"
	UserReactivate    UserAction = "reactivate"
	UserResetPassword UserAction = "resetPassword"
)

// ListUserActions returns what the actor may do to the user.
func ListUserActions(actor Actor, user model.User, isLastAdministrator bool) []UserAction {
	switch {
	case actor.Role != model.RoleAdmin:
		return nil
	case !user.Active:
		return []UserAction{UserEdit, UserChangeRole, UserReactivate}
	case isLastAdministrator:
		return []UserAction{UserEdit, UserResetPassword}
	default:
		return []UserAction{UserEdit, UserChangeRole, UserDeactivate, UserResetPassword}
	}
}

// CanViewEmailAddresses reports whether the actor may view the addresses of other users.
func CanViewEmailAddresses(actor Actor) bool {
	return actor.Role == model.RoleAdmin
}
