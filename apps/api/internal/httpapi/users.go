package httpapi

import (
	"context"

	"rondel/internal/account"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/openapi"
	"rondel/internal/policy"
	"rondel/internal/report"
)

func (s *server) ListUsers(ctx context.Context, request openapi.ListUsersRequestObject) (openapi.ListUsersResponseObject, error) {
	actor, params := getActor(ctx), request.Params
	filter := account.UserFilter{
		SearchText: params.Query, DepartmentID: params.DepartmentID, Role: convertOptionalEnum[model.Role](params.Role), IsActive: params.Active,
		ExcludedRole: convertOptionalEnum[model.Role](params.ExcludedRole),
	}
	page, err := s.accounts.ListUsers(ctx, actor, filter,
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor, UpdatedSince: params.UpdatedSince})
	if err != nil {
		return nil, err
	}
	items := convertAll(page.Items, func(user account.UserView) openapi.User { return toUser(actor, user) })
	return openapi.ListUsers200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (s *server) GetUser(ctx context.Context, request openapi.GetUserRequestObject) (openapi.GetUserResponseObject, error) {
	actor := getActor(ctx)
	user, err := s.accounts.GetUser(ctx, actor, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetUser200JSONResponse(toUser(actor, user)), nil
}

func (s *server) UpdateUser(ctx context.Context, request openapi.UpdateUserRequestObject) (openapi.UpdateUserResponseObject, error) {
	actor, body := getActor(ctx), request.Body
	user, err := s.accounts.UpdateUser(ctx, actor, request.ID, account.UserPatch{
		Version: body.Version, DisplayName: body.DisplayName, Role: convertOptionalEnum[model.Role](body.Role),
		DepartmentID: body.DepartmentID, Active: body.Active,
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateUser200JSONResponse(toUser(actor, user)), nil
}

func (s *server) IssuePasswordReset(ctx context.Context, request openapi.IssuePasswordResetRequestObject) (openapi.IssuePasswordResetResponseObject, error) {
	reset, err := s.accounts.IssuePasswordReset(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.IssuePasswordReset201JSONResponse{Code: reset.Code, ExpiresAt: reset.ExpiresAt}, nil
}

func (s *server) ListOpenWork(ctx context.Context, request openapi.ListOpenWorkRequestObject) (openapi.ListOpenWorkResponseObject, error) {
	page, err := s.reports.ListOpenWork(ctx, getActor(ctx), request.ID, database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	if err != nil {
		return nil, err
	}
	return openapi.ListOpenWork200JSONResponse{Items: convertAll(page.Items, toOpenWorkItem), NextCursor: page.NextCursor}, nil
}

func toOpenWorkItem(item report.OpenWorkItem) openapi.OpenWorkItem {
	return openapi.OpenWorkItem{
		ID: item.ID, Type: openapi.OpenWorkType(item.Type), RefID: item.RefID, Title: item.Title, Number: item.Number, DueDate: item.DueDate,
	}
}

func toUser(actor policy.Actor, user account.UserView) openapi.User {
	converted := openapi.User{
		ID:           user.ID,
		OrgID:        user.OrgID,
		DisplayName:  user.DisplayName,
		Role:         openapi.Role(user.Role),
		DepartmentID: user.DepartmentID,
		Active:       user.Active,
		Version:      user.Version,
		UpdatedAt:    user.UpdatedAt,

		AllowedActions: convertAll(policy.ListUserActions(actor, user.User, user.IsLastAdministrator), convertEnum[openapi.UserAction]),
	}
	if user.Department != nil {
		converted.DepartmentName = &user.Department.Name
	}
	if policy.CanViewEmailAddresses(actor) {
		converted.Email = &user.Email
	}
	return converted
}
