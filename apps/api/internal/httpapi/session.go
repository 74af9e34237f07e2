package httpapi

import (
	"context"

	"rondel/internal/account"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func (s *server) Login(ctx context.Context, request openapi.LoginRequestObject) (openapi.LoginResponseObject, error) {
	grant, err := s.accounts.Login(ctx, request.Body.Email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	return openapi.Login200JSONResponse(s.toSession(grant)), nil
}

func (s *server) RefreshSession(ctx context.Context, request openapi.RefreshSessionRequestObject) (openapi.RefreshSessionResponseObject, error) {
	grant, err := s.accounts.RefreshSession(ctx, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	return openapi.RefreshSession200JSONResponse(s.toSession(grant)), nil
}

func (s *server) Logout(ctx context.Context, request openapi.LogoutRequestObject) (openapi.LogoutResponseObject, error) {
	return openapi.Logout204Response{}, s.accounts.Logout(ctx, request.Body.RefreshToken)
}

func (s *server) GetMe(ctx context.Context, _ openapi.GetMeRequestObject) (openapi.GetMeResponseObject, error) {
	profile, err := s.accounts.GetProfile(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetMe200JSONResponse(s.toMe(profile)), nil
}

func (s *server) toSession(grant account.Grant) openapi.Session {
	return openapi.Session{AccessToken: grant.AccessToken, RefreshToken: grant.RefreshToken, User: s.toMe(grant.Profile)}
}

func (s *server) toMe(profile account.Profile) openapi.Me {
	me := openapi.Me{
		ID:           profile.ID,
		Email:        profile.Email,
		DisplayName:  profile.DisplayName,
		Active:       profile.Active,
		OrgID:        profile.OrgID,
		DepartmentID: profile.DepartmentID,
		Organisation: convertOptional(profile.Organisation, toOrganisation),
	}
	if profile.Department != nil {
		me.DepartmentName = &profile.Department.Name
	}
	var role model.Role
	if profile.OrgID != nil {
		role, me.Role = profile.Role, new(openapi.Role(profile.Role))
	}
	me.AllowedActions = s.contract.listAllowedOperationIDs(role)
	return me
}

func toOrganisation(organisation model.Organisation) openapi.Organisation {
	return openapi.Organisation{
		ID:             organisation.ID,
		Name:           organisation.Name,
		SupportContact: organisation.SupportContact,
		TimeZone:       organisation.TimeZone,
		Version:        organisation.Version,
		CreatedAt:      organisation.CreatedAt,
	}
}
