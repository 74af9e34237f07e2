package httpapi

import (
	"context"

	"rondel/internal/account"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func (s *server) ListInvitations(ctx context.Context, request openapi.ListInvitationsRequestObject) (openapi.ListInvitationsResponseObject, error) {
	params := request.Params
	page, err := s.accounts.ListInvitations(ctx, getActor(ctx), params.Query,
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor, UpdatedSince: params.UpdatedSince})
	if err != nil {
		return nil, err
	}
	return openapi.ListInvitations200JSONResponse{Items: convertAll(page.Items, s.toInvitation), NextCursor: page.NextCursor}, nil
}

func (s *server) CreateInvitation(ctx context.Context, request openapi.CreateInvitationRequestObject) (openapi.CreateInvitationResponseObject, error) {
	body := request.Body
	issued, isCreated, err := s.accounts.CreateInvitation(ctx, getActor(ctx),
		account.InvitationInput{ID: body.ID, Email: body.Email, Role: model.Role(body.Role), DepartmentID: body.DepartmentID})
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return openapi.CreateInvitation200JSONResponse(toIssuedInvitation(issued)), nil
	}
	return openapi.CreateInvitation201JSONResponse(toIssuedInvitation(issued)), nil
}

func (s *server) ReissueInvitation(ctx context.Context, request openapi.ReissueInvitationRequestObject) (openapi.ReissueInvitationResponseObject, error) {
	issued, err := s.accounts.ReissueInvitation(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.ReissueInvitation200JSONResponse(toIssuedInvitation(issued)), nil
}

func (s *server) RevokeInvitation(ctx context.Context, request openapi.RevokeInvitationRequestObject) (openapi.RevokeInvitationResponseObject, error) {
	return openapi.RevokeInvitation204Response{}, s.accounts.RevokeInvitation(ctx, getActor(ctx), request.ID)
}

func (s *server) toInvitation(invitation model.Invitation) openapi.Invitation {
	converted := openapi.Invitation{
		ID:           invitation.ID,
		Email:        invitation.Email,
		Role:         openapi.Role(invitation.Role),
		DepartmentID: invitation.DepartmentID,
		IsExpired:    !invitation.ExpiresAt.After(s.Now()),
		ExpiresAt:    invitation.ExpiresAt,
		CreatedAt:    invitation.CreatedAt,
	}
	if invitation.Department != nil {
		converted.DepartmentName = &invitation.Department.Name
	}
	return converted
}

func toIssuedInvitation(issued account.IssuedInvitation) openapi.IssuedInvitation {
	return openapi.IssuedInvitation{
		ID:           issued.ID,
		Email:        issued.Email,
		Role:         openapi.Role(issued.Role),
		DepartmentID: issued.DepartmentID,
		Code:         issued.Code,
		IsEmailSent:  issued.IsEmailSent,
		ExpiresAt:    issued.ExpiresAt,
	}
}
