package httpapi

import (
	"context"

	"rondel/internal/openapi"
)

func (s *server) GetTemplateCatalogueRevision(ctx context.Context, _ openapi.GetTemplateCatalogueRevisionRequestObject) (openapi.GetTemplateCatalogueRevisionResponseObject, error) {
	revision, err := s.records.GetCatalogueRevision(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetTemplateCatalogueRevision200JSONResponse{Revision: revision}, nil
}
