package httpapi

import (
	"context"

	"rondel/internal/account"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/openapi"
	"rondel/internal/policy"
)

func (s *server) ListUsers(ctx context.Context, request openapi.ListUsersRequestObject) (openapi.ListUsersResponseObject, error) {
	actor, params := getActor(ctx), request.Params
	filter := account.UserFilter{
		Query: params.Query, DepartmentID: params.DepartmentID, Role: convertOptionalEnum[model.Role](params.Role), Active: params.Active,
	}
	page, err := s.accounts.ListUsers(ctx, actor, filter,
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor, UpdatedSince: params.UpdatedSince})
	if err != nil {
		return nil, err
	}
	items := convertAll(page.Items, func(user model.User) openapi.User { return toUser(actor, user) })
	return openapi.ListUsers200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func toUser(actor policy.Actor, user model.User) openapi.User {
	converted := openapi.User{
		ID:           user.ID,
		OrgID:        user.OrgID,
		DisplayName:  user.DisplayName,
		Role:         openapi.Role(user.Role),
		DepartmentID: user.DepartmentID,
		Active:       user.Active,
		Version:      user.Version,
		UpdatedAt:    user.UpdatedAt,
	}
	if user.Department != nil {
		converted.DepartmentName = &user.Department.Name
	}
	if actor.Role == model.RoleAdmin {
		converted.Email = &user.Email
	}
	return converted
}
