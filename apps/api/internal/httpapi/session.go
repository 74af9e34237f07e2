package httpapi

import (
	"context"
	"slices"

	"rondel/internal/account"
	"rondel/internal/model"
	"rondel/internal/openapi"
	"rondel/internal/policy"
)

func (s *server) Login(ctx context.Context, request openapi.LoginRequestObject) (openapi.LoginResponseObject, error) {
	grant, err := s.accounts.Login(ctx, request.Body.Email, request.Body.Password, getClientIP(ctx))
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

func (s *server) Register(ctx context.Context, request openapi.RegisterRequestObject) (openapi.RegisterResponseObject, error) {
	body := request.Body
	grant, err := s.accounts.Register(ctx, account.Registration{Email: body.Email, Password: body.Password, DisplayName: body.DisplayName})
	if err != nil {
		return nil, err
	}
	return openapi.Register201JSONResponse(s.toSession(grant)), nil
}

func (s *server) AcceptInvitation(ctx context.Context, request openapi.AcceptInvitationRequestObject) (openapi.AcceptInvitationResponseObject, error) {
	body := request.Body
	acceptance := account.Acceptance{Code: body.Code, Password: body.Password, DisplayName: body.DisplayName}
	grant, err := s.accounts.AcceptInvitation(ctx, acceptance, getClientIP(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.AcceptInvitation200JSONResponse(s.toSession(grant)), nil
}

func (s *server) RequestPasswordReset(ctx context.Context, request openapi.RequestPasswordResetRequestObject) (openapi.RequestPasswordResetResponseObject, error) {
	return openapi.RequestPasswordReset204Response{}, s.accounts.RequestPasswordReset(ctx, request.Body.Email, getClientIP(ctx))
}

func (s *server) ResetPassword(ctx context.Context, request openapi.ResetPasswordRequestObject) (openapi.ResetPasswordResponseObject, error) {
	grant, err := s.accounts.ResetPassword(ctx, request.Body.Code, request.Body.Password, getClientIP(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ResetPassword200JSONResponse(s.toSession(grant)), nil
}

func (s *server) ChangePassword(ctx context.Context, request openapi.ChangePasswordRequestObject) (openapi.ChangePasswordResponseObject, error) {
	body := request.Body
	return openapi.ChangePassword204Response{}, s.accounts.ChangePassword(ctx, getActor(ctx), body.CurrentPassword, body.NewPassword, getClientIP(ctx))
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
		me.HasPlantWideAccess = new(policy.HasPlantWideAccess(role))
	}
	me.AllowedActions = s.contract.listAllowedOperationIDs(role)
	if !profile.CanCreateOrganisation {
		me.AllowedActions = slices.DeleteFunc(me.AllowedActions, func(id string) bool { return id == "createOrganisation" })
	}
	return me
}
