package httpapi

import (
	"context"

	"rondel/internal/account"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

func (s *server) CreateOrganisation(ctx context.Context, request openapi.CreateOrganisationRequestObject) (openapi.CreateOrganisationResponseObject, error) {
	body := request.Body
	organisation, isCreated, err := s.accounts.CreateOrganisation(ctx, getActor(ctx),
		account.OrganisationInput{ID: body.ID, Name: body.Name, TimeZone: body.TimeZone, SupportContact: getValueOrZero(body.SupportContact)})
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return openapi.CreateOrganisation200JSONResponse(toOrganisation(organisation)), nil
	}
	return openapi.CreateOrganisation201JSONResponse(toOrganisation(organisation)), nil
}

func (s *server) GetOrganisation(ctx context.Context, _ openapi.GetOrganisationRequestObject) (openapi.GetOrganisationResponseObject, error) {
	organisation, err := s.accounts.GetOrganisation(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetOrganisation200JSONResponse(toOrganisation(organisation)), nil
}

func (s *server) UpdateOrganisation(ctx context.Context, request openapi.UpdateOrganisationRequestObject) (openapi.UpdateOrganisationResponseObject, error) {
	body := request.Body
	organisation, err := s.accounts.UpdateOrganisation(ctx, getActor(ctx),
		account.OrganisationPatch{Version: body.Version, Name: body.Name, TimeZone: body.TimeZone, SupportContact: body.SupportContact})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateOrganisation200JSONResponse(toOrganisation(organisation)), nil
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
