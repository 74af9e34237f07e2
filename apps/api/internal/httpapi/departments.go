package httpapi

import (
	"context"

	"rondel/internal/account"
	"rondel/internal/database"
	"rondel/internal/openapi"
)

func (s *server) ListDepartments(ctx context.Context, request openapi.ListDepartmentsRequestObject) (openapi.ListDepartmentsResponseObject, error) {
	params := request.Params
	page, err := s.accounts.ListDepartments(ctx, getActor(ctx), params.Query,
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor, UpdatedSince: params.UpdatedSince})
	if err != nil {
		return nil, err
	}
	return openapi.ListDepartments200JSONResponse{Items: convertAll(page.Items, toDepartment), NextCursor: page.NextCursor}, nil
}

func (s *server) GetDepartment(ctx context.Context, request openapi.GetDepartmentRequestObject) (openapi.GetDepartmentResponseObject, error) {
	department, err := s.accounts.GetDepartment(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetDepartment200JSONResponse(toDepartment(department)), nil
}

func (s *server) CreateDepartment(ctx context.Context, request openapi.CreateDepartmentRequestObject) (openapi.CreateDepartmentResponseObject, error) {
	department, isCreated, err := s.accounts.CreateDepartment(ctx, getActor(ctx), account.DepartmentInput{ID: request.Body.ID, Name: request.Body.Name})
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return openapi.CreateDepartment200JSONResponse(toDepartment(department)), nil
	}
	return openapi.CreateDepartment201JSONResponse(toDepartment(department)), nil
}

func (s *server) UpdateDepartment(ctx context.Context, request openapi.UpdateDepartmentRequestObject) (openapi.UpdateDepartmentResponseObject, error) {
	body := request.Body
	department, err := s.accounts.UpdateDepartment(ctx, getActor(ctx), request.ID,
		account.DepartmentPatch{Version: body.Version, Name: body.Name, HeadUserID: body.HeadUserID})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateDepartment200JSONResponse(toDepartment(department)), nil
}

func (s *server) DeleteDepartment(ctx context.Context, request openapi.DeleteDepartmentRequestObject) (openapi.DeleteDepartmentResponseObject, error) {
	return openapi.DeleteDepartment204Response{}, s.accounts.DeleteDepartment(ctx, getActor(ctx), request.ID)
}

func toDepartment(department account.DepartmentView) openapi.Department {
	return openapi.Department{
		ID:          department.ID,
		OrgID:       department.OrgID,
		Name:        department.Name,
		HeadUserID:  department.HeadUserID,
		Head:        convertOptional(department.Head, toUserSummary),
		MemberCount: department.MemberCount,
		Version:     department.Version,
		UpdatedAt:   department.UpdatedAt,
	}
}
